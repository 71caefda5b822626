import {useCallback, useState} from 'react';
import {Platform, ScrollView} from 'react-native';
import {HoldPageContext} from '../../contexts/HoldPageContext';

/** A scrolling page. On iOS it would take vertical drags away from a map inside it, so the map can hold it still. Elsewhere the map keeps them by itself. */
export const PageScroll = ({children, ...scrollView}) => {
    const [held, setHeld] = useState(false);
    const hold = useCallback(() => setHeld(Platform.OS === 'ios'), []);

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            scrollEnabled={!held}
            onTouchEnd={({nativeEvent}) => nativeEvent.touches.length === 0 && setHeld(false)}
            onTouchCancel={() => setHeld(false)}
            {...scrollView}
        >
            <HoldPageContext value={hold}>{children}</HoldPageContext>
        </ScrollView>
    );
};
