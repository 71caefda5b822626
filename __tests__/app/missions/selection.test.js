import {expectListed, setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, ok} from '../../support/phone.js';
import {enter, press} from '../../support/touch.js';

const scene = setUpMissionScene();

const missions = () => ok(scene.game.gameMaster.get(`/events/${scene.game.event.id}/missions`));
const expectStatuses = (expected) => eventually(async () => expect((await missions()).map(({status}) => status)).toEqual(expected));

const selectAll = async (client) => {
    const phone = await scene.openMissions(client);

    await press(phone, 'Select missions');
    await press(phone, 'Select all');

    return phone;
};

test('verification starts for a selection without a question', async () => {
    await scene.game.addMission({status: 'accepted'});
    await scene.game.addMission({status: 'accepted'});
    await press(await selectAll(scene.game.gameMaster), 'Start verification of 2');

    await expectStatuses(['inVerification', 'inVerification']);
});

test('points that a selection would award at once are named first', async () => {
    await scene.game.addMission({status: 'accepted'});
    await scene.game.addMission({status: 'accepted', objectives: [], points: 250});

    const phone = await selectAll(scene.game.gameMaster);

    await press(phone, 'Start verification of 2');
    await phone.screen.findByText('Red: 1002 · 250 points');
    await expectStatuses(['accepted', 'accepted']);
    await press(phone, 'Start verification');
    await expectStatuses(['inVerification', 'verified']);
});

test('a selection is called off with one reason, and no longer counts under its status', async () => {
    for (const status of ['offered', 'inVerification', 'inVerification', 'verified']) {
        await scene.game.addMission({status});
    }

    const phone = await selectAll(scene.game.gameMaster);

    await press(phone, /^1003 /, 'checkbox');
    await press(phone, 'Call off 2');
    await enter(phone, 'Reason', 'Thunderstorm');
    await press(phone, 'Call off');
    await phone.screen.findByText('2 missions called off.');
    expect((await missions()).map(({calledOff}) => calledOff?.reason)).toEqual(['Thunderstorm', 'Thunderstorm', undefined, undefined]);

    await press(phone, 'In verification 1', 'radio');
    await expectListed(phone, [1003]);
    await press(phone, 'Called off 2', 'radio');
    await expectListed(phone, [1001, 1002]);
});

test('a general accepts the offers that were read, but not one that changes under the question', async () => {
    const {game} = scene;
    const offers = [await game.addMission({status: 'offered'}), await game.addMission({status: 'offered'})];

    await game.addMission({status: 'offered'});
    await Promise.all(offers.map(({id}) => ok(game.redGeneral.post(`/missions/${id}/opened`, {}))));

    const phone = await selectAll(game.redGeneral);

    await press(phone, 'Accept 2');
    expect(await phone.screen.findAllByText('Hold until relieved.')).toHaveLength(2);
    await ok(game.gameMaster.patch(`/missions/${offers[1].id}`, {revision: offers[1].revision, briefing: 'Blow it up.'}));
    await press(phone, 'Accept');
    await phone.screen.findByText('1 mission was not changed');

    await expectStatuses(['accepted', 'offered', 'offered']);
});

test('a simple mission is made and offered from its form', async () => {
    const phone = await scene.openMissions(scene.game.gameMaster);

    await press(phone, 'New mission');
    await enter(phone, 'Title', 'Take the mill');
    await press(phone, 'Blue', 'radio');
    await press(phone, 'Save and offer to Blue');

    await eventually(async () => expect(await missions()).toMatchObject([{status: 'offered', points: 100, factionId: scene.game.blue.id}]));
});
