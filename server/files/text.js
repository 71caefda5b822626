import {decode} from 'iconv-lite';
import {notText} from '../../rules/problems/uploads.js';

/** Refuses bytes that do not fit the encoding, since a guess would garble names without a word. */
export const decodeText = (bytes, encoding = 'utf-8') => {
    try {
        return decode(bytes, encoding, {fatal: true});
    } catch {
        throw notText({encoding});
    }
};
