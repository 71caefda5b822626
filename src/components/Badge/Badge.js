import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

/** A state as a word and an icon. */
export const Badge = ({label, icon, tone = 'secondary'}) => {
    const {palette} = useTheme();

    return (
        <View style={[styles.badge, {borderColor: palette[tone]}]}>
            {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
            <Text variant="caption" tone={tone} style={styles.label}>
                {label}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingVertical: 2, borderWidth: 1, borderRadius: 14, maxWidth: '100%'},
    label: {fontWeight: 'bold', flexShrink: 1},
});
