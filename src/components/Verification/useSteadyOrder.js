import {useEffect, useRef, useState} from 'react';

// Long enough to aim at a row after scrolling to it.
const SETTLE_MS = 2000;

/** Keeps rows (each with an `id`) in their places from `hold()` until shortly after `release()`. New rows go last meanwhile. */
export const useSteadyOrder = (sorted) => {
    const [heldPlaces, setHeldPlaces] = useState(null);
    const timer = useRef();

    useEffect(() => () => clearTimeout(timer.current), []);

    const placeOf = ({id}) => heldPlaces.get(id) ?? heldPlaces.size;

    return {
        rows: heldPlaces ? [...sorted].sort((a, b) => placeOf(a) - placeOf(b)) : sorted,
        hold: () => {
            clearTimeout(timer.current);
            setHeldPlaces((held) => held ?? new Map(sorted.map(({id}, place) => [id, place])));
        },
        release: () => {
            clearTimeout(timer.current);
            timer.current = setTimeout(() => setHeldPlaces(null), SETTLE_MS);
        },
    };
};
