// With CLEAR_ENDED_EVENTS_AFTER_DAYS, an event that ended so long ago loses its players, photos and help calls.
// Its staff, generals, missions, checks and results stay.

import {setImmediate} from 'node:timers/promises';
import {idsOf} from '../database/pages.js';
import {deleteRows, lockRow, updateRows} from '../database/queries.js';
import {expel} from './members.js';
import {transact} from './scope.js';
import {DAY_MS, timestamp} from './time.js';

// Each step is one short transaction, so that events that are being played do not wait.
const PLAYERS_PER_STEP = 100;

// Release 0.1.0 did not store when an event was ended.
const hasEndedBefore = (time) => (eb) => eb('state', '=', 'ended').and(eb.fn.coalesce('endedAt', 'endsAt'), '<', time);

const playersOf = (db, eventId) => db.selectFrom('memberships').where('memberships.eventId', '=', eventId).where('role', '=', 'player');

const checkpointIdsOf = (db, eventId) => db.selectFrom('checkpoints').select('checkpoints.id').where('checkpoints.eventId', '=', eventId);

const hasSomethingToLose = (eb) => {
    const eventId = eb.ref('events.id');

    return eb.or([
        eb.exists(playersOf(eb, eventId).select('memberships.id')),
        eb.exists(eb.selectFrom('helpCalls').select('helpCalls.id').where('helpCalls.eventId', '=', eventId)),
        eb.exists(eb.selectFrom('photos').select('photos.id').where('checkpointId', 'in', checkpointIdsOf(eb, eventId))),
    ]);
};

/** Says whether there is more to clear. It stops as soon as the event is reopened. */
const clearSome = (context, eventId, endedBefore) =>
    transact(context, async (scope) => {
        const {trx} = scope;
        const event = await lockRow(trx, 'events', eventId);
        const stillOld = await trx.selectFrom('events').select('id').where('id', '=', eventId).where(hasEndedBefore(endedBefore)).execute();

        if (stillOld.length === 0 || (await context.busyEvents.blocksWrites(trx, eventId))) {
            return false;
        }

        const players = await playersOf(trx, eventId).selectAll().limit(PLAYERS_PER_STEP).execute();
        const anonymous = players.filter(({userId}) => !userId);

        // An account is told that it is out of the event. The others need only lose their sockets.
        for (const player of players.filter(({userId}) => userId)) {
            await expel({...scope, event}, player);
        }
        if (anonymous.length > 0) {
            await trx.deleteFrom('memberships').where('id', 'in', idsOf(anonymous)).execute();
        }
        scope.publish({type: 'bulk', eventId});

        if (players.length === PLAYERS_PER_STEP) {
            return true;
        }
        await deleteRows(trx, 'helpCalls', {eventId});
        // The sweep removes the file of a photo without a checkpoint.
        await trx.updateTable('photos').set({checkpointId: null, attached: 0}).where('checkpointId', 'in', checkpointIdsOf(trx, eventId)).execute();
        // The answers that are kept for repeated writes name players too.
        await updateRows(trx, 'idempotencyKeys', {eventId}, {answer: null});

        return false;
    });

/** Gives the ids of the events that it worked on. */
export const clearOldEvents = async (context, isCancelled) => {
    const {db, clock, settings} = context;

    if (!settings.clearEndedEventsAfterDays) {
        return [];
    }

    const endedBefore = timestamp(clock, -settings.clearEndedEventsAfterDays * DAY_MS);
    const ids = idsOf(await db.selectFrom('events').select('id').where(hasEndedBefore(endedBefore)).where(hasSomethingToLose).execute());

    for (const id of ids) {
        while (!isCancelled() && (await clearSome(context, id, endedBefore))) {
            await setImmediate();
        }
    }

    return ids;
};
