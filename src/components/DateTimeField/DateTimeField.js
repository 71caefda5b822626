import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Field} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** `value` is ISO text. */
export const DateTimeField = ({label, error, value, onChange}) => {
    const {t} = useTranslation();
    const {sheet, dark, name} = useTheme();
    const format = useFormat();
    const [open, setOpen] = useState(false);

    const choose = (date) => {
        setOpen(false);
        onChange(date.toISOString());
    };

    return (
        <Field label={label} error={error}>
            <Tappable label={label} aria-valuetext={format.dateTime(value)} onPress={() => setOpen(true)} style={[sheet.field, sheet.inline]}>
                <Text style={sheet.grow}>{format.dateTime(value)}</Text>
                <Icon name="calendar-clock-outline" />
            </Tappable>
            <DateTimePickerModal
                isVisible={open}
                mode="datetime"
                date={new Date(value)}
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
