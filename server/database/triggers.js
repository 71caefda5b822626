// The database itself notes in `touchedRecords` which records a statement touched, so that no write can go unnoticed:
// not a bulk insert, not a cascade, and not one whose author never heard of catching up.

import {sql} from 'kysely';

const ROWS_OF_OPERATION = {insert: 'new', update: 'new', delete: 'old'};

/** One `{name, table, operation, columns?, statement}` for each way in which a record of the collection can change. */
const triggersOf = ({name, table, parts = [], accountColumns}) => {
    const note = (selection) => sql`insert into "touchedRecords" ("collection", "eventId", "recordId") select ${sql.lit(name)}, ${selection}`;

    const ofRows = [{table, key: 'id'}, ...parts].flatMap((source) =>
        Object.entries(ROWS_OF_OPERATION).map(([operation, row]) => {
            const column = (columnName) => sql`${sql.raw(row)}.${sql.id(columnName)}`;
            const eventId = column(source.table === 'events' ? 'id' : 'eventId');

            return {table: source.table, operation, statement: note(sql`${eventId}, ${column(source.key)}`)};
        }),
    );
    const ofAccount = accountColumns && {
        table: 'users',
        operation: 'update',
        columns: accountColumns,
        statement: note(sql`"eventId", "id" from ${sql.table(table)} where "userId" = new."id"`),
    };

    return [...ofRows, ...(ofAccount ? [ofAccount] : [])].map((trigger) => ({
        ...trigger,
        name: `touch_${name}_${trigger.table}_${trigger.operation}`,
    }));
};

const firesOn = ({table, operation, columns}) =>
    sql`after ${sql.raw(operation)} ${columns ? sql`of ${sql.join(columns.map((column) => sql.id(column)))}` : sql``} on ${sql.table(table)}`;

const installOnSqlite = async (trx, triggers) => {
    const tables = await trx.introspection.getTables();
    // `lockRow` sets `createdAt` to itself, which is no change.
    const changingColumns = (table) =>
        tables
            .find(({name}) => name === table)
            .columns.map(({name}) => name)
            .filter((name) => name !== 'createdAt');

    for (const {name, statement, ...trigger} of triggers) {
        const columns = trigger.operation === 'update' && (trigger.columns ?? changingColumns(trigger.table));

        await sql`drop trigger if exists ${sql.id(name)}`.execute(trx);
        await sql`create trigger ${sql.id(name)} ${firesOn({...trigger, columns})} begin ${statement}; end`.execute(trx);
    }
};

// A trigger that exists stays, since replacing it would lock its table against the nodes that are running.
const installOnPostgres = async (trx, triggers) => {
    await sql`select pg_advisory_xact_lock(hashtext('touchedRecords'))`.execute(trx);

    const {rows: installed} = await sql`select tgname as name from pg_trigger where pg_table_is_visible(tgrelid)`.execute(trx);

    for (const {name, statement, ...trigger} of triggers) {
        const ifChanged = trigger.operation === 'update' ? sql`when (old.* is distinct from new.*)` : sql``;
        const body = sql`$$ begin ${statement}; return null; end $$`;

        await sql`create or replace function ${sql.id(name)}() returns trigger language plpgsql as ${body}`.execute(trx);
        if (!installed.some((each) => each.name === name)) {
            await sql`create trigger ${sql.id(name)} ${firesOn(trigger)} for each row ${ifChanged} execute function ${sql.id(name)}()`.execute(trx);
        }
    }
};

export const installTriggers = (db, {databaseUrl}, collections) =>
    db.transaction().execute((trx) => (databaseUrl ? installOnPostgres : installOnSqlite)(trx, collections.flatMap(triggersOf)));
