import {existsSync} from 'node:fs';
import {chmod, mkdtemp, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Kysely, sql} from 'kysely';
import {dialectFor, openDatabase} from '../database/index.js';
import {sqliteFile} from '../database/sqlite.js';
import {SetupError} from '../settings.js';
import {copyContents, countContents, FILE_KINDS} from './contents.js';
import {readPostgres, readSqlite, schemaVersionOf} from './tables.js';

// Opened without migrating, since an older server may be running on it.
const openSource = async ({databaseUrl, dataDir}, log) => {
    if (!databaseUrl && !existsSync(sqliteFile(dataDir))) {
        throw new SetupError(`There is no database in ${dataDir}. Name the server's folder with --data.`);
    }

    return new Kysely({dialect: await dialectFor({databaseUrl, dataDir}, log)});
};

const copySnapshot = async (source, copy, {onPostgres, signal}) => {
    const version = await schemaVersionOf(source).catch((error) =>
        Promise.reject(new SetupError(`The database could not be read: ${error.message || error.code}`)),
    );

    if (version !== (await schemaVersionOf(copy))) {
        throw new SetupError('The database belongs to another version of the server. Make the backup with that version.');
    }

    // SQLite's transactions see one moment anyway.
    const transaction = onPostgres ? source.transaction().setIsolationLevel('repeatable read') : source.transaction();
    const read = onPostgres ? readPostgres : readSqlite;

    await transaction.execute((trx) => copyContents({backup: copy, read: (table) => read(trx, table), target: copy, signal}));
};

/** Gives the number of files that their stores lack. */
const copyFiles = async (settings, source, copy, signal) => {
    let missing = 0;

    for (const {table, openStore, selectIds} of FILE_KINDS) {
        const store = openStore(settings, source);

        await sql`create table ${sql.table(table)} (id text primary key, bytes blob not null)`.execute(copy);
        for (const {id} of await selectIds(copy).execute()) {
            const bytes = await store.read(id);

            signal.throwIfAborted();
            if (bytes) {
                await copy.insertInto(table).values({id, bytes}).execute();
            } else {
                missing += 1;
            }
        }
    }

    return missing;
};

/** Writes the database at one moment, and its photos, into one SQLite file. The file appears only once it is whole. */
export const backUp = async (settings, file, {log, signal}) => {
    if (existsSync(file)) {
        throw new SetupError(`${file} exists already. Choose another name with --out.`);
    }

    const source = await openSource(settings, log);
    const dataDir = await mkdtemp(join(dirname(file), '.backup-')).catch((error) =>
        Promise.reject(new SetupError(`${file} cannot be written: ${error.code}.`)),
    );
    let copy;

    try {
        copy = await openDatabase({dataDir}, log);
        await sql`pragma journal_mode = memory`.execute(copy);
        // Each page is synced as it is written. One large sync at the end would hold up the running server's own.
        await sql`pragma synchronous = full`.execute(copy);
        await copySnapshot(source, copy, {onPostgres: Boolean(settings.databaseUrl), signal});

        const missingFiles = await copyFiles(settings, source, copy, signal);
        const counts = await countContents(copy);
        const written = await open(sqliteFile(dataDir), 'r+');

        await written.sync().finally(() => written.close());
        await chmod(sqliteFile(dataDir), 0o600);
        await rename(sqliteFile(dataDir), file);

        return {...counts, missingFiles};
    } finally {
        await Promise.all([source.destroy(), copy?.destroy()]);
        await rm(dataDir, {recursive: true, force: true});
    }
};
