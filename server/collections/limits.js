import {countRows} from '../database/queries.js';
import {chargeStorage, measureColumns, sizeOfRows} from '../services/storage.js';

export const measureLongColumns = (db, {table, longColumns = []}, eventId) => measureColumns(db, {table, columns: longColumns}, eventId);

const longBytesOf = ({longColumns = []}, rows) =>
    rows.flatMap((row) => longColumns.map((column) => Buffer.byteLength(row[column] ?? ''))).reduce((sum, bytes) => sum + bytes, 0);

/** Refuses `count` more records, or `bytes` more in their long columns, that would pass the collection's limit in the scope's event. */
export const requireRoomFor = async ({trx, event, limits}, collection, {count, bytes}) => {
    const {table, limit} = collection;
    const mostBytes = limit?.size && limits[limit.size.setting];

    if (limit && count > 0 && (await countRows(trx, table, {eventId: event.id})) + count > limit.count) {
        throw limit.problem();
    }
    if (mostBytes && bytes > 0 && (await measureLongColumns(trx, collection, event.id)) + bytes > mostBytes) {
        throw limit.size.problem({bytes: mostBytes});
    }
};

/** Refuses `rows`, as they would be stored, that the event or its creator has no room for. `replacing` are the stored rows that they overwrite. */
export const requireRoom = async (scope, collection, {rows, replacing = []}) => {
    const count = rows.length - replacing.length;
    const bytes = longBytesOf(collection, rows) - longBytesOf(collection, replacing);

    await requireRoomFor(scope, collection, {count, bytes});
    await chargeStorage(scope, replacing.length > 0 ? bytes : sizeOfRows(rows));
};
