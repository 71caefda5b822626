import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Delay} from '../../../rules/schemas/missions';
import {useForm} from '../../hooks/useForm';
import {useToast} from '../../hooks/useToast';
import {Choice} from '../Choice/Choice';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';
import {Toggle} from '../Toggle/Toggle';
import {typedNumber} from './missionDraft';

const USUAL_MINUTES = ['5', '15', '30'];

// A phone's keypad for numbers has no minus, so the direction is a switch.
const TypedDelay = v.object({minutes: typedNumber(v.pipe(Delay.entries.minutes, v.minValue(1))), earlier: v.boolean()});

/** `onSend(minutes)` gives a write's outcome. */
export const DelayDialog = ({onSend, onClose}) => {
    const {t} = useTranslation('timetable');
    const toast = useToast();
    const form = useForm({schema: TypedDelay, initial: {minutes: '5', earlier: false}});
    const {value, onChange} = form.field('minutes');
    const options = USUAL_MINUTES.map((minutes) => ({value: minutes, label: t('common:duration.minutes', {count: Number(minutes)})}));

    const send = async ({minutes, earlier}) => {
        const outcome = await onSend(earlier ? -minutes : minutes);

        if (outcome.state === 'sent') {
            toast(t('delay.done', {count: outcome.result.moved}));
        } else if (outcome.state === 'waiting') {
            toast(t('delay.waiting'), {tone: 'warning'});
        }

        return outcome;
    };

    return (
        <FormDialog
            title={t('delay.title')}
            text={t('delay.explain')}
            confirmLabel={t(form.values.earlier ? 'delay.confirmEarlier' : 'delay.confirm')}
            form={form}
            onSubmit={send}
            onClose={onClose}
        >
            <Choice label={t('delay.by')} options={options} value={value} onChange={onChange} />
            <TextField selectTextOnFocus inputMode="numeric" label={t('delay.minutes')} subject={t('repeat.subject')} {...form.field('minutes')} />
            <Toggle label={t('delay.earlier')} {...form.field('earlier')} />
        </FormDialog>
    );
};
