import {useSelector} from 'react-redux';
import {selectEvent} from '../reducers/selectors';

/** The user's own membership of an event, while they have one. */
export const useMembership = (eventId) => useSelector((state) => selectEvent(state, eventId)?.membership);
