import {setTimeout as sleep} from 'node:timers/promises';
import {selectMission, selectOutbox, selectRefusedWrites} from '../../src/reducers/selectors.js';
import {eventually, ok, seedEvent, startPhone, startServer} from './phone.js';

/** One server for the calling file. The function that it gives seeds a fresh event, with shortcuts for the tests of the outbox and the cache. */
export const withScenes = () => {
    let server;

    beforeAll(async () => {
        server = await startServer();
    });
    afterAll(() => server.close());

    return async () => {
        const seeded = await seedEvent(server);
        const eventId = seeded.event.id;

        return {
            ...seeded,
            server,
            eventId,
            onServer: (mission) => ok(seeded.gameMaster.get(`/missions/${mission.id}`)),
            shown: (phone, mission) => phone.select(selectMission, eventId, mission.id),

            /** A phone without screens that has the event open. */
            async phoneOf(client, options) {
                const phone = await startPhone(server, {as: client, rendered: false, ...options});

                await phone.open(eventId);

                return phone;
            },
        };
    };
};

export const drained = (phone) => eventually(() => expect(phone.select(selectOutbox)).toEqual([]));

/** The problem that a write is refused with, be it while the caller waits or later. */
export const refusalOf = async (phone, write) => (await phone.dispatch(write)).problem ?? eventually(() => phone.select(selectRefusedWrites)[0].problem);

export const requestsTo = (phone, pattern) => phone.link.requests.filter(({method, path}) => pattern.test(`${method} ${path}`));

/** All that a phone holds, in memory and on disk, as one text. */
export const everythingOn = ({store, device: {disk}}) => JSON.stringify([store.getState(), [...disk.records], [...disk.secrets], [...disk.files.keys()]]);

/** Stops the app's timers, while sockets and React go on. Wait with `until`, since `eventually` would move the time. */
export const freezeTimers = () =>
    jest.useFakeTimers({doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate']});

export const until = async (check, deadline = Date.now() + 30000) => {
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
        }

        await sleep(5);
    }
};

/** A real JPEG of noise, which does not compress. */
export const noisePhoto = async (edge = 64) => {
    const {default: sharp} = await global.importNatively('sharp');
    const noise = {type: 'gaussian', mean: 128, sigma: 60};

    return new Uint8Array(
        await sharp({create: {width: edge, height: edge, channels: 3, noise}})
            .jpeg()
            .toBuffer(),
    );
};
