import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {freePort} from './processes.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const IS_ROOT = process.getuid?.() === 0;

const execute = promisify(execFile);

// Debian keeps the server's programs off the PATH.
export const locate = (program) => {
    const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((first, second) => second - first) : [];

    return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', program)).find(existsSync) ?? program;
};

/** A PostgreSQL server of the test's own, on loopback, which it may stop and start. */
export const startPostgres = async () => {
    const [port, folder] = await Promise.all([freePort(), mkdtemp(join(tmpdir(), 'event-postgres-'))]);
    const data = join(folder, 'data');

    // PostgreSQL refuses to run as root.
    const run = (program, ...args) =>
        IS_ROOT ? execute('runuser', ['-u', 'postgres', '--', locate(program), ...args], {cwd: folder}) : execute(locate(program), args, {cwd: folder});

    const start = () => run('pg_ctl', 'start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
    const stop = (mode = 'fast') => run('pg_ctl', 'stop', '-w', '-D', data, '-m', mode);

    if (IS_ROOT) {
        await execute('chown', ['postgres', folder]);
    }
    await run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    await start();

    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        stop,
        close: async () => {
            if (existsSync(join(data, 'postmaster.pid'))) {
                await stop('immediate');
            }
            await rm(folder, {recursive: true, force: true});
        },
    };
};
