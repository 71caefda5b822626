import {StyleSheet, View} from 'react-native';
import {inkOn} from '../../../rules/color';
import {useTheme} from '../../hooks/useTheme';
import {Text} from '../Text/Text';

export const FactionTag = ({faction: {name, color}}) => {
    const {palette} = useTheme();

    return (
        <View style={[styles.tag, {backgroundColor: color, borderColor: palette.outline}]}>
            <Text variant="caption" numberOfLines={1} style={[styles.name, {color: inkOn(color)}]}>
                {name}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    tag: {paddingHorizontal: 8, paddingVertical: 2, borderRadius: 5, borderWidth: 0.5, flexShrink: 1},
    name: {fontWeight: 'bold'},
});
