// OpenStreetMap has no sea, only coastlines with the land on their left.
import {clipLine, isRing, ringOf, signedArea} from '../geometry.js';
import {joinPaths, nestRings} from './rings.js';

/** How far clockwise round the box a point on its edge lies, from 0 in the south-west corner to 4. NaN off the edge. */
const placeOnEdge = (x, y, [west, south, east, north]) => {
    const up = (y - south) / (north - south);
    const along = (x - west) / (east - west);

    return [
        [x === west, up],
        [y === north, 1 + along],
        [x === east, 3 - up],
        [y === south, 4 - along],
        [true, NaN],
    ].find(([isHere]) => isHere)[1];
};

const clockwise = (from, to) => (to - from + 4) % 4;

const closeAlongEdge = (shores, box) => {
    const corners = [
        [box[0], box[1]],
        [box[0], box[3]],
        [box[2], box[3]],
        [box[2], box[1]],
    ];

    return shores.map(({path, leaves}) => {
        const next = shores.reduce((best, shore) => (clockwise(leaves, shore.enters) < clockwise(leaves, best.enters) ? shore : best));
        const passed = [];

        for (let corner = Math.floor(leaves) + 1; corner - leaves < clockwise(leaves, next.enters); corner++) {
            passed.push(...corners[corner % 4]);
        }

        return [...path, ...passed, ...next.path.slice(0, 2)];
    });
};

/** The sea within a box, as polygons. Null when a coastline ends inside it, since either side could then be land. */
export const seaWithin = (coastlines, box) => {
    const paths = joinPaths(
        coastlines.flatMap((path) => clipLine(path, box)),
        {mayReverse: false},
    );
    const rings = paths.filter(isRing);
    const shores = paths
        .filter((path) => !isRing(path))
        .map((path) => ({path, enters: placeOnEdge(path[0], path[1], box), leaves: placeOnEdge(path.at(-2), path.at(-1), box)}));

    if (shores.some(({enters, leaves}) => Number.isNaN(enters + leaves))) {
        return null;
    }

    const largestArea = rings.map(signedArea).reduce((largest, area) => (Math.abs(area) > Math.abs(largest) ? area : largest), 0);
    const isOpenSea = shores.length === 0 && largestArea > 0;
    const outlines = isOpenSea ? [ringOf(box)] : joinPaths(closeAlongEdge(shores, box), {mayReverse: false});

    return outlines.every(isRing) ? nestRings([...outlines, ...rings]) : null;
};
