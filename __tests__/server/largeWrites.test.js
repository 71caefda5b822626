// An import, a copy or a deletion that spans many pages of rows lets other events go on, and is still all or nothing.
import {randomUUID} from 'node:crypto';
import {cp} from 'node:fs/promises';
import {countRows} from '../../server/database/queries.js';
import {writeInSteps} from '../../server/services/steps.js';
import {appear, listen, until} from '../support/live.js';
import {geoJsonOf, importFile, POINT} from '../support/mapFiles.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

const FEATURES = 1200;
const MISSIONS = 600;
const MAP_FILE = geoJsonOf(Array(FEATURES).fill({geometry: POINT}));

let server;
let game;
let path;
let onQuery;

const startWatched = (options) => startServer({...options, settings: {onQuery: (event) => onQuery?.(event)}});

beforeAll(async () => {
    server = await startWatched();
});

beforeEach(async () => {
    onQuery = null;
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

/** Runs `act` right after the second statement that starts so, which is in the middle of the write. */
const midway = (statement, act) => {
    let seen = 0;

    onQuery = ({query}) => (query.sql.startsWith(statement) && ++seen === 2 ? act() : undefined);
};

// What is on the disk at that moment is what a power cut would leave.
const startOnDiskOf = (source) => {
    const prepare = ({dataDir}) => cp(source.settings.dataDir, dataDir, {recursive: true, filter: (file) => !/lock$|shm$/.test(file)});

    return startServer({env: {DATABASE_URL: ''}, prepare});
};

const fail = () => Promise.reject(new Error('A fault that this test makes'));
const importMap = (headers) => importFile(game.gameMaster, game.event.id, MAP_FILE, '', headers);
const countFeatures = async (client = game.gameMaster) => (await ok(client.get(`${path}/layers`))).features.length;

const importSheet = (title, count) => {
    const form = new FormData();
    const rows = Array.from({length: count}, (_, index) => `${index + 1},${title},Red,10`);

    form.append('file', new Blob([['number,title,faction,points', ...rows].join('\n')]), 'missions.csv');

    return game.gameMaster.post(`${path}/missions/import`, form);
};

test('another event writes in the middle of an import, and its own event never sees a part of it', async () => {
    const other = await seedEvent(server);
    const key = {'idempotency-key': randomUUID()};
    const order = [];
    let meanwhile;

    midway('insert into "layerFeatures"', () => {
        meanwhile = Promise.all([ok(other.gameMaster.patch(`/events/${other.event.id}`, {name: 'Meanwhile'})), countFeatures(), ok(importMap(key))]);
        onQuery = ({query}) => order.push(/^(update "events" set "(state|name)"|insert into "layerFeatures")/.exec(query.sql)?.[0].split(' ')[0]);
    });

    const first = await ok(importMap(key));
    const [, seen, repeated] = await meanwhile;

    expect(order.indexOf('update')).toBeLessThan(order.lastIndexOf('insert'));
    expect([0, FEATURES]).toContain(seen);
    expect(repeated).toEqual(first);
    expect(await countFeatures()).toBe(FEATURES);
});

test('a fault in the middle leaves nothing of an import or a copy', async () => {
    const readMissions = () => ok(game.gameMaster.get(`${path}/missions`));

    midway('insert into "layerFeatures"', fail);
    expect((await importMap()).status).toBe(500);
    expect(await countFeatures()).toBe(0);

    await ok(importSheet('First', MISSIONS / 2));

    const before = await readMissions();

    midway('insert into "missionLog"', fail);
    expect((await importSheet('Second', MISSIONS * 2)).status).toBe(500);
    expect(await readMissions()).toEqual(before);

    const fields = eventFields({id: randomUUID()});

    await ok(importMap());
    midway('insert into "layerFeatures"', fail);
    expect((await game.gameMaster.post(`${path}/copy`, fields)).status).toBe(500);
    expect(await countRows(server.context.db, 'layerFeatures', {eventId: fields.id})).toBe(0);
    expect(await ok(game.gameMaster.post(`${path}/copy`, fields))).toMatchObject({id: fields.id});
});

test('on SQLite, a server that died in the middle starts without the import, and finishes the deletion', async () => {
    const source = await startWatched({env: {DATABASE_URL: ''}});
    const {event, gameMaster} = await seedEvent(source);
    const survivors = [];

    const dieMidway = (statement) => midway(statement, async () => survivors.push(await startOnDiskOf(source)));

    try {
        dieMidway('insert into "layerFeatures"');
        await ok(importFile(gameMaster, event.id, MAP_FILE));
        dieMidway('delete from "layerFeatures"');
        await ok(gameMaster.delete(`/events/${event.id}`));

        const [afterImport, afterDeletion] = survivors;

        expect((await ok(afterImport.withToken(gameMaster.token).get(`/events/${event.id}/layers`))).features).toEqual([]);
        expect(await ok(afterDeletion.withToken(gameMaster.token).get('/events'))).toEqual([]);
        expect(await countRows(afterDeletion.context.db, 'layerFeatures', {})).toBe(0);
    } finally {
        await Promise.all([source, ...survivors].map((each) => each.close()));
    }
});

describe('while a large write holds their event', () => {
    // More than a node has connections to PostgreSQL.
    const CROWD = 12;

    /** Resolves only if no safety write, and no delivery of one, waits for the large write. */
    const keepSafe = async (player) => {
        const {gameMaster, helper, event} = game;
        const ear = await listen(helper, event.id);
        const call = await ok(player.post(`${path}/help-calls`, {kind: 'injury'}));
        const ceaseFire = await ok(gameMaster.post(`${path}/notices`, {kind: 'ceaseFire'}));

        await until(() => ear.heard('help:call').length > 0, 15000);
        await ok(gameMaster.patch(`/help-calls/${call.id}`, {state: 'closed'}));
        await ok(player.post(`/notices/${ceaseFire.id}/acknowledge`));
        await ok(helper.post(`/notices/${ceaseFire.id}/acknowledge`, {membershipId: game.redGeneral.membership.id}));
        await ok(helper.get(`/notices/${ceaseFire.id}/roll-call`));
        await ok(gameMaster.post(`${path}/notices`, {kind: 'resume', ends: ceaseFire.id}));
        await appear(player, event.id);
        await ok(player.put(`${path}/sharing`, {on: false}));
        expect(await ok(helper.get(`${path}/positions`))).toEqual([]);
    };

    afterEach(() => server.hangUp());

    test('help calls, cease-fires and sharing go on, however many other writes wait', async () => {
        const player = await game.joinPlayer();
        const deputy = await game.addMember('Deputy', 'gameMaster');
        const renamed = [];
        let renaming;

        await writeInSteps(server.context, {userId: game.gameMaster.user.id}, {eventId: game.event.id}, async () => {
            renaming = Promise.all(Array.from({length: CROWD}, async () => renamed.push(await ok(deputy.patch(path, {name: 'Later'})))));
            await keepSafe(player);
            expect(renamed).toEqual([]);

            return () => {};
        });
        await renaming;
        expect(await ok(game.helper.get(`${path}/help-calls`))).toMatchObject([{kind: 'injury', state: 'closed'}]);
    });

    test('they go on in the middle of an import, which still arrives whole', async () => {
        const player = await game.joinPlayer();
        let keeping;

        // PostgreSQL's one transaction can be stopped where it holds the most. SQLite has nothing open between its steps.
        midway('insert into "feedEntries"', () => {
            onQuery = null;
            keeping = keepSafe(player);

            return server.settings.databaseUrl && keeping;
        });
        await ok(importMap());
        await keeping;
        expect((await ok(game.helper.get(`${path}/changes?collections=helpCalls`))).changed.helpCalls).toHaveLength(1);
        expect(await countFeatures()).toBe(FEATURES);
    });
});

describe('a file that replaces its earlier import', () => {
    const replaceMap = (gameMaster, {id}, name) =>
        importFile(gameMaster, id, geoJsonOf(Array(FEATURES / 4).fill({geometry: POINT, properties: {name}})), 'replace=true');

    const listFeatures = async (client, {id}) => (await ok(client.get(`/events/${id}/layers`))).features.map(({properties}) => properties);

    test('is planned again if a feature is hidden while it is read', async () => {
        const {gameMaster, event} = game;
        const [{id}] = (await ok(replaceMap(gameMaster, event, 'Camp'))).features;

        // The earlier features have been read by then, on a connection of their own.
        onQuery = async ({query}) => {
            if (query.sql.includes('and "sourceFile" =')) {
                onQuery = null;
                await ok(gameMaster.patch(`/layers/${id}`, {visibility: 'staff'}));
            }
        };
        await ok(replaceMap(gameMaster, event, 'Camp'));
        expect([await countFeatures(), await countFeatures(game.redGeneral)]).toEqual([FEATURES / 4, 0]);
    });

    test('on SQLite is finished at the next start, if the server died while deleting the earlier one', async () => {
        const source = await startWatched({env: {DATABASE_URL: ''}});
        const {event, gameMaster} = await seedEvent(source);
        let survivor;

        try {
            await ok(replaceMap(gameMaster, event, 'Old'));
            midway('delete from "layerFeatures"', async () => (survivor = await startOnDiskOf(source)));
            await ok(replaceMap(gameMaster, event, 'New'));
            for (const each of [source, survivor]) {
                expect(await listFeatures(each.withToken(gameMaster.token), event)).toMatchObject(Array(FEATURES / 4).fill({name: 'New'}));
                expect(await countRows(each.context.db, 'undoSteps', {})).toBe(0);
            }
        } finally {
            await Promise.all([source.close(), survivor?.close()]);
        }
    });
});
