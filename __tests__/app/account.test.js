import {selectUser} from '../../src/reducers/selectors.js';
import {createFaction} from '../../src/reducers/writes.js';
import {eventually, ok, PASSWORD, seedEvent, startPhone, startServer} from '../support/phone.js';
import {choose, enter, gone, press} from '../support/touch.js';

const NO_EVENTS = 'No events yet – create one or ask to be added.';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

const typeSignIn = async (phone, email, password) => {
    await enter(phone, 'E-mail', email);
    await enter(phone, 'Password', password);
    await press(phone, 'Sign in');
};

test('acceptance check 1: a new account sees the empty Event list', async () => {
    const phone = await startPhone(server);

    await press(phone, 'Create account');
    await enter(phone, 'Name', 'Alex');
    await enter(phone, 'E-mail', ' Alex@Example.org ');
    await enter(phone, 'Password', PASSWORD);
    await press(phone, 'Create account');

    expect(await phone.screen.findByText(NO_EVENTS)).toBeTruthy();
    expect(await phone.screen.findByText(`Account code: ${phone.select(selectUser).shortCode}`)).toBeTruthy();
});

test('bad input names the field, a refusal shows the server message, and what was typed stays', async () => {
    const phone = await startPhone(server);
    const {body: refusal} = await server.anonymous.post('/auth/sign-in', {email: 'nobody@example.org', password: 'wrong'});

    await typeSignIn(phone, 'nobody', '');
    await phone.screen.findByText('E-mail must be an e-mail address.');
    await phone.screen.findByText('Password is required.');
    await typeSignIn(phone, 'nobody@example.org', 'wrong');

    expect(await phone.screen.findByText(refusal.message)).toBeTruthy();
    expect(phone.screen.getByLabelText('E-mail').props.value).toBe('nobody@example.org');
});

test('offline, sign-in says that it needs a connection', async () => {
    const phone = await startPhone(server);

    phone.goOffline();

    expect(await phone.screen.findByText('Sign-in needs a connection')).toBeTruthy();
});

test('a provider that is not configured says so, and so does a server without mail', async () => {
    const phone = await startPhone(server);

    await press(phone, 'Sign in with Google');
    expect(await phone.screen.findByText(/^Sign-in with Google is not set up on this server/)).toBeTruthy();

    await press(phone, 'Forgot password');
    expect(await phone.screen.findByText(/^This server sends no e-mail/)).toBeTruthy();
});

test("Sign-in takes another organiser's server", async () => {
    const other = await startServer();
    const {user} = await other.signUp();
    const phone = await startPhone(server);

    await press(phone, /^Server/);
    await enter(phone, 'Server address', other.url);
    await press(phone, 'Save');
    await phone.screen.findByText(other.url);
    await typeSignIn(phone, user.email, PASSWORD);

    expect(await phone.screen.findByText(NO_EVENTS)).toBeTruthy();

    await phone.close();
    await other.close();
});

test('the language changes at once and survives a restart', async () => {
    const phone = await startPhone(server, {as: await server.signUp()});

    await press(phone, 'Settings');
    await press(phone, 'Deutsch', 'radio');
    await phone.screen.findByText('Einstellungen');
    await phone.restart();

    expect(await phone.screen.findByText('Event erstellen')).toBeTruthy();
});

test('Settings shows a test message from the push channel', async () => {
    const phone = await startPhone(server, {as: await server.signUp()});

    await press(phone, 'Settings');
    await press(phone, 'Show a test message');

    expect(await phone.screen.findByText(/Messages reach this device/)).toBeTruthy();
});

test('sign-out warns about unsent writes', async () => {
    const {gameMaster, event} = await seedEvent(server);
    const phone = await startPhone(server, {as: gameMaster});

    phone.goOffline();
    await phone.dispatch(createFaction({eventId: event.id, name: 'Green', color: '#00a651'}));
    await press(phone, 'Settings');
    await press(phone, 'Sign out');
    await phone.screen.findByText('1 change has not been sent. It is lost if you sign out now.');
    await press(phone, 'Sign out anyway');

    expect(await phone.screen.findByRole('button', {name: 'Sign in'})).toBeTruthy();
});

test('a refusal that comes later is listed with its message until it is discarded', async () => {
    const {gameMaster, event} = await seedEvent(server);
    const phone = await startPhone(server, {as: gameMaster});
    const faction = {name: 'Green', color: '#00a651'};

    phone.goOffline();
    await phone.dispatch(createFaction({eventId: event.id, ...faction}));
    await press(phone, /1 waiting to send/);
    await ok(gameMaster.patch(`/events/${event.id}`, {state: 'ended'}));
    phone.goOnline();

    expect(await phone.screen.findByText((await gameMaster.post(`/events/${event.id}/factions`, faction)).body.message)).toBeTruthy();

    await press(phone, 'Discard');
    await press(phone, 'Discard it');
    await gone(phone, 'Green');
});

test('the last game master hands the event over, and the account is gone', async () => {
    const {gameMaster, helper, event} = await seedEvent(server);
    const phone = await startPhone(server, {as: gameMaster});

    await press(phone, 'Settings');
    await press(phone, 'Delete account');
    await phone.screen.findByText(/^You are the last game master/);
    await choose(phone, event.name, helper.membership.id);
    await press(phone, 'Delete my account');
    await press(phone, 'Delete for good');
    await eventually(() => expect(phone.select(selectUser)).toBeNull());

    expect((await gameMaster.get('/me')).status).toBe(401);
    expect((await ok(helper.get(`/events/${event.id}`))).membership.role).toBe('gameMaster');
});
