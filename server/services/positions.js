import {sees} from '../../rules/access.js';
import {positionProblems as problems} from '../../rules/problems/positions.js';
import {deleteRows, updateRows} from '../database/queries.js';
import {readInEvent, writeInEvent} from './scope.js';

// Unique in practice even on a clock that stands still, since it tells one spell of sharing from the next.
let lastSpell = 0;

const newSpell = (clock) => (lastSpell = Math.max(lastSpell + 1, Math.floor(clock.now())));

const switchSharing = (context, actor, eventId, {on}) =>
    writeInEvent(context, actor, {eventId, action: 'sharePosition', afterEnd: !on}, async ({trx, membership, publish}) => {
        const {id, userId, role, factionId, sharingSince} = membership;

        if (on) {
            // Signing out on another device then leaves this sharing alone.
            await updateRows(trx, 'memberships', {id}, {sharingSessionId: actor.sessionId});
        }
        if (on !== (sharingSince !== null)) {
            await updateRows(trx, 'memberships', {id}, {sharingSince: on ? newSpell(context.clock) : null});
            await deleteRows(trx, 'positions', {membershipId: id});
            publish({type: 'member', membershipId: id, userId, before: {role, factionId}, sharingOnly: true});
        }

        return {on};
    });

/** Switching off is always allowed, and deletes the position. A crowd waits here, since at the event's lock each would hold a database connection. */
export const setSharing = (context, actor, eventId, sharing) => context.crowdQueues.run(eventId, () => switchSharing(context, actor, eventId, sharing));

const reportAfterReading = async (context, actor, eventId, position, arrivedAt) => {
    const {membership} = await readInEvent(context, actor, {eventId, action: 'sharePosition'});

    if (membership.sharingSince === null || !(await context.positions.recordAfterReading(actor, membership, position, arrivedAt))) {
        throw problems.sharingOff();
    }
};

/** Keeps the actor's latest position. Nearly every call is answered from memory, and then gives no promise. */
export const reportPosition = (context, actor, eventId, position) => {
    const arrivedAt = Math.floor(context.clock.now());

    return context.positions.record(actor, eventId, position, arrivedAt) ? undefined : reportAfterReading(context, actor, eventId, position, arrivedAt);
};

export const listPositions = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'positions'});

    return (await context.positions.list(event.id))
        .filter(({member}) => sees(membership, 'positions', member.factionId))
        .map(({member, fix: {lat, lng, accuracyM, recordedAt}}) => ({
            ...member,
            eventId: event.id,
            lat,
            lng,
            accuracyM,
            recordedAt: new Date(recordedAt).toISOString(),
        }));
};
