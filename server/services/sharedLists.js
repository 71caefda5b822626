// An event's missions and layers can be tens of megabytes, and after a lost link or an import every phone asks for them at once.
// So each list is written as JSON once for all who have the same role and faction, in pages that let other requests in between.

import {createHash, randomUUID} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {updateRows} from '../database/queries.js';
import {viewpointOf} from './idempotency.js';
import {MINUTE_MS} from './time.js';

const MOST_BYTES = 96 * 1024 * 1024;

// Columns of the event, which never leave the server. They are random, since a counter would start again in a new event with a deleted one's id.
const STAMP_OF_LIST = {missions: 'missionsStamp', checkpoints: 'missionsStamp', layers: 'layersStamp'};
const STAMPS_OF_CHANGE = {mission: ['missionsStamp'], layer: ['layersStamp'], bulk: ['missionsStamp', 'layersStamp']};

export const newStamps = (columns = STAMPS_OF_CHANGE.bulk) => Object.fromEntries(columns.map((column) => [column, randomUUID()]));

/** Outdates, on every node, the lists that these changes touch. Call it in their transaction. */
export const restamp = async (trx, changes) => {
    for (const {type, eventId} of changes.filter((change) => change.type in STAMPS_OF_CHANGE)) {
        await updateRows(trx, 'events', {id: eventId}, newStamps(STAMPS_OF_CHANGE[type]));
    }
};

const encode = async (pages) => {
    const hash = createHash('sha256');
    const chunks = [];

    for await (const items of pages) {
        if (items.length > 0) {
            chunks.push(Buffer.from((chunks.length > 0 ? ',' : '') + items.join(',')));
            hash.update(chunks.at(-1));
        }
    }

    return {chunks, digest: hash.digest('hex')};
};

export const createSharedLists = () => {
    const cache = new LRUCache({maxSize: MOST_BYTES, ttl: MINUTE_MS, ttlAutopurge: true});

    const build = (key, stamp, pages) => {
        const entry = {stamp, items: encode(pages)};
        const isHeld = () => cache.peek(key) === entry;

        cache.set(key, entry, {size: 1});
        entry.items.then(
            ({chunks}) => isHeld() && cache.set(key, {...entry}, {size: chunks.reduce((bytes, {length}) => bytes + length, 1)}),
            () => isHeld() && cache.delete(key),
        );

        return entry.items;
    };

    /**
     * The items of a list with commas between them, as `{chunks, digest}`, for a member who has just been authorised.
     * `loadPages()` yields arrays of JSON texts, which may depend on the member's role and faction and on nothing else of theirs.
     */
    const read = (list, {event, membership}, loadPages) => {
        const key = `${list} ${event.id} ${viewpointOf(membership)}`;
        const stamp = event[STAMP_OF_LIST[list]];
        const held = cache.get(key);

        return held && held.stamp === stamp ? held.items : build(key, stamp, loadPages());
    };

    return {read};
};
