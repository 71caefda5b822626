// The framing of an .osm.pbf file: https://wiki.openstreetmap.org/wiki/PBF_Format
import {readSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {PbfReader} from 'pbf';
import {MapError} from '../mapError.js';
import {readBlock} from './pbfBlock.js';

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const BLOCKS_AHEAD = 6;
const READABLE_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const OTHER_COMPRESSION_FIELDS = [4, 5, 6, 7];

// Runs on Node's worker pool, so the next blocks are unpacked on other cores while this one is read.
const inflate = promisify(zlib.inflate);

// Blocking, so that a block's unpacking starts at once. A read on the pool would be handed on only when the busy main thread next pauses.
const readNow = (file, position, length) => {
    const bytes = Buffer.allocUnsafe(length);

    return bytes.subarray(0, readSync(file.fd, bytes, 0, length, position));
};

const cutOff = () => new MapError('The extract is cut off. Download it again.', {kind: 'cutOff'});

const damaged = (offset, cause) => new MapError(`The extract is damaged near byte ${offset}. Download it again.`, {kind: 'cutOff', cause});

const blaming = async (offset, work) => {
    try {
        return await work();
    } catch (error) {
        throw error instanceof MapError || error.syscall ? error : damaged(offset, error);
    }
};

const readBlobHeader = (field, header, pbf) => {
    if (field === 1) {
        header.type = pbf.readString();
    } else if (field === 3) {
        header.length = pbf.readVarint();
    }
};

/** Walks the framing alone, so that a cut-off file is refused before any real work. */
const listBlobs = async (file) => {
    const {size} = await file.stat();
    const blobs = [];

    for (let start = 0; start < size; start = blobs.at(-1).offset + blobs.at(-1).length) {
        if (start + 4 > size) {
            throw cutOff();
        }

        const headerBytes = readNow(file, start, 4).readUInt32BE();
        const offset = start + 4 + headerBytes;

        if (headerBytes > MAX_HEADER_BYTES || offset > size) {
            throw headerBytes > MAX_HEADER_BYTES ? damaged(start) : cutOff();
        }

        const {type, length} = await blaming(start, () => new PbfReader(readNow(file, start + 4, headerBytes)).readFields(readBlobHeader, {}));

        if (!['OSMHeader', 'OSMData'].includes(type) || !(length > 0 && length <= MAX_BLOCK_BYTES)) {
            throw damaged(start);
        }
        if (offset + length > size) {
            throw cutOff();
        }
        blobs.push({type, offset, length, ranges: []});
    }

    return blobs;
};

const readBlobField = (field, blob, pbf) => {
    if (field === 1) {
        blob.raw = pbf.readBytes();
    } else if (field === 2) {
        blob.rawSize = pbf.readVarint();
    } else if (field === 3) {
        blob.deflated = pbf.readBytes();
    } else if (OTHER_COMPRESSION_FIELDS.includes(field)) {
        throw new MapError('The extract is not compressed with zlib. Convert it with: osmium cat FILE -o map.osm.pbf');
    }
};

const unpack = (file, {offset, length}) =>
    blaming(offset, () => {
        const {raw, rawSize = 0, deflated} = new PbfReader(readNow(file, offset, length)).readFields(readBlobField, {});

        // One chunk for the whole block saves a round trip to the pool for every 16 kB, and a copy.
        return raw ?? inflate(deflated, {chunkSize: Math.min(rawSize, MAX_BLOCK_BYTES) + 1024, maxOutputLength: MAX_BLOCK_BYTES});
    });

const readHeaderField = (field, header, pbf) => {
    if (field === 1) {
        const [west, east, north, south] = pbf.readMessage((side, sides) => (sides[side - 1] = pbf.readSVarint() / 1e9), []);

        header.bbox = west < east && south < north ? [west, south, east, north] : null;
    } else if (field === 4) {
        const feature = pbf.readString();

        if (!READABLE_FEATURES.includes(feature)) {
            throw new MapError(`The extract needs "${feature}", which cannot be read. Use an ordinary extract, without history.`);
        }
    } else if (field === 5 && pbf.readString() === 'LocationsOnWays') {
        throw new MapError('The extract keeps its coordinates on the ways. Use the extract that it was made from.');
    }
};

/** `scan(blocks, visitorFor, onProgress)` reads the given blocks in order, each with the visitor that `visitorFor(block)` gives. */
export const openPbf = async (path) => {
    const file = await open(path);

    const scan = async (blocks, visitorFor, onProgress) => {
        // A failure waits for its turn, so that it is never an unhandled rejection.
        const start = (block) => Promise.allSettled([unpack(file, block)]);
        const ahead = blocks.slice(0, BLOCKS_AHEAD).map(start);

        for (const [i, block] of blocks.entries()) {
            const [{value, reason}] = await ahead.shift();

            if (reason) {
                throw reason;
            }
            if (i + BLOCKS_AHEAD < blocks.length) {
                ahead.push(start(blocks[i + BLOCKS_AHEAD]));
            }
            await blaming(block.offset, () => readBlock(value, visitorFor(block)));
            if (onProgress((i + 1) / blocks.length) === false) {
                return;
            }
        }
    };

    try {
        const blobs = await listBlobs(file);
        const {bbox} = await blaming(0, async () => new PbfReader(await unpack(file, blobs[0])).readFields(readHeaderField, {bbox: null}));

        return {bbox, blocks: blobs.filter(({type}) => type === 'OSMData'), scan, close: () => file.close()};
    } catch (error) {
        await file.close();
        throw error;
    }
};
