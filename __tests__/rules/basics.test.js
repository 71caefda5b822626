import {contrast, inkOn, MARKER_COLORS, suggestColor, whoConfuses} from '../../rules/color.js';
import {bearing, boundsOf, distanceM, offsetM, positionsOf} from '../../rules/geo.js';
import {NewEvent} from '../../rules/schemas/events.js';
import {NewMission} from '../../rules/schemas/missions.js';
import {DEFAULT_ORGA_COLOR} from '../../rules/terms.js';
import {parse, validate} from '../../rules/validation.js';

describe('distance', () => {
    test('a degree of a great circle is 111.2 km, also across the date line', () => {
        expect(distanceM({lat: 50, lng: 8}, {lat: 51, lng: 8})).toBeCloseTo(111195, 0);
        expect(distanceM({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5})).toBeCloseTo(111195, 0);
    });

    test('an offset has the length and direction asked for', () => {
        const start = {lat: 60, lng: 10};

        expect(distanceM(start, offsetM(start, 300, 400))).toBeCloseTo(500, 1);
        expect(bearing(start, offsetM(start, -100, 0))).toBeCloseTo(270, 1);
    });

    test('bounds hold every position of a geometry', () => {
        const geometry = JSON.parse('{"type": "MultiLineString", "coordinates": [[[1, 5], [3, 2]], [[-4, 9], [0, 0]]]}');

        expect(boundsOf(positionsOf(geometry))).toEqual([-4, 0, 3, 9]);
        expect(boundsOf([])).toBeNull();
    });
});

describe('colours', () => {
    test('contrast is what WCAG gives', () => {
        expect(contrast('#000000', '#ffffff')).toBeCloseTo(21, 2);
        expect(contrast('#ffffff', '#777777')).toBeCloseTo(4.48, 2);
        expect(contrast('#0000ff', '#ffffff')).toBeCloseTo(8.59, 2);
    });

    test('text on any marker colour has a contrast of 4.5', () => {
        expect(Object.values(MARKER_COLORS).filter((color) => contrast(color, inkOn(color)) < 4.5)).toEqual([]);
    });

    test('tells who would confuse two colours', () => {
        expect(whoConfuses('#d32f2f', '#e53935')).toBe('everyone');
        expect(whoConfuses('#d32f2f', '#4b8b2b')).toBe('colorBlind');
        expect(whoConfuses('#d32f2f', '#1e63d6')).toBeNull();
    });

    test('suggests six factions colours that no one confuses', () => {
        const taken = [DEFAULT_ORGA_COLOR];

        while (taken.length < 7) {
            const next = suggestColor(taken);

            expect(taken.filter((color) => whoConfuses(color, next))).toEqual([]);
            taken.push(next);
        }
    });
});

describe('validation', () => {
    const event = {name: 'Skirmish', gameType: 'airsoft', startsAt: '2027-05-01T09:00:00+02:00', endsAt: '2027-05-01T15:00:00Z'};

    test('gives a form one wording per field, in its language', () => {
        const typed = {number: 1.5, title: ' ', points: 10001, objectives: [{label: 'Mast', lat: 91, lng: 0}]};

        expect(validate(NewMission, typed, 'de').errors).toEqual({
            number: 'muss eine ganze Zahl sein',
            title: 'wird benötigt',
            factionId: 'wird benötigt',
            points: 'darf höchstens 10000 sein',
            'objectives.0.lat': 'darf höchstens 90 sein',
        });
    });

    test('stores times in UTC and refuses a day that does not exist', () => {
        expect(parse(NewEvent, event).startsAt).toBe('2027-05-01T07:00:00.000Z');
        expect(() => parse(NewEvent, {...event, startsAt: '2027-02-30T09:00:00Z'})).toThrow(/^startsAt must be a date/);
        expect(() => parse(NewEvent, {...event, startsAt: '9999-12-31T23:00:00-05:00'})).toThrow(/^startsAt must be a date/);
        expect(() => parse(NewEvent, {...event, endsAt: '2027-05-01T07:00:00Z'})).toThrow('endsAt must be after the start.');
    });
});
