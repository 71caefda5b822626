import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

const IMPORT_MB = LIMITS.importBytes / 1024 / 1024;

export const {noFile, fileTooLarge, notText} = defineProblems({
    noFile: {
        status: 400,
        field: 'file',
        en: () => 'Send the file as multipart/form-data, in a part named "file".',
        de: () => 'Sende die Datei als multipart/form-data, in einem Teil namens "file".',
    },
    fileTooLarge: {
        status: 413,
        field: 'file',
        en: () => `The file is larger than ${IMPORT_MB} MB. Split it, or remove pictures from it.`,
        de: () => `Die Datei ist größer als ${IMPORT_MB} MB. Teile sie auf oder entferne Bilder daraus.`,
    },
    notText: {
        status: 400,
        field: 'file',
        en: ({encoding}) => `The file is not ${encoding.toUpperCase()} text. Save it again with the encoding UTF-8.`,
        de: ({encoding}) => `Die Datei ist kein ${encoding.toUpperCase()}-Text. Speichere sie noch einmal mit der Kodierung UTF-8.`,
    },
});
