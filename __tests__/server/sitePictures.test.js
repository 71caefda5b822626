import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {bearing, distanceM} from '../../rules/geo.js';
import {cornersOf} from '../../rules/pictureCorners.js';
import {backUp} from '../../server/backup/backUp.js';
import {restore} from '../../server/backup/restore.js';
import {openDatabase} from '../../server/database/index.js';
import {countRows, findRow} from '../../server/database/queries.js';
import {tidyUp} from '../../server/services/housekeeping.js';
import {AREA, importFile, kmlOf, overlayOf, zipOf} from '../support/mapFiles.js';
import {picture} from '../support/photos.js';
import {createClock, eventFields, ok, seedEvent, startServer} from '../support/server.js';

const PNG = await picture(60, 40).png().toBuffer();
const CORNERS = '9.52,47.1,9.53,47.1,9.53,47.11,9.52,47.11';

const clock = createClock();
let server;
let game;

beforeAll(async () => {
    server = await startServer({clock});
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const send = (...rest) => importFile(game.gameMaster, game.event.id, ...rest);
const kmzOf = (overlay, bytes = PNG) => zipOf({'doc.kml': kmlOf(overlay), 'files/Site Map.png': bytes});
const importOverlay = async (place, query) => (await ok(send(kmzOf(overlayOf('files\\site%20map.PNG', place)), query))).features[0];
const fetchAs = (client, {properties}, eventId = game.event.id) => client.get(`/events/${eventId}/pictures/${properties.pictureId}`);
const placesOf = ({geometry}) => cornersOf(geometry).map(([lng, lat]) => ({lat, lng}));

test('field fault: a ground overlay imports in its place, also turned or by four corners', async () => {
    const box = (more) => `<LatLonBox><north>47.11</north><south>47.1</south><east>9.53</east><west>9.52</west>${more}</LatLonBox>`;
    const plain = await importOverlay(`<color>80ffffff</color>${box('')}`);
    const turned = await importOverlay(box('<rotation>30</rotation>'));
    const quad = await importOverlay('<gx:LatLonQuad><coordinates>9.5,47.1 9.6,47.11 9.59,47.2 9.51,47.19</coordinates></gx:LatLonQuad>');
    const [lowerLeft, lowerRight] = placesOf(turned);

    expect(cornersOf(plain.geometry).join()).toBe(CORNERS);
    expect(plain.properties).toMatchObject({name: 'Site map', layer: 'terrain', opacityPercent: 50});
    expect(bearing(lowerLeft, lowerRight)).toBeCloseTo(60, 1);
    expect(distanceM(lowerLeft, lowerRight)).toBeCloseTo(distanceM(...placesOf(plain)), 0);
    expect(cornersOf(quad.geometry).join(' ')).toBe('9.5,47.1 9.6,47.11 9.59,47.2 9.51,47.19');
    expect(await sharp((await fetchAs(game.helper, plain)).body).metadata()).toMatchObject({format: 'webp', width: 60, height: 40});
});

test('only those who see the feature can fetch its picture, in its event or a copy, and it goes with the last of them', async () => {
    const {db, sizes} = server.context;
    const other = await seedEvent(server);
    const [admitted, waiting] = [await game.joinAdmitted(), await game.joinPlayer()];
    const bytes = await picture(700, 500).png().toBuffer();
    const [feature] = (await ok(send(bytes, `corners=${CORNERS}&factionId=${game.red.id}`))).features;
    const stored = {id: feature.properties.pictureId};
    const statusOf = async (client, eventId) => (await fetchAs(client, feature, eventId)).status;

    expect(await Promise.all([game.redGeneral, admitted, waiting, game.blueGeneral, other.gameMaster].map((client) => statusOf(client)))).toEqual([
        200, 200, 404, 404, 404,
    ]);
    expect(await statusOf(other.gameMaster, other.event.id)).toBe(404);

    const copy = await ok(game.gameMaster.post(`/events/${game.event.id}/copy`, eventFields()));
    const {sizeBytes} = await findRow(db, 'pictures', stored);
    const sizeOfCopy = async () => (await findRow(db, 'eventSizes', {id: copy.id})).bytes;

    expect(await sizeOfCopy()).toBeGreaterThan(sizeBytes);
    await sizes.measure(copy.id);
    expect(await sizeOfCopy()).toBeGreaterThan(sizeBytes);

    await ok(game.gameMaster.delete(`/layers/${feature.id}`));
    clock.advance(3600000);
    await tidyUp(server.context);
    expect([await statusOf(game.gameMaster), await statusOf(game.gameMaster, copy.id)]).toEqual([404, 200]);

    await ok(game.gameMaster.delete(`/events/${copy.id}`));
    await tidyUp(server.context);
    expect(await countRows(db, 'pictures', stored)).toBe(0);
});

test('a plain picture is previewed upright, needs its corners, and keeps four of them', async () => {
    const sideways = await picture(60, 40).withMetadata({orientation: 6}).jpeg().toBuffer();
    const {features, unplacedPicture, pictures} = await ok(send(sideways, 'preview=true'));

    expect([features, unplacedPicture]).toMatchObject([[], {width: 40, height: 60}]);
    expect(await sharp(Buffer.from(pictures[unplacedPicture.pictureId], 'base64')).metadata()).toMatchObject({width: 40, height: 60});
    expect((await send(sideways)).body.code).toBe('pictureNeedsPlace');
    expect((await send(sideways, 'corners=1,2,3')).body.code).toBe('badInput');

    const [{id}] = (await ok(send(sideways, `corners=${CORNERS}&layer=field`))).features;
    const change = async (fields) => (await game.gameMaster.patch(`/layers/${id}`, fields)).body;

    expect((await change({opacityPercent: 40})).properties).toMatchObject({opacityPercent: 40, layer: 'terrain'});
    for (const fields of [{geometry: AREA}, {layer: 'field'}, {kind: 'noGo'}]) {
        expect((await change(fields)).code).toBe('notForAPicture');
    }
});

const claiming = (width, height, {interlaced = false} = {}) => {
    const png = Buffer.from(PNG);

    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt8(Number(interlaced), 28);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    return png;
};

test('a picture within the pixels is refused by its header if decoding it would take too much memory', async () => {
    expect(await send(claiming(590000, 100), 'preview=true')).toMatchObject({status: 413, body: {code: 'pictureTooLong'}});
    expect(await send(claiming(9000, 6000, {interlaced: true}), 'preview=true')).toMatchObject({status: 413, body: {code: 'pictureTooHeavy'}});
});

test('too many pixels are refused by the header alone, and a broken picture or an SVG is not drawn', async () => {
    const huge = claiming(30000, 30000);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const file of [huge, kmzOf(overlayOf('files/Site Map.png'), huge)]) {
        expect(await send(file, 'preview=true')).toMatchObject({status: 413, body: {code: 'pictureTooLarge', message: expect.stringContaining('900')}});
    }
    expect((await send(PNG.subarray(0, PNG.length - 40), 'preview=true')).body.code).toBe('brokenPicture');
    expect((await ok(send(zipOf({'doc.kml': kmlOf(overlayOf('a.bmp')), 'a.bmp': 'BM'})))).skipped).toMatchObject([{code: 'brokenPicture'}]);
    expect(await ok(send(kmzOf(overlayOf('files/Site Map.png'), svg)))).toMatchObject({features: [], skipped: [{code: 'brokenPicture'}]});
});

test('a picture comes back from a backup', async () => {
    const feature = await importOverlay();
    const dataDir = await mkdtemp(join(tmpdir(), 'picture-backup-'));
    const options = {log: server.context.log, signal: new AbortController().signal};

    await backUp(server.context.settings, join(dataDir, 'backup'), options);
    await restore({dataDir}, join(dataDir, 'backup'), options);

    const restored = await openDatabase({dataDir});
    const {bytes} = await findRow(restored, 'pictures', {id: feature.properties.pictureId});

    await restored.destroy();
    await rm(dataDir, {recursive: true});
    expect(bytes.equals((await fetchAs(game.helper, feature)).body)).toBe(true);
});
