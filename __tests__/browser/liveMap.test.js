import {formatCoordinates, formatGridReference} from '../../rules/coordinates.js';
import {readPlace} from '../../rules/places/readPlace.js';
import {distanceM} from '../../rules/geo.js';
import {STALE_COLOR} from '../../rules/map/symbols.js';
import {HIDDEN_AFTER_MS, STALE_AFTER_MS} from '../../rules/positions.js';
import {launchBrowser, openApp, see, seeNo, tap, type, waitForStored} from '../support/browser.js';
import {appear, until} from '../support/live.js';
import {TAG_HEIGHT, cameraOf, dragOnMap, drawn, lookAt, seeOnMap, tapMap, waitForDrawn} from '../support/map.js';
import {at, positionOf, seedMapEvent} from '../support/mapEvent.js';
import {createClock, startServer} from '../support/server.js';

const AWKWARD = '</script><b>"Łoś"';

let clock;
let server;
let browser;
let world;
let page;

const open = async (as, options) => {
    page = await openApp(browser, server, {as, event: world.event, ...options});
    await waitForDrawn(page, 'field-lines');
};

const callsigns = (people) => [...new Set(people.map(({callsign}) => callsign))].sort();
const seeOnly = (names, layer = 'people') => waitForDrawn(page, layer, (people) => callsigns(people).join() === [...names].sort().join());
const lookOf = ({icon}) => JSON.parse(icon).slice(1);
const cameraReaches = (place) => until(async () => distanceM(await cameraOf(page), place) < 5);

beforeAll(async () => {
    browser = await launchBrowser();
});

beforeEach(async () => {
    clock = createClock();
    server = await startServer({clock});
    world = await seedMapEvent(server);
});

afterEach(async () => {
    const {errors} = page;

    await page.context().close();
    await server.close();
    expect(errors).toEqual([]);
});

afterAll(() => browser.close());

test('a game master sees each side in its colour, finds people and filters them', async () => {
    const {addPlayer, blue, red, event, helper} = world;

    await addPlayer(AWKWARD, at(-120, 100), {rank: 'squad', specialRole: 'medic'});
    await addPlayer('Jäger', at(100, -20), {rank: 'platoon'});
    await addPlayer('Heron', at(-60, -100), {faction: blue, specialRole: 'medic'});
    await appear(helper, event.id, at(60, 130));
    await open(world.gameMaster);

    expect(Object.fromEntries((await seeOnly([AWKWARD, 'Jäger', 'Heron', 'Hanna'])).map((person) => [person.callsign, lookOf(person)]))).toEqual({
        [AWKWARD]: [red.color, 'squad', 'medic'],
        Jäger: [red.color, 'platoon', 'none'],
        Heron: [blue.color, 'unit', 'medic'],
        Hanna: [event.orgaColor, helper.membership.rank, 'none'],
    });
    await seeOnly([AWKWARD, 'Jäger', 'Heron', 'Hanna'], 'callsigns');

    await tap(page, 'Find people, 4 live');
    await tap(page, 'Medic', 'checkbox');
    await seeOnly([AWKWARD, 'Heron']);
    await tap(page, 'Blue', 'checkbox');
    await tap(page, 'Show on map');
    await seeOnly(['Heron']);

    await tap(page, 'Find people, 1 live, Filtered');
    await type(page, 'Search by callsign', 'los');
    await tap(page, new RegExp(`^${AWKWARD}, Red · Squad · Medic, `));
    await page.getByRole('region', {name: AWKWARD}).getByText(AWKWARD).waitFor();
    await seeOnly([AWKWARD], 'selection');
    await see(page, '4 live');
});

test('a general sees neither the other side nor the organisers', async () => {
    await world.addPlayer('Heron', at(-60, -100), {faction: world.blue});
    await appear(world.helper, world.event.id, at(60, 130));
    await world.addPlayer('Jäger', at(100, -20));
    await world.addMission({status: 'offered', factionId: world.blue.id, objectives: [{label: 'Ford', ...at(0, 50), requiresCheck: true}]});
    await world.addMission({status: 'offered', objectives: [{label: 'Mill', ...at(0, -50), requiresCheck: true}]});
    await open(world.redGeneral);
    await seeOnly(['Jäger']);
    await see(page, '1 live');

    expect(await waitForDrawn(page, 'objectives')).toMatchObject([{label: 'Mill'}]);
});

test('field fault: a marker is grey after 2 minutes, hidden after 10, and live again on an update from the same spot', async () => {
    const sentry = await world.addPlayer('Sentry', at(0, 0));
    const turns = (color) => waitForDrawn(page, 'people', ([marker]) => marker && lookOf(marker)[0] === color);

    let passing;

    const pass = (ms) =>
        (passing = page
            .evaluate((skipped) => {
                const {now} = Date;

                Date.now = () => now() + skipped;
            }, ms)
            .then(() => clock.advance(ms)));

    await open(world.redGeneral);
    // The app sets its clock by each answer, so none may be given while only one of the two clocks has jumped.
    await page.route('**/api/**', async (route) => {
        await passing;
        await route.continue();
    });
    await turns(world.red.color);
    await pass(STALE_AFTER_MS);
    await turns(STALE_COLOR);
    await see(page, '1 stale');
    await pass(HIDDEN_AFTER_MS - STALE_AFTER_MS);
    await seeOnly([]);
    await see(page, '1 hidden');
    await appear(sentry, world.event.id, {...at(0, 0), recordedAt: new Date(clock.now()).toISOString()});

    expect(await turns(world.red.color)).toMatchObject([{callsign: 'Sentry'}]);
});

test('a tap on a spot with two people asks which, and the card then follows that one', async () => {
    const me = at(-100, 0);
    const fox = await world.addPlayer('Fox', {...at(0, 0), accuracyM: 12}, {specialRole: 'mg'});

    await world.addPlayer('Owl', at(2, 0));
    await open(world.redGeneral, {
        geolocation: {latitude: me.lat, longitude: me.lng, accuracy: 5},
        permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    });
    await seeOnly(['Fox', 'Owl']);
    await tapMap(page, at(0, 0));
    await see(page, 'Owl');
    await tap(page, /^Fox, /);
    await see(page, 'Machine gunner');
    await see(page, '± 12 m');
    await see(page, /^\d+\s(s|min) ago$/);
    await waitForDrawn(page, 'people-areas', ([circle]) => circle?.accuracyM === 12);
    await tap(page, 'From me, Locate me');
    await tap(page, 'I agree');
    await see(page, /^(99|100|101) m · (89|90|91)° E$/);

    await appear(fox, world.event.id, {...at(-100, 150), accuracyM: 30});
    await see(page, /^1(49|50|51) m · (359|0|1)° N$/);
    await waitForDrawn(page, 'people-areas', ([circle]) => circle?.accuracyM === 30);

    for (const [label, format] of [
        [/^Copy coordinates/, formatCoordinates],
        [/^Copy grid reference/, formatGridReference],
    ]) {
        await page.evaluate(() => navigator.clipboard.writeText(''));
        await tap(page, label);

        const copied = await until(() => page.evaluate(() => navigator.clipboard.readText()));

        expect(copied.slice(0, 6)).toBe(format(at(-100, 150)).slice(0, 6));
        expect(distanceM(readPlace(copied).place, at(-100, 150))).toBeLessThan(3);
    }

    await fox.put(`/events/${world.event.id}/sharing`, {on: false});
    await see(page, 'No longer on the map.');
});

test('zoomed out, players gather by faction while the general and the objective stay; a tag leads to its mission', async () => {
    const {addPlayer, addMission, blue, red, event, redGeneral} = world;

    for (const [index, faction] of [red, red, red, blue, blue].entries()) {
        await addPlayer(`Player ${index}`, at(index * 12, -60), {faction});
    }
    await appear(redGeneral, event.id, at(-20, -60));

    const mission = await addMission({status: 'accepted', objectives: [{label: 'Mill', ...at(120, 120), radiusM: 40, requiresCheck: true}]});

    await open(world.gameMaster);
    await lookAt(page, {...at(0, 0), zoom: 13});

    const plates = await waitForDrawn(page, 'clusters', (found) => found.length === 2 && Number(found[0].count) + Number(found[1].count) === 5);

    expect(Object.fromEntries(plates.map(({factionId, count}) => [factionId, count]))).toEqual({[red.id]: '3', [blue.id]: '2'});
    await seeOnly(['Rhea']);
    expect((await waitForDrawn(page, 'objectives')).map(lookOf)).toEqual([[red.color, mission.number, 'accepted']]);

    await tap(page, 'Fit the field');
    await cameraReaches(at(0, 0));
    await waitForDrawn(page, 'objectives-areas');
    await tapMap(page, at(120, 120), {above: TAG_HEIGHT});
    await see(page, mission.briefing);
});

test('the layers switch off one by one and are remembered, and the grid is numbered', async () => {
    const point = (place) => ({type: 'Point', coordinates: positionOf(place)});
    const seeNone = (layers) => waitForDrawn(page, layers, (features) => features.length === 0);

    await world.addFeature('terrain', 'Crater', point(at(-80, 60)));
    await world.addFeature('hq', 'Red HQ', point(at(90, -70)), {visibility: 'faction', factionId: world.red.id});
    await open(world.redGeneral);
    await Promise.all(['contours', 'feature-points'].map((layer) => waitForDrawn(page, layer)));
    expect((await waitForDrawn(page, 'headquarters')).map(lookOf)).toEqual([[world.red.color]]);
    await seeOnMap(page, 'Fictional training ground');

    await tap(page, 'Map layers');
    await seeNo(page, 'Edit layers');
    await tap(page, 'Terrain', 'switch');
    await seeNone(['contours', 'feature-points']);
    await tap(page, 'Playing field', 'switch');
    await seeNone('field-lines');
    await tap(page, 'MGRS grid', 'switch');
    await tap(page, 'Legend');
    await Promise.all(['Platoon', 'Engineer', 'Fence', 'Bunker'].map((entry) => see(page, entry)));

    await Promise.all([world.event.name, 'grid\\":true'].map((text) => waitForStored(page, text)));
    await page.reload();
    await Promise.all(['headquarters', 'buildings', 'grid'].map((layer) => waitForDrawn(page, layer)));
    expect(await drawn(page, ['contours', 'feature-points', 'field-lines'])).toEqual([]);

    await lookAt(page, {...at(5, 5), zoom: 16});
    await seeOnMap(page, formatGridReference(at(5, 5), 4));
    await seeOnMap(page, new RegExp(`^${formatGridReference(at(5, 5), 3).slice(-3)}$`));
});

test('outside the tiles the map says so and still draws people, and "follow me" lasts until the user pans', async () => {
    const [start, later] = [at(30000, 0), at(30200, 100)];
    const asFix = ({lat, lng}) => ({latitude: lat, longitude: lng, accuracy: 8});

    await world.addPlayer('Scout', at(30040, 40));
    await open(world.redGeneral, {geolocation: asFix(start), permissions: ['geolocation']});
    await tap(page, 'Follow me', 'switch');
    await tap(page, 'I agree');
    await cameraReaches(start);
    await seeOnMap(page, 'No map data here');
    await seeOnly(['Scout']);
    await page.context().setGeolocation(asFix(later));
    await cameraReaches(later);
    expect(await waitForDrawn(page, 'me')).toHaveLength(1);

    await dragOnMap(page, later, start);
    await page.getByRole('switch', {name: 'Follow me', checked: false}).waitFor();
});
