import {execFile} from 'node:child_process';

/** Runs the command line on a server's data, and gives `{code, output}`. The promise has the process as `child`. */
export const runCommand = ({settings}, args, {nodeOptions = []} = {}) => {
    const env = {DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl ?? '', TMPDIR: settings.tmpDir};
    let child;

    const ended = new Promise((resolve) => {
        child = execFile(process.execPath, [...nodeOptions, 'server/cli.js', ...args], {env}, (error, stdout, stderr) =>
            resolve({code: error ? (error.code ?? error.signal) : 0, output: stdout + stderr}),
        );
    });

    return Object.assign(ended, {child});
};
