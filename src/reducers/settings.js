import {createSlice} from '@reduxjs/toolkit';
import {pickLanguage} from '../../rules/problems/problem';
import {outcomeOf} from './outcome';

const STORED_AS = 'settings';

/** Where the texts cannot be loaded, the language stays as it is until the next start. */
const followLanguage = () => async (_dispatch, getState, services) => {
    const {device, translator, realtime, loadTexts} = services;

    const wanted = () => {
        const chosen = getState().settings.language;

        return pickLanguage(chosen === 'system' ? device.locale : chosen);
    };

    const language = wanted();

    if (language === translator.language) {
        return;
    }

    const {state} = await outcomeOf(() => loadTexts(language), services);

    // The user may have chosen again meanwhile.
    if (state === 'sent' && language === wanted()) {
        translator.changeLanguage(language);
        // The socket names its language when it connects.
        realtime.reconnect({force: true});
    }
};

export const restoreSettings = () => async (dispatch, _getState, services) => {
    dispatch(settingsChanged(await services.deviceStore.read(STORED_AS)));
    await dispatch(followLanguage());
};

/** The change applies even if it cannot be stored: withdrawing consent must work on a full disk. */
export const changeSettings = (partial) => async (dispatch, getState, services) => {
    dispatch(settingsChanged(partial));

    const storing = outcomeOf(() => services.deviceStore.write(STORED_AS, getState().settings), services);

    await dispatch(followLanguage());

    return storing;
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
