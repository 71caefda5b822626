import {randomUUID} from 'node:crypto';
import {may} from '../../rules/access.js';
import {missionProblems as problems} from '../../rules/problems/missions.js';
import {canCallOff, findTransition, TRANSITIONS} from '../../rules/workflow.js';
import {insertRows, updateRows} from '../database/queries.js';
import {callOffRivals, requireNotLost} from './contests.js';
import {askToReadAgain, reviseMission, reviseMissions} from './missionHistory.js';
import {answerWithMission, loadMission, missionTarget} from './missionViews.js';
import {writeInEvent} from './scope.js';

const isAnswer = (status) => findTransition('offered', status) !== undefined;

/** Whether the order was edited or offered again after its faction read this revision of it. */
const hasChangedSince = (mission, revision) => revision !== undefined && revision < mission.answerFromRevision;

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
    if (!isAnswer(to) && revision < record.orderEditedInRevision) {
        throw problems.missionChanged();
    }
};

const checkpointsOf = ({id, eventId, objectives}) =>
    JSON.parse(objectives)
        .filter(({requiresCheck}) => requiresCheck)
        .map((objective, place) => ({id: randomUUID(), eventId, missionId: id, objectiveId: objective.id, place, state: 'open'}));

const columnsOnEntering = (mission, {to, reason, now}) => ({
    ...(to === 'offered' && {declineReason: null, ...askToReadAgain(mission)}),
    ...(isAnswer(to) && {openedAt: mission.openedAt ?? now}),
    ...(to === 'declined' && {declineReason: reason}),
});

/** Takes each `{mission, to, reason?, author?}`, which the caller has found to be allowed. `author` stands for the acting member in the history. */
export const takeSteps = async (scope, steps) => {
    const revisions = steps.map(({mission, to, reason, author}) => {
        const checkpoints = to === 'inVerification' ? checkpointsOf(mission) : [];
        const statuses = to === 'inVerification' && checkpoints.length === 0 ? [to, 'verified'] : [to];
        const entries = statuses.map((status) => ({kind: 'status', status, reason: (status === to && reason) || null, ...author}));
        const columns = {status: statuses.at(-1), ...columnsOnEntering(mission, {to, reason, now: scope.now})};

        return {mission, columns, entries, checkpoints};
    });

    await insertRows(
        scope.trx,
        'checkpoints',
        revisions.flatMap(({checkpoints}) => checkpoints),
    );
    await reviseMissions(scope, revisions);
    for (const {mission} of revisions.filter(({columns}) => columns.status === 'verified')) {
        await callOffRivals(scope, mission);
    }
};

/** Whether the timetable took a game master's step while it waited to be sent. Taking it again could offer what was declined since. */
const wasTakenByTimetable = async ({trx, membership, record}, {to, revision}) => {
    const entries = trx.selectFrom('missionLog').select('revision').where('missionId', '=', record.id).where('kind', '=', 'status');

    if (revision === undefined || !may(membership, 'manageMissions')) {
        return false;
    }

    return Boolean(await entries.where('status', '=', to).where('byTimetable', '=', 1).where('revision', '>', revision).executeTakeFirst());
};

/** One step of the workflow, for REST and socket alike, which is why it names its own operation for the idempotency key. */
export const moveMission = (context, actor, id, move) => {
    const {to, reason} = move;
    const afterEnd = TRANSITIONS.some((step) => step.to === to && step.afterEventEnd);

    return writeInEvent(context, {...actor, operation: `move ${id} to ${to}`}, missionTarget(id, {afterEnd}), async (scope) => {
        if (!(await wasTakenByTimetable(scope, move))) {
            await requireStep(scope, move);
            await takeSteps(scope, [{mission: scope.record, to, reason}]);
        }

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
        await requireNotLost(scope, scope.record);
        await reviseMission(scope, scope.record, {calledOffAt: null, calledOffReason: null}, [{kind: 'reinstated'}]);

        return answerWithMission(scope, scope.record.id);
    });
