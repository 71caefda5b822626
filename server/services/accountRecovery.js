// Confirming an address and resetting a password.

import {hash} from '@node-rs/argon2';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {findRow, lockRow, updateRows} from '../database/queries.js';
import {admit, describeUser} from './accounts.js';
import {attemptKey} from './knownDevices.js';
import {countMail, isMailServerUp, mailCode, mailConfirmation, useCode} from './mailCodes.js';
import {transact, transactAs} from './scope.js';
import {endSessions} from './sessions.js';

const allowMail = (context, keyParts) => {
    if (!context.mailer) {
        throw problems.mailNotConfigured();
    }
    countMail(context, keyParts);
};

export const resendConfirmation = async (context, actor) => {
    const user = await findRow(context.db, 'users', {id: actor.userId});

    allowMail(context, ['confirmationMail', user.id]);
    if (!user.emailConfirmed && !(await mailConfirmation(context, user, actor.language))) {
        throw problems.mailFailed();
    }
};

export const confirmAddress = (context, actor, {code}) =>
    context.attempts.guess(['confirm', actor.userId, actor.address], () =>
        transactAs(context, actor, async (scope) => {
            if (!scope.user.emailConfirmed) {
                await useCode(scope, scope.user, 'confirm', code);
                await updateRows(scope.trx, 'users', {id: actor.userId}, {emailConfirmed: 1});
            }

            return describeUser(scope.trx, context.clock, {...scope.user, emailConfirmed: 1});
        }),
    );

/** Answers the same, and as fast, whether or not the address has an account. So it checks the mail server, and does not wait for the mail. */
export const requestReset = async (context, {address, language}, body) => {
    allowMail(context, await attemptKey(context, 'resetMail', address, body));
    if (!(await isMailServerUp(context))) {
        throw problems.mailFailed();
    }

    const user = await findRow(context.db, 'users', {email: body.email});

    if (user) {
        mailCode(context, user, 'reset', language);
    }
};

/** Sets a password and signs the account out everywhere. */
export const setPassword = async (scope, user, password, fields) => {
    const changed = {passwordHash: await hash(password), ...fields};

    await updateRows(scope.trx, 'users', {id: user.id}, changed);
    await endSessions(scope, user.id);

    return {...user, ...changed};
};

export const resetPassword = async (context, address, {email, code, password, device}) =>
    context.attempts.guess(await attemptKey(context, 'reset', address, {email, device}), () =>
        transact(context, async (scope) => {
            const found = await findRow(scope.trx, 'users', {email});
            const user = found && (await lockRow(scope.trx, 'users', found.id));

            await useCode(scope, user, 'reset', code);

            // The code came by mail, which also proves the address.
            return admit(scope.trx, context.clock, await setPassword(scope, user, password, {emailConfirmed: 1}), device);
        }),
    );
