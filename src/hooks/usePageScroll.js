import {useCallback, useRef} from 'react';

/** `pageRef` goes to Screen's `scrollRef`. `scrollTo(view)` brings a view of the page to its top, and `scrollTo()` the page's start. */
export const usePageScroll = () => {
    const pageRef = useRef(null);

    const scrollTo = useCallback((view) => {
        const page = pageRef.current;

        if (view) {
            view.measureLayout(page.getInnerViewRef(), (_x, y) => page.scrollTo({y}));
        } else {
            page?.scrollTo({y: 0});
        }
    }, []);

    return {pageRef, scrollTo};
};
