// Builds what the server serves: the app for browsers, the map page and the player page.
import {cp, readdir, readFile, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {build} from 'vite';
import {buildMap, MAP_PAGE} from './build-map.js';
import {inProject} from './inProject.js';

const WEB = inProject('dist/web');

// Each page gets a service worker that knows its files, so that it opens again with no connection.
const writeServiceWorker = async (folder, name) => {
    const entries = await readdir(folder, {recursive: true, withFileTypes: true});
    const files = entries.filter((entry) => entry.isFile()).map((entry) => relative(WEB, join(entry.parentPath, entry.name)).replaceAll('\\', '/'));
    const code = await readFile(inProject('web/serviceWorker.js'), 'utf8');

    await writeFile(join(WEB, name), `self.BUILD = ${JSON.stringify({at: Date.now(), files})};\n${code}`);
};

await Promise.all([buildMap(), build({configFile: inProject('vite.config.js')})]);
await cp(MAP_PAGE, join(WEB, 'map.html'));
await cp(inProject('public/tiles'), join(WEB, 'bundled-tiles'), {recursive: true});
await writeServiceWorker(WEB, 'sw.js');

await build({
    configFile: false,
    root: inProject('player'),
    base: '/play/',
    publicDir: false,
    logLevel: 'warn',
    build: {outDir: join(WEB, 'play'), emptyOutDir: true},
});
await writeServiceWorker(join(WEB, 'play'), 'play-sw.js');
