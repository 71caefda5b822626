import {use} from 'react';
import {useWindowDimensions} from 'react-native';
import {PaneWidthContext} from '../contexts/PaneWidthContext';
import {TEXT_LIMITS} from '../Styles';

// The narrowest phone. Every layout fits it at the usual text size.
const NARROWEST = 320;

/**
 * What the width of the window, or of the desk's column, means at the system's text size. `room` is that width in terms of usual text,
 * and where it is `cramped`, things that stand side by side are stacked. `lineLimit` is the most that text can grow in a bar that has one line.
 */
export const useTextRoom = () => {
    const {width: windowWidth, fontScale} = useWindowDimensions();
    const width = use(PaneWidthContext) ?? windowWidth;
    const scale = Math.min(fontScale, TEXT_LIMITS.page);

    return {
        width,
        scale,
        room: width / scale,
        cramped: width / scale < NARROWEST - 20,
        lineLimit: Math.min(Math.max(1, width / NARROWEST), TEXT_LIMITS.pinned),
    };
};
