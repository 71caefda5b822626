import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DeskContext} from '../../contexts/DeskContext';
import {useSystemBack} from '../../hooks/useSystemBack';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS} from '../../Styles';
import {Footer} from '../Footer/Footer';
import {IconAction} from '../IconAction/IconAction';
import {PageScroll} from '../PageScroll/PageScroll';
import {Text} from '../Text/Text';
import {usePanelFocus} from './usePanelFocus';

/** Frames a mission on the desk, as Screen does elsewhere. Its button, Back and Escape close it. */
export const MissionPanel = ({title, action, footer, scrollRef, children}) => {
    const {t} = useTranslation('desk');
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const {close} = use(DeskContext);
    const heading = usePanelFocus(close);

    useSystemBack(true, close);

    return (
        <View role="region" aria-label={title} style={sheet.page}>
            <View style={styles.head}>
                <View ref={heading} accessible role="heading" aria-level={2} tabIndex={-1} style={sheet.grow}>
                    <Text variant="title" numberOfLines={1} limit={TEXT_LIMITS.pinned} style={styles.title}>
                        {title}
                    </Text>
                </View>
                {action}
                <IconAction icon="close" label={t('closeMission')} onPress={close} />
            </View>
            <PageScroll ref={scrollRef} style={sheet.grow} contentContainerStyle={sheet.column}>
                {children}
            </PageScroll>
            {footer ? <Footer>{footer}</Footer> : null}
        </View>
    );
};

const describeStyles = (palette) => ({
    head: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16, backgroundColor: palette.panel, borderBottomWidth: 0.5, borderColor: palette.outline},
    title: {fontVariant: ['small-caps']},
});
