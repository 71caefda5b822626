// The native modules that the walk needs answers from. Any other module is there too, and its methods do nothing.
import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createNetwork} from './network.js';
import {WINDOW} from './views.js';

// React Native does without these, and would take an empty stand-in for a working one.
const ABSENT = ['NativePerformanceCxx', 'BlobModule', 'UIManager'];

const withConstants = (constants) => ({...constants, getConstants: () => constants});
const lenient = (module) =>
    new Proxy({getConstants: () => ({}), ...module}, {get: (known, name) => (name in known || name === 'then' ? known[name] : () => {})});

const createStorage = () => {
    const records = new Map();

    return {
        getValues: async (_database, keys) => keys.map((key) => ({key, value: records.get(key) ?? null})),
        setValues: async (_database, entries) => entries.forEach(({key, value}) => records.set(key, value)),
        removeValues: async (_database, keys) => keys.forEach((key) => records.delete(key)),
        getKeys: async () => [...records.keys()],
    };
};

const createKeychain = () => {
    const secrets = new Map();

    return {
        getGenericPasswordForOptions: async ({service}) => secrets.get(service) ?? false,
        setGenericPasswordForOptions: async ({service}, _user, password) => secrets.set(service, {password}),
    };
};

const createFileSystem = (files) => {
    const readAsset = async (path) => readFileSync(`public/${path.slice(path.indexOf('tiles/'))}`, 'base64');

    return {
        ...withConstants({DocumentDirectoryPath: '/documents', CachesDirectoryPath: '/caches', MainBundlePath: '/app'}),
        readFile: readAsset,
        readFileAssets: readAsset,
        exists: async (path) => files.has(path),
        stat: async (path) => ({size: files.get(path).length}),
        read: async (path, length, position) => files.get(path).toString('base64', position, position + length),
        mkdir: async () => {},
        writeFile: async (path, base64) => files.set(path, Buffer.from(base64, 'base64')),
        moveFile: async (from, to) => files.set(to, files.get(from)),
    };
};

/** `files` maps paths to bytes. The document picker always picks /picked. */
export const createNativeModules = ({platform, files, position, emit, onFault}) => {
    const insets = {top: 47, right: 0, bottom: 34, left: 0};
    const fix = () => ({coords: {latitude: position.lat, longitude: position.lng, accuracy: 5}, timestamp: Date.now()});
    const grant = async () => 'granted';
    const grantAll = async (permissions) => Object.fromEntries(permissions.map((permission) => [permission, 'granted']));

    const modules = {
        ...createNetwork({platform, emit, readFile: (uri) => files.get(uri.replace('file://', ''))}),
        PlatformConstants: withConstants({Version: 36, osVersion: '26.0', interfaceIdiom: 'phone', reactNativeVersion: {major: 0, minor: 86, patch: 0}}),
        DeviceInfo: withConstants({Dimensions: {window: WINDOW, screen: WINDOW}}),
        SourceCode: withConstants({scriptURL: 'file:///app/main.jsbundle'}),
        AppState: withConstants({initialAppState: 'active'}),
        [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: {getInitialURL: async () => null},
        Appearance: {getColorScheme: () => 'light'},
        ExceptionsManager: {reportException: ({message, stack}) => onFault(new Error(`${message}\n${JSON.stringify(stack.slice(0, 5))}`))},
        NativeMicrotasksCxx: {queueMicrotask},
        RNCSafeAreaContext: withConstants({initialWindowMetrics: {insets, frame: {x: 0, y: 0, ...WINDOW}}}),
        RNGetRandomValues: {getRandomBase64: (length) => randomBytes(length).toString('base64')},
        RNAsyncStorage: createStorage(),
        RNKeychainManager: createKeychain(),
        ReactNativeFs: createFileSystem(files),
        RNDocumentPicker: {pick: async () => [{uri: 'file:///picked', name: 'picked', type: null, size: files.get('/picked').length}]},
        RNCNetInfo: {getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}})},
        RNPermissions: {check: grant, request: grant, checkMultiple: grantAll, checkLocationAccuracy: async () => 'full'},
        RNFusedLocation: {startObserving: () => setTimeout(() => emit('geolocationDidChange', fix())), getCurrentPosition: (_options, give) => give(fix())},
        RNBackgroundGeolocation: {getState: async () => ({enabled: false})},
    };

    return new Proxy({}, {get: (made, name) => (ABSENT.includes(name) ? null : (made[name] ??= lenient(modules[name])))});
};
