import {useDispatch} from 'react-redux';
import {useServerCall} from '../../hooks/useServerCall';
import {keepUser, refreshUser} from '../../reducers/session';

/** Gives `call(request)` for requests that change the account, after which the store has the user as they are now. */
export const useAccountCall = () => {
    const dispatch = useDispatch();
    const {call} = useServerCall();

    return async (request) => {
        const outcome = await call(request);

        if (outcome.state === 'sent') {
            await dispatch(outcome.result ? keepUser(outcome.result) : refreshUser());
        }

        return outcome;
    };
};
