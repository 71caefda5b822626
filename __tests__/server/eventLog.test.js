import {randomUUID} from 'node:crypto';
import Papa from 'papaparse';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;
let won;
let stormy;
// It stands still unless a test moves it, so that entries share an instant.
let nowMs = Date.parse('2030-05-01T09:00:00Z');

const tick = () => (nowMs += 1000);
const read = (query = '') => ok(game.helper.get(`${path}/log?${query}`));
const sheet = async (file, options) => Papa.parse(String(await ok(game.gameMaster.get(`${path}/${file}`, options))).trim(), {header: true}).data;
const namesOf = (entries) => entries.map(({kind, status, result, noticeKind, step}) => status ?? result ?? noticeKind ?? step ?? kind);

beforeAll(async () => {
    server = await startServer({clock: {now: () => nowMs}});
    game = await seedEvent(server, {timeZone: 'Asia/Kathmandu', endsAt: '2031-01-01T00:00:00Z'});
    path = `/events/${game.event.id}`;

    const {gameMaster, helper, blue} = game;
    const player = await game.joinPlayer(game.red, 'Fox');
    const send = (notice) => ok(gameMaster.post(`${path}/notices`, notice));

    won = await game.addMission({status: 'inVerification', title: '=1+1'});
    tick();
    await ok(gameMaster.patch(`/missions/${won.id}`, {revision: won.revision, points: 150, reason: 'Agreed'}));
    tick();
    await ok(helper.put(`/verifications/${randomUUID()}`, game.checkFields(won.checkpoints[0], {lat: 47.10003})));
    tick();
    stormy = await game.addMission({status: 'offered', factionId: blue.id});
    tick();
    await ok(gameMaster.post(`/missions/${stormy.id}/call-off`, {reason: 'Storm'}));
    await send({kind: 'message', text: 'Take cover', visibility: 'faction', factionId: blue.id});
    tick();

    const call = await ok(player.post(`${path}/help-calls`, {kind: 'injury', note: 'Private note', lat: 47.12345, lng: FIELD.lng, accuracyM: 5}));

    await send({kind: 'ceaseFire'});
    tick();
    await ok(helper.patch(`/help-calls/${call.id}`, {state: 'taken'}));
    await ok(helper.patch(`/help-calls/${call.id}`, {state: 'closed'}));
    await ok(player.post(`${path}/help-calls`, {kind: 'lost', note: 'Private note', lat: 47.12345, lng: FIELD.lng, accuracyM: 5}));
});

afterAll(() => server.close());

test('the log has every kind of entry, newest first, and neither a position nor the note of a help call', async () => {
    const entries = await read();

    expect(namesOf(entries).reverse()).toEqual([
        ...['planned', 'offered', 'accepted', 'inVerification', 'edited', 'pass', 'verified'],
        ...['planned', 'offered', 'message', 'calledOff', 'called', 'ceaseFire', 'called', 'taken', 'closed'],
    ]);
    expect(entries[0]).toMatchObject({kind: 'helpCall', callsign: 'Fox', helpKind: 'injury', byName: 'Hanna', factionId: game.red.id});
    expect(entries.find(({kind}) => kind === 'edited')).toMatchObject({number: won.number, values: {points: {from: 100, to: 150}}, reason: 'Agreed'});
    expect(entries.find(({kind}) => kind === 'check')).toMatchObject({objective: 'Bridge', byName: 'Hanna', late: false});
    expect(JSON.stringify(entries)).not.toMatch(/47\.1|Private/);
});

test.each([1, 3, 5])('pages of %i give each entry once, also among those of one instant', async (limit) => {
    const paged = [];

    for (let page = await read(`limit=${limit}`); page.length > 0; page = await read(`limit=${limit}&before=${page.at(-1).id}`)) {
        expect(page.length).toBeLessThanOrEqual(limit);
        paged.push(...page);
    }

    expect(paged).toEqual(await read());
});

test('filters by faction, mission and kind combine', async () => {
    expect(namesOf(await read(`factionId=${game.blue.id}`))).toEqual(['calledOff', 'message', 'offered', 'planned']);
    expect(namesOf(await read(`missionId=${stormy.id}`))).toEqual(['calledOff', 'offered', 'planned']);
    expect(namesOf(await read('kind=edited,notice'))).toEqual(['ceaseFire', 'message', 'edited']);
    expect(namesOf(await read(`kind=check,calledOff&factionId=${game.red.id}`))).toEqual(['pass']);
    expect(await read(`missionId=${stormy.id}&factionId=${game.red.id}`)).toEqual([]);
});

test('only staff have a log, and a bad query is refused', async () => {
    for (const client of [game.redGeneral, game.redPlayer]) {
        expect((await client.get(`${path}/log`)).status).toBe(404);
        expect((await client.get(`${path}/log.csv`)).status).toBe(404);
    }
    for (const query of ['before=yesterday', 'limit=0', 'limit=501', 'kind=track', 'missionId=1']) {
        expect((await game.helper.get(`${path}/log?${query}`)).body.code).toBe('badInput');
    }
});

test("the exports use the event's zone and say so, keep text as text, and call a called-off mission so", async () => {
    const rows = await sheet('log.csv');
    const results = await sheet('missions/results.csv');

    expect(rows).toHaveLength(16);
    expect(rows[4]).toMatchObject({'time (Asia/Kathmandu)': '2030-05-01 14:45:01', mission: "'=1+1", details: 'Points 100 → 150', by: 'Morgan'});
    expect(rows.filter(({what, by}) => !what || !by)).toEqual([]);
    expect(await sheet(`log.csv?missionId=${stormy.id}`)).toHaveLength(3);
    expect(results.map((row) => [row.status, row['status since (Asia/Kathmandu)'], row.scored])).toEqual([
        ['Verified', '2030-05-01 14:45:02', '150'],
        ['Called off', '2030-05-01 14:45:04', '0'],
    ]);
});

test("a mission's history has an edit's values, and for a general only those of the order", async () => {
    const {id, revision} = await game.addMission({status: 'accepted'});

    await ok(game.gameMaster.patch(`/missions/${id}`, {revision, points: 120, staffNote: 'Ambush'}));

    const valuesFor = async (client) => (await ok(client.get(`/missions/${id}`))).changes[0].values;

    expect(await valuesFor(game.helper)).toEqual({points: {from: 100, to: 120}, staffNote: {from: '', to: 'Ambush'}});
    expect(await valuesFor(game.redGeneral)).toEqual({points: {from: 100, to: 120}});
});
