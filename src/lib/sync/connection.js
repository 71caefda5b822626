import {createEmitter} from '../emitter';

/** Whether our server answers. The latest evidence wins, be it a request, the socket or the system. */
export const createConnection = () => {
    const {on, fire} = createEmitter();
    let online = true;

    return {
        isOnline: () => online,
        subscribe: (listener) => on('change', listener),

        report(reachable) {
            if (reachable !== online) {
                online = reachable;
                fire('change', online);
            }
        },
    };
};
