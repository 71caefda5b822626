import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {clientsOf} from './client.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

export const freePort = async () => {
    const probe = createServer();

    await once(probe.listen(0, '127.0.0.1'), 'listening');

    const {port} = probe.address();

    await once(probe.close(), 'close');

    return port;
};

/** Starts a program and waits until it prints something that matches `ready`. `stop(signal)` gives its exit code. */
export const startProcess = async (command, args, {ready, env}) => {
    const child = spawn(command, args, {env: {PATH: process.env.PATH, ...env}, stdio: ['ignore', 'pipe', 'pipe']});
    const killOnExit = () => child.kill('SIGKILL');
    const exited = once(child, 'close').finally(() => process.off('exit', killOnExit));
    let output = '';

    process.on('exit', killOnExit);
    await new Promise((resolve, reject) => {
        [child.stdout, child.stderr].forEach((stream) => stream.on('data', (text) => ready.test((output += text)) && resolve()));
        exited.then(() => reject(new Error(`${command} ended before it was ready:\n${output}`)), reject);
    });

    return {
        pid: child.pid,
        output: () => output,
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal);

            return (await exited)[0];
        },
    };
};

/** The real `serve` command in a process of its own, with the clients of client.js. `start()` brings it back on the same port and data. */
export const startServerProcess = async ({env, nodeOptions = []} = {}) => {
    const [port, dataDir] = await Promise.all([freePort(), mkdtemp(join(tmpdir(), 'event-server-'))]);
    const url = `http://127.0.0.1:${port}`;
    const clients = clientsOf(url);
    const launch = () => startProcess(process.execPath, [...nodeOptions, CLI, 'serve', '--port', port, '--data', dataDir], {env, ready: /is running at/});
    let running = await launch();

    return {
        url,
        dataDir,
        ...clients,
        get pid() {
            return running.pid;
        },
        output: () => running.output(),
        stop: (signal) => running.stop(signal),
        start: async () => {
            running = await launch();
        },
        close: async () => {
            clients.hangUp();
            await running.stop();
            await rm(dataDir, {recursive: true, force: true});
        },
    };
};
