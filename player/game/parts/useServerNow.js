import {useEffect, useState} from 'preact/hooks';
import {useApp} from '../../parts/AppContext.js';

/** The time on the server's clock. The caller is drawn again at this interval. */
export const useServerNow = (intervalMs) => {
    const {clock} = useApp();
    const [, setTicks] = useState(0);

    useEffect(() => {
        const timer = setInterval(() => setTicks((ticks) => ticks + 1), intervalMs);

        return () => clearInterval(timer);
    }, [intervalMs]);

    return clock.serverNow();
};
