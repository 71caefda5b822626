import {unpackBatch} from '../../../rules/positionBatch.js';
import {freshnessOf} from '../../../rules/positions.js';
import {findRows} from '../../../server/database/queries.js';
import {appear, fixAt, listen, until} from '../../support/live.js';
import {createClock, ok, seedEvent, startServer} from '../../support/server.js';

const MINUTE_MS = 60 * 1000;
const clock = createClock();
let server;
let seed;
let eventId;

beforeAll(async () => {
    server = await startServer({clock});
});
beforeEach(async () => {
    server.hangUp();
    seed = await seedEvent(server);
    eventId = seed.event.id;
});
afterAll(() => server.close());

const at = (offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString();
const share = (client, on) => client.put(`/events/${eventId}/sharing`, {on});
const send = (client, fields) => client.put(`/events/${eventId}/position`, fixAt({recordedAt: at(), ...fields}));
const positions = (client = seed.gameMaster) => ok(client.get(`/events/${eventId}/positions`));
const stored = () => findRows(server.context.db, 'positions', {eventId});
const ids = (...clients) => clients.map(({membership}) => membership.id).sort();
const shown = ({map}) => [...map.people.keys()].sort();

describe('who sees whom', () => {
    it('gives staff everyone, a general their own side, and a waiting player only themself', async () => {
        const fox = await seed.joinPlayer(seed.red, '</script><b>"Łoś"');
        const everyone = [seed.helper, seed.blueGeneral, fox, seed.redGeneral];

        await appear(seed.helper, eventId);
        await appear(seed.blueGeneral, eventId);

        const [staff, red, player] = await Promise.all([seed.gameMaster, seed.redGeneral, seed.redPlayer].map((client) => listen(client, eventId)));

        await appear(fox, eventId, {lat: 47.12345, lng: -9.54321, accuracyM: 12});
        await appear(seed.redGeneral, eventId);
        await until(() => staff.map.people.size === 4 && red.map.people.size === 2);
        await player.drain();

        expect(shown(staff)).toEqual(ids(...everyone));
        expect(shown(red)).toEqual(ids(fox, seed.redGeneral));
        expect(red.person(fox)).toMatchObject({callsign: '</script><b>"Łoś"', role: 'player', factionId: seed.red.id, lat: 47.12345, lng: -9.54321});
        expect(player.log).toEqual([]);
        expect((await positions(seed.redGeneral)).map(({membershipId}) => membershipId).sort()).toEqual(shown(red));
        expect(await positions()).toHaveLength(4);
        expect(await positions(seed.redPlayer)).toEqual([]);
        expect((await positions(fox)).map(({membershipId}) => membershipId)).toEqual(ids(fox));
    });

    it("numbers a faction's slots without gaps for other people, and tells it nothing of their moves and clears", async () => {
        const [staff, red] = await Promise.all([listen(seed.gameMaster, eventId), listen(seed.redGeneral, eventId)]);

        for (const client of [seed.blueGeneral, seed.helper]) {
            await appear(client, eventId);
            await until(() => staff.person(client));
        }
        await ok(share(seed.blueGeneral, false));
        await red.drain();
        expect(red.log.map(({name}) => name)).toEqual(['position:snapshot', 'position:synced']);

        await appear(seed.redPlayer, eventId);
        await until(() => red.person(seed.redPlayer));
        expect(red.heard('position:update').flatMap(unpackBatch)).toMatchObject([{slot: 0}]);
    });

    it('sends batches only while a map is on screen', async () => {
        const [open, closed] = await Promise.all([listen(seed.helper, eventId), listen(seed.helper, eventId)]);

        await closed.socket.emitWithAck('event:watch', {eventId, positions: false});
        await appear(seed.redPlayer, eventId);
        await until(() => open.person(seed.redPlayer));
        await closed.drain();

        expect(closed.heard('position:update')).toEqual([]);
    });

    it('keeps the roster up as someone is renamed and changes sides', async () => {
        const {redPlayer, gameMaster} = seed;

        await appear(redPlayer, eventId);

        const [staff, red, blue] = await Promise.all([gameMaster, seed.redGeneral, seed.blueGeneral].map((client) => listen(client, eventId)));

        await ok(gameMaster.patch(`/members/${redPlayer.membership.id}`, {factionId: seed.blue.id, callsign: 'Turncoat', specialRole: 'medic'}));
        await red.drain();
        expect(shown(red)).toEqual([]);

        await until(() => blue.person(redPlayer) && staff.person(redPlayer).factionId === seed.blue.id);
        expect(blue.person(redPlayer)).toMatchObject({callsign: 'Turncoat', specialRole: 'medic'});
    });

    it('gives a demoted helper a new snapshot of their side alone', async () => {
        await Promise.all([appear(seed.redPlayer, eventId), appear(seed.blueGeneral, eventId)]);

        const helper = await listen(seed.helper, eventId);

        expect(helper.map.people.size).toBe(2);
        await ok(seed.gameMaster.patch(`/members/${seed.helper.membership.id}`, {role: 'general', factionId: seed.red.id}));
        await helper.drain();

        expect(shown(helper)).toEqual(ids(seed.redPlayer));
    });

    it('takes identity from the token, never from the payload', async () => {
        const other = await seedEvent(server);
        const {socket} = await listen(seed.redPlayer);
        const forged = {...fixAt(), membershipId: seed.blueGeneral.membership.id, factionId: seed.blue.id};

        await Promise.all([share(seed.redPlayer, true), share(seed.blueGeneral, true)]);

        expect(await socket.emitWithAck('position:update', {...forged, eventId})).toEqual({ok: true});
        expect(await socket.emitWithAck('position:update', {...forged, eventId: other.event.id})).toMatchObject({status: 404});
        expect(await positions()).toMatchObject([{membershipId: seed.redPlayer.membership.id, factionId: seed.red.id}]);
    });
});

describe('time', () => {
    beforeEach(() => ok(share(seed.redPlayer, true)));

    it('field fault: after a fix two hours ahead, a normal one moves the marker', async () => {
        await ok(send(seed.redPlayer, {lat: 1, recordedAt: at(120 * MINUTE_MS)}));

        const arrivedAt = Date.parse((await positions())[0].recordedAt);

        expect(arrivedAt).toBeLessThanOrEqual(clock.now());

        await ok(send(seed.redPlayer, {lat: 2, recordedAt: new Date(arrivedAt - 1000).toISOString()}));
        expect(await positions()).toMatchObject([{lat: 2}]);
    });

    it('dates a fix from 1970 by its arrival, and never lets an older fix replace a newer one', async () => {
        clock.advance(MINUTE_MS);
        await ok(send(seed.redPlayer, {lat: 1, recordedAt: '1970-01-01T00:00:00Z'}));
        await ok(send(seed.redPlayer, {lat: 2, recordedAt: at(-MINUTE_MS)}));

        const [{lat, recordedAt}] = await positions();

        expect([lat, freshnessOf(Date.parse(recordedAt), clock.now())]).toEqual([1, 'live']);
    });

    it('field fault: a marker is grey after 2 minutes, hidden after 10, and live again on an update from the same spot', async () => {
        await ok(send(seed.redPlayer));

        const viewer = await listen(seed.redGeneral, eventId);
        const freshness = () => freshnessOf(viewer.person(seed.redPlayer).recordedAt, clock.now());

        expect(freshness()).toBe('live');
        clock.advance(2 * MINUTE_MS + 1);
        expect(freshness()).toBe('stale');
        clock.advance(8 * MINUTE_MS);
        expect(freshness()).toBe('hidden');
        await ok(send(seed.redPlayer));
        await until(() => freshness() === 'live');
    });
});

describe('refusals', () => {
    it.each([{lat: 91}, {lng: -181}, {lat: '47'}, {lng: null}, {accuracyM: -1}, {recordedAt: 'soon'}, {recordedAt: '2027-13-45T25:00:00Z'}])(
        'refuses %j and names the field',
        async (fields) => {
            await appear(seed.redPlayer, eventId);

            expect(await send(seed.redPlayer, fields)).toMatchObject({status: 400, body: {field: Object.keys(fields)[0]}});
        },
    );

    it('shows the newest of a few updates in quick succession', async () => {
        const [sender, viewer] = await Promise.all([listen(seed.redPlayer), listen(seed.redGeneral, eventId)]);

        await ok(share(seed.redPlayer, true));
        for (let lat = 1; lat <= 10; lat++) {
            sender.socket.emit('position:update', {eventId, ...fixAt({lat, recordedAt: at()})});
        }

        expect(await until(() => viewer.person(seed.redPlayer)?.lat === 10)).toBe(true);
    });

    it("takes a position that wants no answer before the socket's next message, and a bad one after it changes nothing", async () => {
        const sender = await listen(seed.redPlayer);

        await ok(share(seed.redPlayer, true));
        sender.socket.emit('position:update', {eventId, ...fixAt({lat: 10, recordedAt: at()})});
        sender.socket.emit('position:update', {eventId, lat: 'north'});
        await sender.drain();

        expect(await positions()).toMatchObject([{lat: 10}]);
    });

    it('refuses a flood, takes positions again after a pause, and hangs up on one that goes on', async () => {
        const {socket} = await listen(seed.redPlayer);
        const report = () => socket.emitWithAck('position:update', {eventId, ...fixAt({recordedAt: at()})});

        await appear(seed.redPlayer, eventId);

        const codes = (await Promise.all(Array.from({length: 300}, report))).map(({code}) => code);

        expect(new Set(codes)).toEqual(new Set([undefined, 'tooManyPositions', 'tooManyMessages']));
        clock.advance(5000);
        expect(await report()).toEqual({ok: true});

        Array.from({length: 3000}, () => socket.emit('position:update', {}));
        await until(() => !socket.connected);
    });
});

describe('clearing', () => {
    it('field fault: with sharing off nothing is stored, also after a restart', async () => {
        const refused = {status: 409, body: {code: 'sharingOff'}};

        expect(await send(seed.redPlayer)).toMatchObject(refused);
        await appear(seed.redPlayer, eventId);
        await ok(share(seed.redPlayer, false));
        expect(await send(seed.redPlayer)).toMatchObject(refused);
        await server.restart();
        expect(await (await seed.redPlayer.connect()).emitWithAck('position:update', {eventId, ...fixAt()})).toMatchObject(refused.body);
        expect([await positions(), await stored()]).toEqual([[], []]);
    });

    it.each([
        ['sharing is switched off', () => share(seed.redPlayer, false)],
        ['they sign out', () => seed.redPlayer.post('/auth/sign-out')],
        ['they are removed', () => seed.gameMaster.delete(`/members/${seed.redPlayer.membership.id}`)],
        ['the event ends', () => seed.gameMaster.patch(`/events/${eventId}`, {state: 'ended'})],
    ])('clears a marker before the request returns when %s', async (_cause, act) => {
        await appear(seed.redPlayer, eventId);
        await until(async () => (await stored()).length === 1);

        const viewer = await listen(seed.redGeneral, eventId);

        await ok(send(seed.redPlayer));
        await ok(act());
        await viewer.drain();

        expect(viewer.heard('position:clear')).toEqual([{eventId, membershipId: seed.redPlayer.membership.id}]);
        expect([shown(viewer), await positions()]).toEqual([[], []]);
        await server.restart();
        expect(await stored()).toEqual([]);
    });

    it('keeps sharing off when an ended event is reopened, and lets it be switched off but not on meanwhile', async () => {
        await appear(seed.redPlayer, eventId);
        await ok(seed.gameMaster.patch(`/events/${eventId}`, {state: 'ended'}));
        expect([(await share(seed.redPlayer, true)).status, (await share(seed.redPlayer, false)).status]).toEqual([409, 200]);
        await ok(seed.gameMaster.patch(`/events/${eventId}`, {state: 'active'}));

        expect((await send(seed.redPlayer)).status).toBe(409);
    });

    it("tells the member's other devices that sharing is off", async () => {
        await appear(seed.helper, eventId);

        const tablet = await listen(seed.helper);

        await ok(share(seed.helper, false));
        await tablet.drain();

        expect(tablet.heard('event:update')).toMatchObject([{event: {membership: {sharing: false}}}]);
    });

    it('keeps the latest positions over a restart, one row each, and never a cleared one', async () => {
        await Promise.all([seed.helper, seed.redPlayer].map((client) => appear(client, eventId)));
        await ok(send(seed.helper, {lat: 48.123456789}));
        await ok(share(seed.helper, true));
        await ok(share(seed.redPlayer, false));
        await ok(share(seed.redPlayer, true));

        const before = await positions();

        await server.restart();

        expect(before).toMatchObject([{membershipId: seed.helper.membership.id, lat: 48.123456789}]);
        expect(await positions()).toEqual(before);
        expect(await stored()).toHaveLength(1);
        expect(shown(await listen(seed.gameMaster, eventId))).toEqual(ids(seed.helper));
    });
});
