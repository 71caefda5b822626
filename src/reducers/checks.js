import {createSelector} from '@reduxjs/toolkit';
import {isFreshFix, measureRange} from '../../rules/checks';
import {allowLocation} from './location';
import {outcomeOf} from './outcome';
import {selectMissions, selectOutbox, selectRefusedWrites} from './selectors';
import {submitCheck} from './writes';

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
    const passWaits = writes.some((write) => write.targetId === id && verdictOf(write, objective) === 'pass');
    const state = (storedState === 'passed' && 'passed') || (mission.calledOff && 'calledOff') || (passWaits && 'passQueued') || 'open';

    return {id, mission, objective, lastFailure, state};
};

/** Every checkpoint by its id, with the `state` 'open', 'passed', 'calledOff' or 'passQueued'. A queued fail leaves it open. */
export const selectCheckpoints = createSelector([selectMissions, selectCheckWrites], (missions, writes) => {
    const checkpoints = missions.flatMap((mission) => (mission.checkpoints ?? []).map((checkpoint) => describeCheckpoint(mission, checkpoint, writes)));

    return new Map(checkpoints.filter(({objective}) => objective).map((checkpoint) => [checkpoint.id, checkpoint]));
});

/** The waiting checks, each with its `verdict`. The last one of a checkpoint that is still open has `canRepeat`. */
export const selectQueuedChecks = createSelector([selectCheckWrites, selectCheckpoints], (writes, checkpoints) =>
    writes.map((write) => {
        const checkpoint = checkpoints.get(write.targetId);
        const isLast = write === writes.findLast(({targetId}) => targetId === write.targetId);

        return {...write, verdict: verdictOf(write, checkpoint?.objective), canRepeat: isLast && checkpoint?.state === 'open'};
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
