import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectEvent, selectMission} from '../../reducers/selectors';

/** Why an event's join codes, or a mission's QR tokens, do not work at present. Null while they do. */
export const useWhyStopped = (eventId, missionId) => {
    const {t} = useTranslation('codes');
    const ended = useSelector((state) => selectEvent(state, eventId)?.state === 'ended');
    const calledOff = useSelector((state) => Boolean(missionId && selectMission(state, eventId, missionId)?.calledOff));

    if (ended) {
        return t('stopped.ended');
    }

    return calledOff ? t('stopped.calledOff') : null;
};
