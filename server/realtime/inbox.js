/**
 * Holds positions that want no answer until the next tick, since no map gets them sooner.
 * A crowd's positions cost several times less in one loop than each at the moment that it wakes the process.
 * A socket has one here at most, and `handleFrom` goes before its next message, so its messages keep their order.
 */
export const createInbox = () => {
    let waiting = new Map();

    return {
        hold: (socket, handle) => waiting.set(socket, handle),
        handleFrom: (socket) => {
            waiting.get(socket)?.();
            waiting.delete(socket);
        },
        handleAll: () => {
            waiting.forEach((handle) => handle());
            // An emptied long-lived map would carry what it held into the heap's old generation.
            waiting = new Map();
        },
    };
};
