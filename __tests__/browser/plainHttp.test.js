// A field network has no HTTPS, and browsers treat such an address more strictly than loopback.

import {launchBrowser, openApp, see, tap} from '../support/browser.js';
import {appear} from '../support/live.js';
import {waitForDrawn} from '../support/map.js';
import {seedEvent, startServer} from '../support/server.js';

const FIELD_HOST = 'field.test';

let server;
let browser;
let game;
let url;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser([`--host-resolver-rules=MAP ${FIELD_HOST} 127.0.0.1`, '--no-proxy-server'])]);
    game = await seedEvent(server);
    url = server.url.replace('127.0.0.1', FIELD_HOST);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

test('the app draws its map over plain HTTP', async () => {
    await game.addMission({status: 'offered'});
    await appear(game.redPlayer, game.event.id);

    const page = await openApp(browser, {url}, {as: game.gameMaster, event: game.event});

    await waitForDrawn(page, ['objectives']);
    await waitForDrawn(page, ['people']);
    expect([await page.evaluate(() => window.isSecureContext), page.errors]).toEqual([false, []]);
});

test('another language is downloaded only when it is chosen, and is kept through a reload', async () => {
    const page = await openApp(browser, {url}, {as: game.gameMaster});
    const hasGerman = () => page.evaluate(() => performance.getEntriesByType('resource').some(({name}) => name.includes('/assets/de-')));

    await tap(page, 'Settings');
    expect(await hasGerman()).toBe(false);
    await tap(page, 'Deutsch', 'radio');
    await see(page, 'Einstellungen');
    await page.reload();
    await see(page, 'Einstellungen');

    expect([await hasGerman(), page.errors]).toEqual([true, []]);
});
