import {randomUUID} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {picture, putPhoto, storedPhotos} from '../support/photos.js';
import {eventFields, FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;

beforeEach(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

afterEach(() => server.close());

const everythingStored = async () => {
    const {db, settings} = server.context;
    const rows = await Promise.all((await db.introspection.getTables()).map(({name}) => db.selectFrom(name).selectAll().execute()));
    const files = (await readdir(settings.dataDir, {recursive: true, withFileTypes: true})).filter((entry) => entry.isFile());

    return {
        text: JSON.stringify(rows) + (await Promise.all(files.map(({parentPath, name}) => readFile(join(parentPath, name), 'latin1')))).join(),
        photos: await storedPhotos(server),
    };
};

test('nothing personal stays in any table or file, history reads "Deleted user", and scores stay', async () => {
    const {gameMaster, event, checkFields} = game;
    const leaver = await server.signUp('Wilhelmina');
    const withKey = () => ({'idempotency-key': randomUUID()});
    const mission = await game.addMission({status: 'inVerification'});
    const [checkpoint] = mission.checkpoints;
    const [checkId, lat] = [randomUUID(), FIELD.lat + 0.00001234];

    await ok(gameMaster.post(`/events/${event.id}/members`, {email: leaver.user.email, role: 'orga'}, withKey()));
    await ok(leaver.put(`/events/${event.id}/sharing`, {on: true}));
    await ok(leaver.put(`/events/${event.id}/position`, {...FIELD, lat, accuracyM: 5, recordedAt: new Date().toISOString()}));
    await ok(leaver.put(`/verifications/${randomUUID()}`, checkFields(checkpoint, {result: 'fail', note: 'My knee hurts'}), withKey()));
    await ok(putPhoto(leaver, checkId, checkpoint, await picture().jpeg().toBuffer()));
    await ok(leaver.put(`/verifications/${checkId}`, checkFields(checkpoint, {lat})));
    await ok(gameMaster.post(`/missions/${mission.id}/transitions`, {to: 'released'}, withKey()));

    const traces = [leaver.user.id, leaver.user.email, 'Wilhelmina', 'My knee hurts', String(lat)];
    const before = await everythingStored();

    await ok(leaver.delete('/me'));

    const after = await everythingStored();

    expect([traces.filter((trace) => before.text.includes(trace)), before.photos.length]).toEqual([traces, 1]);
    expect([traces.filter((trace) => after.text.includes(trace)), after.photos.length]).toEqual([[], 0]);
    expect((await leaver.get('/me')).status).toBe(401);
    expect(await ok(gameMaster.get(`/events/${event.id}/positions`))).toEqual([]);
    expect((await ok(gameMaster.get(`/missions/${mission.id}`))).statusHistory.at(-2)).toMatchObject({
        status: 'verified',
        byUserId: null,
        byName: 'Deleted user',
    });
    expect((await ok(gameMaster.get(`/events/${event.id}/scores`)))[0].points).toBe(mission.points);
});

test('the last game master hands over or deletes each event, all or nothing', async () => {
    const {gameMaster, redGeneral, event} = game;
    const player = await game.joinPlayer();
    const draft = await ok(gameMaster.post('/events', eventFields({name: 'Draft', startsAt: '2020-01-01T00:00:00Z'})));
    const deleteWith = (handOverTo) =>
        gameMaster.delete('/me', {
            events: [
                {eventId: draft.id, delete: true},
                {eventId: event.id, handOverTo},
            ],
        });
    const sole = await ok(gameMaster.get('/me/sole-events'));

    expect(sole.map(({id, candidates}) => [id, candidates.map(({callsign}) => callsign)])).toEqual([
        [draft.id, []],
        [event.id, ['Bruno', 'Hanna', 'Pia', 'Rhea', 'Rolf']],
    ]);
    expect(await gameMaster.delete('/me')).toMatchObject({status: 409, body: {code: 'soleGameMaster'}});
    for (const unfit of [undefined, player.membership.id, gameMaster.membership.id, draft.membership.id]) {
        expect((await deleteWith(unfit)).body.message).toContain(event.name);
    }
    expect(await ok(gameMaster.get('/events'))).toHaveLength(2);

    await ok(deleteWith(redGeneral.membership.id));
    expect(await ok(redGeneral.get(`/events/${event.id}`))).toMatchObject({ownerId: redGeneral.user.id, membership: {role: 'gameMaster', factionId: null}});
    expect(await server.context.db.selectFrom('events').select('id').execute()).toEqual([{id: event.id}]);
});

test("an event with another game master is not the leaver's to delete", async () => {
    const second = await game.addMember('Second', 'gameMaster');

    expect(await ok(second.get('/me/sole-events'))).toEqual([]);
    await ok(second.delete('/me', {events: [{eventId: game.event.id, delete: true}]}));
    expect((await game.gameMaster.get(`/events/${game.event.id}`)).status).toBe(200);
});
