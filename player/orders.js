import {recall, remember} from './memory.js';
import {ask} from './server.js';

export const forgetOrder = (token) => remember({orders: recall().orders.filter((order) => order.token !== token)});

/** The order behind a token, fresh from the server and kept for offline reading. */
export const redeem = async (token) => {
    const order = {...(await ask('POST', '/player/redeem', {token})), token, readAt: Date.now()};

    remember({orders: [order, ...recall().orders.filter((other) => other.token !== token)]});

    return order;
};
