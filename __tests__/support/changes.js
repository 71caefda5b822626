// A client of the changes route, written from docs/developers/api.md alone.

import {ok} from './client.js';

/** Takes one page into `cache`, which is `{cursor, records: {collection: {id: record}}}`, and gives the answer. */
export const takePage = async (client, eventId, cache, collections) => {
    const query = new URLSearchParams({...(cache.cursor && {since: cache.cursor}), ...(collections && {collections})});
    const page = await ok(client.get(`/events/${eventId}/changes?${query}`));

    cache.cursor = page.cursor;
    cache.records = page.reset ? {} : cache.records;
    for (const [name, records] of Object.entries(page.changed)) {
        records.forEach((record) => ((cache.records[name] ??= {})[record.id] = record));
    }
    for (const [name, ids] of Object.entries(page.removed)) {
        ids.forEach((id) => delete cache.records[name]?.[id]);
    }

    return page;
};

/** Takes pages until there are no more, and gives the cache. */
export const catchUp = async (client, eventId, cache = {}, collections = undefined) => {
    const {more} = await takePage(client, eventId, cache, collections);

    return more ? catchUp(client, eventId, cache, collections) : cache;
};
