// Calls for real help. A member has one unclosed call at most, a repeat never doubles or reopens one,
// and a call that waited offline keeps the time at which it was made.
// The note and the position stand in the call's row and nowhere else, so that closing it erases them.

import {STAFF_ROLES} from '../../rules/access.js';
import {ERASED_ON_CLOSING, helpCalls} from '../../rules/collections/helpCalls.js';
import {dateFix} from '../../rules/positions.js';
import {helpCallProblems as problems} from '../../rules/problems/helpCalls.js';
import {asRecord, viewFor} from '../collections/records.js';
import {purgeDeletedRows} from '../database/index.js';
import {findRows, updateRows} from '../database/queries.js';
import {DELETED_USER} from './missionViews.js';
import {insertNew, readInEvent, transact, writeInEvent} from './scope.js';
import {HOUR_MS} from './time.js';

const ALWAYS = {afterEnd: true, whileBusy: true};
const CALLING = {action: 'callForHelp', ...ALWAYS};

const isUnclosed = ({state}) => state !== 'closed';

/** A time that the device claims, or the time of arrival where it claims none or one that cannot be right. */
const believableTime = (claimedAt, now) => new Date(dateFix(claimedAt ?? NaN, Date.parse(now)).recordedAt).toISOString();

const positionOf = ({lat, lng, accuracyM = null, recordedAt, calledAt}, now) =>
    typeof lat === 'number' ? {lat, lng, accuracyM, recordedAt: believableTime(recordedAt ?? calledAt, now)} : null;

const changeCall = async ({trx, publish}, {id, eventId, revision}, change) => {
    await updateRows(trx, helpCalls.table, {id}, {...change, revision: revision + 1});
    publish({type: 'helpCall', eventId, id});
};

const openCall = async ({trx, now, limits, membership, publish}, earlierCalls, fields) => {
    const hourAgo = new Date(Date.parse(now) - HOUR_MS).toISOString();

    if (earlierCalls.filter(({createdAt}) => createdAt > hourAgo).length >= limits.helpCallsPerHour) {
        throw problems.tooManyHelpCalls({limit: limits.helpCallsPerHour});
    }

    const calledAt = believableTime(fields.calledAt, now);
    const {id} = await insertNew(trx, helpCalls.table, {
        id: fields.id,
        eventId: membership.eventId,
        membershipId: membership.id,
        userId: membership.userId,
        callsign: membership.callsign,
        kind: fields.kind ?? 'marshal',
        note: fields.note ?? '',
        ...positionOf(fields, now),
        state: 'open',
        revision: 1,
        calledAt,
        lastCalledAt: calledAt,
        createdAt: now,
        alarmAt: fields.alarmAt,
    });

    publish({type: 'helpCall', id});

    return id;
};

/** What is left out stays, and so does what is newer than this message. */
const updateCall = async (scope, call, fields) => {
    const calledAt = believableTime(fields.calledAt, scope.now);
    const position = positionOf(fields, scope.now);
    const isLatest = calledAt >= call.lastCalledAt || fields.id === (call.lastSentId ?? call.id);

    await changeCall(scope, call, {
        ...(isLatest && {kind: fields.kind, note: fields.note, lastSentId: fields.id}),
        ...(calledAt > call.lastCalledAt && {lastCalledAt: calledAt}),
        ...(position && position.recordedAt >= (call.recordedAt ?? '') && position),
        alarmAt: fields.alarmAt,
    });

    return call.id;
};

const openOrUpdate = (scope, calls, fields) => {
    const unclosed = calls.find(isUnclosed);

    return unclosed ? updateCall(scope, unclosed, fields) : openCall(scope, calls, fields);
};

const loadOwnCalls = ({trx, membership}) => findRows(trx, helpCalls.table, {membershipId: membership.id});

// A write gives only the id, since its answer is stored for a repeat.
const readCall = async (context, actor, id) => {
    const {membership, record} = await readInEvent(context, actor, {collection: helpCalls, id, ...ALWAYS});

    return viewFor(helpCalls, membership, asRecord(helpCalls, record));
};

export const callForHelp = async (context, actor, eventId, fields) => {
    const id = await writeInEvent(context, actor, {eventId, ...CALLING}, async (scope) => {
        const calls = await loadOwnCalls(scope);
        const repeated = fields.id && calls.find((call) => [call.id, call.lastSentId].includes(fields.id));

        return repeated?.state === 'closed' ? repeated.id : openOrUpdate(scope, calls, fields);
    });

    return readCall(context, actor, id);
};

/** A tracker's alarm button. `alarmAt` is the time that the tracker wrote on it, by which a resent alarm is known. */
export const raiseAlarm = (context, actor, eventId, {fix, alarmAt}) =>
    writeInEvent(context, actor, {eventId, ...CALLING}, async (scope) => {
        const arrivedAt = Date.parse(scope.now);
        const calls = await loadOwnCalls(scope);
        // A time from a clock that ran ahead must not silence later alarms.
        const covers = (known) => known === alarmAt || (known > alarmAt && known <= arrivedAt);

        if (!calls.some((call) => call.alarmAt !== null && covers(call.alarmAt))) {
            await openOrUpdate(scope, calls, {...fix, calledAt: alarmAt, alarmAt: alarmAt ?? 0});
        }
    });

const NOT_TAKEN = {state: 'open', takenAt: null, takenByUserId: null, takenByName: null};

/** For someone who leaves the staff. The caller would otherwise wait for them, and the others think that someone is on the way. */
export const handBackCalls = async (scope, {eventId, userId}) => {
    for (const call of await findRows(scope.trx, helpCalls.table, {eventId, takenByUserId: userId, state: 'taken'})) {
        await changeCall(scope, call, NOT_TAKEN);
    }
};

const requireNoOtherTaker = ({membership, record: call}) => {
    if (call.takenByUserId && call.takenByUserId !== membership.userId) {
        throw problems.helpCallTaken({name: call.takenByName});
    }
};

// For each state, the columns that lead to it. Null if there is nothing to do.
const STEPS = {
    taken: (scope) => {
        const {now, membership, record: call} = scope;

        requireNoOtherTaker(scope);

        return call.takenByUserId === membership.userId
            ? null
            : {state: 'taken', takenAt: now, takenByUserId: membership.userId, takenByName: membership.callsign};
    },
    open: (scope) => {
        requireNoOtherTaker(scope);

        return scope.record.state === 'open' ? null : NOT_TAKEN;
    },
    closed: ({now, membership, record: call}) => {
        const closer = membership.id === call.membershipId ? {withdrawn: 1} : {closedByUserId: membership.userId, closedByName: membership.callsign};

        return isUnclosed(call) ? {state: 'closed', closedAt: now, ...closer, ...ERASED_ON_CLOSING} : null;
    },
};

/** Staff take a call, hand it back or close it. The caller may close their own. */
export const moveHelpCall = async (context, actor, id, {state}) => {
    const target = {collection: helpCalls, id, action: state === 'closed' ? 'callForHelp' : 'giveHelp', ...ALWAYS};

    await writeInEvent(context, actor, target, async (scope) => {
        if (state !== 'closed' && !isUnclosed(scope.record)) {
            throw problems.helpCallClosed();
        }

        const change = STEPS[state](scope);

        if (change) {
            await changeCall(scope, scope.record, change);
        }
    });
    if (state === 'closed') {
        await purgeDeletedRows(context).catch((err) => context.log.warn({err}, 'A closed help call could not be purged from the log'));
    }

    return readCall(context, actor, id);
};

/** The unclosed calls that an account may see, in all its events. */
export const listUnclosedCalls = async ({db}, {userId}) => {
    const rows = await db
        .selectFrom('memberships as viewer')
        .innerJoin('helpCalls', 'helpCalls.eventId', 'viewer.eventId')
        .selectAll('helpCalls')
        .select(['viewer.id as viewerId', 'viewer.role as viewerRole'])
        .where('viewer.userId', '=', userId)
        .where('state', '!=', 'closed')
        .where((eb) => eb('viewer.role', 'in', STAFF_ROLES).or('helpCalls.membershipId', '=', eb.ref('viewer.id')))
        .orderBy('calledAt')
        .execute();

    return rows.map((row) => viewFor(helpCalls, {id: row.viewerId, role: row.viewerRole}, asRecord(helpCalls, row)));
};

/** A closed call stays in the event's record, but names its caller only while they are a member. */
export const sweepHelpCalls = (context) =>
    transact(context, ({trx}) => {
        const caller = trx.selectFrom('memberships').select('memberships.id').whereRef('memberships.id', '=', 'helpCalls.membershipId');

        return trx
            .updateTable(helpCalls.table)
            .set((eb) => ({callsign: DELETED_USER, userId: null, revision: eb('revision', '+', 1)}))
            .where('state', '=', 'closed')
            .where((eb) => eb('callsign', '!=', DELETED_USER).or('userId', 'is not', null))
            .where((eb) => eb.not(eb.exists(caller)))
            .execute();
    });
