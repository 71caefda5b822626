import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
    name: 'session',
    initialState: {ready: false, serverUrl: null, user: null, problem: null},
    reducers: {
        storageRead: (state) => {
            state.ready = true;
        },
        serverChosen: (state, {payload}) => {
            state.serverUrl = payload;
            state.problem = null;
        },
        userKnown: (state, {payload}) => {
            state.user = payload;
            state.problem = null;
        },
        /** Carries the server's message if it was the server that ended the session. */
        accountClosed: (state, {payload = null}) => {
            state.user = null;
            state.problem = payload;
        },
    },
});

export const {storageRead, serverChosen, userKnown, accountClosed} = sessionSlice.actions;

export default sessionSlice.reducer;
