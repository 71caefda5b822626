import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** A switch whose whole row is the target, for gloves. */
export const Toggle = ({label, hint, value, onChange, disabled}) => {
    const {sheet} = useTheme();

    return (
        <Tappable
            role="switch"
            label={label}
            accessibilityHint={hint || undefined}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[sheet.inline, styles.row]}
        >
            <View style={sheet.grow}>
                <Text>{label}</Text>
                {hint ? <Text variant="caption">{hint}</Text> : null}
            </View>
            <Icon name={value ? 'toggle-switch' : 'toggle-switch-off-outline'} size={44} tone={value ? 'accent' : 'outline'} />
        </Tappable>
    );
};

const styles = StyleSheet.create({
    row: {minHeight: TOUCH},
});
