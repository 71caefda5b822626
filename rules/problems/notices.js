import {defineProblems} from './problem.js';

export const noticeProblems = defineProblems({
    tooManyNotices: {
        status: 409,
        en: ({count}) => `Staff can send at most ${count} notices in one event. A cease-fire can still be called.`,
        de: ({count}) => `Die Orga kann in einem Event höchstens ${count} Durchsagen senden. Eine Feuerpause lässt sich weiter ausrufen.`,
    },
    tooManyFactionNotices: {
        status: 409,
        en: ({count}) => `A faction's generals can send at most ${count} notices. Ask staff to send this one.`,
        de: ({count}) => `Die Generäle einer Fraktion können höchstens ${count} Durchsagen senden. Bitte die Orga, diese zu senden.`,
    },
    ownFactionOnly: {
        status: 403,
        field: 'visibility',
        en: () => 'A general can write only to their own faction.',
        de: () => 'Generäle können nur an die eigene Fraktion schreiben.',
    },
    newerCeaseFire: {
        status: 409,
        field: 'ends',
        en: () => 'That cease-fire is over, but a new one has been called since. The new one still stands.',
        de: () => 'Diese Feuerpause ist vorbei, aber seitdem wurde eine neue ausgerufen. Die neue gilt weiter.',
    },
});
