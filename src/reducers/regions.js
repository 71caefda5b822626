import {createSlice} from '@reduxjs/toolkit';

/** Keeps the slice in step with the downloads, until the function that it gives is called. */
export const watchRegions =
    () =>
    (dispatch, _getState, {regions}) => {
        const show = (list) => dispatch(regionsListed(list));

        regions.list().then(show);

        return regions.subscribe(show);
    };

/** Gives null once the download has started, else the problem. */
export const addRegion =
    (area) =>
    (_dispatch, _getState, {regions}) =>
        regions.download(area).then(
            () => null,
            (problem) => problem,
        );

export const resumeRegion =
    (id) =>
    (_dispatch, _getState, {regions}) =>
        regions.resume(id);

export const removeRegion =
    (id) =>
    (_dispatch, _getState, {regions}) =>
        regions.remove(id);

const slice = createSlice({
    name: 'regions',
    initialState: {list: null},
    reducers: {
        regionsListed: (state, {payload}) => {
            state.list = payload;
        },
    },
});

const {regionsListed} = slice.actions;

/** Null until the list is read from storage. */
export const selectRegions = (state) => state.regions.list;

export default slice.reducer;
