import {readFile} from 'node:fs/promises';
import {randomUUID} from 'node:crypto';
import {distanceM, offsetM} from '../../rules/geo.js';
import {LANDMARKS} from '../../tiles/trainingGround/landmarks.js';
import {launchBrowser, openApp, see, tap, type} from '../support/browser.js';
import {until} from '../support/live.js';
import {dragOnMap, lookAt, TAG_HEIGHT, tapMap, waitForDrawn} from '../support/map.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let browser;
let game;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterEach(async () => {
    const errors = browser.contexts().flatMap((context) => context.pages().flatMap((page) => page.errors));

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors).toEqual([]);
});

afterAll(async () => {
    await browser.close();
    await server.close();
});

const openMissions = async (client) => {
    const page = await openApp(browser, server, {as: client, event: game.event});

    await tap(page, 'Missions', 'tab');

    return page;
};

const missions = () => ok(game.gameMaster.get(`/events/${game.event.id}/missions`));
const seeRow = (page, name) => page.getByRole('button', {name}).waitFor();

test('acceptance check 3: an accepted mission shows as accepted on a second device of the faction', async () => {
    await game.addMission({status: 'offered'});

    const [first, second] = await Promise.all([game.redGeneral, game.secondRedGeneral].map(openMissions));

    await seeRow(second, /^1001 Hold the bridge, \d+ pts, Offered, Red/);
    await tap(first, /^1001 /);
    await tap(first, 'Accept');
    await seeRow(second, /^1001 Hold the bridge, \d+ pts, Accepted, Red/);

    expect(await missions()).toMatchObject([{status: 'accepted'}]);
});

test("acceptance check 4: a general does not see another faction's missions", async () => {
    await game.addMission({status: 'offered', title: 'Secret of Red'});

    const page = await openMissions(game.blueGeneral);

    await see(page, 'No missions for your faction yet.');
    await game.addMission({status: 'offered', title: 'Another secret of Red'});
    await game.addMission({status: 'offered', factionId: game.blue.id});
    await seeRow(page, /^1003 Hold the bridge, .*, Blue/);

    expect(await page.locator('body').innerText()).not.toMatch(/secret|1001|1002/i);
});

test('acceptance check 5: declining needs a reason', async () => {
    await game.addMission({status: 'offered'});

    const page = await openMissions(game.redGeneral);

    await tap(page, /^1001 /);
    await tap(page, 'Decline');
    await see(page, 'Decline mission 1001');
    await tap(page, 'Decline');
    await see(page, 'Reason is required.');
    expect(await missions()).toMatchObject([{status: 'offered'}]);

    await type(page, 'Reason', 'No medics left');
    await tap(page, 'Decline');
    await see(page, 'Reason for declining');
    expect(await missions()).toMatchObject([{status: 'declined', declineReason: 'No medics left'}]);
});

test('acceptance check 12: the last passed checkpoint verifies the mission and raises the score', async () => {
    const {checkpoints} = await game.addMission({status: 'inVerification', points: 250});
    const page = await openMissions(game.redGeneral);

    await see(page, '0 points');
    await ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoints[0])));
    await seeRow(page, /^1001 Hold the bridge, \d+ pts, Verified, Red/);

    expect(await page.getByRole('group', {name: 'Red: 250 points'}).count()).toBe(1);
});

test('an objective is tapped onto the map, dragged, saved, and drawn in Mission detail', async () => {
    const page = await openMissions(game.gameMaster);
    const tapped = LANDMARKS.mill;
    const dragged = offsetM(tapped, 60, 0);

    await tap(page, 'New mission');
    await type(page, 'Title', 'Take the mill');
    await tap(page, 'Red', 'radio');
    await type(page, 'Points', '300');
    await page.getByRole('button', {name: 'Add objective'}).scrollIntoViewIfNeeded();
    await lookAt(page, tapped);
    await tapMap(page, tapped);
    await waitForDrawn(page, 'objectives');

    const before = await page.getByLabel('Position', {exact: true}).inputValue();

    await dragOnMap(page, tapped, dragged, {above: TAG_HEIGHT});
    await page.waitForFunction((text) => document.querySelector('[aria-label=Position]').value !== text, before);
    await tap(page, 'Save');
    await see(page, 'Mission 1001');
    await waitForDrawn(page, 'objectives', (features) => features.some(({label}) => label === 'Objective 1'));

    const {objectives} = await until(async () => (await missions())[0]);

    expect(objectives).toHaveLength(1);
    expect(distanceM(objectives[0], dragged)).toBeLessThan(5);
});

test('the template is downloaded, chosen again and imported', async () => {
    const page = await openMissions(game.gameMaster);

    await tap(page, 'Import a spreadsheet');

    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Template/)]);
    const buffer = await readFile(await download.path());
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose file')]);

    await chooser.setFiles({name: download.suggestedFilename(), mimeType: 'text/csv', buffer});
    await tap(page, 'Import 1');
    await seeRow(page, /^\d001 Hold the bridge, \d+ pts, Planned/);

    expect(buffer.toString()).toMatch(/^\ufeffnumber,title/);
});
