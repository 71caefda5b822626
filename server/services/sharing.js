// A member's consent to be shown. `memberships.sharingSince` is null while sharing is off, and else the time at which it was switched on.
//
// Switching off takes effect even when the database refuses the write. Every node then keeps that period of sharing in
// `context.unstoredStops`, shows nothing of it, and stores the stop once it can. The caller still gets the refusal, and so tries again.

import {SHARING_GRACE_MS, sharingLapsesAt} from '../../rules/positions.js';
import {Problem} from '../../rules/problems/problem.js';
import {deleteRows, findRow, findRows, lockRow, updateRows} from '../database/queries.js';
import {transact, writeInEvent} from './scope.js';
import {timestamp} from './time.js';

const MOST_AHEAD_MS = 1000;

let lastStart = 0;

// It also tells one period of sharing from the next, so two in the same millisecond get different times.
const newStart = (clock) => {
    const now = Math.floor(clock.now());

    lastStart = lastStart >= now && lastStart < now + MOST_AHEAD_MS ? lastStart + 1 : now;

    return lastStart;
};

export const isSharing = ({sharingSince}, {endsAt}, now) => sharingSince !== null && now < sharingLapsesAt(endsAt, sharingSince);

export const hasUnstoredStop = ({unstoredStops}, {id, sharingSince}) => unstoredStops.get(id)?.sharingSince === sharingSince;

const storeSharing = async ({trx, publish}, {id, eventId, userId, role, factionId, admitted}, sharingSince) => {
    await updateRows(trx, 'memberships', {id}, {sharingSince});
    await deleteRows(trx, 'positions', {membershipId: id});
    publish({type: 'member', eventId, membershipId: id, userId, before: {role, factionId, admitted}, sharingOn: sharingSince !== null});
};

/** Switches a membership's sharing off and deletes its position, in the caller's transaction. */
export const stopSharing = (scope, membership) => storeSharing(scope, membership, null);

/** Runs a write that stops the sharing of the memberships that match `where`, and takes them off the map also if it cannot be stored. */
export const stopEvenIfUnstored = (context, where, write) =>
    context.diskReserve.spendOn(write).catch(async (error) => {
        const memberships = error instanceof Problem ? [] : await findRows(context.db, 'memberships', where);

        for (const {id, eventId, sharingSince} of memberships.filter((membership) => membership.sharingSince !== null)) {
            await context.changes.publish({type: 'unstoredStop', eventId, membershipId: id, sharingSince});
        }
        throw error;
    });

export const storeUnstoredStops = async (context) => {
    for (const [id, stop] of context.unstoredStops) {
        await transact(context, async (scope) => {
            await lockRow(scope.trx, 'events', stop.eventId);

            const membership = await findRow(scope.trx, 'memberships', {id, sharingSince: stop.sharingSince});

            if (membership) {
                await stopSharing(scope, membership);
            }
        });
        if (hasUnstoredStop(context, {id, sharingSince: stop.sharingSince})) {
            context.unstoredStops.delete(id);
        }
    }
};

const switchSharing = (context, actor, eventId, on) =>
    writeInEvent(context, actor, {eventId, action: 'sharePosition', afterEnd: !on, whileBusy: true}, async (scope) => {
        const {event, membership} = scope;

        if (on) {
            // Signing out on another device then leaves this sharing alone.
            await updateRows(scope.trx, 'memberships', {id: membership.id}, {sharingSessionId: actor.sessionId});
        }
        if (on && (!isSharing(membership, event, context.clock.now()) || hasUnstoredStop(context, membership))) {
            await storeSharing(scope, membership, newStart(context.clock));
        } else if (!on && membership.sharingSince !== null) {
            await stopSharing(scope, membership);
        }

        return {on};
    });

/** Switching off is always allowed. A crowd waits here, since at the event's lock each would hold a database connection. */
export const setSharing = (context, actor, eventId, {on}) => {
    const write = () => switchSharing(context, actor, eventId, on);
    const own = actor.userId ? {userId: actor.userId} : {id: actor.membershipId};

    return context.crowdQueues.run(eventId, on ? write : () => stopEvenIfUnstored(context, {...own, eventId: eventId.toLowerCase()}, write));
};

const findLapsed = (db, clock) =>
    db
        .selectFrom('memberships')
        .innerJoin('events', 'events.id', 'memberships.eventId')
        .selectAll('memberships')
        .where('sharingSince', '<=', Math.floor(clock.now()) - SHARING_GRACE_MS)
        .where('events.endsAt', '<=', timestamp(clock, -SHARING_GRACE_MS));

/** Stops a membership's sharing if it has lapsed. */
export const stopIfLapsed = (context, {id, eventId}) =>
    context.crowdQueues.run(eventId, () =>
        transact(context, async (scope) => {
            await lockRow(scope.trx, 'events', eventId);

            const lapsed = await findLapsed(scope.trx, context.clock).where('memberships.id', '=', id).executeTakeFirst();

            if (lapsed) {
                await stopSharing(scope, lapsed);
            }
        }),
    );

/** For those who send nothing more, and whose last position would otherwise stay. */
export const stopLapsedSharing = async (context, isCancelled) => {
    for (const membership of await findLapsed(context.db, context.clock).execute()) {
        if (!isCancelled()) {
            await stopIfLapsed(context, membership);
        }
    }
};
