import pLimit from 'p-limit';
import {purgeDeletedRows} from '../../database/index.js';
import {purgeOldPositions} from '../../database/positions.js';
import {stopLapsedSharing, storeUnstoredStops} from '../../services/sharing.js';

const SWEEP_EVERY_MS = 60000;

// Emptying the log costs several writes to the disk, so admitting or renaming a member does not.
const mayHaveErased = ({type, removed, sharingOn}) => (type === 'member' ? removed || sharingOn === false : ['session', 'event', 'bulk'].includes(type));

/** Keeps positions from outliving consent on disk: it ends sharing that has lapsed, and clears the database's files of earlier positions. */
export const startErasing = (context) => {
    const queue = pLimit(1);
    let isStopped = false;

    const warn = (err) => context.log.warn({err}, 'Old positions could not be erased');

    const erase = async () => {
        await storeUnstoredStops(context);
        await stopLapsedSharing(context, () => isStopped);
        await purgeOldPositions(context);
    };

    const sweep = () => queue(erase).catch(warn);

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
