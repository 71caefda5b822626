import {createWriteStream} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {eventMapProblems as problems} from '../../rules/problems/eventMaps.js';
import {Problem} from '../../rules/problems/problem.js';

const MOST_ELEVATION_FILES = 4;

// An elevation file tells where it lies by its name alone.
const elevationName = (filename) => `${/[NS]\d{2}[EW]\d{3}/i.exec(filename)?.[0] ?? 'unnamed'}.hgt`;

/** Streams the `file` and the `elevation` files of a request into the folder, and gives their paths as `{file, dems}`. */
export const saveMapUpload = async (request, {folder, mostBytes, signal}) => {
    const saved = {dems: []};
    let received = 0;

    const counted = async function* (chunks) {
        for await (const chunk of chunks) {
            received += chunk.length;
            if (received > mostBytes) {
                throw problems.mapUploadTooLarge({bytes: mostBytes});
            }
            yield chunk;
        }
    };

    const pathFor = async ({fieldname, filename}) => {
        if (fieldname === 'elevation') {
            const ownFolder = join(folder, String(saved.dems.length));

            await mkdir(ownFolder);
            saved.dems.push(join(ownFolder, elevationName(filename)));

            return saved.dems.at(-1);
        }
        if (saved.file) {
            throw problems.mapUploadBroken();
        }
        saved.file = join(folder, 'upload');

        return saved.file;
    };

    try {
        const limits = {fileSize: mostBytes + 1, files: MOST_ELEVATION_FILES + 1, fields: 10, fieldSize: 1024};

        for await (const part of request.isMultipart() ? request.files({limits}) : []) {
            await pipeline(part.file, counted, createWriteStream(await pathFor(part)), {signal});
        }
    } catch (error) {
        throw error instanceof Problem || error.code === 'ENOSPC' ? error : problems.mapUploadBroken();
    }

    return saved;
};
