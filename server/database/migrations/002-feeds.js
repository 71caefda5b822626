// The tables behind catching up, the admission of players, and idempotency keys that a player's token can hold.

const required = (column) => column.notNull();
const partOf = (table) => (column) => column.references(`${table}.id`).onDelete('cascade');
const requiredPartOf = (table) => (column) => partOf(table)(column.notNull());

const createFeedTables = async (schema) => {
    await schema
        .createTable('feeds')
        .addColumn('id', 'text', (column) => requiredPartOf('events')(column).primaryKey())
        .addColumn('epoch', 'text', required)
        .addColumn('declarations', 'text', required)
        .addColumn('createdAt', 'text', required)
        .execute();

    const createVersionTable = (name) =>
        schema
            .createTable(name)
            .addColumn('eventId', 'text', requiredPartOf('feeds'))
            .addColumn('collection', 'text', required)
            .addColumn('audience', 'text', required)
            .addColumn('version', 'bigint', required);

    await createVersionTable('feedHeads')
        .addColumn('prunedVersion', 'bigint', required)
        .addPrimaryKeyConstraint('feedHeads_key', ['eventId', 'audience', 'collection'])
        .execute();
    await createVersionTable('feedEntries')
        .addColumn('recordId', 'text', required)
        .addColumn('digest', 'text')
        .addColumn('bytes', 'integer', required)
        .addColumn('removedAt', 'text')
        .addPrimaryKeyConstraint('feedEntries_key', ['eventId', 'collection', 'recordId', 'audience'])
        .execute();
    await schema.createIndex('feedEntries_version').on('feedEntries').columns(['eventId', 'collection', 'audience', 'version']).execute();
    await schema.createIndex('feedEntries_removedAt').on('feedEntries').column('removedAt').where('removedAt', 'is not', null).execute();
    await schema
        .createTable('touchedRecords')
        .addColumn('eventId', 'text', required)
        .addColumn('collection', 'text', required)
        .addColumn('recordId', 'text', required)
        .execute();
};

// SQLite cannot make a column optional, so the table is made again.
const letPlayersHoldKeys = async (db) => {
    const {schema} = db;
    const kept = ['userId', 'key', 'operation', 'eventId', 'viewpoint', 'createdAt', 'answer'];
    const index = (...columns) =>
        schema
            .createIndex(['idempotencyKeys', ...columns].join('_'))
            .on('idempotencyKeys')
            .columns(columns);

    await schema.alterTable('idempotencyKeys').renameTo('formerKeys').execute();
    await schema
        .createTable('idempotencyKeys')
        .addColumn('userId', 'text', partOf('users'))
        .addColumn('membershipId', 'text', partOf('memberships'))
        .addColumn('key', 'text', required)
        .addColumn('operation', 'text', required)
        .addColumn('eventId', 'text')
        .addColumn('viewpoint', 'text', required)
        .addColumn('createdAt', 'text', required)
        .addColumn('answer', 'text')
        .execute();
    await db.insertInto('idempotencyKeys').columns(kept).expression(db.selectFrom('formerKeys').select(kept)).execute();
    await schema.dropTable('formerKeys').execute();
    await index('userId', 'key').unique().execute();
    await index('membershipId', 'key').unique().execute();
    await index('eventId').execute();
};

export const up = async (db) => {
    const {schema} = db;

    await createFeedTables(schema);
    await letPlayersHoldKeys(db);
    await schema.alterTable('events').dropColumn('missionsStamp').execute();
    await schema.alterTable('events').dropColumn('layersStamp').execute();
    await schema
        .alterTable('memberships')
        .addColumn('admitted', 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
};
