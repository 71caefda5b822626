import {notes, playerStorage, startUpgradedServer} from '../support/released.js';
import {FIELD, ok, PASSWORD} from '../support/server.js';

const {accounts, codes, eventId, missionIds, photo, replay} = notes;
const {membership: player} = JSON.parse(playerStorage['player/v1']);

// Positions have no order.
const inOrder = (path, answer) => (path.endsWith('/positions') ? answer.toSorted((one, other) => one.accuracyM - other.accuracyM) : answer);

// A restore switches all sharing off, and brings back no position.
const withoutSharing = (path, answer) =>
    path.endsWith('/positions') ? [] : JSON.parse(JSON.stringify(answer), (key, value) => (key === 'sharing' ? false : value));

describe.each(['database', 'backup'])('the %s that release 0.1.0 wrote', (from) => {
    const clients = {};
    let server;

    beforeAll(async () => {
        server = await startUpgradedServer(from);
        for (const [name, {email, token}] of Object.entries(accounts)) {
            const signedIn = await ok(server.anonymous.post('/auth/sign-in', {email, password: PASSWORD}));

            clients[name] = server.withToken(from === 'backup' ? signedIn.token : token);
        }
    });

    afterAll(() => server.close());

    test.each(Object.keys(accounts))('gives the %s every answer that it gave then', async (name) => {
        for (const [path, answer] of Object.entries(accounts[name].answers)) {
            const expected = from === 'backup' ? withoutSharing(path, answer) : answer;

            expect({[path]: inOrder(path, await ok(clients[name].get(path)))}).toMatchObject({[path]: inOrder(path, expected)});
        }
    });

    test('has the time zone of its objectives', async () => {
        expect((await ok(clients.gameMaster.get(`/events/${eventId}`))).timeZone).toMatch(/^Europe\//);
    });

    test('keeps its photo', async () => {
        expect((await ok(clients.helper.get(`/verifications/${photo.checkId}/photo`))).toString('base64')).toBe(photo.base64);
    });

    test('does not double a write that is sent again', async () => {
        expect(await ok(clients.gameMaster.post(replay.path, replay.body, {'idempotency-key': replay.key}))).toMatchObject(replay.answer);
        expect(await ok(clients.gameMaster.get(replay.path))).toHaveLength(3);
    });

    test('honours its codes and tokens', async () => {
        const redeem = (token) => server.anonymous.post('/player/redeem', {token});
        const [newcomer, asPlayer] = [await server.signUp(), server.withToken(player.token)];

        expect(await ok(redeem(codes.order))).toMatchObject({briefing: 'Changed after the offer'});
        expect((await redeem(codes.revokedOrder)).status).toBeGreaterThanOrEqual(400);
        expect(await ok(server.anonymous.post('/player/join', {code: codes.join, callsign: 'New'}))).toMatchObject({eventId});
        expect(await ok(newcomer.post('/invites/redeem', {code: codes.invite}))).toMatchObject({id: eventId, membership: {role: 'general'}});

        await ok(asPlayer.put(`/events/${eventId}/sharing`, {on: true}));
        await ok(asPlayer.put(`/events/${eventId}/position`, {...FIELD, accuracyM: 3, recordedAt: new Date(server.clock.now()).toISOString()}));
        expect(await ok(clients.redGeneral.get(`/events/${eventId}/positions`))).toContainEqual(expect.objectContaining({callsign: 'Jäger', accuracyM: 3}));
    });

    test('lets the game go on', async () => {
        const {gameMaster, blueGeneral} = clients;

        expect(await ok(blueGeneral.post(`/missions/${missionIds.blueOffer}/transitions`, {to: 'accepted'}))).toMatchObject({status: 'accepted'});

        const {startsAt, endsAt} = await ok(gameMaster.get(`/events/${eventId}`));
        const copy = await ok(gameMaster.post(`/events/${eventId}/copy`, {name: 'Next year', startsAt, endsAt}));

        expect(await ok(gameMaster.get(`/events/${copy.id}/missions`))).toHaveLength(Object.keys(missionIds).length);
        await ok(gameMaster.delete(`/events/${eventId}`));
    });
});
