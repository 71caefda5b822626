import fc from 'fast-check';
import {gridDigitsAt, gridEdges} from '../../../rules/map/gridLines.js';
import {gridReferenceOf} from '../../../rules/coordinates.js';
import {offsetM} from '../../../rules/geo.js';

const middleOf = ([from, to]) => ({lng: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2});

test('the squares are as fine as the scale leaves room for', () => {
    expect([0.5, 5, 50, 500].map(gridDigitsAt)).toEqual([3, 2, 1, null]);
});

test('each line is the border at which the grid reference takes its number', () => {
    const farFromZoneBorders = fc.record({lat: fc.integer({min: -70, max: 55}), zone: fc.integer({min: 0, max: 59}), east: fc.integer({min: 5, max: 55})});

    fc.assert(
        fc.property(farFromZoneBorders, ({lat, zone, east}) => {
            const lng = -180 + zone * 6 + east / 10;
            const edges = gridEdges([lng - 0.002, lat - 0.002, lng + 0.002, lat + 0.002], 3);

            expect(edges.length).toBeGreaterThan(10);

            for (const {axis, label, line} of edges) {
                const beside = (metres) => gridReferenceOf(offsetM(middleOf(line), ...(axis === 'easting' ? [metres, 0] : [0, metres])), 3)[axis];

                expect(beside(3)).toBe(label);
                expect(beside(-3)).not.toBe(label);
            }
        }),
        {seed: 31, numRuns: 100},
    );
});

test('at a zone border both grids are drawn, and neither crosses it', () => {
    const sides = gridEdges([11.97, 48, 12.03, 48.03], 2).map(({line}) => line.map(([lng]) => Math.sign(lng - 12)).join());

    expect(new Set(sides)).toEqual(new Set(['-1,-1', '1,1']));
});

test('there is no grid at the poles', () => {
    expect(gridEdges([10, 84.5, 10.1, 84.6], 2)).toEqual([]);
});
