// What a signed-in user changes about their own account.

import {hash, verify} from '@node-rs/argon2';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {deleteRows, findRow, updateRows} from '../database/queries.js';
import {describeUser, getAccount, requireFreeAddress} from './accounts.js';
import {countMail, mailConfirmation} from './mailCodes.js';
import {transactAs} from './scope.js';
import {endSessions} from './sessions.js';

export const changeName = (context, actor, {displayName}) =>
    transactAs(context, actor, async ({trx, user}) => {
        await updateRows(trx, 'users', {id: user.id}, {displayName});

        return describeUser(trx, context.clock, {...user, displayName});
    });

/** Gives the user, if this is their password. An account made through Apple or Google has none to ask for. */
const checkPassword = (context, actor, password) =>
    context.attempts.guess(['ownPassword', actor.sessionId], async () => {
        const user = await findRow(context.db, 'users', {id: actor.userId});

        if (user.passwordHash && !(await verify(user.passwordHash, password ?? ''))) {
            throw problems.wrongPassword();
        }

        return user;
    });

// A reset while the password was being checked must win.
const changeCheckedAccount = (context, actor, checked, work) =>
    transactAs(context, actor, (scope) => {
        if (scope.user.passwordHash !== checked.passwordHash) {
            throw problems.wrongPassword();
        }

        return work(scope);
    });

/** The new address holds at once, and is unconfirmed like that of a new account. */
export const changeAddress = async (context, actor, {email, password}) => {
    const user = await checkPassword(context, actor, password);

    if (email === user.email) {
        return getAccount(context, actor);
    }
    await requireFreeAddress(context, actor.address, email, problems.addressTaken);
    if (context.mailer) {
        countMail(context, ['confirmationMail', user.id]);
    }

    const changing = changeCheckedAccount(context, actor, user, async ({trx}) => {
        await updateRows(trx, 'users', {id: user.id}, {email, emailConfirmed: 0});
        await deleteRows(trx, 'mailCodes', {userId: user.id});
    });

    await changing.catch(async (error) => {
        // Someone may have taken the address in the same moment, which each database words differently.
        await requireFreeAddress(context, actor.address, email, problems.addressTaken);
        throw error;
    });
    await mailConfirmation(context, {...user, email}, actor.language);

    return getAccount(context, actor);
};

/** Signs out every other device. */
export const changePassword = async (context, actor, {password, newPassword}) => {
    const user = await checkPassword(context, actor, password);
    const passwordHash = await hash(newPassword);

    return changeCheckedAccount(context, actor, user, async (scope) => {
        await updateRows(scope.trx, 'users', {id: user.id}, {passwordHash});
        await deleteRows(scope.trx, 'mailCodes', {userId: user.id, purpose: 'reset'});
        await endSessions(scope, user.id, {except: actor.sessionId});

        return describeUser(scope.trx, context.clock, {...scope.user, passwordHash});
    });
};
