import {Linking} from 'react-native';
import {selectEvents, selectServerUrl, selectUser} from '../../src/reducers/selectors.js';
import {changeServer, signIn, signOut} from '../../src/reducers/session.js';
import {setSharing} from '../../src/reducers/writes.js';
import {eventFields, eventually, ok, PASSWORD, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, gone, openFromMenu, press} from '../support/touch.js';

const NEW_PASSWORD = 'a brand new password';
const POLICY = 'https://example.org/privacy';

let mailbox;
let server;
let mailingServer;

beforeAll(async () => {
    mailbox = await (await global.importNatively('./mailServer.js')).startMailServer();
    server = await startServer({env: {PRIVACY_POLICY_URL: POLICY}});
    mailingServer = await startServer({env: {SMTP_URL: mailbox.url, MAIL_FROM: 'orga@example.org', LOG_LEVEL: 'silent'}});
});

afterAll(() => Promise.all([server.close(), mailingServer.close(), mailbox.close()]));

test('after ten wrong passwords from its network, a phone that has signed in before still signs in', async () => {
    const owner = await server.signUp();
    const credentials = {email: owner.user.email, password: PASSWORD};
    const phone = await startPhone(server, {as: owner, rendered: false});
    const newPhone = await startPhone(server, {rendered: false});

    await phone.dispatch(signOut());
    await phone.restart();
    await Promise.all(Array.from({length: 10}, () => server.anonymous.post('/auth/sign-in', {...credentials, password: 'a guess'})));

    expect(await newPhone.dispatch(signIn(credentials))).toMatchObject({problem: {status: 429}});
    expect(await phone.dispatch(signIn(credentials))).toMatchObject({state: 'sent'});
});

test('signing out on a laptop leaves the phone sharing, and signing out on the phone ends it', async () => {
    const {helper, event} = await seedEvent(server);
    const [phone, laptop] = [await startPhone(server, {as: helper, rendered: false}), await startPhone(server, {as: helper, rendered: false})];
    const isSharing = async () => (await ok(helper.get(`/events/${event.id}`))).membership.sharing;

    await phone.dispatch(setSharing({eventId: event.id, on: true}));
    await eventually(async () => expect(await isSharing()).toBe(true));
    await laptop.dispatch(signOut());
    await eventually(() => expect(laptop.device.disk.secrets.size).toBe(0));
    expect(await isSharing()).toBe(true);

    await phone.dispatch(signOut());
    await eventually(async () => expect(await isSharing()).toBe(false));
});

test('Settings changes the name, the address and the password', async () => {
    const phone = await startPhone(server, {as: await server.signUp('Alex')});

    await press(phone, 'Settings');
    await press(phone, 'Name, Alex');
    await enter(phone, 'Name', 'Jäger');
    await press(phone, 'Save');

    await press(phone, /^E-mail, /);
    await enter(phone, 'E-mail', 'jaeger@example.org');
    await enter(phone, 'Current password', 'a slip');
    await press(phone, 'Save');
    await phone.screen.findByText('The current password is wrong.');
    await enter(phone, 'Current password', PASSWORD);
    await press(phone, 'Save');

    await press(phone, 'Change password');
    await enter(phone, 'Current password', PASSWORD);
    await enter(phone, 'New password', NEW_PASSWORD);
    await press(phone, 'Save');
    await phone.screen.findByText(/^Password changed/);

    phone.goOffline();
    await phone.restart();
    expect(phone.select(selectUser)).toMatchObject({displayName: 'Jäger', email: 'jaeger@example.org'});
    await ok(server.anonymous.post('/auth/sign-in', {email: 'jaeger@example.org', password: NEW_PASSWORD}));
});

test('a reset code is entered later, with no new mail', async () => {
    const {user} = await mailingServer.signUp();
    const phone = await startPhone(mailingServer);

    await press(phone, 'Forgot password');
    await enter(phone, 'E-mail', user.email);
    await press(phone, 'Send code');

    const code = await mailbox.nextCode(user.email, 'Reset your password');

    await phone.restart();
    await press(phone, 'Forgot password');
    await press(phone, 'I have a code');
    await enter(phone, 'E-mail', user.email);
    await enter(phone, 'Code from the e-mail', code);
    await enter(phone, 'New password', NEW_PASSWORD);
    await press(phone, 'Set password');

    await eventually(() => expect(phone.select(selectUser)?.id).toBe(user.id));
});

test('"We sent a code" shows only when the mail server took it', async () => {
    const refused = await startPhone(mailingServer, {as: await mailingServer.signUp('Full', 'full@example.org')});

    await refused.screen.findByText(/^full@example.org has no valid code yet/);
    await press(refused, 'Send code');
    await refused.screen.findByText('The e-mail could not be sent. Try again later.');
    await refused.close();

    const reached = await startPhone(mailingServer, {as: await mailingServer.signUp()});

    expect(await reached.screen.findByText(/^We sent a code/)).toBeTruthy();
});

test('with mail, adding an unconfirmed address asks for no account code', async () => {
    const [gameMaster, guest] = [await mailingServer.signUp(), await mailingServer.signUp()];
    const event = await ok(gameMaster.post('/events', eventFields()));
    const phone = await startPhone(mailingServer, {as: gameMaster});

    await openFromMenu(phone, event, 'Members & factions');
    await press(phone, 'Add member');
    await enter(phone, 'E-mail', guest.user.email);
    await press(phone, /helper/i, 'radio');
    await press(phone, 'Add');

    expect(await phone.screen.findByText(/is not confirmed yet/)).toBeTruthy();
});

test('one choice settles all events of a last game master, who may keep the account', async () => {
    const {gameMaster, helper, event} = await seedEvent(server);

    await ok(gameMaster.post('/events', eventFields({name: 'Unwanted'})));

    const phone = await startPhone(server, {as: gameMaster});

    await press(phone, 'Settings');
    await press(phone, 'Delete account');
    await choose(phone, 'All 2 events', 'leave');
    await press(phone, 'Do this, but keep my account');
    await phone.screen.findByText(/handed over: 1\.\sDeleted for everyone: 1\./);
    await press(phone, 'Give up events');
    await gone(phone, /^You are the last game master/);

    await eventually(() => expect(phone.select(selectEvents)).toEqual([]));
    expect((await ok(helper.get(`/events/${event.id}`))).membership.role).toBe('gameMaster');
    expect((await gameMaster.get('/me')).status).toBe(200);
});

test("the operator's privacy policy opens from Sign-in and from Settings", async () => {
    const phone = await startPhone(server);

    await press(phone, 'Privacy policy', 'link');
    await phone.signIn(await server.signUp());
    await press(phone, 'Settings');
    await press(phone, 'Privacy policy', 'link');

    expect(Linking.openURL.mock.calls).toEqual([[POLICY], [POLICY]]);
});

test.each(['/play', '/play/', '/play#code=ABCD', '/play/?token=x', '/api/v1', '/?from=flyer'])(
    'an address that ends in %s leads to its server',
    async (end) => {
        const phone = await startPhone(server, {rendered: false});

        await phone.dispatch(changeServer(server.url + end));
        expect(phone.select(selectServerUrl)).toBe(server.url);
    },
);

test('any other page of the server is said not to be its address', async () => {
    const phone = await startPhone(server);

    await phone.dispatch(changeServer(`${server.url}/events`));
    expect(await phone.screen.findByText(/^No event server answers at this address/)).toBeTruthy();
});
