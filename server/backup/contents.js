// What a backup holds: every table and every kind of file, except for what is named here.
// The same rules run at the restore, so that they hold for the backups of earlier releases too.

import {ERASED_ON_CLOSING} from '../../rules/collections/helpCalls.js';
import {countRows} from '../database/queries.js';
import {describeTables} from '../database/schema.js';
import {createPhotoStore} from '../photoStore.js';
import {copyTables} from './tables.js';

/** Each kind of file that events keep outside their rows. The backup has it in `table`, with the columns `id` and `bytes`. */
export const FILE_KINDS = [
    {
        table: 'backupPhotoFiles',
        openStore: createPhotoStore,
        selectIds: (db) => db.selectFrom('photos').select('id').where('verificationId', 'is not', null),
    },
];

const LEFT_OUT = [
    // It may have been cleared since.
    'positions',
    // Built again on demand, which makes every app load afresh.
    ...['feeds', 'feedHeads', 'feedEntries', 'touchedRecords'],
    // Work of a node that will be gone.
    'mapBuilds',
    // Files travel by their stores.
    ...['photoFiles', ...FILE_KINDS.map(({table}) => table)],
];

const ADAPTATIONS = {
    // A session may have been ended since. Players keep theirs, having no password to sign in with.
    sessions: (rows) => rows.filter(({userId}) => userId === null),
    // It may have been used since, and would set the password once more.
    mailCodes: (rows) => rows.filter(({purpose}) => purpose !== 'reset'),
    // A call may have been closed since.
    helpCalls: (rows) => rows.map((row) => ({...row, ...ERASED_ON_CLOSING})),
    // Only a game master knows who was removed since, and which codes were revoked. The app asks them.
    events: (rows) => rows.map((row) => ({...row, restored: 1})),
    // Consent may have been withdrawn since.
    memberships: (rows) => rows.map((row) => ({...row, sharingSince: null})),
};

const adapt = (table, rows) => ADAPTATIONS[table]?.(rows) ?? rows;

/** Copies the rows that `read(table)` gives into `target`. `backup` is the SQLite side of the two, which tells the schema. */
export const copyContents = async ({backup, read, target, signal}) => {
    const tables = await describeTables(backup);

    await copyTables(
        tables.filter(({name}) => !LEFT_OUT.includes(name)),
        {read, target, adapt, signal},
    );
    // Triggers have noted each copied row.
    await target.deleteFrom('touchedRecords').execute();
};

export const countContents = async (backup) => ({
    events: await countRows(backup, 'events', {}),
    accounts: await countRows(backup, 'users', {}),
    photos: await countRows(backup, 'backupPhotoFiles', {}),
});
