// Made-up extracts, and archives read back through the `pmtiles` and `vector-tile` packages.
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {PMTiles, tileIdToZxy} from 'pmtiles';
import {distanceM, offsetM, positionsOf} from '../../rules/geo.js';
import {buildMap} from '../../tiles/build.js';
import {tileIdsIn} from '../../tiles/grid.js';
import {encodePbf} from '../../tiles/osm/pbfWriter.js';
import {createSketch} from '../../tiles/osm/sketch.js';

const CENTRE = {lat: 50.5, lng: -8.5};

/** A spot, `[metres east, metres north]` of a made-up field's centre, as `{lat, lng}`. */
export const at = ([east, north]) => offsetM(CENTRE, east, north);

export const boxAround = (reach, [east, north] = [0, 0]) => [-reach, reach].map((step) => at([east + step, north + step])).flatMap(({lat, lng}) => [lng, lat]);

export const FIELD_BOX = boxAround(500);

export const square = (reach, [east, north] = [0, 0]) =>
    [0, 1, 2, 3, 0].map((corner) => [east + (corner % 3 ? reach : -reach), north + (corner > 1 ? reach : -reach)]);

export const line = (...metres) => metres.flatMap((east, i) => (i % 2 ? [] : [[east, metres[i + 1]]]));

export const sketchOf = (draw) => {
    const sketch = createSketch(at);

    draw(sketch);

    return sketch.batches.flat();
};

const escape = (text) => String(text).replace(/[&<"\t\n\r]/g, (character) => `&#${character.charCodeAt(0)};`);

export const toXml = (elements, bounds) =>
    [
        '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">',
        ...(bounds ? [`<bounds minlon="${bounds[0]}" minlat="${bounds[1]}" maxlon="${bounds[2]}" maxlat="${bounds[3]}"/>`] : []),
        ...elements.flatMap(({type, id, lat, lng, nodeIds = [], members = [], tags}) => [
            `<${type} id="${id}"${type === 'node' ? ` lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"` : ''}>`,
            ...nodeIds.map((ref) => `<nd ref="${ref}"/>`),
            ...members.map((member) => `<member type="${member.type}" ref="${member.id}" role="${escape(member.role)}"/>`),
            ...Object.entries(tags).map(([key, value]) => `<tag k="${escape(key)}" v="${escape(value)}"/>`),
            `</${type}>`,
        ]),
        '</osm>',
    ].join('\n');

export const toPbf = async (elements) => {
    const chunks = [];

    for await (const chunk of encodePbf([elements])) {
        chunks.push(chunk);
    }

    return Buffer.concat(chunks);
};

/** A 3 arc-second SRTM file whose south-west corner is given. */
export const toHgt = ([west, south], heightAt) => {
    const bytes = Buffer.alloc(2 * 1201 ** 2);

    for (let i = 0; i < 1201 ** 2; i++) {
        bytes.writeInt16BE(Math.round(heightAt(west + (i % 1201) / 1200, south + 1 - Math.floor(i / 1201) / 1200)), 2 * i);
    }

    return bytes;
};

export const openBytes = (bytes) =>
    new PMTiles({getKey: () => 'archive', getBytes: async (offset, length) => ({data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer})});

/** A tile's features as their properties, with `layer` and a GeoJSON `geometry`. */
export const decodeTile = (bytes, [z, x, y]) =>
    Object.entries(new VectorTile(new PbfReader(new Uint8Array(bytes ?? []))).layers).flatMap(([name, layer]) =>
        Array.from({length: layer.length}, (_, i) => ({...layer.feature(i).properties, layer: name, geometry: layer.feature(i).toGeoJSON(x, y, z).geometry})),
    );

export const featuresIn = async (archive, z = 15) => {
    const {minLon, minLat, maxLon, maxLat} = await archive.getHeader();
    const tiles = tileIdsIn([minLon, minLat, maxLon, maxLat], z).map(tileIdToZxy);

    return (await Promise.all(tiles.map(async (tile) => decodeTile((await archive.getZxy(...tile))?.data, tile)))).flat();
};

export const tileAt = ({lat, lng}, z) => tileIdToZxy(tileIdsIn([lng, lat, lng + 1e-4, lat + 1e-4], z)[0]);

/** The kinds of the polygons over a place, from the bottom up. */
export const kindsAt = (features, {lat, lng}) => {
    const crossings = (ring) =>
        ring.slice(1).filter(([x, y], i) => y > lat !== ring[i][1] > lat && lng < x + ((lat - y) / (ring[i][1] - y)) * (ring[i][0] - x)).length;
    const isOver = ({type, coordinates}) =>
        type.endsWith('Polygon') &&
        (type === 'Polygon' ? [coordinates] : coordinates).some(([shell, ...holes]) => crossings(shell) % 2 && !holes.some((hole) => crossings(hole) % 2));

    return [...new Set(features.filter(({layer, geometry}) => layer !== 'relief' && isOver(geometry)).map(({kind}) => kind))];
};

/** Metres from a place to the nearest corner of any of the features. */
export const distanceToCorner = (features, place) =>
    Math.min(...features.flatMap(({geometry}) => positionsOf(geometry)).map(([lng, lat]) => distanceM(place, {lat, lng})));

/** A folder for one test file. `build` takes buildMap's options, with `osm` also as elements. */
export const createScratch = () => {
    const folder = mkdtempSync(join(tmpdir(), 'tiles-test-'));

    afterAll(() => rmSync(folder, {recursive: true}));

    const save = async (name, content) => {
        await writeFile(join(folder, name), content);

        return join(folder, name);
    };

    const build = async ({osm, out = join(folder, `${randomUUID()}.pmtiles`), ...options}) => {
        const result = await buildMap({
            bbox: FIELD_BOX,
            osm: Array.isArray(osm) ? await save(`${randomUUID()}.osm.pbf`, await toPbf(osm)) : osm,
            out,
            ...options,
        });
        const bytes = await readFile(out);
        const archive = openBytes(bytes);

        return {...result, out, bytes, archive, features: await featuresIn(archive)};
    };

    return {folder, save, build};
};
