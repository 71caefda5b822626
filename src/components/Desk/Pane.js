import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {PaneWidthContext} from '../../contexts/PaneWidthContext';

/** A part of Event home. It is drawn when first `shown`, and from then on only hidden, with its size, so that it keeps its state and scroll position. */
export const Pane = ({shown, width = null, label, style, children}) => {
    const [wasShown, setWasShown] = useState(shown);

    if (shown && !wasShown) {
        setWasShown(true);
    }

    // The role never changes: in a browser it picks the element, and a new element would start its content afresh.
    return (
        <View role="region" aria-label={label} aria-hidden={!shown} collapsable={false} style={[style, width && {width}, !shown && styles.hidden]}>
            <PaneWidthContext value={width}>{wasShown ? children : null}</PaneWidthContext>
        </View>
    );
};

const styles = StyleSheet.create({
    hidden: Platform.select({web: {visibility: 'hidden'}, default: {opacity: 0, pointerEvents: 'none'}}),
});
