import {bundleScript} from '../../scripts/build-map.js';
import {launchBrowser, openPage, see, signIn, tap} from '../support/browser.js';
import {FILE_ANSWERS, workWithFiles} from '../support/fileContract.js';
import {seedEvent, startServer} from '../support/server.js';

let server;
let browser;
let page;

// Browsers count loopback as secure, so the test's server is given a name, as on field Wi-Fi with plain HTTP.
beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser(['--host-resolver-rules=MAP field.test 127.0.0.1', '--no-proxy-server'])]);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

beforeEach(async () => {
    page = await openPage(browser, server.url.replace(/\/\/[^:]+/, '//field.test'));
});

afterEach(() => page.context().close());

test('the browser’s files keep the contract', async () => {
    const script = await bundleScript('src/device/files.web.js');

    expect(await page.evaluate(`${script}; (${workWithFiles})(bundle.files)`)).toEqual(FILE_ANSWERS);
});

test('on plain HTTP the app starts and sends its writes, and says why it has no location', async () => {
    const {event, helper, addMission} = await seedEvent(server);

    await addMission({status: 'inVerification'});
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
    await signIn(page, helper);
    await page.getByRole('button', {name: event.name}).click();
    await tap(page, 'Share my location', 'switch');
    await tap(page, 'I agree');
    await see(page, /Browsers offer it over HTTPS only/);
    await tap(page, 'Not now');

    await tap(page, 'Verification', 'tab');
    await tap(page, /Hold the bridge, Red, Bridge/);
    await tap(page, 'Fail');
    await see(page, /Last check failed/);
    expect(page.errors).toEqual([]);
});
