import {ok, seedEvent, startServer} from '../support/server.js';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
    game = await seedEvent(server);
});

afterAll(() => server.close());

const move = (client, mission, to, rest) => client.post(`/missions/${mission.id}/transitions`, {to, ...rest});
const reload = (mission, client = game.gameMaster) => ok(client.get(`/missions/${mission.id}`));
const statusesOf = (mission) => mission.statusHistory.map(({status}) => status);

describe('every status, target and role', () => {
    // Written out from the specification, not derived from rules/. One answer for each target, in this order.
    const TARGETS = ['planned', 'offered', 'accepted', 'declined', 'inVerification', 'verified', 'released'];
    const HIDDEN = [404, 404, 404, 404, 404, 404, 404];
    const EXPECTED = {
        planned: {gameMaster: [409, 200, 409, 409, 409, 409, 409], helper: [409, 403, 409, 409, 409, 409, 409], redGeneral: HIDDEN},
        offered: {
            gameMaster: [409, 409, 403, 403, 409, 409, 409],
            helper: [409, 409, 403, 403, 409, 409, 409],
            redGeneral: [409, 409, 200, 200, 409, 409, 409],
        },
        accepted: {
            gameMaster: [409, 409, 409, 409, 200, 409, 409],
            helper: [409, 409, 409, 409, 403, 409, 409],
            redGeneral: [409, 409, 409, 409, 403, 409, 409],
        },
        declined: {
            gameMaster: [409, 200, 409, 409, 409, 409, 409],
            helper: [409, 403, 409, 409, 409, 409, 409],
            redGeneral: [409, 403, 409, 409, 409, 409, 409],
        },
        inVerification: {
            gameMaster: [409, 409, 409, 409, 409, 409, 409],
            helper: [409, 409, 409, 409, 409, 409, 409],
            redGeneral: [409, 409, 409, 409, 409, 409, 409],
        },
        verified: {
            gameMaster: [409, 409, 409, 409, 409, 409, 200],
            helper: [409, 409, 409, 409, 409, 409, 403],
            redGeneral: [409, 409, 409, 409, 409, 409, 403],
        },
        released: {
            gameMaster: [409, 409, 409, 409, 409, 409, 409],
            helper: [409, 409, 409, 409, 409, 409, 409],
            redGeneral: [409, 409, 409, 409, 409, 409, 409],
        },
    };

    test.each(TARGETS)('from %s', async (status) => {
        const clients = {...game, outsider: await server.signUp()};
        const expected = {...EXPECTED[status], blueGeneral: HIDDEN, redPlayer: HIDDEN, outsider: HIDDEN};
        const answers = {};
        let mission = await game.addMission({status});

        for (const role of Object.keys(expected)) {
            answers[role] = [];
            for (const to of TARGETS) {
                const answer = await move(clients[role], mission, to, {reason: 'Because'});
                const isMoved = answer.status === 200;

                answers[role].push(answer.status);
                expect(await reload(mission)).toMatchObject(isMoved ? {status: to, revision: mission.revision + 1} : mission);
                expect(isMoved || answer.status === 404 || answer.body.message.includes(status.replace('V', ' v'))).toBe(true);
                mission = isMoved ? await game.addMission({status}) : mission;
            }
        }
        expect(answers).toEqual(expected);
    });
});

test('the history says who, when and why, and keeps a decline reason after a new offer', async () => {
    const declined = await game.addMission({status: 'declined'});
    const offered = await ok(move(game.gameMaster, declined, 'offered'));

    expect(declined.declineReason).toBe('Too far');
    expect(offered.declineReason).toBeNull();
    expect(statusesOf(offered)).toEqual(['planned', 'offered', 'declined', 'offered']);
    expect(offered.statusHistory[2]).toEqual({
        status: 'declined',
        byUserId: game.redGeneral.user.id,
        byName: 'Rhea',
        at: declined.updatedAt,
        reason: 'Too far',
    });
});

test.each([undefined, '', ' \n '])('a decline with the reason %j is refused', async (reason) => {
    const mission = await game.addMission({status: 'offered'});

    expect(await move(game.redGeneral, mission, 'declined', {reason})).toMatchObject({status: 400, body: {field: 'reason'}});
});

test('the second general is told who answered and how, in their language', async () => {
    const mission = await game.addMission({status: 'accepted'});
    const answer = (language) =>
        game.secondRedGeneral.post(`/missions/${mission.id}/transitions`, {to: 'declined', reason: 'No'}, {'accept-language': language});

    expect((await answer('en-GB')).body.message).toMatch(/^Rhea has already accepted this mission/);
    expect((await answer('de-DE,de;q=0.9')).body.message).toMatch(/^Rhea hat diese Mission schon angenommen/);
});

describe("a general's answer", () => {
    test('is refused after an edit, until the new order is read', async () => {
        const read = await game.addMission({status: 'offered'});
        const edited = await ok(game.gameMaster.patch(`/missions/${read.id}`, {revision: read.revision, briefing: 'Attack instead.'}));

        expect((await move(game.redGeneral, read, 'accepted', {revision: read.revision})).body.code).toBe('orderChanged');
        expect((await move(game.redGeneral, read, 'accepted', {revision: edited.revision})).status).toBe(200);
    });

    test('is refused after a new offer', async () => {
        const read = await game.addMission({status: 'offered'});

        await ok(move(game.secondRedGeneral, read, 'declined', {reason: 'No'}));
        await ok(move(game.gameMaster, read, 'offered'));
        expect((await move(game.redGeneral, read, 'accepted', {revision: read.revision})).body.code).toBe('orderChanged');
    });

    test('still stands after the offer was opened, called off and reinstated', async () => {
        const read = await game.addMission({status: 'offered'});

        await ok(game.secondRedGeneral.post(`/missions/${read.id}/opened`));
        await ok(game.gameMaster.post(`/missions/${read.id}/call-off`, {reason: 'Storm'}));
        await ok(game.gameMaster.delete(`/missions/${read.id}/call-off`));
        expect((await move(game.redGeneral, read, 'accepted', {revision: read.revision})).status).toBe(200);
    });
});

test('opening an offer is noted without a new revision, and an edit asks for it again', async () => {
    const mission = await game.addMission({status: 'offered'});
    const open = (client, revision) => client.post(`/missions/${mission.id}/opened`, {revision});

    expect((await open(game.gameMaster)).status).toBe(403);
    expect(await ok(open(game.redGeneral, mission.revision))).toMatchObject({openedAt: expect.any(String), revision: mission.revision});
    await ok(game.gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, title: 'Changed'}));
    expect((await ok(open(game.redGeneral, mission.revision))).openedAt).toBeNull();
});

test('verification opens one checkpoint for each objective that needs a check, and generals see only the count', async () => {
    const objectives = [true, false, true].map((requiresCheck, index) => ({label: `Post ${index}`, lat: 47, lng: 9, requiresCheck}));
    const mission = await game.addMission({status: 'inVerification', objectives});
    const asGeneral = await reload(mission, game.redGeneral);

    expect(mission.checkpoints.map(({objectiveId, state}) => [objectiveId, state])).toEqual([0, 2].map((index) => [mission.objectives[index].id, 'open']));
    expect(asGeneral.progress).toEqual({passed: 0, total: 2});
    expect(asGeneral).not.toHaveProperty('checkpoints');
});

test('with nothing to check, verification ends at once and the history shows both steps', async () => {
    const accepted = await game.addMission({status: 'accepted', objectives: []});
    const mission = await ok(move(game.gameMaster, accepted, 'inVerification'));

    expect(mission).toMatchObject({status: 'verified', revision: accepted.revision + 1});
    expect(statusesOf(mission).slice(-2)).toEqual(['inVerification', 'verified']);
});

describe('calling off', () => {
    const callOff = (mission, reason = 'Storm') => game.gameMaster.post(`/missions/${mission.id}/call-off`, {reason});

    test('stops transitions and is shown to the faction, until it is undone', async () => {
        const mission = await game.addMission({status: 'offered'});

        expect((await callOff(mission, ' ')).body.field).toBe('reason');
        await ok(callOff(mission));
        expect(await reload(mission, game.redGeneral)).toMatchObject({status: 'offered', calledOff: {reason: 'Storm'}});
        expect((await move(game.redGeneral, mission, 'accepted')).body.code).toBe('calledOff');
        await ok(game.gameMaster.delete(`/missions/${mission.id}/call-off`));

        const accepted = await ok(move(game.redGeneral, mission, 'accepted'));

        expect(accepted.calledOff).toBeNull();
        expect(accepted.changes.map(({kind}) => kind)).toEqual(['calledOff', 'reinstated']);
    });

    test.each(['planned', 'verified', 'released'])('is refused for a %s mission', async (status) => {
        expect((await callOff(await game.addMission({status}))).body.code).toBe('cannotCallOff');
    });
});

test('a score counts verified and released missions, and follows a correction', async () => {
    const {event, red, blue, gameMaster, blueGeneral, addMission} = await seedEvent(server);
    const scores = (client) => ok(client.get(`/events/${event.id}/scores`));
    const verified = await addMission({status: 'verified', points: 30});

    await addMission({status: 'released', points: 200});
    await addMission({status: 'inVerification', points: 4000});
    await ok(gameMaster.patch(`/missions/${verified.id}`, {revision: verified.revision, points: 35, reason: 'Typing error'}));
    expect(await scores(gameMaster)).toEqual([
        {factionId: red.id, points: 235},
        {factionId: blue.id, points: 0},
    ]);
    expect(await scores(blueGeneral)).toEqual([{factionId: blue.id, points: 0}]);
});
