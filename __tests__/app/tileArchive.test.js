import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {tileAt} from '../support/fieldMap.js';

const MISSING_ON_HERMES = ['TextDecoder', 'DecompressionStream', 'Response'];

test('an archive is read without the web APIs that Hermes lacks', async () => {
    const file = new Uint8Array(readFileSync('public/tiles/training-ground.pmtiles'));
    const present = Object.fromEntries(MISSING_ON_HERMES.map((name) => [name, global[name]]));
    let lastRead;

    MISSING_ON_HERMES.forEach((name) => delete global[name]);
    try {
        const {openArchive} = require('../../src/lib/map/tileArchive.js');
        const archive = openArchive('ground', async (offset, length) => (lastRead = file.subarray(offset, offset + length)));
        const {bbox, maxZoom, sizeBytes} = await archive.describe();
        const tile = await archive.getTile(tileAt({lng: bbox[0], lat: bbox[1]}, maxZoom));

        expect(sizeBytes).toBe(file.length);
        expect(Buffer.from(tile).equals(gunzipSync(lastRead))).toBe(true);
    } finally {
        Object.assign(global, present);
    }
});
