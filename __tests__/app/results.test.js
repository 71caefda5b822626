import {ok} from '../support/client.js';
import {setUpMissionScene} from '../support/missionScreens.js';
import {eventually, startPhone} from '../support/phone.js';
import {choose, gone, openFromMenu, press} from '../support/touch.js';

const scene = setUpMissionScene();

test('after the end the results are one tap away, and a general gets totals and places while they are published', async () => {
    const {server, game} = scene;
    const {event, gameMaster} = game;

    await game.addMission({status: 'verified', title: 'Secret raid', points: 250});
    await game.addMission({status: 'released', factionId: game.blue.id});
    await ok(gameMaster.patch(`/events/${event.id}`, {state: 'ended'}));

    const [control, general] = [await startPhone(server, {as: gameMaster}), await startPhone(server, {as: game.blueGeneral})];

    await press(general, new RegExp(event.name));
    await press(control, new RegExp(event.name));
    await press(control, 'Results');
    await control.screen.findByText('Winner: Red');
    expect(control.screen.getByLabelText('Chart of the score over time. It ends at Red 250, Blue 100.')).toBeTruthy();
    expect(control.screen.getAllByText(/^Offered .* · Accepted .* · Verified /)).toHaveLength(2);
    expect(general.screen.queryAllByText('Results')).toHaveLength(0);

    await press(control, 'Publish results');
    await press(general, 'Results');
    await general.screen.findByLabelText('Place 1: Red, 250 points');
    expect(general.screen.queryAllByText(/Secret raid|Score over time/)).toHaveLength(0);

    await press(control, 'Take publication back');
    await general.screen.findByText('The results are not published.');
});

test('the log follows the event, filters and exports, and the print pack is saved with the ticked parts', async () => {
    const {server, game} = scene;
    const {event, gameMaster} = game;
    const mission = await game.addMission({status: 'offered'});
    const phone = await startPhone(server, {as: gameMaster});
    const {saved} = phone.device.documents;

    await openFromMenu(phone, event, 'Log');
    await phone.screen.findByLabelText(/^Offered, 1001 Hold the bridge · Red/);
    await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, points: 150}));
    await phone.screen.findByText('Points 100 → 150');

    await choose(phone, 'Kind', 'check');
    await phone.screen.findByText('No entry matches.');
    await gone(phone, 'Points 100 → 150');
    await press(phone, 'Show all entries');
    await press(phone, 'Save as CSV');
    await eventually(() => expect(saved[0]?.text).toContain('Points 100 → 150'));

    await press(phone, 'Back');
    await press(phone, 'Event menu');
    await press(phone, 'Print');
    await press(phone, 'Order cards', 'switch');
    await press(phone, 'Save PDF');
    await phone.screen.findByText('Saved “Operation Nightfall - print pack.pdf”.');

    expect(Buffer.from(saved[1].bytes).toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
    expect(await ok(gameMaster.get(`/factions/${game.red.id}/join-codes`))).toHaveLength(1);
    expect(await ok(gameMaster.get(`/missions/${mission.id}/tokens`))).toEqual([]);
});
