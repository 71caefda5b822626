import {createAction, prepareAutoBatched} from '@reduxjs/toolkit';
import {outcomeOf} from './outcome';

/** Also picks up what another tab has queued. */
export const sendNow = () => (_dispatch, _getState, services) => {
    const outbox = services.account?.outbox;

    return outcomeOf(() => outbox?.reload().finally(() => outbox.wake()), services);
};

export const dismissRefusal = (id) => (_dispatch, _getState, services) => outcomeOf(() => services.account.outbox.dismiss(id), services);

export const sendAgain = (id) => (_dispatch, _getState, services) => outcomeOf(() => services.account.outbox.sendAgain(id), services);

export const takeBack = (id) => (_dispatch, _getState, services) => outcomeOf(() => services.account.outbox.takeBack(id), services);

export const sendWithoutPhoto = (id) => (_dispatch, _getState, services) => outcomeOf(() => services.account.outbox.sendWithoutPhoto(id), services);

// A write changes the store three times, and 150 missions may be offered together: screens redraw once a frame.
export const outboxChanged = createAction('outbox/changed', prepareAutoBatched());

// The outbox service owns the items. This is their copy for screens.
const outboxReducer = (state = [], action) => (outboxChanged.match(action) ? action.payload : state);

export default outboxReducer;
