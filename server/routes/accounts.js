import {AccountDeletion, ForgottenPassword, PasswordReset, SignIn, SignUp} from '../../rules/schemas/accounts.js';
import {TypedCode} from '../../rules/schemas/codes.js';
import {languageOf} from '../http/errors.js';
import {perMinute, route} from '../http/route.js';
import {deleteAccount, listSoleEvents} from '../services/accountDeletion.js';
import {confirmAddress, requestReset, resendConfirmation, resetPassword} from '../services/accountRecovery.js';
import {getAccount, isEmailTaken, signInWithPassword, signOut, signUp} from '../services/accounts.js';
import {signInWithProvider} from '../services/providerSignIn.js';

export default async (app, {context}) => {
    const forAnyone = (options) => ({access: 'public', config: perMinute(context.settings.signUpsPerMinute, options)});
    // Only new accounts count, so that someone's refused tries do not use up the cap of everyone on their address.
    const forNewcomers = forAnyone({hook: 'preHandler', allowList: ({body}) => isEmailTaken(context, body.email)});

    app.post('/auth/sign-up', route('Create an account', {...forNewcomers, body: SignUp, status: 201}), (request) =>
        signUp(context, languageOf(request), request.body),
    );

    app.post('/auth/sign-in', route('Sign in by password, Apple or Google', {access: 'public', body: SignIn}), ({ip, body}) =>
        body.identityToken ? signInWithProvider(context, body) : signInWithPassword(context, ip, body),
    );

    app.post('/auth/sign-out', route('End this session', {status: 204}), ({actor}) => signOut(context, actor));

    app.post('/auth/confirm', route('Confirm the e-mail address', {body: TypedCode}), ({actor, body}) => confirmAddress(context, actor, body));

    app.post('/auth/confirm/resend', route('Mail another confirmation code', {status: 204}), ({actor}) => resendConfirmation(context, actor));

    app.post('/auth/forgot', route('Mail a code for resetting the password', {...forAnyone(), body: ForgottenPassword, status: 204}), (request) =>
        requestReset(context, {address: request.ip, language: languageOf(request)}, request.body),
    );

    app.post('/auth/reset', route('Set a new password with a mailed code, and sign in', {access: 'public', body: PasswordReset}), ({ip, body}) =>
        resetPassword(context, ip, body),
    );

    app.get('/me', route('The signed-in user'), ({actor}) => getAccount(context, actor));

    app.get('/me/sole-events', route('The events whose last game master the user is'), ({actor}) => listSoleEvents(context, actor));

    app.delete('/me', route('Delete the account', {body: AccountDeletion, status: 204}), ({actor, body}) => deleteAccount(context, actor, body));
};
