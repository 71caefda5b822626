import {launchBrowser, openApp, see, tap} from '../support/browser.js';
import {until} from '../support/live.js';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});

afterAll(async () => {
    await browser.close();
    await server.close();
});

const noteSounds = () => {
    const {start} = AudioBufferSourceNode.prototype;

    AudioBufferSourceNode.prototype.start = function () {
        window.siren = this;

        return start.call(this);
    };
};

test('a short press calls nothing, a hold with a moving finger does, and the alarm sounds above an open dialog', async () => {
    const {helper, redGeneral, event} = await seedEvent(server);
    const [caller, general] = await Promise.all([helper, redGeneral].map((as) => openApp(browser, server, {as, event})));

    await general.evaluate(noteSounds);
    await tap(general, 'Event menu');
    await tap(caller, 'Safety');
    await caller.getByRole('button', {name: /^Cease-fire, Hold/}).press('Enter');
    await see(caller, 'Stop the game for everyone?');
    await tap(caller, 'Cancel');
    expect(await ok(helper.get(`/events/${event.id}/notices`))).toEqual([]);

    await tap(caller, 'Safety');
    await caller.getByRole('button', {name: /^Cease-fire, Hold/}).hover({position: {x: 100, y: 30}});
    await caller.mouse.down();
    await caller.getByRole('button', {name: /^Cease-fire, Hold/}).hover({position: {x: 130, y: 50}, force: true});
    await see(caller, /^Cease-fire since/);
    await caller.mouse.up();

    await until(() => general.evaluate(() => window.siren?.buffer.duration > 0.9 && window.siren.context.state === 'running'));
    await tap(general, 'I have stopped');
    await see(caller, /^2 of \d acknowledged/);
    await until(() => general.evaluate(() => window.siren.context.state === 'suspended'));
    expect([...caller.errors, ...general.errors]).toEqual([]);
});
