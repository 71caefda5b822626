/** Tells which records changed while an answer was on its way, so that the answer does not undo them. */
export const createFreshness = () => {
    const changedAt = new Map();
    let tick = 0;

    return {
        touch(id) {
            tick += 1;
            changedAt.set(id, tick);
        },

        /** Call before a request. Gives `(id) => whether it changed since`. */
        mark() {
            const since = tick;

            return (id) => changedAt.get(id) > since;
        },
    };
};
