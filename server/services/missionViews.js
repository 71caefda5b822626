import {sees, seesMission} from '../../rules/access.js';
import {pagesOfIds} from '../database/queries.js';

const MISSIONS_PER_PAGE = 200;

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

const loadByIds = async (db, ids) => {
    // The rows come first, so that a write in between can only make the rest newer than their revision.
    const rows = await db.selectFrom('missions').selectAll().where('id', 'in', ids).execute();
    const log = byMission(await db.selectFrom('missionLog').selectAll().where('missionId', 'in', ids).orderBy('revision').orderBy('step').execute());
    const checkpoints = byMission(await loadCheckpoints(db, ids));

    return rows.sort((one, other) => one.number - other.number).map((row) => assemble(row, log.get(row.id), checkpoints.get(row.id)));
};

/** An event's whole missions as staff see them, by number and in pages. `isWanted` is asked with a mission's `number`, `factionId` and `status`. */
export const missionPages = async function* (db, eventId, isWanted = () => true) {
    const heads = await db.selectFrom('missions').select(['id', 'number', 'factionId', 'status']).where('eventId', '=', eventId).orderBy('number').execute();

    for await (const ids of pagesOfIds(heads.filter(isWanted), MISSIONS_PER_PAGE)) {
        yield (await loadByIds(db, ids)).filter(isWanted);
    }
};

export const loadMissions = async (db, {eventId}, isWanted) => {
    const missions = [];

    for await (const page of missionPages(db, eventId, isWanted)) {
        missions.push(...page);
    }

    return missions;
};

export const loadMission = async (db, missionId) => (await loadByIds(db, [missionId]))[0];

export const missionFor = (membership, {checkpoints, ...mission}) => (sees(membership, 'checks') ? {...mission, checkpoints} : mission);

/** The mission of a service's scope, as it now stands for the acting member. */
export const answerWithMission = async ({trx, membership}, missionId) => missionFor(membership, await loadMission(trx, missionId));

/** The missions that the member of a scope sees, as shared items. */
export const missionsFor = ({db, lists}, {event, membership}) =>
    lists.read('missions', {event, membership}, async function* () {
        for await (const missions of missionPages(db, event.id, (mission) => seesMission(membership, mission))) {
            yield missions.map((mission) => JSON.stringify(missionFor(membership, mission)));
        }
    });
