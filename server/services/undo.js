// Takes back the committed steps of a write that did not finish: at once after a fault, and at the start after a crash.

import {setImmediate} from 'node:timers/promises';
import {deleteRows, findRow, insertRows, overwriteRows} from '../database/queries.js';
import {eraseEventInSteps} from './eventRemoval.js';
import {transact} from './scope.js';

/** An `undo` is `{table, ids}` or `{table, matching}` for rows to delete, or `{table, rows}` for rows to put back as they were. */
export const noteUndo = async (trx, writeId, undo) => {
    const {last} = await trx.selectFrom('undoSteps').select(trx.fn.max('place').as('last')).executeTakeFirst();

    await insertRows(trx, 'undoSteps', [{place: (last ?? 0) + 1, writeId, undo: JSON.stringify(undo)}]);
};

const undoStep = async (context, place) => {
    const {table, ids = [], matching = [], rows = []} = JSON.parse((await findRow(context.db, 'undoSteps', {place})).undo);
    const step = (work) => setImmediate().then(() => transact(context, work));

    for (const eventId of table === 'events' ? ids : []) {
        await step(await eraseEventInSteps(context, step, eventId));
    }
    await step(async ({trx}) => {
        if (ids.length > 0) {
            await trx.deleteFrom(table).where('id', 'in', ids).execute();
        }
        for (const where of matching) {
            await deleteRows(trx, table, where);
        }
        await overwriteRows(trx, table, rows);
        await deleteRows(trx, 'undoSteps', {place});
    });
};

export const undoWrites = async (context, where = {}) => {
    const steps = context.db.selectFrom('undoSteps').select('place').orderBy('place', 'desc');

    for (const {place} of await steps.where((eb) => eb.and(where)).execute()) {
        await undoStep(context, place);
    }
};
