// Walks through every screen. Each must pass axe and contact no other host. Pictures go to screenshots/, to be looked at.
import {readFileSync} from 'node:fs';
import axe from 'axe-core';
import {startDemo} from '../../server/demo/index.js';
import {launchBrowser, openPage, tap} from '../support/browser.js';
import {waitForDrawn} from '../support/map.js';

const TOUR_MS = 400000;

// The rule left out wants a card's spoken label to repeat all its text letter for letter, counts and icons included.
const AXE_OPTIONS = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    rules: {'label-content-name-mismatch': {enabled: false}},
    iframes: false,
};

let demo;
let browser;

beforeAll(async () => {
    [demo, browser] = await Promise.all([startDemo({port: 0, players: 24}), launchBrowser()]);
});

afterAll(async () => {
    await browser.close();
    await demo.close();
});

const wordsIn = (language) => (key, values) => {
    const [namespace, path] = key.split(':');
    const text = path.split('.').reduce((words, part) => words[part], JSON.parse(readFileSync(`public/locales/${language}/${namespace}.json`, 'utf8')));

    return text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
};

const startTour = async (theme, language) => {
    const page = await openPage(browser, 'about:blank', {theme, language});
    const hosts = new Set();
    const faults = [];
    const note = (url) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);

    page.context().on('request', (request) => note(request.url()));
    page.on('websocket', (socket) => note(socket.url()));
    await page.goto(demo.url);

    const look = async (name) => {
        await page.screenshot({path: `screenshots/${theme}-${language}/${name}.png`});
        await page.evaluate(axe.source);

        const {violations} = await page.evaluate((options) => window.axe.run(options), AXE_OPTIONS);

        faults.push(...violations.map(({id, nodes}) => `${name}: ${id} at ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`));
    };

    return {page, hosts, faults, look};
};

test.each([
    ['light', 'en'],
    ['dark', 'de'],
])(
    'every screen is accessible and talks to our server alone (%s, %s)',
    async (theme, language) => {
        const t = wordsIn(language);
        const {page, hosts, faults, look} = await startTour(theme, language);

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
        await visit('event-menu', t('events:menu.title'), dialog);
        await fromMenu('event-form', 'edit');
        await fromMenu('settings', 'settings', {then: () => visit('delete-account', t('account:delete.title'))});
        await fromMenu('members', 'members', {
            then: async () => {
                await visit('faction', t('events:factions.add'), dialog);
                await visit('member', t('events:members.add'), dialog);
                await visit('join-codes', t('codes:join.for', {name: 'Red Foxes'}), {then: () => visit('code', t('codes:showCode'))});
            },
        });
        await tap(page, t('events:home.missions'), 'tab');
        await page.getByText('Raid the enemy depot').waitFor();
        await look('missions');
        await visit('mission-detail', /Silence the relay masts/, {then: () => visit('qr-issue', t('missions:detail.issueQr'))});
        await visit('mission-form', t('missions:list.new'));
        await visit('mission-import', t('missions:sheet.title'));
        await tap(page, t('events:home.verification'), 'tab');
        await page.getByText('Mast Bravo').waitFor();
        await look('verification');
        await visit('verify', /Mast Bravo/);
        await page.context().setOffline(true);
        await visit('outbox', /^Offline/);
        await page.context().setOffline(false);
        await page.goto(`${demo.url}/play`);
        await look('player');

        expect(faults).toEqual([]);
        expect(page.errors).toEqual([]);
        expect([...hosts]).toEqual([new URL(demo.url).host]);
    },
    TOUR_MS,
);
