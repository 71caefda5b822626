import {readerOf} from './fix';

export const createLocation = () => {
    const reader = readerOf(navigator.geolocation, {});
    // Safari says "prompt" even after the user has agreed.
    let agreed = false;

    const permission = async () => {
        const state = (await navigator.permissions?.query({name: 'geolocation'}))?.state ?? 'prompt';

        return window.isSecureContext && (state === 'granted' || (state === 'prompt' && agreed)) ? 'granted' : 'denied';
    };

    return {
        ...reader,
        permission,
        requestPermission: async () => {
            // A browser only asks when a position is read.
            agreed = (await permission()) === 'granted' || (await reader.currentFix()).failure !== 'denied';

            return permission();
        },
        // A page can neither open the browser's settings nor track from a pocket.
        openSettings: null,
        background: null,
    };
};
