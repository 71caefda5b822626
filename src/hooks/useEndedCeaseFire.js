import {useDispatch, useSelector} from 'react-redux';
import {ceaseFireEndedHere} from '../reducers/safety';

/** `[ended, dismiss]`: `{eventId, lengthMs}` once this user has ended a cease-fire, for whatever follows from that. */
export const useEndedCeaseFire = () => {
    const dispatch = useDispatch();

    return [useSelector((state) => state.safety.endedHere), () => dispatch(ceaseFireEndedHere(null))];
};
