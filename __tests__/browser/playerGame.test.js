// A player's day: the map, the faction's orders, safety, and all of it with the server out of reach.
import {cp, mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {boxGeometry} from '../../rules/boxes.js';
import {offsetM} from '../../rules/geo.js';
import {TRAINING_BBOX} from '../../tiles/trainingGround/landmarks.js';
import {launchBrowser, see, seeNo, tap, waitForStored} from '../support/browser.js';
import {osmOf, postMap} from '../support/fieldMap.js';
import {appear, until} from '../support/live.js';
import {colorAt, inMap, seeOnMap, tapMap, waitForDrawn} from '../support/map.js';
import {importFile} from '../support/mapFiles.js';
import {picture} from '../support/photos.js';
import {returnToScreen, seedPlayerEvent, standingAt, storedText} from '../support/playerApp.js';
import {FIELD, ok, startServer} from '../support/server.js';

const [WEST, SOUTH, EAST, NORTH] = TRAINING_BBOX;
const MIDDLE = {lat: (SOUTH + NORTH) / 2, lng: (WEST + EAST) / 2};
const FIELD_BOX = [-500, 500].map((metres) => offsetM(MIDDLE, metres, metres)).flatMap(({lat, lng}) => [lng, lat]);
const BARN = offsetM(MIDDLE, -300, 0);
const IN_THE_FOREST = {geolocation: standingAt(MIDDLE), serviceWorkers: 'allow'};

let webDir;
let server;
let browser;

beforeAll(async () => {
    webDir = await mkdtemp(join(tmpdir(), 'web-'));
    await cp('dist/web', webDir, {recursive: true, filter: (path) => !/\.(br|gz)$/.test(path)});
    [server, browser] = await Promise.all([startServer({settings: {webDir}}), launchBrowser()]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
    await browser.close();
    await server.close();
    await rm(webDir, {recursive: true});
});

const waitUntilKept = (page) => until(() => page.evaluate(async () => Boolean(await caches.match('/play/map.html', {ignoreVary: true}))), 45000);

const withServerAway = async (work) => {
    await server.stop();
    await work().finally(server.start);
};

/** Makes the served files those of a later build, with other names and one other text. */
const release = async (oldText, newText) => {
    const assets = await readdir(join(webDir, 'play/assets'));
    const scripts = assets.filter((name) => name.endsWith('.js'));
    const rename = (text) => scripts.reduce((renamed, name) => renamed.replaceAll(name, `next-${name}`), text);

    for (const file of ['play-sw.js', 'play/index.html', ...scripts.map((name) => `play/assets/${name}`)]) {
        const text = await readFile(join(webDir, file), 'utf8');

        await rm(join(webDir, file));
        await writeFile(join(webDir, rename(file)), rename(text).replace(oldText, newText).replace('{"at":', '{"at":1'));
    }
};

test('from the link to the map, through a reload with no network, to a new release', async () => {
    const game = await seedPlayerEvent(server, browser);
    const {gameMaster, event, addMission} = game;
    const barn = {type: 'Point', coordinates: [BARN.lng, BARN.lat]};
    const [west, south] = FIELD_BOX;
    const corners = [west, south, MIDDLE.lng, south, MIDDLE.lng, MIDDLE.lat, west, MIDDLE.lat];

    await ok(gameMaster.post(`/events/${event.id}/layers`, {layer: 'field', name: 'Field', visibility: 'everyone', geometry: boxGeometry(FIELD_BOX)}));
    await ok(gameMaster.post(`/events/${event.id}/layers`, {layer: 'terrain', kind: 'firstAid', name: 'Barn', description: 'Ring twice', geometry: barn}));
    await ok(importFile(gameMaster, event.id, await picture(40, 40, '#0000ff').png().toBuffer(), `corners=${corners}`));
    await addMission({status: 'accepted', objectives: [{label: 'Bridge', ...offsetM(MIDDLE, 300, 0)}]});

    const page = await game.join('Fox', {...IN_THE_FOREST, share: true, admitted: true, withMap: true});
    const restCalls = [];

    page.on('request', (request) => request.url().endsWith('/position') && restCalls.push(request));
    await see(page, '300 m · 90° E');
    await waitForDrawn(page, 'me');
    await waitForDrawn(page, 'objectives');
    restCalls.length = 0;
    await page.context().setGeolocation(standingAt(offsetM(MIDDLE, 100, 0)));
    await until(async () => (await game.positions())[0]?.lng > MIDDLE.lng, 45000);
    expect(restCalls).toEqual([]);

    await tap(page, 'Me', 'tab');
    await see(page, /the field’s map are kept/);
    await page.evaluate(() => {
        navigator.wakeLock.request = async (kind) => {
            window.keptAwake = kind;
        };
    });
    await page.getByLabel('Keep the screen on').click();
    await page.waitForFunction(() => window.keptAwake === 'screen');

    const {errors, data} = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');

    expect([errors, JSON.parse(data)]).toMatchObject([[], {start_url: '/play/', display: 'standalone'}]);
    await waitUntilKept(page);
    await page.goBack();

    await withServerAway(async () => {
        await page.context().setGeolocation(standingAt(offsetM(MIDDLE, 700, 0)));
        await page.reload();
        await see(page, /^Offline, data from/);
        await waitForDrawn(page, 'objectives');
        await until(() => inMap(page, (map) => map.queryRenderedFeatures().some(({source}) => source === 'base')), 45000);
        await see(page, 'You have left the playing field.');
        await until(() => colorAt(page, offsetM(MIDDLE, -250, -250)).then(([red, , blue]) => blue > 2 * red), 45000);
        await tapMap(page, BARN);
        await seeOnMap(page, 'Ring twice');
    });

    await tap(page, 'Orders', 'tab');
    await release('Current orders', 'Orders of the day');
    await returnToScreen(page);
    await tap(page, 'Update');
    await see(page, 'Orders of the day');

    await withServerAway(async () => {
        await page.reload();
        await see(page, 'Orders of the day');
        await tap(page, 'Map', 'tab');
        await waitForDrawn(page, 'objectives');
    });
    expect(page.errors).toEqual([]);
});

test('admission brings the orders, the score and the team, and taking it back empties the device', async () => {
    const game = await seedPlayerEvent(server, browser);
    const {gameMaster, event, red, addMission, joinAdmitted} = game;
    const mission = await addMission({status: 'accepted', briefing: 'Password: heron', dueAt: new Date(Date.now() + 1800000).toISOString()});
    const page = await game.join('Fox', {withMap: true});
    const change = (member, fields) => ok(gameMaster.patch(`/members/${member.id}`, fields));
    const [mate, other] = [await joinAdmitted(red, 'Mate'), await joinAdmitted(red, 'Other')];
    const looksOf = (people) => Object.fromEntries(people.map(({callsign, icon}) => [callsign, JSON.parse(icon)[0]]));

    const flag = await addMission({status: 'verified', title: 'Raise the flag'});

    await Promise.all([appear(mate, event.id, FIELD), appear(other, event.id, FIELD), change(mate.membership, {squad: 'Alpha'})]);
    expect(await storedText(page)).not.toContain('heron');

    await change(page.member, {admitted: true, squad: 'Alpha'});
    expect(looksOf(await waitForDrawn(page, 'people', (people) => looksOf(people).Mate === 'squadmate' && looksOf(people).Other))).toEqual({
        Mate: 'squadmate',
        Other: 'person',
    });
    await ok(gameMaster.patch(`/events/${event.id}`, {playersSeeTeam: false}));
    await waitForDrawn(page, 'people', (people) => people.length === 0);
    expect(await storedText(page)).not.toContain('Mate');

    // The event's new own map appears on the open page.
    await seeOnMap(page, 'No map data here');
    await ok(postMap(gameMaster, event.id, {file: osmOf(1, 1)}));
    await waitForDrawn(page, 'landuse');

    const {token} = await ok(gameMaster.post(`/missions/${mission.id}/tokens`));

    await tap(page, 'Orders', 'tab');
    await Promise.all([see(page, '100 points'), see(page, 'Finished'), see(page, /^\d\d:\d\d left$/)]);
    // The score follows by itself, although the player gets no mission's points.
    await ok(gameMaster.patch(`/missions/${flag.id}`, {revision: flag.revision, points: 150, reason: 'Miscounted'}));
    await see(page, '150 points');
    await waitForStored(page, 'heron');
    await change(page.member, {admitted: false});
    await see(page, 'Waiting to be admitted');
    await seeNo(page, '150 points');
    await until(async () => !/heron|Raise the flag/.test(await storedText(page)));

    await change(page.member, {admitted: true});
    await tap(page, 'Enter a code');
    await page.getByLabel('Or type the code').fill(token);
    await tap(page, 'Open');
    await see(page, 'Password: heron');
    await ok(gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Flooded'}));
    await see(page, 'This order has been called off.');
    await tap(page, 'Back');
    await see(page, /Raise the flag/);
    expect(await page.getByRole('button', {name: mission.title}).count()).toBe(1);

    await ok(gameMaster.patch(`/events/${event.id}`, {state: 'ended'}));
    await ok(gameMaster.patch(`/events/${event.id}`, {resultsPublished: true}));
    await Promise.all([see(page, 'Blue'), see(page, '0 points')]);
    expect(page.errors).toEqual([]);
});

test('a cease-fire and a call for help both outlast a dead link and a reload', async () => {
    const game = await seedPlayerEvent(server, browser);
    const {gameMaster, helper, event} = game;
    const inEvent = `/events/${event.id}`;

    await ok(gameMaster.patch(inEvent, {controlPhone: '+423 555 0100', rules: 'Goggles stay on.'}));

    const page = await game.join('Fox', {...IN_THE_FOREST, withMap: true});
    const answerTo = async ({id}) => (await ok(gameMaster.get(`/notices/${id}/roll-call`))).find(({membershipId}) => membershipId === page.member.id).state;
    const calls = () => ok(helper.get(`${inEvent}/help-calls`));
    const message = await ok(gameMaster.post(`${inEvent}/notices`, {kind: 'message', visibility: 'everyone', text: '<b>Lunch</b>'}));

    await until(async () => (await answerTo(message)) === 'delivered');
    await tap(page, 'Notices, 1', 'tab');
    await see(page, '<b>Lunch</b>');
    await until(async () => (await answerTo(message)) === 'acknowledged');
    await tap(page, 'Rules of the event');
    await see(page, 'Goggles stay on.');
    await waitUntilKept(page);

    await page.evaluate(() => (navigator.vibrate = (pattern) => (window.vibrations = [...(window.vibrations ?? []), pattern])));

    const ceaseFire = await ok(helper.post(`${inEvent}/notices`, {kind: 'ceaseFire', text: 'Walker on the field'}));

    await see(page, 'Walker on the field');
    await page.waitForFunction(() => window.vibrations?.length > 1);
    await until(async () => (await answerTo(ceaseFire)) === 'delivered');

    await withServerAway(async () => {
        await page.reload();
        await tap(page, 'I have stopped');
        await tap(page, 'Help', 'tab');
        await tap(page, 'Injury');
        await page.reload();
        await Promise.all([/^Cease-fire since/, 'Not sent yet', '+423 555 0100', /^\d+[A-Z] [A-Z]{2} \d{5} \d{5}$/].map((text) => see(page, text)));
        expect(await page.getByRole('alertdialog').count()).toBe(0);
    });

    await see(page, /^Sent\./);
    await until(async () => (await answerTo(ceaseFire)) === 'acknowledged' && (await calls())[0].lat, 45000);
    expect(await calls()).toMatchObject([{kind: 'injury', ...MIDDLE}]);
    expect(await game.positions()).toEqual([]);

    await ok(helper.patch(`/help-calls/${(await calls())[0].id}`, {state: 'taken'}));
    await see(page, 'Hanna is coming');
    await tap(page, 'Withdraw the call');
    await until(async () => (await calls())[0].withdrawn);

    await ok(gameMaster.post(`${inEvent}/notices`, {kind: 'resume', ends: ceaseFire.id}));
    await see(page, /^The game resumed/);
    await seeNo(page, /^Cease-fire since/);
    expect(page.errors).toEqual([]);
});
