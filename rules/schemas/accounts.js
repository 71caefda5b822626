import * as v from 'valibot';
import {callsign, email, id, requiredText, text, typedCode} from './fields.js';

export const newPassword = v.pipe(v.string(), v.minLength(8), v.maxLength(200));

const password = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));

/** The mark that an earlier sign-in gave this device. */
const device = v.nullish(text(200));

export const SignUp = v.object({email, password: newPassword, displayName: callsign, device});

export const PasswordSignIn = v.object({email, password, device});

const ProviderSignIn = v.object({
    provider: v.picklist(['apple', 'google']),
    identityToken: requiredText(10000),
    nonce: v.nullish(requiredText(500)),
    authorizationCode: v.nullish(text(2000)),
    displayName: v.nullish(text(500)),
    device,
});

export const SignIn = v.variant('provider', [v.object({provider: v.optional(v.literal('email')), ...PasswordSignIn.entries}), ProviderSignIn]);

export const SignOut = v.object({thisDeviceOnly: v.optional(v.boolean(), false)});

export const ForgottenPassword = v.object({email, device});

export const PasswordReset = v.object({email, code: typedCode, password: newPassword, device});

export const NameChange = v.object({displayName: callsign});

export const AddressChange = v.object({email, password: v.optional(password)});

export const PasswordChange = v.object({password: v.optional(password), newPassword});

const eventDecision = v.object({eventId: id, handOverTo: v.nullish(id), delete: v.optional(v.boolean())});

/** What becomes of the events whose last game master the user is. `otherEvents` decides all that `events` does not name. */
export const SoleEventDecisions = v.object({
    events: v.optional(v.array(eventDecision), []),
    otherEvents: v.optional(v.picklist(['leave', 'delete'])),
});
