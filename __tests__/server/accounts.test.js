import {createClock, eventFields, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const clock = createClock();
let server;

beforeAll(async () => {
    server = await startServer({clock, env: {TRUST_PROXY: 'loopback'}});
});

afterAll(() => server.close());

const signIn = ({email}, password = PASSWORD, address = '192.0.2.1') => server.anonymous.post('/auth/sign-in', {email, password}, {'x-forwarded-for': address});

test('an address ignores letter case and outer spaces, and has one account', async () => {
    const {user} = await server.signUp('Jäger', ' Jaeger@Example.ORG ');

    expect(user).toMatchObject({email: 'jaeger@example.org', displayName: 'Jäger', authProviders: ['email'], shortCode: expect.stringMatching(/^\w{6}$/)});
    expect((await ok(signIn({email: 'JAEGER@example.org'}))).user).toEqual(user);
    expect((await server.anonymous.post('/auth/sign-up', {...user, password: PASSWORD})).body).toMatchObject({code: 'emailTaken', field: 'email'});
});

test.each([
    ['/auth/sign-up', {email: 'nobody', password: PASSWORD, displayName: 'A'}, 'email'],
    ['/auth/sign-up', {email: 'a@example.org', password: 'short', displayName: 'A'}, 'password'],
    ['/auth/sign-up', {email: 'a@example.org', password: PASSWORD}, 'displayName'],
    ['/auth/sign-in', {}, 'email'],
    ['/auth/sign-in', {email: 'a@example.org'}, 'password'],
    ['/auth/sign-in', {provider: 'apple'}, 'identityToken'],
    ['/auth/sign-in', {provider: 'other'}, 'provider'],
])('%s with %j names %s', async (path, body, field) => {
    expect(await server.anonymous.post(path, body)).toMatchObject({status: 400, body: {field}});
});

test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await signIn((await server.signUp()).user, 'not the password');

    expect(wrong.status).toBe(401);
    expect(await signIn({email: 'unknown@example.org'})).toMatchObject({status: 401, body: wrong.body});
});

test('passwords and tokens are stored as hashes only', async () => {
    const {token, user} = await server.signUp();
    const {db} = server.context;
    const stored = JSON.stringify(
        await db.selectFrom('users').innerJoin('sessions', 'userId', 'users.id').selectAll().where('users.id', '=', user.id).execute(),
    );

    expect(stored).toContain('$argon2id$');
    expect([stored.includes(token), stored.includes(PASSWORD)]).toEqual([false, false]);
});

test('signing out ends that session and the sharing, and no other session', async () => {
    const {event, helper} = await seedEvent(server);
    const laptop = server.withToken((await ok(signIn(helper.user))).token);

    await ok(helper.put(`/events/${event.id}/sharing`, {on: true}));
    await ok(helper.post('/auth/sign-out'));
    expect((await helper.get('/me')).status).toBe(401);
    expect((await ok(laptop.get(`/events/${event.id}`))).membership.sharing).toBe(false);
});

test('a session lasts 30 days from its last use', async () => {
    const client = await server.signUp();
    const statusAfter = async (days) => {
        clock.advance(days * DAY_MS);

        return (await client.get('/me')).status;
    };

    expect([await statusAfter(29), await statusAfter(29), await statusAfter(30)]).toEqual([200, 200, 401]);
});

test('guessing stops that address on that account for a while, and locks no one else out', async () => {
    const [target, neighbour] = [(await server.signUp()).user, (await server.signUp()).user];
    const burst = await Promise.all(Array.from({length: 14}, () => signIn(target, 'a guess')));

    expect(burst.map(({status}) => status).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    expect(await signIn(target)).toMatchObject({status: 429, headers: {'retry-after': expect.stringMatching(/^\d+$/)}});
    expect((await signIn(target, PASSWORD, '192.0.2.2')).status).toBe(200);
    expect((await signIn(neighbour)).status).toBe(200);
    clock.advance(15 * MINUTE_MS);
    expect((await Promise.all(Array.from({length: 12}, () => signIn(target)))).map(({status}) => status)).toEqual(Array(12).fill(200));
});

test("a guesser on the same network does not lock out the owner's devices, and gains nothing from a mark of their own", async () => {
    const {anonymous} = server;
    const signUp = (email) => ok(anonymous.post('/auth/sign-up', {email, password: PASSWORD, displayName: 'A'}));
    const attempt = (device, password = PASSWORD) => anonymous.post('/auth/sign-in', {email: 'owner@example.org', password, device});
    const guessTenTimes = (device) => Promise.all(Array.from({length: 10}, () => attempt(device, 'a guess')));
    const [phone, guesser, tablet] = [await signUp('owner@example.org'), await signUp('guesser@example.org'), await signUp('friend@example.org')];

    expect((await ok(attempt(tablet.device))).device).toBe(tablet.device);
    await guessTenTimes(guesser.device);
    expect([(await attempt(guesser.device)).status, (await attempt('made up')).status, (await attempt()).status]).toEqual([429, 429, 429]);
    expect([(await attempt(phone.device)).status, (await attempt(tablet.device)).status]).toEqual([200, 200]);

    await guessTenTimes(tablet.device);
    expect([(await attempt(tablet.device)).status, (await attempt(phone.device)).status]).toEqual([429, 200]);
});

test('after 30 taken addresses in a minute, a sign-up no longer tells whether one has an account', async () => {
    const {user} = await server.signUp();
    const signUp = async (email, address = '192.0.2.7') =>
        (await server.anonymous.post('/auth/sign-up', {email, password: PASSWORD, displayName: 'A'}, {'x-forwarded-for': address})).status;

    expect((await Promise.all(Array.from({length: 31}, () => signUp(user.email)))).sort()).toEqual([...Array(30).fill(409), 429]);
    expect([await signUp('free@example.org'), await signUp(user.email, '192.0.2.8')]).toEqual([429, 409]);
    clock.advance(MINUTE_MS);
    expect(await signUp('free@example.org')).toBe(201);
});

test('look-ups that find an account are counted too', async () => {
    const [curious, {user}] = [await server.signUp(), await server.signUp()];
    const event = await ok(curious.post('/events', eventFields()));
    const lookUp = async () => (await curious.post(`/events/${event.id}/members/lookup`, user)).status;

    expect((await Promise.all(Array.from({length: 101}, lookUp))).sort()).toEqual([...Array(100).fill(200), 429]);
});

test('a way to sign in that is not set up says so', async () => {
    const {anonymous} = server;

    expect((await ok(anonymous.get('/health'))).signIn).toEqual({apple: false, google: false, mail: false});
    expect((await anonymous.post('/auth/sign-in', {provider: 'google', identityToken: 'x', nonce: 'y'})).body.message).toMatch(
        /not set up for sign-in with Google/,
    );
    expect((await anonymous.post('/auth/forgot', {email: 'a@example.org'})).body.code).toBe('mailNotConfigured');
});
