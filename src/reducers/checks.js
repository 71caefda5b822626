import {createSelector} from '@reduxjs/toolkit';
import {FRESH_FIX_MS} from '../../rules/checks';
import {allowLocation} from './location';
import {outcomeOf} from './outcome';
import {selectOutbox, selectRefusedWrites} from './selectors';
import {submitCheck} from './writes';

// How long to wait for a fix that the check can do without.
const SHORT_WAIT_MS = 3000;

const checksAmong = (selectItems) =>
    createSelector([selectItems, (_state, eventId) => eventId], (items, eventId) =>
        items.filter((item) => item.kind === 'submitCheck' && item.eventId === eventId),
    );

export const selectQueuedChecks = checksAmong(selectOutbox);

export const selectRejectedChecks = checksAmong(selectRefusedWrites);

/** Asks the device for a fix. Gives `{fix}` if it is fresh enough to be sent with a check, and `declined` if the user keeps location off. */
export const fixForCheck =
    (result) =>
    async (dispatch, _getState, {location, clock, orAfter}) => {
        if (result === 'pass' && !(await dispatch(allowLocation()))) {
            return {fix: null, declined: true};
        }

        const ifFresh = (fix) => (fix && clock.now() - fix.recordedAt < FRESH_FIX_MS ? fix : null);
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
