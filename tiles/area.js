import {overlaps} from '../rules/boxes.js';
import {covers, formatBox, intersection, MAX_LATITUDE} from './boxes.js';
import {countTiles, growToWholeTiles} from './grid.js';
import {MapError} from './mapError.js';
import {MAX_ZOOM} from './schema.js';

const MAX_TILES = 40000;
const WORLD = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];
const ORDER = 'The order is west,south,east,north, longitude first, such as 1.4751,42.5305,1.4995,42.5485.';

const checkSize = (bbox) => {
    if (countTiles(bbox, MAX_ZOOM) > MAX_TILES) {
        throw new MapError(
            `The area ${formatBox(bbox)} is larger than one map can be, which is about 150 × 150 km. Choose the part that you need with --bbox.`,
            {kind: 'tooDetailed'},
        );
    }
};

export const parseBbox = (text) => {
    const bbox = text.split(',').map((part) => (/^\s*[-+]?\d+(\.\d+)?\s*$/.test(part) ? Number(part) : NaN));
    const [west, south, east, north] = bbox;

    const fault = [
        [bbox.length !== 4 || bbox.some(Number.isNaN), 'is not four numbers with decimal points'],
        [!covers(WORLD, bbox) || !covers(WORLD, [east, north, west, south]), 'lies beyond ±180° longitude or ±85° latitude'],
        [west > east, 'has west and east swapped, or crosses the 180th meridian, which needs one map for each side'],
        [south > north, 'has south and north swapped'],
        [west === east || south === north, 'has no area'],
    ].find(([applies]) => applies);

    if (fault) {
        throw new MapError(`The box ${text} ${fault[1]}. ${ORDER}`);
    }

    return bbox;
};

/** Refuses a box that misses what an extract covers, and says so if swapping its axes would help. */
export const checkInside = (bbox, covered) => {
    if (!overlaps(bbox, covered)) {
        const swapped = [bbox[1], bbox[0], bbox[3], bbox[2]];
        const hint = overlaps(swapped, covered) ? `Latitude and longitude look swapped: try --bbox ${formatBox(swapped)}` : ORDER;

        throw new MapError(`The box ${formatBox(bbox)} lies outside the extract, which covers ${formatBox(covered)}. ${hint}`, {
            kind: 'outside',
            details: {covered: formatBox(covered)},
        });
    }
};

/** The map's `bbox`, and the `drawn` box around it, which fills the deepest tiles as far as the extract goes. */
export const chooseArea = (wanted, covered, {warn}) => {
    const limit = intersection(covered ?? WORLD, WORLD);

    checkInside(wanted, limit);

    const bbox = intersection(wanted, limit);

    checkSize(bbox);
    if (!covers(limit, wanted)) {
        warn(`The box reaches beyond the extract, so the map covers only ${formatBox(bbox)}.`, 'partlyCovered');
    }

    return {bbox, drawn: intersection(growToWholeTiles(bbox, MAX_ZOOM), limit)};
};
