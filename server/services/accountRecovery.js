// Confirming an address and resetting a password.

import {hash} from '@node-rs/argon2';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {findRow, lockRow, updateRows} from '../database/queries.js';
import {admit, describeUser} from './accounts.js';
import {draftCodeMail, mailCodeInBackground, trySending, useCode} from './mailCodes.js';
import {transact, transactAs} from './scope.js';
import {endSessions} from './sessions.js';

const MAILS_PER_WINDOW = 5;

const allowMail = ({mailer, attempts}, email, address) => {
    if (!mailer) {
        throw problems.mailNotConfigured();
    }
    attempts.count(['mail', email, address], MAILS_PER_WINDOW);
};

export const resendConfirmation = async (context, actor) => {
    const user = await findRow(context.db, 'users', {id: actor.userId});

    allowMail(context, user.email, actor.address);
    if (!user.emailConfirmed && !(await trySending(context, await draftCodeMail(context, user, 'confirm', actor.language)))) {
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

            return describeUser(scope.trx, {...scope.user, emailConfirmed: 1});
        }),
    );

export const requestReset = async (context, {address, language}, {email}) => {
    allowMail(context, email, address);

    const user = await findRow(context.db, 'users', {email});

    if (user) {
        await mailCodeInBackground(context, user, 'reset', language);
    }
};

/** Sets a password and signs the account out everywhere. */
export const setPassword = async (scope, user, password, fields) => {
    const changed = {passwordHash: await hash(password), ...fields};

    await updateRows(scope.trx, 'users', {id: user.id}, changed);
    await endSessions(scope, user.id);

    return {...user, ...changed};
};

export const resetPassword = (context, address, {email, code, password}) =>
    context.attempts.guess(['reset', email, address], () =>
        transact(context, async (scope) => {
            const found = await findRow(scope.trx, 'users', {email});
            const user = found && (await lockRow(scope.trx, 'users', found.id));

            await useCode(scope, user, 'reset', code);

            // The code came by mail, which also proves the address.
            return admit(scope.trx, context.clock, await setPassword(scope, user, password, {emailConfirmed: 1}));
        }),
    );
