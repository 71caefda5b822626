// The player app's codes, joining and sharing. playerGame.test.js has the map, the faction's orders and safety.
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {launchBrowser, openPage, see, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {AT_THE_FIELD, fillJoinForm, holdMapBack, returnToScreen, seedPlayerEvent, typeCode} from '../support/playerApp.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const PLAIN_HOST = 'field.test';
const HOUR_MS = 3600000;

let server;
let browser;

beforeAll(async () => {
    // Browsers trust loopback, so plain HTTP needs another name for it.
    [server, browser] = await Promise.all([startServer(), launchBrowser([`--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`, '--no-proxy-server'])]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
    await browser.close();
    await server.close();
});

const issueOrder = async ({gameMaster, addMission}, fields) => {
    const mission = await addMission({status: 'accepted', ...fields});

    return {mission, ...(await ok(gameMaster.post(`/missions/${mission.id}/tokens`)))};
};

const moveClock = (page, byMs) =>
    page.evaluate((ms) => {
        const {now} = Date;

        Date.now = () => now() + ms;
    }, byMs);

const joinSharing = async () => {
    const game = await seedPlayerEvent(server, browser, {endsAt: new Date(Date.now() + HOUR_MS).toISOString()});
    const page = await game.join('Fox', {share: true});

    await tap(page, 'Me', 'tab');
    await see(page, /Last sent at/);
    await until(async () => (await game.positions()).length === 1);

    return {...game, page};
};

test('a scanned order is text, counts as one scan, and says by itself what became of it', async () => {
    const game = await seedEvent(server);
    const briefing = `<img src=x onerror=alert(1)> "Łoś" & co${'\nMore'.repeat(80)}`;
    const [first, second] = [await issueOrder(game, {briefing}), await issueOrder(game, {title: 'Take the mill', briefing})];
    const page = await openPage(browser, `${server.url}/play`, AT_THE_FIELD);

    // As in Safari 15.
    await page.evaluate(() => delete AbortSignal.timeout);
    await typeCode(page, first.token.slice(1));
    await see(page, /not a valid code/);
    await typeCode(page, ` ${first.token} `);
    await see(page, briefing);
    await tap(page, 'Show distance and bearing');
    await see(page, 'You are there');
    await page.goBack();

    await tap(page, 'Enter a code');
    await typeCode(page, second.token);
    await see(page, 'Take the mill');
    expect(await page.locator('main').evaluate(({scrollTop}) => scrollTop)).toBe(0);

    await ok(game.gameMaster.patch(`/missions/${second.mission.id}`, {briefing: 'From the north.', revision: second.mission.revision}));
    await ok(game.gameMaster.delete(`/tokens/${first.id}`));
    await returnToScreen(page);
    await see(page, 'From the north.');
    await see(page, /has changed since you last read it/);
    await page.reload();
    await tap(page, 'Back');
    await see(page, 'Revoked');

    expect(await ok(game.gameMaster.get(`/missions/${second.mission.id}/tokens`))).toMatchObject([{redeemedCount: 1}]);
    expect(page.errors).toEqual([]);
});

test('a revoked token stays in its field, and a code entered with no signal opens once there is', async () => {
    const game = await seedPlayerEvent(server, browser);
    const {id, token} = await issueOrder(game);
    const page = await openPage(browser, `${server.url}/play`);

    await ok(game.gameMaster.delete(`/tokens/${id}`));
    await typeCode(page, token);
    await see(page, /has been revoked/);
    expect(await page.getByLabel('Or type the code').inputValue()).toBe(token);

    await page.context().setOffline(true);
    await typeCode(page, game.code.toLowerCase());
    await see(page, /Your code is kept/);
    await page.context().setOffline(false);
    await see(page, game.event.name);
    await type(page, 'Callsign', '  ');
    await tap(page, 'Join without sharing');
    await see(page, 'Enter a callsign of up to 40 characters.');
});

test('the camera reads a code', async () => {
    const {mission, token} = await issueOrder(await seedEvent(server));
    const folder = await mkdtemp(join(tmpdir(), 'camera-'));
    const picture = join(folder, 'code.mjpeg');

    await writeFile(
        picture,
        await sharp(await QRCode.toBuffer(token, {width: 480, margin: 16}))
            .jpeg()
            .toBuffer(),
    );

    const withCamera = await launchBrowser([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${picture}`,
    ]);

    try {
        const page = await openPage(withCamera, `${server.url}/play`);

        await tap(page, 'Scan a code');
        await see(page, mission.briefing);
        expect(page.errors).toEqual([]);
    } finally {
        await withCamera.close();
        await rm(folder, {recursive: true});
    }
});

test('one membership lasts through a lost reply, a new callsign and a change of sides, which asks first', async () => {
    const {gameMaster, red, blue, code, players, positions} = await seedPlayerEvent(server, browser);
    const blueCode = (await ok(gameMaster.post(`/factions/${blue.id}/join-codes`))).code;
    const page = await openPage(browser, `${server.url}/play/#join=${code}`, AT_THE_FIELD);
    const seeInHeader = (text) => page.locator('header').getByText(text, {exact: true}).waitFor();

    await holdMapBack(page);
    await page.route('**/player/join', (route) => route.fetch().then(() => route.abort()), {times: 1});
    await type(page, 'Callsign', 'Wolf');
    await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Join without sharing')]);
    await page.reload();
    await fillJoinForm(page, 'Wolf');
    await see(page, 'Not sharing');

    await page.goto(`${server.url}/play/#join=${blueCode}`);
    await see(page, /You play for Red. Change sides to Blue\?/);
    await tap(page, 'Stay where I am');
    await seeInHeader('Red');
    await tap(page, 'Enter a code');
    await typeCode(page, blueCode);
    await tap(page, 'Change sides');
    await fillJoinForm(page, 'Wolf 2');
    await seeInHeader('Blue');

    const members = await players();

    expect(members).toMatchObject([{callsign: 'Wolf 2', factionId: blue.id}]);
    expect(await positions()).toEqual([]);

    await ok(gameMaster.patch(`/members/${members[0].id}`, {callsign: 'Jäger', factionId: red.id}));
    await Promise.all([seeInHeader('Jäger'), seeInHeader('Red')]);

    await ok(gameMaster.delete(`/members/${members[0].id}`));
    await see(page, 'You are no longer a member of this event.');
    expect(page.errors).toEqual([]);
});

test('stopping on a link that answers nothing does not look done, and clears the position once the link is back', async () => {
    const {page, positions} = await joinSharing();

    await page.route('**/sharing', () => {});
    await tap(page, 'Stop sharing');
    await see(page, /Not stopped yet.*tracker app/);
    expect(await page.getByRole('button', {name: 'Agree and share'}).count()).toBe(0);
    expect(await positions()).toHaveLength(1);

    await page.unroute('**/sharing');
    await page.reload();
    await see(page, 'Sharing is off, and your position is deleted.');
    expect(await positions()).toEqual([]);
});

test('sharing goes on after the clock is put back, and lapses with no signal two hours after the end', async () => {
    const {page, positions} = await joinSharing();

    await moveClock(page, -HOUR_MS);
    await page.context().setGeolocation({latitude: 48, longitude: FIELD.lng});
    await until(async () => (await positions())[0].lat === 48, 45000);

    await page.context().setOffline(true);
    await moveClock(page, 3 * HOUR_MS + 1000);
    await see(page, /Sharing has stopped by itself/);
    await see(page, 'Agree and share');
});

test("without HTTPS the page says what it lacks, and a tracker works with Traccar's link", async () => {
    const game = await seedPlayerEvent(server, browser);
    const page = await game.join('Fox', {url: server.url.replace('127.0.0.1', PLAIN_HOST), permissions: []});

    await tap(page, 'Me', 'tab');
    await see(page, /without HTTPS/);
    await Promise.all([page.waitForResponse('**/sharing'), tap(page, 'Agree and share')]);
    await tap(page, /Phone in your pocket/);

    const link = await page.getByRole('link', {name: /Set up Traccar Client/}).getAttribute('href');
    const {url, id} = Object.fromEntries(new URL(link).searchParams);

    await fetch(`${url.replace(PLAIN_HOST, '127.0.0.1')}?${new URLSearchParams({id, lat: FIELD.lat, lon: FIELD.lng})}`);

    expect(link).toMatch(/^org\.traccar\.client:\/\/config\?/);
    expect(await game.positions()).toMatchObject([{callsign: 'Fox', ...FIELD}]);
});
