import {restore} from '../backup/restore.js';
import {createLog} from '../log.js';
import {readSettings, SetupError} from '../settings.js';

export const usage = 'restore --from FILE [--data DIR]';

export const options = {from: {type: 'string'}, data: {type: 'string'}};

export const run = async (flags) => {
    if (!flags.from) {
        throw new SetupError('Name the backup with --from.');
    }

    const settings = readSettings(process.env, flags);
    const {events, accounts, photos} = await restore(settings, flags.from, createLog(settings));

    console.log(`Restored ${flags.from} (events: ${events}, accounts: ${accounts}, photos: ${photos}). Account holders sign in again.`);
};
