import {launchBrowser, openApp, see, seeNo, signIn, tap, type} from '../support/browser.js';
import {createLink} from '../support/link.js';
import {until} from '../support/live.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let browser;
let server;
let link;

beforeAll(async () => {
    [browser, server] = await Promise.all([launchBrowser(), startServer()]);
    link = await createLink(server.url);
});

afterAll(async () => {
    await browser.close();
    await link.close();
    await server.close();
});

test('a waiting write outlives a reload, is hidden from another user’s tab, and arrives once', async () => {
    const {gameMaster, helper, event} = await seedEvent(server);
    const page = await openApp(browser, link, {as: gameMaster});
    const ownEvents = async (client) => (await ok(client.get('/events'))).map(({name}) => name).sort();

    await see(page, event.name);
    link.refuseSockets();
    link.breakRequests(({method, path}) => method === 'POST' && path === '/events');
    await tap(page, 'Create event');
    await type(page, 'Name', 'Made in a dead zone');
    await tap(page, 'Save');
    await see(page, /1 waiting to send/);
    await page.reload();
    await see(page, 'Made in a dead zone');
    await see(page, /1 waiting to send/);

    const otherTab = await page.context().newPage();

    await otherTab.goto(link.url);
    await signIn(otherTab, helper);
    await see(otherTab, event.name);
    expect(await otherTab.getByText(/dead zone|waiting to send/).count()).toBe(0);

    link.restore();
    link.loseReplies();
    await page.reload();
    await until(async () => (await ownEvents(gameMaster)).length > 1);
    await see(page, 'Made in a dead zone');
    await seeNo(page, /waiting to send/);

    expect(await ownEvents(gameMaster)).toEqual(['Made in a dead zone', event.name]);
    expect(await ownEvents(helper)).toEqual([event.name]);
    expect(page.errors).toEqual([]);
});
