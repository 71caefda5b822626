import {use, useEffect, useRef} from 'react';
import {RevealContext} from '../contexts/RevealContext';

/** Gives the ref for a view that has to come into sight whenever it shows a new `message`. */
export const useReveal = (message) => {
    const reveal = use(RevealContext);
    const view = useRef(null);

    useEffect(() => {
        if (message) {
            reveal?.(view.current);
        }
    }, [message, reveal]);

    return view;
};
