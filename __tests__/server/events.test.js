import {randomUUID} from 'node:crypto';
import {eventFields, FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const setState = (state) => game.gameMaster.patch(path, {state});
const addFeature = (fields) =>
    ok(game.gameMaster.post(`${path}/layers`, {layer: 'hq', name: 'Camp', geometry: {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]}, ...fields}));

test('a new event is a draft in UTC, and roles belong to each event', async () => {
    const {helper} = game;
    const own = await ok(helper.post('/events', eventFields({startsAt: '2020-05-01T11:00:00+02:00', state: 'active'})));

    expect(own).toMatchObject({state: 'draft', ownerId: helper.user.id, startsAt: '2020-05-01T09:00:00.000Z'});
    expect((await ok(helper.get('/events'))).map(({id, membership}) => [id, membership.role])).toEqual([
        [game.event.id, 'orga'],
        [own.id, 'gameMaster'],
    ]);
});

test('an event cannot end before it starts, also by changing one of the two', async () => {
    const endsAt = '2001-01-01T00:00:00Z';

    expect((await game.gameMaster.post('/events', eventFields({endsAt}))).body.field).toBe('endsAt');
    expect((await game.gameMaster.patch(path, {endsAt})).body.field).toBe('endsAt');
});

test('an event is ended and reopened, but never a draft again', async () => {
    expect((await setState('draft')).body.code).toBe('invalidEventState');
    expect((await setState('ended')).body.state).toBe('ended');
    expect((await setState('active')).body.state).toBe('active');
});

test('an ended event is read-only, but for releases, late checks, members and copies', async () => {
    const {gameMaster, redGeneral, helper, red, addMission, missionFields, checkFields} = game;
    const [planned, offered, checking] = [await addMission(), await addMission({status: 'offered'}), await addMission({status: 'inVerification'})];

    await ok(setState('ended'));

    const refused = await Promise.all([
        gameMaster.patch(path, {name: 'Renamed'}),
        gameMaster.post(`${path}/factions`, {name: 'Green', color: '#00ff00'}),
        gameMaster.patch(`/factions/${red.id}`, {name: 'Crimson'}),
        gameMaster.post(`/factions/${red.id}/join-codes`),
        gameMaster.post(`${path}/missions`, missionFields()),
        gameMaster.patch(`/missions/${planned.id}`, {revision: 1, title: 'Renamed'}),
        gameMaster.delete(`/missions/${planned.id}`),
        gameMaster.post(`/missions/${planned.id}/transitions`, {to: 'offered'}),
        gameMaster.post(`/missions/${offered.id}/call-off`, {reason: 'Over'}),
        gameMaster.post(`/missions/${offered.id}/tokens`),
        redGeneral.post(`/missions/${offered.id}/transitions`, {to: 'accepted'}),
    ]);

    expect(refused.map(({body}) => body.code)).toEqual(refused.map(() => 'eventEnded'));
    expect(await ok(helper.put(`/verifications/${randomUUID()}`, checkFields(checking.checkpoints[0])))).toMatchObject({result: 'pass', late: true});
    expect((await ok(gameMaster.post(`/missions/${checking.id}/transitions`, {to: 'released'}))).status).toBe('released');
    expect((await gameMaster.delete(`/members/${helper.membership.id}`)).status).toBe(204);
    expect((await gameMaster.post(`${path}/copy`, eventFields())).status).toBe(201);
});

test('only the owner deletes an event, and nothing of it stays', async () => {
    const second = await game.addMember('Second', 'gameMaster');
    const player = await game.joinPlayer();

    await game.addMission({status: 'released'});
    await addFeature({factionId: game.red.id});
    expect((await second.delete(path)).body.code).toBe('ownerOnly');
    await ok(game.gameMaster.delete(path));
    expect(await ok(second.get('/events'))).toEqual([]);
    expect((await player.put(`${path}/sharing`, {on: true})).status).toBe(401);
    for (const table of ['factions', 'memberships', 'missions', 'missionLog', 'checkpoints', 'verifications', 'joinCodes', 'layerFeatures']) {
        expect(await server.context.db.selectFrom(table).selectAll().where('eventId', '=', game.event.id).execute()).toEqual([]);
    }
});

test('a copy keeps factions, layers and missions, and no people or history', async () => {
    const {gameMaster, blue} = game;
    const original = await game.addMission({status: 'released', factionId: blue.id});

    await addFeature({factionId: blue.id, visibility: 'faction'});

    const {id} = await ok(gameMaster.post(`${path}/copy`, eventFields({name: 'Next year'})));
    const {event, factions, missions} = await ok(gameMaster.get(`/events/${id}/snapshot`));

    expect(event).toMatchObject({name: 'Next year', state: 'draft', gameType: 'milsim'});
    expect(factions).toMatchObject([{name: 'Red'}, {name: 'Blue', numberBlock: 2000}]);
    expect(factions[1].id).not.toBe(blue.id);
    expect(missions).toMatchObject([
        {
            number: original.number,
            factionId: factions[1].id,
            status: 'planned',
            statusHistory: [{status: 'planned'}],
            checkpoints: [],
            objectives: [{label: 'Bridge'}],
        },
    ]);
    expect((await ok(gameMaster.get(`/events/${id}/layers`))).features).toMatchObject([{properties: {name: 'Camp', factionId: factions[1].id}}]);
    expect(await ok(gameMaster.get(`/events/${id}/members`))).toHaveLength(1);
});

test('a player with an account sees the event and their own faction only', async () => {
    await game.addMission({status: 'offered'});

    const {event, factions, missions} = await ok(game.redPlayer.get(`${path}/snapshot`));

    expect([event.name, event.membership.role, missions]).toEqual([game.event.name, 'player', []]);
    expect(factions).toEqual([{id: game.red.id, eventId: event.id, name: 'Red', color: '#d32f2f'}]);
});

describe('factions', () => {
    const addFaction = (name) => game.gameMaster.post(`${path}/factions`, {name, color: '#00aa00'});

    test('have names of their own', async () => {
        expect((await addFaction(' RED ')).body.code).toBe('duplicateFactionName');
        expect((await game.gameMaster.patch(`/factions/${game.blue.id}`, {name: 'Red'})).body.code).toBe('duplicateFactionName');
        expect((await game.gameMaster.patch(`/factions/${game.red.id}`, {color: '#ff0000'})).body).toMatchObject({name: 'Red', color: '#ff0000'});
    });

    test('are deleted only when nothing uses them', async () => {
        const green = await ok(addFaction('Green'));
        const remove = () => game.gameMaster.delete(`/factions/${green.id}`);
        const uses = {
            missions: () => game.addMission({factionId: green.id}),
            members: async () => (await game.addMember('Greta', 'general', green)).membership,
            layers: () => addFeature({factionId: green.id}),
        };

        for (const [kind, use] of Object.entries(uses)) {
            const {id} = await use();

            expect((await remove()).body.code).toBe('factionInUse');
            await ok(game.gameMaster.delete(`/${kind}/${id}`));
        }
        expect((await remove()).status).toBe(204);
    });
});

describe('members', () => {
    const add = (fields) => game.gameMaster.post(`${path}/members`, fields);
    const change = (client, fields) => game.gameMaster.patch(`/members/${client.membership.id}`, fields);

    test('are found by e-mail in any case, and added once', async () => {
        const {user} = await server.signUp('Nora');
        const email = ` ${user.email.toUpperCase()} `;

        expect(await ok(game.gameMaster.post(`${path}/members/lookup`, {email}))).toEqual({
            displayName: 'Nora',
            shortCode: user.shortCode,
            emailConfirmed: false,
        });
        expect(await ok(add({email, role: 'general', factionId: game.red.id}))).toMatchObject({callsign: 'Nora', email: user.email, rank: 'general'});
        expect((await add({email, role: 'orga'})).body.code).toBe('alreadyMember');
        expect(await add({email: 'nobody@example.org', role: 'orga'})).toMatchObject({status: 404, body: {field: 'email'}});
    });

    test('have a faction unless they are staff', async () => {
        expect((await change(game.helper, {role: 'general'})).body.field).toBe('factionId');
        expect((await change(game.redGeneral, {factionId: randomUUID()})).body.field).toBe('factionId');
        expect((await change(game.redGeneral, {role: 'orga'})).body).toMatchObject({role: 'orga', factionId: null});
    });

    test('without an account stay players', async () => {
        const player = await game.joinPlayer();

        expect((await change(player, {role: 'general'})).body.code).toBe('needsAccount');
        expect((await change(player, {rank: 'squad'})).body).toMatchObject({rank: 'squad', hasAccount: false});
    });

    test('show their e-mail to game masters only', async () => {
        const list = (client) => ok(client.get(`${path}/members`));

        expect((await list(game.gameMaster)).filter(({email}) => email)).toHaveLength(6);
        expect((await list(game.helper)).map(({email}) => email)).toEqual(Array(6).fill(undefined));
        expect((await list(game.redGeneral)).map(({callsign}) => callsign).sort()).toEqual(['Pia', 'Rhea', 'Rolf']);
    });

    test('may leave, but not remove others', async () => {
        expect((await game.redGeneral.delete(`/members/${game.redPlayer.membership.id}`)).status).toBe(403);
        expect((await game.redPlayer.delete(`/members/${game.redPlayer.membership.id}`)).status).toBe(204);
        expect((await game.redPlayer.get(path)).status).toBe(404);
    });

    test('keep one game master, who inherits the event when the owner leaves', async () => {
        const leave = () => game.gameMaster.delete(`/members/${game.gameMaster.membership.id}`);

        expect(await leave()).toMatchObject({status: 409, body: {code: 'lastGameMaster'}});
        expect((await change(game.gameMaster, {role: 'orga'})).body.code).toBe('lastGameMaster');
        await ok(change(game.helper, {role: 'gameMaster'}));
        await ok(leave());
        expect((await ok(game.helper.get(path))).ownerId).toBe(game.helper.user.id);
    });
});

test.each(['+0200', '+02'])('a time may give its offset as %s', async (offset) => {
    expect((await ok(game.helper.post('/events', eventFields({startsAt: `2020-05-01T11:00:00${offset}`})))).startsAt).toBe('2020-05-01T09:00:00.000Z');
});

test('null in an optional field is not refused as a missing one', async () => {
    expect((await game.helper.post('/events', eventFields({orgaColor: null}))).body.message).toBe('orgaColor must not be null.');
});
