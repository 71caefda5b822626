import {use, useCallback, useEffect, useId, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {ToastContext} from '../../contexts/ToastContext';
import {ToastStageContext} from '../../contexts/ToastStageContext';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {NOTICE_ICONS} from '../Notice/Notice';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const ONE_ROW_FOOTER = 70;
const GAP = 14;

// Filled with its ink, since it floats over cards and maps that an outlined notice would melt into.
const Message = ({text, tone, onPress, style}) => {
    const {sheet, palette} = useTheme();

    return (
        <View role="status" style={[styles.toast, style]}>
            <Tappable label={text} onPress={onPress} style={[sheet.inline, styles.message, {backgroundColor: palette[tone]}]}>
                <Icon name={NOTICE_ICONS[tone]} size={22} tone="page" />
                <Text tone="page" limit={TEXT_LIMITS.pinned} style={sheet.grow}>
                    {text}
                </Text>
            </Tappable>
        </View>
    );
};

// Above the tallest footer, so that a toast never covers the next action.
const ScreenToast = (message) => {
    const {frontDialog, footerHeights} = use(ToastStageContext);

    return frontDialog ? null : <Message {...message} style={{marginBottom: Math.max(ONE_ROW_FOOTER, ...footerHeights.values())}} />;
};

/**
 * A dialog has a window of its own above the screen's toast, so the one in front shows the toast instead, clear of its panel.
 * A tap only puts it away: a screen that it led to would open beneath the dialog.
 */
export const DialogToast = () => {
    const {latest, frontDialog, addDialog} = use(ToastStageContext);
    const {top} = useSafeAreaInsets();
    const id = useId();

    useEffect(() => addDialog(id), [addDialog, id]);

    return latest && frontDialog === id ? <Message {...latest} onPress={() => Toast.hide()} style={[styles.overDialog, {top: top + 8}]} /> : null;
};

const LAYOUTS = {notice: ({text1, isVisible, onPress, props}) => (isVisible ? <ScreenToast text={text1} tone={props.tone} onPress={onPress} /> : null)};

export const Toasts = ({children}) => {
    const {bottom} = useSafeAreaInsets();
    const [latest, setLatest] = useState(null);
    const [dialogs, setDialogs] = useState([]);
    const [footerHeights, setFooterHeights] = useState(new Map());
    const toast = useCallback((text, options) => setLatest({text, tone: 'success', ...options}), []);

    const addDialog = useCallback((id) => {
        setDialogs((open) => [...open, id]);

        return () => setDialogs((open) => open.filter((other) => other !== id));
    }, []);

    const noteFooter = useCallback(
        (id, height) => setFooterHeights((heights) => new Map([...new Map(heights).set(id, height)].filter(([, each]) => each > 0))),
        [],
    );

    const stage = useMemo(
        () => ({latest, frontDialog: dialogs.at(-1), addDialog, footerHeights, noteFooter}),
        [latest, dialogs, addDialog, footerHeights, noteFooter],
    );

    useEffect(() => {
        if (!latest) {
            return;
        }

        const {text, tone, onPress} = latest;
        const onHide = () => setLatest((current) => (current === latest ? null : current));

        const open = () => {
            Toast.hide();
            onPress?.();
        };

        Toast.show({type: 'notice', text1: text, visibilityTime: tone === 'success' ? 3000 : 7000, onPress: open, onHide, props: {tone}});
        AccessibilityInfo.announceForAccessibility(text);
    }, [latest]);

    return (
        <ToastContext value={toast}>
            <ToastStageContext value={stage}>
                {children}
                <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + GAP} />
            </ToastStageContext>
        </ToastContext>
    );
};

const styles = StyleSheet.create({
    toast: {width: '92%', maxWidth: 520},
    overDialog: {position: 'absolute', alignSelf: 'center'},
    message: {minHeight: TOUCH, padding: 12, borderRadius: RADIUS},
});
