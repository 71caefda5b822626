import {refreshEvent, refreshEvents} from './events';
import {EVENT_LIST} from './loads';

// Up to 40 s, since someone is looking at the screen.
const MOST_DOUBLINGS = 3;

const mayPass = (problem) => Boolean(problem) && (problem.kind !== 'refused' || problem.status >= 500 || problem.status === 429);

/**
 * While the app is on screen, repeats reads that failed, and refetches what no socket keeps current.
 * That also finds a server that came back unannounced. Returns the function that stops it.
 */
export const retryReads = () => (dispatch, getState, services) => {
    const {connection, device, realtime, retryDelayMs} = services;
    let rounds = 0;

    const isUnwatched = (key) => key !== EVENT_LIST && realtime.isConnected() && !realtime.isWatching(key);

    const refetch = (key) => (isUnwatched(key) ? realtime.watch(key) : dispatch(key === EVENT_LIST ? refreshEvents() : refreshEvent(key)));

    const staleKeys = () => {
        const {loads, records} = getState();
        const isStale = (key) =>
            isUnwatched(key) || mayPass(loads.byKey[key]?.problem) || !records.fetchedAt[key] || !realtime.isConnected() || !connection.isOnline();

        return [EVENT_LIST, ...(records.events[loads.openEventId] ? [loads.openEventId] : [])].filter(isStale);
    };

    const retry = () => {
        const keys = services.account && device.appState.current() ? staleKeys() : [];

        rounds = keys.length > 0 ? Math.min(rounds + 1, MOST_DOUBLINGS) : 0;
        timer = setTimeout(retry, retryDelayMs(rounds + 1));
        keys.filter((key) => !getState().loads.byKey[key]?.loading).forEach(refetch);
    };
    let timer = setTimeout(retry, retryDelayMs(1));

    return () => clearTimeout(timer);
};
