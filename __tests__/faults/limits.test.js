// Each limit at its full size and one past it, on a server whose heap is capped. Jest's time-outs are the cap on time.
import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../rules/terms.js';
import {ok} from '../support/client.js';
import {geoJsonOf, importFile, kmlOf, placemarkAt, zipOf} from '../support/mapFiles.js';
import {picture, putPhoto} from '../support/photos.js';
import {startServerProcess} from '../support/processes.js';
import {FIELD, seedEvent} from '../support/seed.js';

const HEAP_MB = 256;

let server;
let seeded;

beforeAll(async () => {
    server = await startServerProcess({nodeOptions: [`--max-old-space-size=${HEAP_MB}`], env: {JOINS_PER_MINUTE: '100000', PLAYERS_PER_JOIN_CODE: '10000'}});
});

beforeEach(async () => {
    seeded = await seedEvent(server);
});

afterAll(() => server.close());

const inParallel = (count, work) => {
    let next = 0;

    return Promise.all(
        Array.from({length: 8}, async () => {
            while (next < count) {
                await work(next++);
            }
        }),
    );
};

const importSheet = (bytes) => {
    const form = new FormData();

    form.append('file', new Blob([bytes]), 'missions.csv');

    return seeded.gameMaster.post(`/events/${seeded.event.id}/missions/import`, form);
};

test('members', async () => {
    const {event, red, gameMaster} = seeded;
    const path = `/events/${event.id}/members`;
    const {code} = await ok(gameMaster.post(`/factions/${red.id}/join-codes`));
    const join = (index) => server.anonymous.post('/player/join', {code, callsign: `Player ${index}`});

    await inParallel(LIMITS.members - (await ok(gameMaster.get(path))).length, (index) => ok(join(index)));

    expect((await join(0)).status).toBe(409);
    expect(await ok(gameMaster.get(path))).toHaveLength(LIMITS.members);

    await ok(gameMaster.delete(`/events/${event.id}`));
});

test('missions, each with the longest briefing and the most objectives', async () => {
    const {event, gameMaster, missionFields} = seeded;
    const objectives = Array.from({length: LIMITS.objectives}, (_, index) => ({label: `Objective ${index}`, ...FIELD, requiresCheck: true}));
    const create = (fields) =>
        gameMaster.post(`/events/${event.id}/missions`, missionFields({briefing: 'b'.repeat(LIMITS.briefingLength), objectives, ...fields}));

    expect((await create({briefing: 'b'.repeat(LIMITS.briefingLength + 1)})).status).toBe(400);
    expect((await create({objectives: [...objectives, objectives[0]]})).status).toBe(400);

    await inParallel(LIMITS.missions, () => ok(create()));

    expect((await create()).status).toBe(409);
    expect((await ok(gameMaster.get(`/events/${event.id}/snapshot`))).missions).toHaveLength(LIMITS.missions);
});

test('a spreadsheet of 10 MB', async () => {
    const briefing = 'b'.repeat(Math.floor(LIMITS.importBytes / LIMITS.missions) - 60);
    const rows = Array.from({length: LIMITS.missions}, (_, index) => `${index + 1},Mission,${seeded.red.name},10,${briefing}`);

    expect((await importSheet(Buffer.alloc(LIMITS.importBytes + 1, 'a'))).status).toBe(413);
    expect((await importSheet(Buffer.alloc(LIMITS.importBytes, ',\n'))).status).toBeLessThan(500);
    expect((await ok(importSheet(['number,title,faction,points,briefing', ...rows].join('\n')))).missions).toHaveLength(LIMITS.missions);
});

test('layer features, and a file of 50 MB unpacked', async () => {
    const {event, gameMaster} = seeded;
    const line = Array.from({length: 12}, (_, index) => [9.5 + index / 1000, 47.12345]);
    const features = (count) =>
        geoJsonOf(Array.from({length: count}, () => ({type: 'Feature', properties: {name: 'Trench'}, geometry: {type: 'LineString', coordinates: line}})));
    const padded = (bytes) => zipOf({'doc.kml': kmlOf(`<description>${'x'.repeat(bytes)}</description>${placemarkAt('Gate')}`)});

    expect((await importFile(gameMaster, event.id, padded(LIMITS.unpackedBytes))).status).toBe(413);
    expect((await ok(importFile(gameMaster, event.id, padded(LIMITS.unpackedBytes - 1000)))).features).toHaveLength(1);

    await ok(importFile(gameMaster, event.id, features(LIMITS.layerFeatures - 1)));

    expect((await importFile(gameMaster, event.id, features(1))).status).toBe(409);
    expect((await ok(gameMaster.get(`/events/${event.id}/layers`))).features).toHaveLength(LIMITS.layerFeatures);
});

test('a photo of 2 MB', async () => {
    const [checkpoint] = (await seeded.addMission({status: 'inVerification'})).checkpoints;
    const jpeg = await picture(LIMITS.photoEdge, LIMITS.photoEdge).jpeg().toBuffer();
    const upload = (size) => putPhoto(seeded.helper, randomUUID(), checkpoint, Buffer.concat([jpeg], size));

    expect((await upload(LIMITS.photoBytes)).status).toBe(204);
    expect((await upload(LIMITS.photoBytes + 1)).status).toBe(413);
});
