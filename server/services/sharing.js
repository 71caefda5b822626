// A member's consent to be shown. `memberships.sharingSince` is null while sharing is off, and else the time at which it was switched on.

import {SHARING_GRACE_MS, sharingLapsesAt} from '../../rules/positions.js';
import {deleteRows, lockRow, updateRows} from '../database/queries.js';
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

const storeSharing = async ({trx, publish}, {id, eventId, userId, role, factionId, admitted}, sharingSince) => {
    await updateRows(trx, 'memberships', {id}, {sharingSince});
    await deleteRows(trx, 'positions', {membershipId: id});
    publish({type: 'member', eventId, membershipId: id, userId, before: {role, factionId, admitted}, sharingOn: sharingSince !== null});
};

/** Switches a membership's sharing off and deletes its position, in the caller's transaction. */
export const stopSharing = (scope, membership) => storeSharing(scope, membership, null);

const switchSharing = (context, actor, eventId, on) =>
    writeInEvent(context, actor, {eventId, action: 'sharePosition', afterEnd: !on, whileBusy: true}, async (scope) => {
        const {event, membership} = scope;

        if (on) {
            // Signing out on another device then leaves this sharing alone.
            await updateRows(scope.trx, 'memberships', {id: membership.id}, {sharingSessionId: actor.sessionId});
        }
        if (on && !isSharing(membership, event, context.clock.now())) {
            await storeSharing(scope, membership, newStart(context.clock));
        } else if (!on && membership.sharingSince !== null) {
            await stopSharing(scope, membership);
        }

        return {on};
    });

/** Switching off is always allowed. A crowd waits here, since at the event's lock each would hold a database connection. */
export const setSharing = (context, actor, eventId, {on}) => {
    const write = () => switchSharing(context, actor, eventId, on);

    return context.crowdQueues.run(eventId, on ? write : () => context.diskReserve.spendOn(write));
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
