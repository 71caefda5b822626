import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

export const checkProblems = defineProblems({
    alreadyPassed: {
        status: 409,
        en: ({label, number}) => `The checkpoint "${label}" of mission ${number} has already passed.`,
        de: ({label, number}) => `Der Prüfpunkt „${label}“ der Mission ${number} ist schon bestanden.`,
    },
    verificationNotStarted: {
        status: 409,
        en: ({number}) => `The verification of mission ${number} has not started yet. Send this check again once it has.`,
        de: ({number}) => `Die Prüfung der Mission ${number} ist noch nicht gestartet. Sende dieses Ergebnis danach noch einmal.`,
    },
    noCheckRequired: {
        status: 409,
        en: ({number}) => `This objective of mission ${number} needs no check, or has been removed.`,
        de: ({number}) => `Dieses Ziel der Mission ${number} braucht keine Prüfung oder wurde entfernt.`,
    },
    checkTargetNeeded: {
        status: 400,
        field: 'checkpointId',
        en: () => 'checkpointId is required, or objectiveId in its place.',
        de: () => 'checkpointId wird benötigt, oder objectiveId an seiner Stelle.',
    },
    objectiveAmbiguous: {
        status: 400,
        field: 'missionId',
        en: () => 'Several missions have an objective with this id, so missionId is required.',
        de: () => 'Mehrere Missionen haben ein Ziel mit dieser ID, deshalb wird missionId benötigt.',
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
