// A write that is too large for one short transaction, such as an import, a copy or deleting an event.
//
// SQLite has one writer, on the main thread, so a transaction of seconds would stop every event on the server. There the write
// commits step by step and others go in between. It is still all or nothing: its own event's requests wait until it has ended,
// sockets hear of it only then, and each step notes how to undo it (undo.js). PostgreSQL runs all steps in one transaction.
// On both, help calls, cease-fires and sharing go on meanwhile: see `whileBusy` in scope.js.

import {randomUUID} from 'node:crypto';
import {statfs} from 'node:fs/promises';
import {pauseBetweenSteps} from '../database/pages.js';
import {deleteByIds, findRow} from '../database/queries.js';
import {catchUpOnCheckpoint, putOffCheckpoint} from '../database/sqlite.js';
import {openWrite, readInEvent, remember, transactAs, writeInEvent} from './scope.js';
import {END_MARK, noteUndo, settleWrites} from './undo.js';

// Undoing needs room too, while a single transaction rolls back on a full disk by itself.
const LEAST_FREE_BYTES = 512 * 1024 * 1024;

const hasRoomToUndo = async ({dataDir}) => {
    const disk = await statfs(dataDir);

    return disk.bavail * disk.bsize > LEAST_FREE_BYTES;
};

// In place of the lock on the event's row, which safety writes need.
const claimEvent =
    ({busyEvents}) =>
    async (trx, id) => {
        await busyEvents.claim(trx, id);

        return findRow(trx, 'events', {id});
    };

const writeAtOnce = (context, actor, target, work) =>
    writeInEvent(context, actor, target, async (scope) => {
        const deleteAfterwards = (table, ids) => deleteByIds(scope.trx, table, ids);
        const step = (stepWork) => stepWork({...scope, noteUndo: async () => {}, deleteAfterwards});

        return step(await work(step));
    });

const takeSteps = async (context, actor, target, work) => {
    const opened = await transactAs(context, actor, (scope) => openWrite(scope, actor, target));

    if (opened.isRepeat) {
        return opened.answer;
    }

    const writeId = randomUUID();
    const eventId = opened.loaded.event.id;

    const warn = (err) => context.log.error({err}, 'What a large write left behind will be cleared at the next start');

    const scopeOfStep = (scope) => {
        const note = (undo) => noteUndo(scope.trx, {writeId, eventId}, undo);
        const deleteAfterwards = (table, ids) => note({table, ids});

        return {...scope, ...opened.loaded, publish: (change) => scope.publish({eventId, ...change}), noteUndo: note, deleteAfterwards};
    };

    const step = async (stepWork) => {
        await pauseBetweenSteps();

        return transactAs(context, actor, async (scope) => {
            await putOffCheckpoint(scope.trx);

            return stepWork(scopeOfStep(scope));
        }).finally(() => catchUpOnCheckpoint(context.db).catch((err) => context.log.warn({err}, 'A checkpoint failed')));
    };

    try {
        const lastStep = await work(step);

        return await step(async (scope) => {
            await scope.noteUndo(END_MARK);

            return remember(scope, actor, eventId, await lastStep({...scope, noteUndo: async () => {}}));
        });
    } finally {
        await settleWrites(context, {writeId}).catch(warn);
    }
};

/**
 * Like `writeInEvent`, for `work(step)`. It calls `step((scope) => …)` for each page of rows, and gives the function for the
 * last step, whose result is the answer. Any step but the last calls `scope.noteUndo(…)` for what it writes.
 * The last may call `scope.deleteAfterwards(table, ids)`, for any number of records.
 */
export const writeInSteps = async (context, actor, target, work) => {
    if (context.settings.databaseUrl) {
        return writeAtOnce(context, actor, {...target, lockEvent: claimEvent(context)}, work);
    }

    const passOverMissing = (error) => (error.status === 404 ? {} : Promise.reject(error));
    const {event} = await readInEvent(context, actor, {eventId: target.eventId}).catch(passOverMissing);

    // Without the event there is only a refusal to give, or the first answer to a repeated deletion.
    if (!event || !(await hasRoomToUndo(context.settings))) {
        return writeAtOnce(context, actor, target, work);
    }

    const changes = new Map();
    const shrunkIds = new Set();
    // Announcing and measuring wait for the end, and then happen once.
    const stepContext = {
        ...context,
        changes: {publish: (change) => changes.set(JSON.stringify(change), change)},
        sizes: {measure: (eventId) => shrunkIds.add(eventId)},
    };

    try {
        return await context.busyEvents.run(event.id, () => takeSteps(stepContext, actor, target, work));
    } finally {
        for (const change of changes.values()) {
            await context.changes.publish(change);
        }
        for (const eventId of shrunkIds) {
            await context.sizes.measure(eventId);
        }
        await pauseBetweenSteps();
    }
};

const MOST_PLANS = 3;

export class OutdatedPlan extends Error {}

/** For a write that is planned beforehand, so that planning holds up nobody. `attempt()` plans and writes, and is run again if it throws OutdatedPlan. */
export const planUntilCurrent = async (attempt, conflict) => {
    for (let count = 0; count < MOST_PLANS; count++) {
        try {
            return await attempt();
        } catch (error) {
            if (!(error instanceof OutdatedPlan)) {
                throw error;
            }
        }
    }
    throw conflict();
};
