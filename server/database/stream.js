// Reads any number of rows with one query, and lets other requests in meanwhile.

import {setImmediate} from 'node:timers/promises';
import {Kysely} from 'kysely';
import {sqliteReaderDialect} from './sqlite.js';

const ROWS_PER_PAGE = 250;
const LENGTH_PER_PAGE = 512 * 1024;

const lengthOf = (row) => Object.values(row).reduce((sum, value) => sum + (value?.length ?? 0), 0);

/**
 * The rows of `buildQuery(db)` in pages, as they stood at its start. It holds a connection until it ends, so never let a client
 * set its pace. Any order must come from an index, since SQLite would otherwise sort all rows before it gives the first.
 */
export const streamRows = async function* ({db, settings}, buildQuery) {
    // The server's one connection to SQLite would be lost to all others.
    const reader = settings.databaseUrl ? db : new Kysely({dialect: sqliteReaderDialect(settings.dataDir), log: settings.onQuery});
    let page = [];
    let length = 0;

    try {
        for await (const row of buildQuery(reader).stream(ROWS_PER_PAGE)) {
            length += lengthOf(row);
            if (page.push(row) === ROWS_PER_PAGE || length > LENGTH_PER_PAGE) {
                yield page;
                await setImmediate();
                [page, length] = [[], 0];
            }
        }
    } finally {
        if (reader !== db) {
            await reader.destroy();
        }
    }
    if (page.length > 0) {
        yield page;
    }
    await setImmediate();
};

/** All those rows, each as `convert(row)` gives it. */
export const collectRows = async (context, buildQuery, convert = (row) => row) => {
    const rows = [];

    for await (const page of streamRows(context, buildQuery)) {
        rows.push(...page.map(convert));
    }

    return rows;
};
