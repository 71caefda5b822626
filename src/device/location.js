import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, checkLocationAccuracy, checkMultiple, openSettings, PERMISSIONS, request, requestMultiple, RESULTS} from 'react-native-permissions';
import {createBackgroundLocation} from './backgroundLocation';
import {readFix, toFailure, toFix} from './fix';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;

// The library's own "turn on location" dialog would come back at every fix.
const OPTIONS = {accuracy: {android: 'high', ios: 'best'}, distanceFilter: 0, showLocationDialog: false, forceRequestLocation: true};

const askAndroid = async (ask) => {
    const answers = await ask([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);

    if (answers[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
        return 'granted';
    }

    return answers[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED ? 'approximate' : 'denied';
};

const askIos = async (ask) => {
    if ((await ask(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED) {
        return 'denied';
    }

    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

const watch = (onFix, onFailure) => {
    const id = Geolocation.watchPosition(
        (position) => onFix(toFix(position)),
        (error) => onFailure(toFailure(error)),
        {...OPTIONS, interval: 5000, fastestInterval: 2000},
    );

    return () => Geolocation.clearWatch(id);
};

/** A permission is 'granted', 'approximate' or 'denied'; one that was never asked for counts as denied. */
export const createLocation = () => ({
    watch,
    currentFix: () => readFix(Geolocation, OPTIONS),
    permission: () => (Platform.OS === 'android' ? askAndroid(checkMultiple) : askIos(check)),
    requestPermission: () => (Platform.OS === 'android' ? askAndroid(requestMultiple) : askIos(request)),
    openSettings: () => openSettings('application'),
    background: createBackgroundLocation(),
});
