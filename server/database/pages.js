import {setImmediate, setTimeout} from 'node:timers/promises';
import {sql} from 'kysely';

const PAGE_SIZE = {rows: 500, bytes: 1024 * 1024};

/** What one step of a large write takes, so that it is over in about 20 ms. */
export const STEP_SIZE = {rows: 125, bytes: 128 * 1024};

/** Long enough for a waiting request to get through all its turns of the event loop. */
export const pauseBetweenSteps = () => setTimeout(4);

const sumOfLengths = (texts) => sql.join([sql`0`, ...texts.map((text) => sql`coalesce(octet_length(${text}), 0)`)], sql` + `);

/** The size of these text columns of a row, as an SQL expression. Neither engine reads a long text to tell it. */
export const textBytes = (columns) => sumOfLengths(columns.map((column) => sql.ref(column)));

/** The same for columns of any type. */
export const rowBytes = (columns) => sumOfLengths(columns.map((column) => sql`cast(${sql.ref(column)} as text)`));

/** Groups items that have `bytes` into pages. An item that is larger than a page gets one to itself. */
export const groupIntoPages = (items, size) => {
    const most = {...PAGE_SIZE, ...size};
    const pages = [];
    let bytes = 0;

    for (const item of items) {
        if (pages.length === 0 || pages.at(-1).length >= most.rows || bytes + item.bytes > most.bytes) {
            pages.push([]);
            bytes = 0;
        }
        pages.at(-1).push(item);
        bytes += item.bytes;
    }

    return pages;
};

export const idsOf = (items) => items.map(({id}) => id);

/** Splits `{id, bytes}` into pages of ids. SQLite answers at once, so other requests are let in between the pages. */
export const splitIntoPages = async function* (items, size) {
    for (const [index, page] of groupIntoPages(items, size).entries()) {
        if (index > 0) {
            await setImmediate();
        }
        yield idsOf(page);
    }
};

/** Items that have `bytes` as buffers of their JSON texts, with commas between them, and other requests let in between the buffers. */
export const writePages = async function* (items, textOf) {
    for (const page of groupIntoPages(items, STEP_SIZE)) {
        yield Buffer.from(page.map(textOf).join(','));
        await setImmediate();
    }
};
