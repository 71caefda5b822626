import {createAction, SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import {viewpointOf} from '../../rules/collections/audience';
import {laterCeaseFireState} from '../../rules/notices';
import {applyLiveChanges, applyPage, NO_CONTENT, reuseIfEqual} from '../utils/eventContent';
import {membersKey} from './loads';

/** A list of `{collection, eventId, id, record}` from the socket or from answers to writes. No record means that it is gone. */
export const recordsChanged = createAction('records/changed', (changes) => ({
    payload: changes,
    // Screens redraw once a frame. An event's own change cannot wait for one: it may stop location in the background.
    meta: {[SHOULD_AUTOBATCH]: changes.every(({collection}) => collection !== 'events')},
}));
/** `{eventId, page, asked}`: see `applyPage`. */
export const pageFetched = createAction('records/pageFetched');
export const foundCurrent = createAction('records/foundCurrent');
export const indexRead = createAction('records/indexRead');
export const contentRead = createAction('records/contentRead');

/** What decides how much of an event its member sees. */
export const accessOf = (event) => (event ? viewpointOf(event.membership, {self: true}) : null);

const withContent = (state, eventId, content) => ({...state, content: {...state.content, [eventId]: content}});

// Content is held only for events that the user still has, and only once their cache has been read.
const changeContent = (state, eventId, change) =>
    state.events[eventId] && state.content[eventId] ? withContent(state, eventId, change(state.content[eventId])) : state;

// A cease-fire overtakes everything, so what was sent before it may still follow.
const withLaterCeaseFire = (known, incoming) =>
    incoming && laterCeaseFireState(known, incoming) !== incoming
        ? {...incoming, ceaseFire: known.ceaseFire, ceaseFireChangedAt: known.ceaseFireChangedAt}
        : incoming;

const changeEvent = (state, {id, record: incoming}) => {
    const {[id]: known, ...others} = state.events;
    const record = withLaterCeaseFire(known, incoming);

    if (reuseIfEqual(known, record) === known) {
        return state;
    }

    const events = record ? {...state.events, [id]: record} : others;

    if (!known || accessOf(known) === accessOf(record)) {
        return {...state, events};
    }

    const {[id]: _content, [membersKey(id)]: _members, ...fetchedAt} = state.fetchedAt;

    return withContent({...state, events, fetchedAt}, id, NO_CONTENT);
};

const applyChanges = (before, changes) => {
    const ofContent = changes.filter(({collection}) => collection !== 'events');
    let state = before;

    for (const eventId of new Set(ofContent.map((change) => change.eventId))) {
        const ofEvent = ofContent.filter((change) => change.eventId === eventId);

        state = changeContent(state, eventId, (content) => applyLiveChanges(content, ofEvent));
    }

    return changes.filter(({collection}) => collection === 'events').reduce(changeEvent, state);
};

const REDUCERS = {
    [recordsChanged.type]: applyChanges,
    [pageFetched.type]: (state, {eventId, page, asked}) => changeContent(state, eventId, (content) => applyPage(content, page, asked)),
    [foundCurrent.type]: (state, {key, at}) => ({...state, fetchedAt: {...state.fetchedAt, [key]: at}}),
    [indexRead.type]: (state, index) => ({...state, ...index}),
    [contentRead.type]: (state, {eventId, content}) => (state.content[eventId] ? state : withContent(state, eventId, content)),
};

// Plain functions and not createSlice: Immer's drafts are too slow for tables of 10,000 records.
const recordsReducer = (state = {events: {}, content: {}, fetchedAt: {}}, {type, payload}) => REDUCERS[type]?.(state, payload) ?? state;

export default recordsReducer;
