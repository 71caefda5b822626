import {createEmitter} from '../emitter';

/**
 * The local stand-in for Socket.IO: an in-memory emitter with the same event names.
 * Give `openSocket` to createApp, and play the server's part with `emit`, `handle` and `setUp`.
 */
export const createMemoryRealtime = () => {
    const handlers = new Map([['event:watch', () => ({ok: true})]]);
    const sockets = new Map();
    let up = true;

    const follow = (socket, {fire}) => {
        if (socket.connected !== up) {
            socket.connected = up;
            fire(up ? 'connect' : 'disconnect');
        }
    };

    const deliver = async (name, payload) => (handlers.has(name) ? handlers.get(name)(payload) : Promise.reject(new Error(`Nothing handles ${name}.`)));

    return {
        openSocket() {
            const emitter = createEmitter();
            const socket = {
                active: true,
                connected: false,
                on: emitter.on,
                onAny: (listener) => emitter.on('*', listener),
                emit: (name, payload) => handlers.get(name)?.(payload),
                timeout: () => ({emitWithAck: deliver}),

                disconnect() {
                    sockets.delete(socket);
                    socket.connected = false;
                },
            };

            sockets.set(socket, emitter);
            // Like a real socket, it connects only after its listeners are in place.
            Promise.resolve().then(() => sockets.has(socket) && follow(socket, emitter));

            return socket;
        },

        /** Sends to every connected app. */
        emit: (name, payload) => sockets.forEach(({fire}, socket) => socket.connected && fire('*', name, payload)),

        /** Receives from the apps. What the handler returns is the acknowledgement. */
        handle: (name, handler) => handlers.set(name, handler),

        setUp(value) {
            up = value;
            sockets.forEach((emitter, socket) => follow(socket, emitter));
        },
    };
};
