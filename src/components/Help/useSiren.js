import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectEvents} from '../../reducers/selectors';

const SOUND_MS = 2400;

/** `[sounding, sound]`: a short burst of the siren. A cease-fire has the siren to itself. */
export const useSiren = () => {
    const hasCeaseFire = useSelector((state) => selectEvents(state).some((event) => event.ceaseFire && event.state !== 'ended'));
    const [sounding, setSounding] = useState(false);

    useEffect(() => {
        const timer = sounding ? setTimeout(setSounding, SOUND_MS, false) : null;

        return () => clearTimeout(timer);
    }, [sounding]);

    return [sounding && !hasCeaseFire, () => setSounding(true)];
};
