// Builds what the server serves: the app for browsers, the map page and the player app.
import {cp, readdir, readFile, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {build} from 'vite';
import {buildIcons} from './build-icons.js';
import {assemblePage, buildMap, MAP_PAGE} from './build-map.js';
import {buildPlayer} from './build-player.js';
import {inProject} from './inProject.js';
import {INSTALL_FOLDER, installable} from './installable.js';

const WEB = inProject('dist/web');
const PLAYER_MAP = 'play/map.html';
const TEXT_FILE = /\.(html|js|css|json|svg)$/;

// Brotli's top level saves 7% more in 20 times as long, so only small files get it.
const brotliLevelFor = ({length}) => (length < 150000 ? 11 : 9);

// Browsers take Brotli only over HTTPS, so a field network needs gzip.
const ENCODERS = {
    br: (bytes) => promisify(brotliCompress)(bytes, {params: {[constants.BROTLI_PARAM_QUALITY]: brotliLevelFor(bytes)}}),
    gz: (bytes) => promisify(gzip)(bytes, {level: 9}),
};

const filesIn = async (folder) => {
    const entries = await readdir(folder, {recursive: true, withFileTypes: true});

    return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
};

const servedFilesIn = async (folder) => {
    const paths = (await filesIn(folder)).map((file) => relative(WEB, file).replaceAll('\\', '/'));

    return paths.filter((path) => !path.split('/').includes(INSTALL_FOLDER));
};

// Each page gets a service worker that knows its files, so that it opens again with no connection.
const writeServiceWorker = async (name, files, parts = {}) => {
    const code = await readFile(inProject('web/serviceWorker.js'), 'utf8');
    const atOnce = files.filter((file) => !Object.values(parts).flat().includes(file));

    await writeFile(join(WEB, name), `self.BUILD = ${JSON.stringify({at: Date.now(), files: atOnce, parts})};\n${code}`);
};

const compress = async (file) => {
    const bytes = await readFile(file);

    await Promise.all(Object.entries(ENCODERS).map(async ([suffix, encode]) => writeFile(`${file}.${suffix}`, await encode(bytes))));
};

const buildApp = async () => {
    await buildIcons();
    await build({configFile: inProject('vite.config.js'), plugins: [installable({name: 'Field Control'})]});
};

await Promise.all([buildMap(), buildApp()]);
await cp(MAP_PAGE, join(WEB, 'map.html'));
await cp(inProject('public/tiles'), join(WEB, 'bundled-tiles'), {recursive: true});
await writeServiceWorker('sw.js', await servedFilesIn(WEB));

const laterFiles = await buildPlayer(join(WEB, 'play'));

await writeFile(join(WEB, PLAYER_MAP), await assemblePage('map/playerMain.js'));
await writeServiceWorker('play-sw.js', await servedFilesIn(join(WEB, 'play')), {game: laterFiles, map: [PLAYER_MAP]});

await Promise.all((await filesIn(WEB)).filter((file) => TEXT_FILE.test(file)).map(compress));
