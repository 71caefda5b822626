import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {requestFix} from '../reducers/location';
import {useLocationStatus} from './useLocationStatus';
import {useServices} from './useServices';

/**
 * The user's own position. With `watch` it is read while this screen is in front; without, only what sharing collects is shown.
 * `state` is on, off, approximate, denied or noConsent. `request()` asks for consent and permission if need be, and gives a fix or null.
 * `openSettings` is null in a browser.
 */
export const useMyLocation = ({watch = false} = {}) => {
    const {location, device} = useServices();
    const dispatch = useDispatch();
    const watching = useIsFocused() && watch;
    const fix = useLocationStatus('fix');
    const state = useLocationStatus('state');
    const request = useCallback(() => dispatch(requestFix()), [dispatch]);

    useEffect(() => (watching ? location.watch() : undefined), [location, watching]);

    return {fix, state, request, openSettings: device.location.openSettings};
};
