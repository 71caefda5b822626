import fc from 'fast-check';
import {drawCrowd} from '../../../map/crowd.js';
import {createRoom} from '../../../map/room.js';
import {offsetM} from '../../../rules/geo.js';
import {STALE_COLOR} from '../../../rules/map/symbols.js';

const SCENE = {factionColors: {red: '#d32f2f', blue: '#1976d2', green: '#388e3c'}, orgaColor: '#ff9800', selectedId: 'person 0'};

const person = ({east = 0, north = 0, role = 'player', factionId = 'red', stale = false}, index) => ({
    ...offsetM({lat: 47, lng: 9}, east, north),
    ...{membershipId: `person ${index}`, callsign: `Fox ${index}`, rank: 'unit', specialRole: 'none', accuracyM: 0},
    ...{role, stale, factionId: role === 'orga' ? null : factionId},
});

const metres = fc.integer({min: 0, max: 1000});
const anyone = fc.record({
    east: metres,
    north: metres,
    role: fc.constantFrom('player', 'player', 'player', 'general', 'orga'),
    factionId: fc.constantFrom('red', 'blue', 'green'),
});

const roomAt = (zoom) => createRoom(([lng, lat]) => ({x: lng * 2 ** zoom * 1.42, y: -lat * 2 ** zoom * 2.09}));

const draw = (people, zoom, room = roomAt(zoom)) => drawCrowd(people, SCENE, zoom, room).map(({properties}) => properties);

test('at every zoom each person is counted once, for their own side, and leaders and the selected stand alone', () => {
    fc.assert(
        fc.property(fc.array(anyone, {maxLength: 400, size: 'max'}), fc.integer({min: 0, max: 17}), (looks, zoom) => {
            const people = looks.map(person);
            const markers = draw(people, zoom);
            const alone = new Set(markers.map(({id}) => id));
            const gathered = people.filter(({membershipId}) => !alone.has(membershipId));

            expect(gathered.filter(({role, membershipId}) => role !== 'player' || membershipId === SCENE.selectedId)).toEqual([]);

            for (const side of Object.keys(SCENE.factionColors)) {
                const counted = markers.filter(({factionId}) => factionId === side).reduce((sum, {count}) => sum + Number(count), 0);

                expect(counted).toBe(gathered.filter(({factionId}) => factionId === side).length);
            }
        }),
        {seed: 5, numRuns: 100},
    );
});

test('sides at one spot get plates that do not cover each other, and a side that is all stale a grey one', () => {
    const looks = [{}, {}, {stale: true}, {factionId: 'blue', stale: true}, {factionId: 'blue', stale: true}, {factionId: 'green'}];
    const plates = draw(
        looks.map((look, index) => person(look, index + 1)),
        13,
    );

    expect(plates.map(({factionId, count, icon}) => [factionId, count, JSON.parse(icon)[1]])).toEqual([
        ['blue', '2', STALE_COLOR],
        ['green', '1', '#388e3c'],
        ['red', '3', '#d32f2f'],
    ]);
    expect(new Set(plates.map(({shiftX, shiftY}) => `${shiftX} ${shiftY}`)).size).toBe(3);
});

test('a cluster steps out from under an objective', () => {
    const squad = [1, 2, 3, 4].map((index) => person({}, index));
    const room = roomAt(14);

    room.take([9, 47], [-28, -30, 28, 0]);

    expect(draw(squad, 14)).toMatchObject([{count: '4', shiftX: 0, shiftY: 0}]);
    expect(draw(squad, 14, room)).toMatchObject([{count: '4', shiftX: 0, shiftY: 12}]);
});
