import {native} from '../support/nativeModules.js';
import {readFileSync} from 'node:fs';
import {createRef} from 'react';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {check, checkLocationAccuracy, checkMultiple, requestNotifications} from 'react-native-permissions';
import {usePhotoOutput} from 'react-native-vision-camera';
import {render} from '@testing-library/react-native';
import {createFakeDevice} from '../support/fakeDevice.js';
import {eventually} from '../support/phone.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
// Its objects live in C++, so there is no JavaScript half to run.
jest.mock('react-native-vision-camera', () => ({Camera: () => null, usePhotoOutput: jest.fn()}));
jest.mock('react-native-webview', () => ({}));

const {createDevice} = jest.requireActual('../../src/device/index.js');

const COORDS = {latitude: 47.1, longitude: 9.52, accuracy: 8, altitude: 450, heading: -1, speed: -1};
const FIX = {lat: 47.1, lng: 9.52, accuracyM: 8, recordedAt: Date.parse('2027-05-01T09:00:00Z')};

let device;
let system;

beforeEach(() => {
    jest.clearAllMocks();
    system = jest.replaceProperty(Platform, 'OS', 'ios');
    device = createDevice();
});

afterEach(() => system.restore());

test('the fake device has every part of the real one', () => {
    const fake = createFakeDevice();
    const parts = (whole, name) => (typeof whole[name] === 'object' ? Object.keys(whole[name]) : []);

    for (const name of Object.keys(device).filter((part) => part !== 'storage')) {
        expect(fake).toHaveProperty(name);
        expect(parts(fake, name)).toEqual(expect.arrayContaining(parts(device, name)));
    }
});

test('the network state comes from the system, with no request to any host', async () => {
    const fetched = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No request is expected'));
    const states = [];
    const stop = device.network.subscribe((online) => states.push(online));

    await eventually(() => expect(states).toContain(true));
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'none', isConnected: false});
    expect(states.at(-1)).toBe(false);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'wifi', isConnected: true, isInternetReachable: false});
    expect(states.at(-1)).toBe(true);
    expect(fetched).not.toHaveBeenCalled();

    stop();
    fetched.mockRestore();
});

test('the app counts as on screen under a system prompt', () => {
    const states = [];

    device.appState.subscribe((onScreen) => states.push(onScreen));
    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.calls[0][1]);

    expect(states).toEqual([true, false, true]);
});

describe('location', () => {
    test.each([
        ['granted', 'full', 'granted'],
        ['granted', 'reduced', 'approximate'],
        ['blocked', 'full', 'denied'],
        ['unavailable', 'full', 'denied'],
    ])('on iOS, %s with %s accuracy is %s', async (answer, accuracy, permission) => {
        check.mockResolvedValue(answer);
        checkLocationAccuracy.mockResolvedValue(accuracy);

        expect(await device.location.permission()).toBe(permission);
    });

    test.each([
        ['granted', 'granted', 'granted'],
        ['denied', 'granted', 'approximate'],
        ['denied', 'denied', 'denied'],
    ])('on Android, fine %s and coarse %s is %s', async (fine, coarse, permission) => {
        system.replaceValue('android');
        checkMultiple.mockResolvedValue({'android.permission.ACCESS_FINE_LOCATION': fine, 'android.permission.ACCESS_COARSE_LOCATION': coarse});

        expect(await device.location.permission()).toBe(permission);
    });

    test('a watch gives fixes and failures until it is stopped', () => {
        const heard = [];
        const hear = (news) => heard.push(news);
        const stop = device.location.watch(hear, hear);

        DeviceEventEmitter.emit('geolocationDidChange', {coords: COORDS, timestamp: FIX.recordedAt + 0.25});
        DeviceEventEmitter.emit('geolocationError', {code: 2, message: 'No location provider available.'});
        DeviceEventEmitter.emit('geolocationError', {code: 1, message: 'Location permission not granted.'});
        stop();
        DeviceEventEmitter.emit('geolocationDidChange', {coords: COORDS, timestamp: FIX.recordedAt});

        expect(heard).toEqual([FIX, 'unavailable', 'denied']);
        expect(native.RNFusedLocation.startObserving.mock.calls).toMatchObject([[{distanceFilter: 0}]]);
        expect(native.RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
    });

    test('a single reading never comes from the system’s cache', async () => {
        native.RNFusedLocation.getCurrentPosition.mockImplementation((_options, succeed) => succeed({coords: COORDS, timestamp: FIX.recordedAt}));

        expect(await device.location.currentFix()).toEqual({fix: FIX});
        expect(native.RNFusedLocation.getCurrentPosition.mock.calls[0][0]).toMatchObject({maximumAge: 0});
    });
});

describe('background location', () => {
    const options = {stopAfterMinutes: 90, wording: {title: 'Sharing', text: 'Open the app', channelName: 'Location'}};
    const library = native.RNBackgroundGeolocation;

    test('it tracks at rest, stores and uploads nothing, and stops', async () => {
        const fixes = [];
        const location = {coords: COORDS, timestamp: '2027-05-01T09:00:00.000Z', is_moving: false};

        system.replaceValue('android');
        library.start.mockResolvedValue({enabled: true});
        library.getState.mockResolvedValue({enabled: true});
        await device.location.background.start(options, (fix) => fixes.push(fix));
        DeviceEventEmitter.emit('location', location);
        DeviceEventEmitter.emit('location', {error: 408});
        await device.location.background.stop();
        DeviceEventEmitter.emit('location', location);

        const [config] = library.ready.mock.calls[0];

        expect(fixes).toEqual([FIX]);
        expect(config).toMatchObject({geolocation: {stopAfterElapsedMinutes: 90}, activity: {disableStopDetection: true}, persistence: {persistMode: 0}});
        expect(config.geolocation.filter.trackingAccuracyThreshold).toBe(0);
        expect(config).not.toHaveProperty('http');
        expect(library.changePace).toHaveBeenCalledWith(true);
        expect(requestNotifications).toHaveBeenCalledTimes(1);
        expect(library.stop).toHaveBeenCalledTimes(1);
    });

    test('every setting is one that the library’s typings know', async () => {
        const typings = (name) => readFileSync(`node_modules/@transistorsoft/background-geolocation-types/dist/core/config/${name}Config.d.ts`, 'utf8');

        library.start.mockResolvedValue({enabled: true});
        await device.location.background.start(options, () => {});

        const {geolocation, activity, persistence, logger, app} = library.ready.mock.calls[0][0];
        const groups = {Geo: geolocation, Activity: activity, Persistence: persistence, Logger: logger, App: app, Notification: app.notification};

        for (const [name, settings] of Object.entries(groups)) {
            expect(Object.keys(settings).filter((key) => settings[key] === undefined || !typings(name).includes(` ${key}?:`))).toEqual([]);
        }
    });

    test('a start that leaves it disabled is a refusal', async () => {
        library.start.mockResolvedValue({enabled: false});

        await expect(device.location.background.start(options, () => {})).rejects.toThrow('did not start');
    });
});

test('a photo is scaled to 1600 px, squeezed towards 300 kB, and its native memory is freed', async () => {
    const sizeAt = {80: 700000, 65: 420000, 50: 300000};
    const resized = {dispose: jest.fn(), toEncodedImageDataAsync: jest.fn(async (_format, quality) => ({buffer: new ArrayBuffer(sizeAt[quality])}))};
    const image = {width: 3024, height: 4032, dispose: jest.fn(), resizeAsync: jest.fn(async () => resized)};
    const photo = {dispose: jest.fn(), toImageAsync: async () => image};
    const viewfinder = createRef();

    usePhotoOutput.mockReturnValue({capturePhoto: async () => photo});
    render(<device.camera.Viewfinder ref={viewfinder} />);

    expect((await viewfinder.current.capture()).length).toBe(300000);
    expect(image.resizeAsync).toHaveBeenCalledWith(1200, 1600);
    expect(resized.toEncodedImageDataAsync).toHaveBeenLastCalledWith('jpg', 50);
    [photo, image, resized].forEach(({dispose}) => expect(dispose).toHaveBeenCalledTimes(1));

    resized.toEncodedImageDataAsync.mockResolvedValue({buffer: new ArrayBuffer(2500000)});
    await expect(viewfinder.current.capture()).rejects.toThrow('too large');
});

describe('sign-in', () => {
    const failure = (code, message) => Object.assign(new Error(message), {code});

    test('Apple gives the token with its raw nonce, or null when cancelled', async () => {
        const {performRequest} = native.RNAppleAuthModule;

        performRequest.mockResolvedValueOnce({identityToken: 'jwt', authorizationCode: 'code', fullName: {givenName: 'Rhea', familyName: null}});

        const body = await device.signIn.apple();

        expect(body).toEqual({
            provider: 'apple',
            identityToken: 'jwt',
            authorizationCode: 'code',
            displayName: 'Rhea',
            nonce: performRequest.mock.calls[0][0].nonce,
        });
        expect(body.nonce).toHaveLength(36);

        performRequest.mockRejectedValueOnce(failure('1001', 'The operation couldn’t be completed.'));
        expect(await device.signIn.apple()).toBeNull();
        performRequest.mockRejectedValueOnce(failure('1004', 'Failed'));
        await expect(device.signIn.apple()).rejects.toThrow('Failed');
    });

    test.each([
        ['ios', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
        ['ios', 'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)'],
        ['android', 'User cancelled flow'],
    ])('Google uses the client for %s, and gives null for "%s"', async (name, cancelled) => {
        const clients = {ios: 'ios-client', android: 'android-client'};
        const {authorize} = native.RNAppAuth;

        system.replaceValue(name);
        authorize.mockResolvedValueOnce({idToken: 'jwt', accessToken: 'unused'});

        const body = await device.signIn.google(clients);
        const [, redirectUrl, clientId, , , {nonce}] = authorize.mock.calls[0];

        expect(body).toEqual({provider: 'google', identityToken: 'jwt', nonce});
        expect([redirectUrl, clientId]).toEqual(['org.tacticalevent.companion:/oauth2redirect', clients[name]]);
        expect([device.signIn.supports('google', clients), device.signIn.supports('google', {})]).toEqual([true, false]);

        authorize.mockRejectedValueOnce(failure('authentication_failed', cancelled));
        expect(await device.signIn.google(clients)).toBeNull();
        authorize.mockRejectedValueOnce(failure('token_exchange_failed', 'Network error'));
        await expect(device.signIn.google(clients)).rejects.toThrow('Network error');
    });
});
