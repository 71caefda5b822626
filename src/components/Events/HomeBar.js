import {View} from 'react-native';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Text} from '../Text/Text';

/** A line above Event home's tabs, with its buttons as children. `urgent` makes it stand out. */
export const HomeBar = ({text, urgent = false, children}) => {
    const styles = useThemedSheet(describeStyles);
    const {lineLimit} = useTextRoom();
    const look = urgent ? {role: 'alert', variant: 'strong', tone: 'warning'} : {variant: 'caption', tone: 'text'};

    return (
        <View style={styles.bar}>
            <TextLimitContext value={lineLimit}>
                <Text {...look} style={styles.text}>
                    {text}
                </Text>
                {children}
            </TextLimitContext>
        </View>
    );
};

const describeStyles = (palette) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingLeft: 16,
        paddingRight: 4,
        paddingVertical: 6,
        borderBottomWidth: 0.5,
        borderColor: palette.outline,
    },
    text: {flex: 1},
});
