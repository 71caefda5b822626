import {createSlice} from '@reduxjs/toolkit';

const connectionSlice = createSlice({
    name: 'connection',
    initialState: {online: true},
    reducers: {
        connectionChanged: (state, {payload}) => {
            state.online = payload;
        },
    },
});

export const {connectionChanged} = connectionSlice.actions;

export default connectionSlice.reducer;
