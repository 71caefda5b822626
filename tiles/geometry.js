// A path is a flat list of coordinates, [x0, y0, x1, y1, …], which takes a fraction of the memory of pairs. A ring is a path that ends where it began.
import {covers} from './boxes.js';

export const boxOf = (path) => {
    const box = [Infinity, Infinity, -Infinity, -Infinity];

    for (let i = 0; i < path.length; i += 2) {
        box[0] = Math.min(box[0], path[i]);
        box[1] = Math.min(box[1], path[i + 1]);
        box[2] = Math.max(box[2], path[i]);
        box[3] = Math.max(box[3], path[i + 1]);
    }

    return box;
};

export const ringOf = ([left, bottom, right, top]) => [left, bottom, right, bottom, right, top, left, top, left, bottom];

export const isRing = (path) => path.length > 2 && path[0] === path.at(-2) && path[1] === path.at(-1);

export const toPairs = (path) => {
    const pairs = new Array(path.length / 2);

    for (let i = 0; i < pairs.length; i++) {
        pairs[i] = [path[2 * i], path[2 * i + 1]];
    }

    return pairs;
};

/** Positive when the ring runs anticlockwise, with y pointing up. */
export const signedArea = (ring) => {
    let sum = 0;

    for (let i = 2; i < ring.length; i += 2) {
        sum += (ring[i - 2] - ring[0]) * (ring[i + 1] - ring[1]) - (ring[i] - ring[0]) * (ring[i - 1] - ring[1]);
    }

    return sum / 2;
};

const crossingsAt = (ring, y) => {
    const crossings = [];

    for (let i = 2; i < ring.length; i += 2) {
        if (ring[i - 1] > y !== ring[i + 1] > y) {
            crossings.push(ring[i - 2] + ((y - ring[i - 1]) / (ring[i + 1] - ring[i - 1])) * (ring[i] - ring[i - 2]));
        }
    }

    return crossings;
};

export const ringContains = (ring, [x, y]) => crossingsAt(ring, y).filter((crossing) => crossing < x).length % 2 === 1;

/** A point inside a polygon, `[shell, ...holes]`, which its centroid need not be: the middle of its widest stretch on one of three lines across it. */
export const pointInside = (polygon) => {
    const [, bottom, , top] = boxOf(polygon[0]);
    let best = {width: 0, point: polygon[0].slice(0, 2)};

    for (const [share, weight] of [
        [0.5, 2],
        [0.2, 1],
        [0.8, 1],
    ]) {
        const y = bottom + (top - bottom) * share;
        const crossings = polygon.flatMap((ring) => crossingsAt(ring, y)).sort((a, b) => a - b);

        for (let i = 1; i < crossings.length; i += 2) {
            const width = (crossings[i] - crossings[i - 1]) * weight;

            if (width > best.width) {
                best = {width, point: [(crossings[i] + crossings[i - 1]) / 2, y]};
            }
        }
    }

    return best.point;
};

/** The stretches of a path on the inner side of one of a box's four edges. */
const keepInside = (path, box, edge) => {
    const axis = edge % 2;
    const limit = box[edge];
    const inward = edge < 2 ? 1 : -1;
    const stretches = [];
    let stretch = null;

    const addCrossing = (i) => {
        const other = path[i - 1 - axis] + ((limit - path[i - 2 + axis]) / (path[i + axis] - path[i - 2 + axis])) * (path[i + 1 - axis] - path[i - 1 - axis]);

        stretch.push(axis === 0 ? limit : other, axis === 0 ? other : limit);
    };

    for (let i = 0; i < path.length; i += 2) {
        const isInside = (path[i + axis] - limit) * inward >= 0;

        if (isInside && !stretch) {
            stretch = [];
            stretches.push(stretch);
            if (i > 0 && path[i + axis] !== limit) {
                addCrossing(i);
            }
        } else if (!isInside && stretch) {
            if (path[i - 2 + axis] !== limit) {
                addCrossing(i);
            }
            stretch = null;
        }
        stretch?.push(path[i], path[i + 1]);
    }

    return stretches;
};

const EDGES = [0, 1, 2, 3];

export const clipLine = (path, box) =>
    (covers(box, boxOf(path)) ? [path] : EDGES.reduce((lines, edge) => lines.flatMap((line) => keepInside(line, box, edge)), [path])).filter(
        (line) => line.length >= 4,
    );

/** The part of a ring within a box, running the same way round, or null. */
export const clipRing = (ring, box) => {
    const clipped = covers(box, boxOf(ring))
        ? ring
        : EDGES.reduce((rest, edge) => {
              const path = [].concat(...keepInside(rest, box, edge));

              return isRing(path) ? path : path.concat(path.slice(0, 2));
          }, ring);

    return signedArea(clipped) === 0 ? null : clipped;
};
