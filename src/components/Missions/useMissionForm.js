import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {rivalsOf, winnerOver} from '../../../rules/contests';
import {isScored} from '../../../rules/workflow';
import {
    blankDraft,
    completeDraft,
    differingFields,
    draftOf,
    draftSchema,
    duplicateDraft,
    EVERY_FACTION,
    fieldsOf,
    numberedFor,
    reopenedDrafts,
} from './missionDraft';
import {refreshEvent} from '../../reducers/events';
import {createMissions} from '../../reducers/missionWrites';
import {dismissRefusal} from '../../reducers/outbox';
import {createMission, updateMission} from '../../reducers/writes';
import {useForm} from '../../hooks/useForm';
import {useOtherEdits} from './useOtherEdits';
import {useServices} from '../../hooks/useServices';
import {forEveryFaction, laterRounds, startsOfRounds} from '../../utils/rounds';
import {earliestStart} from '../../utils/timetableRows';

const KEEP_AFTER_MS = 400;

const pick = (values, fields) => Object.fromEntries(fields.map((field) => [field, values[field]]));

/**
 * The state of the mission form. `mission` is the one being edited, `original` the one being duplicated,
 * `refused` an outbox item to take up again, and `draft` comes from useStoredDraft.
 */
export const useMissionForm = ({event, eventId, mission, original, refused, likelyFactionId, factions, missions, draft}) => {
    const dispatch = useDispatch();
    const {clock, newId} = useServices();
    const factionOf = (factionId) => factions.find(({id}) => id === factionId);

    const freshDraft = () => {
        if (mission) {
            return draftOf(mission);
        }

        return original
            ? duplicateDraft(original, factionOf(original.factionId), missions, newId)
            : blankDraft(factions.length === 1 ? factions[0] : factionOf(likelyFactionId), missions);
    };

    const [start] = useState(() => {
        if (draft.stored) {
            return {base: completeDraft(draft.stored.base.values), values: completeDraft(draft.stored.values)};
        }
        if (refused?.entered) {
            return {base: freshDraft(), values: refused.entered};
        }

        return refused ? reopenedDrafts(refused.request.data, mission) : {base: freshDraft()};
    });
    // Only what differs from the base is sent, and the base with it, so that the server can merge it with another person's edit.
    const [base, setBase] = useState(start.base);
    const [restored, setRestored] = useState(Boolean(draft.stored));
    const [createdId] = useState(() => refused?.targetId ?? newId());
    const suggestion = useRef(base.number);
    const finished = useRef(false);

    const takenNumbers = missions.filter(({id}) => id !== (mission?.id ?? createdId)).map(({number}) => number);
    const form = useForm({schema: draftSchema({mission, takenNumbers, factionCount: factions.length}), initial: start.values ?? base});
    const {values} = form;

    // A mission with a waiting write shows this user's own edit, which the server may yet refuse.
    const showsStored = mission && !mission.waiting && !form.busy && !finished.current;
    const otherEdits = useOtherEdits({form, base, latest: showsStored ? draftOf(mission) : base, onBaseChange: setBase});

    const changedFields = differingFields(base, values);
    const dirty = changedFields.length > 0 || values.reason !== '';
    const {keep, drop} = draft;

    useEffect(() => {
        const timer = setTimeout(() => !finished.current && (dirty ? keep({base: {values: base}, values}) : drop()), KEEP_AFTER_MS);

        return () => clearTimeout(timer);
    }, [base, values, dirty, keep, drop]);

    const finish = () => {
        finished.current = true;
        drop();

        if (refused) {
            dispatch(dismissRefusal(refused.id));
        }
    };

    const isUndecided = mission?.contest && !isScored(mission) && !winnerOver(mission, missions);
    const rivals = isUndecided ? rivalsOf(mission, missions) : [];

    // The outcome names the missions of the first round, and says whether several were made.
    const create = async ({moreRounds, everyMinutes, ...fields}) => {
        const now = earliestStart(event, clock.serverNow());
        const sides = values.factionId === EVERY_FACTION ? forEveryFaction(fields, {factions, missions, newId}) : [{...fields, id: createdId}];
        const starts = startsOfRounds(sides, {count: moreRounds, everyMinutes, now}, []);
        const all = [...sides, ...laterRounds(sides, {starts, now}, {factions, missions: [...missions, ...sides], newId})];
        const several = all.length > 1;
        const outcome = await dispatch(several ? createMissions({eventId, missions: all, entered: values}) : createMission({eventId, ...all[0]}));

        return {...outcome, firstRoundIds: sides.map(({id}) => id), several};
    };

    const send = async ({reason, ...fields}) => {
        if (!mission) {
            return create(fields);
        }

        const change = {...pick(fields, changedFields), base: pick(fieldsOf(base), changedFields), ...(reason && {reason})};
        const forRivals = rivals.length > 0 && values.withRivals && {withRivals: true};
        const outcome = await dispatch(updateMission({eventId, missionId: mission.id, ...change, ...forRivals}));

        if (outcome.problem?.code === 'editConflict') {
            // The other version has not arrived if the socket is down.
            await dispatch(refreshEvent(eventId));
        }

        return outcome;
    };

    return {
        form,
        dirty,
        changed: changedFields.length > 0,
        restored,
        rivals,
        otherEdits,
        finish,
        save: () => (otherEdits.conflicts.length > 0 ? null : form.submit(send)),

        /** The number follows the faction until one has been typed. */
        chooseFaction: (factionId) => {
            const numbered = numberedFor(factionOf(factionId), missions);

            form.change(factionId !== values.factionId && ['', suggestion.current].includes(values.number) ? {...numbered, factionId} : {factionId});
            suggestion.current = factionId === values.factionId ? suggestion.current : numbered.number;
        },

        /** Objectives that verification has fixed meanwhile can no longer be put back by hand. */
        resetObjectives: () => {
            form.change({objectives: base.objectives});
            form.clearErrors();
        },

        startOver: () => {
            const fresh = freshDraft();

            form.change(fresh);
            setBase(fresh);
            setRestored(false);
        },
    };
};
