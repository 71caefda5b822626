import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {serverAddress} from '../../utils/serverAddress';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

const Server = v.object({address: serverAddress});

export const ServerDialog = ({address, onSave, onClose}) => {
    const {t} = useTranslation('account');
    const form = useForm({schema: Server, initial: {address: address ?? ''}});

    return (
        <FormDialog title={t('server.title')} text={t('server.explain')} form={form} onSubmit={(fields) => onSave(fields.address)} onClose={onClose}>
            <TextField
                label={t('server.address')}
                placeholder="https://"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                {...form.field('address')}
            />
        </FormDialog>
    );
};
