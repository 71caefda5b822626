import {createSelector} from '@reduxjs/toolkit';
import {isFreshFix, measureRange} from '../../rules/checks';
import {groupByPlace} from '../utils/contestedPlaces';
import {allowLocation} from './location';
import {outcomeOf} from './outcome';
import {selectMissions, selectOnline, selectOutbox, selectRefusedWrites} from './selectors';
import {objectiveKey, submitCheck} from './writes';

// How long to wait for a fix that the check can do without.
const SHORT_WAIT_MS = 3000;

const checksAmong = (selectItems) =>
    createSelector([selectItems, (_state, eventId) => eventId], (items, eventId) =>
        items.filter((item) => item.kind === 'submitCheck' && item.eventId === eventId),
    );

const selectCheckWrites = checksAmong(selectOutbox);

/** What the server will make of a check: 'pass', 'fail' or 'outOfRange'. */
const verdictOf = ({request: {data}}, objective) =>
    data.result === 'pass' && objective && !measureRange(objective, data).inRange ? 'outOfRange' : data.result;

const describeCheckpoint = (mission, {id, objectiveId, state: storedState, lastFailure}, writes) => {
    const objective = mission.objectives.find((each) => each.id === objectiveId);
    const key = objectiveKey(mission.id, objectiveId);
    const queued = writes.filter(({targetId}) => targetId === id || targetId === key);
    const passWaits = queued.some((write) => verdictOf(write, objective) === 'pass');
    const state = (storedState === 'passed' && 'passed') || (mission.calledOff && 'calledOff') || (passWaits && 'passQueued') || 'open';

    return {id: id ?? key, key, early: !id, mission, objective, lastFailure, state, lastQueued: queued.at(-1)};
};

// With no connection, a helper cannot know whether verification has started since.
const checkpointsOf = ({status, objectives, checkpoints}) =>
    status === 'accepted' && checkpoints ? objectives.filter(({requiresCheck}) => requiresCheck).map(({id}) => ({objectiveId: id})) : (checkpoints ?? []);

const selectCheckpointList = createSelector([selectMissions, selectCheckWrites], (missions, writes) =>
    missions
        .flatMap((mission) => checkpointsOf(mission).map((checkpoint) => describeCheckpoint(mission, checkpoint, writes)))
        .filter(({objective}) => objective),
);

/**
 * Every checkpoint by its id and by its objectiveKey, with the `state` 'open', 'passed', 'calledOff' or 'passQueued'. A queued fail leaves it open.
 * An `early` one is an accepted mission's objective, whose checkpoint the server has yet to make.
 */
export const selectCheckpoints = createSelector(
    [selectCheckpointList],
    (checkpoints) => new Map(checkpoints.flatMap((checkpoint) => [checkpoint.id, checkpoint.key].map((id) => [id, checkpoint]))),
);

const isUndecided = ({state}) => state === 'open' || state === 'passQueued';

/** The undecided checkpoints, as a list of them for each place. Early ones count only while the device is offline. */
export const selectPlacesToCheck = createSelector([selectCheckpointList, selectOnline], (checkpoints, online) =>
    groupByPlace(checkpoints.filter((checkpoint) => isUndecided(checkpoint) && !(checkpoint.early && online))),
);

/** The rows of the Verification list: each place's first checkpoint, with all of them as `sides`. A queued check hides its place. */
export const selectOpenCheckpoints = createSelector([selectPlacesToCheck], (places) =>
    places.filter((sides) => !sides.some(({lastQueued}) => lastQueued)).map((sides) => ({...sides[0], sides})),
);

/** The waiting checks, each with its `verdict`. The last one of a checkpoint that is still open has `canRepeat`. */
export const selectQueuedChecks = createSelector([selectCheckWrites, selectCheckpoints], (writes, checkpoints) =>
    writes.map((write) => {
        const checkpoint = checkpoints.get(write.targetId);

        return {...write, verdict: verdictOf(write, checkpoint?.objective), canRepeat: checkpoint?.lastQueued === write && checkpoint.state === 'open'};
    }),
);

export const selectRejectedChecks = checksAmong(selectRefusedWrites);

/** Asks the device for a fix. Gives `{fix}` if it is fresh enough to be sent with a check, and `declined` if the user keeps location off. */
export const fixForCheck =
    (result) =>
    async (dispatch, _getState, {location, clock, orAfter}) => {
        if (result === 'pass' && !(await dispatch(allowLocation()))) {
            return {fix: null, declined: true};
        }

        const ifFresh = (fix) => (fix && isFreshFix(fix, clock.now()) ? fix : null);
        const reading = location.freshFix();
        const soon = ifFresh((await orAfter(SHORT_WAIT_MS, null, reading)) ?? location.status().fix);

        return {fix: soon ?? (result === 'pass' ? ifFresh(await reading) : null)};
    };

/** The fields with which a check names a checkpoint from selectCheckpoints. */
export const targetOf = ({id, early, mission, objective}) => (early ? {missionId: mission.id, objectiveId: objective.id} : {checkpointId: id});

/** Stores the photo's bytes and queues the check. A problem of the kind 'device' means that nothing was stored. */
export const recordCheck =
    ({photo, fix, ...check}) =>
    async (dispatch, _getState, services) => {
        const {files} = services.device;
        const photoPath = photo ? `${services.userFolder()}/photos/${services.newId()}.jpg` : undefined;
        const saved = await outcomeOf(async () => photo && files.write(photoPath, photo), services);
        const place = fix && {lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM};
        const outcome = saved.state === 'refused' ? saved : await dispatch(submitCheck({...check, ...place, photoPath}));

        if (photo && outcome.problem?.kind === 'device') {
            await outcomeOf(() => files.remove(photoPath), services);
        }

        return outcome;
    };
