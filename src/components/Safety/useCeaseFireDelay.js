import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {delayedTimes, LONGEST_DELAY_MINUTES} from '../../../rules/timetable';
import {useNow} from '../../hooks/useNow';
import {useServerCall} from '../../hooks/useServerCall';
import {timetableDelayed} from '../../reducers/safety';
import {selectMissions} from '../../reducers/selectors';

const MINUTE_MS = 60000;

/**
 * Offers to delay the timetable by a cease-fire's length. `offer` is a Toggle's props, or null with no times to move.
 * `send()` answers whether the ending may follow. It goes first, or what fell due meanwhile would fire, and so is not queued either.
 */
export const useCeaseFireDelay = (eventId, {noticeId, since}) => {
    const {t} = useTranslation('timetable');
    const dispatch = useDispatch();
    const {callWithKey, busy, problem} = useServerCall();
    const now = useNow();
    const [wanted, setWanted] = useState(true);
    // A second try has to be the same request, in case only the reply was lost.
    const [triedMinutes, setTriedMinutes] = useState(null);
    const alreadyMinutes = useSelector((state) => state.safety.delayedMinutes[noticeId] ?? 0);
    const moves = (mission) => !mission.calledOff && Object.keys(delayedTimes(mission, 1, since)).length > 0;
    const hasTimes = useSelector((state) => selectMissions(state, eventId).some(moves));

    const lengthMinutes = Math.min(Math.round((now - Date.parse(since)) / MINUTE_MS), LONGEST_DELAY_MINUTES);
    const minutes = triedMinutes ?? lengthMinutes - alreadyMinutes;
    const applies = hasTimes && minutes > 0;

    const send = async () => {
        if (!applies || !wanted) {
            return true;
        }

        setTriedMinutes(minutes);

        const {state} = await callWithKey({method: 'POST', url: `/events/${eventId}/timetable/delay`, data: {minutes, since}});

        if (state === 'sent') {
            dispatch(timetableDelayed({noticeId, minutes}));
            setTriedMinutes(null);
        }

        return state === 'sent';
    };

    return {offer: applies ? {label: t('delay.byCeaseFire', {minutes}), value: wanted, onChange: setWanted} : null, send, busy, problem};
};
