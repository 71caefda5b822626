import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BATCH_TARGETS, batchTargetOf} from '../../../rules/missionList';
import {moveMission} from '../../reducers/writes';
import {useToast} from '../../hooks/useToast';

/** Selects missions and moves them together. Only those in `shown` count, so that a filter never hides what is about to be sent. */
export const useMissionBatch = (shown, event) => {
    const {t} = useTranslation('missions');
    const dispatch = useDispatch();
    const toast = useToast();
    const [ids, setIds] = useState(null);
    const [refusals, setRefusals] = useState([]);

    const selectable = ids ? shown.filter((mission) => batchTargetOf(mission, event)) : [];
    const selected = selectable.filter(({id}) => ids.has(id));

    const toggle = useCallback(
        ({id}) => setIds((current) => new Set(current?.has(id) ? [...current].filter((other) => other !== id) : [...(current ?? []), id])),
        [],
    );

    const send = async ({to, missions}) => {
        const others = selected.filter((mission) => batchTargetOf(mission, event) !== to);

        // At once: a large batch takes a while, and the list and the banner show how far it is.
        setIds(others.length > 0 ? new Set(others.map(({id}) => id)) : null);

        const outcomes = await Promise.all(missions.map(({id, revision}) => dispatch(moveMission({eventId: event.id, missionId: id, to, revision}))));
        const refused = missions.map((mission, index) => ({mission, problem: outcomes[index].problem})).filter(({problem}) => problem);

        if (refused.length > 0) {
            setRefusals(refused);
            setIds((current) => new Set([...(current ?? []), ...refused.map(({mission}) => mission.id)]));
        }

        if (outcomes.some(({state}) => state === 'waiting')) {
            toast(t('common:savedWaiting'), {tone: 'info'});
        } else if (refused.length < missions.length) {
            toast(t(`batch.${to}.done`, {count: missions.length - refused.length}));
        }
    };

    return {
        ids,
        refusals,
        count: selected.length,
        allSelected: selected.length > 0 && selected.length === selectable.length,
        moves: BATCH_TARGETS.map((to) => ({to, missions: selected.filter((mission) => batchTargetOf(mission, event) === to)})),
        toggle,
        send,
        start: () => setIds(new Set()),
        stop: () => setIds(null),
        toggleAll: () => setIds(new Set(selected.length === selectable.length ? [] : selectable.map(({id}) => id))),
        dismissRefusals: () => setRefusals([]),
    };
};
