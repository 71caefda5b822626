import {launchBrowser, openApp, see, tap} from '../support/browser.js';
import {until} from '../support/live.js';
import {cameraOf, drawn, inMap, lookAt, waitForDrawn} from '../support/map.js';
import {at, seedMapEvent} from '../support/mapEvent.js';
import {startServer} from '../support/server.js';

let server;
let browser;
let page;
let camera;

const markPage = () => inMap(page, (map) => (map.isOld = true));

const expectTheSameMap = async () => {
    await until(() => inMap(page, (map) => !map.isOld));
    await waitForDrawn(page, 'callsigns', (labels) => ['Jäger', 'Łoś'].every((name) => labels.some(({callsign}) => callsign === name)));
    await Promise.all(['buildings', 'people', 'objectives', 'field-lines', 'grid'].map((layer) => waitForDrawn(page, layer)));

    expect(await drawn(page, 'contours')).toEqual([]);
    expect(await cameraOf(page)).toEqual(Object.fromEntries(Object.entries(camera).map(([key, value]) => [key, expect.closeTo(value, 6)])));
    await markPage();
};

const setVisibility = (state) =>
    page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', {value, configurable: true});
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);

    const {addPlayer, addMission, event, redGeneral} = await seedMapEvent(server);
    const bundledTiles = (opened) => opened.evaluate(() => performance.getEntriesByType('resource').some(({name}) => name.endsWith('.pmtiles')));

    await addPlayer('Jäger', at(80, 120));
    await addPlayer('Łoś', at(120, -20));
    await addMission({status: 'offered', objectives: [{label: 'Well', ...at(30, 40), requiresCheck: true}]});
    page = await openApp(browser, server, {as: redGeneral, event});
    await tap(page, 'Map layers');
    await tap(page, 'Terrain', 'switch');
    await tap(page, 'MGRS grid', 'switch');
    await tap(page, 'Close');
    await Promise.all(['people', 'objectives', 'field-lines'].map((layer) => waitForDrawn(page, layer)));
    await lookAt(page, {...at(100, 50), zoom: 15.8, bearing: 25});
    camera = await cameraOf(page);
    await markPage();

    // The server goes away first, so that the browser can still fetch the tiles that a phone has in its bundle.
    await page.route('**/api/**', (route) => route.abort());
    await lookAt(page, at(900, 900));
    await until(() => bundledTiles(page));
    await lookAt(page, camera);
    await page.context().setOffline(true);
    await see(page, /^Offline, data from .*\d:\d\d/);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

test('field fault: when the WebView dies offline, the map returns with its camera, layers and markers', async () => {
    await setVisibility('hidden');
    // Ends the page without a word to the app, as iOS does.
    await page.locator('iframe').evaluate((frame) => new Promise((resolve) => Object.assign(frame, {onload: resolve, srcdoc: ''})));
    await setVisibility('visible');
    await expectTheSameMap();
});

test('the map returns after its WebGL context is lost', async () => {
    await inMap(page, (map) => map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
    await expectTheSameMap();
});

test('night falls on the same map', async () => {
    const ground = () => inMap(page, (map) => map.getPaintProperty('earth', 'fill-color'));
    const byDay = await ground();

    await page.emulateMedia({colorScheme: 'dark'});
    await expectTheSameMap();

    expect(await ground()).not.toBe(byDay);
});

test('field fault: a page started offline draws its callsigns and icons, and has fetched nothing', async () => {
    const [{icon}] = await waitForDrawn(page, 'people');

    expect(await inMap(page, (map, id) => map.getImage(id).data.data.some((byte) => byte > 0), icon)).toBe(true);
    await waitForDrawn(page, 'callsigns', (names) => ['Jäger', 'Łoś'].every((name) => names.some(({callsign}) => callsign === name)));
    expect(await inMap(page, () => performance.getEntriesByType('resource').filter(({name}) => !name.startsWith('blob:')))).toEqual([]);
});

test('the page can reach neither the app nor the server', async () => {
    await page.context().setOffline(false);

    const outcomes = await inMap(
        page,
        (map, url) =>
            Promise.allSettled(
                [() => window.parent.sessionStorage.length, () => localStorage.length, () => fetch(url, {mode: 'no-cors'})].map(async (reach) => reach()),
            ).then((results) => results.map(({status}) => status)),
        `${server.url}/health`,
    );

    expect(outcomes).toEqual(['rejected', 'rejected', 'rejected']);
    expect(page.errors).toEqual([]);
});
