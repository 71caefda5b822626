// Builds the map page into one file that needs nothing else: renderer, worker, fonts and symbols.
import {createHash} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';
import {inProject} from './inProject.js';

export const MAP_PAGE = inProject('dist/map/map.html');

/** One classic script that is safe between script tags. */
export const bundleScript = async (entry) => {
    const [{output}] = await build({
        configFile: false,
        publicDir: false,
        root: inProject(''),
        logLevel: 'error',
        build: {write: false, target: ['chrome90', 'safari15'], lib: {entry: inProject(entry), formats: ['iife'], name: 'bundle'}},
    });

    return output[0].code.replace(/<(\/script|!--)/gi, '\\x3C$1');
};

/** Wraps scripts in the page that carries MapLibre's worker. The policy lets those scripts run and lets nothing be fetched. */
export const assemblePage = async (...entries) => {
    const [scripts, worker, css] = await Promise.all([
        Promise.all(entries.map(bundleScript)),
        bundleScript('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs'),
        readFile(inProject('map/page.css'), 'utf8'),
    ]);
    const hashes = scripts.map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
    const policy = `default-src 'none'; script-src ${hashes.join(' ')}; style-src 'unsafe-inline'; worker-src blob:; child-src blob:; connect-src blob:`;

    return `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Map</title><style>${css}</style></head>
<body><div id="map"></div><script type="text/plain" id="worker">${worker}</script>${scripts.map((script) => `<script>${script}</script>`).join('')}</body></html>`;
};

export const buildMap = async () => {
    const draft = `${MAP_PAGE}.${process.pid}`;

    await mkdir(dirname(MAP_PAGE), {recursive: true});
    await writeFile(draft, await assemblePage('map/headStart.js', 'map/main.js'));
    await rename(draft, MAP_PAGE);

    return MAP_PAGE;
};

if (process.argv[1] === fileURLToPath(import.meta.url)) {
    console.log(await buildMap());
}
