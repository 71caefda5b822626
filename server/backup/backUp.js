import {existsSync} from 'node:fs';
import {chmod, mkdtemp, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Kysely, sql} from 'kysely';
import {openDatabase} from '../database/index.js';
import {postgresDialect} from '../database/postgres.js';
import {countRows} from '../database/queries.js';
import {sqliteDialect, sqliteFile} from '../database/sqlite.js';
import {createPhotoStore} from '../photoStore.js';
import {SetupError} from '../settings.js';
import {copyTable, PHOTO_FILES, postgresBatches, schemaVersionOf, sqliteBatches, tablesOf} from './tables.js';

// A restore must not bring back a position that was cleared since. Without its session, an app also drops a cache that is newer than the backup.
const KEEP = {positions: () => false, sessions: ({userId}) => userId === null};

// Opened without migrating, since an older server may be running on it.
const openSource = ({databaseUrl, dataDir}, log) => {
    if (!databaseUrl && !existsSync(sqliteFile(dataDir))) {
        throw new SetupError(`There is no database in ${dataDir}. Name the server's folder with --data.`);
    }

    return new Kysely({dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(dataDir)});
};

const copySnapshot = async (source, copy, onPostgres) => {
    const version = await schemaVersionOf(source).catch((error) =>
        Promise.reject(new SetupError(`The database could not be read: ${error.message || error.code}`)),
    );

    if (version !== (await schemaVersionOf(copy))) {
        throw new SetupError('The database belongs to another version of the server. Make the backup with that version.');
    }

    // SQLite's transactions see one moment anyway.
    await (onPostgres ? source.transaction().setIsolationLevel('repeatable read') : source.transaction()).execute(async (trx) => {
        for (const table of await tablesOf(copy)) {
            await copyTable((onPostgres ? postgresBatches : sqliteBatches)(trx, table), copy, table, KEEP[table]);
        }
    });
};

const copyPhotos = async (store, copy) => {
    await sql`create table ${sql.table(PHOTO_FILES)} (id text primary key, bytes blob not null)`.execute(copy);

    const missing = [];

    for (const {id} of await copy.selectFrom('photos').select('id').where('verificationId', 'is not', null).execute()) {
        const bytes = await store.read(id);

        await (bytes ? copy.insertInto(PHOTO_FILES).values({id, bytes}).execute() : missing.push(id));
    }

    return missing.length;
};

/** Writes the database at one moment, and its photos, into one SQLite file. The file appears only once it is whole. */
export const backUp = async (settings, file, log) => {
    if (existsSync(file)) {
        throw new SetupError(`${file} exists already. Choose another name with --out.`);
    }

    const source = openSource(settings, log);
    const dataDir = await mkdtemp(join(dirname(file), '.backup-')).catch((error) =>
        Promise.reject(new SetupError(`${file} cannot be written: ${error.code}.`)),
    );
    let copy;

    try {
        copy = await openDatabase({dataDir}, log);
        await sql`pragma journal_mode = memory`.execute(copy);
        await sql`pragma synchronous = off`.execute(copy);
        await copySnapshot(source, copy, Boolean(settings.databaseUrl));

        const missingPhotos = await copyPhotos(createPhotoStore(settings), copy);
        const [events, accounts, photos] = await Promise.all(['events', 'users', PHOTO_FILES].map((table) => countRows(copy, table, {})));
        const written = await open(sqliteFile(dataDir), 'r+');

        await written.sync().finally(() => written.close());
        await chmod(sqliteFile(dataDir), 0o600);
        await rename(sqliteFile(dataDir), file);

        return {events, accounts, photos, missingPhotos};
    } finally {
        await Promise.all([source.destroy(), copy?.destroy()]);
        await rm(dataDir, {recursive: true, force: true});
    }
};
