import {expectListed, setUpMissionScene} from '../../support/missionScreens.js';
import {ok} from '../../support/phone.js';
import {choose, press} from '../../support/touch.js';

const scene = setUpMissionScene();

const previewOf = async (content) => {
    const phone = await scene.openMissions(scene.game.gameMaster);

    await press(phone, 'Import & export');
    phone.device.documents.next = new File([content], 'script.csv');
    await press(phone, 'Choose file');

    return phone;
};

const stored = () => ok(scene.game.gameMaster.get(`/events/${scene.game.event.id}/missions`));

test('the user names an unknown column and swaps coordinates back', async () => {
    const phone = await previewOf('Mission,Team,Loot,lat,lng\nShed,Red,1,42.538,1.486\nRange,Red,2,1.476,42.537\nSpring,Red,3,42.536,1.480');

    await choose(phone, 'Column “Loot” holds', 'points');
    await phone.screen.findByText(/^Row 3: "Range" lies/);
    await press(phone, 'Swap latitude and longitude');
    await phone.screen.findByText('Ready to import');
    await press(phone, 'Import 3');
    await expectListed(phone, [1001, 1002, 1003]);

    expect((await stored())[1]).toMatchObject({points: 2, objectives: [{lat: 42.537, lng: 1.476}]});
});

test('a number that was taken since the preview gives a new preview, and overwrites nothing', async () => {
    const phone = await previewOf('number,title,faction,points\n1001,Mill,Red,10');

    await phone.screen.findByText('1 new');
    await scene.game.addMission({number: 1001, title: 'Typed meanwhile'});
    await press(phone, 'Import 1');
    await phone.screen.findByText(/changed since the preview/);

    expect(await phone.screen.findByText('1 changed')).toBeTruthy();
    expect(await stored()).toMatchObject([{title: 'Typed meanwhile'}]);
});
