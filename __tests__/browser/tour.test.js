// Walks through every screen. Each must pass axe and contact no other host. Pictures go to screenshots/, to be looked at.
import {readFileSync} from 'node:fs';
import axe from 'axe-core';
import {startDemo} from '../../server/demo/index.js';
import {launchBrowser, openPage, see, tap} from '../support/browser.js';
import {waitForDrawn} from '../support/map.js';

const AXE_OPTIONS = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    iframes: false,
    resultTypes: ['violations'],
};

// axe reads a control's text and its label at different moments, between which an age may tick, and skips the lines that a list's edge cuts off.
// So a mismatch is checked again in one go, with the whole control in view.
const findViolations = async (options) => {
    const {violations} = await window.axe.run({...options, elementRef: true});

    const mismatches = (id, {element}) => {
        element.scrollIntoView({block: 'nearest'});
        window.axe.setup();

        const again = element.isConnected && window.axe.runVirtualRule(id, window.axe.utils.getNodeFromTree(element));

        window.axe.teardown();

        return again && again.violations.length > 0;
    };
    const confirmed = violations.map(({id, nodes}) => ({
        id,
        nodes: nodes.filter((node) => id !== 'label-content-name-mismatch' || mismatches(id, node)).map(({html}) => ({html})),
    }));

    return confirmed.filter(({nodes}) => nodes.length > 0);
};

let demo;
let browser;

beforeAll(async () => {
    [demo, browser] = await Promise.all([startDemo({port: 0, players: 24}), launchBrowser()]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
    await browser.close();
    await demo.close();
});

const wordsIn = (language) => (key, values) => {
    const [namespace, path] = key.split(':');
    const text = path.split('.').reduce((words, part) => words[part], JSON.parse(readFileSync(`public/locales/${language}/${namespace}.json`, 'utf8')));

    return text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
};

const startTour = async (theme, language, textScale) => {
    const page = await openPage(browser, 'about:blank', {theme, language, textScale});
    const hosts = new Set();
    const faults = [];
    const note = (url) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);

    page.context().on('request', (request) => note(request.url()));
    page.on('websocket', (socket) => note(socket.url()));
    await page.goto(demo.url);

    const look = async (name) => {
        await page.screenshot({path: `screenshots/${theme}-${language}/${name}.png`});
        await ((await page.evaluate('Boolean(window.axe)')) || page.evaluate(axe.source));

        const violations = await page.evaluate(findViolations, AXE_OPTIONS);

        faults.push(...violations.map(({id, nodes}) => `${name}: ${id} at ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`));
    };

    return {page, hosts, faults, look};
};

const LOOKS = [
    ['light', 'en', 1],
    ['dark', 'de', 2],
];

test.each(LOOKS)('every screen is accessible and talks to our server alone (%s, %s, text × %d)', async (theme, language, textScale) => {
    const t = wordsIn(language);
    const {page, hosts, faults, look} = await startTour(theme, language, textScale);

    // Opens a screen or dialog, looks at it and at whatever lies behind it, and comes back.
    const visit = async (name, control, {leave = 'common:back', then} = {}) => {
        await tap(page, control);
        await page
            .getByRole('button', {name: t(leave), exact: true})
            .last()
            .click({trial: true});
        await look(name);
        await then?.();
        await tap(page, t(leave));
    };
    const dialog = {leave: 'common:close'};

    const fromMenu = async (name, key, options) => {
        await tap(page, t('events:menu.title'));
        await visit(name, t(`events:menu.${key}`), options);
    };

    await page.getByText('Fox Actual').waitFor();
    await look('sign-in');
    await tap(page, new RegExp(`^${t('common:role.gameMaster')}`));
    await page.getByText(demo.event.name).waitFor();
    await look('event-list');
    await tap(page, /^Iron Fern/);
    await waitForDrawn(page, ['objectives']);
    await see(page, /^\d\d live$/);
    await look('map');
    await visit('find-people', new RegExp(`^${t('map:people.find')}`), dialog);

    for (const [name, entry] of [
        ['offline-regions', 'map:download'],
        ['layers', 'map:editLayers'],
    ]) {
        await tap(page, t('map:options'));
        await visit(name, new RegExp(`^${t(entry)}`));
    }

    await visit('map-options', t('map:options'), dialog);
    // The map takes a whole core while its players move, so the tour leaves it as soon as it can.
    await tap(page, t('events:home.missions'), 'tab');
    await page.getByText('Raid the enemy depot').waitFor();
    await visit('event-menu', t('events:menu.title'), dialog);
    await fromMenu('event-form', 'edit');
    await fromMenu('print', 'print');
    await fromMenu('log', 'log', {then: () => see(page, t('common:status.offered')).then(() => look('log'))});
    await fromMenu('results', 'results');
    await fromMenu('settings', 'settings', {then: () => visit('delete-account', t('account:delete.title'))});
    await fromMenu('members', 'members', {
        then: async () => {
            await visit('faction', t('events:factions.add'), dialog);
            await visit('member', t('events:members.add'), dialog);
            await visit('join-codes', t('codes:join.for', {name: 'Red Foxes'}), {then: () => visit('code', t('codes:showCode'))});
        },
    });
    await look('missions');
    expect(
        await page
            .getByRole('button', {name: /^1005 /})
            .getByText('Red Foxes')
            .evaluate((tag) => tag.scrollWidth - tag.clientWidth),
    ).toBe(0);
    await visit('mission-detail', /Silence the relay masts/, {then: () => visit('qr-issue', t('missions:detail.issueQr'))});
    await visit('mission-form', t('missions:list.new'));
    await visit('mission-import', t('missions:sheet.title'));
    await tap(page, t('events:home.verification'), 'tab');
    await page.getByText('Mast Bravo').waitFor();
    await look('verification');
    await visit('verify', /Mast Bravo/);
    await page.context().setOffline(true);
    await visit('outbox', /^Offline/);

    expect(faults).toEqual([]);
    expect(page.errors).toEqual([]);
    expect([...hosts]).toEqual([new URL(demo.url).host]);
});

test.each(LOOKS)('the demo opens as an admitted player in one tap, whose views are accessible (%s, %s, text × %d)', async (theme, language, textScale) => {
    const t = wordsIn(language);
    const {page, hosts, faults, look} = await startTour(theme, language, textScale);
    const [opened] = await Promise.all([page.context().waitForEvent('page'), tap(page, new RegExp(`^${t('common:role.player')}`), 'link')]);

    await see(opened, 'Red Foxes');
    await opened.close();
    await page.goto(`${demo.url}/play`);
    await waitForDrawn(page, 'people');
    await look('player-map');

    for (const view of ['notices', 'me', 'help', 'orders']) {
        await tap(page, t(`player:tabs.${view}`), 'tab');
        await look(`player-${view}`);
    }
    await tap(page, /Hold the crossing/);
    await look('player-order');

    expect(faults).toEqual([]);
    expect(page.errors).toEqual([]);
    expect([...hosts]).toEqual([new URL(demo.url).host]);
});
