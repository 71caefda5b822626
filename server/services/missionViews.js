import {lineFor, pickFields} from '../../rules/collections/audience.js';
import {missions} from '../../rules/collections/missions.js';
import {isForFaction} from './missionHistory.js';

export const DELETED_USER = 'Deleted user';

export const missionTarget = (id, rest) => ({collection: missions, id, ...rest});

const byMission = (rows) => {
    const groups = new Map();

    for (const row of rows) {
        groups.get(row.missionId)?.push(row) ?? groups.set(row.missionId, [row]);
    }

    return groups;
};

const authorship = ({byUserId, byName, byTimetable, at, reason}) => ({
    byUserId,
    byName: byName ?? DELETED_USER,
    at,
    reason,
    ...(byTimetable && {byTimetable: true}),
});

const changeOf = (entry) => ({
    kind: entry.kind,
    fields: JSON.parse(entry.fields ?? '[]'),
    ...(entry.values && {values: JSON.parse(entry.values)}),
    ...authorship(entry),
});

const forFaction = ({fields, values, ...change}) => ({
    ...change,
    fields: fields.filter(isForFaction),
    ...(values && {values: Object.fromEntries(Object.entries(values).filter(([field]) => isForFaction(field)))}),
});

/** What happened after the offer, less the fields that only staff get. */
const factionChangesOf = (log) =>
    log
        .filter(({kind, status}) => kind !== 'status' && status !== 'planned')
        .map(changeOf)
        .map(forFaction)
        .filter(({kind, fields}) => kind !== 'edited' || fields.length > 0);

const checkpointsOf = (db, ids) => db.selectFrom('checkpoints').where('missionId', 'in', ids);

/**
 * The queries for all that makes up the missions with these `ids`, which are a list or a subquery.
 * Run them in this order, so that a write in between can only make the rest newer than a mission's revision.
 */
export const MISSION_PARTS = {
    rows: (db, ids) => db.selectFrom('missions').selectAll().where('id', 'in', ids),
    // Edits before the offer are only in the event's log.
    log: (db, ids) =>
        db
            .selectFrom('missionLog')
            .select(['missionId', 'kind', 'status', 'fields', 'values', 'reason', 'byUserId', 'byName', 'byTimetable', 'at'])
            .where('missionId', 'in', ids)
            .where((eb) => eb.or([eb('kind', '!=', 'edited'), eb('status', 'is', null), eb('status', '!=', 'planned')]))
            .orderBy('missionId')
            .orderBy('revision')
            .orderBy('step'),
    checkpoints: (db, ids) => checkpointsOf(db, ids).selectAll().orderBy('missionId').orderBy('place'),
    failures: (db, ids) => db.selectFrom('verifications').selectAll().where('id', 'in', checkpointsOf(db, ids).select('lastFailureId')),
};

const failureOf = ({id, userId, byName, note, remark, distanceM, capturedAt}) => ({
    id,
    byUserId: userId,
    byName: byName ?? DELETED_USER,
    note,
    remark,
    distanceM,
    at: capturedAt,
});

const withFailures = (checkpoints, failures) => {
    const failuresById = new Map(failures.map((failure) => [failure.id, failureOf(failure)]));

    return checkpoints.map(({id, missionId, objectiveId, state, verifiedBy, verifiedAt, lastFailureId}) => ({
        id,
        missionId,
        objectiveId,
        state,
        verifiedBy,
        verifiedAt,
        lastFailure: failuresById.get(lastFailureId) ?? null,
    }));
};

// It adds to the row and its objectives, since copying them would be most of a long list's cost.
const assemble = (row, log = [], checkpoints = []) =>
    Object.assign(row, {
        calledOff: row.calledOffAt ? {reason: row.calledOffReason, at: row.calledOffAt} : null,
        objectives: JSON.parse(row.objectives).map((objective) => Object.assign(objective, {missionId: row.id})),
        statusHistory: log.filter(({kind}) => kind === 'status').map((entry) => ({status: entry.status, ...authorship(entry)})),
        changes: log.filter(({kind}) => kind !== 'status').map(changeOf),
        factionChanges: factionChangesOf(log),
        progress: {passed: checkpoints.filter(({state}) => state === 'passed').length, total: checkpoints.length},
        checkpoints,
    });

/** Whole missions by number, for no viewer yet, from the rows of MISSION_PARTS. */
export const assembleMissions = (parts) => {
    const log = byMission(parts.log);
    const checkpoints = byMission(withFailures(parts.checkpoints, parts.failures));

    return parts.rows.sort((one, other) => one.number - other.number).map((row) => assemble(row, log.get(row.id), checkpoints.get(row.id)));
};

export const loadMissionsById = async (db, ids) => {
    const parts = {};

    for (const [name, select] of Object.entries(MISSION_PARTS)) {
        parts[name] = await select(db, ids).execute();
    }

    return assembleMissions(parts);
};

/** A whole mission as the member gets it, or undefined if they do not. */
export const missionFor = (membership, mission) => {
    const line = lineFor(missions, membership, mission);

    return line && pickFields(line, mission);
};

export const loadMission = async (db, missionId) => (await loadMissionsById(db, [missionId]))[0];

/** The mission of a service's scope, as it now stands for the acting member. */
export const answerWithMission = async ({trx, membership}, missionId) => missionFor(membership, await loadMission(trx, missionId));
