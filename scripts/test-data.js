// Runs the tests on real map data and organiser files, which are not part of the repository: `npm run test:data -- FOLDER`.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

const [folder, ...options] = process.argv.slice(2);

if (!folder || !existsSync(folder)) {
    console.error('Name the folder that holds the real data: see docs/developers/development.md.');
    process.exit(1);
}

process.exitCode =
    spawnSync(process.execPath, ['scripts/test.js', 'data', ...options], {stdio: 'inherit', env: {...process.env, REAL_DATA: resolve(folder)}}).status ?? 1;
