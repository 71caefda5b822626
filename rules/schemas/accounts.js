import * as v from 'valibot';
import {callsign, email, id, requiredText, text, typedCode} from './fields.js';

export const newPassword = v.pipe(v.string(), v.minLength(8), v.maxLength(200));

export const SignUp = v.object({email, password: newPassword, displayName: callsign});

export const PasswordSignIn = v.object({email, password: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200))});

const ProviderSignIn = v.object({
    provider: v.picklist(['apple', 'google']),
    identityToken: requiredText(10000),
    nonce: v.nullish(requiredText(500)),
    authorizationCode: v.nullish(text(2000)),
    displayName: v.nullish(text(500)),
});

export const SignIn = v.variant('provider', [v.object({provider: v.optional(v.literal('email')), ...PasswordSignIn.entries}), ProviderSignIn]);

export const ForgottenPassword = v.object({email});

export const PasswordReset = v.object({email, code: typedCode, password: newPassword});

export const AccountDeletion = v.object({events: v.optional(v.array(v.object({eventId: id, handOverTo: v.nullish(id), delete: v.optional(v.boolean())})), [])});
