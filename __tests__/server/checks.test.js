import {randomUUID} from 'node:crypto';
import {offsetM} from '../../rules/geo.js';
import {listen} from '../support/live.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let mission;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

beforeEach(async () => {
    mission = await game.addMission({status: 'inVerification', objectives: ['Bridge', 'Mill'].map((label) => ({label, ...FIELD, requiresCheck: true}))});
});

afterAll(() => server.close());

const check = (fields, {id = randomUUID(), index = 0, client = game.helper} = {}) =>
    client.put(`/verifications/${id}`, game.checkFields(mission.checkpoints[index], fields));
const reload = () => ok(game.gameMaster.get(`/missions/${mission.id}`));
const redScore = async () => (await ok(game.redGeneral.get(`/events/${game.event.id}/scores`)))[0].points;
const openCheckpoints = async () => (await ok(game.helper.get(`/events/${game.event.id}/checkpoints`))).filter(({missionId}) => missionId === mission.id);

test.each([
    [29, 5, 'pass'],
    [31, 5, 'fail'],
    [74, 500, 'pass'],
    [76, 500, 'fail'],
])('a pass from %d m with an accuracy of %d m is stored as a %s', async (metres, accuracyM, result) => {
    const stored = await ok(check({...offsetM(FIELD, 0, metres), accuracyM, distanceM: 0}));

    expect(stored.result).toBe(result);
    expect(stored.distanceM).toBeCloseTo(metres, 1);
});

test('a pass out of range is a fail with that note, keeps the remark, and can be tried again', async () => {
    const failure = await ok(check({...offsetM(FIELD, 200, 0), note: 'Flag is up'}));

    expect(failure).toMatchObject({result: 'fail', note: 'out of range', remark: 'Flag is up', userId: game.helper.user.id, photoUrl: null});
    expect(await openCheckpoints()).toMatchObject([{state: 'open', lastFailure: {id: failure.id, byName: 'Hanna'}}, {lastFailure: null}]);
    await ok(check());
    expect(await openCheckpoints()).toMatchObject([{objectiveId: mission.objectives[1].id, missionNumber: mission.number}]);
    expect((await ok(game.helper.get(`/missions/${mission.id}/verifications`))).map(({result}) => result)).toEqual(['fail', 'pass']);
});

test('staff hear of a failed check at once, and the faction learns nothing of it', async () => {
    const asGeneral = () => ok(game.redGeneral.get(`/missions/${mission.id}`));
    const before = await asGeneral();
    const [staff, general] = await Promise.all([listen(game.gameMaster, game.event.id), listen(game.redGeneral, game.event.id)]);
    const {id} = await ok(check({result: 'fail'}));

    await Promise.all([staff.drain(), general.drain()]);
    expect(staff.heard('mission:status')).toMatchObject([{mission: {checkpoints: [{lastFailure: {id}}, {lastFailure: null}]}}]);
    expect(general.heard('mission:status')).toEqual([]);
    expect(await asGeneral()).toEqual(before);
});

test('a fail needs no position, and a pass does', async () => {
    const nowhere = {lat: null, lng: null, accuracyM: undefined};

    expect(await ok(check({...nowhere, result: 'fail', note: 'Nobody here'}))).toMatchObject({result: 'fail', note: 'Nobody here', distanceM: null});
    expect(await check(nowhere)).toMatchObject({status: 400, body: {field: 'lat'}});
});

test('the last pass verifies the mission and awards its points', async () => {
    const before = await redScore();

    await ok(check());
    expect([(await reload()).status, await redScore()]).toEqual(['inVerification', before]);
    await ok(check({}, {index: 1, client: game.gameMaster}));
    expect(await reload()).toMatchObject({status: 'verified', progress: {passed: 2, total: 2}});
    expect(await redScore()).toBe(before + mission.points);
});

test.each(['pass', 'fail'])('a %s that comes after a pass is rejected and undoes nothing', async (result) => {
    await ok(check());
    expect(await check({result})).toMatchObject({status: 409, body: {code: 'alreadyPassed'}});
    expect((await reload()).checkpoints[0]).toMatchObject({state: 'passed', verifiedBy: game.helper.user.id});
});

test('field fault: a check whose reply was lost is stored once and awarded once', async () => {
    const before = await redScore();
    const id = randomUUID();

    await ok(check());

    const first = await ok(check({}, {id, index: 1}));
    const {revision} = await reload();

    await server.restart();
    expect(await ok(check({}, {id, index: 1}))).toEqual(first);
    expect(await ok(game.helper.get(`/missions/${mission.id}/verifications`))).toHaveLength(2);
    expect([(await reload()).revision, await redScore()]).toEqual([revision, before + mission.points]);
});

test("someone else's check id neither overwrites nor reveals that check", async () => {
    const {id} = await ok(check({result: 'fail', note: 'Private'}));

    expect((await check({}, {id, client: game.gameMaster})).body).toEqual({code: 'idTaken', field: 'id', message: expect.not.stringContaining('Private')});
    expect((await check({}, {id, index: 1})).body.code).toBe('idTaken');
    expect((await check({}, {id: 'not-a-uuid'})).body.field).toBe('id');
});

test('calling a mission off takes its checkpoints off the list', async () => {
    await ok(game.gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Storm'}));
    expect(await openCheckpoints()).toEqual([]);
    expect((await check()).body.code).toBe('calledOff');
    await ok(game.gameMaster.delete(`/missions/${mission.id}/call-off`));
    expect(await openCheckpoints()).toHaveLength(2);
});
