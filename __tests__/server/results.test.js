import {randomUUID} from 'node:crypto';
import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server, {timeZone: 'Asia/Kathmandu'});
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const change = (fields) => game.gameMaster.patch(path, fields);
const results = (client = game.helper) => ok(client.get(`${path}/results`));
const standings = ({factions}) => factions.map(({place, name, points}) => `${place}. ${name} ${points}`);

test("results equal the specification's score after a correction, a call-off and a late check", async () => {
    const {gameMaster, helper, red, blue} = game;
    const corrected = await game.addMission({status: 'verified', points: 100});
    const late = await game.addMission({status: 'inVerification', factionId: blue.id, points: 200});
    const calledOff = await game.addMission({status: 'inVerification', points: 900});

    await game.addMission({status: 'released', points: 30});
    await game.addMission({status: 'accepted', points: 700});
    await ok(gameMaster.patch(`/missions/${corrected.id}`, {revision: corrected.revision, points: 150, reason: 'Agreed'}));
    await ok(gameMaster.post(`/missions/${calledOff.id}/call-off`, {reason: 'Storm'}));
    await ok(change({state: 'ended', resultsPublished: true}));
    expect(standings(await results())).toEqual(['1. Red 180', '2. Blue 0']);

    await ok(helper.put(`/verifications/${randomUUID()}`, game.checkFields(late.checkpoints[0])));

    const answer = await results();
    const scores = await ok(helper.get(`${path}/scores`));
    const verifiedAt = corrected.statusHistory.at(-1).at;

    expect(standings(answer)).toEqual(['1. Blue 200', '2. Red 180']);
    expect(answer.factions.map(({factionId, points}) => ({factionId, points}))).toEqual(expect.arrayContaining(scores));
    expect((await results(game.redGeneral)).factions).toEqual(answer.factions);
    expect(answer.scoreOverTime).toEqual([
        {at: verifiedAt, factionId: red.id, points: 150},
        {at: expect.any(String), factionId: red.id, points: 180},
        {at: expect.any(String), factionId: blue.id, points: 200},
    ]);
    expect(answer.missions.map(({scored}) => scored)).toEqual([150, 200, 0, 30, 0]);
    expect(answer.missions[0].times).toEqual(Object.fromEntries(corrected.statusHistory.map(({status, at}) => [status, at])));
    expect(answer.missions[2].calledOff).toMatchObject({reason: 'Storm'});
});

test('equal totals share a place, and the next one is skipped', async () => {
    await ok(game.gameMaster.post(`${path}/factions`, {name: 'Green', color: '#00aa00'}));
    await game.addMission({status: 'verified'});
    await game.addMission({status: 'verified', factionId: game.blue.id});

    expect(standings(await results())).toEqual(['1. Blue 100', '1. Red 100', '3. Green 0']);
});

test('members get totals and places only while a game master has them published, and reopening takes that back', async () => {
    const members = [game.blueGeneral, game.redPlayer, await game.joinPlayer(), await game.joinAdmitted()];
    const outsider = await server.signUp();
    const statuses = () => Promise.all([...members, outsider].map(async (client) => (await client.get(`${path}/results`)).status));

    await game.addMission({status: 'verified'});
    expect(await change({resultsPublished: true})).toMatchObject({status: 409, body: {code: 'resultsBeforeEnd'}});
    await ok(change({state: 'ended'}));
    expect((await game.helper.patch(path, {resultsPublished: true})).status).toBe(403);
    expect((await change({resultsPublished: true, name: 'Renamed'})).body.code).toBe('eventEnded');
    expect(await statuses()).toEqual([404, 404, 404, 404, 404]);

    await ok(change({resultsPublished: true}));
    expect(await statuses()).toEqual([200, 200, 200, 200, 404]);
    for (const client of members) {
        expect((await ok(client.get(path))).resultsPublished).toBe(true);
        expect(await results(client)).toEqual({
            published: true,
            factions: [
                {factionId: game.red.id, name: 'Red', color: game.red.color, points: 100, place: 1},
                {factionId: game.blue.id, name: 'Blue', color: game.blue.color, points: 0, place: 2},
            ],
        });
    }

    const {startsAt, endsAt} = game.event;

    expect((await ok(game.gameMaster.post(`${path}/copy`, {name: 'Next year', startsAt, endsAt}))).resultsPublished).toBe(false);
    expect((await ok(change({state: 'active'}))).resultsPublished).toBe(false);
    await ok(change({state: 'ended'}));
    expect(await statuses()).toEqual([404, 404, 404, 404, 404]);
});
