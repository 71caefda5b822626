import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {callCeaseFire, selectCallIsMet, selectOwnCalls, withdrawCall} from '../../reducers/safety';

const isOwn = ({records}, call) => records.events[call.eventId].ceaseFire.noticeId === call.request.data.id;

/** A call that was refused or ran out of time, for its caller to decide on. One that is no longer needed is dropped. */
export const useFailedCall = () => {
    const dispatch = useDispatch();
    const failed = useSelector((state) => selectOwnCalls(state).find((call) => call.refused && !selectCallIsMet(state, call)));
    // It might otherwise arrive after the colleague's cease-fire has ended, and start another.
    const needless = useSelector((state) => selectOwnCalls(state).find((call) => selectCallIsMet(state, call) && (call.refused || !isOwn(state, call))));

    useEffect(() => {
        if (needless) {
            dispatch(withdrawCall(needless));
        }
    }, [dispatch, needless]);

    return {
        failed,
        discard: () => dispatch(withdrawCall(failed)),
        // A new call, which replaces the old one. The old one's key may be known to the server, and would then call nothing.
        callAgain: () => dispatch(callCeaseFire({eventId: failed.eventId, text: failed.typed})),
    };
};
