// The faction's orders and the scanned ones as one list, with each order once.

// Where several tokens lead to one order, the first of these states counts. It is also the order of the list.
const STATES = ['current', 'notOpen', 'finished', 'calledOff', 'ended', 'revoked', 'unknown'];

const isFinished = ({status}) => status === 'verified' || status === 'released';

const stateOfMission = (mission, event) => {
    if (mission.calledOff) {
        return 'calledOff';
    }
    if (isFinished(mission)) {
        return 'finished';
    }

    return event?.state === 'ended' ? 'ended' : 'current';
};

// A short hash, so that noting what was read keeps no text that the player may lose the right to.
const fingerprintOf = ({title, briefing, dueAt, objectives}) => {
    const text = JSON.stringify([title, briefing, dueAt ?? null, objectives.map(({label, lat, lng, radiusM}) => [label, lat, lng, radiusM])]);

    return [...text].reduce((hash, letter) => (Math.imul(hash, 31) + letter.codePointAt(0)) | 0, 0);
};

const newsOf = ({state}, fingerprint, read) => {
    if (state !== 'current' || read === fingerprint) {
        return null;
    }

    return read === undefined ? 'new' : 'changed';
};

const byState = (one, other) => STATES.indexOf(one.state) - STATES.indexOf(other.state);

const isBeingChecked = ({status}) => Number(status === 'inVerification');

const byDueTime = (one, other) => (one.dueAt ?? 'never').localeCompare(other.dueAt ?? 'never', 'en');

const byUrgency = (one, other) => byState(one, other) || isBeingChecked(one) - isBeingChecked(other) || byDueTime(one, other) || other.number - one.number;

/**
 * Gives `{key, tokens, state, news, isOwn, readAt, fingerprint, ...order}` for each, the most pressing first.
 * `news` is 'new', 'changed' or null; `isOwn` marks those that came with the faction.
 */
export const listOrders = ({missions = {}, scanned, event, faction, syncedAt, readOrders}) => {
    const orders = new Map();

    for (const mission of Object.values(missions)) {
        orders.set(mission.id, {...mission, faction, state: stateOfMission(mission, event), isOwn: true, readAt: syncedAt, tokens: []});
    }

    // Release 0.1.0 stored neither a state nor an id.
    for (const {token, ...order} of scanned.map((held) => ({state: 'current', objectives: [], ...held})).sort(byState)) {
        const key = order.id ?? token;

        orders.set(key, orders.get(key) ?? {...order, tokens: []});
        orders.get(key).tokens.push(token);
    }

    const complete = ([key, order]) => {
        const fingerprint = fingerprintOf(order);

        return {...order, key, fingerprint, news: newsOf(order, fingerprint, readOrders[key])};
    };

    return [...orders].map(complete).sort(byUrgency);
};
