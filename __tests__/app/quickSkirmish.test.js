import {act} from '@testing-library/react-native';
import {selectServerUrl} from '../../src/reducers/selectors.js';
import {phoneAppLink, readInviteLink} from '../../src/utils/codeLinks.js';
import {eventually, ok, PASSWORD, seedEvent, startPhone, startServer} from '../support/phone.js';
import {enter, gone, press} from '../support/touch.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

const copyInvite = async (phone) => {
    phone.device.clipboard.text = null;
    await press(phone, 'Red general', 'radio');
    await press(phone, 'Copy link');
    await eventually(() => expect(phone.device.clipboard.text).toMatch(/\/#invite=\w{12}$/));

    return phone.device.clipboard.text;
};

test('one tap starts a skirmish, whose invite is found again and takes a newcomer through the server and a new account into it', async () => {
    const gameMaster = await server.signUp();
    const host = await startPhone(server, {as: gameMaster});

    await press(host, 'Quick skirmish');

    const link = await copyInvite(host);

    expect(await ok(gameMaster.get('/events'))).toMatchObject([{state: 'active', name: expect.stringMatching(/^Skirmish, /)}]);

    await press(host, 'Done');
    await press(host, 'Event menu');
    await press(host, 'Codes and invites');

    expect(await copyInvite(host)).toBe(link);

    const guest = await startPhone(server, {device: {defaultServerUrl: ''}});

    act(() => guest.device.links.open(phoneAppLink(guest.link.url, readInviteLink(link).code)));
    await guest.screen.findByText(/^This invite is for the server/);

    expect(guest.select(selectServerUrl)).toBeFalsy();

    await press(guest, 'Use this server');
    await guest.screen.findByText('Sign in or create an account, and you are in the event.');
    await press(guest, 'Create account');
    await enter(guest, 'Name', 'Sam');
    await enter(guest, 'E-mail', 'sam@example.org');
    await enter(guest, 'Password', PASSWORD);
    await press(guest, 'Create account');
    await guest.screen.findByText('General · Red · Active');
    await host.screen.findByText('Red has a general: Sam');
});

test('someone who is signed in is asked before a link joins them to an event, and told if it is used up', async () => {
    const {gameMaster, event} = await seedEvent(server);
    const {code} = await ok(gameMaster.post(`/events/${event.id}/invites`, {role: 'orga'}));
    const client = await server.signUp();
    const guest = await startPhone(server, {as: client});

    act(() => guest.device.links.open(`${server.url}/#invite=000000000000`));
    await press(guest, 'Join event');
    await guest.screen.findByText((await client.post('/invites/redeem', {code: '000000000000'})).body.message);
    await press(guest, 'Cancel');
    await gone(guest, 'You are invited');
    act(() => guest.device.links.open(`${server.url}/#invite=${code}`));
    await guest.screen.findByText('You are invited');

    expect(await ok(client.get('/events'))).toEqual([]);

    await press(guest, 'Join event');
    await guest.screen.findByText('Helper · Active');
});
