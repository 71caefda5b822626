import {readFix} from './fix';

const READ_EVERY_MS = 3000;

const currentFix = () => readFix(navigator.geolocation);

// Not watchPosition: while that runs, Chromium answers nothing until the device moves, and someone standing still would get no fresh fix.
const watch = (onFix, onFailure) => {
    let stopped = false;
    let timer;

    const read = async () => {
        const {fix, failure} = await currentFix();

        if (!stopped) {
            timer = setTimeout(read, READ_EVERY_MS);
            (fix ? onFix : onFailure)(fix ?? failure);
        }
    };

    read();

    return () => {
        stopped = true;
        clearTimeout(timer);
    };
};

export const createLocation = () => {
    // Safari says "prompt" even after the user has agreed.
    let agreed = false;

    const permission = async () => {
        const state = (await navigator.permissions?.query({name: 'geolocation'}))?.state ?? 'prompt';

        return window.isSecureContext && (state === 'granted' || (state === 'prompt' && agreed)) ? 'granted' : 'denied';
    };

    return {
        watch,
        currentFix,
        permission,
        requestPermission: async () => {
            // A browser only asks when a position is read.
            agreed = (await permission()) === 'granted' || (await currentFix()).failure !== 'denied';

            return permission();
        },
        // A page can neither open the browser's settings nor track from a pocket.
        openSettings: null,
        background: null,
    };
};
