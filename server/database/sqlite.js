import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {sql, SqliteAdapter, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import {SetupError} from '../settings.js';

export const sqliteFile = (dataDir) => join(dataDir, 'database.sqlite');

const openFile = (dataDir, file, options) => {
    try {
        mkdirSync(dataDir, {recursive: true, mode: 0o700});

        return new Database(file, options);
    } catch (error) {
        throw new SetupError(`The data folder ${dataDir} cannot be used: ${error.message}`, {cause: error});
    }
};

// Kysely otherwise migrates SQLite outside a transaction, and a crash would leave half of the tables.
class TransactionalAdapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
        return true;
    }
}

class Dialect extends SqliteDialect {
    createAdapter() {
        return new TransactionalAdapter();
    }
}

export const sqliteDialect = (dataDir) => {
    const database = openFile(dataDir, sqliteFile(dataDir));
    // The size keeps bulk inserts out, which are large and seldom the same twice.
    const statements = new LRUCache({
        max: 300,
        maxEntrySize: 2000,
        sizeCalculation: (_statement, text) => text.length,
        memoMethod: (text) => database.prepare(text),
    });

    try {
        database.pragma('journal_mode = WAL');
    } catch (error) {
        database.close();
        throw new SetupError(`${sqliteFile(dataDir)} cannot be opened: ${error.message}`, {cause: error});
    }
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');

    return new Dialect({
        database: {
            // A pragma may act when it is prepared, and so cannot be kept.
            prepare: (text) => (text.startsWith('pragma') ? database.prepare(text) : statements.memo(text)),
            close: () => database.close(),
            // Kysely reads this to see that SQLite has rolled back by itself, as it does on a full disk.
            get inTransaction() {
                return database.inTransaction;
            },
        },
    });
};

/** A further connection, which reads beside the server's own and holds up no write. */
export const sqliteReaderDialect = (dataDir) => new SqliteDialect({database: new Database(sqliteFile(dataDir), {readonly: true})});

// SQLite's own default.
const CHECKPOINT_PAGES = 1000;

/** A commit that fills the log also copies it into the database, which doubles its time. This puts that off until `catchUpOnCheckpoint`. */
export const putOffCheckpoint = (trx) => sql`pragma wal_autocheckpoint = 0`.execute(trx);

export const catchUpOnCheckpoint = async (db) => {
    await setImmediate();
    await sql`pragma wal_autocheckpoint = ${sql.lit(CHECKPOINT_PAGES)}`.execute(db);

    const [{log, checkpointed}] = (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows;

    if (log - checkpointed >= CHECKPOINT_PAGES) {
        await sql`pragma wal_checkpoint(passive)`.execute(db);
    }
};

/** Keeps a second server off the folder, and gives the function that frees it. The system drops the lock with the process, also after a crash. */
export const claimDataFolder = (dataDir) => {
    const lock = openFile(dataDir, join(dataDir, 'server.lock'), {timeout: 0});

    try {
        lock.pragma('journal_mode = MEMORY');
        lock.exec('BEGIN EXCLUSIVE');
    } catch (error) {
        lock.close();
        throw error.code === 'SQLITE_BUSY'
            ? new SetupError(`Another server is already using ${dataDir}. Stop it, choose another folder with --data, or set DATABASE_URL to run several.`)
            : error;
    }

    return () => lock.close();
};
