import fc from 'fast-check';
import {boundsOfFeatures, boxGeometry} from '../../rules/boxes.js';
import {distanceM} from '../../rules/geo.js';
import {launchBrowser} from '../support/browser.js';
import {until} from '../support/live.js';
import {TAG_HEIGHT, cameraOf, colorAt, drawn, inMap, lookAt, pixelOf, settled, waitForDrawn} from '../support/map.js';
import {at, boxAround, positionOf} from '../support/mapEvent.js';
import {fetchTile, openMapPage, slideFinger, touch} from '../support/mapPage.js';
import {startServer} from '../support/server.js';

const near = (place) => positionOf(place).map((degrees) => expect.closeTo(degrees, 4));

let server;
let browser;
let page;

const open = async (scene) => {
    page = await openMapPage(browser, server, {scene: {fit: boxAround(150), ...scene}});
    await waitForDrawn(page, 'buildings');
};

/** Does something, and gives the shape that the page then reports as finished. */
const finishedBy = async (act) => {
    const finished = () => page.heard('drawing').filter((step) => step.finished);
    const before = finished().length;

    await act();

    return (await until(() => finished()[before])).geometry;
};

const touchAll = async (places) => {
    for (const place of places) {
        await touch(page, place);
    }
};

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterEach(async () => {
    const {errors} = page;

    await page.context().close();
    expect(errors).toEqual([]);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

test('no tile is asked for twice', async () => {
    await open();
    await settled(page);

    const asked = page.heard('tile').map(({z, x, y}) => `${z}/${x}/${y}`);

    expect(asked).toEqual([...new Set(asked)]);
});

test('people are drawn while no tile has come yet', async () => {
    page = await openMapPage(browser, server, {scene: {fit: boxAround(150)}, readTile: () => new Promise(() => {})});
    await until(() => page.heard('shown').length > 0);
    page.send('people', {changed: [{membershipId: 'fox', callsign: 'Fox', role: 'player', rank: 'unit', stale: false, ...at(0, 0)}], removed: []});

    expect((await waitForDrawn(page, 'callsigns'))[0].callsign).toBe('Fox');
    // Features are found in transparent layers too.
    expect((await colorAt(page, at(0, 0)))[3]).toBe(255);
});

test.each([
    ['goes blank', true],
    ['fills', false],
])('the map %s when the app gets other tiles while the old answers are on their way', async (_, hadTiles) => {
    let hasTiles = hadTiles;
    let letThrough;
    const held = new Promise((resolve) => (letThrough = resolve));
    const readTile = async (tile) => (await Promise.all([hasTiles ? fetchTile(server, tile) : null, held]))[0];

    page = await openMapPage(browser, server, {scene: {fit: boxAround(150)}, readTile});
    await until(() => page.heard('shown').length > 0);
    hasTiles = !hadTiles;
    await page.send('reloadTiles');
    letThrough();
    await settled(page);

    expect((await drawn(page, 'buildings')).length > 0).toBe(hasTiles);
});

test.each(['light', 'dark'])('the %s style is valid, and draws the training ground', async (theme) => {
    await open({theme, fit: boxAround(700)});

    for (const layer of ['landuse', 'relief', 'contours', 'streams', 'roads', 'tracks', 'paths', 'obstacles', 'landmarks', 'places']) {
        await waitForDrawn(page, layer);
    }

    // Faults that validation finds are logged, and fail the test in afterEach.
    await inMap(page, (map) => map.setStyle(map.getStyle(), {diff: false, validate: true}));
    expect(await waitForDrawn(page, 'tracks')).toContainEqual(expect.objectContaining({kind_detail: 'track'}));
});

test('a finger sets a point and moves it', async () => {
    await open({drawing: {mode: 'point'}});

    expect(await finishedBy(() => touch(page, at(0, 0)))).toEqual({type: 'Point', coordinates: near(at(0, 0))});
    expect(await finishedBy(() => slideFinger(page, at(0, 0), at(80, 40)))).toEqual({type: 'Point', coordinates: near(at(80, 40))});
});

test('a finger draws a line, which is reported at each corner and ends on a second touch', async () => {
    const corners = [at(-100, 0), at(0, 80), at(100, 0)];

    await open({drawing: {mode: 'line'}});

    expect(await finishedBy(() => touchAll([...corners, corners[2]]))).toEqual({type: 'LineString', coordinates: corners.map(near)});
    expect(page.heard('drawing').map(({geometry}) => geometry.coordinates.length)).toEqual([2, 3, 3]);
});

test('a finger draws an area and drags a corner, and the map holds still', async () => {
    const corners = [at(-100, -80), at(100, -80), at(100, 80), at(-100, 80)];

    await open({drawing: {mode: 'area'}});

    const camera = await cameraOf(page);
    const area = await finishedBy(() => touchAll([...corners, corners[0]]));
    const reshaped = await finishedBy(() => slideFinger(page, corners[2], at(40, 140)));

    expect(page.heard('drawing')[0]).toEqual({finished: false, geometry: {type: 'Polygon', coordinates: [[0, 1, 2, 0].map((index) => near(corners[index]))]}});
    expect(area.coordinates).toEqual([[...corners, corners[0]].map(near)]);
    expect(reshaped.coordinates).toEqual([[...corners.with(2, at(40, 140)), corners[0]].map(near)]);
    expect(await cameraOf(page)).toEqual(camera);
});

test('a box is set by two corners and stays a box when resized, or is dragged open', async () => {
    await open({drawing: {mode: 'box'}});

    const box = await finishedBy(() => touchAll([at(-100, 100), at(60, -60)]));
    const resized = await finishedBy(() => slideFinger(page, at(60, -60), at(120, -120)));

    expect(boundsOfFeatures([{geometry: box}])).toEqual([...near(at(-100, -60)), ...near(at(60, 100))]);
    expect(resized).toEqual({type: 'Polygon', coordinates: [[at(-100, 100), at(-100, -120), at(120, -120), at(120, 100), at(-100, 100)].map(near)]});

    page.send('scene', {drawing: {mode: 'box'}});

    const dragged = await finishedBy(() => slideFinger(page, at(-50, -50), at(80, 90)));

    expect(boundsOfFeatures([{geometry: dragged}]).slice(2)).toEqual(near(at(80, 90)));
});

test('an area keeps its hole when reshaped', async () => {
    const [outer, hole] = [120, 30].map((metres) => boxGeometry(boxAround(metres)).coordinates[0]);

    await open({drawing: {mode: 'reshape', geometry: {type: 'Polygon', coordinates: [outer, hole]}}});

    const {coordinates} = await finishedBy(() => slideFinger(page, at(120, 120), at(60, 140)));

    expect(coordinates[0][3]).toEqual(near(at(60, 140)));
    expect(coordinates[1]).toEqual(hole.map(([lng, lat]) => near({lat, lng})));
});

test('a finger drags an objective only where the scene allows it', async () => {
    await open({objectives: [{id: 'bridge', number: 1, label: 'Bridge', radiusM: 25, ...at(0, 0)}], draggableObjectives: true});
    await waitForDrawn(page, 'objectives');
    await slideFinger(page, at(0, 0), at(90, -60), {above: TAG_HEIGHT});

    const moved = await until(() => page.heard('objectiveMoved')[0]);

    expect(moved.id).toBe('bridge');
    expect(distanceM(moved, at(90, -60))).toBeLessThan(3);

    page.send('scene', {draggableObjectives: false});
    await slideFinger(page, moved, at(0, 0), {above: TAG_HEIGHT});

    expect(distanceM(await cameraOf(page), at(0, 0))).toBeGreaterThan(50);
    expect(page.heard('objectiveMoved')).toHaveLength(1);
});

test('the view fits the field, else the objectives, else the user, and stays where the user puts it', async () => {
    const field = {id: 'field', geometry: boxGeometry(boxAround(200)), properties: {layer: 'field', name: 'Field'}};
    const centredOn = (place) => until(async () => distanceM(await cameraOf(page), place) < 5);

    await open({fit: 'event', me: at(50, 50)});
    await centredOn(at(50, 50));
    page.send('scene', {objectives: [{id: 'far', label: 'Far', radiusM: 25, ...at(-400, 300)}]});
    await centredOn(at(-400, 300));
    page.send('scene', {features: [field]});
    await centredOn(at(0, 0));
    await lookAt(page, {...at(150, 150), bearing: 40});
    page.send('scene', {features: [{...field, properties: {layer: 'field', name: 'Renamed'}}]});
    await waitForDrawn(page, 'field-lines', ([line]) => line?.name === 'Renamed');

    expect(distanceM(await cameraOf(page), at(150, 150))).toBeLessThan(1);

    await page.getByRole('button', {name: /^Compass/}).click();
    await until(async () => (await cameraOf(page)).bearing === 0);
});

describe('objectives far apart', () => {
    const objectives = Object.entries({South: -2500, North: 2500}).map(([label, north]) => ({id: label, label, number: 1, radiusM: 25, ...at(0, north)}));

    test("are fitted clear of the controls at the top of the event's map", async () => {
        page = await openMapPage(browser, server, {scene: {fit: 'event', objectives}});

        expect((await pixelOf(page, objectives[1])).y - 2 * TAG_HEIGHT).toBeGreaterThan(70);
    });

    test("keep their names on the mission's map", async () => {
        page = await openMapPage(browser, server, {scene: {fit: 'objectives', objectives}});

        expect(await waitForDrawn(page, 'objective-names')).toContainEqual(expect.objectContaining({label: 'North'}));
    });
});

test("with nothing to fit, the view leaves the training ground once the server's own map is known", async () => {
    const ground = {bbox: boxAround(700), minZoom: 0, fictional: true};
    const farAway = at(50000, 0);

    await open({fit: 'event', coverage: {archives: [ground]}});
    page.send('scene', {coverage: {archives: [ground, {bbox: boxAround(2000, farAway), minZoom: 0}]}});

    await until(async () => distanceM(await cameraOf(page), farAway) < 20);
});

test('among many objectives the urgent ones keep their tags, and the rest are pins until the view is close', async () => {
    const objectives = Array.from({length: 100}, (_, index) => ({
        ...at((index % 10) * 40 - 200, Math.floor(index / 10) * 40 - 200),
        id: String(index),
        number: 1000 + index,
        status: index === 55 ? 'inVerification' : 'offered',
    }));
    const idsIn = async (layer) => new Set((await waitForDrawn(page, layer)).map(({id}) => id));

    await open({fit: boxAround(700), objectives});

    const [tags, pins] = [await idsIn('objectives'), await idsIn('pins')];

    expect(tags).toContain('55');
    expect(tags.size).toBeLessThan(10);
    expect(tags.size + pins.size).toBe(100);

    const pinned = objectives.find(({id}) => pins.has(id));

    await touch(page, pinned);
    expect((await until(() => page.heard('press')[0])).objectiveIds).toContain(pinned.id);
    await lookAt(page, {...pinned, zoom: 17});
    await waitForDrawn(page, 'objectives', (features) => features.some(({id}) => id === pinned.id));
});

test('with the whole field in view, a tag does not cover the people near its objective', async () => {
    await open({fit: boxAround(700), objectives: [{id: 'bridge', number: 1001, status: 'accepted', label: 'Bridge', radiusM: 25, ...at(0, 0)}]});

    const {x, y} = await pixelOf(page, at(0, 0));
    const onTag = [x, y - TAG_HEIGHT];
    const place = await inMap(page, (map, pixel) => ({...map.unproject(pixel)}), onTag);

    page.send('people', {changed: [{membershipId: 'fox', callsign: 'Fox', role: 'player', rank: 'unit', stale: false, ...place}], removed: []});
    await waitForDrawn(page, 'people');
    await waitForDrawn(page, 'objectives');

    const topFirst = await inMap(page, (map, pixel) => map.queryRenderedFeatures(pixel, {layers: ['objectives', 'people']}).map(({layer}) => layer.id), onTag);

    expect(topFirst).toEqual(['people', 'objectives']);
});

test('the scale bar is as long as the distance that it names', async () => {
    await open();
    await lookAt(page, {...at(0, 0), zoom: 15});

    const bar = page.locator('.scale');
    const metres = Number(/^(\d+) m$/.exec(await bar.textContent())[1]);
    const [start, end] = [await pixelOf(page, at(0, 0)), await pixelOf(page, at(metres, 0))];

    expect((await bar.boundingBox()).width).toBeCloseTo(end.x - start.x, 0);
});

test('noise on the bridge leaves the map working, and names stay text', async () => {
    const markup = '</script><img src=x onerror="document.title=1">"Łoś"';
    const stray = fc.record({
        type: fc.oneof(fc.constantFrom('start', 'reply', 'cancel', 'ping', '__proto__'), fc.string()),
        id: fc.jsonValue(),
        data: fc.jsonValue(),
    });

    await open();

    for (const noise of fc.sample(fc.oneof(fc.string({unit: 'binary'}), fc.json(), stray.map(JSON.stringify)), {seed: 7, numRuns: 150})) {
        await page.post(noise);
    }

    page.send('scene', {
        objectives: [{id: 'named', label: markup, ...at(0, 0)}],
        coverage: {archives: [{bbox: boxAround(900), minZoom: 0, attribution: markup}]},
    });
    await page.getByText(markup).waitFor();

    expect(await waitForDrawn(page, 'objective-names')).toMatchObject([{label: markup}]);
    expect(await page.locator('img').count()).toBe(0);
    expect(await drawn(page, 'buildings')).not.toEqual([]);
});
