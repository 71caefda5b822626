import {randomUUID} from 'node:crypto';
import {ok, PASSWORD, FIELD, seedEvent, startServer} from '../support/server.js';

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const statusesOf = (answers) => answers.map(({status}) => status).sort();
const reload = ({id}) => ok(game.gameMaster.get(`/missions/${id}`));
const pass = (client, checkpoint) => client.put(`/verifications/${randomUUID()}`, game.checkFields(checkpoint));

// The order of arrival varies, so each race is run a few times.
describe.each([1, 2, 3])('round %d', () => {
    test('of two answers one wins', async () => {
        const mission = await game.addMission({status: 'offered'});
        const answers = await Promise.all([
            game.redGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}),
            game.secondRedGeneral.post(`/missions/${mission.id}/transitions`, {to: 'declined', reason: 'No'}),
        ]);

        expect(statusesOf(answers)).toEqual([200, 409]);
        expect(await reload(mission)).toMatchObject({status: answers.find(({status}) => status === 200).body.status, revision: mission.revision + 1});
    });

    test('of two edits one wins', async () => {
        const second = await game.addMember('Second', 'gameMaster');
        const mission = await game.addMission();
        const answers = await Promise.all(
            [game.gameMaster, second].map((client) => client.patch(`/missions/${mission.id}`, {revision: 1, title: client.user.displayName})),
        );

        expect(statusesOf(answers)).toEqual([200, 409]);
        expect((await reload(mission)).title).toBe(answers.find(({status}) => status === 200).body.title);
    });

    test('a number is given once', async () => {
        const second = await game.addMember('Second', 'gameMaster');
        const answers = await Promise.all(
            [game.gameMaster, second].map((client) => client.post(`/events/${game.event.id}/missions`, game.missionFields({number: 7}))),
        );

        expect(statusesOf(answers)).toEqual([201, 409]);
    });

    test('the last two checkpoints verify the mission once', async () => {
        const mission = await game.addMission({status: 'inVerification', objectives: Array(2).fill({label: 'Post', ...FIELD, requiresCheck: true})});
        const answers = await Promise.all([game.helper, game.gameMaster].map((client, index) => pass(client, mission.checkpoints[index])));

        expect(statusesOf(answers)).toEqual([200, 200]);
        expect((await reload(mission)).statusHistory.filter(({status}) => status === 'verified')).toHaveLength(1);
    });

    test('a checkpoint passes once', async () => {
        const {checkpoints} = await game.addMission({status: 'inVerification'});

        expect(statusesOf(await Promise.all([game.helper, game.gameMaster].map((client) => pass(client, checkpoints[0]))))).toEqual([200, 409]);
    });

    test.each([
        ['remove each other', (client, other) => client.delete(`/members/${other.membership.id}`), [204, 404]],
        ['demote each other', (client, other) => client.patch(`/members/${other.membership.id}`, {role: 'orga'}), [200, 403]],
        ['both leave', (client) => client.delete(`/members/${client.membership.id}`), [204, 409]],
        ['both delete their accounts', (client) => client.delete('/me'), [204, 409]],
    ])('when two game masters %s, one remains and owns the event', async (_name, act, statuses) => {
        const second = await game.addMember('Second', 'gameMaster');
        const answers = await Promise.all([act(game.gameMaster, second), act(second, game.gameMaster)]);
        const members = await ok(game.helper.get(`/events/${game.event.id}/members`));
        const {ownerId} = await ok(game.helper.get(`/events/${game.event.id}`));

        expect(statusesOf(answers)).toEqual(statuses);
        expect(members.filter(({role}) => role === 'gameMaster')).toMatchObject([{userId: ownerId}]);
    });

    test('an invite and an e-mail address are each taken once', async () => {
        const {code} = await ok(game.gameMaster.post(`/events/${game.event.id}/invites`, {role: 'orga'}));
        const guests = [await server.signUp(), await server.signUp()];
        const account = {email: `${randomUUID()}@example.org`, password: PASSWORD, displayName: 'Twin'};

        expect(statusesOf(await Promise.all(guests.map((guest) => guest.post('/invites/redeem', {code}))))).toEqual([200, 404]);
        expect(statusesOf(await Promise.all(guests.map(() => server.anonymous.post('/auth/sign-up', account))))).toEqual([201, 409]);
    });
});
