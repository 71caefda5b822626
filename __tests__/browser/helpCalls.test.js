import {formatGridReference} from '../../rules/coordinates.js';
import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {fixAt} from '../support/live.js';
import {cameraOf, inMap, lookAt, tapMap, waitForDrawn} from '../support/map.js';
import {at, seedMapEvent} from '../support/mapEvent.js';
import {ok, startServer} from '../support/server.js';

let server;
let browser;
let game;
let page;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
    game = await seedMapEvent(server);

    const {lat, lng} = at(0, 0);

    page = await openApp(browser, server, {as: game.helper, event: game.event, geolocation: {latitude: lat, longitude: lng}, permissions: ['geolocation']});
});

afterAll(() => Promise.all([browser.close(), server.close()]));

test('a call stands above a cluster, and a tap on it leads to the call', async () => {
    const crowd = [];

    for (let step = 1; step <= 6; step += 1) {
        crowd.push(await game.addPlayer(`Fox ${step}`, at(100 + step, 0)));
    }
    await ok(crowd[0].post(`/events/${game.event.id}/help-calls`, {kind: 'injury', note: 'Ankle', ...at(103, 0)}));
    await lookAt(page, {...at(100, 0), zoom: 14});
    await waitForDrawn(page, 'clusters');
    expect(await waitForDrawn(page, 'marks')).toMatchObject([{label: 'Injury · Fox 1'}]);
    expect(await inMap(page, (map) => map.getLayersOrder().at(-1))).toBe('marks');
    await tapMap(page, at(103, 0), {above: 8});
    await see(page, 'Ankle');
    await waitForDrawn(page, 'marks');
    await tap(page, 'Back');
});

test('a short grid reference is marked, with distance and bearing', async () => {
    await tap(page, 'Go to a place');
    await type(page, 'Place', 'the old mill');
    await tap(page, 'Mark it');
    await see(page, /must be coordinates/);
    await type(page, 'Place', formatGridReference(at(-150, 0)).split(' ').slice(2).join(' '));
    await tap(page, 'Mark it');
    await tap(page, 'Show distance and bearing');
    await tap(page, 'I agree');
    await see(page, /^1(49|50|51) m · 270° W$/);
    await waitForDrawn(page, 'marks', (marks) => marks.some(({id}) => id === 'place'));
    await tap(page, 'Remove the mark');
    await waitForDrawn(page, 'marks', (marks) => marks.every(({id}) => id !== 'place'));
});

test('the out-of-bounds list leads to the map in one tap', async () => {
    const stray = await game.addPlayer('Stray', at(400, 0));

    await ok(stray.put(`/events/${game.event.id}/position`, fixAt(at(410, 0))));
    await tap(page, 'Safety');
    await tap(page, /^Out of bounds/);
    await tap(page, /^Stray, Outside the field/);
    await page.getByRole('region', {name: 'Stray'}).waitFor();
    expect((await cameraOf(page)).lng).toBeCloseTo(at(410, 0).lng, 3);
    expect(page.errors).toEqual([]);
});
