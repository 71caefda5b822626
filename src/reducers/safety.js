// Notices and the cease-fire on this device. Whether one stands is the event's `ceaseFire`; this slice holds what the user has seen.

import {createSelector, createSlice} from '@reduxjs/toolkit';
import {ceaseFireStateAfter} from '../../rules/notices';
import {commitChanges} from './cached';
import {dismissRefusal, takeBack} from './outbox';
import {selectRecords} from './selectors';
import {plainWrites, write} from './writeParts';

const STORAGE_KEY = 'safety';
const KEPT_IDS = 100;

// Later than this, the danger may have passed and the game gone on.
const ASK_AGAIN_AFTER_MS = 2 * 60 * 1000;

const safetySlice = createSlice({
    name: 'safety',
    // `seenIds` are the notices that the user wrote or acknowledged here, and `readUntil` is each event's last notice that was read.
    // `delayedMinutes` is how far the user has delayed the timetable for a cease-fire, should ending it take several tries.
    initialState: {restored: false, seenIds: [], readUntil: {}, delayedMinutes: {}},
    reducers: {
        safetyRestored: (state, {payload}) => {
            state.restored = true;
            state.seenIds = [...(payload?.seenIds ?? []), ...state.seenIds];
            state.readUntil = {...payload?.readUntil, ...state.readUntil};
        },
        noticeSeen: (state, {payload: noticeId}) => {
            state.seenIds = [...state.seenIds, noticeId].slice(-KEPT_IDS);
        },
        noticesRead: (state, {payload: {eventId, until}}) => {
            state.readUntil[eventId] = until;
        },
        timetableDelayed: (state, {payload: {noticeId, minutes}}) => {
            state.delayedMinutes[noticeId] = (state.delayedMinutes[noticeId] ?? 0) + minutes;
        },
    },
});

const {safetyRestored, noticeSeen, noticesRead} = safetySlice.actions;

export const {timetableDelayed} = safetySlice.actions;

export const restoreSafety = () => async (dispatch, _getState, services) => {
    const {account} = services;
    // At worst an alarm sounds a second time.
    const stored = await account?.store.read(STORAGE_KEY).catch(() => null);

    if (account && !account.closed) {
        dispatch(safetyRestored(stored));
    }
};

const keep = (action) => (dispatch, getState, services) => {
    dispatch(action);

    const {restored, seenIds, readUntil} = getState().safety;

    return restored && services.userStore.write(STORAGE_KEY, {seenIds, readUntil}).catch(() => {});
};

export const markNoticesRead = (eventId, until) => keep(noticesRead({eventId, until}));

/** Takes in a call or an ending without waiting for the event's own update. */
export const takeCeaseFireNotice = (notice) => (dispatch, getState) => {
    const {id, eventId} = notice;
    const event = getState().records.events[eventId];

    if (event) {
        const record = {...event, ...ceaseFireStateAfter(notice)};

        dispatch(
            commitChanges([
                {collection: 'notices', eventId, id, record: notice},
                {collection: 'events', id: eventId, record},
            ]),
        );
    }
};

// Its writer needs neither an alarm nor an unread mark for it.
const asOwnNotice = (send) => (fields) => (dispatch, _getState, services) => {
    const id = services.newId();

    dispatch(keep(noticeSeen(id)));

    return dispatch(send({...fields, id, writtenAt: new Date(services.clock.serverNow()).toISOString()}));
};

export const sendMessage = asOwnNotice(plainWrites('notices', 'Notice').create);

export const callCeaseFire = asOwnNotice(
    write('callCeaseFire', ({eventId, ...fields}, {records}) => ({
        request: {method: 'POST', url: `/events/${eventId}/notices`, data: {kind: 'ceaseFire', ...fields}},
        typed: fields.text ?? '',
        knownChangedAt: records.events[eventId]?.ceaseFireChangedAt ?? '',
        replaces: `${eventId}/ceaseFire`,
        expiresAfterMs: ASK_AGAIN_AFTER_MS,
        urgent: true,
        alwaysListed: true,
        changesMore: true,
    })),
);

export const withdrawCall = ({id, refused}) => (refused ? dismissRefusal(id) : takeBack(id));

const acknowledgement = (noticeId, data) => ({noticeId, request: {method: 'POST', url: `/notices/${noticeId}/acknowledge`, data}});

const sendAcknowledgement = write('acknowledge', ({noticeId}) => ({...acknowledgement(noticeId, {}), urgent: true, quiet: true}));

export const acknowledgeCeaseFire = (eventId, noticeId) => (dispatch) => {
    dispatch(keep(noticeSeen(noticeId)));

    return dispatch(sendAcknowledgement({eventId, noticeId}));
};

export const tickOff = write('tickOff', ({noticeId, membershipId, callsign}) => ({...acknowledgement(noticeId, {membershipId}), label: callsign}));

/** Whether the server took the receipt. It is not queued, since the notices on the device say which receipts are owed. */
export const reportReceipt = (noticeId, step) => (_dispatch, _getState, services) => {
    const {api, realtime} = services;
    const sending = realtime.isConnected()
        ? realtime.ask(`notice:${step}`, {noticeId})
        : api.request({method: 'POST', url: `/notices/${noticeId}/${step}`}).then(() => ({ok: true}));

    return sending.then(
        ({ok}) => ok,
        () => false,
    );
};

/** Whether a cease-fire that the caller did not know of stands by now, be it theirs or a colleague's. */
export const selectCallIsMet = ({records}, {eventId, knownChangedAt}) => records.events[eventId]?.ceaseFire?.since > knownChangedAt;

/** The user's calls that the server has not confirmed, waiting or refused. */
export const selectOwnCalls = createSelector([(state) => state.outbox], (items) => items.filter(({kind}) => kind === 'callCeaseFire'));

export const selectUnreadNotices = createSelector(
    [(state, eventId) => selectRecords(state, eventId, 'notices'), (state) => state.safety, (_state, eventId) => eventId],
    (notices, {restored, seenIds, readUntil}, eventId) =>
        notices.filter(({id, kind, createdAt}) => restored && kind === 'message' && createdAt > (readUntil[eventId] ?? '') && !seenIds.includes(id)),
);

export default safetySlice.reducer;
