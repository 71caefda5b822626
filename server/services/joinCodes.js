import {Problem} from '../../rules/problems/problem.js';
import {findRow, lockRow, updateRows} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {factionTarget} from './factions.js';
import {changeMember, enrol} from './members.js';
import {insertNew, readInEvent, transact, writeInEvent} from './scope.js';
import {randomCode} from './secrets.js';
import {findSession, startSession} from './sessions.js';

const loadJoinCodes = async (db, where) => {
    const codes = await db
        .selectFrom('joinCodes')
        .select(['id', 'code', 'active', 'createdAt'])
        .select((eb) => eb.selectFrom('memberships').select(eb.fn.countAll().as('count')).whereRef('joinCodeId', '=', 'joinCodes.id').as('joinedCount'))
        .where((eb) => eb.and(where))
        .orderBy('active', 'desc')
        .orderBy('createdAt', 'desc')
        .execute();

    return codes.map((code) => ({...code, active: Boolean(code.active)}));
};

export const listJoinCodes = async (context, actor, factionId) =>
    loadJoinCodes(context.db, {factionId: (await readInEvent(context, actor, factionTarget(factionId, {kind: 'codes'}))).record.id});

export const replaceJoinCode = async (context, actor, factionId) => {
    // The write answers with the id alone, so that the code is not stored with the idempotency key.
    const id = await writeInEvent(context, actor, factionTarget(factionId, {action: 'issueCodes'}), async ({trx, now, event, record}) => {
        await updateRows(trx, 'joinCodes', {factionId: record.id, active: 1}, {active: 0});

        return (await insertNew(trx, 'joinCodes', {eventId: event.id, factionId: record.id, code: randomCode(), active: 1, createdAt: now})).id;
    });
    const {record} = await readInEvent(context, actor, {table: 'joinCodes', id, kind: 'codes'});

    return (await loadJoinCodes(context.db, {id: record.id}))[0];
};

export const removeJoinedPlayers = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'joinCodes', id, kind: 'codes', action: 'manageMembers', afterEnd: true}, async ({trx, record, publish}) => {
        await trx.deleteFrom('memberships').where('joinCodeId', '=', record.id).execute();
        publish({type: 'bulk'});
    });

const lockJoinCode = async (trx, code) => {
    const seen = await findRow(trx, 'joinCodes', {code, active: 1});
    const event = seen && (await lockRow(trx, 'events', seen.eventId));

    return event && event.state !== 'ended' && (await findRow(trx, 'joinCodes', {code, active: 1})) ? {event, joinCode: seen} : null;
};

const admitPlayer = async (scope, clock, {token, session, details}) => {
    const {trx, event, joinCode, faction} = scope;
    const fields = {...details, role: 'player', factionId: faction.id};
    const known = session?.membershipId && (await findRow(trx, 'memberships', {id: session.membershipId, eventId: event.id}));
    const welcome = {eventId: event.id, eventName: event.name, callsign: details.callsign, faction: {name: faction.name, color: faction.color}};

    if (known) {
        await changeMember(scope, known, fields);
        await updateRows(trx, 'memberships', {id: known.id}, {joinCodeId: joinCode.id});

        return {token, membershipId: known.id, ...welcome};
    }

    const {id: membershipId} = await enrol(scope, null, {...fields, joinCodeId: joinCode.id});

    return {token: await startSession(trx, clock, {membershipId}), membershipId, ...welcome};
};

// A refusal, such as a full event, comes before anything of that player is written, and so need not undo the others.
const keepRefusal = (error) => (error instanceof Problem ? error : Promise.reject(error));

/** Each player's answer or refusal, after one commit for all. Nothing if the code is wrong. */
const admitPlayers = (context, code, players) =>
    transact(context, async (transaction) => {
        const found = await lockJoinCode(transaction.trx, code);
        const outcomes = [];

        if (found) {
            const scope = {...transaction, ...found, faction: await findRow(transaction.trx, 'factions', {id: found.joinCode.factionId})};

            for (const player of players) {
                outcomes.push(await admitPlayer(scope, context.clock, player).catch(keepRefusal));
            }
        }

        return outcomes;
    });

/**
 * Makes an anonymous player. With the token of an earlier join to this event, it keeps that membership.
 * A crowd queues here and not on the event's lock, where it would hold every database connection and stall all other requests.
 */
export const joinFaction = async (context, address, {code, token, ...details}) => {
    const player = {token, details, session: await findSession(context, token)};
    const outcome = await context.crowdQueues.runGrouped(`join ${code}`, player, (players) => admitPlayers(context, code, players));

    if (!outcome || outcome instanceof Problem) {
        throw outcome ?? refuseCode(context, address);
    }

    return outcome;
};
