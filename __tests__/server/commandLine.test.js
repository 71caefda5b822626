import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readSettings} from '../../server/settings.js';
import {clientsOf, ok, PASSWORD} from '../support/client.js';
import {createTestDatabase} from '../support/database.js';
import {until} from '../support/live.js';
import {seedEvent} from '../support/seed.js';

let dataDir;
let database;
let children;

beforeEach(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'command-line-'));
    database = await createTestDatabase();
    children = [];
});

afterEach(async () => {
    await Promise.all(children.map(({child, ended}) => child.kill('SIGKILL') && ended));
    await database.drop();
    await rm(dataDir, {recursive: true});
});

const launch = (args, env) => {
    const child = spawn(process.execPath, ['server/cli.js', ...args], {env: {DATA_DIR: dataDir, DATABASE_URL: database.url ?? '', ...env}});
    const running = {child, output: '', ended: once(child, 'close').then(([code]) => ({code, output: running.output}))};

    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (running.output += chunk)));
    children.push(running);

    return running;
};

const serve = async (env) => {
    const running = launch(['serve', '--port', '0'], env);

    await until(() => running.output.includes('is running at') || running.child.exitCode !== null);
    expect(running.output).toContain('is running at');

    const [, url] = /is running at (\S+)/.exec(running.output);

    return {...running, url, ...clientsOf(url)};
};

test('settings default to loopback and SQLite, and flags win over the environment', () => {
    expect(readSettings({DATABASE_URL: ''})).toMatchObject({host: '127.0.0.1', databaseUrl: null, tilesDir: join(process.cwd(), 'data/tiles'), trustProxy: []});
    expect(readSettings({PORT: '80', TRUST_PROXY: 'loopback, 10.0.0.0/8'}, {port: '0'})).toMatchObject({port: 0, trustProxy: ['loopback', '10.0.0.0/8']});
});

test('every mistake in the settings is named, without its value', async () => {
    const env = {DATABASE_URL: 'mysql://user:secret@127.0.0.1', TRUST_PROXY: 'true', SMTP_URL: 'smtp://127.0.0.1'};
    const {code, output} = await launch(['serve', '--port', 'eighty'], env).ended;

    expect(code).toBe(1);
    expect(output.trim().split('\n').sort()).toEqual([
        '--port must be a number.',
        'DATABASE_URL must be an address that starts with postgres://.',
        'MAIL_FROM is required when SMTP_URL is set.',
        'TRUST_PROXY must be an IP address, a CIDR range, loopback, linklocal or uniquelocal.',
    ]);
});

test('an unknown flag shows the usage', async () => {
    expect(await launch(['serve', '--prot', '1']).ended).toEqual({code: 1, output: expect.stringMatching(/--prot[^]*serve \[--port N\]/)});
});

test('a second server is refused the SQLite folder, and the port', async () => {
    const first = await serve({DATABASE_URL: ''});
    const [sameFolder, samePort] = await Promise.all([
        launch(['serve', '--port', '0'], {DATABASE_URL: ''}).ended,
        launch(['serve', '--port', new URL(first.url).port, '--data', join(dataDir, 'other')]).ended,
    ]);

    expect(sameFolder).toEqual({code: 1, output: expect.stringMatching(/^Another server is already using/)});
    expect(samePort).toEqual({code: 1, output: expect.stringContaining('is already in use')});
});

test('a damaged database file is named, without a stack', async () => {
    await writeFile(join(dataDir, 'database.sqlite'), 'not a database '.repeat(100));

    expect(await launch(['serve', '--port', '0'], {DATABASE_URL: ''}).ended).toEqual({
        code: 1,
        output: `${join(dataDir, 'database.sqlite')} cannot be opened: file is not a database\n`,
    });
});

test('what was acknowledged survives a killed server', async () => {
    const first = await serve();
    const {event, gameMaster, addMission} = await seedEvent(first);

    await addMission({status: 'verified'});

    const before = await ok(gameMaster.get(`/events/${event.id}/snapshot`));

    first.child.kill('SIGKILL');
    await first.ended;
    expect(await ok((await serve()).withToken(gameMaster.token).get(`/events/${event.id}/snapshot`))).toEqual(before);
});

test('a request that is under way finishes before the server stops', async () => {
    const server = await serve();
    const signUp = request(`${server.url}/api/v1/auth/sign-up`, {method: 'POST', headers: {'content-type': 'application/json', expect: '100-continue'}});

    await once(signUp, 'continue');
    server.child.kill('SIGTERM');
    await until(() =>
        server.anonymous.get('/health').then(
            () => false,
            () => true,
        ),
    );
    signUp.end(JSON.stringify({email: 'late@example.org', password: PASSWORD, displayName: 'Late'}));

    const [response] = await once(signUp, 'response');

    expect([response.resume().statusCode, (await server.ended).code]).toEqual([201, 0]);
});

test("the operator resets a password beside the running server, which ends the account's sessions and sockets", async () => {
    const server = await serve();
    const client = await server.signUp();
    const socket = await client.connect();
    const {output} = await launch(['reset-password', '--email', client.user.email.toUpperCase()]).ended;

    expect(output).toContain(client.user.shortCode);
    await until(() => !socket.connected, 15000);
    expect((await client.get('/me')).status).toBe(401);
    expect((await server.anonymous.post('/auth/sign-in', {email: client.user.email, password: output.trim().split('\n').at(-1)})).status).toBe(200);
    expect(await launch(['reset-password', '--email', 'nobody@example.org']).ended).toEqual({
        code: 1,
        output: 'No account has the address nobody@example.org.\n',
    });
});
