import {useDispatch, useSelector} from 'react-redux';
import {callCeaseFire, selectCallIsMet, selectOwnCalls, withdrawCall} from '../../reducers/safety';
import {selectEvent, selectOnline, selectOpenEventId, selectRecord} from '../../reducers/selectors';

/** An event's cease-fire as this device knows it. With no `eventId`, that of the event that was opened last. */
export const useCeaseFire = (givenEventId) => {
    const dispatch = useDispatch();
    const eventId = useSelector((state) => givenEventId ?? selectOpenEventId(state));
    const event = useSelector((state) => selectEvent(state, eventId));
    const ceaseFire = event?.ceaseFire ?? null;
    const notice = useSelector((state) => ceaseFire && selectRecord(state, eventId, 'notices', ceaseFire.noticeId));
    const unsentCall = useSelector((state) => selectOwnCalls(state).findLast((item) => item.eventId === eventId && !selectCallIsMet(state, item)));
    const answerWaits = useSelector(({outbox}) => outbox.some(({kind, noticeId}) => kind === 'acknowledge' && noticeId === ceaseFire?.noticeId));
    const online = useSelector(selectOnline);

    return {
        ...{event, ceaseFire, notice, unsentCall, answerWaits, online},
        call: (text) => dispatch(callCeaseFire({eventId, text})),
        withdraw: () => dispatch(withdrawCall(unsentCall)),
    };
};
