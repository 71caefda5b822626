import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {findRow, findRows, insertIfFree, lockRow} from '../database/queries.js';
import {mailCodeInBackground} from './mailCodes.js';
import {transact, transactAs} from './scope.js';
import {randomCode} from './secrets.js';
import {endSessions, startSession} from './sessions.js';

export const describeUser = async (db, {id, email, displayName, passwordHash, shortCode, emailConfirmed, createdAt}) => ({
    id,
    email,
    displayName,
    authProviders: [...(passwordHash ? ['email'] : []), ...(await findRows(db, 'identities', {userId: id}, 'provider')).map(({provider}) => provider)],
    shortCode,
    emailConfirmed: Boolean(emailConfirmed),
    createdAt,
});

/** What a sign-in answers with. */
export const admit = async (db, clock, user) => ({token: await startSession(db, clock, {userId: user.id}), user: await describeUser(db, user)});

export const createUser = async ({trx, now}, fields) => {
    const user = {id: randomUUID(), passwordHash: null, emailConfirmed: 0, shortCode: randomCode(6), createdAt: now, ...fields};

    if (!(await insertIfFree(trx, 'users', user))) {
        throw problems.emailTaken();
    }

    return user;
};

export const isEmailTaken = async ({db}, email) => Boolean(await findRow(db, 'users', {email}));

export const signUp = async (context, language, {email, password, displayName}) => {
    // Asked first, since these tries have no cap and must not cost a hash each.
    if (await isEmailTaken(context, email)) {
        throw problems.emailTaken();
    }

    const passwordHash = await hash(password);
    const session = await transact(context, async (scope) => admit(scope.trx, context.clock, await createUser(scope, {email, displayName, passwordHash})));

    if (context.mailer) {
        await mailCodeInBackground(context, session.user, 'confirm', language);
    }

    return session;
};

export const signInWithPassword = (context, address, {email, password}) =>
    context.attempts.guess(['password', email, address], async () => {
        const user = await findRow(context.db, 'users', {email});

        // An unknown address costs a hash too, so that the time taken tells nothing.
        if (!(user?.passwordHash ? await verify(user.passwordHash, password) : await hash(password).then(() => false))) {
            throw problems.wrongCredentials();
        }

        return transact(context, async ({trx}) => {
            // A reset while the hash was being checked must not be outlived by this session.
            if ((await lockRow(trx, 'users', user.id))?.passwordHash !== user.passwordHash) {
                throw problems.wrongCredentials();
            }

            return admit(trx, context.clock, user);
        });
    });

export const signOut = (context, actor) => transactAs(context, actor, (scope) => endSessions(scope, actor.userId, {id: actor.sessionId}));

export const getAccount = async ({db}, actor) => describeUser(db, await findRow(db, 'users', {id: actor.userId}));
