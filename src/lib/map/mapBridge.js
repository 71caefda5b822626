import {fromByteArray} from 'base64-js';
import {is} from 'valibot';
import {overlaps} from '../../../rules/boxes';
import {createChannel} from '../../../rules/map/channel';
import {PAGE_EVENTS, PictureId} from './pageEvents';
import {createSketch} from './mapSketch';
import {createPeopleOnMap} from './peopleOnMap';

const PING_TIMEOUT_MS = 4000;
const START_TIMEOUT_MS = 30000;
// A page that dies this often within a minute will not get better by itself.
const MOST_RESTARTS = 3;
const RESTART_MEMORY_MS = 60000;

// Comparing the text of thousands of layer features would cost more than sending them, so they count as changed with their array.
const isSame = (key, one, other) => one === other || (!/features$/i.test(key) && JSON.stringify(one) === JSON.stringify(other));

/**
 * The app's side of one map. It holds everything that the page shows (scene, people, camera), so a page that dies can be replaced by an equal one.
 * `post(text)` reaches the page. `onEvent(name, data)` gets shown, restart, failed, counts, gap, camera, press, drawing, objectiveMoved, followEnded and escape.
 */
export const createMapBridge = ({tiles: firstTiles, pictures, positions, clock, appState, eventId, post, onEvent}) => {
    const scene = {coverage: null};
    const sketch = createSketch();
    let tiles = firstTiles;
    let camera = null;
    let running = false;
    let closed = false;
    let wantsPeople = false;
    let restarts = [];
    let restartOnReturn = false;
    let startTimer = null;
    let coverageRequests = 0;

    const tell = (type, data) => running && channel.send(type, data);

    const people = createPeopleOnMap({positions, clock, eventId, onChange: (news) => tell('people', news), onCounts: (counts) => onEvent('counts', counts)});

    const update = (parts) => {
        const changes = Object.fromEntries(Object.entries(parts).filter(([key, value]) => !isSame(key, scene[key], value)));

        Object.assign(scene, changes);

        if ('drawing' in changes && sketch.isEcho(changes.drawing)) {
            delete changes.drawing;
        }

        return Object.keys(changes).length > 0 && tell('scene', changes);
    };

    // Offline, a map may only be missing from this device.
    const reportGap = () => {
        const {offline, archives} = scene.coverage ?? {offline: true};
        // An empty event opens on the training ground for want of anything better.
        const isEmpty = !scene.features?.length && !scene.objectives?.length;
        const isInView = ({bbox, fictional}) => overlaps(bbox, camera.bbox) && !(fictional && isEmpty);

        onEvent('gap', Boolean(camera) && !offline && !archives.some(isInView));
    };

    const rememberCamera = (view) => {
        camera = view;
        reportGap();
    };

    const readCoverage = async () => {
        const request = ++coverageRequests;
        const coverage = await tiles.coverage();

        if (request === coverageRequests) {
            update({coverage});
            reportGap();
        }
    };

    const forgetPage = () => {
        running = false;
        clearTimeout(startTimer);
        channel.reset();
    };

    const expectPage = () => {
        forgetPage();
        startTimer = setTimeout(pageGone, START_TIMEOUT_MS);
    };

    const fail = () => {
        forgetPage();
        onEvent('failed');
    };

    // A page started in the background would only be ended again.
    const pageGone = () => {
        forgetPage();
        restartOnReturn = !appState.current();

        if (!restartOnReturn) {
            restarts = [...restarts.filter((time) => clock.now() - time < RESTART_MEMORY_MS), clock.now()];
            onEvent(restarts.length > MOST_RESTARTS ? 'failed' : 'restart');
        }
    };

    // iOS does not always say that it has ended a page.
    const checkPage = () =>
        channel.ask('ping', null, {timeoutMs: PING_TIMEOUT_MS}).then(
            (isWell) => isWell || pageGone(),
            ({name}) => name === 'TimeoutError' && pageGone(),
        );

    const remember = {camera: rememberCamera, drawing: ({geometry}) => sketch.report(geometry)};

    const passOn = ([name, schema]) => [
        name,
        (data) => {
            if (is(schema, data)) {
                remember[name]?.(data);
                onEvent(name, data);
            }
        },
    ];

    const channel = createChannel({
        post,
        handlers: {
            ...Object.fromEntries(Object.entries(PAGE_EVENTS).map(passOn)),
            ready: () => {
                clearTimeout(startTimer);
                running = true;
                tell('start', {scene: {...scene, drawing: sketch.current()}, people: people.all(), camera});
            },
            tile: async (tile, signal) => {
                const {z, x, y} = tile ?? {};
                const bytes = [z, x, y].every(Number.isInteger) && (await tiles.getTile({z, x, y}, signal));

                return bytes ? fromByteArray(bytes) : null;
            },
            picture: async (pictureId) => {
                const bytes = is(PictureId, pictureId) && (await pictures.get(eventId, pictureId));

                return bytes ? fromByteArray(bytes) : null;
            },
            lost: pageGone,
            failed: fail,
        },
    });

    const watchPeople = () => people.setWatching(wantsPeople && appState.current());

    const handleAppState = (active) => {
        watchPeople();

        if (active && restartOnReturn) {
            pageGone();
        } else if (active && running) {
            checkPage();
        }
    };

    const reloadTiles = () => {
        tell('reloadTiles');
        readCoverage();
    };

    const stopFollowingApp = appState.subscribe(handleAppState);
    let stopFollowingTiles = tiles.subscribe(reloadTiles);

    /** Another map may lie elsewhere, so the view starts over. The own map's box stands in until the server has said what it covers. */
    const setTiles = (others, ownMap) => {
        if (others !== tiles && !closed) {
            stopFollowingTiles();
            tiles = others;
            stopFollowingTiles = tiles.subscribe(reloadTiles);
            update({coverage: ownMap && {offline: false, archives: [{bbox: ownMap.bbox, minZoom: 0, own: true}]}});
            tell('startOver');
            reloadTiles();
        }
    };

    readCoverage();

    return {
        receive: channel.receive,
        update,
        setTiles,
        expectPage,
        pageGone,
        goHome: () => tell('goHome'),
        show: ({lat, lng}) => tell('show', {lat, lng}),
        showArea: (bbox) => tell('showArea', bbox),
        setFilter: people.setFilter,

        wantPeople: (wanted) => {
            wantsPeople = wanted;
            watchPeople();
        },

        close: () => {
            closed = true;
            coverageRequests++;
            stopFollowingApp();
            stopFollowingTiles();
            forgetPage();
            people.setWatching(false);
        },
    };
};
