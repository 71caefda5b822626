import {launchBrowser, openApp, see, seeNo, signIn, tap, type, waitForStored} from '../support/browser.js';
import {until} from '../support/live.js';
import {cameraOf, waitForDrawn} from '../support/map.js';
import {ok, seedEvent, startServer} from '../support/server.js';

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

describe('a reload', () => {
    const openMission = async (game, as, mission) => {
        const page = await openApp(browser, server, {as, event: game.event});

        await tap(page, 'Missions', 'tab');
        await tap(page, new RegExp(`^${mission.number} `));
        await see(page, mission.briefing);
        await waitForStored(page, mission.title);

        return page;
    };

    test('stays on the screen, which is live, with the way back intact', async () => {
        const game = await seedEvent(server);
        const mission = await game.addMission({status: 'offered'});
        const page = await openMission(game, game.gameMaster, mission);

        await page.reload();
        await see(page, mission.briefing);
        await ok(game.redGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}));
        await see(page, 'Start verification');
        await page.goBack();
        await see(page, 'New mission');
        await tap(page, 'Back');
        await see(page, 'Create event');

        expect(page.errors).toEqual([]);
    });

    test('leaves the map beneath the screen fitted to the field', async () => {
        const game = await seedEvent(server);
        const mission = await game.addMission({status: 'offered'});
        const page = await openApp(browser, server, {as: game.gameMaster, event: game.event});

        await waitForDrawn(page, 'objectives');

        const {zoom} = await cameraOf(page);

        await tap(page, 'Event menu');
        await tap(page, 'Members & factions');
        await waitForStored(page, mission.title);
        await page.reload();
        await see(page, 'Add faction');
        await tap(page, 'Back');
        await waitForDrawn(page, 'objectives');

        // The map learns its size a moment after it is uncovered.
        await until(async () => Math.abs((await cameraOf(page)).zoom - zoom) < 0.5);
    });

    test('shows no code again, and stores none', async () => {
        const game = await seedEvent(server);
        const mission = await game.addMission({status: 'offered'});
        const page = await openMission(game, game.gameMaster, mission);

        await tap(page, 'Issue QR');
        await tap(page, 'New QR code');
        await see(page, 'Copy');

        const [{token}] = await ok(game.gameMaster.get(`/missions/${mission.id}/tokens`));

        expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(token);
        await page.reload();
        await see(page, 'Revoke');
    });

    test('takes away a mission that the user may no longer see', async () => {
        const game = await seedEvent(server);
        const mission = await game.addMission({status: 'offered'});
        const page = await openMission(game, game.redGeneral, mission);

        await page.goto('about:blank');
        await ok(game.gameMaster.patch(`/members/${game.redGeneral.membership.id}`, {factionId: game.blue.id}));

        // An answer that came before the cache was read would keep the screen from opening at all.
        let letThrough;
        const held = new Promise((resolve) => (letThrough = resolve));

        await page.route('**/api/**', (route) => held.then(() => route.continue()));
        await page.goto(server.url);
        await see(page, mission.briefing);
        letThrough();
        await see(page, 'This mission was deleted, or is no longer yours to see.');

        expect(await page.getByText(mission.briefing).count()).toBe(0);
    });

    test("does not take the tab's next user to the last one's screens", async () => {
        const game = await seedEvent(server);
        const page = await openApp(browser, server, {as: game.gameMaster, event: game.event});

        await tap(page, 'Event menu');
        await tap(page, 'Settings');
        await tap(page, 'Sign out');
        await see(page, 'Cancel');
        await tap(page, 'Sign out');
        await signIn(page, game.helper);
        await page.reload();
        await see(page, 'Create event');
    });
});

test("the page's language follows the setting", async () => {
    const page = await openApp(browser, server, {as: await server.signUp(), language: 'de'});

    expect(await page.getAttribute('html', 'lang')).toBe('de');

    await tap(page, 'Einstellungen');
    await tap(page, 'English', 'radio');
    await page.locator('html[lang=en]').waitFor();
});
