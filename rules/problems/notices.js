import {defineProblems} from './problem.js';

export const noticeProblems = defineProblems({
    tooManyNotices: {
        status: 409,
        en: ({count}) => `An event can have at most ${count} notices. A cease-fire can still be called.`,
        de: ({count}) => `Ein Event kann höchstens ${count} Durchsagen haben. Eine Feuerpause lässt sich weiter ausrufen.`,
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
