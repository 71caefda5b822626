import pLimit from 'p-limit';
import {pruneTombstones} from '../collections/feeds.js';
import {purgeDeletedRows} from '../database/index.js';
import {sweepHelpCalls} from './helpCalls.js';
import {clearOldEvents} from './oldEvents.js';
import {sweepPhotos} from './photos.js';
import {sweepPictures} from './pictures.js';
import {SESSION_LIFE_MS} from './sessions.js';
import {DAY_MS, HOUR_MS, timestamp} from './time.js';

const KEY_LIFE_MS = 30 * DAY_MS;
const TOMBSTONE_LIFE_MS = 30 * DAY_MS;

/** Deletes what has expired, and measures what events store. */
export const tidyUp = async (context, isCancelled = () => false) => {
    const {db, clock} = context;
    const deleteOlder = (table, column, ageMs) => db.deleteFrom(table).where(column, '<', timestamp(clock, -ageMs)).execute();

    await deleteOlder('sessions', 'lastUsedAt', SESSION_LIFE_MS);
    await deleteOlder('idempotencyKeys', 'createdAt', KEY_LIFE_MS);
    await deleteOlder('mailCodes', 'expiresAt', 0);
    await deleteOlder('usedIdentityTokens', 'expiresAt', 0);
    await deleteOlder('invites', 'expiresAt', 0);
    await pruneTombstones(context, timestamp(clock, -TOMBSTONE_LIFE_MS));

    const clearedIds = await clearOldEvents(context, isCancelled);

    await sweepHelpCalls(context);
    await sweepPhotos(context);
    await sweepPictures(context);
    for (const eventId of clearedIds) {
        await context.sizes.measure(eventId);
        await purgeDeletedRows(context);
    }
    await context.mapBuilds.tidyUp();
    await context.sizes.measureActive(isCancelled);
};

/** Tidies up at the start, every hour and after an event is deleted. Gives the function that stops it. */
export const startHousekeeping = (context) => {
    const queue = pLimit(1);
    let isStopped = false;

    const run = () => {
        queue(() => tidyUp(context, () => isStopped)).catch((err) => context.log.warn({err}, 'Expired data could not be deleted'));
    };

    const timer = setInterval(run, HOUR_MS).unref();
    const unsubscribe = context.changes.subscribe(({type, removed}) => type === 'event' && removed && run());

    run();

    return () => {
        isStopped = true;
        clearInterval(timer);
        unsubscribe();

        return queue(() => {});
    };
};
