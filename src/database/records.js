import {MIGRATIONS} from './migrations';

// Keeps each native call short, and below SQLite's limit on bound values.
const KEYS_PER_CALL = 400;

const inChunks = async (list, work) => {
    for (let start = 0; start < list.length; start += KEYS_PER_CALL) {
        await work(list.slice(start, start + KEYS_PER_CALL));
    }
};

/** Versioned JSON records below one prefix of an AsyncStorage, one key each. Failures of the storage itself are thrown. */
export const createRecords = (storage, prefix, migrations = MIGRATIONS) => {
    const currentVersion = migrations.length + 1;

    const encode = (data) => JSON.stringify({version: currentVersion, data});

    const decode = (key, text) => {
        try {
            const {version, data} = JSON.parse(text);

            if (Number.isInteger(version) && version >= 1 && version <= currentVersion && data !== undefined) {
                return {data: migrations.slice(version - 1).reduce((older, migrate) => migrate(older, key), data)};
            }
        } catch {
            // Reported below, like a record from a newer release.
        }

        return {damagedText: text};
    };

    const keys = async (folder) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + folder)).map((key) => key.slice(prefix.length));

    const readTexts = async (chunk) => {
        const fullKeys = chunk.map((key) => prefix + key);

        try {
            const found = await storage.getMany(fullKeys);

            return fullKeys.map((key) => found[key]);
        } catch {
            // One value that the platform cannot read fails the whole call.
            return Promise.all(fullKeys.map((key) => storage.getItem(key).catch(() => '')));
        }
    };

    const removeMany = (list) => inChunks(list, (chunk) => storage.removeMany(chunk.map((key) => prefix + key)));

    return {
        /** The record, or null if it is missing or damaged. */
        async read(key) {
            const text = await storage.getItem(prefix + key);

            return text === null ? null : (decode(key, text).data ?? null);
        },

        /** Everything in a folder: `{key, data}`, or `{key, damagedText}` for what cannot be read. */
        async readAll(folder) {
            const entries = [];

            await inChunks(await keys(folder), async (chunk) => {
                (await readTexts(chunk)).forEach((text, index) => typeof text === 'string' && entries.push({key: chunk[index], ...decode(chunk[index], text)}));
            });

            return entries;
        },

        write: (key, data) => storage.setItem(prefix + key, encode(data)),

        writeMany: (entries) => inChunks(entries, (chunk) => storage.setMany(Object.fromEntries(chunk.map(([key, data]) => [prefix + key, encode(data)])))),

        remove: (key) => storage.removeItem(prefix + key),

        removeMany,

        removeAll: async (folder = '') => removeMany(await keys(folder)),

        within: (folder) => createRecords(storage, prefix + folder, migrations),
    };
};
