import {createSlice} from '@reduxjs/toolkit';

export const EVENT_LIST = 'events';

export const membersKey = (eventId) => `${eventId}/members`;

const loadsSlice = createSlice({
    name: 'loads',
    initialState: {byKey: {}, openEventId: null, cacheHealthy: true},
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
        cacheHealthChanged: (state, {payload}) => {
            state.cacheHealthy = payload;
        },
    },
});

export const {eventOpened, loadStarted, loadEnded, cacheHealthChanged} = loadsSlice.actions;

export default loadsSlice.reducer;
