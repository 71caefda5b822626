import {readTrackerRequest} from '../../../server/services/trackerMessages.js';

const coords = {latitude: 1, longitude: 2, accuracy: 3};
const fix = {lat: 1, lng: 2, accuracyM: 3, recordedAt: 1000};

test.each([
    [{query: {lat: '1', lon: '2', accuracy: '3', alarm: 'sos'}}, {isSos: true, fix}],
    [{body: {alarm: 'sos'}}, {isSos: true}],
    [{body: {location: {coords, alarm: 'sos'}}}, {isSos: true, fix}],
    [{body: {location: {coords, extras: {alarm: 'sos'}}}}, {isSos: true, fix}],
    [{body: {location: {coords, alarm: 'lowBattery'}}}, {isSos: false, fix}],
])("a tracker's alarm is read from %j", (request, entry) => {
    expect(readTrackerRequest({query: {}, headers: {}, ...request}, 1000).entries).toEqual([entry]);
});
