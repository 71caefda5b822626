import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Field} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** `value` is ISO text. Without one, the picker opens at `suggested`. */
export const DateTimeField = ({label, hint, error, value, suggested, onChange}) => {
    const {t} = useTranslation();
    const {sheet, dark, name} = useTheme();
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const shown = value ? format.dateTime(value) : t('timetable:form.notSet');

    const choose = (date) => {
        setOpen(false);
        onChange(date.toISOString());
    };

    return (
        <Field label={label} hint={hint} error={error}>
            <Tappable label={label} aria-valuetext={shown} onPress={() => setOpen(true)} style={[sheet.field, sheet.inline]}>
                <Text tone={value ? 'text' : 'secondary'} style={sheet.grow}>
                    {shown}
                </Text>
                <Icon name="calendar-clock-outline" />
            </Tappable>
            <DateTimePickerModal
                isVisible={open}
                mode="datetime"
                date={new Date(value || suggested)}
                isDarkModeEnabled={dark}
                themeVariant={name}
                confirmTextIOS={t('done')}
                cancelTextIOS={t('cancel')}
                onConfirm={choose}
                onCancel={() => setOpen(false)}
            />
        </Field>
    );
};
