import {defineProblems} from './problem.js';

export const timetableProblems = defineProblems({
    dueBeforeOffer: {
        status: 400,
        field: 'dueAt',
        en: () => 'The due time must be after the time of the offer.',
        de: () => 'Die Frist muss nach dem Zeitpunkt des Angebots liegen.',
    },
    dueTimeNeeded: {
        status: 400,
        field: 'dueAt',
        en: () => 'Verification is to start when the mission is due, so it needs a due time.',
        de: () => 'Die Prüfung soll mit Ablauf der Frist starten, deshalb braucht die Mission eine Frist.',
    },
    contestNeedsCheck: {
        status: 400,
        field: 'verifyWhen',
        en: () => 'With no objective to check, this mission would win its contest by itself. Have an objective checked, or start verification by hand.',
        de: () => 'Ohne ein Ziel mit Prüfung würde diese Mission ihren Wettstreit von selbst gewinnen. Lass ein Ziel prüfen oder starte die Prüfung von Hand.',
    },
    contestDecided: {
        status: 409,
        field: 'contest',
        en: ({contest, number}) => `Mission ${number} has already won the contest "${contest}". Use another label for a new round, or none.`,
        de: ({contest, number}) =>
            `Mission ${number} hat den Wettstreit „${contest}“ schon gewonnen. Nimm für eine neue Runde einen anderen Namen oder keinen.`,
    },
    contestLost: {
        status: 409,
        en: ({contest, number}) => `Mission ${number} has won the contest "${contest}", so this one stays called off while it is in that contest.`,
        de: ({contest, number}) => `Mission ${number} hat den Wettstreit „${contest}“ gewonnen. Solange diese Mission dazugehört, bleibt sie abgesagt.`,
    },
    notOpenYet: {
        status: 409,
        en: () => 'Not open yet. Keep this code and try it again later.',
        de: () => 'Noch nicht freigegeben. Behalte diesen Code und versuche es später noch einmal.',
    },
});
