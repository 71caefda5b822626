import {useEffect, useEffectEvent, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useServices} from './useServices';
import {toProblem} from '../utils/toProblem';

/**
 * Asks `fetch(previousData)` again and again while the screen is in front, with a pause after each answer, so that a slow link
 * is never asked twice at once. A new `key` starts afresh, and no key asks nothing. Gives `{data, fetchedAt, problem, retry}`.
 */
export const usePolling = (key, pauseMs, fetch) => {
    const {clock, device} = useServices();
    const focused = useIsFocused();
    const [latest, setLatest] = useState({});
    const [retries, setRetries] = useState(0);
    const shown = key && latest.key === key ? latest : {};
    const ask = useEffectEvent(() => fetch(shown.data));

    useEffect(() => {
        let stopped = !key || !focused;
        let timer;

        const succeeded = (data) => ({data, fetchedAt: clock.serverNow(), problem: null});
        const failed = (error) => ({problem: toProblem(error)});

        const poll = async () => {
            const outcome = device.appState.current() && (await ask().then(succeeded, failed));

            if (!stopped) {
                setLatest((before) => ({...(before.key === key && before), key, ...outcome}));
                timer = setTimeout(poll, pauseMs);
            }
        };

        if (!stopped) {
            poll();
        }

        return () => {
            stopped = true;
            clearTimeout(timer);
        };
    }, [key, pauseMs, focused, retries, clock, device]);

    return {...shown, retry: () => setRetries(retries + 1)};
};
