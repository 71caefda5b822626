import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS} from '../../Styles';
import {Tappable} from '../Tappable/Tappable';

/** `stripe` colours the left edge, as for a faction. */
export const Card = ({onPress, label, stripe, style, ...rest}) => {
    const styles = useThemedSheet(describeStyles);
    const look = [styles.card, stripe && {borderLeftWidth: 6, borderLeftColor: stripe}, style];

    return onPress ? <Tappable label={label} onPress={() => onPress()} style={look} {...rest} /> : <View style={look} {...rest} />;
};

const describeStyles = (palette) => ({
    card: {backgroundColor: palette.panel, borderColor: palette.hairline, borderWidth: 1, borderRadius: RADIUS, padding: 12, gap: 6},
});
