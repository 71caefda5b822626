import {Linking, Vibration} from 'react-native';
import {formatGridReference} from '../../rules/coordinates.js';
import {offsetM} from '../../rules/geo.js';
import {selectOwnCall, selectStaffCalls} from '../../src/reducers/helpCalls.js';
import {callForHelp, moveHelpCall, withdrawCall} from '../../src/reducers/helpWrites.js';
import {selectOutbox, selectRefusedWrites} from '../../src/reducers/selectors.js';
import {enterEvent, startPhoneOnField} from '../support/fieldWork.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {enter, gone, press} from '../support/touch.js';

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server, {controlPhone: '+49 (0)170 1234567'});
    path = `/events/${game.event.id}/help-calls`;
});

afterAll(() => server.close());

const callsOnServer = () => ok(game.gameMaster.get(path));

test('a call made offline with sharing off says so, outlasts a restart, arrives with its age, and names who is coming', async () => {
    const phone = await startPhoneOnField(server, {as: game.redGeneral});
    const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue();

    await phone.open(game.event.id);
    await enterEvent(phone, game.event);
    phone.goOffline();
    await press(phone, 'Safety');
    await press(phone, 'Someone is injured');
    await phone.screen.findByText('Not sent yet');
    await press(phone, 'I agree');
    await phone.screen.findByText(formatGridReference(FIELD));
    await press(phone, /^Call control by phone/);
    expect(dial).toHaveBeenCalledWith('tel:+491701234567');
    await press(phone, 'Add a note');
    await enter(phone, 'Note', 'Ankle, by the <b>stream</b>');
    await press(phone, 'Send');
    await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{urgent: true, request: {data: {...FIELD, note: expect.any(String)}}}]));

    const restartedAt = new Date().toISOString();

    await phone.restart();
    await enterEvent(phone, game.event);
    await press(phone, 'Your call for help, Not sent yet');
    phone.goOnline();
    await phone.screen.findByText('Sent');

    const calls = await callsOnServer();

    expect(calls).toMatchObject([{kind: 'injury', note: 'Ankle, by the <b>stream</b>', ...FIELD}]);
    expect(calls[0].calledAt < restartedAt).toBe(true);
    expect(await ok(game.gameMaster.get(`/events/${game.event.id}/positions`))).toEqual([]);
    await ok(game.helper.patch(`/help-calls/${calls[0].id}`, {state: 'taken'}));
    await phone.screen.findByText('Hanna is coming');
    await ok(game.helper.patch(`/help-calls/${calls[0].id}`, {state: 'closed'}));
    await phone.screen.findByText('Closed by staff');
    await eventually(() => expect(JSON.stringify([...phone.device.disk.records])).not.toContain('Ankle'));
});

test('a helper in the Event list is alerted, takes the call, walks to it and closes it', async () => {
    const phone = await startPhoneOnField(server, {as: game.helper});
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const player = await game.joinPlayer();

    await ok(player.post(path, {kind: 'lost', note: 'Near a fence', ...offsetM(FIELD, 300, 0)}));
    await phone.screen.findByText(/^Help call: Lost · Fox/);
    expect(vibrate).toHaveBeenCalled();
    await press(phone, /^Help: Lost · Fox, Nobody is going yet.*Operation Nightfall/);
    await phone.screen.findByText('Near a fence');
    await press(phone, 'I am going');
    await phone.screen.findByText('You are going');
    await press(phone, 'Show distance and bearing');
    await press(phone, 'I agree');
    await phone.screen.findByText('300 m · 90° E');
    phone.gps.moveTo(offsetM(FIELD, 300, 40));
    await phone.screen.findByText('40 m · 180° S');
    await press(phone, 'Close call');
    await phone.screen.findByText('Has Fox been helped?');
    await press(phone, 'Close call');
    await gone(phone, 'Near a fence');
    expect(await callsOnServer()).toMatchObject([{state: 'closed', takenByName: 'Hanna'}]);
    await eventually(() => expect(phone.gps.isWatching()).toBe(false));
});

test('staff who were offline learn what was called and closed in an event that is not open, and that a colleague was first', async () => {
    const phone = await startPhone(server, {as: game.helper, rendered: false});
    const seen = (expected) => eventually(() => expect(phone.select(selectStaffCalls)).toMatchObject(expected));
    const first = await ok(game.redPlayer.post(path, {kind: 'injury', note: 'Asthma'}));

    await seen([{id: first.id}]);
    phone.goOffline();
    await ok(game.gameMaster.patch(`/help-calls/${first.id}`, {state: 'closed'}));

    const second = await ok(game.blueGeneral.post(path, {kind: 'marshal'}));

    await phone.restart();
    phone.goOnline();
    await seen([{id: second.id}, {id: first.id, state: 'closed', note: ''}]);
    phone.goOffline();
    await phone.dispatch(moveHelpCall({call: second, to: 'taken'}));
    await seen([{state: 'open', waitingTo: 'taken'}, {}]);
    await ok(game.gameMaster.patch(`/help-calls/${second.id}`, {state: 'taken'}));
    phone.goOnline();
    await eventually(() => expect(phone.select(selectRefusedWrites)).toMatchObject([{problem: {message: 'Morgan has already taken this call.'}}]));
    await seen([{takenByName: 'Morgan', waitingTo: undefined}, {}]);
});

test('a call that is withdrawn offline never goes out, and one whose reply was lost is closed', async () => {
    const eventId = game.event.id;
    const phone = await startPhone(server, {as: game.redGeneral, rendered: false});
    const drained = () => eventually(() => expect(phone.select((state) => state.outbox)).toEqual([]));

    await phone.open(eventId);

    for (const hasArrived of [false, true]) {
        phone.goOffline();
        await phone.dispatch(callForHelp({eventId, kind: 'lost', withPosition: false}));
        await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{attempts: 1}]));
        await (hasArrived && ok(game.redGeneral.post(path, phone.select(selectOutbox)[0].request.data)));
        await phone.dispatch(withdrawCall({eventId}));
        phone.goOnline();
        await drained();
        expect(await callsOnServer()).toMatchObject(hasArrived ? [{state: 'closed', withdrawn: true, lat: null}] : []);
    }

    await eventually(() => expect(phone.select(selectOwnCall, eventId)).toMatchObject({state: 'closed'}));
});
