import {sidesOf} from '../../rules/boxes.js';
import {eventArea, includesRegion, regionBox} from '../../src/components/Regions/regionPlan.js';

const featureAt = (layer, lng, lat) => ({geometry: {type: 'Point', coordinates: [lng, lat]}, properties: {layer}});
const metres = (length) => expect.closeTo(length, -1);

test('the event area holds the field, headquarters and objectives with 500 m around them, and far-off terrain only when there is nothing else', () => {
    const road = featureAt('terrain', 20, 60);
    const missions = [{objectives: [{lat: 47.01, lng: 9}]}];

    // At 47° north, 500 m are 0.0045° of latitude and 0.0066° of longitude.
    expect(eventArea([featureAt('hq', 9, 47), road], missions)).toEqual([8.9934, 46.9955, 9.0066, 47.0145].map((degrees) => expect.closeTo(degrees, 4)));
    expect(eventArea([road], [])).toEqual([19.991007, 59.995503, 20.008993, 60.004497]);
    expect(eventArea([], [{objectives: []}])).toBeNull();
});

test('a drawn box stays on the map, and has an area after two taps on one spot', () => {
    expect(regionBox([9, 47, 9.1, 47.1])).toEqual([9, 47, 9.1, 47.1]);
    expect(regionBox([-200, -89, 200, 80])).toEqual([-180, -85.05, 180, 80]);
    expect(sidesOf(regionBox([9, 47, 9, 47]))).toEqual([metres(200), metres(200)]);
});

test('a region includes another only with its whole box and all its zooms', () => {
    const region = {bbox: [9, 47, 10, 48], minZoom: 8, maxZoom: 15};

    expect(includesRegion(region, {...region, bbox: [9.1, 47, 10, 47.5]})).toBe(true);
    expect(includesRegion(region, {...region, bbox: [8.9, 47, 10, 48]})).toBe(false);
    expect(includesRegion(region, {...region, maxZoom: 17})).toBe(false);
});
