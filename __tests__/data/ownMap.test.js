import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {seeOnMap, waitForDrawn} from '../support/map.js';
import {realFile} from '../support/realData.js';
import {eventFields, ok, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

const chooseFile = async (page, row, path) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, row)]);

    await chooser.setFiles(realFile(path));
};

test('a new account gets the field at Pal under its event, by upload alone', async () => {
    const gameMaster = await server.signUp();
    const event = await ok(gameMaster.post('/events', eventFields()));
    const page = await openApp(browser, server, {as: gameMaster, event});

    await see(page, 'Add a map of your field');
    await page.screenshot({path: 'screenshots/own-map-missing.png'});
    await tap(page, 'Add a map of your field');
    await see(page, 'Choose the map file');
    await page.screenshot({path: 'screenshots/own-map-empty.png'});
    await chooseFile(page, /^Choose the map file/, 'osm/andorra-2025-01.osm.pbf');
    await chooseFile(page, /^Add elevation/, 'elevation/N42E001.hgt.zip');
    await tap(page, 'Build the map');
    await see(page, /covers at most 20 × 20 km/);
    await type(page, 'Middle of the field', 'https://www.openstreetmap.org/#map=15/42.5395/1.4873');
    await page.screenshot({path: 'screenshots/own-map-form.png'});
    await tap(page, 'Build the map');
    await see(page, 'The map is ready.');
    await seeOnMap(page, '© OpenStreetMap contributors');
    await waitForDrawn(page, 'contours');
    await page.screenshot({path: 'screenshots/own-map-drawn.png'});

    expect(await page.getByRole('button', {name: 'Add a map of your field'}).count()).toBe(0);
    expect(page.errors).toEqual([]);
});
