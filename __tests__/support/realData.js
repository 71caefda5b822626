import {join} from 'node:path';

/** A real 2 × 2 km field: Pal, in Andorra. */
export const PAL = [1.4751, 42.5305, 1.4995, 42.5485];

export const realFile = (path) => {
    if (!process.env.REAL_DATA) {
        throw new Error('This needs the folder of real map data. Name it in REAL_DATA.');
    }

    return join(process.env.REAL_DATA, path);
};
