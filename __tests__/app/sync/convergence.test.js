import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {canCallOff, nextSteps} from '../../../rules/workflow.js';
import {selectOpenCheckpoints} from '../../../src/reducers/checks.js';
import {openEvent, refreshMembers} from '../../../src/reducers/events.js';
import * as selectors from '../../../src/reducers/selectors.js';
import {signIn} from '../../../src/reducers/session.js';
import * as writes from '../../../src/reducers/writes.js';
import {eventually, FIELD, ok, PASSWORD, startServer, stopPhones} from '../../support/phone.js';
import {withScenes} from '../../support/syncScene.js';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 20270106);
const RUNS = Number(process.env.CONVERGENCE_RUNS ?? 2);
const STEPS = 160;

const newScene = withScenes();

const choose = (list, pick) => list[pick % list.length];
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const point = {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]};
const isScrap = ({points}) => points === 0;

// Each gives a write that plants `mark` on the server exactly once, or nothing if the phone shows no target for it.
const MARKED_WRITES = {
    create: ({scene, eventId, mark, pick, serial}) =>
        writes.createMission({eventId, ...scene.missionFields({number: serial, briefing: mark, factionId: choose([scene.red, scene.blue], pick).id})}),

    edit: ({eventId, missions, mark, pick, serial}) => {
        const mission = choose(
            missions.filter(({status}) => status !== 'planned'),
            pick,
        );

        return mission && writes.updateMission({eventId, missionId: mission.id, points: serial, reason: mark});
    },

    move: ({eventId, event, missions, mark, pick}) => {
        const steps = missions.flatMap((mission) => (mission.waiting?.to ? [] : nextSteps(mission, event.membership, event).map(({to}) => ({mission, to}))));
        const step = choose(steps, pick);

        return step && writes.moveMission({eventId, missionId: step.mission.id, to: step.to, reason: mark, revision: step.mission.revision});
    },

    callOff: ({eventId, missions, mark, pick}) => {
        const mission = choose(missions.filter(canCallOff), pick);

        return mission && writes.callOffMission({eventId, missionId: mission.id, reason: mark});
    },

    check: ({scene, phone, eventId, mark, pick}) => {
        const checkpoint = choose(phone.select(selectOpenCheckpoints, eventId), pick);

        return checkpoint && writes.submitCheck({eventId, ...scene.checkFields(checkpoint, {note: mark, result: pick % 4 ? 'pass' : 'fail'})});
    },

    draw: ({scene, eventId, mark, pick}) =>
        writes.createLayerFeature({
            eventId,
            layer: 'hq',
            name: mark,
            geometry: point,
            visibility: 'faction',
            factionId: choose([scene.red, scene.blue], pick).id,
        }),
};

// Later writes may overwrite these, so they count for convergence only.
const OTHER_WRITES = {
    rename: ({scene, eventId, pick, serial}) =>
        pick % 2 ? writes.updateEvent({eventId, name: `Event ${serial}`}) : writes.updateFaction({eventId, factionId: scene.red.id, name: `Red ${serial}`}),

    scrap: ({scene, phone, eventId, pick, serial}) => {
        const scrap = choose(phone.select(selectors.selectMissions, eventId).filter(isScrap), pick);

        return scrap
            ? writes.deleteMission({eventId, missionId: scrap.id})
            : writes.createMission({eventId, ...scene.missionFields({number: serial, points: 0})});
    },

    reinstate: ({eventId, missions}) => {
        const mission = missions.find(({calledOff}) => calledOff);

        return mission && writes.reinstateMission({eventId, missionId: mission.id});
    },

    hideOrErase: ({phone, eventId, pick}) => {
        const features = phone.select(selectors.selectLayerFeatures, eventId).filter(({properties}) => properties.name === 'Scrap');
        const featureId = choose(features, pick)?.id;

        if (!featureId) {
            return writes.createLayerFeature({eventId, layer: 'hq', name: 'Scrap', geometry: point, visibility: 'everyone'});
        }

        return pick % 3
            ? writes.updateLayerFeature({eventId, featureId, visibility: choose(['staff', 'everyone'], pick)})
            : writes.deleteLayerFeature({eventId, featureId});
    },

    changePlace: ({scene, eventId, pick}) => {
        const places = [...[scene.red, scene.blue].map(({id}) => ({role: 'general', factionId: id})), {role: 'orga', factionId: null}];

        return writes.updateMember({eventId, membershipId: scene.secondRedGeneral.membership.id, ...choose(places, pick)});
    },
};

const WRITES_BY_ROLE = {
    gameMaster: ['create', 'edit', 'edit', 'move', 'move', 'move', 'move', 'callOff', 'check', 'draw', ...Object.keys(OTHER_WRITES)],
    orga: ['check'],
    general: ['move'],
};

const follow = (phone, eventId) => Promise.all([phone.dispatch(openEvent(eventId)), phone.dispatch(refreshMembers(eventId))]);

const MISHAPS = {
    flightMode: (phone) => phone.goOffline(),
    cut: (phone) => phone.link.cut(),
    loginPage: (phone) => phone.link.showLoginPage(),
    noSocket: (phone) => phone.link.refuseSockets(),
    lostReplies: (phone) => phone.link.loseReplies(2),
    slow: (phone) => phone.link.slow({delayMs: 80}),
    restart: async (phone, eventId, pick) => {
        await phone.restart({killed: pick % 3 > 0});
        follow(phone, eventId);
    },
};

const step = fc.record({
    actor: fc.constantFrom(0, 0, 1, 1, 2, 3, 4, 5),
    kind: fc.oneof(
        {weight: 6, arbitrary: fc.constant('write')},
        {weight: 2, arbitrary: fc.constant('recover')},
        {weight: 2, arbitrary: fc.constantFrom(...Object.keys(MISHAPS))},
    ),
    pick: fc.nat(10000),
    pauseMs: fc.nat(25),
});

const viewOnServer = async (client, eventId) => {
    const get = (path) => ok(client.get(`/events/${eventId}/${path}`));
    const {event, factions, missions} = await get('snapshot');
    const scores = (await get('scores')).map(({factionId, points}) => ({id: factionId, points}));

    return [[event], factions, missions, await get('members'), (await get('layers')).features, scores].map(byId);
};

const viewOnPhone = (phone, eventId) => {
    const {selectEvents, selectFactions, selectMissions, selectMembers, selectLayerFeatures, selectScores} = selectors;
    const scores = phone.select(selectScores, eventId).map(({factionId, points}) => ({id: factionId, points}));

    return [...[selectEvents, selectFactions, selectMissions, selectMembers, selectLayerFeatures].map((list) => phone.select(list, eventId)), scores].map(byId);
};

const marksOnServer = async ({gameMaster, eventId}) => {
    const missions = await ok(gameMaster.get(`/events/${eventId}/missions`));
    const checks = await Promise.all(missions.map(({id}) => ok(gameMaster.get(`/missions/${id}/verifications`))));
    const {features} = await ok(gameMaster.get(`/events/${eventId}/layers`));

    return [
        ...missions.flatMap(({briefing, statusHistory, changes}) => [briefing, ...[...statusHistory, ...changes].map(({reason}) => reason)]),
        ...checks.flat().map(({note}) => note),
        ...features.map(({properties}) => properties.name),
    ];
};

/** Each phone's memory, and then its disk, must come to equal the server's lists. */
const expectConvergence = async (phones, clients, eventId) => {
    for (const [actor, phone] of phones.entries()) {
        const expected = await viewOnServer(clients[actor], eventId);

        await eventually(() => expect(viewOnPhone(phone, eventId)).toEqual(expected), {timeout: 60000});
        phone.goOffline();
        await phone.restart();
        await phone.dispatch(openEvent(eventId));
        expect(viewOnPhone(phone, eventId)).toEqual(expected);
    }
};

const runCommand = async (name, ...values) => {
    const {createLog} = await global.importNatively('../../server/log.js');
    const command = await global.importNatively(`../../server/backup/${name}.js`);

    await command[name](...values, createLog(values[0]));
};

/** Runs `work` while a server that was restored from the backup stands in the place of this one. */
const whileRestored = async (server, backupFile, work) => {
    await server.stop();

    const restored = await startServer({settings: {port: Number(new URL(server.url).port)}});

    try {
        await restored.stop();
        await runCommand('restore', restored.settings, backupFile);
        await restored.start();
        await work(restored);
    } finally {
        await restored.close();
        await server.start();
    }
};

// A restore ends all sessions. Signing in before the app hears of that keeps its cache, whose cursor is ahead of the server.
const signInAgain = async (server, phone, {user}, eventId) => {
    phone.link.restore();
    phone.link.refuseSockets();
    phone.link.breakRequests(({method}) => method === 'GET');
    await phone.dispatch(signIn({email: user.email, password: PASSWORD}));
    phone.goOnline();
    await follow(phone, eventId);

    return server.withToken((await ok(server.anonymous.post('/auth/sign-in', {email: user.email, password: PASSWORD}))).token);
};

const play = async (steps, tally) => {
    const scene = await newScene();
    const {eventId} = scene;
    const clients = [scene.gameMaster, await scene.addMember('Greta', 'gameMaster'), scene.helper, scene.redGeneral, scene.secondRedGeneral, scene.blueGeneral];

    for (const status of ['planned', 'offered', 'offered', 'accepted', 'inVerification', 'inVerification']) {
        await Promise.all([scene.red, scene.blue].map(({id}) => scene.addMission({status, factionId: id, points: 1000})));
    }

    const phones = await Promise.all(clients.map((client) => scene.phoneOf(client)));
    const made = [];
    const everListed = new Set();
    const backupFile = join(scene.server.settings.dataDir, `${eventId}.backup`);

    // A refused answer leaves the list once a later answer to that mission is taken, so the list is read before every write.
    const noteRefusals = (phone) => phone.select(selectors.selectRefusedWrites).forEach(({label, typed}) => everListed.add(`${label}${typed}`));

    await Promise.all(phones.map((phone) => follow(phone, eventId)));

    for (const [index, {actor, kind, pick, pauseMs}] of steps.entries()) {
        const phone = phones[actor];

        if (kind === 'write') {
            const event = phone.select(selectors.selectEvent, eventId);
            const name = choose(WRITES_BY_ROLE[event.membership.role], pick + index);
            const missions = phone.select(selectors.selectMissions, eventId).filter((mission) => !isScrap(mission));
            const mark = `<mark ${index}>`;
            const write = {...MARKED_WRITES, ...OTHER_WRITES}[name]({scene, phone, eventId, event, missions, mark, pick, serial: index + 1});

            noteRefusals(phone);
            made.push({mark: MARKED_WRITES[name] && write && mark, actor, outcome: write && phone.dispatch(write)});
        } else {
            await (kind === 'recover' ? phone.goOnline() : MISHAPS[kind](phone, eventId, pick));
        }

        await (index === STEPS / 2 ? runCommand('backUp', scene.server.settings, backupFile) : sleep(pauseMs));
    }

    phones.forEach((phone) => phone.goOnline());
    await eventually(() => expect(phones.flatMap((phone) => phone.select(selectors.selectOutbox))).toEqual([]), {timeout: 90000});

    await expectConvergence(phones, clients, eventId);

    const marks = await marksOnServer(scene);

    phones.forEach(noteRefusals);

    for (const {mark, actor, outcome} of made.filter((write) => write.mark)) {
        const listed = [...everListed].some((text) => text.includes(mark));
        const refused = listed || (await outcome).state === 'refused';
        // A repeat is authorised again, so a general who has changed sides can be refused an answer that had already counted.
        const allowed = refused ? [0, ...(clients[actor] === scene.secondRedGeneral ? [1] : [])] : [1];
        const timesStored = marks.filter((found) => found === mark).length;

        expect({mark, refused, timesStored}).toEqual({mark, refused, timesStored: allowed.includes(timesStored) ? timesStored : allowed[0]});
        tally[refused ? 'refused' : 'stored'] += 1;
    }

    await whileRestored(scene.server, backupFile, async (restored) => {
        const signedIn = await Promise.all(phones.map((phone, actor) => signInAgain(restored, phone, clients[actor], eventId)));

        await expectConvergence(phones, signedIn, eventId);
    });
};

test(
    'phones that go through random writes, deletes, role changes, cut links, lost replies, restarts and a restore end equal to the server, with no write lost or doubled',
    async () => {
        const tally = {stored: 0, refused: 0};
        const steps = fc.noBias(fc.array(step, {minLength: STEPS, maxLength: STEPS}));

        // Real sockets make a run unrepeatable in its timing, so a failure is reported as it is and not shrunk.
        await fc.assert(fc.asyncProperty(steps, (some) => play(some, tally)).afterEach(stopPhones), {seed: SEED, numRuns: RUNS, endOnFailure: true});

        expect(tally.stored).toBeGreaterThan(10 * RUNS);
        expect(tally.refused).toBeGreaterThan(0);
    },
    RUNS * 200000,
);
