import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Swatch} from '../Swatch/Swatch';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** A filter or option to tap. `role` is checkbox, or radio among options that exclude each other. */
export const Chip = ({label, icon, color, selected = false, role = 'checkbox', onPress, ...rest}) => {
    const styles = useThemedSheet(describeStyles);
    const tone = selected ? 'onFill' : 'text';
    const mark = icon ?? (selected && 'check');

    return (
        <Tappable role={role} label={label} aria-checked={selected} onPress={() => onPress()} style={[styles.chip, selected && styles.selected]} {...rest}>
            {color ? <Swatch color={color} /> : null}
            {mark ? <Icon name={mark} size={18} tone={tone} /> : null}
            <Text variant={selected ? 'strong' : 'body'} tone={tone} style={styles.label}>
                {label}
            </Text>
        </Tappable>
    );
};

const describeStyles = (palette) => ({
    chip: {
        minHeight: TOUCH,
        minWidth: TOUCH,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 12,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: palette.hairline,
    },
    selected: {backgroundColor: palette.fill, borderColor: palette.text},
    label: {flexShrink: 1},
});
