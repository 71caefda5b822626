import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {blankDraft, differingFields, draftOf, draftSchema, duplicateDraft, numberedFor} from './missionDraft';
import {refreshEvent} from '../../reducers/events';
import {createMission, updateMission} from '../../reducers/writes';
import {useForm} from '../../hooks/useForm';
import {useServices} from '../../hooks/useServices';

const KEEP_AFTER_MS = 400;

const pick = (values, fields) => Object.fromEntries(fields.map((field) => [field, values[field]]));

/** The state of the mission form. `mission` is the one being edited, `original` the one being duplicated, and `draft` comes from useStoredDraft. */
export const useMissionForm = ({eventId, mission, original, likelyFactionId, factions, missions, draft}) => {
    const dispatch = useDispatch();
    const {newId} = useServices();
    const factionOf = (factionId) => factions.find(({id}) => id === factionId);

    const freshStart = () => ({
        values: mission
            ? draftOf(mission)
            : original
              ? duplicateDraft(original, factionOf(original.factionId), missions, newId)
              : blankDraft(factions.length === 1 ? factions[0] : factionOf(likelyFactionId), missions),
        revision: mission?.revision,
    });

    // What the form started from. Only what differs from it is sent, so another person's edit of another field survives.
    const [base, setBase] = useState(() => draft.stored?.base ?? freshStart());
    const [restored, setRestored] = useState(Boolean(draft.stored));
    const [createdId] = useState(newId);
    const [settledProblem, setSettledProblem] = useState(null);
    const suggestion = useRef(base.values.number);
    const finished = useRef(false);

    const takenNumbers = missions.filter(({id}) => id !== (mission?.id ?? createdId)).map(({number}) => number);
    const form = useForm({schema: draftSchema({mission, takenNumbers}), initial: draft.stored?.values ?? base.values});
    const {values} = form;

    const mine = differingFields(base.values, values);
    // While it is being saved, the mission already shows this user's own edit.
    const latest = mission && !form.busy && !finished.current ? draftOf(mission) : base.values;
    const theirs = differingFields(base.values, latest).filter((field) => differingFields(values, latest).includes(field));
    const dirty = mine.length > 0 || values.reason !== '';
    const {keep, drop} = draft;

    useEffect(() => {
        const timer = setTimeout(() => !finished.current && (dirty ? keep({base, values}) : drop()), KEEP_AFTER_MS);

        return () => clearTimeout(timer);
    }, [base, values, dirty, keep, drop]);

    const finish = () => {
        finished.current = true;
        drop();
    };

    /** Takes over the other person's edit. With `keepMine`, fields that this user changed too stay as typed. */
    const catchUp = (keepMine) => {
        const current = freshStart();

        form.change({...current.values, ...pick(values, [...mine.filter((field) => keepMine || !theirs.includes(field)), 'reason'])});
        setBase(current);
        setSettledProblem(form.problem);
    };

    const send = async ({reason, ...fields}) => {
        if (!mission) {
            return dispatch(createMission({eventId, id: createdId, ...fields}));
        }

        // An edit in between that left nothing different is no conflict.
        const revision = theirs.length > 0 ? base.revision : mission.revision;
        const outcome = await dispatch(updateMission({eventId, missionId: mission.id, revision, ...pick(fields, mine), ...(reason && {reason})}));

        if (outcome.problem?.code === 'editConflict') {
            // The other version has not arrived if the socket is down.
            await dispatch(refreshEvent(eventId));
        }

        return outcome;
    };

    return {
        form,
        problem: form.problem === settledProblem ? null : form.problem,
        dirty,
        changed: mine.length > 0,
        restored,
        theirs,
        clashing: theirs.filter((field) => mine.includes(field)),
        catchUp,
        finish,
        save: () => form.submit(send),

        /** The number follows the faction until one has been typed. */
        chooseFaction: (factionId) => {
            const numbered = numberedFor(factionOf(factionId), missions);

            form.change(factionId !== values.factionId && ['', suggestion.current].includes(values.number) ? numbered : {factionId});
            suggestion.current = factionId === values.factionId ? suggestion.current : numbered.number;
        },

        startOver: () => {
            const current = freshStart();

            form.change(current.values);
            setBase(current);
            setRestored(false);
        },
    };
};
