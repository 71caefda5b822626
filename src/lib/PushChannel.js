import {createEmitter} from './emitter';

/**
 * A PushChannel is `{register(), onMessage(cb), unregister()}`, and a message is `{title, body}`, with `eventId` for a notice.
 * This local one needs no vendor. It delivers the notices that reach the running app, and test messages, while registered.
 */
export const createLocalPushChannel = ({translator}) => {
    const {on, fire} = createEmitter();
    const timers = new Set();
    let registered = false;

    const deliver = (message) => registered && fire('message', message);
    const deliverTest = () => deliver({title: translator.t('sync:push.title'), body: translator.t('sync:push.body')});

    return {
        deliver,

        async register() {
            registered = true;
        },

        onMessage: (listener) => on('message', listener),

        async unregister() {
            registered = false;
            timers.forEach((timer) => clearTimeout(timer));
            timers.clear();
        },

        /** At once for a button, or from a timer. */
        sendTest({delayMs = 0} = {}) {
            if (registered && delayMs > 0) {
                timers.add(setTimeout(deliverTest, delayMs));
            } else {
                deliverTest();
            }
        },
    };
};
