import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {findRow, findRows, insertIfFree, lockRow} from '../database/queries.js';
import {attemptKey, rememberDevice} from './knownDevices.js';
import {mailConfirmation, wasConfirmationSent} from './mailCodes.js';
import {transact, transactAs} from './scope.js';
import {randomCode} from './secrets.js';
import {endSessions, startSession} from './sessions.js';
import {stopEvenIfUnstored} from './sharing.js';
import {MINUTE_MS} from './time.js';

const TAKEN_ADDRESSES_PER_MINUTE = 30;

export const describeUser = async (db, clock, {id, email, displayName, passwordHash, shortCode, emailConfirmed, createdAt}) => ({
    id,
    email,
    displayName,
    authProviders: [...(passwordHash ? ['email'] : []), ...(await findRows(db, 'identities', {userId: id}, 'provider')).map(({provider}) => provider)],
    shortCode,
    emailConfirmed: Boolean(emailConfirmed),
    confirmationSent: !emailConfirmed && (await wasConfirmationSent(db, clock, id)),
    createdAt,
});

export const getAccount = async ({db, clock}, {userId}) => describeUser(db, clock, await findRow(db, 'users', {id: userId}));

/** What a sign-in answers with. `device` is the mark that the request brought, if any. */
export const admit = async (trx, clock, user, device) => ({
    token: await startSession(trx, clock, {userId: user.id}),
    user: await describeUser(trx, clock, user),
    device: await rememberDevice(trx, clock, user.id, device),
});

export const createUser = async ({trx, now}, fields) => {
    const user = {id: randomUUID(), passwordHash: null, emailConfirmed: 0, shortCode: randomCode(6), createdAt: now, ...fields};

    if (!(await insertIfFree(trx, 'users', user))) {
        throw problems.emailTaken();
    }

    return user;
};

export const isEmailTaken = async ({db}, email) => Boolean(await findRow(db, 'users', {email}));

/** The refusal tells that an address has an account, so it is counted. The wait is short, since a whole field shares it. */
export const requireFreeAddress = async (context, address, email, refusal = problems.emailTaken) => {
    const taken = await isEmailTaken(context, email);

    context.attempts.probe(['takenAddress', address], {limit: TAKEN_ADDRESSES_PER_MINUTE, windowMs: MINUTE_MS, counts: taken});
    if (taken) {
        throw refusal();
    }
};

export const signUp = async (context, {address, language}, {email, password, displayName, device}) => {
    await requireFreeAddress(context, address, email);

    const passwordHash = await hash(password);
    const session = await transact(context, async (scope) => {
        const user = await createUser(scope, {email, displayName, passwordHash});

        return admit(scope.trx, context.clock, user, device);
    });
    const confirmationSent = await mailConfirmation(context, session.user, language);

    return {...session, user: {...session.user, confirmationSent}};
};

export const signInWithPassword = async (context, address, {email, password, device}) =>
    context.attempts.guess(await attemptKey(context, 'password', address, {email, device}), async () => {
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

            return admit(trx, context.clock, user, device);
        });
    });

/** Works on a full disk too, since it also takes a position off the map. */
export const signOut = (context, actor, {thisDeviceOnly}) => {
    const end = (scope) => endSessions(scope, actor.userId, {only: actor.sessionId, stopAllSharing: !thisDeviceOnly});
    const sharing = {userId: actor.userId, ...(thisDeviceOnly && {sharingSessionId: actor.sessionId})};

    return stopEvenIfUnstored(context, sharing, () => transactAs(context, actor, end));
};
