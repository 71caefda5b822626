import jsQR from 'jsqr';
import sharp from 'sharp';
import {launchBrowser, openApp, openPage, see, signIn, tap, type, waitForStored} from '../support/browser.js';
import {until} from '../support/live.js';
import {ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
    await browser.close();
    await server.close();
});

const scan = async (page) => {
    const {data, info} = await sharp(await page.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({resolveWithObject: true});

    return jsQR(new Uint8ClampedArray(data), info.width, info.height, {inversionAttempts: 'dontInvert'})?.data;
};

test('acceptance check 1: a new account sees the empty Event list', async () => {
    const page = await openApp(browser, server);

    await tap(page, 'Create account');
    await type(page, 'Name', 'Alex');
    await type(page, 'E-mail', 'alex@example.org');
    await type(page, 'Password', PASSWORD);
    await tap(page, 'Create account');
    await see(page, 'No events yet – create one or ask to be added.');

    expect(page.errors).toEqual([]);
});

test('acceptance check 2: an event and a red faction are saved and listed', async () => {
    const owner = await server.signUp();
    const page = await openApp(browser, server, {as: owner});

    await tap(page, 'Create event');
    await type(page, 'Name', 'Sunday skirmish');
    await type(page, 'Start', '2031-05-04T09:00');
    await type(page, 'End', '2031-05-04T08:00');
    await tap(page, 'Save');
    await see(page, 'End must be after the start.');
    await type(page, 'End', '2031-05-04T17:00');
    await tap(page, 'Save');
    await tap(page, 'Set up');
    await tap(page, 'Add faction');
    await type(page, 'Faction name', 'Foxes');
    await tap(page, 'Red', 'radio');
    await tap(page, 'Save');
    await see(page, 'Foxes');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await see(page, /4 May 2031, 0?9:00 – 17:00/);

    const event = await until(async () => (await ok(owner.get('/events')))[0]);

    expect(event).toMatchObject({name: 'Sunday skirmish', state: 'draft', startsAt: '2031-05-04T07:00:00.000Z'});
    await until(async () => (await ok(owner.get(`/events/${event.id}/factions`))).length > 0);
    expect(await ok(owner.get(`/events/${event.id}/factions`))).toMatchObject([{name: 'Foxes', color: '#d32f2f'}]);
});

test('acceptance check 11: the drawn code holds only the token, which fails once revoked', async () => {
    const {gameMaster, event, addMission} = await seedEvent(server);
    const mission = await addMission({status: 'accepted'});
    const page = await openApp(browser, server, {as: gameMaster, event, theme: 'dark'});

    await tap(page, 'Missions', 'tab');
    await tap(page, new RegExp(mission.title));
    await tap(page, 'Issue QR');
    await tap(page, 'New QR code');
    await page.getByRole('img', {name: 'QR code'}).waitFor();

    const token = await until(() => scan(page));
    const redeem = () => server.anonymous.post('/player/redeem', {token});

    expect(token).toMatch(/^[\w-]{22}$/);
    expect(await ok(redeem())).toMatchObject({title: mission.title});

    await tap(page, 'Back');
    await tap(page, 'Revoke');
    await tap(page, 'Revoke code');
    await see(page, 'Revoked');

    expect((await redeem()).status).toBe(404);
});

test("each tab holds its own user and none of the other's data", async () => {
    const [one, other] = [await seedEvent(server), await server.signUp()];
    const first = await openApp(browser, server, {as: one.gameMaster});
    const second = await first.context().newPage();

    await see(first, one.event.name);
    await second.goto(server.url);
    await signIn(second, other);
    await see(second, /^No events yet/);
    await first.reload();
    await see(first, one.event.name);

    expect(await second.getByText(one.event.name).count()).toBe(0);
});

test('the app opens from its cache when the server is away', async () => {
    const away = await startServer();
    const {redGeneral, event, addMission} = await seedEvent(away);
    const mission = await addMission({status: 'offered'});
    const page = await openPage(browser, away.url, {serviceWorkers: 'allow'});

    await signIn(page, redGeneral);
    await tap(page, new RegExp(event.name));
    await tap(page, 'Missions', 'tab');
    await see(page, mission.title);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await waitForStored(page, `fetchedAt/${event.id}`);
    await away.close();
    await see(page, /^Offline, data from/);
    await page.reload();
    await see(page, mission.title);

    expect(page.errors).toEqual([]);
});

test("a join code's QR holds a link to the player page, with the code in its fragment", async () => {
    const {gameMaster, event, red} = await seedEvent(server);
    const {code} = await ok(gameMaster.post(`/factions/${red.id}/join-codes`));
    const page = await openApp(browser, server, {as: gameMaster, event});

    await tap(page, 'Event menu');
    await tap(page, 'Members & factions');
    await tap(page, 'Join code for Red');
    await tap(page, 'Show code');

    expect(await until(() => scan(page))).toBe(`${server.url}/play/#join=${code}`);
});
