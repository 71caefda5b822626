import {sees, viewerIn} from '../../rules/access.js';
import {positionProblems as problems} from '../../rules/problems/positions.js';
import {readInEvent} from './scope.js';
import {isSharing, stopIfLapsed} from './sharing.js';

const reportAfterReading = async (context, actor, eventId, position, arrivedAt) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, action: 'sharePosition', whileBusy: true});
    const sharing = isSharing(membership, event, arrivedAt);

    if (!sharing && membership.sharingSince !== null) {
        await stopIfLapsed(context, membership);
    }
    if (!sharing || !(await context.positions.recordAfterReading(actor, membership, position, arrivedAt))) {
        throw problems.sharingOff();
    }
};

/** Keeps the actor's latest position. Nearly every call is answered from memory, and then gives no promise. */
export const reportPosition = (context, actor, eventId, position) => {
    const arrivedAt = Math.floor(context.clock.now());

    return context.positions.record(actor, eventId, position, arrivedAt) ? undefined : reportAfterReading(context, actor, eventId, position, arrivedAt);
};

export const listPositions = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, whileBusy: true});
    const viewer = viewerIn(event, membership);

    return (await context.positions.list(event.id))
        .filter(({member}) => member.membershipId === viewer.id || sees(viewer, 'positions', member.factionId))
        .map(({member, fix: {lat, lng, accuracyM, recordedAt}}) => ({
            ...member,
            eventId: event.id,
            lat,
            lng,
            accuracyM,
            recordedAt: new Date(recordedAt).toISOString(),
        }));
};
