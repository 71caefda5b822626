// Keeps the second tap of a double tap from doing anything, whatever lies under the finger by then:
// the same button, the confirm button of the question that the first tap raised, or the next screen's main action.
// It goes by place and time, so a quick tap elsewhere is never held up, and neither is a keyboard or a screen reader.
/* global performance */
import {useState} from 'react';

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

// One for the whole app, since the two taps may reach different controls.
let lastTap = null;

const describeTap = ({pageX, pageY, timestamp, timeStamp} = {}) =>
    // The touch's own time, which stays true when drawing the first tap's result holds up the second.
    pageX || pageY ? {x: pageX, y: pageY, touchedAt: timestamp ?? timeStamp, handledAt: performance.now()} : null;

const isSecondTap = (tap, first, shownAt) => {
    const sameSpot = Math.hypot(tap.x - first.x, tap.y - first.y) < DOUBLE_TAP_RADIUS;
    const quick = tap.touchedAt - first.touchedAt < DOUBLE_TAP_MS;
    // On a slow link the first tap's result comes late, just as its user tries again.
    const justAppeared = shownAt > first.handledAt && tap.handledAt - shownAt < DOUBLE_TAP_MS;

    return sameSpot && (quick || justAppeared);
};

/** Gives the `onPress` for a Pressable. */
export const useSingleTap = (onPress) => {
    const [shownAt] = useState(() => performance.now());

    return (event) => {
        const first = lastTap;

        lastTap = describeTap(event?.nativeEvent);

        if (!lastTap || !first || !isSecondTap(lastTap, first, shownAt)) {
            onPress?.(event);
        }
    };
};
