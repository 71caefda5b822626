import {setImmediate} from 'node:timers/promises';

/** Runs the work for each key one piece at a time, so that what was read earlier is never applied later. */
export const createTurns = () => {
    const lastInLine = new Map();

    const take = (key, work) => {
        const result = (lastInLine.get(key) ?? Promise.resolve()).then(work);
        const done = result.catch(() => {}).then(() => lastInLine.get(key) === done && lastInLine.delete(key));

        lastInLine.set(key, done);

        return result;
    };

    return {take, finished: () => Promise.all(lastInLine.values())};
};

/** Turns that let other requests in between. SQLite answers at once, so a line of thousands would otherwise run without a pause. */
export const createCrowdTurns = () => {
    const turns = createTurns();

    return {take: (key, work) => turns.take(key, () => setImmediate().then(work))};
};
