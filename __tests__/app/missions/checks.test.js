import {randomUUID} from 'node:crypto';
import {offsetM} from '../../../rules/geo.js';
import {enterEvent, startPhoneOnField} from '../../support/fieldWork.js';
import {setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {enter, gone, press} from '../../support/touch.js';

const scene = setUpMissionScene();

let mission;

const check = (fields) => ok(scene.game.gameMaster.put(`/verifications/${randomUUID()}`, scene.game.checkFields(mission.checkpoints[0], fields)));
const checks = () => ok(scene.game.gameMaster.get(`/missions/${mission.id}/verifications`));

const helperOnTab = async (fix = FIELD) => {
    const phone = await startPhoneOnField(scene.server, {as: scene.game.helper});

    phone.gps.moveTo(fix);
    await enterEvent(phone, scene.game.event);
    await press(phone, 'Verification', 'tab');
    await press(phone, 'Use my location');
    await press(phone, 'I agree');

    return phone;
};

const helperOnVerify = async (fix) => {
    const phone = await helperOnTab(fix);

    await press(phone, /^1001 /);
    await phone.screen.findByRole('button', {name: 'Pass'});

    return phone;
};

beforeEach(async () => {
    mission = await scene.game.addMission({status: 'inVerification'});
});

test('a helper is told that another has passed the checkpoint, and keeps the note and the photo', async () => {
    const phone = await helperOnVerify();

    phone.device.camera.nextPhoto = new Uint8Array([255, 216, 255]);
    await enter(phone, 'Note (optional)', 'Flag is torn');
    await press(phone, 'Add photo');
    await press(phone, 'Take photo');
    await check();
    await phone.screen.findByText('This checkpoint has already passed');

    expect(phone.screen.getByLabelText('Note (optional)').props.value).toBe('Flag is torn');
    expect(phone.screen.getByLabelText('The attached photo').props.source.uri).toBe('data:image/jpeg;base64,/9j/');
    expect(phone.screen.queryAllByRole('button', {name: 'Pass'}).length).toBe(0);
});

test('a note outlasts a call-off, and is sent once that is undone', async () => {
    const phone = await helperOnVerify();

    await enter(phone, 'Note (optional)', 'Flag is torn');
    await ok(scene.game.gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Thunderstorm'}));
    await phone.screen.findByText('This mission was called off');
    await ok(scene.game.gameMaster.delete(`/missions/${mission.id}/call-off`));
    await press(phone, 'Pass');

    await eventually(async () => expect(await checks()).toMatchObject([{result: 'pass', note: 'Flag is torn'}]));
});

test('offline, a fail and a pass from too far can be checked again', async () => {
    const phone = await helperOnVerify(offsetM(FIELD, 0, 200));

    phone.goOffline();
    await press(phone, 'Fail');
    await press(phone, 'Show queued checks');
    await press(phone, 'Check again');
    await press(phone, 'Pass');
    await press(phone, 'Send anyway');
    await phone.screen.findByText('2 queued');
    phone.gps.moveTo(FIELD);
    await press(phone, 'Show queued checks');
    await press(phone, 'Check again');
    await press(phone, 'Pass');
    await phone.screen.findByText('3 queued');
    await press(phone, 'Show queued checks');
    await phone.screen.findByText(/^Passed · /);
    expect(phone.screen.queryAllByText('Check again').length).toBe(0);

    phone.goOnline();
    await eventually(async () => expect(await checks()).toMatchObject([{result: 'fail'}, {note: 'out of range'}, {result: 'pass'}]));
});

test('Mission detail shows each failed check as it arrives', async () => {
    const phone = await scene.openMission(scene.game.helper, mission);

    for (const note of ['Nobody there', 'Still nobody']) {
        await check({result: 'fail', note});
        expect(await phone.screen.findByText(`“${note}”`)).toBeTruthy();
    }
});

test('a fix that is too old to pass is not called in range', async () => {
    const phone = await helperOnVerify({...FIELD, recordedAt: Date.now() - 45000});

    await phone.screen.findByText('Position too old for a pass');
    expect(phone.screen.queryAllByText('In range').length).toBe(0);

    phone.gps.moveTo(FIELD);
    await phone.screen.findByText('In range');
    await gone(phone, 'Position too old for a pass');
});

test('a near miss is not rounded into range', async () => {
    const phone = await helperOnVerify(offsetM(FIELD, 0, 30.3));

    await press(phone, 'Pass');

    expect(await phone.screen.findByText(/^You are 31 m away, and a pass counts within 30 m/)).toBeTruthy();
});

test('a row names its faction and keeps a long failure note to one line, and Verify shows the note and the briefing', async () => {
    const note = 'Nobody there. '.repeat(40).trim();

    await check({result: 'fail', note});

    const phone = await helperOnTab();

    expect((await phone.screen.findByText(`Last check failed: ${note}`)).props.numberOfLines).toBe(1);
    await press(phone, /^1001 Hold the bridge, Red, Bridge/);
    await phone.screen.findByText('Hold until relieved.');
    expect(phone.screen.getByText(note).props.numberOfLines).toBeUndefined();
});
