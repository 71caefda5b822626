import {mkdir, open, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {AwsClient} from 'aws4fetch';

const S3_TIMEOUT_MS = 12000;

// A new file's name survives a power cut only once its folder is synced. Windows cannot open a folder, and does not need to.
const syncFolder = async (folder) => {
    if (process.platform !== 'win32') {
        const handle = await open(folder, 'r');

        await handle.sync().finally(() => handle.close());
    }
};

const folderStore = (folder) => {
    const fileOf = (id) => join(folder, `${id}.jpg`);

    return {
        write: async (id, bytes) => {
            await mkdir(folder, {recursive: true, mode: 0o700});
            await writeFile(fileOf(id), bytes, {flush: true});
            await syncFolder(folder);
        },
        read: (id) => readFile(fileOf(id)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
        remove: (id) => rm(fileOf(id), {force: true}),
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

/** `write(id, bytes)`, `read(id)` (null if it is missing) and `remove(id)`, in an S3-compatible bucket or the data folder. */
export const createPhotoStore = ({s3, dataDir}) => (s3 ? s3Store(s3) : folderStore(join(dataDir, 'photos')));
