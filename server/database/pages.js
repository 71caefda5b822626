import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';

const ROWS_PER_PAGE = 500;
const BYTES_PER_PAGE = 1024 * 1024;

/** The size of these columns of a row, as an SQL expression. */
export const rowBytes = (columns) => {
    const lengths = columns.map((column) => sql`coalesce(octet_length(cast(${sql.ref(column)} as text)), 0)`);

    return sql.join([sql`0`, ...lengths], sql` + `);
};

/** Splits `{id, bytes}` into pages of ids. SQLite answers at once, so other requests are let in between the pages. */
export const splitIntoPages = async function* (items) {
    let page = [];
    let bytes = 0;

    for (const item of items) {
        if (page.length > 0 && (page.length >= ROWS_PER_PAGE || bytes + item.bytes > BYTES_PER_PAGE)) {
            yield page;
            await setImmediate();
            page = [];
            bytes = 0;
        }
        page.push(item.id);
        bytes += item.bytes;
    }
    if (page.length > 0) {
        yield page;
    }
};
