import {launchBrowser, openPage, see, tap} from '../support/browser.js';
import {until} from '../support/live.js';
import {notes, playerStorage, startUpgradedServer} from '../support/released.js';
import {ok} from '../support/server.js';

test("what release 0.1.0 kept in a player's browser opens, and the player can still stop sharing", async () => {
    const [server, browser] = await Promise.all([startUpgradedServer(), launchBrowser()]);

    try {
        const localStorage = Object.entries(playerStorage).map(([name, value]) => ({name, value}));
        const page = await openPage(browser, `${server.url}/play`, {storageState: {cookies: [], origins: [{origin: server.url, localStorage}]}});
        const gameMaster = server.withToken(notes.accounts.gameMaster.token);
        const isOnMap = async () => (await ok(gameMaster.get(`/events/${notes.eventId}/positions`))).some(({callsign}) => callsign === 'Jäger');

        await see(page, 'Jäger');
        expect(await isOnMap()).toBe(true);
        await tap(page, 'Me', 'tab');
        await tap(page, 'Stop sharing');
        await until(async () => !(await isOnMap()));

        await page.context().setOffline(true);
        await tap(page, 'Orders', 'tab');
        await tap(page, /^1003 Brücke accepted/);
        await see(page, 'Changed after the offer');
        expect(page.errors).toEqual([]);
    } finally {
        await Promise.all([browser.close(), server.close()]);
    }
});
