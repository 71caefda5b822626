import fc from 'fast-check';
import {formatCoordinates, formatGridReference} from '../../rules/coordinates.js';
import {distanceM, offsetM} from '../../rules/geo.js';
import {readPlace} from '../../rules/places/readPlace.js';

const parseCoordinates = (text, near) => readPlace(text, near).place ?? null;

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
    ['42.53825, 1.48640, 42.53754, 1.47645', 'two places'],
    ['1.48640,42.53825,1850', 'the other order, as in KML'],
    ['Lat: 42 32', 'half a coordinate'],
    ['Lon/Lat: 1.48640, 42.53825', 'the other order'],
    ['X, Y: 1.48640, 42.53825', 'the other order'],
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

describe('field fault 23: a place as people copy it', () => {
    const SHED = {lat: 42.53825, lng: 1.4864};
    const FIELD = {lat: 42.5305, lng: 1.4995};

    test.each([
        'Lat: 42.53825 Lon: 1.48640',
        'Longitude 1.48640, Latitude 42.53825',
        'lat=42.53825&lng=1.48640',
        'Breite: 42,53825° N\nLänge: 1,48640° O\nHöhe: 1890 m',
        `Lat 42°32'17.7"N Long 1°29'11.0"E Alt 1890`,
        '{"lat": 42.53825, "lng": 1.48640}',
        'Lat/Long: 42.53825, 1.48640',
        'POINT (1.48640 42.53825)',
        'https://www.openstreetmap.org/?mlat=42.53825&mlon=1.48640',
        'https://www.openstreetmap.org/?mlat=42.53825&mlon=1.48640#map=12/42.6/1.6',
        'openstreetmap.org/#map=17/42.53825/1.48640&layers=C',
        'https://www.google.com/maps/@42.53825,1.48640,17z?entry=ttu',
        'https://www.google.de/maps/place/Caseta/@42.6,1.6,12z/data=!3m1!4b1!4m6!8m2!3d42.53825!4d1.4864!16s',
        `https://www.google.com/maps/place/42%C2%B032'17.7%22N+1%C2%B029'11.0%22E/@42.6,1.6,12z`,
        'https://www.google.com/maps/search/?api=1&query=42.53825%2C1.48640',
        'HTTPS://MAPS.GOOGLE.COM/?Q=42.53825,1.48640',
        'The shed: https://maps.apple.com/?ll=42.53825,1.48640&q=Dropped%20Pin',
        'https://www.bing.com/maps?cp=42.53825~1.48640&lvl=17',
        'https://osmand.net/map?pin=42.53825,1.48640#9/42.6/1.6',
        'geo:42.53825,1.48640',
        'geo:42.53825,1.48640,1890;u=35',
        'geo:0,0?q=42.53825,1.48640(The%20shed)',
        '31T 375708 4710650',
        'UTM 31 T 0375708mE 4710650mN',
        'Zone 31N E 375708, N 4710650',
        'MGRS: 31TCH7570810650',
        '75708 10650',
        '42.53825, 1.48640.',
        '@42.53825,1.48640,17z',
        '42.53825, 1.48640 (±5 m)',
        'Shed: 42.53825, 1.48640',
        '42° 32′ 17.7″ Nord, 1° 29′ 11″ Ost',
        `42°32'17.7" North 1°29'11" East`,
        'Zone: 31T Easting: 375708 Northing: 4710650',
        '375708E 4710650N 31T',
        '<https://www.openstreetmap.org/?mlat=42.53825&amp;mlon=1.48640>',
        'See https://www.openstreetmap.org/?mlat=42.53825&mlon=1.48640.',
        'https://opentopomap.org/#marker=15/42.53825/1.48640',
        'https://mapy.com/turisticka?x=1.48640&y=42.53825&z=17',
    ])('%s', (text) => {
        expect(distanceM(parseCoordinates(text, FIELD), SHED)).toBeLessThan(3);
    });

    test.each(['757 106', '757106', 'CH 757 106', 'grid 757-106'])('"%s" lies in the event\'s square', (text) => {
        expect(distanceM(parseCoordinates(text, FIELD), SHED)).toBeLessThan(71);
    });

    test('a short reference is found from anywhere near, across the edges of squares and zones', () => {
        const step = fc.integer({min: -5000, max: 5000});

        fc.assert(
            fc.property(fc.record({lat: degrees(-70, 70), lng: degrees(-179, 179)}), step, step, (place, east, north) => {
                const figures = formatGridReference(place).slice(-11);

                const near = offsetM(place, east, north);
                const found = parseCoordinates(figures, near);

                // Beyond the edge of a zone the same figures may come again, and closer.
                expect(distanceM(found, place) < 2 || (distanceM(found, near) < distanceM(place, near) && formatGridReference(found).endsWith(figures))).toBe(
                    true,
                );
            }),
            {...SEEDED, numRuns: 500},
        );
    });

    test.each([
        ['18S 323480 4306470', {lat: 38.8894, lng: -77.0353}],
        ['56H 334900 6252290', {lat: -33.8568, lng: 151.2153}],
        ['56S 334900 6252290', {lat: -33.8568, lng: 151.2153}],
    ])('the letter of %s decides its hemisphere', (text, place) => {
        expect(distanceM(parseCoordinates(text), place)).toBeLessThan(30);
    });

    test.each([
        ['https://maps.app.goo.gl/Ab3dE', 'shortLink'],
        ['https://osm.org/go/xUbQ~~?m=', 'shortLink'],
        ['https://www.google.com/maps/place/Pal,+Andorra', 'linkWithoutPlace'],
        ['https://www.google.com/maps/dir/Pal/Ordino/@42.55,1.5,13z', 'linkWithoutPlace'],
        ['https://yandex.com/maps/?ll=1.48640,42.53825', 'linkWithoutPlace'],
        ['geo:0,0?q=Pal+Andorra', 'linkWithoutPlace'],
        ['757 106', 'unknownSquare'],
        ['31U 375708 4710650', 'notAPlace'],
        ['Lat: 42.53825', 'notAPlace'],
    ])('%s is refused as %s', (text, code) => {
        expect(readPlace(text).fault).toBe(code);
    });
});
