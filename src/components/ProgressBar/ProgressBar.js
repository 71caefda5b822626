import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';

/** `share` is from 0 to 1. */
export const ProgressBar = ({label, share}) => {
    const styles = useThemedSheet(describeStyles);
    const percent = Math.min(100, Math.floor(100 * share));

    return (
        <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.bar, {width: `${percent}%`}]} />
        </View>
    );
};

const describeStyles = (palette) => ({
    track: {height: 10, borderRadius: 5, borderWidth: 1, borderColor: palette.outline, overflow: 'hidden', marginVertical: 4},
    bar: {height: '100%', backgroundColor: palette.accent},
});
