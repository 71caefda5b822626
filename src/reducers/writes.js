import {rivalsOf} from '../../rules/contests';
import {localTimeZone} from '../../rules/timeZones';
import {selectEvent, selectMembers, selectMission, selectMissions} from './selectors';
import {byId, contentOrder, creation, edit, eventOrder, lane, plainWrites, removal, words, write} from './writeParts';

export const createEvent = write('createEvent', ({eventId: _none, ...fields}, _state, {newId}) => {
    const id = fields.id ?? newId();

    return {...creation('events', '/events', {timeZone: localTimeZone(), ...fields, id}), ...eventOrder(id), eventId: id, label: fields.name};
});

export const copyEvent = write('copyEvent', ({eventId, ...fields}, state, {newId}) => {
    const id = fields.id ?? newId();
    const {gameType, orgaColor} = selectEvent(state, eventId) ?? {};

    return {
        ...creation('events', `/events/${eventId}/copy`, {...fields, id}),
        ...eventOrder(eventId),
        marks: [eventId, id],
        eventId: id,
        label: fields.name,
        inherited: {gameType, orgaColor},
        changesMore: true,
    };
});

export const updateEvent = write('updateEvent', ({eventId, ...fields}, state) => ({
    ...edit('events', 'events', eventId, fields),
    ...eventOrder(eventId),
    label: fields.name ?? selectEvent(state, eventId)?.name,
    to: fields.state,
}));

export const deleteEvent = write('deleteEvent', ({eventId}, state) => ({
    ...removal('events', 'events', eventId),
    ...eventOrder(eventId),
    label: selectEvent(state, eventId)?.name,
}));

// Other writes may name a faction, so they wait for it. Whatever used it has to go before its deletion.
const factionOrder = ({eventId, effect}) => ({
    ...contentOrder(eventId, lane(eventId, 'factions')),
    ...(effect === 'remove' && {after: eventOrder(eventId).after}),
});

export const {create: createFaction, update: updateFaction, remove: deleteFaction} = plainWrites('factions', 'Faction', factionOrder);

// Checks and revocations, which wait for no other write in the event.
const staffWork = (eventId) => lane(eventId, 'staffWork');

// Giving up one's own rights has to wait for the writes that need them.
const ownPlaceOrder = (eventId, keepsRole) => {
    const {marks, after} = eventOrder(eventId);

    return {marks, after: keepsRole ? after : [...after, staffWork(eventId)]};
};

/** `role` is null for a removal. */
const aboutMember = (state, eventId, membershipId, role) => {
    const own = selectEvent(state, eventId)?.membership;
    const isOwn = own?.id === membershipId;

    return {
        ...(isOwn ? ownPlaceOrder(eventId, role === undefined || role === own.role) : contentOrder(eventId, lane(eventId, 'members'))),
        label: (isOwn ? own : byId(selectMembers(state, eventId), membershipId))?.callsign,
        changesMore: isOwn,
    };
};

export const addMember = write('addMember', ({eventId, ...fields}, _state, {newId}) => ({
    ...creation('members', `/events/${eventId}/members`, {...fields, id: fields.id ?? newId()}),
    ...contentOrder(eventId, lane(eventId, 'members')),
    label: fields.callsign ?? fields.email,
    typed: fields.email,
}));

export const updateMember = write('updateMember', ({eventId, membershipId, ...fields}, state) => ({
    ...edit('members', 'members', membershipId, fields),
    ...aboutMember(state, eventId, membershipId, fields.role),
    typed: words(fields.callsign),
}));

/** Sets `admitted` or `squad` on players of one faction. */
export const changePlayers = write('changePlayers', ({eventId, factionId, players, ...fields}) => {
    const membershipIds = players.map(({id}) => id);

    return {
        collection: 'members',
        effect: 'edit',
        targetIds: membershipIds,
        request: {method: 'PATCH', url: `/factions/${factionId}/players`, data: {membershipIds, ...fields}},
        ...contentOrder(eventId, lane(eventId, 'members')),
        label: players.length === 1 ? players[0].callsign : String(players.length),
        typed: words(fields.squad),
        changesMore: true,
    };
});

export const removeMember = write('removeMember', ({eventId, membershipId}, state) => ({
    ...removal('members', 'members', membershipId),
    ...aboutMember(state, eventId, membershipId, null),
}));

export const removeJoinedPlayers = write('removeJoinedPlayers', ({eventId, joinCodeId, label = ''}) => ({
    targetId: joinCodeId,
    request: {method: 'DELETE', url: `/join-codes/${joinCodeId}/members`},
    ...contentOrder(eventId, lane(eventId, 'members')),
    label,
    changesMore: true,
}));

export const revokeToken = write('revokeToken', ({eventId, tokenId, label = ''}) => ({
    ...removal(null, 'tokens', tokenId),
    marks: [staffWork(eventId)],
    label,
    alwaysListed: true,
}));

const aboutMission = (state, eventId, missionId, fields = {}) => {
    const known = selectMission(state, eventId, missionId);
    const {number, title} = {...known, ...fields};
    const rivalIds = fields.withRivals && known ? rivalsOf(known, selectMissions(state, eventId)).map(({id}) => id) : [];
    // A number that one mission gives up may be the next one's.
    const numbers = [known?.number, number].filter((value) => value !== undefined).map((value) => lane(eventId, `number/${value}`));

    return {
        ...contentOrder(eventId, missionId, ...rivalIds, ...numbers),
        ...(fields.withRivals && {changesMore: true}),
        collection: 'missions',
        targetId: missionId,
        label: [number, title].filter((part) => part !== undefined).join(' '),
        typed: words(fields.briefing, fields.objectives?.map(({label, lat, lng}) => `${label}: ${lat}, ${lng}`).join('\n'), fields.staffNote, fields.reason),
    };
};

const withObjectiveIds = (fields, newId) =>
    fields.objectives ? {...fields, objectives: fields.objectives.map((objective) => ({...objective, id: objective.id ?? newId()}))} : fields;

export const createMission = write('createMission', ({eventId, ...fields}, state, {newId}) => {
    const id = fields.id ?? newId();

    return {...creation('missions', `/events/${eventId}/missions`, {...withObjectiveIds(fields, newId), id}), ...aboutMission(state, eventId, id, fields)};
});

export const updateMission = write('updateMission', ({eventId, missionId, ...fields}, state, {newId}) => ({
    ...edit('missions', 'missions', missionId, {
        ...withObjectiveIds(fields, newId),
        revision: fields.revision ?? selectMission(state, eventId, missionId)?.revision,
    }),
    ...aboutMission(state, eventId, missionId, fields),
}));

export const deleteMission = write('deleteMission', ({eventId, missionId}, state) => ({
    ...removal('missions', 'missions', missionId),
    ...aboutMission(state, eventId, missionId),
}));

export const moveMission = write('moveMission', ({eventId, missionId, to, reason, revision}, state) => ({
    ...aboutMission(state, eventId, missionId, {reason}),
    request: {
        method: 'POST',
        url: `/missions/${missionId}/transitions`,
        data: {to, reason, revision: revision ?? selectMission(state, eventId, missionId)?.revision},
    },
    to,
    isAnswer: to === 'accepted' || to === 'declined',
}));

export const callOffMission = write('callOffMission', ({eventId, missionId, reason}, state) => ({
    ...aboutMission(state, eventId, missionId, {reason}),
    request: {method: 'POST', url: `/missions/${missionId}/call-off`, data: {reason}},
}));

export const reinstateMission = write('reinstateMission', ({eventId, missionId}, state) => ({
    ...aboutMission(state, eventId, missionId),
    request: {method: 'DELETE', url: `/missions/${missionId}/call-off`},
}));

export const markMissionOpened = write('markMissionOpened', ({eventId, missionId, revision}, state) => ({
    targetId: missionId,
    request: {method: 'POST', url: `/missions/${missionId}/opened`, data: {revision: revision ?? selectMission(state, eventId, missionId)?.revision}},
    replaces: `${missionId}/opened`,
    quiet: true,
}));

/** Stands for the id of a checkpoint that does not exist yet. */
export const objectiveKey = (missionId, objectiveId) => `${missionId}/${objectiveId}`;

/** A check names a `checkpointId`, or before verification has started a `missionId` and an `objectiveId`. */
export const submitCheck = write('submitCheck', ({eventId, photoPath, ...fields}, state, {newId, clock}) => {
    const id = newId();
    const {checkpointId, missionId, objectiveId} = fields;
    const checkpointIn = ({checkpoints = []}) => byId(checkpoints, checkpointId);
    const mission = checkpointId ? selectMissions(state, eventId).find(checkpointIn) : selectMission(state, eventId, missionId);
    const objective = mission && byId(mission.objectives, objectiveId ?? checkpointIn(mission).objectiveId);
    const target = checkpointId ? `checkpointId=${checkpointId}` : `missionId=${missionId}&objectiveId=${objectiveId}`;

    return {
        targetId: checkpointId ?? objectiveKey(missionId, objectiveId),
        createdId: id,
        missionId: mission?.id,
        request: {method: 'PUT', url: `/verifications/${id}`, data: {capturedAt: new Date(clock.serverNow()).toISOString(), ...fields}},
        photo: photoPath ? {path: photoPath, url: `/verifications/${id}/photo?${target}`} : undefined,
        // Only other checks and stepping down wait for a check, so a stuck photo holds up no offer.
        marks: ['checks', staffWork(eventId)],
        after: ['checks', mission?.id],
        label: mission ? `${mission.number} ${mission.title}: ${objective?.label ?? ''}` : '',
        typed: words(fields.note),
        alwaysListed: true,
        changesMore: true,
    };
});

export const setSharing = write('setSharing', ({eventId, on}, state) => ({
    targetId: eventId,
    request: {method: 'PUT', url: `/events/${eventId}/sharing`, data: {on}},
    marks: [lane(eventId, 'sharing')],
    after: on ? [lane(eventId, 'sharing'), eventId] : [lane(eventId, 'sharing')],
    replaces: lane(eventId, 'sharing'),
    urgent: !on,
    // An "off" is refused only where there is no sharing left to stop.
    quietRefusal: !on,
    to: on ? 'on' : 'off',
    label: selectEvent(state, eventId)?.name,
}));

export const {create: createLayerFeature, update: updateLayerFeature, remove: deleteLayerFeature} = plainWrites('layerFeatures', 'LayerFeature');

export const deleteLayerFeatures = write('deleteLayerFeatures', ({eventId, featureIds}) => ({
    collection: 'layerFeatures',
    effect: 'remove',
    targetIds: featureIds,
    request: {method: 'POST', url: `/events/${eventId}/layers/delete`, data: {featureIds}},
    ...contentOrder(eventId),
    after: eventOrder(eventId).after,
    label: String(featureIds.length),
}));
