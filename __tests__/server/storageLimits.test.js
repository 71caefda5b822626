import {randomUUID} from 'node:crypto';
import {updateRows} from '../../server/database/queries.js';
import {tidyUp} from '../../server/services/housekeeping.js';
import {geoJsonOf, importFile, POINT} from '../support/mapFiles.js';
import {picture, putPhoto} from '../support/photos.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

const MEGABYTE = 1024 * 1024;

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer({env: {EVENT_LAYERS_MB: '1', EVENTS_PER_ACCOUNT: '3', ACCOUNT_STORAGE_MB: '2'}});
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

// Each point is stored as 11 bytes.
const lineOf = (megabytes) => ({type: 'LineString', coordinates: Array(Math.round((megabytes * MEGABYTE) / 11)).fill([9.5, 47.1])});
const addLine = (megabytes) => game.gameMaster.post(`${path}/layers`, {layer: 'terrain', geometry: lineOf(megabytes)});
const copy = (client = game.gameMaster) => client.post(`${path}/copy`, eventFields());
const countEvents = async () => (await ok(game.gameMaster.get('/events'))).length;

test("an event's layer features stop at their size, whether drawn, changed, previewed or imported", async () => {
    const {gameMaster, event} = game;
    const refusal = {status: 409, body: {code: 'layersTooLarge', message: expect.stringContaining('1 MB')}};
    const file = geoJsonOf([{geometry: POINT}, {geometry: lineOf(0.5)}]);
    const {id} = await ok(addLine(0.6));

    expect(await addLine(0.5)).toMatchObject(refusal);
    expect(await gameMaster.patch(`/layers/${id}`, {geometry: lineOf(1.1)})).toMatchObject(refusal);
    expect(await importFile(gameMaster, event.id, file, 'preview=true')).toMatchObject(refusal);
    expect(await importFile(gameMaster, event.id, file)).toMatchObject(refusal);
    expect((await ok(gameMaster.get(`${path}/layers`))).features).toHaveLength(1);
    await ok(gameMaster.patch(`/layers/${id}`, {geometry: lineOf(0.9)}));
});

test('what is stored above the limits still opens, can be renamed and shrinks', async () => {
    const {gameMaster} = game;
    const {id} = await ok(addLine(0.1));

    await updateRows(server.context.db, 'layerFeatures', {id}, {geometry: JSON.stringify(lineOf(3))});
    await tidyUp(server.context);

    expect((await ok(gameMaster.get(`${path}/layers`))).features).toMatchObject([{id}]);
    expect((await gameMaster.post(`${path}/missions`, game.missionFields())).body.code).toBe('accountStorageFull');
    await ok(gameMaster.patch(`/layers/${id}`, {name: 'A longer name than before'}));
    await ok(gameMaster.patch(`/layers/${id}`, {geometry: lineOf(1.5)}));
    await ok(gameMaster.post(`${path}/missions`, game.missionFields()));
});

test('an account creates or copies only so many events, and those that others made it run do not count', async () => {
    const {gameMaster} = game;
    const colleague = await game.addMember('Kim', 'gameMaster');
    const second = await ok(gameMaster.post('/events', eventFields()));

    await ok(copy());
    expect((await gameMaster.post('/events', eventFields())).body.code).toBe('tooManyEvents');
    expect((await copy()).body.code).toBe('tooManyEvents');
    expect(await countEvents()).toBe(3);

    await Promise.all([1, 2, 3].map(() => ok(copy(colleague))));
    await ok(gameMaster.delete(`/events/${second.id}`));
    await ok(copy());
});

test("copies and photos count against the creator's storage, the game goes on when it is full, and deleting makes room", async () => {
    const {gameMaster, helper, checkFields} = game;
    const [checkpoint] = (await game.addMission({status: 'inVerification'})).checkpoints;
    const photo = Buffer.concat([await picture().jpeg().toBuffer()], 300000);
    const sendPhoto = () => putPhoto(helper, randomUUID(), checkpoint, photo);
    const line = await ok(addLine(0.8));

    await ok(copy());
    expect((await copy()).body.code).toBe('accountStorageFull');
    expect(await countEvents()).toBe(2);

    await ok(sendPhoto());
    await tidyUp(server.context);
    expect((await sendPhoto()).body.code).toBe('accountStorageFull');
    await ok(helper.put(`/verifications/${randomUUID()}`, checkFields(checkpoint, {result: 'fail'})));

    await ok(gameMaster.delete(`/layers/${line.id}`));
    await ok(sendPhoto());
});
