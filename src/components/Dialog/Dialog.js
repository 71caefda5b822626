import {KeyboardAvoidingView, Platform, Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useSingleTap} from '../../hooks/useSingleTap';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {useUnloadWarning} from '../../hooks/useUnloadWarning';
import {COLUMN_WIDTH, RADIUS, TEXT_LIMITS} from '../../Styles';
import {Footer} from '../Footer/Footer';
import {IconAction} from '../IconAction/IconAction';
import {Overlay} from '../Overlay/Overlay';
import {PageScroll} from '../PageScroll/PageScroll';
import {Text} from '../Text/Text';
import {DialogToast} from '../Toasts/Toasts';

// In a browser the slide would share a thread with the map, and stutter under the pointer.
const ENTRANCE = Platform.select({web: {from: {opacity: 1}, to: {opacity: 1}}, default: 'slideInUp'});

const Backdrop = ({onPress}) => <Pressable aria-hidden focusable={false} tabIndex={-1} onPress={useSingleTap(onPress)} style={StyleSheet.absoluteFill} />;

/**
 * A panel that rises from the bottom, in thumb's reach, or stands in the middle of a wide screen. Its content is mounted only while it shows.
 * `flush` drops the padding, for rows. Back or a tap outside closes it unless `keep` is set, as while it holds typed text.
 * Nothing closes it while it is `locked`.
 */
export const Dialog = ({visible = true, title, onClose, footer, flush = false, keep = false, locked = false, children}) => {
    const {t} = useTranslation();
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const {top, bottom} = useSafeAreaInsets();
    const floats = useWindowDimensions().width >= COLUMN_WIDTH;
    const dismiss = () => keep || locked || onClose();

    useUnloadWarning(visible && keep);

    return visible ? (
        <Overlay
            aria-label={title}
            animationIn={ENTRANCE}
            animationInTiming={150}
            backdropTransitionInTiming={150}
            useNativeDriver={false}
            backdropOpacity={0.55}
            onBackButtonPress={dismiss}
            style={styles.modal}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.stage, floats && styles.centred, {paddingTop: top + 16}]}>
                <Backdrop onPress={dismiss} />
                <View style={[styles.panel, floats ? {borderRadius: RADIUS, marginBottom: bottom + 16} : {paddingBottom: bottom}]}>
                    <View style={styles.head}>
                        <Text role="heading" aria-level={2} variant="title" limit={TEXT_LIMITS.pinned} style={styles.title}>
                            {title}
                        </Text>
                        <IconAction icon="close" label={t('close')} disabled={locked} onPress={onClose} />
                    </View>
                    <PageScroll style={styles.body} contentContainerStyle={!flush && sheet.padded}>
                        <TextLimitContext value={TEXT_LIMITS.page}>{children}</TextLimitContext>
                    </PageScroll>
                    {footer ? <Footer>{footer}</Footer> : null}
                </View>
                <DialogToast />
            </KeyboardAvoidingView>
        </Overlay>
    ) : null;
};

const describeStyles = (palette) => ({
    modal: {margin: 0},
    stage: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
    centred: {justifyContent: 'center'},
    panel: {
        width: '100%',
        maxWidth: 560,
        flexShrink: 1,
        overflow: 'hidden',
        backgroundColor: palette.panel,
        borderWidth: 0.5,
        borderColor: palette.outline,
        borderTopLeftRadius: RADIUS,
        borderTopRightRadius: RADIUS,
    },
    head: {flexDirection: 'row', alignItems: 'center', padding: 4, paddingLeft: 16, borderBottomWidth: 0.5, borderColor: palette.outline},
    title: {flex: 1, fontVariant: ['small-caps']},
    body: {flexGrow: 0, backgroundColor: palette.page},
});
