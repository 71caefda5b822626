import {setImmediate} from 'node:timers/promises';
import {Kysely, Migrator, sql} from 'kysely';
import {SetupError} from '../settings.js';
import * as tables from './migrations/001-tables.js';
import * as feeds from './migrations/002-feeds.js';
import * as accounts from './migrations/003-accounts.js';
import * as storage from './migrations/005-storage.js';
import * as notices from './migrations/007-notices.js';
import * as helpCalls from './migrations/008-help-calls.js';
import * as teams from './migrations/009-teams.js';
import * as timetable from './migrations/010-timetable.js';
import * as layers from './migrations/011-layers.js';
import * as eventMaps from './migrations/012-event-maps.js';
import * as results from './migrations/013-results.js';
import * as safeDefaults from './migrations/014-safe-defaults.js';
import * as layerSizes from './migrations/015-layer-sizes.js';
import {sqliteDialect} from './sqlite.js';

const MIGRATIONS = {
    '001-tables': tables,
    '002-feeds': feeds,
    '003-accounts': accounts,
    '005-storage': storage,
    '007-notices': notices,
    '008-help-calls': helpCalls,
    '009-teams': teams,
    '010-timetable': timetable,
    '011-layers': layers,
    '012-event-maps': eventMaps,
    '013-results': results,
    '014-safe-defaults': safeDefaults,
    '015-layer-sizes': layerSizes,
};

/** PostgreSQL's driver is loaded only where it is used, since it takes several megabytes. */
export const dialectFor = async ({databaseUrl, dataDir}, log) =>
    databaseUrl ? (await import('./postgres.js')).postgresDialect(databaseUrl, log) : sqliteDialect(dataDir);

/** Opens PostgreSQL, or else SQLite in the data folder, and brings its tables up to date. */
export const openDatabase = async (settings, log) => {
    const db = new Kysely({dialect: await dialectFor(settings, log), log: settings.onQuery});
    const {error} = await new Migrator({db, provider: {getMigrations: async () => MIGRATIONS}}).migrateToLatest();

    if (error) {
        await db.destroy();
        throw new SetupError(`The database could not be opened: ${error.message || error.code}`, {cause: error});
    }

    return db;
};

/**
 * SQLite overwrites deleted rows, but keeps earlier copies of them in its log until that is emptied.
 * It does not wait for a reader such as a backup, which would stop the whole server. The next purge makes up for it.
 */
export const purgeDeletedRows = async ({db, settings}) => {
    if (settings.databaseUrl) {
        return;
    }
    // After a large write this takes a while, so the requests that waited for that write go first.
    await setImmediate();
    await db.connection().execute(async (connection) => {
        const [{timeout}] = (await sql`pragma busy_timeout`.execute(connection)).rows;

        await sql`pragma busy_timeout = 0`.execute(connection);
        try {
            await sql`pragma wal_checkpoint(truncate)`.execute(connection);
        } finally {
            await sql`pragma busy_timeout = ${sql.lit(timeout)}`.execute(connection);
        }
    });
};

/** Gives the function that runs `work` if another process may have written since it last succeeded. Only SQLite can tell that none has. */
export const watchOtherWriters = ({db, settings}) => {
    let known;

    return async (work) => {
        const version = settings.databaseUrl ? null : (await sql`pragma data_version`.execute(db)).rows[0].data_version;

        if (version === null || version !== known) {
            await work();
            known = version;
        }
    };
};
