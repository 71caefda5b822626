import pLimit from 'p-limit';

const WRITE_BEHIND_MS = 250;

const COLLECTIONS = ['factions', 'members', 'missions', 'layerFeatures'];

/**
 * The copy on disk of what the store holds from the server. Changes are gathered and written behind, one key a record:
 * `events/<id>`, `fetchedAt/<load key>` and `content/<event id>/<collection>/<id>`.
 */
export const createCache = ({records, onHealth}) => {
    const enqueue = pLimit(1);
    let unwritten = new Map();
    let unwiped = new Set();
    let timer = null;
    let closed = false;

    const writeOut = async () => {
        const [changes, folders] = [unwritten, unwiped];

        if (changes.size === 0 && folders.size === 0) {
            return;
        }

        unwritten = new Map();
        unwiped = new Set();

        try {
            for (const folder of folders) {
                await records.removeAll(folder);
            }

            // A copy must not claim to be newer than its records, so its time is written after them.
            const [times, others] = [true, false].map((isTime) => [...changes].filter(([key]) => key.startsWith('fetchedAt/') === isTime));

            await records.removeMany([...changes].filter(([, data]) => data === undefined).map(([key]) => key));
            await records.writeMany([...others, ...times].filter(([, data]) => data !== undefined));
            onHealth(true);
        } catch {
            const wipedSince = [...unwiped];

            unwritten = new Map([...[...changes].filter(([key]) => !wipedSince.some((folder) => key.startsWith(folder))), ...unwritten]);
            unwiped = new Set([...folders, ...unwiped]);
            onHealth(false);
        }
    };

    const flush = () => {
        clearTimeout(timer);
        timer = null;

        return enqueue(writeOut);
    };

    const flushSoon = () => {
        timer ??= setTimeout(flush, WRITE_BEHIND_MS);
    };

    // What cannot be read is left out: the next fetch brings it back.
    const readFolder = async (folder, isWhole) => {
        await flush();

        return (await enqueue(() => records.readAll(folder).catch(() => [])))
            .filter(({key, data}) => isWhole(data, key))
            .map(({key, data}) => [key.slice(folder.length), data]);
    };

    const isRecord = (data, key) => typeof data?.id === 'string' && key.endsWith(data.id);

    return {
        flush,

        /** Notes what differs between two tables of one folder. Unchanged records are the same objects. */
        mirror(folder, before = {}, after = {}) {
            if (closed || before === after) {
                return;
            }

            for (const id in after) {
                if (after[id] !== before[id]) {
                    unwritten.set(folder + id, after[id]);
                }
            }

            for (const id in before) {
                if (!(id in after)) {
                    unwritten.set(folder + id, undefined);
                }
            }

            flushSoon();
        },

        /** Also removes what was never read into memory. */
        dropContent(eventId) {
            const folder = `content/${eventId}/`;

            [...unwritten.keys()].filter((key) => key.startsWith(folder)).forEach((key) => unwritten.delete(key));
            unwiped.add(folder);
            flush();
        },

        readIndex: async () => ({
            events: Object.fromEntries(await readFolder('events/', (data, key) => isRecord(data, key) && Boolean(data.membership))),
            fetchedAt: Object.fromEntries(await readFolder('fetchedAt/', Number.isFinite)),
        }),

        async readContent(eventId) {
            const content = Object.fromEntries(COLLECTIONS.map((name) => [name, {}]));

            for (const [key, data] of await readFolder(`content/${eventId}/`, isRecord)) {
                Object.assign(content[key.split('/')[0]] ?? {}, {[data.id]: data});
            }

            return content;
        },

        close() {
            closed = true;

            return flush();
        },
    };
};
