// An event's own map, which its copies share, and the build that is to replace it.

const required = (column) => column.notNull();

export const up = async ({schema}) => {
    await schema
        .createTable('maps')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('sizeBytes', 'integer', required)
        .execute();
    await schema
        .createTable('mapPieces')
        .addColumn('mapId', 'text', (column) => column.notNull().references('maps.id').onDelete('cascade'))
        .addColumn('place', 'integer', required)
        .addColumn('bytes', 'bytea', required)
        .execute();
    await schema.createIndex('mapPieces_mapId_place').on('mapPieces').columns(['mapId', 'place']).unique().execute();
    await schema
        .createTable('mapBuilds')
        .addColumn('eventId', 'text', (column) => column.notNull().primaryKey().references('events.id').onDelete('cascade'))
        .addColumn('id', 'text', required)
        .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
        .addColumn('state', 'text', required)
        .addColumn('progress', 'double precision', required)
        .addColumn('outcome', 'text')
        .addColumn('heardAt', 'text', required)
        .execute();
    await schema.alterTable('events').addColumn('mapId', 'text').execute();
    await schema.alterTable('events').addColumn('mapBox', 'text').execute();
};
