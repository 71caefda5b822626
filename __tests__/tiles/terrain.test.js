import {gzipSync} from 'node:zlib';
import {zipSync} from 'fflate';
import {positionsOf} from '../../rules/geo.js';
import {createSketch} from '../../tiles/osm/sketch.js';
import {at, boxAround, sketchOf, square, toHgt, createScratch} from '../support/tiles.js';

const {save, build} = createScratch();

const CELL = [-9, 50];
const osm = sketchOf((sketch) => sketch.line(square(90000), {landuse: 'forest'}));

// Rises by 4 m a sample to the east and by 2 m to the south, so it faces the light.
const slope = (lng, lat) => 3000 + 4800 * (lng + 8.5) - 2400 * (lat - 50.5);

const contoursOf = ({features}) => features.filter(({layer}) => layer === 'contours');

const worstError = (map, heightAt = slope) =>
    Math.max(...contoursOf(map).flatMap(({ele, geometry}) => positionsOf(geometry).map(([lng, lat]) => Math.abs(heightAt(lng, lat) - ele))));

const hgt = toHgt(CELL, slope);

test.each([
    ['N50W009.hgt', () => hgt],
    ['n50w009.hgt.gz', () => gzipSync(hgt)],
    ['download.zip', () => zipSync({'SRTM/N50W009.hgt': hgt, '__MACOSX/SRTM/._N50W009.hgt': Buffer.from('x')}, {level: 0})],
])('contours from %s lie at their height', async (name, content) => {
    const map = await build({osm, dems: [await save(name, content())]});

    expect(new Set(contoursOf(map).map(({ele}) => ele)).size).toBeGreaterThan(10);
    expect(worstError(map)).toBeLessThan(0.2);
    expect(map.warnings).toEqual([]);
});

test('every fifth contour is major', async () => {
    const contours = contoursOf(await build({osm, dems: [await save('N50W009.hgt', hgt)]}));
    const heights = [...new Set(contours.map(({ele}) => ele))].sort((a, b) => a - b);

    expect(heights[1] - heights[0]).toBe(5);
    expect(contours.map(({major}) => major)).toEqual(contours.map(({ele}) => ele % 25 === 0));
});

test('a slope is lit from the north-west', async () => {
    const shadesOf = async (heightAt) => {
        const {features} = await build({osm, dems: [await save('N50W009.hgt', toHgt(CELL, heightAt))]});

        return [...new Set(features.filter(({layer}) => layer === 'relief').map(({kind}) => kind))];
    };

    expect(await shadesOf(slope)).toEqual(['light']);
    expect(await shadesOf((lng, lat) => 6000 - slope(lng, lat))).toEqual(['shadow']);
});

test('a void is bridged, not drawn as a pit', async () => {
    const {lat: voidLat, lng: voidLng} = at([0, 0]);
    const withVoid = toHgt(CELL, (lng, lat) => (Math.hypot(lng - voidLng, lat - voidLat) < 0.003 ? -32768 : slope(lng, lat)));
    const map = await build({osm, dems: [await save('N50W009.hgt', withVoid)]});

    expect(contoursOf(map).length).toBeGreaterThan(10);
    expect(worstError(map)).toBeLessThan(1);
});

test('a file that is all void gives a warning and no contours', async () => {
    const map = await build({
        osm,
        dems: [
            await save(
                'N50W009.hgt',
                toHgt(CELL, () => -32768),
            ),
        ],
    });

    expect(contoursOf(map)).toEqual([]);
    expect(map.warnings).toEqual([expect.stringContaining('has no heights')]);
});

describe('a field where the equator meets the zero meridian', () => {
    const corners = {N00E000: [0, 0], N00W001: [-1, 0], S01E000: [0, -1], S01W001: [-1, -1]};
    const heightAt = (lng, lat) => 4800 * lng - 2400 * lat;
    const sketch = createSketch(([lng, lat]) => ({lng, lat}));
    const quartersOf = (map) =>
        new Set(
            contoursOf(map)
                .flatMap(({geometry}) => positionsOf(geometry))
                .filter((position) => position.every((degrees) => Math.abs(degrees) > 0.001))
                .map((position) => position.map(Math.floor).join()),
        );

    const buildWith = async (names) =>
        build({
            osm: sketch.batches.flat(),
            bbox: [-0.005, -0.005, 0.005, 0.005],
            dems: await Promise.all(names.map((name) => save(`${name}.hgt`, name in corners ? toHgt(corners[name], heightAt) : hgt))),
        });

    sketch.line(square(0.1), {landuse: 'forest'});

    test('has true contours from all four files, also below sea level', async () => {
        const map = await buildWith(Object.keys(corners));

        expect(quartersOf(map)).toEqual(new Set(Object.values(corners).map(String)));
        expect(worstError(map, heightAt)).toBeLessThan(0.2);
        expect(map.warnings).toEqual([]);
    });

    test('names every file that is missing', async () => {
        const map = await buildWith(['S01W001']);

        expect(quartersOf(map)).toEqual(new Set(['-1,-1']));
        expect(map.warnings).toEqual([expect.stringContaining('--dem S01E000.hgt --dem N00W001.hgt --dem N00E000.hgt for')]);
        await expect(buildWith(['N50W009'])).rejects.toThrow('needs S01W001.hgt, S01E000.hgt, N00W001.hgt, N00E000.hgt.');
    });
});

test.each([
    ['N42E001.hgt', () => hgt, 'That area needs N50W009.hgt'],
    ['N50W009.hgt', () => hgt.subarray(0, 5000), 'cut off'],
    ['heights.hgt', () => hgt, 'original name'],
    ['cut.zip', () => zipSync({'N50W009.hgt': hgt}, {level: 0}).subarray(0, 5000), 'cut off'],
    ['other.zip', () => zipSync({'readme.txt': Buffer.from('x')}), 'holds no .hgt file'],
])('%s is refused with its cause', async (name, content, cause) => {
    await expect(build({osm, bbox: boxAround(100), dems: [await save(name, content())]})).rejects.toThrow(cause);
});
