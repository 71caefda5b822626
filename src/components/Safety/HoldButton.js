import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

// Counted in steps and not by the clock, so that a stall between a short touch and its release cannot pass for a hold.
const STEPS = 10;
const STEP_MS = 100;

// Pressable's own long press gives up when the finger moves by 10 dp, as a glove does. Having one keeps a browser's menu away.
const OWN_TIMING = {onLongPress: () => {}, delayLongPress: STEPS * STEP_MS};

/** Calls `onHold` once it has been held for a second. A short press, which is all that a screen reader gives, calls `onPress`. */
export const HoldButton = ({label, hint, icon, compact = false, onHold, onPress}) => {
    const styles = useThemedSheet(describeStyles);
    const [step, setStep] = useState(null);
    const complete = useEffectEvent(onHold);

    useEffect(() => {
        if (step === STEPS) {
            complete();
        }

        const timer = step !== null && step < STEPS ? setTimeout(setStep, STEP_MS, step + 1) : null;

        return () => clearTimeout(timer);
    }, [step]);

    return (
        <Tappable
            {...OWN_TIMING}
            label={`${label}, ${hint}`}
            onPressIn={() => setStep(0)}
            onPressOut={() => setStep(null)}
            onPress={() => onPress()}
            style={[styles.button, compact && styles.compact]}
        >
            <View style={[styles.progress, {width: `${(100 * (step ?? 0)) / STEPS}%`}]} />
            <Icon name={icon} size={compact ? 26 : 36} tone="onAlarm" />
            <View style={[styles.texts, compact && styles.oneLine]}>
                <Text variant={compact ? 'strong' : 'title'} tone="onAlarm">
                    {label}
                </Text>
                <Text variant={compact ? 'caption' : 'body'} tone="onAlarm">
                    {hint}
                </Text>
            </View>
        </Tappable>
    );
};

const describeStyles = (palette) => ({
    button: {
        minHeight: 88,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 12,
        overflow: 'hidden',
        userSelect: 'none',
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: palette.danger,
        backgroundColor: palette.alarm,
    },
    compact: {minHeight: TOUCH, gap: 8, paddingVertical: 2},
    progress: {position: 'absolute', left: 0, top: 0, bottom: 0, backgroundColor: '#000'},
    texts: {flexShrink: 1},
    oneLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10},
});
