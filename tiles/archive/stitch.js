// Makes one tile from several archives, or from an ancestor where an archive is not deep enough.
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {zxyToTileId} from 'pmtiles';
import {overlaps} from '../../rules/boxes.js';
import {intersection, subtract} from '../boxes.js';
import {clipLine, clipRing, signedArea} from '../geometry.js';
import {toTileUnits} from '../grid.js';
import {BUFFER, encodeTile, EXTENT, LINES, POINTS, POLYGONS} from '../vectorTile.js';

const TILE = [0, 0, EXTENT, EXTENT];
const BUFFERED_TILE = [-BUFFER, -BUFFER, EXTENT + BUFFER, EXTENT + BUFFER];

const rounded = (path) => path.map(Math.round);

const CLIPPERS = {
    [POINTS]: (paths, boxes) =>
        [paths.filter(([x, y]) => boxes.some((box) => x >= box[0] && x < box[2] && y >= box[1] && y < box[3])).flat()]
            .filter(({length}) => length > 0)
            .map(rounded),
    [LINES]: (paths, boxes) => boxes.flatMap((box) => paths.flatMap((path) => clipLine(path, box))).map(rounded),
    [POLYGONS]: (paths, boxes) => boxes.flatMap((box) => paths.map((path) => rounded(clipRing(path, box) ?? []))).filter((ring) => signedArea(ring) !== 0),
};

/** Which archive draws which boxes of a tile. Each takes its own area, best first, and the last takes all that is left. */
const shareOut = (archives, {z, x, y}) => {
    const shares = [];
    let free = [BUFFERED_TILE];

    for (const archive of archives) {
        const area = toTileUnits(archive.bbox, z).map((units, i) => (units - (i % 2 === 0 ? x : y)) * EXTENT);

        if (z >= archive.minZoom && overlaps(area, TILE) && free.some((box) => overlaps(box, intersection(area, TILE)))) {
            shares.push({archive, free, area});
            free = free.flatMap((box) => subtract(box, area));
        }
    }

    return shares.map((share, i) => ({
        archive: share.archive,
        boxes: i === shares.length - 1 ? share.free : share.free.filter((box) => overlaps(box, share.area)).map((box) => intersection(box, share.area)),
    }));
};

const addShare = async (layers, {archive, boxes, place}, {z, x, y}) => {
    const span = 2 ** Math.max(0, z - archive.maxZoom);
    const source = new VectorTile(new PbfReader(await archive.readUnpacked(place)));

    for (const [name, layer] of Object.entries(source.layers)) {
        const scale = (span * EXTENT) / layer.extent;
        const features = layers.get(name) ?? [];

        for (let i = 0; i < layer.length; i++) {
            const feature = layer.feature(i);
            const paths = feature
                .loadGeometry()
                .map((points) => points.flatMap((point) => [point.x * scale - (x % span) * EXTENT, point.y * scale - (y % span) * EXTENT]));
            const kept = CLIPPERS[feature.type]?.(paths, boxes) ?? [];

            if (kept.length > 0) {
                features.push({type: feature.type, properties: feature.properties, paths: kept});
            }
        }
        layers.set(name, features);
    }
};

/** A tile's gzipped bytes: `{archive, offset, length}` where they are stored as they are, `{bytes, length}` where they had to be made, else null. */
export const resolveTile = async (archives, tile) => {
    const shares = [];

    for (const {archive, boxes} of shareOut(archives, tile)) {
        const depth = Math.max(0, tile.z - archive.maxZoom);
        const place = await archive.locate(zxyToTileId(tile.z - depth, tile.x >> depth, tile.y >> depth));

        if (place) {
            shares.push({archive, boxes, place, isWhole: depth === 0 && archive.isGzipped && boxes[0] === BUFFERED_TILE});
        }
    }

    if (shares[0]?.isWhole) {
        return {archive: shares[0].archive, ...shares[0].place};
    }

    const layers = new Map();

    for (const share of shares) {
        await addShare(layers, share, tile);
    }

    const bytes = await encodeTile(layers);

    return bytes && {bytes, length: bytes.length};
};
