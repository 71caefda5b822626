// The copy on disk of what the store holds from the server. Changes are gathered and written behind, one key a record.
//
// Wherever a write is cut short, the stored cursor never promises a record that is not stored. A cursor is removed before anything
// is wiped and written after everything else, and it is given up when a record is damaged or another tab has written the same event.
// With no cursor the next catching up is a whole load, which heals all of these.

import pLimit from 'p-limit';
import {EVENT_COLLECTIONS} from '../../../rules/collections/index';
import {NO_CONTENT} from '../../utils/eventContent';

const WRITE_BEHIND_MS = 250;
const NAMES = EVENT_COLLECTIONS.map(({name}) => name);

const contentFolder = (eventId) => `content/${eventId}/`;
const cursorKey = (eventId) => `cursors/${eventId}`;
const belongsTo = (eventId) => (key) => key.startsWith(contentFolder(eventId)) || key === cursorKey(eventId);
const isRecord = (data, id) => data?.id === id;

// What a live change replaced is stored before that change, and removed only after the record is confirmed.
const stageOf = ([key, data]) => {
    if (key.includes('/unconfirmed/')) {
        return data === undefined ? 2 : 0;
    }

    return key.startsWith('cursors/') || key.startsWith('fetchedAt/') ? 3 : 1;
};

export const createCache = ({records, onHealth}) => {
    const enqueue = pLimit(1);
    // By event, the cursor that this tab last read or wrote.
    const ownCursors = new Map();
    const keepsNoCursor = new Set();
    let unwritten = new Map();
    let unwiped = new Set();
    let timer = null;
    let closed = false;

    const removeCursor = async (eventId) => {
        await records.remove(cursorKey(eventId));
        ownCursors.set(eventId, null);
    };

    const giveUpUnsafeCursors = async (changes) => {
        for (const [eventId, cursor] of ownCursors) {
            const isWritten = [...changes.keys()].some(belongsTo(eventId));

            if (isWritten && (keepsNoCursor.has(eventId) || (await records.read(cursorKey(eventId))) !== cursor)) {
                keepsNoCursor.add(eventId);
                changes.delete(cursorKey(eventId));
                await removeCursor(eventId);
            }
        }
    };

    const writeInStages = async (changes) => {
        for (const stage of [0, 1, 2, 3]) {
            const entries = [...changes].filter((entry) => stageOf(entry) === stage);

            await records.removeMany(entries.filter(([, data]) => data === undefined).map(([key]) => key));
            await records.writeMany(entries.filter(([, data]) => data !== undefined));
        }

        ownCursors.forEach((cursor, eventId) => ownCursors.set(eventId, changes.get(cursorKey(eventId)) ?? cursor));
    };

    const forgetUnwritten = (changes, eventId) => [...changes.keys()].filter(belongsTo(eventId)).forEach((key) => changes.delete(key));

    const writeOut = async () => {
        const [changes, wipes] = [unwritten, unwiped];

        if (changes.size === 0 && wipes.size === 0) {
            return;
        }

        unwritten = new Map();
        unwiped = new Set();

        try {
            for (const eventId of wipes) {
                await removeCursor(eventId);
                await records.removeAll(contentFolder(eventId));
            }

            await giveUpUnsafeCursors(changes);
            await writeInStages(changes);
            onHealth(true);
        } catch {
            unwiped.forEach((eventId) => forgetUnwritten(changes, eventId));
            unwritten = new Map([...changes, ...unwritten]);
            unwiped = new Set([...wipes, ...unwiped]);
            onHealth(false);
        }
    };

    const flush = () => {
        clearTimeout(timer);
        timer = null;

        return enqueue(writeOut);
    };

    const note = (key, data) => {
        if (!closed) {
            unwritten.set(key, data);
            timer ??= setTimeout(flush, WRITE_BEHIND_MS);
        }
    };

    // Unchanged records are the same objects.
    const noteDifferences = (folder, before = {}, after = {}) => {
        if (before !== after) {
            Object.keys(after).forEach((id) => after[id] !== before[id] && note(folder + id, after[id]));
            Object.keys(before).forEach((id) => !(id in after) && note(folder + id, undefined));
        }
    };

    // What cannot be read is left out: the next list of events brings it back.
    const readTable = async (folder, isWhole) => {
        const entries = (await records.readAll(folder).catch(() => [])).map(({key, data}) => [key.slice(folder.length), data]);

        return Object.fromEntries(entries.filter(([id, data]) => isWhole(data, id)));
    };

    const readContent = async (eventId) => {
        const content = {tables: {}, unconfirmed: {}, cursor: await records.read(cursorKey(eventId))};
        const damagedKeys = [];

        ownCursors.set(eventId, content.cursor);

        for (const {key, data} of await records.readAll(contentFolder(eventId))) {
            const path = key.split('/').slice(2);
            const isUnconfirmed = path[0] === 'unconfirmed';
            const [collection, id] = path.slice(isUnconfirmed ? 1 : 0);

            if (!NAMES.includes(collection)) {
                continue;
            }
            if (isUnconfirmed ? data?.confirmed !== undefined : isRecord(data, id)) {
                ((isUnconfirmed ? content.unconfirmed : content.tables)[collection] ??= {})[id] = data;
            } else {
                damagedKeys.push(key);
            }
        }

        if (damagedKeys.length > 0) {
            content.cursor = null;
            await removeCursor(eventId);
            await records.removeMany(damagedKeys);
        }

        return content;
    };

    const afterFlush = async (read) => {
        await flush();

        return enqueue(read);
    };

    return {
        flush,

        saveIndex(before, after) {
            noteDifferences('events/', before.events, after.events);
            noteDifferences('fetchedAt/', before.fetchedAt, after.fetchedAt);
        },

        saveContent(eventId, before, after) {
            for (const name of NAMES) {
                noteDifferences(`${contentFolder(eventId)}${name}/`, before.tables[name], after.tables[name]);
                noteDifferences(`${contentFolder(eventId)}unconfirmed/${name}/`, before.unconfirmed[name], after.unconfirmed[name]);
            }
            if (after.cursor !== before.cursor) {
                note(cursorKey(eventId), after.cursor);
            }
        },

        /** Also removes what was never read into memory, and the event's drafts. */
        dropContent(eventId) {
            forgetUnwritten(unwritten, eventId);
            unwiped.add(eventId);
            flush();
        },

        readIndex: () =>
            afterFlush(async () => ({
                events: await readTable('events/', (data, id) => isRecord(data, id) && Boolean(data.membership)),
                fetchedAt: await readTable('fetchedAt/', Number.isFinite),
            })),

        readContent: (eventId) =>
            afterFlush(() => readContent(eventId)).catch(() => {
                // Memory will not know what the disk still holds, so no cursor may vouch for that.
                ownCursors.set(eventId, null);
                keepsNoCursor.add(eventId);

                return NO_CONTENT;
            }),

        async wipe() {
            await records.removeAll('cursors/');
            await records.removeAll();
        },

        close() {
            closed = true;

            return flush();
        },
    };
};
