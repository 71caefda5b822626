import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';

// A browser remembers an import that failed, and after an upgrade the file is gone, so only a new page can try again.
const retry = () => window.location.reload();

// Without it (on plain HTTP, or in a private window) the app still runs, and only a reload needs the server.
const keepFilesForReloads = () => navigator.serviceWorker?.register('/sw.js').catch(() => {});

/** Loads all screens behind Sign-in in one piece, and then the map, so that each of them opens after the network has gone. */
export const useSignedIn = () => {
    const {MapFrame} = useServices().device;
    const [state, setState] = useState({contents: null, load: {loading: true}});

    useEffect(() => {
        import('./signedIn').then(
            (contents) => {
                setState({contents, load: {}});
                // In this order, the service worker finds the map in the browser's cache.
                MapFrame.preload().then(keepFilesForReloads);
            },
            () => setState({contents: null, load: {problem: {kind: 'timeout'}}}),
        );
    }, [MapFrame]);

    return {...state, retry};
};
