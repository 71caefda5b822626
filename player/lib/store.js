// All that the views show, as one object. The parts in SAVED outlast the page, and every tab follows them, so "stop" in one stops all.
// Release 0.1.0 stored `orders` and `membership` under the same key, in the same shape.
import {createEmitter} from '../../src/lib/emitter.js';
import {reuseIfEqual} from '../../src/utils/eventContent.js';

const KEY = 'player/v1';

/** What belongs to one membership, and goes with it. */
export const NO_MEMBERSHIP = {membership: null, event: null, syncedAt: null, score: null, safety: null, helpCall: null, readNoticeIds: [], receipts: {}};

const SAVED = {...NO_MEMBERSHIP, orders: [], readOrders: {}, pendingCodes: [], invitation: null, joinKey: null, clockOffsetMs: 0, showGrid: false};

const readSaved = () => {
    try {
        return {...SAVED, ...JSON.parse(localStorage.getItem(KEY))};
    } catch {
        return SAVED;
    }
};

export const createStore = () => {
    const {on, fire} = createEmitter();
    let saved = readSaved();
    let state = {...saved, canSave: true};

    /** Changes parts that last only as long as the page. */
    const set = (parts) => {
        state = {...state, ...parts};
        fire('change');
    };

    const adopt = (next, canSave) => {
        saved = Object.fromEntries(Object.entries(next).map(([name, value]) => [name, reuseIfEqual(saved[name], value)]));
        set({...saved, canSave});
    };

    const save = (parts) => {
        const next = {...(state.canSave ? readSaved() : saved), ...parts};
        let canSave = true;

        try {
            localStorage.setItem(KEY, JSON.stringify(next));
        } catch {
            canSave = false;
        }
        adopt(next, canSave);
    };

    const subscribe = (listener) => on('change', () => listener(state));

    const reread = () => state.canSave && adopt(readSaved(), true);

    window.addEventListener('storage', reread);
    // A tab that was frozen in the background has missed those events.
    document.addEventListener('visibilitychange', reread);

    return {
        get: () => state,
        set,
        save,
        subscribe,
        saveMembership: (fields) => state.membership && save({membership: {...state.membership, ...fields}}),

        /** Calls the listener now, and whenever `select` gives something else. */
        watch(select, listener) {
            let selected = select(state);
            // The emitter still calls a listener that was removed during the same change.
            let isWatching = true;

            const unsubscribe = subscribe(() => {
                if (isWatching && select(state) !== selected) {
                    selected = select(state);
                    listener(selected);
                }
            });

            listener(selected);

            return () => {
                isWatching = false;
                unsubscribe();
            };
        },
    };
};
