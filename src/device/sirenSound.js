const SAMPLES_A_SECOND = 8000;
const TONES_HZ = [1000, 800];
const HEADER_BYTES = 44;

const littleEndian = (value, length) => Array.from({length}, (_, index) => (value >> (8 * index)) & 255);
const letters = (text) => [...text].map((letter) => letter.charCodeAt(0));

/** One second of a two-tone siren as an 8-bit mono WAV file, to be looped. Square waves carry best from a small speaker. */
export const createSirenSound = () => {
    const samples = Array.from({length: SAMPLES_A_SECOND}, (_, index) => {
        const seconds = index / SAMPLES_A_SECOND;
        const cycles = seconds * TONES_HZ[Math.floor(seconds * TONES_HZ.length)];

        return cycles % 1 < 0.5 ? 240 : 16;
    });
    const [pcm, channels, bytesPerSample] = [1, 1, 1].map((value) => littleEndian(value, 2));
    const rate = littleEndian(SAMPLES_A_SECOND, 4);

    const chunks = [
        [letters('RIFF'), littleEndian(HEADER_BYTES - 8 + samples.length, 4), letters('WAVE')],
        [letters('fmt '), littleEndian(16, 4), pcm, channels, rate, rate, bytesPerSample, littleEndian(8, 2)],
        [letters('data'), littleEndian(samples.length, 4), samples],
    ];

    return Uint8Array.from(chunks.flat(2));
};
