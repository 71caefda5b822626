// Tracker apps can report from a pocket, which a browser cannot.
// They resend a refused message for ever and hold back all behind it, so only a wrong token is refused.

import {dateFix, predatesSharing} from '../../rules/positions.js';
import {generalProblems} from '../../rules/problems/general.js';
import {findRow} from '../database/queries.js';
import {raiseAlarm} from './helpCalls.js';
import {reportPosition} from './positions.js';
import {authenticate} from './sessions.js';
import {readTrackerRequest} from './trackerMessages.js';

const newestOf = (fixes, arrivedAt) => {
    const timeOf = ({recordedAt}) => dateFix(recordedAt, arrivedAt).replaceableFrom;

    return fixes.reduce((newest, fix) => (timeOf(fix) >= timeOf(newest) ? fix : newest), fixes[0]);
};

/** Says whether the fix was taken. */
const storeFix = async (context, actor, {eventId, sharingSince}, fix, arrivedAt) => {
    if (!fix || sharingSince === null) {
        return false;
    }
    try {
        await reportPosition(context, {...actor, isTracker: true}, eventId, fix);
    } catch (error) {
        if (error.code === 'sharingOff') {
            return false;
        }
        throw error;
    }

    return !predatesSharing(dateFix(fix.recordedAt, arrivedAt).recordedAt, sharingSince, arrivedAt);
};

const reportAlarm = async (context, actor, {eventId}, alarms) => {
    const newest = alarms.reduce((latest, alarm) => (alarm.alarmAt < latest.alarmAt ? latest : alarm));
    const raise = () => raiseAlarm(context, actor, eventId, newest);

    await context.diskReserve.spendOn(raise).catch((error) => {
        if (error.code !== 'tooManyHelpCalls') {
            throw error;
        }
    });
};

export const reportFromTracker = async (context, request) => {
    const arrivedAt = Math.floor(context.clock.now());
    const {token, isOwnTracks, entries} = readTrackerRequest(request, arrivedAt);
    const actor = await authenticate(context, typeof token === 'string' ? token.trim() : null);
    // An account's token opens far more than a position, and must not be kept in a tracker or an address.
    const membership = actor.membershipId && (await findRow(context.db, 'memberships', {id: actor.membershipId}));

    if (!membership) {
        throw generalProblems.signInNeeded();
    }

    const alarms = entries.filter(({isSos}) => isSos);

    if (alarms.length > 0) {
        await reportAlarm(context, actor, membership, alarms);
    }

    const fixes = entries.flatMap(({fix}) => fix ?? []);
    const stored = await storeFix(context, actor, membership, newestOf(fixes, arrivedAt), arrivedAt);

    // OwnTracks reads the answer as a list of messages for it.
    return isOwnTracks ? [] : {stored, field: stored ? undefined : entries.find(({badField}) => badField)?.badField};
};
