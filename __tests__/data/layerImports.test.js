import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {positionsOf} from '../../rules/geo.js';
import {importFile} from '../support/mapFiles.js';
import {ok, seedEvent, startServer} from '../support/server.js';

const folder = join(process.env.REAL_DATA, 'imports');

// Each file's shapes by type, and its skipped items by reason.
const CONTENTS = {
    'COMilePosts.zip': {Point: 9005},
    'addresses.kml': {Point: 5, LineString: 2, noGeometry: 8},
    'blue_hills.gpx': {Point: 46, MultiLineString: 3},
    'google_sample.kml': {Point: 4, LineString: 6, Polygon: 9, noGeometry: 1, picture: 7, pictureMissing: 1},
    'ground_overlay.kml': {pictureMissing: 1},
    'inline_style.kml': {LineString: 3},
    'linear_ring.kml': {LineString: 1},
    'missing_hr.gpx': {MultiLineString: 1},
    'multigeometry.kml': {GeometryCollection: 1},
    'null_geom.geojson': {LineString: 1, noGeometry: 1},
    'small_world.kmz': {Polygon: 1},
    'unicode_with_bom.gpx': {Point: 1},
    'unique_trkpt.gpx': {tooFewPoints: 1},
};

let server;
let game;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

afterAll(() => server.close());

const importReal = (name) => ok(importFile(game.gameMaster, game.event.id, readFileSync(join(folder, name)), 'layer=terrain'));

// The publisher's output has a point of [null] where a file leaves coordinates empty.
const drawnPositions = (features) =>
    features
        .map(({geometry}) => (geometry.geometries ?? [geometry]).filter(({coordinates}) => coordinates[0] !== null).flatMap(positionsOf))
        .filter((positions) => positions.length > 0)
        .map((positions) => JSON.stringify(positions))
        .sort();

test.each(Object.entries(CONTENTS))('%s gives its shapes, and a reason for the rest', async (name, expected) => {
    const {features, skipped} = await importReal(name);
    const counts = {};

    for (const kind of [...features.map(({geometry}) => geometry.type), ...skipped.map(({code}) => code)]) {
        counts[kind] = (counts[kind] ?? 0) + 1;
    }
    expect(counts).toEqual(expected);
});

test.each(readdirSync(join(folder, 'expected')))("the coordinates agree with the publisher's %s", async (name) => {
    const {features} = await importReal(name.replace(/\.geojson$/, ''));

    expect(drawnPositions(features)).toEqual(drawnPositions(JSON.parse(readFileSync(join(folder, 'expected', name))).features));
});

test("Google's sample keeps its folders, colours and descriptions, and what it hides is for staff", async () => {
    const {features} = await importReal('google_sample.kml');
    const named = (wanted) => features.find(({properties}) => properties.name === wanted).properties;

    expect(named('Simple placemark')).toMatchObject({folder: 'Placemarks', visibility: 'everyone', description: expect.stringMatching(/^Attached to/)});
    expect(named('Building 40')).toMatchObject({folder: 'Polygons / Google Campus', color: '#ff0000', visibility: 'staff'});
});
