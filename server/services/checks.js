import {may} from '../../rules/access.js';
import {measureRange, OUT_OF_RANGE} from '../../rules/checks.js';
import {missions} from '../../rules/collections/missions.js';
import {hasFixedObjectives} from '../../rules/editing.js';
import {checkProblems as problems} from '../../rules/problems/checks.js';
import {generalProblems} from '../../rules/problems/general.js';
import {ROLES} from '../../rules/terms.js';
import {isScored} from '../../rules/workflow.js';
import {readList} from '../collections/lists.js';
import {countRows, findRow, updateRows} from '../database/queries.js';
import {reviseMission} from './missionHistory.js';
import {DELETED_USER, missionTarget} from './missionViews.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {requireNotCalledOff, takeSteps} from './transitions.js';

const FIX_FIELDS = ['lat', 'lng', 'accuracyM'];

const CHECKING = {kind: 'checks', action: 'check', afterEnd: true};

/** Objectives have no table, so they are searched in the missions of the events where the actor may check. */
const findMissionOfObjective = async ({db}, actor, objectiveId) => {
    const found = await db
        .selectFrom('memberships')
        .innerJoin('missions', 'missions.eventId', 'memberships.eventId')
        .select('missions.id')
        .where('memberships.userId', '=', actor.userId ?? '')
        .where(
            'memberships.role',
            'in',
            ROLES.filter((role) => may({role}, 'check')),
        )
        .where('objectives', 'like', `%"id":"${objectiveId}"%`)
        .limit(2)
        .execute();

    if (found.length > 1) {
        throw problems.objectiveAmbiguous();
    }

    return found[0]?.id;
};

const findCheckpointOfObjective = async (context, actor, {objectiveId, missionId}) => {
    if (!objectiveId) {
        throw problems.checkTargetNeeded();
    }

    const target = missionTarget(missionId ?? (await findMissionOfObjective(context, actor, objectiveId)), CHECKING);
    const {record: mission} = await readInEvent(context, actor, target);
    const checkpoint = await findRow(context.db, 'checkpoints', {missionId: mission.id, objectiveId});

    if (!checkpoint) {
        requireNotCalledOff(mission);
        throw hasFixedObjectives(mission) || isScored(mission) ? problems.noCheckRequired(mission) : problems.verificationNotStarted(mission);
    }

    return checkpoint.id;
};

/** The target of a check or its photo, which names a checkpoint or the objective of one. */
export const findCheckTarget = async (context, actor, named) => ({
    table: 'checkpoints',
    id: named.checkpointId ?? (await findCheckpointOfObjective(context, actor, named)),
    ...CHECKING,
});

/** Whether a stored check or photo is an earlier try of the one being sent. */
export const isOwnAttempt = (row, {membership, record}) => row.userId === membership.userId && row.checkpointId === record.id;

const loadChecks = async (db, where) => {
    const rows = await db
        .selectFrom('verifications')
        .selectAll()
        .select((eb) => eb.selectFrom('photos').select('photos.id').whereRef('verificationId', '=', 'verifications.id').where('attached', '=', 1).as('photoId'))
        .where((eb) => eb.and(where))
        .orderBy('capturedAt')
        .orderBy('receivedAt')
        .execute();

    return rows.map(({photoId, eventId, ...check}) => ({
        ...check,
        byName: check.byName ?? DELETED_USER,
        late: Boolean(check.late),
        photoPath: null,
        photoUrl: photoId && `/api/v1/verifications/${check.id}/photo`,
        syncState: 'sent',
    }));
};

export const listChecks = async (context, actor, missionId) =>
    loadChecks(context.db, {missionId: (await readInEvent(context, actor, missionTarget(missionId, {kind: 'checks'}))).record.id});

const openCheckpointsOf = ({number, title, factionId, contest, objectives, checkpoints, calledOff}) =>
    checkpoints
        .filter(({state}) => state === 'open' && !calledOff)
        .map((checkpoint) => ({
            ...checkpoint,
            missionNumber: number,
            missionTitle: title,
            factionId,
            contest,
            objective: objectives.find(({id}) => id === checkpoint.objectiveId),
        }));

export const listOpenCheckpoints = async (context, actor, eventId) => {
    const {membership} = await readInEvent(context, actor, {eventId, kind: 'checks'});
    const textsOf = (mission) => openCheckpointsOf(mission).map((checkpoint) => JSON.stringify(checkpoint));

    return readList(context, membership, missions, {name: 'checkpoints', where: {status: 'inVerification'}, textsOf});
};

/** The result as the server finds it, whatever the device said. */
const judge = (objective, {lat = null, lng = null, accuracyM = null, result, note}) => {
    const fix = {lat, lng, accuracyM};
    const missing = FIX_FIELDS.find((field) => fix[field] === null);

    if (missing && result === 'pass') {
        throw problems.passNeedsFix({field: missing});
    }

    const range = lat === null || lng === null ? null : measureRange(objective, fix);
    const verdict = result === 'pass' && !range.inRange ? {result: 'fail', note: OUT_OF_RANGE, remark: note || null} : {result, note, remark: null};

    return {...fix, distanceM: range?.distanceM ?? null, ...verdict};
};

const applyCheck = async (scope, mission, check) => {
    const {trx, now, record} = scope;

    // A new revision would tell the faction that a check failed, and that a helper stands at its objective.
    if (check.result === 'fail') {
        await updateRows(trx, 'checkpoints', {id: record.id}, {lastFailureId: check.id});

        return;
    }
    await updateRows(trx, 'checkpoints', {id: record.id}, {state: 'passed', verifiedBy: check.userId, verifiedAt: now});

    const isVerified = (await countRows(trx, 'checkpoints', {missionId: mission.id, state: 'open'})) === 0;

    await (isVerified ? takeSteps(scope, [{mission, to: 'verified'}]) : reviseMission(scope, mission, {}, []));
};

const storeCheck = async (scope, id, fields) => {
    const {trx, now, event, membership, record} = scope;
    const mission = await findRow(trx, 'missions', {id: record.missionId});
    const objective = JSON.parse(mission.objectives).find((each) => each.id === record.objectiveId);
    const attempt = {checkpointId: record.id, userId: membership.userId};

    if (record.state === 'passed') {
        throw problems.alreadyPassed({label: objective.label, number: mission.number});
    }
    requireNotCalledOff(mission);

    const check = await insertNew(trx, 'verifications', {
        id,
        eventId: event.id,
        missionId: mission.id,
        ...attempt,
        byName: membership.callsign,
        ...judge(objective, fields),
        late: event.state === 'ended' ? 1 : 0,
        capturedAt: fields.capturedAt,
        receivedAt: now,
    });

    await updateRows(trx, 'photos', {verificationId: id, ...attempt}, {attached: 1});
    await applyCheck(scope, mission, check);
};

export const submitCheck = async (context, actor, id, fields) =>
    writeInEvent(context, actor, await findCheckTarget(context, actor, fields), async (scope) => {
        // Looked up before any other rule, so that a resend after a lost reply gets the first result.
        const earlier = await findRow(scope.trx, 'verifications', {id});

        if (!earlier) {
            await storeCheck(scope, id, fields);
        } else if (!isOwnAttempt(earlier, scope)) {
            throw generalProblems.idTaken();
        }

        return (await loadChecks(scope.trx, {id}))[0];
    });
