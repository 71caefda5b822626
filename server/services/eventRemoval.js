import {sql} from 'kysely';
import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {groupIntoPages, idsOf, textBytes} from '../database/pages.js';
import {deleteRows, updateRows} from '../database/queries.js';
import {describeTables} from '../database/schema.js';
import {collectRows} from '../database/stream.js';

const loadUserIds = async (trx, eventId) => {
    const members = await trx.selectFrom('memberships').select('userId').where('eventId', '=', eventId).where('userId', 'is not', null).execute();

    return members.map(({userId}) => userId);
};

/** Deletes an event with all that it holds, in the caller's transaction. */
export const eraseEvent = async ({trx, publish}, eventId, knownUserIds) => {
    const userIds = knownUserIds ?? (await loadUserIds(trx, eventId));

    await deleteRows(trx, 'events', {id: eventId});
    // The keys stay, or a late retry of the create would bring the event back.
    await updateRows(trx, 'idempotencyKeys', {eventId}, {answer: null});
    publish({type: 'event', eventId, removed: true, userIds});
};

const goesWithEvent = ({links}) => links.some(({column, onDelete}) => column === 'eventId' && onDelete === 'CASCADE');

/** In the order in which they were stored, so that a step changes few blocks on the disk. */
const listPages = async (context, {name, columns}, eventId) => {
    const select = (db) =>
        db
            .selectFrom(name)
            .select(['rowid as id', textBytes(columns).as('bytes')])
            .where('eventId', '=', eventId);

    return groupIntoPages((await collectRows(context, select)).sort((one, other) => one.id - other.id));
};

const deletePage = async (trx, {name}, eventId, page) => {
    // SQLite gives a deleted row's number to the next, which may be another event's. The plus keeps it from searching by the event.
    await trx
        .deleteFrom(name)
        .where('rowid', 'in', idsOf(page))
        .where(sql`+"eventId"`, '=', eventId)
        .execute();
    // Nobody will catch up with this event again.
    await deleteRows(trx, 'touchedRecords', {eventId});
};

const emptyOnSqlite = async (context, step, eventId) => {
    const tables = await step(({trx}) => describeTables(trx));

    // Rows go before those that they refer to, so that no cascade is long.
    for (const table of tables.filter(goesWithEvent).reverse()) {
        for (const page of await listPages(context, table, eventId)) {
            await step(({trx}) => deletePage(trx, table, eventId, page));
        }
    }
};

// The bulk goes first, since deleting the event's own row locks it against safety writes.
const emptyOnPostgres = async (step, eventId) => {
    for (const {name, table} of EVENT_COLLECTIONS.filter(({longColumns}) => longColumns)) {
        await step(({trx}) => deleteRows(trx, table, {eventId}));
        await step(({trx}) => deleteRows(trx, 'feedEntries', {eventId, collection: name}));
    }
};

/** Deletes what an event holds, a part in each `step`, and gives the last step, which deletes the event. */
export const eraseEventInSteps = async (context, step, eventId) => {
    const userIds = await step(({trx}) => loadUserIds(trx, eventId));

    await (context.settings.databaseUrl ? emptyOnPostgres(step, eventId) : emptyOnSqlite(context, step, eventId));

    return (scope) => eraseEvent(scope, eventId, userIds);
};
