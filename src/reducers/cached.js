import {NO_CONTENT} from '../utils/eventContent';
import {accessOf, contentRead, recordsChanged} from './records';

/** Dispatches a change of the records, and has the cache follow it. */
export const commit = (action) => (dispatch, getState, services) => {
    const {cache} = services.account;
    const before = getState().records;

    dispatch(action);

    const after = getState().records;

    cache.saveIndex(before, after);

    for (const [eventId, content] of Object.entries(after.content)) {
        const lostAccess = before.events[eventId] && accessOf(before.events[eventId]) !== accessOf(after.events[eventId]);

        if (lostAccess) {
            cache.dropContent(eventId);
        }

        if (lostAccess || content.tables.layerFeatures !== before.content[eventId]?.tables.layerFeatures) {
            services.pictures.keepFor(eventId, content.tables.layerFeatures);
        }

        cache.saveContent(eventId, lostAccess ? NO_CONTENT : (before.content[eventId] ?? NO_CONTENT), content);
    }
};

export const commitChanges = (changes) => commit(recordsChanged(changes));

/** Reads an event's cached content into the store, once. A cache that cannot be read counts as empty. */
export const readContent = (eventId) => async (dispatch, getState, services) => {
    const {account} = services;

    if (account && !getState().records.content[eventId]) {
        const key = `${eventId}/cache`;

        await (account.fetches.underWay(key) ??
            account.fetches.run(key, async () => {
                const content = await account.cache.readContent(eventId);

                if (!account.closed) {
                    dispatch(contentRead({eventId, content}));
                    services.pictures.keepFor(eventId, getState().records.content[eventId]?.tables.layerFeatures);
                }
            }));
    }
};
