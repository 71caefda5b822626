import {createSlice} from '@reduxjs/toolkit';
import {pickLanguage} from '../../rules/problems/problem';
import {outcomeOf} from './outcome';

const STORED_AS = 'settings';

const applySettings = (settings) => (dispatch, getState, services) => {
    const {device, translator, realtime} = services;

    dispatch(settingsChanged(settings));

    const chosen = getState().settings.language;
    const language = pickLanguage(chosen === 'system' ? device.locale : chosen);

    if (language !== translator.language) {
        translator.changeLanguage(language);
        // The socket names its language when it connects.
        realtime.reconnect({force: true});
    }
};

export const restoreSettings = () => async (dispatch, _getState, services) => dispatch(applySettings(await services.deviceStore.read(STORED_AS)));

/** The change applies even if it cannot be stored: withdrawing consent must work on a full disk. */
export const changeSettings = (partial) => (dispatch, getState, services) => {
    dispatch(applySettings(partial));

    return outcomeOf(() => services.deviceStore.write(STORED_AS, getState().settings), services);
};

const settingsSlice = createSlice({
    name: 'settings',
    initialState: {theme: 'system', language: 'system'},
    reducers: {
        settingsChanged: (state, {payload}) => ({...state, ...payload}),
    },
});

const {settingsChanged} = settingsSlice.actions;

export default settingsSlice.reducer;
