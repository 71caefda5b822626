import {enterEvent, startPhoneOnField} from '../support/fieldWork.js';
import {eventually, FIELD, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {gone, press} from '../support/touch.js';

let server;
let seeded;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

beforeEach(async () => {
    seeded = await seedEvent(server);
});

const positions = () => ok(seeded.gameMaster.get(`/events/${seeded.event.id}/positions`));
const toggle = (phone) => press(phone, 'Share my location', 'switch');
const toggleIs = (phone, checked) => phone.screen.findByRole('switch', {name: 'Share my location', checked});

const generalInEvent = async () => {
    const phone = await startPhoneOnField(server, {as: seeded.redGeneral});

    await enterEvent(phone, seeded.event);
    await toggleIs(phone, false);

    return phone;
};

const sharingGeneral = async () => {
    const phone = await generalInEvent();

    await toggle(phone);
    await press(phone, 'I agree');
    await eventually(async () => expect(await positions()).toHaveLength(1));

    return phone;
};

const openSettings = async (phone) => {
    await press(phone, 'Event menu');
    await press(phone, 'Settings');
};

test('acceptance check 10: switching sharing off takes the marker away for others', async () => {
    const viewer = await startPhone(server, {as: seeded.secondRedGeneral, rendered: false});
    const markers = () => [...viewer.services.positions.people(seeded.event.id).values()];

    await viewer.open(seeded.event.id);
    viewer.services.positions.subscribe(seeded.event.id, () => {});

    const phone = await sharingGeneral();

    await eventually(() => expect(markers()).toMatchObject([{callsign: 'Rhea', lat: expect.closeTo(FIELD.lat, 4)}]));
    await toggleIs(phone, true);
    await toggle(phone);

    await phone.screen.findByText('Sharing is off, and your position is deleted.');
    await eventually(() => expect(markers()).toEqual([]));
    expect(await positions()).toEqual([]);
    expect(phone.gps.isWatching()).toBe(false);
});

test('consent comes before the system prompt, and declining it reads nothing', async () => {
    const phone = await generalInEvent();

    await toggle(phone);
    await press(phone, 'Not now');
    await gone(phone, 'Use your location?');
    await toggleIs(phone, false);
    expect(phone.gps).toMatchObject({prompts: 0, reads: 0});

    await toggle(phone);
    await press(phone, 'I agree');
    await toggleIs(phone, true);
    expect(phone.gps.prompts).toBe(1);
});

test('a denied permission shows "Location off" with a link to the system settings', async () => {
    const phone = await generalInEvent();

    phone.gps.answerToPrompt = 'denied';
    await toggle(phone);
    await press(phone, 'I agree');
    await phone.screen.findByText('Location off');
    await press(phone, 'Open system settings');

    await toggleIs(phone, false);
    expect(phone.gps).toMatchObject({settingsOpened: 1, reads: 0});
});

test('a permission that is withdrawn later is reported, and sharing goes on once it is back', async () => {
    const phone = await sharingGeneral();

    phone.gps.revoke();
    await phone.screen.findByText(/^Location off: the permission is gone/);
    expect(phone.gps.isWatching()).toBe(false);

    phone.device.appState.setActive(false);
    phone.gps.granted = 'approximate';
    phone.device.appState.setActive(true);
    await phone.screen.findByText(/^Approximate location only: your marker/);
    expect(phone.gps.isWatching()).toBe(true);

    await openSettings(phone);
    await press(phone, 'Open system settings');
    expect(phone.gps.settingsOpened).toBe(1);
});

test('switching off without a connection stops at once, says what others may see, and clears first on reconnect', async () => {
    const phone = await sharingGeneral();

    phone.goOffline();
    await toggle(phone);
    expect(phone.gps.isWatching()).toBe(false);
    await phone.screen.findByText(/others may see your last position for up to 10 minutes/);
    await toggle(phone);
    await toggleIs(phone, true);
    await toggle(phone);
    await eventually(() => expect(phone.store.getState().outbox).toMatchObject([{kind: 'setSharing', to: 'off'}]));
    expect(await positions()).toHaveLength(1);

    phone.goOnline();
    await eventually(async () => expect(await positions()).toEqual([]));
    expect((await ok(seeded.redGeneral.get(`/events/${seeded.event.id}`))).membership.sharing).toBe(false);
});

test('if the background library refuses to start, the user is told and foreground sharing goes on', async () => {
    const phone = await sharingGeneral();

    phone.gps.backgroundRefuses = true;
    await openSettings(phone);
    await press(phone, 'Background during active event', 'radio');

    await phone.screen.findAllByText(/^Background sharing could not start/);
    expect([phone.gps.isWatching(), phone.gps.isTrackingInBackground()]).toEqual([true, false]);
});

test('Settings withdraws consent, which ends sharing and is asked for again', async () => {
    const phone = await sharingGeneral();

    await openSettings(phone);
    await phone.screen.findByText(`Sharing with ${seeded.event.name}.`);
    await press(phone, 'Withdraw consent');

    await eventually(async () => expect(await positions()).toEqual([]));
    await phone.screen.findByRole('radio', {name: 'Off', checked: true});
    expect(phone.gps.isWatching()).toBe(false);

    await press(phone, 'Foreground', 'radio');
    await phone.screen.findByText('Use your location?');
});
