// IndexedDB, since plain HTTP has no origin file system. A file is a run of blobs keyed [path, index], so an append copies nothing.
const STORE = 'parts';

const settled = (request) =>
    new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

let opening = null;

const open = () => {
    const request = indexedDB.open('field-control-files', 1);

    request.onupgradeneeded = () => request.result.createObjectStore(STORE);

    return settled(request);
};

const transact = async (mode, work) => {
    opening ??= open();

    const transaction = (await opening).transaction(STORE, mode, {durability: 'strict'});
    const committed = new Promise((resolve, reject) => {
        transaction.oncomplete = resolve;
        transaction.onabort = () => reject(transaction.error);
    });
    const [result] = await Promise.all([work(transaction.objectStore(STORE)), committed]).catch((error) => {
        throw error?.name === 'QuotaExceededError' ? Object.assign(new Error('The disk is full', {cause: error}), {code: 'ENOSPC'}) : error;
    });

    return result;
};

const partsOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const below = (folder) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

const blobOf = async (path) => {
    const parts = await transact('readonly', (store) => settled(store.getAll(partsOf(path))));

    return parts.length > 0 ? new Blob(parts) : null;
};

export const files = {
    write: (path, bytes) =>
        transact('readwrite', (store) => {
            store.delete(partsOf(path));
            store.put(new Blob([bytes]), [path, 0]);
        }),
    append: (path, bytes) =>
        transact('readwrite', async (store) => {
            store.put(new Blob([bytes]), [path, await settled(store.count(partsOf(path)))]);
        }),
    read: async (path, {offset = 0, length = Infinity} = {}) => {
        const blob = await blobOf(path);

        return blob && new Uint8Array(await blob.slice(offset, Math.min(offset + length, blob.size)).arrayBuffer());
    },
    size: async (path) => (await blobOf(path))?.size ?? null,
    move: (from, to) =>
        transact('readwrite', async (store) => {
            const parts = await settled(store.getAll(partsOf(from)));

            if (parts.length === 0) {
                throw new Error(`No such file: ${from}`);
            }

            store.delete(partsOf(from));
            store.delete(partsOf(to));
            parts.forEach((part, index) => store.put(part, [to, index]));
        }),
    remove: (path) =>
        transact('readwrite', (store) => {
            store.delete(partsOf(path));
            store.delete(below(path));
        }),
    list: async (folder) => {
        const keys = await transact('readonly', (store) => settled(store.getAllKeys(below(folder))));

        return [...new Set(keys.map(([path]) => path.slice(folder.length + 1).split('/')[0]))];
    },
    uri: async (path) => URL.createObjectURL(await blobOf(path)),
    freeBytes: async () => {
        // Unknown on plain HTTP, where a full disk shows as a failed write instead.
        const estimate = await navigator.storage?.estimate();

        return estimate ? estimate.quota - estimate.usage : Infinity;
    },
};
