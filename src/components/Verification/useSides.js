import {useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectPlacesToCheck} from '../../reducers/checks';

/** The checkpoints at the place of this one: itself and its rivals'. They stay as they are while `frozen`, since the user's own check changes them. */
export const useSides = (eventId, checkpoint, frozen) => {
    const places = useSelector((state) => selectPlacesToCheck(state, eventId));
    const shown = useRef([]);

    if (checkpoint && !frozen) {
        const sides = places.find((place) => place.some(({key}) => key === checkpoint.key));

        // A connection that comes and goes must not take an early rival off the screen.
        shown.current = sides ?? (checkpoint.early && shown.current.length > 0 ? shown.current : [checkpoint]);
    }

    return shown.current;
};
