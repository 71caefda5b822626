import {fireEvent, within} from '@testing-library/react-native';
import {setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {enter, gone, press} from '../../support/touch.js';

const scene = setUpMissionScene();

let mission;
let phone;
let north;
let south;

const EAST = {label: 'East', ...FIELD};

const expectStored = (fields) => eventually(async () => expect(await ok(scene.game.gameMaster.get(`/missions/${mission.id}`))).toMatchObject(fields));
const otherSaves = (fields) => ok(scene.game.gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, ...fields}));
const valuesOf = (label) => phone.screen.getAllByLabelText(label).map(({props}) => props.value);
const renameSouth = (text) => enter(phone, 'Label', text);

const answer = async (question, choice) => {
    const card = await phone.screen.findByLabelText(question);

    fireEvent.press(within(card).getByRole('button', {name: choice}));
};

const saveOffline = async () => {
    await press(phone, 'Save');
    await gone(phone, 'Edit 1001');
};

beforeEach(async () => {
    mission = await scene.game.addMission({objectives: ['North', 'South'].map((label) => ({label, ...FIELD}))});
    [north, south] = mission.objectives;
    phone = await scene.openMission(scene.game.gameMaster, mission);
    await press(phone, 'Mission menu');
    await press(phone, 'Edit');
    await phone.screen.findByLabelText('Title');
});

test('an open form takes in what another game master saved, and asks nothing', async () => {
    await renameSouth('Ford');
    await otherSaves({objectives: [{...north, label: 'Mill'}, south, EAST]});
    await eventually(() => expect(valuesOf('Label')).toEqual(['Mill', 'Ford', 'East']));
    await phone.screen.findByText(/^They changed: Objectives/);
    await press(phone, 'Save');

    await expectStored({objectives: [{label: 'Mill'}, {label: 'Ford'}, {label: 'East'}]});
});

test('an edit from the outbox is merged with one that was saved meanwhile', async () => {
    phone.goOffline();
    await renameSouth('Ford');
    await saveOffline();
    await otherSaves({points: 7, objectives: [south, EAST, north]});
    phone.goOnline();

    await expectStored({points: 7, objectives: [{label: 'Ford'}, {label: 'East'}, {label: 'North'}]});
});

test('each field that both changed is asked about alone, and the rest of both edits is kept', async () => {
    await renameSouth('Ford');
    await enter(phone, 'Briefing', 'My briefing');
    await otherSaves({briefing: 'Their briefing', points: 7, objectives: [{...south, label: 'Weir', radiusM: 60}, EAST]});
    await phone.screen.findByText('Weir');
    await press(phone, 'Save');
    await phone.screen.findByText('Not saved: choose a version');
    await answer('Ford: Label', 'Keep mine');
    await answer('Both changed: Briefing', 'Use theirs');
    await eventually(() => expect(valuesOf('Points')).toEqual(['7']));
    await press(phone, 'Save');

    await expectStored({briefing: 'Their briefing', points: 7, objectives: [{label: 'Ford', radiusM: 60}, {label: 'East'}]});
});

test('an edit from the outbox that needs a choice opens in the form again', async () => {
    phone.goOffline();
    await renameSouth('Ford');
    await enter(phone, 'Points', '350');
    await saveOffline();
    await otherSaves({objectives: [north, EAST]});
    phone.goOnline();
    await press(phone, 'Open my edit');
    await phone.screen.findByText('They removed this objective, and you changed it.');
    await press(phone, 'Keep mine');
    await press(phone, 'Save');

    await expectStored({points: 350, objectives: [{label: 'North'}, {label: 'East'}, {label: 'Ford'}]});
    await gone(phone, 'Open my edit');
});

test('the rest of an edit can be saved when verification has begun under a new objective', async () => {
    const {gameMaster, redGeneral} = scene.game;

    await enter(phone, 'Briefing', 'My briefing');
    await press(phone, 'Add objective');
    await enter(phone, 'Position', '47.1, 9.5');

    for (const [client, to] of [
        [gameMaster, 'offered'],
        [redGeneral, 'accepted'],
        [gameMaster, 'inVerification'],
    ]) {
        await ok(client.post(`/missions/${mission.id}/transitions`, {to}));
    }

    await gone(phone, 'Add objective');
    await enter(phone, 'Reason', 'One more');
    await press(phone, 'Save');
    await press(phone, 'Undo my changes to the objectives');
    await press(phone, 'Save');

    await expectStored({briefing: 'My briefing', objectives: [{label: 'North'}, {label: 'South'}]});
});
