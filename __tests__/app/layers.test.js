import {openEvent} from '../../src/reducers/events.js';
import {selectLayerFeatures} from '../../src/reducers/selectors.js';
import {POINT, geoJsonOf, importFile, kmlOf, overlayOf, placemarkAt, zipOf} from '../support/mapFiles.js';
import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, press} from '../support/touch.js';

const ONE_PIXEL_PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const add = (fields) => ok(game.gameMaster.post(`/events/${game.event.id}/layers`, {layer: 'terrain', geometry: POINT, ...fields}));
const stored = async () => (await ok(game.gameMaster.get(`/events/${game.event.id}/layers`))).features.map(({properties}) => properties);
const namesOn = (phone) => phone.select(selectLayerFeatures, game.event.id).map(({properties}) => properties.name);
const shows = (phone, names) => eventually(() => expect(namesOn(phone).sort()).toEqual(names));

const openLayers = async () => {
    const phone = await startPhone(server, {as: game.gameMaster});

    await press(phone, new RegExp(game.event.name));
    await press(phone, 'Map layers');
    await press(phone, /^Edit layers/);

    return phone;
};

const pick = (phone, name, content) => {
    phone.device.documents.next = new File([content], name);
};

test('features reach the right people live, leave with the right to see them, and are there offline', async () => {
    const [red, blue] = await Promise.all([game.redGeneral, game.blueGeneral].map((as) => startPhone(server, {as, rendered: false})));

    await Promise.all([red.open(game.event.id), blue.open(game.event.id)]);

    const hq = await add({name: 'Red HQ', layer: 'hq', factionId: game.red.id});
    const depot = await add({name: 'Depot'});

    await ok(importFile(game.gameMaster, game.event.id, kmlOf(placemarkAt('Blue cache')), `factionId=${game.blue.id}`));
    await shows(red, ['Depot', 'Red HQ']);
    await shows(blue, ['Blue cache', 'Depot']);

    await ok(game.gameMaster.patch(`/layers/${depot.id}`, {visibility: 'faction', factionId: game.red.id}));
    await shows(blue, ['Blue cache']);
    await eventually(() => expect(blue.store.getState().records.content[game.event.id].unconfirmed.layerFeatures ?? {}).toEqual({}));

    for (const phone of [red, blue]) {
        phone.goOffline();
        await phone.restart();
        phone.dispatch(openEvent(game.event.id));
    }
    await shows(red, ['Depot', 'Red HQ']);
    await shows(blue, ['Blue cache']);
    expect([...blue.device.disk.records].join()).not.toMatch(new RegExp(`${hq.id}|${depot.id}|Red HQ|Depot`));

    await ok(game.gameMaster.patch(`/layers/${hq.id}`, {visibility: 'staff'}));
    red.goOnline();
    await shows(red, ['Depot']);
});

test('a feature that becomes a headquarters is no longer for everyone, and the edit waits for a connection', async () => {
    await add({name: 'Barn'});

    const phone = await openLayers();

    await press(phone, 'Barn, Terrain · Everyone');
    phone.goOffline();
    await press(phone, 'Edit');
    await enter(phone, 'Name', 'Red HQ');
    await press(phone, 'HQ', 'radio');
    await phone.screen.findByText('Only game masters and helpers see it.');
    await press(phone, 'Red', 'radio');
    await press(phone, 'Save');
    await phone.screen.findByText('Waiting');
    expect(await stored()).toMatchObject([{name: 'Barn'}]);

    phone.goOnline();
    await eventually(async () => expect(await stored()).toMatchObject([{name: 'Red HQ', layer: 'hq', visibility: 'faction', factionId: game.red.id}]));
});

test('picking a faction for a staff-only feature does not open it to that faction', async () => {
    await add({name: 'Ambush', visibility: 'staff'});

    const phone = await openLayers();

    await press(phone, /^Ambush,/);
    await press(phone, 'Edit');
    await press(phone, 'Red', 'radio');
    await press(phone, 'Save');
    await eventually(async () => expect((await stored())[0].factionId).toBe(game.red.id));

    expect(await stored()).toMatchObject([{visibility: 'staff'}]);
});

test("renaming a feature keeps a colleague's change of who sees it", async () => {
    const {id} = await add({name: 'Cache'});
    const phone = await openLayers();

    await press(phone, /^Cache,/);
    await press(phone, 'Edit');
    await enter(phone, 'Name', 'Ammo cache');
    await ok(game.gameMaster.patch(`/layers/${id}`, {visibility: 'staff'}));
    await press(phone, 'Save');
    await eventually(async () => expect(await stored()).toMatchObject([{name: 'Ammo cache', visibility: 'staff'}]));
});

test('an import shows what it hides and skips, saves once although its answer is lost, and can be replaced', async () => {
    const phone = await openLayers();
    const hidden = placemarkAt('Well', '9.53,47.1').replace('</name>', '</name><visibility>0</visibility>');
    const notes = `<Folder><name>Notes</name>${placemarkAt('To do', '9.54,47.1')}</Folder>`;

    pick(phone, 'notes.txt', 'Bring water');
    await press(phone, 'Import a file');
    await phone.screen.findByText(/^This is not a GeoJSON/);

    pick(phone, 'field.kml', kmlOf(placemarkAt('Gate') + hidden + notes + overlayOf('scan.png')));
    await press(phone, 'Choose another file');
    await phone.screen.findByText('3 points');
    await phone.screen.findByText('Hidden in the file, so only staff will see: Well');
    await phone.screen.findByText(/^Its picture is not inside the file/);
    expect(await stored()).toEqual([]);

    await choose(phone, 'Notes (1)', 'none');
    phone.link.loseReplies(1);
    await press(phone, 'Import 2');
    await phone.screen.findByRole('button', {name: 'Well, Terrain · Staff only'});
    expect(await stored()).toHaveLength(2);

    await press(phone, 'Gate, Terrain · Everyone');
    await press(phone, 'Edit');
    await press(phone, 'First aid', 'radio');
    await press(phone, 'Description, colour and folder');
    await enter(phone, 'Description', 'Ring twice');
    await press(phone, 'Yellow', 'radio');
    await press(phone, 'Save');
    await eventually(async () => expect(await stored()).toContainEqual(expect.objectContaining({description: 'Ring twice', color: '#ffee33'})));

    pick(phone, 'field (1).kml', kmlOf(placemarkAt('Main gate', '47.1,9.52') + placemarkAt('Well', '9.53,47.1')));
    await press(phone, 'Import, export and more');
    await press(phone, /^Import a file/);
    await press(phone, 'Swap latitude and longitude');
    await press(phone, 'Replace with 2');
    await phone.screen.findByRole('button', {name: 'Main gate, First aid · Everyone'});
    await phone.screen.findByRole('button', {name: 'Well, Terrain · Staff only'});
    expect(await stored()).toHaveLength(2);
});

test("field fault: the site's picture is on the phone before any map asks, and leaves with the right to see it", async () => {
    const kmz = zipOf({'doc.kml': kmlOf(overlayOf('site.png')), 'site.png': Buffer.from(ONE_PIXEL_PNG, 'base64')});
    const phone = await startPhone(server, {as: game.redGeneral, rendered: false});
    const [{id, properties}] = (await ok(importFile(game.gameMaster, game.event.id, kmz))).features;
    const isOnDisk = () => [...phone.device.disk.files.keys()].some((path) => path.endsWith(properties.pictureId));

    await phone.open(game.event.id);
    await eventually(() => expect(isOnDisk()).toBe(true));
    phone.goOffline();
    await phone.restart();
    phone.dispatch(openEvent(game.event.id));
    await shows(phone, ['Site map']);
    expect(Buffer.from(await phone.services.pictures.get(game.event.id, properties.pictureId)).toString('latin1', 8, 12)).toBe('WEBP');

    await ok(game.gameMaster.patch(`/layers/${id}`, {visibility: 'staff'}));
    phone.goOnline();
    await eventually(() => expect(isOnDisk()).toBe(false));
});

test('among thousands of features, a search picks those to export and delete, and the export imports again', async () => {
    const trees = Array.from({length: 3000}, (_, index) => ({geometry: POINT, properties: {name: `Tree ${index}`}}));

    await ok(importFile(game.gameMaster, game.event.id, geoJsonOf(trees)));
    await add({name: 'Jägerstand 10', layer: 'hq', factionId: game.blue.id});
    await add({name: 'Jägerstand 9', layer: 'hq'});

    const phone = await openLayers();

    await phone.screen.findByText('3,002 features');
    expect(phone.screen.getAllByText(/^Tree /).length).toBeLessThan(200);

    await enter(phone, 'Search features', 'jager');
    await phone.screen.findByText('2 of 3,002');
    expect(phone.screen.getAllByText(/^Jägerstand/).map(({props}) => props.children)).toEqual(['Jägerstand 9', 'Jägerstand 10']);

    await press(phone, 'Import, export and more');
    await press(phone, /^Export as GeoJSON/);
    await press(phone, 'Import, export and more');
    await press(phone, /^Delete the 2 listed features/);
    await press(phone, 'Delete');
    await phone.screen.findByText('0 of 3,000');

    pick(phone, 'export.geojson', phone.device.documents.saved[0].text);
    await press(phone, 'Import, export and more');
    await press(phone, /^Import a file/);
    await press(phone, 'Import 2');
    expect(await phone.screen.findByRole('button', {name: 'Jägerstand 10, HQ · Blue only'})).toBeTruthy();
});
