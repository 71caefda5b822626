import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {findRows} from '../../../server/database/queries.js';
import {fixAt, listen, until} from '../../support/live.js';
import {createClock, ok, seedEvent, startServer} from '../../support/server.js';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const clock = createClock();
let server;
let seed;
let eventId;

const at = (offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString();
const share = (client, on) => ok(client.put(`/events/${eventId}/sharing`, {on}));
const send = (client, fields) => client.put(`/events/${eventId}/position`, fixAt({recordedAt: at(), ...fields}));
const positions = () => ok(seed.gameMaster.get(`/events/${eventId}/positions`));
const stored = () => findRows(server.context.db, 'positions', {eventId});

const useServer = (options) => {
    beforeAll(async () => {
        server = await startServer({clock, ...options});
    });
    beforeEach(async () => {
        seed = await seedEvent(server, {startsAt: at(), endsAt: at(HOUR_MS)});
        eventId = seed.event.id;
    });
    afterAll(() => server.close());
};

describe('sharing', () => {
    useServer();

    it.each([
        ['REST', (player) => send(player)],
        ['the socket', async (player) => (await player.connect()).emitWithAck('position:update', {eventId, ...fixAt({recordedAt: at()})})],
        ['a tracker', (player) => ok(server.anonymous.get(`/osmand?id=${player.token}&lat=1&lon=2`))],
    ])('lapses two hours after the planned end, for positions by %s', async (_way, report) => {
        const player = await seed.joinPlayer();

        await share(player, true);
        clock.advance(3 * HOUR_MS - MINUTE_MS);
        await report(player);
        expect(await positions()).toHaveLength(1);

        clock.advance(MINUTE_MS);
        await report(player);
        expect([await positions(), await stored()]).toEqual([[], []]);
        expect(await send(player)).toMatchObject({status: 409, body: {code: 'sharingOff'}});
    });

    it('lasts two hours when switched on after the planned end, also when it had just lapsed', async () => {
        await share(seed.helper, true);
        clock.advance(5 * HOUR_MS);
        await share(seed.helper, true);
        clock.advance(2 * HOUR_MS - MINUTE_MS);
        expect((await send(seed.helper)).status).toBe(204);

        clock.advance(MINUTE_MS);
        expect((await send(seed.helper)).status).toBe(409);
    });

    it('goes on when the planned end is moved', async () => {
        await share(seed.helper, true);
        await ok(send(seed.helper));
        await ok(seed.gameMaster.patch(`/events/${eventId}`, {endsAt: at(5 * HOUR_MS)}));
        clock.advance(6 * HOUR_MS);

        expect((await send(seed.helper)).status).toBe(204);
    });

    it('lapses for someone who sends nothing more, whose position is then deleted', async () => {
        await share(seed.helper, true);
        await ok(send(seed.helper));
        clock.advance(3 * HOUR_MS);
        expect(await positions()).toEqual([]);

        await server.restart();
        await until(async () => (await stored()).length === 0);
        expect((await ok(seed.helper.get(`/events/${eventId}`))).membership.sharing).toBe(false);
    });

    it('drops a fix taken over 30 s before it was switched on', async () => {
        const viewer = await listen(seed.gameMaster, eventId);
        const [early, recent] = [at(-31000), at(-10000)];

        await share(seed.helper, true);
        await ok(send(seed.helper, {lat: 1, recordedAt: early}));
        expect(await positions()).toEqual([]);

        await ok(send(seed.helper, {lat: 2, recordedAt: recent}));
        await until(() => viewer.person(seed.helper)?.lat === 2);
    });

    it("takes fixes after the server's clock was put back", async () => {
        await share(seed.helper, true);
        clock.advance(-HOUR_MS);
        await share(seed.redGeneral, true);
        await Promise.all([ok(send(seed.helper)), ok(send(seed.redGeneral))]);

        expect(await positions()).toHaveLength(2);
    });
});

describe('the data folder', () => {
    useServer({settings: {databaseUrl: null}});

    /** Those of the latitudes that any file holds, in the eight bytes that SQLite writes. */
    const readable = async (latitudes) => {
        const entries = await readdir(server.settings.dataDir, {recursive: true, withFileTypes: true});
        // Closing any descriptor of a file drops this process's locks on it, which nothing here relies on.
        const files = await Promise.all(entries.filter((entry) => entry.isFile()).map(({parentPath, name}) => readFile(join(parentPath, name))));

        return latitudes.filter((lat) => files.some((file) => file.includes(Buffer.from(new Float64Array([lat]).buffer).reverse())));
    };

    const walk = async (latitudes) => {
        await share(seed.helper, true);
        for (const lat of latitudes) {
            await ok(send(seed.helper, {lat}));
            await until(async () => (await stored())[0]?.lat === lat);
        }
    };

    it.each([
        ['sharing is switched off', 47.1, () => share(seed.helper, false)],
        ['the member is removed', 47.2, () => ok(seed.gameMaster.delete(`/members/${seed.helper.membership.id}`))],
        ['the event ends', 47.3, () => ok(seed.gameMaster.patch(`/events/${eventId}`, {state: 'ended'}))],
        ['the event is deleted', 47.4, () => ok(seed.gameMaster.delete(`/events/${eventId}`))],
    ])('holds only the latest fix, and none once %s', async (_cause, start, act) => {
        const track = [start + 0.0012345, start + 0.0023456];

        await walk(track);
        expect(await readable(track)).toEqual([track[1]]);

        await act();
        expect(await readable(track)).toEqual([]);
    });

    it('holds no fix of a crowd that came and went', async () => {
        const players = [];

        while (players.length < 120) {
            players.push(await seed.joinPlayer());
        }

        const latitudes = players.map((_player, index) => 46.0012345 + index / 1000);

        await Promise.all(players.map((player, index) => share(player, true).then(() => ok(send(player, {lat: latitudes[index]})))));
        await until(async () => (await stored()).length === players.length);
        await Promise.all(players.slice(0, 100).map((player) => share(player, false)));

        expect(await readable(latitudes)).toEqual(latitudes.slice(100));
    });
});
