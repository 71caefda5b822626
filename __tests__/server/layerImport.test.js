import {readFileSync} from 'node:fs';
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

    expect(imported).toMatchObject({features: preview.features, skipped: preview.skipped});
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
    expect(entity.body.features).toMatchObject([{properties: {name: '&far;'}}]);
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

const HIDDEN_AND_COLOURED = readFileSync(new URL('../fixtures/reports/hidden-and-coloured.kml', import.meta.url));

const byName = (features) => Object.fromEntries(features.map(({properties}) => [properties.name, properties]));

test('field fault: what the author hid starts as staff-only whatever was chosen, and the preview says why', async () => {
    const {warnings} = await ok(send(HIDDEN_AND_COLOURED, 'preview=true'));

    expect(warnings).toEqual([{code: 'hiddenInFile', count: 1, message: "Hidden in the file, so only staff will see: Sunday's cache"}]);

    await ok(send(HIDDEN_AND_COLOURED, 'visibility=everyone'));
    await ok(send(HIDDEN_AND_COLOURED, `visibility=faction&factionId=${game.red.id}`));

    const {features} = await ok(game.redGeneral.get(`/events/${game.event.id}/layers`));

    expect(features.map(({properties}) => properties.name)).toEqual(['Quarry', 'Quarry']);
});

test('field fault: colours, descriptions, folders and kinds last through an export and an import', async () => {
    const other = await seedEvent(server);
    const typed = {name: 'Aid', kind: 'firstAid', color: '#555555', description: 'Ring <twice> &amp; wait.\n\nThen knock.'};

    await ok(send(HIDDEN_AND_COLOURED));
    await ok(game.gameMaster.post(`/events/${game.event.id}/layers`, {layer: 'terrain', geometry: POINT, ...typed}));
    await ok(importFile(other.gameMaster, other.event.id, exportLayers(await stored(), [])));

    expect(byName(await stored(other))).toMatchObject({
        Quarry: {color: '#ff0000', description: 'Steep edge. Keep out.', folder: 'Zones', visibility: 'everyone'},
        "Sunday's cache": {visibility: 'staff'},
        Aid: typed,
    });
});

test('a folder goes on a layer of its own or is left out, and one of headquarters is not for everyone', async () => {
    const folder = (name) => `<Folder><name>${name}</name>${placemarkAt(`In ${name}`)}</Folder>`;
    const file = kmlOf(placemarkAt('Loose') + ['Edge', 'Notes', 'Camps'].map(folder).join(''));

    expect((await ok(send(file, 'preview=true'))).folders).toEqual(['', 'Edge', 'Notes', 'Camps'].map((name) => ({name, count: 1})));
    expect((await ok(send(file, 'visibility=everyone&folders=1:field,2:none,3:hq'))).features.map(({properties}) => properties)).toMatchObject([
        {name: 'Loose', layer: 'terrain', folder: null},
        {name: 'In Edge', layer: 'field', visibility: 'everyone'},
        {name: 'In Camps', layer: 'hq', visibility: 'staff'},
    ]);
    expect(await send(file, 'folders=Edge')).toMatchObject({status: 400, body: {code: 'badInput'}});
});

test('importing a file again replaces what it brought, and shows nothing to more people than before', async () => {
    const at = (name, step) => placemarkAt(name, `9.5${step},47.1`);
    const sendAs = (name, placemarks, query) => ok(importFile(game.gameMaster, game.event.id, {name, content: kmlOf(placemarks.join(''))}, query));
    const first = await sendAs('Site.kml', ['Gate', 'Moved', 'Renamed', 'Both', 'Quarry'].map(at), '');
    const change = (index, fields) => ok(game.gameMaster.patch(`/layers/${first.features[index].id}`, fields));
    const again = [at('Gate', 0), at('Moved', 7), at('New name', 2), at('Unknown', 8), at('Quarry', 4)];

    await sendAs('other.kml', [at('Well', 9)], '');
    await change(1, {visibility: 'faction', factionId: game.red.id});
    await change(2, {visibility: 'staff'});
    await change(3, {visibility: 'faction', factionId: game.blue.id});
    await change(4, {layer: 'field', kind: 'noGo'});

    expect((await sendAs('site (1).kml', again, 'preview=true')).earlier).toEqual({count: 5, recognised: 4});

    await sendAs('site (1).kml', again, 'replace=true&layer=terrain&visibility=everyone');
    expect(await stored()).toHaveLength(6);
    expect(byName(await stored())).toMatchObject({
        Gate: {visibility: 'everyone'},
        Moved: {visibility: 'faction', factionId: game.red.id},
        'New name': {visibility: 'staff'},
        Unknown: {visibility: 'faction', factionId: game.blue.id},
        Quarry: {layer: 'field', kind: 'noGo'},
        Well: {visibility: 'everyone'},
    });

    await sendAs('site.kml', again, `replace=true&factionId=${game.blue.id}`);
    expect(byName(await stored())).toMatchObject({Gate: {visibility: 'faction'}, Moved: {visibility: 'staff'}});
});

test('field fault: swapped coordinates in a map file give a warning, and can be swapped back', async () => {
    const table = 'name,lat,lng\nShed,37.5,-122.1\nGate,-122.11,37.51\nMill,37.5,-122.12\nNowhere,0,0';
    const swappedArea = {...AREA, coordinates: [AREA.coordinates[0].map(([lng, lat]) => [lat, lng])]};
    const shapes = geoJsonOf([{geometry: POINT}, {geometry: swappedArea, properties: {name: 'Wood'}}, {geometry: POINT}]);

    expect(await ok(send(table, 'preview=true'))).toMatchObject({
        skipped: [{row: 3, code: 'swappedBeyondPole'}],
        warnings: [{code: 'farPlaces', message: expect.stringContaining('Nowhere')}],
    });
    expect((await ok(send(table, 'preview=true&swap=true'))).features[1].geometry.coordinates).toEqual([-122.11, 37.51]);
    expect((await ok(send(shapes, 'preview=true'))).warnings).toMatchObject([{code: 'swappedPlaces', message: expect.stringContaining('Wood')}]);
    expect(await ok(send(shapes, 'swap=true'))).toMatchObject({warnings: [], features: [{geometry: POINT}, {geometry: AREA}, {geometry: POINT}]});
    // With nothing else in the file, the event's own features tell.
    expect((await ok(send('name,lat,lng\nGate,9.52,47.1', 'preview=true'))).warnings).toMatchObject([{code: 'swappedPlaces'}]);
});

test('importing a file again keeps what was edited in the app, and takes the rest from the file', async () => {
    const at = (name, step) => placemarkAt(name, `9.5${step},47.1`);
    const pointAt = (lng) => ({type: 'Point', coordinates: [lng, 47.1]});
    const sendSite = (placemarks, query) => ok(importFile(game.gameMaster, game.event.id, {name: 'site.kml', content: kmlOf(placemarks.join(''))}, query));
    const {features} = await sendSite(['Gate', 'Mill', 'Tree', 'Tree', 'Dropped', 'Untouched'].map(at), '');
    const edits = [{color: '#112233', description: 'Locked'}, {name: 'Old mill', geometry: pointAt(9.6)}, {name: 'Oak'}, {name: 'Tree'}, {color: '#445566'}];
    const shown = async () => (await stored()).map(({properties, geometry}) => [properties.name, geometry.coordinates[0], properties.color].join(' ').trim());

    for (const [index, edit] of edits.entries()) {
        await ok(game.gameMaster.patch(`/layers/${features[index].id}`, edit));
    }
    for (const gateStep of [7, 8]) {
        await sendSite([at('Gate', gateStep), at('Mill', 1), at('Tree', 3), at('Tree', 2)], 'replace=true');

        expect((await shown()).sort()).toEqual(['Dropped 9.54 #445566', `Gate 9.5${gateStep} #112233`, 'Oak 9.52', 'Old mill 9.6', 'Tree 9.53']);
        expect(byName(await stored()).Gate.description).toBe('Locked');
    }
});
