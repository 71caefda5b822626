import {gunzipSync} from 'fflate';
import {Compression, PMTiles} from 'pmtiles';

const toArrayBuffer = (bytes) => bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);

const decompress = async (buffer, compression) => (compression === Compression.Gzip ? toArrayBuffer(gunzipSync(new Uint8Array(buffer))) : buffer);

/**
 * Reads a PMTiles archive through `read(offset, length)`, which gives a Uint8Array.
 * Hermes has no DecompressionStream or AbortSignal.throwIfAborted, so the reader gets our own inflater and never a signal.
 */
export const openArchive = (key, read) => {
    const source = {getKey: () => key, getBytes: async (offset, length) => ({data: toArrayBuffer(await read(offset, length))})};
    const reader = new PMTiles(source, undefined, decompress);

    return {
        async getTile({z, x, y}) {
            const tile = await reader.getZxy(z, x, y);

            return tile ? new Uint8Array(tile.data) : null;
        },

        async describe() {
            const header = await reader.getHeader();

            return {
                bbox: [header.minLon, header.minLat, header.maxLon, header.maxLat],
                minZoom: header.minZoom,
                maxZoom: header.maxZoom,
                sizeBytes: Math.max(header.tileDataOffset + header.tileDataLength, header.leafDirectoryOffset + header.leafDirectoryLength),
            };
        },
    };
};

export const openArchiveFile = (files, path, sizeBytes) =>
    openArchive(path, (offset, length) => files.read(path, {offset, length: Math.min(length, sizeBytes - offset)}));
