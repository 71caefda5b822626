import {sql} from 'kysely';

const linksOf = async (sqlite, table) => {
    const query = sql`select "table" as parent, "from" as "column", on_delete as "onDelete" from pragma_foreign_key_list(${table})`;

    return (await query.execute(sqlite)).rows;
};

/**
 * The tables of a SQLite database as `{name, columns, links, lateLinks}`, each after those that it refers to.
 * Where no order can do that, as with a table that refers to itself, `lateLinks` names the columns to fill in last.
 */
export const describeTables = async (sqlite) => {
    const tables = await sqlite.introspection.getTables();
    const ordered = new Map();

    const visit = async ({name, columns}, path) => {
        if (ordered.has(name) || path.includes(name)) {
            return;
        }

        const links = await linksOf(sqlite, name);

        for (const parent of tables.filter((table) => links.some((link) => link.parent === table.name))) {
            await visit(parent, [...path, name]);
        }

        const lateLinks = links.filter(({parent}) => !ordered.has(parent)).map(({column}) => column);

        ordered.set(name, {name, columns: columns.map((column) => column.name), links, lateLinks});
    };

    for (const table of tables.filter(({isView}) => !isView)) {
        await visit(table, []);
    }

    return [...ordered.values()];
};
