// A part of a ready-made archive, as an archive of its own.
import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {openArchive, openArchiveFrom} from './archive/reader.js';
import {planRegion} from './archive/region.js';
import {chooseArea} from './area.js';
import {tileIdsIn} from './grid.js';
import {counting} from './inputFile.js';
import {MapError} from './mapError.js';
import {MAX_ZOOM} from './schema.js';

// The server stitches tiles on its main thread, and phones unpack them. A city's largest has about 1 MB.
const MOST_TILE_BYTES = 2 * 1024 * 1024;

const checkTile = async (archive, place) => {
    const bytes = await archive.readUnpacked(place);

    if (bytes.length > MOST_TILE_BYTES) {
        throw new MapError('It holds a tile that is too large to draw.', {kind: 'tooDetailed'});
    }

    // Throws for a damaged one.
    return new VectorTile(new PbfReader(bytes));
};

const checkTiles = async (path) => {
    const archive = await openArchive(path);

    try {
        for (let z = archive.minZoom; z <= archive.maxZoom; z++) {
            for (const tileId of tileIdsIn(archive.bbox, z)) {
                const place = await archive.locate(tileId);

                await (place && checkTile(archive, place));
            }
        }
    } finally {
        await archive.close();
    }
};

/** Writes what the archive at `source` has within `bbox`, or all of it, to `out`. It takes and gives what `buildMap` does. */
export const cutMap = async ({source, bbox: wanted, out, checkBox, onProgress}) => {
    const archive = await openArchiveFrom(source);
    const warnings = [];

    try {
        checkBox(wanted ?? archive.bbox);

        const {bbox} = chooseArea(wanted ?? archive.bbox, archive.bbox, {warn: (_text, kind) => warnings.push(kind)});
        const {sizeBytes, read} = await planRegion([archive], {bbox, minZoom: 0, maxZoom: MAX_ZOOM});
        const counted = counting(sizeBytes, (share) => onProgress('Cutting', share));

        await pipeline(read(0, sizeBytes - 1), counted, createWriteStream(out));
        await checkTiles(out);

        return {bbox, sizeBytes, warningKinds: warnings};
    } finally {
        await archive.close();
    }
};
