import {combineReducers, configureStore} from '@reduxjs/toolkit';
import connection from './connection';
import invite from './invite';
import loads from './loads';
import location from './location';
import outbox from './outbox';
import records from './records';
import regions from './regions';
import safety from './safety';
import session, {accountClosed} from './sessionState';
import settings from './settings';

const combined = combineReducers({connection, invite, loads, location, outbox, records, regions, safety, session, settings});

// Every slice starts afresh for the next user unless it is named here.
const deviceWide = (state) => ({connection: state.connection, invite: state.invite, session: state.session, settings: state.settings});

export const createStore = (services) =>
    configureStore({
        reducer: (state, action) => combined(accountClosed.match(action) ? deviceWide(state) : state, action),
        // Both checks walk the whole state on every action, which a big event cannot afford.
        middleware: (defaults) => defaults({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    });
