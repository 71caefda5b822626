import {chmod, copyFile, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {runCleanups} from '../cleanups.js';
import {openDatabase} from '../database/index.js';
import {countRows, findRow, updateRows} from '../database/queries.js';
import {claimDataFolder, sqliteFile} from '../database/sqlite.js';
import {createPhotoStore} from '../photoStore.js';
import {SetupError} from '../settings.js';
import {copyTable, PHOTO_FILES, sqliteBatches, tablesOf} from './tables.js';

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

        return {backup, photoIds: await backup.selectFrom(PHOTO_FILES).select('id').execute()};
    } catch (error) {
        await backup?.destroy();
        throw new SetupError(`${file} is not a backup that this version can read (${error.message}).`, {cause: error});
    }
};

/** Fills an empty database, of either engine, from a backup. All of it arrives or none. */
export const restore = async (settings, file, log) => {
    const scratch = await mkdtemp(join(tmpdir(), 'event-restore-'));
    const cleanups = [() => rm(scratch, {recursive: true, force: true})];

    try {
        const {backup, photoIds} = await openBackup(file, scratch, log);

        cleanups.push(() => backup.destroy());

        if (!settings.databaseUrl) {
            cleanups.push(claimDataFolder(settings.dataDir));
        }

        const db = await openDatabase(settings, log);
        const store = createPhotoStore(settings);

        cleanups.push(() => db.destroy());

        if ((await findRow(db, 'users', {})) || (await findRow(db, 'events', {}))) {
            throw new SetupError(
                'The database already holds data, which a restore never overwrites. Name an empty folder with --data, or an empty database in DATABASE_URL.',
            );
        }

        for (const {id} of photoIds) {
            await store.write(id, (await findRow(backup, PHOTO_FILES, {id})).bytes);
        }

        await db.transaction().execute(async (trx) => {
            for (const table of await tablesOf(backup)) {
                await copyTable(sqliteBatches(backup, table), trx, table);
            }
            // Anyone may have withdrawn their consent since the backup was made.
            await updateRows(trx, 'memberships', {}, {sharingSince: null});
        });

        return {events: await countRows(db, 'events', {}), accounts: await countRows(db, 'users', {}), photos: photoIds.length};
    } finally {
        await runCleanups(cleanups);
    }
};
