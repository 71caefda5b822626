import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

export const checkProblems = defineProblems({
    alreadyPassed: {
        status: 409,
        en: ({label, number}) => `The checkpoint "${label}" of mission ${number} has already passed.`,
        de: ({label, number}) => `Der Prüfpunkt „${label}“ der Mission ${number} ist schon bestanden.`,
    },
    passNeedsFix: {
        status: 400,
        en: ({field}) => `${field} is required, because a pass needs your position.`,
        de: ({field}) => `${field} wird benötigt, denn zum Bestehen braucht es deine Position.`,
    },
    notJpeg: {status: 400, field: 'photo', en: () => 'The photo is not a readable JPEG.', de: () => 'Das Foto ist kein lesbares JPEG.'},
    photoTooWide: {
        status: 400,
        field: 'photo',
        en: () => `The photo's longest edge can be at most ${LIMITS.photoEdge} pixels.`,
        de: () => `Die längste Kante des Fotos darf höchstens ${LIMITS.photoEdge} Pixel haben.`,
    },
    photoFixed: {
        status: 409,
        en: () => 'This check is already stored, so its photo cannot change.',
        de: () => 'Diese Prüfung ist schon gespeichert, deshalb lässt sich ihr Foto nicht mehr ändern.',
    },
});
