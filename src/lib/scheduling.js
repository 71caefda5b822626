/** How long a request or a socket message may go without progress. */
export const TIMEOUT_MS = 15000;

/** One run per key at a time. Calls that come meanwhile share a single further run, since the one under way may be too early for them. */
export const createSingleFlight = () => {
    const flights = new Map();

    const run = (key, work) => {
        const flight = flights.get(key);

        if (flight) {
            const again = () => run(key, work);

            flight.next ??= flight.current.then(again, again);

            return flight.next;
        }

        const current = work().finally(() => flights.delete(key));

        flights.set(key, {current});

        return current;
    };

    return {run, underWay: (key) => flights.get(key)?.current};
};

/** The promise's value, or the fallback if that takes too long. */
export const orAfter = (delayMs, fallback, promise) => {
    let timer;
    const late = new Promise((resolve) => {
        timer = setTimeout(resolve, delayMs, fallback);
    });

    return Promise.race([promise, late]).finally(() => clearTimeout(timer));
};

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60 * 1000;

/** Doubles from 5 s to 5 min. The jitter keeps a whole field of phones from retrying in step. */
export const retryDelayMs = (failures) => Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1) * (1 + Math.random() / 4));

/** A back-off for each id. `onDue` is called when one has run out. */
export const createRetries = (onDue) => {
    const failures = new Map();
    const timers = new Map();
    const excused = new Set();

    const end = (id) => {
        clearTimeout(timers.get(id));
        timers.delete(id);
    };

    const forget = (id) => {
        end(id);
        failures.delete(id);
        excused.delete(id);
    };

    return {
        end,
        forget,
        /** The next failure starts no back-off: it is that of an attempt made before things changed. */
        excuse: (id) => excused.add(id),
        forgetAll: () => [...failures.keys()].forEach(forget),
        isWaiting: (id) => timers.has(id),

        failed(id, {backOff = true} = {}) {
            const runOut = () => {
                end(id);
                onDue();
            };

            if (!excused.delete(id)) {
                failures.set(id, (failures.get(id) ?? 0) + 1);
                timers.set(id, setTimeout(runOut, retryDelayMs(backOff ? failures.get(id) : 1)));
            }
        },
    };
};
