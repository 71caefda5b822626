import {formatGridReference} from '../../../rules/coordinates.js';
import {gridDigitsAt, gridEdges} from '../../../rules/map/gridLines.js';
import {writeLine} from '../text.js';
import {PALETTE, strokePaths} from './drawing.js';

// Paper takes a finer grid than a screen: 100 m up to a scale of 1:15,000.
const FINENESS = 0.35;

const LABEL = {size: 7, color: PALETTE.grid};

/** The MGRS grid of a view, or null where there is none: `edges` on the page, the `squares` that it lies in, and a cell's `metres`. */
export const gridOf = (view) => {
    const digits = gridDigitsAt(view.metresPerPoint * FINENESS);
    const [west, south, east, north] = view.box;
    const corners = [west, east].flatMap((lng) => [south, north].map((lat) => formatGridReference({lat, lng}, 1)));

    if (!digits || corners.includes(null)) {
        return null;
    }

    return {
        edges: gridEdges(view.box, digits).map((edge) => ({...edge, line: edge.line.map(view.pointOf)})),
        squares: [...new Set(corners.map((reference) => reference.split(' ').slice(0, 2).join(' ')))].join(' / '),
        metres: 10 ** (5 - digits),
    };
};

export const drawGridLines = (doc, {edges}) => {
    const lines = edges.map(({line}) => line);

    doc.save().strokeOpacity(0.55);
    strokePaths(doc, lines, [{stroke: PALETTE.grid, width: 0.6}]);
    doc.restore();
};

/** The other coordinate of the point where a line crosses `value` on an axis (0 for x, 1 for y), or NaN. */
const crossing = ([from, to], axis, value) => {
    const share = (value - from[axis]) / (to[axis] - from[axis]);

    return share >= 0 && share <= 1 ? from[1 - axis] + share * (to[1 - axis] - from[1 - axis]) : NaN;
};

/** Writes each line's number where it meets the frame: eastings above, and northings to the left. */
export const drawGridNumbers = (doc, {edges}, {x, y, width, height}) => {
    for (const {axis, label, line} of edges) {
        const [atTop, atLeft] = [crossing(line, 1, y), crossing(line, 0, x)];

        if (axis === 'easting' && atTop >= x && atTop <= x + width) {
            writeLine(doc, label, {...LABEL, x: atTop - 10, y: y - 10, width: 20, align: 'center'});
        }
        if (axis === 'northing' && atLeft >= y && atLeft <= y + height) {
            writeLine(doc, label, {...LABEL, x: x - 22, y: atLeft - 4, width: 20, align: 'right'});
        }
    }
};
