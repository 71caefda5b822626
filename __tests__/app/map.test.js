import {fireEvent} from '@testing-library/react-native';
import fc from 'fast-check';
import {HIDDEN_AFTER_MS, STALE_AFTER_MS} from '../../rules/positions.js';
import {MapFrame} from '../../src/device/MapFrame.js';
import {createSketch} from '../../src/lib/map/mapSketch.js';
import {selectLoad} from '../../src/reducers/selectors.js';
import {signOut} from '../../src/reducers/session.js';
import {osmOf, postMap, tileAt} from '../support/fieldMap.js';
import {appear} from '../support/live.js';
import {FIELD, eventFields, eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';

// Each WebView that was mounted, with what the app posted to it.
const mockViews = [];

jest.mock('@dr.pogodin/react-native-fs', () => ({MainBundlePath: '/Field Control.app'}));
jest.mock('react-native-webview', () => ({
    WebView: ({ref, ...props}) => {
        const {useImperativeHandle, useState} = require('react');
        const [view] = useState(() => mockViews[mockViews.push({renders: 0, messages: []}) - 1]);

        Object.assign(view, {props, renders: view.renders + 1});
        useImperativeHandle(ref, () => ({postMessage: (text) => view.messages.push(JSON.parse(text))}));

        return null;
    },
}));

const CAMERA = {center: FIELD, zoom: 15.5, bearing: 30, bbox: [9.5, 47, 9.6, 47.2], touched: true, fallback: 1};

let server;
let world;
let phone;
let skippedMs;

const view = () => mockViews.at(-1);
const fromPage = (type, data, id) => view().props.onMessage({nativeEvent: {data: JSON.stringify({type, data, id})}});
const toPage = (wanted) =>
    view()
        .messages.filter(({type}) => type === wanted)
        .map(({data}) => data);
const press = async (name, role = 'button') => fireEvent.press(await phone.screen.findByRole(role, {name}));

const pageStarts = async (count) => {
    await eventually(() => expect(mockViews).toHaveLength(count));

    return eventually(() => {
        fromPage('ready');
        expect(toPage('start')).not.toEqual([]);
    });
};

describe('the Map tab', () => {
    beforeAll(async () => {
        server = await startServer();
    });

    beforeEach(async () => {
        mockViews.length = 0;
        skippedMs = 0;
        world = await seedEvent(server);
        await appear(world.redPlayer, world.event.id);
        phone = await startPhone(server, {as: world.redGeneral, device: {MapFrame}, clock: {now: () => Date.now() + skippedMs}});
        await press(new RegExp(world.event.name));
        await phone.screen.findByText('1 live');
        await eventually(() => expect(phone.select(selectLoad, world.event.id).fetchedAt).not.toBeNull());
        await pageStarts(1);
    });

    afterAll(() => server.close());

    test('loads only its bundled page, which gets no token', () => {
        const {source, onShouldStartLoadWithRequest: allows} = view().props;

        expect(source.uri).toBe('file:///Field%20Control.app/map.html');
        expect([source.uri, 'https://example.org/map.html', 'file:///etc/hosts'].map((url) => allows({url}))).toEqual([true, false, false]);
        expect(toPage('start')[0].people).toMatchObject([{callsign: 'Pia', stale: false}]);
        expect(JSON.stringify(view().messages)).not.toMatch(/token|bearer/i);
    });

    test('asks for positions only on its own tab, in the front screen of an app in the foreground', async () => {
        const wanted = jest.spyOn(phone.services.realtime, 'wantPositions');
        const wants = (value) => eventually(() => expect(wanted).toHaveBeenLastCalledWith(value));

        await press(/^Missions/, 'tab');
        await wants(false);
        await press('Map', 'tab');
        await wants(true);
        phone.device.appState.setActive(false);
        await wants(false);
        phone.device.appState.setActive(true);
        await wants(true);
        await press('Map layers');
        await press(/^Download region/);
        await wants(false);
    });

    test('a moving marker reaches the page and renders nothing', async () => {
        const moveTo = async (lat) => {
            await appear(world.redPlayer, world.event.id, {lat});
            await eventually(() => expect(toPage('people').at(-1)?.changed).toMatchObject([{lat: expect.closeTo(lat, 4)}]));
        };

        fromPage('shown');
        await moveTo(47.101);

        const {renders} = view();

        await moveTo(47.102);
        await moveTo(47.103);

        expect(view().renders).toBe(renders);
    });

    test('field fault: offline, with no message arriving, a marker turns grey and then hides, and is counted', async () => {
        phone.goOffline();
        await phone.screen.findByText(/^Offline, data from /);
        skippedMs = STALE_AFTER_MS + 5000;
        await eventually(() => expect(toPage('people').at(-1)?.changed).toMatchObject([{callsign: 'Pia', stale: true}]));
        skippedMs = HIDDEN_AFTER_MS + 5000;
        await phone.screen.findByText('1 hidden');

        expect(toPage('people').at(-1)).toEqual({changed: [], removed: [world.redPlayer.membership.id]});
    });

    test('field fault: a WebView that dies in the background is replaced on return, with its camera and markers', async () => {
        fromPage('camera', CAMERA);
        phone.goOffline();
        phone.device.appState.setActive(false);
        view().props.onContentProcessDidTerminate();
        phone.device.appState.setActive(true);
        await pageStarts(2);

        expect(toPage('start')[0]).toMatchObject({camera: CAMERA, people: [{callsign: 'Pia'}], scene: {layers: {terrain: true}}});
    });

    test("the event's new own map reaches the page that is open", async () => {
        await ok(postMap(world.gameMaster, world.event.id, {file: osmOf(1, 1)}));
        await eventually(() => expect(toPage('startOver')).toHaveLength(1));
        fromPage('tile', tileAt(FIELD, 14), 1);
        await eventually(() => expect(toPage('reply')).toEqual([expect.any(String)]));

        expect(toPage('reloadTiles').length).toBeGreaterThan(0);
        await eventually(() =>
            expect(toPage('scene').findLast(({coverage}) => coverage).coverage.archives).toContainEqual(
                expect.objectContaining({own: true, attribution: '© OpenStreetMap contributors'}),
            ),
        );
        expect(mockViews).toHaveLength(1);
    });

    test('a page that keeps dying is given up, until the user tries again', async () => {
        for (const count of [2, 3, 4]) {
            view().props.onRenderProcessGone();
            await pageStarts(count);
        }

        view().props.onRenderProcessGone();
        await phone.screen.findByText(/^The map could not start/);
        expect(mockViews).toHaveLength(4);
        await press('Try again');
        await pageStarts(5);
    });

    test('a layer switch holds for its user in its event, and for nobody else', async () => {
        const shownLayers = async (pages) => {
            await pageStarts(pages);

            return toPage('start')[0].scene.layers;
        };
        const other = await ok(world.redGeneral.post('/events', eventFields({name: 'Other game'})));

        await press('Map layers');
        await press('Playing field', 'switch');
        await eventually(() => expect(toPage('scene').at(-1)?.layers).toMatchObject({field: false}));
        await phone.restart();
        await press(new RegExp(other.name));
        expect(await shownLayers(2)).toMatchObject({field: true});

        await press('Back');
        await press(new RegExp(world.event.name));
        expect(await shownLayers(3)).toMatchObject({field: false});

        await phone.dispatch(signOut());
        await phone.signIn(world.blueGeneral);
        await press(new RegExp(world.event.name));
        expect(await shownLayers(4)).toMatchObject({field: true});
    });

    test('planned missions stay off the staff map until asked for', async () => {
        const numbersOnMap = () => Object.assign({}, toPage('start')[0].scene, ...toPage('scene')).objectives.map(({number}) => number);
        const planned = await world.addMission();
        const offered = await world.addMission({status: 'offered'});

        await press('Map layers');
        await phone.screen.findByText('MGRS grid');
        expect(phone.screen.queryByText('Planned missions')).toBeNull();
        await phone.close();

        phone = await startPhone(server, {as: world.gameMaster, device: {MapFrame}});
        await press(new RegExp(world.event.name));
        await pageStarts(2);
        await eventually(() => expect(numbersOnMap()).toEqual([offered.number]));
        await press('Map layers');
        await press('Planned missions', 'switch');
        await eventually(() => expect(numbersOnMap().sort()).toEqual([planned.number, offered.number]));
    });

    test('the finder says how many people it leaves out', async () => {
        for (let count = 1; count <= 22; count++) {
            await appear(await world.joinPlayer(world.red, `Fox ${count}`), world.event.id);
        }
        await press(/^Find people/);

        expect(await phone.screen.findByText('3 more. Search by callsign to find them.')).toBeTruthy();
    });

    test('malformed messages from the page are dropped', async () => {
        const type = fc.constantFrom('press', 'camera', 'drawing', 'objectiveMoved', 'tile', 'reply', 'cancel');
        const parts = fc.dictionary(fc.constantFrom('place', 'membershipIds', 'center', 'geometry', 'id', 'z', 'x', 'y'), fc.jsonValue({maxDepth: 1}));

        fc.assert(
            fc.property(type, fc.oneof(fc.jsonValue(), parts), fc.option(fc.nat(), {nil: undefined}), (...message) => {
                fromPage(...message);
            }),
            {seed: 4, numRuns: 1000},
        );
        fromPage('press', {place: FIELD, membershipIds: [world.redPlayer.membership.id], objectiveIds: [], featureIds: []});

        expect(await phone.screen.findByText('± 5 m')).toBeTruthy();
    });
});

test('a late echo of a drawn shape does not undo the corners set since, but starting over does', () => {
    const sketch = createSketch();
    const line = (corners) => ({mode: 'line', geometry: corners && {type: 'LineString', coordinates: Array.from({length: corners}, (_, east) => [east, 0])}});

    expect(sketch.isEcho(line(null))).toBe(false);
    sketch.report(line(2).geometry);
    sketch.report(line(3).geometry);

    expect([sketch.isEcho(line(2)), sketch.current()]).toEqual([true, line(3)]);
    expect([sketch.isEcho(line(null)), sketch.current()]).toEqual([false, line(null)]);
});
