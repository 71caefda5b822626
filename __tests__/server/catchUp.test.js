import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import fc from 'fast-check';
import {backUp} from '../../server/backup/backUp.js';
import {restore} from '../../server/backup/restore.js';
import {updateRows} from '../../server/database/queries.js';
import {tidyUp} from '../../server/services/housekeeping.js';
import {catchUp, takePage} from '../support/changes.js';
import {listen} from '../support/live.js';
import {geoJsonOf, importFile, POINT} from '../support/mapFiles.js';
import {createClock, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_BRIEFING = 'x'.repeat(20000);
const clock = createClock();
let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer({clock});
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const load = (client) => catchUp(client, game.event.id);
const nextPage = (client, cache, collections) => takePage(client, game.event.id, cache, collections);
const addFeature = (fields) => ok(game.gameMaster.post(`${path}/layers`, {layer: 'terrain', geometry: POINT, ...fields}));
const failCheck = ({checkpoints}) => ok(game.helper.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoints[0], {result: 'fail'})));
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** What the list routes give, in the form of a cache's records. */
const readLists = async (client) => {
    const list = async (name) => (await client.get(`${path}/${name}`)).body;
    const missions = await list('missions');

    return {
        events: byId([await ok(client.get(path))]),
        factions: byId(await list('factions')),
        missions: byId(Array.isArray(missions) ? missions : []),
        members: byId(await list('members')),
        layerFeatures: byId((await list('layers')).features),
    };
};

const expectWhole = async (client, cache) => {
    const {records} = await catchUp(client, game.event.id, cache);

    expect({missions: {}, layerFeatures: {}, ...records}).toEqual(await readLists(client));
};

test('a first load is a reset, and then only what changed is sent', async () => {
    const {redGeneral, gameMaster} = game;
    const [{id}] = [await game.addMission({status: 'offered'}), await game.addMission({status: 'offered'})];
    const cache = {};

    expect(await nextPage(redGeneral, cache)).toMatchObject({reset: true, more: false});

    const {cursor} = cache;

    expect(await nextPage(redGeneral, cache)).toEqual({cursor, reset: false, more: false, changed: {}, removed: {}});
    await ok(gameMaster.patch(`/missions/${id}`, {revision: 2, points: 5}));
    expect((await nextPage(redGeneral, cache)).changed).toEqual({missions: [await ok(redGeneral.get(`/missions/${id}`))]});
});

test('a record that leaves an audience is removed only for those who had it', async () => {
    const viewers = [game.redGeneral, game.blueGeneral, game.helper];
    const {id} = await addFeature({factionId: game.red.id});
    const caches = await Promise.all(viewers.map(load));

    await ok(game.gameMaster.patch(`/layers/${id}`, {visibility: 'staff'}));

    const pages = await Promise.all(viewers.map((viewer, index) => nextPage(viewer, caches[index])));

    expect(pages.map(({removed}) => removed)).toEqual([{layerFeatures: [id]}, {}, {}]);
    expect((await nextPage(game.secondRedGeneral, {})).removed).toEqual({});
});

test("a general's answers are the same, byte for byte, whether or not others were busy", async () => {
    const {redGeneral, gameMaster, blue} = game;
    const checked = await game.addMission({status: 'inVerification'});
    const {cursor} = await load(redGeneral);

    const read = async (query) => {
        const response = await fetch(`${server.url}/api/v1${path}/changes${query}`, {headers: {authorization: `Bearer ${redGeneral.token}`}});

        return [response.headers.get('etag'), await response.text()];
    };

    const keepOthersBusy = async () => {
        await game.addMission({status: 'released', factionId: blue.id});
        await ok(gameMaster.delete(`/missions/${(await game.addMission()).id}`));
        await ok(gameMaster.delete(`/members/${(await game.joinPlayer(blue)).membership.id}`));
        await addFeature({factionId: blue.id});
        await addFeature({visibility: 'staff'});
        await ok(game.blueGeneral.put(`${path}/sharing`, {on: true}));
        await failCheck(checked);
    };

    const readBoth = () => Promise.all([read(''), read(`?since=${cursor}`)]);
    const rename = (callsign) => ok(gameMaster.patch(`/members/${game.redPlayer.membership.id}`, {callsign}));

    await rename('Vixen');

    const before = await readBoth();

    await keepOthersBusy();
    expect(await readBoth()).toEqual(before);

    // Nor does the next change of their own show, by a gap in its version, how much happened in between.
    const numbersIn = async () =>
        JSON.parse(Buffer.from((await load(redGeneral)).cursor, 'base64url'))
            .flat(2)
            .slice(1);
    const numbers = await numbersIn();

    await rename('Lynx');
    expect((await numbersIn()).map((number, index) => number - numbers[index]).filter(Boolean)).toEqual([1]);
});

test('a first load comes in pages, missions first, and is right despite writes in between', async () => {
    const {gameMaster, helper} = game;
    const missions = [];
    const cache = {};

    await addFeature();
    for (let count = 0; count < 15; count++) {
        missions.push(await game.addMission({briefing: LONG_BRIEFING}));
    }

    const first = await nextPage(helper, cache);

    expect([first.more, Object.keys(first.changed)]).toEqual([true, ['events', 'factions', 'missions']]);
    expect(JSON.stringify(first).length).toBeLessThan(140000);
    await ok(gameMaster.delete(`/missions/${missions[0].id}`));
    await ok(gameMaster.patch(`/missions/${missions[1].id}`, {revision: 1, points: 1}));
    await ok(gameMaster.delete(`/missions/${missions[14].id}`));
    await server.restart();

    const second = await nextPage(helper, cache);

    expect([second.reset, second.changed.missions[0].id]).toEqual([false, missions[first.changed.missions.length].id]);
    await expectWhole(helper, cache);
});

test('a collection that was left out can be asked for later with the same cursor', async () => {
    const cache = await catchUp(game.helper, game.event.id, {}, 'factions,missions');

    expect(Object.keys(cache.records)).toEqual(['events', 'factions']);
    expect(Object.keys((await nextPage(game.helper, cache)).changed)).toEqual(['members']);
    expect((await game.helper.get(`${path}/changes?collections=users`)).status).toBe(400);
});

test('the event is sent again after a change that was undone, since a live message may have shown it', async () => {
    const cache = await load(game.redGeneral);

    for (const on of [true, false]) {
        await ok(game.redGeneral.put(`${path}/sharing`, {on}));
    }
    expect((await nextPage(game.redGeneral, cache)).changed.events).toMatchObject([{membership: {sharing: false}}]);
});

test('a deleted account vanishes from members and history, live and by catching up', async () => {
    const {helper, redGeneral} = game;
    const {id} = await game.addMission({status: 'accepted'});
    const [cache, ear] = await Promise.all([load(helper), listen(helper, game.event.id)]);

    await ok(redGeneral.delete('/me'));
    await ear.drain();

    const {changed, removed} = await nextPage(helper, cache);

    expect(removed).toEqual({members: [redGeneral.membership.id]});
    expect(changed.missions).toMatchObject([{id, statusHistory: [{}, {}, {byUserId: null, byName: 'Deleted user'}]}]);
    expect(ear.heard('member:remove')).toMatchObject([{membershipId: redGeneral.membership.id}]);
    expect(ear.heard('mission:status')).toMatchObject([{mission: changed.missions[0]}]);
});

test('a statement that no service made is noticed too', async () => {
    const cache = await load(game.gameMaster);
    const email = `${randomUUID()}@example.org`;

    await updateRows(server.context.db, 'users', {id: game.helper.user.id}, {email});
    expect((await nextPage(game.gameMaster, cache)).changed).toMatchObject({members: [{email}]});
});

describe('a reset comes', () => {
    test("after a change of viewpoint, and for another's cursor or none at all", async () => {
        const {redGeneral, secondRedGeneral, gameMaster, blue} = game;
        const cache = await load(redGeneral);

        expect((await nextPage(secondRedGeneral, {...cache})).reset).toBe(true);
        expect((await nextPage(redGeneral, {cursor: 'not a cursor'})).reset).toBe(true);
        await ok(gameMaster.patch(`/members/${redGeneral.membership.id}`, {factionId: blue.id}));
        expect((await nextPage(redGeneral, cache)).reset).toBe(true);
    });

    test('after a restore, also once the restored event has moved on', async () => {
        const folder = await mkdtemp(join(tmpdir(), 'catch-up-'));
        const file = join(folder, 'backup');
        const restored = await startServer();
        const cache = await load(game.gameMaster);

        try {
            await backUp(server.settings, file, server.context.log);
            await restored.stop();
            await restore(restored.settings, file, server.context.log);
            await restored.start();

            const {token} = await ok(restored.anonymous.post('/auth/sign-in', {email: game.gameMaster.user.email, password: PASSWORD}));

            await ok(restored.withToken(token).post(`${path}/missions`, game.missionFields()));
            expect((await nextPage(restored.withToken(token), cache)).reset).toBe(true);
            await expectWhole(restored.withToken(token), cache);
        } finally {
            await restored.close();
            await rm(folder, {recursive: true});
        }
    });

    test('for a cursor older than its tombstones, and for no one else', async () => {
        const {redGeneral, secondRedGeneral, blueGeneral} = game;
        const {id} = await addFeature({factionId: game.red.id});
        const viewers = [redGeneral, blueGeneral, secondRedGeneral];
        const caches = [await load(redGeneral), await load(blueGeneral)];

        await ok(game.gameMaster.delete(`/layers/${id}`));
        caches.push(await load(secondRedGeneral));
        clock.advance(20 * DAY_MS);
        await Promise.all(viewers.map((viewer) => ok(viewer.get('/me'))));
        clock.advance(11 * DAY_MS);
        await tidyUp(server.context);

        const pages = await Promise.all(viewers.map((viewer, index) => nextPage(viewer, caches[index])));

        expect(pages.map(({reset}) => reset)).toEqual([true, false, false]);
    });
});

test.each([1, 2])('after random writes, each client that caught up by changes has what the lists give (seed %i)', async (seed) => {
    const {gameMaster, red, blue} = game;
    const viewers = [game.helper, game.redGeneral, game.secondRedGeneral, game.blueGeneral, game.redPlayer, await game.joinPlayer(blue)];
    const caches = viewers.map(() => ({}));
    const pick = (items, number) => items[number % items.length];
    const side = (number) => pick([red, blue], number).id;
    const audience = (number) => ({visibility: pick(['everyone', 'faction', 'staff'], number), factionId: side(number)});
    const stored = async (name, number) => pick(Object.values((await load(gameMaster)).records[name] ?? {}), number) ?? {id: randomUUID()};

    // A refused write is as good a step as any.
    const steps = [
        (number) => game.addMission({status: pick(['planned', 'offered', 'accepted'], number), factionId: side(number), briefing: LONG_BRIEFING}),
        async (number) => gameMaster.delete(`/missions/${(await stored('missions', number)).id}`),
        async (number) => gameMaster.post(`/missions/${(await stored('missions', number)).id}/call-off`, {reason: 'Storm'}),
        (number) => addFeature(audience(number)),
        (number) => importFile(gameMaster, game.event.id, geoJsonOf([{geometry: POINT}, {geometry: POINT}]), `factionId=${side(number)}`),
        async (number) => gameMaster.patch(`/layers/${(await stored('layerFeatures', number)).id}`, audience(number >> 4)),
        async (number) => gameMaster.delete(`/layers/${(await stored('layerFeatures', number)).id}`),
        (number) => game.joinPlayer(pick([red, blue], number)),
        async () => gameMaster.delete(`/join-codes/${(await ok(gameMaster.get(`/factions/${red.id}/join-codes`)))[0]?.id}/members`),
        (number) => gameMaster.patch(`/members/${viewers[2].membership.id}`, {role: pick(['general', 'orga', 'player'], number), factionId: side(number)}),
        (number) => gameMaster.patch(path, {name: `Game ${number}`}),
        (number) => gameMaster.patch(`/factions/${side(number)}`, {name: `Side ${number}`}),
        (number) => pick(viewers, number).put(`${path}/sharing`, {on: number % 4 < 2}),
    ];
    const randomNumber = fc.noBias(fc.nat(9999));

    for (const [step, number, reader] of fc.sample(fc.tuple(randomNumber, randomNumber, randomNumber), {seed, numRuns: 70})) {
        const index = reader % viewers.length;

        await Promise.all([pick(steps, step)(number), nextPage(viewers[index], caches[index])]);
        if (reader % 5 === 0) {
            await expectWhole(viewers[index], caches[index]);
        }
    }
    for (const [index, viewer] of viewers.entries()) {
        await expectWhole(viewer, caches[index]);
    }
});
