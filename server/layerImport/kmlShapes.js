import {MOST_POINTS_IN_A_SHAPE} from '../../rules/schemas/layers.js';
import {childNamed, childrenNamed} from './xmlRecords.js';

// More than three numbers means decimal commas, which must not pass for a longitude and a latitude.
const toPosition = (numbers) => (numbers.length > 3 ? [NaN, NaN] : numbers);

// Google Earth allows spaces beside the commas of one position, so files have them.
export const coordinatesOf = (element, spendPoints) => {
    const tuples = (childNamed(element, 'coordinates')?.text ?? '')
        .split(/(?<![\s,])\s+(?![\s,])/, MOST_POINTS_IN_A_SHAPE + 2)
        .map((tuple) => tuple.trim())
        .filter(Boolean);

    spendPoints(tuples.length);

    return tuples.map((tuple) => toPosition(tuple.split(',', 4)));
};

const ringsOf = (polygon, boundary, spendPoints) =>
    childrenNamed(polygon, boundary)
        .flatMap((element) => childrenNamed(element, 'LinearRing'))
        .map((ring) => coordinatesOf(ring, spendPoints));

const pointsOf = (positions) => positions.map((coordinates) => ({type: 'Point', coordinates}));

const lineOf = (element, spendPoints) => [{type: 'LineString', coordinates: coordinatesOf(element, spendPoints)}];

const polygonsOf = (element, spendPoints) => {
    const [outline = [], ...moreOutlines] = ringsOf(element, 'outerBoundaryIs', spendPoints);
    const polygons = [[outline, ...ringsOf(element, 'innerBoundaryIs', spendPoints)], ...moreOutlines.map((ring) => [ring])];

    return polygons.map((coordinates) => ({type: 'Polygon', coordinates}));
};

const trackOf = (element, spendPoints) => {
    const coordinates = childrenNamed(element, 'coord')
        .map(({text}) => text.trim())
        .filter(Boolean)
        .map((text) => toPosition(text.split(/\s+/, 4)));

    spendPoints(coordinates.length);

    return coordinates.length > 1 ? [{type: 'LineString', coordinates}] : pointsOf(coordinates);
};

export const shapesIn = (element, spendPoints) => element.children.flatMap((child) => SHAPES[child.tag]?.(child, spendPoints) ?? []);

const SHAPES = {
    Point: (element, spendPoints) => pointsOf(coordinatesOf(element, spendPoints)),
    LineString: lineOf,
    LinearRing: lineOf,
    Polygon: polygonsOf,
    Track: trackOf,
    MultiGeometry: shapesIn,
    MultiTrack: shapesIn,
};

export const SHAPE_PARTS = [...Object.keys(SHAPES), 'outerBoundaryIs', 'innerBoundaryIs'];
