/** Tells which records changed while an answer was on its way, so that the answer does not undo them. */
export const createFreshness = () => {
    const knownAsOf = new Map();
    let tick = 0;

    const mark = () => {
        const since = ++tick;

        return {
            changedSince: (id) => knownAsOf.get(id) > since,
            /** Notes that this answer was taken in, so that one asked for earlier does not replace it. */
            took: (id) => knownAsOf.set(id, Math.max(since, knownAsOf.get(id) ?? 0)),
        };
    };

    return {
        /** Call just before a request. */
        mark,
        touch: (id) => knownAsOf.set(id, ++tick),
    };
};
