import {existsSync} from 'node:fs';
import {ForgottenPassword} from '../../rules/schemas/accounts.js';
import {parse} from '../../rules/validation.js';
import {createChanges} from '../changes.js';
import {openDatabase} from '../database/index.js';
import {findRow} from '../database/queries.js';
import {sqliteFile} from '../database/sqlite.js';
import {createLog} from '../log.js';
import {setPassword} from '../services/accountRecovery.js';
import {transact} from '../services/scope.js';
import {randomCode} from '../services/secrets.js';
import {readSettings, SetupError} from '../settings.js';

export const usage = 'reset-password --email ADDRESS [--data DIR]';

export const options = {email: {type: 'string'}, data: {type: 'string'}};

// The password is made here and not taken as a flag, which would leave it in the shell's history.
export const run = async (flags) => {
    const settings = readSettings(process.env, flags);
    const {email} = parse(ForgottenPassword, flags);

    if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
        throw new SetupError(`There is no database in ${settings.dataDir}. Name the server's folder with --data.`);
    }

    const log = createLog(settings);
    const db = await openDatabase(settings, log);
    const password = randomCode(16).toLowerCase().match(/.{4}/g).join('-');

    try {
        const user = await findRow(db, 'users', {email});

        if (!user) {
            throw new SetupError(`No account has the address ${email}.`);
        }
        await transact({db, settings, clock: Date, changes: createChanges(log)}, (scope) => setPassword(scope, user, password));
        console.log(`${user.displayName} (short code ${user.shortCode}) is signed out everywhere. The new password is:\n${password}`);
    } finally {
        await db.destroy();
    }
};
