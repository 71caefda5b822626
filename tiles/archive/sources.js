// Where an archive's bytes come from. A source is `{name, size, changedAt, read(offset, length), close()}`.
import {open} from 'node:fs/promises';
import {basename} from 'node:path';
import {MapError} from '../mapError.js';
import {readAt} from '../readAt.js';

export const ARCHIVE_SIGNATURE = 'PMTiles';

export const fileSource = async (path) => {
    const file = await open(path);
    const {size, mtimeMs} = await file.stat();

    return {name: basename(path), size, changedAt: mtimeMs, read: (offset, length) => readAt(file, offset, length), close: () => file.close()};
};

/** Null from a server that would send the whole file. */
const fetchRange = async (url, offset, length) => {
    const response = await fetch(url, {headers: {range: `bytes=${offset}-${offset + length - 1}`}});

    if (response.status !== 206) {
        await response.body?.cancel();

        return null;
    }

    return {bytes: Buffer.from(await response.arrayBuffer()), size: Number(response.headers.get('content-range')?.split('/')[1])};
};

/** An archive on a web server, read in parts, so that it may hold the planet. Null if the address has something else, or gives no parts. */
export const remoteSource = async (url) => {
    const start = await fetchRange(url, 0, ARCHIVE_SIGNATURE.length);

    const read = async (offset, length) => {
        const {bytes} = (await fetchRange(url, offset, length)) ?? {};

        if (bytes?.length !== length) {
            throw new MapError(`${url} stopped answering range requests.`);
        }

        return bytes;
    };

    return start?.bytes.toString() === ARCHIVE_SIGNATURE ? {name: 'source', size: start.size, changedAt: 0, read, close: async () => {}} : null;
};
