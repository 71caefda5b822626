import pLimit from 'p-limit';
import {purgeDeletedRows} from '../../database/index.js';
import {stopLapsedSharing} from '../../services/sharing.js';

const SWEEP_EVERY_MS = 60000;

// Emptying the log costs several writes to the disk, so admitting or renaming a member does not.
const mayHaveErased = ({type, removed, sharingOn}) => (type === 'member' ? removed || sharingOn === false : ['session', 'event', 'bulk'].includes(type));

/** Keeps positions from outliving consent on disk: it ends sharing that has lapsed, and empties SQLite's log of deleted positions. */
export const startErasing = (context) => {
    const queue = pLimit(1);
    let isStopped = false;

    const warn = (err) => context.log.warn({err}, 'Old positions could not be erased');

    // The purge makes up for one that a backup's read or a crash prevented.
    const sweep = () => queue(() => stopLapsedSharing(context, () => isStopped).then(() => purgeDeletedRows(context))).catch(warn);

    const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
    const unsubscribe = context.changes.subscribe((change) => mayHaveErased(change) && purgeDeletedRows(context).catch(warn));

    sweep();

    return () => {
        isStopped = true;
        clearInterval(timer);
        unsubscribe();

        return queue(() => {});
    };
};
