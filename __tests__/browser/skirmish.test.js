import {distanceM} from '../../rules/geo.js';
import {launchBrowser, openPage, see, tap, type} from '../support/browser.js';
import {buildFieldMap} from '../support/fieldMap.js';
import {appear, until} from '../support/live.js';
import {cameraOf, tapMap, waitForDrawn} from '../support/map.js';
import {FIELD, ok, PASSWORD, startServer} from '../support/server.js';

const BUDGET = {taps: 50, characters: 100};

const WINNERS = ['Red', 'Blue', 'Red', 'Red'];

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

/** Someone with a phone on the field. `effort` counts what they do; reaching a field is a tap too. */
const arrive = async (url) => {
    const page = await openPage(browser, url, {geolocation: {latitude: FIELD.lat, longitude: FIELD.lng}, permissions: ['geolocation']});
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

const readCode = async ({page}, caption) => {
    await see(page, caption);

    return page.getByText(/^[0-9A-Z]{12}$/).innerText();
};

const showCode = async (marshal, name, caption) => {
    await marshal.tap(name, 'radio');

    return readCode(marshal, caption);
};

/** A general opens the invite's link, reloads by accident, and makes an account. */
const signUpByLink = async (code) => {
    const general = await arrive(`${server.url}/#invite=${code}`);

    await see(general.page, 'You are invited');

    expect(general.page.url()).not.toContain(code);

    await general.page.reload();
    await general.tap('Create account');
    await general.type('Name', 'Sam');
    await general.type('E-mail', 'sam@example.org');
    await general.type('Password', PASSWORD);
    await general.tap('Create account');
    await see(general.page, 'General · Red · Active');

    return general;
};

const joinAsPlayer = async (code, callsign, east) => {
    const {token, eventId} = await ok(server.anonymous.post('/player/join', {code, callsign}));

    await appear(server.withToken(token), eventId, {lng: FIELD.lng + east});
};

const acceptOffer = async (general, eventId) => {
    const offer = await until(async () => (await ok(general.get(`/events/${eventId}/missions`))).find(({status}) => status === 'offered'));

    await ok(general.post(`/missions/${offer.id}/transitions`, {to: 'accepted'}));
};

test('a Sunday of four games takes the game master at most 50 taps, from sign-in to the result', async () => {
    const {user} = await server.signUp('Alex');
    const marshal = await arrive(server.url);

    await marshal.type('E-mail', user.email);
    await marshal.type('Password', PASSWORD);
    await marshal.tap('Sign in');
    await marshal.tap('Quick skirmish');
    await joinAsPlayer(await readCode(marshal, /^Players of Blue/), 'Heron', -0.002);
    await joinAsPlayer(await showCode(marshal, 'Red players', /^Players of Red/), 'Jäger', 0.002);

    const blueGeneral = await server.signUp('Kim');
    const {id: eventId} = await ok(blueGeneral.post('/invites/redeem', {code: await showCode(marshal, 'Blue general', /general of Blue/)}));
    const redGeneral = await signUpByLink(await showCode(marshal, 'Red general', /general of Red/));
    const people = await waitForDrawn(redGeneral.page, 'people');

    expect(new Set(people.map(({callsign}) => callsign))).toEqual(new Set(['Jäger']));

    await redGeneral.tap('Missions', 'tab');
    await marshal.tap('Done');
    await marshal.tap('New mission');
    await marshal.type('Title', 'Hold the hill');
    await marshal.tap('Every faction', 'radio');
    await marshal.tap('Times, rounds and staff note');
    await marshal.tap('When accepted', 'radio');
    await marshal.page.locator('iframe').last().scrollIntoViewIfNeeded();
    await waitForDrawn(marshal.page, 'landuse');

    expect(distanceM(await cameraOf(marshal.page), FIELD)).toBeLessThan(100);

    await marshal.tapMap(FIELD);
    await see(marshal.page, 'Objective 1');
    await marshal.tap('Save and offer to all');
    await marshal.tap('Verification', 'tab');
    await marshal.tap('Use my location');
    await marshal.tap('I agree');

    for (const [game, winner] of WINNERS.entries()) {
        if (game > 0) {
            await marshal.tap(/^Play again/);
        }
        await redGeneral.tap(new RegExp(`^${1001 + game} Hold the hill`));
        await redGeneral.tap('Accept');
        await redGeneral.tap('Back');
        await acceptOffer(blueGeneral, eventId);
        await marshal.tap(/^\d+\/\d+ Hold the hill.*, Contested/);
        await marshal.tap(winner, 'radio');
        await marshal.tap(`${winner} holds it`);
    }

    await see(marshal.page, 'Play again: Hold the hill (4)');
    await marshal.tap('Missions', 'tab');
    await marshal.tap('Select missions');
    await marshal.tap('Select all');
    await marshal.tap('Release 4');
    await marshal.tap('Release');
    await marshal.tap('Event menu');
    await marshal.tap('End event');
    await marshal.tap('End event');
    await marshal.tap('Results');
    await marshal.page.getByRole('group', {name: 'Place 1: Red, 300 points'}).waitFor();
    await marshal.page.getByRole('group', {name: 'Place 2: Blue, 100 points'}).waitFor();

    expect(marshal.effort.taps).toBeLessThanOrEqual(BUDGET.taps);
    expect(marshal.effort.characters).toBeLessThanOrEqual(BUDGET.characters);
    expect([...marshal.page.errors, ...redGeneral.page.errors]).toEqual([]);
});
