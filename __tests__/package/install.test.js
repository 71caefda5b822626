// Installs the package as its users would. It takes minutes, since npm builds from a fresh clone and compiles SQLite.
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, readdir, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {clientsOf, ok} from '../support/client.js';
import {seedEvent} from '../support/seed.js';
import {freePort, startProcess} from '../support/processes.js';

const INSTALL_MS = 1500000;

const FIELD_WITH_A_TRACK = `<osm version="0.6"><bounds minlat="50" minlon="8" maxlat="50.01" maxlon="8.01"/>
<node id="1" lat="50.001" lon="8.001"/><node id="2" lat="50.009" lon="8.009"/><way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="track"/></way></osm>`;

// npm hands its own settings down to scripts, and they would make the inner npm work on this repository.
const env = {...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|command|config_local)/.test(name))), JOBS: 'max'};
const run = (cwd, command, ...args) => promisify(execFile)(command, args, {cwd, env, maxBuffer: 2 ** 26});

let folder;

beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'package-'));
});

afterAll(() => rm(folder, {recursive: true, force: true}), INSTALL_MS);

// Packing builds the app, so it happens in a copy. Other tests may be using this folder's build.
const pack = async () => {
    const copy = join(folder, 'project');
    const {stdout} = await run('.', 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
    const files = stdout.split('\0').filter((file) => existsSync(file) && file !== 'node_modules');

    await Promise.all(files.map((file) => cp(file, join(copy, file))));
    await symlink(resolve('node_modules'), join(copy, 'node_modules'));
    await run(copy, 'npm', 'pack', '--pack-destination', folder);

    return join(
        folder,
        (await readdir(folder)).find((name) => name.endsWith('.tgz')),
    );
};

const whileRunning = async (program, args, look) => {
    const port = await freePort();
    const running = await startProcess(program, [...args, '--port', port], {ready: /is running at/});

    await look(`http://127.0.0.1:${port}`).finally(() => running.stop());
};

test.each([
    ['npm pack', pack],
    ['a git URL', () => `git+file://${resolve('.')}`],
])(
    'installed from %s, the commands work and React Native stays behind',
    async (name, source) => {
        const home = join(folder, name.replaceAll(' ', '-'));
        const program = join(home, 'node_modules/.bin/tactical-event-companion');

        await mkdir(home);
        await writeFile(join(home, 'package.json'), '{}');
        await writeFile(join(home, 'field.osm'), FIELD_WITH_A_TRACK);
        await run(home, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', await source());
        await run(home, program, 'tiles', '--osm', 'field.osm');

        expect(['react', 'react-native'].filter((library) => existsSync(join(home, 'node_modules', library)))).toEqual([]);

        await whileRunning(program, ['serve', '--data', join(home, 'data')], async (url) => {
            const [script] = /\/assets\/[^"]+\.js/.exec(await (await fetch(url)).text());
            const {event, gameMaster, addMission} = await seedEvent(clientsOf(url));
            const statuses = await Promise.all([script, '/play/', '/map.html'].map(async (path) => (await fetch(url + path)).status));

            expect(statuses).toEqual([200, 200, 200]);
            expect((await ok(gameMaster.get('/tiles/coverage'))).archives).toHaveLength(2);
            expect((await addMission({status: 'released'})).status).toBe('released');
            // Printing needs the worker pool and the package's own fonts.
            expect((await ok(gameMaster.get(`/events/${event.id}/print.pdf`))).toString('latin1', 0, 5)).toBe('%PDF-');
        });

        await whileRunning(program, ['demo', '--players', '4'], async (url) => {
            expect(await ok(clientsOf(url).anonymous.get('/demo/roles'))).toHaveLength(5);
        });
    },
    INSTALL_MS,
);
