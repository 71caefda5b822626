import {packBatch} from '../../rules/positionBatch.js';
import {createEmitter} from '../../src/lib/emitter.js';
import {createPositionFeed} from '../../src/lib/map/positionFeed.js';
import {signOut} from '../../src/reducers/session.js';
import {appear} from '../support/live.js';
import {eventually, ok, seedEvent, startPhone, startServer} from '../support/phone.js';

describe('on a real server', () => {
    let server;

    beforeAll(async () => {
        server = await startServer();
    });
    afterAll(() => server.close());

    /** A helper's phone with its map open on a red player and a blue general. */
    const openMap = async () => {
        const seed = await seedEvent(server);
        const eventId = seed.event.id;
        const phone = await startPhone(server, {as: seed.helper, rendered: false});
        const drawn = new Map();

        await Promise.all([appear(seed.redPlayer, eventId), appear(seed.blueGeneral, eventId)]);
        await phone.open(eventId);
        phone.services.positions.subscribe(eventId, ({reset, changed, removed}) => {
            (reset ? [...drawn.keys()] : removed).forEach((id) => drawn.delete(id));
            changed.forEach((person) => drawn.set(person.membershipId, person));
        });

        const shows = (...callsigns) => eventually(() => expect([...drawn.values()].map(({callsign}) => callsign).sort()).toEqual(callsigns));

        await shows('Bruno', 'Pia');

        return {seed, eventId, phone, drawn, shows};
    };

    it('moves a marker without touching the store', async () => {
        const {seed, eventId, phone, drawn} = await openMap();

        await appear(seed.redPlayer, eventId, {lat: 47.54321});
        await eventually(() => expect(drawn.get(seed.redPlayer.membership.id)).toMatchObject({callsign: 'Pia', lat: 47.54321, factionId: seed.red.id}));

        expect(JSON.stringify(phone.store.getState())).not.toContain('47.54321');
    });

    it('field fault: a viewer who missed the clear loses the marker on reconnect', async () => {
        const {seed, phone, shows} = await openMap();

        phone.goOffline();
        await ok(seed.gameMaster.delete(`/members/${seed.redPlayer.membership.id}`));
        await shows('Bruno', 'Pia');
        phone.goOnline();
        await shows('Bruno');
    });

    it('drops the other side when its user becomes a general, and everyone at sign-out', async () => {
        const {seed, phone, shows} = await openMap();

        await ok(seed.gameMaster.patch(`/members/${seed.helper.membership.id}`, {role: 'general', factionId: seed.red.id}));
        await shows('Pia');
        await phone.dispatch(signOut());
        await shows();
    });
});

describe('on scripted messages', () => {
    const idOf = (digit) => `${digit}0000000-0000-4000-8000-000000000000`;
    const [eventId, red, blue] = ['a', 'b', 'c'].map(idOf);
    const staff = {role: 'orga', factionId: null};
    const fix = {lat: 1, lng: 2, accuracyM: 3, recordedAt: 4000};
    const entry = (slot, factionId) => ({
        slot,
        fix,
        member: {membershipId: idOf(slot), callsign: 'Fox', role: 'player', rank: 'unit', specialRole: 'none', factionId},
    });

    const startFeed = () => {
        const {on, fire} = createEmitter();
        const wishes = [];
        const feed = createPositionFeed({realtime: {on, wantPositions: (wanted) => wishes.push(wanted)}, clock: {serverNow: () => 5000}});
        const unsubscribe = feed.subscribe(eventId, () => {});

        fire('position:snapshot', {eventId, viewer: staff});
        fire('position:update', packBatch([entry(1, red), entry(2, blue)]));

        return {feed, fire, wishes, unsubscribe, known: () => [...feed.people(eventId).keys()]};
    };

    it('keeps markers while a new snapshot is on its way, but not those that the viewer may no longer see', () => {
        const {fire, known} = startFeed();

        fire('position:snapshot', {eventId, viewer: {role: 'general', factionId: red}});
        expect(known()).toEqual([idOf(1)]);
        fire('position:synced', {eventId});
        expect(known()).toEqual([]);
    });

    it('does not bring back a cleared person by their slot', () => {
        const {fire, known} = startFeed();

        fire('position:clear', {eventId, membershipId: idOf(1)});
        fire('position:update', packBatch([{slot: 1, fix}]));

        expect(known()).toEqual([idOf(2)]);
    });

    it('asks for a new snapshot after a damaged batch', () => {
        const {fire, wishes} = startFeed();

        fire('position:update', 'damaged');

        expect(wishes).toEqual([true, false, true]);
    });

    it('waits longer and longer while every snapshot is unreadable', () => {
        jest.useFakeTimers();
        try {
            const {feed, fire, wishes} = startFeed();

            const requestsAfter = (waitMs) => {
                fire('position:snapshot', {eventId, viewer: staff});
                fire('position:update', 'damaged');
                jest.advanceTimersByTime(waitMs);

                return wishes.filter(Boolean).length - 1;
            };

            expect(requestsAfter(0)).toBe(1);
            expect(requestsAfter(4000)).toBe(1);
            jest.advanceTimersByTime(3000);
            expect(requestsAfter(9000)).toBe(2);
            feed.stop();
            expect(jest.getTimerCount()).toBe(0);
        } finally {
            jest.useRealTimers();
        }
    });

    it('asks for batches only while someone listens', () => {
        const {feed, wishes, unsubscribe} = startFeed();

        feed.subscribe(eventId, () => {})();
        expect(wishes).toEqual([true]);
        unsubscribe();
        expect(wishes).toEqual([true, false]);
    });
});
