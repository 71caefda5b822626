import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {winnerOver} from '../../../rules/contests';
import {hasWaitingStep, openSteps} from '../../../rules/missionList';
import {canCallOff, canDelete, needsNoCheck} from '../../../rules/workflow';
import {selectMissions, selectRefusedWrites} from '../../reducers/selectors';
import {callOffMission, deleteMission, moveMission, reinstateMission} from '../../reducers/writes';
import {useFormat} from '../../hooks/useFormat';
import {useWrite} from '../../hooks/useWrite';
import {isOver} from '../../utils/rounds';
import {useMissionLinks} from './useMissionLinks';
import {useRounds} from './useRounds';

/**
 * What this member can do with a mission: `steps` of the workflow, `issueQr` and the `menu`, each entry as `{key, label, onPress}`.
 * While one of them asks first, `question` holds the props of a Confirm, `reasonQuestion` those of a ReasonDialog, or `repeatQuestion` those of a RepeatDialog.
 */
export const useMissionActions = (mission, event, faction) => {
    const {t} = useTranslation('missions');
    const navigation = useNavigation();
    const {leave} = useMissionLinks(event.id);
    const dispatch = useDispatch();
    const write = useWrite();
    const format = useFormat();
    const [asking, setAsking] = useState(null);
    const [unsentReasons, setUnsentReasons] = useState({});
    const writing = useRef(false);

    const {id: missionId, number, revision} = mission;
    const refusedDecline = useSelector(selectRefusedWrites).find(({targetId, to}) => targetId === missionId && to === 'declined');
    const hasLost = useSelector((state) => Boolean(mission.contest && winnerOver(mission, selectMissions(state, event.id))));
    const {playAgain} = useRounds(event.id);
    const ids = {eventId: event.id, missionId};
    const named = {number, faction: faction?.name, points: t('points', {count: mission.points, amount: format.number(mission.points)})};
    const manages = may(event.membership, 'manageMissions') && event.state !== 'ended';
    const stepWaits = hasWaitingStep(mission);

    // A gloved tap often lands twice, and sooner than the first write shows as waiting.
    const writeOnce = async (thunk) => {
        if (!writing.current) {
            writing.current = true;
            await write(thunk);
            writing.current = false;
        }
    };

    const move = (to) => writeOnce(moveMission({...ids, to, revision}));

    const remove = async () => {
        leave();
        await write(deleteMission(ids), t('detail.deleted', named));
    };

    // Only what cannot be undone is confirmed. An offer and a verification can be called off, and a general accepts on the move.
    const questions = {
        verifyAtOnce: () => move('inVerification'),
        released: () => move('released'),
        delete: remove,
    };

    const reasonQuestions = {
        declined: (reason) => dispatch(moveMission({...ids, to: 'declined', reason, revision: asking.revision})),
        callOff: (reason) => dispatch(callOffMission({...ids, reason})),
    };

    const ask = (key) => setAsking({key, revision});

    const take = (to) => {
        const key = to === 'inVerification' && needsNoCheck(mission) ? 'verifyAtOnce' : to;

        return key in questions || key in reasonQuestions ? ask(key) : move(to);
    };

    const labelOf = ({from, to}) => (to === 'offered' ? t(from === 'declined' ? 'step.offeredAgain' : 'step.offerTo', named) : t(`step.${to}`));

    const findSteps = () => {
        if (stepWaits) {
            return [];
        }
        if (manages && mission.calledOff && !hasLost) {
            return [{key: 'reinstate', label: t('step.reinstate'), icon: 'restore', onPress: () => writeOnce(reinstateMission(ids))}];
        }

        return openSteps(mission, event).map((step) => ({key: step.to, label: labelOf(step), onPress: () => take(step.to)}));
    };

    const menu = [
        mission.status !== 'released' && !stepWaits && {key: 'edit', icon: 'pencil-outline', onPress: () => navigation.navigate('MissionForm', ids)},
        {key: 'duplicate', icon: 'content-copy', onPress: () => navigation.navigate('MissionForm', {eventId: event.id, duplicateOf: missionId})},
        {key: 'repeat', icon: 'repeat', onPress: () => ask('repeat')},
        isOver(mission) && {key: 'playAgain', icon: 'replay', onPress: async () => (await playAgain(mission)) && leave()},
        canCallOff(mission) && !stepWaits && {key: 'callOff', icon: 'cancel', tone: 'danger', onPress: () => ask('callOff')},
        canDelete(mission) && !stepWaits && {key: 'delete', icon: 'delete-outline', tone: 'danger', onPress: () => ask('delete')},
    ];

    const wording = asking && {
        title: t(`ask.${asking.key}.title`, named),
        text: t(`ask.${asking.key}.text`, named),
        confirmLabel: t(`ask.${asking.key}.confirm`, named),
    };

    const closeKeeping = (reason) => {
        setUnsentReasons({...unsentReasons, [asking.key]: reason});
        setAsking(null);
    };

    return {
        stepWaits,
        steps: findSteps(),
        issueQr: may(event.membership, 'issueCodes') ? () => navigation.navigate('QrIssue', ids) : null,
        menu: manages ? menu.filter(Boolean).map((entry) => ({...entry, label: t(`menu.${entry.key}`)})) : [],
        question: questions[asking?.key] && {
            ...wording,
            danger: asking.key === 'delete',
            onCancel: () => setAsking(null),
            onConfirm: () => {
                setAsking(null);
                questions[asking.key]();
            },
        },
        repeatQuestion: asking?.key === 'repeat' && {mission, onClose: () => setAsking(null)},
        reasonQuestion: reasonQuestions[asking?.key] && {
            ...wording,
            initial: {declined: refusedDecline?.request.data.reason, ...unsentReasons}[asking.key],
            send: reasonQuestions[asking.key],
            onDone: () => closeKeeping(''),
            onCancel: closeKeeping,
        },
    };
};
