import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {may} from '../../../rules/access';
import {callOffKind} from '../../../rules/contests';
import {changeSinceOffer, isUnread} from '../../../rules/missionList';
import {useFormat} from '../../hooks/useFormat';

/** The key under which a call-off is worded. */
/** Gives `marksOf(mission)`: what is to be said beside the status, each as `{label, icon, tone}`. */
export const useMissionMarks = ({membership}) => {
    const {t} = useTranslation('missions');
    const format = useFormat();

    return useCallback(
        (mission) => {
            const {calledOff, waiting, status, progress, offerAt, contest} = mission;
            const unread = isUnread(mission);
            const answers = may(membership, 'answerMissions');

            return [
                calledOff && {label: t(`mark.${callOffKind(calledOff)}`), icon: 'cancel', tone: 'danger'},
                waiting && {label: t('common:waiting'), icon: 'cloud-upload-outline', tone: 'warning'},
                !calledOff && status === 'declined' && {label: t('quoted', {text: mission.declineReason}), icon: 'comment-text-outline', tone: 'secondary'},
                unread && answers && {label: t(changeSinceOffer(mission) ? 'mark.changed' : 'mark.new'), icon: 'bell-ring-outline', tone: 'accent'},
                unread && !answers && {label: t(status === 'offered' ? 'mark.notOpened' : 'mark.changeNotOpened'), icon: 'eye-off-outline', tone: 'warning'},
                !unread && !answers && !calledOff && status === 'offered' && {label: t('mark.opened'), icon: 'eye-check-outline', tone: 'secondary'},
                !calledOff && status === 'inVerification' && {label: t('progress', progress), icon: 'checkbox-marked-circle-outline', tone: 'secondary'},
                status === 'planned' && offerAt && {label: t('timetable:offer.at', {time: format.time(offerAt)}), icon: 'clock-outline', tone: 'secondary'},
                contest && !calledOff && {label: t('timetable:contested'), icon: 'sword-cross', tone: 'secondary'},
            ].filter(Boolean);
        },
        [membership, format, t],
    );
};
