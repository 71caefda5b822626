import {boxGeometry} from '../../../rules/boxes.js';
import {putTogether, takeApart} from '../../../map/shapeParts.js';

const [outer, hole, island, moved] = [
    [0, 0, 4, 4],
    [1, 1, 2, 2],
    [6, 6, 7, 7],
    [2, 2, 3, 3],
].map(boxGeometry);

const shapeWith = (gap) => ({
    type: 'GeometryCollection',
    geometries: [
        {type: 'MultiPolygon', coordinates: [[...outer.coordinates, ...gap.coordinates], island.coordinates]},
        {type: 'MultiPoint', coordinates: [[9, 9]]},
    ],
});

test('a hole is edited as a ring of its own, and goes back into its area', () => {
    const parts = takeApart(shapeWith(hole));

    expect(parts).toEqual([outer, hole, island, {type: 'Point', coordinates: [9, 9]}]);
    expect(putTogether(shapeWith(hole), parts.with(1, moved))).toEqual(shapeWith(moved));
});

test('heights and surplus decimals, which the drawing library refuses, are kept from it', () => {
    expect(takeApart({type: 'Point', coordinates: [1.123456789012, 2, 1850]})).toEqual([{type: 'Point', coordinates: [1.1234568, 2]}]);
});

test('reshaping keeps heights and untouched corners as they were, and a new corner takes the nearest height', () => {
    const [start, middle, end] = [
        [1.123456789012, 2, 1850],
        [2, 2, 1900],
        [3, 2, 1950],
    ];
    const other = [
        [8, 8, 10],
        [9, 9, 20],
    ];
    const tracks = {type: 'MultiLineString', coordinates: [[start, middle, end], other]};
    const edited = {
        type: 'LineString',
        coordinates: [
            [1.1234568, 2],
            [1.9, 2.1],
            [2, 2],
            [3.1, 2],
        ],
    };

    expect(putTogether(tracks, takeApart(tracks).with(0, edited)).coordinates).toEqual([[start, [1.9, 2.1, 1900], middle, [3.1, 2, 1950]], other]);
});
