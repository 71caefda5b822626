import {randomUUID} from 'node:crypto';
import {findRow, findRows} from '../../server/database/queries.js';
import {geoJsonOf, importFile, POINT} from '../support/mapFiles.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let key;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
    key = {'idempotency-key': randomUUID()};
});

afterAll(() => server.close());

const outcome = ({status, body}) => ({status, body});

test('simultaneous repeats write once and all get the first answer, also after a restart', async () => {
    const create = () => game.helper.post('/events', eventFields(), key).then(outcome);
    const answers = await Promise.all([create(), create(), create()]);

    await server.restart();
    expect([...answers, await create()]).toEqual(Array(4).fill({status: 201, body: answers[0].body}));
    expect(await ok(game.helper.get('/events'))).toHaveLength(2);
});

test('a repeated answer returns the first result after the mission has moved on', async () => {
    const {id} = await game.addMission({status: 'offered'});
    const decline = () => ok(game.redGeneral.post(`/missions/${id}/transitions`, {to: 'declined', reason: 'No'}, key));
    const first = await decline();

    await ok(game.gameMaster.post(`/missions/${id}/transitions`, {to: 'offered'}));
    expect(await decline()).toEqual(first);
    expect((await ok(game.gameMaster.get(`/missions/${id}`))).status).toBe('offered');
});

test.each([
    ['a mission', async () => [game.gameMaster, `/missions/${(await game.addMission()).id}`]],
    ['the event', () => [game.gameMaster, `/events/${game.event.id}`]],
    ['the own membership', () => [game.helper, `/members/${game.helper.membership.id}`]],
])('deleting %s can be repeated though it is gone', async (_name, prepare) => {
    const [client, path] = await prepare();
    const remove = async (headers) => (await client.delete(path, undefined, headers)).status;

    expect([await remove(key), await remove(key), await remove()]).toEqual([204, 204, 404]);
});

test('a late retry does not bring a deleted event back', async () => {
    const fields = eventFields({id: randomUUID()});

    await ok(game.helper.post('/events', fields, key));
    await ok(game.helper.delete(`/events/${fields.id}`));
    expect((await game.helper.post('/events', fields, key)).status).toBe(404);
});

test('a repeat is authorised again', async () => {
    const {gameMaster, redGeneral, blue, addMember, addMission} = game;
    const second = await addMember('Second', 'gameMaster');
    const {id} = await addMission();
    const offer = () => second.post(`/missions/${id}/transitions`, {to: 'offered'}, key);
    const accept = () => redGeneral.post(`/missions/${id}/transitions`, {to: 'accepted'}, key);

    await ok(offer());
    await ok(accept());
    await ok(gameMaster.patch(`/members/${redGeneral.membership.id}`, {factionId: blue.id}));
    expect((await accept()).status).toBe(404);
    await ok(gameMaster.patch(`/members/${second.membership.id}`, {role: 'general', factionId: game.red.id}));
    expect((await offer()).status).toBe(403);
    await ok(gameMaster.delete(`/members/${second.membership.id}`));
    expect((await offer()).status).toBe(404);
});

test('a refusal does not use up the key, and another request cannot borrow it', async () => {
    const add = (name) => game.gameMaster.post(`/events/${game.event.id}/factions`, {name, color: '#00aa00'}, key);

    expect((await add('Red')).status).toBe(409);
    expect((await add('Green')).status).toBe(201);
    expect((await game.gameMaster.patch(`/events/${game.event.id}`, {name: 'Other'}, key)).body.code).toBe('keyReused');
});

test('a repeat gets the same QR token or join code, though no secret is stored with a key', async () => {
    const {gameMaster, event, red} = game;
    const paths = [`/missions/${(await game.addMission()).id}/tokens`, `/factions/${red.id}/join-codes`];
    const secrets = [(await ok(gameMaster.post(`/events/${event.id}/invites`, {role: 'orga'}, key))).code];

    for (const path of paths) {
        const headers = {'idempotency-key': randomUUID()};
        const [first, repeat] = await Promise.all([1, 2].map(() => ok(gameMaster.post(path, {}, headers))));

        expect(repeat).toEqual(first);
        expect(await ok(gameMaster.get(path))).toEqual([first]);
        secrets.push(first.token ?? first.code);
    }

    const stored = JSON.stringify(await server.context.db.selectFrom('idempotencyKeys').selectAll().execute());

    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

describe('a long answer is not kept, and yet repeated', () => {
    const storedLength = async () => (await findRow(server.context.db, 'idempotencyKeys', {key: key['idempotency-key']})).answer.length;

    test('for a record', async () => {
        const fields = game.missionFields({briefing: 'x'.repeat(20000)});
        const create = () => game.gameMaster.post(`/events/${game.event.id}/missions`, fields, key).then(outcome);
        const first = await create();

        expect([first.status, await create()]).toEqual([201, first]);
        expect(await storedLength()).toBeLessThan(200);
    });

    test('for an import', async () => {
        const geometry = {type: 'LineString', coordinates: Array(2000).fill(POINT.coordinates)};
        const send = () => ok(importFile(game.gameMaster, game.event.id, geoJsonOf([{geometry}, {geometry}, {geometry: null}]), '', key));
        const first = await send();

        expect([first.features.length, await send()]).toEqual([2, first]);
        expect(await storedLength()).toBeLessThan(500);
        expect(await findRows(server.context.db, 'layerFeatures', {eventId: game.event.id})).toHaveLength(2);
    });
});

test("a player's token has keys of its own", async () => {
    const [player, other] = [await game.joinPlayer(), await game.joinPlayer()];
    const share = (client, on, headers) => ok(client.put(`/events/${game.event.id}/sharing`, {on}, headers));
    const isSharing = async (client) => (await ok(client.get(`/events/${game.event.id}`))).membership.sharing;

    await Promise.all([share(player, true, key), share(player, true, key)]);
    await share(player, false);
    await share(player, true, key);
    await share(other, true, key);
    expect([await isSharing(player), await isSharing(other)]).toEqual([false, true]);
});

test('an id that is taken neither overwrites nor reveals the record', async () => {
    const other = await seedEvent(server);
    const mission = await other.addMission();
    const path = `/events/${game.event.id}`;
    const before = await ok(other.gameMaster.get(`/events/${other.event.id}/snapshot`));
    const answers = await Promise.all([
        game.gameMaster.post('/events', eventFields({id: other.event.id})),
        game.gameMaster.post(`${path}/copy`, eventFields({id: other.event.id})),
        game.gameMaster.post(`${path}/factions`, {id: other.red.id, name: 'Green', color: '#00aa00'}),
        game.gameMaster.post(`${path}/members`, {id: other.helper.membership.id, email: other.helper.user.email, role: 'orga'}),
        game.gameMaster.post(`${path}/missions`, game.missionFields({id: mission.id})),
    ]);

    expect(answers.map(outcome)).toEqual(
        Array(5).fill({status: 409, body: {code: 'idTaken', field: 'id', message: 'This id cannot be used. Send a new one.'}}),
    );
    expect(await ok(other.gameMaster.get(`/events/${other.event.id}/snapshot`))).toEqual(before);
});
