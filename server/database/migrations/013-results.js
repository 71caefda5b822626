// Published results, when an event ended, and the orders in which its log is read.

const LOG_INDEXES = {
    missionLog: ['eventId', 'at', 'missionId', 'revision', 'step'],
    verifications: ['eventId', 'receivedAt', 'id'],
    notices: ['eventId', 'createdAt', 'id'],
};

export const up = async ({schema}) => {
    await schema
        .alterTable('events')
        .addColumn('resultsPublished', 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
    await schema.alterTable('events').addColumn('endedAt', 'text').execute();

    for (const [table, columns] of Object.entries(LOG_INDEXES)) {
        await schema.createIndex(`${table}_byTime`).on(table).columns(columns).execute();
    }
};
