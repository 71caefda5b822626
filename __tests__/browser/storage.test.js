import {bundleScript} from '../../scripts/build-map.js';
import {launchBrowser, openPage, see, signIn, tap} from '../support/browser.js';
import {FILE_ANSWERS, workWithFiles} from '../support/fileContract.js';
import {seedEvent, startServer} from '../support/server.js';

let server;
let browser;

beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(), launchBrowser(['--host-resolver-rules=MAP field.test 127.0.0.1', '--no-proxy-server'])]);
});

afterAll(() => Promise.all([browser.close(), server.close()]));

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

describe('tabs', () => {
    const openTab = async (context, url) => {
        const tab = await context.newPage();

        await tab.goto(url);

        return tab;
    };

    const signOut = async (tab) => {
        await tap(tab, 'Settings');
        await tap(tab, 'Sign out');
        await tap(tab, 'Sign out');
        await see(tab, 'Forgot password');
    };

    test.each([
        ['HTTPS', (url) => url],
        ['plain HTTP', (url) => url.replace(/\/\/[^:]+/, '//field.test')],
    ])('on %s a sign-in outlasts its tab, and an open tab keeps its own user', async (_name, addressOf) => {
        const {gameMaster, helper} = await seedEvent(server);
        const url = addressOf(server.url);
        const first = await openPage(browser, url);
        const context = first.context();

        await signIn(first, gameMaster);

        const second = await openTab(context, url);

        await signIn(second, helper);
        await first.reload();
        await see(first, `Account code: ${gameMaster.user.shortCode}`);
        await first.close();

        await context.route('**/api/v1/**', (route) => route.abort());

        const third = await openTab(context, url);

        await see(third, `Account code: ${gameMaster.user.shortCode}`);
        await second.close();
        await signOut(third);
        await third.reload();
        await see(third, 'Forgot password');
        await see(await openTab(context, url), `Account code: ${helper.user.shortCode}`);
    });

    test('signing out also ends what a closed tab of the same user left behind, and a sign-in asks for lasting storage', async () => {
        const user = await server.signUp();
        const first = await openPage(browser, server.url);
        const context = first.context();

        await first.evaluate(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
        await signIn(first, user);
        expect(await first.evaluate(() => window.askedToPersist)).toBe(true);

        const second = await openTab(context, server.url);

        await signIn(second, user);
        await second.close();
        await signOut(first);
        await see(await openTab(context, server.url), 'Forgot password');
    });
});

describe('IndexedDB', () => {
    const openWith = async (name) => {
        const page = await openPage(browser, `${server.url}/health`);

        await page.evaluate(`${await bundleScript(`src/device/${name}.web.js`)}; window.device = bundle`);

        return page;
    };

    test.each([
        ['files', "device.files.write('a', new Uint8Array(3)).then(() => device.files.size('a'))"],
        ['storage', "(window.storage ??= device.createStorage()).setItem('a', 3).then(() => storage.getItem('a'))"],
    ])('%s opens it again after the browser has dropped the connection', async (name, writeAndRead) => {
        const page = await openWith(name);
        const devTools = await page.context().newCDPSession(page);

        await page.evaluate(writeAndRead);
        await devTools.send('Storage.clearDataForOrigin', {origin: server.url, storageTypes: 'indexeddb'});

        expect(await page.evaluate(writeAndRead)).toBe(3);
    });

    test("files work where Blobs cannot be stored, as in Safari's private windows", async () => {
        const page = await openWith('files');

        await page.evaluate(() => {
            const {put} = window.IDBObjectStore.prototype;

            window.IDBObjectStore.prototype.put = function (value, key) {
                if (value instanceof Blob) {
                    throw new DOMException('BlobURLs are not yet supported.', 'DataCloneError');
                }

                return put.call(this, value, key);
            };
        });

        expect(await page.evaluate(`(${workWithFiles})(device.files)`)).toEqual(FILE_ANSWERS);
    });

    test('a file in the format of 0.1.0 reads whole, and grows', async () => {
        const page = await openWith('files');
        const answers = await page.evaluate(async () => {
            const {files} = window.device;
            const opening = indexedDB.open('field-control-files', 1);
            const added = Uint8Array.from({length: 600000}, (_, index) => index % 251);
            const read = async (range) => Array.from(await files.read('map', range));

            opening.onupgradeneeded = () => {
                const store = opening.result.createObjectStore('parts');

                store.put(new Blob([new Uint8Array([1, 2, 3])]), ['map.part', 0]);
                store.put(new Blob([new Uint8Array([4, 5])]), ['map.part', 1]);
            };
            await new Promise((resolve) => (opening.onsuccess = resolve));
            await files.append('map.part', added);
            await files.move('map.part', 'map');

            const addedIsWhole = (await read({offset: 6})).join() === added.subarray(1).join();

            return [await files.size('map'), await read({offset: 2, length: 5}), addedIsWhole];
        });

        expect(answers).toEqual([600005, [3, 4, 5, 0, 1], true]);
    });
});
