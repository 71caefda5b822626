import fc from 'fast-check';
import {formatCoordinates, formatGridReference, parseCoordinates} from '../../rules/coordinates.js';
import {distanceM} from '../../rules/geo.js';

const SEEDED = {seed: 1405, numRuns: 2000};

const degrees = (min, max) => fc.integer({min: min * 1e6, max: max * 1e6}).map((millionths) => millionths / 1e6);
const anywhere = fc.record({lat: degrees(-90, 90), lng: degrees(-180, 180)});
const onTheGrid = fc.record({lat: degrees(-80, 84), lng: degrees(-180, 180)});

test.each([
    ['42.53591, 1.49126', 42.53591, 1.49126],
    ['42.53591,1.49126', 42.53591, 1.49126],
    ['  (42.53591 1.49126) ', 42.53591, 1.49126],
    ['42,53591 1,49126', 42.53591, 1.49126],
    ['42,53591, 1,49126', 42.53591, 1.49126],
    ['42,53591;1,49126', 42.53591, 1.49126],
    ['42,53591,1,49126', 42.53591, 1.49126],
    ['−33.9 −70.6', -33.9, -70.6],
    ['\u202a42,5° N, \u200e1,5° O\u202c', 42.5, 1.5],
    ['42°30`N 1°30`E', 42.5, 1.5],
    ['47, 9', 47, 9],
    ['42.5N 1.5W', 42.5, -1.5],
    ['42.5n1.5e', 42.5, 1.5],
    ['N42.5 E1.5', 42.5, 1.5],
    ['1.5° E, 42.5° S', -42.5, 1.5],
    ['48,5 N 11,25 O', 48.5, 11.25],
    [`42°32'09.3"N 1°29'28.5"E`, 42.535917, 1.49125],
    ['42° 32′ 09,3″ N, 1° 29′ 28,5″ W', 42.535917, -1.49125],
    ['N 42° 32.155 E 001° 29.475', 42.535917, 1.49125],
    ['42 32 09.3 1 29 28.5', 42.535917, 1.49125],
    [`-0°30' -0°15'`, -0.5, -0.25],
])('reads %s', (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5)});
});

test.each([
    ['', 'nothing'],
    ['42,5', 'half a coordinate'],
    ['42.5', 'half a coordinate'],
    [`42° 32'`, 'half a coordinate'],
    ['42 1 5', 'two possible places'],
    ['91, 10', 'beyond the pole'],
    ['10, 181', 'beyond the date line'],
    [`42°61'N 1°10'E`, 'too many minutes'],
    ['42.5N 1.5S', 'two latitudes'],
    ['-42.5S 1.5E', 'a sign and a hemisphere'],
    ['31T CH 7610 102', 'halves of unequal length'],
    ['31T CH 76101', 'an odd number of digits'],
    ['31T MH 76104 10263', 'a column of another zone'],
    ['31T CU 76104 10263', 'a row of another band'],
    ['61T CH 76104 10263', 'no such zone'],
    ['behind the barn', 'words'],
])('refuses "%s": %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
});

test('knows the grid reference of the Washington Monument', () => {
    const monument = {lat: 38.889484, lng: -77.035278};

    expect(formatGridReference(monument, 3)).toBe('18S UJ 234 064');
    expect(distanceM(parseCoordinates('18suj2348006470'), monument)).toBeLessThan(20);
});

test('has no grid reference near the poles', () => {
    expect(formatGridReference({lat: 85, lng: 10})).toBeNull();
});

test('reads back the decimal degrees that it writes, with either decimal mark', () => {
    fc.assert(
        fc.property(anywhere, (place) => {
            const text = formatCoordinates(place);

            expect(distanceM(parseCoordinates(text), place)).toBeLessThan(1);
            expect(parseCoordinates(text.replaceAll('.', ','))).toEqual(parseCoordinates(text));
        }),
        SEEDED,
    );
});

test('reads back the grid references that it writes', () => {
    fc.assert(
        fc.property(onTheGrid, (place) => {
            expect(distanceM(parseCoordinates(formatGridReference(place)), place)).toBeLessThan(2);
        }),
        SEEDED,
    );
});

test('any text gives a place on Earth or null', () => {
    const nearMiss = fc.string({unit: fc.constantFrom(...`0123456789 .,;-°'"NSEWTCH`), maxLength: 30});
    const gridLike = fc.stringMatching(/^\d{1,2}[A-Z]{3}\d{0,11}$/);

    fc.assert(
        fc.property(fc.oneof(nearMiss, gridLike, fc.string({unit: 'binary'})), (text) => {
            const place = parseCoordinates(text);

            expect(place === null || (Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180)).toBe(true);
        }),
        {...SEEDED, numRuns: 20000},
    );
});
