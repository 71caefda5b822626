import {appState} from '../../lib/page.js';

/** Keeps the screen on while the store's `keepAwake` is. A browser lets go whenever the page is hidden, so it is asked again. */
export const followKeepAwake = ({store}) => {
    let lock = Promise.resolve(null);

    const renew = () => {
        const isWanted = store.get().keepAwake && appState.current();

        lock = lock.then((held) => held?.release()).then(() => (isWanted ? navigator.wakeLock.request('screen') : null));
        // A phone that is saving power refuses, and the switch must show that.
        lock = lock.catch(() => store.set({keepAwake: false}));
    };

    store.watch(({keepAwake}) => keepAwake, renew);
    appState.subscribe(renew);
};
