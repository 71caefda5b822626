import {appState, keepTrying} from './page.js';

const ASK_AGAIN_MS = 120000;

/** The service worker, which opens the app with no network. Without one (on plain HTTP, or in a private window) only a reload needs the server. */
export const createOfflineCopy = ({store}) => {
    const {serviceWorker} = navigator;
    const parts = new Set();

    const askToKeep = () => serviceWorker?.ready.then(({active}) => parts.forEach((part) => active.postMessage({keep: part})));

    // A new release's worker drops the old release's files, and so this script is among the kept ones only if it is current.
    const checkRelease = async () => {
        const {src} = document.querySelector('script[type=module]');

        store.set({outdated: !(await caches.match(src, {ignoreVary: true}))});
    };

    // The worker lies beside the folder, so that its scope takes in the address without a slash.
    const registering = serviceWorker?.register('/play-sw.js', {scope: '/play'}).catch(() => null);

    // On a home screen the page may stay open for days.
    appState.subscribe(async (visible) => visible && (await registering)?.update().catch(() => {}));
    serviceWorker?.addEventListener('message', ({data}) => data === 'activated' && Promise.all([checkRelease(), askToKeep()]));
    keepTrying(ASK_AGAIN_MS, askToKeep);
    window.addEventListener('beforeinstallprompt', (installPrompt) => {
        // The browser's own offer would cover the join form.
        installPrompt.preventDefault();
        store.set({installPrompt});
    });

    return {
        /** Has a part of the app, 'game' or 'map', kept from now on. */
        keep(part) {
            parts.add(part);
            askToKeep();
        },
    };
};
