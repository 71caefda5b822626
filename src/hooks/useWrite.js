import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useToast} from './useToast';

/** For a write that has no form: dispatches it, toasts a refusal or the wait, and gives the outcome. */
export const useWrite = () => {
    const dispatch = useDispatch();
    const toast = useToast();
    const {t} = useTranslation();

    return useCallback(
        async (thunk, doneText) => {
            const outcome = await dispatch(thunk);

            if (outcome.state === 'refused') {
                toast(outcome.problem.message, {tone: 'danger'});
            } else if (outcome.state === 'waiting') {
                toast(t('savedWaiting'), {tone: 'info'});
            } else if (doneText) {
                toast(doneText);
            }

            return outcome;
        },
        [dispatch, toast, t],
    );
};
