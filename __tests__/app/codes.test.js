import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';
import {enter, gone, openFromMenu, press} from '../support/touch.js';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const openMembers = async () => {
    const phone = await startPhone(server, {as: game.gameMaster});

    await openFromMenu(phone, game.event, 'Members & factions');

    return phone;
};

const endEvent = () => ok(game.gameMaster.patch(`/events/${game.event.id}`, {state: 'ended'}));

test('an invite is made once and shown with its role although the reply is lost, and can be revoked', async () => {
    const phone = await openMembers();

    await press(phone, 'Invite code');
    await press(phone, 'Blue', 'radio');
    phone.link.loseReplies();
    await press(phone, 'Make code');

    const code = (await phone.screen.findByText(/^[A-Z0-9]{12}$/)).props.children;

    expect(phone.screen.getByRole('heading', {name: 'Invite: General · Blue'})).toBeTruthy();
    expect(await ok(game.gameMaster.get(`/events/${game.event.id}/invites`))).toHaveLength(1);

    await press(phone, 'Back');
    await press(phone, 'Revoke: General · Blue');
    phone.link.loseReplies();
    await press(phone, 'Revoke code');
    await phone.screen.findByText('Invite revoked.');
    await gone(phone, 'Open invites');

    expect((await (await server.signUp()).post('/invites/redeem', {code})).status).toBe(404);
});

test('an invite lets its guest in although the reply is lost', async () => {
    const {code} = await ok(game.gameMaster.post(`/events/${game.event.id}/invites`, {role: 'orga'}));
    const guest = await startPhone(server, {as: await server.signUp()});

    await press(guest, 'Enter invite code');
    await enter(guest, 'Invite code', code);
    guest.link.loseReplies();
    await press(guest, 'Join event');

    expect(await guest.screen.findByText('Helper · Active')).toBeTruthy();
});

test('a join code counts players as they join, and says that it stopped with the event', async () => {
    const {code} = await ok(game.gameMaster.post(`/factions/${game.red.id}/join-codes`));
    const join = (callsign) => ok(server.anonymous.post('/player/join', {code, callsign}));

    await join('Fox');

    const phone = await openMembers();

    await press(phone, 'Join code for Red');
    await phone.screen.findByText('1 player joined');
    await join('Wolf');
    await phone.screen.findByText('2 players joined');
    await press(phone, 'Show code');
    await endEvent();
    await phone.screen.findByText(/^The event has ended/);

    expect(phone.screen.queryAllByLabelText('QR code').length).toBe(0);

    await press(phone, 'Back');
    await phone.screen.findByText('Not working');

    expect(phone.screen.queryAllByRole('button', {name: /^(Show|Replace) code$/}).length).toBe(0);
});

test('a QR token is marked as not working while its mission is called off or its event has ended', async () => {
    const mission = await game.addMission({status: 'accepted'});

    await ok(game.gameMaster.post(`/missions/${mission.id}/tokens`));

    const phone = await startPhone(server, {as: game.gameMaster});

    await press(phone, new RegExp(game.event.name));
    await press(phone, 'Missions', 'tab');
    await press(phone, new RegExp(mission.title));
    await press(phone, 'Issue QR');
    await phone.screen.findByText(/scanned 0 times/);
    await ok(game.gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Storm'}));
    await phone.screen.findByText('Not working');
    await phone.screen.findByText(/^The mission is called off/);
    await ok(game.gameMaster.delete(`/missions/${mission.id}/call-off`));
    await gone(phone, 'Not working');
    await endEvent();
    await phone.screen.findByText('Not working');
    await press(phone, 'Revoke');
    await press(phone, 'Revoke code');

    await eventually(async () => expect(await ok(game.gameMaster.get(`/missions/${mission.id}/tokens`))).toMatchObject([{revoked: true}]));
});

test('the questions say what deleting a faction and reopening do to codes', async () => {
    const phone = await openMembers();

    await press(phone, /^Blue, \d/);
    await press(phone, 'Delete faction');
    expect(await phone.screen.findByText(/join codes and open invites stop working/)).toBeTruthy();

    await press(phone, 'Cancel');
    await press(phone, 'Back');
    await endEvent();
    await press(phone, 'Event menu');
    await press(phone, 'Reopen event');
    expect(await phone.screen.findByText(/QR and join codes work again/)).toBeTruthy();
});
