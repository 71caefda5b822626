// IndexedDB, since plain HTTP has no origin file system. A file is a run of parts keyed [path, index, size], so an append
// copies nothing and a read loads only the parts that it needs. Parts are bytes, since Safari's private windows store no Blobs.

import {openStore} from './indexedDb.web';

const PART_BYTES = 128 * 1024;

const transact = openStore('field-control-files', 'parts', {durability: 'strict'});

const partsOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const below = (folder) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

/** Each part as `{key, start, end}`. */
const listParts = async (store, path) => {
    const keys = await store.getAllKeys(partsOf(path));
    // Release 0.1.0 stored Blobs, with no size in their keys.
    const sizes = await Promise.all(keys.map(async (key) => key[2] ?? (await store.get(key)).size));
    let end = 0;

    return keys.map((key, index) => ({key, start: end, end: (end += sizes[index])}));
};

const addParts = async (store, path, bytes) => {
    const firstIndex = await store.count(partsOf(path));
    const count = Math.max(1, Math.ceil(bytes.length / PART_BYTES));
    // Copies, since a view would be stored with its whole buffer.
    const parts = Array.from({length: count}, (_, index) => new Uint8Array(bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES)));

    await Promise.all(parts.map((part, index) => store.put(part, [path, firstIndex + index, part.length])));
};

const readBlob = (path, {offset = 0, length = Infinity} = {}) =>
    transact('readonly', async (store) => {
        const parts = await listParts(store, path);
        const needed = parts.filter(({start, end}) => end > offset && start < offset + length);
        const joined = new Blob(await Promise.all(needed.map(({key}) => store.get(key))));
        const skipped = offset - (needed[0]?.start ?? offset);

        return parts.length > 0 ? joined.slice(skipped, Math.min(skipped + length, joined.size)) : null;
    });

export const files = {
    write: (path, bytes) =>
        transact('readwrite', async (store) => {
            await store.delete(partsOf(path));
            await addParts(store, path, bytes);
        }),
    append: (path, bytes) => transact('readwrite', (store) => addParts(store, path, bytes)),
    read: async (path, range) => {
        const blob = await readBlob(path, range);

        return blob && new Uint8Array(await blob.arrayBuffer());
    },
    size: (path) => transact('readonly', async (store) => (await listParts(store, path)).at(-1)?.end ?? null),
    move: (from, to) =>
        transact('readwrite', async (store) => {
            const keys = await store.getAllKeys(partsOf(from));

            if (keys.length === 0) {
                throw new Error(`No such file: ${from}`);
            }

            await store.delete(partsOf(to));
            for (const key of keys) {
                await store.put(await store.get(key), [to, ...key.slice(1)]);
            }
            await store.delete(partsOf(from));
        }),
    remove: (path) =>
        transact('readwrite', async (store) => {
            await store.delete(partsOf(path));
            await store.delete(below(path));
        }),
    list: async (folder) => {
        const keys = await transact('readonly', (store) => store.getAllKeys(below(folder)));

        return [...new Set(keys.map(([path]) => path.slice(folder.length + 1).split('/')[0]))];
    },
    uri: async (path) => URL.createObjectURL(await readBlob(path)),
    freeBytes: async () => {
        // Unknown on plain HTTP and before Safari 17, where a full disk shows as a failed write instead.
        const estimate = await navigator.storage?.estimate?.();

        return estimate ? estimate.quota - estimate.usage : Infinity;
    },
};
