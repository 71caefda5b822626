import {randomUUID} from 'node:crypto';
import {Dimensions} from 'react-native';
import {act, within} from '@testing-library/react-native';
import {boxAround, boxGeometry} from '../../rules/boxes.js';
import {offsetM} from '../../rules/geo.js';
import {MapFrame} from '../../src/device/MapFrame.js';
import {appear} from '../support/live.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {enter, gone, press} from '../support/touch.js';

// Each WebView that was mounted, with what the app posted to it.
const mockMaps = [];

jest.mock('@dr.pogodin/react-native-fs', () => ({MainBundlePath: '/Field Control.app'}));
jest.mock('react-native-webview', () => ({
    WebView: ({ref, onMessage}) => {
        const {useImperativeHandle, useState} = require('react');
        const [map] = useState(() => mockMaps[mockMaps.push({renders: 0, messages: []}) - 1]);

        Object.assign(map, {onMessage, renders: map.renders + 1});
        useImperativeHandle(ref, () => ({postMessage: (text) => map.messages.push(JSON.parse(text))}));

        return null;
    },
}));

const LANDSCAPE = {width: 1024, height: 768};
const PORTRAIT = {width: 768, height: 1024};
const OUTSIDE = offsetM(FIELD, 900, 0);

let server;
let game;
let phone;

const turnTo = (size) => act(() => Dimensions.set({window: {...size, scale: 2, fontScale: 1}}));
const fromMap = (type, data) =>
    act(() => {
        mockMaps[0].onMessage({nativeEvent: {data: JSON.stringify({type, data})}});
    });
const toMap = (wanted) => mockMaps[0].messages.filter(({type}) => type === wanted).map(({data}) => data);
const chosenOnMap = () =>
    toMap('scene')
        .findLast(({objectives}) => objectives)
        ?.objectives.filter(({chosen}) => chosen);
const attention = () => within(phone.screen.getByLabelText('Needs attention'));
const expectGroups = (groups) =>
    eventually(() =>
        expect(
            attention()
                .queryAllByRole('heading')
                .slice(1)
                .map(({props}) => props.children),
        ).toEqual(groups),
    );

const openDesk = async (client) => {
    mockMaps.length = 0;
    turnTo(LANDSCAPE);
    phone = await startPhone(server, {as: client, device: {MapFrame}});
    await press(phone, new RegExp(game.event.name));
    await phone.open(game.event.id);
    await eventually(() => expect(mockMaps).toHaveLength(1));
    fromMap('ready');
    fromMap('shown');
};

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);

    const path = `/events/${game.event.id}`;
    const failing = await game.addMission({status: 'inVerification', title: 'Take the mill'});

    await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(failing.checkpoints[0], {result: 'fail', note: 'Nobody here'})));
    await game.addMission({status: 'declined', title: 'Cross the river'});
    await game.addMission({status: 'accepted', title: 'Guard the ford', dueAt: new Date(Date.now() + 1000).toISOString()});
    await game.addMission({status: 'offered', title: 'Scout the ridge'});
    await game.addMission({status: 'offered', title: 'Secret of Blue', factionId: game.blue.id});
    await ok(game.gameMaster.post(`${path}/layers`, {layer: 'field', geometry: boxGeometry(boxAround([FIELD], 500))}));
    await ok(game.blueGeneral.post(`${path}/help-calls`, {id: randomUUID(), kind: 'injury', calledAt: new Date().toISOString()}));
    await appear(game.redPlayer, game.event.id, OUTSIDE);
    await appear(game.redPlayer, game.event.id, offsetM(OUTSIDE, 5, 0));
});

afterAll(() => server.close());

test('a game master sees what needs attention, each line leads to its thing, and a moving marker renders nothing', async () => {
    await openDesk(game.gameMaster);
    await expectGroups(['Calls for help · 1', 'Out of bounds · 1', 'Declined · 1', 'Failed checks · 1', 'Overdue · 1', 'Unread orders · 2']);

    const moveTo = async (lat) => {
        await appear(game.redPlayer, game.event.id, {...OUTSIDE, lat});
        await eventually(() => expect(toMap('people').at(-1)?.changed).toMatchObject([{lat: expect.closeTo(lat, 4)}]));
    };

    await moveTo(47.101);

    const {renders} = mockMaps[0];

    await moveTo(47.102);
    await moveTo(47.103);
    expect(mockMaps[0].renders).toBe(renders);

    await press(phone, /^Pia, Outside the field/);
    expect(toMap('show')[0].lng).toBeCloseTo(OUTSIDE.lng, 3);

    await press(phone, '1001 Take the mill, Red, Bridge: Nobody here');
    await phone.screen.findByText('Mission 1001');
    expect(chosenOnMap()).toMatchObject([{number: 1001}]);
    expect(toMap('showArea')).toHaveLength(1);
    expect(phone.screen.getByLabelText('Blue: 0 points')).toBeTruthy();
    expect(phone.screen.getByText('Hold to stop the game')).toBeTruthy();

    fromMap('escape');
    await gone(phone, 'Mission 1001');
    expect(chosenOnMap()).toEqual([]);

    await press(phone, /^Injury · Bruno/);
    await eventually(() => expect(phone.screen.queryAllByLabelText('Needs attention').length).toBe(0));
});

test("a general gets the faction's own desk, and turning the tablet loses nothing", async () => {
    await openDesk(game.redGeneral);
    await expectGroups(['Unread orders · 1', 'Overdue · 1']);
    expect(phone.screen.queryAllByText(/Blue|Hold to stop the game/).length).toBe(0);

    await press(phone, /^1004 Scout the ridge, 100 pts/);
    await press(phone, 'Decline');
    await enter(phone, /^Reason/, 'We are pinned down');
    turnTo(PORTRAIT);
    expect(phone.screen.getByDisplayValue('We are pinned down')).toBeTruthy();
    turnTo(LANDSCAPE);
    expect(phone.screen.getByDisplayValue('We are pinned down')).toBeTruthy();
    expect(chosenOnMap()).toMatchObject([{number: 1004}]);

    await press(phone, 'Cancel');
    await press(phone, 'Close mission');
    await expectGroups(['To answer · 1', 'Overdue · 1']);

    await game.addMission({status: 'offered', title: 'Hold the gate'});
    await press(phone, /^New .*1006/);
    await eventually(() => expect(chosenOnMap()).toMatchObject([{number: 1006}]));
});
