import {codeProblems} from '../../rules/problems/codes.js';
import {Problem} from '../../rules/problems/problem.js';
import {countRows, findRow, lockRow, updateRows} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {factionTarget} from './factions.js';
import {changeMember, enrol} from './members.js';
import {insertNew, readInEvent, transact, writeInEvent} from './scope.js';
import {derivedToken, randomCode, sha256} from './secrets.js';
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

const addJoinCode = ({trx, now, event}, factionId) =>
    insertNew(trx, 'joinCodes', {eventId: event.id, factionId, code: randomCode(), active: 1, createdAt: now});

/** A faction's active code, which is made if it has none. */
export const provideJoinCode = async (scope, factionId) =>
    ((await findRow(scope.trx, 'joinCodes', {factionId, active: 1})) ?? (await addJoinCode(scope, factionId))).code;

export const replaceJoinCode = async (context, actor, factionId) => {
    // The write answers with the id alone, so that the code is not stored with the idempotency key.
    const id = await writeInEvent(context, actor, factionTarget(factionId, {action: 'issueCodes'}), async (scope) => {
        await updateRows(scope.trx, 'joinCodes', {factionId: scope.record.id, active: 1}, {active: 0});

        return (await addJoinCode(scope, scope.record.id)).id;
    });
    const {record} = await readInEvent(context, actor, {table: 'joinCodes', id, kind: 'codes'});

    return (await loadJoinCodes(context.db, {id: record.id}))[0];
};

export const removeJoinedPlayers = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'joinCodes', id, kind: 'codes', action: 'manageMembers', afterEnd: true}, async ({trx, record, publish}) => {
        await trx.deleteFrom('memberships').where('joinCodeId', '=', record.id).execute();
        publish({type: 'bulk'});
    });

/** What a join code is for. It tells no more than joining with it would. */
export const lookUpJoinCode = async (context, address, {code}) => {
    const found = await context.db
        .selectFrom('joinCodes')
        .innerJoin('events', 'events.id', 'joinCodes.eventId')
        .innerJoin('factions', 'factions.id', 'joinCodes.factionId')
        .select(['events.id as eventId', 'events.name as eventName', 'factions.id', 'factions.name', 'factions.color'])
        .where((eb) => eb.and({code, active: 1}))
        .where('events.state', '!=', 'ended')
        .executeTakeFirst();

    if (!found) {
        throw refuseCode(context, address);
    }

    const {eventId, eventName, ...faction} = found;

    return {eventId, eventName, faction};
};

/** `{event, joinCode}` with the code's `joinedCount`, or null if the code lets nobody in. */
const lockJoinCode = async (trx, code) => {
    const seen = await findRow(trx, 'joinCodes', {code, active: 1});
    const event = seen && (await lockRow(trx, 'events', seen.eventId));

    if (!event || event.state === 'ended' || !(await findRow(trx, 'joinCodes', {code, active: 1}))) {
        return null;
    }

    return {event, joinCode: {...seen, joinedCount: await countRows(trx, 'memberships', {eventId: event.id, joinCodeId: seen.id})}};
};

const welcome = async ({trx, event}, token, {id, callsign, factionId}) => {
    const {name, color} = await findRow(trx, 'factions', {id: factionId});

    return {token, membershipId: id, eventId: event.id, eventName: event.name, callsign, faction: {name, color}};
};

const findPlayer = ({trx, event}, session) => session?.membershipId && findRow(trx, 'memberships', {id: session.membershipId, eventId: event.id});

/** A repeat changes nothing, so that it cannot undo what a game master did since the first try. Its code may have been replaced by now. */
const repeatJoin = async (trx, keyToken) => {
    const session = keyToken && (await findRow(trx, 'sessions', {tokenHash: sha256(keyToken)}));
    const player = session && (await findRow(trx, 'memberships', {id: session.membershipId}));
    const event = player && (await findRow(trx, 'events', {id: player.eventId}));

    return event && welcome({trx, event}, keyToken, player);
};

const addPlayer = async (scope, {clock, settings}, {token, keyToken, session, details}) => {
    const {trx, joinCode} = scope;
    const fields = {...details, role: 'player', factionId: joinCode.factionId};
    const known = await findPlayer(scope, session);
    const takesPlace = known?.joinCodeId !== joinCode.id;

    if (takesPlace && joinCode.joinedCount >= settings.playersPerJoinCode) {
        throw codeProblems.joinCodeFull({most: settings.playersPerJoinCode});
    }

    const {id} = known || (await enrol(scope, null, {...fields, joinCodeId: joinCode.id}));

    if (known) {
        await changeMember(scope, known, fields);
        await updateRows(trx, 'memberships', {id}, {joinCodeId: joinCode.id});
    }
    joinCode.joinedCount += Number(takesPlace);

    return welcome(scope, known ? token : await startSession(trx, clock, {membershipId: id}, keyToken), {id, ...fields});
};

// A refusal, such as a full event, comes before anything of that player is written, and so need not undo the others.
const keepRefusal = (error) => (error instanceof Problem ? error : Promise.reject(error));

/** Each player's answer or refusal, after one commit for all. With a wrong code, only a repeat gets one. */
const addPlayers = (context, code, players) =>
    transact(context, async (transaction) => {
        const found = await lockJoinCode(transaction.trx, code);
        const add = (player) => found && addPlayer({...transaction, ...found}, context, player).catch(keepRefusal);
        const outcomes = [];

        for (const player of players) {
            outcomes.push((await repeatJoin(transaction.trx, player.keyToken)) || (await add(player)));
        }

        return outcomes;
    });

/**
 * Makes an anonymous player. With the token of an earlier join to this event, it keeps that membership.
 * With an idempotency `key`, the player's token follows from key, code and callsign, and so a repeat finds its session.
 * A crowd queues here and not on the event's lock, where it would hold every database connection and stall all other requests.
 */
export const joinFaction = async (context, address, {code, token, key, ...details}) => {
    const keyToken = key && derivedToken(key, `join ${code} ${details.callsign}`);
    const player = {token, keyToken, details, session: await findSession(context, token)};
    const outcome = await context.crowdQueues.runGrouped(`join ${code}`, player, (players) => addPlayers(context, code, players));

    if (!outcome || outcome instanceof Problem) {
        throw outcome ?? refuseCode(context, address);
    }

    return outcome;
};
