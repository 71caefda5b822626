import {copyFile, mkdir, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {act, fireEvent} from '@testing-library/react-native';
import {LIMITS} from '../../rules/terms.js';
import {signOut} from '../../src/reducers/session.js';
import {buildFieldMap, FIELD_BBOX, tileAt} from '../support/fieldMap.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {press} from '../support/touch.js';

const WHOLE_MAP = {name: 'Forest', bbox: FIELD_BBOX, minZoom: 8, maxZoom: 17};
const TILE = tileAt(FIELD, 15);
const FAR_TILE = tileAt({lat: FIELD.lat + 0.03, lng: FIELD.lng + 0.03}, 15);

let maps;
let server;
let game;

beforeAll(async () => {
    maps = await Promise.all([buildFieldMap({trackCount: 100}), buildFieldMap({trackCount: 100, seed: 2})]);
    server = await startServer();
    game = await seedEvent(server);
    await game.addMission({status: 'offered'});
});

const serve = async ({file}) => {
    const path = join(server.settings.tilesDir, 'field');

    await mkdir(server.settings.tilesDir, {recursive: true});
    await copyFile(file, path);
    await rename(path, `${path}.pmtiles`);
};

beforeEach(() => serve(maps[0]));

afterAll(() => Promise.all([server.close(), ...maps.map((map) => map.remove())]));

const hexOf = (bytes) => bytes && Buffer.from(bytes).toString('hex');

// An empty tile would equal one that the phone does not have.
const servedTile = async ({z, x, y}) => {
    const tile = hexOf(await ok(game.helper.get(`/tiles/${z}/${x}/${y}.mvt`)));

    expect(tile).toMatch(/^[\da-f]+$/);

    return tile;
};

const servedArchive = async () => hexOf(await ok(game.helper.get(`/regions/archive?bbox=${FIELD_BBOX}&minZoom=8&maxZoom=17`)));
const tileOn = async (phone, tile) => hexOf(await phone.services.tiles.getTile(tile));
const regionFiles = (phone) => [...phone.device.disk.files].filter(([path]) => path.includes('/regions/')).map(([, bytes]) => hexOf(bytes));
const hasRegions = (phone, expected) => eventually(async () => expect(await phone.services.regions.list()).toMatchObject(expected));
const isLaterPiece = ({headers}) => /^bytes=[1-9]/.test(headers.range);
const startBarePhone = () => startPhone(server, {as: game.redGeneral, rendered: false});

const openRegions = async (phone) => {
    await press(phone, new RegExp(game.event.name));
    await press(phone, 'Map layers');
    await press(phone, /^Download region/);
};

const downloadFirstPiece = async (phone) => {
    phone.link.breakRequests(isLaterPiece);
    await phone.services.regions.download(WHOLE_MAP);
    await hasRegions(phone, [{state: 'failed', problem: {passes: true}}]);
};

test('acceptance check 9: a downloaded region gives its tiles with the network off, until it is deleted', async () => {
    const phone = await startPhone(server, {as: game.redGeneral});

    await openRegions(phone);
    await press(phone, 'Download event area');
    await phone.screen.findByText('Ready');
    expect(phone.screen.queryByText('Download event area')).toBeNull();

    phone.goOffline();
    await phone.restart();
    for (const zoom of [8, 12, 15]) {
        expect(await tileOn(phone, tileAt(FIELD, zoom))).toBe(await servedTile(tileAt(FIELD, zoom)));
    }
    expect(await tileOn(phone, FAR_TILE)).toBeNull();
    expect(await phone.services.tiles.coverage()).toMatchObject({
        offline: true,
        archives: [{name: game.event.name, attribution: expect.stringContaining('OpenStreetMap'), fictional: false}, {fictional: true}],
    });

    await openRegions(phone);
    await press(phone, `Delete ${game.event.name}`);
    await press(phone, 'Delete');
    await phone.screen.findByText(/^No region on this device yet/);
    expect(await tileOn(phone, TILE)).toBeNull();
    expect(regionFiles(phone)).toEqual([]);

    await press(phone, 'Download event area');
    expect(await phone.screen.findByText('Downloading a map needs a connection.')).toBeTruthy();
});

test('a download that broke off goes on after a restart from where it stopped, and gives no tile before it is whole', async () => {
    const phone = await startBarePhone();

    await downloadFirstPiece(phone);

    const [{receivedBytes, sizeBytes}] = await phone.services.regions.list();

    expect(receivedBytes).toBeLessThan(sizeBytes);
    phone.goOffline();
    expect(await tileOn(phone, tileAt(FIELD, 8))).toBeNull();

    await phone.restart({killed: true});
    phone.link.requests.length = 0;
    phone.goOnline();
    await hasRegions(phone, [{state: 'ready', sizeBytes}]);

    expect(phone.link.requests.find(({headers}) => headers.range).headers.range).toMatch(`bytes=${receivedBytes}-`);
    expect(regionFiles(phone)).toEqual([await servedArchive()]);
});

test("a download starts afresh when the server's map changed in between", async () => {
    const phone = await startBarePhone();
    const before = await servedArchive();

    await downloadFirstPiece(phone);
    await serve(maps[1]);
    phone.link.restore();
    await phone.restart();
    await hasRegions(phone, [{state: 'ready'}]);

    expect(regionFiles(phone)).toEqual([await servedArchive()]);
    expect(regionFiles(phone)).not.toEqual([before]);
});

test('a full disk is named before and during a download, which goes on once there is room', async () => {
    const phone = await startPhone(server, {as: game.redGeneral});
    const {disk} = phone.device;

    disk.capacityBytes = 1000;
    await openRegions(phone);
    await press(phone, 'Download event area');
    await phone.screen.findByText(/not enough free storage/);
    await hasRegions(phone, []);

    const hold = phone.link.holdReplies(isLaterPiece);

    disk.capacityBytes = 1e9;
    await phone.services.regions.download(WHOLE_MAP);
    await hold.held;
    disk.capacityBytes = 0;
    hold.release();
    await phone.screen.findByText('Failed');
    await hasRegions(phone, [{problem: {code: 'diskFull'}}]);

    disk.capacityBytes = 1e9;
    await press(phone, 'Try again');
    await phone.screen.findByText('Ready');
    expect(regionFiles(phone)).toEqual([await servedArchive()]);
});

test('cancelling a download, or signing out during one, leaves no file', async () => {
    const phone = await startPhone(server, {as: await game.addMember('Hugo', 'orga')});

    const startHeld = async () => {
        const hold = phone.link.holdReplies(isLaterPiece);

        await phone.services.regions.download(WHOLE_MAP);
        await hold.held;
    };

    await openRegions(phone);
    await startHeld();
    await press(phone, 'Cancel the download of Forest');
    await hasRegions(phone, []);
    expect(regionFiles(phone)).toEqual([]);

    phone.link.restore();
    await startHeld();
    await phone.dispatch(signOut());
    expect([...phone.device.disk.files.keys()]).toEqual([]);

    await phone.signIn(game.blueGeneral);
    await hasRegions(phone, []);
});

test('a double tap that is quicker than the screen makes one region', async () => {
    const phone = await startPhone(server, {as: game.redGeneral});
    const download = jest.spyOn(phone.services.regions, 'download');

    await openRegions(phone);

    const button = await phone.screen.findByRole('button', {name: 'Download event area', disabled: false});

    act(() => [0, 80].forEach((timestamp) => fireEvent.press(button, {nativeEvent: {pageX: 200, pageY: 700, timestamp}})));
    await Promise.all(download.mock.results.map(({value}) => value));

    await hasRegions(phone, [{state: 'ready'}]);
});

test('a sixth region and a box without map data are refused', async () => {
    const phone = await startBarePhone();
    const {regions} = phone.services;

    await expect(regions.download({...WHOLE_MAP, bbox: [100, 10, 100.1, 10.1]})).rejects.toMatchObject({message: expect.stringContaining('no map data')});

    const outcomes = await Promise.allSettled(Array.from({length: LIMITS.regions + 1}, () => regions.download({...WHOLE_MAP, maxZoom: 9})));

    expect(outcomes.filter(({reason}) => reason).map(({reason}) => reason.code)).toEqual(['tooMany']);
    await hasRegions(phone, Array(LIMITS.regions).fill({state: 'ready'}));
});

test('a region whose file has lost its end is not ready, and can be fetched again', async () => {
    const phone = await startBarePhone();
    const id = await phone.services.regions.download(WHOLE_MAP);

    await hasRegions(phone, [{state: 'ready'}]);
    await phone.restart({edit: ({files}) => files.forEach((bytes, path) => files.set(path, bytes.slice(0, -1)))});
    await hasRegions(phone, [{state: 'failed', problem: {code: 'damaged'}}]);

    await phone.services.regions.resume(id);
    await hasRegions(phone, [{state: 'ready'}]);
    expect(regionFiles(phone)).toEqual([await servedArchive()]);
});

test('a slow server is covered by the cache, also after a restart, and an unreachable one is not', async () => {
    const phone = await startBarePhone();

    await eventually(async () => expect((await phone.services.tiles.coverage()).offline).toBe(false));
    expect(await tileOn(phone, TILE)).toBe(await servedTile(TILE));

    phone.link.stall();
    await phone.restart();
    expect((await phone.services.tiles.coverage()).archives).toContainEqual(expect.objectContaining({fictional: false}));
    expect(await tileOn(phone, TILE)).toBe(await servedTile(TILE));

    phone.link.showLoginPage();
    await eventually(async () => expect((await phone.services.tiles.coverage()).offline).toBe(true));
    expect(await tileOn(phone, TILE)).toBeNull();
});

test('a start in flight mode shows no cached tile, and the server is used again once it is back', async () => {
    const phone = await startBarePhone();

    await eventually(async () => expect((await phone.services.tiles.coverage()).offline).toBe(false));
    await tileOn(phone, TILE);
    phone.goOffline();
    await phone.restart();
    expect(await tileOn(phone, TILE)).toBeNull();

    const heard = jest.fn();

    phone.services.tiles.subscribe(heard);
    phone.goOnline();
    await eventually(() => expect(heard).toHaveBeenCalled());
    expect(await tileOn(phone, TILE)).toBe(await servedTile(TILE));
});

test('a map that gave up waiting for a slow disk hears of the coverage without asking again', async () => {
    const phone = await startBarePhone();
    const {tiles, api} = phone.services;
    const {list} = phone.device.files;
    const requests = jest.spyOn(api, 'request');
    const heard = jest.fn();
    let finishListing;

    jest.spyOn(phone.device.files, 'list').mockImplementation(async (folder) => {
        await (folder.includes('tile-cache') && !finishListing && new Promise((resolve) => (finishListing = resolve)));

        return list(folder);
    });
    tiles.subscribe(heard);

    expect((await tiles.coverage()).offline).toBe(true);
    await eventually(() => finishListing());
    await eventually(() => expect(heard).toHaveBeenCalled());
    expect(requests.mock.calls.filter(([{url}]) => url === '/tiles/coverage')).toHaveLength(1);
});

test('an open map hears of a lost and a regained server, and of a new map, whose tiles replace the cached ones', async () => {
    const phone = await startBarePhone();
    const {tiles} = phone.services;
    const heard = jest.fn();

    await eventually(async () => expect((await tiles.coverage()).offline).toBe(false));

    const before = await tileOn(phone, TILE);

    tiles.subscribe(heard);
    phone.goOffline();
    await eventually(() => expect(heard).toHaveBeenCalled());
    expect(await tileOn(phone, tileAt({lat: 46.4985, lng: -27.4988}, 14))).toMatch(/^[\da-f]+$/);

    await serve(maps[1]);
    heard.mockClear();
    phone.goOnline();
    await eventually(() => expect(heard).toHaveBeenCalled());
    expect(await tileOn(phone, TILE)).toBe(await servedTile(TILE));
    expect(await tileOn(phone, TILE)).not.toBe(before);
});
