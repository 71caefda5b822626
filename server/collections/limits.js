import {countRows} from '../database/queries.js';

export const requireRoomFor = async (db, {table, limit}, eventId, count) => {
    if (limit && count > 0 && (await countRows(db, table, {eventId})) + count > limit.count) {
        throw limit.problem();
    }
};

/** Refuses `rows`, as they would be stored, that the scope's event has no room for. `replacing` are the stored rows that they overwrite. */
export const requireRoom = ({trx, event}, collection, {rows, replacing = []}) => requireRoomFor(trx, collection, event.id, rows.length - replacing.length);
