// Stand-ins for the native halves of the libraries. Each library's own JavaScript runs on top of them.
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {NativeModules} from 'react-native';

export const sandbox = fs.mkdtempSync(join(tmpdir(), 'phone-'));

afterAll(() => fs.rmSync(sandbox, {recursive: true}));

const emitting = () => ({addListener: jest.fn(), removeListeners: jest.fn()});
const withMethods = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const secrets = new Map();

const fileSystem = {
    getConstants: () => ({DocumentDirectoryPath: `${sandbox}/documents`, CachesDirectoryPath: sandbox, MainBundlePath: 'public'}),
    getFSInfo: jest.fn(async () => ({totalSpace: 64e9, freeSpace: 10e9})),
    exists: async (path) => fs.existsSync(path),
    mkdir: async (path) => fs.mkdirSync(path, {recursive: true}),
    stat: async (path) => ({size: fs.statSync(path).size, ctime: 0, mtime: 0}),
    unlink: async (path) => fs.rmSync(path, {recursive: true}),
    readDir: async (folder) => fs.readdirSync(folder).map((name) => ({name, path: join(folder, name)})),
    readFile: async (path) => fs.readFileSync(path, 'base64'),
    readFileAssets: async (path) => fs.readFileSync(join('public', path), 'base64'),
    writeFile: jest.fn(async (path, base64) => fs.writeFileSync(path, base64, 'base64')),
    appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
    // As on Android, which fails at the end of the file.
    read: async (path, length, position) => {
        const bytes = fs.readFileSync(path);

        return position < bytes.length ? bytes.subarray(position, position + length).toString('base64') : Promise.reject(new Error('length=-1'));
    },
    // As on iOS, which never replaces a file.
    moveFile: async (from, to) => (fs.existsSync(to) ? Promise.reject(new Error(`“${basename(to)}” already exists.`)) : fs.renameSync(from, to)),
};

export const native = {
    ReactNativeFs: fileSystem,
    RNKeychainManager: {
        getGenericPasswordForOptions: async ({service}) => secrets.get(service) ?? false,
        resetGenericPasswordForOptions: async ({service}) => secrets.delete(service),
        setGenericPasswordForOptions: jest.fn(async ({service}, username, password) => {
            secrets.set(service, {service, username, password, storage: 'keychain'});

            return {service, storage: 'keychain'};
        }),
    },
    RNCNetInfo: {...emitting(), configure: jest.fn(), getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}})},
    RNCClipboard: {...emitting(), ...withMethods('setString')},
    RNDocumentPicker: withMethods('pick', 'writeDocuments'),
    RNFusedLocation: {...emitting(), ...withMethods('getCurrentPosition', 'startObserving', 'stopObserving')},
    RNBackgroundGeolocation: {...emitting(), ...withMethods('ready', 'start', 'stop', 'changePace', 'getState')},
    RNAppleAuthModule: {...emitting(), isSupported: true, ...withMethods('performRequest')},
    RNAppAuth: withMethods('authorize'),
    RNGetRandomValues: withMethods('getRandomBase64'),
};

Object.assign(NativeModules, native);
