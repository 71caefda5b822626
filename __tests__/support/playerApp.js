import {openPage, see, tap, type} from './browser.js';
import {FIELD, ok, seedEvent} from './server.js';

export const standingAt = ({lat, lng}) => ({latitude: lat, longitude: lng, accuracy: 7});

export const AT_THE_FIELD = {geolocation: standingAt(FIELD), permissions: ['geolocation']};

export const typeCode = async (page, code) => {
    await type(page, 'Or type the code', code);
    await tap(page, 'Open');
};

export const fillJoinForm = async (page, callsign, {share = false} = {}) => {
    await type(page, 'Callsign', callsign);
    await tap(page, share ? 'Join and share my position' : 'Join without sharing');
    await page.getByRole('tab', {name: 'Map'}).waitFor();
};

/** The map is drawn in software here, which is slow, and the rest must work while it is still loading. */
export const holdMapBack = (page) => page.route('**/map.html', () => {});

/** An event with a join code for Red. `join` opens the code's link in a new browser and joins, and gives the page with its `member`. */
export const seedPlayerEvent = async (server, browser, eventFields) => {
    const game = await seedEvent(server, eventFields);
    const {gameMaster, event, red} = game;
    const {code} = await ok(gameMaster.post(`/factions/${red.id}/join-codes`));
    const players = async () => (await ok(gameMaster.get(`/events/${event.id}/members`))).filter(({hasAccount}) => !hasAccount);

    const join = async (callsign, {share, admitted, withMap = false, url = server.url, ...options} = {}) => {
        const page = await openPage(browser, `${url}/play/#join=${code}`, {...AT_THE_FIELD, ...options});

        await (withMap || holdMapBack(page));
        await fillJoinForm(page, callsign, {share});
        await see(page, 'Waiting to be admitted');
        page.member = (await players()).find((player) => player.callsign === callsign);
        await (admitted && ok(gameMaster.patch(`/members/${page.member.id}`, {admitted})));

        return page;
    };

    return {...game, code, players, join, positions: () => ok(gameMaster.get(`/events/${event.id}/positions`))};
};

/** All that the page keeps on the device, as text. */
export const storedText = async (page) => JSON.stringify((await page.context().storageState({indexedDB: true})).origins);

/** The page looks for news whenever it comes back on screen, and otherwise only once a minute. */
export const returnToScreen = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
