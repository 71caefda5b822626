// A device mark lets the server count guesses apart for each device that has signed in to an account before,
// so that a guesser on the same Wi-Fi cannot lock the owner out. It grants nothing else: the password is still needed.

import {deleteRows, findRow, findRows, toInserted} from '../database/queries.js';
import {randomToken, sha256} from './secrets.js';
import {timestamp} from './time.js';

const DEVICES_PER_ACCOUNT = 50;

/** Notes a sign-in from this device, and gives the mark for it to keep. One mark serves all accounts on a device. */
export const rememberDevice = async (trx, clock, userId, presentedMark) => {
    const wasIssued = presentedMark && (await findRow(trx, 'knownDevices', {markHash: sha256(presentedMark)}));
    const mark = wasIssued ? presentedMark : randomToken(24);
    const markHash = sha256(mark);
    const others = (await findRows(trx, 'knownDevices', {userId}, 'lastUsedAt')).filter((row) => row.markHash !== markHash);

    if (others.length >= DEVICES_PER_ACCOUNT) {
        await deleteRows(trx, 'knownDevices', {userId, markHash: others[0].markHash});
    }
    await trx
        .insertInto('knownDevices')
        .values({markHash, userId, lastUsedAt: timestamp(clock)})
        .onConflict((conflict) => conflict.columns(['markHash', 'userId']).doUpdateSet(toInserted(['lastUsedAt'])))
        .execute();

    return mark;
};

export const isKnownDevice = async ({db}, {email, device}) =>
    Boolean(
        device &&
        (await db
            .selectFrom('knownDevices')
            .innerJoin('users', 'users.id', 'knownDevices.userId')
            .select('userId')
            .where('markHash', '=', sha256(device))
            .where('email', '=', email)
            .executeTakeFirst()),
    );

/** Whose attempts at the account a request counts among: its own device's if the account knows that, else its network address's. */
export const attemptKey = async (context, purpose, address, {email, device}) => [
    purpose,
    email,
    (await isKnownDevice(context, {email, device})) ? sha256(device) : address,
];
