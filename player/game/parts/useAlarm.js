import {useEffect} from 'preact/hooks';
import {listen} from '../../lib/page.js';

const EVERY_MS = 1500;
const TONES_HZ = [880, 660, 880, 660];
const TONE_S = 0.25;

let audio = null;

// A browser lets a page sound only after a tap on it, so the first one prepares the sound.
const allowSound = () => {
    if (!audio) {
        audio = new AudioContext();
        audio.resume().then(() => audio.suspend());
    }
};

const sound = async () => {
    const askedAt = performance.now();

    navigator.vibrate?.([400, 150, 400]);
    audio ??= new AudioContext();
    await audio.resume();

    // Before the first tap that wait has no end, and all that waited would sound at once.
    if (performance.now() - askedAt < EVERY_MS) {
        const siren = new OscillatorNode(audio, {type: 'square'});

        TONES_HZ.forEach((hertz, index) => siren.frequency.setValueAtTime(hertz, audio.currentTime + index * TONE_S));
        siren.connect(audio.destination);
        siren.start();
        siren.stop(audio.currentTime + TONES_HZ.length * TONE_S);
    }
};

/** Vibrates and sounds for as long as `on`, as far as the device allows. */
export const useAlarm = (on) => {
    useEffect(() => {
        if (!on) {
            return listen(window, 'click', allowSound);
        }

        const timer = setInterval(sound, EVERY_MS);

        // An iPhone's silent switch mutes any other kind of sound.
        if (navigator.audioSession) {
            navigator.audioSession.type = 'playback';
        }
        sound();

        return () => {
            clearInterval(timer);
            navigator.vibrate?.(0);
            audio.suspend();
            if (navigator.audioSession) {
                navigator.audioSession.type = 'auto';
            }
        };
    }, [on]);
};
