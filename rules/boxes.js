// A box is `[west, south, east, north]`.
import {boundsOf, distanceM, offsetM, positionsOf} from './geo.js';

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

/** `[width, height]` in metres. */
export const sidesOf = ([west, south, east, north]) =>
    [
        {lng: east, lat: south},
        {lng: west, lat: north},
    ].map((corner) => distanceM({lng: west, lat: south}, corner));

/** The box around GeoJSON features, or null when there are none. */
export const boundsOfFeatures = (features) => boundsOf(features.flatMap(({geometry}) => positionsOf(geometry)));

const cornersOf = (place, reachM) => [-reachM, reachM].map((metres) => offsetM(place, metres, metres)).map(({lat, lng}) => [lng, lat]);

/** A box around places, with each one's `radiusM` around it and at least `leastM`. Null when there are none. */
export const boxAround = (places, leastM) => boundsOf(places.flatMap((place) => cornersOf(place, Math.max(leastM, place.radiusM ?? 0))));
