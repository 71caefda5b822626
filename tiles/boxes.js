// A box is [west, south, east, north], or [left, top, right, bottom] in a tile: either way the minima come first.
import {overlaps} from '../rules/boxes.js';

export const MAX_LATITUDE = 85.0511;

export const covers = (outer, inner) => outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

export const intersection = (a, b) => [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];

export const union = (a, b) => [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];

/** What is left of a box around a hole, as up to four boxes. */
export const subtract = (box, hole) => {
    if (!overlaps(box, hole)) {
        return [box];
    }

    const [left, top, right, bottom] = intersection(box, hole);

    return [
        [box[0], box[1], box[2], top],
        [box[0], bottom, box[2], box[3]],
        [box[0], top, left, bottom],
        [right, top, box[2], bottom],
    ].filter((rest) => rest[0] < rest[2] && rest[1] < rest[3]);
};

export const formatBox = (box) => box.map((degrees) => Number(degrees.toFixed(5))).join(',');
