import {formatGridReference} from '../rules/coordinates.js';
import {distanceM} from '../rules/geo.js';
import {element} from './furniture.js';
import {collection, feature, viewOf} from './geojson.js';
import {gridDigitsAt, gridEdges} from '../rules/map/gridLines.js';

const LABEL_INSET_PX = {x: 16, y: 10};

const widen = ([west, south, east, north]) => {
    const [across, up] = [(east - west) / 2, (north - south) / 2];

    return [west - across, south - up, east + across, north + up];
};

const contains = (outer, inner) => outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

/** Where a line meets the top or the left margin, whichever it crosses more squarely, or null. */
const marginCrossing = (from, to) => {
    const axis = Math.abs(to.y - from.y) > Math.abs(to.x - from.x) ? 'y' : 'x';
    const share = (LABEL_INSET_PX[axis] - from[axis]) / (to[axis] - from[axis]);

    return share >= 0 && share < 1 ? {x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y)} : null;
};

/** The MGRS grid: its lines, their numbers in the margins as on a paper map, and the reference of the middle. */
export const createGrid = (map, foot) => {
    const sheet = element('div', 'grid', map.getContainer());
    const numbers = element('div', '', sheet);
    const readout = element('div', 'plate reference', foot);
    let drawn = null;
    let shown = false;

    foot.prepend(readout);
    element('div', 'crosshair', sheet);

    const drawLines = (view, digits) => {
        const box = widen(view);

        drawn = {box, digits, edges: digits ? gridEdges(box, digits) : []};
        map.getSource('grid').setData(
            collection(drawn.edges.map(({axis, label, line}) => feature({type: 'LineString', coordinates: line}, {axis, label, major: label.endsWith('0')}))),
        );
    };

    const drawNumbers = () => {
        const {clientWidth} = map.getContainer();
        const lowest = foot.offsetTop - LABEL_INSET_PX.y;

        numbers.replaceChildren();

        for (const {label, line} of drawn.edges) {
            const place = marginCrossing(map.project(line[0]), map.project(line[1]));

            if (place && place.x >= LABEL_INSET_PX.x - 1 && place.x < clientWidth && place.y >= LABEL_INSET_PX.y - 1 && place.y < lowest) {
                const number = element('span', 'plate number', numbers);

                number.textContent = label;
                Object.assign(number.style, {left: `${place.x}px`, top: `${place.y}px`});
            }
        }
    };

    const refresh = () => {
        const view = viewOf(map);
        const digits = shown ? gridDigitsAt(distanceM(map.unproject([0, 0]), map.unproject([1, 0]))) : null;

        if (drawn?.digits !== digits || (digits && !contains(drawn.box, view))) {
            drawLines(view, digits);
        }

        drawNumbers();
        readout.textContent = formatGridReference(map.getCenter().wrap(), 4);
    };

    map.on('move', () => shown && refresh());

    return {
        show: (on) => {
            sheet.hidden = !on;
            readout.hidden = !on;

            if (on !== shown) {
                shown = on;
                refresh();
            }
        },
    };
};
