import {render, waitFor} from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import {createApp} from '../../App.js';
import {TIMEOUT_MS} from '../../src/lib/scheduling.js';
import {openEvent} from '../../src/reducers/events.js';
import {selectLoad, selectReady} from '../../src/reducers/selectors.js';
import {signIn} from '../../src/reducers/session.js';
import {createDisk, createFakeDevice} from './fakeDevice.js';
import {createLink} from './link.js';
import {PASSWORD} from './client.js';

export {ok, PASSWORD} from './client.js';
export {eventFields, FIELD, seedEvent} from './seed.js';

// React Native loads these at first use. Compiling them takes seconds, which must not count against a test's time-outs.
['ActivityIndicator', 'Animated', 'FlatList', 'KeyboardAvoidingView', 'Modal', 'Pressable', 'ScrollView', 'SectionList', 'Switch'].forEach(
    (name) => ReactNative[name],
);

const running = new Set();

export const stopPhones = () => Promise.all([...running].map((phone) => phone.close()));

afterEach(() => {
    jest.useRealTimers();

    return stopPhones();
});

/** The real server of support/server.js. */
export const startServer = async (options) => (await global.importNatively('./server.js')).startServer(options);

/** Waits until the function stops throwing, and gives its value. */
export const eventually = (check, options) => waitFor(check, {interval: 10, ...options});

const copyOf = (disk) => ({...disk, records: new Map(disk.records), secrets: new Map(disk.secrets), files: new Map(disk.files)});

/**
 * One app with its own fake device and its own link to the server. It is stopped after the test.
 * `as` is a client to sign in as, `rendered: false` leaves the screens out, `device` goes to createFakeDevice, and `link` shares another phone's.
 */
export const startPhone = async (server, {as: client, rendered = true, device: deviceOptions, clock, openSocket, link: sharedLink} = {}) => {
    const link = sharedLink ?? (await createLink(server.url));
    let app;

    const boot = async (disk, online) => {
        phone.device = createFakeDevice({defaultServerUrl: link.url, now: clock?.now, ...deviceOptions, disk, online});
        // Drawing blocks the server too, which shares this thread, and a write that a busy machine answers late would show as waiting.
        app = createApp({device: phone.device, clock, openSocket, callerWaitsMs: rendered ? TIMEOUT_MS : undefined});
        Object.assign(phone, {store: app.store, dispatch: app.store.dispatch, services: app.services});
        await eventually(() => expect(phone.select(selectReady)).toBe(true));
        phone.screen = rendered ? render(<app.Root />) : null;
    };

    const shutDown = async () => {
        // Testing Library may have unmounted it already.
        if (phone.screen?.toJSON()) {
            phone.screen.unmount();
        }

        await app.stop();
    };

    let online = deviceOptions?.online ?? true;

    const setOnline = (value) => {
        online = value;
        (online ? link.restore : link.cut)();
        phone.device.network.setOnline(online);
    };

    const phone = {
        link,
        select: (selector, ...values) => selector(app.store.getState(), ...values),

        /** Flight mode: the link is cut and the system says so. */
        goOffline: () => setOnline(false),
        goOnline: () => setOnline(true),

        async signIn({user}) {
            expect(await phone.dispatch(signIn({email: user.email, password: PASSWORD}))).toMatchObject({state: 'sent'});
            await eventually(() => expect(phone.select(selectLoad, 'events')).toMatchObject({loading: false, fetchedAt: expect.any(Number)}));
        },

        /** Opens an event without its screens, and waits until it is fetched and followed. */
        async open(eventId) {
            await eventually(() => expect(phone.services.realtime.isConnected()).toBe(true));
            await phone.dispatch(openEvent(eventId));
            await eventually(() => expect(phone.select(selectLoad, eventId)).toEqual({loading: false, problem: null, fetchedAt: expect.any(Number)}));
        },

        /** Starts the app again on the same disk. `killed` gives it no time to finish writing; `edit(disk)` runs in between. */
        async restart({killed = false, edit} = {}) {
            const disk = killed ? copyOf(phone.device.disk) : phone.device.disk;

            await shutDown();
            edit?.(disk);
            await boot(disk, online);
        },

        async close() {
            if (running.delete(phone)) {
                await shutDown();
                await (sharedLink ? null : link.close());
            }
        },
    };

    await boot(deviceOptions?.disk ?? createDisk(), online);
    running.add(phone);

    if (client) {
        await phone.signIn(client);
    }

    return phone;
};
