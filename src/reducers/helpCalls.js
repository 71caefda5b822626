// Help calls are records of their event like any other, but they matter outside it too: in the Event list and in other events.
// So this takes them in for every event, whether or not it is open.

import {createSelector} from '@reduxjs/toolkit';
import {isStaff} from '../../rules/access';
import {commitChanges, readContent} from './cached';
import {refreshEvent, refreshEvents} from './events';
import {outcomeOf} from './outcome';
import {selectOutbox} from './selectors';

// The events whose cache holds a call that was not closed when the app last heard of it.
const STORE_KEY = 'helpCallEvents';

export const isUnclosed = ({state}) => state !== 'closed';

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

const selectHeldCalls = createSelector(
    [(state) => state.records.events, (state) => state.records.content],
    (events, content) => Object.keys(events).flatMap((eventId) => Object.values(content[eventId]?.tables.helpCalls ?? {})),
    {memoizeOptions: {resultEqualityCheck: sameItems}},
);

const RANK_OF_STATE = {open: 0, taken: 1, closed: 2};

// Who has waited longest comes first, and of the closed calls the latest.
const byUrgency = (a, b) =>
    RANK_OF_STATE[a.state] - RANK_OF_STATE[b.state] ||
    (isUnclosed(a) ? Date.parse(a.calledAt) - Date.parse(b.calledAt) : Date.parse(b.closedAt) - Date.parse(a.closedAt));

/** The calls of every event where the user is staff, the most urgent first. `waitingTo` is the state that an unsent write asks for. */
export const selectStaffCalls = createSelector([selectHeldCalls, (state) => state.records.events, selectOutbox], (calls, events, writes) =>
    calls
        .filter(({eventId}) => isStaff(events[eventId].membership))
        .map((call) => ({
            ...call,
            isOwn: call.membershipId === events[call.eventId].membership.id,
            eventName: events[call.eventId].name,
            waitingTo: writes.findLast(({kind, targetId}) => kind === 'moveHelpCall' && targetId === call.id)?.to,
        }))
        .sort(byUrgency),
);

/** The user's own latest call in an event, as the server has it. */
export const selectOwnCall = (state, eventId) => {
    const membershipId = state.records.events[eventId]?.membership.id;
    const own = selectHeldCalls(state).filter((call) => call.eventId === eventId && call.membershipId === membershipId);

    return own.sort(byUrgency)[0];
};

const eventsWithUnclosedCalls = (state) => [...new Set(selectHeldCalls(state).flatMap((call) => (isUnclosed(call) ? [call.eventId] : [])))];

const takeCalls = (calls) => async (dispatch, getState, services) => {
    const {account} = services;
    const eventIds = [...new Set(calls.map(({eventId}) => eventId))];

    if (eventIds.some((eventId) => !getState().records.events[eventId])) {
        await dispatch(refreshEvents());
    }
    await Promise.all(eventIds.map((eventId) => dispatch(readContent(eventId))));

    if (account && !account.closed && calls.length > 0) {
        dispatch(commitChanges(calls.map((record) => ({collection: 'helpCalls', eventId: record.eventId, id: record.id, record}))));
        await outcomeOf(() => services.userStore.write(STORE_KEY, eventsWithUnclosedCalls(getState())), services);
    }
};

/** Asks for the calls that were made or closed while the app heard nothing. */
const catchUpOnCalls = () => async (dispatch, getState, services) => {
    const {account, api, userStore} = services;
    const {result: remembered} = await outcomeOf(() => userStore.read(STORE_KEY), services);

    await Promise.all((remembered ?? []).map((eventId) => dispatch(readContent(eventId))));

    const heldBefore = selectHeldCalls(getState()).filter(isUnclosed);
    // The next connection asks again.
    const {result: unclosed} = account?.closed === false ? await outcomeOf(() => api.request({url: '/me/help-calls'}), services) : {};

    if (unclosed && !account.closed) {
        const ended = heldBefore.filter(({id}) => !unclosed.some((call) => call.id === id));

        await dispatch(takeCalls(unclosed));
        new Set(ended.map(({eventId}) => eventId)).forEach((eventId) => dispatch(refreshEvent(eventId)));
    }
};

/** Returns the function that stops it. */
export const followHelpCalls =
    () =>
    (dispatch, getState, {realtime, device}) => {
        const catchUp = () => dispatch(catchUpOnCalls());

        const takeLive = async (call) => {
            await dispatch(takeCalls([call]));

            // Until it has caught up, the cache keeps what the call was before, with its note and position.
            if (!isUnclosed(call) && getState().records.content[call.eventId]?.cursor) {
                dispatch(refreshEvent(call.eventId));
            }
        };

        const stops = [
            realtime.on('help:call', takeLive),
            realtime.on('connect', catchUp),
            // The user may have joined the staff of an event that is not open.
            realtime.on('event:stale', ({eventId}) => eventId !== getState().loads.openEventId && catchUp()),
            device.appState.subscribe((active) => active && realtime.isConnected() && catchUp()),
        ];

        return () => stops.forEach((stop) => stop());
    };
