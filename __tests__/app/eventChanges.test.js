import {selectOutbox} from '../../src/reducers/selectors.js';
import {eventFields, eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {gone, openFromMenu, press} from '../support/touch.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

test('a general who is moved is told, and has the faction in the header', async () => {
    const {gameMaster, event, redGeneral, blue} = await seedEvent(server);
    const phone = await startPhone(server, {as: redGeneral});

    await press(phone, new RegExp(event.name));
    await phone.screen.findByText('General · Red · Active');
    await ok(gameMaster.patch(`/members/${redGeneral.membership.id}`, {factionId: blue.id}));
    await phone.screen.findByText('You are now: General · Blue');

    expect(phone.screen.getByText('General · Blue · Active')).toBeTruthy();

    await press(phone, 'Got it');
    await gone(phone, /^You are now/);
});

test('a game master is told of a restore, and asked to repeat what came after the backup', async () => {
    const {gameMaster, event} = await seedEvent(server);

    await ok(gameMaster.patch(`/events/${event.id}`, {restored: true}));

    const phone = await startPhone(server, {as: gameMaster});

    await press(phone, new RegExp(event.name));
    await phone.screen.findByText(/^Restored from a backup/);
    await press(phone, 'Review');
    await phone.screen.findByText(/removed anyone since/);
    await press(phone, 'All done');
    await gone(phone, /^Restored from a backup/);

    await eventually(async () => expect((await ok(gameMaster.get(`/events/${event.id}`))).restored).toBe(false));
});

test('Start asks no question, and is not offered again while it waits', async () => {
    const owner = await server.signUp();
    const event = await ok(owner.post('/events', eventFields()));
    const phone = await startPhone(server, {as: owner});

    await press(phone, new RegExp(event.name));
    await phone.screen.findByText('Set up');
    phone.goOffline();
    await press(phone, 'Event menu');
    await press(phone, 'Start event');
    await eventually(() => expect(phone.select(selectOutbox)).toHaveLength(1));
    await press(phone, 'Event menu');

    expect(await phone.screen.findByRole('button', {name: 'Start event, Waiting to send', disabled: true})).toBeTruthy();
});

test('the last game master cannot queue their own demotion or leaving', async () => {
    const {gameMaster, event} = await seedEvent(server);
    const phone = await startPhone(server, {as: gameMaster});
    const refusal = /^An event needs at least one game master/;

    await openFromMenu(phone, event, 'Members & factions');
    await press(phone, /, Game master/);
    phone.goOffline();
    await press(phone, 'Helper', 'radio');
    await press(phone, 'Save');
    await phone.screen.findByText(refusal);
    await press(phone, 'Cancel');
    await gone(phone, refusal);
    await press(phone, 'Back');
    await press(phone, 'Event menu');
    await press(phone, 'Leave event');
    await phone.screen.findByText(refusal);

    expect(phone.select(selectOutbox)).toEqual([]);
});

test('a copy suggests a name of its own, and the same days a week later', async () => {
    const owner = await server.signUp();
    const times = {startsAt: '2091-07-07T08:00:00.000Z', endsAt: '2091-07-08T16:00:00.000Z'};
    const event = await ok(owner.post('/events', {...eventFields(), ...times, name: 'Border war'}));
    const phone = await startPhone(server, {as: owner});
    const copy = {name: 'Border war (copy)', startsAt: '2091-07-14T08:00:00.000Z', endsAt: '2091-07-15T16:00:00.000Z'};

    await openFromMenu(phone, event, 'Copy event');
    await press(phone, 'Save');

    await eventually(async () => expect(await ok(owner.get('/events'))).toContainEqual(expect.objectContaining(copy)));
});

test.each([
    ['Layers', [['Map layers'], [/^Edit layers/]], 'Point'],
    ['Offline regions', [['Map layers'], [/^Download region/]], 'Draw a box'],
    ['Import', [['Missions', 'tab'], [/^Import/]], /template/i],
])('deleting the event takes %s away, and leads to the list', async (_screen, taps, landmark) => {
    const {gameMaster, event} = await seedEvent(server);
    const phone = await startPhone(server, {as: gameMaster});

    for (const tap of [[new RegExp(event.name)], ...taps]) {
        await press(phone, ...tap);
    }

    await phone.screen.findAllByText(landmark);
    await ok(gameMaster.delete(`/events/${event.id}`));
    await phone.screen.findByText('This event was deleted, or you are no longer a member.');
    await press(phone, 'Events');

    expect(await phone.screen.findByText(/^No events yet/)).toBeTruthy();
});
