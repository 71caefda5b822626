import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

const MEGABYTES = LIMITS.regionBytes / 2 ** 20;

export const {regionTooLarge, noMapData, rangeNotSatisfiable} = defineProblems({
    regionTooLarge: {
        status: 413,
        en: () => `This region is too large: the limit is ${MEGABYTES} MB, and about 350 × 350 km. Draw a smaller box, or lower the highest zoom.`,
        de: () =>
            `Diese Region ist zu groß: Erlaubt sind ${MEGABYTES} MB und etwa 350 × 350 km. Zeichne einen kleineren Rahmen oder senke die höchste Zoomstufe.`,
    },
    noMapData: {
        status: 404,
        en: () => 'The server has no map data for this area and these zoom levels.',
        de: () => 'Der Server hat für dieses Gebiet und diese Zoomstufen keine Kartendaten.',
    },
    rangeNotSatisfiable: {
        status: 416,
        en: () => 'The requested bytes lie beyond the end of the file.',
        de: () => 'Die angefragten Bytes liegen hinter dem Ende der Datei.',
    },
});
