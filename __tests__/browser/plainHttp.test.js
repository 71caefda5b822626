// A field network has no HTTPS, and browsers treat such an address more strictly than loopback.

import {launchBrowser, openApp} from '../support/browser.js';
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
