import {createHash, createHmac, randomBytes} from 'node:crypto';

// Crockford's base 32: no I, L, O or U, so a code survives being read aloud.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const randomToken = (bytes) => randomBytes(bytes).toString('base64url');

// Five bits a character, so the usual twelve carry 60.
const CODE_LENGTH = 12;

const asCode = (bytes) => Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');

export const randomCode = (length = CODE_LENGTH) => asCode(randomBytes(length));

// What follows from a secret that the caller holds can be given again to a repeated request, although only its hash is stored.
const derive = (secret, purpose) => createHmac('sha256', secret).update(purpose).digest();

export const derivedCode = (secret, purpose) => asCode(derive(secret, purpose).subarray(0, CODE_LENGTH));

export const derivedToken = (secret, purpose) => derive(secret, purpose).toString('base64url');
