import {combineReducers, configureStore, SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import connection from './connection';
import loads from './loads';
import location from './location';
import outbox, {outboxChanged} from './outbox';
import records, {recordsChanged} from './records';
import regions from './regions';
import session, {accountClosed} from './sessionState';
import settings from './settings';

const combined = combineReducers({connection, loads, location, outbox, records, regions, session, settings});

// Every slice starts afresh for the next user unless it is named here.
const deviceWide = (state) => ({connection: state.connection, session: state.session, settings: state.settings});

const BATCH_FROM_WRITES = 10;
const BATCH_REDRAW_MS = 250;

const isMissionWrite = ({collection, refused}) => collection === 'missions' && !refused;

const isStepOfBatch = (action, items) =>
    (outboxChanged.match(action) || (recordsChanged.match(action) && action.payload.every(({collection}) => collection === 'missions'))) &&
    (outboxChanged.match(action) ? action.payload : items).filter(isMissionWrite).length > BATCH_FROM_WRITES;

// A write changes the store three times. When 150 missions are offered together, a redraw for each change costs far more than the writes.
const redrawBatchesInSteps =
    ({getState}) =>
    (next) =>
    (action) =>
        next(isStepOfBatch(action, getState().outbox) ? {...action, meta: {[SHOULD_AUTOBATCH]: true}} : action);

export const createStore = (services) =>
    configureStore({
        reducer: (state, action) => combined(accountClosed.match(action) ? deviceWide(state) : state, action),
        // Both checks walk the whole state on every action, which a big event cannot afford.
        middleware: (defaults) => defaults({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}).concat(redrawBatchesInSteps),
        enhancers: (defaults) => defaults({autoBatch: {type: 'timer', timeout: BATCH_REDRAW_MS}}),
    });
