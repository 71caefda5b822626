import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {bindActionCreators} from '@reduxjs/toolkit';
import {
    allowLocation,
    answerConsent,
    chooseMode,
    noticeShown,
    promptChanged,
    selectLocation,
    selectSharedEvent,
    startSharing,
    stopSharing,
    withdrawConsent,
} from '../reducers/location';
import {selectEvent} from '../reducers/selectors';
import {useLocationStatus} from './useLocationStatus';
import {useServices} from './useServices';

const ACTIONS = {allowLocation, answerConsent, chooseMode, noticeShown, promptChanged, startSharing, stopSharing, withdrawConsent};

/** The user's location choices, what stands in their way, and the actions that change them. */
export const useSharing = (eventId) => {
    const dispatch = useDispatch();
    const {openSettings, background} = useServices().device.location;
    const actions = useMemo(() => bindActionCreators(ACTIONS, dispatch), [dispatch]);
    const {consent, mode, prompt, notice} = useSelector(selectLocation);

    return {
        ...actions,
        consent,
        mode,
        prompt,
        notice,
        openSettings,
        hasBackground: Boolean(background),
        sharedEvent: useSelector(selectSharedEvent),
        eventEnded: useSelector((state) => selectEvent(state, eventId)?.state === 'ended'),
        state: useLocationStatus('state'),
        hasFix: useLocationStatus('hasFix'),
        trouble: useLocationStatus('trouble'),
        onScreen: useLocationStatus('onScreen'),
    };
};
