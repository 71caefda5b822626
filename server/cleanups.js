/** Runs the cleanups newest first. It empties the list, so a second call repeats none. */
export const runCleanups = async (cleanups) => {
    while (cleanups.length > 0) {
        await cleanups.pop()();
    }
};
