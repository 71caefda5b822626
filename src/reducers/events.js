import {reach} from '../../rules/access';
import {commit, commitChanges, readContent} from './cached';
import {load} from './fetching';
import {EVENT_LIST, eventOpened, loadEnded, loadStarted, membersKey} from './loads';
import {accessOf, listFetched, recordsChanged} from './records';

const WATCH_WAIT_MS = 2000;

const isOnlyOnDevice = (state, eventId) => state.outbox.some((item) => item.effect === 'create' && item.targetId === eventId && !state.records.events[eventId]);

export const refreshEvents = () => (dispatch, getState) => {
    const take = ({body, changedSince, took}) => {
        [...Object.values(getState().records.events), ...body].forEach(({id}) => took(id));
        dispatch(commit(listFetched({collection: 'events', list: body, changedSince})));

        return true;
    };

    return dispatch(load(EVENT_LIST, (get) => get('/events', {take})));
};

/** Fetches one collection of an event. False if the user's access changed meanwhile. */
const fetchList =
    (get, {eventId, collection, kind, path, listOf = (body) => body}) =>
    (dispatch, getState) => {
        const event = getState().records.events[eventId];

        const take = ({body, changedSince}) => {
            const isCurrent = accessOf(getState().records.events[eventId]) === accessOf(event);

            if (isCurrent) {
                dispatch(commit(listFetched({collection, eventId, list: listOf(body), changedSince})));
            }

            return isCurrent;
        };

        return (
            !event ||
            reach(event.membership, kind) === 'none' ||
            get(`/events/${eventId}/${path}`, {held: () => [getState().records.content[eventId]?.[collection]], take})
        );
    };

const fetchSnapshot = (get, eventId) => (dispatch, getState, services) => {
    const {account} = services;

    const held = () => {
        const {events, content} = getState().records;

        return [events[eventId], content[eventId]?.factions, content[eventId]?.missions];
    };

    const take = ({body, changedSince, took}) => {
        if (!changedSince(eventId)) {
            took(eventId);
            dispatch(commit(recordsChanged([{collection: 'events', id: eventId, record: body.event}])));
        } else if (accessOf(getState().records.events[eventId]) !== accessOf(body.event)) {
            return false;
        }

        dispatch(commit(listFetched({collection: 'factions', eventId, list: body.factions, changedSince})));
        dispatch(commit(listFetched({collection: 'missions', eventId, list: body.missions, changedSince})));

        return true;
    };

    return get(`/events/${eventId}/snapshot`, {held, take}).catch((error) => {
        if (error.status === 404 && !account.closed) {
            dispatch(commitChanges([{collection: 'events', id: eventId}]));
        }

        throw error;
    });
};

/** Orders first and layers after them, so that a slow link shows what matters soonest. */
export const refreshEvent = (eventId) => async (dispatch, getState) => {
    await dispatch(readContent(eventId));

    if (!isOnlyOnDevice(getState(), eventId)) {
        const layers = {eventId, collection: 'layerFeatures', kind: 'layers', path: 'layers', listOf: (body) => body.features};

        await dispatch(load(eventId, async (get) => (await dispatch(fetchSnapshot(get, eventId))) && dispatch(fetchList(get, layers))));
    }
};

export const refreshMembers = (eventId) => async (dispatch, getState) => {
    await dispatch(readContent(eventId));

    if (!isOnlyOnDevice(getState(), eventId)) {
        await dispatch(load(membersKey(eventId), (get) => dispatch(fetchList(get, {eventId, collection: 'members', kind: 'members', path: 'members'}))));
    }
};

/** Refetches an event, and its members too if a screen has asked for them. */
export const catchUp = (eventId) => async (dispatch, getState) => {
    await dispatch(refreshEvent(eventId));

    if (getState().loads.byKey[membersKey(eventId)]) {
        await dispatch(refreshMembers(eventId));
    }
};

/** Shows the cached event, then follows and refetches it. */
export const openEvent = (eventId) => async (dispatch, getState, services) => {
    const {account, realtime, orAfter} = services;

    if (!account) {
        return;
    }

    dispatch(eventOpened(eventId));
    dispatch(loadStarted(eventId));
    await dispatch(readContent(eventId));

    if (account.closed) {
        return;
    }

    const isLocal = isOnlyOnDevice(getState(), eventId);

    // Joining the event's rooms starts a refetch of its own, and one made before it would have to be repeated.
    if (!isLocal && getState().loads.openEventId === eventId) {
        await orAfter(WATCH_WAIT_MS, false, realtime.watch(eventId));
    }

    if (!account.closed) {
        await (isLocal ? dispatch(loadEnded({key: eventId})) : (account.fetches.underWay(eventId) ?? dispatch(refreshEvent(eventId))));
    }
};
