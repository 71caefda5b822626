import {randomUUID} from 'node:crypto';
import {listen, until} from '../../support/live.js';
import {FIELD, ok, seedEvent, startServer} from '../../support/server.js';

let server;
let seed;

beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    server.hangUp();
    seed = await seedEvent(server);
});
afterAll(() => server.close());

const watchers = (...clients) => Promise.all(clients.map((client) => listen(client, seed.event.id, {positions: false})));
const drain = (...listeners) => Promise.all(listeners.map((listener) => listener.drain()));
const names = ({log}) => log.map(({name}) => name);

describe('connecting', () => {
    it('takes the token from the bearer header or from auth', async () => {
        const byHeader = await server.anonymous.connect({extraHeaders: {authorization: `Bearer ${seed.helper.token}`}});

        expect(await byHeader.emitWithAck('event:watch', {eventId: seed.event.id})).toEqual({ok: true});
        expect((await seed.helper.connect()).connected).toBe(true);
    });

    it.each([[undefined], ['wrong'], [{a: 1}]])('refuses the token %j in the language asked for', async (token) => {
        await expect(server.anonymous.connect({auth: {token, language: 'de'}})).rejects.toMatchObject({
            data: {status: 401, code: 'signInNeeded', message: 'Bitte melde dich erneut an.'},
        });
    });

    it("answers for someone else's event as for one that does not exist", async () => {
        const socket = await (await server.signUp()).connect();
        const answer = await socket.emitWithAck('event:watch', {eventId: seed.event.id, positions: true});

        expect(answer).toMatchObject({ok: false, status: 404});
        expect(answer).toEqual(await socket.emitWithAck('event:watch', {eventId: randomUUID(), positions: true}));
    });

    it("lets a player's token watch, but not answer", async () => {
        const socket = await (await seed.joinPlayer()).connect();

        expect(await socket.emitWithAck('event:watch', {eventId: seed.event.id})).toEqual({ok: true});
        expect(await socket.emitWithAck('mission:respond', {missionId: randomUUID(), to: 'accepted'})).toMatchObject({code: 'playerTokenOnly'});
    });

    it('refuses malformed and unknown messages, and stays connected', async () => {
        const socket = await seed.redGeneral.connect();

        for (const name of ['event:watch', 'position:update', 'mission:respond', 'constructor', 'change']) {
            for (const payload of [null, 7, 'text', [], {eventId: 5}, Buffer.from('x')]) {
                socket.emit(name, payload);
                expect(await socket.emitWithAck(name, payload)).toMatchObject({ok: false, status: 400});
            }
        }
    });

    it('closes the socket of a session that signs out, and no other', async () => {
        const [leaving, staying] = await watchers(seed.redGeneral, seed.helper);

        await ok(seed.redGeneral.post('/auth/sign-out'));
        await until(() => !leaving.socket.connected);
        await staying.drain();

        expect(names(leaving)).toEqual(['session:revoked']);
        expect(names(staying)).toEqual([]);
    });
});

describe('missions', () => {
    it('sends each status to staff and, once offered, to its faction only', async () => {
        const all = await watchers(seed.helper, seed.secondRedGeneral, seed.blueGeneral, seed.redPlayer);
        const [helper, red, blue, player] = all;

        await seed.addMission({status: 'inVerification'});
        await drain(...all);

        expect(helper.heard('mission:status').map(({status}) => status)).toEqual(['planned', 'offered', 'accepted', 'inVerification']);
        expect(red.heard('mission:status').map(({status}) => status)).toEqual(['offered', 'accepted', 'inVerification']);
        expect(helper.heard('mission:status').at(-1).mission.checkpoints).toHaveLength(1);
        expect(red.heard('mission:status').at(-1).mission).not.toHaveProperty('checkpoints');
        expect([...blue.log, ...player.log]).toEqual([]);
    });

    it('tells only staff of a deleted plan', async () => {
        const {id} = await seed.addMission();
        const [helper, red] = await watchers(seed.helper, seed.redGeneral);

        await ok(seed.gameMaster.delete(`/missions/${id}`));
        await drain(helper, red);

        expect(helper.heard('mission:remove')).toEqual([{eventId: seed.event.id, missionId: id}]);
        expect(red.log).toEqual([]);
    });

    it('answers mission:respond by the rules of the route, and shares its idempotency keys', async () => {
        const {id: missionId, revision} = await seed.addMission({status: 'offered'});
        const [first, second, blue] = await watchers(seed.redGeneral, seed.secondRedGeneral, seed.blueGeneral);
        const respond = ({socket}, fields) => socket.emitWithAck('mission:respond', {missionId, to: 'accepted', revision, ...fields});

        expect(await respond(blue)).toMatchObject({ok: false, status: 404});
        expect(await respond(first, {to: 'declined', reason: ' '})).toMatchObject({ok: false, status: 400});

        const answer = await respond(first, {idempotencyKey: 'once'});

        expect(answer).toMatchObject({ok: true, mission: {status: 'accepted'}});
        expect(await ok(seed.redGeneral.post(`/missions/${missionId}/transitions`, {to: 'accepted'}, {'idempotency-key': 'once'}))).toEqual(answer.mission);
        expect(await respond(second)).toMatchObject({ok: false, status: 409, message: expect.stringContaining('Rhea')});
        expect(second.heard('mission:status')).toMatchObject([{missionId, status: 'accepted', revision: revision + 1}]);
    });

    it('follows only the event that was asked for last', async () => {
        const other = await seedEvent(server);

        await ok(other.gameMaster.post(`/events/${other.event.id}/members`, {email: seed.helper.user.email, role: 'orga'}));

        const helper = await listen(seed.helper);

        await Promise.all([other, seed].map(({event}) => helper.socket.emitWithAck('event:watch', {eventId: event.id})));
        await Promise.all([other.addMission(), seed.addMission()]);
        await helper.drain();

        expect(helper.log.map(({payload}) => payload.eventId)).toEqual([seed.event.id]);
    });
});

describe('members', () => {
    it('moves a general to their new side before the request returns', async () => {
        const all = await watchers(seed.redGeneral, seed.secondRedGeneral, seed.blueGeneral);
        const [mover, red, blue] = all;
        const membershipId = seed.redGeneral.membership.id;

        await ok(seed.gameMaster.patch(`/members/${membershipId}`, {factionId: seed.blue.id}));
        await seed.addMission({status: 'offered'});

        const blueMission = await seed.addMission({status: 'offered', factionId: seed.blue.id});

        await drain(...all);

        expect(mover.heard('event:update')).toMatchObject([{event: {membership: {factionId: seed.blue.id}}}]);
        expect(mover.heard('event:stale')).toHaveLength(1);
        expect(mover.heard('mission:status').map(({missionId}) => missionId)).toEqual([blueMission.id]);
        expect(red.heard('member:remove')).toEqual([{eventId: seed.event.id, membershipId}]);
        expect(JSON.stringify(red.log)).not.toContain(seed.blue.id);
        expect(blue.heard('member:update')).toMatchObject([{member: {id: membershipId}}]);
    });

    it('sends a removed member nothing but the removal', async () => {
        const [helper, blue] = await watchers(seed.helper, seed.blueGeneral);

        await ok(seed.gameMaster.delete(`/members/${seed.helper.membership.id}`));
        await seed.addMission();
        await drain(helper, blue);

        expect(names(helper)).toEqual(['event:remove']);
        expect(blue.log).toEqual([]);
    });

    it('shows e-mail addresses to game masters only, and tells the newcomer without a watch', async () => {
        const [gameMaster, helper] = await watchers(seed.gameMaster, seed.helper);
        const account = await server.signUp('Nova');
        const newcomer = await listen(account);

        await ok(seed.gameMaster.post(`/events/${seed.event.id}/members`, {email: account.user.email, role: 'orga'}));
        await drain(gameMaster, helper, newcomer);

        expect(gameMaster.heard('member:update')[0].member.email).toBe(account.user.email);
        expect(helper.heard('member:update')[0].member).not.toHaveProperty('email');
        expect(newcomer.heard('event:update')).toMatchObject([{event: {id: seed.event.id, membership: {role: 'orga'}}}]);
    });

    it("closes a removed player's socket", async () => {
        const player = await seed.joinPlayer();
        const {socket, log} = await listen(player);

        await ok(seed.gameMaster.delete(`/members/${player.membership.id}`));
        await until(() => !socket.connected);

        expect(names({log})).toEqual(['session:revoked']);
    });
});

describe('the event, its factions and layers', () => {
    it('announces an edit and a deletion to members who do not watch', async () => {
        const [general, player] = await Promise.all([listen(seed.blueGeneral), listen(await seed.joinPlayer())]);

        await ok(seed.gameMaster.patch(`/events/${seed.event.id}`, {name: 'Dawn'}));
        await ok(seed.gameMaster.delete(`/events/${seed.event.id}`));
        await Promise.all([general.drain(), until(() => !player.socket.connected)]);

        expect(general.log).toMatchObject([{name: 'event:update', payload: {event: {name: 'Dawn'}}}, {name: 'event:remove'}]);
        expect(names(player)).toEqual(['event:update', 'session:revoked']);
    });

    it("sends a faction's name to generals, its number block to staff, and nothing to another side's player", async () => {
        const all = await watchers(seed.helper, seed.redGeneral, seed.redPlayer);
        const [helper, general, player] = all;
        const {id} = await ok(seed.gameMaster.post(`/events/${seed.event.id}/factions`, {name: 'Green', color: '#00aa00'}));

        await ok(seed.gameMaster.delete(`/factions/${id}`));
        await drain(...all);

        expect(helper.heard('faction:update')[0].faction).toHaveProperty('numberBlock');
        expect(general.heard('faction:update')[0].faction).not.toHaveProperty('numberBlock');
        expect(names(general)).toEqual(['faction:update', 'faction:remove']);
        expect(player.log).toEqual([]);
    });

    it('takes a layer feature from those who saw it, and never names it to others', async () => {
        const all = await watchers(seed.helper, seed.redGeneral, seed.blueGeneral);
        const geometry = {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]};
        const fields = {layer: 'hq', name: 'Red HQ', geometry, visibility: 'faction', factionId: seed.red.id};
        const {id} = await ok(seed.gameMaster.post(`/events/${seed.event.id}/layers`, fields));

        await ok(seed.gameMaster.patch(`/layers/${id}`, {visibility: 'staff'}));
        await ok(seed.gameMaster.post(`/events/${seed.event.id}/layers/delete`, {featureIds: [id]}));
        await drain(...all);

        expect(all.map(names)).toEqual([['layer:update', 'layer:update', 'event:stale'], ['layer:update', 'layer:remove'], []]);
    });
});
