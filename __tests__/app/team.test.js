import {appear} from '../support/live.js';
import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, gone, openFromMenu, press} from '../support/touch.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

const expectTeam = ({gameMaster, event}, expected) =>
    eventually(async () => {
        const players = (await ok(gameMaster.get(`/events/${event.id}/members`))).filter(({hasAccount}) => !hasAccount);

        expect(players.map(({callsign, admitted, squad}) => [callsign, admitted ? 'in' : 'waits', squad].filter(Boolean).join(' ')).sort()).toEqual(expected);
    });

test('a general hears that players wait, admits them, forms a squad and finds it on the map', async () => {
    const game = await seedEvent(server);
    const phone = await startPhone(server, {as: game.redGeneral});

    await press(phone, new RegExp(game.event.name));
    await phone.screen.findByText('No positions');
    for (const callsign of ['Fox', 'Owl', 'Elk']) {
        await appear(await game.joinPlayer(game.red, callsign), game.event.id);
    }
    await game.joinPlayer(game.blue, 'Crow');
    await phone.screen.findByText('3 players wait to be admitted.');

    await press(phone, 'Review');
    await press(phone, 'Admit: Fox');
    await press(phone, 'Admit all (2)');
    await game.joinPlayer(game.red, 'Late');
    await phone.screen.findByText('Late', {includeHiddenElements: true});
    await press(phone, 'Admit');
    await expectTeam(game, ['Crow waits', 'Elk in', 'Fox in', 'Late waits', 'Owl in']);

    await press(phone, 'Admitted (3)', 'radio');
    await press(phone, 'Fox', 'checkbox');
    await press(phone, 'Owl', 'checkbox');
    await press(phone, 'Set squad');
    await enter(phone, 'Squad name', 'Alpha');
    await press(phone, 'Save');
    await gone(phone, 'Squad for 2 players');
    await press(phone, 'Elk', 'checkbox');
    await press(phone, 'Take back');
    await expectTeam(game, ['Crow waits', 'Elk waits', 'Fox in Alpha', 'Late waits', 'Owl in Alpha']);

    await press(phone, 'Back');
    await phone.screen.findByText('3 live');
    await press(phone, /^Find people/);
    await choose(phone, 'Only this squad', `${game.red.id} Alpha`);
    await press(phone, 'Show on map');
    await phone.screen.findByText('2 live');
});

test("a game master admits every faction's players while offline, and sets the event's rules", async () => {
    const game = await seedEvent(server);
    const phone = await startPhone(server, {as: game.gameMaster});

    await game.joinPlayer(game.red, 'Fox');
    await game.joinPlayer(game.blue, 'Crow');
    await openFromMenu(phone, game.event, 'Players & squads');
    await phone.screen.findByText('Crow');
    phone.goOffline();
    await press(phone, 'Admit all (2)');
    await press(phone, 'Admit');
    await press(phone, 'Admitted (2)', 'radio');
    await phone.screen.findByRole('checkbox', {name: /^Crow, Blue, waiting to send/i});
    phone.goOnline();
    await expectTeam(game, ['Crow in', 'Fox in']);

    await press(phone, 'Select all listed');
    await press(phone, 'Take back');
    await phone.screen.findByText('Take back 2 admissions?');
    await press(phone, 'Take back');
    await expectTeam(game, ['Crow waits', 'Fox waits']);

    await press(phone, 'Back');
    await press(phone, 'Event menu');
    await press(phone, 'Edit event');
    expect(phone.screen.queryAllByLabelText('Rules')).toHaveLength(0);
    await press(phone, 'More options');
    await enter(phone, 'Rules', 'Eye protection stays on.');
    await press(phone, 'Players see their team on the map', 'switch');
    await press(phone, 'Save');
    await eventually(async () =>
        expect(await ok(game.gameMaster.get(`/events/${game.event.id}`))).toMatchObject({rules: 'Eye protection stays on.', playersSeeTeam: false}),
    );
});
