import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {deleteRows, findRow} from '../database/queries.js';
import {insertNew} from './scope.js';
import {randomCode, sha256} from './secrets.js';
import {DAY_MS, HOUR_MS, timestamp} from './time.js';

const PURPOSES = {
    confirm: {
        lifeMs: DAY_MS,
        en: ['Confirm your e-mail address', 'Enter this code in the app within 24 hours. If you did not create an account, ignore this message.'],
        de: [
            'Bestätige deine E-Mail-Adresse',
            'Gib diesen Code innerhalb von 24 Stunden in der App ein. Wenn du kein Konto angelegt hast, ignoriere diese Nachricht.',
        ],
    },
    reset: {
        lifeMs: HOUR_MS,
        en: ['Reset your password', 'Enter this code in the app within one hour. If you did not ask for it, ignore this message.'],
        de: [
            'Setze dein Passwort zurück',
            'Gib diesen Code innerhalb einer Stunde in der App ein. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
        ],
    },
};

/** Stores a new code and gives its message. Earlier codes stay valid, since mail can arrive late and out of order. */
export const draftCodeMail = async ({db, clock}, user, purpose, language) => {
    const code = randomCode();
    const {
        lifeMs,
        [language]: [subject, advice],
    } = PURPOSES[purpose];

    await insertNew(db, 'mailCodes', {userId: user.id, purpose, codeHash: sha256(code), expiresAt: timestamp(clock, lifeMs)});

    return {to: user.email, subject: `Tactical Event Companion: ${subject}`, text: `${code.match(/.{4}/g).join('-')}\n\n${advice}\n`};
};

/** Whether the message went out. A mail server's reply quotes the address, so only its codes are logged. */
export const trySending = ({mailer, log}, message) =>
    mailer.send(message).then(
        () => true,
        ({code, responseCode}) => {
            log.error({code, responseCode}, 'An e-mail could not be sent');

            return false;
        },
    );

/** Does not wait for the mail server: a slow one would hold up the answer, and the delay would show that an address has an account. */
export const mailCodeInBackground = async (context, user, purpose, language) => {
    trySending(context, await draftCodeMail(context, user, purpose, language));
};

export const useCode = async ({trx, now}, user, purpose, code) => {
    const stored = user && (await findRow(trx, 'mailCodes', {userId: user.id, purpose, codeHash: sha256(code)}));

    if (!stored || stored.expiresAt <= now) {
        throw problems.wrongMailCode();
    }
    await deleteRows(trx, 'mailCodes', {userId: user.id, purpose});
};
