import pLimit from 'p-limit';
import {retryDelayMs} from '../scheduling';

/**
 * Keeps the device's background service in line with the plan. `background` is null where the device has none.
 * Only a start on screen is sure to hold. One from the pocket is worth a try, and is repeated when the app is opened.
 */
export const createBackgroundTracker = ({background, clock, translator, onFix, onChange}) => {
    const enqueue = pLimit(1);
    // Undefined at first: a service left over from a crashed run has to be stopped.
    let runningUntil;
    let startedOnScreen = false;
    let failures = 0;
    let retryAt = Infinity;

    // At once, since a start can wait long for its first fix, and again behind that start.
    const stop = () =>
        Promise.all([background.stop(), enqueue(() => background.stop())]).catch(() => {
            // Unknown again, so that the next `follow` repeats the stop.
            runningUntil ??= undefined;
        });

    const startService = async (until) => {
        await background.stop();

        if (runningUntil === until) {
            const wording = translator.t('location:notification', {returnObjects: true});
            // The library then stops by itself too, should the app no longer be there to stop it.
            const stopAfterMinutes = Math.max(1, Math.floor((until - clock.serverNow()) / 60000));

            await background.start({stopAfterMinutes, wording}, onFix);
            failures = 0;
        }
    };

    const start = async (until, onScreen) => {
        startedOnScreen = onScreen;
        retryAt = Infinity;

        await enqueue(async () => {
            try {
                await startService(until);
            } catch {
                if (onScreen && runningUntil === until) {
                    failures += 1;
                    retryAt = clock.now() + retryDelayMs(failures);
                }
                await background.stop().catch(() => {});
            }
        });
        onChange();
    };

    return {
        wasRefused: () => failures > 0,

        follow({until, onScreen}) {
            // From the pocket, a service that runs could be stopped for its new deadline but perhaps not started again.
            if (!background || (until && runningUntil && !onScreen)) {
                return;
            }

            const hasChanged = until !== runningUntil;

            if (hasChanged) {
                runningUntil = until;
                failures = 0;
            }
            if (until === null && hasChanged) {
                stop();
            } else if (until !== null && (hasChanged || !startedOnScreen || clock.now() >= retryAt)) {
                start(until, onScreen);
            }
        },

        /** For when the app is opened. Android ends the service when the app is swiped away, while the JavaScript may live on. */
        async revive() {
            const until = runningUntil;

            if (until && !(await enqueue(() => background.isRunning()).catch(() => false)) && until === runningUntil) {
                await start(until, true);
            }
        },
    };
};
