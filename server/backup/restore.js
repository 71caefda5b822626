import {chmod, copyFile, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {runCleanups} from '../cleanups.js';
import {openDatabase} from '../database/index.js';
import {findRow} from '../database/queries.js';
import {claimDataFolder, sqliteFile} from '../database/sqlite.js';
import {SetupError} from '../settings.js';
import {copyContents, countContents, FILE_KINDS} from './contents.js';
import {readSqlite} from './tables.js';

// A copy is opened, so that the backup of an earlier release goes through the migrations and itself stays as it is.
const openBackup = async (file, dataDir, log) => {
    let backup;

    try {
        await copyFile(file, sqliteFile(dataDir));
        await chmod(sqliteFile(dataDir), 0o600);
        backup = await openDatabase({dataDir}, log);

        if ((await sql`pragma quick_check`.execute(backup)).rows[0].quick_check !== 'ok') {
            throw new Error('it is damaged');
        }

        return {backup, counts: await countContents(backup)};
    } catch (error) {
        await backup?.destroy();
        throw new SetupError(`${file} is not a backup that this version can read (${error.message}).`, {cause: error});
    }
};

const restoreFiles = async (settings, backup, db, signal) => {
    const tableNames = (await backup.introspection.getTables()).map(({name}) => name);

    for (const {table, openStore} of FILE_KINDS.filter((kind) => tableNames.includes(kind.table))) {
        const store = openStore(settings, db);

        for (const {id} of await backup.selectFrom(table).select('id').execute()) {
            signal.throwIfAborted();
            await store.write(id, (await findRow(backup, table, {id})).bytes);
        }
    }
};

/** Fills an empty database, of either engine, from a backup. All of it arrives or none. */
export const restore = async (settings, file, {log, signal}) => {
    const scratch = await mkdtemp(join(tmpdir(), 'event-restore-'));
    const cleanups = [() => rm(scratch, {recursive: true, force: true})];

    try {
        const {backup, counts} = await openBackup(file, scratch, log);

        cleanups.push(() => backup.destroy());

        if (!settings.databaseUrl) {
            cleanups.push(claimDataFolder(settings.dataDir));
        }

        const db = await openDatabase(settings, log);

        cleanups.push(() => db.destroy());

        if ((await findRow(db, 'users', {})) || (await findRow(db, 'events', {}))) {
            throw new SetupError(
                'The database already holds data, which a restore never overwrites. Name an empty folder with --data, or an empty database in DATABASE_URL.',
            );
        }

        await restoreFiles(settings, backup, db, signal);
        await db.transaction().execute((trx) => copyContents({backup, read: (table) => readSqlite(backup, table), target: trx, signal}));

        return counts;
    } finally {
        await runCleanups(cleanups);
    }
};
