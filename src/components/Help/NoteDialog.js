import {useTranslation} from 'react-i18next';
import {HelpNote} from '../../../rules/schemas/helpCalls';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

export const NoteDialog = ({note, onSend, onClose}) => {
    const {t} = useTranslation('help');
    const form = useForm({schema: HelpNote, initial: {note}, onlyChanges: true});

    return (
        <FormDialog form={form} title={t('own.addNote')} confirmLabel={t('own.sendNote')} onSubmit={onSend} onClose={onClose}>
            <TextField multiline autoFocus label={t('own.note')} hint={t('own.noteHint')} {...form.field('note')} />
        </FormDialog>
    );
};
