import {randomUUID} from 'node:crypto';
import {may} from '../../rules/access.js';
import {missionProblems as problems} from '../../rules/problems/missions.js';
import {canCallOff, findTransition, TRANSITIONS} from '../../rules/workflow.js';
import {insertRows, updateRows} from '../database/queries.js';
import {reviseMission} from './missions.js';
import {answerWithMission, loadMission, missionTarget} from './missionViews.js';
import {writeInEvent} from './scope.js';

const isAnswer = (status) => findTransition('offered', status) !== undefined;

/** Whether the order was edited or offered again after this revision of it was read. */
const hasChangedSince = (mission, revision) => revision !== undefined && revision < Math.max(mission.editedInRevision, mission.offeredInRevision);

export const requireNotCalledOff = (mission) => {
    if (mission.calledOffAt) {
        throw problems.calledOff(mission);
    }
};

const explainInvalidStep = async ({trx, membership, record}, to) =>
    isAnswer(to) && isAnswer(record.status) && may(membership, 'answerMissions')
        ? problems.alreadyAnswered((await loadMission(trx, record.id)).statusHistory.at(-1))
        : problems.invalidTransition({status: record.status, to});

const requireStep = async (scope, {to, reason, revision}) => {
    const {membership, record} = scope;
    const step = findTransition(record.status, to);

    if (step?.action && !may(membership, step.action)) {
        throw problems.notYourStep(record);
    }
    requireNotCalledOff(record);
    if (!step?.action) {
        throw await explainInvalidStep(scope, to);
    }
    if (step.needsReason && !reason) {
        throw problems.declineNeedsReason();
    }
    if (isAnswer(to) && hasChangedSince(record, revision)) {
        throw problems.orderChanged();
    }
    // A game master's step shows the order to a faction or awards its points, so it must be the order that they saw.
    if (!isAnswer(to) && revision < record.editedInRevision) {
        throw problems.missionChanged();
    }
};

const openCheckpoints = async (trx, {id, eventId, objectives}) => {
    const checkpoints = JSON.parse(objectives)
        .filter(({requiresCheck}) => requiresCheck)
        .map((objective, place) => ({id: randomUUID(), eventId, missionId: id, objectiveId: objective.id, place, state: 'open'}));

    await insertRows(trx, 'checkpoints', checkpoints);

    return checkpoints;
};

const columnsOnEntering = ({now, record}, to, reason) => ({
    ...(to === 'offered' && {declineReason: null, openedAt: null, offeredInRevision: record.revision + 1}),
    ...(isAnswer(to) && {openedAt: record.openedAt ?? now}),
    ...(to === 'declined' && {declineReason: reason}),
});

/** One step of the workflow, for REST and socket alike, which is why it names its own operation for the idempotency key. */
export const moveMission = (context, actor, id, move) => {
    const {to, reason} = move;
    const afterEnd = TRANSITIONS.some((step) => step.to === to && step.afterEventEnd);

    return writeInEvent(context, {...actor, operation: `move ${id} to ${to}`}, missionTarget(id, {afterEnd}), async (scope) => {
        const entries = [{kind: 'status', status: to, reason: reason || null}];

        await requireStep(scope, move);
        if (to === 'inVerification' && (await openCheckpoints(scope.trx, scope.record)).length === 0) {
            entries.push({kind: 'status', status: 'verified', reason: null});
        }
        await reviseMission(scope, scope.record, {status: entries.at(-1).status, ...columnsOnEntering(scope, to, reason)}, entries);

        return answerWithMission(scope, scope.record.id);
    });
};

export const markOpened = (context, actor, id, {revision}) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'answerMissions', afterEnd: true}), async (scope) => {
        const {trx, now, event, record} = scope;

        if (!record.openedAt && !hasChangedSince(record, revision) && event.state !== 'ended') {
            await updateRows(trx, 'missions', {id: record.id}, {openedAt: now});
        }

        return answerWithMission(scope, record.id);
    });

export const callOffMission = (context, actor, id, {reason}) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'manageMissions'}), async (scope) => {
        requireNotCalledOff(scope.record);
        if (!canCallOff(scope.record)) {
            throw problems.cannotCallOff(scope.record);
        }
        await reviseMission(scope, scope.record, {calledOffAt: scope.now, calledOffReason: reason}, [{kind: 'calledOff', reason}]);

        return answerWithMission(scope, scope.record.id);
    });

export const reinstateMission = (context, actor, id) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'manageMissions'}), async (scope) => {
        if (!scope.record.calledOffAt) {
            throw problems.notCalledOff(scope.record);
        }
        await reviseMission(scope, scope.record, {calledOffAt: null, calledOffReason: null}, [{kind: 'reinstated'}]);

        return answerWithMission(scope, scope.record.id);
    });
