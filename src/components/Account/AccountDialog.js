import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {AddressChange, NameChange, PasswordChange, PasswordSignIn} from '../../../rules/schemas/accounts';
import {useForm} from '../../hooks/useForm';
import {useToast} from '../../hooks/useToast';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';
import {EmailField, PasswordField} from './AccountFields';
import {useAccountCall} from './useAccountCall';

const CHANGES = {
    name: {schema: NameChange, request: {method: 'PATCH', url: '/me'}},
    address: {schema: AddressChange, request: {method: 'PUT', url: '/me/email'}},
    password: {schema: PasswordChange, request: {method: 'PUT', url: '/me/password'}},
};

const withPassword = ({entries}) => v.object({...entries, password: PasswordSignIn.entries.password});

/** Changes the `part` of the account: its name, address or password. */
export const AccountDialog = ({part, user, onClose}) => {
    const {t} = useTranslation('account');
    const toast = useToast();
    const call = useAccountCall();
    const {schema, request} = CHANGES[part];
    // An account made through Apple or Google has no password to ask for.
    const asksPassword = part !== 'name' && user.authProviders.includes('email');
    const form = useForm({
        schema: asksPassword ? withPassword(schema) : schema,
        initial: {displayName: user.displayName, email: user.email, newPassword: '', ...(asksPassword && {password: ''})},
    });

    const save = async (data) => {
        const outcome = await call({...request, data});

        if (outcome.state === 'sent') {
            toast(t(`change.${part}.${part === 'address' && outcome.result.confirmationSent ? 'confirmNext' : 'done'}`), {tone: 'success'});
        }

        return outcome;
    };

    return (
        <FormDialog title={t(`change.${part}.title`)} text={t(`change.${part}.explain`)} form={form} onSubmit={save} onClose={onClose}>
            {part === 'name' && <TextField label={t('displayName')} autoComplete="nickname" autoFocus {...form.field('displayName')} />}
            {part === 'address' && <EmailField autoFocus {...form.field('email')} />}
            {asksPassword && <PasswordField label={t('currentPassword')} autoFocus={part === 'password'} {...form.field('password')} />}
            {part === 'password' && <PasswordField isNew label={t('newPassword')} {...form.field('newPassword')} />}
        </FormDialog>
    );
};
