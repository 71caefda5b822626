import {useEffect} from 'react';
import {createSirenSound} from './sirenSound';

const REPEAT_MS = 1200;

const vibrate = (ms) => navigator.userActivation?.hasBeenActive !== false && navigator.vibrate?.(ms);

/** Sounds and vibrates for as long as it is mounted. A browser allows neither before the page has been touched, so it keeps trying. */
export const Siren = () => {
    useEffect(() => {
        const url = URL.createObjectURL(new Blob([createSirenSound()], {type: 'audio/wav'}));
        const audio = Object.assign(new Audio(url), {loop: true});

        const pulse = () => {
            audio.play().catch(() => {});
            vibrate(700);
        };
        const timer = setInterval(pulse, REPEAT_MS);

        pulse();

        return () => {
            clearInterval(timer);
            audio.pause();
            vibrate(0);
            URL.revokeObjectURL(url);
        };
    }, []);

    return null;
};
