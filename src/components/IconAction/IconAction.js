import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';

/** An icon to tap. `raised` gives it a panel of its own, as over the map; `selected` fills it. */
export const IconAction = ({icon, label, onPress, tone = 'text', raised = false, selected = false, style, ...rest}) => {
    const styles = useThemedSheet(describeStyles);

    return (
        <Tappable label={label} onPress={() => onPress()} style={[styles.action, raised && styles.raised, selected && styles.selected, style]} {...rest}>
            <Icon name={icon} size={26} tone={selected ? 'onFill' : tone} />
        </Tappable>
    );
};

const describeStyles = (palette) => ({
    action: {width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS},
    raised: {backgroundColor: palette.panel, borderWidth: 1, borderColor: palette.outline},
    selected: {backgroundColor: palette.fill},
});
