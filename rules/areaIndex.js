// Answers "is this place inside?" and "is an edge near?" without walking every edge.
// One area may have 200,000 points, and the server asks for every fix of a crowd.

import Flatbush from 'flatbush';
import {boundsOf, offsetM} from './geo.js';

// Neighbouring edges share one box, which keeps the index small and quick to build.
const EDGES_PER_RUN = 16;

const splitIntoRuns = (polygons) => {
    const runs = [];

    polygons.forEach((rings, polygon) => {
        for (const ring of rings) {
            for (let first = 0; first < ring.length - 1; first += EDGES_PER_RUN) {
                runs.push({polygon, ring, first, last: Math.min(first + EDGES_PER_RUN, ring.length - 1)});
            }
        }
    });

    return runs;
};

/** How often a line due east from the place crosses the run. */
const countCrossings = ({ring, first, last}, {lat, lng}) => {
    let crossings = 0;

    for (let index = first; index < last; index += 1) {
        const from = ring[index];
        const to = ring[index + 1];
        const spansLatitude = from[1] > lat !== to[1] > lat;

        if (spansLatitude && lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) {
            crossings += 1;
        }
    }

    return crossings;
};

/** Whether the run enters the circle around the place. `radius` is the circle's, in degrees of `lat` and of `lng`. */
const entersCircle = ({ring, first, last}, {lat, lng}, radius) => {
    for (let index = first; index < last; index += 1) {
        // In these units the circle has its centre at 0, 0 and a radius of 1.
        const x = (ring[index][0] - lng) / radius.lng;
        const y = (ring[index][1] - lat) / radius.lat;
        const alongX = (ring[index + 1][0] - ring[index][0]) / radius.lng;
        const alongY = (ring[index + 1][1] - ring[index][1]) / radius.lat;
        const nearestShare = Math.max(0, Math.min(1, -(x * alongX + y * alongY) / (alongX ** 2 + alongY ** 2) || 0));

        if ((x + nearestShare * alongX) ** 2 + (y + nearestShare * alongY) ** 2 <= 1) {
            return true;
        }
    }

    return false;
};

/** Indexes polygons, each a list of rings as in GeoJSON, holes included. Null if there are none. */
export const indexAreas = (polygons) => {
    const runs = splitIntoRuns(polygons);

    if (runs.length === 0) {
        return null;
    }

    const boxes = new Flatbush(runs.length);

    runs.forEach(({ring, first, last}) => boxes.add(...boundsOf(ring.slice(first, last + 1))));
    boxes.finish();

    const runsIn = (...box) => boxes.search(...box).map((index) => runs[index]);

    /** The numbers of the polygons that hold the place. */
    const polygonsAround = (place) => {
        const around = new Set();

        for (const run of runsIn(place.lng, place.lat, Infinity, place.lat)) {
            if (countCrossings(run, place) % 2 === 1 && !around.delete(run.polygon)) {
                around.add(run.polygon);
            }
        }

        return [...around];
    };

    /** Whether an edge lies within so many metres of the place: any polygon's, or that of the one with this number. */
    const hasEdgeWithin = (place, metres, polygon) => {
        const corner = offsetM(place, metres, metres);
        const radius = {lat: corner.lat - place.lat, lng: corner.lng - place.lng};
        const near = runsIn(place.lng - radius.lng, place.lat - radius.lat, corner.lng, corner.lat);

        return near.some((run) => (polygon ?? run.polygon) === run.polygon && entersCircle(run, place, radius));
    };

    return {polygonsAround, hasEdgeWithin};
};
