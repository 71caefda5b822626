import {EVENT_COLLECTIONS} from '../../rules/collections/index';
import {reuseIfEqual} from '../utils/eventContent';
import {toProblem} from '../utils/toProblem';
import {commit, commitChanges, readContent} from './cached';
import {EVENT_LIST, eventOpened, loadEnded, loadStarted, membersKey, membersWanted} from './loads';
import {accessOf, foundCurrent, pageFetched} from './records';

const WATCH_WAIT_MS = 2000;

const isOnlyOnDevice = (state, eventId) => state.outbox.some((item) => item.effect === 'create' && item.targetId === eventId && !state.records.events[eventId]);

/** One fetch per key at a time, with its loading state. The thunk `step` is repeated until it gives true. Never throws. */
const load = (key, step) => async (dispatch, getState, services) => {
    const {account, clock, realtime} = services;
    const isFollowUp = Boolean(account?.fetches.underWay(key));

    await account?.fetches.run(key, async () => {
        // A second silent wait straight after the first would hide the time-out and its retry action.
        if (account.closed || (isFollowUp && getState().loads.byKey[key].problem?.kind === 'timeout' && !realtime.isConnected())) {
            return;
        }

        let problem;

        dispatch(loadStarted(key));

        try {
            for (let isDone = false; !isDone && !account.closed;) {
                isDone = await dispatch(step);
            }
        } catch (error) {
            problem = toProblem(error);
        }

        if (!account.closed) {
            if (!problem) {
                dispatch(commit(foundCurrent({key, at: clock.now()})));
            }

            dispatch(loadEnded({key, problem}));
        }
    });
};

/** Takes in fetched events as `{id, record}`, but none that changed while the answer was on its way. False if one of those differs from it. */
const takeEvents = (fetched, heldWhenAsked) => (dispatch, getState) => {
    const held = getState().records.events;
    const differing = fetched.filter(({id, record}) => reuseIfEqual(held[id], record) !== held[id]);
    const undisturbed = differing.filter(({id}) => held[id] === heldWhenAsked[id]);

    dispatch(commitChanges(undisturbed.map((change) => ({collection: 'events', ...change}))));

    return undisturbed.length === differing.length;
};

const fetchEventList = async (dispatch, getState, {account, api}) => {
    const heldWhenAsked = getState().records.events;
    const list = await api.request({url: '/events'});
    const gone = Object.keys(heldWhenAsked).filter((id) => !list.some((event) => event.id === id));
    const fetched = [...list.map((record) => ({id: record.id, record})), ...gone.map((id) => ({id}))];

    return account.closed || dispatch(takeEvents(fetched, heldWhenAsked));
};

export const refreshEvents = () => load(EVENT_LIST, fetchEventList);

// Members can outweigh all the rest, so they are left out until a screen has needed them.
const wantedCollections = ({loads, records}, eventId) => {
    const wantsMembers = loads.membersWanted[eventId] || records.fetchedAt[membersKey(eventId)];

    return EVENT_COLLECTIONS.map(({name}) => name).filter((name) => name !== 'members' || wantsMembers);
};

/** Fetches one page of an event's changes. True if nothing more waits. */
const fetchPage = (eventId) => async (dispatch, getState, services) => {
    const {account, api, clock} = services;
    const {events: heldWhenAsked, content} = getState().records;
    const {cursor, unconfirmed} = content[eventId];
    const collections = wantedCollections(getState(), eventId);
    // With a cursor, the answer would leave the event itself out.
    const since = heldWhenAsked[eventId] ? cursor : null;

    const page = await api.request({url: `/events/${eventId}/changes`, params: {since, collections: collections.join()}}).catch((error) => {
        if (error.status === 404 && !account.closed) {
            dispatch(commitChanges([{collection: 'events', id: eventId}]));
        }

        throw error;
    });

    if (account.closed) {
        return true;
    }

    const fetched = (page.changed.events ?? []).map((record) => ({id: eventId, record}));

    if (!dispatch(takeEvents(fetched, heldWhenAsked))) {
        dispatch(refreshEvents());
    }

    const now = getState().records;
    const isForOtherAccess = accessOf(now.events[eventId]) !== accessOf(fetched[0]?.record ?? heldWhenAsked[eventId]);
    const wasDroppedMeanwhile = !page.reset && now.content[eventId].cursor !== cursor;

    if (isForOtherAccess || wasDroppedMeanwhile) {
        return false;
    }

    dispatch(commit(pageFetched({eventId, page, asked: {collections, unconfirmed}})));

    if (!page.more && collections.includes('members')) {
        dispatch(commit(foundCurrent({key: membersKey(eventId), at: clock.now()})));
    }

    return !page.more && collections.length >= wantedCollections(getState(), eventId).length;
};

/** Catches up with what changed in an event since its cursor. */
export const refreshEvent = (eventId) => async (dispatch, getState) => {
    await dispatch(readContent(eventId));

    if (getState().records.content[eventId] && !isOnlyOnDevice(getState(), eventId)) {
        await dispatch(load(eventId, fetchPage(eventId)));
    }
};

/** From now on, catching up includes the event's members. */
export const refreshMembers = (eventId) => (dispatch) => {
    dispatch(membersWanted(eventId));

    return dispatch(refreshEvent(eventId));
};

/** Shows the cached event, then follows it and catches up. */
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

    // Joining the event's rooms starts a catching up of its own, and one made before it would have to be repeated.
    if (!isLocal && getState().loads.openEventId === eventId) {
        await orAfter(WATCH_WAIT_MS, false, realtime.watch(eventId));
    }

    if (!account.closed) {
        await (isLocal ? dispatch(loadEnded({key: eventId})) : (account.fetches.underWay(eventId) ?? dispatch(refreshEvent(eventId))));
    }
};
