import {randomUUID} from 'node:crypto';
import {tidyUp} from '../../server/services/housekeeping.js';
import {writeInSteps} from '../../server/services/steps.js';
import {listen, until} from '../support/live.js';
import {createClock, FIELD, ok, seedEvent, startServer} from '../support/server.js';

const MINUTE_MS = 60000;
const clock = createClock();
let server;
let game;
let eventPath;

beforeAll(async () => {
    server = await startServer({clock});
    game = await seedEvent(server);
    eventPath = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const call = (client, headers) => client.post(`${eventPath}/help-calls`, {kind: 'injury', note: 'Ankle', ...FIELD}, headers);
const move = (client, {id}, state, headers) => client.patch(`/help-calls/${id}`, {state}, headers);
const storedCall = async ({id}) => (await ok(game.gameMaster.get(`${eventPath}/help-calls`))).find((each) => each.id === id);
const changeMember = ({membership}, change) => ok(game.gameMaster.patch(`/members/${membership.id}`, change));
const removeMember = ({membership}) => ok(game.gameMaster.delete(`/members/${membership.id}`));

test('a help call and its withdrawal are repeated after the caller was admitted or moved', async () => {
    const player = await game.joinPlayer();
    const [calling, withdrawing] = [randomUUID(), randomUUID()].map((key) => ({'idempotency-key': key}));
    const made = await ok(call(player, calling));

    await changeMember(player, {admitted: true});
    expect(await call(player, calling)).toMatchObject({status: 201, body: made});

    await ok(move(player, made, 'closed', withdrawing));
    await changeMember(player, {factionId: game.blue.id});
    expect(await move(player, made, 'closed', withdrawing)).toMatchObject({status: 200, body: {withdrawn: true}});
});

test.each([
    ['removed', removeMember],
    ['made a general', (helper) => changeMember(helper, {role: 'general', factionId: game.red.id})],
])('a help call is open again when its taker is %s', async (_how, leaveStaff) => {
    const helper = await game.addMember('Tom', 'orga');
    const [taken, closed] = [await ok(call(await game.joinPlayer())), await ok(call(await game.joinPlayer()))];

    await ok(move(helper, taken, 'taken'));
    await ok(move(helper, closed, 'taken'));
    await ok(move(helper, closed, 'closed'));
    await changeMember(helper, {role: 'gameMaster'});
    expect(await storedCall(taken)).toMatchObject({state: 'taken', revision: 2});

    await leaveStaff(helper);
    expect(await storedCall(taken)).toMatchObject({state: 'open', takenByName: null, revision: 3});
    expect(await storedCall(closed)).toMatchObject({state: 'closed', takenByName: 'Tom'});
});

test.each([
    ['one by one', removeMember],
    [
        'with their join code',
        async () => {
            const [{id}] = await ok(game.gameMaster.get(`/factions/${game.red.id}/join-codes`));

            await ok(game.gameMaster.delete(`/join-codes/${id}/members`));
        },
    ],
])('the help call of someone who is removed %s stays, and loses their name once staff have closed it', async (_how, remove) => {
    const player = await game.joinPlayer(game.red, randomUUID());
    const made = await ok(call(player));

    await remove(player);
    await tidyUp(server.context);
    expect((await player.get(eventPath)).status).toBe(401);
    expect(await storedCall(made)).toMatchObject(made);
    expect(await ok(game.helper.get(`${eventPath}/log?kind=helpCall&limit=1`))).toMatchObject([{step: 'called', callsign: made.callsign}]);

    await ok(move(game.helper, made, 'closed'));
    await tidyUp(server.context);

    const log = await ok(game.helper.get(`${eventPath}/log?kind=helpCall&limit=2`));

    expect(await storedCall(made)).toMatchObject({state: 'closed', callsign: 'Deleted user'});
    expect(log).toMatchObject(['closed', 'called'].map((step) => ({step, helpKind: made.kind, callsign: 'Deleted user'})));
});

test("a help call goes with its caller's account, also after they have left", async () => {
    const general = await game.addMember('Gwen', 'general', game.red);
    const made = await ok(call(general));

    await removeMember(general);
    await ok(general.delete('/me'));
    expect(await storedCall(made)).toBeUndefined();
});

test("a deleted faction's notices stay with staff", async () => {
    const green = await ok(game.gameMaster.post(`${eventPath}/factions`, {name: 'Green', color: '#2e7d32'}));
    const {id, text} = await ok(game.helper.post(`${eventPath}/notices`, {kind: 'message', text: 'Merge', visibility: 'faction', factionId: green.id}));

    await ok(game.gameMaster.delete(`/factions/${green.id}`));
    expect(await ok(game.helper.get(`${eventPath}/log?kind=notice`))).toMatchObject([{text}]);
    expect(await ok(game.helper.get(`${eventPath}/notices`))).toMatchObject([{id, factionId: null}]);
    expect(await ok(game.redGeneral.get(`${eventPath}/notices`))).toEqual([]);
});

test('nothing is offered after a cease-fire that was called while the event was busy', async () => {
    const mission = await game.addMission({offerAt: new Date(clock.now() + MINUTE_MS).toISOString()});
    const ear = await listen(game.redGeneral);
    let calling;

    await server.context.timetable.run();
    await writeInSteps(server.context, {userId: game.gameMaster.user.id}, {eventId: game.event.id}, async () => {
        clock.advance(MINUTE_MS);
        server.context.timetable.run();
        await ok(game.helper.get('/events'));
        calling = ok(game.helper.post(`${eventPath}/notices`, {kind: 'ceaseFire'}));
        await until(() => ear.heard('notice').length > 0, 15000);

        return () => {};
    });

    const {id: ends} = await calling;
    const statusNow = () => server.context.timetable.run().then(async () => (await ok(game.helper.get(`/missions/${mission.id}`))).status);

    expect(await statusNow()).toBe('planned');
    await ok(game.gameMaster.post(`${eventPath}/notices`, {kind: 'resume', ends}));
    expect(await statusNow()).toBe('offered');
});

test('a repeated cease-fire does not name its first caller once their account is deleted', async () => {
    const helper = await game.addMember('Tom', 'orga');
    const callCeaseFire = (client) => ok(client.post(`${eventPath}/notices`, {kind: 'ceaseFire'}, {'idempotency-key': 'stop'}));
    const first = await callCeaseFire(helper);

    expect(await callCeaseFire(game.gameMaster)).toEqual(first);
    await ok(helper.delete('/me'));
    expect(await callCeaseFire(game.gameMaster)).toEqual({...first, byName: null});
});
