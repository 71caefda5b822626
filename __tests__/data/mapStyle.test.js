import {join} from 'node:path';
import {launchBrowser, openApp} from '../support/browser.js';
import {lookAt, seeOnMap, waitForDrawn} from '../support/map.js';
import {seedEvent, startServer} from '../support/server.js';

let server;
let browser;
let page;

const seeNamed = (layer, wanted) => waitForDrawn(page, layer, (features) => features.some(({name}) => name === wanted));

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer({settings: {tilesDir: join(process.env.REAL_DATA, 'tiles')}}), launchBrowser()]);

    const {gameMaster, event} = await seedEvent(server);

    page = await openApp(browser, server, {as: gameMaster, event});
});

afterAll(() => Promise.all([browser.close(), server.close()]));

test('Pal draws with its forest, contours, tracks and paths, also beyond the stored zoom', async () => {
    await lookAt(page, {lat: 42.5375, lng: 1.4875, zoom: 14.5});
    await Promise.all(['contours', 'contour-heights', 'tracks', 'paths', 'roads', 'buildings'].map((layer) => waitForDrawn(page, layer)));
    await seeOnMap(page, '© OpenStreetMap contributors');

    expect((await waitForDrawn(page, 'landuse')).map(({kind}) => kind)).toContain('forest');

    await lookAt(page, {lat: 42.54753, lng: 1.47981, zoom: 17.5});
    await seeNamed('landmarks', 'Roc de la Cacarulla');
});

test('a ready-made Protomaps archive of Monaco draws in the same style', async () => {
    await lookAt(page, {lat: 43.7325, lng: 7.422, zoom: 14.6});
    await Promise.all(['earth', 'landuse', 'buildings', 'roads', 'paths', 'cliffs'].map((layer) => waitForDrawn(page, layer)));
    await seeNamed('places', 'Monaco');
    await seeOnMap(page, /^© OpenStreetMap$/);

    expect((await waitForDrawn(page, 'water')).map(({kind}) => kind)).toContain('ocean');
    expect(page.errors).toEqual([]);
});
