import {findRow} from '../database/queries.js';
import {viewpointOf} from '../services/idempotency.js';
import {eventFor} from '../services/views.js';

export const isAnonymous = (actor) => !actor.userId;

/** Keeps what each open socket may see in line with the database. Call these in the event's queue. */
export const createAuthority = ({db}, {connections, positions}) => {
    const dismiss = (connection, eventId) => {
        if (connection.membership?.eventId === eventId) {
            connections.unwatch(connection);
        }
        connection.socket.emit('event:remove', {eventId});
    };

    /** Tells one account's sockets their own place in the event. `before` is their role and faction until now, where known. */
    const inform = async (userId, event, membership, before) => {
        if (connections.heldBy(userId).some(({wantsPositions}) => wantsPositions)) {
            await positions.open(event.id);
        }
        for (const connection of connections.heldBy(userId)) {
            const watched = connection.membership?.eventId === event.id ? connection.membership : null;
            const hasMoved = Boolean(watched ?? before) && viewpointOf(watched ?? before) !== viewpointOf(membership);

            connection.socket.emit('event:update', {eventId: event.id, event: eventFor(membership, event)});
            if (watched && hasMoved) {
                connections.watch(connection, membership, connection.wantsPositions);
            } else if (watched) {
                connection.membership = membership;
            }
            if (hasMoved) {
                connection.socket.emit('event:stale', {eventId: event.id});
            }
        }
    };

    /** After a change to one account's membership, which is undefined once it is gone. */
    const applyMembership = async ({eventId, userId, before}, membership) => {
        if (connections.heldBy(userId).length === 0) {
            return;
        }

        const event = membership && (await findRow(db, 'events', {id: eventId}));

        if (event) {
            await inform(userId, event, membership, before);
        } else {
            connections.heldBy(userId).forEach((connection) => dismiss(connection, eventId));
        }
    };

    const loadAccountMemberships = (eventId) =>
        db.selectFrom('memberships').selectAll().where('eventId', '=', eventId).where('userId', 'is not', null).execute();

    /** Reads everything again that decides who gets what of this event. */
    const review = async (eventId) => {
        const watchers = connections.watching(eventId);

        if (watchers.length > 0) {
            const memberships = new Map((await loadAccountMemberships(eventId)).map((membership) => [membership.userId, membership]));

            for (const {actor, membership} of watchers) {
                const current = memberships.get(actor.userId);

                if (membership?.eventId === eventId && (viewpointOf(membership) !== viewpointOf(current) || membership.id !== current.id)) {
                    await applyMembership({eventId, userId: actor.userId}, current);
                }
            }
        }
        await positions.refresh(eventId);
    };

    /** Tells every member with a socket, watching or not, the event as it is now. */
    const announceEvent = async (eventId) => {
        const event = await findRow(db, 'events', {id: eventId});

        for (const membership of event ? await loadAccountMemberships(eventId) : []) {
            await inform(membership.userId, event, membership);
        }
    };

    return {dismiss, applyMembership, review, announceEvent};
};
