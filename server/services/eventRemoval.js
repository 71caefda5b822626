import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {groupIntoPages, idsOf, textBytes} from '../database/pages.js';
import {deleteRows, updateRows} from '../database/queries.js';
import {describeTables} from '../database/schema.js';

const ROWS_PER_STEP = 400;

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

/** Deletes the first page of the event's rows in a SQLite table, and says whether there was one. */
const deletePage = async (trx, {name, columns}, eventId) => {
    const sizes = trx.selectFrom(name).select(['rowid as id', textBytes(columns).as('bytes')]);
    const [page] = groupIntoPages(await sizes.where('eventId', '=', eventId).limit(ROWS_PER_STEP).execute());

    if (page) {
        await trx.deleteFrom(name).where('rowid', 'in', idsOf(page)).execute();
        // Nobody will catch up with this event again.
        await deleteRows(trx, 'touchedRecords', {eventId});
    }

    return Boolean(page);
};

const emptyOnSqlite = async (step, eventId) => {
    const tables = await step(({trx}) => describeTables(trx));

    // Rows go before those that they refer to, so that no cascade is long.
    for (const table of tables.filter(goesWithEvent).reverse()) {
        while (await step(({trx}) => deletePage(trx, table, eventId)));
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
export const eraseEventInSteps = async ({settings}, step, eventId) => {
    const userIds = await step(({trx}) => loadUserIds(trx, eventId));

    await (settings.databaseUrl ? emptyOnPostgres : emptyOnSqlite)(step, eventId);

    return (scope) => eraseEvent(scope, eventId, userIds);
};
