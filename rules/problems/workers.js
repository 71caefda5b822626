import {defineProblems} from './problem.js';

export const workerProblems = defineProblems({
    tookTooLong: {
        status: 413,
        en: ({seconds}) => `The server stopped this after ${seconds} s. Try a smaller file or area.`,
        de: ({seconds}) => `Der Server hat das nach ${seconds} s abgebrochen. Versuch es mit einer kleineren Datei oder Fläche.`,
    },
    neededTooMuchMemory: {
        status: 413,
        en: () => 'This needs more memory than the server allows. Try a smaller file or area.',
        de: () => 'Das braucht mehr Arbeitsspeicher, als der Server erlaubt. Versuch es mit einer kleineren Datei oder Fläche.',
    },
    serverBusy: {
        status: 503,
        en: () => 'The server is busy with other files. Try again in a minute.',
        de: () => 'Der Server ist mit anderen Dateien beschäftigt. Versuch es in einer Minute noch einmal.',
    },
});
