import {COLLECTIONS} from '../../rules/collections/index.js';
import {purgeDeletedRows} from '../database/index.js';
import {deleteRows, findRows, updateRows} from '../database/queries.js';
import {DELETED_USER} from './missionViews.js';
import {sweepPhotos} from './photos.js';
import {transactAs} from './scope.js';
import {endSessions} from './sessions.js';
import {leaveEvents} from './soleEvents.js';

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
    const rows = await trx.selectFrom('idempotencyKeys').selectAll().where('answer', 'like', `%${userId}%`).execute();

    for (const row of rows.filter((each) => each.userId !== userId)) {
        const holder = row.userId ? {userId: row.userId} : {membershipId: row.membershipId};

        await updateRows(trx, 'idempotencyKeys', {...holder, key: row.key}, {answer: anonymiseAnswer(row.answer, userId)});
    }
};

/** Erases what each collection declares as `personal`. The ids that name the account go with it, by their foreign keys. */
const anonymiseHistory = async ({trx}, userId) => {
    for (const collection of COLLECTIONS) {
        for (const {table = collection.table, key, erase, unless} of collection.personal ?? []) {
            const update = trx.updateTable(table).set(erase).where(key, '=', userId);

            await (unless ? update.where((eb) => eb.not(eb.and(unless))) : update).execute();
        }
    }
    await anonymiseStoredAnswers(trx, userId);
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
