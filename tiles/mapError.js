/** A fault in what was given to us, worded for the person who can fix it. */
export class MapError extends Error {
    name = 'MapError';
}
