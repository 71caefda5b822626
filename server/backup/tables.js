import {sql} from 'kysely';
import {insertRows} from '../database/queries.js';

const ROWS_AT_ONCE = 500;

/** Where a backup keeps the photos' bytes. */
export const PHOTO_FILES = 'backupPhotoFiles';

/** The tables of a SQLite database in the order of their creation, which puts each after those that it refers to. */
export const tablesOf = async (sqlite) =>
    (await sql`select name from sqlite_master where type = 'table' order by rowid`.execute(sqlite)).rows
        .map(({name}) => name)
        .filter((name) => name !== PHOTO_FILES && !/^(kysely|sqlite)_/.test(name));

export const schemaVersionOf = async (db) => (await db.selectFrom('kysely_migration').select(db.fn.max('name').as('name')).executeTakeFirst()).name;

export const sqliteBatches = async function* (trx, table) {
    for (let after = 0; ;) {
        const {rows} = await sql`select rowid as "rowid", * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${ROWS_AT_ONCE}`.execute(trx);

        if (rows.length === 0) {
            return;
        }

        after = rows.at(-1).rowid;
        yield rows.map(({rowid, ...row}) => row);
    }
};

export const postgresBatches = async function* (trx, table) {
    await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(trx);

    for (let rows; (rows = (await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`.execute(trx)).rows).length > 0;) {
        yield rows;
    }

    await sql`close copied`.execute(trx);
};

export const copyTable = async (batches, target, table, keep = () => true) => {
    for await (const rows of batches) {
        await insertRows(target, table, rows.filter(keep));
    }
};
