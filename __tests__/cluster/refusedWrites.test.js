import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {ok} from '../support/client.js';
import {appear, fixAt, listen, until} from '../support/live.js';
import {locate} from '../support/postgres.js';
import {freePort, startProcess, startServerProcess} from '../support/processes.js';
import {seedEvent} from '../support/seed.js';

const DISK_MB = 80;

let folder;
let postgres;
let admin;
let nodes;

// A small disk of its own, in a mount namespace that ends with it. The inner namespace is there because PostgreSQL refuses to run as root.
const startOnSmallDisk = (port) => {
    const create = `${locate('initdb')} -D ${folder}/data -U postgres -A trust -E UTF8 --no-locale --no-sync`;
    const serve = `${locate('postgres')} -D ${folder}/data -h 127.0.0.1 -p ${port} -k '' -c autovacuum=off`;
    const script = `mount -t tmpfs -o size=${DISK_MB}m tmpfs ${folder} && exec unshare --map-user=nobody sh -c "${create} && exec ${serve}"`;

    return startProcess('unshare', ['--map-root-user', '--mount', 'sh', '-c', script], {ready: /ready to accept connections/});
};

beforeAll(async () => {
    const port = await freePort();
    const url = `postgres://postgres@127.0.0.1:${port}/postgres`;

    folder = await mkdtemp(join(tmpdir(), 'small-disk-'));
    postgres = await startOnSmallDisk(port);
    admin = new pg.Client({connectionString: url});
    await admin.connect();
    nodes = await Promise.all([1, 2].map(() => startServerProcess({env: {DATABASE_URL: url}})));
});

afterAll(async () => {
    await Promise.all([admin?.end(), ...(nodes ?? []).map((node) => node.close())]);
    await postgres?.stop('SIGQUIT');
    await rm(folder, {recursive: true});
});

const ballast = () => `/proc/${postgres.pid}/root${folder}/ballast`;

const untilHealth = (status) => Promise.all(nodes.map((node) => until(async () => (await node.anonymous.get('/health')).status === status, 10000)));

/** A table's last pages take a few more rows, also on a full disk. */
const untilRefused = async (write) => {
    let answer;

    await until(async () => (answer = await write()).status >= 400);

    return answer;
};

test('on a full PostgreSQL disk both nodes say so, a marker still goes from both, and what is not stored is refused in words', async () => {
    const [first, second] = nodes;
    const {event, gameMaster, redGeneral, blueGeneral, joinPlayer} = await seedEvent(first);
    const path = `/events/${event.id}`;
    const players = [await joinPlayer(), await joinPlayer()];
    const [stopping, undecided] = players;
    const sharers = [...players, redGeneral, blueGeneral];
    const maps = await Promise.all(nodes.map((node) => listen(node.withToken(gameMaster.token), event.id)));
    const shown = async (node) => (await ok(node.withToken(gameMaster.token).get(`${path}/positions`))).map(({membershipId}) => membershipId);
    const full = {status: 507, body: {code: 'storageFull'}};

    await Promise.all(sharers.map((sharer) => appear(sharer, event.id)));
    await until(() => maps.every(({map}) => map.people.size === sharers.length));

    // As a backup does, this keeps PostgreSQL from reusing the room of old rows.
    await admin.query('begin isolation level repeatable read; select 1');
    await expect(writeFile(ballast(), Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toMatchObject({code: 'ENOSPC'});
    await untilHealth(503);
    expect((await second.anonymous.get('/health')).body).toMatchObject({ok: false, code: 'storageFull'});

    // Both change nothing but the rows that every write locks.
    await untilRefused(() => stopping.put(`${path}/sharing`, {on: true}));
    await untilRefused(() => redGeneral.put(`${path}/sharing`, {on: true}));
    await untilRefused(() => redGeneral.patch('/me', {displayName: 'Rhea'}));

    for (const player of players) {
        expect(await player.put(`${path}/sharing`, {on: false})).toMatchObject(full);
    }
    expect(await redGeneral.post('/auth/sign-out', {thisDeviceOnly: true})).toMatchObject(full);

    for (const node of nodes) {
        expect((await node.withToken(stopping.token).put(`${path}/position`, fixAt())).body.code).toBe('sharingOff');
        expect(await ok(node.anonymous.get(`/osmand?id=${stopping.token}&lat=1&lon=2`))).toEqual({stored: false});
        expect(await shown(node)).toEqual([blueGeneral.membership.id]);
    }
    await until(() => maps.every(({map}) => map.people.size === 1));

    // The apps show "Not sent" for this answer, and try again.
    expect(await stopping.post(`${path}/help-calls`, {kind: 'injury'})).toMatchObject(full);
    expect(await gameMaster.post(`${path}/notices`, {kind: 'ceaseFire'})).toMatchObject(full);

    await rm(ballast());
    await admin.query('commit');
    await untilHealth(200);
    await ok(stopping.put(`${path}/sharing`, {on: false}));
    await appear(second.withToken(undecided.token), event.id);

    expect((await ok(stopping.get(path))).membership.sharing).toBe(false);
    await until(() => maps.every((map) => map.person(undecided) && map.map.people.size === 2));
});
