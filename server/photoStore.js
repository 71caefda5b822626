import {mkdir, open, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {AwsClient} from 'aws4fetch';
import {deleteRows, findRow, insertIfFree} from './database/queries.js';

const S3_TIMEOUT_MS = 12000;

// A new file's name survives a power cut only once its folder is synced. Windows cannot open a folder, and does not need to.
const syncFolder = async (folder) => {
    if (process.platform !== 'win32') {
        const handle = await open(folder, 'r');

        await handle.sync().finally(() => handle.close());
    }
};

const ifPresent = (reading) => reading.catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));

const folderStore = (folder) => {
    const fileOf = (id) => join(folder, `${id}.jpg`);

    return {
        write: async (id, bytes) => {
            await mkdir(folder, {recursive: true, mode: 0o700});
            await writeFile(fileOf(id), bytes, {flush: true});
            await syncFolder(folder);
        },
        read: (id) => ifPresent(readFile(fileOf(id))),
        remove: (id) => rm(fileOf(id), {force: true}),
        listIds: async () => ((await ifPresent(readdir(folder))) ?? []).map((name) => basename(name, '.jpg')),
    };
};

const s3Store = ({bucketUrl, ...credentials}) => {
    const client = new AwsClient({...credentials, service: 's3', retries: 2});

    const call = async (method, id, options) => {
        const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${id}.jpg`, {method, signal: AbortSignal.timeout(S3_TIMEOUT_MS), ...options});
        const bytes = Buffer.from(await response.arrayBuffer());

        if (response.status === 404 && method !== 'PUT') {
            return null;
        }
        if (!response.ok) {
            throw new Error(`The photo store answered ${method} with ${response.status} ${/<Code>(\w+)</.exec(bytes.toString())?.[1] ?? ''}`);
        }

        return bytes;
    };

    return {
        write: (id, bytes) => call('PUT', id, {body: bytes, headers: {'content-type': 'image/jpeg'}}),
        read: (id) => call('GET', id),
        remove: (id) => call('DELETE', id),
    };
};

// Nodes on PostgreSQL need share nothing else. Photos that an earlier release left in this node's folder are moved in.
const databaseStore = (db, folder) => {
    const write = (id, bytes) => insertIfFree(db, 'photoFiles', {id, bytes});

    return {
        write,
        // The folder comes first, since a photo that is being moved leaves it last.
        read: async (id) => (await folder.read(id)) ?? (await findRow(db, 'photoFiles', {id}))?.bytes ?? null,
        remove: (id) => Promise.all([folder.remove(id), deleteRows(db, 'photoFiles', {id})]),
        moveIn: async () => {
            for (const id of await folder.listIds()) {
                const bytes = (await findRow(db, 'photos', {id})) && (await folder.read(id));

                if (bytes) {
                    await write(id, bytes);
                    await folder.remove(id);
                }
            }
        },
    };
};

/** `write(id, bytes)`, `read(id)` (null if it is missing) and `remove(id)`: in an S3-compatible bucket, else in PostgreSQL, else in the data folder. */
export const createPhotoStore = ({s3, databaseUrl, dataDir}, db) => {
    if (s3) {
        return s3Store(s3);
    }

    const folder = folderStore(join(dataDir, 'photos'));

    return databaseUrl ? databaseStore(db, folder) : folder;
};
