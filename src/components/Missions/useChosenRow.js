import {use, useEffect, useEffectEvent, useRef} from 'react';
import {DeskContext} from '../../contexts/DeskContext';

const RETRY_MS = 100;
const ROOM_ABOVE = 80;

/**
 * Scrolls a FlatList of missions to the one that was chosen elsewhere on the desk. `onMissing` should bring it into `items`.
 * Spread `listProps` on the list, and `rowPropsOf(mission)` on each row.
 */
export const useChosenRow = (items, onMissing) => {
    const {chosenId, soughtId, stopSeeking} = use(DeskContext);
    const list = useRef(null);
    const row = useRef(null);
    const index = soughtId ? items.findIndex(({id}) => id === soughtId) : -1;
    const isSeeking = Boolean(soughtId) && soughtId === chosenId;
    const reportMissing = useEffectEvent(onMissing);

    useEffect(() => {
        if (isSeeking && index < 0) {
            reportMissing();
        }
    });

    useEffect(() => {
        // Rows differ in height and only those nearby are drawn, so the list moves closer until the row can be measured.
        const seek = () => {
            if (row.current) {
                const content = list.current.getNativeScrollRef().getInnerViewRef();

                row.current.measureLayout(content, (_x, y) => list.current?.scrollToOffset({offset: y - ROOM_ABOVE, animated: false}));
                stopSeeking();
            } else {
                list.current.scrollToIndex({index, animated: false});
            }
        };

        const timer = isSeeking && index >= 0 ? setInterval(seek, RETRY_MS) : null;

        return () => clearInterval(timer);
    }, [isSeeking, index, stopSeeking]);

    const scrollNear = ({averageItemLength}) => list.current.scrollToOffset({offset: averageItemLength * index, animated: false});

    return {
        listProps: {ref: list, onScrollToIndexFailed: scrollNear},
        rowPropsOf: ({id}) => (id === chosenId ? {chosen: true, ref: row} : null),
    };
};
