import {distanceM} from '../../rules/geo.js';
import {launchBrowser, openPage, see, tap, type} from '../support/browser.js';
import {buildFieldMap} from '../support/fieldMap.js';
import {cameraOf, tapMap, waitForDrawn} from '../support/map.js';
import {FIELD, PASSWORD, startServer} from '../support/server.js';

// At 3 s a tap and two characters a second, this is under five minutes.
const BUDGET = {taps: 50, characters: 150};

let fieldMap;
let server;
let browser;

beforeAll(async () => {
    fieldMap = await buildFieldMap();
    [server, browser] = await Promise.all([startServer({settings: {tilesDir: fieldMap.folder}}), launchBrowser()]);
});

afterAll(async () => {
    await browser.close();
    await server.close();
    await fieldMap.remove();
});

/** Someone with a phone. `effort` counts what they do; reaching a field is a tap too. */
const arrive = async (path = '', options) => {
    const page = await openPage(browser, `${server.url}${path}`, options);
    const effort = {taps: 0, characters: 0};

    const counted =
        (act, charactersOf = () => 0) =>
        (...args) => {
            effort.taps++;
            effort.characters += charactersOf(...args);

            return act(page, ...args);
        };

    return {page, effort, tap: counted(tap), tapMap: counted(tapMap), type: counted(type, (_, text) => text.length)};
};

const signUp = async (name) => {
    const person = await arrive();

    await person.tap('Create account');
    await person.type('Name', name);
    await person.type('E-mail', `${name}@example.org`);
    await person.type('Password', PASSWORD);
    await person.tap('Create account');

    return person;
};

/** Makes a code, reads it off the screen and goes back. */
const makeCode = async (marshal) => {
    await marshal.tap('Make code');
    await marshal.page.getByRole('img', {name: 'QR code'}).waitFor();

    const code = await marshal.page
        .getByText(/^[0-9A-Z]{12}$/)
        .filter({visible: true})
        .innerText();

    await marshal.tap('Back');

    return code;
};

const setUpSide = async (marshal, name) => {
    await marshal.tap('Add faction');
    await marshal.type('Faction name', name);
    await marshal.tap('Save');
    await marshal.tap(`Join code for ${name}`);

    const joinCode = await makeCode(marshal);

    await marshal.tap('Back');
    await marshal.tap('Invite code');
    await marshal.tap(name, 'radio');

    return {joinCode, inviteCode: await makeCode(marshal)};
};

const joinAsPlayer = async (code, callsign, east) => {
    const player = await arrive('/play', {geolocation: {latitude: FIELD.lat, longitude: FIELD.lng + east}, permissions: ['geolocation']});

    await player.type('Or type the code', code);
    await player.tap('Open');
    await player.type('Callsign', callsign);
    await player.tap('Join and share my position');
    await see(player.page, 'Sharing');
};

const callsignsOn = async ({page}, count) => {
    const namesOf = (people) => [...new Set(people.map(({callsign}) => callsign))].sort();

    return namesOf(await waitForDrawn(page, 'people', (people) => namesOf(people).length >= count));
};

test('a Sunday skirmish goes from sign-up to an accepted mission, with players on the map', async () => {
    const marshal = await signUp('Alex');

    await marshal.tap('Create event');
    await marshal.type('Name', 'Sunday skirmish');
    await marshal.tap('Save');
    await waitForDrawn(marshal.page, 'tracks', (tracks) => tracks.some(({geometry}) => geometry.coordinates.flat(2)[0] > 0));

    expect(distanceM(await cameraOf(marshal.page), FIELD)).toBeLessThan(100);

    await marshal.tap('Set up');

    const [red, blue] = [await setUpSide(marshal, 'Red'), await setUpSide(marshal, 'Blue')];

    await marshal.tap('Back');
    await marshal.tap('Start');
    await marshal.tap('Missions', 'tab');
    await marshal.tap('New mission');
    await marshal.type('Title', 'Hold the hill');
    await marshal.tap('Red', 'radio');
    await marshal.type('Points', '100');
    await marshal.type('Briefing', 'Hold until noon.');
    await marshal.page.locator('iframe').last().scrollIntoViewIfNeeded();
    await waitForDrawn(marshal.page, 'landuse');
    await marshal.tapMap(FIELD);
    await see(marshal.page, 'Objective 1');
    await marshal.tap('Save');
    await marshal.tap('Offer to Red');

    await joinAsPlayer(red.joinCode, 'Jäger', 0.002);
    await joinAsPlayer(blue.joinCode, 'Heron', -0.002);

    const general = await signUp('Sam');

    await general.tap('Enter invite code');
    await general.type('Invite code', red.inviteCode);
    await general.tap('Join event');

    expect(await callsignsOn(general, 1)).toEqual(['Jäger']);

    await general.tap('Missions', 'tab');
    await general.tap(/^1001 Hold the hill/);
    await general.tap('Accept');
    await see(marshal.page, 'Accepted');
    await marshal.tap('Back');
    await marshal.tap('Map', 'tab');

    expect(await callsignsOn(marshal, 2)).toEqual(['Heron', 'Jäger']);
    expect(marshal.effort.taps).toBeLessThanOrEqual(BUDGET.taps);
    expect(marshal.effort.characters).toBeLessThanOrEqual(BUDGET.characters);
    expect([...marshal.page.errors, ...general.page.errors]).toEqual([]);
});
