import {useDispatch, useSelector} from 'react-redux';
import {delayTimetable} from '../../reducers/missionWrites';
import {selectOutbox} from '../../reducers/selectors';

/** `send(minutes)` delays the rest of the timetable. `waits` says that the server does not have that yet. */
export const useDelay = (eventId) => {
    const dispatch = useDispatch();
    const waits = useSelector((state) => selectOutbox(state).some((item) => item.kind === 'delayTimetable' && item.eventId === eventId));

    return {waits, send: (minutes) => dispatch(delayTimetable({eventId, minutes}))};
};
