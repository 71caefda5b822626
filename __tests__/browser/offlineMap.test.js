import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {buildFieldMap} from '../support/fieldMap.js';
import {appear} from '../support/live.js';
import {dragOnMap, drawn, inMap, lookAt, seeOnMap, settled, waitForDrawn} from '../support/map.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const BASE_LAYERS = ['landuse', 'tracks', 'landmarks'];

let map;
let browser;
let server;
let game;

beforeAll(async () => {
    [map, browser] = await Promise.all([buildFieldMap(), launchBrowser()]);
});

beforeEach(async () => {
    server = await startServer({settings: {tilesDir: map.folder}});
    game = await seedEvent(server);
    await game.addMission({status: 'offered'});
});

afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.close();
});

afterAll(() => Promise.all([browser.close(), map.remove()]));

const openRegions = async (page) => {
    await tap(page, 'Map layers');
    await tap(page, /^Download region/);
};

// The server stops too, since the browser's switch leaves open sockets alone.
const switchNetworkOff = async (page) => {
    await page.context().setOffline(true);
    await server.stop();
};

const openEvent = (page) => tap(page, new RegExp(game.event.name));

// As a phone starts: at the Event list.
const restartApp = async (page) => {
    await page.evaluate(() => sessionStorage.removeItem('screens'));
    await page.reload();
    await openEvent(page);
};

const openInstalledApp = async () => {
    const page = await openApp(browser, server, {as: game.redGeneral, event: game.event, serviceWorkers: 'allow'});

    await page.waitForFunction(() => navigator.serviceWorker.controller);

    return page;
};

test('acceptance check 9: a downloaded region is drawn from a cold start with the network off, and nothing is once it is deleted', async () => {
    const page = await openInstalledApp();

    await waitForDrawn(page, 'tracks');
    await openRegions(page);
    await tap(page, 'Download event area');
    await see(page, 'Ready');
    await switchNetworkOff(page);
    await restartApp(page);

    for (const zoom of [17, 13, 9]) {
        await lookAt(page, {...FIELD, zoom});
        await settled(page);
        await waitForDrawn(page, zoom < 13 ? 'landuse' : 'tracks');
    }
    await seeOnMap(page, 'OpenStreetMap');

    await openRegions(page);
    await tap(page, `Delete ${game.event.name}`);
    await tap(page, 'Delete');
    await waitForDrawn(page, BASE_LAYERS, (features) => features.length === 0);
    await restartApp(page);
    await waitForDrawn(page, 'objectives');
    await seeOnMap(page, 'No map data here');
    await settled(page);

    expect(await drawn(page, BASE_LAYERS)).toEqual([]);
    expect(page.errors).toEqual([]);
});

test('a drawn box downloads with the zooms picked, and is drawn enlarged above them', async () => {
    const page = await openInstalledApp();

    await openRegions(page);
    await tap(page, 'Draw a box');
    await see(page, /^Drag across the map/);
    await lookAt(page, {...FIELD, zoom: 14});
    await dragOnMap(page, {lat: FIELD.lat + 0.003, lng: FIELD.lng - 0.004}, {lat: FIELD.lat - 0.003, lng: FIELD.lng + 0.004});
    await page.getByLabel('Highest zoom').selectOption('13');
    await type(page, 'Name', 'Summit');
    await see(page, /^About \d+ kB$/);
    await see(page, /^[56]\d\d m × [56]\d\d m/);
    await tap(page, 'Download');
    await see(page, 'Ready');
    await see(page, /zoom 8–13$/);
    await switchNetworkOff(page);
    await restartApp(page);
    await lookAt(page, {...FIELD, zoom: 16});

    await waitForDrawn(page, 'tracks');
});

test('field fault: a map that starts offline draws tiles, icons and the callsigns "Jäger" and "Łoś"', async () => {
    for (const [index, callsign] of ['Jäger', 'Łoś'].entries()) {
        await appear(await game.joinPlayer(game.red, callsign), game.event.id, {lat: FIELD.lat - 0.0005 * (index + 1), lng: FIELD.lng});
    }
    await ok(
        game.gameMaster.post(`/events/${game.event.id}/layers`, {
            layer: 'hq',
            name: 'Łąka',
            factionId: game.red.id,
            geometry: {type: 'Point', coordinates: [FIELD.lng, FIELD.lat + 0.0005]},
        }),
    );

    const page = await openApp(browser, server, {as: game.redGeneral, event: game.event});

    await see(page, /2 live/);
    await openRegions(page);
    await tap(page, 'Download event area');
    await see(page, 'Ready');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await page.locator('iframe').first().waitFor({state: 'detached'});
    await switchNetworkOff(page);
    await openEvent(page);
    await lookAt(page, {...FIELD, zoom: 16.5});

    const callsigns = await waitForDrawn(page, 'callsigns', (features) => features.length === 2);
    const marked = [...(await waitForDrawn(page, 'people')), ...(await waitForDrawn(page, 'headquarters'))];

    await waitForDrawn(page, 'tracks');
    await waitForDrawn(page, 'landmarks', (features) => features.some(({name}) => name === 'Hochkopf'));
    expect(callsigns.map(({callsign}) => callsign).sort()).toEqual(['Jäger', 'Łoś']);
    expect(
        await inMap(
            page,
            (drawing, icons) => icons.map((icon) => drawing.hasImage(icon)),
            marked.map(({icon}) => icon),
        ),
    ).toEqual([true, true, true]);
});
