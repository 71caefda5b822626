import {createHash, randomBytes} from 'node:crypto';

// Crockford's base 32: no I, L, O or U, so a code survives being read aloud.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const randomToken = (bytes) => randomBytes(bytes).toString('base64url');

/** Five random bits a character, so the usual twelve carry 60. */
export const randomCode = (length = 12) => Array.from(randomBytes(length), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
