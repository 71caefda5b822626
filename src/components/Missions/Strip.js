import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTextRoom} from '../../hooks/useTextRoom';
import {COLUMN_WIDTH} from '../../Styles';

/** A row of small things. It scrolls sideways on a phone. A mouse cannot swipe, so on a wide screen it wraps, or in a narrow column gets a scroll bar. */
export const Strip = (props) => {
    const isWideScreen = useWindowDimensions().width >= COLUMN_WIDTH;

    return useTextRoom().width >= COLUMN_WIDTH ? (
        <View style={[styles.strip, styles.wrapping]} {...props} />
    ) : (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={isWideScreen}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.strip}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    strip: {flexGrow: 1, flexDirection: 'row', gap: 6, paddingHorizontal: 12},
    wrapping: {flexWrap: 'wrap'},
});
