// Stored rows as one member may see them. Routes and broadcasts share these.

import {isStaff, sees} from '../../rules/access.js';

const placeInEvent = ({id, role, factionId, rank, specialRole, callsign}) => ({id, role, factionId, rank, specialRole, callsign});

export const eventFor = (membership, {createdAt, ownerId, ...event}) => ({
    ...event,
    ...(membership.role !== 'player' && {ownerId}),
    membership: {...placeInEvent(membership), sharing: membership.sharingSince !== null},
});

export const seesFaction = (membership, faction) => sees(membership, 'factions', faction.id);

export const factionFor = (membership, {numberBlock, ...faction}) => (isStaff(membership) ? {...faction, numberBlock} : faction);

export const seesMember = (membership, member) => member.id === membership.id || sees(membership, 'members', member.factionId);

export const memberFor = (membership, member) => ({
    ...placeInEvent(member),
    eventId: member.eventId,
    userId: member.userId,
    hasAccount: member.userId !== null,
    ...(sees(membership, 'emails') && {email: member.email}),
});
