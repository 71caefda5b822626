// Room in the data folder that is kept for the writes that a full disk must not refuse:
// switching sharing off, help calls, and a cease-fire with its roll call.

import {randomBytes} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import pLimit from 'p-limit';
import {purgeDeletedRows} from './index.js';

// More than SQLite's log, which has to fit into the database file before its room comes back.
const RESERVE_BYTES = 5 * 2 ** 20;

export const createDiskReserve = (context) => {
    const file = join(context.settings.dataDir, 'reserve');
    const queue = pLimit(1);

    // Random, since some file systems give zeros no room. On a full disk it takes what there is.
    const fill = () => context.settings.databaseUrl || writeFile(file, randomBytes(RESERVE_BYTES)).catch(() => {});

    const writeIntoReserve = async (write) => {
        await rm(file, {force: true});
        try {
            return await write();
        } finally {
            await purgeDeletedRows(context).catch(() => {});
            await fill();
        }
    };

    return {
        fill,
        /** Runs the write, and again in the reserve's room if the disk is full. */
        spendOn: (write) => write().catch((error) => (error.code === 'SQLITE_FULL' ? queue(writeIntoReserve, write) : Promise.reject(error))),
    };
};
