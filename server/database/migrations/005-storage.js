// What each event stores and whose allowance that counts against, photos for nodes that share nothing but the database,
// and how to undo a write that commits in steps.

import {sql} from 'kysely';

// What the app aims for. Earlier photos were not measured.
const USUAL_PHOTO_BYTES = 300 * 1024;

export const up = async (db) => {
    const {schema} = db;

    await schema
        .createTable('eventSizes')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey().references('events.id').onDelete('cascade'))
        .addColumn('createdBy', 'text', (column) => column.references('users.id').onDelete('set null'))
        .addColumn('bytes', 'bigint')
        .execute();
    await schema.createIndex('eventSizes_createdBy').on('eventSizes').column('createdBy').execute();
    await sql`insert into "eventSizes" ("id", "createdBy") select events.id, users.id from events left join users on users.id = events."ownerId"`.execute(db);

    await schema
        .alterTable('photos')
        .addColumn('sizeBytes', 'integer', (column) => column.notNull().defaultTo(USUAL_PHOTO_BYTES))
        .execute();
    await schema
        .createTable('photoFiles')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('bytes', 'bytea', (column) => column.notNull())
        .execute();

    await schema
        .createTable('undoSteps')
        .addColumn('place', 'integer', (column) => column.notNull().primaryKey())
        .addColumn('writeId', 'text', (column) => column.notNull())
        .addColumn('undo', 'text', (column) => column.notNull())
        .execute();
};
