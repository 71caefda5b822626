import {reach} from '../../rules/access';
import {toProblem} from '../../rules/problems/toProblem';
import {commit, commitChanges, readContent} from './cached';
import {EVENT_LIST, eventOpened, loadEnded, loadStarted, membersKey} from './loads';
import {accessOf, foundCurrent, listFetched} from './records';

const WATCH_WAIT_MS = 2000;

const isOnlyOnDevice = (state, eventId) => state.outbox.some((item) => item.effect === 'create' && item.targetId === eventId && !state.records.events[eventId]);

/** One fetch per key at a time, with its loading state. `work` gives false if its answer was out of date on arrival. Never throws. */
const load = (key, work) => async (dispatch, _getState, services) => {
    const {account, api, clock} = services;

    const get = async (url) => {
        const changedSince = account.freshness.mark();
        const body = await api.request({url});

        if (account.closed) {
            throw new Error('The user has signed out.');
        }

        return {body, changedSince};
    };

    await account?.fetches.run(key, async () => {
        if (account.closed) {
            return;
        }

        let problem;

        dispatch(loadStarted(key));

        try {
            while (!(await work(get)));
            dispatch(commit(foundCurrent({key, at: clock.now()})));
        } catch (error) {
            problem = toProblem(error);
        }

        if (!account.closed) {
            dispatch(loadEnded({key, problem}));
        }
    });
};

export const refreshEvents = () => (dispatch) =>
    dispatch(
        load(EVENT_LIST, async (get) => {
            const {body, changedSince} = await get('/events');

            dispatch(commit(listFetched({collection: 'events', list: body, changedSince})));

            return true;
        }),
    );

/** Fetches one collection of an event. False if the user's access changed meanwhile. */
const fetchList =
    (get, {eventId, collection, kind, path, listOf = (body) => body}) =>
    async (dispatch, getState) => {
        const event = getState().records.events[eventId];

        if (!event || reach(event.membership, kind) === 'none') {
            return true;
        }

        const {body, changedSince} = await get(`/events/${eventId}/${path}`);
        const isCurrent = accessOf(getState().records.events[eventId]) === accessOf(event);

        if (isCurrent) {
            dispatch(commit(listFetched({collection, eventId, list: listOf(body), changedSince})));
        }

        return isCurrent;
    };

const fetchSnapshot = (get, eventId) => async (dispatch, getState, services) => {
    const {body, changedSince} = await get(`/events/${eventId}/snapshot`).catch((error) => {
        if (error.status === 404 && services.account) {
            dispatch(commitChanges([{collection: 'events', id: eventId}]));
        }

        throw error;
    });

    if (!changedSince(eventId)) {
        dispatch(commitChanges([{collection: 'events', id: eventId, record: body.event}]));
    } else if (accessOf(getState().records.events[eventId]) !== accessOf(body.event)) {
        return false;
    }

    dispatch(commit(listFetched({collection: 'factions', eventId, list: body.factions, changedSince})));
    dispatch(commit(listFetched({collection: 'missions', eventId, list: body.missions, changedSince})));

    return true;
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
