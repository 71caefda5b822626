import {at, distanceToCorner, featuresIn, kindsAt, line, sketchOf, square, createScratch} from '../support/tiles.js';

const {build} = createScratch();

const FOREST = {landuse: 'forest'};
const TRACK = [line(-100, -450, 100, -450), {highway: 'track'}];

const draw = (paint) => build({osm: sketchOf(paint)});

const multipolygon = (sketch, members, tags) =>
    sketch.batches[2].push({type: 'relation', id: 900, tags: {type: 'multipolygon', ...tags}, members: members.map(([id, role]) => ({type: 'way', id, role}))});

describe('what a map keeps', () => {
    const LINES = [
        [
            {highway: 'primary', bridge: 'yes', ref: 'B 1'},
            {layer: 'roads', kind: 'major_road', kind_detail: 'primary', is_bridge: true, ref: 'B 1'},
        ],
        [
            {highway: 'track', name: 'Jägerweg & Łoś'},
            {layer: 'roads', kind: 'path', kind_detail: 'track', name: 'Jägerweg & Łoś'},
        ],
        [{highway: 'path'}, {layer: 'roads', kind: 'path', kind_detail: 'path'}],
        [{waterway: 'stream'}, {layer: 'water', kind: 'stream'}],
        [{waterway: 'ditch'}, {layer: 'water', kind: 'ditch'}],
        [{barrier: 'fence'}, {layer: 'field_detail', kind: 'fence'}],
        [{barrier: 'wall'}, {layer: 'field_detail', kind: 'wall'}],
        [{power: 'line'}, {layer: 'field_detail', kind: 'power_line'}],
        [{natural: 'cliff'}, {layer: 'earth', kind: 'cliff'}],
    ];
    const AREAS = [
        [{natural: 'scrub'}, {layer: 'landuse', kind: 'scrub'}],
        [{natural: 'water'}, {layer: 'water', kind: 'water'}],
        [{building: 'yes'}, {layer: 'buildings', kind: 'building'}],
        [
            {building: 'yes', ruins: 'yes'},
            {layer: 'buildings', kind_detail: 'ruins'},
        ],
        [{military: 'bunker'}, {layer: 'buildings', kind_detail: 'bunker'}],
    ];
    const POINTS = [
        [{barrier: 'gate'}, {layer: 'field_detail', kind: 'gate'}],
        [{man_made: 'tower'}, {layer: 'field_detail', kind: 'tower'}],
        [{military: 'bunker'}, {layer: 'field_detail', kind: 'bunker'}],
        [{historic: 'ruins'}, {layer: 'pois', kind: 'ruins'}],
        [
            {natural: 'peak', ele: '812.4 m'},
            {layer: 'pois', kind: 'peak', elevation: 812},
        ],
        [
            {place: 'village', name: 'Oak'},
            {layer: 'places', kind: 'locality', kind_detail: 'village', name: 'Oak'},
        ],
    ];
    const CASES = [...LINES, ...AREAS, ...POINTS].map(([tags, expected], i) => ({tags, expected, spot: [-400 + 40 * i, 10 * i]}));
    let map;

    beforeAll(async () => {
        map = await draw((sketch) => {
            CASES.forEach(({tags, spot: [east, north]}, i) => {
                if (i < LINES.length + AREAS.length) {
                    sketch.line(i < LINES.length ? line(east, north, east, north + 50) : square(5, [east + 5, north + 5]), tags);
                } else {
                    sketch.point([east, north], tags);
                }
            });
        });
    });

    test.each(CASES)('$tags, in its place', ({expected, spot}) => {
        const matching = map.features.filter((feature) => Object.entries(expected).every(([key, value]) => feature[key] === value));

        expect(distanceToCorner(matching, at(spot))).toBeLessThan(0.5);
    });

    test('a low zoom has the road but not the buildings', async () => {
        const kinds = (await featuresIn(map.archive, 12)).map(({kind}) => kind);

        expect(kinds).toContain('major_road');
        expect(kinds).not.toContain('building');
    });
});

test('a closed way is an area or a line by its tags, and an unknown one is nothing', async () => {
    const {features} = await draw((sketch) => {
        sketch.line(square(40), {barrier: 'fence', landuse: 'meadow'});
        sketch.line(square(40, [200, 0]), {highway: 'track'});
        sketch.line(square(40, [-200, 0]), {building: 'no', landuse: 'constructor'});
    });

    expect(kindsAt(features, at([0, 0]))).toEqual(['earth', 'meadow']);
    expect(
        distanceToCorner(
            features.filter(({kind}) => kind === 'fence'),
            at([40, 40]),
        ),
    ).toBeLessThan(0.5);
    expect(kindsAt(features, at([200, 0]))).toEqual(['earth']);
    expect(kindsAt(features, at([-200, 0]))).toEqual(['earth']);
});

test('the name of a U-shaped building lies on it', async () => {
    const {features} = await draw((sketch) =>
        sketch.line(line(0, 0, 60, 0, 60, 60, 50, 60, 50, 10, 10, 10, 10, 60, 0, 60, 0, 0), {building: 'yes', name: 'Court'}),
    );
    const [lng, lat] = features.find(({layer, name}) => layer === 'pois' && name === 'Court').geometry.coordinates;

    expect(kindsAt(features, {lat, lng})).toContain('building');
});

test('a small area is drawn over a large one, whatever their order in the file', async () => {
    const {features} = await draw((sketch) => {
        sketch.line(square(50), {landuse: 'meadow'});
        sketch.line(square(400), FOREST);
    });

    expect(kindsAt(features, at([0, 0]))).toEqual(['earth', 'forest', 'meadow']);
});

describe('multipolygons', () => {
    test('keep their holes, and islands in the holes, with rings in pieces, reversed and without roles', async () => {
        const {features, warnings} = await draw((sketch) => {
            const pieces = [line(-400, -400, 400, -400), line(-400, 400, 400, 400, 400, -400), line(-400, -400, -400, 400), square(200), square(50)];

            multipolygon(
                sketch,
                pieces.map((piece) => [sketch.line(piece, {}), '']),
                FOREST,
            );
        });

        expect([0, 100, 300, 450].map((east) => kindsAt(features, at([east, 5])).includes('forest'))).toEqual([true, false, true, false]);
        expect(warnings).toEqual([]);
    });

    test.each([
        ['one way', (sketch) => sketch.line(square(30000), FOREST)],
        [
            'four ways, none of which comes near',
            (sketch) =>
                multipolygon(
                    sketch,
                    [0, 1, 2, 3].map((side) => [sketch.line(square(30000).slice(side, side + 2), {}), 'outer']),
                    FOREST,
                ),
        ],
        [
            'a ring of 2,000 nodes',
            (sketch) =>
                sketch.area(
                    [Array.from({length: 2001}, (_, i) => [Math.cos, Math.sin].map((wave) => (20000 + 900 * (i % 2)) * wave(((i % 2000) * Math.PI) / 1000)))],
                    FOREST,
                ),
        ],
    ])('a field inside a huge forest keeps its forest: %s', async (_shape, paint) => {
        const {features} = await draw(paint);

        expect(square(480).map((corner) => kindsAt(features, at(corner)))).toEqual(Array(5).fill(['earth', 'forest']));
    });

    test.each([
        ['in a huge clearing', (sketch) => sketch.area([square(30000), square(10000)], FOREST)],
        [
            'in the bay of a horseshoe',
            (sketch) => sketch.line(line(-9e3, 9e3, -9e3, -9e3, 9e3, -9e3, 9e3, 9e3, 5e3, 9e3, 5e3, -5e3, -5e3, -5e3, -5e3, 9e3, -9e3, 9e3), FOREST),
        ],
    ])('a field %s has no forest', async (_place, paint) => {
        const {features} = await draw((sketch) => [paint(sketch), sketch.line(...TRACK)]);

        expect(features.filter(({kind}) => kind === 'forest')).toEqual([]);
        expect(features.map(({kind}) => kind)).toContain('path');
    });

    test('one whose shell is not in the extract is left out with a warning, and its hole is not drawn as forest', async () => {
        const {features, warnings} = await draw((sketch) => {
            sketch.line(...TRACK);
            multipolygon(
                sketch,
                [
                    [777, 'outer'],
                    [sketch.line(square(100), {}), 'inner'],
                ],
                FOREST,
            );
        });

        expect(kindsAt(features, at([0, 0]))).toEqual(['earth']);
        expect(warnings).toEqual([expect.stringContaining('only a part of their outline: 1')]);
    });

    test('one that only lacks a hole is drawn', async () => {
        const {features} = await draw((sketch) =>
            multipolygon(
                sketch,
                [
                    [sketch.line(square(300), {}), 'outer'],
                    [777, 'inner'],
                ],
                FOREST,
            ),
        );

        expect(kindsAt(features, at([0, 0]))).toEqual(['earth', 'forest']);
    });
});

test('a power line that crosses the field without a node in it is kept', async () => {
    const {features} = await draw((sketch) => sketch.line(line(-9000, 0, -5000, 0, 5000, 0, 9000, 0), {power: 'line'}));

    expect(features.map(({kind}) => kind)).toContain('power_line');
});

test('a way is not drawn across a node that the extract lacks', async () => {
    const elements = sketchOf((sketch) => sketch.line(line(-300, 0, -200, 0, 0, 300, 200, 0, 300, 0), {highway: 'track'}));
    const {features} = await build({osm: elements.filter(({type, id}) => type !== 'node' || id !== 3)});
    const lines = features
        .filter(({layer}) => layer === 'roads')
        .flatMap(({geometry: {type, coordinates}}) => (type === 'LineString' ? [coordinates] : coordinates));

    expect(lines.length).toBeGreaterThanOrEqual(2);
    expect(lines.filter((points) => points[0][0] < at([0, 0]).lng !== points.at(-1)[0] < at([0, 0]).lng)).toEqual([]);
});

describe('the sea', () => {
    const COAST = {natural: 'coastline'};
    const seaAt = ({features}, ...spots) => spots.map((spot) => kindsAt(features, at(spot)).includes('ocean'));

    test('lies to the right of the coastline, around its islands', async () => {
        const map = await draw((sketch) => {
            sketch.line(line(0, 0, 100, 9000), COAST);
            sketch.line(line(100, -9000, 0, 0), COAST);
            sketch.line(square(50, [300, 0]), COAST);
        });

        expect(seaAt(map, [-200, 0], [150, 0], [300, 0], [450, 450], [450, -450])).toEqual([false, true, false, true, true]);
    });

    test('fills a strait between two shores', async () => {
        const map = await draw((sketch) => [line(-100, -9000, -100, 9000), line(100, 9000, 100, -9000)].forEach((shore) => sketch.line(shore, COAST)));

        expect(seaAt(map, [-300, 0], [0, 0], [300, 0])).toEqual([false, true, false]);
    });

    test('surrounds a lone island', async () => {
        expect(seaAt(await draw((sketch) => sketch.line(square(200), COAST)), [0, 0], [400, 0])).toEqual([false, true]);
    });

    test('is left out, with a warning, when the coastline stops in the field', async () => {
        const map = await draw((sketch) => [sketch.line(line(0, -9000, 0, 0), COAST), sketch.line(...TRACK)]);

        expect(seaAt(map, [-200, -200], [200, -200])).toEqual([false, false]);
        expect(map.warnings).toEqual([expect.stringContaining('coastline')]);
    });
});
