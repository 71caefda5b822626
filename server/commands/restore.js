import {restore} from '../backup/restore.js';
import {createLog} from '../log.js';
import {readSettings, SetupError} from '../settings.js';
import {runInterruptibly} from '../shutdown.js';

export const usage = 'restore --from FILE [--data DIR]';

export const options = {from: {type: 'string'}, data: {type: 'string'}};

export const run = async (flags) => {
    if (!flags.from) {
        throw new SetupError('Name the backup with --from.');
    }

    const settings = readSettings(process.env, flags);
    const fill = (signal) => restore(settings, flags.from, {log: createLog(settings), signal});
    const {events, accounts, photos} = await runInterruptibly(fill, 'Stopped. The database is still empty.');

    console.log(`Restored ${flags.from} (events: ${events}, accounts: ${accounts}, photos: ${photos}). Account holders sign in again.`);
};
