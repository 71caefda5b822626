import {sql} from 'kysely';

/** Waits for the lock of this name, which the transaction then has to itself. */
export const takeLock = (trx, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);

/** Keeps `takeLock` waiting until the transaction ends. False if that has the lock already, or waits for it. */
export const tryToShareLock = async (trx, name) =>
    (await sql`select pg_try_advisory_xact_lock_shared(hashtextextended(${name}, 0)) as shared`.execute(trx)).rows[0].shared;
