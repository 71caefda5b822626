// Puts the map page and the bundled tiles where a native build wants them: `node scripts/bundle-map-assets.js <folder>`.
import {cp, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {buildMap} from './build-map.js';

const [folder] = process.argv.slice(2);

await cp(await buildMap(), join(folder, 'map.html'));
await rm(join(folder, 'tiles'), {recursive: true, force: true});
await cp(new URL('../public/tiles', import.meta.url), join(folder, 'tiles'), {recursive: true});
