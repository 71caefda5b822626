import {randomUUID} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {catchUp} from '../support/changes.js';
import {listen, until} from '../support/live.js';
import {createClock, eventFields, FIELD, ok, seedEvent, startServer} from '../support/server.js';

const MINUTE_MS = 60000;
const clock = createClock();
let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer({clock, env: {HELP_CALLS_PER_HOUR: '3'}});
    game = await seedEvent(server);
    path = `/events/${game.event.id}/help-calls`;
});

afterAll(() => server.close());

const minutesAgo = (minutes) => new Date(clock.now() - minutes * MINUTE_MS).toISOString();
const call = (client, fields, headers) => ok(client.post(path, {kind: 'injury', ...fields}, headers));
const move = (client, {id}, state) => client.patch(`/help-calls/${id}`, {state});
const callsOf = (client) => ok(client.get(path));

test('a waiting player with sharing off reaches staff wherever they are, and nobody else', async () => {
    const {event, gameMaster, helper, redGeneral, redPlayer} = game;
    const player = await game.joinPlayer();
    const otherEvent = await ok(helper.post('/events', eventFields()));
    const told = await Promise.all([listen(gameMaster, event.id), listen(gameMaster), listen(helper, otherEvent.id), listen(player)]);
    const untold = await Promise.all([listen(redGeneral, event.id), listen(redGeneral), listen(redPlayer, event.id), listen(redPlayer)]);
    const made = await call(player, {note: 'Ankle', ...FIELD, accuracyM: 8});

    await Promise.all([...told, ...untold].map(({drain}) => drain()));
    expect(made).toMatchObject({membershipId: player.membership.id, callsign: 'Fox', state: 'open', note: 'Ankle', ...FIELD});
    told.forEach((ear) => expect(ear.heard('help:call')).toMatchObject([made]));
    untold.forEach((ear) => expect(JSON.stringify(ear.log)).not.toContain(made.id));
    expect(await ok(gameMaster.get(`/events/${event.id}/positions`))).toEqual([]);
    expect(await ok(helper.get('/me/help-calls'))).toMatchObject([made]);
    expect(await ok(redGeneral.get('/me/help-calls'))).toEqual([]);
    expect((await move(redGeneral, made, 'closed')).status).toBe(404);
    expect((await move(player, made, 'taken')).status).toBe(403);
    expect(await ok(move(player, made, 'closed'))).toMatchObject({state: 'closed', withdrawn: true});
    expect(await ok(helper.get('/me/help-calls'))).toEqual([]);
});

test('of two helpers at once one takes the call, and is named to the other and to the caller', async () => {
    const player = await game.joinPlayer();
    const ear = await listen(player, game.event.id);
    const made = await call(player);
    const helpers = [game.helper, game.gameMaster];
    const answers = await Promise.all(helpers.map((helper) => move(helper, made, 'taken')));
    const first = answers.findIndex(({status}) => status === 200);
    const name = helpers[first].membership.callsign;

    expect(answers[1 - first]).toMatchObject({status: 409, body: {message: `${name} has already taken this call.`}});
    await until(() => ear.heard('help:call').at(-1)?.takenByName === name);
    expect(await call(player, {kind: 'lost'})).toMatchObject({id: made.id, state: 'taken', takenByName: name});
    expect((await move(helpers[1 - first], made, 'open')).status).toBe(409);
    expect(await ok(move(helpers[first], made, 'open'))).toMatchObject({state: 'open', takenByName: null});
    await ok(move(helpers[1 - first], made, 'taken'));
    await ok(move(helpers[first], made, 'closed'));
    expect((await move(helpers[first], made, 'taken')).body.code).toBe('helpCallClosed');
});

test('a call that waited offline keeps its age, and a late or repeated one undoes nothing', async () => {
    const player = await game.joinPlayer();
    const first = {id: randomUUID(), kind: 'lost', note: 'By a stream', calledAt: minutesAgo(20), ...FIELD};
    const second = {id: randomUUID(), kind: 'injury', calledAt: minutesAgo(10), lat: 47.2, lng: 9.6};
    const made = await call(player, first);

    expect(made).toMatchObject({id: first.id, calledAt: first.calledAt, recordedAt: first.calledAt});

    const updated = {id: first.id, kind: 'injury', note: 'By a stream', lat: 47.2, calledAt: first.calledAt, lastCalledAt: second.calledAt};

    expect(await call(player, second)).toMatchObject(updated);
    expect(await call(player, first)).toMatchObject(updated);
    await ok(move(game.helper, made, 'closed'));
    await call(player, first);
    await call(player, second);
    expect(await callsOf(player)).toMatchObject([{state: 'closed', lat: null, note: '', withdrawn: false}]);
    expect((await call(player, {calledAt: minutesAgo(-600)})).calledAt <= minutesAgo(0)).toBe(true);
});

test('closing erases the note and the position from every stored copy', async () => {
    const player = await game.joinPlayer();
    const note = `Asthma ${randomUUID()}`;
    const lat = 47.123456789;
    const keyed = {'idempotency-key': randomUUID()};
    const made = await call(player, {note, lat, lng: 9.5}, keyed);

    await ok(game.helper.patch(`/help-calls/${made.id}`, {state: 'taken'}, keyed));
    expect(JSON.stringify([await callsOf(game.helper), await catchUp(player, game.event.id)])).toContain(note);
    await ok(move(game.helper, made, 'closed'));
    expect(await call(player, {note, lat, lng: 9.5}, keyed)).toMatchObject({id: made.id, state: 'closed', note: '', lat: null});

    const {dataDir} = server.settings;
    const names = (await readdir(dataDir)).filter((name) => name.startsWith('database'));
    const files = await Promise.all(names.map((name) => readFile(join(dataDir, name))));
    const keys = JSON.stringify(await server.context.db.selectFrom('idempotencyKeys').selectAll().execute());
    const stored = Buffer.concat([...files, ...server.context.listPages.values(), Buffer.from(keys)]);
    const latAsStored = Buffer.alloc(8);

    latAsStored.writeDoubleBE(lat);
    expect([note, String(lat), latAsStored].filter((secret) => stored.includes(secret))).toEqual([]);
});

test('a flood of calls is refused, but an open one can always be updated', async () => {
    const player = await game.joinPlayer();

    await ok(move(player, await call(player), 'closed'));
    await ok(move(player, await call(player), 'closed'));
    await call(player);
    await ok(move(player, await call(player, {note: 'Still here'}), 'closed'));
    expect(await player.post(path, {kind: 'lost'})).toMatchObject({status: 429, body: {code: 'tooManyHelpCalls'}});
    await ok(server.anonymous.get(`/osmand?id=${player.token}&alarm=sos`));
    clock.advance(61 * MINUTE_MS);
    expect(await call(player)).toMatchObject({state: 'open'});
});

test.each([
    [{kind: 'bored'}, 'kind'],
    [{kind: 'lost', lng: 9}, 'lat'],
    [{kind: 'lost', note: 'x'.repeat(501)}, 'note'],
])('a bad call is refused (%#)', async (body, field) => {
    expect(await game.redPlayer.post(path, body)).toMatchObject({status: 400, body: {field}});
});

test("field fault: a tracker's alarm makes one call, also with sharing off, and a resent one neither doubles nor reopens it", async () => {
    const player = await game.joinPlayer();
    const pressedAt = Math.floor(clock.now() / 1000) - 300;
    const alarm = (seconds, place = '&lat=47.1&lon=9.52') => ok(server.anonymous.get(`/osmand?id=${player.token}&alarm=sos&timestamp=${seconds}${place}`));

    await Promise.all([alarm(pressedAt), alarm(pressedAt)]);

    const calls = await callsOf(player);

    expect(calls).toMatchObject([{state: 'open', byTracker: true, revision: 1, ...FIELD, calledAt: new Date(pressedAt * 1000).toISOString()}]);
    await ok(move(game.helper, calls[0], 'closed'));
    await alarm(pressedAt);
    await alarm(pressedAt - 5, '');
    expect(await callsOf(player)).toMatchObject([{state: 'closed', lat: null}]);
    await alarm(pressedAt + 60, '');
    expect(await callsOf(player)).toMatchObject([{state: 'closed'}, {state: 'open', lat: null}]);
});

test("control's number reaches every member and a copy, as it was typed", async () => {
    const save = (controlPhone) => game.gameMaster.patch(`/events/${game.event.id}`, {controlPhone});
    const player = await game.joinPlayer();

    expect(await save('ask Morgan')).toMatchObject({status: 400, body: {field: 'controlPhone'}});
    await ok(save('\u202a+49 (0)170 123\u20114567\u202c'));
    expect((await ok(player.get(`/events/${game.event.id}`))).controlPhone).toBe('+49 (0)170 123-4567');
    expect((await ok(game.gameMaster.post(`/events/${game.event.id}/copy`, eventFields()))).controlPhone).toBe('+49 (0)170 123-4567');
});

test('a call outlasts a restart, and is made and handled after the end', async () => {
    await ok(game.gameMaster.patch(`/events/${game.event.id}`, {state: 'ended'}));

    const made = await call(game.blueGeneral, FIELD);

    await server.restart();
    expect(await ok(move(game.helper, made, 'taken'))).toMatchObject({state: 'taken', ...FIELD});
    await ok(game.helper.delete('/me', {events: (await ok(game.helper.get('/me/sole-events'))).map(({id}) => ({eventId: id, delete: true}))}));
    expect(await ok(game.blueGeneral.get('/me/help-calls'))).toMatchObject([{takenByName: null}]);
    expect(await ok(move(game.gameMaster, made, 'taken'))).toMatchObject({takenByName: 'Morgan'});
});
