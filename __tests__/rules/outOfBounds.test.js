import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import {indexAreas, queryAreas} from '../../rules/areaIndex.js';
import {offsetM} from '../../rules/geo.js';
import {createBoundsCheck, followBreach} from '../../rules/outOfBounds.js';

const MIDDLE = {lat: 60, lng: 10};

const ringOf = (radii, east = 0) => {
    const points = radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length;
        const {lat, lng} = offsetM(MIDDLE, east + radius * Math.cos(angle), radius * Math.sin(angle));

        return [lng, lat];
    });

    return [...points, points[0]];
};

const circle = (radius, east, points = 360) => ringOf(Array(points).fill(radius), east);
const area = (properties, ...rings) => ({properties: {layer: 'terrain', ...properties}, geometry: {type: 'Polygon', coordinates: rings}});
const fixAt = (east, accuracyM = 10) => ({...offsetM(MIDDLE, east, 0), accuracyM});

const reasonAt = createBoundsCheck([
    area({layer: 'field'}, circle(1000, 0, 100000), circle(100, -500)),
    area({layer: 'field', pictureId: 'a picture of the site'}, circle(5000)),
    area({kind: 'noGo'}, circle(200, 500), circle(50, 500)),
    area({kind: 'safe'}, circle(50, 1200)),
    area({kind: 'respawn'}, circle(50, 1400)),
]);

test.each([
    ['in the field', 0, 10, null],
    ['outside by less than the accuracy', 1009, 10, null],
    ['outside by more', 1011, 10, 'outside'],
    ['outside with a vague fix', 3000, 1000000, null],
    ['outside with a perfect fix', 1001, 0, 'outside'],
    ["in the field's hole", -500, 10, 'outside'],
    ['in a no-go zone by less than the accuracy', 309, 10, null],
    ['in a no-go zone by more', 311, 10, 'noGo'],
    ["in a no-go zone's hole", 500, 10, null],
    ['in a safe zone beside the field', 1200, 10, null],
    ['at a respawn beside the field', 1400, 10, 'outside'],
])('%s', (_name, east, accuracyM, reason) => {
    expect(reasonAt(fixAt(east, accuracyM))).toBe(reason);
});

test('with no playing field nobody is outside, and a walked boundary is a playing field', () => {
    const walked = {properties: {layer: 'field'}, geometry: {type: 'LineString', coordinates: circle(100)}};

    expect(createBoundsCheck([area({layer: 'field', kind: 'safe'}, circle(50))])(fixAt(900))).toBe(null);
    expect([0, 900].map((east) => createBoundsCheck([walked])(fixAt(east)))).toEqual([null, 'outside']);
});

test('a breach is confirmed by its second fix, and ends with the first that is inside', () => {
    let breach = null;
    const steps = [1100, 1110, 0, 1100].map((east, recordedAt) => (breach = followBreach(breach, reasonAt, {...fixAt(east), recordedAt})));

    expect(steps).toMatchObject([{isConfirmed: false}, {isConfirmed: true, since: 0, reason: 'outside'}, null, {isConfirmed: false, since: 3}]);
});

test('the index agrees with Turf on jagged areas with holes', () => {
    const radii = (min, max) => fc.array(fc.integer({min, max}), {minLength: 12, maxLength: 80});
    const metres = fc.integer({min: -1000, max: 1000});

    fc.assert(
        fc.property(radii(400, 1000), radii(50, 300), metres, metres, (outer, hole, east, north) => {
            const coordinates = [ringOf(outer), ringOf(hole)];
            const place = offsetM(MIDDLE, east + 0.37, north + 0.21);

            expect(queryAreas(indexAreas([coordinates])).polygonsAround(place).length === 1).toBe(
                booleanPointInPolygon([place.lng, place.lat], {type: 'Polygon', coordinates}),
            );
        }),
        {seed: 13, numRuns: 300},
    );
});
