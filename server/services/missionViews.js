import {reach, sees, seesMission} from '../../rules/access.js';
import {findRows} from '../database/queries.js';

export const DELETED_USER = 'Deleted user';

export const missionTarget = (id, rest) => ({table: 'missions', id, visible: seesMission, ...rest});

const byMission = (rows) => {
    const groups = new Map();

    for (const row of rows) {
        groups.get(row.missionId)?.push(row) ?? groups.set(row.missionId, [row]);
    }

    return groups;
};

const authorship = ({byUserId, byName, at, reason}) => ({byUserId, byName: byName ?? DELETED_USER, at, reason});

const failureOf = ({id, userId, byName, note, remark, distanceM, capturedAt}) => ({
    id,
    byUserId: userId,
    byName: byName ?? DELETED_USER,
    note,
    remark,
    distanceM,
    at: capturedAt,
});

const loadCheckpoints = async (db, where) => {
    const checkpoints = await findRows(db, 'checkpoints', where, 'place');
    const failures = await db
        .selectFrom('verifications')
        .selectAll()
        .where(
            'id',
            'in',
            db
                .selectFrom('checkpoints')
                .select('lastFailureId')
                .where((eb) => eb.and(where)),
        )
        .execute();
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
    id: row.id,
    eventId: row.eventId,
    factionId: row.factionId,
    number: row.number,
    title: row.title,
    briefing: row.briefing,
    points: row.points,
    status: row.status,
    declineReason: row.declineReason,
    revision: row.revision,
    updatedAt: row.updatedAt,
    openedAt: row.openedAt,
    calledOff: row.calledOffAt ? {reason: row.calledOffReason, at: row.calledOffAt} : null,
    objectives: JSON.parse(row.objectives).map((objective) => ({...objective, missionId: row.id})),
    statusHistory: log.filter(({kind}) => kind === 'status').map((entry) => ({status: entry.status, ...authorship(entry)})),
    changes: log.filter(({kind}) => kind !== 'status').map((entry) => ({kind: entry.kind, fields: JSON.parse(entry.fields ?? '[]'), ...authorship(entry)})),
    progress: {passed: checkpoints.filter(({state}) => state === 'passed').length, total: checkpoints.length},
    checkpoints,
});

/** Whole missions as staff see them, by number, for `{missionId}`, `{eventId}` or `{eventId, factionId}`. Four queries, however many there are. */
export const loadMissions = async (db, {missionId, ...inEvent}) => {
    // The rows come first, so that a write in between can only make the rest newer than their revision.
    const rows = await findRows(db, 'missions', missionId ? {id: missionId} : inEvent, 'number');
    const parts = missionId ? {missionId} : {eventId: inEvent.eventId};
    const log = byMission(await findRows(db, 'missionLog', parts, 'revision', 'step'));
    const checkpoints = byMission(await loadCheckpoints(db, parts));

    return rows.map((row) => assemble(row, log.get(row.id), checkpoints.get(row.id)));
};

export const loadMission = async (db, missionId) => (await loadMissions(db, {missionId}))[0];

export const missionFor = (membership, {checkpoints, ...mission}) => (sees(membership, 'checks') ? {...mission, checkpoints} : mission);

/** The mission of a service's scope, as it now stands for the acting member. */
export const answerWithMission = async ({trx, membership}, missionId) => missionFor(membership, await loadMission(trx, missionId));

export const missionsFor = async (db, membership) => {
    const {eventId, factionId} = membership;
    const scope = reach(membership, 'missions');
    const missions = scope === 'none' ? [] : await loadMissions(db, scope === 'all' ? {eventId} : {eventId, factionId});

    return missions.filter((mission) => seesMission(membership, mission)).map((mission) => missionFor(membership, mission));
};
