import {useEffect} from 'react';
import {createSirenSound} from './sirenSound';

const REPEAT_MS = 1200;

const vibrate = (ms) => navigator.userActivation?.hasBeenActive !== false && navigator.vibrate?.(ms);

let audio = null;
let sirens = 0;

const openAudio = () => (audio ??= new AudioContext());

// Safari sounds only what was itself started by a tap, so the page's first tap starts the context that the siren will use.
const prepareAudio = () =>
    openAudio()
        .resume()
        .then(() => sirens === 0 && audio.suspend());

window.addEventListener('click', prepareAudio, {once: true, capture: true});

// An iPhone's silent switch mutes any other kind of sound than 'playback'.
const setSoundKind = (type) => navigator.audioSession && Object.assign(navigator.audioSession, {type});

/** Sounds and vibrates for as long as it is mounted. A browser allows neither before the page has been touched, so it keeps trying. */
export const Siren = () => {
    useEffect(() => {
        const sound = new AudioBufferSourceNode(openAudio(), {loop: true});

        const pulse = () => {
            audio.resume().catch(() => {});
            vibrate(700);
        };
        const timer = setInterval(pulse, REPEAT_MS);

        sirens++;
        setSoundKind('playback');
        sound.connect(audio.destination);
        audio.decodeAudioData(createSirenSound().buffer).then((buffer) => Object.assign(sound, {buffer}).start());
        pulse();

        return () => {
            clearInterval(timer);
            sound.disconnect();
            vibrate(0);
            if (--sirens === 0) {
                audio.suspend();
                setSoundKind('auto');
            }
        };
    }, []);

    return null;
};
