import {offsetM} from '../../rules/geo.js';
import {launchBrowser, openApp, PHONE, see, seeNo, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {cameraOf, lookAt, TAG_HEIGHT, tapMap, waitForDrawn} from '../support/map.js';
import {FIELD, seedEvent, startServer} from '../support/server.js';

const TABLET = {width: 1024, height: 768};
const MISSIONS = 40;

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterAll(async () => {
    await browser.close();
    await server.close();
});

const placeOf = (number) => offsetM(FIELD, 150 * (number - 1000), 0);

test('the map and the list follow each other, by keyboard too, and a resized window loses nothing', async () => {
    const game = await seedEvent(server);

    for (let number = 1001; number <= 1000 + MISSIONS; number++) {
        await game.addMission({status: 'offered', objectives: [{label: 'Post', ...placeOf(number), requiresCheck: true}]});
    }

    const page = await openApp(browser, server, {as: game.gameMaster, event: game.event, viewport: TABLET});
    const rowOf = (number) => page.getByRole('button', {name: new RegExp(`^${number} Hold the bridge, 100 pts`)});
    const hasFocus = (control) => until(() => control.evaluate((element) => element === element.ownerDocument.activeElement));
    const search = page.getByRole('region', {name: 'Missions', exact: true}).locator('input');

    // From the list to the map, and back by Escape.
    await rowOf(1002).focus();
    await page.keyboard.press('Enter');
    await hasFocus(page.getByRole('heading', {name: 'Mission 1002'}));
    await waitForDrawn(page, 'chosen-objectives', (tags) => tags.length > 0 && tags.every(({icon}) => icon.includes('1002')));
    await until(async () => Math.abs((await cameraOf(page)).lng - placeOf(1002).lng) < 0.0001, 45000);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await see(page, 'Duplicate');
    await page.keyboard.press('Escape');
    await seeNo(page, 'Duplicate');
    await see(page, 'Mission 1002');
    await page.keyboard.press('Escape');
    await hasFocus(rowOf(1002));
    expect(await rowOf(1002).evaluate((row) => row.ownerDocument.defaultView.getComputedStyle(row).outlineWidth)).toBe('3px');

    // From the map to a row that is far down the list, and filtered out.
    await search.fill('1003');
    await lookAt(page, placeOf(1035));
    await waitForDrawn(page, 'objectives', (tags) => tags.some(({icon}) => icon.includes('1035')));
    await tapMap(page, placeOf(1035), {above: TAG_HEIGHT});
    await see(page, 'Mission 1035');
    await until(async () => {
        const {y, height} = await rowOf(1035).boundingBox();

        return y > 100 && y + height < TABLET.height - 70;
    }, 45000);
    expect(await rowOf(1035).getAttribute('aria-current')).toBe('true');

    const camera = await cameraOf(page);

    await search.fill('103');
    await tap(page, /^Cease-fire/);
    await type(page, 'Reason (optional)', 'Walker on the field');
    await page.setViewportSize(PHONE);
    await seeNo(page, 'Hold to stop the game');
    await see(page, 'Mission 1035');
    await page.setViewportSize(TABLET);
    await see(page, 'Hold to stop the game');
    expect(await page.getByLabel('Reason (optional)').inputValue()).toBe('Walker on the field');
    await tap(page, 'Cancel');
    expect(await search.inputValue()).toBe('103');
    expect(await cameraOf(page)).toEqual(camera);

    // The map's frame has the focus after this key.
    await page.frameLocator('iframe').locator('canvas').first().press('Escape');
    await seeNo(page, 'Mission 1035');
    expect(page.errors).toEqual([]);
});
