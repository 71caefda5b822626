const PERMISSION_DENIED = 1;

/** A position as the browser and both location libraries give it, in the app's own shape. The time is the device's or the satellites'. */
export const toFix = ({coords, timestamp}) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: new Date(timestamp).getTime(),
});

export const toFailure = ({code}) => (code === PERMISSION_DENIED ? 'denied' : 'unavailable');

/** One new reading from anything shaped like the browser's `navigator.geolocation`. Gives `{fix}` or `{failure}`. */
export const readFix = (geolocation, options) =>
    new Promise((resolve) =>
        geolocation.getCurrentPosition(
            (position) => resolve({fix: toFix(position)}),
            (error) => resolve({failure: toFailure(error)}),
            {enableHighAccuracy: true, timeout: 10000, maximumAge: 0, ...options},
        ),
    );
