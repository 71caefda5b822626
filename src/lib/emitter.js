export const createEmitter = () => {
    const listeners = new Map();

    return {
        /** Returns the function that stops listening. */
        on(name, listener) {
            listeners.set(name, [...(listeners.get(name) ?? []), listener]);

            return () =>
                listeners.set(
                    name,
                    listeners.get(name).filter((other) => other !== listener),
                );
        },

        fire(name, ...values) {
            listeners.get(name)?.forEach((listener) => listener(...values));
        },
    };
};
