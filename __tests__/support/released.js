// What release 0.1.0 stored: see fixtures/release-0.1.0/README.md.

import {readFileSync} from 'node:fs';
import {cp, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import pg from 'pg';
import {runCommand} from './commands.js';
import {createClock, startServer} from './server.js';

const FOLDER = '__tests__/fixtures/release-0.1.0';

const unpack = (name) => gunzipSync(readFileSync(join(FOLDER, `${name}.gz`)));

export const notes = JSON.parse(unpack('notes.json'));
export const phones = JSON.parse(unpack('phones.json'));
export const playerStorage = JSON.parse(readFileSync(join(FOLDER, 'player.json')));

const loadDatabase = async ({databaseUrl, dataDir}) => {
    await cp(join(FOLDER, 'photos'), join(dataDir, 'photos'), {recursive: true});
    if (databaseUrl) {
        const client = new pg.Client({connectionString: databaseUrl});

        await client.connect();
        await client.query(unpack('postgres.sql').toString()).finally(() => client.end());
    } else {
        await writeFile(join(dataDir, 'database.sqlite'), unpack('database.sqlite'));
    }
};

const restoreBackup = async (settings) => {
    const file = join(settings.dataDir, 'old.backup');

    await writeFile(file, unpack('backup'));

    const {code, output} = await runCommand({settings}, ['restore', '--from', file]);

    await rm(file);
    if (code !== 0) {
        throw new Error(output);
    }
};

/** Today's server on the released 'database' or 'backup'. Its `clock` starts where the data ends, so that nothing has expired. */
export const startUpgradedServer = async (from = 'database') => {
    const clock = createClock();

    clock.advance(notes.writtenAt - Date.now());

    return Object.assign(await startServer({clock, prepare: from === 'backup' ? restoreBackup : loadDatabase}), {clock});
};
