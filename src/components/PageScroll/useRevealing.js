import {useCallback, useEffect, useRef} from 'react';

const MARGIN = 12;

const placeInWindow = (view) => new Promise((resolve) => view.measureInWindow((_x, top, _width, height) => resolve({top, bottom: top + height})));

const scrollToFirst = async (page, views) => {
    const measured = [page.getNativeScrollRef(), page.getInnerViewRef(), ...views];

    if (!measured.every(Boolean)) {
        return;
    }

    const [frame, content, ...places] = await Promise.all(measured.map(placeInWindow));
    const [first] = places.sort((one, other) => one.top - other.top);

    if (first.top < frame.top || first.bottom > frame.bottom) {
        page.scrollTo({y: Math.max(0, first.top - content.top - MARGIN)});
    }
};

/** Gives a scroll view's `reveal(view)`. Of the views that ask in one render, the topmost comes into sight. */
export const useRevealing = (pageRef) => {
    // Null during the first render, whose messages are not news: a page opens at its top.
    const asking = useRef(null);

    useEffect(() => {
        asking.current = [];
    }, []);

    return useCallback(
        (view) => {
            if (asking.current?.push(view) === 1) {
                requestAnimationFrame(() => pageRef.current && scrollToFirst(pageRef.current, asking.current.splice(0)));
            }
        },
        [pageRef],
    );
};
