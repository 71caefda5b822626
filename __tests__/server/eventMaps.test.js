import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {countRows} from '../../server/database/queries.js';
import {runCommand} from '../support/commands.js';
import {buildFieldMap, FIELD_BBOX, osmOf, postMap, tileAt} from '../support/fieldMap.js';
import {listen, until} from '../support/live.js';
import {zipOf} from '../support/mapFiles.js';
import {startServerProcess} from '../support/processes.js';
import {eventFields, FIELD, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';
import {decodeTile, toHgt} from '../support/tiles.js';

const OSM = osmOf(5, 1);
const AROUND = [FIELD.lng - 0.01, FIELD.lat - 0.01, FIELD.lng + 0.01, FIELD.lat + 0.01];
const {z, x, y} = tileAt({lat: FIELD.lat + 0.001, lng: FIELD.lng}, 15);

let server;
let game;
let readyMade;
let archive;

beforeAll(async () => {
    [server, readyMade] = await Promise.all([startServer({env: {MAP_UPLOAD_MB: '8'}}), buildFieldMap({trackCount: 60})]);
    archive = await readFile(readyMade.file);
    game = await seedEvent(server);
});

afterAll(() => Promise.all([server.close(), readyMade.remove()]));

const outcomeOf = (client, eventId, headers) =>
    until(async () => {
        const status = await ok(client.get(`/events/${eventId}/map`, undefined, headers));

        return status.state !== 'building' && status;
    }, 120000);

const build = async (files, query, {gameMaster, event} = game) => {
    await ok(postMap(gameMaster, event.id, files, query));

    return outcomeOf(gameMaster, event.id);
};

const featuresFor = async (client, eventId) => decodeTile(await ok(client.get(`/tiles/${z}/${x}/${y}.mvt${eventId ? `?eventId=${eventId}` : ''}`)), [z, x, y]);
const seesOwnMap = async (client, eventId) => (await featuresFor(client, eventId)).some(({name}) => name === 'Hochkopf');
const leftovers = (dataDir) => readdir(join(dataDir, 'map-builds'));

test('an uploaded export, with elevation, becomes the map of that event and its copies, and of nobody else', async () => {
    const {event, gameMaster, redGeneral} = game;
    const [general, stranger, player] = [await listen(redGeneral, event.id), await seedEvent(server), await game.joinPlayer()];
    const heights = toHgt([Math.floor(FIELD.lng), Math.floor(FIELD.lat)], (_lng, lat) => 1000 + (lat - FIELD.lat) * 3000);

    expect(await ok(gameMaster.get(`/events/${event.id}/map`))).toMatchObject({state: 'none', hasSource: false});
    expect(await build({file: OSM, elevation: new File([gzipSync(heights)], 'N47E009.hgt.gz')}, `bbox=${AROUND}`)).toMatchObject({state: 'ready', progress: 1});
    await until(() => general.heard('event:update').some(({event: heard}) => heard.map?.bbox.join() === AROUND.join()));

    expect((await featuresFor(player, event.id)).map(({kind}) => kind)).toEqual(expect.arrayContaining(['peak', 'forest', 'contour']));
    expect(await seesOwnMap(gameMaster)).toBe(false);
    expect(await seesOwnMap(stranger.gameMaster, stranger.event.id)).toBe(false);
    for (const path of ['/tiles/coverage?', `/tiles/${z}/${x}/${y}.mvt?`, `/regions/archive?bbox=${AROUND}&`, `/regions/estimate?bbox=${AROUND}&`]) {
        expect((await redGeneral.get(`${path}eventId=${event.id}`)).status).toBe(200);
        expect((await stranger.gameMaster.get(`${path}eventId=${event.id}`)).status).toBe(404);
    }
    expect((await postMap(redGeneral, event.id, {file: OSM})).status).toBe(403);

    const copy = await ok(gameMaster.post(`/events/${event.id}/copy`, eventFields()));

    await ok(gameMaster.delete(`/events/${event.id}/map`));
    expect([await seesOwnMap(gameMaster, event.id), await seesOwnMap(gameMaster, copy.id)]).toEqual([false, true]);
    await ok(gameMaster.delete(`/events/${copy.id}/map`));
    expect(await countRows(server.context.db, 'mapPieces', {})).toBe(0);
});

describe('with a map in place', () => {
    beforeAll(async () => {
        await build({file: archive});
    });

    const damaged = () => Buffer.from(archive).fill(7, archive.length - 50000);

    test.each([
        ['a cut-off export', () => ({file: OSM.slice(0, -2000)}), '', 'mapCutOff'],
        ['a cut-off archive', () => ({file: archive.subarray(0, archive.length - 500)}), '', 'mapCutOff'],
        ['an archive with damaged tiles', () => ({file: damaged()}), '', 'mapCutOff'],
        ['an export that timed out', () => ({file: OSM.replace('</osm>', '<remark>runtime error: timed out</remark></osm>')}), '', 'mapCutOff'],
        ['a zipped export', () => ({file: zipOf({'map.osm': OSM})}), '', 'mapPacked'],
        ['something else', () => ({file: '%PDF-1.7'}), '', 'mapUnreadable'],
        ['an empty file', () => ({file: ''}), '', 'mapUnreadable'],
        ['an export of another place', () => ({file: OSM}), 'bbox=1,1,1.01,1.01', 'mapOutside'],
        ['an archive of another place', () => ({file: archive}), 'bbox=1,1,1.01,1.01', 'mapOutside'],
        ['a whole region with no box', () => ({file: OSM.replace(/maxlat="[\d.]+"/, 'maxlat="48"')}), '', 'mapAreaTooLarge'],
        ['an empty file of heights', () => ({file: OSM, elevation: new File([], 'N47E009.hgt')}), '', 'mapElevation'],
        ['heights that are none', () => ({file: OSM, elevation: 'text'}), '', 'mapElevation'],
        ['a small file that unpacks to too much', () => ({file: gzipSync(Buffer.alloc(33 * 2 ** 20))}), '', 'mapTooDetailed'],
    ])('%s names its cause, and the old map stays', async (_name, files, query, code) => {
        expect(await build(files(), query)).toMatchObject({state: 'failed', code, message: expect.not.stringContaining(server.settings.dataDir)});
        expect(await seesOwnMap(game.helper, game.event.id)).toBe(true);
    });

    test.each([
        ['a box over 20 km', {file: OSM}, 'bbox=1,1,1.3,1.1', 413, 'mapAreaTooLarge'],
        ['a file over the limit', {file: Buffer.alloc(8 * 2 ** 20 + 100)}, '', 413, 'mapUploadTooLarge'],
        ['no file', {}, `bbox=${AROUND}`, 400, 'mapFileNeeded'],
    ])('%s is refused at once', async (_name, files, query, status, code) => {
        expect(await postMap(game.gameMaster, game.event.id, files, query)).toMatchObject({status, body: {code}});
    });

    test('a build is one at a time, is not doubled by a repeat, and can be cancelled', async () => {
        const {gameMaster, event} = game;
        const {map} = await ok(gameMaster.get(`/events/${event.id}`));
        const send = (key) => postMap(gameMaster, event.id, {file: OSM}, '', {'idempotency-key': key});
        const blocker = server.context.longWorkers.run;
        let release;

        // Keeps the build waiting for its thread.
        jest.spyOn(server.context.longWorkers, 'run').mockImplementationOnce((...task) => new Promise((go) => (release = go)).then(() => blocker(...task)));

        expect([(await send('a')).body.state, (await send('a')).body.state, (await send('b')).body.code]).toEqual(['building', 'building', 'mapBeingBuilt']);
        await ok(gameMaster.delete(`/events/${event.id}/map`));
        release();
        await until(async () => (await leftovers(server.settings.dataDir)).length === 0);

        expect(await ok(gameMaster.get(`/events/${event.id}`))).toMatchObject({map});
        expect((await outcomeOf(gameMaster, event.id)).state).toBe('ready');
    });

    test('it is in the backup', async () => {
        const [other, file] = [await startServer(), join(readyMade.folder, 'with-map.backup')];

        try {
            await runCommand(server, ['backup', '--out', file]);
            await other.stop();
            await runCommand(other, ['restore', '--from', file]);
            await other.start();

            const {token} = await ok(other.anonymous.post('/auth/sign-in', {email: game.helper.user.email, password: PASSWORD}));

            expect(await seesOwnMap(other.withToken(token), game.event.id)).toBe(true);
        } finally {
            await other.close();
        }
    });
});

test("the operator's source needs only a box, and an archive on the web is read in parts", async () => {
    let sentBytes = 0;
    const web = createServer(({headers, url}, response) => {
        const [start, end] = headers.range?.match(/\d+/g).map(Number) ?? [];

        if (url.startsWith('/planet')) {
            sentBytes += end + 1 - start;
            response.writeHead(206, {'content-range': `bytes ${start}-${end}/${archive.length}`}).end(archive.subarray(start, end + 1));
        } else {
            response.writeHead(url === '/region.osm' ? 200 : 500).end(OSM);
        }
    });

    await once(web.listen(0, '127.0.0.1'), 'listening');

    const buildFrom = (source, bbox = AROUND) => {
        server.context.settings.mapSource = source === readyMade.file ? source : `http://127.0.0.1:${web.address().port}${source}`;

        return build({}, `bbox=${bbox}`);
    };

    try {
        expect((await buildFrom('/planet.pmtiles')).state).toBe('ready');
        expect(sentBytes).toBeLessThan(archive.length * 0.8);
        expect((await buildFrom('/region.osm')).state).toBe('ready');
        expect(await buildFrom(readyMade.file, [FIELD_BBOX[0] - 0.02, ...AROUND.slice(1)])).toMatchObject({
            state: 'ready',
            message: expect.stringContaining('only a part'),
        });
        expect(await seesOwnMap(game.helper, game.event.id)).toBe(true);
        expect(await buildFrom('/gone?key=secret')).toMatchObject({code: 'mapSourceFailed', message: expect.not.stringContaining('secret')});
    } finally {
        server.context.settings.mapSource = null;
        web.close();
    }
});

test('a server killed during a build comes back with the old map and no leftovers', async () => {
    const killed = await startServerProcess();

    try {
        const seeded = await seedEvent(killed);

        await build({file: archive}, '', seeded);
        await ok(postMap(seeded.gameMaster, seeded.event.id, {file: osmOf(300, 2)}));
        await killed.stop('SIGKILL');
        expect(await leftovers(killed.dataDir)).toHaveLength(1);
        await killed.start();

        expect(await outcomeOf(seeded.gameMaster, seeded.event.id, {'accept-language': 'de'})).toMatchObject({
            code: 'mapInterrupted',
            message: expect.stringContaining('Server wurde'),
        });
        expect(await seesOwnMap(seeded.helper, seeded.event.id)).toBe(true);
        expect(await leftovers(killed.dataDir)).toEqual([]);
    } finally {
        await killed.close();
    }
});
