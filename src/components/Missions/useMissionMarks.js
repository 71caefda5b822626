import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {may} from '../../../rules/access';
import {changeSinceOffer, isUnread} from '../../../rules/missionList';

/** Gives `marksOf(mission)`: what is to be said beside the status, each as `{label, icon, tone}`. */
export const useMissionMarks = ({membership}) => {
    const {t} = useTranslation('missions');

    return useCallback(
        (mission) => {
            const {calledOff, waiting, status, progress} = mission;
            const unread = isUnread(mission);
            const answers = may(membership, 'answerMissions');

            return [
                calledOff && {label: t('mark.calledOff'), icon: 'cancel', tone: 'danger'},
                waiting && {label: t('common:waiting'), icon: 'cloud-upload-outline', tone: 'warning'},
                !calledOff && status === 'declined' && {label: t('quoted', {text: mission.declineReason}), icon: 'comment-text-outline', tone: 'secondary'},
                unread && answers && {label: t(changeSinceOffer(mission) ? 'mark.changed' : 'mark.new'), icon: 'bell-ring-outline', tone: 'accent'},
                unread && !answers && {label: t(status === 'offered' ? 'mark.notOpened' : 'mark.changeNotOpened'), icon: 'eye-off-outline', tone: 'warning'},
                !unread && !answers && !calledOff && status === 'offered' && {label: t('mark.opened'), icon: 'eye-check-outline', tone: 'secondary'},
                !calledOff && status === 'inVerification' && {label: t('progress', progress), icon: 'checkbox-marked-circle-outline', tone: 'secondary'},
            ].filter(Boolean);
        },
        [membership, t],
    );
};
