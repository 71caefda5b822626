import EventEmitter from 'eventemitter3';

/** eventemitter3, with an `on` that returns the function that stops listening, as React's effects want it. */
export const createEmitter = () => {
    const emitter = new EventEmitter();

    return {
        on(name, listener) {
            // A function of its own, since `off` removes every use of the one that it is given.
            const subscription = (...values) => listener(...values);

            emitter.on(name, subscription);

            return () => {
                emitter.off(name, subscription);
            };
        },

        fire(name, ...values) {
            emitter.emit(name, ...values);
        },
    };
};
