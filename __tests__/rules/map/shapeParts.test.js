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

test('heights and surplus decimals, which the drawing library refuses, are dropped', () => {
    expect(takeApart({type: 'Point', coordinates: [1.123456789012, 2, 1850]})).toEqual([{type: 'Point', coordinates: [1.1234568, 2]}]);
});
