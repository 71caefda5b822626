import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {seedEvent, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterAll(async () => {
    await browser.close();
    await server.close();
});

const isInView = (locator) =>
    locator.evaluate((element) => {
        const {x, y, width, height} = element.getBoundingClientRect();

        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });

test('a double tap deletes no event, and a mistake that is out of sight comes into view at each try', async () => {
    const {gameMaster, event} = await seedEvent(server);
    const page = await openApp(browser, server, {as: gameMaster, event, viewport: {width: 360, height: 640}});

    await tap(page, 'Event menu');
    // Where the confirm button is about to be.
    await page.getByRole('button', {name: 'Delete event'}).dblclick({position: {x: 280, y: 20}, delay: 50});
    await see(page, 'Delete the event?');
    await tap(page, 'Cancel');

    expect((await gameMaster.get(`/events/${event.id}`)).status).toBe(200);

    await tap(page, 'Event menu');
    await tap(page, 'Members & factions');
    await tap(page, 'Add member');

    for (const callsign of ['First try', 'Second try']) {
        await page.getByLabel('Callsign').scrollIntoViewIfNeeded();
        await type(page, 'Callsign', callsign);
        expect(await isInView(page.getByLabel('E-mail'))).toBe(false);

        await tap(page, 'Add');
        await until(() => isInView(page.getByRole('alert').filter({hasText: /^E-mail/})));
    }

    expect(page.errors).toEqual([]);
});
