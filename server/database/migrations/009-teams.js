export const up = async ({schema}) => {
    await schema.alterTable('memberships').addColumn('squad', 'text').execute();
    await schema
        .alterTable('events')
        .addColumn('rules', 'text', (column) => column.notNull().defaultTo(''))
        .execute();
    await schema
        .alterTable('events')
        .addColumn('playersSeeTeam', 'integer', (column) => column.notNull().defaultTo(1))
        .execute();
};
