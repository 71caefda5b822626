import {LIMITS, MEGABYTE} from '../terms.js';
import {defineProblems} from './problem.js';

const MEGABYTES = LIMITS.printBytes / MEGABYTE;

export const printProblems = defineProblems({
    nothingToPrint: {
        status: 409,
        en: () => 'These parts would be empty. Posters need a faction, the lists and cards a mission, and the map a playing field or an objective.',
        de: () => 'Diese Teile wären leer. Plakate brauchen eine Fraktion, Listen und Karten eine Mission, der Lageplan ein Spielfeld oder ein Ziel.',
    },
    tooMuchToPrint: {
        status: 413,
        en: () => `One pack takes ${MEGABYTES} MB of mission text. Print one faction at a time, or leave out the order cards.`,
        de: () => `Ein Druck fasst ${MEGABYTES} MB Missionstext. Drucke jede Fraktion einzeln oder lass die Befehlskarten weg.`,
    },
});
