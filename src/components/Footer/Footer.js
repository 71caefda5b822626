import {use, useEffect, useId} from 'react';
import {View} from 'react-native';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {ToastStageContext} from '../../contexts/ToastStageContext';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS} from '../../Styles';

/** The bar at the foot of a screen or tab that keeps its main actions in thumb's reach. */
export const Footer = ({children}) => {
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const {noteFooter} = use(ToastStageContext);
    const id = useId();

    useEffect(() => () => noteFooter(id, 0), [noteFooter, id]);

    return (
        <View style={styles.bar} onLayout={({nativeEvent}) => noteFooter(id, nativeEvent.layout.height)}>
            <View style={[sheet.column, styles.content]}>
                <TextLimitContext value={TEXT_LIMITS.pinned}>{children}</TextLimitContext>
            </View>
        </View>
    );
};

const describeStyles = (palette) => ({
    bar: {backgroundColor: palette.panel, borderTopWidth: 0.5, borderColor: palette.outline},
    content: {paddingHorizontal: 16, paddingVertical: 10, gap: 8},
});
