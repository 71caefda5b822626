// Answers "is this place inside?" and "is an edge near?" without walking every edge.
// One area may have 200,000 points, and the server asks for every fix of a crowd.
// An index is typed arrays only, so that a worker thread can build a large one and hand it over.

import Flatbush from 'flatbush';
import {boundsOf, offsetM} from './geo.js';

// Neighbouring edges form a run and share one box, which keeps the index small and quick to build.
const EDGES_PER_RUN = 16;

/** Indexes polygons, each a list of rings as in GeoJSON, holes included. Null if there are none. */
export const indexAreas = (polygons) => {
    const runs = [];
    const lngs = [];
    const lats = [];

    polygons.forEach((rings, polygon) => {
        for (const ring of rings) {
            for (let start = 0; start < ring.length - 1; start += EDGES_PER_RUN) {
                const points = ring.slice(start, start + EDGES_PER_RUN + 1);

                runs.push({polygon, firstPoint: lngs.length, box: boundsOf(points)});
                lngs.push(...points.map(([lng]) => lng));
                lats.push(...points.map(([, lat]) => lat));
            }
        }
    });

    if (runs.length === 0) {
        return null;
    }

    const boxes = new Flatbush(runs.length);

    runs.forEach(({box}) => boxes.add(...box));
    boxes.finish();

    return {
        boxData: boxes.data,
        lngs: Float64Array.from(lngs),
        lats: Float64Array.from(lats),
        polygonOfRun: Uint32Array.from(runs, ({polygon}) => polygon),
        // One more than there are runs, so that each run ends where the next begins.
        runStarts: Uint32Array.from([...runs.map(({firstPoint}) => firstPoint), lngs.length]),
    };
};

/** How often a line due east from the place crosses the run. */
const countCrossings = ({lngs, lats, runStarts}, run, {lat, lng}) => {
    let crossings = 0;

    for (let from = runStarts[run], to = from + 1; to < runStarts[run + 1]; from += 1, to += 1) {
        const share = (lat - lats[from]) / (lats[to] - lats[from]);
        const spansLatitude = lats[from] > lat !== lats[to] > lat;

        if (spansLatitude && lng < lngs[from] + share * (lngs[to] - lngs[from])) {
            crossings += 1;
        }
    }

    return crossings;
};

/** Whether the run enters the circle around the place. `radius` is the circle's, in degrees of `lat` and of `lng`. */
const entersCircle = ({lngs, lats, runStarts}, run, {lat, lng}, radius) => {
    for (let from = runStarts[run], to = from + 1; to < runStarts[run + 1]; from += 1, to += 1) {
        // In these units the circle has its centre at 0, 0 and a radius of 1.
        const x = (lngs[from] - lng) / radius.lng;
        const y = (lats[from] - lat) / radius.lat;
        const alongX = (lngs[to] - lngs[from]) / radius.lng;
        const alongY = (lats[to] - lats[from]) / radius.lat;
        const nearestShare = Math.max(0, Math.min(1, -(x * alongX + y * alongY) / (alongX ** 2 + alongY ** 2) || 0));

        if ((x + nearestShare * alongX) ** 2 + (y + nearestShare * alongY) ** 2 <= 1) {
            return true;
        }
    }

    return false;
};

/** The questions that an index answers. */
export const queryAreas = (index) => {
    const boxes = Flatbush.from(index.boxData);

    /** The numbers of the polygons that hold the place. */
    const polygonsAround = (place) => {
        const around = new Set();

        for (const run of boxes.search(place.lng, place.lat, Infinity, place.lat)) {
            const polygon = index.polygonOfRun[run];

            // Each crossing leads in or out.
            if (countCrossings(index, run, place) % 2 === 1 && !around.delete(polygon)) {
                around.add(polygon);
            }
        }

        return [...around];
    };

    /** Whether an edge lies within so many metres of the place: any polygon's, or that of the one with this number. */
    const hasEdgeWithin = (place, metres, polygon) => {
        const corner = offsetM(place, metres, metres);
        const radius = {lat: corner.lat - place.lat, lng: corner.lng - place.lng};
        const near = boxes.search(place.lng - radius.lng, place.lat - radius.lat, corner.lng, corner.lat);
        const counts = (run) => polygon === undefined || polygon === index.polygonOfRun[run];

        return near.some((run) => counts(run) && entersCircle(index, run, place, radius));
    };

    return {polygonsAround, hasEdgeWithin};
};
