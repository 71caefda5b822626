import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {chromium} from 'playwright-core';
import {PASSWORD} from './client.js';
import {until} from './live.js';

export const PHONE = {width: 390, height: 844};

const WAIT_MS = 45000;

// The map needs WebGL, which a machine without a graphics card renders in software.
const FLAGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'];

// With the map in a process of its own, a busy Chromium sends it taps meant for a dialog that has just opened.
const MAP_IN_PAGE_PROCESS = ['--disable-site-isolation-trials'];

const findChromium = () => {
    const onPath = process.env.PATH.split(delimiter).flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
    const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));

    if (!found) {
        throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its executable.');
    }

    return found;
};

/** `isolateMap` gives the map's frame a process of its own, as on a phone. */
export const launchBrowser = (args = [], {isolateMap = false} = {}) =>
    chromium.launch({executablePath: findChromium(), args: [...FLAGS, ...(isolateMap ? [] : MAP_IN_PAGE_PROCESS), ...args]});

// An emulated position keeps the time at which it was set, whereas a receiver dates each reading afresh.
const dateFixesAfresh = () => Object.defineProperty(window.GeolocationPosition.prototype, 'timestamp', {get: () => Date.now()});

const noteClicks = () => window.addEventListener('click', ({x, y, isTrusted}) => isTrusted && (window.lastClick = {x, y}), true);

/** A phone-sized page in a context of its own. Other options go to Playwright's newContext. `page.errors` collects uncaught errors. */
export const openPage = async (browser, url, {theme = 'light', language = 'en', textScale = 1, ...options} = {}) => {
    const context = await browser.newContext({
        viewport: PHONE,
        colorScheme: theme,
        locale: language === 'de' ? 'de-DE' : 'en-GB',
        timezoneId: 'Europe/Berlin',
        serviceWorkers: 'block',
        ...options,
    });
    const page = await context.newPage();

    context.setDefaultTimeout(WAIT_MS);
    page.errors = [];
    page.on('pageerror', (error) => page.errors.push(error.message));
    await context.addInitScript(noteClicks);
    await (options.geolocation && context.addInitScript(dateFixesAfresh));
    await (textScale > 1 && (await context.newCDPSession(page)).send('Page.setFontSizes', {fontSizes: {standard: 16 * textScale}}));
    await page.goto(url);

    return page;
};

// Above the app's own, in src/hooks/useSingleTap.js.
const DOUBLE_TAP = {ms: 550, radius: 48};

/** Taps a locator. Like a person, it pauses before a second tap on the same spot, which the app would take for a slip. */
export const tapOn = async (control) => {
    const isOnLastSpot = (element, radius) => {
        const {x, y, width, height} = element.getBoundingClientRect();

        return Math.hypot(x + width / 2 - window.lastClick?.x, y + height / 2 - window.lastClick?.y) < radius;
    };

    await control.click({trial: true});
    await ((await control.evaluate(isOnLastSpot, DOUBLE_TAP.radius)) && sleep(DOUBLE_TAP.ms));
    await control.click();
};

/** Taps the visible control with this accessible name (the whole text, or a pattern). The newest wins, which is a dialog's. A tab is named without its count. */
export const tap = (page, name, role = 'button') =>
    tapOn(
        page
            .getByRole(role, {name: role === 'tab' && typeof name === 'string' ? new RegExp(`^${name}(, \\d+)?$`) : name, exact: true})
            .filter({visible: true})
            .last(),
    );

export const type = (page, label, text) => page.getByLabel(label, {exact: true}).filter({visible: true}).last().fill(text);

/** Waits until the text (whole, or a pattern) is on screen. */
export const see = (page, text) => page.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();

export const seeNo = (page, text) => page.getByText(text, {exact: true}).filter({visible: true}).first().waitFor({state: 'detached'});

/** Waits until the app has stored the text. Its cache is written behind the screen, so a reload can come too soon. */
export const waitForStored = (page, text) =>
    until(async () => JSON.stringify((await page.context().storageState({indexedDB: true})).origins).includes(text), WAIT_MS);

export const signIn = async (page, {user}) => {
    await page.locator('input[autocomplete=email]').fill(user.email);
    await page.locator('input[type=password]').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await page.getByRole('heading', {name: 'Events', exact: true}).waitFor();
};

/** The app, signed in `as` a client of the server, and inside `event` if one is given. */
export const openApp = async (browser, server, {as, event, ...options} = {}) => {
    const page = await openPage(browser, server.url, options);

    if (as) {
        await signIn(page, as);
    }
    if (event) {
        await tapOn(page.getByRole('button', {name: event.name}));
    }

    return page;
};
