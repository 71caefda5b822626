// An account's allowance: how many events it has created, and how much they store.
//
// Adding all that up for each write would be slow, so each event keeps its size. A write that can be large adds to it, and is
// refused past the limit. The size is measured afresh after deletions, and hourly while the event is active. The game itself
// (answers, steps, checks) counts but is never refused, and neither is a change that makes something smaller.

import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {storageProblems as problems} from '../../rules/problems/storage.js';
import {textBytes} from '../database/pages.js';
import {countRows, findRow, insertRows, updateRows} from '../database/queries.js';

// A row's ids, times and numbers, with its share of the indexes and feeds.
const ROW_BYTES = 500;

const DERIVED_TABLES = /^(feed|touched)/;

const isFreeText = (column) => !/^id$|Id$|At$/.test(column);

const sizeOfRow = (row) =>
    Object.keys(row).reduce((sum, column) => (typeof row[column] === 'string' && isFreeText(column) ? sum + Buffer.byteLength(row[column]) : sum), ROW_BYTES);

export const sizeOfRows = (rows) => rows.reduce((sum, row) => sum + sizeOfRow(row), 0);

const sumOf = async (query, expression) => (await query.select(sql`cast(coalesce(sum(${expression}), 0) as bigint)`.as('sum')).executeTakeFirst()).sum;

/** The bytes in these text columns of an event's rows, and `perRow` more for each. */
export const measureColumns = (db, {table, columns, perRow = 0}, eventId) =>
    sumOf(db.selectFrom(table).where('eventId', '=', eventId), sql`${sql.lit(perRow)} + ${textBytes(columns)}`);

/** Counts a new event against the account that creates it. It stays there if another becomes the owner. */
export const chargeEvent = async ({trx, user, limits}, eventId) => {
    if ((await countRows(trx, 'eventSizes', {createdBy: user.id})) >= limits.eventsPerAccount) {
        throw problems.tooManyEvents({limit: limits.eventsPerAccount});
    }
    await insertRows(trx, 'eventSizes', [{id: eventId, createdBy: user.id, bytes: 0}]);
};

/** Refuses `bytes` more in the scope's event if its creator has no room for them. An event whose creator is gone counts by itself. */
export const requireStorage = async ({trx, event, limits}, bytes) => {
    const {createdBy} = (await findRow(trx, 'eventSizes', {id: event.id})) ?? {};
    const ofAccount = trx.selectFrom('eventSizes').where((eb) => eb.and(createdBy ? {createdBy} : {id: event.id}));

    if (bytes > 0 && (await sumOf(ofAccount, sql.ref('bytes'))) + bytes > limits.accountBytes) {
        throw problems.accountStorageFull({bytes: limits.accountBytes});
    }
};

export const chargeStorage = async (scope, bytes) => {
    await requireStorage(scope, bytes);
    await updateRows(scope.trx, 'eventSizes', {id: scope.event.id}, (eb) => ({bytes: eb('bytes', '+', bytes)}));
};

// Every table with an `eventId` counts, so a new one needs no edit here.
const findEventTables = async (db) =>
    (await db.introspection.getTables())
        .filter(({name, columns}) => !DERIVED_TABLES.test(name) && columns.some((column) => column.name === 'eventId'))
        .map(({name, columns}) => ({
            table: name,
            columns: columns.filter((column) => column.dataType.toLowerCase() === 'text' && isFreeText(column.name)).map((column) => column.name),
            perRow: ROW_BYTES,
        }));

// Files count by the size that their rows note. A new kind of file adds its sum here.
const measureFiles = async (db, eventId) => {
    const photos = db.selectFrom('photos').innerJoin('checkpoints', 'checkpoints.id', 'photos.checkpointId');
    const pictures = db.selectFrom('pictures').innerJoin('layerFeatures', 'layerFeatures.pictureId', 'pictures.id');
    const sizeOf = (files) => sumOf(files.where('eventId', '=', eventId), sql.ref('sizeBytes'));

    return (await sizeOf(photos)) + (await sizeOf(pictures));
};

export const measureOwnMap = (db, eventId) =>
    sumOf(db.selectFrom('maps').innerJoin('events', 'events.mapId', 'maps.id').where('events.id', '=', eventId), sql.ref('sizeBytes'));

export const createSizes = (db, log) => {
    let tables;

    const measureEvent = async (eventId) => {
        let bytes = (await measureFiles(db, eventId)) + (await measureOwnMap(db, eventId));

        tables ??= await findEventTables(db);
        for (const table of tables) {
            await setImmediate();
            bytes += await measureColumns(db, table, eventId);
        }
        await updateRows(db, 'eventSizes', {id: eventId}, {bytes});
    };

    /** Never fails, since it follows a write that is committed. */
    const measure = (eventId) => measureEvent(eventId).catch((err) => log.warn({err}, 'The size of an event could not be measured'));

    const measureActive = async (isCancelled) => {
        const events = db.selectFrom('eventSizes').innerJoin('events', 'events.id', 'eventSizes.id').select('events.id');

        for (const {id} of await events.where((eb) => eb('state', '=', 'active').or('bytes', 'is', null)).execute()) {
            if (!isCancelled()) {
                await measure(id);
            }
        }
    };

    return {measure, measureActive};
};
