export const up = async ({schema}) => {
    await schema
        .createTable('knownDevices')
        .addColumn('markHash', 'text', (column) => column.notNull())
        .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('lastUsedAt', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('knownDevices_key', ['markHash', 'userId'])
        .execute();
    await schema.createIndex('knownDevices_userId').on('knownDevices').column('userId').execute();

    await schema.alterTable('mailCodes').addColumn('email', 'text').execute();
    await schema
        .alterTable('mailCodes')
        .addColumn('sent', 'integer', (column) => column.notNull().defaultTo(1))
        .execute();

    // No reference, since a backup leaves the sessions out.
    await schema.alterTable('memberships').addColumn('sharingSessionId', 'text').execute();
};
