import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {Platform, ScrollView} from 'react-native';
import {HoldPageContext} from '../../contexts/HoldPageContext';
import {RevealContext} from '../../contexts/RevealContext';
import {useRevealing} from './useRevealing';

/**
 * A scrolling page, which brings a new error into sight.
 * On iOS it would take vertical drags away from a map inside it, so the map can hold it still. Elsewhere the map keeps them by itself.
 */
export const PageScroll = ({ref, children, ...scrollView}) => {
    const page = useRef(null);
    const reveal = useRevealing(page);
    const [held, setHeld] = useState(false);
    const hold = useCallback(() => setHeld(Platform.OS === 'ios'), []);

    useImperativeHandle(ref, () => page.current, []);

    return (
        <ScrollView
            ref={page}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={!held}
            onTouchEnd={({nativeEvent}) => nativeEvent.touches.length === 0 && setHeld(false)}
            onTouchCancel={() => setHeld(false)}
            {...scrollView}
        >
            <RevealContext value={reveal}>
                <HoldPageContext value={hold}>{children}</HoldPageContext>
            </RevealContext>
        </ScrollView>
    );
};
