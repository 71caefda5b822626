import {useEffect, useReducer} from 'react';
import {useServices} from './useServices';

// The offset to the server's clock may be corrected meanwhile, and a phone's timers stop while it sleeps.
const LONGEST_WAIT_MS = 15000;

/** The server's time. The component renders again after `msToNextChange(now)`, when what it shows is out of date. */
export const useClock = (msToNextChange) => {
    const {clock} = useServices();
    const [, tick] = useReducer((ticks) => ticks + 1, 0);
    const now = clock.serverNow();

    useEffect(() => {
        const timer = setTimeout(tick, Math.min(msToNextChange(now), LONGEST_WAIT_MS));

        return () => clearTimeout(timer);
    });

    return now;
};
