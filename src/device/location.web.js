import {readFix} from './fix';

const READ_EVERY_MS = 3000;

// Safari says "prompt" even after the user has agreed, so the answer is kept here.
const AGREED_KEY = 'location-permission';

let agreedWithoutStorage = false;

const hasAgreed = () => {
    try {
        return agreedWithoutStorage || localStorage.getItem(AGREED_KEY) === 'true';
    } catch {
        return false;
    }
};

const noteAnswer = (agreed) => {
    try {
        agreedWithoutStorage = false;
        localStorage.setItem(AGREED_KEY, agreed);
    } catch {
        agreedWithoutStorage = agreed;
    }
};

const currentFix = async () => {
    const reading = await readFix(navigator.geolocation);

    noteAnswer(reading.failure !== 'denied');

    return reading;
};

const browserState = async () => (await navigator.permissions?.query({name: 'geolocation'}))?.state ?? 'prompt';

const permission = async () => {
    const state = await browserState();

    return window.isSecureContext && (state === 'granted' || (state === 'prompt' && hasAgreed())) ? 'granted' : 'denied';
};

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

export const createLocation = () => ({
    watch,
    currentFix,
    permission,
    requestPermission: async () => {
        // A browser only asks when a position is read.
        await currentFix();

        return permission();
    },
    // A page can neither open the browser's settings nor track from a pocket.
    openSettings: null,
    background: null,
});
