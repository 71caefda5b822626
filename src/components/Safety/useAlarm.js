import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {refreshEvent} from '../../reducers/events';
import {acknowledgeCeaseFire, reportReceipt, restoreSafety} from '../../reducers/safety';
import {selectEvents, selectOnline, selectRecord} from '../../reducers/selectors';

// An event that is abandoned during a cease-fire keeps it for ever, and must not wake anyone up next week.
const AFTER_THE_END_MS = 60 * 60 * 1000;

const isCurrent = ({state, ceaseFire}, now) => state !== 'ended' || now - Date.parse(ceaseFire.since) < AFTER_THE_END_MS;

/** The event, among all of the user's, whose cease-fire they have yet to acknowledge. */
export const useAlarm = () => {
    const dispatch = useDispatch();
    const {clock} = useServices();
    const events = useSelector(selectEvents);
    const online = useSelector(selectOnline);
    const {restored, seenIds} = useSelector((state) => state.safety);
    const needsAnswer = (each) => restored && each.ceaseFire && !seenIds.includes(each.ceaseFire.noticeId) && isCurrent(each, clock.serverNow());
    const event = events.find(needsAnswer);
    const [eventId, noticeId] = [event?.id, event?.ceaseFire.noticeId];
    const notice = useSelector((state) => noticeId && selectRecord(state, eventId, 'notices', noticeId));
    const lacksText = Boolean(noticeId) && !notice;

    useEffect(() => {
        dispatch(restoreSafety());
    }, [dispatch]);

    useEffect(() => {
        if (noticeId && online) {
            dispatch(reportReceipt(noticeId, 'delivered'));
        }
    }, [dispatch, noticeId, online]);

    useEffect(() => {
        if (lacksText) {
            dispatch(refreshEvent(eventId));
        }
    }, [dispatch, eventId, lacksText]);

    return {event, notice, acknowledge: () => dispatch(acknowledgeCeaseFire(eventId, noticeId))};
};
