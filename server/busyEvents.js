// The events that a large write has to itself: see services/steps.js. Other writes wait for it outside any transaction,
// so they hold no lock and no connection that a help call needs.
//
//   blocksWrites(trx, eventId)  asked with the event's row locked
//   blocksReads(eventId)
//   whenFree(eventId)

import {setTimeout} from 'node:timers/promises';
import {takeLock, tryToShareLock} from './database/postgresLocks.js';

const ASK_AGAIN_MS = 100;

const lockOf = (eventId) => `large write ${eventId}`;

/** One process knows them all. `run(eventId, work)` is the large write. */
const inMemory = () => {
    const endings = new Map();

    const whenFree = async (eventId) => {
        while (endings.has(eventId)) {
            await endings.get(eventId);
        }
    };

    const run = async (eventId, work) => {
        if (endings.has(eventId)) {
            await whenFree(eventId);

            return run(eventId, work);
        }

        const running = work().finally(() => endings.delete(eventId));

        endings.set(
            eventId,
            running.catch(() => {}),
        );

        return running;
    };

    return {blocksWrites: async (_trx, eventId) => endings.has(eventId), blocksReads: (eventId) => endings.has(eventId), whenFree, run};
};

/** Every node sees the lock that `claim(trx, eventId)` takes for a transaction. Readers see nothing of it before the commit. */
const inPostgres = (db) => {
    const waits = new Map();
    const blocksWrites = async (trx, eventId) => !(await tryToShareLock(trx, lockOf(eventId)));

    const askUntilFree = async (eventId) => {
        do {
            await setTimeout(ASK_AGAIN_MS);
        } while (await blocksWrites(db, eventId));
    };

    const whenFree = (eventId) => {
        if (!waits.has(eventId)) {
            waits.set(
                eventId,
                askUntilFree(eventId).finally(() => waits.delete(eventId)),
            );
        }

        return waits.get(eventId);
    };

    return {blocksWrites, blocksReads: () => false, whenFree, claim: (trx, eventId) => takeLock(trx, lockOf(eventId))};
};

export const createBusyEvents = (db, {databaseUrl}) => (databaseUrl ? inPostgres(db) : inMemory());
