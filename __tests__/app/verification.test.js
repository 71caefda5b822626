import {fireEvent} from '@testing-library/react-native';
import {offsetM} from '../../rules/geo.js';
import {enterEvent, startPhoneOnField} from '../support/fieldWork.js';
import {eventually, FIELD, ok, seedEvent, startServer} from '../support/phone.js';
import {enter, gone, press} from '../support/touch.js';

let server;
let seeded;
let jpeg;

beforeAll(async () => {
    const {picture} = await global.importNatively('./photos.js');

    server = await startServer();
    jpeg = new Uint8Array(await picture(1600, 1200).jpeg().toBuffer());
});

afterAll(() => server.close());

beforeEach(async () => {
    seeded = await seedEvent(server);
});

const north = (metres) => offsetM(FIELD, 0, metres);
const addCheckpoint = (title, metres) =>
    seeded.addMission({status: 'inVerification', title, objectives: [{label: 'Flag', ...north(metres), requiresCheck: true}]});
const checksOf = (mission) => ok(seeded.gameMaster.get(`/missions/${mission.id}/verifications`));
const rows = (phone) => phone.screen.queryAllByRole('button', {name: /, Flag/}).map(({props}) => props.accessibilityLabel ?? props['aria-label']);
const showsRows = (phone, expected) => eventually(() => expect(rows(phone)).toEqual(expected));

const openTab = async (phone) => {
    await enterEvent(phone, seeded.event);
    await press(phone, 'Verification', 'tab');
};

const helperOnTab = async ({consent = true} = {}) => {
    const phone = await startPhoneOnField(server, {as: seeded.helper});

    await openTab(phone);

    if (consent) {
        await press(phone, 'Use my location');
        await press(phone, 'I agree');
    }

    return phone;
};

const helperOnVerify = async (options) => {
    const phone = await helperOnTab(options);

    await press(phone, /, Flag/);
    await phone.screen.findByRole('button', {name: 'Pass'});

    return phone;
};

const takePhoto = async (phone) => {
    phone.device.camera.nextPhoto = jpeg;
    await press(phone, 'Add photo');
    await press(phone, 'Take photo');
    await phone.screen.findByLabelText('The attached photo');
};

test('acceptance check 6: checkpoints are listed nearest first, with their distances', async () => {
    await addCheckpoint('Tower', 1200);
    await addCheckpoint('Bridge', 40);
    await addCheckpoint('Bunker', 340);

    const phone = await helperOnTab();

    await showsRows(phone, ['1002 Bridge, Red, Flag, 40 m', '1003 Bunker, Red, Flag, 340 m', '1001 Tower, Red, Flag, 1.2 km']);
    phone.gps.moveTo(north(1100));
    await showsRows(phone, ['1001 Tower, Red, Flag, 100 m', '1003 Bunker, Red, Flag, 760 m', '1002 Bridge, Red, Flag, 1.1 km']);
    expect(await ok(seeded.gameMaster.get(`/events/${seeded.event.id}/positions`))).toEqual([]);

    await press(phone, 'Missions', 'tab');
    await eventually(() => expect(phone.gps.isWatching()).toBe(false));
});

test('without location the list goes by mission number, under "Location off"', async () => {
    await addCheckpoint('Tower', 1200);
    await addCheckpoint('Bridge', 40);

    const phone = await helperOnTab({consent: false});

    await phone.screen.findByText('Location off');
    await showsRows(phone, ['1001 Tower, Red, Flag', '1002 Bridge, Red, Flag']);
    expect(phone.gps.reads).toBe(0);
});

test('rows do not reorder under a finger', async () => {
    await addCheckpoint('Bridge', 40);
    await addCheckpoint('Bunker', 340);

    const phone = await helperOnTab();
    const bridge = await phone.screen.findByRole('button', {name: /Bridge, Red, Flag, 40 m/});

    fireEvent(bridge, 'pressIn');
    phone.gps.moveTo(north(300));
    await showsRows(phone, ['1001 Bridge, Red, Flag, 260 m', '1002 Bunker, Red, Flag, 40 m']);
    fireEvent(bridge, 'pressOut');
    await showsRows(phone, ['1002 Bunker, Red, Flag, 40 m', '1001 Bridge, Red, Flag, 260 m']);
});

test('acceptance check 7: a check made offline is queued, and passes the checkpoint when the connection returns', async () => {
    const mission = await addCheckpoint('Bridge', 10);
    const phone = await helperOnVerify();

    phone.goOffline();
    await phone.screen.findByText('10 m away, accuracy ±5 m');
    await press(phone, 'Pass');

    await phone.screen.findByText('1 queued');
    expect(rows(phone)).toEqual([]);
    expect(await checksOf(mission)).toEqual([]);

    phone.goOnline();
    await gone(phone, '1 queued');
    expect(await ok(seeded.gameMaster.get(`/missions/${mission.id}`))).toMatchObject({status: 'verified', checkpoints: [{state: 'passed'}]});
    expect(rows(phone)).toEqual([]);
});

test('acceptance check 8: a pass from 200 m is stored as a fail with the note "out of range"', async () => {
    const mission = await addCheckpoint('Bridge', 200);
    const phone = await helperOnVerify();

    await enter(phone, 'Note (optional)', 'Seen from the ridge');
    await press(phone, 'Pass');
    await phone.screen.findByText(/^You are 200 m away, and a pass counts within 30 m/);
    expect(await checksOf(mission)).toEqual([]);
    await press(phone, 'Send anyway');

    await phone.screen.findByText('Stored as a fail. The checkpoint is open for another try.');
    await showsRows(phone, ['1001 Bridge, Red, Flag, Last check failed: out of range, 200 m']);
    expect(await checksOf(mission)).toMatchObject([{result: 'fail', note: 'out of range', remark: 'Seen from the ridge'}]);
});

test('a pass that the server takes says so', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify();

    await press(phone, 'Pass');
    await phone.screen.findByText('Checkpoint passed.');

    expect(await checksOf(mission)).toMatchObject([{result: 'pass'}]);
});

test('field fault: a five-minute-old fix cannot pass a checkpoint', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await startPhoneOnField(server, {as: seeded.helper});

    phone.gps.moveTo({...FIELD, recordedAt: Date.now() - 300000});
    await openTab(phone);
    await press(phone, /, Flag/);
    await press(phone, 'Pass');
    await press(phone, 'I agree');
    await phone.screen.findByText(/^A pass needs a position from the last 30 seconds/);
    expect(await checksOf(mission)).toEqual([]);

    await press(phone, 'Fail');
    await eventually(async () => expect(await checksOf(mission)).toMatchObject([{result: 'fail', lat: null, distanceM: null}]));
});

test('a fail needs no location, and a double tap sends one check', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify({consent: false});
    const fail = phone.screen.getByRole('button', {name: 'Fail'});

    fireEvent.press(fail);
    fireEvent.press(fail);

    await showsRows(phone, ['1001 Bridge, Red, Flag, Last check failed']);
    expect(await checksOf(mission)).toMatchObject([{result: 'fail'}]);
    expect(phone.gps).toMatchObject({prompts: 0, reads: 0});
});

test('a queued check and its photo survive the app being killed, and the photo then leaves the phone', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify();
    const photos = () => [...phone.device.disk.files.keys()].filter((path) => path.endsWith('.jpg'));

    phone.goOffline();
    await takePhoto(phone);
    await press(phone, 'Pass');
    await phone.screen.findByText('1 queued');
    await phone.restart({killed: true});
    expect(photos()).toHaveLength(1);
    phone.goOnline();

    await eventually(async () => expect(await checksOf(mission)).toMatchObject([{result: 'pass', photoUrl: expect.any(String)}]));
    await eventually(() => expect(photos()).toEqual([]));
});

test('a photo that will not go through can be left behind', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify();

    phone.link.breakRequests(({path}) => path.includes('/photo'));
    await takePhoto(phone);
    await press(phone, 'Pass');
    await press(phone, 'Show details');
    await press(phone, 'Send without photo');

    await eventually(async () => expect(await checksOf(mission)).toMatchObject([{result: 'pass', photoUrl: null}]));
});

test('a check on a checkpoint that someone else has passed is shown as rejected', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify();

    phone.goOffline();
    await press(phone, 'Pass');
    await phone.screen.findByText('1 queued');
    await ok(seeded.gameMaster.put(`/verifications/${phone.services.newId()}`, seeded.checkFields(mission.checkpoints[0])));
    phone.goOnline();

    await phone.screen.findByText('Rejected: 1001 Bridge: Flag');
    expect(phone.screen.getByText(/already/)).toBeTruthy();
    await press(phone, 'Dismiss');
    await gone(phone, /^Rejected/);
});

test('on a full disk the form stays, with its photo, and says that nothing was saved', async () => {
    const mission = await addCheckpoint('Bridge', 0);
    const phone = await helperOnVerify();

    await takePhoto(phone);
    phone.device.disk.capacityBytes = 0;
    await press(phone, 'Pass');

    await phone.screen.findByText('Not saved: this device could not store it. Free some space and try again.');
    expect(phone.screen.getByLabelText('The attached photo')).toBeTruthy();
    expect(await checksOf(mission)).toEqual([]);
});

test('a denied camera points to the system settings', async () => {
    await addCheckpoint('Bridge', 0);

    const phone = await helperOnVerify();

    phone.device.camera.allowed = false;
    await press(phone, 'Add photo');

    expect(await phone.screen.findByText(/^Allow the camera/)).toBeTruthy();
    expect(phone.screen.getByRole('button', {name: 'Open system settings'})).toBeTruthy();
});
