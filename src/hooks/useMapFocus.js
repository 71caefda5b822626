import {useEffect, useRef, useState} from 'react';

/** `[mapProps, show]`: spread the props on a MapView, and `show(fit)` takes it there, also a second time after the user has moved away. */
export const useMapFocus = (initialFit) => {
    const ref = useRef(null);
    const [focus, setFocus] = useState({fit: initialFit});

    useEffect(() => {
        ref.current?.goHome();
    }, [focus]);

    return [{ref, fit: focus.fit}, (fit) => setFocus({fit})];
};
