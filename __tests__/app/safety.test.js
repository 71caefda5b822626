import {Vibration} from 'react-native';
import {ceaseFireStateAfter} from '../../rules/notices.js';
import {commitChanges} from '../../src/reducers/cached.js';
import {sendNow} from '../../src/reducers/outbox.js';
import {callCeaseFire} from '../../src/reducers/safety.js';
import {selectEvent, selectOutbox} from '../../src/reducers/selectors.js';
import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, gone, press} from '../support/touch.js';

const ORDER = 'Stop playing. Make your weapon safe.';
const NOT_SENT = 'Not sent: use the whistle and the radio';
let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const send = (client, body) => ok(client.post(`/events/${game.event.id}/notices`, body));
const onServer = () => ok(game.gameMaster.get(`/events/${game.event.id}/notices`));
const see = (phone, text) => eventually(() => expect(phone.screen.queryAllByText(text).length).toBeGreaterThan(0));

const expectState = (notice, {membership}, state) =>
    eventually(async () => {
        const rows = await ok(game.gameMaster.get(`/notices/${notice.id}/roll-call`));

        expect(rows.find(({membershipId}) => membershipId === membership.id).state).toBe(state);
    });

const openEvent = async (client, options) => {
    const phone = await startPhone(server, {as: client, ...options});

    await press(phone, new RegExp(game.event.name));
    await phone.open(game.event.id);

    return phone;
};

const callWithReason = async (phone, reason) => {
    await press(phone, /^Safety/);
    await press(phone, /^Cease-fire, Hold/);
    await enter(phone, 'Reason (optional)', reason);
    await press(phone, 'Call cease-fire');
};

test('a phone that was offline gets the alarm above its dialog, and keeps alarm, answer and band through restarts', async () => {
    const Siren = jest.fn(() => null);
    const phone = await openEvent(game.redGeneral, {device: {Siren}});

    phone.goOffline();
    await press(phone, 'Event menu');

    const notice = await send(game.helper, {kind: 'ceaseFire', text: 'Walker at the bridge'});

    await expectState(notice, game.redGeneral, 'waiting');
    phone.goOnline();
    await see(phone, 'Walker at the bridge');
    await expectState(notice, game.redGeneral, 'delivered');
    expect(Siren).toHaveBeenCalled();

    phone.goOffline();
    await phone.restart();
    await press(phone, 'I have stopped');
    await eventually(() => expect(phone.store.getState().outbox).toHaveLength(1));
    await phone.restart();
    await press(phone, new RegExp(game.event.name));
    await see(phone, 'Your acknowledgement is not sent yet');
    await gone(phone, ORDER);

    phone.goOnline();
    await expectState(notice, game.redGeneral, 'acknowledged');
    await see(phone, /^1 of \d acknowledged/);
    await send(game.gameMaster, {kind: 'resume', ends: notice.id});
    await see(phone, 'The cease-fire is over. Play on.');
    await gone(phone, /^Cease-fire since/);
});

test('a call that cannot be sent says so, and after two minutes goes out only if its caller says so again', async () => {
    let offsetMs = 0;
    const phone = await openEvent(game.helper, {clock: {now: () => Date.now() + offsetMs}});

    phone.goOffline();
    await callWithReason(phone, 'Broken ankle');
    await see(phone, NOT_SENT);
    offsetMs = 121000;
    await phone.restart();
    phone.goOnline();
    await phone.dispatch(sendNow());
    await see(phone, 'Still call the cease-fire?');
    expect(await onServer()).toEqual([]);

    await press(phone, 'Call again');
    await gone(phone, 'Still call the cease-fire?');
    await press(phone, new RegExp(game.event.name));
    await see(phone, /^Cease-fire since/);
    await gone(phone, NOT_SENT);
    await gone(phone, ORDER);
    expect(await onServer()).toMatchObject([{kind: 'ceaseFire', text: 'Broken ankle'}]);
});

test("a game master's unsent call gives way to a colleague's, whose roll call they work through and end", async () => {
    const player = await game.joinPlayer(game.blue, 'Fox');
    const phone = await openEvent(game.gameMaster);

    phone.link.breakRequests(({method, path}) => method === 'POST' && path.endsWith('/notices'));
    await callWithReason(phone, '');
    await see(phone, NOT_SENT);

    const notice = await send(game.helper, {kind: 'ceaseFire'});

    await press(phone, 'I have stopped');
    await eventually(() => expect(phone.select(selectOutbox)).toEqual([]));
    phone.link.restore();
    await press(phone, /^Cease-fire since/);
    await press(phone, 'Tick off Fox');
    await press(phone, 'Tick off');
    await expectState(notice, player, 'acknowledged');
    await ok(game.blueGeneral.post(`/notices/${notice.id}/acknowledge`));
    await see(phone, /^4 of \d acknowledged/);

    await press(phone, 'End cease-fire');
    await press(phone, 'Resume the game');
    await gone(phone, /^Cease-fire since/);
    expect((await onServer()).map(({kind}) => kind)).toEqual(['ceaseFire', 'resume']);
});

test('a roll call is narrowed by faction, squad and callsign, and counts what is left', async () => {
    const players = [];

    for (let index = 0; index < 14; index++) {
        players.push(await game.joinPlayer(index < 3 ? game.red : game.blue, `Alder ${index}`));
    }

    const phone = await openEvent(game.helper);
    const notice = await send(game.gameMaster, {kind: 'ceaseFire'});
    const membershipIds = players.slice(0, 2).map(({membership}) => membership.id);

    await ok(game.gameMaster.patch(`/factions/${game.red.id}/players`, {membershipIds, squad: 'Alpha'}));
    await ok(players[0].post(`/notices/${notice.id}/acknowledge`));
    await press(phone, 'I have stopped');
    await press(phone, /^Cease-fire since/);
    await choose(phone, 'Faction', game.red.id);
    await see(phone, 'In this selection: 1 of 6');
    await press(phone, 'Faction');
    await choose(phone, 'Squad', 'Alpha');
    await see(phone, 'In this selection: 1 of 2');
    expect(phone.screen.getAllByText(/^Alder/).map(({props}) => props.children)).toEqual(['Alder 1', 'Alder 0']);

    // The squad was Red's, and must not go on filtering unseen.
    await choose(phone, 'Faction', game.blue.id);
    await see(phone, 'In this selection: 0 of 12');
    await enter(phone, 'Search by callsign', 'bruno');
    await see(phone, 'In this selection: 0 of 1');
    await see(phone, '3 of 20 acknowledged');
});

test('a general hears of a new notice but not of an old one, reads both, and writes to their side', async () => {
    const phone = await openEvent(game.redGeneral);
    const heard = jest.fn();
    const write = (text, writtenAt) => send(game.helper, {kind: 'message', visibility: 'everyone', text, writtenAt});

    phone.services.push.onMessage(heard);
    Vibration.vibrate.mockClear();

    const old = await write('Lunch is ready', new Date(Date.now() - 3.5 * 3600000).toISOString());

    await expectState(old, game.redGeneral, 'delivered');
    await write('<b>Storm</b> at four');
    await press(phone, 'Safety, 2 unread');
    expect(heard.mock.calls).toEqual([[expect.objectContaining({body: '<b>Storm</b> at four'})]]);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

    await press(phone, /^Notices/);
    await see(phone, /3 h ago/);
    await expectState(old, game.redGeneral, 'acknowledged');
    await press(phone, 'Write a notice');
    await enter(phone, 'Text', 'Hold the mill');
    await press(phone, 'Send');
    await see(phone, 'To: Red');
    await see(phone, '1 of 2 have it');
    await press(phone, 'Safety');
    expect((await onServer()).at(-1)).toMatchObject({text: 'Hold the mill', visibility: 'faction', factionId: game.red.id});
    expect(heard).toHaveBeenCalledTimes(1);
});

test('what the server said before a cease-fire does not lift it when it arrives after it', async () => {
    const phone = await startPhone(server, {as: game.redGeneral, rendered: false});
    const before = phone.select(selectEvent, game.event.id);

    await eventually(() => expect(phone.services.realtime.isConnected()).toBe(true));

    const state = ceaseFireStateAfter(await send(game.helper, {kind: 'ceaseFire'}));

    await eventually(() => expect(phone.select(selectEvent, game.event.id)).toMatchObject(state));
    phone.dispatch(commitChanges([{collection: 'events', id: before.id, record: {...before, name: 'Renamed'}}]));
    expect(phone.select(selectEvent, game.event.id)).toMatchObject({...state, name: 'Renamed'});
});

test('a call does not wait for another tab that is sending, and needs no socket to show', async () => {
    const tabLock = {run: () => new Promise(() => {})};
    const phone = await startPhone(server, {as: game.helper, rendered: false, device: {tabLock}});

    phone.link.refuseSockets();
    await phone.dispatch(callCeaseFire({eventId: game.event.id, text: ''}));
    await eventually(() => expect(phone.select(selectEvent, game.event.id).ceaseFire).not.toBeNull());
    expect(await onServer()).toMatchObject([{kind: 'ceaseFire'}]);
});
