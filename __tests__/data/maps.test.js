import {execFileSync} from 'node:child_process';
import {copyFile, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {distanceM, positionsOf} from '../../rules/geo.js';
import {readWithOracle, readWithOurs} from '../support/osmElements.js';
import {PAL, realFile} from '../support/realData.js';
import {ok, startServer} from '../support/server.js';
import {decodeTile, distanceToCorner, featuresIn, kindsAt, openBytes, tileAt, createScratch} from '../support/tiles.js';

const {folder, build} = createScratch();

const ANDORRA = realFile('osm/andorra-2025-01.osm.pbf');
const MONACO = realFile('tiles/monaco-protomaps-v4.pmtiles');

// Pal has no fences, so a second box in the capital has its turn.
const CAPITAL = [1.51, 42.5, 1.545, 42.515];

const osmium = (...args) => execFileSync('osmium', args, {cwd: folder, maxBuffer: Infinity, stdio: 'pipe'}).toString();

const buildBox = (bbox, osm = ANDORRA) => build({osm, bbox, dems: [realFile('elevation/N42E001.hgt.zip')]});

test('our reader and osm-pbf-parser-node agree on all of Andorra', async () => {
    const [ours, theirs] = [await readWithOurs(ANDORRA), await readWithOracle(ANDORRA)];

    expect([ours.length, theirs.length]).toEqual(Array(2).fill(471006 + 24607 + 614));
    expect(ours.find((element, i) => JSON.stringify(element) !== JSON.stringify(theirs[i]))).toBeUndefined();
});

describe('the field at Pal', () => {
    let map;

    beforeAll(async () => {
        map = await buildBox(PAL);
    });

    test.each([
        [{name: 'La Caubella'}, 42.53591, 1.49126],
        [{name: 'Camp de Tir'}, 42.53754, 1.47645],
        [{name: 'Caseta magatzem'}, 42.53825, 1.4864],
        [{name: 'Font del Besurt'}, 42.53672, 1.48087],
        [{name: 'Roc de la Cacarulla', kind: 'peak'}, 42.54753, 1.47981],
        [{kind: 'ruins'}, 42.54586, 1.47574],
    ])('has %j in its place', (wanted, lat, lng) => {
        const matching = map.features.filter((feature) => Object.entries(wanted).every(([key, value]) => feature[key] === value));

        expect(distanceToCorner(matching, {lat, lng})).toBeLessThan(2);
    });

    test('is 78% forest, with contours from the valley to the ridge', () => {
        const places = Array.from({length: 900}, (_, i) => ({
            lng: PAL[0] + (((i % 30) + 0.5) / 30) * (PAL[2] - PAL[0]),
            lat: PAL[1] + ((Math.floor(i / 30) + 0.5) / 30) * (PAL[3] - PAL[1]),
        }));
        const woods = map.features.filter(({kind}) => kind === 'forest' || kind === 'wood');

        expect(places.filter((place) => kindsAt(woods, place).length > 0).length / places.length).toBeCloseTo(0.78, 1);
        expect(map.features.map(({ele}) => ele)).toEqual(expect.arrayContaining([1500, 1700, 1900]));
        expect(map.warnings).toEqual([]);
    });

    test('is the same from XML', async () => {
        osmium('cat', ANDORRA, '-o', 'andorra.osm', '-f', 'osm,add_metadata=false');

        expect((await buildBox(PAL, join(folder, 'andorra.osm'))).bytes.equals(map.bytes)).toBe(true);
    });
});

describe.each([
    ['Pal', PAL, ['tracks', 'paths', 'buildings']],
    ['the capital', CAPITAL, ['tracks', 'paths', 'buildings', 'fences']],
])('beside osmium, in %s', (_place, bbox, present) => {
    const KINDS = {
        tracks: [(tags, isArea) => !isArea && tags.highway === 'track', ({kind_detail: detail}) => detail === 'track'],
        paths: [(tags, isArea) => !isArea && tags.highway === 'path', ({kind_detail: detail}) => detail === 'path'],
        fences: [(tags, isArea) => !isArea && tags.barrier === 'fence', ({kind}) => kind === 'fence'],
        buildings: [(tags, isArea) => isArea && tags.building && tags.building !== 'no', ({layer}) => layer === 'buildings'],
    };
    const isInBox = ([lng, lat]) => lng > bbox[0] && lng < bbox[2] && lat > bbox[1] && lat < bbox[3];
    let ours;
    let theirs;

    /** Metres from a position to the nearest line or outline. */
    const gapTo = (features) => {
        const toLines = (coordinates) => (typeof coordinates[0][0] === 'number' ? [coordinates] : coordinates.flatMap(toLines));
        const metres = (from, to) => distanceM({lng: from[0], lat: from[1]}, {lng: to[0], lat: to[1]});
        const scale = [metres(bbox, [bbox[0] + 0.01, bbox[1]]) * 100, metres(bbox, [bbox[0], bbox[1] + 0.01]) * 100];
        const flat = (position) => position.map((degrees, axis) => degrees * scale[axis]);
        const segments = features
            .flatMap(({geometry}) => toLines(geometry.coordinates))
            .flatMap((points) => points.slice(1).map((to, i) => [...flat(points[i]), ...flat(to)]));
        const {abs, hypot, max, min} = Math;

        return (position) => {
            const [x, y] = flat(position);

            return segments.reduce((least, segment) => {
                const [dx, dy, px, py] = [segment[2] - segment[0], segment[3] - segment[1], x - segment[0], y - segment[1]];

                if (abs(px) > abs(dx) + least) {
                    return least;
                }

                const share = max(0, min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));

                return min(least, hypot(px - share * dx, py - share * dy));
            }, 2);
        };
    };

    beforeAll(async () => {
        ours = (await buildBox(bbox)).features;
        osmium('extract', '-s', 'smart', '-b', bbox.join(), ANDORRA, '-O', '-o', 'box.osm.pbf');
        theirs = JSON.parse(osmium('export', 'box.osm.pbf', '-f', 'geojson', '--geometry-types', 'linestring,polygon')).features;
    });

    test.each(present)('%s agree to half a metre, both ways', (kind) => {
        const [isTheirs, isOurs] = KINDS[kind];
        const expected = theirs.filter(({properties, geometry}) => isTheirs(properties, geometry.type.endsWith('Polygon')));
        const drawn = ours.filter(isOurs);
        const strays = (features, reference) => {
            const gap = gapTo(reference);

            return features.flatMap(({geometry}) => positionsOf(geometry)).filter((position) => isInBox(position) && gap(position) > 0.5);
        };

        expect(expected.length).toBeGreaterThan(0);
        expect(strays(expected, drawn)).toEqual([]);
        // A tile's edge adds corners inside a building.
        expect(
            strays(drawn, expected).filter(
                ([lng, lat]) =>
                    kindsAt(
                        expected.map(({geometry}) => ({geometry, kind})),
                        {lat, lng},
                    ).length === 0,
            ),
        ).toEqual([]);
    });
});

describe('a ready-made Protomaps archive', () => {
    const CASINO = {lat: 43.7392, lng: 7.4283};
    let server;
    let user;

    beforeAll(async () => {
        await copyFile(MONACO, join(folder, 'monaco.pmtiles'));
        server = await startServer({env: {TILES_DIR: folder}});
        user = await server.signUp();
    });

    afterAll(() => server.close());

    test('is listed with its credit, and served as stored and above its deepest zoom', async () => {
        const fetchTile = (z) => ok(user.get(`/tiles/${tileAt(CASINO, z).join('/')}.mvt`));
        const stored = await openBytes(await readFile(MONACO)).getZxy(...tileAt(CASINO, 15));

        expect((await ok(user.get('/tiles/coverage'))).archives).toContainEqual(
            expect.objectContaining({name: 'monaco', attribution: '© OpenStreetMap', maxZoom: 15}),
        );
        expect((await fetchTile(15)).equals(Buffer.from(stored.data))).toBe(true);
        expect(kindsAt(decodeTile(await fetchTile(17), tileAt(CASINO, 17)), CASINO)).toContain('building');
    });

    test('gives a region', async () => {
        const archive = openBytes(await ok(user.get('/regions/archive?bbox=7.42,43.73,7.435,43.745&minZoom=16&maxZoom=17')));

        expect(kindsAt(await featuresIn(archive), CASINO)).toContain('building');
    });
});
