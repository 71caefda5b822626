import {randomUUID} from 'node:crypto';
import {findRow, insertRows} from '../../server/database/queries.js';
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
        const write = jest.spyOn(server.context.db, 'updateTable').mockImplementation(() => {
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

    test('retried with the same key makes one player, whose every token works', async () => {
        const {code} = await replace();
        const key = {'idempotency-key': randomUUID()};
        const tryJoin = (headers) => ok(server.anonymous.post('/player/join', {code, callsign: 'Fox'}, headers));
        const tries = await Promise.all([tryJoin(key), tryJoin(key)]);

        await ok(game.gameMaster.patch(`/members/${tries[0].membershipId}`, {factionId: game.blue.id}));
        tries.push(await tryJoin(key));

        expect(await players()).toMatchObject([{id: tries[0].membershipId, factionId: game.blue.id}]);
        expect(tries[2].faction.name).toBe('Blue');
        for (const {token, membershipId} of tries) {
            expect(membershipId).toBe(tries[0].membershipId);
            expect((await server.withToken(token).put(`/events/${game.event.id}/sharing`, {on: true})).status).toBe(200);
        }

        await tryJoin({'idempotency-key': randomUUID()});
        expect(await players()).toHaveLength(2);
    });

    test('answers a repeated join after it was replaced, and no new one', async () => {
        const {code} = await replace();
        const tryJoin = (key) => server.anonymous.post('/player/join', {code, callsign: 'Fox'}, {'idempotency-key': key});
        const key = randomUUID();
        const first = await ok(tryJoin(key));

        await replace();

        expect(await ok(tryJoin(key))).toEqual(first);
        expect((await tryJoin(randomUUID())).status).toBe(404);
        await ok(game.gameMaster.delete(`/members/${first.membershipId}`));
        expect((await tryJoin(key)).status).toBe(404);
    });

    test('lets in 3,000 players, and then leaves room for the other side', async () => {
        const [red, blue] = [await replace(), await replace(game.blue)];
        const first = await ok(join(red.code));
        const row = await findRow(server.context.db, 'memberships', {id: first.membershipId});

        await insertRows(
            server.context.db,
            'memberships',
            Array.from({length: 2997}, () => ({...row, id: randomUUID()})),
        );

        const rush = await Promise.all([1, 2, 3, 4].map(() => join(red.code)));
        const blueToken = (await ok(join(blue.code))).token;

        expect(rush.map(({status, body}) => body.code ?? status).sort()).toEqual([201, 201, 'joinCodeFull', 'joinCodeFull']);
        expect((await join(red.code, {token: blueToken})).body.code).toBe('joinCodeFull');
        expect((await join(red.code, {token: first.token})).status).toBe(201);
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

    test('is listed while it is open, and can be revoked', async () => {
        const list = (client = game.gameMaster) => client.get(`/events/${game.event.id}/invites`);
        const [used, spare] = [await ok(invite()), await ok(invite({role: 'general', factionId: game.blue.id}))];

        await ok(redeem(used.code));
        expect(await ok(list())).toEqual([{id: spare.id, role: 'general', factionId: game.blue.id, expiresAt: spare.expiresAt}]);
        expect([(await list(game.helper)).status, (await game.blueGeneral.delete(`/invites/${spare.id}`)).status]).toEqual([404, 404]);

        await setState('ended');
        await ok(game.gameMaster.delete(`/invites/${spare.id}`));
        expect(await ok(list())).toEqual([]);
        expect((await redeem(spare.code)).status).toBe(404);
    });

    test('is the same when its request is repeated, and a repeat does not undo a revocation', async () => {
        const key = {'idempotency-key': randomUUID()};
        const send = () => game.gameMaster.post(`/events/${game.event.id}/invites`, {role: 'orga'}, key);
        const first = await ok(send());

        expect(await ok(send())).toEqual(first);

        await ok(game.gameMaster.delete(`/invites/${first.id}`));
        expect((await send()).status).toBe(404);
        expect((await redeem(first.code)).status).toBe(404);
    });

    test('expires', async () => {
        const {code, expiresAt} = await ok(invite());

        clock.advance(Date.parse(expiresAt) - clock.now());
        expect(await ok(game.gameMaster.get(`/events/${game.event.id}/invites`))).toEqual([]);
        expect((await redeem(code)).status).toBe(404);
    });

    test('does not let a removed game master back in', async () => {
        const {code} = await ok(invite());
        const second = await game.addMember('Second', 'gameMaster');

        await ok(second.delete(`/members/${game.gameMaster.membership.id}`));
        expect((await redeem(code, game.gameMaster)).status).toBe(404);
    });
});
