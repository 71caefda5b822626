import {DEFAULT_ORGA_COLOR, DEFAULT_RADIUS_M} from '../../rules/terms';

const given = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** What the server will fill in for a new record. Revision 0 is the one before its first. */
const BLANK = {
    events: ({inherited}, user) => ({
        state: 'draft',
        ownerId: user?.id,
        orgaColor: DEFAULT_ORGA_COLOR,
        ...given(inherited ?? {}),
        membership: {id: null, role: 'gameMaster', factionId: null, rank: 'unit', specialRole: 'none', callsign: user?.displayName, sharing: false},
    }),
    members: ({eventId, label}) => ({eventId, userId: null, callsign: label, factionId: null, rank: 'unit', specialRole: 'none', hasAccount: true}),
    missions: ({eventId, createdAt}) => ({
        eventId,
        status: 'planned',
        revision: 0,
        briefing: '',
        objectives: [],
        declineReason: null,
        statusHistory: [],
        changes: [],
        calledOff: null,
        progress: {passed: 0, total: 0},
        openedAt: null,
        checkpoints: [],
        updatedAt: createdAt,
    }),
    layerFeatures: ({eventId}) => ({type: 'Feature', properties: {eventId, factionId: null}}),
};

// An event's state, like a mission's status, changes only when the server says so.
const EDITED = {
    events: (event, {state: _wanted, restored: _reviewed, ...fields}) => ({...event, ...fields}),
    members: (member, {membershipIds: _ids, ...fields}) => ({...member, ...fields}),
    missions: (mission, {revision: _revision, base: _base, reason: _why, withRivals: _all, objectives = mission.objectives, ...fields}) => ({
        ...mission,
        ...fields,
        objectives: objectives.map((objective) => ({missionId: mission.id, radiusM: DEFAULT_RADIUS_M, requiresCheck: false, ...given(objective)})),
    }),
    layerFeatures: (feature, {id: _id, geometry = feature.geometry, ...properties}) => ({
        ...feature,
        geometry,
        properties: {...feature.properties, ...properties},
    }),
};

const edited = (record, {collection, request}) => (EDITED[collection] ?? ((known, fields) => ({...known, ...fields})))(record, given(request.data));

// `[write, id]` for each record that a write touches. Missions that are made together show as if made one by one.
const byRecord = (write) =>
    write.kind === 'createMissions'
        ? write.request.data.missions.map((data) => [{...write, kind: 'createMission', request: {data}}, data.id])
        : (write.targetIds ?? [write.targetId]).map((id) => [write, id]);

/** A table of records as it will be once the waiting writes have arrived, each touched record marked as `waiting`. */
export const overlay = (table, writes, user) => {
    if (writes.length === 0) {
        return table;
    }

    const shown = {...table};

    for (const [item, id] of writes.flatMap(byRecord)) {
        const {kind, effect, to} = item;
        const known = shown[id];

        if (kind === 'setSharing' && known) {
            shown[id] = {...known, membership: {...known.membership, sharing: item.request.data.on}};
        } else if (known) {
            // A waiting step stays in sight behind a later edit, or its button would come back.
            shown[id] = {
                ...(effect === 'edit' ? edited(known, item) : known),
                waiting: effect === 'edit' && !to && known.waiting?.to ? known.waiting : given({kind, to}),
            };
        } else if (effect === 'create') {
            shown[id] = {...edited({id, ...(BLANK[item.collection]?.(item, user) ?? {eventId: item.eventId})}, item), waiting: {kind}};
        }
    }

    return shown;
};
