import * as v from 'valibot';
import {DEFAULT_RADIUS_M, LIMITS, MISSION_STATUSES} from '../terms.js';
import {says} from '../validation.js';
import {accuracyM, id, lat, lng, name, requiredText, text, time, wholeBetween} from './fields.js';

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
};

export const NewMission = v.object({
    id: v.optional(id),
    ...missionFields,
    briefing: v.optional(missionFields.briefing, ''),
    objectives: v.optional(missionFields.objectives, []),
});

const SomeFields = v.partial(v.object(missionFields));

export const MissionChange = v.object({
    ...SomeFields.entries,
    revision,
    base: v.optional(SomeFields),
    reason: v.nullish(text(LIMITS.noteLength)),
});

export const Reason = v.object({reason: requiredText(LIMITS.noteLength)});

export const Transition = v.object({to: v.picklist(MISSION_STATUSES), reason: v.nullish(text(LIMITS.noteLength)), revision: v.optional(revision)});

export const Opening = v.object({revision: v.optional(revision)});

export const PhotoTarget = v.object({checkpointId: id});

export const Check = v.object({
    checkpointId: id,
    lat: v.nullish(lat),
    lng: v.nullish(lng),
    accuracyM: v.nullish(accuracyM),
    result: v.picklist(['pass', 'fail']),
    note: v.nullish(text(LIMITS.noteLength), ''),
    capturedAt: time,
});
