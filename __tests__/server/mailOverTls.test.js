// The server runs as a process, since Node reads the certificates that it trusts only at its start.

import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {protectLogin} from '../../server/mailer.js';
import {startMailServer} from '../support/mailServer.js';
import {startServerProcess} from '../support/processes.js';
import {ok, startServer} from '../support/server.js';

const LOGIN = {username: 'orga@example.org', password: 'p@ss/word:#1'};
const CREDENTIALS = `${encodeURIComponent(LOGIN.username)}:${encodeURIComponent(LOGIN.password)}`;

const folder = mkdtempSync(join(tmpdir(), 'mail-tls-'));
const [keyFile, certificateFile] = [join(folder, 'key.pem'), join(folder, 'certificate.pem')];
const running = [];
let logins;

beforeAll(() => {
    const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';

    execFileSync('openssl', [...request.split(' '), '-keyout', keyFile, '-out', certificateFile], {stdio: 'ignore'});
});

beforeEach(() => {
    logins = [];
});

afterEach(() => Promise.all(running.splice(0).map((part) => part.close())));

afterAll(() => rmSync(folder, {recursive: true}));

const startWithLogin = async (start, protocol, smtpOptions, query = '') => {
    const mailbox = await startMailServer({
        key: readFileSync(keyFile),
        cert: readFileSync(certificateFile),
        onAuth: ({username, password}, {secure}, done) => {
            logins.push({username, password, secure});
            done(null, {user: username});
        },
        ...smtpOptions,
    });
    const SMTP_URL = `${protocol}://${CREDENTIALS}@127.0.0.1:${mailbox.port}${query}`;
    const server = await start({env: {SMTP_URL, MAIL_FROM: 'orga@example.org', LOG_LEVEL: 'silent', NODE_EXTRA_CA_CERTS: certificateFile}});

    running.push(server, mailbox);

    return {mailbox, client: await server.signUp()};
};

test.each([
    ['smtps', {secure: true}],
    ['smtp', {secure: false}],
])('%s:// logs in over TLS and delivers a code that works', async (protocol, smtpOptions) => {
    const {mailbox, client} = await startWithLogin(startServerProcess, protocol, smtpOptions);
    const code = await mailbox.nextCode(client.user.email, 'Confirm');

    expect(logins).toEqual([{...LOGIN, secure: true}]);
    expect((await ok(client.post('/auth/confirm', {code}))).emailConfirmed).toBe(true);
});

test.each([
    ['whose certificate is not trusted', 'smtps', {secure: true}, ''],
    ['that offers no TLS', 'smtp', {disabledCommands: ['STARTTLS'], allowInsecureAuth: true}, '?requireTLS=true'],
])('a mail server %s gets neither the login nor a code', async (_name, protocol, smtpOptions, query) => {
    const {mailbox, client} = await startWithLogin(startServer, protocol, smtpOptions, query);

    expect([logins, mailbox.inbox, client.user.confirmationSent]).toEqual([[], [], false]);
});

test.each([
    ['smtp://user:secret@mail.example.org:587', 'true'],
    ['smtp://user:secret@mail.example.org?requireTLS=false', 'false'],
    ['smtp://user:secret@localhost', null],
    ['smtp://relay.example.org', null],
])('a login leaves the machine only over TLS, unless the operator says otherwise: %s', (url, requireTls) => {
    expect(new URL(protectLogin(url)).searchParams.get('requireTLS')).toBe(requireTls);
});
