import {createSlice} from '@reduxjs/toolkit';

export const EVENT_LIST = 'events';

export const membersKey = (eventId) => `${eventId}/members`;

/** Members have their own time of fetching, but load with their event. */
export const loadKeyOf = (key) => key?.split('/')[0];

const loadsSlice = createSlice({
    name: 'loads',
    initialState: {byKey: {}, membersWanted: {}, openEventId: null, cacheHealthy: true},
    reducers: {
        eventOpened: (state, {payload}) => {
            state.openEventId = payload;
        },
        loadStarted: (state, {payload}) => {
            state.byKey[payload] = {loading: true, problem: null};
        },
        loadEnded: (state, {payload: {key, problem = null}}) => {
            state.byKey[key] = {loading: false, problem};
        },
        membersWanted: (state, {payload: eventId}) => {
            state.membersWanted[eventId] = true;
        },
        cacheHealthChanged: (state, {payload}) => {
            state.cacheHealthy = payload;
        },
    },
});

export const {eventOpened, loadStarted, loadEnded, membersWanted, cacheHealthChanged} = loadsSlice.actions;

export default loadsSlice.reducer;
