import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {clientsOf, ok} from '../support/client.js';
import {appear, fixAt} from '../support/live.js';
import {picture, putPhoto} from '../support/photos.js';
import {freePort, startProcess} from '../support/processes.js';
import {FIELD, seedEvent} from '../support/seed.js';

const DISK_MB = 16;

// A small disk of the server's own, in a mount namespace that ends with it.
const startOnSmallDisk = async (folder) => {
    const port = await freePort();
    const script = `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$1" && exec "$2" server/cli.js serve --port ${port} --data "$1"`;
    const running = await startProcess('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, 'sh', folder, process.execPath], {ready: /is running at/});

    return {...running, ...clientsOf(`http://127.0.0.1:${port}`), disk: `/proc/${running.pid}/root${folder}`};
};

test('on a full disk writes are refused in words, reads and the map go on, and the same write goes through once there is room', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'small-disk-'));
    const server = await startOnSmallDisk(folder);

    try {
        const {event, gameMaster, helper, redGeneral, addMission, missionFields} = await seedEvent(server);
        const [checkpoint] = (await addMission({status: 'inVerification'})).checkpoints;
        const [path, ballast] = [`/events/${event.id}/missions`, join(server.disk, 'ballast')];
        const photo = await picture().jpeg().toBuffer();
        let saved = 1;
        let request;
        let answer;

        await appear(redGeneral, event.id, FIELD);
        await expect(writeFile(ballast, Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toMatchObject({code: 'ENOSPC'});

        do {
            request = [path, missionFields({briefing: 'x'.repeat(20000)}), {'idempotency-key': randomUUID()}];
            answer = await gameMaster.post(...request);
        } while (answer.status === 201 && ++saved < 1000);

        expect(answer).toMatchObject({status: 507, body: {code: 'storageFull'}});
        expect(await server.anonymous.get('/health')).toMatchObject({status: 503, body: {ok: false, code: 'storageFull'}});
        expect((await putPhoto(helper, randomUUID(), checkpoint, photo)).status).toBe(507);
        expect(await ok(gameMaster.get(path))).toHaveLength(saved);

        await ok(redGeneral.put(`/events/${event.id}/position`, {lat: 1, lng: 2, accuracyM: 5, recordedAt: new Date().toISOString()}));
        expect(await ok(gameMaster.get(`/events/${event.id}/positions`))).toMatchObject([{lat: 1, lng: 2}]);

        await rm(ballast);
        expect((await server.anonymous.get('/health')).status).toBe(200);
        await ok(gameMaster.post(...request));
        expect(await ok(gameMaster.get(path))).toHaveLength(saved + 1);
    } finally {
        server.hangUp();
        await server.stop();
        await rm(folder, {recursive: true});
    }
});

test('on a full disk everyone can still switch sharing off, call for help and stop the game', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'small-disk-'));
    const server = await startOnSmallDisk(folder);

    try {
        const {event, gameMaster, joinPlayer} = await seedEvent(server);
        const players = [];
        const path = `/events/${event.id}`;

        const fillDisk = async () => {
            await expect(writeFile(join(server.disk, randomUUID()), Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toMatchObject({code: 'ENOSPC'});
            for (let round = 0; round < 1000 && (await gameMaster.patch(path, {name: `Round ${round}`})).status === 200; round++);
        };

        const onFullDisk = (write) => ok(fillDisk().then(write));

        while (players.length < 30) {
            players.push(await joinPlayer());
            await appear(players.at(-1), event.id);
        }
        for (const player of players) {
            await fillDisk();
            expect((await player.put(`${path}/sharing`, {on: false})).status).toBe(200);
            expect((await player.put(`${path}/position`, fixAt())).status).toBe(409);
        }

        expect(await ok(gameMaster.get(`${path}/positions`))).toEqual([]);

        const call = await onFullDisk(() => players[0].post(`${path}/help-calls`, {kind: 'injury'}));
        const ceaseFire = await onFullDisk(() => gameMaster.post(`${path}/notices`, {kind: 'ceaseFire'}));

        await onFullDisk(() => gameMaster.patch(`/help-calls/${call.id}`, {state: 'taken'}));
        await onFullDisk(() => players[0].post(`/notices/${ceaseFire.id}/acknowledge`));
        await onFullDisk(() => gameMaster.post(`/notices/${ceaseFire.id}/acknowledge`, {membershipId: players[1].membership.id}));
        await onFullDisk(() => gameMaster.post(`${path}/notices`, {kind: 'resume', ends: ceaseFire.id}));
    } finally {
        server.hangUp();
        await server.stop();
        await rm(folder, {recursive: true});
    }
});
