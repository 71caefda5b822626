import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {inkOn, isColor, MARKER_COLORS, whoConfuses} from '../../../rules/color';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {Field} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Tappable} from '../Tappable/Tappable';
import {TextField} from '../TextField/TextField';

/** Picks a marker colour, and warns when it is hard to tell from one of the `others` (`{name, color}`). */
export const ColorField = ({value, onChange, error, others}) => {
    const {t} = useTranslation('events');
    const {sheet, palette} = useTheme();
    const clash = isColor(value) && others.find((other) => whoConfuses(value, other.color));

    return (
        <>
            <Field label={t('color.label')}>
                <View role="radiogroup" aria-label={t('color.label')} style={sheet.wrapping}>
                    {Object.entries(MARKER_COLORS).map(([name, color]) => (
                        <Tappable
                            key={name}
                            role="radio"
                            label={t(`color.${name}`)}
                            aria-checked={color === value}
                            onPress={() => onChange(color)}
                            style={[styles.swatch, {backgroundColor: color, borderColor: palette.outline}]}
                        >
                            {color === value && <Icon name="check-bold" color={inkOn(color)} />}
                        </Tappable>
                    ))}
                </View>
            </Field>
            {clash && <Notice tone="warning" text={t(`color.clash.${whoConfuses(value, clash.color)}`, {name: clash.name})} />}
            <TextField label={t('color.code')} value={value} onChange={onChange} error={error} autoCapitalize="none" autoCorrect={false} maxLength={7} />
        </>
    );
};

const styles = StyleSheet.create({
    swatch: {width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, borderWidth: 1, alignItems: 'center', justifyContent: 'center'},
});
