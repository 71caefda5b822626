// Bundles the app with Metro and compiles it with Hermes, with the flags that the native release builds use.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inProject} from './inProject.js';

const HERMES_BY_SYSTEM = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

/** Hermes ships no compiler for Linux on Arm. */
export const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const run = (program, args) => execFileSync(program, args, {cwd: inProject(''), encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 28});

export const runNode = (script, args, nodeOptions = []) => run(process.execPath, [...nodeOptions, inProject(script), ...args]);

export const reactNative = (...args) => runNode('node_modules/react-native/cli.js', args);

export const inScratchFolder = (work) => {
    const folder = mkdtempSync(join(tmpdir(), 'phone-build-'));

    try {
        return work(folder);
    } finally {
        rmSync(folder, {recursive: true, force: true});
    }
};

/** Gives the size of the bytecode, or null where there is no compiler. `tryOut` gets the path of the JavaScript bundle. */
export const bundlePhone = (platform, tryOut) =>
    inScratchFolder((folder) => {
        const [script, bytecode] = [join(folder, 'app.js'), join(folder, 'app.hbc')];

        reactNative('bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js', '--bundle-output', script);
        tryOut?.(script);

        if (!hasHermes) {
            return null;
        }

        // With a source map, the debug information goes there and not into the app.
        run(inProject(`node_modules/hermes-compiler/hermesc/${HERMES_BY_SYSTEM[process.platform]}`), [
            ...['-w', '-O', '-emit-binary', '-output-source-map'],
            ...['-out', bytecode, script],
        ]);

        return statSync(bytecode).size;
    });
