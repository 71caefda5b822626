// Copies tables between any two databases of one schema. It learns them from that schema, so a new table needs no edit here.
// Memory stays flat, since rows travel in pages that are counted in bytes.

import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {rowBytes, splitIntoPages} from '../database/pages.js';
import {insertRows, updateRows} from '../database/queries.js';

const SIZES_AT_ONCE = 2000;

export const schemaVersionOf = async (db) => (await db.selectFrom('kysely_migration').select(db.fn.max('name').as('name')).executeTakeFirst()).name;

/** Gives the rows of a table in pages. */
export const readSqlite = async function* (db, {name, columns}) {
    const table = db.selectFrom(name).orderBy('rowid');
    const sizesAfter = (id) =>
        table
            .select(['rowid as id', rowBytes(columns).as('bytes')])
            .where('rowid', '>', id)
            .limit(SIZES_AT_ONCE);

    for (let sizes = await sizesAfter(0).execute(); sizes.length > 0; sizes = await sizesAfter(sizes.at(-1).id).execute()) {
        for await (const ids of splitIntoPages(sizes)) {
            yield await table.selectAll().where('rowid', 'in', ids).execute();
        }
    }
};

export const readPostgres = async function* (trx, {name, columns}) {
    const nextSizes = async () => (await sql`fetch ${sql.lit(SIZES_AT_ONCE)} from sizes`.execute(trx)).rows;

    await sql`declare sizes cursor for select ctid as id, ${rowBytes(columns)} as bytes from ${sql.table(name)}`.execute(trx);
    for (let sizes = await nextSizes(); sizes.length > 0; sizes = await nextSizes()) {
        for await (const ids of splitIntoPages(sizes)) {
            yield (await sql`select * from ${sql.table(name)} where ctid = any(${ids}::tid[])`.execute(trx)).rows;
        }
    }
    await sql`close sizes`.execute(trx);
};

const pick = (columns, valueOf) => Object.fromEntries(columns.map((column) => [column, valueOf(column)]));

/** `read(table)` gives a table's pages, and `adapt(tableName, rows)` what of a page to store. */
export const copyTables = async (tables, {read, target, adapt, signal}) => {
    const pagesOf = async function* (table) {
        for await (const rows of read(table)) {
            // SQLite answers at once, so Ctrl-C would otherwise go unheard.
            await setImmediate(null, {signal});
            yield adapt(table.name, rows);
        }
    };

    for (const table of tables) {
        const unlinked = pick(table.lateLinks, () => null);

        for await (const rows of pagesOf(table)) {
            await insertRows(
                target,
                table.name,
                rows.map((row) => ({...row, ...unlinked})),
            );
        }
    }
    for (const table of tables.filter(({lateLinks}) => lateLinks.length > 0)) {
        for await (const rows of pagesOf(table)) {
            for (const row of rows.filter((each) => table.lateLinks.some((column) => each[column] !== null))) {
                await updateRows(
                    target,
                    table.name,
                    {id: row.id},
                    pick(table.lateLinks, (column) => row[column]),
                );
            }
        }
    }
};
