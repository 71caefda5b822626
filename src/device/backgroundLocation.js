import {Platform} from 'react-native';
import BackgroundGeolocation, {DesiredAccuracy, LocationFilterPolicy, LogLevel, PersistMode} from 'react-native-background-geolocation';
import {requestNotifications} from 'react-native-permissions';
import {toFix} from './fix';

const FIX_EVERY_MS = 5000;

// The library has no address to upload to: fixes go to the app, which sends them itself.
const configFor = ({stopAfterMinutes, wording}) => ({
    geolocation: {
        desiredAccuracy: DesiredAccuracy.High,
        // By default it reports only movement and turns the receiver off at rest, and a sentry would vanish from the map.
        distanceFilter: 0,
        locationUpdateInterval: FIX_EVERY_MS,
        fastestLocationUpdateInterval: FIX_EVERY_MS,
        allowIdenticalLocations: true,
        pausesLocationUpdatesAutomatically: false,
        // It would drop every fix that is worse than 100 m, as many are under trees.
        filter: {policy: LocationFilterPolicy.PassThrough, useKalman: false, trackingAccuracyThreshold: 0},
        // Tracking that starts on screen goes on in the background without the "always" permission.
        locationAuthorizationRequest: 'WhenInUse',
        disableLocationAuthorizationAlert: true,
        showsBackgroundLocationIndicator: true,
        stopAfterElapsedMinutes: stopAfterMinutes,
    },
    activity: {disableStopDetection: true, disableMotionActivityUpdates: true},
    // Its database and its log would each hold a track.
    persistence: {persistMode: PersistMode.None, maxRecordsToPersist: 0},
    logger: {debug: false, logLevel: LogLevel.Off},
    app: {stopOnTerminate: true, startOnBoot: false, notification: {...wording, smallIcon: 'drawable/ic_notification'}},
});

export const createBackgroundLocation = () => {
    let subscription = null;
    let notificationsAsked = false;

    const isRunning = async () => (await BackgroundGeolocation.getState()).enabled;

    return {
        isRunning,

        /** Rejects if the library will not run, as in a release build without its licence key. */
        start: async (options, onFix) => {
            // Without the handler for failures, the library would pass them off as locations.
            subscription = BackgroundGeolocation.onLocation(
                (location) => onFix(toFix(location)),
                () => {},
            );
            await BackgroundGeolocation.ready(configFor(options));

            if (!(await BackgroundGeolocation.start()).enabled) {
                throw new Error('Background location did not start');
            }

            // It starts at rest, with the receiver off.
            await BackgroundGeolocation.changePace(true);

            // Android 13 hides the service's notification until this is allowed. Sharing works either way.
            if (Platform.OS === 'android' && !notificationsAsked) {
                notificationsAsked = true;
                requestNotifications().catch(() => {});
            }
        },

        stop: async () => {
            subscription?.remove();
            subscription = null;

            if (await isRunning()) {
                await BackgroundGeolocation.stop();
            }
        },
    };
};
