/** Tells the realtime side about committed changes. `publish` resolves once every subscriber has acted on the change. */
export const createChanges = (log) => {
    const handlers = new Set();

    const deliver = async (handler, change) => {
        try {
            await handler(change);
        } catch (err) {
            // The write is committed, so its caller must not hear that it failed.
            log.error({err, type: change.type}, 'A change could not be delivered');
        }
    };

    return {
        subscribe: (handler) => {
            handlers.add(handler);

            return () => handlers.delete(handler);
        },
        publish: async (change) => {
            await Promise.all([...handlers].map((handler) => deliver(handler, change)));
        },
    };
};
