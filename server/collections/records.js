// Reads the records of a declared collection, and writes them out as one viewer gets them.

import {lineFor, pickFields} from '../../rules/collections/audience.js';
import {splitIntoPages, STEP_SIZE, textBytes} from '../database/pages.js';
import {loadMissionsById} from '../services/missionViews.js';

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

const selectSizes = (db, {table, longColumns = []}) => db.selectFrom(table).select(['id', textBytes(longColumns).as('bytes')]);

/** `{id, bytes}` for all that an event holds of a collection, in the collection's order. */
export const sizesOfEvent = (db, collection, eventId) => {
    const ofEvent = selectSizes(db, collection).where(collection.table === 'events' ? 'id' : 'eventId', '=', eventId);

    return (collection.order ?? []).reduce((query, column) => query.orderBy(column), ofEvent).execute();
};

/** Their ids, in pages that fit in memory. */
export const pagesOfEvent = async function* (db, collection, eventId) {
    yield* splitIntoPages(await sizesOfEvent(db, collection, eventId));
};

/** These ids in such pages, whether or not their records exist. */
export const pagesOfRecords = async function* (db, collection, ids, size) {
    for await (const some of splitIntoPages(ids.map((id) => ({id, bytes: 0})))) {
        const sizes = collection.longColumns && some.length > 1 ? await selectSizes(db, collection).where('id', 'in', some).execute() : [];
        const bytesById = new Map(sizes.map(({id, bytes}) => [id, bytes]));

        yield* splitIntoPages(
            some.map((id) => ({id, bytes: bytesById.get(id) ?? 0})),
            size,
        );
    }
};

/** The records among `ids` as the member gets them, in buffers of JSON items with commas between them. */
export const textPages = async function* (db, collection, membership, ids) {
    for await (const page of pagesOfRecords(db, collection, ids, STEP_SIZE)) {
        const records = await loadRecords(db, collection, membership.eventId, page);
        const texts = page.map((id) => textFor(collection, membership, records.get(id)));

        yield Buffer.from(texts.filter(Boolean).join(','));
    }
};
