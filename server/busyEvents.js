/** The events that a write in steps has to itself: see services/steps.js. Only SQLite takes steps, so one process knows them all. */
export const createBusyEvents = () => {
    const endings = new Map();

    const whenFree = async (eventId) => {
        while (endings.has(eventId)) {
            await endings.get(eventId);
        }
    };

    const run = async (eventId, work) => {
        if (endings.has(eventId)) {
            await whenFree(eventId);

            return run(eventId, work);
        }

        const running = work().finally(() => endings.delete(eventId));

        endings.set(
            eventId,
            running.catch(() => {}),
        );

        return running;
    };

    return {has: (eventId) => endings.has(eventId), whenFree, run};
};
