import {
    AddressChange,
    ForgottenPassword,
    NameChange,
    PasswordChange,
    PasswordReset,
    SignIn,
    SignOut,
    SignUp,
    SoleEventDecisions,
} from '../../rules/schemas/accounts.js';
import {TypedCode} from '../../rules/schemas/codes.js';
import {languageOf} from '../http/errors.js';
import {perMinute, route} from '../http/route.js';
import {changeAddress, changeName, changePassword} from '../services/accountChanges.js';
import {deleteAccount} from '../services/accountDeletion.js';
import {confirmAddress, requestReset, resendConfirmation, resetPassword} from '../services/accountRecovery.js';
import {getAccount, isEmailTaken, signInWithPassword, signOut, signUp} from '../services/accounts.js';
import {isKnownDevice} from '../services/knownDevices.js';
import {signInWithProvider} from '../services/providerSignIn.js';
import {giveUpSoleEvents, listSoleEvents} from '../services/soleEvents.js';

const senderOf = (request) => ({address: request.ip, language: languageOf(request)});

export default async (app, {context}) => {
    const cappedUnless = (isExempt) => ({
        access: 'public',
        config: perMinute(context.settings.signUpsPerMinute, {hook: 'preHandler', allowList: ({body}) => isExempt(body)}),
    });
    // Taken addresses have a count of their own.
    const forNewcomers = cappedUnless(({email}) => isEmailTaken(context, email));
    const forOwners = cappedUnless((body) => isKnownDevice(context, body));

    app.post('/auth/sign-up', route('Create an account', {...forNewcomers, body: SignUp, status: 201}), (request) =>
        signUp(context, senderOf(request), request.body),
    );

    app.post('/auth/sign-in', route('Sign in by password, Apple or Google', {access: 'public', body: SignIn}), ({ip, body}) =>
        body.identityToken ? signInWithProvider(context, body) : signInWithPassword(context, ip, body),
    );

    app.post('/auth/sign-out', route('End this session', {body: SignOut, status: 204}), ({actor, body}) => signOut(context, actor, body));

    app.post('/auth/confirm', route('Confirm the e-mail address', {body: TypedCode}), ({actor, body}) => confirmAddress(context, actor, body));

    app.post('/auth/confirm/resend', route('Mail another confirmation code', {status: 204}), ({actor}) => resendConfirmation(context, actor));

    app.post('/auth/forgot', route('Mail a code for resetting the password', {...forOwners, body: ForgottenPassword, status: 204}), (request) =>
        requestReset(context, senderOf(request), request.body),
    );

    app.post('/auth/reset', route('Set a new password with a mailed code, and sign in', {access: 'public', body: PasswordReset}), ({ip, body}) =>
        resetPassword(context, ip, body),
    );

    app.get('/me', route('The signed-in user'), ({actor}) => getAccount(context, actor));

    app.patch('/me', route('Change the name', {body: NameChange}), ({actor, body}) => changeName(context, actor, body));

    app.put('/me/email', route('Change the e-mail address', {body: AddressChange}), ({actor, body}) => changeAddress(context, actor, body));

    app.put('/me/password', route('Change the password', {body: PasswordChange}), ({actor, body}) => changePassword(context, actor, body));

    app.get('/me/sole-events', route('The events whose last game master the user is'), ({actor}) => listSoleEvents(context, actor));

    app.delete('/me/sole-events', route('Hand over or delete those events, and keep the account', {body: SoleEventDecisions, status: 204}), ({actor, body}) =>
        giveUpSoleEvents(context, actor, body),
    );

    app.delete('/me', route('Delete the account', {body: SoleEventDecisions, status: 204}), ({actor, body}) => deleteAccount(context, actor, body));
};
