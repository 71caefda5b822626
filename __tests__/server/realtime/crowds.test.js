import {randomUUID} from 'node:crypto';
import {unpackBatch} from '../../../rules/positionBatch.js';
import {savePositions} from '../../../server/database/positions.js';
import {deleteRows, findRow, findRows, insertRows} from '../../../server/database/queries.js';
import {reportPosition} from '../../../server/services/positions.js';
import {transact} from '../../../server/services/scope.js';
import {appear, fixAt, listen, until} from '../../support/live.js';
import {ok, seedEvent, startServer} from '../../support/server.js';

const CROWD = 1500;
let server;
let seed;
let eventId;

beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    server.hangUp();
    seed = await seedEvent(server);
    eventId = seed.event.id;
});
afterAll(() => server.close());

/** Fills the red side with players who share, and gives the function that moves them all to a latitude. */
const addCrowd = async () => {
    const {createdAt} = await findRow(server.context.db, 'events', {id: eventId});
    const player = {eventId, role: 'player', factionId: seed.red.id, rank: 'unit', specialRole: 'none', sharingSince: 1, createdAt};
    const rows = Array.from({length: CROWD}, (_, index) => ({...player, id: randomUUID(), callsign: `Player ${index}`}));

    // In a write of their own, or the next one would announce all of them along with its mission.
    await transact(server.context, ({trx}) => insertRows(trx, 'memberships', rows));

    const moveTo = async (lat) => {
        for (const {id} of rows) {
            await reportPosition(server.context, {membershipId: id}, eventId, fixAt({lat, recordedAt: Date.now()}));
        }
    };

    await server.context.positions.list(eventId);
    await moveTo(1);

    return moveTo;
};

const showsAllAt = ({map}, lat) => map.people.size === CROWD && [...map.people.values()].every((person) => person.lat === lat);
const webSocketOf = ({socket}) => socket.io.engine.transport.ws;

/** The payloads that a viewer got before its first mission event, which must have come. */
const aheadOfMission = ({log}) => {
    const place = log.findIndex(({name}) => name === 'mission:status');

    expect(place).toBeGreaterThanOrEqual(0);

    return log.slice(0, place).map(({payload}) => payload);
};

describe('a slow viewer', () => {
    it('has little queued ahead of a mission event, delays no one, and then gets only the newest positions', async () => {
        const moveTo = await addCrowd();
        const [slow, quick] = await Promise.all([listen(seed.helper, eventId), listen(seed.redGeneral, eventId)]);

        await until(() => showsAllAt(slow, 1) && showsAllAt(quick, 1));
        webSocketOf(slow).pause();
        slow.log.length = 0;
        for (const lat of [2, 3, 4, 5, 6]) {
            await moveTo(lat);
            await until(() => showsAllAt(quick, lat));
        }
        await seed.addMission();
        webSocketOf(slow).resume();
        await until(() => showsAllAt(slow, 6) && slow.heard('mission:status').length > 0);

        expect(aheadOfMission(slow).join('').length).toBeLessThan(30000);
        expect(slow.heard('position:update').flatMap(unpackBatch).length).toBeLessThan(CROWD * 4);
    });

    it('hears of a rush of joins after a mission event, and of each member once', async () => {
        await addCrowd();

        const slow = await listen(seed.gameMaster, eventId);
        const {code} = await ok(seed.gameMaster.post(`/factions/${seed.red.id}/join-codes`));

        await until(() => slow.map.synced);
        slow.log.length = 0;
        webSocketOf(slow).pause();

        const joined = await Promise.all(Array.from({length: 70}, () => ok(server.anonymous.post('/player/join', {code, callsign: 'Fox'}))));

        await seed.addMission();
        webSocketOf(slow).resume();
        await until(() => slow.heard('member:update').length === joined.length && slow.heard('mission:status').length > 0);

        expect(aheadOfMission(slow).length).toBeLessThan(50);
        expect(new Set(slow.heard('member:update').map(({member}) => member.id))).toEqual(new Set(joined.map(({membershipId}) => membershipId)));
    });

    it('keeps getting batches when even its pings go unanswered', async () => {
        await addCrowd();

        const mute = await listen(seed.helper);

        webSocketOf(mute).pong = () => {};
        await mute.socket.emitWithAck('event:watch', {eventId, positions: true});

        const firstWindow = mute.map.people.size;

        await until(() => mute.map.people.size > firstWindow);
        expect(firstWindow).toBeLessThan(CROWD);
    });

    it('never gets a position that was cleared while it waited', async () => {
        await addCrowd();
        await appear(seed.redPlayer, eventId);

        const slow = await listen(seed.helper);
        const {pong} = webSocketOf(slow);

        // Its pings go unanswered, so most of the snapshot is still owed when the position is cleared.
        webSocketOf(slow).pong = () => {};
        await slow.socket.emitWithAck('event:watch', {eventId, positions: true});
        expect(slow.map.synced).toBe(false);
        await ok(seed.redPlayer.put(`/events/${eventId}/sharing`, {on: false}));
        webSocketOf(slow).pong = pong;
        await until(() => slow.map.synced);

        expect(
            slow
                .heard('position:update')
                .flatMap(unpackBatch)
                .filter(({member}) => member?.callsign === 'Pia'),
        ).toEqual([]);
        expect(showsAllAt(slow, 1)).toBe(true);
    });
});

describe('a crowd', () => {
    it('leaves the map in one message when the event ends', async () => {
        await addCrowd();

        const viewer = await listen(seed.redGeneral, eventId);

        await until(() => viewer.map.synced);
        await ok(seed.gameMaster.patch(`/events/${eventId}`, {state: 'ended'}));
        await viewer.drain();

        expect([viewer.map.people.size, viewer.map.synced, viewer.heard('position:clear')]).toEqual([0, true, []]);
    });

    it('is saved whole on shutdown', async () => {
        const moveTo = await addCrowd();

        await moveTo(2);
        await server.restart();

        expect((await findRows(server.context.db, 'positions', {eventId})).map(({lat}) => lat)).toEqual(Array(CROWD).fill(2));
    });
});

describe('a change that no one announced', () => {
    it('cannot be undone by a save that was already under way', async () => {
        const membershipId = seed.redPlayer.membership.id;

        await ok(seed.redPlayer.put(`/events/${eventId}/sharing`, {on: true}));

        const {sharingSince} = await findRow(server.context.db, 'memberships', {id: membershipId});
        const late = [{membershipId, sharingSince, fix: fixAt({recordedAt: Date.now()})}];

        for (const on of [false, true]) {
            await ok(seed.redPlayer.put(`/events/${eventId}/sharing`, {on}));
            await savePositions(server.context, eventId, late);
            expect(await findRows(server.context.db, 'positions', {eventId})).toEqual([]);
        }
    });

    it('is found after a failed delivery, and everyone left is told to refetch', async () => {
        const [removed, signedOut, staying] = await Promise.all([seed.helper, seed.blueGeneral, seed.redGeneral].map((client) => listen(client, eventId)));

        await deleteRows(server.context.db, 'memberships', {id: seed.helper.membership.id});
        await deleteRows(server.context.db, 'sessions', {userId: seed.blueGeneral.user.id});
        await server.context.changes.publish({type: 'undeliverable', eventId});
        await appear(seed.redPlayer, eventId);
        await until(() => staying.person(seed.redPlayer) && !signedOut.socket.connected);
        await removed.drain();

        expect(staying.heard('event:stale')).toEqual([{eventId}]);
        expect([removed.heard('event:remove'), removed.heard('position:update')]).toEqual([[{eventId}], []]);
    });
});
