import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** A line of a list or menu. `left` and `right` are part of the tap; `action` is a control of its own beside it. */
export const Row = ({title, detail, icon, tone = 'text', left, right, action, onPress, ...rest}) => {
    const styles = useThemedSheet(describeStyles);
    const Frame = onPress ? Tappable : View;
    const tap = onPress && {label: [title, detail].filter(Boolean).join(', '), onPress: () => onPress()};

    return (
        <View style={styles.row}>
            <Frame style={styles.content} {...tap} {...rest}>
                {icon ? <Icon name={icon} tone={tone} /> : left}
                <View style={styles.texts}>
                    <Text variant="strong" tone={tone}>
                        {title}
                    </Text>
                    {detail ? <Text variant="caption">{detail}</Text> : null}
                </View>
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
    action: {flexDirection: 'row', alignItems: 'center', paddingRight: 8},
});
