import {randomUUID} from 'node:crypto';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

afterAll(() => server.close());

const create = (fields) => game.gameMaster.post(`/events/${game.event.id}/missions`, game.missionFields(fields));
const edit = (mission, change) => game.gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, ...change});

describe('planning', () => {
    test('keeps the ids that the device made, and fills in the radius', async () => {
        const [id, objectiveId] = [randomUUID(), randomUUID()];
        const {status, body} = await create({id, objectives: [{id: objectiveId, label: 'Mill', ...FIELD}]});

        expect(status).toBe(201);
        expect(body).toMatchObject({id, status: 'planned', revision: 1, objectives: [{id: objectiveId, missionId: id, radiusM: 25, requiresCheck: false}]});
    });

    test.each([
        ['title', {title: '  '}],
        ['title', {title: 'a\0b'}],
        ['points', {points: 10001}],
        ['points', {points: -1}],
        ['points', {points: '5'}],
        ['number', {number: 1.5}],
        ['factionId', {factionId: randomUUID()}],
        ['objectives.0.lat', {objectives: [{label: 'Mill', lat: 91, lng: 0}]}],
        ['objectives', {objectives: Array(2).fill({id: randomUUID(), label: 'Mill', ...FIELD})}],
    ])('names %s in refusing %j', async (field, fields) => {
        expect(await create(fields)).toMatchObject({status: 400, body: {field, message: expect.stringContaining(field)}});
    });

    test('a number is unique within its event only', async () => {
        const {number} = await game.addMission();
        const other = await seedEvent(server);

        expect(await create({number, factionId: game.blue.id})).toMatchObject({status: 409, body: {code: 'duplicateNumber', field: 'number'}});
        expect((await edit(await game.addMission(), {number})).body.code).toBe('duplicateNumber');
        expect((await other.addMission({number})).number).toBe(number);
        expect((await create({factionId: other.red.id})).body.code).toBe('unknownFaction');
    });

    test('only a planned mission can be deleted', async () => {
        const [planned, offered] = [await game.addMission(), await game.addMission({status: 'offered'})];

        expect((await game.gameMaster.delete(`/missions/${planned.id}`)).status).toBe(204);
        expect((await game.gameMaster.get(`/missions/${planned.id}`)).status).toBe(404);
        expect((await game.gameMaster.delete(`/missions/${offered.id}`)).body.code).toBe('cannotDelete');
    });
});

describe('editing', () => {
    test('before the offer changes anything and leaves no trace', async () => {
        const mission = await game.addMission();

        expect(await ok(edit(mission, {factionId: game.blue.id, objectives: []}))).toMatchObject({
            factionId: game.blue.id,
            objectives: [],
            revision: 2,
            changes: [],
        });
    });

    test('after the offer is shown to the faction, and keeps the faction', async () => {
        const mission = await game.addMission({status: 'offered'});

        expect((await edit(mission, {factionId: game.blue.id})).body.code).toBe('factionFixed');
        await ok(edit(mission, {title: 'Take the mill', points: mission.points, objectives: mission.objectives}));
        expect((await ok(game.redGeneral.get(`/missions/${mission.id}`))).changes).toMatchObject([{kind: 'edited', fields: ['title'], byName: 'Morgan'}]);
    });

    test('that changes nothing keeps the revision', async () => {
        const mission = await game.addMission({status: 'offered'});

        expect(await ok(edit(mission, mission))).toEqual(mission);
    });

    test('conflicts with another edit, but not with an answer or a check', async () => {
        const mission = await game.addMission({status: 'offered'});

        await ok(game.redGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}));

        const {checkpoints} = await ok(game.gameMaster.post(`/missions/${mission.id}/transitions`, {to: 'inVerification'}));

        await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoints[0], {result: 'fail'})));
        expect((await edit(mission, {briefing: 'First'})).body.briefing).toBe('First');
        expect(await edit(mission, {briefing: 'Second'})).toMatchObject({status: 409, body: {code: 'editConflict'}});
    });

    test('needs the revision', async () => {
        expect((await edit(await game.addMission(), {revision: undefined, title: 'New'})).body.field).toBe('revision');
    });

    test('ends with the release', async () => {
        expect((await edit(await game.addMission({status: 'released'}), {points: 1, reason: 'Late'})).body.code).toBe('missionFinal');
    });
});

describe('correcting during verification', () => {
    let mission;

    const withObjective = (index, change) => mission.objectives.map((objective, each) => (each === index ? {...objective, ...change} : objective));

    beforeEach(async () => {
        const objectives = [true, true, false].map((requiresCheck) => ({label: 'Post', ...FIELD, requiresCheck}));

        mission = await game.addMission({status: 'inVerification', objectives});
        await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(mission.checkpoints[1])));
    });

    test('moves an open checkpoint, with a reason in the history', async () => {
        const objectives = withObjective(0, {lat: 48, radiusM: 60});

        expect((await edit(mission, {objectives})).body.field).toBe('reason');
        expect((await edit(mission, {points: 5, reason: ' '})).body.field).toBe('reason');
        expect((await ok(edit(mission, {objectives, reason: 'Wrong pin'}))).changes).toMatchObject([{fields: ['objectives'], reason: 'Wrong pin'}]);
        expect((await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(mission.checkpoints[0], {lat: 48})))).result).toBe('pass');
    });

    test.each([
        ['add an objective', () => [...mission.objectives, {label: 'New', ...FIELD}]],
        ['remove one', () => mission.objectives.slice(1)],
        ['swap one for another', () => withObjective(0, {id: randomUUID()})],
        ['drop a check', () => withObjective(0, {requiresCheck: false})],
        ['narrow one', () => withObjective(0, {radiusM: 5})],
        ['move one that has passed', () => withObjective(1, {lat: 48})],
        ['move one without a checkpoint', () => withObjective(2, {lat: 48})],
    ])('cannot %s', async (_name, objectives) => {
        expect(await edit(mission, {objectives: objectives(), reason: 'Because'})).toMatchObject({status: 409, body: {code: 'objectivesFixed'}});
    });
});
