import {accessOf, contentRead, recordsChanged} from './records';

/** Dispatches a change of the records, and has the cache follow it. */
export const commit = (action) => (dispatch, getState, services) => {
    const {cache} = services.account;
    const before = getState().records;

    dispatch(action);

    const after = getState().records;

    cache.mirror('events/', before.events, after.events);
    cache.mirror('fetchedAt/', before.fetchedAt, after.fetchedAt);

    for (const [eventId, content] of Object.entries(after.content)) {
        const lostAccess = before.events[eventId] && accessOf(before.events[eventId]) !== accessOf(after.events[eventId]);

        if (lostAccess) {
            cache.dropContent(eventId);
        }

        for (const [collection, table] of Object.entries(content)) {
            cache.mirror(`content/${eventId}/${collection}/`, lostAccess ? undefined : before.content[eventId]?.[collection], table);
        }
    }
};

/** Takes in single changes, from the socket or from the answer to a write. */
export const commitChanges = (changes) => (dispatch, _getState, services) => {
    changes.forEach(({id}) => services.account.freshness.touch(id));
    dispatch(commit(recordsChanged(changes)));
};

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
                }
            }));
    }
};
