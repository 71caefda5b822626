// Notices, who has received and acknowledged each, and the cease-fire that stands in an event.

const required = (column) => column.notNull();
const link = (table, onDelete) => (column) => column.references(`${table}.id`).onDelete(onDelete);
const partOf = (table) => (column) => link(table, 'cascade')(column.notNull());

export const up = async ({schema}) => {
    const index = (table, ...columns) =>
        schema
            .createIndex([table, ...columns].join('_'))
            .on(table)
            .columns(columns);

    await schema
        .createTable('notices')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('eventId', 'text', partOf('events'))
        .addColumn('kind', 'text', required)
        .addColumn('visibility', 'text', required)
        .addColumn('factionId', 'text', link('factions', 'set null'))
        .addColumn('ends', 'text')
        .addColumn('sequence', 'integer')
        .addColumn('byUserId', 'text', link('users', 'set null'))
        .addColumn('byName', 'text')
        .addColumn('byRole', 'text', required)
        .addColumn('writtenAt', 'text', required)
        .addColumn('createdAt', 'text', required)
        .addColumn('text', 'text', required)
        .execute();
    await index('notices', 'eventId', 'sequence').unique().execute();
    await index('notices', 'factionId').execute();
    await index('notices', 'byUserId').execute();

    // Someone who was ticked off in person has `acknowledgedAt`, and may have no `deliveredAt`.
    await schema
        .createTable('noticeReceipts')
        .addColumn('noticeId', 'text', partOf('notices'))
        .addColumn('membershipId', 'text', partOf('memberships'))
        .addColumn('deliveredAt', 'text')
        .addColumn('acknowledgedAt', 'text')
        .addColumn('inPerson', 'integer', required)
        .addPrimaryKeyConstraint('noticeReceipts_key', ['noticeId', 'membershipId'])
        .execute();
    await index('noticeReceipts', 'membershipId', 'deliveredAt').execute();

    await schema.alterTable('events').addColumn('ceaseFireId', 'text').execute();
    await schema.alterTable('events').addColumn('ceaseFireChangedAt', 'text').execute();
};
