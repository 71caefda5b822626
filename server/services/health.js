import {statfs} from 'node:fs/promises';
import {sql} from 'kysely';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {LIMITS} from '../../rules/terms.js';
import {MINUTE_MS} from './time.js';

export const createHealth = ({db, clock, settings}) => {
    let refusedAt = -Infinity;

    const isDiskFull = async () => {
        // PostgreSQL does not tell how much room it has, so a write that it lately refused is the sign.
        if (settings.databaseUrl) {
            return clock.now() - refusedAt < MINUTE_MS;
        }

        const {bavail, bsize} = await statfs(settings.dataDir);

        return bavail * bsize < LIMITS.photoBytes;
    };

    return {
        noteFullDisk: () => (refusedAt = clock.now()),

        /** The Problem that keeps the server from storing writes, or null. */
        findProblem: async () => {
            try {
                await sql`select 1`.execute(db);

                return (await isDiskFull()) ? problems.storageFull() : null;
            } catch {
                return problems.serverFault();
            }
        },
    };
};
