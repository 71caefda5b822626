// What a mission's times mean. Times are ISO text in UTC, and so compare as text.

import {timetableProblems as problems} from './problems/timetable.js';
import {isScored, needsNoCheck} from './workflow.js';

export const VERIFY_WHEN = ['manual', 'accepted', 'due'];

/** A week, either way. */
export const LONGEST_DELAY_MINUTES = 7 * 24 * 60;

/** A mission that uses neither the timetable nor a contest. */
export const UNSCHEDULED = {offerAt: null, dueAt: null, verifyWhen: 'manual', staffNote: '', contest: null};

/** The fields that never reach a faction. */
export const STAFF_FIELDS = ['offerAt', 'verifyWhen', 'staffNote', 'contest'];

/** Whoever last changed one of these is named for the timetable's steps. */
export const SCHEDULE_FIELDS = ['offerAt', 'dueAt', 'verifyWhen'];

/** An offer whose due time has passed. It waits for a game master. */
export const isMissedOffer = ({status, offerAt, dueAt}, now) => status === 'planned' && Boolean(offerAt && dueAt) && dueAt <= now;

/** Whether a mission's QR tokens give nothing yet. That also holds past its time, since a cease-fire or a late start holds the offer back. */
export const isNotOpenYet = ({status, offerAt}) => status === 'planned' && Boolean(offerAt);

/** The Problem with a mission's times, if any. */
export const findScheduleProblem = (mission) => {
    const {status = 'planned', offerAt, dueAt, verifyWhen = 'manual', contest} = mission;

    if (status === 'planned' && offerAt && dueAt && dueAt <= offerAt) {
        return problems.dueBeforeOffer();
    }
    if (verifyWhen === 'due' && !dueAt) {
        return problems.dueTimeNeeded();
    }

    // Such a mission is verified the moment its verification starts, so the timetable would pick the winner.
    return contest && verifyWhen !== 'manual' && needsNoCheck(mission) ? problems.contestNeedsCheck() : undefined;
};

/** The times of a mission that a delay moves, with their new values. A due time up to `since` has passed, and stays. */
export const delayedTimes = (mission, minutes, since) => {
    const {status, offerAt, dueAt} = mission;
    const later = (time) => new Date(Date.parse(time) + minutes * 60 * 1000).toISOString();

    if (isScored(mission) || (dueAt && dueAt <= since)) {
        return {};
    }

    return {...(status === 'planned' && offerAt && {offerAt: later(offerAt)}), ...(dueAt && {dueAt: later(dueAt)})};
};
