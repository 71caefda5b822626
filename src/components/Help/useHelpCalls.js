import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../../hooks/useToast';
import {isUnclosed, selectStaffCalls} from '../../reducers/helpCalls';
import {moveHelpCall} from '../../reducers/helpWrites';
import {selectUser} from '../../reducers/selectors';
import {hasPlace, markOf} from './helpLooks';

/** The calls that the user sees as staff, in one event or with no `eventId` in all, the most urgent first. */
export const useHelpCalls = (eventId) => {
    const all = useSelector(selectStaffCalls);
    const userId = useSelector((state) => selectUser(state)?.id);

    return useMemo(() => {
        const calls = all.filter((call) => !eventId || call.eventId === eventId);

        return {calls, unclosed: calls.filter(isUnclosed), userId};
    }, [all, eventId, userId]);
};

/** An event's calls as MapView's `marks`. */
export const useHelpMarks = (eventId) => {
    const {t} = useTranslation('help');
    const {unclosed} = useHelpCalls(eventId);

    return useMemo(() => unclosed.filter(hasPlace).map((call) => markOf(t, call)), [unclosed, t]);
};

/** Gives `move(call, state)`. A step that waits shows on the call itself, so only a refusal needs a toast. */
export const useMoveHelpCall = () => {
    const dispatch = useDispatch();
    const toast = useToast();

    return async (call, to) => {
        const {state, problem} = await dispatch(moveHelpCall({call, to}));

        if (state === 'refused') {
            toast(problem.message, {tone: 'danger'});
        }
    };
};
