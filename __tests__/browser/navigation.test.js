import {launchBrowser, openApp, see, seeNo, tap, type} from '../support/browser.js';
import {seedEvent, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close().then(server.close));

const openEventForm = async () => {
    const page = await openApp(browser, server, {as: await server.signUp()});

    await tap(page, 'Create event');
    await type(page, 'Name', 'Sunday');

    return page;
};

test("the browser's Back button closes a dialog, then each screen, and then leaves the app", async () => {
    const {gameMaster, event} = await seedEvent(server);
    const page = await openApp(browser, server, {as: gameMaster, event});

    await tap(page, 'Event menu');
    await tap(page, 'Members & factions');
    await tap(page, 'Add faction');
    await see(page, 'Faction name');
    await page.goBack();
    await seeNo(page, 'Faction name');
    await see(page, 'Factions');
    await page.goBack();
    await see(page, 'Game master · Active');
    await page.goBack();
    await see(page, 'Create event');
    await page.goBack();
    await page.waitForURL('about:blank');

    expect(page.errors).toEqual([]);
});

test('Back asks before typed text is lost', async () => {
    const page = await openEventForm();

    await page.goBack();
    await tap(page, 'Keep editing');

    expect(await page.getByLabel('Name').inputValue()).toBe('Sunday');
});

test('a reload asks before typed text is lost', async () => {
    const page = await openEventForm();
    const [question] = await Promise.all([page.waitForEvent('dialog'), page.evaluate(() => setTimeout(() => location.reload()))]);

    await question.dismiss();

    expect(question.type()).toBe('beforeunload');
    expect(await page.getByLabel('Name').inputValue()).toBe('Sunday');
});

test("the page's language follows the setting", async () => {
    const page = await openApp(browser, server, {as: await server.signUp(), language: 'de'});

    expect(await page.getAttribute('html', 'lang')).toBe('de');

    await tap(page, 'Einstellungen');
    await tap(page, 'English', 'radio');
    await page.locator('html[lang=en]').waitFor();
});
