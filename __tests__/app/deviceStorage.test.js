import {native, sandbox} from '../support/nativeModules.js';
import {existsSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {bundled} from '../../src/device/bundled.js';
import {clipboard} from '../../src/device/clipboard.js';
import {documents} from '../../src/device/documents.js';
import {files} from '../../src/device/files.js';
import {keychain} from '../../src/device/keychain.js';
import {createTabLock} from '../../src/device/tabLock.js';
import {createFakeDevice} from '../support/fakeDevice.js';
import {FILE_ANSWERS, workWithFiles} from '../support/fileContract.js';

const cancelled = () => Object.assign(new Error('user canceled the document picker'), {code: 'OPERATION_CANCELED'});

afterEach(() => jest.restoreAllMocks());

test.each([
    ['the phone', files],
    ['the fake device', createFakeDevice().files],
])('the files of %s keep the contract', async (_name, store) => {
    expect(await workWithFiles(store)).toEqual(FILE_ANSWERS);
});

test('a failed write is called ENOSPC only when the disk is full', async () => {
    const {writeFile, getFSInfo} = native.ReactNativeFs;

    writeFile.mockRejectedValueOnce(new Error('Keine Berechtigung'));
    await expect(files.write('a', new Uint8Array(1))).rejects.toThrow('Keine Berechtigung');

    writeFile.mockRejectedValueOnce(new Error('Nicht genügend Speicher'));
    getFSInfo.mockResolvedValueOnce({totalSpace: 64e9, freeSpace: 4096});
    await expect(files.write('a', new Uint8Array(1))).rejects.toMatchObject({code: 'ENOSPC'});
});

test.each(['ios', 'android'])('the bundled tiles are read on %s', async (system) => {
    const [name] = readdirSync('public/tiles');

    jest.replaceProperty(Platform, 'OS', system);
    expect(Buffer.from(await bundled.read(name)).equals(readFileSync(`public/tiles/${name}`))).toBe(true);
});

test('the keychain keeps one secret per key, on this device only', async () => {
    await keychain.write('one', 'first');
    await keychain.write('two', 'second');
    await keychain.remove('one');

    expect([await keychain.read('one'), await keychain.read('two')]).toEqual([null, 'second']);
    expect(native.RNKeychainManager.setGenericPasswordForOptions.mock.calls[0][0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');

    native.RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(keychain.write('one', 'first')).rejects.toThrow();
});

test('a picked document becomes a form part, and a cancelled pick is null', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    native.RNDocumentPicker.pick.mockResolvedValueOnce([{uri: 'content://downloads/7', name: 'field.kml', type: null, size: 12, error: null}]);
    expect(await documents.pick()).toEqual({
        name: 'field.kml',
        size: 12,
        part: {uri: 'content://downloads/7', name: 'field.kml', type: 'application/octet-stream'},
    });

    native.RNDocumentPicker.pick.mockRejectedValueOnce(cancelled());
    expect(await documents.pick()).toBeNull();
});

test('a picked document can still be read after iOS has emptied its inbox', async () => {
    for (const name of ['Jäger #1.kml', 'second.kml']) {
        const inInbox = `${sandbox}/${name}`;

        writeFileSync(inInbox, name);
        native.RNDocumentPicker.pick.mockResolvedValueOnce([{uri: pathToFileURL(inInbox).href, name, type: null, size: 12, error: null}]);

        const {part} = await documents.pick();

        rmSync(inInbox, {force: true});
        expect(readFileSync(fileURLToPath(part.uri), 'utf8')).toBe(name);
    }
});

test('a saved document holds its text, and its draft is deleted whatever the outcome', async () => {
    const document = {name: 'Jäger 1/2.csv', type: 'text/csv', text: 'number;title\n1;Łoś'};
    const {writeDocuments} = native.RNDocumentPicker;
    let handedOver;

    writeDocuments.mockImplementationOnce(async ({sourceUris: [uri]}) => {
        handedOver = readFileSync(fileURLToPath(uri), 'utf8');

        return [{uri: 'file:///saved.csv', name: 'saved.csv', error: null}];
    });
    expect(await documents.save(document)).toBe(true);
    expect(handedOver).toBe(document.text);

    writeDocuments.mockImplementationOnce(async ({sourceUris}) => {
        handedOver = [...readFileSync(fileURLToPath(sourceUris[0]))];

        return [{uri: 'file:///saved.pdf', name: 'saved.pdf', error: null}];
    });
    await documents.save({name: 'pack.pdf', type: 'application/pdf', bytes: Uint8Array.of(37, 0, 200, 255)});
    expect(handedOver).toEqual([37, 0, 200, 255]);

    writeDocuments.mockRejectedValueOnce(cancelled());
    expect(await documents.save(document)).toBe(false);

    writeDocuments.mockResolvedValueOnce([{uri: 'content://saved', name: null, error: 'No space'}]);
    await expect(documents.save(document)).rejects.toThrow('No space');
    expect(existsSync(`${sandbox}/Jäger 1-2.csv`)).toBe(false);
});

test('the clipboard takes text', async () => {
    await clipboard.copy('32T NT 39450 16380');

    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('32T NT 39450 16380');
});

test('work under one lock runs in order, also after a failure', async () => {
    const lock = createTabLock();
    const order = [];
    let fail;
    const first = lock.run('outbox', () => new Promise((_resolve, reject) => (fail = reject)));
    const second = lock.run('outbox', () => order.push('second'));

    await lock.run('other', () => order.push('other'));
    fail(new Error('broken'));
    await expect(first).rejects.toThrow('broken');
    await second;

    expect(order).toEqual(['other', 'second']);
});
