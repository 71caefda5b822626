import {randomUUID} from 'node:crypto';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {findRows, insertRows} from '../../server/database/queries.js';
import {runCommand} from '../support/commands.js';
import {appear} from '../support/live.js';
import {picture, putPhoto} from '../support/photos.js';
import {FIELD, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

let folder;
let servers;

const start = async (options) => {
    servers.push(await startServer(options));

    return servers.at(-1);
};

beforeEach(async () => {
    folder = await mkdtemp(join(tmpdir(), 'backups-'));
    servers = [];
});

afterEach(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await rm(folder, {recursive: true});
});

const command = (server, ...args) => runCommand(server, args);

const restored = async (file, options) => {
    const server = await start(options);

    await server.stop();

    const outcome = await command(server, 'restore', '--from', file);

    await server.start();

    return {...outcome, server};
};

const signIn = async (server, email) => server.withToken((await ok(server.anonymous.post('/auth/sign-in', {email, password: PASSWORD}))).token);

test('a backup made while the server writes restores whole, with its photos and without positions', async () => {
    const source = await start();
    const {event, gameMaster, helper, redGeneral, addMission, checkFields, joinPlayer} = await seedEvent(source);
    const player = await joinPlayer();
    const [checkpoint] = (await addMission({status: 'inVerification', title: 'Łoś "1"'})).checkpoints;
    const [checkId, photo, file] = [randomUUID(), await picture().jpeg().toBuffer(), join(folder, 'one.backup')];

    await ok(putPhoto(helper, checkId, checkpoint, photo));
    await ok(helper.put(`/verifications/${checkId}`, checkFields(checkpoint)));
    await appear(redGeneral, event.id, FIELD);
    await appear(player, event.id, FIELD);
    await ok(player.post(`/events/${event.id}/help-calls`, {kind: 'injury', note: 'Asthma', ...FIELD}));

    const resetCode = {id: randomUUID(), userId: helper.user.id, purpose: 'reset', codeHash: 'hash', expiresAt: '2090-01-01T00:00:00.000Z'};

    await insertRows(source.context.db, 'mailCodes', [resetCode]);

    const before = await ok(gameMaster.get(`/events/${event.id}/missions`));
    let outcome;
    let written = 0;

    command(source, 'backup', '--out', file).then((result) => (outcome = result));

    while (!outcome) {
        await (written++ < 1500 ? addMission({status: 'accepted'}) : ok(gameMaster.patch(`/events/${event.id}`, {name: `Name ${written}`})));
    }

    expect(outcome).toMatchObject({code: 0, output: expect.stringContaining('photos: 1')});

    const {code, server} = await restored(file);
    const again = await signIn(server, gameMaster.user.email);
    const missions = await ok(again.get(`/events/${event.id}/missions`));

    expect(code).toBe(0);
    expect(missions.length).toBeGreaterThan(before.length);
    expect(missions).toEqual(expect.arrayContaining(before));
    expect(missions.filter(({status, statusHistory}) => statusHistory.at(-1)?.status !== status)).toEqual([]);
    expect(await ok(again.get(`/verifications/${checkId}/photo`))).toEqual(photo);
    // The player may have stopped sharing since the backup, while their tracker goes on sending.
    expect(await ok(server.anonymous.get(`/osmand?id=${player.token}&lat=1&lon=2`))).toEqual({stored: false});
    expect(await ok(again.get(`/events/${event.id}/positions`))).toEqual([]);
    expect(await ok(again.get('/me/help-calls'))).toMatchObject([{state: 'open', note: '', lat: null}]);
    expect(await ok(again.get(`/events/${event.id}`))).toMatchObject({restored: true});
    expect((await server.withToken(gameMaster.token).get('/me')).status).toBe(401);
    expect(await findRows(server.context.db, 'mailCodes', {})).toEqual([]);
    expect((await server.withToken(player.token).put(`/events/${event.id}/sharing`, {on: true})).status).toBe(200);
    expect(await readdir(folder)).toEqual(['one.backup']);
});

test('nothing is overwritten, and a file that is no backup is named as such', async () => {
    const source = await start();
    const [file, cut, text] = ['whole', 'cut', 'text'].map((name) => join(folder, name));

    await seedEvent(source);
    await command(source, 'backup', '--out', file);
    await writeFile(cut, (await readFile(file)).subarray(0, 100000));
    await writeFile(text, 'number;title');

    expect(await command(source, 'backup', '--out', file)).toMatchObject({code: 1, output: expect.stringContaining('exists already')});
    expect(await restored(cut)).toMatchObject({code: 1, output: expect.stringContaining('is not a backup')});
    expect(await restored(text)).toMatchObject({code: 1, output: expect.stringContaining('is not a backup')});

    await source.stop();
    expect(await command(source, 'restore', '--from', file)).toMatchObject({code: 1, output: expect.stringContaining('already holds data')});
    await source.start();
});
