import {use, useEffect} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastStageContext} from '../../contexts/ToastStageContext';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useSlow} from '../../hooks/useSlow';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {COLUMN_WIDTH, RADIUS, sized, TEXT_LIMITS} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Overlay} from '../Overlay/Overlay';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const AT_ONCE = {from: {opacity: 1}, to: {opacity: 1}};

/** Covers the screen, sounds and vibrates until it is acknowledged. Back does not close it. */
export const Alarm = ({event, notice, onAcknowledge}) => {
    const {t} = useTranslation('safety');
    const {Siren} = useServices().device;
    const {top, bottom} = useSafeAreaInsets();
    const {frontDialog} = use(ToastStageContext);
    const format = useFormat();
    const styles = useThemedSheet(describeStyles);
    const now = useNow(5000);
    // A tap that was meant for the screen beneath must not count as "I have read it".
    const answerable = useSlow(true);
    const {since} = event.ceaseFire;
    const origin = [notice?.byName, format.time(since), t('ago', {duration: format.duration(now - Date.parse(since))})];

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${t('ceaseFire')}. ${t('alarm.order')}`);
    }, [t]);

    return (
        <>
            <Siren />
            {/* The newest overlay is in front, so this one is made anew when a dialog opens. */}
            <Overlay key={frontDialog} aria-label={t('ceaseFire')} animationIn={AT_ONCE} useNativeDriver={false} hasBackdrop={false} style={styles.modal}>
                <View style={[styles.page, {paddingTop: top + 16, paddingBottom: bottom + 16}]}>
                    <ScrollView role="alert" style={styles.column} contentContainerStyle={styles.message}>
                        <Icon name="hand-back-right" size={96} tone="onAlarm" />
                        <Text role="heading" aria-level={1} variant="title" tone="onAlarm" center limit={1} style={styles.title}>
                            {t('ceaseFire')}
                        </Text>
                        <Text variant="title" tone="onAlarm" center>
                            {t('alarm.order')}
                        </Text>
                        {notice?.text ? (
                            <Text variant="title" tone="onAlarm" center style={styles.reason}>
                                {notice.text}
                            </Text>
                        ) : null}
                        <Text tone="onAlarm" center>
                            {`${event.name}\n${origin.filter(Boolean).join(' · ')}`}
                        </Text>
                    </ScrollView>
                    <Tappable label={t('alarm.acknowledge')} disabled={!answerable} onPress={() => onAcknowledge()} style={[styles.column, styles.button]}>
                        <Text variant="title" tone="alarm" center limit={TEXT_LIMITS.pinned}>
                            {t('alarm.acknowledge')}
                        </Text>
                    </Tappable>
                </View>
            </Overlay>
        </>
    );
};

const describeStyles = (palette) => ({
    modal: {margin: 0},
    page: {flex: 1, alignItems: 'center', gap: 16, paddingHorizontal: 16, backgroundColor: palette.alarm},
    column: {width: '100%', maxWidth: COLUMN_WIDTH},
    message: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16},
    title: {fontSize: sized(44), lineHeight: sized(52)},
    reason: {alignSelf: 'stretch', paddingVertical: 12, borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.onAlarm},
    button: {minHeight: 88, justifyContent: 'center', padding: 12, borderRadius: RADIUS, backgroundColor: palette.onAlarm},
});
