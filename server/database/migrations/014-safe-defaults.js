// The mark of a restored event, what was edited of an imported feature, and positions that leave no track.

import {PostgresIntrospector, sql} from 'kysely';

export const up = async (db) => {
    await db.schema
        .alterTable('events')
        .addColumn('restored', 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
    await db.schema.alterTable('layerFeatures').addColumn('editedFields', 'text').execute();

    // PostgreSQL's log, and each archive or replica made from it, would hold every fix.
    if (db.introspection instanceof PostgresIntrospector) {
        await sql`alter table positions set unlogged`.execute(db);
    }
};
