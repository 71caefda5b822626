import {catchUp} from '../support/changes.js';
import {appear, listen, until} from '../support/live.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterEach(() => server.hangUp());

afterAll(() => server.close());

const placeOf = async (player) => (await ok(player.get(path))).membership;
const change = (client, {membership}, fields) => client.patch(`/members/${membership.id}`, fields);
const changeAll = (client, faction, players, fields) =>
    client.patch(`/factions/${faction.id}/players`, {membershipIds: players.map(({membership}) => membership.id), ...fields});

describe('admission and squads', () => {
    test("a general sets them on their own faction's players, and nothing else", async () => {
        const {redGeneral, blueGeneral, secondRedGeneral, helper, gameMaster} = game;
        const player = await game.joinPlayer();

        expect(await placeOf(player)).toMatchObject({admitted: false, squad: null, seesTeam: false});
        expect(await ok(change(redGeneral, player, {admitted: true, squad: ' Alpha '}))).toMatchObject({admitted: true, squad: 'Alpha'});
        expect(await placeOf(player)).toMatchObject({admitted: true, squad: 'Alpha', seesTeam: true});
        expect(await ok(change(redGeneral, player, {squad: ''}))).toMatchObject({admitted: true, squad: null});

        const refusals = await Promise.all([
            change(blueGeneral, player, {admitted: false}),
            change(helper, player, {admitted: false}),
            change(redGeneral, player, {admitted: false, callsign: 'Other'}),
            change(redGeneral, secondRedGeneral, {squad: 'Alpha'}),
            change(gameMaster, secondRedGeneral, {admitted: true}),
            change(game.redPlayer, game.redPlayer, {admitted: true}),
            change(redGeneral, player, {squad: 'x'.repeat(41)}),
            changeAll(blueGeneral, game.red, [player], {admitted: false}),
        ]);

        expect(refusals.map(({status}) => status)).toEqual([404, 403, 403, 403, 409, 403, 400, 403]);
    });

    test('many are changed at once, except whoever is no player of that faction', async () => {
        const players = [await game.joinPlayer(), await game.joinPlayer()];
        const enemy = await game.joinPlayer(game.blue);
        const answer = await ok(changeAll(game.redGeneral, game.red, [...players, enemy, game.secondRedGeneral], {admitted: true, squad: 'Bravo'}));
        const places = await Promise.all([...players, enemy].map(placeOf));

        expect(answer.membershipIds.sort()).toEqual(players.map(({membership}) => membership.id).sort());
        expect(places.map(({admitted, squad}) => `${admitted} ${squad}`)).toEqual(['true Bravo', 'true Bravo', 'false null']);
    });

    test("a general's counts are of their own faction alone", async () => {
        const countsOf = (client) => ok(client.get(`${path}/team`));
        const [red, all] = [await countsOf(game.redGeneral), await countsOf(game.gameMaster)];

        await ok(change(game.blueGeneral, await game.joinPlayer(game.blue), {squad: 'Alpha'}));
        await game.joinAdmitted(game.blue);
        expect(await countsOf(game.redGeneral)).toEqual(red);
        expect(await countsOf(game.gameMaster)).toEqual({players: all.players + 2, waiting: all.waiting + 1, inSquads: all.inSquads + 1});
    });

    test('a change of sides takes both back, and scanning the own code again does not', async () => {
        const [moved, defector] = [await game.joinAdmitted(), await game.joinAdmitted()];
        const scan = async ({id}) => ok(defector.post('/player/join', {...(await ok(game.gameMaster.post(`/factions/${id}/join-codes`))), callsign: 'Fox'}));
        const record = await ok(change(game.gameMaster, moved, {squad: 'Alpha'}));

        expect(await ok(change(game.gameMaster, moved, {...record, factionId: game.blue.id}))).toMatchObject({admitted: false, squad: null});
        await scan(game.red);
        expect((await placeOf(defector)).admitted).toBe(true);
        await scan(game.blue);
        expect((await placeOf(defector)).admitted).toBe(false);
    });

    test('a player hears of teammates only while their map is open, and always of themself', async () => {
        const [player, mate] = [await game.joinAdmitted(), await game.joinAdmitted()];
        const ears = [await listen(player, game.event.id, {positions: false}), await listen(player, game.event.id)];

        await ok(changeAll(game.redGeneral, game.red, [player, mate], {squad: 'Charlie'}));
        await Promise.all(ears.map(({drain}) => drain()));

        expect(ears.map(({heard}) => heard('member:update').length)).toEqual([1, 2]);
        expect(ears[0].heard('event:update').at(-1).event.membership.squad).toBe('Charlie');
    });
});

describe("a player's view of the team", () => {
    const allow = (playersSeeTeam) => ok(game.gameMaster.patch(path, {playersSeeTeam}));
    const seenBy = async (player) => (await ok(player.get(`${path}/positions`))).map(({membershipId}) => membershipId);

    afterEach(() => allow(true));

    test.each([
        ['admission of one', (player, admitted) => ok(change(game.redGeneral, player, {admitted}))],
        ['admission of many', (player, admitted) => ok(changeAll(game.redGeneral, game.red, [player], {admitted}))],
        ['playersSeeTeam', (_player, on) => allow(on)],
    ])('%s acts on an open socket before the request returns', async (_name, set) => {
        const player = await game.joinAdmitted();

        await Promise.all([player, game.redGeneral, game.blueGeneral, game.helper].map((client) => appear(client, game.event.id)));

        const ear = await listen(player, game.event.id);

        await until(() => ear.map.synced);
        expect([game.redGeneral, game.blueGeneral, game.helper].map((client) => Boolean(ear.person(client)))).toEqual([true, false, false]);

        await set(player, false);
        await ear.drain();
        expect([ear.map.people.size, ear.heard('event:update').at(-1).event.membership.seesTeam]).toEqual([0, false]);
        expect(await seenBy(player)).toEqual([player.membership.id]);

        await set(player, true);
        await ear.drain();
        expect(ear.person(game.redGeneral)).toBeDefined();
        expect(await seenBy(player)).toContain(game.redGeneral.membership.id);
    });

    test('orders and the score come with admission, and go with it', async () => {
        const player = await game.joinAdmitted();
        const mission = await game.addMission({status: 'released', points: 70});

        expect(await ok(player.get(`${path}/scores`))).toEqual([{factionId: game.red.id, points: 70}]);
        expect((await catchUp(player, game.event.id)).records.missions[mission.id].status).toBe('released');
        await ok(change(game.redGeneral, player, {admitted: false}));
        expect([(await player.get(`${path}/scores`)).status, (await player.get(`${path}/missions`)).status]).toEqual([404, 404]);
    });

    test("admitted players hear of corrected points once they count, and never get a mission's points", async () => {
        const ear = await listen(await game.joinAdmitted(), game.event.id, {positions: false});
        const missions = [await game.addMission({status: 'accepted'}), await game.addMission({status: 'verified'})];

        await ear.drain();

        const heardBefore = ear.heard('mission:status');

        for (const {id, revision} of missions) {
            await ok(game.gameMaster.patch(`/missions/${id}`, {revision, points: 75, reason: 'Miscounted'}));
        }
        await ear.drain();

        const news = ear.heard('mission:status').slice(heardBefore.length);

        expect(news).toMatchObject([{mission: {id: missions[1].id, scoreChangedAt: expect.any(String)}}]);
        expect(news[0].mission.scoreChangedAt > heardBefore.at(-1).mission.scoreChangedAt).toBe(true);
        expect(news[0].mission).not.toHaveProperty('points');
    });
});

test('an event has no rules and shows the team until told otherwise, and a copy keeps both', async () => {
    const options = {rules: 'Eye protection stays on.', playersSeeTeam: false};
    const plain = await ok(game.gameMaster.post('/events', eventFields()));
    const strict = await ok(game.gameMaster.post('/events', eventFields(options)));

    expect(plain).toMatchObject({rules: '', playersSeeTeam: true});
    expect(await ok(game.gameMaster.patch(`/events/${strict.id}`, {name: 'Renamed'}))).toMatchObject(options);
    expect(await ok(game.gameMaster.post(`/events/${strict.id}/copy`, eventFields()))).toMatchObject(options);
});

test('a join code says what it is for, and joins nobody', async () => {
    const newCode = () => ok(game.gameMaster.post(`/factions/${game.blue.id}/join-codes`));
    const [replaced, {code}] = [await newCode(), await newCode()];

    expect(await ok(server.anonymous.post('/player/look-up', {code}))).toEqual({
        eventId: game.event.id,
        eventName: game.event.name,
        faction: {id: game.blue.id, name: 'Blue', color: game.blue.color},
    });
    expect((await ok(game.gameMaster.get(`/factions/${game.blue.id}/join-codes`)))[0].joinedCount).toBe(0);
    expect((await server.anonymous.post('/player/look-up', {code: replaced.code})).body.code).toBe('invalidCode');
});

test('a scanned order is counted once, and says what became of it', async () => {
    const {gameMaster} = game;
    const mission = await game.addMission({status: 'accepted', objectives: []});
    const missionPath = `/missions/${mission.id}`;
    const {id: tokenId, token} = await ok(gameMaster.post(`${missionPath}/tokens`));
    const socket = await (await game.joinPlayer()).connect();
    const scan = await ok(server.anonymous.post('/player/orders', {orders: [{token, scanned: true}, {token: 'x'.repeat(22)}]}));
    const [{version}] = scan.orders;
    const refresh = async () => (await socket.emitWithAck('orders:read', {orders: [{token, version}]})).orders[0];

    expect(scan.orders).toEqual([{state: 'current', id: mission.id, version, order: expect.objectContaining({title: mission.title})}, {state: 'unknown'}]);
    expect(await refresh()).toEqual({state: 'current', id: mission.id, version});
    await ok(gameMaster.patch(missionPath, {revision: mission.revision, briefing: 'Fall back.'}));
    expect((await refresh()).order.briefing).toBe('Fall back.');
    await ok(gameMaster.post(`${missionPath}/call-off`, {reason: 'Storm'}));
    expect(await refresh()).toEqual({state: 'calledOff', id: mission.id});
    await ok(gameMaster.delete(`${missionPath}/call-off`));
    await ok(gameMaster.post(`${missionPath}/transitions`, {to: 'inVerification'}));
    expect((await refresh()).state).toBe('finished');
    await ok(gameMaster.delete(`/tokens/${tokenId}`));
    expect(await refresh()).toEqual({state: 'revoked'});
    expect((await ok(gameMaster.get(`${missionPath}/tokens`)))[0].redeemedCount).toBe(1);
});

test("a player's token reads one order and the snapshot, as a player's account does", async () => {
    const own = await seedEvent(server);
    const eventPath = `/events/${own.event.id}`;
    const [waiting, admitted] = [await own.joinPlayer(), await own.joinAdmitted()];
    const [accepted, offered] = [await own.addMission({status: 'accepted'}), await own.addMission({status: 'offered'})];
    const orders = await ok(admitted.get(`${eventPath}/missions`));
    const order = orders.find(({id}) => id === accepted.id);

    expect(await ok(admitted.get(`/missions/${accepted.id}`))).toEqual(order);
    expect(await ok(admitted.get(`${eventPath}/snapshot`))).toEqual({
        event: await ok(admitted.get(eventPath)),
        factions: [expect.anything()],
        missions: orders,
    });
    expect((await ok(waiting.get(`${eventPath}/snapshot`))).missions).toEqual([]);
    expect((await admitted.get(`/missions/${offered.id}`)).status).toBe(404);
    expect((await waiting.get(`/missions/${accepted.id}`)).status).toBe(404);
});
