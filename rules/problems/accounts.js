import {defineProblems} from './problem.js';

export const accountProblems = defineProblems({
    emailTaken: {
        status: 409,
        field: 'email',
        en: () => 'An account with this e-mail address exists already. Sign in instead.',
        de: () => 'Zu dieser E-Mail-Adresse gibt es schon ein Konto. Melde dich stattdessen an.',
    },
    wrongCredentials: {status: 401, en: () => 'The e-mail address or the password is wrong.', de: () => 'Die E-Mail-Adresse oder das Passwort stimmt nicht.'},
});
