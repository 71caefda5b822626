import NetInfo from '@react-native-community/netinfo';

const PROBE_WHILE_REACHABLE_MS = 300000;
const PROBE_WHILE_UNREACHABLE_MS = 15000;

export const createNetwork = () => {
    const listeners = new Set();
    let online = null;

    // Only a missing link counts as offline, since a probe can time out on a link that still carries a write.
    // A probe that succeeds again repeats "online", which lets waiting writes go at once.
    const report = ({isConnected}) => {
        online = isConnected !== false;
        listeners.forEach((listener) => listener(online));
    };

    /** NetInfo probes a Google address unless told otherwise, and drops its listeners whenever it is configured. */
    const pointAt = (serverUrl) => {
        NetInfo.configure({
            reachabilityUrl: `${serverUrl}/health`,
            reachabilityMethod: 'GET',
            reachabilityTest: async (response) => response.status === 200,
            reachabilityShouldRun: () => Boolean(serverUrl),
            reachabilityLongTimeout: PROBE_WHILE_REACHABLE_MS,
            reachabilityShortTimeout: PROBE_WHILE_UNREACHABLE_MS,
            useNativeReachability: false,
        });
        NetInfo.addEventListener(report);
    };

    pointAt('');

    return {
        pointAt,
        subscribe: (listener) => {
            listeners.add(listener);

            if (online !== null) {
                listener(online);
            }

            return () => listeners.delete(listener);
        },
    };
};
