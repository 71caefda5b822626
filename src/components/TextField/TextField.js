import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {TEXT_LIMITS} from '../../Styles';
import {Field} from '../Field/Field';

export const TextField = ({label, subject, hint, error, value, onChange, multiline = false, style, inputStyle, ...rest}) => {
    const {sheet, palette, name} = useTheme();

    return (
        <Field label={label} subject={subject} hint={hint} error={error} style={style}>
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={onChange}
                multiline={multiline}
                maxFontSizeMultiplier={TEXT_LIMITS.page}
                keyboardAppearance={name}
                placeholderTextColor={palette.secondary}
                style={[sheet.field, multiline && styles.multiline, error && {borderColor: palette.danger, borderWidth: 2}, inputStyle]}
                {...rest}
            />
        </Field>
    );
};

const styles = StyleSheet.create({
    multiline: {minHeight: 112, paddingVertical: 10, textAlignVertical: 'top'},
});
