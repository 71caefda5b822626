import {defineProblems} from './problem.js';

export const positionProblems = defineProblems({
    sharingOff: {
        status: 409,
        en: () => 'Location sharing is off for this event, so the position was not stored.',
        de: () => 'Die Standortfreigabe ist für dieses Event aus, deshalb wurde die Position nicht gespeichert.',
    },
    tooManyPositions: {
        status: 429,
        en: () => 'Positions are coming too fast. Send one every 5 s at most.',
        de: () => 'Die Positionen kommen zu schnell. Sende höchstens alle 5 s eine.',
    },
    tooManyMessages: {
        status: 429,
        en: () => 'Messages are coming too fast. Wait a moment and try again.',
        de: () => 'Die Nachrichten kommen zu schnell. Warte kurz und versuch es noch einmal.',
    },
    unknownMessage: {
        status: 400,
        en: () => 'The server takes event:watch, position:update and mission:respond.',
        de: () => 'Der Server nimmt event:watch, position:update und mission:respond an.',
    },
});
