import {defineProblems} from './problem.js';

export const generalProblems = defineProblems({
    unreadableRequest: {
        status: 400,
        en: () => 'The request could not be read. Send valid JSON as application/json.',
        de: () => 'Die Anfrage war nicht lesbar. Sende gültiges JSON als application/json.',
    },
    signInNeeded: {status: 401, en: () => 'Please sign in again.', de: () => 'Bitte melde dich erneut an.'},
    notAllowed: {status: 403, en: () => 'Your role in this event does not allow that.', de: () => 'Deine Rolle in diesem Event erlaubt das nicht.'},
    playerTokenOnly: {
        status: 403,
        en: () => "A player's token can only send and clear that player's position.",
        de: () => 'Mit einem Spieler-Token lässt sich nur die eigene Position senden und löschen.',
    },
    notFound: {
        status: 404,
        en: () => 'This does not exist, or is no longer available to you.',
        de: () => 'Das gibt es nicht, oder es ist für dich nicht mehr verfügbar.',
    },
    idTaken: {status: 409, field: 'id', en: () => 'This id cannot be used. Send a new one.', de: () => 'Diese ID ist nicht verwendbar. Sende eine neue.'},
    keyReused: {
        status: 409,
        en: () => 'This Idempotency-Key was used for a different request. Send a new one.',
        de: () => 'Dieser Idempotency-Key wurde für eine andere Anfrage benutzt. Sende einen neuen.',
    },
    eventEnded: {
        status: 409,
        en: () => 'The event has ended. A game master can reopen it.',
        de: () => 'Das Event ist beendet. Die Spielleitung kann es wieder öffnen.',
    },
    tooLarge: {
        status: 413,
        en: ({megabytes}) => `That is too large. The limit is ${megabytes} MB.`,
        de: ({megabytes}) => `Das ist zu groß. Erlaubt sind ${megabytes} MB.`,
    },
    tooManyAttempts: {
        status: 429,
        en: ({seconds}) => `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
        de: ({seconds}) => `Zu viele Versuche. Versuch es in ${Math.ceil(seconds / 60)} Min. noch einmal.`,
    },
    serverFault: {
        status: 500,
        en: () => 'The server could not finish that. Try again.',
        de: () => 'Der Server konnte das nicht abschließen. Versuch es noch einmal.',
    },
    storageFull: {
        status: 507,
        en: () => "The server's disk is full, so nothing was saved. Tell whoever runs the server.",
        de: () => 'Der Speicher des Servers ist voll, deshalb wurde nichts gespeichert. Sag dem Betreiber Bescheid.',
    },
});
