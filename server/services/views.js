// Stored rows as one member may see them. Routes and broadcasts share these.

import {isStaff, sees} from '../../rules/access.js';

export const eventFor = ({id, role, factionId, rank, specialRole, callsign, sharingSince}, {createdAt, ownerId, missionsStamp, layersStamp, ...event}) => ({
    ...event,
    ...(role !== 'player' && {ownerId}),
    membership: {id, role, factionId, rank, specialRole, callsign, sharing: sharingSince !== null},
});

export const seesFaction = (membership, faction) => sees(membership, 'factions', faction.id);

export const factionFor = (membership, {numberBlock, ...faction}) => (isStaff(membership) ? {...faction, numberBlock} : faction);

export const seesMember = (membership, member) => member.id === membership.id || sees(membership, 'members', member.factionId);

// No spreads here: they were a quarter of the time for a list of 1,500.
export const memberFor = (membership, {id, eventId, userId, role, factionId, rank, specialRole, callsign, email}) => ({
    id,
    eventId,
    userId,
    role,
    factionId,
    rank,
    specialRole,
    callsign,
    hasAccount: userId !== null,
    email: sees(membership, 'emails') ? email : undefined,
});
