import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BATCH_ACTIONS, batchActionsOf} from '../../../rules/missionList';
import {callOffMission, moveMission} from '../../reducers/writes';
import {useToast} from '../../hooks/useToast';

/** Selects missions and acts on them together. Only those in `shown` count, so that a filter never hides what is about to be sent. */
export const useMissionBatch = (shown, event) => {
    const {t} = useTranslation('missions');
    const dispatch = useDispatch();
    const toast = useToast();
    const [ids, setIds] = useState(null);
    const [refusals, setRefusals] = useState([]);

    const selectable = ids ? shown.filter((mission) => batchActionsOf(mission, event).length > 0) : [];
    const selected = selectable.filter(({id}) => ids.has(id));
    const selectedFor = (action) => selected.filter((mission) => batchActionsOf(mission, event).includes(action));

    const toggle = useCallback(
        ({id}) => setIds((current) => new Set(current?.has(id) ? [...current].filter((other) => other !== id) : [...(current ?? []), id])),
        [],
    );

    /** `missions` are as the user saw them, so that the server refuses one that has changed since. */
    const send = async ({action, missions, reason}) => {
        const sentIds = new Set(missions.map(({id}) => id));
        const hasStep = (mission) => batchActionsOf(mission, event).some((other) => other !== 'callOff');
        const remaining = selected.filter((mission) => !sentIds.has(mission.id) && hasStep(mission));

        const writeFor = ({id: missionId, eventId, revision}) =>
            action === 'callOff' ? callOffMission({eventId, missionId, reason}) : moveMission({eventId, missionId, to: action, revision});

        // At once: a large batch takes a while, and the list and the banner show how far it is.
        setIds(remaining.length > 0 ? new Set(remaining.map(({id}) => id)) : null);

        const outcomes = await Promise.all(missions.map((mission) => dispatch(writeFor(mission))));
        const refused = missions.map((mission, index) => ({mission, problem: outcomes[index].problem})).filter(({problem}) => problem);

        if (refused.length > 0) {
            setRefusals(refused);
            setIds((current) => new Set([...(current ?? []), ...refused.map(({mission}) => mission.id)]));
        }

        if (outcomes.some(({state}) => state === 'waiting')) {
            toast(t('common:savedWaiting'), {tone: 'info'});
        } else if (refused.length < missions.length) {
            toast(t(`batch.${action}.done`, {count: missions.length - refused.length}));
        }
    };

    return {
        ids,
        refusals,
        count: selected.length,
        allSelected: selected.length > 0 && selected.length === selectable.length,
        options: BATCH_ACTIONS.map((action) => ({action, missions: selectedFor(action)})).filter(({missions}) => missions.length > 0),
        toggle,
        send,
        start: () => setIds(new Set()),
        stop: () => setIds(null),
        toggleAll: () => setIds(new Set(selected.length === selectable.length ? [] : selectable.map(({id}) => id))),
        dismissRefusals: () => setRefusals([]),
    };
};
