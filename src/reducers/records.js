import {createAction, SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import {membersKey} from './loads';

/** A list of `{collection, eventId, id, record}`. No record means that it is gone. */
export const recordsChanged = createAction('records/changed', (changes) => ({
    payload: changes,
    // Screens redraw once a frame. An event's own change cannot wait for one: it may stop location in the background.
    meta: {[SHOULD_AUTOBATCH]: changes.every(({collection}) => collection !== 'events')},
}));
/** `{collection, eventId, list, changedSince(id)}`: the server's whole list. */
export const listFetched = createAction('records/listFetched');
export const foundCurrent = createAction('records/foundCurrent');
export const indexRead = createAction('records/indexRead');
export const contentRead = createAction('records/contentRead');

const NO_CONTENT = {factions: {}, members: {}, missions: {}, layerFeatures: {}};

/** What decides how much of an event its member sees. */
export const accessOf = (event) => (event ? `${event.membership.id}/${event.membership.role}/${event.membership.factionId}` : null);

const tableOf = (state, collection, eventId) => (collection === 'events' ? state.events : state.content[eventId]?.[collection]);

// Keeping the object for an equal record spares its row a render and its key a write.
const newerOf = (known, incoming) => (known && (known.revision > incoming.revision || JSON.stringify(known) === JSON.stringify(incoming)) ? known : incoming);

const withEvents = (state, events) => {
    const next = {events, content: {...state.content}, fetchedAt: {...state.fetchedAt}};

    for (const id of Object.keys(state.events)) {
        if (accessOf(events[id]) !== accessOf(state.events[id])) {
            next.content[id] = NO_CONTENT;
            delete next.fetchedAt[id];
            delete next.fetchedAt[membersKey(id)];
        }
    }

    return next;
};

const withTable = (state, collection, eventId, table) =>
    collection === 'events' ? withEvents(state, table) : {...state, content: {...state.content, [eventId]: {...state.content[eventId], [collection]: table}}};

// Content is held only for events that the user still has, and only once their cache has been read.
const holds = (state, collection, eventId) => collection === 'events' || Boolean(state.events[eventId] && state.content[eventId]);

const applyChanges = (before, changes) => {
    const copies = new Set();
    let state = before;

    for (const {collection, eventId, id, record} of changes) {
        const table = holds(state, collection, eventId) && tableOf(state, collection, eventId);
        const next = table && record && newerOf(table[id], record);

        if (table && (next ?? undefined) !== table[id]) {
            // A burst copies each table once. Events are compared with their predecessors, so they are copied each time.
            const copy = copies.has(table) && collection !== 'events' ? table : {...table};

            if (next) {
                copy[id] = next;
            } else {
                delete copy[id];
            }

            copies.add(copy);
            state = copy === table ? state : withTable(state, collection, eventId, copy);
        }
    }

    return state;
};

const applyList = (state, {collection, eventId, list, changedSince}) => {
    if (!holds(state, collection, eventId)) {
        return state;
    }

    const known = tableOf(state, collection, eventId);
    const table = Object.fromEntries(Object.entries(known).filter(([id]) => changedSince(id)));

    for (const record of list) {
        if (!changedSince(record.id) || record.revision > known[record.id]?.revision) {
            table[record.id] = newerOf(known[record.id], record);
        }
    }

    const ids = Object.keys(table);

    return ids.length === Object.keys(known).length && ids.every((id) => table[id] === known[id]) ? state : withTable(state, collection, eventId, table);
};

const REDUCERS = {
    [recordsChanged.type]: applyChanges,
    [listFetched.type]: applyList,
    [foundCurrent.type]: (state, {key, at}) => ({...state, fetchedAt: {...state.fetchedAt, [key]: at}}),
    [indexRead.type]: (state, index) => ({...state, ...index}),
    [contentRead.type]: (state, {eventId, content}) => (state.content[eventId] ? state : {...state, content: {...state.content, [eventId]: content}}),
};

// Plain functions and not createSlice: Immer's drafts are too slow for tables of 10,000 records.
const recordsReducer = (state = {events: {}, content: {}, fetchedAt: {}}, {type, payload}) => REDUCERS[type]?.(state, payload) ?? state;

export default recordsReducer;
