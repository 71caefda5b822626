import {zxyToTileId} from 'pmtiles';
import {MAX_LATITUDE} from './boxes.js';

// Keeps a box that ends on a tile's edge, give or take rounding, out of the next tile.
const EDGE = 1e-7;

const columnOf = (lng, z) => ((lng + 180) / 360) * 2 ** z;

const rowOf = (lat, z) => {
    const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;

    return ((1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2) * 2 ** z;
};

const lngOf = (x, z) => (x / 2 ** z) * 360 - 180;

const latOf = (y, z) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;

/** A box in degrees as [left, top, right, bottom], in tiles of that zoom. */
export const toTileUnits = ([west, south, east, north], z) => [columnOf(west, z), rowOf(north, z), columnOf(east, z), rowOf(south, z)];

const rangeOf = (bbox, z) => {
    const [left, top, right, bottom] = toTileUnits(bbox, z);

    return [
        Math.max(0, Math.floor(left + EDGE)),
        Math.max(0, Math.floor(top + EDGE)),
        Math.min(2 ** z, Math.ceil(right - EDGE)),
        Math.min(2 ** z, Math.ceil(bottom - EDGE)),
    ];
};

export const countTiles = (bbox, z) => {
    const [left, top, right, bottom] = rangeOf(bbox, z);

    return (right - left) * (bottom - top);
};

/** The PMTiles ids of the tiles that a box touches, in ascending order. */
export const tileIdsIn = (bbox, z) => {
    const [left, top, right, bottom] = rangeOf(bbox, z);
    const ids = [];

    for (let x = left; x < right; x++) {
        for (let y = top; y < bottom; y++) {
            ids.push(zxyToTileId(z, x, y));
        }
    }

    return ids.sort((a, b) => a - b);
};

export const growToWholeTiles = (bbox, z) => {
    const [left, top, right, bottom] = rangeOf(bbox, z);

    return [lngOf(left, z), latOf(bottom, z), lngOf(right, z), latOf(top, z)];
};
