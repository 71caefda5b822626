// Where the log's entries are stored. None of them reads a position or a help call's note, so the log holds no one's track.
//
// A source has `select(db, filters)`, which gives no query if the filters rule it out, and `entryOf(row)`.
// Its rows are ordered by the `time` column and then by `keys`. Of entries at one instant, an earlier source's count as newer.

import {MISSION_LOG_KINDS} from '../../rules/log.js';
import {DELETED_USER} from './missionViews.js';

const OF_MISSION = ['missions.id as missionId', 'missions.number', 'missions.title', 'missions.factionId'];

const aboutMission = ({missionId, number, title, factionId}) => ({missionId, number, title, factionId});

const narrowed = (query, conditions) => Object.entries(conditions).reduce((rest, [column, value]) => (value ? rest.where(column, '=', value) : rest), query);

const missionSteps = {
    name: 'mission',
    time: 'missionLog.at',
    keys: ['missionLog.missionId', 'missionLog.revision', 'missionLog.step'],
    select: (db, {eventId, factionId, missionId, kinds}) =>
        kinds.some((kind) => MISSION_LOG_KINDS.includes(kind)) &&
        narrowed(db.selectFrom('missionLog'), {'missionLog.eventId': eventId, 'missionLog.missionId': missionId, factionId})
            .innerJoin('missions', 'missions.id', 'missionLog.missionId')
            .select([...OF_MISSION, 'kind', 'missionLog.status', 'fields', 'values', 'reason', 'byName', 'byTimetable'])
            .where('kind', 'in', kinds),
    entryOf: (row) => ({
        kind: row.kind,
        ...aboutMission(row),
        ...(row.kind === 'status' && {status: row.status}),
        ...(row.kind === 'edited' && {fields: JSON.parse(row.fields), values: JSON.parse(row.values)}),
        reason: row.reason,
        byName: row.byName ?? DELETED_USER,
        byTimetable: Boolean(row.byTimetable),
    }),
};

const checks = {
    name: 'check',
    time: 'verifications.receivedAt',
    keys: ['verifications.id'],
    select: (db, {eventId, factionId, missionId, kinds}) =>
        kinds.includes('check') &&
        narrowed(db.selectFrom('verifications'), {'verifications.eventId': eventId, 'verifications.missionId': missionId, factionId})
            .innerJoin('missions', 'missions.id', 'verifications.missionId')
            .innerJoin('checkpoints', 'checkpoints.id', 'verifications.checkpointId')
            .select([...OF_MISSION, 'objectives', 'objectiveId', 'result', 'note', 'remark', 'distanceM', 'late', 'capturedAt', 'byName']),
    entryOf: ({objectives, objectiveId, result, note, remark, distanceM, late, capturedAt, byName, ...row}) => ({
        kind: 'check',
        ...aboutMission(row),
        objective: JSON.parse(objectives).find(({id}) => id === objectiveId)?.label ?? '',
        ...{result, note, remark, distanceM, capturedAt, late: Boolean(late)},
        byName: byName ?? DELETED_USER,
    }),
};

const notices = {
    name: 'notice',
    time: 'notices.createdAt',
    keys: ['notices.id'],
    select: (db, {eventId, factionId, missionId, kinds}) =>
        kinds.includes('notice') &&
        !missionId &&
        narrowed(db.selectFrom('notices'), {eventId, factionId}).select(['kind', 'text', 'visibility', 'factionId', 'byName']),
    entryOf: ({kind, text, visibility, factionId, byName}) => ({kind: 'notice', noticeKind: kind, text, visibility, factionId, byName: byName ?? DELETED_USER}),
};

const helpCallStep = (name, timeColumn, nameColumn) => ({
    name,
    time: `helpCalls.${timeColumn}`,
    keys: ['helpCalls.id'],
    select: (db, {eventId, factionId, missionId, kinds}) =>
        kinds.includes('helpCall') &&
        !missionId &&
        narrowed(db.selectFrom('helpCalls'), {'helpCalls.eventId': eventId, factionId})
            .leftJoin('memberships', 'memberships.id', 'helpCalls.membershipId')
            .select(['kind', 'helpCalls.callsign', 'factionId', 'withdrawn', `helpCalls.${nameColumn} as byName`])
            .where(`helpCalls.${timeColumn}`, 'is not', null),
    entryOf: ({kind, callsign, factionId, withdrawn, byName}) => ({
        kind: 'helpCall',
        helpKind: kind,
        callsign,
        factionId,
        ...(name === 'closed' && withdrawn ? {step: 'withdrawn', byName: callsign} : {step: name, byName: byName ?? DELETED_USER}),
    }),
});

export const LOG_SOURCES = [
    missionSteps,
    checks,
    notices,
    helpCallStep('closed', 'closedAt', 'closedByName'),
    helpCallStep('taken', 'takenAt', 'takenByName'),
    helpCallStep('called', 'createdAt', 'callsign'),
];
