// Walks the declarations: what each viewer gets by list, by catching up and by socket must equal the table in expected.js.

import {isDeepStrictEqual} from 'node:util';
import {requireAudience} from '../../../rules/collections/audience.js';
import {COLLECTIONS} from '../../../rules/collections/index.js';
import {catchUp} from '../../support/changes.js';
import {listen} from '../../support/live.js';
import {ok, seedEvent, startServer} from '../../support/server.js';
import {EXPECTED, VIEWERS} from './expected.js';

const EACH_COLLECTION = COLLECTIONS.map((collection) => [collection.name, collection]);
let server;
let scene;
let ears;

beforeAll(async () => {
    server = await startServer();

    const game = await seedEvent(server);

    scene = {...game, redAdmitted: await game.joinAdmitted(game.red), blueAdmitted: await game.joinAdmitted(game.blue), redWaiting: await game.joinPlayer()};
    ears = await Promise.all(VIEWERS.map((viewer) => listen(scene[viewer], game.event.id)));
});

afterAll(() => server.close());

const CHANNELS = {
    list: async ({name, path, listedIn}, client) => {
        const {status, body} = await client.get(`/events/${scene.event.id}${name === 'events' ? '' : `/${path}`}`);

        return status === 404 ? [] : [listedIn ? body[listedIn.field] : body].flat();
    },
    changes: async ({name}, client) => Object.values((await catchUp(client, scene.event.id)).records[name] ?? {}),
    socket: async ({messages: {update, field}}, _client, ear) => {
        await ear.drain();

        return ear.heard(update).map((payload) => (field ? payload[field] : payload));
    },
};

const fieldsOf = ({properties, ...record}) => Object.keys({...record, ...properties}).sort();

/** Writes one record of each kind, and names every viewer and channel that gets other fields of it than the table says. */
const findDifferences = async (collection) => {
    const kinds = [];
    const differences = [];

    await Promise.all(ears.map(({drain, log}) => drain().then(() => log.splice(0))));
    for (const [kind, {write, gets}] of Object.entries(EXPECTED[collection.name])) {
        kinds.push({kind, gets, id: (await write(scene)).id});
    }
    for (const [channel, read] of Object.entries(CHANNELS)) {
        for (const [index, viewer] of VIEWERS.entries()) {
            const received = await read(collection, scene[viewer], ears[index]);

            for (const {kind, gets, id} of kinds) {
                const got = [...new Set(received.filter((record) => record.id === id).flatMap(fieldsOf))];

                if (!isDeepStrictEqual(got, [...(gets[viewer] ?? [])].sort())) {
                    differences.push({channel, viewer, kind, got});
                }
            }
        }
    }

    return differences;
};

test('every declared collection is in the table', () => {
    expect(COLLECTIONS.map(({name}) => name).sort()).toEqual(Object.keys(EXPECTED).sort());
});

test.each(EACH_COLLECTION)('each viewer gets of the %s what the table says, and no more', async (_name, collection) => {
    expect(await findDifferences(collection)).toEqual([]);
});

test("an admitted player's order has no reason, and does not say where checks are made", async () => {
    const {id} = await scene.addMission({status: 'accepted'});

    await ok(scene.gameMaster.post(`/missions/${id}/call-off`, {reason: 'Blue is too weak'}));

    const order = (await catchUp(scene.redAdmitted, scene.event.id)).records.missions[id];

    expect([order.calledOff, order.objectives]).toEqual([{at: expect.any(String)}, [{label: 'Bridge', lat: 47.1, lng: 9.52, radiusM: 25}]]);
});

test('a new column reaches nobody until it is listed', async () => {
    for (const {table} of COLLECTIONS) {
        await server.context.db.schema
            .alterTable(table)
            .addColumn('unlisted', 'text', (column) => column.defaultTo('secret'))
            .execute();
    }
    for (const collection of COLLECTIONS) {
        expect(await findDifferences(collection)).toEqual([]);
    }
});

test.each(EACH_COLLECTION)('a leak planted in the declaration of the %s is found on every channel', async (_name, collection) => {
    const {audience} = collection;

    collection.audience = [{group: 'everyone', fields: audience[0].fields}, ...audience];
    try {
        const leaks = (await findDifferences(collection)).filter(({viewer, got}) => viewer === 'redWaiting' && got.length > 0);

        expect([...new Set(leaks.map(({channel}) => channel))]).toEqual(Object.keys(CHANNELS));
    } finally {
        collection.audience = audience;
    }
});

test.each([[undefined], [[]], [[{group: 'friends', fields: ['id']}]], [[{group: 'faction', fields: ['id']}]], [[{group: 'staff'}]]])(
    'a declaration with the audience %j is refused',
    (audience) => {
        expect(() => requireAudience({name: 'notes', audience})).toThrow('"notes" needs an audience');
    },
);
