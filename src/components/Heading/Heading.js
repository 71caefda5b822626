import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS} from '../../Styles';
import {Text} from '../Text/Text';

export const Heading = ({text}) => {
    const styles = useThemedSheet(describeStyles);

    return (
        <View style={styles.band}>
            <Text role="heading" aria-level={2} variant="label" center limit={TEXT_LIMITS.pinned} style={styles.text}>
                {text}
            </Text>
        </View>
    );
};

const describeStyles = (palette) => ({
    band: {backgroundColor: palette.panel, borderColor: palette.outline, borderTopWidth: 0.5, borderBottomWidth: 0.5, paddingVertical: 6, paddingHorizontal: 8},
    text: {letterSpacing: 4},
});
