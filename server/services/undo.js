// Takes back the committed steps of a write that did not finish: at once after a fault, and at the start after a crash.
//
// Notes are worked through from the last. Once a write is done, those before its end mark are dropped unused,
// and those after it are what it still has to delete.

import {COLLECTIONS} from '../../rules/collections/index.js';
import {pagesOfRecords} from '../collections/records.js';
import {groupIntoPages, idsOf, pauseBetweenSteps, STEP_SIZE, textBytes} from '../database/pages.js';
import {deleteByIds, deleteRows, insertRows, overwriteRows} from '../database/queries.js';
import {eraseEventInSteps} from './eventRemoval.js';
import {transact} from './scope.js';

export const END_MARK = {isEnd: true};

/** An `undo` is `{table, ids}` or `{table, matching}` for rows to delete, or `{table, rows}` for rows to put back as they were. */
export const noteUndo = async (trx, {writeId, eventId}, undo) => {
    const {last} = await trx.selectFrom('undoSteps').select(trx.fn.max('place').as('last')).executeTakeFirst();

    await insertRows(trx, 'undoSteps', [{place: (last ?? 0) + 1, writeId, undo: JSON.stringify({eventId, ...undo})}]);
};

const notesOf = (db, where) => db.selectFrom('undoSteps').where((eb) => eb.and(where));

// The end mark goes last, so that a crash in between undoes nothing.
const dropNotes = async ({db}, writeId) => {
    const sizes = await notesOf(db, {writeId})
        .select(['place as id', textBytes(['undo']).as('bytes')])
        .orderBy('place')
        .execute();

    for (const page of groupIntoPages(sizes)) {
        await pauseBetweenSteps();
        await db.deleteFrom('undoSteps').where('place', 'in', idsOf(page)).execute();
    }
};

const deleteRecords = async (context, step, table, ids) => {
    const collection = COLLECTIONS.find((each) => each.table === table);

    for await (const page of pagesOfRecords(context.db, collection, ids, STEP_SIZE)) {
        await step(table === 'events' ? await eraseEventInSteps(context, step, page[0]) : ({trx}) => deleteByIds(trx, table, page));
    }
};

const undoStep = async (context, place, {eventId, table, ids = [], matching = [], rows = []}) => {
    const step = async (work) => {
        await pauseBetweenSteps();

        return transact(context, (scope) => {
            scope.publish({type: 'bulk', eventId});

            return work(scope);
        });
    };

    await deleteRecords(context, step, table, ids);
    await step(async ({trx}) => {
        for (const where of matching) {
            await deleteRows(trx, table, where);
        }
        await overwriteRows(trx, table, rows);
        await deleteRows(trx, 'undoSteps', {place});
    });
};

/** Leaves each write whole or gone, and no note of it. */
export const settleWrites = async (context, where = {}) => {
    const findLast = () => notesOf(context.db, where).selectAll().orderBy('place', 'desc').limit(1).executeTakeFirst();

    for (let note = await findLast(); note; note = await findLast()) {
        const undo = JSON.parse(note.undo);

        await (undo.isEnd ? dropNotes(context, note.writeId) : undoStep(context, note.place, undo));
    }
};
