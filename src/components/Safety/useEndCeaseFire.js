import {useDispatch} from 'react-redux';
import {useServerCall} from '../../hooks/useServerCall';
import {refreshEvents} from '../../reducers/events';
import {takeCeaseFireNotice} from '../../reducers/safety';

/** Ending is never queued: "game on" must not go out long after the game master last looked at the field. */
export const useEndCeaseFire = (eventId, {noticeId}) => {
    const dispatch = useDispatch();
    const {callWithKey, busy, problem} = useServerCall();

    const end = async () => {
        const {state, result} = await callWithKey({method: 'POST', url: `/events/${eventId}/notices`, data: {kind: 'resume', ends: noticeId}});

        if (state === 'sent') {
            dispatch(takeCeaseFireNotice(result));
        } else {
            dispatch(refreshEvents());
        }

        return state === 'sent';
    };

    return {end, busy, problem};
};
