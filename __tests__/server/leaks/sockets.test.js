import {randomUUID} from 'node:crypto';
import {fixAt, listen, until} from '../../support/live.js';
import {geoJsonOf, importFile, POINT} from '../../support/mapFiles.js';
import {ok, startServer} from '../../support/server.js';
import {createWorld, decoded, findIn, MAY_SEE} from './world.js';

let server;
let world;
let overseer;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    world = await createWorld(server);
    overseer = await listen(world.gameMaster, world.event.id);
});

afterEach(() => server.hangUp());

afterAll(() => server.close());

const hearsPosition = (ear, lat) => until(() => [...ear.map.people.values()].some((person) => person.lat === lat));

/** Waits until the batch with this position has gone out, and each open socket has received all that was sent to it. */
const settle = async (lat, ears) => {
    await hearsPosition(overseer, lat);
    await Promise.all(ears.filter(({socket}) => socket.connected).map(({drain}) => drain()));
};

const importPlannedMission = () => {
    const form = new FormData();

    form.append('file', new Blob([`number,title,faction,points\n9000,${world.word('planned')},Red,1\n`]), 'script.csv');

    return ok(world.gameMaster.post(`${world.path}/missions/import`, form));
};

/** Edits and removes what was planted for a faction, since those messages differ from the ones for new things. */
const stir = async (side, ids) => {
    const {gameMaster, word, event} = world;

    await ok(gameMaster.patch(`/missions/${ids.mission}`, {revision: 2, briefing: word(side)}));
    await ok(gameMaster.patch(`/members/${ids.member}`, {callsign: word(`${side}Team`)}));
    await ok(gameMaster.patch(`/layers/${ids.feature}`, {name: word(`${side}Team`)}));
    await ok(importFile(gameMaster, event.id, geoJsonOf([{geometry: POINT}]), `layer=hq&visibility=faction&factionId=${ids.faction}`));
    await ok(gameMaster.delete(`/layers/${ids.feature}`));
    await ok(gameMaster.delete(`/members/${ids.member}`));
    await world.plantFaction(side);
    await ok(gameMaster.delete(`/join-codes/${(await ok(gameMaster.get(`/factions/${ids.faction}/join-codes`)))[0].id}/members`));
};

const stirPlanned = async () => {
    const {mission} = await world.plantMission('planned', world.red, 'planned');

    await ok(world.gameMaster.patch(`/missions/${mission.id}`, {revision: 1, title: world.word('planned')}));
    await ok(world.gameMaster.delete(`/missions/${mission.id}`));
    await importPlannedMission();
};

test('field fault: no socket carries an id or a word of another faction or event', async () => {
    const foreign = await createWorld(server);
    const clients = {...world, anonymousPlayer: await world.joinPlayer(), admittedPlayer: await world.joinAdmitted(), outsider: await server.signUp()};
    const viewers = Object.keys(MAY_SEE).filter((viewer) => viewer !== 'nobody');
    const listenAll = () => Promise.all(viewers.map((viewer) => listen(clients[viewer], viewer !== 'outsider' && world.event.id)));
    const early = await listenAll();
    const [{red, blue}] = await Promise.all([world.plantEverything(), foreign.plantEverything()]);
    const late = await listenAll();

    await Promise.all([hearsPosition(late[viewers.indexOf('redGeneral')], red.lat), hearsPosition(late[viewers.indexOf('blueGeneral')], blue.lat)]);
    await hearsPosition(late[viewers.indexOf('admittedPlayer')], red.lat);
    await Promise.all([stir('red', red), stir('blue', blue), stirPlanned()]);
    await world.plantPosition('staff', world.helper);
    await world.plantPosition('blueTeam', world.blueGeneral);

    // Players' batches come last, and this one would hold the two above if they leaked.
    const lastLat = await world.plantPosition('redTeam', world.redGeneral);

    await hearsPosition(early[viewers.indexOf('admittedPlayer')], lastLat);
    await settle(lastLat, [...early, ...late]);

    viewers.forEach((viewer, index) => {
        const traffic = decoded([...early[index].log, ...late[index].log]);

        expect([viewer, findIn(traffic, world.secretsFrom(clients[viewer], MAY_SEE[viewer], foreign))]).toEqual([viewer, []]);
    });
    expect(
        findIn(decoded(late[viewers.indexOf('redGeneral')].log), [
            [String(red.lat), 'position'],
            [red.mission, 'mission'],
        ]),
    ).toHaveLength(2);
    await expect(server.anonymous.connect()).rejects.toMatchObject({data: {status: 401}});
});

test('a general hears nothing at all while the other faction and the script change', async () => {
    const ear = await listen(world.redGeneral, world.event.id);

    await until(() => ear.map.synced);
    ear.log.length = 0;
    await stir('blue', await world.plantFaction('blue'));
    await stirPlanned();
    await settle(await world.plantPosition('blue', world.blueGeneral), [ear]);
    expect(ear.log).toEqual([]);
});

test('a socket message about something hidden is answered as if it did not exist', async () => {
    const foreign = await createWorld(server);
    const socket = await world.redGeneral.connect();
    const hiddenMissions = [
        await world.addMission(),
        await world.addMission({status: 'offered', factionId: world.blue.id}),
        await foreign.addMission({status: 'offered'}),
    ];
    const messages = [
        ['event:watch', foreign.event.id, (eventId) => ({eventId, positions: true})],
        ['position:update', foreign.event.id, (eventId) => ({eventId, ...fixAt()})],
        ...hiddenMissions.map(({id}) => ['mission:respond', id, (missionId) => ({missionId, to: 'accepted'})]),
    ];

    for (const [name, id, payloadFor] of messages) {
        const answer = await socket.emitWithAck(name, payloadFor(id));

        expect([answer.ok, answer]).toEqual([false, await socket.emitWithAck(name, payloadFor(randomUUID()))]);
    }
});

test.each([
    [
        'a change of faction',
        'secondRedGeneral',
        MAY_SEE.blueGeneral,
        ({membership}) => world.gameMaster.patch(`/members/${membership.id}`, {factionId: world.blue.id}),
    ],
    ['a demotion to player', 'secondRedGeneral', MAY_SEE.redPlayer, ({membership}) => world.gameMaster.patch(`/members/${membership.id}`, {role: 'player'})],
    [
        'a demotion to general',
        'deputy',
        MAY_SEE.blueGeneral,
        ({membership}) => world.gameMaster.patch(`/members/${membership.id}`, {role: 'general', factionId: world.blue.id}),
    ],
    ['a removal', 'deputy', [], ({membership}) => world.gameMaster.delete(`/members/${membership.id}`)],
    ['a sign-out', 'deputy', [], (client) => client.post('/auth/sign-out')],
    ['a deleted account', 'deputy', [], (client) => client.delete('/me')],
])('%s takes effect on an open socket before the request returns', async (_name, who, owners, act) => {
    const client = world[who] ?? (await world.addMember('Deputy', 'gameMaster'));
    const ear = await listen(client, world.event.id);

    await hearsPosition(ear, await world.plantPosition('red', world.redGeneral));
    await ok(act(client));

    // What was sent before the change may still be on its way, so only marks made from now on count.
    world.marks.clear();
    await world.plantEverything();
    await settle(await world.plantPosition('red', world.redGeneral), [ear]);

    const secrets = world.secretsFrom(client, owners);

    expect(findIn(decoded(ear.log), secrets)).toEqual([]);
    expect(findIn(decoded(overseer.log), secrets).length).toBeGreaterThan(5);
});
