import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {tidyUp} from '../../server/services/housekeeping.js';
import {until} from '../support/live.js';
import {picture, putPhoto, storedPhotos} from '../support/photos.js';
import {createClock, ok, seedEvent, startServer} from '../support/server.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let clock;
let server;
let game;
let checkpoint;
let id;
let jpeg;

beforeEach(async () => {
    clock = createClock();
    server = await startServer({clock});
    game = await seedEvent(server);
    [checkpoint] = (await game.addMission({status: 'inVerification'})).checkpoints;
    id = randomUUID();
    jpeg = await picture().jpeg().toBuffer();
});

afterEach(() => server.close());

const upload = (bytes, client = game.helper, verificationId = id) => putPhoto(client, verificationId, checkpoint, bytes);
const submit = () => ok(game.helper.put(`/verifications/${id}`, game.checkFields(checkpoint)));
const download = (client = game.gameMaster) => client.get(`/verifications/${id}/photo`);
const storedFiles = () => storedPhotos(server);

test('a photo goes first, can be replaced until the check is stored, and is fixed from then on', async () => {
    const other = await picture(10, 10).jpeg().toBuffer();

    await ok(upload(other));
    await ok(upload(jpeg));
    expect((await upload(other, game.gameMaster)).body.code).toBe('idTaken');
    expect((await download()).status).toBe(404);
    expect((await submit()).photoUrl).toBe(`/api/v1/verifications/${id}/photo`);
    expect((await upload(other)).body.code).toBe('photoFixed');
    expect((await upload(jpeg)).status).toBe(204);

    const {body, headers} = await download();

    expect([headers['content-type'], body.equals(jpeg)]).toEqual(['image/jpeg', true]);
    expect((await download(game.redGeneral)).status).toBe(404);
});

test('a photo loses its EXIF data and stays upright', async () => {
    await ok(
        upload(
            await picture(1600, 1200)
                .withExif({IFD0: {Artist: 'Hanna'}})
                .withMetadata({orientation: 6})
                .jpeg()
                .toBuffer(),
        ),
    );
    await submit();

    const {width, height, exif} = await sharp((await download()).body).metadata();

    expect({width, height, exif}).toEqual({width: 1200, height: 1600, exif: undefined});
});

test('anything but a JPEG within the limits is refused, and nothing is stored', async () => {
    const codeFor = async (bytes) => (await upload(bytes)).body.code;

    expect(await codeFor(await picture().png().toBuffer())).toBe('notJpeg');
    expect(await codeFor(jpeg.subarray(0, jpeg.length - 200))).toBe('notJpeg');
    expect(await codeFor(Buffer.alloc(0))).toBe('notJpeg');
    expect(await codeFor(await picture(100, 1601).jpeg().toBuffer())).toBe('photoTooWide');
    expect(await upload(Buffer.concat([jpeg, Buffer.alloc(2 * 1024 * 1024)]))).toMatchObject({status: 413, body: {message: expect.stringContaining('2 MB')}});
    expect(await storedFiles()).toEqual([]);
});

test("a photo without a check expires, and an event's photos go with it", async () => {
    await ok(upload(jpeg));
    await ok(upload(jpeg, game.helper, randomUUID()));
    await submit();
    await tidyUp(server.context);
    expect(await storedFiles()).toHaveLength(2);

    clock.advance(8 * DAY_MS);
    await tidyUp(server.context);
    expect(await storedFiles()).toHaveLength(1);
    expect((await download()).status).toBe(200);

    await ok(game.gameMaster.delete(`/events/${game.event.id}`));
    await until(async () => (await storedFiles()).length === 0);
});
