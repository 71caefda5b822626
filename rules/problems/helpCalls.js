import {defineProblems} from './problem.js';

export const helpCallProblems = defineProblems({
    helpCallTaken: {
        status: 409,
        en: ({name}) => `${name} has already taken this call.`,
        de: ({name}) => `${name} hat diesen Hilferuf schon übernommen.`,
    },
    helpCallClosed: {
        status: 409,
        en: () => 'This call is already closed.',
        de: () => 'Dieser Hilferuf ist schon abgeschlossen.',
    },
    tooManyHelpCalls: {
        status: 429,
        en: ({limit}) => `One person can make ${limit} calls an hour. Use the whistle, the radio or the telephone.`,
        de: ({limit}) => `Pro Person sind ${limit} Hilferufe in der Stunde möglich. Nutze Pfeife, Funk oder Telefon.`,
    },
});
