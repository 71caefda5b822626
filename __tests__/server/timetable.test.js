import {randomUUID} from 'node:crypto';
import {catchUp, takePage} from '../support/changes.js';
import {listen, until} from '../support/live.js';
import {createClock, FIELD, ok, seedEvent, startServer} from '../support/server.js';

const MINUTE_MS = 60 * 1000;

const clock = createClock();
let server;
let game;
let path;
let onQuery = () => {};

beforeAll(async () => {
    server = await startServer({clock, settings: {onQuery: ({query}) => onQuery(query.sql)}});
    game = await seedEvent(server, {timeZone: 'Europe/Berlin'});
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const inMinutes = (minutes) => new Date(clock.now() + minutes * MINUTE_MS).toISOString();
const plus = (time, minutes) => new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();
const reload = ({id}, client = game.gameMaster) => ok(client.get(`/missions/${id}`));
const edit = ({id, revision}, change, client = game.gameMaster) => client.patch(`/missions/${id}`, {revision, ...change});
const move = (client, {id}, to, rest) => client.post(`/missions/${id}/transitions`, {to, ...rest});
const delay = (minutes, rest) => ok(game.gameMaster.post(`${path}/timetable/delay`, {minutes, ...rest}));
const stepsOf = async (mission) => (await reload(mission)).statusHistory.map(({status}) => status).join(' ');

const pass = async (minutes) => {
    clock.advance(minutes * MINUTE_MS);
    await server.context.timetable.run();
};

const callCeaseFire = async () => {
    const {id} = await ok(game.helper.post(`${path}/notices`, {kind: 'ceaseFire'}));

    return () => ok(game.gameMaster.post(`${path}/notices`, {kind: 'resume', ends: id}));
};

describe('a step', () => {
    test('is taken at its time with nobody asking, and reaches the general', async () => {
        const general = await listen(game.redGeneral, game.event.id);
        const {id} = await game.addMission({offerAt: inMinutes(10), verifyWhen: 'accepted'});

        clock.advance(10 * MINUTE_MS);

        const {mission} = await until(() => general.heard('mission:status').find(({missionId}) => missionId === id));

        expect(mission.statusHistory.at(-1)).toMatchObject({status: 'offered', byName: 'Morgan', byTimetable: true});
        await ok(move(game.redGeneral, mission, 'accepted', {revision: mission.revision}));
        await until(async () => (await reload(mission)).checkpoints.length === 1);
    });

    test('is taken once through a restart, and a declined mission is not offered again', async () => {
        const [kept, declined] = await Promise.all([1, 2].map(() => game.addMission({offerAt: inMinutes(10), dueAt: inMinutes(30), verifyWhen: 'due'})));

        await pass(9);
        expect(await stepsOf(kept)).toBe('planned');
        await server.stop();
        clock.advance(2 * MINUTE_MS);
        await server.start();
        await until(async () => (await stepsOf(declined)) === 'planned offered');
        await ok(move(game.redGeneral, kept, 'accepted'));
        await ok(move(game.redGeneral, declined, 'declined', {reason: 'No'}));
        await pass(10);
        expect(await stepsOf(kept)).toBe('planned offered accepted');
        await pass(10);
        await server.restart();
        await pass(10);
        expect([await stepsOf(kept), await stepsOf(declined)]).toEqual(['planned offered accepted inVerification', 'planned offered declined']);
    });

    test('waits for the end of a cease-fire, and an offer past its due time for the game master', async () => {
        const [held, missed] = [await game.addMission({offerAt: inMinutes(5)}), await game.addMission({offerAt: inMinutes(5), dueAt: inMinutes(8)})];
        const resume = await callCeaseFire();

        await pass(10);
        expect(await stepsOf(held)).toBe('planned');
        await resume();
        await until(async () => (await stepsOf(held)) === 'planned offered');
        await pass(1);
        expect(await stepsOf(missed)).toBe('planned');
        await ok(move(game.gameMaster, missed, 'offered'));
    });

    test('waits while the event is not active, or the mission is called off', async () => {
        const draft = await seedEvent(server, {state: 'draft'});
        const early = await draft.addMission({offerAt: inMinutes(1)});
        const calledOff = await game.addMission({status: 'accepted', dueAt: inMinutes(1), verifyWhen: 'due'});

        await ok(game.gameMaster.post(`/missions/${calledOff.id}/call-off`, {reason: 'Storm'}));
        await pass(5);
        expect([(await reload(early, draft.helper)).status, (await reload(calledOff)).status]).toEqual(['planned', 'accepted']);
        await ok(draft.gameMaster.patch(`/events/${draft.event.id}`, {state: 'active'}));
        await ok(game.gameMaster.delete(`/missions/${calledOff.id}/call-off`));
        await until(async () => (await reload(early, draft.helper)).status === 'offered' && (await reload(calledOff)).status === 'inVerification');
    });

    test('names the game master who set it, also once they have gone', async () => {
        const other = await game.addMember('Gale', 'gameMaster');
        const [first, second] = [await game.addMission(), await game.addMission()];

        await ok(edit(first, {offerAt: inMinutes(5)}, other));
        await ok(edit(second, {offerAt: inMinutes(15)}, other));
        await ok(game.gameMaster.delete(`/members/${other.membership.id}`));
        await pass(10);
        expect((await reload(first)).statusHistory.slice(1)).toMatchObject([{byName: 'Gale', byUserId: other.user.id}]);
        await ok(other.delete('/me', {}));
        await pass(10);
        expect((await reload(second)).statusHistory.slice(1)).toMatchObject([{byName: 'Deleted user', byUserId: null}]);
    });

    test('and an edit in the same second both hold', async () => {
        const missions = await Promise.all([1, 2, 3, 4].map(() => game.addMission({offerAt: inMinutes(5)})));
        const rename = (mission, index) => ok(edit(mission, {title: 'New', ...(index % 2 && {base: {title: mission.title}})}));

        await Promise.all([pass(5), ...missions.map(rename)]);
        for (const mission of missions) {
            expect([await stepsOf(mission), (await reload(mission)).title]).toEqual(['planned offered', 'New']);
        }
    });

    test("is not taken again by a game master's own step that waited to be sent", async () => {
        const mission = await game.addMission({offerAt: inMinutes(5)});

        await pass(5);

        const declined = await ok(move(game.redGeneral, mission, 'declined', {reason: 'No'}));

        expect(await ok(move(game.gameMaster, mission, 'offered', {revision: mission.revision}))).toMatchObject({status: 'declined'});
        expect(await ok(move(game.gameMaster, mission, 'offered', {revision: declined.revision}))).toMatchObject({status: 'offered'});
    });

    test('opens the token that was printed early', async () => {
        const {id, dueAt} = await game.addMission({offerAt: inMinutes(5), dueAt: inMinutes(60)});
        const {token} = await ok(game.gameMaster.post(`/missions/${id}/tokens`));
        const redeem = () => server.anonymous.post('/player/redeem', {token});

        expect(await redeem()).toMatchObject({status: 409, body: {code: 'notOpenYet', message: expect.stringMatching(/^Not open yet\D+$/)}});
        await pass(5);
        expect(await ok(redeem())).toMatchObject({title: 'Hold the bridge', dueAt});
    });
});

test.each([
    ['dueBeforeOffer', {offerAt: '2030-01-01T10:00:00Z', dueAt: '2030-01-01T10:00:00Z'}],
    ['dueTimeNeeded', {verifyWhen: 'due'}],
    ['contestNeedsCheck', {verifyWhen: 'accepted', contest: 'Race', objectives: []}],
])('refuses a timetable that cannot work: %s', async (code, fields) => {
    expect((await game.gameMaster.post(`${path}/missions`, game.missionFields(fields))).body.code).toBe(code);
    expect((await edit(await game.addMission(), fields)).body.code).toBe(code);
});

describe('a delay', () => {
    test('moves what has not fired or passed, and holds up neither an answer nor a step', async () => {
        const ahead = await game.addMission({offerAt: inMinutes(20), dueAt: inMinutes(40)});
        const [running, over] = await Promise.all([40, 5].map((minutes) => game.addMission({offerAt: inMinutes(1), dueAt: inMinutes(minutes)})));

        await pass(2);
        await pass(8);

        const read = await reload(running, game.redGeneral);

        await delay(15);
        expect(await Promise.all([ahead, running, over].map((mission) => reload(mission)))).toMatchObject([
            {offerAt: plus(ahead.offerAt, 15), dueAt: plus(ahead.dueAt, 15)},
            {offerAt: running.offerAt, dueAt: plus(running.dueAt, 15), changes: [{fields: ['dueAt'], byTimetable: true}]},
            {offerAt: over.offerAt, dueAt: over.dueAt},
        ]);
        await ok(move(game.redGeneral, running, 'accepted', {revision: read.revision}));
        await ok(move(game.gameMaster, running, 'inVerification', {revision: running.revision + 2}));
        await pass(15);
        expect(await stepsOf(ahead)).toBe('planned');
        await delay(-15);
        await until(async () => (await stepsOf(ahead)) === 'planned offered');
    });

    test('that shortens an offer has its general read it again', async () => {
        const read = await reload(await game.addMission({status: 'offered', dueAt: inMinutes(40)}), game.redGeneral);

        await delay(-10);
        expect((await move(game.redGeneral, read, 'accepted', {revision: read.revision})).body.code).toBe('orderChanged');
    });

    test('by the length of a cease-fire also moves what fell due in it', async () => {
        const mission = await game.addMission({offerAt: inMinutes(5), dueAt: inMinutes(10)});
        const resume = await callCeaseFire();

        await pass(20);
        await delay(20);
        await resume();
        await pass(4);
        expect(await reload(mission)).toMatchObject({status: 'planned', dueAt: plus(mission.dueAt, 20)});
        await pass(1);
        expect(await stepsOf(mission)).toBe('planned offered');
    });

    test('moves all or nothing, once for its key, and only for a game master', async () => {
        const missions = Array.from({length: 150}, () => game.missionFields({offerAt: inMinutes(500)}));
        const [first] = await ok(game.gameMaster.post(`${path}/missions/batch`, {missions}));
        const send = (client, headers) => client.post(`${path}/timetable/delay`, {minutes: 5}, headers);
        const key = {'idempotency-key': randomUUID()};
        let pages = 0;

        onQuery = (sql) => {
            if (sql.startsWith('insert into "missionLog"') && ++pages === 2) {
                throw new Error('A fault that this test makes');
            }
        };
        expect((await send(game.gameMaster)).status).toBe(500);
        expect(await reload(first)).toEqual(first);
        expect((await send(game.helper)).status).toBe(403);
        expect(await ok(send(game.gameMaster, key))).toEqual(await ok(send(game.gameMaster, key)));
        expect((await reload(first)).offerAt).toBe(plus(first.offerAt, 5));

        await pass(505);
        expect((await ok(game.gameMaster.get(`${path}/missions`))).slice(-150).map(({statusHistory}) => statusHistory.length)).toEqual(Array(150).fill(2));
    });
});

test('a copy across a clock change keeps its times of day', async () => {
    const original = await seedEvent(server, {state: 'draft', timeZone: 'Europe/Berlin', startsAt: '2031-03-22T09:00+01:00', endsAt: '2031-03-23T16:00+01:00'});

    await original.addMission({offerAt: '2031-03-22T14:30+01:00', dueAt: '2031-03-23T09:00+01:00', verifyWhen: 'due', contest: 'Mill', staffNote: 'Flag'});

    const dates = {name: 'Next week', startsAt: '2031-03-29T08:00+01:00', endsAt: '2031-03-30T16:00+02:00'};
    const copy = await ok(original.gameMaster.post(`/events/${original.event.id}/copy`, dates));

    expect(copy.timeZone).toBe('Europe/Berlin');
    expect(await ok(original.gameMaster.get(`/events/${copy.id}/missions`))).toMatchObject([
        {offerAt: '2031-03-29T13:30:00.000Z', dueAt: '2031-03-30T07:00:00.000Z', verifyWhen: 'due', contest: 'Mill', staffNote: 'Flag'},
    ]);
    expect((await original.gameMaster.patch(`/events/${copy.id}`, {timeZone: 'Mars/Olympus'})).body.field).toBe('timeZone');
});

describe('what only staff get', () => {
    const secrets = () => ({offerAt: inMinutes(900), verifyWhen: 'due', staffNote: 'A mine under the bridge', contest: 'Bridge'});

    test('changes nothing that the faction gets, and two edits of it are merged', async () => {
        const [offered, accepted] = await Promise.all(['offered', 'accepted'].map((status) => game.addMission({status, dueAt: inMinutes(999)})));
        const read = await ok(game.redGeneral.post(`/missions/${offered.id}/opened`, {}));
        const viewers = [game.redGeneral, await game.joinAdmitted()];
        const caches = await Promise.all(viewers.map((viewer) => catchUp(viewer, game.event.id)));
        const sockets = await Promise.all(viewers.map((viewer) => listen(viewer, game.event.id, {positions: false})));
        const before = structuredClone(caches);

        for (const mission of [offered, accepted]) {
            for (const [field, value] of Object.entries(secrets())) {
                await ok(edit(mission, {[field]: value, base: {[field]: mission[field]}, reason: 'Secret'}));
            }
        }

        expect(await reload(offered)).toMatchObject({staffNote: secrets().staffNote, contest: 'Bridge', changes: {length: 4}});
        expect((await edit(offered, {staffNote: 'Other', base: {staffNote: ''}})).body.code).toBe('editConflict');
        expect(await reload(offered, game.redGeneral)).toEqual(read);
        for (const [index, viewer] of viewers.entries()) {
            await takePage(viewer, game.event.id, caches[index]);
            await sockets[index].drain();
            expect(sockets[index].log.filter(({name}) => /^mission:|^event:stale/.test(name))).toEqual([]);
        }
        expect(caches).toEqual(before);
        await ok(move(game.redGeneral, offered, 'accepted', {revision: read.revision}));
    });

    test('is left out of an edit that the faction hears of, and the log keeps old and new values', async () => {
        const mission = await game.addMission({status: 'offered', dueAt: inMinutes(999), briefing: `${'Hold. '.repeat(99)}Until noon.`});
        const objectives = [...mission.objectives, {label: 'Ford', ...FIELD}];

        await ok(edit(mission, {...secrets(), points: 150, objectives, briefing: mission.briefing.replace('noon', 'dusk')}));

        const view = await reload(mission, game.redGeneral);
        const entry = await server.context.db.selectFrom('missionLog').selectAll().where('missionId', '=', mission.id).where('kind', '=', 'edited').execute();

        expect(view.changes).toMatchObject([{fields: ['points', 'briefing', 'objectives']}]);
        expect(JSON.stringify(view)).not.toMatch(/offerAt|verifyWhen|staffNote|contest|A mine/);
        expect(JSON.parse(entry[0].values)).toMatchObject({
            points: {from: 100, to: 150},
            contest: {from: null, to: 'Bridge'},
            objectives: {from: '', to: 'Ford (47.10000, 9.52000, 25 m)'},
            briefing: {from: '…. Hold. Hold. Until noon.', to: '…. Hold. Hold. Until dusk.'},
        });
    });

    test('includes how often a mission was edited while planned', async () => {
        let mission = await game.addMission();

        for (const points of [1, 2, 3]) {
            mission = await ok(edit(mission, {points}));
        }
        await ok(move(game.gameMaster, mission, 'offered'));

        const read = await reload(mission, game.redGeneral);

        expect(read).toMatchObject({revision: 2, changes: []});
        await ok(edit(await reload(mission), {points: 4}));
        expect((await move(game.redGeneral, mission, 'accepted', {revision: read.revision})).body.code).toBe('orderChanged');
        expect(await ok(move(game.redGeneral, mission, 'accepted', {revision: 3}))).toMatchObject({revision: 4, points: 4});
    });
});
