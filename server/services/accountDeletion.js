import {OUT_OF_RANGE} from '../../rules/checks.js';
import {purgeDeletedRows} from '../database/index.js';
import {deleteRows, findRows, updateRows} from '../database/queries.js';
import {DELETED_USER} from './missionViews.js';
import {sweepPhotos} from './photos.js';
import {transactAs} from './scope.js';
import {endSessions} from './sessions.js';
import {leaveEvents} from './soleEvents.js';

const NO_PLACE = {lat: null, lng: null, accuracyM: null};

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

export const deleteAccount = async (context, actor, decisions) => {
    const {userId} = actor;
    const identities = await findRows(context.db, 'identities', {userId});

    await transactAs(context, actor, async (scope) => {
        const {trx} = scope;

        await leaveEvents(scope, decisions);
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
