import {setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {enter, gone, press} from '../../support/touch.js';

const scene = setUpMissionScene();

const missions = () => ok(scene.game.gameMaster.get(`/events/${scene.game.event.id}/missions`));
const expectStored = (expected) => eventually(async () => expect(await missions()).toMatchObject(expected));
const expectValue = ({screen}, label, value) => eventually(() => expect(screen.getByLabelText(label).props.value).toBe(value));
const expectDraftOnDisk = ({device}, kept) => eventually(() => expect([...device.disk.records.values()].join().includes('Half a thought')).toBe(kept));

const openNew = async () => {
    const phone = await scene.openMissions(scene.game.gameMaster);

    await press(phone, 'New mission');

    return phone;
};

const openFromMenu = async (mission, entry) => {
    const phone = await scene.openMission(scene.game.gameMaster, mission);

    await press(phone, 'Mission menu');
    await press(phone, entry);
    await phone.screen.findByLabelText('Title');

    return phone;
};

const fillIn = async (phone) => {
    await enter(phone, 'Title', 'Take the mill');
    await press(phone, 'Red', 'radio');
    await enter(phone, 'Points', '300');
};

test("the number follows the faction's block until one is typed, and each error names its field", async () => {
    await scene.game.addMission();

    const phone = await openNew();

    await press(phone, 'Red', 'radio');
    await expectValue(phone, 'Number', '1002');
    await press(phone, 'Blue', 'radio');
    await expectValue(phone, 'Number', '2001');
    await enter(phone, 'Number', '1001');
    await press(phone, 'Red', 'radio');
    await enter(phone, 'Points', '10001');
    await press(phone, 'Add objective');
    await enter(phone, 'Position', 'behind the mill');
    await enter(phone, 'Radius (m)', '2,5');
    await press(phone, 'Save');

    for (const error of [
        'Title is required.',
        'Number is already used by another mission.',
        'The point value must be at most 10000.',
        /^Position must be coordinates/,
        'Radius (m) must be a whole number.',
    ]) {
        expect(await phone.screen.findByText(error)).toBeTruthy();
    }
    expect(await missions()).toHaveLength(1);
});

test('objectives are typed in degrees or MGRS or set at my position, and a removed one can be put back', async () => {
    const phone = await openNew();

    await fillIn(phone);

    for (const [index, position] of ['42,53591 1,49126', '31T CH 76104 10263'].entries()) {
        await press(phone, 'Add objective');
        await phone.screen.findByText(`Objective ${index + 1}`);
        await enter(phone, 'Position', position);
    }

    phone.device.location.moveTo(FIELD);
    await press(phone, 'Add objective');
    await phone.screen.findByText('Objective 3');
    await press(phone, 'My position');
    await press(phone, 'I agree');
    await phone.screen.findByText(/^Set at your position/);
    await press(phone, 'Remove Objective 2');
    await press(phone, 'Put it back');
    await press(phone, 'Save');
    await phone.screen.findByText('Mission 1001');

    const near = {lat: expect.closeTo(42.5359, 3), lng: expect.closeTo(1.4913, 3), radiusM: 25};

    await expectStored([{title: 'Take the mill', points: 300, objectives: [near, {...near, label: 'Objective 2', lat: expect.closeTo(42.5348, 3)}, FIELD]}]);
});

test('leaving asks first, and the text outlives a killed app until it is discarded', async () => {
    const phone = await openNew();

    await enter(phone, 'Briefing', 'Half a thought');
    await press(phone, 'Back');
    await press(phone, 'Keep editing');
    await expectDraftOnDisk(phone, true);
    await phone.restart({killed: true});
    await scene.enterMissions(phone);
    await press(phone, 'New mission');
    await expectValue(phone, 'Briefing', 'Half a thought');

    await press(phone, 'Back');
    await press(phone, 'Discard');
    await expectDraftOnDisk(phone, false);
});

test('a demoted game master loses the form and its draft', async () => {
    const {game} = scene;
    const deputy = await game.addMember('Dana', 'gameMaster');
    const phone = await scene.openMissions(deputy);

    await press(phone, 'New mission');
    await enter(phone, 'Briefing', 'Half a thought');
    await expectDraftOnDisk(phone, true);
    await ok(game.gameMaster.patch(`/members/${deputy.membership.id}`, {role: 'general', factionId: game.blue.id}));
    await expectDraftOnDisk(phone, false);

    expect(await phone.screen.findByText('Your role has changed, and this is for game masters only.')).toBeTruthy();
});

test('during verification objectives are not added or removed, and a correction needs a reason', async () => {
    const place = {lat: 47.123456789, lng: 9.5};
    const mission = await scene.game.addMission({status: 'inVerification', objectives: [{label: 'Bunker', ...place, requiresCheck: true}]});
    const phone = await openFromMenu(mission, 'Edit');

    expect(phone.screen.queryByLabelText(/Add objective|Remove Objective|Blue/)).toBeNull();

    await enter(phone, 'Radius (m)', '60');
    await press(phone, 'Save');
    await phone.screen.findByText('Reason is required.');
    await enter(phone, 'Reason', 'No GPS inside');
    await press(phone, 'Save');
    await phone.screen.findByText(/^Objectives .* → /);

    await expectStored([{objectives: [{...place, radiusM: 60}], changes: [{reason: 'No GPS inside'}]}]);
});

test('a duplicate is a planned copy for any faction, without history', async () => {
    const original = await scene.game.addMission({status: 'released'});
    const phone = await openFromMenu(original, 'Duplicate');

    await press(phone, 'Blue', 'radio');
    await press(phone, 'Save');
    await phone.screen.findByText('Mission 2001');

    await expectStored([
        {status: 'released'},
        {factionId: scene.game.blue.id, briefing: original.briefing, objectives: [{label: 'Bridge'}], statusHistory: [{status: 'planned'}]},
    ]);
});

test('a mission is written, edited and offered with no connection, and arrives whole', async () => {
    const phone = await openNew();

    phone.goOffline();
    await fillIn(phone);
    await press(phone, 'Save');
    await phone.screen.findByText('This mission is only on this device so far.');
    await press(phone, 'Mission menu');
    await press(phone, 'Edit');
    await enter(phone, 'Points', '350');
    await press(phone, 'Save');
    await gone(phone, 'Edit 1001');
    await press(phone, 'Offer to Red');
    await phone.screen.findByText('It becomes “Offered” once the server has it.');
    phone.goOnline();

    await expectStored([{title: 'Take the mill', points: 350, status: 'offered'}]);
});
