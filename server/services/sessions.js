import {randomUUID} from 'node:crypto';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {findRow, findRows, insertRows, updateRows} from '../database/queries.js';
import {randomToken, sha256} from './secrets.js';
import {stopSharing} from './sharing.js';
import {DAY_MS, MINUTE_MS, timestamp} from './time.js';

export const SESSION_LIFE_MS = 30 * DAY_MS;

// Noting every use would make each read a synced write.
const NOTE_USE_AFTER_MS = 30 * MINUTE_MS;

/** Starts a session for `{userId}` or an anonymous player's `{membershipId}`, and gives its token. */
export const startSession = async (db, clock, holder, token = randomToken(32)) => {
    await insertRows(db, 'sessions', [{id: randomUUID(), tokenHash: sha256(token), ...holder, lastUsedAt: timestamp(clock)}]);

    return token;
};

export const findSession = async ({db, clock}, token) => {
    const session = typeof token === 'string' && (await findRow(db, 'sessions', {tokenHash: sha256(token)}));

    return session && session.lastUsedAt > timestamp(clock, -SESSION_LIFE_MS) ? session : null;
};

/** The actor behind a token: `{sessionId, userId, membershipId}`. An account has the user's id, an anonymous player the membership's. */
export const authenticate = async (context, token) => {
    const {db, clock, log} = context;
    const session = await findSession(context, token);

    if (!session) {
        throw problems.signInNeeded();
    }
    if (session.lastUsedAt < timestamp(clock, -NOTE_USE_AFTER_MS)) {
        // A full disk must not stop people from reading their orders.
        await updateRows(db, 'sessions', {id: session.id}, {lastUsedAt: timestamp(clock)}).catch((err) => log.warn({err}, 'A session could not be extended'));
    }

    return {sessionId: session.id, userId: session.userId, membershipId: session.membershipId};
};

/**
 * Ends the user's sessions: all, `only` one, or all `except` one.
 * Sharing goes on only where a session that remains switched it on, and nowhere with `stopAllSharing`.
 */
export const endSessions = async (scope, userId, {only, except, stopAllSharing = false} = {}) => {
    const {trx, publish} = scope;
    const ended = await trx
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .$if(Boolean(only), (query) => query.where('id', '=', only))
        .$if(Boolean(except), (query) => query.where('id', '!=', except))
        .returning('id')
        .execute();
    const mayShare = stopAllSharing ? [] : (await findRows(trx, 'sessions', {userId})).map(({id}) => id);

    publish({type: 'session', userId, sessionIds: ended.map(({id}) => id)});
    for (const membership of await findRows(trx, 'memberships', {userId}, 'eventId')) {
        if (membership.sharingSince !== null && !mayShare.includes(membership.sharingSessionId)) {
            await stopSharing(scope, membership);
        }
    }
};
