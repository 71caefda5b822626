import BackgroundGeolocation from 'react-native-background-geolocation';
import {toFix} from './fix';

const configFor = ({stopAfterMinutes, wording}) => ({
    geolocation: {
        desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
        distanceFilter: 0,
        locationUpdateInterval: 5000,
        allowIdenticalLocations: true,
        pausesLocationUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        locationAuthorizationRequest: 'WhenInUse',
        disableLocationAuthorizationAlert: true,
        stopAfterElapsedMinutes: stopAfterMinutes,
    },
    activity: {disableStopDetection: true, disableMotionActivityUpdates: true},
    persistence: {persistMode: BackgroundGeolocation.PersistMode.None, maxRecordsToPersist: 0},
    logger: {debug: false, logLevel: BackgroundGeolocation.LogLevel.Off},
    app: {stopOnTerminate: true, startOnBoot: false, notification: {title: wording.title, text: wording.text}},
});

export const createBackgroundLocation = () => {
    let subscription = null;

    return {
        start: async (options, onFix) => {
            subscription = BackgroundGeolocation.onLocation((location) => onFix(toFix(location)));
            await BackgroundGeolocation.ready(configFor(options));
            await BackgroundGeolocation.start();
            await BackgroundGeolocation.changePace(true);
        },
        stop: async () => {
            subscription?.remove();
            await BackgroundGeolocation.stop();
        },
    };
};
