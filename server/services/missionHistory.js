// Stores a mission's revisions with their history, so that its faction learns nothing from what it may not see.
//
// Staff get `revision` and `updatedAt`, which move with every change. Under the same names the faction gets `factionRevision`
// and `factionUpdatedAt`, which stand still while the mission is planned and when only fields for staff change.
// What a write is checked against:
//   editedInRevision       the last edit of any field, for an edit that cannot be merged
//   orderEditedInRevision  the last edit of what the faction is shown or awarded, for a game master's step
//   answerFromRevision     the first `factionRevision` that showed the order as it stands, for a general's answer

import {formatCoordinates} from '../../rules/coordinates.js';
import {changedObjectives} from '../../rules/editing.js';
import {STAFF_FIELDS} from '../../rules/timetable.js';
import {STEP_SIZE} from '../database/pages.js';
import {insertRows, overwriteRows} from '../database/queries.js';

const EXCERPT_LENGTH = 120;
const EXCERPT_LEAD = 20;
const LISTED_OBJECTIVES = 5;

/** What one step of a large write stores or revises. A mission costs about a millisecond, with its history and each audience's view. */
export const MISSIONS_PER_STEP = {...STEP_SIZE, rows: 25};

/** Planned missions cost less, since only staff get them. */
export const PLANNED_PER_STEP = {...STEP_SIZE, rows: 60};

/** When one write changes more missions than this, clients catch up in one go instead of getting a message for each. */
export const MOST_MESSAGES = 100;

export const isForFaction = (field) => !STAFF_FIELDS.includes(field);

/** A long text is kept only from just before its first difference, so that the history stays small. */
const excerptsOf = (from, to) => {
    const texts = [[...from], [...to]];
    const difference = texts[0].findIndex((character, index) => character !== texts[1][index]);
    const start = Math.max(0, (difference === -1 ? texts[0].length : difference) - EXCERPT_LEAD);

    const cut = (characters) => {
        const end = start + EXCERPT_LENGTH;

        return `${start > 0 ? '…' : ''}${characters.slice(start, end).join('')}${characters.length > end ? '…' : ''}`;
    };

    return texts.some(({length}) => length > EXCERPT_LENGTH) ? texts.map(cut) : [from, to];
};

const describeObjectives = (objectives) => {
    const listed = objectives.slice(0, LISTED_OBJECTIVES).map((each) => `${each.label} (${formatCoordinates(each)}, ${each.radiusM} m)`);

    return [...listed, ...(objectives.length > LISTED_OBJECTIVES ? ['…'] : [])].join('; ');
};

const changedPlaces = (from, to) => [changedObjectives(from, to), changedObjectives(to, from)].map(describeObjectives);

const SUMMARIES = {briefing: excerptsOf, staffNote: excerptsOf, objectives: changedPlaces};

/** The history's entry for an edit of these fields. Its `values` are `{field: {from, to}}`. */
export const editEntry = (before, after, fields) => {
    const valuesOf = (field) => {
        const [from, to] = SUMMARIES[field]?.(before[field], after[field]) ?? [before[field], after[field]];

        return [field, {from, to}];
    };

    return {kind: 'edited', fields: JSON.stringify(fields), values: JSON.stringify(Object.fromEntries(fields.map(valuesOf)))};
};

/** An entry's `status` is the one that the mission entered, or else the one that it was in. */
export const historyRows = ({now, event, membership}, {id, revision, status}, entries) =>
    entries.map((entry, step) => ({
        missionId: id,
        eventId: event.id,
        revision,
        step,
        status,
        byUserId: membership?.userId,
        byName: membership?.callsign,
        byTimetable: 0,
        at: now,
        ...entry,
    }));

/**
 * Stores the next revision of each `{mission, columns, entries, staffOnly?}`, where `mission` is its whole row, read in this transaction.
 * As a step of a large write, it notes how to take the history back.
 */
export const reviseMissions = async (scope, revisions) => {
    const {trx, now} = scope;
    const rows = [];
    const history = [];

    for (const {mission, columns, entries, staffOnly = false} of revisions) {
        const revision = mission.revision + 1;
        const showsToFaction = !staffOnly && (columns.status ?? mission.status) !== 'planned';
        const ofFaction = showsToFaction && {factionRevision: mission.factionRevision + 1, factionUpdatedAt: now};

        rows.push({...mission, ...columns, ...ofFaction, revision, updatedAt: now});
        history.push(...historyRows(scope, {...mission, revision}, entries));
    }
    await overwriteRows(trx, 'missions', rows);
    await insertRows(trx, 'missionLog', history);
    await scope.noteUndo?.({table: 'missionLog', matching: history.map(({missionId, revision}) => ({missionId, revision}))});
    await scope.noteUndo?.({table: 'missions', rows: revisions.map(({mission}) => mission)});
};

export const reviseMission = (scope, mission, columns, entries) => reviseMissions(scope, [{mission, columns, entries}]);

/** The columns that make the faction read the order again before it answers. */
export const askToReadAgain = ({factionRevision}) => ({openedAt: null, answerFromRevision: factionRevision + 1});
