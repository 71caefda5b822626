import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../../hooks/useToast';
import {isUnclosed, selectOwnCall} from '../../reducers/helpCalls';
import {addToCall, callForHelp, selectUnsentWrite, sendPosition, withdrawCall} from '../../reducers/helpWrites';
import {selectEvent} from '../../reducers/selectors';

const statusOf = (sent, unsent) => {
    const isStanding = Boolean(sent) && isUnclosed(sent);

    if (unsent?.kind === 'withdrawHelpCall') {
        return isStanding ? 'withdrawing' : 'none';
    }
    if (unsent) {
        return isStanding ? sent.state : 'unsent';
    }

    return sent?.state ?? 'none';
};

/**
 * The user's own call in an event. `status` is none, unsent, open, taken, withdrawing or closed.
 * `call` has the unsent fields laid over what the server has, and `unsent` is the write that holds them.
 */
export const useOwnCall = (eventId) => {
    const dispatch = useDispatch();
    const toast = useToast();
    const sent = useSelector((state) => selectOwnCall(state, eventId));
    const write = useSelector((state) => selectUnsentWrite(state, eventId));
    const controlPhone = useSelector((state) => selectEvent(state, eventId)?.controlPhone);
    const status = statusOf(sent, write);
    const unsent = write?.kind === 'callForHelp' ? write : null;
    const {kind = sent?.kind, note, calledAt, ...position} = unsent?.request.data ?? {};
    const known = status === 'unsent' ? {calledAt} : sent;

    const run = async (thunk) => {
        const outcome = await dispatch(thunk);

        if (outcome.state === 'refused') {
            toast(outcome.problem.message, {tone: 'danger'});
        }
    };

    return {
        status,
        isStanding: ['unsent', 'open', 'taken'].includes(status),
        call: {...known, ...position, kind, note: note ?? known?.note ?? ''},
        unsent,
        controlPhone,
        makeCall: (fields) => run(callForHelp({eventId, ...fields})),
        addToCall: (fields) => dispatch(addToCall({eventId, ...fields})),
        sendPosition: () => dispatch(sendPosition(eventId)),
        withdraw: () => run(withdrawCall({eventId})),
    };
};
