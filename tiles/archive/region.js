// An offline region is an archive that is never written out: a head, and a list of places in the server's archives.
import {setImmediate} from 'node:timers/promises';
import {tileIdToZxy} from 'pmtiles';
import {LIMITS} from '../../rules/terms.js';
import {noMapData, regionTooLarge} from '../../rules/problems/tiles.js';
import {overlaps} from '../../rules/boxes.js';
import {intersection, union} from '../boxes.js';
import {countTiles, tileIdsIn} from '../grid.js';
import {resolveTile} from './stitch.js';
import {createLayout, digestOf} from './writer.js';

const MAX_TILES = 250000;
const TILES_BETWEEN_PAUSES = 500;
const CHUNK_BYTES = 256 * 1024;

/** The stored zooms that draw the picked ones: the map enlarges an archive's deepest tiles by itself. */
const levelsOf = (archive, {bbox, minZoom, maxZoom}) => {
    const first = Math.max(archive.minZoom, Math.min(minZoom, archive.maxZoom));
    const count = overlaps(archive.bbox, bbox) ? Math.min(maxZoom, archive.maxZoom) - first + 1 : 0;

    return Array.from({length: count}, (_, i) => ({archive, box: intersection(archive.bbox, bbox), z: first + i}));
};

const append = (pieces, piece) => {
    const last = pieces.at(-1);

    if (piece.archive && last?.archive === piece.archive && last.offset + last.length === piece.offset) {
        last.length += piece.length;
    } else {
        pieces.push(piece);
    }
};

async function* readPieces(pieces, start, end) {
    let position = 0;

    for (const {archive, offset, bytes, length} of pieces) {
        const stop = Math.min(length, end + 1 - position);

        for (let from = Math.max(0, start - position); from < stop; from += CHUNK_BYTES) {
            const count = Math.min(CHUNK_BYTES, stop - from);

            yield bytes ? bytes.subarray(from, from + count) : await archive.read({offset: offset + from, length: count});
        }
        position += length;
    }
}

/** Plans the archive of `{bbox, minZoom, maxZoom}`. Its `read(start, end)` yields those bytes, both ends included. */
export const planRegion = async (archives, request) => {
    const levels = archives.flatMap((archive) => levelsOf(archive, request));

    if (levels.reduce((sum, {box, z}) => sum + countTiles(box, z), 0) > MAX_TILES) {
        throw regionTooLarge();
    }

    const tileIds = Float64Array.from(new Set(levels.flatMap(({box, z}) => tileIdsIn(box, z)))).sort();
    const layout = createLayout();
    const pieces = [];
    let madeBytes = 0;

    for (const [i, tileId] of tileIds.entries()) {
        const [z, x, y] = tileIdToZxy(tileId);
        const piece = await resolveTile(archives, {z, x, y});

        if (piece && layout.add(tileId, piece.length, piece.bytes ? digestOf(piece.bytes) : `${piece.archive.version} ${piece.offset}`)) {
            madeBytes += piece.bytes?.length ?? 0;
            append(pieces, piece);
        }
        if (madeBytes > LIMITS.regionBytes) {
            throw regionTooLarge();
        }
        // Cached directories answer without I/O, which would keep live positions waiting.
        if (i % TILES_BETWEEN_PAUSES === 0) {
            await setImmediate();
        }
    }

    if (pieces.length === 0) {
        throw noMapData();
    }

    const sources = [...new Set(levels.map(({archive}) => archive))];
    const head = layout.head({
        bbox: levels.map(({box}) => box).reduce(union),
        metadata: {
            attribution: [...new Set(sources.map(({attribution}) => attribution).filter(Boolean))].join(', '),
            fictional: sources.every(({fictional}) => fictional),
            vector_layers: [...new Set(sources.flatMap(({layers}) => layers))].map((id) => ({id, fields: {}})),
        },
    });

    return {
        sizeBytes: head.length + layout.dataBytes(),
        version: digestOf([digestOf(head), ...sources.map(({version}) => version)].join()),
        memoryBytes: head.length + madeBytes + 100 * pieces.length,
        read: (start, end) => readPieces([{bytes: head, length: head.length}, ...pieces], start, end),
    };
};
