import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Picker} from '@react-native-picker/picker';
import {useTheme} from '../../hooks/useTheme';
import {Field} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** One of many `options` (`{value, label}`, with text values), in the platform's picker. */
export const Select = ({label, hint, error, options, value, onChange}) => {
    const {sheet, palette} = useTheme();
    const [open, setOpen] = useState(false);
    const chosenLabel = options.find((option) => option.value === value)?.label;

    const picker = (pickerStyle) => (
        <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(chosen) => onChange(chosen)}
            dropdownIconColor={palette.text}
            itemStyle={{color: palette.text}}
            style={pickerStyle}
        >
            {options.map((option) => (
                <Picker.Item key={option.value} {...option} />
            ))}
        </Picker>
    );

    return (
        <Field label={label} hint={hint} error={error}>
            {Platform.OS === 'web' && picker(sheet.field)}
            {Platform.OS === 'android' && <View style={[sheet.field, styles.frame]}>{picker({color: palette.text})}</View>}
            {Platform.OS === 'ios' && (
                // The iOS picker is a tall wheel, so it folds away.
                <>
                    <Tappable
                        label={label}
                        aria-valuetext={chosenLabel}
                        aria-expanded={open}
                        onPress={() => setOpen(!open)}
                        style={[sheet.field, sheet.inline]}
                    >
                        <Text style={sheet.grow}>{chosenLabel}</Text>
                        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
                    </Tappable>
                    {open && picker()}
                </>
            )}
        </Field>
    );
};

const styles = StyleSheet.create({
    frame: {paddingHorizontal: 0, justifyContent: 'center'},
});
