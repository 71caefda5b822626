import {useImperativeHandle} from 'react';

/** A GPS receiver that a test carries about with `moveTo`. `reads` counts every time that the app started to collect. */
export const createFakeLocation = (now) => {
    const watchers = new Set();
    let place = null;
    let onBackgroundFix = null;

    const fixHere = () => ({accuracyM: 5, recordedAt: now(), ...place});
    const failure = () => (location.granted === 'denied' ? 'denied' : !place && 'unavailable');

    const location = {
        granted: 'denied',
        answerToPrompt: 'granted',
        backgroundRefuses: false,
        prompts: 0,
        reads: 0,
        settingsOpened: 0,
        backgroundOptions: null,
        isWatching: () => watchers.size > 0,
        isTrackingInBackground: () => onBackgroundFix !== null,
        /** Give a `recordedAt` for a receiver that is stuck on an old fix, or null for no reception. */
        moveTo: (to) => {
            place = to;

            if (!failure()) {
                [...watchers].forEach(({onFix}) => onFix(fixHere()));
                onBackgroundFix?.(fixHere());
            }
        },
        revoke: () => {
            location.granted = 'denied';
            [...watchers].forEach(({onFailure}) => onFailure('denied'));
        },

        permission: async () => location.granted,
        requestPermission: async () => {
            location.prompts += 1;
            location.granted = location.answerToPrompt;

            return location.granted;
        },
        openSettings: async () => {
            location.settingsOpened += 1;
        },
        currentFix: async () => {
            location.reads += 1;

            return failure() ? {failure: failure()} : {fix: fixHere()};
        },
        watch: (onFix, onFailure) => {
            const watcher = {onFix, onFailure};

            location.reads += 1;
            watchers.add(watcher);
            Promise.resolve().then(() => watchers.has(watcher) && (failure() ? onFailure(failure()) : onFix(fixHere())));

            return () => watchers.delete(watcher);
        },
        background: {
            isRunning: async () => onBackgroundFix !== null,
            start: async (options, onFix) => {
                location.reads += 1;

                if (location.backgroundRefuses) {
                    throw new Error('The licence key is missing');
                }

                location.backgroundOptions = options;
                onBackgroundFix = onFix;
            },
            stop: async () => {
                onBackgroundFix = null;
            },
        },
    };

    return location;
};

/** Its viewfinder captures `nextPhoto`. */
export const createFakeCamera = () => {
    const camera = {
        allowed: true,
        nextPhoto: null,
        requestPermission: async () => camera.allowed,
        openSettings: async () => {},
        Viewfinder: ({ref}) => {
            useImperativeHandle(ref, () => ({capture: async () => camera.nextPhoto}));

            return null;
        },
    };

    return camera;
};
