import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {ToastContext} from '../../contexts/ToastContext';
import {Notice} from '../Notice/Notice';
import {Tappable} from '../Tappable/Tappable';

// Above the footer, so that a toast never covers the next action.
const FOOTER_CLEARANCE = 84;

const LAYOUTS = {
    notice: ({text1, isVisible, onPress, props}) =>
        isVisible ? (
            <View role="status" style={styles.toast}>
                <Tappable label={text1} onPress={onPress}>
                    <Notice tone={props.tone} text={text1} />
                </Tappable>
            </View>
        ) : null,
};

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
});
