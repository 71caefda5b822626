import {useWindowDimensions, View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {COLUMN_WIDTH} from '../../Styles';

const SIDE_PANEL_WIDTH = 400;

/**
 * A map with a panel below it, or beside it where the screen is wide. `size` is the panel's share of the height: 'content', 'half' or 'most'.
 * The map stays mounted through every change, so it keeps its camera.
 */
export const MapWithPanel = ({map, size = 'half', children}) => {
    const styles = useThemedSheet(describeStyles);
    const {width, height} = useWindowDimensions();
    const beside = width > height && width >= COLUMN_WIDTH;

    return (
        <View style={beside ? styles.row : styles.fill}>
            <View style={styles.fill}>{map}</View>
            <View style={beside ? styles.side : [styles.below, styles[size]]}>{children}</View>
        </View>
    );
};

const describeStyles = (palette) => ({
    fill: {flex: 1},
    row: {flex: 1, flexDirection: 'row'},
    side: {width: SIDE_PANEL_WIDTH, maxWidth: '50%', borderLeftWidth: 0.5, borderColor: palette.outline},
    below: {borderTopWidth: 0.5, borderColor: palette.outline},
    content: {maxHeight: '60%'},
    half: {flex: 1},
    most: {flex: 5},
});
