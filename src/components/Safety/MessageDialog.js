import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../rules/access';
import {NOTICE_LENGTH} from '../../../rules/notices';
import {NewNotice} from '../../../rules/schemas/notices';
import {useForm} from '../../hooks/useForm';
import {Choice} from '../Choice/Choice';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

const GROUPS = ['everyone', 'staff'];

export const MessageDialog = ({membership, factions, reopened, onSend, onClose}) => {
    const {t} = useTranslation('safety');
    const initial = {kind: 'message', text: '', visibility: isStaff(membership) ? 'everyone' : 'faction', factionId: membership.factionId};
    const form = useForm({schema: NewNotice, initial, reopened});
    const {text, visibility, factionId} = form.values;

    const options = [
        ...(isStaff(membership) ? GROUPS.map((value) => ({value, label: t(`to.${value}`)})) : []),
        ...factions.filter(({id}) => isStaff(membership) || id === membership.factionId).map(({id, name, color}) => ({value: id, label: name, color})),
    ];

    const address = (value) => form.change(GROUPS.includes(value) ? {visibility: value, factionId: null} : {visibility: 'faction', factionId: value});

    return (
        <FormDialog form={form} title={t('notices.write')} confirmLabel={t('notices.send')} onSubmit={onSend} onClose={onClose}>
            <Choice label={t('to.label')} options={options} value={visibility === 'faction' ? factionId : visibility} onChange={address} />
            <TextField multiline label={t('notices.text')} hint={t('notices.length', {length: text.length, most: NOTICE_LENGTH})} {...form.field('text')} />
        </FormDialog>
    );
};
