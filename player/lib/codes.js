import {createSingleFlight} from '../../src/lib/scheduling.js';
import {isPassing} from './api.js';
import {keepTrying} from './page.js';
import {readCode} from './readCode.js';
import {t} from './words.js';

const RETRY_MS = 15000;

/** Opens what was scanned or typed. A code that the server did not answer is kept, and tried until it does. */
export const createCodes = ({store, navigation, joining, scannedOrders}) => {
    const retries = createSingleFlight();
    const openers = {order: scannedOrders.add, join: joining.lookUp};

    const open = ({kind, code}) => openers[kind](code);

    const pendingBut = ({code}) => store.get().pendingCodes.filter((pending) => pending.code !== code);

    // The form for the code has done its job, and Back need not return to it.
    const show = ({kind, code}) => navigation[store.get().route.view === 'code' ? 'replace' : 'go'](kind, code);

    const retry = async (pending) => {
        const {membership, orders} = store.get();
        const error = await open(pending).then(
            () => null,
            (failure) => failure,
        );

        if (!error || !isPassing(error)) {
            store.save({pendingCodes: pendingBut(pending)});
            store.set({problem: error && `${pending.code}: ${error.message}`});
        }
        // Someone who is already playing is not taken away from what they are looking at.
        if (!error && !membership && orders.length === 0) {
            show(pending);
        }
    };

    keepTrying(RETRY_MS, () => retries.underWay('all') ?? retries.run('all', () => Promise.all(store.get().pendingCodes.map(retry))));

    return {
        forgetPending: () => store.save({pendingCodes: []}),

        /** Rejects with a message for the player if the code is no good. */
        async enter(text) {
            const entered = readCode(text);

            if (!entered) {
                throw new Error(t('code.invalid'));
            }

            store.set({problem: null});

            try {
                await open(entered);
                store.save({pendingCodes: pendingBut(entered)});
                show(entered);
            } catch (error) {
                if (!isPassing(error)) {
                    throw error;
                }

                store.save({pendingCodes: [...pendingBut(entered), entered]});
            }
        },
    };
};
