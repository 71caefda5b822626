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

export const overlaps = ([west, south, east, north], other) => west <= other[2] && east >= other[0] && south <= other[3] && north >= other[1];

/** The box around GeoJSON features, or null when there are none. */
export const boundsOfFeatures = (features) => boundsOf(features.flatMap(({geometry}) => positionsOf(geometry)));
