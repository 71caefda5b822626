// The order behind a mission's QR token, for anyone who holds the token.

import {timetableProblems} from '../../rules/problems/timetable.js';
import {isNotOpenYet} from '../../rules/timetable.js';
import {isScored} from '../../rules/workflow.js';
import {digestOf} from '../collections/feeds.js';
import {updateRows} from '../database/queries.js';
import {refuseCode} from './attempts.js';

const READABLE_STATES = ['current', 'finished'];

/** By token, its mission with what decides whether the token works. */
const loadByToken = async ({db}, tokens) => {
    const query = db
        .selectFrom('qrTokens')
        .innerJoin('missions', 'missions.id', 'qrTokens.missionId')
        .innerJoin('factions', 'factions.id', 'missions.factionId')
        .innerJoin('events', 'events.id', 'missions.eventId')
        .selectAll('missions')
        .select(['token', 'revoked', 'factions.name as factionName', 'color', 'events.state as eventState'])
        .where('token', 'in', tokens);

    return new Map((tokens.length > 0 ? await query.execute() : []).map((row) => [row.token, row]));
};

const stateOf = (row) => {
    if (!row) {
        return 'unknown';
    }
    if (row.revoked) {
        return 'revoked';
    }
    if (row.calledOffAt) {
        return 'calledOff';
    }
    if (row.eventState === 'ended') {
        return 'ended';
    }
    if (isNotOpenYet(row)) {
        return 'notOpen';
    }

    return isScored(row) ? 'finished' : 'current';
};

const orderOf = ({number, title, briefing, objectives, dueAt, factionName, color}) => ({
    number,
    title,
    briefing,
    objectives: JSON.parse(objectives).map(({label, lat, lng, radiusM}) => ({label, lat, lng, radiusM})),
    faction: {name: factionName, color},
    ...(dueAt && {dueAt}),
});

const countScan = ({db, log, crowdQueues}, token) =>
    crowdQueues.runGrouped(`redeem ${token}`, token, async (scans) => {
        try {
            await updateRows(db, 'qrTokens', {token}, (eb) => ({redeemedCount: eb('redeemedCount', '+', scans.length)}));
        } catch (err) {
            // A full disk must not stop players from reading their order.
            log.warn({err}, 'A redeemed token could not be counted');
        }
    });

export const redeemToken = async (context, address, {token}) => {
    const row = (await loadByToken(context, [token])).get(token);

    if (stateOf(row) === 'notOpen') {
        throw timetableProblems.notOpenYet();
    }
    if (!READABLE_STATES.includes(stateOf(row))) {
        throw refuseCode(context, address);
    }
    await countScan(context, token);

    return orderOf(row);
};

const describeHeld = (row, heldVersion) => {
    const state = stateOf(row);

    if (!READABLE_STATES.includes(state)) {
        return ['calledOff', 'ended'].includes(state) ? {state, id: row.id} : {state};
    }

    const order = orderOf(row);
    const version = digestOf(JSON.stringify(order));

    return {state, id: row.id, version, ...(version !== heldVersion && {order})};
};

/** How each order stands, with its text unless the caller holds that `version`. Only those marked `scanned` are counted. */
export const readHeldOrders = async (context, {orders: held}) => {
    const rows = await loadByToken(
        context,
        held.map(({token}) => token),
    );
    const orders = held.map(({token, version}) => describeHeld(rows.get(token), version));
    const scanned = held.filter((each, index) => each.scanned && orders[index].version).map(({token}) => token);

    await Promise.all([...new Set(scanned)].map((token) => countScan(context, token)));

    return {orders};
};
