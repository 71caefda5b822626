// Builds the map page into one file that needs nothing else: renderer, worker and symbols.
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

/** Wraps a script in the page that carries MapLibre's worker. The policy lets that script run and lets nothing be fetched. */
export const assemblePage = async (entry) => {
    const [script, worker, css] = await Promise.all([
        bundleScript(entry),
        bundleScript('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs'),
        readFile(inProject('map/page.css'), 'utf8'),
    ]);
    const hash = createHash('sha256').update(script).digest('base64');
    const policy = `default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'; worker-src blob:; child-src blob:; connect-src blob:`;

    return `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Map</title><style>${css}</style></head>
<body><div id="map"></div><script type="text/plain" id="worker">${worker}</script><script>${script}</script></body></html>`;
};

export const buildMap = async () => {
    const draft = `${MAP_PAGE}.${process.pid}`;

    await mkdir(dirname(MAP_PAGE), {recursive: true});
    await writeFile(draft, await assemblePage('map/main.js'));
    await rename(draft, MAP_PAGE);

    return MAP_PAGE;
};

if (process.argv[1] === fileURLToPath(import.meta.url)) {
    console.log(await buildMap());
}
