import {randomUUID} from 'node:crypto';
import {Vibration} from 'react-native';
import {expectListed, setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {doubleTap, enter, gone, press} from '../../support/touch.js';

const scene = setUpMissionScene();
const {openMission, openMissions} = scene;

const onServer = ({id}) => ok(scene.game.gameMaster.get(`/missions/${id}`));
const expectOnServer = (mission, fields) => eventually(async () => expect(await onServer(mission)).toMatchObject(fields));
const edit = async (mission, fields) => ok(scene.game.gameMaster.patch(`/missions/${mission.id}`, {revision: (await onServer(mission)).revision, ...fields}));

test('acceptance check 3: an accepted mission shows as accepted on a second device of the faction', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const second = await openMissions(scene.game.secondRedGeneral);
    const first = await openMission(scene.game.redGeneral, mission);

    await second.screen.findByLabelText(/^1001 Hold the bridge, \d+ pts, Offered, Red/);
    await press(first, 'Accept');

    expect(await second.screen.findByLabelText(/^1001 Hold the bridge, \d+ pts, Accepted, Red/)).toBeTruthy();
    await gone(first, 'Accept');
});

test("acceptance check 4: a general does not see another faction's missions", async () => {
    const {game} = scene;

    await game.addMission({status: 'offered', title: 'Secret of Red'});

    const phone = await openMissions(game.blueGeneral);

    await phone.screen.findByText('No missions for your faction yet.');
    await game.addMission({status: 'verified', title: 'Another secret of Red'});
    await game.addMission({factionId: game.blue.id, title: 'Secret script'});
    await game.addMission({status: 'offered', factionId: game.blue.id});
    await expectListed(phone, [1004]);

    expect(JSON.stringify(phone.store.getState())).not.toMatch(/secret/i);
    expect(phone.screen.queryByText('Red')).toBeNull();
    expect(phone.screen.queryByText('New mission')).toBeNull();
});

test('acceptance check 5: declining needs a reason', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const general = await openMission(scene.game.redGeneral, mission);
    const gameMaster = await openMissions(scene.game.gameMaster);

    await press(general, 'Decline');
    await general.screen.findByText('Decline mission 1001');
    await press(general, 'Decline');
    await general.screen.findByText('Reason is required.');
    await enter(general, 'Reason', 'No');
    await gone(general, 'Reason is required.');
    await enter(general, 'Reason', '  \n ');
    await general.screen.findByText('Reason is required.');
    expect((await onServer(mission)).status).toBe('offered');

    await enter(general, 'Reason', 'No medics left');
    await press(general, 'Decline');
    await press(gameMaster, 'Declined: 1001 Hold the bridge');

    expect(await gameMaster.screen.findByText('No medics left')).toBeTruthy();
    expect(gameMaster.screen.getByRole('button', {name: 'Offer again'})).toBeTruthy();
});

test('acceptance check 12: the last passed checkpoint verifies the mission and raises the score', async () => {
    const {game} = scene;
    const objectives = ['North', 'South'].map((label) => ({label, ...FIELD, requiresCheck: true}));
    const {checkpoints} = await game.addMission({status: 'inVerification', points: 250, objectives});
    const phone = await openMissions(game.redGeneral);
    const pass = (checkpoint) => ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoint)));

    await pass(checkpoints[0]);
    await phone.screen.findByText('1 of 2 passed');
    expect(phone.screen.getByLabelText('Red: 0 points')).toBeTruthy();

    await pass(checkpoints[1]);
    await phone.screen.findByLabelText(/^1001 Hold the bridge, \d+ pts, Verified, Red/);
    expect(phone.screen.getByLabelText('Red: 250 points')).toBeTruthy();
});

test('a game master takes a mission from planned to released, and sees when the offer is opened', async () => {
    const mission = await scene.game.addMission({objectives: []});
    const general = await openMissions(scene.game.redGeneral);
    const gameMaster = await openMission(scene.game.gameMaster, mission);

    await gameMaster.screen.findByText('Red does not see this mission until it is offered.');
    Vibration.vibrate.mockClear();
    await press(gameMaster, 'Offer to Red');
    await press(general, 'New offer: 1001 Hold the bridge');
    expect(Vibration.vibrate).toHaveBeenCalled();
    await gameMaster.screen.findByText(/^A general opened this offer/);
    await press(general, 'Accept');
    await press(gameMaster, 'Start verification');
    await gameMaster.screen.findByText(/verified at once and Red gets 100 points/);
    await press(gameMaster, 'Award points');
    await press(gameMaster, 'Release');
    await gameMaster.screen.findByText('Release mission 1001?');
    await press(gameMaster, 'Release');
    await general.screen.findByLabelText('Step 6 of 6: Released');

    expect(general.screen.getByText(/^Rhea · /)).toBeTruthy();
    expect(general.screen.getByText(/^Automatic · /)).toBeTruthy();
    expect(general.screen.queryByText('Issue QR')).toBeNull();
});

test('an order that changes on screen has to be read again before it is answered', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const phone = await openMission(scene.game.redGeneral, mission);

    await expectOnServer(mission, {openedAt: expect.any(String)});
    await edit(mission, {briefing: 'Blow it up instead.'});
    await phone.screen.findByText('Order changed: 1001 Hold the bridge');

    expect(phone.screen.queryByText('Accept')).toBeNull();
    expect((await onServer(mission)).openedAt).toBeNull();

    await press(phone, 'Order changed – read it');
    await expectOnServer(mission, {openedAt: expect.any(String)});
    await press(phone, 'Accept');
    await expectOnServer(mission, {status: 'accepted'});
});

test('a double tap does not land on Accept', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const phone = await openMissions(scene.game.redGeneral);

    await doubleTap(phone, /^1001 /, 'Accept');
    await edit(mission, {briefing: 'Blow it up instead.'});
    await doubleTap(phone, 'Order changed – read it', 'Accept');
    await press(phone, 'Decline');
    await enter(phone, 'Reason', 'Too loud');
    await press(phone, 'Decline');

    await expectOnServer(mission, {status: 'declined'});
});

test('the slower of two generals is told who answered, and keeps the typed reason', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const phone = await openMission(scene.game.redGeneral, mission);

    await press(phone, 'Decline');
    await enter(phone, 'Reason', 'Too far');
    await ok(scene.game.secondRedGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}));
    await eventually(() => expect(phone.screen.queryByText('Accept', {includeHiddenElements: true})).toBeNull());
    await press(phone, 'Decline');

    expect(await phone.screen.findByText(/Rolf.*accepted/)).toBeTruthy();
    expect(phone.screen.getByLabelText('Reason').props.value).toBe('Too far');
});

test('an answer in a dead zone shows as waiting, never as done, and goes by itself', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const phone = await openMission(scene.game.redGeneral, mission);

    phone.goOffline();
    await press(phone, 'Accept');
    await phone.screen.findByText('It becomes “Accepted” once the server has it.');

    expect(phone.screen.getByLabelText('Step 2 of 6: Offered')).toBeTruthy();
    expect(phone.screen.queryByText('Decline')).toBeNull();

    phone.goOnline();
    await phone.screen.findByLabelText('Step 3 of 6: Accepted');
});

test('offers that were missed in a dead zone make one alert', async () => {
    const phone = await openMissions(scene.game.redGeneral);

    phone.goOffline();
    await scene.game.addMission({status: 'offered'});
    await scene.game.addMission({status: 'offered'});
    phone.goOnline();

    expect(await phone.screen.findByText('2 new offers: 1001, 1002')).toBeTruthy();
});

test('an offer that was in the cache is not announced again after a restart', async () => {
    await scene.game.addMission({status: 'offered'});

    const phone = await openMissions(scene.game.redGeneral);

    await expectListed(phone, [1001]);
    await phone.restart();
    Vibration.vibrate.mockClear();
    await scene.enterMissions(phone);
    await expectListed(phone, [1001]);
    await scene.game.addMission({status: 'offered'});
    await phone.screen.findByText('New offer: 1002 Hold the bridge');

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a mission is called off with a reason, and that can be undone', async () => {
    const mission = await scene.game.addMission({status: 'offered'});
    const general = await openMission(scene.game.redGeneral, mission);
    const gameMaster = await openMission(scene.game.gameMaster, mission);

    await press(gameMaster, 'Mission menu');
    expect(gameMaster.screen.queryByText('Delete')).toBeNull();
    await press(gameMaster, 'Call off');
    await enter(gameMaster, 'Reason', 'Thunderstorm');
    await press(gameMaster, 'Call off');
    await general.screen.findByText('Thunderstorm');
    expect(general.screen.queryByText('Accept')).toBeNull();

    await press(gameMaster, 'Undo call-off');
    expect(await general.screen.findByRole('button', {name: 'Accept'})).toBeTruthy();
});

test('a planned mission is deleted after a question, and whoever had it open is told', async () => {
    const mission = await scene.game.addMission();
    const helper = await openMission(scene.game.helper, mission);
    const gameMaster = await openMission(scene.game.gameMaster, mission);

    expect(helper.screen.queryByLabelText('Mission menu')).toBeNull();
    await press(gameMaster, 'Mission menu');
    await press(gameMaster, 'Delete');
    await gameMaster.screen.findByText('Delete mission 1001?');
    await press(gameMaster, 'Delete');

    expect(await helper.screen.findByText('This mission was deleted, or is no longer yours to see.')).toBeTruthy();
    await gameMaster.screen.findByText('No missions for your faction yet.');
});

test('staff see attempts and photos as they arrive, and a general only the count', async () => {
    const {game} = scene;
    const {picture, putPhoto} = await global.importNatively('./photos.js');
    const mission = await game.addMission({status: 'inVerification'});
    const gameMaster = await openMission(game.gameMaster, mission);
    const [checkpoint] = mission.checkpoints;
    const id = randomUUID();

    await ok(putPhoto(game.helper, id, checkpoint, await picture().jpeg().toBuffer()));
    await ok(game.helper.put(`/verifications/${id}`, game.checkFields(checkpoint, {lat: FIELD.lat + 0.002, note: 'Seen from the road'})));
    await gameMaster.screen.findByText('Failed: out of range');
    expect(await gameMaster.screen.findByText(/^Hanna · .* · 222 m away/)).toBeTruthy();
    expect(gameMaster.screen.getByText('“Seen from the road”')).toBeTruthy();

    await press(gameMaster, 'Show photo');

    const photo = await gameMaster.screen.findByLabelText('Photo of the check');

    expect(photo.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    photo.props.onLoad({nativeEvent: {source: {width: 1200, height: 1600}}});
    await eventually(() => expect(photo).toHaveStyle({aspectRatio: 0.75}));

    const general = await openMission(game.redGeneral, mission);

    expect(general.screen.getByText('0 of 1 passed')).toBeTruthy();
    expect(general.screen.queryByText(/Failed|Check open/)).toBeNull();
});
