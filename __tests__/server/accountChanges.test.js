import {eventFields, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

const NEW_PASSWORD = 'a brand new password';
const POLICY = 'https://example.org/privacy';

let server;

beforeAll(async () => {
    server = await startServer({env: {PRIVACY_POLICY_URL: POLICY}});
});

afterAll(() => server.close());

const signIn = (email, password = PASSWORD) => server.anonymous.post('/auth/sign-in', {email, password});
const secondDeviceOf = async ({user}) => server.withToken((await ok(signIn(user.email))).token);

test("the health check names the operator's privacy policy", async () => {
    expect((await ok(server.anonymous.get('/health'))).privacyPolicyUrl).toBe(POLICY);
});

test('the name changes', async () => {
    const client = await server.signUp('Alex');

    expect((await client.patch('/me', {displayName: ' '})).body.field).toBe('displayName');
    await ok(client.patch('/me', {displayName: 'Jäger'}));
    expect(await ok(client.get('/me'))).toEqual({...client.user, displayName: 'Jäger'});
});

test('a new address needs the password and must be free, and game masters see it', async () => {
    const {gameMaster, helper, event} = await seedEvent(server);
    const change = (email, password = PASSWORD) => helper.put('/me/email', {email, password});
    const listed = async () => (await ok(gameMaster.get(`/events/${event.id}/members`))).map(({email}) => email);

    expect(await listed()).toContain(helper.user.email);
    expect(await change('moved@example.org', 'a guess')).toMatchObject({status: 400, body: {field: 'password'}});
    expect((await change(gameMaster.user.email)).body.code).toBe('addressTaken');
    expect(await ok(change(' Moved@Example.org'))).toMatchObject({email: 'moved@example.org', emailConfirmed: false});
    expect([(await signIn(helper.user.email)).status, (await signIn('moved@example.org')).status]).toEqual([401, 200]);
    expect(await listed()).toContain('moved@example.org');
});

test('a new password needs the old one, and ends every other session', async () => {
    const client = await server.signUp();
    const other = await secondDeviceOf(client);
    const change = (password) => client.put('/me/password', {password, newPassword: NEW_PASSWORD});

    expect([(await change('a guess')).status, (await change(undefined)).status]).toEqual([400, 400]);
    await ok(change(PASSWORD));
    expect([(await client.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
    expect([(await signIn(client.user.email)).status, (await signIn(client.user.email, NEW_PASSWORD)).status]).toEqual([401, 200]);
});

test('an open session cannot guess the password without limit', async () => {
    const client = await server.signUp();
    const guesses = Array.from({length: 11}, () => client.put('/me/password', {password: 'a guess', newPassword: NEW_PASSWORD}));

    expect((await Promise.all(guesses)).map(({status}) => status).sort()).toEqual([...Array(10).fill(400), 429]);
});

test.each([
    ['another device', {thisDeviceOnly: true}, true],
    ['the sharing device', {thisDeviceOnly: true}, false],
    ['another device', undefined, false],
])('after %s signs out with %j, sharing is %s', async (who, body, goesOn) => {
    const {event, helper, gameMaster} = await seedEvent(server);
    const laptop = await secondDeviceOf(helper);
    const path = `/events/${event.id}`;

    await ok(laptop.put(`${path}/sharing`, {on: true}));
    await ok(helper.put(`${path}/sharing`, {on: true}));
    await ok(helper.put(`${path}/position`, {lat: 47, lng: 9, accuracyM: 5, recordedAt: new Date().toISOString()}));
    await ok((who === 'another device' ? laptop : helper).post('/auth/sign-out', body));

    expect(await ok(gameMaster.get(`${path}/positions`))).toHaveLength(goesOn ? 1 : 0);
});

describe('someone whom a stranger has left as the last game master of many events', () => {
    const burden = async () => {
        const [stranger, victim] = [await server.signUp(), await server.signUp()];
        const game = await seedEvent(server);
        const unwanted = [await ok(stranger.post('/events', eventFields())), await ok(stranger.post('/events', eventFields()))];
        const founders = [...unwanted.map((event) => [stranger, event]), [game.gameMaster, {...game.event, membership: game.gameMaster.membership}]];

        for (const [founder, event] of founders) {
            await ok(founder.post(`/events/${event.id}/members`, {email: victim.user.email, role: 'gameMaster'}));
            await ok(founder.delete(`/members/${event.membership.id}`));
        }

        return {...game, victim, unwanted};
    };

    test('leaves them all in one step: staff inherit first, and an event with no heir goes', async () => {
        const {victim, helper, event, unwanted} = await burden();

        await ok(victim.delete('/me', {otherEvents: 'leave'}));
        expect((await ok(helper.get(`/events/${event.id}`))).membership.role).toBe('gameMaster');
        expect(await server.context.db.selectFrom('events').select('id').where('id', '=', unwanted[0].id).execute()).toEqual([]);
    });

    test('deletes them all in one step, and may keep the account and its other events', async () => {
        const {victim, helper, event} = await burden();
        const shared = await ok(helper.post('/events', eventFields()));

        await ok(helper.post(`/events/${shared.id}/members`, {email: victim.user.email, role: 'gameMaster'}));
        await ok(victim.delete('/me/sole-events', {otherEvents: 'delete'}));
        expect((await ok(victim.get('/events'))).map(({id}) => id)).toEqual([shared.id]);
        expect((await helper.get(`/events/${event.id}`)).status).toBe(404);
    });
});
