import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Gives the ref for a panel's heading, which a screen reader moves to as the panel opens. */
export const usePanelFocus = () => {
    const heading = useRef(null);

    useEffect(() => {
        AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }, []);

    return heading;
};
