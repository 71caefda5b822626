import {lineFor, pickFields} from '../../rules/collections/audience.js';
import {missions} from '../../rules/collections/missions.js';
import {splitIntoPages, STEP_SIZE, textBytes} from '../database/pages.js';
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

// Edits before the offer are only in the event's log.
const loadLog = (db, missionIds) =>
    db
        .selectFrom('missionLog')
        .select(['missionId', 'kind', 'status', 'fields', 'values', 'reason', 'byUserId', 'byName', 'byTimetable', 'at'])
        .where('missionId', 'in', missionIds)
        .where((eb) => eb.or([eb('kind', '!=', 'edited'), eb('status', 'is', null), eb('status', '!=', 'planned')]))
        .orderBy('revision')
        .orderBy('step')
        .execute();

const failureOf = ({id, userId, byName, note, remark, distanceM, capturedAt}) => ({
    id,
    byUserId: userId,
    byName: byName ?? DELETED_USER,
    note,
    remark,
    distanceM,
    at: capturedAt,
});

const loadCheckpoints = async (db, missionIds) => {
    const ofMissions = db.selectFrom('checkpoints').where('missionId', 'in', missionIds);
    const checkpoints = await ofMissions.selectAll().orderBy('missionId').orderBy('place').execute();
    const failures = await db.selectFrom('verifications').selectAll().where('id', 'in', ofMissions.select('lastFailureId')).execute();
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

const assemble = (row, log = [], checkpoints = []) => ({
    ...row,
    calledOff: row.calledOffAt ? {reason: row.calledOffReason, at: row.calledOffAt} : null,
    objectives: JSON.parse(row.objectives).map((objective) => ({...objective, missionId: row.id})),
    statusHistory: log.filter(({kind}) => kind === 'status').map((entry) => ({status: entry.status, ...authorship(entry)})),
    changes: log.filter(({kind}) => kind !== 'status').map(changeOf),
    factionChanges: factionChangesOf(log),
    progress: {passed: checkpoints.filter(({state}) => state === 'passed').length, total: checkpoints.length},
    checkpoints,
});

/** Whole missions, for no viewer yet. */
export const loadMissionsById = async (db, ids) => {
    // The rows come first, so that a write in between can only make the rest newer than their revision.
    const rows = await db.selectFrom('missions').selectAll().where('id', 'in', ids).execute();
    const log = byMission(await loadLog(db, ids));
    const checkpoints = byMission(await loadCheckpoints(db, ids));

    return rows.sort((one, other) => one.number - other.number).map((row) => assemble(row, log.get(row.id), checkpoints.get(row.id)));
};

/** A whole mission as the member gets it, or undefined if they do not. */
export const missionFor = (membership, mission) => {
    const line = lineFor(missions, membership, mission);

    return line && pickFields(line, mission);
};

/** An event's missions as a game master gets them, by number and in pages. `isWanted` is asked with a mission's `number`, `factionId` and `status`. */
export const missionPages = async function* (db, eventId, isWanted = () => true) {
    const columns = ['id', 'number', 'factionId', 'status', textBytes(missions.longColumns).as('bytes')];
    const heads = await db.selectFrom('missions').select(columns).where('eventId', '=', eventId).orderBy('number').execute();

    for await (const ids of splitIntoPages(heads.filter(isWanted), STEP_SIZE)) {
        yield (await loadMissionsById(db, ids)).filter(isWanted).map((mission) => missionFor({role: 'gameMaster'}, mission));
    }
};

export const loadMission = async (db, missionId) => (await loadMissionsById(db, [missionId]))[0];

/** The mission of a service's scope, as it now stands for the acting member. */
export const answerWithMission = async ({trx, membership}, missionId) => missionFor(membership, await loadMission(trx, missionId));
