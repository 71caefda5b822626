import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';

/** Gives the ref for a panel's heading, which takes the keyboard's focus as the panel opens. Escape calls `onClose`, and the focus goes back. */
export const usePanelFocus = (onClose) => {
    const heading = useRef(null);
    const opener = useRef(null);
    const close = useEffectEvent(onClose);

    useLayoutEffect(() => {
        opener.current = document.activeElement;
        heading.current.focus({preventScroll: true});
    }, []);

    useEffect(() => {
        // An open dialog keeps its Escape from the window, and a panel beneath another screen has no box.
        const listen = ({key, repeat}) => key === 'Escape' && !repeat && heading.current.offsetParent && close();

        window.addEventListener('keydown', listen);

        return () => {
            window.removeEventListener('keydown', listen);

            if (document.activeElement === document.body) {
                opener.current.focus({preventScroll: true});
            }
        };
    }, []);

    return heading;
};
