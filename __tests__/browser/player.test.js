import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {launchBrowser, openPage, see, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const AT_THE_FIELD = {geolocation: {latitude: FIELD.lat, longitude: FIELD.lng, accuracy: 7}, permissions: ['geolocation']};
const PLAIN_HOST = 'field.test';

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

const issueOrder = async (onServer, fields) => {
    const {gameMaster, addMission} = await seedEvent(onServer);
    const mission = await addMission({status: 'accepted', ...fields});

    return {gameMaster, mission, ...(await ok(gameMaster.post(`/missions/${mission.id}/tokens`)))};
};

const typeCode = async (page, code) => {
    await type(page, 'Or type the code', code);
    await tap(page, 'Open');
};

const joinAs = async (page, code, callsign) => {
    await typeCode(page, code);
    await type(page, 'Callsign', callsign);
    await tap(page, 'Join');
    await see(page, callsign);
};

const seedJoin = async () => {
    const {gameMaster, event, red} = await seedEvent(server);
    const {code} = await ok(gameMaster.post(`/factions/${red.id}/join-codes`));

    return {gameMaster, event, code, positions: () => ok(gameMaster.get(`/events/${event.id}/positions`))};
};

test('a join whose reply is lost makes no second player when it is tried again after a reload', async () => {
    const {gameMaster, event, code} = await seedJoin();
    const page = await openPage(browser, `${server.url}/play`);
    const wolves = async () => (await ok(gameMaster.get(`/events/${event.id}/members`))).filter(({callsign}) => callsign === 'Wolf');

    await page.route('**/player/join', (route) => route.fetch().then(() => route.abort()), {times: 1});
    await typeCode(page, code);
    await type(page, 'Callsign', 'Wolf');
    await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Join')]);
    await page.goto(`${server.url}/play`);
    await joinAs(page, code, 'Wolf');

    expect(await wolves()).toHaveLength(1);
});

test('a typed token shows the order as text, and again when the server is away', async () => {
    const away = await startServer();
    const briefing = '<img src=x onerror=alert(1)> "Łoś" & co';
    const {mission, token} = await issueOrder(away, {briefing});
    const page = await openPage(browser, `${away.url}/play`, {serviceWorkers: 'allow'});

    await typeCode(page, ` ${token} `);
    await see(page, briefing);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await away.close();
    await page.goto(`${away.url}/play`);
    await tap(page, `${mission.number} ${mission.title}`);
    await see(page, briefing);

    expect(page.errors).toEqual([]);
});

test("a revoked token gets the server's message and stays in the field", async () => {
    const {gameMaster, id, token} = await issueOrder(server);
    const page = await openPage(browser, `${server.url}/play`);

    await ok(gameMaster.delete(`/tokens/${id}`));
    await typeCode(page, token);
    await see(page, (await server.anonymous.post('/player/redeem', {token})).body.message);

    expect(await page.getByLabel('Or type the code').inputValue()).toBe(token);
});

test('the camera reads a code', async () => {
    const {mission, token} = await issueOrder(server);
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

test('a player joins, shares only after consent, stops, and keeps the membership on a second scan', async () => {
    const {gameMaster, event, code, positions} = await seedJoin();
    const page = await openPage(browser, `${server.url}/play`, AT_THE_FIELD);

    await joinAs(page, code.toLowerCase(), 'Jäger');
    expect(await positions()).toEqual([]);

    await tap(page, 'Agree and share');
    await see(page, /Last sent at/);
    expect(await positions()).toMatchObject([{callsign: 'Jäger', ...FIELD}]);

    await tap(page, 'Stop sharing');
    await until(async () => (await positions()).length === 0);
    await joinAs(page, code, 'Jäger 2');

    expect((await ok(gameMaster.get(`/events/${event.id}/members`))).filter(({hasAccount}) => !hasAccount)).toMatchObject([{callsign: 'Jäger 2'}]);
});

test('stopping on a link that answers nothing does not look done, and clears the position once the link is back', async () => {
    const {code, positions} = await seedJoin();
    const page = await openPage(browser, `${server.url}/play`, AT_THE_FIELD);

    await joinAs(page, code, 'Fox');
    await tap(page, 'Agree and share');
    await see(page, /Last sent at/);
    await page.route('**/sharing', () => {});
    await tap(page, 'Stop sharing');
    await see(page, /Not stopped yet.*tracker app/);
    expect(await page.getByRole('button', {name: 'Agree and share'}).count()).toBe(0);
    expect(await positions()).toHaveLength(1);

    await page.unrouteAll();
    await page.reload();
    await see(page, 'Sharing is off, and your position is deleted.');
    expect(await positions()).toEqual([]);
});

test('sharing goes on after the clock is put back', async () => {
    const {code, positions} = await seedJoin();
    const page = await openPage(browser, `${server.url}/play`, AT_THE_FIELD);

    await joinAs(page, code, 'Fox');
    await tap(page, 'Agree and share');
    await see(page, /Last sent at/);
    await page.evaluate(() => {
        const {now} = Date;

        Date.now = () => now() - 3600000;
    });
    await page.context().setGeolocation({latitude: 48, longitude: FIELD.lng});

    await until(async () => (await positions())[0].lat === 48);
});

test('the page works without AbortSignal.timeout, as in Safari 15', async () => {
    const {mission, token} = await issueOrder(server);
    const page = await openPage(browser, `${server.url}/play`);

    await page.evaluate(() => delete AbortSignal.timeout);
    await typeCode(page, token);
    await see(page, mission.briefing);
});

test('without HTTPS the page says what it lacks, and a tracker works with what it shows', async () => {
    const {code, positions} = await seedJoin();
    const page = await openPage(browser, `${server.url.replace('127.0.0.1', PLAIN_HOST)}/play`);

    await see(page, /without HTTPS/);
    await joinAs(page, code, 'Fox');
    await tap(page, 'Agree and share');

    const address = (await page.getByLabel('Server URL').inputValue()).replace(PLAIN_HOST, '127.0.0.1');
    const id = await page.getByLabel('Device identifier').inputValue();

    await fetch(`${address}?${new URLSearchParams({id, lat: FIELD.lat, lon: FIELD.lng})}`);

    expect(await positions()).toMatchObject([{callsign: 'Fox', ...FIELD}]);
});
