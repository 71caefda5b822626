import {covers} from '../boxes.js';
import {boxOf, isRing, pointInside, ringContains, signedArea, toPairs} from '../geometry.js';

const startOf = (path) => `${path[0]} ${path[1]}`;
const endOf = (path) => `${path.at(-2)} ${path.at(-1)}`;
const reversed = (path) => toPairs(path).reverse().flat();

/** Joins paths that meet end to end, turning them round if `mayReverse`. What cannot be closed comes back open. */
export const joinPaths = (paths, {mayReverse}) => {
    const unused = new Set(paths.filter((path) => !isRing(path)));
    const joined = paths.filter(isRing);
    const touching = new Map();

    for (const path of unused) {
        for (const point of [startOf(path), endOf(path)]) {
            touching.set(point, [...(touching.get(point) ?? []), path]);
        }
    }

    /** Follows on from the chain's end, or back from its start, in which case the chain is given and returned reversed. */
    const extend = (chain, nearEnd) => {
        while (!isRing(chain)) {
            const point = endOf(chain);
            const next = touching.get(point).find((path) => unused.has(path) && (mayReverse || nearEnd(path) === point));

            if (!next) {
                break;
            }
            unused.delete(next);
            (startOf(next) === point ? next : reversed(next)).slice(2).forEach((value) => chain.push(value));
        }

        return chain;
    };

    for (const path of unused) {
        unused.delete(path);

        const chain = extend([...path], startOf);

        joined.push(isRing(chain) ? chain : reversed(extend(reversed(chain), endOf)));
    }

    return joined;
};

/** Sorts rings into polygons, `[shell, ...holes]`, by which lies in which. Roles in OpenStreetMap are too often missing or wrong. */
export const nestRings = (rings) => {
    const placed = [];
    const polygons = [];
    const bySize = rings.map((ring) => ({ring, box: boxOf(ring), area: Math.abs(signedArea(ring))})).sort((a, b) => b.area - a.area);

    for (const entry of bySize) {
        const point = pointInside([entry.ring]);
        const parent = placed.findLast(({box, ring}) => covers(box, [...point, ...point]) && ringContains(ring, point));

        if (parent?.polygon) {
            parent.polygon.push(entry.ring);
            parent.area -= entry.area;
        } else {
            entry.polygon = [entry.ring];
            entry.shellArea = entry.area;
            polygons.push(entry);
        }
        placed.push(entry);
    }

    // After clipping, a box that lies wholly in a clearing has a hole as large as its shell.
    return polygons.filter(({area, shellArea}) => area > shellArea * 1e-9).map(({polygon}) => polygon);
};
