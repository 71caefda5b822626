import {backUp} from '../backup/backUp.js';
import {createLog} from '../log.js';
import {readSettings} from '../settings.js';
import {runInterruptibly} from '../shutdown.js';

export const usage = 'backup [--out FILE] [--data DIR]';

export const options = {out: {type: 'string'}, data: {type: 'string'}};

export const run = async (flags) => {
    const settings = readSettings(process.env, flags);
    const file = flags.out ?? `events-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;
    const write = (signal) => backUp(settings, file, {log: createLog(settings), signal});
    const {events, accounts, photos, missingFiles} = await runInterruptibly(write, 'Stopped. No backup was written.');

    console.log(`Wrote ${file} (events: ${events}, accounts: ${accounts}, photos: ${photos}).`);

    if (missingFiles > 0) {
        console.error(`Photos not found in the store: ${missingFiles}. Unless they were deleted just now, check --data and the S3 settings.`);
        process.exitCode = 1;
    }
};
