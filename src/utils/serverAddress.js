import * as v from 'valibot';
import {says} from '../../rules/validation';

// Not parsed with URL, which React Native implements only in part.
const ADDRESS = /^(https?:\/\/(?:[a-z0-9.-]+|\[[0-9a-f:.]+\])(?::\d{1,5})?)((?:\/[\w.~%-]+)*)$/i;

// Organisers hand out the player page's address, so that is the one that people have at hand.
const PAGE_ON_THE_SERVER = /(?:\/play|\/api\/v1)?\/*(?:[?#].*)?$/i;

/** One spelling for each server, since its data and its token are kept under it. HTTPS unless the user typed otherwise. */
export const serverAddress = v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(2000),
    v.transform((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(PAGE_ON_THE_SERVER, '')),
    v.regex(ADDRESS, says({en: 'must look like https://events.example.org', de: 'muss wie https://events.example.org aussehen'})),
    v.transform((address) => address.replace(ADDRESS, (_whole, origin, folder) => origin.toLowerCase() + folder)),
);
