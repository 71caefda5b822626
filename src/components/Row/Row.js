import {View} from 'react-native';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Badge} from '../Badge/Badge';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const BADGE_BESIDE_FROM = 360;

/** A line of a list or menu. `left`, `right` and `badge` (a Badge's props) are part of the tap, and `aside` words what `right` shows; `action` is a control of its own beside it. */
export const Row = ({title, detail, icon, tone = 'text', left, right, aside, badge, action, onPress, style, children, ...rest}) => {
    const styles = useThemedSheet(describeStyles);
    const {room} = useTextRoom();
    const badgeBelow = room < BADGE_BESIDE_FROM || Boolean(action);
    const Frame = onPress ? Tappable : View;
    const tap = onPress && {label: [title, detail, badge?.label, aside].filter(Boolean).join(', '), onPress: () => onPress()};

    return (
        <View style={styles.row}>
            <Frame style={[styles.content, style]} {...tap} {...rest}>
                {icon ? <Icon name={icon} tone={tone} /> : left}
                <View style={styles.texts}>
                    <Text variant="strong" tone={tone}>
                        {title}
                    </Text>
                    {detail ? <Text variant="caption">{detail}</Text> : null}
                    {children}
                    {badge && badgeBelow ? (
                        <View style={styles.below}>
                            <Badge {...badge} />
                        </View>
                    ) : null}
                </View>
                {badge && !badgeBelow ? <Badge {...badge} /> : null}
                {right}
            </Frame>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
};

const describeStyles = (palette) => ({
    row: {flexDirection: 'row', alignItems: 'center', borderBottomWidth: 0.5, borderColor: palette.hairline},
    content: {flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8},
    texts: {flex: 1},
    below: {alignItems: 'flex-start', paddingTop: 4},
    action: {flexDirection: 'row', alignItems: 'center', paddingRight: 8},
});
