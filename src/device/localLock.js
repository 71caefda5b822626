import pLimit from 'p-limit';

/** Named locks within this copy of the app: work of the same name runs one piece after another. */
export const createLocalLock = () => {
    const queues = new Map();

    return {
        run(name, work) {
            if (!queues.has(name)) {
                queues.set(name, pLimit(1));
            }

            return queues.get(name)(work);
        },
    };
};
