import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';

/** One queue for each key. Its jobs run one at a time and in order, so that what was read earlier is never applied later. */
export const createQueues = () => {
    const queues = new Map();

    const run = async (key, job) => {
        const queue = queues.get(key) ?? {limit: pLimit(1), jobs: 0};

        queues.set(key, queue);
        queue.jobs += 1;
        try {
            return await queue.limit(job);
        } finally {
            queue.jobs -= 1;
            if (queue.jobs === 0) {
                queues.delete(key);
            }
        }
    };

    return {run, finished: () => Promise.all([...queues.keys()].map((key) => run(key, () => {})))};
};

// Enough to spare a crowd most of its waits for the disk, and few enough that a group holds its event only briefly.
const GROUP_SIZE = 20;

/** Queues that let other requests in between jobs. SQLite answers at once, so thousands of jobs would otherwise run without a pause. */
export const createCrowdQueues = () => {
    const queues = createQueues();
    const openGroups = new Map();

    const run = (key, job) => queues.run(key, () => setImmediate().then(job));

    const openGroup = (key, job) => {
        const group = {items: []};

        group.results = run(key, () => {
            if (openGroups.get(key) === group) {
                openGroups.delete(key);
            }

            return job(group.items);
        });
        openGroups.set(key, group);

        return group;
    };

    /** One job for several items that wait under a key. `job(items)` may give a list, of which each caller gets its own entry. */
    const runGrouped = async (key, item, job, size = GROUP_SIZE) => {
        const group = openGroups.get(key)?.items.length < size ? openGroups.get(key) : openGroup(key, job);
        const place = group.items.push(item) - 1;

        return (await group.results)?.[place];
    };

    return {run, runGrouped};
};
