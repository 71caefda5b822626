// The user's own call is one write in the outbox at most: a newer one takes over what the waiting one held, and replaces it.

import {isUnclosed, selectOwnCall} from './helpCalls';
import {requestFix} from './location';
import {edit, lane, write} from './writeParts';

const ownCallOrder = (eventId) => {
    const name = lane(eventId, 'ownHelpCall');

    return {urgent: true, replaces: name, marks: [name], after: [name]};
};

/** The user's last write about their own call, while the server does not have it. It may have been refused. */
export const selectUnsentWrite = (state, eventId) => state.outbox.findLast(({replaces}) => replaces === ownCallOrder(eventId).replaces);

const selectUnsentFields = (state, eventId) => {
    const unsent = selectUnsentWrite(state, eventId);

    return unsent?.kind === 'callForHelp' ? unsent.request.data : undefined;
};

const positionFields = (fix, clock) =>
    fix && {lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, recordedAt: new Date(fix.recordedAt + clock.offsetMs()).toISOString()};

const sendCall = write('callForHelp', ({eventId, data}, _state, {translator}) => ({
    ...ownCallOrder(eventId),
    collection: 'helpCalls',
    effect: 'upsert',
    targetId: data.id,
    request: {method: 'POST', url: `/events/${eventId}/help-calls`, data},
    label: translator.t(`help:kind.${data.kind}`),
    typed: data.note ?? '',
    alwaysListed: true,
}));

/** Adds a `note` or a `fix` to the user's call. It keeps the call's id, and so cannot reopen one that was closed meanwhile. */
export const addToCall =
    ({eventId, note, fix}) =>
    async (dispatch, getState, {clock}) => {
        const sent = selectOwnCall(getState(), eventId);
        const isStanding = sent && isUnclosed(sent) && selectUnsentWrite(getState(), eventId)?.kind !== 'withdrawHelpCall';
        const call = selectUnsentFields(getState(), eventId) ?? (isStanding && {id: sent.id, kind: sent.kind, calledAt: sent.lastCalledAt});

        return call ? dispatch(sendCall({eventId, data: {...call, note: note ?? call.note, ...positionFields(fix, clock)}})) : {state: 'sent'};
    };

/** Asks for consent if need be, and adds a fresh fix to the call. Gives whether there was one. */
export const sendPosition = (eventId) => async (dispatch) => {
    const fix = await dispatch(requestFix());

    if (fix) {
        dispatch(addToCall({eventId, fix}));
    }

    return Boolean(fix);
};

/** The call never waits for a fix: one that is not at hand follows it. */
export const callForHelp =
    ({eventId, kind, withPosition}) =>
    async (dispatch, getState, {clock, location, newId}) => {
        const fix = withPosition && location.status().fix;
        const unsent = selectUnsentFields(getState(), eventId);
        const kept = withPosition ? unsent : {note: unsent?.note};
        const data = {...kept, id: newId(), kind, calledAt: new Date(clock.serverNow()).toISOString(), ...positionFields(fix, clock)};
        const outcome = await dispatch(sendCall({eventId, data}));

        if (withPosition && !fix && outcome.state !== 'refused') {
            dispatch(sendPosition(eventId));
        }

        return outcome;
    };

const step = (id, state) => ({...edit('helpCalls', 'help-calls', id, {state}), effect: 'step', to: state});

/** A call that seems unsent may have arrived with its reply lost, so the server is told in any case. */
export const withdrawCall = write('withdrawHelpCall', ({eventId}, state) => {
    const sent = selectOwnCall(state, eventId);
    const isKnownToStaff = Boolean(sent) && isUnclosed(sent);
    const id = isKnownToStaff ? sent.id : selectUnsentWrite(state, eventId)?.targetId;

    return {...step(id, 'closed'), ...ownCallOrder(eventId), quiet: !isKnownToStaff};
});

/** Staff take a call, hand it back or close it. */
export const moveHelpCall = write('moveHelpCall', ({call, to}) => ({
    ...step(call.id, to),
    eventId: call.eventId,
    label: call.callsign,
    urgent: true,
    marks: [call.id],
    after: [call.id],
}));
