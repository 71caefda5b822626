import {useTranslation} from 'react-i18next';
import {Confirm} from '../Confirm/Confirm';
import {Notice} from '../Notice/Notice';

/**
 * A dialog around a `useForm` form. It closes once `onSubmit(cleanValue)` was sent or waits, and stays open with the message when refused.
 * `onPrepare` is the form's `prepare`, during which Cancel still works.
 */
export const FormDialog = ({form, onPrepare, onSubmit, onClose, confirmLabel, children, ...dialog}) => {
    const {t} = useTranslation();

    const submit = async () => {
        const outcome = await form.submit(onSubmit, onPrepare);

        if (outcome) {
            onClose(outcome);
        }
    };

    return (
        <Confirm
            keep={form.dirty}
            busy={form.busy}
            locked={form.sending}
            confirmLabel={confirmLabel ?? t('save')}
            onConfirm={submit}
            onCancel={() => onClose()}
            {...dialog}
        >
            <Notice tone="danger" text={form.problem?.message} />
            {children}
        </Confirm>
    );
};
