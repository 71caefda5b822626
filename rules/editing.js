// What may still be edited at each stage of a mission.

import {mergeEdits} from './merging.js';
import {missionProblems as problems} from './problems/missions.js';
import {LIMITS} from './terms.js';
import {findScheduleProblem, UNSCHEDULED} from './timetable.js';

const EDITABLE_FIELDS = ['number', 'title', 'factionId', 'points', 'briefing', 'objectives', ...Object.keys(UNSCHEDULED)];
const PLACEMENT = ['lat', 'lng', 'radiusM'];
const OBJECTIVE_FIELDS = ['id', 'label', 'requiresCheck', ...PLACEMENT];

const differIn = (fields, one, other) => fields.some((field) => one[field] !== other[field]);

const objectivesDiffer = (before, after) =>
    before.length !== after.length || before.some((objective, index) => differIn(OBJECTIVE_FIELDS, objective, after[index]));

/** The objectives that the other list lacks, or has differently. */
export const changedObjectives = (objectives, others) =>
    objectives.filter((objective) => others.every((other) => differIn(OBJECTIVE_FIELDS, objective, other)));

export const changedFields = (before, after) =>
    EDITABLE_FIELDS.filter((field) => (field === 'objectives' ? objectivesDiffer(before.objectives, after.objectives) : before[field] !== after[field]));

/**
 * The fields to store for a `change`, or null if it conflicts with another edit. `base` holds what its author saw of
 * these fields. Without that nothing can be merged, and any edit after `revision` is a conflict.
 */
export const mergeChange = (mission, {change, base, revision}) => {
    const hasBase = base !== undefined && Object.keys(change).every((field) => base[field] !== undefined);

    if (!hasBase) {
        // An answer or a check in between leaves the text as the editor saw it.
        return revision < mission.editedInRevision || revision > mission.revision ? null : change;
    }

    const {merged, conflicts} = mergeEdits({base, mine: change, theirs: mission});

    return conflicts.length > 0 || merged.objectives?.length > LIMITS.objectives ? null : merged;
};

/** From verification on, the checkpoints exist, and so the set of objectives is fixed. */
export const hasFixedObjectives = ({status}) => status === 'inVerification' || status === 'verified';

const findRefusedCorrection = (before, after, reason) => {
    const pairs = before.objectives.map((old) => [old, after.objectives.find(({id}) => id === old.id)]);

    if (before.objectives.length !== after.objectives.length || pairs.some(([old, edited]) => edited?.requiresCheck !== old.requiresCheck)) {
        return problems.objectivesFixed;
    }

    const moved = pairs.filter(([old, edited]) => differIn(PLACEMENT, old, edited));
    const isOpen = ({id}) => before.checkpoints.some(({objectiveId, state}) => objectiveId === id && state === 'open');

    if (moved.some(([old, edited]) => !isOpen(old) || edited.radiusM < old.radiusM)) {
        return problems.objectivesFixed;
    }

    return !reason && (moved.length > 0 || before.points !== after.points) ? problems.correctionNeedsReason : null;
};

/** The Problem that stands against turning one version of a mission into another, if any. */
export const findRefusedEdit = (before, after, reason) => {
    if (before.status === 'released') {
        return problems.missionFinal(before);
    }
    if (before.status !== 'planned' && before.factionId !== after.factionId) {
        return problems.factionFixed(before);
    }

    const refusedCorrection = hasFixedObjectives(before) ? findRefusedCorrection(before, after, reason) : null;

    return refusedCorrection?.(before) ?? findScheduleProblem(after);
};

/** Pairs each objective with the rival's of the same label, or else with the one in its place. Gives the rival's ids by its own. */
const matchObjectives = (objectives, ofRival) => {
    const unmatched = new Set(ofRival);
    const ids = new Map();

    const matchBy = (isMatch) => {
        for (const objective of objectives.filter(({id}) => !ids.has(id))) {
            const match = [...unmatched].find((other) => isMatch(objective, other));

            if (unmatched.delete(match)) {
                ids.set(objective.id, match.id);
            }
        }
    };

    matchBy((objective, other) => objective.label === other.label);
    matchBy((objective, other) => objectives.indexOf(objective) === ofRival.indexOf(other));

    return ids;
};

/** The fields that the edit from `before` to `after` gives a rival. It keeps its number, its faction and all that the edit left alone. */
export const editForRival = (before, after, rival, newId) => {
    const fields = changedFields(before, after).filter((field) => field !== 'number' && field !== 'factionId');
    const ids = matchObjectives(before.objectives, rival.objectives);

    [...before.objectives, ...after.objectives].forEach(({id}) => ids.set(id, ids.get(id) ?? newId()));

    const inRivalsIds = (objectives) => objectives.map((objective) => ({...objective, id: ids.get(objective.id)}));
    const edited = (mission) => Object.fromEntries(fields.map((field) => [field, field === 'objectives' ? inRivalsIds(mission.objectives) : mission[field]]));

    return mergeEdits({base: edited(before), mine: edited(after), theirs: rival}).merged;
};
