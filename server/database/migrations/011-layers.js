// Zones, colours and descriptions of layer features, where an imported one came from, and pictures of the site.

const ADDED_COLUMNS = {
    kind: 'text',
    color: 'text',
    description: 'text',
    folder: 'text',
    sourceFile: 'text',
    pictureId: 'text',
    opacityPercent: 'integer',
};

export const up = async ({schema}) => {
    for (const [name, type] of Object.entries(ADDED_COLUMNS)) {
        await schema.alterTable('layerFeatures').addColumn(name, type).execute();
    }
    await schema.createIndex('layerFeatures_pictureId').on('layerFeatures').column('pictureId').where('pictureId', 'is not', null).execute();
    await schema
        .createTable('pictures')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('storedAt', 'text', (column) => column.notNull())
        .addColumn('sizeBytes', 'integer', (column) => column.notNull())
        .addColumn('bytes', 'bytea', (column) => column.notNull())
        .execute();
};
