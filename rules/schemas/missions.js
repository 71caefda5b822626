import * as v from 'valibot';
import {DEFAULT_RADIUS_M, LIMITS, MISSION_STATUSES} from '../terms.js';
import {LONGEST_DELAY_MINUTES, UNSCHEDULED, VERIFY_WHEN} from '../timetable.js';
import {says} from '../validation.js';
import {accuracyM, id, lat, lng, name, requiredText, text, time, wholeBetween} from './fields.js';

/** How many missions one write makes together. */
export const MOST_MISSIONS_AT_ONCE = 200;

const revision = wholeBetween(0, 2 ** 31 - 1);

export const Objective = v.object({
    id: v.optional(id),
    label: name,
    lat,
    lng,
    radiusM: v.optional(wholeBetween(1, LIMITS.radiusM), DEFAULT_RADIUS_M),
    requiresCheck: v.optional(v.boolean(), false),
});

const haveOwnIds = (objectives) => new Set(objectives.map((objective, index) => objective.id ?? index)).size === objectives.length;

const missionFields = {
    number: wholeBetween(0, LIMITS.missionNumber),
    title: name,
    factionId: id,
    points: wholeBetween(0, LIMITS.points),
    briefing: text(LIMITS.briefingLength),
    objectives: v.pipe(
        v.array(Objective),
        v.maxLength(LIMITS.objectives),
        v.check(haveOwnIds, says({en: 'must each have a different id', de: 'brauchen jeweils eine eigene ID'})),
    ),
    offerAt: v.nullable(time),
    dueAt: v.nullable(time),
    verifyWhen: v.picklist(VERIFY_WHEN),
    staffNote: v.nullable(text(LIMITS.noteLength), ''),
    contest: v.nullable(
        v.pipe(
            text(LIMITS.nameLength),
            v.transform((label) => label || null),
        ),
    ),
};

export const NewMission = v.object({
    id: v.optional(id),
    ...missionFields,
    briefing: v.optional(missionFields.briefing, ''),
    objectives: v.optional(missionFields.objectives, []),
    ...Object.fromEntries(Object.entries(UNSCHEDULED).map(([field, value]) => [field, v.optional(missionFields[field], value)])),
});

export const NewMissions = v.object({missions: v.pipe(v.array(NewMission), v.nonEmpty(), v.maxLength(MOST_MISSIONS_AT_ONCE))});

const SomeFields = v.partial(v.object(missionFields));

export const MissionChange = v.object({
    ...SomeFields.entries,
    revision,
    base: v.optional(SomeFields),
    reason: v.nullish(text(LIMITS.noteLength)),
    withRivals: v.optional(v.boolean()),
});

export const Delay = v.object({minutes: wholeBetween(-LONGEST_DELAY_MINUTES, LONGEST_DELAY_MINUTES), since: v.optional(time)});

export const Reason = v.object({reason: requiredText(LIMITS.noteLength)});

export const Transition = v.object({to: v.picklist(MISSION_STATUSES), reason: v.nullish(text(LIMITS.noteLength)), revision: v.optional(revision)});

export const Opening = v.object({revision: v.optional(revision)});

// Before verification has started there is no checkpoint, so a check may name its objective instead.
const checkTarget = {checkpointId: v.optional(id), objectiveId: v.optional(id), missionId: v.optional(id)};

export const PhotoTarget = v.object(checkTarget);

export const Check = v.object({
    ...checkTarget,
    lat: v.nullish(lat),
    lng: v.nullish(lng),
    accuracyM: v.nullish(accuracyM),
    result: v.picklist(['pass', 'fail']),
    note: v.nullish(text(LIMITS.noteLength), ''),
    capturedAt: time,
});
