import {viewerIn} from '../../rules/access.js';
import {viewpointOf} from '../../rules/collections/audience.js';
import {eventFor} from '../../rules/collections/events.js';
import {findRow, findRows} from '../database/queries.js';

const holderIdOf = (membership) => membership.userId ?? membership.id;

const seesTheSame = (viewer, other) => viewpointOf(viewer, {self: true}) === viewpointOf(other, {self: true}) && viewer.seesTeam === other.seesTeam;

/** Keeps what each open socket may see in line with the database. Call these in the event's queue. */
export const createAuthority = ({db}, {connections, positions}) => {
    const dismiss = (connection, eventId) => {
        if (connection.membership?.eventId === eventId) {
            connections.unwatch(connection);
        }
        connection.socket.emit('event:remove', {eventId});
    };

    /** Tells the sockets of one account or player their own place in the event. `before` is their viewpoint until now, where known. */
    const inform = async (holderId, event, membership, before) => {
        if (connections.heldBy(holderId).some(({wantsPositions}) => wantsPositions)) {
            await positions.open(event.id);
        }
        for (const connection of connections.heldBy(holderId)) {
            const viewer = viewerIn(event, membership);
            const watched = connection.membership?.eventId === event.id ? connection.membership : null;
            const hasMoved = Boolean(watched ?? before) && viewpointOf(watched ?? before) !== viewpointOf(membership);

            connection.socket.emit('event:update', {eventId: event.id, event: eventFor(membership, event)});
            if (watched && (hasMoved || watched.seesTeam !== viewer.seesTeam)) {
                connections.watch(connection, viewer, connection.wantsPositions);
            } else if (watched) {
                connection.membership = viewer;
            }
            if (hasMoved) {
                connection.socket.emit('event:stale', {eventId: event.id});
            }
        }
    };

    /** After a change to the membership of an account or player, which is undefined once it is gone. */
    const applyMembership = async ({eventId, holderId, before}, membership) => {
        const event = membership && (await findRow(db, 'events', {id: eventId}));

        if (event) {
            await inform(holderId, event, membership, before);

            return;
        }
        for (const connection of connections.heldBy(holderId)) {
            // A player's token ends with its membership.
            if (!connection.actor.userId) {
                connections.revoke(connection);
            } else {
                dismiss(connection, eventId);
            }
        }
    };

    const loadMemberships = (eventId) => findRows(db, 'memberships', {eventId});

    /** Reads everything again that decides who gets what of this event. */
    const review = async (eventId) => {
        const watchers = connections.watching(eventId);

        if (watchers.length > 0) {
            const event = await findRow(db, 'events', {id: eventId});
            const memberships = new Map((await loadMemberships(eventId)).map((membership) => [holderIdOf(membership), membership]));

            for (const {actor, membership} of watchers) {
                const holderId = actor.userId ?? actor.membershipId;
                const current = event && memberships.has(holderId) ? viewerIn(event, memberships.get(holderId)) : undefined;

                if (membership?.eventId === eventId && !seesTheSame(membership, current)) {
                    await applyMembership({eventId, holderId}, current);
                }
            }
        }
        await positions.refresh(eventId);
    };

    /** Tells every member with a socket, watching or not, the event as it is now. `isAffected` narrows that to some. */
    const announceEvent = async (eventId, isAffected = () => true) => {
        const event = await findRow(db, 'events', {id: eventId});

        for (const membership of event ? (await loadMemberships(eventId)).filter(isAffected) : []) {
            await inform(holderIdOf(membership), event, membership);
        }
    };

    return {dismiss, applyMembership, review, announceEvent};
};
