import pLimit from 'p-limit';

/** Keeps the device's background service in line with the plan. `background` is null where the device has none. */
export const createBackgroundTracker = ({background, clock, translator, onFix, onChange}) => {
    const enqueue = pLimit(1);
    // Undefined at first: a service left over from a crashed run has to be stopped.
    let runningUntil;
    let refused = false;

    const start = (until) =>
        enqueue(async () => {
            await background.stop();

            if (runningUntil === until) {
                const wording = translator.t('location:notification', {returnObjects: true});

                // The library then stops by itself too, should the app no longer be there to stop it.
                await background.start({stopAfterMinutes: Math.max(1, Math.floor((until - clock.serverNow()) / 60000)), wording}, onFix);
            }
        }).catch(async () => {
            refused = runningUntil === until;
            onChange();
            await stop();
        });

    // At once, since a start can wait long for its first fix, and again behind that start.
    const stop = () =>
        Promise.all([background.stop(), enqueue(() => background.stop())]).catch(() => {
            // Unknown again, so that the next `follow` repeats the stop.
            runningUntil ??= undefined;
        });

    return {
        wasRefused: () => refused,

        follow({until, onScreen}) {
            // Neither platform lets an app start tracking from the background.
            if (!background || until === runningUntil || (until !== null && !onScreen)) {
                return;
            }

            runningUntil = until;
            refused = false;

            if (until === null) {
                stop();
            } else {
                start(until);
            }
        },

        /** Android ends the service when the app is swiped away, while the JavaScript may live on. */
        async revive() {
            const until = runningUntil;

            if (until && !refused && !(await enqueue(() => background.isRunning()).catch(() => false)) && until === runningUntil) {
                await start(until);
            }
        },
    };
};
