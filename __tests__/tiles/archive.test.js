import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {tileIdToZxy, zxyToTileId} from 'pmtiles';
import {openArchive} from '../../tiles/archive/reader.js';
import {writeArchive} from '../../tiles/archive/writer.js';
import {openBytes, createScratch} from '../support/tiles.js';

const {folder, save} = createScratch();

const BBOX = [-10.5, -20.25, 30.125, 40];

const write = async (contents, metadata = {attribution: '<a href="https://example.org">&copy; Someone</a>'}) => {
    const path = join(folder, 'written.pmtiles');
    const tiles = contents.map(([tileId, text]) => ({tileId, bytes: gzipSync(text)}));
    const {sizeBytes} = await writeArchive(path, tiles, {bbox: BBOX, metadata});
    const bytes = await readFile(path);

    expect(bytes.length).toBe(sizeBytes);

    return {path, reference: openBytes(bytes)};
};

const textOf = async (reference, tileId) => {
    const tile = await reference.getZxy(...tileIdToZxy(tileId));

    return tile && Buffer.from(tile.data).toString();
};

test('the pmtiles reader finds what we wrote, and equal tiles are stored once', async () => {
    const {reference} = await write(['land', 'sea', 'sea', 'sea', null, 'land', 'sea'].map((text, i) => [2 + i, text]).filter(([, text]) => text));

    expect(await reference.getHeader()).toMatchObject({
        ...Object.fromEntries(['minLon', 'minLat', 'maxLon', 'maxLat'].map((side, i) => [side, BBOX[i]])),
        minZoom: 1,
        maxZoom: 2,
        numAddressedTiles: 6,
        numTileEntries: 4,
        numTileContents: 2,
    });
    expect(await Promise.all([1, 2, 3, 4, 5, 6, 7, 8, 9].map((tileId) => textOf(reference, tileId)))).toEqual([
        undefined,
        'land',
        'sea',
        'sea',
        'sea',
        undefined,
        'land',
        'sea',
        undefined,
    ]);
});

test('both readers follow the leaf directories of a large archive', async () => {
    const first = zxyToTileId(16, 0, 0);
    const scatter = (i) => createHash('md5').update(String(i)).digest().readUInt16BE();
    const contents = Array.from({length: 10000}, (_, i) => [first + i * 70000 + scatter(i), `tile ${i}`]);
    const {path, reference} = await write(contents);
    const ours = await openArchive(path);

    expect((await reference.getHeader()).leafDirectoryLength).toBeGreaterThan(0);
    expect(ours).toMatchObject({bbox: BBOX, attribution: '© Someone'});
    for (const [tileId, text] of [0, 4095, 4096, 7777, 9999].map((i) => contents[i])) {
        expect(await textOf(reference, tileId)).toBe(text);
        expect(String(await ours.readUnpacked(await ours.locate(tileId)))).toBe(text);
        expect(await ours.locate(tileId + 1)).toBeNull();
    }
    await ours.close();
});

test.each([
    ['OpenMapTiles', [{id: 'water'}, {id: 'transportation'}]],
    ['Protomaps v3', [{id: 'earth'}, {id: 'roads', fields: {'pmap:kind': 'String'}}]],
])('an archive in the schema of %s is refused, since it would draw blank', async (_schema, layers) => {
    const {path} = await write([[0, 'tile']], {vector_layers: layers});

    await expect(openArchive(path)).rejects.toThrow('Protomaps v4');
});

test('an empty file is called cut off', async () => {
    await expect(openArchive(await save('empty.pmtiles', ''))).rejects.toThrow('cut off');
});
