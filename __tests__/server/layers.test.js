import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../rules/terms.js';
import {AREA, POINT, geoJsonOf, importFile} from '../support/mapFiles.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}/layers`;
});

afterAll(() => server.close());

const add = (fields) => ok(game.gameMaster.post(path, {layer: 'terrain', name: 'Bog', geometry: POINT, ...fields}));

const namesSeenBy = async (client) => (await ok(client.get(path))).features.map(({properties}) => properties.name).sort();

test('a game master draws, renames, reshapes and deletes a feature', async () => {
    const id = randomUUID();
    const details = {kind: null, color: null, description: null, folder: null, pictureId: null, opacityPercent: null};
    const properties = {eventId: game.event.id, layer: 'field', name: '<b>Field</b>', visibility: 'everyone', factionId: null, ...details};

    expect(await add({id, layer: 'field', name: ' <b>Field</b> '})).toEqual({type: 'Feature', id, geometry: POINT, properties});

    await ok(game.gameMaster.patch(`/layers/${id}`, {name: 'Boundary'}));
    await ok(game.gameMaster.patch(`/layers/${id}`, {geometry: AREA}));
    expect(await ok(game.helper.get(path))).toEqual({
        type: 'FeatureCollection',
        features: [{type: 'Feature', id, geometry: AREA, properties: {...properties, name: 'Boundary'}}],
    });

    await ok(game.gameMaster.delete(`/layers/${id}`));
    expect(await namesSeenBy(game.gameMaster)).toEqual([]);
});

test('each role reads only its features, and a headquarters starts as a secret', async () => {
    await add({name: 'Lake'});
    await add({name: 'Red HQ', layer: 'hq', factionId: game.red.id});
    await add({name: 'Orga HQ', layer: 'hq'});
    await add({name: 'Red prison', visibility: 'staff', factionId: game.red.id});

    expect(await namesSeenBy(game.helper)).toEqual(['Lake', 'Orga HQ', 'Red HQ', 'Red prison']);
    expect(await namesSeenBy(game.redGeneral)).toEqual(['Lake', 'Red HQ']);
    expect(await namesSeenBy(game.blueGeneral)).toEqual(['Lake']);
    expect(await namesSeenBy(game.redPlayer)).toEqual(['Lake']);
    expect((await (await server.signUp()).get(path)).status).toBe(404);
});

test('only game masters edit, and a hidden feature answers like one that does not exist', async () => {
    const {id} = await add({layer: 'hq', factionId: game.red.id});
    const missing = await game.blueGeneral.patch(`/layers/${randomUUID()}`, {name: 'x'});

    for (const client of [game.helper, game.redGeneral]) {
        const answers = await Promise.all([
            client.post(path, {layer: 'hq', geometry: POINT}),
            client.patch(`/layers/${id}`, {name: 'x'}),
            client.delete(`/layers/${id}`),
            client.post(`${path}/delete`, {featureIds: [id]}),
            importFile(client, game.event.id, geoJsonOf([{geometry: POINT}]), 'preview=true'),
        ]);

        expect(answers.map(({status}) => status)).toEqual([403, 403, 403, 403, 403]);
    }
    expect(await game.blueGeneral.patch(`/layers/${id}`, {name: 'x'})).toMatchObject({status: 404, body: missing.body});
    expect(await game.blueGeneral.delete(`/layers/${id}`)).toMatchObject({status: 404, body: missing.body});
});

test.each([
    ['an unknown layer', {layer: 'roads'}, 'layer'],
    ['a latitude off the globe', {geometry: {type: 'Point', coordinates: [9, 147]}}, 'geometry.coordinates.1'],
    ['a line of one point', {geometry: {type: 'LineString', coordinates: [[9, 47]]}}, 'geometry.coordinates'],
    ['an open ring', {geometry: {type: 'Polygon', coordinates: [[...AREA.coordinates[0], [9.7, 47]]]}}, 'geometry.coordinates.0'],
    ['a shape that GeoJSON lacks', {geometry: {type: 'Circle', coordinates: [9, 47]}}, 'geometry.type'],
    ['one faction, but none named', {visibility: 'faction'}, 'factionId'],
    ['a faction of no event', {factionId: randomUUID()}, 'factionId'],
])('a create and an edit refuse %s', async (_, fields, field) => {
    const {id} = await add();

    expect(await game.gameMaster.post(path, {layer: 'terrain', geometry: POINT, ...fields})).toMatchObject({status: 400, body: {field}});
    expect(await game.gameMaster.patch(`/layers/${id}`, fields)).toMatchObject({status: 400, body: {field}});
});

test('an ended event keeps its layers as they are', async () => {
    const {id} = await add();

    await ok(game.gameMaster.patch(`/events/${game.event.id}`, {state: 'ended'}));

    expect((await game.gameMaster.delete(`/layers/${id}`)).body.code).toBe('eventEnded');
    expect((await importFile(game.gameMaster, game.event.id, geoJsonOf([{geometry: POINT}]))).body.code).toBe('eventEnded');
    expect(await namesSeenBy(game.redGeneral)).toEqual(['Bog']);
});

test('a full event refuses one more feature, and a bulk delete empties it and no other event', async () => {
    const other = await ok(game.gameMaster.post('/events', {...game.event, id: undefined}));
    const foreign = await ok(game.gameMaster.post(`/events/${other.id}/layers`, {layer: 'hq', geometry: POINT}));
    const {features} = await ok(importFile(game.gameMaster, game.event.id, geoJsonOf(Array(LIMITS.layerFeatures).fill({geometry: POINT}))));
    const oneMore = {name: 'more.geojson', content: geoJsonOf([{geometry: POINT}])};

    expect((await game.gameMaster.post(path, {layer: 'hq', geometry: POINT})).body.code).toBe('tooManyLayerFeatures');
    expect((await importFile(game.gameMaster, game.event.id, oneMore, 'preview=true')).body.code).toBe('tooManyLayerFeatures');

    await ok(game.gameMaster.post(`${path}/delete`, {featureIds: [foreign.id, ...features.slice(1).map(({id}) => id)]}));
    expect((await ok(game.gameMaster.get(path))).features).toEqual([features[0]]);
    expect((await ok(game.gameMaster.get(`/events/${other.id}/layers`))).features).toEqual([foreign]);
});
