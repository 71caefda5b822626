import {t} from './words.js';

const MOST_AT_ONCE = 100;
// Any other state is a reason not to take a code in.
const WORTH_KEEPING = ['current', 'finished', 'notOpen'];

/** The orders that were scanned, as `{token, state, id, version, readAt, ...order}`. Only the first reading of a token counts as a scan. */
export const createScannedOrders = ({store, api, clock}) => {
    const overRest = (data) => api.request({method: 'POST', url: '/player/orders', data, token: null});

    const merge = (held, {order, ...answer}) => ({...held, ...answer, ...order, readAt: clock.serverNow()});

    return {
        remove: (tokens) => store.save({orders: store.get().orders.filter(({token}) => !tokens.includes(token))}),

        async add(token) {
            const isHeld = () => store.get().orders.some((order) => order.token === token);

            if (isHeld()) {
                return;
            }

            const [answer] = (await overRest({orders: [{token, scanned: true}]})).orders;

            if (!WORTH_KEEPING.includes(answer.state)) {
                throw Object.assign(new Error(t(`order.explain.${answer.state}`)), {status: 404});
            }
            if (!isHeld()) {
                store.save({orders: [merge({token}, answer), ...store.get().orders]});
            }
        },

        /** `ask` carries the question, where there is a cheaper way than a request. */
        async refresh(ask = overRest) {
            const held = store.get().orders.map(({token, version}) => ({token, version}));

            for (let start = 0; start < held.length; start += MOST_AT_ONCE) {
                const asked = held.slice(start, start + MOST_AT_ONCE);
                const answers = new Map((await ask({orders: asked})).orders.map((answer, index) => [asked[index].token, answer]));

                store.save({orders: store.get().orders.map((order) => (answers.has(order.token) ? merge(order, answers.get(order.token)) : order))});
            }
        },
    };
};
