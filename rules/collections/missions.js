import {OUT_OF_RANGE} from '../checks.js';
import {missionProblems} from '../problems/missions.js';
import {LIMITS} from '../terms.js';
import {STAFF_FIELDS} from '../timetable.js';
import {isScored} from '../workflow.js';

const ORDER_FIELDS = ['id', 'eventId', 'factionId', 'number', 'title', 'briefing', 'status', 'calledOff', 'objectives', 'dueAt'];
const GENERAL_FIELDS = [...ORDER_FIELDS, 'points', 'declineReason', 'revision', 'updatedAt', 'openedAt', 'statusHistory', 'changes', 'progress'];

const ACCEPTED = ['accepted', 'inVerification', 'verified', 'released'];

export const missions = {
    name: 'missions',
    table: 'missions',
    path: 'missions',
    order: ['number'],
    longColumns: ['objectives', 'briefing', 'staffNote'],
    parts: [
        {table: 'missionLog', key: 'missionId'},
        {table: 'checkpoints', key: 'missionId'},
        {table: 'verifications', key: 'missionId'},
    ],
    audience: [
        {group: 'staff', fields: [...GENERAL_FIELDS, ...STAFF_FIELDS, 'checkpoints']},
        {
            group: 'factionGenerals',
            key: 'factionId',
            when: ({status}) => status !== 'planned',
            fields: GENERAL_FIELDS,
            // Staff's own would show that something was edited which the faction does not get.
            trim: {
                revision: (_revision, {factionRevision}) => factionRevision,
                updatedAt: (_updatedAt, {factionUpdatedAt}) => factionUpdatedAt,
                changes: (_changes, {factionChanges}) => factionChanges,
            },
        },
        {
            group: 'factionAdmittedPlayers',
            key: 'factionId',
            when: ({status}) => ACCEPTED.includes(status),
            fields: [...ORDER_FIELDS, 'scoreChangedAt'],
            trim: {
                // Players get no points. This tells them when to fetch their faction's score again.
                scoreChangedAt: (_unset, mission) => (isScored(mission) ? mission.factionUpdatedAt : null),
                calledOff: (calledOff) => calledOff && {at: calledOff.at},
                objectives: (objectives) => objectives.map(({label, lat, lng, radiusM}) => ({label, lat, lng, radiusM})),
            },
        },
    ],
    messages: {
        update: 'mission:status',
        field: 'mission',
        alongside: ({id, status, revision}) => ({missionId: id, status, revision}),
        remove: 'mission:remove',
        idField: 'missionId',
    },
    limit: {count: LIMITS.missions, problem: missionProblems.tooManyMissions},
    copied: true,
    personal: [
        {key: 'scheduledByUserId', erase: {scheduledByName: null}},
        {table: 'missionLog', key: 'byUserId', erase: {byName: null}},
        {table: 'verifications', key: 'userId', erase: {byName: null, remark: null, lat: null, lng: null, accuracyM: null}},
        {table: 'verifications', key: 'userId', erase: {note: ''}, unless: {note: OUT_OF_RANGE}},
    ],
};
