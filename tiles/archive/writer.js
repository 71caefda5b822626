// PMTiles version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import {createHash} from 'node:crypto';
import {createReadStream, createWriteStream} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {gzipSync} from 'node:zlib';
import {PbfWriter} from 'pbf';
import {Compression, tileIdToZxy, TileType} from 'pmtiles';

const HEADER_BYTES = 127;
const MAX_ROOT_BYTES = 16384 - HEADER_BYTES;
const LEAF_ENTRIES = 4096;

const encodeDirectory = (entries) => {
    const out = new PbfWriter();

    out.writeVarint(entries.length);
    entries.forEach(({tileId}, i) => out.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
    entries.forEach(({runLength}) => out.writeVarint(runLength));
    entries.forEach(({length}) => out.writeVarint(length));
    entries.forEach(({offset}, i) => out.writeVarint(i > 0 && offset === entries[i - 1].offset + entries[i - 1].length ? 0 : offset + 1));

    return gzipSync(out.finish());
};

const encodeDirectories = (entries) => {
    const root = encodeDirectory(entries);

    if (root.length <= MAX_ROOT_BYTES) {
        return {root, leaves: Buffer.alloc(0)};
    }

    const pointers = [];
    const leaves = [];

    for (let first = 0, offset = 0; first < entries.length; first += LEAF_ENTRIES) {
        const leaf = encodeDirectory(entries.slice(first, first + LEAF_ENTRIES));

        pointers.push({tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0});
        leaves.push(leaf);
        offset += leaf.length;
    }

    return {root: encodeDirectory(pointers), leaves: Buffer.concat(leaves)};
};

/** Lays out an archive of gzipped vector tiles, given in order of id, without holding their bytes. */
export const createLayout = () => {
    const entries = [];
    const offsets = new Map();
    let dataBytes = 0;
    let tileCount = 0;

    /** Tiles with one `contentKey` are stored once. True when this tile's bytes are new, and so come next in the data. */
    const add = (tileId, length, contentKey) => {
        const isNew = !offsets.has(contentKey);
        const last = entries.at(-1);

        if (isNew) {
            offsets.set(contentKey, dataBytes);
            dataBytes += length;
        }
        if (last?.offset === offsets.get(contentKey) && last.tileId + last.runLength === tileId) {
            last.runLength++;
        } else {
            entries.push({tileId, offset: offsets.get(contentKey), length, runLength: 1});
        }
        tileCount++;

        return isNew;
    };

    /** Everything that comes before the tiles' bytes. */
    const head = ({bbox, metadata}) => {
        const {root, leaves} = encodeDirectories(entries);
        const json = gzipSync(JSON.stringify(metadata));
        const [minZoom] = tileIdToZxy(entries[0].tileId);
        const [maxZoom] = tileIdToZxy(entries.at(-1).tileId + entries.at(-1).runLength - 1);
        const header = Buffer.alloc(HEADER_BYTES);
        const numbers = [];
        let offset = HEADER_BYTES;

        for (const length of [root.length, json.length, leaves.length, dataBytes]) {
            numbers.push(offset, length);
            offset += length;
        }

        header.write('PMTiles\x03');
        [...numbers, tileCount, entries.length, offsets.size].forEach((number, i) => header.writeBigUInt64LE(BigInt(number), 8 + 8 * i));
        header.set([1, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom], 96);
        bbox.forEach((degrees, i) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * i));
        header[118] = Math.max(minZoom, maxZoom - 1);
        [0, 1].forEach((axis) => header.writeInt32LE(Math.round(((bbox[axis] + bbox[axis + 2]) / 2) * 1e7), 119 + 4 * axis));

        return Buffer.concat([header, root, json, leaves]);
    };

    return {add, head, dataBytes: () => dataBytes, tileCount: () => tileCount};
};

export const digestOf = (bytes) => createHash('sha256').update(bytes).digest('base64url').slice(0, 22);

/** Writes `tiles`, an iterable of `{tileId, bytes}` in order of id, to a file. */
export const writeArchive = async (path, tiles, {bbox, metadata}) => {
    const layout = createLayout();
    const dataPath = `${path}.data`;

    await pipeline(async function* () {
        for await (const {tileId, bytes} of tiles) {
            if (layout.add(tileId, bytes.length, digestOf(bytes))) {
                yield bytes;
            }
        }
    }, createWriteStream(dataPath));

    const head = layout.head({bbox, metadata});

    await writeFile(path, head);
    await pipeline(createReadStream(dataPath), createWriteStream(path, {flags: 'a', flush: true}));
    await rm(dataPath);

    return {tileCount: layout.tileCount(), sizeBytes: head.length + layout.dataBytes()};
};
