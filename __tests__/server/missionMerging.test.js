import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let mission;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

beforeEach(async () => {
    mission = await game.addMission({status: 'offered', objectives: ['North', 'South'].map((label) => ({label, ...FIELD}))});
});

afterAll(() => server.close());

const edit = (change) => game.gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, ...change});
const stored = () => ok(game.gameMaster.get(`/missions/${mission.id}`));

test('an edit that names its base is merged with the edit before it', async () => {
    const [north, south] = mission.objectives;

    await ok(edit({points: 7, objectives: [{...north, label: 'Mill'}, south, {label: 'East', ...FIELD}]}));
    await ok(edit({title: 'Mine', objectives: [north, {...south, radiusM: 60}], base: mission}));

    expect(await stored()).toMatchObject({
        title: 'Mine',
        points: 7,
        objectives: [{label: 'Mill'}, {label: 'South', radiusM: 60}, {label: 'East'}],
        changes: [{fields: ['points', 'objectives']}, {fields: ['title', 'objectives']}],
    });
});

test.each([
    ['both changed a field', {title: 'Mine', points: 9, base: {title: 'Hold the bridge', points: 100}}],
    ['it names no base', {points: 9}],
    ['its base lacks a field that it sends', {points: 9, objectives: [], base: {points: 100}}],
])('the second edit is refused whole when %s', async (_name, change) => {
    await ok(edit({title: 'Theirs'}));

    expect(await edit(change)).toMatchObject({status: 409, body: {code: 'editConflict'}});
    expect(await stored()).toMatchObject({title: 'Theirs', points: 100, objectives: [{label: 'North'}, {label: 'South'}]});
});

test('a merge cannot pass the limit of 50 objectives', async () => {
    const withMore = (count) => [...mission.objectives, ...Array.from({length: count}, () => ({label: 'More', ...FIELD}))];

    await ok(edit({objectives: withMore(48)}));

    expect(await edit({objectives: withMore(1), base: mission})).toMatchObject({status: 409, body: {code: 'editConflict'}});
});
