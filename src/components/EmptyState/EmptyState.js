import {StyleSheet, View} from 'react-native';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export const EmptyState = ({icon, text, detail, action}) => (
    <View style={styles.empty}>
        <Icon name={icon} size={56} tone="outline" />
        <Text variant="strong" center>
            {text}
        </Text>
        {detail ? (
            <Text tone="secondary" center>
                {detail}
            </Text>
        ) : null}
        {action ? <Button variant="quiet" {...action} /> : null}
    </View>
);

const styles = StyleSheet.create({
    empty: {alignItems: 'center', gap: 12, paddingVertical: 40, paddingHorizontal: 28},
});
