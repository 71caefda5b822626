// The built map page as a phone has it: a file in a WebView, on a touch screen. This file stands in for the WebView and the app.
/* eslint-env browser */
import {readFile} from 'node:fs/promises';
import {createChannel} from '../../rules/map/channel.js';
import {DEFAULT_ORGA_COLOR} from '../../rules/terms.js';
import {openPage} from './browser.js';
import {pixelOf} from './map.js';

const BUILT_PAGE = new URL('../../dist/map/map.html', import.meta.url);

const emptyScene = async () => ({
    theme: 'light',
    texts: JSON.parse(await readFile(new URL('../../public/locales/en/map.json', import.meta.url))).page,
    layers: {terrain: true, field: true, hq: true, grid: false},
    ...{features: [], objectives: [], boxes: [], previewFeatures: [], factionColors: {}, orgaColor: DEFAULT_ORGA_COLOR},
    ...{fit: 'event', me: null, drawing: null, coverage: null, coveredHeight: 0},
});

const tileReaders = new WeakMap();

/** A tile of the server, as the bridge carries it. */
export const fetchTile = async (server, {z, x, y}) => {
    const reader = await (tileReaders.get(server) ?? tileReaders.set(server, server.signUp()).get(server));

    return (await reader.get(`/tiles/${z}/${x}/${y}.mvt`)).body?.toString('base64') ?? null;
};

/** Gives a Playwright page with `send(type, data)`, `post(text)` and `heard(type)`. Messages go to the document, as on Android. */
export const openMapPage = async (browser, server, {scene, people = [], readTile = (tile) => fetchTile(server, tile)}) => {
    const page = await openPage(browser, 'about:blank', {hasTouch: true});
    const log = [];
    const state = {scene: {...(await emptyScene()), ...scene}, people, camera: null};
    // A reply may come after the test has closed the page.
    const post = (text) => page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', {data})), text).catch(() => {});
    const channel = createChannel({post, handlers: {ready: () => channel.send('start', state), tile: readTile}});

    page.on('console', (message) => message.type() === 'error' && page.errors.push(message.text()));
    await page.exposeFunction('toApp', (text) => log.push(JSON.parse(text)) && channel.receive(text));
    await page.addInitScript(() => (window.ReactNativeWebView = {postMessage: window.toApp}));
    await page.goto(BUILT_PAGE.href);

    return Object.assign(page, {post, send: channel.send, heard: (wanted) => log.filter(({type}) => type === wanted).map(({data}) => data)});
};

export const touch = async (page, place) => {
    const {x, y} = await pixelOf(page, place);

    await page.touchscreen.tap(x, y);
};

export const slideFinger = async (page, from, to, {above = 0} = {}) => {
    const STEPS = 8;
    const [start, end] = [await pixelOf(page, from), await pixelOf(page, to)];
    const input = await page.context().newCDPSession(page);
    const at = (share) => [{x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share - above}];

    for (let step = 0; step <= STEPS; step++) {
        await input.send('Input.dispatchTouchEvent', {type: step === 0 ? 'touchStart' : 'touchMove', touchPoints: at(step / STEPS)});
    }

    await input.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
};
