import {createServer} from 'node:http';
import {exportLayers} from '../../rules/layerExport.js';
import {LIMITS} from '../../rules/terms.js';
import {AREA, POINT, geoJsonOf, importFile, kmlOf, placemarkAt, zipOf} from '../support/mapFiles.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const send = (...rest) => importFile(game.gameMaster, game.event.id, ...rest);

const stored = async (seed = game) => (await ok(seed.gameMaster.get(`/events/${seed.event.id}/layers`))).features;

test('a preview saves nothing, and an import saves what the preview showed, once', async () => {
    const file = kmlOf(`${placemarkAt('Bunker')}<Placemark><name>Note</name></Placemark>`);
    const preview = await ok(send(file, 'layer=field&preview=true'));

    expect(preview.features).toMatchObject([{type: 'Feature', geometry: POINT, properties: {name: 'Bunker', layer: 'field', visibility: 'everyone'}}]);
    expect(preview.skipped).toEqual([{name: 'Note', code: 'noGeometry', reason: 'It has no coordinates.'}]);
    expect(await stored()).toEqual([]);

    const imported = await ok(send(file, 'layer=field', {'idempotency-key': 'one'}));

    expect(imported).toMatchObject(preview);
    expect(await ok(send(file, 'layer=field', {'idempotency-key': 'one'}))).toEqual(imported);
    expect(await stored()).toEqual(imported.features);
});

test('imported headquarters are for staff unless the request says otherwise', async () => {
    const audience = async (query, properties) => (await ok(send(geoJsonOf([{geometry: POINT, properties}]), `${query}&preview=true`))).features[0].properties;

    expect(await audience('layer=hq')).toMatchObject({visibility: 'staff', factionId: null});
    expect(await audience(`layer=hq&factionId=${game.red.id}`)).toMatchObject({visibility: 'faction', factionId: game.red.id});
    expect(await audience('layer=terrain', {layer: 'hq'})).toMatchObject({layer: 'terrain', visibility: 'staff'});
    expect(await audience('layer=terrain', {visibility: 'staff'})).toMatchObject({visibility: 'staff'});
    expect(await audience('visibility=everyone', {layer: 'hq', visibility: 'staff'})).toMatchObject({layer: 'hq', visibility: 'everyone'});
});

test("an export imports into another event with its layers, and no faction's secret comes out", async () => {
    const other = await seedEvent(server);
    const add = (fields) => ok(game.gameMaster.post(`/events/${game.event.id}/layers`, fields));
    const features = [
        await add({layer: 'field', name: 'Spielfeld "Süd"', geometry: AREA}),
        await add({layer: 'hq', name: 'Red HQ', geometry: POINT, factionId: game.red.id}),
        await add({layer: 'hq', name: 'Blue HQ', geometry: POINT, factionId: game.blue.id}),
    ];

    await ok(other.gameMaster.patch(`/factions/${other.blue.id}`, {name: 'Green'}));

    const answer = await ok(importFile(other.gameMaster, other.event.id, exportLayers(features, [game.red, game.blue])));

    expect(answer).toMatchObject({skipped: [], hasOwnSettings: true});
    expect(answer.features).toMatchObject([
        {geometry: AREA, properties: {layer: 'field', name: 'Spielfeld "Süd"', visibility: 'everyone', factionId: null}},
        {geometry: POINT, properties: {layer: 'hq', name: 'Red HQ', visibility: 'faction', factionId: other.red.id}},
        {geometry: POINT, properties: {layer: 'hq', name: 'Blue HQ', visibility: 'staff', factionId: null}},
    ]);
});

test('field fault: a KML file that only links to another says how to export it again, and the link is never fetched', async () => {
    const requests = [];
    const linked = createServer((request, response) => requests.push(request.url) && response.end(kmlOf(placemarkAt('Fetched'))));

    await new Promise((resolve) => linked.listen(0, '127.0.0.1', resolve));

    const href = `http://127.0.0.1:${linked.address().port}/map.kml`;
    const file = kmlOf(`<NetworkLink><name>Our field</name><Link><href>${href}</href></Link></NetworkLink>`);
    const answers = [await send(file), await send(zipOf({'doc.kml': file}), '', {'accept-language': 'de'})];
    const entity = await send(`<!DOCTYPE kml [<!ENTITY far SYSTEM "${href}">]><kml>${placemarkAt('&far;')}</kml>`);

    await new Promise((resolve) => linked.close(resolve));

    expect(answers.map(({body}) => body)).toMatchObject([
        {features: [], skipped: [{name: 'Our field', reason: expect.stringMatching(/never fetched\. Export the map again/)}]},
        {features: [], skipped: [{name: 'Our field', reason: expect.stringContaining('Exportiere die Karte noch einmal')}]},
    ]);
    expect(entity).toMatchObject({status: 400, body: {code: 'brokenXml'}});
    expect(requests).toEqual([]);
});

test('files over the limits are refused, and save nothing', async () => {
    const half = Buffer.alloc(LIMITS.unpackedBytes / 2 + 1, ' ');
    const inner = zipOf({'a.png': half, 'doc.kml': kmlOf(placemarkAt('Bunker'))});
    const tooMany = kmlOf(placemarkAt('Tree').repeat(LIMITS.layerFeatures + 1));

    expect(await send(Buffer.alloc(LIMITS.importBytes + 1, ' '))).toMatchObject({status: 413, body: {code: 'fileTooLarge'}});
    expect(await send(zipOf({'a.kmz': inner, 'b.kmz': inner}))).toMatchObject({status: 413, body: {code: 'unpacksTooLarge'}});
    expect(await send(tooMany)).toMatchObject({status: 413, body: {code: 'tooManyItemsInFile'}});
    expect(await stored()).toEqual([]);
});
