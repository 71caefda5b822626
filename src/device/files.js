import {appendFile, DocumentDirectoryPath, exists, getFSInfo, mkdir, moveFile, read, readdir, stat, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

const RESERVE_BYTES = 50000000;

// Not the cache folder, which the system may empty while a photo waits to be sent.
const absolute = (path) => `${DocumentDirectoryPath}/store/${path}`;

const freeBytes = async () => (await getFSInfo()).freeSpace;

const makeRoomFor = async (path) => {
    const file = absolute(path);

    await mkdir(file.slice(0, file.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});

    return file;
};

const store = (writeWith) => async (path, bytes) => {
    const lacksRoom = async () => (await freeBytes()) < bytes.length + RESERVE_BYTES;

    try {
        await writeWith(await makeRoomFor(path), fromByteArray(bytes), 'base64');
    } catch (error) {
        // Each platform words a full disk differently, and iOS in the user's language.
        throw (await lacksRoom()) ? Object.assign(new Error('The disk is full', {cause: error}), {code: 'ENOSPC'}) : error;
    }
};

const size = async (path) => ((await exists(absolute(path))) ? Number((await stat(absolute(path))).size) : null);

const remove = async (path) => {
    if (await exists(absolute(path))) {
        await unlink(absolute(path));
    }
};

/** Paths are relative. A missing file reads as null, and a missing folder lists as empty. A full disk throws with the code ENOSPC. */
export const files = {
    size,
    remove,
    freeBytes,
    write: store(writeFile),
    append: store(appendFile),
    read: async (path, {offset = 0, length = Infinity} = {}) => {
        const total = await size(path);

        if (total === null) {
            return null;
        }

        // The two platforms disagree on a length of zero and on reading past the end.
        const available = Math.min(length, total - offset);

        return available > 0 ? toByteArray(await read(absolute(path), available, offset, 'base64')) : new Uint8Array(0);
    },
    move: async (from, to) => {
        // iOS will not move onto an existing file, and that file must stay if there is nothing to replace it with.
        await stat(absolute(from));
        await remove(to);
        await moveFile(absolute(from), await makeRoomFor(to));
    },
    list: async (folder) => ((await exists(absolute(folder))) ? readdir(absolute(folder)) : []),
    uri: async (path) => `file://${absolute(path)}`,
};
