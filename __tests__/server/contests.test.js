import {randomUUID} from 'node:crypto';
import {areRivals} from '../../rules/contests.js';
import {isScored} from '../../rules/workflow.js';
import {catchUp} from '../support/changes.js';
import {listen} from '../support/live.js';
import {picture} from '../support/photos.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;
let green;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
    green = await ok(game.gameMaster.post(`${path}/factions`, {name: 'Green', color: '#00aa00'}));
});

afterAll(() => server.close());

const reload = ({id}, client = game.gameMaster) => ok(client.get(`/missions/${id}`));
const edit = async (mission, change) => game.gameMaster.patch(`/missions/${mission.id}`, {revision: (await reload(mission)).revision, ...change});
const move = (client, {id}, to) => client.post(`/missions/${id}/transitions`, {to});
const undo = ({id}) => game.gameMaster.delete(`/missions/${id}/call-off`);
const createAll = (missions, headers) => game.gameMaster.post(`${path}/missions/batch`, {missions}, headers);

const check = ({objectives}, {id = randomUUID(), client = game.helper, ...fields} = {}) =>
    client.put(`/verifications/${id}`, game.checkFields({}, {objectiveId: objectives[0].id, ...fields}));

const addRivals = (status, fields, contest = randomUUID()) =>
    Promise.all([game.red, game.blue].map((faction) => game.addMission({status, factionId: faction.id, contest, ...fields})));

test('the winner calls off its rivals, who learn nothing else', async () => {
    const [red, blue] = await addRivals('inVerification', {staffNote: 'Secret flag'}, 'Secret bridge');
    const planned = await game.addMission({factionId: green.id, contest: 'secret  BRIDGE'});
    const loser = await listen(game.blueGeneral, game.event.id);

    await ok(edit(red, {title: 'Secret winner'}));
    expect(await ok(game.helper.get(`${path}/checkpoints`))).toMatchObject([{contest: 'Secret bridge'}, {factionId: expect.any(String)}]);
    await ok(check(red));

    expect(await Promise.all([red, blue, planned].map((mission) => reload(mission)))).toMatchObject([
        {status: 'verified', calledOff: null},
        {status: 'inVerification', calledOff: {reason: 'Lost'}},
        {status: 'planned', calledOff: {reason: 'Lost'}},
    ]);
    expect(await check(blue)).toMatchObject({status: 409, body: {code: 'calledOff'}});
    expect(await undo(blue)).toMatchObject({status: 409, body: {code: 'contestLost'}});
    await loser.drain();

    const refusals = [await move(game.blueGeneral, blue, 'accepted'), await game.blueGeneral.delete(`/missions/${blue.id}/call-off`)];
    const {missions} = (await catchUp(game.blueGeneral, game.event.id)).records;
    const received = JSON.stringify([loser.heard('mission:status'), refusals.map(({body}) => body), missions]);

    expect(received).toContain('Lost');
    expect(received).not.toMatch(/secret|contest/i);
    expect([red.id, game.red.id, 'Red', 'Rhea'].filter((word) => received.includes(word))).toEqual([]);

    await ok(edit(blue, {contest: null}));
    expect(await ok(undo(blue))).toMatchObject({calledOff: null});
});

test('a mission with nothing to check wins when its verification starts, and nobody joins a contest that is won', async () => {
    const [red, blue] = await addRivals('accepted', {objectives: []});
    const {contest} = await ok(move(game.gameMaster, red, 'inVerification'));

    expect((await move(game.gameMaster, blue, 'inVerification')).body.code).toBe('calledOff');
    expect((await createAll([game.missionFields({contest, factionId: green.id})])).body.code).toBe('contestDecided');
    expect((await edit(await game.addMission({status: 'verified', factionId: game.blue.id}), {contest})).body.code).toBe('contestDecided');
});

test('a contest in rounds is made whole or not at all, once for its key', async () => {
    const sides = [1, 2].flatMap((round) => [game.red, game.blue].map(({id}) => ({factionId: id, contest: `Hill ${round}`})));
    const missions = sides.map((side) => game.missionFields({id: randomUUID(), ...side}));
    const overOnePage = Array.from({length: 30}, () => game.missionFields());
    const key = {'idempotency-key': randomUUID()};

    expect((await createAll([...missions, {...missions[0], id: randomUUID()}])).body.code).toBe('duplicateNumber');
    expect((await createAll([...missions, ...overOnePage, game.missionFields({factionId: randomUUID()})])).body.code).toBe('unknownFaction');
    expect(await ok(createAll(missions, key))).toMatchObject(missions);
    expect(await ok(createAll(missions, key))).toMatchObject(missions);
});

test('an edit for all rivals changes in each only what it changed', async () => {
    const [red, blue] = await addRivals('offered');
    const [bridge] = red.objectives;

    await ok(edit(blue, {briefing: 'From the east', objectives: [{...blue.objectives[0], radiusM: 60}]}));
    await ok(
        edit(red, {
            number: 7,
            points: 5,
            contest: 'Renamed',
            objectives: [
                {...bridge, lat: 47.2},
                {label: 'Ford', ...FIELD},
            ],
            withRivals: true,
        }),
    );

    const [first, second] = [await reload(red), await reload(blue)];

    expect(second).toMatchObject({
        number: blue.number,
        points: 5,
        contest: 'Renamed',
        briefing: 'From the east',
        objectives: [{id: blue.objectives[0].id, lat: 47.2, radiusM: 60}, {label: 'Ford'}],
    });
    expect(second.objectives[1].id).not.toBe(first.objectives[1].id);

    await ok(move(game.blueGeneral, blue, 'accepted'));
    await ok(move(game.gameMaster, blue, 'inVerification'));
    expect((await edit(red, {objectives: [], withRivals: true})).body.code).toBe('objectivesFixed');
    expect(await reload(red)).toEqual(first);
});

describe('a check that names its objective', () => {
    test('is refused with its cause until verification starts, and can be sent again with its photo', async () => {
        const mission = await game.addMission({status: 'accepted'});
        const id = randomUUID();
        const jpeg = await picture(8, 8).jpeg().toBuffer();
        const sendPhoto = () => game.helper.put(`/verifications/${id}/photo?objectiveId=${mission.objectives[0].id}&missionId=${mission.id}`, jpeg);

        expect([(await sendPhoto()).body.code, (await check(mission, {id})).body.code]).toEqual(['verificationNotStarted', 'verificationNotStarted']);
        await ok(move(game.gameMaster, mission, 'inVerification'));
        await ok(sendPhoto());
        expect(await ok(check(mission, {id}))).toMatchObject({result: 'pass', photoUrl: expect.any(String)});
        expect((await check(mission, {id})).status).toBe(200);
        expect((await reload(mission)).status).toBe('verified');
    });

    test('finds nothing for a general, and does not guess between two missions', async () => {
        const objectives = [{id: randomUUID(), label: 'Mill', ...FIELD, requiresCheck: true}];
        const mission = await game.addMission({status: 'inVerification', objectives});

        expect((await check(mission, {client: game.redGeneral})).status).toBe(404);
        expect((await check(mission, {client: game.redGeneral, missionId: mission.id})).status).toBe(404);
        expect((await check(mission, {objectiveId: undefined})).status).toBe(400);
        await game.addMission({objectives});
        expect((await check(mission)).body.code).toBe('objectiveAmbiguous');
        expect((await check(mission, {missionId: mission.id})).status).toBe(200);
    });
});

test('no random mix of checks, call-offs, undos and new labels ever has two rivals verified', async () => {
    const secondMaster = await game.addMember('Gale', 'gameMaster');
    let seed = 15;
    let winners = 0;

    const pick = (list) => list[(seed = (seed * 48271) % 2147483647) % list.length];

    for (let round = 0; round < 5; round++) {
        const labels = [`Mill ${round}`, `Ford ${round}`];
        const missions = (await Promise.all(labels.map((label) => addRivals(pick(['accepted', 'inVerification']), {}, label)))).flat();
        const actions = [
            (mission) => check(mission),
            (mission) => check(mission, {client: secondMaster, missionId: mission.id}),
            (mission) => check(mission, {result: 'fail'}),
            (mission) => move(game.gameMaster, mission, 'inVerification'),
            (mission) => move(secondMaster, mission, 'inVerification'),
            (mission) => secondMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Storm'}),
            undo,
            undo,
            (mission, contest) => edit(mission, {contest}),
        ];

        for (let burst = 0; burst < 5; burst++) {
            const answers = await Promise.all(Array.from({length: 6}, () => pick(actions)(pick(missions), pick([...labels, null]))));
            const stored = await Promise.all(missions.map((mission) => reload(mission)));
            const running = stored.filter(({calledOff}) => !calledOff);

            expect(answers.filter(({status}) => status !== 200 && status !== 409)).toEqual([]);
            expect(stored.filter((one) => isScored(one) && running.some((other) => areRivals(one, other)))).toEqual([]);
            winners += stored.filter((one) => isScored(one) && stored.some((other) => areRivals(one, other))).length;
        }
    }
    expect(winners).toBeGreaterThan(0);
}, 120000);

test('of two passes at the same moment one wins', async () => {
    const [red, blue] = await addRivals('inVerification');
    const answers = await Promise.all([check(red), check(blue, {client: game.gameMaster})]);

    expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
});
