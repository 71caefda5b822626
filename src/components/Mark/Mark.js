import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

/** A short remark with its icon, beside a status. */
export const Mark = ({label, icon, tone, large = false}) => (
    <View style={styles.mark}>
        <Icon name={icon} size={large ? 24 : 16} tone={tone} />
        <Text variant={large ? 'title' : 'caption'} tone={tone} numberOfLines={2} style={styles.text}>
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    mark: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
    text: {fontWeight: 'bold', flexShrink: 1, fontVariant: ['tabular-nums']},
});
