import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {zxyToTileId} from 'pmtiles';
import {buildServer} from '../../server/app.js';
import {writeArchive} from '../../tiles/archive/writer.js';
import {tileIdsIn} from '../../tiles/grid.js';
import {LANDMARKS} from '../../tiles/trainingGround/landmarks.js';
import {ok, startServer} from '../support/server.js';
import {
    at,
    boxAround,
    decodeTile,
    distanceToCorner,
    featuresIn,
    FIELD_BOX,
    kindsAt,
    line,
    openBytes,
    sketchOf,
    square,
    tileAt,
    createScratch,
} from '../support/tiles.js';

const {folder, build} = createScratch();

const WIDE_BOX = boxAround(6000);
const CHURCH = [3000, 3000];

let server;
let user;
let field;
let wide;

const install = (name, bytes) => writeFile(join(server.settings.tilesDir, `${name}.pmtiles`), bytes);
const pathOf = (tile) => `/tiles/${tile.join('/')}.mvt`;
const featuresAt = async (place, z) => decodeTile(await ok(user.get(pathOf(tileAt(place, z)))), tileAt(place, z));
const groundAt = async (spot, z) => kindsAt(await featuresAt(at(spot), z), at(spot));
const names = async () => (await ok(user.get('/tiles/coverage'))).archives.map(({name}) => name);
const region = (kind, bbox, minZoom, maxZoom, headers) => user.get(`/regions/${kind}?bbox=${bbox}&minZoom=${minZoom}&maxZoom=${maxZoom}`, undefined, headers);

const reset = async () => {
    await rm(server.settings.tilesDir, {recursive: true, force: true});
    await mkdir(server.settings.tilesDir);
};

beforeAll(async () => {
    server = await startServer();
    user = await server.signUp();
    field = (await build({osm: sketchOf((sketch) => [sketch.line(square(9000), {landuse: 'forest'}), sketch.line(line(0, 0, 90, 90), {barrier: 'fence'})])}))
        .bytes;

    // Farmland all around, stored to zoom 13 only.
    const osm = sketchOf((sketch) => [sketch.line(square(9000), {landuse: 'farmland'}), sketch.line(square(15, CHURCH), {building: 'church'})]);

    await reset();
    await install('source', (await build({osm, bbox: WIDE_BOX})).bytes);
    wide = await ok(region('archive', WIDE_BOX, 0, 13));
});

beforeEach(reset);

afterAll(() => server.close());

describe('tiles', () => {
    test('the training ground is always served, also with no tiles folder', async () => {
        await rm(server.settings.tilesDir, {recursive: true});

        expect((await ok(user.get('/tiles/coverage'))).archives).toEqual([expect.objectContaining({name: 'training-ground', fictional: true, maxZoom: 15})]);
        expect((await featuresAt(LANDMARKS.village, 15)).map(({name}) => name)).toContain(LANDMARKS.village.name);
    });

    test('an archive is picked up, replaced and dropped without a restart', async () => {
        const version = async () => (await ok(user.get('/tiles/coverage'))).version;
        const versions = [await version()];

        expect((await user.get(pathOf(tileAt(at([0, 0]), 13)))).status).toBe(204);
        await install('map', field);
        expect(await groundAt([0, 0], 13)).toEqual(['earth', 'forest']);
        versions.push(await version());
        await install('map', wide);
        expect(await groundAt([0, 0], 13)).toEqual(['earth', 'farmland']);
        versions.push(await version());
        await reset();
        expect(await groundAt([0, 0], 13)).toEqual([]);
        expect(new Set(versions).size).toBe(3);
    });

    test('a file that is no archive, or is still being copied, does not stop the others', async () => {
        await Promise.all([install('junk', 'not a map'), install('empty', ''), install('copying', wide.subarray(0, -5)), install('field', field)]);
        expect(await names()).toEqual(['training-ground', 'field']);

        await install('copying', wide);
        expect(await names()).toEqual(['training-ground', 'field', 'copying']);
    });

    test('a tile is gzipped if the client can take that, may be cached, and is revalidated', async () => {
        const path = pathOf(tileAt(LANDMARKS.village, 15));
        const packed = await user.get(path);
        const plain = await user.get(path, undefined, {'accept-encoding': 'identity'});

        expect(packed.headers).toMatchObject({
            'content-encoding': 'gzip',
            'cache-control': 'private, max-age=300',
            'content-type': 'application/vnd.mapbox-vector-tile',
        });
        expect(plain.headers['content-encoding']).toBeUndefined();
        expect(plain.body.equals(packed.body)).toBe(true);
        expect((await user.get(path, undefined, {'if-none-match': packed.headers.etag})).status).toBe(304);
    });

    test.each([14, 17, 19])("zoom %i is cut from an archive's deepest tile", async (z) => {
        const corner = at([CHURCH[0] - 15, CHURCH[1] - 15]);

        await install('wide', wide);
        expect(
            distanceToCorner(
                (await featuresAt(corner, z)).filter(({kind}) => kind === 'building'),
                corner,
            ),
        ).toBeLessThan(1);
        expect(await groundAt([-4000, 100], z)).toEqual(['earth', 'farmland']);
    });

    test.each([8, 11, 13, 15, 16])('at zoom %i a detailed map inside a wide one draws its own area, and the wide one all around it', async (z) => {
        await Promise.all([install('wide', wide), install('field', field)]);

        expect(await Promise.all([0, 430, 570, 4000].map((east) => groundAt([east, 20], z)))).toEqual(
            ['forest', 'forest', 'farmland', 'farmland'].map((kind) => ['earth', kind]),
        );
    });

    test('two fields in one tile both show', async () => {
        const other = await build({osm: sketchOf((sketch) => sketch.line(square(9000), {natural: 'heath'})), bbox: boxAround(500, [-3000, 0])});

        await Promise.all([install('other', other.bytes), install('field', field)]);

        const features = await featuresAt(at([0, 0]), 8);

        expect([0, -3000].map((east) => kindsAt(features, at([east, 0])).at(-1))).toEqual(['forest', 'heath']);
    });

    test.each(['23/0/0', '3/8/0', '3/0/8', '3/-1/0', '3/1.5/0', 'a/b/c'])('%s is not a tile', async (address) => {
        expect(await user.get(`/tiles/${address}.mvt`)).toMatchObject({status: 400, body: {code: 'badInput'}});
    });
});

describe('regions', () => {
    test('a region has the size of its estimate and the same tiles as the server', async () => {
        await Promise.all([install('wide', wide), install('field', field)]);

        const {body, headers} = await region('archive', boxAround(2000), 10, 17);
        const archive = openBytes(body);

        expect(await ok(region('estimate', boxAround(2000), 10, 17))).toEqual({sizeBytes: body.length, version: JSON.parse(headers.etag)});
        expect(headers).toMatchObject({'content-length': String(body.length), 'accept-ranges': 'bytes'});
        expect(await archive.getHeader()).toMatchObject({minZoom: 10, maxZoom: 15});
        expect((await archive.getMetadata()).attribution).toBe('© OpenStreetMap contributors');
        for (const tile of [10, 13, 15].map((z) => tileAt(at([490, 0]), z))) {
            expect(Buffer.from((await archive.getZxy(...tile)).data).equals(await ok(user.get(pathOf(tile))))).toBe(true);
        }
    });

    test('when all picked zooms lie above the stored ones, it holds the deepest tiles of each map', async () => {
        await Promise.all([install('wide', wide), install('field', field)]);

        const archive = openBytes(await ok(region('archive', WIDE_BOX, 16, 17)));

        expect(kindsAt(await featuresIn(archive, 15), at([0, 0]))).toContain('forest');
        expect(kindsAt(await featuresIn(archive, 13), at(CHURCH))).toContain('building');
    });

    test('a download resumes by range, also after a restart, and starts again when the map has changed', async () => {
        await Promise.all([install('wide', wide), install('field', field)]);

        const fetchWith = (headers) => region('archive', WIDE_BOX, 0, 17, headers);
        const {body: whole, headers} = await fetchWith();
        const first = await fetchWith({range: 'bytes=0-1499'});

        await server.restart();

        const rest = await fetchWith({range: 'bytes=1500-', 'if-range': headers.etag});

        expect(rest).toMatchObject({status: 206, headers: {etag: headers.etag, 'content-range': `bytes 1500-${whole.length - 1}/${whole.length}`}});
        expect(Buffer.concat([first.body, rest.body]).equals(whole)).toBe(true);
        expect((await fetchWith({range: 'bytes=-7'})).body.equals(whole.subarray(-7))).toBe(true);
        expect(await fetchWith({range: `bytes=${whole.length}-`})).toMatchObject({status: 416, headers: {'content-range': `bytes */${whole.length}`}});

        await rm(join(server.settings.tilesDir, 'field.pmtiles'));
        expect((await fetchWith({range: 'bytes=1500-', 'if-range': headers.etag})).status).toBe(200);
    });

    test('one over 200 MB has an estimate but no archive', async () => {
        const tile = (tileId, i) => ({tileId, bytes: Buffer.alloc(2 ** 20, i)});
        const out = join(server.settings.tilesDir, 'heavy.pmtiles');

        await writeArchive(out, tileIdsIn(WIDE_BOX, 15).slice(0, 201).map(tile), {bbox: WIDE_BOX, metadata: {}});

        expect((await ok(region('estimate', WIDE_BOX, 15, 15))).sizeBytes).toBeGreaterThan(201 * 2 ** 20);
        expect(await region('archive', WIDE_BOX, 15, 15)).toMatchObject({status: 413, body: {message: expect.stringContaining('200 MB')}});
    });

    test('a continent is refused without counting its bytes', async () => {
        const path = join(server.settings.tilesDir, 'world.pmtiles');

        await writeArchive(path, [{tileId: zxyToTileId(15, 0, 0), bytes: gzipSync('')}], {bbox: [-180, -85, 180, 85], metadata: {}});

        expect(await region('estimate', [-10, 35, 30, 60], 0, 17)).toMatchObject({status: 413, body: {code: 'regionTooLarge'}});
    });

    test.each([
        [FIELD_BOX, 0, 17, 404, 'no map data'],
        [[2, 1, 1, 2], 0, 17, 400, 'bbox must be west,south,east,north'],
        [[1, '', 2, 2], 0, 17, 400, 'bbox must be west,south,east,north'],
        [FIELD_BOX, 0, 18, 400, 'maxZoom must be at most 17'],
        [FIELD_BOX, 15, 12, 400, 'minZoom must not be above maxZoom'],
    ])('%j at zooms %i to %i answers %i', async (bbox, minZoom, maxZoom, status, message) => {
        expect(await region('archive', bbox, minZoom, maxZoom)).toMatchObject({status, body: {message: expect.stringContaining(message)}});
    });
});

test.each(['/tiles/coverage', '/tiles/0/0/0.mvt', '/regions/estimate', '/regions/archive'])('%s needs an account', async (path) => {
    expect((await server.anonymous.get(path)).status).toBe(401);
});

test('a server whose tiles folder is a file says so when it starts', async () => {
    await install('field', field);

    const settings = {...server.settings, databaseUrl: null, dataDir: join(folder, 'data'), tilesDir: join(server.settings.tilesDir, 'field.pmtiles')};

    await expect(buildServer({settings})).rejects.toThrow('The tiles folder cannot be read');
});
