import {StyleSheet, unstable_createElement as createElement} from 'react-native';
import {lightFormat} from 'date-fns/lightFormat';
import {useTheme} from '../../hooks/useTheme';
import {Field} from '../Field/Field';

// The phones' picker draws nothing in a browser, which has one of its own.
export const DateTimeField = ({label, hint, error, value, onChange}) => {
    const {sheet, name} = useTheme();

    return (
        <Field label={label} hint={hint} error={error}>
            {createElement('input', {
                type: 'datetime-local',
                max: '9999-12-31T23:59',
                'aria-label': label,
                value: value ? lightFormat(value, "yyyy-MM-dd'T'HH:mm") : '',
                onChange: ({target}) => onChange(target.value && new Date(target.value).toISOString()),
                style: [sheet.field, styles.input, {colorScheme: name}],
            })}
        </Field>
    );
};

const styles = StyleSheet.create({
    input: {boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'System'},
});
