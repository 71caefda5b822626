import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {COLUMN_WIDTH} from '../../Styles';

/** A row of small things. It scrolls sideways on a phone, and wraps on a wide screen, where a mouse cannot swipe. */
export const Strip = (props) =>
    useWindowDimensions().width >= COLUMN_WIDTH ? (
        <View style={[styles.strip, styles.wrapping]} {...props} />
    ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip} {...props} />
    );

const styles = StyleSheet.create({
    strip: {flexGrow: 1, flexDirection: 'row', gap: 6, paddingHorizontal: 12},
    wrapping: {flexWrap: 'wrap'},
});
