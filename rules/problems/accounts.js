import {defineProblems} from './problem.js';

export const accountProblems = defineProblems({
    emailTaken: {
        status: 409,
        field: 'email',
        en: () => 'An account with this e-mail address exists already. Sign in instead.',
        de: () => 'Zu dieser E-Mail-Adresse gibt es schon ein Konto. Melde dich stattdessen an.',
    },
    wrongCredentials: {status: 401, en: () => 'The e-mail address or the password is wrong.', de: () => 'Die E-Mail-Adresse oder das Passwort stimmt nicht.'},
    addressTaken: {
        status: 409,
        field: 'email',
        en: () => 'Another account has this e-mail address.',
        de: () => 'Ein anderes Konto hat diese E-Mail-Adresse.',
    },
    // Not 401, which would end the session of someone who only mistyped.
    wrongPassword: {
        status: 400,
        field: 'password',
        en: () => 'The current password is wrong.',
        de: () => 'Das aktuelle Passwort stimmt nicht.',
    },
    providerNotConfigured: {
        status: 400,
        field: 'provider',
        en: ({name}) => `This server is not set up for sign-in with ${name}.`,
        de: ({name}) => `Dieser Server ist für die Anmeldung mit ${name} nicht eingerichtet.`,
    },
    invalidIdentityToken: {
        status: 401,
        en: ({name}) => `The sign-in with ${name} could not be verified. Try again.`,
        de: ({name}) => `Die Anmeldung mit ${name} ließ sich nicht bestätigen. Versuch es noch einmal.`,
    },
    providerWithoutEmail: {
        status: 401,
        en: ({name}) => `${name} gave no confirmed e-mail address for this account. Share one, or create an account with a password.`,
        de: ({name}) => `${name} hat für dieses Konto keine bestätigte E-Mail-Adresse übermittelt. Gib eine frei oder lege ein Konto mit Passwort an.`,
    },
    providerUnreachable: {
        status: 503,
        en: ({name}) => `The server cannot reach ${name} right now. Try again later.`,
        de: ({name}) => `Der Server erreicht ${name} gerade nicht. Versuch es später noch einmal.`,
    },
    addressInUse: {
        status: 409,
        en: () => 'Another account already has this e-mail address. Sign in the way you did before, or use "Forgot password".',
        de: () => 'Ein anderes Konto hat diese E-Mail-Adresse schon. Melde dich an wie zuvor oder nutze „Passwort vergessen“.',
    },
    mailNotConfigured: {
        status: 409,
        en: () => 'This server sends no e-mail. Ask whoever runs it to reset your password.',
        de: () => 'Dieser Server verschickt keine E-Mails. Bitte den Betreiber, dein Passwort zurückzusetzen.',
    },
    mailFailed: {
        status: 503,
        en: () => 'The e-mail could not be sent. Try again later.',
        de: () => 'Die E-Mail ließ sich nicht senden. Versuch es später noch einmal.',
    },
    wrongMailCode: {
        status: 400,
        field: 'code',
        en: () => 'This code is wrong or has expired. Check it, or ask for a new one.',
        de: () => 'Dieser Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    },
    soleGameMaster: {
        status: 409,
        field: 'events',
        en: ({name}) => `You are the last game master of "${name}". Hand it over to a member with an account, or delete it.`,
        de: ({name}) => `Du bist die letzte Spielleitung von „${name}“. Übergib das Event an ein Mitglied mit Konto oder lösche es.`,
    },
});
