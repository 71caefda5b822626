import {useTranslation} from 'react-i18next';
import {Pair} from '../Pair/Pair';
import {TextField} from '../TextField/TextField';

export const RepeatFields = ({form}) => {
    const {t} = useTranslation('missions');
    const number = (field) => ({label: t(`field.${field}`), subject: t('timetable:repeat.subject'), ...form.field(field)});

    return (
        <Pair>
            <TextField selectTextOnFocus inputMode="numeric" {...number('moreRounds')} />
            <TextField selectTextOnFocus inputMode="numeric" {...number('everyMinutes')} />
        </Pair>
    );
};
