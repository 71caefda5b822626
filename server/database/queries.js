// Both engines limit the parameters of one statement.
const VALUES_PER_STATEMENT = 24000;

const matching = (query, where) => query.where((eb) => eb.and(where));

export const findRow = (db, table, where) => matching(db.selectFrom(table).selectAll(), where).limit(1).executeTakeFirst();

export const findRows = (db, table, where, ...order) =>
    order.reduce((query, column) => query.orderBy(column), matching(db.selectFrom(table).selectAll(), where)).execute();

export const countRows = async (db, table, where) =>
    (await matching(db.selectFrom(table).select(db.fn.countAll().as('count')), where).executeTakeFirst()).count;

export const updateRows = (db, table, where, values) => matching(db.updateTable(table).set(values), where).execute();

export const deleteRows = (db, table, where) => matching(db.deleteFrom(table), where).execute();

export const deleteByIds = async (db, table, ids) => {
    for (let start = 0; start < ids.length; start += VALUES_PER_STATEMENT) {
        await db
            .deleteFrom(table)
            .where('id', 'in', ids.slice(start, start + VALUES_PER_STATEMENT))
            .execute();
    }
};

const inBatches = async (rows, queryFor) => {
    const rowsPerInsert = Math.floor(VALUES_PER_STATEMENT / new Set(rows.flatMap(Object.keys)).size);

    for (let start = 0; start < rows.length; start += rowsPerInsert) {
        await queryFor(rows.slice(start, start + rowsPerInsert)).execute();
    }
};

export const insertRows = (db, table, rows) => inBatches(rows, (batch) => db.insertInto(table).values(batch));

/** For ON CONFLICT: sets the columns to the values that were to be inserted. */
export const toInserted = (columns) => (eb) => Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));

/** Inserts rows or overwrites those with the same `key`, many to a statement. The rows have the same columns, which include the required ones. */
export const overwriteRows = (db, table, rows, key = ['id']) =>
    inBatches(rows, (batch) =>
        db
            .insertInto(table)
            .values(batch)
            .onConflict((conflict) => conflict.columns(key).doUpdateSet(toInserted(Object.keys(batch[0]).filter((column) => !key.includes(column))))),
    );

/** Inserts the row unless its id or another unique value is taken, and says whether it did. */
export const insertIfFree = async (db, table, row) =>
    (
        await db
            .insertInto(table)
            .values(row)
            .onConflict((conflict) => conflict.doNothing())
            .executeTakeFirst()
    ).numInsertedOrUpdatedRows > 0;

/** Reads a user or an event and holds it until the transaction ends. SQLite has no FOR UPDATE, but an update that changes nothing locks on both engines. */
export const lockRow = (trx, table, id) =>
    trx
        .updateTable(table)
        .set((eb) => ({createdAt: eb.ref('createdAt')}))
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
