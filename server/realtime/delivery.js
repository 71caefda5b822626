import {isStaff, reach, seesLayerFeature, seesMission} from '../../rules/access.js';
import {findRow} from '../database/queries.js';
import {viewpointOf} from '../services/idempotency.js';
import {featureFor} from '../services/layers.js';
import {loadMembers} from '../services/members.js';
import {loadMission, missionFor} from '../services/missionViews.js';
import {factionFor, memberFor, seesFaction, seesMember} from '../services/views.js';
import {isAnonymous} from './authority.js';

const hearsOfBulk = (membership, {factionIds}) =>
    isStaff(membership) || (reach(membership, 'missions') !== 'none' && (!factionIds || factionIds.includes(membership.factionId)));

/**
 * One handler for each type of change, to be run in the event's queue. A change carries ids only:
 * the node that delivers reads the record itself, and shapes it for each of its own sockets by the access table.
 */
export const createDelivery = ({db}, {connections, authority, positions, roster, emitTo}) => {
    /** `messageFor(membership)` gives `[name, payload]` or nothing, and is asked once for each role and faction. */
    const tellWatchers = (eventId, messageFor, send = emitTo) => {
        const groups = new Map();

        for (const connection of connections.watching(eventId)) {
            const viewpoint = viewpointOf(connection.membership);

            groups.get(viewpoint)?.push(connection) ?? groups.set(viewpoint, [connection]);
        }
        for (const group of groups.values()) {
            const [name, payload] = messageFor(group[0].membership) || [];

            if (name) {
                send(group, name, {eventId, ...payload});
            }
        }
    };

    const whenWatched = (handler) => (change) => connections.watching(change.eventId).length > 0 && handler(change);

    const event = async ({eventId, removed, userIds}) => {
        if (removed) {
            userIds.flatMap(connections.heldBy).forEach((connection) => authority.dismiss(connection, eventId));
            await connections.checkSessions(isAnonymous);
        } else {
            await authority.announceEvent(eventId);
        }
        await positions.refresh(eventId);
    };

    const faction = async ({eventId, factionId}) => {
        const row = await findRow(db, 'factions', {id: factionId, eventId});

        tellWatchers(
            eventId,
            (viewer) =>
                seesFaction(viewer, {id: factionId}) && (row ? ['faction:update', {faction: factionFor(viewer, row)}] : ['faction:remove', {factionId}]),
        );
    };

    const member = async (change) => {
        const {eventId, membershipId, userId, before, sharingOnly} = change;
        const [row] = await loadMembers(db, userId ? {eventId, userId} : {eventId, id: membershipId});
        const current = row?.id === membershipId ? row : undefined;

        if (userId) {
            await authority.applyMembership(change, row);
        } else if (!current) {
            connections.heldBy(membershipId).forEach(connections.revoke);
        }
        if (before) {
            await positions.refresh(eventId, membershipId);
        }

        const messageFor = (viewer) => {
            // Watchers are told by role and faction, and a member's own place travels in `event:update`.
            const standing = {role: viewer.role, factionId: viewer.factionId, id: null};

            if (current && seesMember(standing, current)) {
                return ['member:update', {member: memberFor(viewer, current)}];
            }

            return before && seesMember(standing, before) && ['member:remove', {membershipId}];
        };

        if (!sharingOnly) {
            tellWatchers(eventId, messageFor, (group, ...message) => roster.tell(group, membershipId, ...message));
        }
    };

    const mission = async ({eventId, missionId, staffOnly}) => {
        const found = await loadMission(db, missionId);

        tellWatchers(eventId, (viewer) => {
            // Only a planned mission can be deleted, and only staff ever saw it.
            if (found?.eventId !== eventId) {
                return isStaff(viewer) && ['mission:remove', {missionId}];
            }

            return (
                (staffOnly ? isStaff(viewer) : seesMission(viewer, found)) && [
                    'mission:status',
                    {missionId, status: found.status, revision: found.revision, mission: missionFor(viewer, found)},
                ]
            );
        });
    };

    const layer = async ({eventId, featureId, before}) => {
        const row = await findRow(db, 'layerFeatures', {id: featureId, eventId});

        tellWatchers(eventId, (viewer) =>
            row && seesLayerFeature(viewer, row)
                ? ['layer:update', {feature: featureFor(row)}]
                : before && seesLayerFeature(viewer, before) && ['layer:remove', {featureId}],
        );
    };

    const bulk = async (change) => {
        await authority.review(change.eventId);
        await connections.checkSessions(isAnonymous);
        roster.markStale(
            connections.watching(change.eventId).filter(({membership}) => hearsOfBulk(membership, change)),
            change.eventId,
        );
    };

    return {event, member, bulk, faction: whenWatched(faction), mission: whenWatched(mission), layer: whenWatched(layer)};
};
