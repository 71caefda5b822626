// A collection that the server has never heard of works from its declaration and its table alone.

import * as v from 'valibot';
import {COLLECTIONS, EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {id, name} from '../../rules/schemas/fields.js';
import {findRow, updateRows} from '../../server/database/queries.js';
import {catchUp, takePage} from '../support/changes.js';
import {listen} from '../support/live.js';
import {eventFields, ok, seedEvent, startServer} from '../support/server.js';

const FIELDS = ['id', 'factionId', 'name', 'dropped'];
const Supply = v.object({name, factionId: id, dropped: v.boolean(), staffNote: v.optional(name)});

const supplies = {
    name: 'supplies',
    table: 'supplies',
    path: 'supplies',
    flagColumns: ['dropped'],
    audience: [
        {group: 'staff', fields: [...FIELDS, 'staffNote']},
        {group: 'factionGenerals', key: 'factionId', fields: FIELDS},
    ],
    messages: {update: 'supply:update', field: 'supply', remove: 'supply:remove', idField: 'supplyId'},
    plainWrites: {action: 'manageEvent', create: Supply, change: v.partial(Supply)},
    copied: true,
    personal: [{key: 'byUserId', erase: {staffNote: null}}],
};

let server;
let game;
let supply;

beforeAll(async () => {
    server = await startServer();
    await server.context.db.schema
        .createTable('supplies')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('eventId', 'text', (column) => column.references('events.id').onDelete('cascade'))
        .addColumn('byUserId', 'text', (column) => column.references('users.id').onDelete('set null'))
        .addColumn('factionId', 'text')
        .addColumn('name', 'text')
        .addColumn('staffNote', 'text')
        .addColumn('dropped', 'integer')
        .execute();
    [COLLECTIONS, EVENT_COLLECTIONS].forEach((list) => list.push(supplies));
    await server.restart();
});

beforeEach(async () => {
    game = await seedEvent(server);
    supply = await ok(game.gameMaster.post(`/events/${game.event.id}/supplies`, {name: 'Crate', factionId: game.red.id, dropped: true, staffNote: 'Empty'}));
});

afterAll(() => {
    [COLLECTIONS, EVENT_COLLECTIONS].forEach((list) => list.splice(list.indexOf(supplies), 1));

    return server.close();
});

test('it is listed, delivered and caught up on, and an edit of a staff field tells a general nothing', async () => {
    const {gameMaster, redGeneral, event, red, blue} = game;
    const [cache, ear] = await Promise.all([catchUp(redGeneral, event.id), listen(redGeneral, event.id, {positions: false})]);
    const {cursor} = cache;
    const asGeneral = {id: supply.id, factionId: red.id, name: 'Crate', dropped: true};

    expect(await ok(redGeneral.get(`/events/${event.id}/supplies`))).toEqual([asGeneral]);
    expect(cache.records.supplies).toEqual({[supply.id]: asGeneral});

    await ok(gameMaster.patch(`/supplies/${supply.id}`, {staffNote: 'Full'}));
    await ok(gameMaster.patch(`/supplies/${supply.id}`, {}));
    expect(await takePage(redGeneral, event.id, cache)).toEqual({cursor, reset: false, more: false, changed: {}, removed: {}});

    await ok(gameMaster.patch(`/supplies/${supply.id}`, {dropped: false}));
    await ok(gameMaster.patch(`/supplies/${supply.id}`, {factionId: blue.id}));
    await ear.drain();
    expect((await takePage(redGeneral, event.id, cache)).removed).toEqual({supplies: [supply.id]});
    expect(ear.log).toEqual([
        {name: 'supply:update', payload: {eventId: event.id, supply: {...asGeneral, dropped: false}}},
        {name: 'supply:remove', payload: {eventId: event.id, supplyId: supply.id}},
    ]);
});

test("it is copied to the copy's own faction, and anonymised", async () => {
    const {gameMaster, helper, event} = game;
    const copy = await ok(gameMaster.post(`/events/${event.id}/copy`, eventFields()));
    const [red] = await ok(gameMaster.get(`/events/${copy.id}/factions`));

    expect(await ok(gameMaster.get(`/events/${copy.id}/supplies`))).toMatchObject([{name: 'Crate', factionId: red.id}]);

    await updateRows(server.context.db, 'supplies', {id: supply.id}, {byUserId: helper.user.id});
    await ok(helper.delete('/me'));
    expect(await findRow(server.context.db, 'supplies', {id: supply.id})).toMatchObject({byUserId: null, staffNote: null});
});
