import {randomUUID} from 'node:crypto';
import {findRow, insertRows} from '../../server/database/queries.js';
import {POINT} from '../support/mapFiles.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

const statements = [];
let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer({settings: {onQuery: ({query}) => statements.push(query.sql)}});
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const addFeature = (fields) => ok(game.gameMaster.post(`${path}/layers`, {layer: 'terrain', geometry: POINT, ...fields}));

const copyRow = async (table, id, count, vary = () => ({})) => {
    const row = await findRow(server.context.db, table, {id});

    await insertRows(
        server.context.db,
        table,
        Array.from({length: count}, (_, index) => ({...row, id: randomUUID(), ...vary(index)})),
    );
};

test.each([
    ['missions', 'missionLog'],
    ['snapshot', 'missionLog'],
    ['checkpoints', 'missionLog'],
    ['layers', 'layerFeatures'],
])('many readers of the %s cost one load, also when they only check their copy', async (list, loaded) => {
    const read = (headers) => game.helper.get(`${path}/${list}`, undefined, headers);

    await game.addMission({status: 'inVerification'});
    await addFeature();
    statements.length = 0;

    const [first, ...others] = await Promise.all([read(), read(), read()]);

    expect(others.map(({body}) => body)).toEqual([first.body, first.body]);
    expect((await read({'if-none-match': first.headers.etag})).status).toBe(304);
    expect(statements.filter((sql) => sql.includes(` from "${loaded}" `))).toHaveLength(1);
});

test('lists of several pages are whole and in order', async () => {
    const geometry = {type: 'LineString', coordinates: Array(100).fill(POINT.coordinates)};
    const mission = await game.addMission({status: 'offered', number: 1, briefing: 'x'.repeat(6000)});

    await copyRow('missions', mission.id, 450, (index) => ({number: 451 - index}));
    await copyRow('layerFeatures', (await addFeature({geometry})).id, 2100);

    const {event, missions} = await ok(game.redGeneral.get(`${path}/snapshot`));
    const {features} = await ok(game.redGeneral.get(`${path}/layers`));

    expect(event).toEqual(await ok(game.redGeneral.get(path)));
    expect(missions.map(({number}) => number)).toEqual(Array.from({length: 451}, (_, index) => index + 1));
    expect(new Set(features.map(({id}) => id)).size).toBe(2101);
});

test('a list shows the changes that keep the revision', async () => {
    const mission = await game.addMission({status: 'inVerification'});
    const offer = await game.addMission({status: 'offered'});
    const changes = [
        () => game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(mission.checkpoints[0], {result: 'fail'})),
        () => game.redGeneral.post(`/missions/${offer.id}/opened`),
        () => game.redGeneral.delete('/me'),
    ];

    for (const change of changes) {
        const before = await ok(game.gameMaster.get(`${path}/missions`));

        await ok(change());

        const after = await ok(game.gameMaster.get(`${path}/missions`));

        expect(after).not.toEqual(before);
        expect(after).toEqual(await Promise.all([mission, offer].map(({id}) => ok(game.gameMaster.get(`/missions/${id}`)))));
    }
});

test("a general's tags do not change with what they may not see", async () => {
    const {checkpoints} = await game.addMission({status: 'inVerification'});
    const tags = () => Promise.all(['snapshot', 'missions', 'layers'].map(async (list) => (await game.redGeneral.get(`${path}/${list}`)).headers.etag));
    const before = await tags();

    await game.addMission();
    await game.addMission({status: 'accepted', factionId: game.blue.id});
    await addFeature({visibility: 'staff'});
    await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoints[0], {result: 'fail'})));
    expect(await tags()).toEqual(before);
});

test("a new event with a deleted one's id gets none of its lists", async () => {
    await game.addMission();
    await ok(game.gameMaster.get(`${path}/missions`));
    await ok(game.gameMaster.delete(path));
    await ok(game.blueGeneral.post('/events', eventFields({id: game.event.id})));
    expect(await ok(game.blueGeneral.get(`${path}/missions`))).toEqual([]);
});
