import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {until} from '../support/live.js';
import {createClock, eventFields, ok, PASSWORD, startServer} from '../support/server.js';

const NEW_PASSWORD = 'a brand new password';

const clock = createClock();
const inbox = [];
let mailServer;
let server;

beforeAll(async () => {
    mailServer = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({address}, _session, done) => done(address.startsWith('full') ? new Error('Mailbox full') : null),
        onData: async (stream, {envelope}, done) => {
            inbox.push({to: envelope.rcptTo.map(({address}) => address).join(), source: await text(stream)});
            done();
        },
    });
    await new Promise((resolve) => mailServer.listen(0, '127.0.0.1', resolve));
    server = await startServer({
        clock,
        env: {SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}`, MAIL_FROM: 'orga@example.org', LOG_LEVEL: 'silent'},
    });
});

afterAll(async () => {
    await server.close();
    await new Promise((resolve) => mailServer.close(resolve));
});

const nextMail = async ({email}, words) => {
    const indexOf = () => inbox.findIndex(({to, source}) => to === email && source.includes(words));

    await until(() => indexOf() >= 0);

    const [{source}] = inbox.splice(indexOf(), 1);

    return /^(\w{4}-){2}\w{4}/m.exec(source)[0];
};

const resetCodeFor = async (user) => {
    await ok(server.anonymous.post('/auth/forgot', user));

    return nextMail(user, 'Reset your password');
};

const reset = ({email}, code) => server.anonymous.post('/auth/reset', {email, code, password: NEW_PASSWORD});

test('an address is confirmed by code before it can be added to an event', async () => {
    const [gameMaster, guest] = [await server.signUp(), await server.signUp()];
    const event = await ok(gameMaster.post('/events', eventFields()));
    const add = () => gameMaster.post(`/events/${event.id}/members`, {email: guest.user.email, role: 'orga'});

    expect((await add()).body.code).toBe('emailUnconfirmed');
    expect((await guest.post('/auth/confirm', {code: await nextMail(gameMaster.user, 'Confirm')})).body.field).toBe('code');
    expect((await ok(guest.post('/auth/confirm', {code: await nextMail(guest.user, 'Confirm')}))).emailConfirmed).toBe(true);
    expect((await add()).status).toBe(201);
});

test("another code can be asked for, in the user's language, a few times", async () => {
    const client = await server.signUp();
    const resend = async () => (await client.post('/auth/confirm/resend', undefined, {'accept-language': 'de'})).status;

    expect((await Promise.all(Array.from({length: 6}, resend))).sort()).toEqual([204, 204, 204, 204, 204, 429]);
    expect((await client.post('/auth/confirm', {code: await nextMail(client.user, 'Gib diesen Code')})).status).toBe(200);
});

test('a refused mail does not stop a sign-up, and asking again says that it failed', async () => {
    const client = await server.signUp('Full', 'full@example.org');

    expect(await client.post('/auth/confirm/resend')).toMatchObject({status: 503, body: {code: 'mailFailed'}});
});

test('a reset code sets the password once, and ends the old sessions', async () => {
    const client = await server.signUp();
    const signIn = async (password) => (await server.anonymous.post('/auth/sign-in', {email: client.user.email, password})).status;
    const code = await resetCodeFor(client.user);

    expect((await reset(client.user, await nextMail(client.user, 'Confirm'))).status).toBe(400);

    const {token} = await ok(reset(client.user, code));

    expect((await ok(server.withToken(token).get('/me'))).emailConfirmed).toBe(true);
    expect([(await client.get('/me')).status, await signIn(PASSWORD), await signIn(NEW_PASSWORD)]).toEqual([401, 401, 200]);
    expect((await reset(client.user, code)).status).toBe(400);
});

test('a reset code expires, and an unknown address is answered like a known one', async () => {
    const {user} = await server.signUp();
    const stranger = {email: `${randomUUID()}@example.org`};
    const code = await resetCodeFor(user);

    clock.advance(60 * 60 * 1000);
    expect((await server.anonymous.post('/auth/forgot', stranger)).status).toBe(204);
    expect([(await reset(user, code)).body.code, (await reset(stranger, code)).body.code]).toEqual(['wrongMailCode', 'wrongMailCode']);
});
