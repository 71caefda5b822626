import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {LIMITS} from '../../rules/terms.js';
import {findRow, insertIfFree, updateRows} from '../database/queries.js';
import {admit, createUser} from './accounts.js';
import {transact} from './scope.js';

// Only this token lets the grant be withdrawn when the account is deleted. Failing to get it is no reason to refuse a sign-in.
const fetchRefreshToken = ({providers, log}, {clientId}, {provider, authorizationCode}) =>
    provider === 'apple' && authorizationCode
        ? providers.appleGrants?.exchange(clientId, authorizationCode).catch((err) => log.warn({err}, "Apple's authorization code could not be exchanged"))
        : undefined;

const findOrCreateUser = async (scope, {email, name, providerName}, displayName) => {
    if (!email) {
        throw problems.providerWithoutEmail({name: providerName});
    }

    const holder = await findRow(scope.trx, 'users', {email});

    // Anyone may have registered an unconfirmed address, and would keep a password to the merged account.
    if (holder && !holder.emailConfirmed) {
        throw problems.addressInUse();
    }

    return holder ?? createUser(scope, {email, emailConfirmed: 1, displayName: (displayName || name || email.split('@')[0]).slice(0, LIMITS.callsignLength)});
};

export const signInWithProvider = async (context, body) => {
    const claims = await context.providers.verify[body.provider](body);
    const refreshToken = await fetchRefreshToken(context, claims, body);
    const id = `${body.provider}:${claims.subject}`;

    return transact(context, async (scope) => {
        const {trx} = scope;

        // The client picks the nonce, so only this keeps a copied token from opening a second session.
        if (!(await insertIfFree(trx, 'usedIdentityTokens', {id: claims.tokenDigest, expiresAt: claims.expiresAt}))) {
            throw problems.invalidIdentityToken({name: claims.providerName});
        }

        const identity = await findRow(trx, 'identities', {id});
        const user = identity ? await findRow(trx, 'users', {id: identity.userId}) : await findOrCreateUser(scope, claims, body.displayName);

        await insertIfFree(trx, 'identities', {id, userId: user.id, provider: body.provider, clientId: claims.clientId});
        if (refreshToken) {
            await updateRows(trx, 'identities', {id}, {refreshToken, clientId: claims.clientId});
        }

        return admit(trx, context.clock, user, body.device);
    });
};
