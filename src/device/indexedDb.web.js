import {openDB} from 'idb';

// How browsers report a connection that they have dropped. Safari does that to a tab in the background, and sends no event.
const LOST_CONNECTION = ['InvalidStateError', 'UnknownError', 'AbortError'];

/**
 * Gives `transact(mode, work)` for a database of one store. It settles with the result of `work(store)` once that is committed.
 * After a lost connection it opens another and runs `work` again. A full disk throws with the code ENOSPC.
 */
export const openStore = (databaseName, storeName, {durability = 'default'} = {}) => {
    let connection = null;

    const connect = () => (connection ??= openDB(databaseName, 1, {upgrade: (db) => db.createObjectStore(storeName)}));

    const attempt = async (mode, work) => {
        const used = connect();

        try {
            const transaction = (await used).transaction(storeName, mode, {durability});
            const [outcome, commit] = await Promise.allSettled([work(transaction.store), transaction.done]);
            const failure = [commit, outcome].find(({status}) => status === 'rejected');

            if (failure) {
                // The transaction knows the cause. Its requests only say that they were aborted.
                throw transaction.error ?? failure.reason;
            }

            return outcome.value;
        } catch (error) {
            if (connection === used) {
                connection = null;
                used.then((db) => db.close()).catch(() => {});
            }

            throw error.name === 'QuotaExceededError' ? Object.assign(new Error('The disk is full', {cause: error}), {code: 'ENOSPC'}) : error;
        }
    };

    return (mode, work) => attempt(mode, work).catch((error) => (LOST_CONNECTION.includes(error.name) ? attempt(mode, work) : Promise.reject(error)));
};
