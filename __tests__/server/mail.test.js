import {randomUUID} from 'node:crypto';
import {startMailServer} from '../support/mailServer.js';
import {createClock, eventFields, ok, PASSWORD, startServer} from '../support/server.js';

const NEW_PASSWORD = 'a brand new password';

const clock = createClock();
let mailbox;
let server;

const startWithMail = (smtpUrl) => startServer({clock, env: {SMTP_URL: smtpUrl, MAIL_FROM: 'orga@example.org', LOG_LEVEL: 'silent'}});

beforeAll(async () => {
    mailbox = await startMailServer();
    server = await startWithMail(mailbox.url);
});

afterAll(async () => {
    await server.close();
    await mailbox.close();
});

const nextMail = (user, words) => mailbox.nextCode(user.email, words);

const resetCodeFor = async (user) => {
    await ok(server.anonymous.post('/auth/forgot', user));

    return nextMail(user, 'Reset your password');
};

const reset = ({email}, code) => server.anonymous.post('/auth/reset', {email, code, password: NEW_PASSWORD});

test('an address is confirmed by code before it can be added to an event', async () => {
    const [gameMaster, guest] = [await server.signUp(), await server.signUp()];
    const event = await ok(gameMaster.post('/events', eventFields()));
    const add = () => gameMaster.post(`/events/${event.id}/members`, {email: guest.user.email, role: 'orga'});

    expect((await ok(guest.get('/me'))).confirmationSent).toBe(true);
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
    expect([client.user.confirmationSent, (await ok(client.get('/me'))).confirmationSent]).toEqual([false, false]);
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

test("a stranger on the same network uses up neither the owner's mails nor their tries at the code", async () => {
    const email = 'owner@example.org';
    const {device, token} = await ok(server.anonymous.post('/auth/sign-up', {email, password: PASSWORD, displayName: 'A'}));
    const forgot = async (body) => (await server.anonymous.post('/auth/forgot', {email, ...body})).status;

    await Promise.all([...Array.from({length: 5}, () => forgot()), ...Array.from({length: 10}, () => reset({email}, 'AAAA-AAAA-AAAA'))]);

    const code = await nextMail({email}, 'Reset your password');

    expect([await forgot(), (await reset({email}, code)).status]).toEqual([429, 429]);
    expect([await forgot({device}), (await server.withToken(token).post('/auth/confirm/resend')).status]).toEqual([204, 204]);
    expect((await ok(server.anonymous.post('/auth/reset', {email, code, password: NEW_PASSWORD, device}))).device).toBe(device);
});

test('a new address is confirmed afresh, and codes that went to the old one are void', async () => {
    const client = await server.signUp();
    const moved = {email: 'moved@example.org'};

    await ok(client.post('/auth/confirm', {code: await nextMail(client.user, 'Confirm')}));

    const oldCode = await resetCodeFor(client.user);

    expect(await ok(client.put('/me/email', {...moved, password: PASSWORD}))).toMatchObject({emailConfirmed: false, confirmationSent: true});
    expect((await reset(moved, oldCode)).body.code).toBe('wrongMailCode');
    expect((await ok(client.post('/auth/confirm', {code: await nextMail(moved, 'Confirm')}))).emailConfirmed).toBe(true);
});

test('while the mail server is down, asking for a reset code says so for any address', async () => {
    const stopped = await startMailServer();

    await stopped.close();

    const cutOff = await startWithMail(stopped.url);
    const forgot = async (email) => (await cutOff.anonymous.post('/auth/forgot', {email})).body?.code;

    try {
        const {user} = await cutOff.signUp();

        expect([await forgot(user.email), await forgot('unknown@example.org')]).toEqual(['mailFailed', 'mailFailed']);
    } finally {
        await cutOff.close();
    }
});
