import {useEffect, useState} from 'react';

const SPINNER_AFTER_MS = 1000;

/** True once `busy` has lasted a second, so that quick answers flash no spinner. */
export const useSlow = (busy) => {
    const [slow, setSlow] = useState(false);

    useEffect(() => {
        if (!busy) {
            return undefined;
        }

        const timer = setTimeout(setSlow, SPINNER_AFTER_MS, true);

        return () => {
            clearTimeout(timer);
            setSlow(false);
        };
    }, [busy]);

    return Boolean(busy) && slow;
};
