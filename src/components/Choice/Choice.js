import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Chip} from '../Chip/Chip';
import {Field} from '../Field/Field';

/** One of a few `options` (`{value, label, icon?, color?}`), all in view. */
export const Choice = ({label, hint, error, options, value, onChange, disabled}) => {
    const {sheet} = useTheme();

    return (
        <Field label={label} hint={hint} error={error}>
            <View role="radiogroup" aria-label={label} style={sheet.wrapping}>
                {options.map(({value: option, ...look}) => (
                    <Chip key={option} role="radio" selected={option === value} disabled={disabled} onPress={() => onChange(option)} {...look} />
                ))}
            </View>
        </Field>
    );
};
