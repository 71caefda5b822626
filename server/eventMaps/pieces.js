// An event's map lies in the database, in pieces. So every node has it, a backup takes it, and a tile is read without a copy on disk.
import {createReadStream} from 'node:fs';
import {MapError} from '../../tiles/mapError.js';
import {deleteRows, findRow, insertRows} from '../database/queries.js';

// Part of the stored format.
const PIECE_BYTES = 64 * 1024;
const PIECES_AT_ONCE = 16;

const cutUp = (bytes) => Array.from({length: Math.ceil(bytes.length / PIECE_BYTES)}, (_, i) => bytes.subarray(i * PIECE_BYTES, (i + 1) * PIECE_BYTES));

/** Each megabyte is a write of its own, so that other events wait only briefly. No event points to the map before it is whole. */
export const storeMap = async (db, {id, path, sizeBytes}, signal) => {
    let place = 0;

    await insertRows(db, 'maps', [{id, sizeBytes}]);
    for await (const chunk of createReadStream(path, {highWaterMark: PIECES_AT_ONCE * PIECE_BYTES, signal})) {
        const rows = cutUp(chunk).map((bytes) => ({mapId: id, place: place++, bytes}));

        await insertRows(db, 'mapPieces', rows);
    }
};

export const deleteMap = async (db, {id, sizeBytes}, pause) => {
    for (let end = PIECES_AT_ONCE; end * PIECE_BYTES < sizeBytes; end += PIECES_AT_ONCE) {
        await db.deleteFrom('mapPieces').where('mapId', '=', id).where('place', '<', end).execute();
        await pause();
    }
    await deleteRows(db, 'maps', {id});
};

/** A stored map as the source of an archive. */
export const storedSource = async (db, id) => {
    const {sizeBytes = 0} = (await findRow(db, 'maps', {id})) ?? {};

    const read = async (offset, length) => {
        const [first, last] = [offset, offset + length - 1].map((position) => Math.floor(position / PIECE_BYTES));
        const ofMap = db.selectFrom('mapPieces').select('bytes').where('mapId', '=', id);
        const pieces = await ofMap.where('place', '>=', first).where('place', '<=', last).orderBy('place').execute();

        if (pieces.length <= last - first) {
            throw new MapError(`The map ${id} was deleted while it was read.`);
        }

        const start = offset - first * PIECE_BYTES;

        return Buffer.from(Buffer.concat(pieces.map(({bytes}) => bytes)).subarray(start, start + length));
    };

    return {name: id, size: sizeBytes, changedAt: 0, read, close: async () => {}};
};
