import {useEffect} from 'preact/hooks';

/** A short buzz each time that `reason` becomes something new. */
export const useVibration = (reason) =>
    useEffect(() => {
        if (reason) {
            navigator.vibrate?.([200, 100, 200]);
        }
    }, [reason]);
