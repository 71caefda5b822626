import {readFile} from 'node:fs/promises';
import {LANDMARKS} from '../../tiles/trainingGround/landmarks.js';
import {offsetM} from '../../rules/geo.js';
import {cornersOf} from '../../rules/pictureCorners.js';
import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {colorAt, dragOnMap, inMap, lookAt, pixelOf, seeOnMap, tapMap, waitForDrawn} from '../support/map.js';
import {kmlOf, placemarkAt} from '../support/mapFiles.js';
import {picture} from '../support/photos.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let browser;
let game;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
    await browser.close();
    await server.close();
});

const at = (east, north) => offsetM(LANDMARKS.village, east, north);
const near = ({lat, lng}) => [expect.closeTo(lng, 3.5), expect.closeTo(lat, 3.5)];
const stored = async () => (await ok(game.gameMaster.get(`/events/${game.event.id}/layers`))).features;
const isNamed = (wanted) => (features) => features.some(({name}) => name === wanted);

const openLayers = async () => {
    const page = await openApp(browser, server, {as: game.gameMaster, event: game.event, hasTouch: true});

    await tap(page, 'Map layers');
    await tap(page, /^Edit layers/);
    await see(page, /^Nothing is drawn yet/);
    await lookAt(page, {...at(0, 0), zoom: 15});

    return page;
};

const touch = async (page, ...places) => {
    for (const {x, y} of await Promise.all(places.map((place) => pixelOf(page, place)))) {
        await page.touchscreen.tap(x, y);
    }
};

const draw = async (page, tool, name, places) => {
    await tap(page, tool);
    await see(page, /^Tap the map/);
    await touch(page, ...places);
    await tap(page, 'Done');
    await type(page, 'Name', name);
};

test('a game master draws an area, a line and a point by touch, then reshapes and deletes', async () => {
    const page = await openLayers();
    const corners = [at(-200, -200), at(200, -200), at(200, 200), at(-200, 200)];

    await draw(page, 'Draw an area', 'Field', corners);
    await tap(page, 'Save');
    await see(page, '1 feature');
    await draw(page, 'Draw a line', 'Trench', [at(-100, -100), at(0, -50), at(100, -100)]);
    await tap(page, 'Save');
    await see(page, '2 features');
    await draw(page, 'Draw a point', 'Camp', [at(0, 100)]);
    await tap(page, 'HQ', 'radio');
    await tap(page, 'Save');
    await see(page, '3 features');
    await until(async () => (await stored()).length === 3);

    const byName = async () => Object.fromEntries((await stored()).map((feature) => [feature.properties.name, feature]));
    const drawn = await byName();

    expect(drawn).toMatchObject({
        Field: {geometry: {type: 'Polygon', coordinates: [[...corners, corners[0]].map(near)]}, properties: {layer: 'field', visibility: 'everyone'}},
        Trench: {geometry: {type: 'LineString', coordinates: [at(-100, -100), at(0, -50), at(100, -100)].map(near)}, properties: {layer: 'terrain'}},
        Camp: {geometry: {type: 'Point', coordinates: near(at(0, 100))}, properties: {layer: 'hq', visibility: 'staff'}},
    });

    await waitForDrawn(page, 'feature-lines', isNamed('Trench'));
    await touch(page, at(0, -50));
    await tap(page, 'Reshape');
    await see(page, /^Drag a corner/);
    await dragOnMap(page, at(0, -50), at(0, 30));
    await tap(page, 'Save');
    await until(async () => JSON.stringify((await byName()).Trench) !== JSON.stringify(drawn.Trench));
    expect((await byName()).Trench.geometry.coordinates).toEqual([at(-100, -100), at(0, 30), at(100, -100)].map(near));

    await tap(page, 'Delete');
    await see(page, /^Delete “Trench” for everyone/);
    await tap(page, 'Delete');
    await waitForDrawn(page, 'feature-lines', (features) => !isNamed('Trench')(features));
    await until(async () => !(await byName()).Trench);
    expect(Object.keys(await byName()).sort()).toEqual(['Camp', 'Field']);
    expect(page.errors).toEqual([]);
});

test("an imported file is previewed on the map, appears live on its faction's map, and exports with its name as text", async () => {
    const name = '<img src=x onerror=alert(1)>';
    const {lat, lng} = at(0, 0);
    const general = await openApp(browser, server, {as: game.redGeneral, event: game.event});
    const page = await openLayers();
    const chooser = page.waitForEvent('filechooser');

    await tap(page, 'Import a file');
    await (await chooser).setFiles({name: 'field.kml', mimeType: 'text/xml', buffer: Buffer.from(kmlOf(placemarkAt(`<![CDATA[${name}]]>`, `${lng},${lat}`)))});
    await waitForDrawn(page, 'preview-points');
    await tap(page, 'Red', 'radio');
    await tap(page, 'Import 1');
    await see(page, name);
    await waitForDrawn(general, 'feature-points', isNamed(name));

    const download = page.waitForEvent('download');

    await tap(page, 'Import, export and more');
    await tap(page, /^Export as GeoJSON/);
    expect(JSON.parse(await readFile(await (await download).path())).features).toMatchObject([
        {properties: {name, visibility: 'faction', factionName: 'Red'}, geometry: {coordinates: [lng, lat]}},
    ]);

    await tap(page, `${name}, Terrain · Red only`);
    await tap(page, 'Edit');
    await tap(page, 'Staff only', 'radio');
    await tap(page, 'Save');
    await waitForDrawn(general, 'feature-points', (features) => features.length === 0);
});

// The colour on screen at a place, read in the frame that draws it.
test("a picture is placed by two spots and drawn on a general's map, where a tap on a zone tells what it is", async () => {
    const page = await openLayers();
    const chooser = page.waitForEvent('filechooser');
    const redCorner = {input: await picture(200, 200, '#ff0000').png().toBuffer(), gravity: 'northwest'};
    const {lat, lng} = at(200, -200);

    await tap(page, 'Import a file');
    await (
        await chooser
    ).setFiles({name: 'site.png', mimeType: 'image/png', buffer: await picture(400, 400, '#0000ff').composite([redCorner]).png().toBuffer()});

    // It starts 1,000 m wide around the view. Its middle stays, and the spot 400 m east of that goes 200 m north.
    for (const [step, place] of [at(0, 0), at(0, 0), at(400, 0), at(0, 200)].entries()) {
        await see(page, new RegExp(`^${step + 1} of 4`));
        await tapMap(page, place);
    }
    await tap(page, 'Done');
    await tap(page, 'Import 1');
    await see(page, '1 feature');
    expect(cornersOf((await stored())[0].geometry)).toEqual([at(250, -250), at(250, 250), at(-250, 250), at(-250, -250)].map(near));

    const zone = {layer: 'terrain', kind: 'firstAid', name: 'Barn', description: '<b>Ring</b> twice', geometry: {type: 'Point', coordinates: [lng, lat]}};

    await ok(game.gameMaster.post(`/events/${game.event.id}/layers`, zone));

    const general = await openApp(browser, server, {as: game.redGeneral, event: game.event});
    const isMostly = async (channel, place) => (await colorAt(general, place)).every((value, index) => index === 3 || value > 128 === (index === channel));

    await tap(general, 'Map', 'tab');
    await lookAt(general, {...at(0, 0), zoom: 14.5});
    await until(async () => (await isMostly(0, at(-120, -120))) && isMostly(2, at(120, 120)), 45000);
    // The base map's names are not printed over it.
    expect(await inMap(general, (map) => map.getLayersOrder().findLast((id) => /^(base|picture)/.test(map.getLayer(id).source)))).toMatch(/^picture/);
    await waitForDrawn(general, 'zone-symbols');
    await lookAt(general, {lat, lng, zoom: 17});
    await waitForDrawn(general, 'feature-names', isNamed('Barn'));
    await tapMap(general, {lat, lng});
    await seeOnMap(general, '<b>Ring</b> twice');
    await seeOnMap(general, 'First aid');
    expect([...page.errors, ...general.errors]).toEqual([]);
});
