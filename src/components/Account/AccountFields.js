// The fields that the sign-in forms and the account's dialogs share.

import {useTranslation} from 'react-i18next';
import {TextField} from '../TextField/TextField';

export const EmailField = (props) => {
    const {t} = useTranslation('account');

    return <TextField label={t('email')} inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
};

export const PasswordField = ({isNew = false, ...props}) => {
    const {t} = useTranslation('account');

    return (
        <TextField
            hint={isNew ? t('passwordHint') : undefined}
            secureTextEntry
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            {...props}
        />
    );
};
