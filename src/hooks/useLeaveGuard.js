import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useUnloadWarning} from './useUnloadWarning';

/**
 * Asks before a screen with unsaved text is left. Render `<Confirm {...guard.question} />`, and after a save leave by `guard.leave(navigate)`.
 * The question waits while the form is `sending`, since Discard could no longer stop that.
 */
export const useLeaveGuard = (dirty, sending = false) => {
    const navigation = useNavigation();
    const {t} = useTranslation();
    const [heldAction, setHeldAction] = useState(null);
    const [exit, setExit] = useState(null);

    usePreventRemove(dirty && !exit, ({data}) => setHeldAction(data.action));
    useUnloadWarning(dirty && !exit);

    // The guard must be down in a committed render before the navigation runs.
    useEffect(() => {
        exit?.navigate();
    }, [exit]);

    const leave = (navigate = () => navigation.goBack()) => {
        setHeldAction(null);
        setExit({navigate});
    };

    const question = {
        visible: heldAction !== null && !sending,
        title: t('discard.title'),
        text: t('discard.text'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.keep'),
        danger: true,
        onConfirm: () => leave(() => navigation.dispatch(heldAction)),
        onCancel: () => setHeldAction(null),
    };

    return {question, leave};
};
