import {setTimeout} from 'node:timers/promises';
import {accountProblems as problems} from '../../rules/problems/accounts.js';
import {deleteRows, findRow, findRows, updateRows} from '../database/queries.js';
import {insertNew} from './scope.js';
import {randomCode, sha256} from './secrets.js';
import {DAY_MS, HOUR_MS, timestamp} from './time.js';

const MAILS_PER_WINDOW = 5;

// Well inside the app's time-out. A slower mail still goes out.
const WAIT_FOR_MAIL_MS = 8000;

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

export const countMail = ({attempts}, keyParts) => attempts.count(keyParts, MAILS_PER_WINDOW);

// A mail server's reply quotes the address, so only its codes are logged.
const succeedsSoon = ({log}, attempt) => {
    const outcome = attempt.then(
        () => true,
        ({code, responseCode}) => {
            log.error({code, responseCode}, 'An e-mail could not be sent');

            return false;
        },
    );

    return Promise.race([outcome, setTimeout(WAIT_FOR_MAIL_MS, false, {ref: false})]);
};

export const isMailServerUp = (context) => succeedsSoon(context, context.mailer.check());

/** Earlier codes stay valid, since mail can arrive late and out of order. */
const sendCode = async ({db, clock, mailer}, {id: userId, email}, purpose, language) => {
    const code = randomCode();
    const {lifeMs, [language]: wording} = PURPOSES[purpose];
    const [subject, advice] = wording;
    const expiresAt = timestamp(clock, lifeMs);
    const {id} = await insertNew(db, 'mailCodes', {userId, email, purpose, codeHash: sha256(code), expiresAt, sent: 0});

    await mailer.send({to: email, subject: `Tactical Event Companion: ${subject}`, text: `${code.match(/.{4}/g).join('-')}\n\n${advice}\n`});
    await updateRows(db, 'mailCodes', {id}, {sent: 1});
};

/** Mails a new code, and gives whether the mail server has taken it. Never fails. */
export const mailCode = (context, user, purpose, language) => succeedsSoon(context, sendCode(context, user, purpose, language));

export const mailConfirmation = async (context, user, language) => Boolean(context.mailer) && mailCode(context, user, 'confirm', language);

export const wasConfirmationSent = async (db, clock, userId) =>
    (await findRows(db, 'mailCodes', {userId, purpose: 'confirm', sent: 1})).some(({expiresAt}) => expiresAt > timestamp(clock));

export const useCode = async ({trx, now}, user, purpose, code) => {
    const stored = user && (await findRow(trx, 'mailCodes', {userId: user.id, purpose, codeHash: sha256(code)}));

    // A code proves only the address that it went to. Codes from before addresses could change name none.
    if (!stored || stored.expiresAt <= now || (stored.email ?? user.email) !== user.email) {
        throw problems.wrongMailCode();
    }
    await deleteRows(trx, 'mailCodes', {userId: user.id, purpose});
};
