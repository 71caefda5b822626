import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

export const codeProblems = defineProblems({
    invalidCode: {
        status: 404,
        en: () => 'This code is unknown or no longer valid. Check it, or ask for a new one.',
        de: () => 'Dieser Code ist unbekannt oder nicht mehr gültig. Prüfe ihn oder lass dir einen neuen geben.',
    },
    // It names no wait: on a shared address it also answers an honest player's first typing error.
    tooManyWrongCodes: {
        status: 429,
        en: () => 'This code is unknown or no longer valid. Many wrong codes have come from this network, but a right one works at once.',
        de: () => 'Dieser Code ist unbekannt oder nicht mehr gültig. Aus diesem Netz kamen viele falsche Codes, ein richtiger funktioniert aber sofort.',
    },
    joinCodeFull: {
        status: 409,
        en: ({most}) => `This code has let in its ${most} players. Ask your game master for a new one.`,
        de: ({most}) => `Mit diesem Code sind schon ${most} Spieler beigetreten. Bitte die Spielleitung um einen neuen.`,
    },
    tooManyTokens: {
        status: 409,
        en: () => `A mission can have at most ${LIMITS.tokens} QR tokens. One token serves any number of players.`,
        de: () => `Eine Mission kann höchstens ${LIMITS.tokens} QR-Token haben. Ein Token reicht für beliebig viele Spieler.`,
    },
});
