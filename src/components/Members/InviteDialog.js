import {useTranslation} from 'react-i18next';
import {Member} from '../../../rules/schemas/events';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {RoleFields, withoutStaffFaction} from './RoleFields';

export const InviteDialog = ({factions, onCreate, onClose}) => {
    const {t} = useTranslation('codes');
    const form = useForm({schema: Member, initial: {role: 'general', factionId: null, rank: 'general'}, toInput: withoutStaffFaction});

    return (
        <FormDialog title={t('invite.title')} text={t('invite.explain')} confirmLabel={t('invite.make')} form={form} onSubmit={onCreate} onClose={onClose}>
            <RoleFields form={form} roles={['general', 'orga']} factions={factions} />
        </FormDialog>
    );
};
