// A box is `[west, south, east, north]`.
import {boundsOf, positionsOf} from './geo.js';

export const boxGeometry = ([west, south, east, north]) => ({
    type: 'Polygon',
    coordinates: [
        [
            [west, north],
            [west, south],
            [east, south],
            [east, north],
            [west, north],
        ],
    ],
});

/** Boxes that only touch do not overlap. */
export const overlaps = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

/** The box around GeoJSON features, or null when there are none. */
export const boundsOfFeatures = (features) => boundsOf(features.flatMap(({geometry}) => positionsOf(geometry)));
