import {useTranslation} from 'react-i18next';
import {Reason} from '../../../rules/schemas/missions';
import {useForm} from '../../hooks/useForm';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';
import {TextField} from '../TextField/TextField';

/** Asks for a reason and passes it to `send`, which gives a write's outcome. After a refusal it stays open with the text. */
export const ReasonDialog = ({initial = '', send, onDone, onCancel, children, ...confirm}) => {
    const {t} = useTranslation('missions');
    const form = useForm({schema: Reason, initial: {reason: initial}});

    const submit = async () => {
        if (await form.submit(({reason}) => send(reason))) {
            onDone();
        }
    };

    return (
        <Confirm danger keep={form.dirty} busy={form.busy} onConfirm={submit} onCancel={() => onCancel(form.values.reason)} {...confirm}>
            {children}
            <Notice tone="danger" text={form.problem?.message} />
            <TextField multiline autoFocus label={t('field.reason')} {...form.field('reason')} />
        </Confirm>
    );
};
