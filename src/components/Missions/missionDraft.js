// A mission as it is typed, and the way from there to what the server takes.
import * as v from 'valibot';
import {formatCoordinates} from '../../../rules/coordinates';
import {hasFixedObjectives} from '../../../rules/editing';
import {mergeEdits} from '../../../rules/merging';
import {suggestNumber} from '../../../rules/missionList';
import {readPlace} from '../../../rules/places/readPlace';
import {PLACE_FAULTS} from '../../../rules/places/faults';
import {MOST_MISSIONS_AT_ONCE, NewMission, Objective, Reason} from '../../../rules/schemas/missions';
import {DEFAULT_RADIUS_M, LIMITS} from '../../../rules/terms';
import {findScheduleProblem, UNSCHEDULED} from '../../../rules/timetable';
import {says} from '../../../rules/validation';

const NOT_A_PLACE = says(PLACE_FAULTS.notAPlace);
const NUMBER_TAKEN = says({en: 'is already used by another mission', de: 'gehört schon zu einer anderen Mission'});
const NOT_WHOLE = says({en: 'must be a whole number', de: 'muss eine ganze Zahl sein'});

const SCHEDULE_FAULTS = {
    dueBeforeOffer: says({en: 'must be after the offer', de: 'muss nach dem Angebot liegen'}),
    dueTimeNeeded: says({en: 'is required for verification to start then', de: 'wird benötigt, damit die Prüfung dann startet'}),
    contestNeedsCheck: says({
        en: 'must be by hand in a contest with no objective to check',
        de: 'muss in einem Wettstreit ohne Ziel mit Prüfung von Hand erfolgen',
    }),
};

const EDITED_FIELDS = ['title', 'number', 'factionId', 'points', 'briefing', 'objectives', ...Object.keys(UNSCHEDULED)];

const NO_FIELDS = {title: '', number: '', factionId: null, points: '', briefing: '', objectives: [], ...UNSCHEDULED};

/** In place of a faction's id: the mission is made for each, as a contest. */
export const EVERY_FACTION = 'every';

export const NO_REPEAT = {moreRounds: '0', everyMinutes: '30'};

const DAY_MINUTES = 24 * 60;

const DEFAULT_POINTS = 100;

// Six decimals are about 10 cm.
const rounded = (degrees) => Number(degrees.toFixed(6));

/** `position` is the text, and `place` what it means. The text is rounded, so an untouched objective keeps its exact place. */
export const placedAt = ({lat, lng}) => ({position: formatCoordinates({lat, lng}), place: {lat: rounded(lat), lng: rounded(lng)}});

export const typedAs = (position, near) => {
    const {place} = readPlace(position, near);

    return {position, place: place ? placedAt(place).place : null};
};

export const blankObjective = (id, label) => ({id, label, position: '', place: null, radiusM: String(DEFAULT_RADIUS_M), requiresCheck: true});

const scheduleDraftOf = (mission) => {
    const {offerAt, dueAt, verifyWhen, staffNote, contest} = {...UNSCHEDULED, ...mission};

    return {offerAt, dueAt, verifyWhen, staffNote: staffNote ?? '', contest: contest ?? '', ...NO_REPEAT, withRivals: true};
};

/** A stored draft may come from a release that had fewer fields. */
export const completeDraft = (draft) => ({...scheduleDraftOf(), ...draft});

export const draftOf = ({title, number, factionId, points, briefing, objectives, ...schedule}) => ({
    title,
    number: String(number),
    factionId,
    points: String(points),
    briefing,
    objectives: objectives.map(({id, label, lat, lng, radiusM, requiresCheck}) => ({
        id,
        label,
        position: formatCoordinates({lat, lng}),
        place: {lat, lng},
        radiusM: String(radiusM),
        requiresCheck,
    })),
    ...scheduleDraftOf(schedule),
    reason: '',
});

/** The other way, for a draft that draftOf has made. */
export const fieldsOf = (draft) => ({
    ...draft,
    number: Number(draft.number),
    points: Number(draft.points),
    contest: draft.contest || null,
    objectives: draft.objectives.map(({id, label, place, radiusM, requiresCheck}) => ({id, label, ...place, radiusM: Number(radiusM), requiresCheck})),
});

/** `{base, values}` for the body of a refused write. Where it has no base, both versions count as changed, so that neither is dropped unasked. */
export const reopenedDrafts = ({base, reason = '', withRivals = false, ...sent}, mission = NO_FIELDS) => {
    const unknown = Object.fromEntries(Object.keys(sent).map((field) => [field, NO_FIELDS[field]]));

    return {base: draftOf({...mission, ...unknown, ...base}), values: {...draftOf({...mission, ...sent}), reason, withRivals}};
};

/** Merges three drafts as rules/merging.js does. */
export const mergeDrafts = ({mine: {reason: _own, ...mine}, ...others}, choose) => mergeEdits({...others, mine}, {choose, placeKeys: ['position', 'place']});

/** The faction with its next number. A faction that is still waiting to be sent has no block yet. */
export const numberedFor = (faction, missions) => ({
    factionId: faction?.id ?? null,
    number: faction?.numberBlock ? String(suggestNumber(faction, missions)) : '',
});

export const blankDraft = (faction, missions) => ({
    ...draftOf({...NO_FIELDS, points: DEFAULT_POINTS}),
    ...numberedFor(faction, missions),
});

/** It has no times, which might fire at once, and no contest, which might be decided. */
export const duplicateDraft = (mission, faction, missions, newId) => ({
    ...draftOf({...mission, ...UNSCHEDULED, staffNote: mission.staffNote, objectives: mission.objectives.map((objective) => ({...objective, id: newId()}))}),
    ...numberedFor(faction, missions),
});

/** The fields in which two drafts differ. */
export const differingFields = (one, other) => EDITED_FIELDS.filter((field) => JSON.stringify(one[field]) !== JSON.stringify(other[field]));

/** The objectives that can still be moved, or null while the list itself may change. */
export const movableObjectiveIds = (mission) =>
    mission && hasFixedObjectives(mission) ? mission.checkpoints.filter(({state}) => state === 'open').map(({objectiveId}) => objectiveId) : null;

export const typedNumber = (schema) => v.pipe(v.string(), v.trim(), v.nonEmpty(), v.regex(/^-?\d+$/, NOT_WHOLE), v.transform(Number), schema);

const DraftObjective = v.lazy((typed) =>
    v.pipe(
        v.object({
            ...v.pick(Objective, ['id', 'label', 'requiresCheck']).entries,
            position: v.pipe(
                v.string(),
                v.trim(),
                v.nonEmpty(),
                v.check(() => typed.place !== null, NOT_A_PLACE),
            ),
            place: v.any(),
            radiusM: typedNumber(Objective.entries.radiusM),
        }),
        v.transform(({position: _typed, place, ...objective}) => ({...objective, ...place})),
    ),
);

const typedBetween = (least, most) => typedNumber(v.pipe(v.number(), v.minValue(least), v.maxValue(most)));

/** The schema's entries for later rounds of so many sides, which have to fit into one write. */
export const repeatEntries = ({least, sideCount}) => ({
    moreRounds: typedBetween(least, Math.max(least, Math.floor(MOST_MISSIONS_AT_ONCE / sideCount) - 1)),
    everyMinutes: typedBetween(1, DAY_MINUTES),
});

const scheduleField = (field, draft, status) => {
    const problem = findScheduleProblem({...draft, status, contest: draft.contest.trim() || draft.factionId === EVERY_FACTION});

    return v.pipe(
        NewMission.entries[field],
        v.check(() => problem?.field !== field, SCHEDULE_FAULTS[problem?.code]),
    );
};

const isCorrection = (mission, draft) =>
    mission && hasFixedObjectives(mission) && differingFields(draftOf(mission), draft).some((field) => field === 'points' || field === 'objectives');

/** Checks a draft by the server's own rules, and gives the fields to send. `mission` is the one being edited, if any. */
export const draftSchema = ({mission, takenNumbers, factionCount}) =>
    v.lazy((draft) =>
        v.object({
            ...v.pick(NewMission, ['title', 'briefing', 'offerAt', 'staffNote', 'contest']).entries,
            ...(draft.factionId !== EVERY_FACTION && {
                factionId: NewMission.entries.factionId,
                number: v.pipe(
                    typedNumber(NewMission.entries.number),
                    v.check((number) => !takenNumbers.includes(number), NUMBER_TAKEN),
                ),
            }),
            dueAt: scheduleField('dueAt', draft, mission?.status),
            verifyWhen: scheduleField('verifyWhen', draft, mission?.status),
            ...(!mission && repeatEntries({least: 0, sideCount: draft.factionId === EVERY_FACTION ? factionCount : 1})),
            points: typedNumber(NewMission.entries.points),
            objectives: v.pipe(v.array(DraftObjective), v.maxLength(LIMITS.objectives)),
            reason: isCorrection(mission, draft) ? Reason.entries.reason : v.pipe(v.string(), v.trim(), v.maxLength(LIMITS.noteLength)),
        }),
    );
