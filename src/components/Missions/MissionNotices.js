import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {isStaff} from '../../../rules/access';
import {changeSinceOffer, isUnread} from '../../../rules/missionList';
import {isMissedOffer} from '../../../rules/timetable';
import {isScored} from '../../../rules/workflow';
import {useConnection} from '../../hooks/useConnection';
import {useFieldNames} from './useFieldNames';
import {useFormat} from '../../hooks/useFormat';
import {callOffKind} from '../../../rules/contests';
import {useRefusedWrites} from './useRefusedWrites';
import {useNow} from '../../hooks/useNow';
import {useSlow} from '../../hooks/useSlow';
import {Notice} from '../Notice/Notice';

/** What a reader has to know about a mission before its text. */
export const MissionNotices = ({mission, event, faction}) => {
    const {t} = useTranslation('missions');
    const format = useFormat();
    const namesOf = useFieldNames();
    const navigation = useNavigation();
    const refused = useRefusedWrites().find(({targetId}) => targetId === mission.id);
    const {status, waiting, calledOff, declineReason, openedAt} = mission;
    const {online} = useConnection(event.id);
    // A write that goes straight through would only make the page jump.
    const slow = useSlow(Boolean(waiting));
    const staff = isStaff(event.membership);
    const change = !calledOff && !isScored(mission) && changeSinceOffer(mission);
    const isLost = calledOff && callOffKind(calledOff) === 'lost';
    const missed = isMissedOffer(mission, new Date(useNow()).toISOString());
    const time = (at) => format.time(at, event);

    const reopen = () => navigation.navigate('MissionForm', {eventId: event.id, missionId: mission.id, refusedId: refused.id});

    const notices = {
        refused: refused && {tone: 'danger', title: t('notice.refused'), text: refused.problem.message, action: {label: t('notice.reopen'), onPress: reopen}},
        waiting: waiting &&
            (slow || !online) && {
                tone: 'warning',
                icon: 'cloud-upload-outline',
                title: t('common:waiting'),
                text: t(waiting.to ? 'notice.waitingStep' : `notice.waiting.${waiting.kind}`, {status: t(`common:status.${waiting.to}`)}),
            },
        lost: isLost && {tone: 'danger', icon: 'cancel', title: t('notice.lost', {time: time(calledOff.at)})},
        missed: missed && event.state === 'active' && {tone: 'warning', icon: 'clock-alert-outline', text: t('timetable:offer.missed')},
        calledOff: calledOff && !isLost && {tone: 'danger', icon: 'cancel', title: t('notice.calledOff', {time: time(calledOff.at)}), text: calledOff.reason},
        declined: status === 'declined' && {tone: 'danger', icon: 'close-octagon-outline', title: t('notice.declined'), text: declineReason},
        planned: status === 'planned' && {icon: 'eye-off-outline', text: t('notice.planned', {faction: faction?.name})},
        changed: change &&
            !staff && {tone: 'warning', icon: 'file-edit-outline', title: t('notice.changed', {time: time(change.at)}), text: namesOf(change.fields)},
        unread: staff && isUnread(mission) && {tone: 'warning', icon: 'eye-off-outline', text: t(change ? 'notice.changeNotOpened' : 'notice.notOpened')},
        opened: staff &&
            openedAt &&
            !calledOff &&
            (status === 'offered' || change) && {icon: 'eye-check-outline', text: t(change ? 'notice.changeOpened' : 'notice.opened', {time: time(openedAt)})},
        ended: event.state === 'ended' && !isScored(mission) && {icon: 'flag-checkered', text: t('notice.ended')},
    };

    return Object.entries(notices).map(([key, notice]) => (notice ? <Notice key={key} {...notice} /> : null));
};
