import {ActivityIndicator} from 'react-native';
import {useSlow} from '../../hooks/useSlow';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const TONES = {primary: 'onFill', quiet: 'text', danger: 'danger', link: 'accent'};

/** `variant` is primary (filled), quiet (outlined), danger or link. `grow` shares a row with other buttons. */
export const Button = ({label, onPress, icon, variant = 'primary', busy = false, disabled = false, grow = false, style, ...rest}) => {
    const {palette} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const slow = useSlow(busy);
    const tone = TONES[variant];

    return (
        <Tappable
            label={label}
            onPress={() => onPress()}
            disabled={disabled || busy}
            style={[styles.button, styles[variant], grow && styles.grow, style]}
            {...rest}
        >
            {slow ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
            <Text variant="label" tone={tone} center style={styles.label}>
                {label}
            </Text>
        </Tappable>
    );
};

const describeStyles = (palette) => ({
    button: {
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    primary: {backgroundColor: palette.fill},
    danger: {borderColor: palette.danger},
    link: {borderColor: 'transparent', paddingHorizontal: 8},
    grow: {flexGrow: 1, flexShrink: 1},
    label: {flexShrink: 1},
});
