import {createClock, ok, seedEvent, startServer} from '../support/server.js';

const clock = createClock();
let server;
let game;

beforeAll(async () => {
    server = await startServer({clock});
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const setState = (state) => ok(game.gameMaster.patch(`/events/${game.event.id}`, {state}));
const asTyped = (code) => ` ${code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l').match(/.{4}/g).join('-')} `;

describe('a QR token', () => {
    const issue = (mission) => ok(game.gameMaster.post(`/missions/${mission.id}/tokens`));
    const redeem = ({token}) => server.anonymous.post('/player/redeem', {token});

    test('gives the order and nothing else, many times, and is counted', async () => {
        const mission = await game.addMission({status: 'accepted'});
        const issued = await issue(mission);
        const orders = await Promise.all([1, 2, 3].map(() => ok(redeem(issued))));

        expect(issued.token).toMatch(/^[\w-]{22}$/);
        expect(orders[0]).toEqual({
            number: mission.number,
            title: mission.title,
            briefing: mission.briefing,
            objectives: [{label: 'Bridge', lat: 47.1, lng: 9.52, radiusM: 25}],
            faction: {name: 'Red', color: '#d32f2f'},
        });
        expect(await ok(game.gameMaster.get(`/missions/${mission.id}/tokens`))).toEqual([{...issued, redeemedCount: 3}]);
    });

    test('gives the order also when it cannot be counted, as on a full disk', async () => {
        const issued = await issue(await game.addMission({status: 'offered'}));
        const write = import.meta.jest.spyOn(server.context.db, 'updateTable').mockImplementation(() => {
            throw Object.assign(new Error('database or disk is full'), {code: 'SQLITE_FULL'});
        });

        expect((await redeem(issued).finally(() => write.mockRestore())).status).toBe(200);
    });

    test('is refused once revoked, like one that never was', async () => {
        const mission = await game.addMission({status: 'offered'});
        const [revoked, kept] = [await issue(mission), await issue(mission)];

        await ok(game.gameMaster.delete(`/tokens/${revoked.id}`));
        expect(await redeem(revoked)).toMatchObject({status: 404, body: (await redeem({token: 'x'.repeat(22)})).body});
        expect((await redeem(kept)).status).toBe(200);
    });

    test('stops while the mission is called off or the event has ended', async () => {
        const mission = await game.addMission({status: 'offered'});
        const issued = await issue(mission);

        await ok(game.gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Storm'}));
        expect((await redeem(issued)).status).toBe(404);
        await ok(game.gameMaster.delete(`/missions/${mission.id}/call-off`));
        expect((await redeem(issued)).status).toBe(200);
        await setState('ended');
        expect((await redeem(issued)).status).toBe(404);
    });

    test('is revoked when its planned mission goes to another faction', async () => {
        const mission = await game.addMission();
        const issued = await issue(mission);

        await ok(game.gameMaster.patch(`/missions/${mission.id}`, {revision: 1, factionId: game.blue.id}));
        expect((await redeem(issued)).status).toBe(404);
    });
});

describe('a join code', () => {
    const replace = (faction = game.red) => ok(game.gameMaster.post(`/factions/${faction.id}/join-codes`));
    const join = (code, fields, client = server.anonymous) => client.post('/player/join', {code, callsign: 'Fox', ...fields});
    const players = async () => (await ok(game.gameMaster.get(`/events/${game.event.id}/members`))).filter(({hasAccount}) => !hasAccount);

    test('makes an anonymous player, also when typed loosely', async () => {
        const {code} = await replace();
        const joined = await ok(join(asTyped(code), {specialRole: 'medic', role: 'gameMaster'}));

        expect(code).toMatch(/^[0-9A-Z]{12}$/);
        expect(await players()).toMatchObject([{id: joined.membershipId, role: 'player', factionId: game.red.id, specialRole: 'medic', userId: null}]);
        expect((await server.withToken(joined.token).put(`/events/${joined.eventId}/sharing`, {on: true})).status).toBe(200);
    });

    test('scanned again on the same device keeps the membership', async () => {
        const first = await ok(join((await replace()).code));
        const again = await ok(join((await replace(game.blue)).code, {callsign: 'Wolf'}, server.withToken(first.token)));

        expect(again).toMatchObject({token: first.token, membershipId: first.membershipId, faction: {name: 'Blue'}});
        expect(await players()).toMatchObject([{callsign: 'Wolf', factionId: game.blue.id}]);
    });

    test('is replaced, and those who joined with the old one can be removed', async () => {
        const old = await replace();
        const {token} = await ok(join(old.code));
        const current = await replace();

        await ok(join(current.code, {callsign: 'Wolf'}));
        expect((await join(old.code)).status).toBe(404);
        expect(await ok(game.gameMaster.get(`/factions/${game.red.id}/join-codes`))).toMatchObject([
            {id: current.id, active: true, joinedCount: 1},
            {id: old.id, active: false, joinedCount: 1},
        ]);
        await ok(game.gameMaster.delete(`/join-codes/${old.id}/members`));
        expect(await players()).toMatchObject([{callsign: 'Wolf'}]);
        expect((await server.withToken(token).put(`/events/${game.event.id}/sharing`, {on: true})).status).toBe(401);
    });

    test('stops when the event ends', async () => {
        const {code} = await replace();

        await setState('ended');
        expect((await join(code)).body.code).toBe('invalidCode');
    });
});

describe('an invite code', () => {
    const invite = (fields = {role: 'orga'}) => game.gameMaster.post(`/events/${game.event.id}/invites`, fields);
    const redeem = async (code, client) => (client ?? (await server.signUp())).post('/invites/redeem', {code});

    test('admits one person, and is not used up by a member', async () => {
        const {code} = await ok(invite({role: 'general', factionId: game.blue.id}));

        expect((await redeem(code, game.helper)).body.code).toBe('alreadyMember');
        expect(await ok(redeem(asTyped(code)))).toMatchObject({id: game.event.id, membership: {role: 'general', factionId: game.blue.id, rank: 'general'}});
        expect((await redeem(code)).status).toBe(404);
    });

    test('is for helpers, and for generals with a faction', async () => {
        expect((await invite({role: 'gameMaster'})).body.field).toBe('role');
        expect((await invite({role: 'general'})).body.field).toBe('factionId');
    });

    test('expires', async () => {
        const {code, expiresAt} = await ok(invite());

        clock.advance(Date.parse(expiresAt) - clock.now());
        expect((await redeem(code)).status).toBe(404);
    });

    test('does not let a removed game master back in', async () => {
        const {code} = await ok(invite());
        const second = await game.addMember('Second', 'gameMaster');

        await ok(second.delete(`/members/${game.gameMaster.membership.id}`));
        expect((await redeem(code, game.gameMaster)).status).toBe(404);
    });
});
