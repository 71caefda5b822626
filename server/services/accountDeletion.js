import {OUT_OF_RANGE} from '../../rules/checks.js';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {purgeDeletedRows} from '../database/index.js';
import {countRows, deleteRows, findRow, findRows, lockRow, updateRows} from '../database/queries.js';
import {eraseEvent} from './events.js';
import {changeMember, expel} from './members.js';
import {DELETED_USER} from './missionViews.js';
import {sweepPhotos} from './photos.js';
import {transactAs} from './scope.js';
import {endSessions} from './sessions.js';

const NO_PLACE = {lat: null, lng: null, accuracyM: null};

const isSoleGameMaster = async (db, {eventId, role}) => role === 'gameMaster' && (await countRows(db, 'memberships', {eventId, role})) === 1;

/** The events that need a decision before the account can go, each with the members who could take it over. */
export const listSoleEvents = async ({db}, {userId}) => {
    const led = db.selectFrom('memberships').select('eventId').where('role', '=', 'gameMaster');
    const sole = led
        .where('eventId', 'in', led.where('userId', '=', userId))
        .groupBy('eventId')
        .having(db.fn.countAll(), '=', 1);
    const events = await db.selectFrom('events').select(['id', 'name']).where('id', 'in', sole).orderBy('startsAt').execute();
    const others = await db.selectFrom('memberships').selectAll().where('eventId', 'in', sole).where('userId', '!=', userId).orderBy('callsign').execute();

    return events.map((event) => ({
        ...event,
        candidates: others.filter(({eventId}) => eventId === event.id).map(({id, callsign, role}) => ({id, callsign, role})),
    }));
};

const leaveEvent = async (scope, membership, decision) => {
    const {trx, event} = scope;

    if (await isSoleGameMaster(trx, membership)) {
        if (decision?.delete && !decision.handOverTo) {
            return eraseEvent(scope, event.id);
        }

        const heir = decision?.handOverTo && (await findRow(trx, 'memberships', {id: decision.handOverTo, eventId: event.id}));

        if (!heir?.userId || heir.id === membership.id) {
            throw problems.soleGameMaster(event);
        }
        await changeMember(scope, heir, {role: 'gameMaster'});
    }

    return expel(scope, membership);
};

const anonymiseAnswer = (answer, userId) =>
    JSON.stringify(JSON.parse(answer), (_key, value) => {
        if (value?.byUserId === userId) {
            return {...value, byUserId: null, byName: DELETED_USER, ...('note' in value && {note: '', remark: null})};
        }
        if (value?.userId === userId) {
            return {...value, userId: null, email: undefined, callsign: DELETED_USER, hasAccount: false};
        }

        return value === userId ? null : value;
    });

/** Answers that are kept for other people's retries name the user too. Their keys must stay, or a retry would write twice. */
const anonymiseStoredAnswers = async (trx, userId) => {
    const rows = await trx.selectFrom('idempotencyKeys').selectAll().where('userId', '!=', userId).where('answer', 'like', `%${userId}%`).execute();

    for (const row of rows) {
        await updateRows(trx, 'idempotencyKeys', {userId: row.userId, key: row.key}, {answer: anonymiseAnswer(row.answer, userId)});
    }
};

const anonymiseHistory = async ({trx, publish}, userId) => {
    const touched = await trx
        .selectFrom('missions')
        .select(['eventId', 'factionId', 'status'])
        .distinct()
        .where(
            'id',
            'in',
            trx
                .selectFrom('missionLog')
                .select('missionId')
                .where('byUserId', '=', userId)
                .union(trx.selectFrom('verifications').select('missionId').where('userId', '=', userId)),
        )
        .execute();

    await updateRows(trx, 'missionLog', {byUserId: userId}, {byName: null});
    await updateRows(trx, 'verifications', {userId}, {byName: null, remark: null, ...NO_PLACE});
    await trx.updateTable('verifications').set({note: ''}).where('userId', '=', userId).where('note', '!=', OUT_OF_RANGE).execute();
    await anonymiseStoredAnswers(trx, userId);
    for (const eventId of new Set(touched.map((mission) => mission.eventId))) {
        const offered = touched.filter((mission) => mission.eventId === eventId && mission.status !== 'planned');

        publish({type: 'bulk', eventId, factionIds: [...new Set(offered.map(({factionId}) => factionId))]});
    }
};

export const deleteAccount = async (context, actor, {events: decisions}) => {
    const {userId} = actor;
    const identities = await findRows(context.db, 'identities', {userId});

    await transactAs(context, actor, async (scope) => {
        const {trx} = scope;

        // In the order of their ids, so that two deletions cannot each hold an event that the other waits for.
        for (const {id, eventId} of await findRows(trx, 'memberships', {userId}, 'eventId')) {
            const event = await lockRow(trx, 'events', eventId);
            const membership = await findRow(trx, 'memberships', {id});

            if (membership) {
                await leaveEvent(
                    {...scope, event},
                    membership,
                    decisions.find((decision) => decision.eventId === eventId),
                );
            }
        }
        await endSessions(scope, userId);
        await anonymiseHistory(scope, userId);
        await deleteRows(trx, 'users', {id: userId});
    });

    // The account is gone, whatever comes of these. Photos that remain go with the next sweep.
    const cleanups = identities
        .filter(({refreshToken}) => refreshToken)
        .map(({clientId, refreshToken}) => context.providers.appleGrants?.revoke(clientId, refreshToken));

    for (const {status, reason} of await Promise.allSettled([...cleanups, sweepPhotos(context), purgeDeletedRows(context)])) {
        if (status === 'rejected') {
            context.log.warn({err: reason}, 'A step after deleting an account failed');
        }
    }
};
