const required = (column) => column.notNull();
const partOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
const linkTo = (table) => (column) => column.references(`${table}.id`).onDelete('set null');

export const up = async ({schema}) => {
    await schema
        .createTable('helpCalls')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('eventId', 'text', partOf('events'))
        // No reference, since someone who is removed from the event may still be lying in its forest.
        .addColumn('membershipId', 'text', required)
        .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
        .addColumn('callsign', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('revision', 'integer', required)
        .addColumn('note', 'text', required)
        .addColumn('lat', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('accuracyM', 'double precision')
        .addColumn('recordedAt', 'text')
        .addColumn('calledAt', 'text', required)
        .addColumn('lastCalledAt', 'text', required)
        .addColumn('createdAt', 'text', required)
        // These two tell a repeat from a new call: the id that the device last sent, and the time on a tracker's last alarm.
        .addColumn('lastSentId', 'text')
        .addColumn('alarmAt', 'bigint')
        .addColumn('takenAt', 'text')
        .addColumn('takenByUserId', 'text', linkTo('users'))
        .addColumn('takenByName', 'text')
        .addColumn('closedAt', 'text')
        .addColumn('closedByUserId', 'text', linkTo('users'))
        .addColumn('closedByName', 'text')
        .addColumn('withdrawn', 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
    for (const column of ['eventId', 'membershipId', 'userId', 'takenByUserId', 'closedByUserId']) {
        await schema.createIndex(`helpCalls_${column}`).on('helpCalls').column(column).execute();
    }
    await schema
        .alterTable('events')
        .addColumn('controlPhone', 'text', (column) => column.notNull().defaultTo(''))
        .execute();
};
