import {randomUUID} from 'node:crypto';
import {createReadStream, createWriteStream} from 'node:fs';
import {open, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {MapError} from './mapError.js';

const GZIP = '\x1f\x8b';

export const isUrl = (source) => /^https?:\/\//i.test(source);

/** A pipeline step that reports which share of `totalBytes` has passed. */
export const counting = (totalBytes, onProgress) =>
    async function* (chunks) {
        let passed = 0;

        for await (const chunk of chunks) {
            passed += chunk.length;
            onProgress(totalBytes ? Math.min(1, passed / totalBytes) : 0);
            yield chunk;
        }
    };

/** A file's first bytes, one character each. */
export const signatureOf = async (path) => {
    const file = await open(path);
    const {buffer, bytesRead} = await file.read(Buffer.alloc(16), 0, 16, 0).finally(() => file.close());

    return buffer.toString('latin1', 0, bytesRead);
};

const download = async (url, path, {signal, stage}) => {
    try {
        const response = await fetch(url, {signal});

        if (!response.ok) {
            await response.body?.cancel();
            throw new MapError(`${url} could not be downloaded: the server answered ${response.status} ${response.statusText}.`);
        }
        await pipeline(response.body ?? [], counting(Number(response.headers.get('content-length')), stage('Downloading')), createWriteStream(path));
    } catch (error) {
        throw error.name === 'TypeError' ? new MapError(`${url} could not be downloaded: ${error.cause?.message || error.message}.`) : error;
    }

    return path;
};

const checked = async (path) => {
    const stats = await stat(path).catch((error) => Promise.reject(error.code === 'ENOENT' ? new MapError(`There is no file ${path}.`) : error));

    if (!stats.isFile() || stats.size === 0) {
        throw new MapError(`${path} is ${stats.isFile() ? 'empty' : 'not a file'}.`);
    }

    return path;
};

const gunzip = async (packed, path, name, {stage, mostUnpackedBytes}) => {
    const capped = counting(mostUnpackedBytes, (share) => {
        if (share === 1) {
            throw new MapError(`${name} unpacks to too much.`, {kind: 'tooDetailed'});
        }
    });

    try {
        await pipeline(createReadStream(packed), counting((await stat(packed)).size, stage('Unpacking')), createGunzip(), capped, createWriteStream(path));
    } catch (error) {
        throw error.code?.startsWith('Z_')
            ? new MapError(`${name} is ${error.code === 'Z_BUF_ERROR' ? 'cut off' : 'damaged'}. Download it again.`, {kind: 'cutOff'})
            : error;
    }

    return path;
};

/** A file or URL as `{path, name}` of a plain local file, downloaded and gunzipped into the job's scratch folder where needed. */
export const localFile = async (source, job) => {
    const scratchPath = () => join(job.scratch, randomUUID());
    const path = isUrl(source) ? await download(source, scratchPath(), job) : await checked(source);
    const name = basename(isUrl(source) ? new URL(source).pathname : source);

    return {name, path: (await signatureOf(path)).startsWith(GZIP) ? await gunzip(path, scratchPath(), name, job) : path};
};
