import {viewerIn} from '../access.js';
import {lineFor, pickFields} from './audience.js';

const FIELDS = [
    'id',
    'name',
    'gameType',
    'startsAt',
    'endsAt',
    'timeZone',
    'state',
    'orgaColor',
    'controlPhone',
    'rules',
    'playersSeeTeam',
    'resultsPublished',
    'map',
    'membership',
    'ceaseFire',
    'ceaseFireChangedAt',
];

const ceaseFireOf = ({ceaseFireId, ceaseFireChangedAt = null}) => ({
    ceaseFire: ceaseFireId ? {noticeId: ceaseFireId, since: ceaseFireChangedAt} : null,
    ceaseFireChangedAt,
});

const ownMapOf = ({mapId, mapBox}) => (mapId ? {id: mapId, bbox: JSON.parse(mapBox)} : null);

/** The event itself. Its messages need no watch, and `event:remove` also tells a member that they are out of it. */
export const events = {
    name: 'events',
    table: 'events',
    path: 'events',
    flagColumns: ['playersSeeTeam', 'resultsPublished', 'restored'],
    audience: [
        {group: 'staff', fields: [...FIELDS, 'ownerId', 'restored']},
        {group: 'generals', fields: [...FIELDS, 'ownerId']},
        {group: 'everyone', fields: FIELDS},
    ],
    messages: {update: 'event:update', field: 'event', remove: 'event:remove', idField: 'eventId'},
};

const ownMembership = ({id, role, factionId, rank, specialRole, callsign, admitted, squad = null, seesTeam, sharingSince}) => ({
    id,
    role,
    factionId,
    rank,
    specialRole,
    callsign,
    admitted: Boolean(admitted),
    squad,
    seesTeam,
    sharing: sharingSince !== null,
});

/** A stored event as one member gets it, with their own membership. */
export const eventFor = (membership, event) => {
    const record = {...event, ...ceaseFireOf(event), map: ownMapOf(event), membership: ownMembership(viewerIn(event, membership))};

    events.flagColumns.forEach((column) => (record[column] = Boolean(event[column])));

    return pickFields(lineFor(events, membership, event), record);
};
