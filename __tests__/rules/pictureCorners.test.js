import {distanceM, offsetM} from '../../rules/geo.js';
import {slid, startingCorners, swung} from '../../rules/pictureCorners.js';

const placeOf = ([lng, lat]) => ({lat, lng});

test('two matched spots land where they belong, and the picture keeps its shape far from where it started', () => {
    const start = startingCorners({lat: 0, lng: 0}, {width: 400, height: 300});
    const first = [18.1, 60.2];
    const {lat, lng} = offsetM(placeOf(first), -300, 400);
    const moved = slid(start, start[0], first);
    const corners = swung(moved, first, moved[2], [lng, lat]).map(placeOf);

    expect(distanceM(corners[0], placeOf(first))).toBeCloseTo(0, 2);
    expect(distanceM(corners[2], {lat, lng})).toBeCloseTo(0, 2);
    expect([corners[1], corners[3]].map((corner) => Math.round(distanceM(corners[0], corner)))).toEqual([400, 300]);
});
