// Looks at what the map has really drawn. Layer ids are in map/style/. A blank map is idle too, so wait for features, never for idleness.
import {until as within} from './live.js';

const WAIT_MS = 45000;

const until = (find, describe) => within(find, WAIT_MS).catch((cause) => Promise.reject(new Error(describe(), {cause})));

const standsAlone = (page) => page.url().endsWith('/map.html');

const frameElement = (page) =>
    page
        .locator(standsAlone(page) ? 'body' : 'iframe')
        .filter({visible: true})
        .last();

/** Runs `work(map, argument)` inside the map that is on screen, also if its page is being replaced. It gives what `work` returns. */
export const inMap = async (page, work, argument) => {
    let failure;

    const attempt = async () => {
        const frame = standsAlone(page) ? page : await (await frameElement(page).elementHandle()).contentFrame();

        return frame.evaluate(
            `window.map?.style && map.getLayer('people') && Promise.resolve((${work})(map, ${JSON.stringify(argument)})).then((result) => ({result: result === map ? null : result}))`,
        );
    };

    const {result} = await until(
        () => attempt().catch((error) => !(failure = error)),
        () => `The map did not answer: ${failure?.message ?? 'it never started'}`,
    );

    return result;
};

/** The features now drawn in a layer (or several), as their properties with `geometry`. One that crosses tiles comes once for each. */
export const drawn = (page, layers) =>
    inMap(
        page,
        (map, ids) =>
            new Promise(requestAnimationFrame).then(() =>
                map.queryRenderedFeatures({layers: ids}).map(({properties, geometry}) => ({...properties, geometry})),
            ),
        [layers].flat(),
    );

/** Waits until the features drawn in a layer pass the test (by default, until there are any), and gives them. */
export const waitForDrawn = (page, layers, test = (features) => features.length > 0) => {
    let last;

    return until(
        async () => test((last = await drawn(page, layers))) && last,
        () => `Layer ${layers} never passed ${test}. It has: ${JSON.stringify(last?.map(({geometry, ...properties}) => properties) ?? null).slice(0, 1000)}`,
    );
};

/** Waits until every tile in view has been answered and the camera is still. Use it before asserting that something is not drawn. */
export const settled = (page) => {
    // Only a frame tells which tiles are wanted. It is costly, so none is asked for while the answer is plainly no.
    const staysStill = (map) => {
        const isStill = () => map.isSourceLoaded('base') && !map.isMoving();

        return isStill() && (map.triggerRepaint() || map.once('render').then(isStill));
    };

    return until(
        () => inMap(page, staysStill),
        () => 'The map never settled',
    );
};

export const cameraOf = (page) => inMap(page, (map) => ({...map.getCenter(), zoom: map.getZoom(), bearing: map.getBearing()}));

/** Moves the camera as a user would have: the map then stays there. */
export const lookAt = (page, {lat, lng, zoom = 16, bearing = 0}) =>
    inMap(page, (map, camera) => map.getCanvas().dispatchEvent(new Event('pointerdown')) && map.jumpTo(camera), {center: [lng, lat], zoom, bearing});

/** Where a place is on the app's page, for `page.mouse` and `page.touchscreen`. */
export const pixelOf = async (page, {lat, lng}) => {
    await settled(page);

    // Waits until no dialog is still fading out over the map.
    if (!standsAlone(page)) {
        await frameElement(page).hover({trial: true, position: {x: 2, y: 2}});
    }

    const [frame, {x, y}] = await Promise.all([frameElement(page).boundingBox(), inMap(page, (map, place) => ({...map.project(place)}), [lng, lat])]);

    return {x: frame.x + x, y: frame.y + y};
};

/** An objective's tag stands this far above its place. */
export const TAG_HEIGHT = 16;

export const tapMap = async (page, place, {above = 0} = {}) => {
    const {x, y} = await pixelOf(page, place);

    await page.mouse.click(x, y - above);
};

export const dragOnMap = async (page, from, to, {above = 0} = {}) => {
    const [start, end] = [await pixelOf(page, from), await pixelOf(page, to)];

    await page.mouse.move(start.x, start.y - above);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y - above, {steps: 12});
    await page.mouse.up();
};

/** Waits for text that the map page shows itself, such as the attribution or "No map data here". */
export const seeOnMap = (page, text) => frameElement(page).contentFrame().getByText(text).first().waitFor();

/** What is drawn at a place, as `[red, green, blue, alpha]`. */
export const colorAt = (page, {lat, lng}) =>
    inMap(
        page,
        (map, place) =>
            new Promise((resolve) => {
                map.once('render', () => {
                    const context = new window.OffscreenCanvas(1, 1).getContext('2d');
                    const {x, y} = map.project(place).mult(map.getPixelRatio());

                    context.drawImage(map.getCanvas(), x, y, 1, 1, 0, 0, 1, 1);
                    resolve([...context.getImageData(0, 0, 1, 1).data]);
                });
                map.triggerRepaint();
            }),
        [lng, lat],
    );
