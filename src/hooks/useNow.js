import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** The server's time, renewed every so often. */
export const useNow = (everyMs = 30000) => {
    const {clock} = useServices();
    const [, setTicks] = useState(0);

    useEffect(() => {
        const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);

        return () => clearInterval(timer);
    }, [everyMs]);

    return clock.serverNow();
};
