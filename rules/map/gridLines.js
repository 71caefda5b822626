import {gridReferenceOf, mgrs} from '../coordinates.js';

const SMALLEST_CELL_PX = 52;
const SQUARE_DIGITS = 5;
const HALVINGS = 14;

/** How many digits the grid's numbers have at this scale: 3 for 100 m, 2 for 1 km, 1 for 10 km. Null when zoomed out too far for a grid. */
export const gridDigitsAt = (metresPerPixel) => [3, 2, 1].find((digits) => 10 ** (SQUARE_DIGITS - digits) / metresPerPixel >= SMALLEST_CELL_PX) ?? null;

const zoneOf = ([lng, lat]) => parseInt(gridReferenceOf({lat, lng}, 1)?.square, 10);

const pad = (metres) => String(metres).padStart(SQUARE_DIGITS, '0');

/** The part of a line that lies in a zone. The grids of two zones meet at an angle, and each ends at their border. */
const clipToZone = (line, zone) => {
    const inside = line.filter((end) => zoneOf(end) === zone);

    if (inside.length !== 1) {
        return inside.length === 2 ? line : null;
    }

    let [near, far] = [inside[0], line.find((end) => end !== inside[0])];

    for (let step = 0; step < HALVINGS; step++) {
        const middle = near.map((value, axis) => (value + far[axis]) / 2);

        [near, far] = zoneOf(middle) === zone ? [middle, far] : [near, middle];
    }

    return [inside[0], near];
};

const edgesOf = ({square, easting, northing}) => {
    const size = 10 ** (SQUARE_DIGITS - easting.length);
    const [east, north] = [easting * size, northing * size];
    // The far corners are taken from the last metre inside the cell, since the next cell may lie in another square.
    const metre = (x, y) => mgrs.inverse(square + pad(x) + pad(y));
    const [origin, top, side] = [metre(east, north), metre(east, north + size - 1), metre(east + size - 1, north)];

    return [
        {axis: 'easting', label: easting, line: [origin.slice(0, 2), [top[0], top[3]]]},
        {axis: 'northing', label: northing, line: [origin.slice(0, 2), [side[2], side[1]]]},
    ]
        .map((edge) => ({...edge, line: clipToZone(edge.line, parseInt(square, 10))}))
        .filter(({line}) => line);
};

/** The west and south edge of every MGRS cell in a box, as `{axis, label, line}`. */
export const gridEdges = ([west, south, east, north], digits) => {
    const latStep = 10 ** (SQUARE_DIGITS - digits) / 111000 / 2;
    const lngStep = latStep / Math.cos((Math.min(84, Math.abs(south + north) / 2) * Math.PI) / 180);
    const cells = new Map();

    for (let lat = south; lat < north + latStep; lat += latStep) {
        for (let lng = west; lng < east + lngStep; lng += lngStep) {
            const cell = gridReferenceOf({lat, lng}, digits);

            if (cell) {
                cells.set(Object.values(cell).join(), cell);
            }
        }
    }

    return [...cells.values()].flatMap(edgesOf);
};
