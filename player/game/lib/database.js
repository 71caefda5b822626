import {openDB} from 'idb';

const TABLE = 'records';

/** For what is too large for localStorage: the event's content and the map. All of it can be fetched again, so storage that refuses is no error. */
export const openDatabase = () => {
    const open = async () => openDB('player', 1, {upgrade: (database) => database.createObjectStore(TABLE)});
    const opening = open();

    const run = (work) => opening.then(work).catch(() => undefined);

    return {
        read: (key) => run((database) => database.get(TABLE, key)),
        write: (key, value) => run((database) => database.put(TABLE, value, key)),
        remove: (key) => run((database) => database.delete(TABLE, key)),
        clear: () => run((database) => database.clear(TABLE)),
    };
};
