import {expectListed, listedNumbers, setUpMissionScene} from '../../support/missionScreens.js';
import {eventually, ok, startPhone} from '../../support/phone.js';
import {enter, press} from '../../support/touch.js';

const scene = setUpMissionScene();

const statuses = async () => (await ok(scene.game.gameMaster.get(`/events/${scene.game.event.id}/missions`))).map(({status}) => status);

const addMissions = async (...missions) => {
    for (const fields of missions) {
        await scene.game.addMission(fields);
    }
};

const importScript = (text) => {
    const form = new FormData();

    form.append('file', new Blob([`number,title,faction,points\n${text}`]), 'script.csv');

    return ok(scene.game.gameMaster.post(`/events/${scene.game.event.id}/missions/import`, form));
};

test('what needs the user comes first, and filters narrow the list with their counts', async () => {
    const blue = scene.game.blue.id;

    await addMissions(
        {status: 'released'},
        {title: 'Jäger ambush'},
        {status: 'offered'},
        {status: 'declined'},
        {factionId: blue},
        {factionId: blue, status: 'verified'},
    );

    const phone = await scene.openMissions(scene.game.gameMaster);

    await expectListed(phone, [1004, 1006, 1003, 1002, 1005, 1001]);
    expect(phone.screen.getByLabelText(/^1003 .*Not opened yet$/)).toBeTruthy();

    await press(phone, 'Planned 2', 'radio');
    await expectListed(phone, [1002, 1005]);
    await press(phone, 'Red: 100 points', 'checkbox');
    await expectListed(phone, [1002]);
    await press(phone, 'All 4', 'radio');
    await enter(phone, 'Search missions', 'JAGER');
    await expectListed(phone, [1002]);
    await enter(phone, 'Search missions', 'dragon');
    await press(phone, 'Show all missions');
    await eventually(() => expect(listedNumbers(phone)).toHaveLength(6));
});

test('several missions are offered and released together', async () => {
    await addMissions({}, {}, {status: 'verified'}, {status: 'released'});

    const phone = await scene.openMissions(scene.game.gameMaster);

    await press(phone, 'Select missions');
    await press(phone, 'Select all');
    await press(phone, /^1002 /, 'checkbox');
    await phone.screen.findByText('2 selected');
    await press(phone, 'Offer 1');
    await press(phone, 'Offer');
    await phone.screen.findByText('1 mission offered.');
    await press(phone, 'Release 1');
    await press(phone, 'Release');
    await phone.screen.findByText('1 mission released.');

    expect(await statuses()).toEqual(['offered', 'planned', 'released', 'released']);
});

test('a mission that is refused in a batch is named, and the others go through', async () => {
    const first = await scene.game.addMission();

    await scene.game.addMission();

    const phone = await scene.openMissions(scene.game.gameMaster);

    await press(phone, 'Select missions');
    await press(phone, 'Select all');
    await press(phone, 'Offer 2');
    await ok(scene.game.gameMaster.post(`/missions/${first.id}/transitions`, {to: 'offered'}));
    await press(phone, 'Offer');
    await phone.screen.findByText('1 mission was not changed');

    expect(phone.screen.getByText('1001 Hold the bridge')).toBeTruthy();
    expect(await statuses()).toEqual(['offered', 'offered']);
});

test('a long script mounts only the rows near the screen', async () => {
    await importScript(Array.from({length: 150}, (_, index) => `${1001 + index},Patrol,Red,10`).join('\n'));

    const phone = await scene.openMissions(scene.game.helper);

    await phone.screen.findByRole('radio', {name: 'Planned 150'});
    expect(listedNumbers(phone)[0]).toBe(1001);
    expect(listedNumbers(phone).length).toBeLessThan(40);

    await enter(phone, 'Search missions', '1150');
    await expectListed(phone, [1150]);
});

test('with no connection the list says so and retries, and later opens from the cache', async () => {
    await addMissions({status: 'offered'});

    const phone = await startPhone(scene.server, {as: scene.game.redGeneral});

    phone.goOffline();
    await scene.enterMissions(phone);
    await phone.screen.findByText('No connection, and nothing is stored on this device yet.');
    phone.goOnline();
    await expectListed(phone, [1001]);

    phone.goOffline();
    await phone.restart();
    await scene.enterMissions(phone);
    await press(phone, /^1001 /);
    expect(await phone.screen.findByText('Hold until relieved.')).toBeTruthy();
});

describe('the spreadsheet screen', () => {
    const openSheets = async () => {
        const phone = await scene.openMissions(scene.game.gameMaster);

        await press(phone, 'Import & export');

        return phone;
    };

    const choose = (phone, content, button = 'Choose file') => {
        phone.device.documents.next = new File([content], 'script.csv');

        return press(phone, button);
    };

    test('names the problems, previews a corrected file, and imports it', async () => {
        const phone = await openSheets();

        await choose(phone, 'number,title,faction,points\n1001,Mill,Red,10\n1002,Tower,Green,20');
        await phone.screen.findByText('Row 3, column “faction”');
        expect(phone.screen.queryByRole('button', {name: /^Import \d/})).toBeNull();

        await choose(phone, Buffer.from('Nummer;Titel;Fraktion;Punkte\n1001;Mühle;Red;10\n1002;Turm;Blue;20', 'latin1'), 'Other file');
        await press(phone, 'Excel “CSV” (Western Europe)', 'radio');
        await phone.screen.findByText('1001 Mühle');
        expect(await statuses()).toEqual([]);

        await press(phone, 'Import 2');
        await expectListed(phone, [1001, 1002]);
    });

    test('says that it needs a connection, and keeps the file for another try', async () => {
        const phone = await openSheets();

        phone.goOffline();
        await choose(phone, 'number,title,faction,points\n1001,Mill,Red,10');
        await phone.screen.findByText('This needs a connection.');
        phone.goOnline();
        await press(phone, 'Try again');

        expect(await phone.screen.findByText('Ready to import')).toBeTruthy();
    });

    test('hands an export to the system, marked as UTF-8 for Excel', async () => {
        await addMissions({title: 'Brücke'});

        const phone = await openSheets();

        await press(phone, /^All missions/);
        await phone.screen.findByText('Saved “Operation Nightfall - missions.csv”.');

        expect(phone.device.documents.saved[0].text).toMatch(/^\ufeffnumber,title.*\r\n1001,Brücke,Red/);
    });
});
