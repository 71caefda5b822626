const PERMISSION_DENIED = 1;

/** A position as the browser and both location libraries give it, in the app's own shape. The time is on the device's clock. */
export const toFix = ({coords, timestamp}) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: new Date(timestamp).getTime(),
});

export const toFailure = ({code}) => (code === PERMISSION_DENIED ? 'denied' : 'unavailable');

/**
 * Reads positions from anything shaped like the browser's `navigator.geolocation`.
 * `currentFix` gives `{fix}` or `{failure}`; a failure is 'denied' or 'unavailable'.
 */
export const readerOf = (geolocation, {watchOptions, onceOptions}) => ({
    watch: (onFix, onFailure) => {
        const id = geolocation.watchPosition(
            (position) => onFix(toFix(position)),
            (error) => onFailure(toFailure(error)),
            {enableHighAccuracy: true, ...watchOptions},
        );

        return () => geolocation.clearWatch(id);
    },
    currentFix: () =>
        new Promise((resolve) =>
            geolocation.getCurrentPosition(
                (position) => resolve({fix: toFix(position)}),
                (error) => resolve({failure: toFailure(error)}),
                {enableHighAccuracy: true, timeout: 10000, maximumAge: 0, ...onceOptions},
            ),
        ),
});
