import {offsetM} from '../../rules/geo.js';
import {freshnessOf} from '../../rules/positions.js';
import {fixForCheck} from '../../src/reducers/checks.js';
import {answerConsent, chooseMode, requestFix, selectLocation, selectSharedEvent, startSharing, stopSharing} from '../../src/reducers/location.js';
import {selectEvent} from '../../src/reducers/selectors.js';
import {signOut} from '../../src/reducers/session.js';
import {startPhoneOnField} from '../support/fieldWork.js';
import {eventFields, eventually, FIELD, ok, seedEvent, startServer} from '../support/phone.js';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

// Time stands still unless a test moves it, so a slow machine changes no count of sends.
let time;
const clock = {now: () => time};

let server;
let seeded;
let eventPath;

beforeAll(async () => {
    time = Date.now();
    server = await startServer({clock});
});

afterAll(() => server.close());

beforeEach(async () => {
    seeded = await seedEvent(server, {startsAt: new Date(time).toISOString(), endsAt: new Date(time + HOUR).toISOString()});
    eventPath = `/events/${seeded.event.id}`;
});

const positions = () => ok(seeded.gameMaster.get(`${eventPath}/positions`));
const arrives = (place) =>
    eventually(async () => expect(await positions()).toMatchObject([{lat: expect.closeTo(place.lat, 5), recordedAt: new Date(time).toISOString()}]));
const north = (metres) => offsetM(FIELD, 0, metres);
const collecting = ({gps}) => ({foreground: gps.isWatching(), background: gps.isTrackingInBackground()});
const collectsNothing = (phone) => eventually(() => expect(collecting(phone)).toEqual({foreground: false, background: false}));

const walk = (phone, seconds, place) => {
    time += seconds * SECOND;
    phone.gps.moveTo(place);
};

/** Lists every position that the phone sends from now on, by socket or REST. */
const watchSends = ({services}) => {
    const emit = jest.spyOn(services.realtime, 'emit');
    const request = jest.spyOn(services.api, 'request');

    return () => [
        ...emit.mock.calls.filter(([name], call) => name === 'position:update' && emit.mock.results[call].value).map(([, position]) => position),
        ...request.mock.calls.filter(([{url}]) => url.endsWith('/position')).map(([{data}]) => data),
    ];
};

const consentingPhone = async (options) => {
    const phone = await startPhoneOnField(server, {as: seeded.helper, rendered: false, clock, ...options});

    phone.dispatch(answerConsent(true));

    return phone;
};

const sharingPhone = async (mode = 'foreground') => {
    const phone = await consentingPhone();

    await phone.dispatch(chooseMode(mode));
    await phone.dispatch(startSharing(seeded.event.id));
    await arrives(FIELD);

    return phone;
};

test('a position goes every 15 s or after 20 m, and at most every 5 s', async () => {
    const phone = await sharingPhone();
    const sends = watchSends(phone);
    const sendsAfter = (seconds, metres) => {
        walk(phone, seconds, north(metres));

        return sends().length;
    };

    expect([sendsAfter(14, 19), sendsAfter(1, 19), sendsAfter(4, 60), sendsAfter(1, 61), sendsAfter(6, 70)]).toEqual([0, 1, 1, 2, 2]);
});

test('a position carries the server’s time, also from a phone whose clock is wrong', async () => {
    const phone = await consentingPhone({clock: {now: () => time - HOUR}});

    await eventually(() => expect(Math.abs(phone.services.clock.offsetMs() - HOUR)).toBeLessThan(2 * SECOND));
    await phone.dispatch(startSharing(seeded.event.id));
    await eventually(async () => expect(Math.abs(Date.parse((await positions())[0].recordedAt) - time)).toBeLessThan(2 * SECOND));
});

test('field fault: with sharing off nothing is sent and no tracking starts, through restart, reconnect and Verify', async () => {
    const phone = await sharingPhone('background');

    await phone.dispatch(stopSharing());
    await collectsNothing(phone);

    const {reads} = phone.gps;

    await phone.restart({killed: true});
    await eventually(() => expect(phone.select(selectLocation)).toMatchObject({consent: true, mode: 'background', eventId: null}));

    const sends = watchSends(phone);

    phone.goOffline();
    phone.goOnline();
    await phone.open(seeded.event.id);
    expect(phone.gps.reads).toBe(reads);

    const leaveVerify = phone.services.location.watch();

    walk(phone, 60, north(100));
    expect(await phone.dispatch(requestFix())).toMatchObject(north(100));
    expect(collecting(phone)).toEqual({foreground: true, background: false});
    await leaveVerify();

    await collectsNothing(phone);
    expect(sends()).toEqual([]);
    expect(phone.services.location.status().fix).toBeNull();
    expect(await positions()).toEqual([]);
});

test('"my position" never gives a fix that the receiver has been stuck on', async () => {
    const phone = await consentingPhone();

    expect(await phone.dispatch(requestFix())).toMatchObject(FIELD);
    phone.gps.moveTo({...FIELD, recordedAt: time - 300 * SECOND});
    expect(await phone.dispatch(requestFix())).toBeNull();
    expect(collecting(phone)).toEqual({foreground: false, background: false});
});

test('sharing that is on goes on after a restart', async () => {
    const phone = await sharingPhone('background');

    await phone.restart();
    await eventually(() => expect(collecting(phone)).toEqual({foreground: true, background: true}));
    walk(phone, 20, north(50));
    await arrives(north(50));
});

test('field fault: after 30 minutes offline the first position sent is the newest', async () => {
    const phone = await sharingPhone();

    phone.goOffline();
    await eventually(() => expect(phone.services.realtime.isConnected()).toBe(false));

    const request = jest.spyOn(phone.services.api, 'request');

    for (let minute = 1; minute <= 30; minute++) {
        walk(phone, 60, north(minute * 50));
    }

    await Promise.allSettled(request.mock.results.map(({value}) => value));
    request.mockRestore();

    const sends = watchSends(phone);

    time += 5 * SECOND;
    phone.goOnline();
    await eventually(async () => expect(await positions()).toMatchObject([{lat: expect.closeTo(north(1500).lat, 5)}]));
    expect(sends()).toMatchObject([{lat: expect.closeTo(north(1500).lat, 5)}]);
});

test('field fault: a sentry who stands still for 15 minutes, phone in pocket, stays live', async () => {
    const phone = await sharingPhone('background');

    phone.device.appState.setActive(false);
    expect(collecting(phone)).toEqual({foreground: false, background: true});

    for (let step = 0; step < 60; step++) {
        walk(phone, 15, FIELD);
        await arrives(FIELD);
    }

    expect(freshnessOf(Date.parse((await positions())[0].recordedAt), time)).toBe('live');
});

test('a receiver that reports only movement is asked for a fix', async () => {
    const phone = await sharingPhone();
    const {reads} = phone.gps;

    time += 15 * SECOND;
    await arrives(FIELD);
    expect(phone.gps.reads).toBe(reads + 1);
});

test.each([
    ['sharing off', (phone) => phone.dispatch(stopSharing())],
    ['the mode Off', (phone) => phone.dispatch(chooseMode('off'))],
    ['sign-out', (phone) => phone.dispatch(signOut())],
    ['removal', () => ok(seeded.gameMaster.delete(`/members/${seeded.helper.membership.id}`))],
    ['the event’s end', () => ok(seeded.gameMaster.patch(eventPath, {state: 'ended'}))],
    ['sharing off on another device', () => ok(seeded.helper.put(`${eventPath}/sharing`, {on: false}))],
])('field fault: the location service stops on %s', async (_name, end) => {
    const phone = await sharingPhone('background');

    await eventually(() => expect(collecting(phone)).toEqual({foreground: true, background: true}));
    await end(phone);

    await collectsNothing(phone);
    await eventually(async () => expect(await positions()).toEqual([]));
    expect(phone.select(selectLocation).eventId).toBeNull();
});

test('a pocketed phone with no socket learns of the event’s end from a refused position, and a reopening does not restart it', async () => {
    const phone = await sharingPhone('background');

    phone.device.appState.setActive(false);
    phone.services.realtime.close();
    await ok(seeded.gameMaster.patch(eventPath, {state: 'ended'}));
    await ok(seeded.gameMaster.patch(eventPath, {state: 'active'}));
    walk(phone, 15, FIELD);

    await collectsNothing(phone);
    expect(phone.select(selectLocation)).toMatchObject({eventId: null, notice: {kind: 'lapsed'}});
});

test('the foreground mode collects nothing while the app is not on screen', async () => {
    const phone = await sharingPhone();

    phone.device.appState.setActive(false);
    expect(collecting(phone)).toEqual({foreground: false, background: false});

    time += 20 * SECOND;
    phone.device.appState.setActive(true);
    await arrives(FIELD);
});

test('background sharing runs only while the event is active', async () => {
    seeded = await seedEvent(server, {state: 'draft', endsAt: new Date(time + 48 * HOUR).toISOString()});
    eventPath = `/events/${seeded.event.id}`;

    const phone = await sharingPhone('background');

    expect(collecting(phone)).toEqual({foreground: true, background: false});
    await ok(seeded.gameMaster.patch(eventPath, {state: 'active'}));
    await eventually(() => expect(collecting(phone)).toEqual({foreground: true, background: true}));
});

test('sharing stops two hours after the planned end, even offline, with a notice', async () => {
    const phone = await sharingPhone('background');

    expect(phone.gps.backgroundOptions).toMatchObject({stopAfterMinutes: 180, wording: {title: 'Sharing your location'}});
    phone.goOffline();
    phone.device.appState.setActive(false);
    walk(phone, 3 * 3600 - 10, FIELD);
    expect(phone.services.location.status().fix).toMatchObject({recordedAt: time});
    walk(phone, 10, FIELD);

    await collectsNothing(phone);
    expect(phone.select(selectLocation).notice).toEqual({kind: 'expired'});

    phone.device.appState.setActive(true);
    expect(collecting(phone)).toEqual({foreground: false, background: false});
    expect(phone.select(selectSharedEvent)).toBeNull();
});

test('sharing that is switched on after the planned end lasts two hours, also through a restart', async () => {
    time += 5 * HOUR;

    const phone = await sharingPhone();

    await phone.restart();
    await eventually(() => expect(collecting(phone).foreground).toBe(true));
    phone.goOffline();
    walk(phone, 2 * 3600 - 10, FIELD);
    expect(collecting(phone).foreground).toBe(true);
    walk(phone, 10, FIELD);

    await collectsNothing(phone);
    expect(phone.select(selectLocation)).toMatchObject({eventId: null, notice: {kind: 'expired'}});
});

test.each([
    ['when the app is opened', (phone) => [false, true].forEach(phone.device.appState.setActive)],
    ['after a while', (phone) => walk(phone, 10, FIELD)],
])('a background start that failed is tried again %s', async (_when, act) => {
    const phone = await sharingPhone();

    phone.gps.backgroundRefuses = true;
    await phone.dispatch(chooseMode('background'));
    await eventually(() => expect(phone.services.location.status().trouble).toBe('backgroundRefused'));
    phone.gps.backgroundRefuses = false;
    act(phone);

    await eventually(() => expect([collecting(phone).background, phone.services.location.status().trouble]).toEqual([true, null]));
});

test('background sharing starts when a draft goes active while the phone is in the pocket', async () => {
    seeded = await seedEvent(server, {state: 'draft', endsAt: new Date(time + 48 * HOUR).toISOString()});
    eventPath = `/events/${seeded.event.id}`;

    const phone = await sharingPhone('background');
    const {notice} = phone.select(selectLocation);

    phone.device.appState.setActive(false);
    await ok(seeded.gameMaster.patch(eventPath, {state: 'active'}));

    await eventually(() => expect(collecting(phone)).toEqual({foreground: false, background: true}));
    expect(notice).toEqual({kind: 'started.draft'});
});

test('the user is told that they are sharing only once there is a fix', async () => {
    const phone = await consentingPhone();

    phone.gps.moveTo(null);
    await phone.dispatch(startSharing(seeded.event.id));
    expect(phone.select(selectLocation).notice).toEqual({kind: 'searching'});

    phone.gps.moveTo(FIELD);
    expect(phone.select(selectLocation).notice).toEqual({kind: 'started.foreground'});
});

test.each([
    ['ahead', HOUR],
    ['behind', -HOUR],
])('a phone whose clock is an hour %s passes a check with a fix in satellite time, but not with an old one', async (_way, errorMs) => {
    const phone = await consentingPhone({clock: {now: () => time + errorMs}});

    await eventually(() => expect(Math.abs(phone.services.clock.offsetMs() + errorMs)).toBeLessThan(2 * SECOND));
    phone.gps.moveTo({...FIELD, recordedAt: time - SECOND});
    expect((await phone.dispatch(fixForCheck('pass'))).fix).toMatchObject(FIELD);

    phone.gps.moveTo({...FIELD, recordedAt: time - 300 * SECOND});
    expect((await phone.dispatch(fixForCheck('pass'))).fix).toBeNull();
});

test('the marker goes on moving after the phone’s clock is put back', async () => {
    let errorMs = 0;
    const phone = await consentingPhone({clock: {now: () => time + errorMs}});

    await phone.dispatch(startSharing(seeded.event.id));
    await arrives(FIELD);
    await phone.open(seeded.event.id);
    errorMs = -HOUR;
    walk(phone, 15, north(50));
    await eventually(() => expect(phone.services.clock.offsetMs()).toBe(HOUR));
    walk(phone, 15, north(100));

    await arrives(north(100));
});

test('switching off does not wait for a background start that is still under way', async () => {
    const phone = await sharingPhone();
    const {start} = phone.gps.background;

    phone.gps.background.start = (...values) => start(...values).then(() => new Promise(() => {}));
    await phone.dispatch(chooseMode('background'));
    await eventually(() => expect(collecting(phone)).toEqual({foreground: true, background: true}));
    await phone.dispatch(stopSharing());

    await collectsNothing(phone);
});

test('a background service that the system ended starts again when the app is opened', async () => {
    const phone = await sharingPhone('background');

    phone.device.appState.setActive(false);
    await phone.gps.background.stop();
    phone.device.appState.setActive(true);

    await eventually(() => expect(collecting(phone)).toEqual({foreground: true, background: true}));
});

test('one event is shared at a time', async () => {
    const other = await ok(seeded.helper.post('/events', eventFields({name: 'Sunday skirmish'})));
    const phone = await sharingPhone();

    time += 5 * SECOND;
    await phone.dispatch(startSharing(other.id));

    await eventually(async () => expect(await ok(seeded.helper.get(`/events/${other.id}/positions`))).toHaveLength(1));
    expect(await positions()).toEqual([]);
    expect(phone.select(selectSharedEvent).id).toBe(other.id);
});

test('consent and sharing belong to one user on one device', async () => {
    const first = await sharingPhone();
    const second = await consentingPhone();

    expect(second.select(selectEvent, seeded.event.id).membership.sharing).toBe(true);
    expect(second.gps.reads).toBe(0);

    await first.dispatch(signOut());
    await first.signIn(seeded.redGeneral);
    expect(first.select(selectLocation)).toMatchObject({consent: false, mode: 'off', eventId: null});
    expect(first.services.location.status()).toMatchObject({fix: null, state: 'noConsent'});
});
