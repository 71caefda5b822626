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

// Enough to spare a crowd most of its waits for the disk, and few enough that a group holds its event only briefly.
const GROUP_SIZE = 20;

/** Turns that let other requests in between. SQLite answers at once, so a line of thousands would otherwise run without a pause. */
export const createCrowdTurns = () => {
    const turns = createTurns();
    const waiting = new Map();

    const take = (key, work) => turns.take(key, () => setImmediate().then(work));

    const formGroup = (key, work) => {
        const group = {items: []};

        group.results = take(key, () => {
            if (waiting.get(key) === group) {
                waiting.delete(key);
            }

            return work(group.items);
        });
        waiting.set(key, group);

        return group;
    };

    /** One turn for several who wait under a key. `work(items)` may give a list, of which each gets their own entry. */
    const takeTogether = async (key, item, work) => {
        const group = waiting.get(key)?.items.length < GROUP_SIZE ? waiting.get(key) : formGroup(key, work);
        const place = group.items.push(item) - 1;

        return (await group.results)?.[place];
    };

    return {take, takeTogether};
};
