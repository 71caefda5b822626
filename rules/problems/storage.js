import {defineProblems} from './problem.js';

const megabytes = (bytes) => Math.round(bytes / 1024 / 1024);

export const storageProblems = defineProblems({
    tooManyEvents: {
        status: 409,
        en: ({limit}) => `One account can have created ${limit} events at most. Delete an old one first.`,
        de: ({limit}) => `Ein Konto kann höchstens ${limit} Events anlegen. Lösche zuerst ein altes.`,
    },
    accountStorageFull: {
        status: 409,
        en: ({bytes}) => `The events that one account has created can store ${megabytes(bytes)} MB in all. This event's creator can delete an old one.`,
        de: ({bytes}) => `Die Events eines Kontos fassen zusammen ${megabytes(bytes)} MB. Wer dieses Event angelegt hat, kann ein altes löschen.`,
    },
    layersTooLarge: {
        status: 409,
        en: ({bytes}) => `An event holds at most ${megabytes(bytes)} MB of layer features. Delete some, or simplify their shapes.`,
        de: ({bytes}) => `Ein Event fasst höchstens ${megabytes(bytes)} MB an Kartenobjekten. Lösche einige oder vereinfache ihre Formen.`,
    },
});
