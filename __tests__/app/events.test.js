import {act} from '@testing-library/react-native';
import {eventFields, eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, gone, openFromMenu, press} from '../support/touch.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

test('acceptance check 2: an event and a red faction are saved and listed', async () => {
    const owner = await server.signUp();
    const phone = await startPhone(server, {as: owner});

    await press(phone, 'Create event');
    await press(phone, 'Save');
    await phone.screen.findByText('Name is required.');
    await enter(phone, 'Name', 'Sunday skirmish');
    await press(phone, 'Paintball', 'radio');
    await press(phone, 'Save');
    await press(phone, 'Set up');
    await press(phone, 'Add faction');
    await enter(phone, 'Faction name', 'Foxes');
    await press(phone, 'Red', 'radio');
    await press(phone, 'Save');
    await phone.screen.findByRole('button', {name: 'Foxes, 0 members'});

    await eventually(async () => expect(await ok(owner.get('/events'))).toHaveLength(1));

    const [event] = await ok(owner.get('/events'));

    expect(event).toMatchObject({name: 'Sunday skirmish', gameType: 'paintball', state: 'draft'});
    await eventually(async () => expect(await ok(owner.get(`/events/${event.id}/factions`))).toMatchObject([{name: 'Foxes', color: '#d32f2f'}]));

    await phone.restart();
    expect(await phone.screen.findByRole('button', {name: /^Sunday skirmish, .*Draft, Game master, Paintball$/})).toBeTruthy();
});

test('leaving the Event form with text in it asks first', async () => {
    const phone = await startPhone(server, {as: await server.signUp()});

    await press(phone, 'Create event');
    await enter(phone, 'Name', 'Half a thought');
    await press(phone, 'Back');
    await press(phone, 'Keep editing');

    expect(phone.screen.getByLabelText('Name').props.value).toBe('Half a thought');

    await press(phone, 'Back');
    await press(phone, 'Discard');
    await gone(phone, 'New event');
});

test('a game master is reminded at the start time, then starts, ends, reopens and deletes the event', async () => {
    const owner = await server.signUp();
    const event = await ok(owner.post('/events', {...eventFields(), startsAt: new Date(Date.now() - 60000).toISOString()}));

    await ok(owner.post(`/events/${event.id}/factions`, {name: 'Foxes', color: '#d32f2f'}));

    const phone = await startPhone(server, {as: owner});

    await press(phone, new RegExp(event.name));
    await phone.screen.findByText('The start time has come.');

    for (const [entry, state] of [
        ['Start event', 'Active'],
        ['End event', 'Ended'],
        ['Reopen event', 'Active'],
    ]) {
        await press(phone, 'Event menu');
        await press(phone, entry);
        await (entry === 'Start event' || press(phone, entry));
        await phone.screen.findByText(`Game master · ${state}`);
        await eventually(async () => expect((await ok(owner.get(`/events/${event.id}`))).state).toBe(state.toLowerCase()));
    }

    await press(phone, 'Event menu');
    await press(phone, 'Delete event');
    await press(phone, 'Delete event');
    await eventually(async () => expect(await ok(owner.get('/events'))).toEqual([]));
    await phone.screen.findByText(/^No events yet/);
});

test('a copy has the missions as planned', async () => {
    const {gameMaster, event, addMission} = await seedEvent(server);

    await addMission({status: 'accepted'});

    const phone = await startPhone(server, {as: gameMaster});

    await openFromMenu(phone, event, 'Copy event');
    await enter(phone, 'Name', 'Next year');
    await press(phone, 'Save');
    await phone.screen.findByText('Game master · Draft');

    await eventually(async () => {
        const copy = (await ok(gameMaster.get('/events'))).find(({name}) => name === 'Next year');

        expect(await ok(gameMaster.get(`/events/${copy?.id}/missions`))).toMatchObject([{status: 'planned'}]);
    });
});

test('each role gets its own tabs, and a player only a pointer to the player page', async () => {
    const {helper, redGeneral, redPlayer, event} = await seedEvent(server);

    const tabsOf = async (client, landmark) => {
        const phone = await startPhone(server, {as: client});

        await press(phone, new RegExp(event.name));
        await phone.screen.findByText(landmark);

        return phone.screen.queryAllByRole('tab').map(({props}) => props.accessibilityLabel);
    };

    expect(await tabsOf(helper, 'Missions')).toEqual(['Map', 'Missions', 'Verification']);
    expect(await tabsOf(redGeneral, 'Missions')).toEqual(['Map', 'Missions']);
    expect(await tabsOf(redPlayer, /\/play$/)).toEqual([]);
});

describe('Members & factions', () => {
    test('adds an account after its code was compared, changes it and removes it', async () => {
        const {gameMaster, event, blue} = await seedEvent(server);
        const newcomer = await server.signUp('Nova');
        const phone = await startPhone(server, {as: gameMaster});
        const onServer = async () => (await ok(gameMaster.get(`/events/${event.id}/members`))).find(({userId}) => userId === newcomer.user.id);

        await openFromMenu(phone, event, 'Members & factions');
        await press(phone, 'Add member');
        await enter(phone, 'E-mail', newcomer.user.email);
        await press(phone, 'Add');
        await phone.screen.findByText('Faction is required for a general or a player.');
        await press(phone, blue.name, 'radio');
        await press(phone, 'Add');
        await phone.screen.findByText(newcomer.user.shortCode);

        expect(await onServer()).toBeUndefined();

        await press(phone, 'It matches');
        await press(phone, /^Nova, General/);
        await eventually(async () => expect(await onServer()).toMatchObject({role: 'general', rank: 'general', factionId: blue.id}));

        await press(phone, 'Helper', 'radio');
        await press(phone, 'Medic', 'radio');
        await press(phone, 'Save');
        await eventually(async () => expect(await onServer()).toMatchObject({role: 'orga', specialRole: 'medic', factionId: null}));
        await gone(phone, 'Remove from event');

        await press(phone, /^Nova, Helper/);
        await press(phone, 'Remove from event');
        await press(phone, 'Remove');
        await eventually(async () => expect(await onServer()).toBeUndefined());
    });

    test('searches and filters, and warns about colours that look alike', async () => {
        const {gameMaster, event, blue, red, joinPlayer} = await seedEvent(server);

        for (const callsign of ['Jäger', 'Łoś', 'Fox']) {
            await joinPlayer(blue, callsign);
        }

        const phone = await startPhone(server, {as: gameMaster});

        await openFromMenu(phone, event, 'Members & factions');
        await phone.screen.findByText('Rhea');
        await choose(phone, 'Faction', blue.id);
        await gone(phone, 'Rhea');
        await enter(phone, 'Search members', 'jager');
        await gone(phone, 'Łoś');
        expect(phone.screen.getByText('Jäger')).toBeTruthy();

        await press(phone, 'Add faction');
        await enter(phone, 'Colour code', '#d83030');
        expect(await phone.screen.findByText(`This colour is hard to tell apart from “${red.name}” on the map.`)).toBeTruthy();
    });

    test('an invite code adds whoever types it', async () => {
        const {gameMaster, event} = await seedEvent(server);
        const host = await startPhone(server, {as: gameMaster});
        const guest = await startPhone(server, {as: await server.signUp()});

        await openFromMenu(host, event, 'Members & factions');
        await press(host, 'Invite code');
        await press(host, 'Helper', 'radio');
        await press(host, 'Make code');

        const code = (await host.screen.findByText(/^[A-Z0-9-]{12,}$/)).props.children;

        await press(guest, 'Enter invite code');
        await enter(guest, 'Invite code', code.toLowerCase());
        await press(guest, 'Join event');

        expect(await guest.screen.findByText('Helper · Active')).toBeTruthy();
    });

    test('replacing a join code lets the game master remove everyone who used the old one', async () => {
        const {gameMaster, event, red, joinPlayer} = await seedEvent(server);
        const player = await joinPlayer(red);
        const phone = await startPhone(server, {as: gameMaster});

        await openFromMenu(phone, event, 'Members & factions');
        await press(phone, `Join code for ${red.name}`);
        await press(phone, 'Replace code');
        await press(phone, 'Make code');
        await phone.screen.findByLabelText('QR code');
        await press(phone, 'Back');
        await press(phone, 'Remove players');
        await press(phone, 'Remove');

        await eventually(async () => expect((await player.put(`/events/${event.id}/sharing`, {on: true})).status).toBe(401));
    });
});

test('acceptance check 11: a revoked QR token cannot be redeemed', async () => {
    const {gameMaster, event, addMission} = await seedEvent(server);
    const mission = await addMission({status: 'accepted'});
    const phone = await startPhone(server, {as: gameMaster});

    await press(phone, new RegExp(event.name));
    await press(phone, 'Missions', 'tab');
    await press(phone, new RegExp(mission.title));
    await press(phone, 'Issue QR');
    await press(phone, 'New QR code');

    const token = (await phone.screen.findByText(/^[\w-]{22}$/)).props.children;
    const redeem = () => server.anonymous.post('/player/redeem', {token});

    expect(await ok(redeem())).toMatchObject({title: mission.title});

    await press(phone, 'Back');
    await phone.screen.findByText(/scanned once/);
    phone.goOffline();
    await press(phone, 'Revoke');
    await press(phone, 'Revoke code');
    await phone.screen.findByText(/still valid until sent/);
    phone.goOnline();
    await phone.screen.findByText('Revoked');

    expect((await redeem()).status).toBe(404);
});

test('a list of tokens that arrives late does not show a revoked one as valid again', async () => {
    const {gameMaster, event, addMission} = await seedEvent(server);
    const mission = await addMission({status: 'accepted'});
    const {token} = await ok(gameMaster.post(`/missions/${mission.id}/tokens`));
    const phone = await startPhone(server, {as: gameMaster});
    const requests = jest.spyOn(phone.services.api, 'request');
    const allAnswered = () => act(() => Promise.allSettled(requests.mock.results.map(({value}) => value)));
    let lists = 0;

    await press(phone, new RegExp(event.name));
    await press(phone, 'Missions', 'tab');
    await press(phone, new RegExp(mission.title));
    await press(phone, 'Issue QR');
    await press(phone, new RegExp(token.slice(0, 8)));
    await allAnswered();

    const late = phone.link.holdReplies(({path}) => path.endsWith('/tokens') && ++lists === 1);

    await press(phone, 'Back');
    await late.held;
    await press(phone, 'Revoke');
    await press(phone, 'Revoke code');
    await phone.screen.findByText('Revoked');
    late.release();
    await allAnswered();

    expect(phone.screen.getByText('Revoked')).toBeTruthy();
});

test('an open screen is taken away when its user is demoted, and the next when they are removed', async () => {
    const {event, gameMaster, helper, blue} = await seedEvent(server);
    const member = `/members/${helper.membership.id}`;

    await ok(gameMaster.patch(member, {role: 'gameMaster'}));

    const phone = await startPhone(server, {as: helper});

    await openFromMenu(phone, event, 'Members & factions');
    await press(phone, 'Join code for Red');
    await press(phone, 'Make code');
    await phone.screen.findByText(/^Players scan this with their camera/);
    await ok(gameMaster.patch(member, {role: 'general', factionId: blue.id}));
    await phone.screen.findByText('Your role has changed, and this is for game masters only.');

    expect(phone.screen.queryAllByText(/^[0-9A-Z]{12}$/, {includeHiddenElements: true})).toHaveLength(0);

    await press(phone, 'Back');
    await press(phone, 'Back');
    await phone.screen.findByText('Bruno');
    await ok(gameMaster.delete(member));
    await press(phone, 'Events');
    await phone.screen.findByText('No events yet – create one or ask to be added.');
});
