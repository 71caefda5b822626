import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {Compression, findTile, PMTiles, SharedPromiseCache, TileType} from 'pmtiles';
import {MapError} from '../mapError.js';
import {fileSource} from './sources.js';
import {digestOf} from './writer.js';

const MAX_DIRECTORY_DEPTH = 4;
const CACHED_DIRECTORIES = 64;
const HEADER_BYTES = 127;

// An uploaded archive could otherwise claim, or unpack to, any size.
const MOST_PART_BYTES = 32 * 1024 * 1024;

const UNPACKERS = {
    [Compression.None]: async (bytes) => Buffer.from(bytes),
    [Compression.Gzip]: promisify(zlib.gunzip),
    [Compression.Brotli]: promisify(zlib.brotliDecompress),
};

const unpack = (bytes, compression) => {
    if (!UNPACKERS[compression]) {
        throw new MapError('It is compressed with something other than gzip or Brotli.');
    }

    return UNPACKERS[compression](bytes, {maxOutputLength: MOST_PART_BYTES});
};

const toPlainText = (html) =>
    String(html)
        .replace(/<[^>]*>/g, '')
        .replaceAll('&copy;', '©')
        .replaceAll('&amp;', '&')
        .trim();

const cutOff = () => new MapError('It is cut off, or still being copied.', {kind: 'cutOff'});

/** Another schema would draw as a blank map, and hide a good archive beneath it. Protomaps called `kind` "pmap:kind" before version 4. */
const checkSchema = (layers) => {
    if (layers.length > 0 && (!layers.some(({id}) => id === 'earth') || layers.some(({fields}) => fields?.['pmap:kind'] && !fields.kind))) {
        throw new MapError('Its layers do not follow the Protomaps v4 schema. Use a current Protomaps archive, or build one with the tiles command.', {
            kind: 'otherSchema',
        });
    }
};

const describe = async ({name, size, changedAt, read: readBytes, close}) => {
    if (size < HEADER_BYTES) {
        throw cutOff();
    }

    const read = ({offset, length}) => (length > MOST_PART_BYTES ? Promise.reject(cutOff()) : readBytes(offset, length));
    const source = {
        getKey: () => name,
        getBytes: async (offset, length) => ({data: new Uint8Array(await read({offset, length: Math.max(0, Math.min(length, size - offset))})).buffer}),
    };
    const decompress = async (bytes, compression) => new Uint8Array(await unpack(new Uint8Array(bytes), compression)).buffer;
    const cache = new SharedPromiseCache(CACHED_DIRECTORIES, true, decompress);
    const header = await cache.getHeader(source);

    if (header.tileType !== TileType.Mvt || !UNPACKERS[header.tileCompression]) {
        throw new MapError('It does not hold vector tiles, plain or compressed with gzip or Brotli.', {kind: 'otherSchema'});
    }
    if (size < Math.max(header.tileDataOffset + header.tileDataLength, header.leafDirectoryOffset + header.leafDirectoryLength)) {
        throw cutOff();
    }

    const metadata = await new PMTiles(source, cache, decompress).getMetadata();
    const layers = metadata.vector_layers ?? [];

    checkSchema(layers);

    /** Where a tile's stored bytes are, as `{offset, length}`, or null. */
    const locate = async (tileId) => {
        let directory = {offset: header.rootDirectoryOffset, length: header.rootDirectoryLength};

        for (let depth = 0; depth < MAX_DIRECTORY_DEPTH; depth++) {
            const entry = findTile(await cache.getDirectory(source, directory.offset, directory.length, header), tileId);

            if (!entry || entry.runLength > 0) {
                return entry && {offset: header.tileDataOffset + entry.offset, length: entry.length};
            }
            directory = {offset: header.leafDirectoryOffset + entry.offset, length: entry.length};
        }

        throw new MapError(`The directories of ${name} are damaged.`);
    };

    return {
        name: name.replace(/\.pmtiles$/i, ''),
        version: digestOf(`${name} ${size} ${changedAt}`),
        changedAt,
        bbox: [header.minLon, header.minLat, header.maxLon, header.maxLat],
        minZoom: header.minZoom,
        maxZoom: header.maxZoom,
        isGzipped: header.tileCompression === Compression.Gzip,
        attribution: toPlainText(metadata.attribution ?? ''),
        fictional: metadata.fictional === true,
        layers: layers.map(({id}) => id),
        locate,
        read,
        readUnpacked: async (place) => unpack(await read(place), header.tileCompression),
        close,
    };
};

/** Opens a PMTiles archive of any size, from one of sources.js. Only its header and the directories in use are held in memory. */
export const openArchiveFrom = async (source) => {
    try {
        return await describe(source);
    } catch (error) {
        await source.close();
        throw error;
    }
};

export const openArchive = async (path) => openArchiveFrom(await fileSource(path));
