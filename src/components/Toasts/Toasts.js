import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {ToastContext} from '../../contexts/ToastContext';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {NOTICE_ICONS} from '../Notice/Notice';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

// Above the footer, so that a toast never covers the next action.
const FOOTER_CLEARANCE = 84;

// Filled with its ink, since it floats over cards and maps that an outlined notice would melt into.
const Message = ({text, tone, onPress}) => {
    const {sheet, palette} = useTheme();

    return (
        <View role="status" style={styles.toast}>
            <Tappable label={text} onPress={onPress} style={[sheet.inline, styles.message, {backgroundColor: palette[tone]}]}>
                <Icon name={NOTICE_ICONS[tone]} size={22} tone="page" />
                <Text tone="page" style={sheet.grow}>
                    {text}
                </Text>
            </Tappable>
        </View>
    );
};

const LAYOUTS = {notice: ({text1, isVisible, onPress, props}) => (isVisible ? <Message text={text1} tone={props.tone} onPress={onPress} /> : null)};

export const Toasts = ({children}) => {
    const {bottom} = useSafeAreaInsets();
    const [latest, setLatest] = useState(null);
    const toast = useCallback((text, options) => setLatest({text, tone: 'success', ...options}), []);

    useEffect(() => {
        if (!latest) {
            return;
        }

        const {text, tone, onPress} = latest;

        const open = () => {
            Toast.hide();
            onPress?.();
        };

        Toast.show({type: 'notice', text1: text, visibilityTime: tone === 'success' ? 3000 : 7000, onPress: open, props: {tone}});
        AccessibilityInfo.announceForAccessibility(text);
    }, [latest]);

    return (
        <ToastContext value={toast}>
            {children}
            <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + FOOTER_CLEARANCE} />
        </ToastContext>
    );
};

const styles = StyleSheet.create({
    toast: {width: '92%', maxWidth: 520},
    message: {minHeight: TOUCH, padding: 12, borderRadius: RADIUS},
});
