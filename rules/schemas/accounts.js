import * as v from 'valibot';
import {callsign, email} from './fields.js';

export const newPassword = v.pipe(v.string(), v.minLength(8), v.maxLength(200));

export const SignUp = v.object({email, password: newPassword, displayName: callsign});

export const PasswordSignIn = v.object({email, password: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200))});
