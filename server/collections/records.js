// Reads the records of a declared collection, and writes them out as one viewer gets them.

import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {lineFor, pickFields} from '../../rules/collections/audience.js';
import {loadMissionsById} from '../services/missionViews.js';

const RECORDS_PER_PAGE = 500;
const BYTES_PER_PAGE = 1024 * 1024;

// A collection whose records have `parts` puts them together itself.
const LOADERS = {missions: loadMissionsById};

const loadRows = (db, ids, {table, accountColumns = []}) =>
    db
        .selectFrom(table)
        .selectAll()
        .select((eb) => accountColumns.map((column) => eb.selectFrom('users').select(column).whereRef('users.id', '=', `${table}.userId`).as(column)))
        .where('id', 'in', ids)
        .execute();

/** A stored row with its flags as booleans and its computed fields. */
export const asRecord = ({flagColumns = [], computed = {}}, row) => {
    flagColumns.forEach((column) => (row[column] = Boolean(row[column])));
    Object.entries(computed).forEach(([field, compute]) => (row[field] = compute(row)));

    return row;
};

/** The columns that store these fields. */
export const asColumns = ({flagColumns = [], jsonColumns = []}, fields) => {
    const columns = {...fields};

    flagColumns.filter((column) => column in fields).forEach((column) => (columns[column] = fields[column] ? 1 : 0));
    jsonColumns.filter((column) => column in fields).forEach((column) => (columns[column] = JSON.stringify(fields[column])));

    return columns;
};

/** The event's records among `ids`, whole and for no viewer yet, in a map by id. */
export const loadRecords = async (db, collection, eventId, ids) => {
    const rows = await (LOADERS[collection.name] ?? loadRows)(db, ids, collection);

    return new Map(rows.filter((row) => (row.eventId ?? row.id) === eventId).map((row) => [row.id, asRecord(collection, row)]));
};

/** A record's JSON by one line of its audience. JSON columns are spliced in, since parsing them would be most of a list's cost. */
export const textOfLine = ({jsonColumns = [], shape = (fields) => fields}, line, record) => {
    const fields = pickFields(line, record);
    const spliced = jsonColumns.filter((column) => column in fields);

    spliced.forEach((column) => (fields[column] = undefined));

    return `${JSON.stringify(shape(fields)).slice(0, -1)}${spliced.map((column) => `,"${column}":${record[column]}`).join('')}}`;
};

/** A record's JSON as the member gets it. Undefined if there is no record, or none for them. */
export const textFor = (collection, membership, record) => {
    const line = record && lineFor(collection, membership, record);

    return line && textOfLine(collection, line, record);
};

export const viewFor = (collection, membership, record) => {
    const text = textFor(collection, membership, record);

    return text && JSON.parse(text);
};

/** One record as the member of a write's scope now gets it. */
export const answerWith = async ({trx, event, membership}, collection, id) =>
    viewFor(collection, membership, (await loadRecords(trx, collection, event.id, [id])).get(id));

/** Splits `{id, bytes}` into pages of ids. SQLite answers at once, so other requests are let in between the pages. */
export const splitIntoPages = async function* (items, mostRecords = RECORDS_PER_PAGE) {
    let page = [];
    let bytes = 0;

    for (const item of items) {
        if (page.length > 0 && (page.length >= mostRecords || bytes + item.bytes > BYTES_PER_PAGE)) {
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

const selectSizes = (db, {table, longColumns = []}) => {
    const lengths = longColumns.map((column) => sql`coalesce(octet_length(${sql.ref(column)}), 0)`);

    return db.selectFrom(table).select(['id', sql.join([sql`0`, ...lengths], sql` + `).as('bytes')]);
};

/** The ids of all that an event holds of a collection, in pages that fit in memory. */
export const pagesOfEvent = async function* (db, collection, eventId) {
    const ofEvent = selectSizes(db, collection).where(collection.table === 'events' ? 'id' : 'eventId', '=', eventId);

    yield* splitIntoPages(await (collection.order ?? []).reduce((query, column) => query.orderBy(column), ofEvent).execute());
};

/** These ids in such pages, whether or not their records exist. */
export const pagesOfRecords = async function* (db, collection, ids) {
    for await (const some of splitIntoPages(ids.map((id) => ({id, bytes: 0})))) {
        const sizes = collection.longColumns && some.length > 1 ? await selectSizes(db, collection).where('id', 'in', some).execute() : [];
        const bytesById = new Map(sizes.map(({id, bytes}) => [id, bytes]));

        yield* splitIntoPages(some.map((id) => ({id, bytes: bytesById.get(id) ?? 0})));
    }
};
