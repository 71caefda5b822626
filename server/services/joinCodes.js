import {findRow, lockRow, updateRows} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {factionTarget} from './factions.js';
import {changeMember, enrol} from './members.js';
import {insertNew, readInEvent, transact, writeInEvent} from './scope.js';
import {randomCode} from './secrets.js';
import {findSession, startSession} from './sessions.js';

export const listJoinCodes = async (context, actor, factionId) => {
    const {record} = await readInEvent(context, actor, factionTarget(factionId, {kind: 'codes'}));
    const codes = await context.db
        .selectFrom('joinCodes')
        .select(['id', 'code', 'active', 'createdAt'])
        .select((eb) => eb.selectFrom('memberships').select(eb.fn.countAll().as('count')).whereRef('joinCodeId', '=', 'joinCodes.id').as('joinedCount'))
        .where('factionId', '=', record.id)
        .orderBy('active', 'desc')
        .orderBy('createdAt', 'desc')
        .execute();

    return codes.map((code) => ({...code, active: Boolean(code.active)}));
};

export const replaceJoinCode = (context, actor, factionId) =>
    writeInEvent(context, actor, factionTarget(factionId, {action: 'issueCodes', secret: true}), async ({trx, now, event, record}) => {
        await updateRows(trx, 'joinCodes', {factionId: record.id, active: 1}, {active: 0});

        const {id, code} = await insertNew(trx, 'joinCodes', {eventId: event.id, factionId: record.id, code: randomCode(), active: 1, createdAt: now});

        return {id, code, active: true, createdAt: now, joinedCount: 0};
    });

export const removeJoinedPlayers = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'joinCodes', id, kind: 'codes', action: 'manageMembers', afterEnd: true}, async ({trx, record, publish}) => {
        const removed = await trx.deleteFrom('memberships').where('joinCodeId', '=', record.id).returning('factionId').execute();

        publish({type: 'bulk', factionIds: [...new Set(removed.map(({factionId}) => factionId))]});
    });

const lockJoinCode = async (trx, code) => {
    const seen = await findRow(trx, 'joinCodes', {code, active: 1});
    const event = seen && (await lockRow(trx, 'events', seen.eventId));

    return event && event.state !== 'ended' && (await findRow(trx, 'joinCodes', {code, active: 1})) ? {event, joinCode: seen} : null;
};

const join = async (context, address, {code, token, ...details}) => {
    const session = await findSession(context, token);

    return transact(context, async (transaction) => {
        const {trx} = transaction;
        const found = await lockJoinCode(trx, code);

        if (!found) {
            throw refuseCode(context, address);
        }

        const {event, joinCode} = found;
        const scope = {...transaction, event};
        const fields = {...details, role: 'player', factionId: joinCode.factionId};
        const known = session?.membershipId && (await findRow(trx, 'memberships', {id: session.membershipId, eventId: event.id}));
        const {name, color} = await findRow(trx, 'factions', {id: joinCode.factionId});
        const welcome = {eventId: event.id, eventName: event.name, callsign: details.callsign, faction: {name, color}};

        if (known) {
            await changeMember(scope, known, fields);
            await updateRows(trx, 'memberships', {id: known.id}, {joinCodeId: joinCode.id});

            return {token, membershipId: known.id, ...welcome};
        }

        const {id: membershipId} = await enrol(scope, null, {...fields, joinCodeId: joinCode.id});

        return {token: await startSession(trx, context.clock, {membershipId}), membershipId, ...welcome};
    });
};

/**
 * Makes an anonymous player. With the token of an earlier join to this event, it keeps that membership.
 * A crowd queues here and not on the event's lock, where it would hold every database connection and stall all other requests.
 */
export const joinFaction = (context, address, fields) => context.crowdTurns.take(fields.code, () => join(context, address, fields));
