import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {blankDraft, differingFields, draftOf, draftSchema, duplicateDraft, fieldsOf, numberedFor, reopenedDrafts} from './missionDraft';
import {refreshEvent} from '../../reducers/events';
import {dismissRefusal} from '../../reducers/outbox';
import {createMission, updateMission} from '../../reducers/writes';
import {useForm} from '../../hooks/useForm';
import {useOtherEdits} from './useOtherEdits';
import {useServices} from '../../hooks/useServices';

const KEEP_AFTER_MS = 400;

const pick = (values, fields) => Object.fromEntries(fields.map((field) => [field, values[field]]));

/**
 * The state of the mission form. `mission` is the one being edited, `original` the one being duplicated,
 * `refused` an outbox item to take up again, and `draft` comes from useStoredDraft.
 */
export const useMissionForm = ({eventId, mission, original, refused, likelyFactionId, factions, missions, draft}) => {
    const dispatch = useDispatch();
    const {newId} = useServices();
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
            return {base: draft.stored.base.values, values: draft.stored.values};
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
    const form = useForm({schema: draftSchema({mission, takenNumbers}), initial: start.values ?? base});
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

    const send = async ({reason, ...fields}) => {
        if (!mission) {
            return dispatch(createMission({eventId, id: createdId, ...fields}));
        }

        const change = {...pick(fields, changedFields), base: pick(fieldsOf(base), changedFields), ...(reason && {reason})};
        const outcome = await dispatch(updateMission({eventId, missionId: mission.id, ...change}));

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
        otherEdits,
        finish,
        save: () => (otherEdits.conflicts.length > 0 ? null : form.submit(send)),

        /** The number follows the faction until one has been typed. */
        chooseFaction: (factionId) => {
            const numbered = numberedFor(factionOf(factionId), missions);

            form.change(factionId !== values.factionId && ['', suggestion.current].includes(values.number) ? numbered : {factionId});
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
