import {statfs} from 'node:fs/promises';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {LIMITS} from '../../rules/terms.js';
import {isDiskFullError} from '../http/errors.js';

// Anyone may ask, so the test write is not made for each of them.
const TEST_WRITE_EVERY_MS = 2000;

// PostgreSQL does not tell how much room it has. A new table of about 300 kB needs room that no old row can give.
const TEST_WRITE = sql`create unlogged table "testWrite" as select generate_series(1, 8000); drop table "testWrite"`;

const problemOf = (error) => (isDiskFullError(error) ? problems.storageFull() : problems.serverFault());

export const createHealth = ({db, settings}) => {
    const testWrites = new LRUCache({max: 1, ttl: TEST_WRITE_EVERY_MS, memoMethod: () => TEST_WRITE.execute(db)});

    const findProblem = async () => {
        await sql`select 1`.execute(db);
        if (settings.databaseUrl) {
            return testWrites.memo('latest').then(() => null);
        }

        const {bavail, bsize} = await statfs(settings.dataDir);

        return bavail * bsize < LIMITS.photoBytes ? problems.storageFull() : null;
    };

    /** `findProblem()` gives the Problem that keeps the server from storing writes, or null. */
    return {findProblem: () => findProblem().catch(problemOf)};
};
