import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
    // NetInfo would poll a Google address. The app's own requests already show whether its server is reachable.
    NetInfo.configure({reachabilityUrl: '', reachabilityShouldRun: () => false});

    // Field Wi-Fi may reach the server and not the internet, so only the link counts.
    return {subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false))};
};
