import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

const UNPACKED_MB = LIMITS.unpackedBytes / 1024 / 1024;

export const {brokenZip, lockedZip, tooManyZipEntries, unpacksTooLarge} = defineProblems({
    brokenZip: {
        status: 400,
        field: 'file',
        en: () => 'The file is damaged or cut off, and cannot be unpacked. Save or download it again.',
        de: () => 'Die Datei ist beschädigt oder unvollständig und lässt sich nicht entpacken. Speichere sie neu oder lade sie noch einmal herunter.',
    },
    lockedZip: {
        status: 400,
        field: 'file',
        en: () => 'The file is protected by a password. Save it again without one.',
        de: () => 'Die Datei ist mit einem Passwort geschützt. Speichere sie noch einmal ohne.',
    },
    tooManyZipEntries: {
        status: 413,
        field: 'file',
        en: ({limit}) => `The file holds more than ${limit} packed files. Remove pictures from it, or split it.`,
        de: ({limit}) => `Die Datei enthält mehr als ${limit} gepackte Dateien. Entferne Bilder daraus oder teile sie auf.`,
    },
    unpacksTooLarge: {
        status: 413,
        field: 'file',
        en: () => `The file unpacks to more than ${UNPACKED_MB} MB. Split it, or remove pictures from it.`,
        de: () => `Entpackt ist die Datei größer als ${UNPACKED_MB} MB. Teile sie auf oder entferne Bilder daraus.`,
    },
});
