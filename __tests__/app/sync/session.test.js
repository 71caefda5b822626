import {openEvent, refreshEvents, refreshMembers} from '../../../src/reducers/events.js';
import {selectEvents, selectMissions, selectOutbox, selectServerUrl, selectSessionProblem, selectUser} from '../../../src/reducers/selectors.js';
import {changeServer, deleteAccount, signIn, signOut} from '../../../src/reducers/session.js';
import {changeSettings} from '../../../src/reducers/settings.js';
import {createFaction, createMission, moveMission} from '../../../src/reducers/writes.js';
import {createLink} from '../../support/link.js';
import {eventually, FIELD, ok, PASSWORD, startPhone, startServer} from '../../support/phone.js';
import {drained, everythingOn, refusalOf, requestsTo, withScenes} from '../../support/syncScene.js';

const newScene = withScenes();

const tokenOf = (phone) => JSON.parse([...phone.device.disk.secrets.values()][0]).token;

test('field fault: after a game master signs out and a general signs in, nothing is left in memory, cache or feed', async () => {
    const {server, eventId, blue, gameMaster, redGeneral, blueGeneral, addMission, missionFields, phoneOf} = await newScene();
    const secret = await addMission({title: 'SECRET raid', factionId: blue.id, status: 'offered'});
    const phone = await phoneOf(gameMaster);
    const token = tokenOf(phone);

    await ok(blueGeneral.put(`/events/${eventId}/sharing`, {on: true}));
    await ok(blueGeneral.put(`/events/${eventId}/position`, {...FIELD, accuracyM: 5, recordedAt: new Date().toISOString()}));
    phone.services.positions.subscribe(eventId, () => {});
    await eventually(() => expect(phone.services.positions.people(eventId).size).toBe(1));
    await phone.dispatch(refreshMembers(eventId));
    await phone.device.files.write(`${phone.services.userFolder()}/photos/SECRET.jpg`, new Uint8Array(1));
    phone.link.breakRequests(({method, path}) => method === 'POST' && path.endsWith('/missions'));
    await phone.dispatch(createMission({eventId, ...missionFields({title: 'SECRET unsent'})}));

    // An answer for the game master is still on its way.
    const late = phone.link.holdReplies(({path, headers}) => path.includes('/changes') && headers.authorization.endsWith(token));
    const reopening = phone.dispatch(openEvent(eventId));

    await late.held;
    await phone.dispatch(signOut());
    expect(phone.services.positions.people(eventId).size).toBe(0);
    await phone.signIn(redGeneral);
    phone.link.restore();
    await reopening;
    await phone.open(eventId);
    await ok(gameMaster.patch(`/missions/${secret.id}`, {revision: secret.revision, briefing: 'SECRET change'}));
    await addMission({title: 'Open order', status: 'offered'});
    await eventually(() => expect(phone.select(selectMissions, eventId)).toMatchObject([{title: 'Open order'}]));
    await phone.services.account.cache.flush();

    for (const trace of ['SECRET', secret.id, blueGeneral.membership.id, gameMaster.user.email, token]) {
        expect(everythingOn(phone)).not.toContain(trace);
    }

    expect(phone.services.positions.people(eventId).size).toBe(0);
    expect(phone.link.openSockets()).toBe(1);
    await eventually(async () => expect((await server.withToken(token).get('/me')).status).toBe(401));
});

test('a sign-out with no connection wipes at once, and ends the session when the link returns', async () => {
    const {server, helper, phoneOf} = await newScene();
    const phone = await phoneOf(helper);
    const oldSession = server.withToken(tokenOf(phone));

    phone.goOffline();
    await phone.dispatch(signOut());
    await phone.restart();

    expect(phone.select(selectUser)).toBeNull();
    expect(everythingOn(phone)).not.toContain(helper.user.id);
    expect((await oldSession.get('/me')).status).toBe(200);

    phone.goOnline();
    await eventually(() => expect(phone.device.disk.secrets.size).toBe(0));
    expect((await oldSession.get('/me')).status).toBe(401);
});

test('a 401 leads to Sign-in and keeps the outbox, which is sent only as the user who filled it', async () => {
    const {server, eventId, gameMaster, helper, phoneOf, addMission} = await newScene();

    await addMission({title: 'Cached order'});

    const phone = await phoneOf(gameMaster, {rendered: true});

    phone.goOffline();
    await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    await ok(server.withToken(tokenOf(phone)).post('/auth/sign-out'));
    phone.goOnline();
    await phone.screen.findByLabelText('Password');

    expect(phone.select(selectSessionProblem)).toMatchObject({status: 401});
    await eventually(() => expect(everythingOn(phone)).not.toContain('Cached order'));

    phone.link.requests.length = 0;
    await phone.signIn(helper);
    await phone.open(eventId);
    expect(phone.select(selectOutbox)).toEqual([]);
    await phone.dispatch(signOut());
    expect(requestsTo(phone, /^POST .*factions/)).toEqual([]);

    await phone.signIn(gameMaster);
    await drained(phone);
    expect(await ok(gameMaster.get(`/events/${eventId}/factions`))).toHaveLength(3);
});

test('a session that is revoked elsewhere ends without the user doing anything', async () => {
    const {server, helper, phoneOf} = await newScene();
    const phone = await phoneOf(helper);

    await ok(server.withToken(tokenOf(phone)).post('/auth/sign-out'));
    await eventually(() => expect(phone.select(selectUser)).toBeNull());
    expect(phone.select(selectEvents)).toEqual([]);
});

test('deleting the account leaves nothing of it on the device', async () => {
    const {helper, eventId, phoneOf} = await newScene();
    const phone = await phoneOf(helper);

    expect(await phone.dispatch(deleteAccount())).toMatchObject({state: 'sent'});
    expect(phone.select(selectSessionProblem)).toBeNull();
    [helper.user.id, eventId].forEach((trace) => expect(everythingOn(phone)).not.toContain(trace));
});

test('a change of server keeps the two servers’ data and tokens apart', async () => {
    const {eventId, gameMaster, phoneOf} = await newScene();
    const other = await startServer();
    const otherLink = await createLink(other.url);

    try {
        const phone = await phoneOf(gameMaster);
        const firstToken = tokenOf(phone);

        phone.link.cut();
        await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
        await phone.dispatch(changeServer(` ${otherLink.url.toUpperCase()}/ `));
        expect(phone.select(selectUser)).toBeNull();
        await phone.signIn(await other.signUp('Morgan', gameMaster.user.email));
        await phone.restart();
        await phone.dispatch(refreshEvents());

        expect(phone.select(selectServerUrl)).toBe(otherLink.url);
        expect([phone.select(selectEvents), phone.select(selectOutbox)]).toEqual([[], []]);
        expect(JSON.stringify(otherLink.requests)).not.toMatch(new RegExp(`${firstToken}|${eventId}`));

        phone.link.restore();
        await phone.dispatch(changeServer(phone.link.url));
        expect(phone.select(selectEvents)).toMatchObject([{id: eventId}]);
        await drained(phone);
        expect(await ok(gameMaster.get(`/events/${eventId}/factions`))).toHaveLength(3);
    } finally {
        await otherLink.close();
        await other.close();
    }
});

test.each(['', 'ftp://example.org', 'http://two words', 'https://user:secret@example.org'])('the server address "%s" is refused', async (address) => {
    const phone = await startPhone({url: 'http://127.0.0.1'}, {rendered: false});

    expect(await phone.dispatch(changeServer(address))).toMatchObject({state: 'refused', problem: {field: 'serverUrl'}});
    expect(phone.select(selectServerUrl)).toBe(phone.link.url);
});

test('refusals come in the chosen language, by REST and by socket', async () => {
    const {server, eventId, redGeneral, addMission} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await startPhone(server, {rendered: false});
    const inGerman = async (path, body, client) => (await client.post(path, body, {'accept-language': 'de'})).body.message;
    const wrong = {email: redGeneral.user.email, password: `not ${PASSWORD}`};

    await phone.dispatch(changeSettings({language: 'de'}));
    await phone.restart();
    expect((await phone.dispatch(signIn(wrong))).problem.message).toBe(await inGerman('/auth/sign-in', wrong, server.anonymous));

    await phone.dispatch(changeSettings({language: 'en'}));
    await phone.signIn(redGeneral);
    await phone.dispatch(changeSettings({language: 'de'}));
    await phone.open(eventId);

    const forbidden = `/events/${eventId}/checkpoints`;

    await expect(phone.services.api.request({url: forbidden, responseType: 'arraybuffer'})).rejects.toMatchObject(
        (await redGeneral.get(forbidden, undefined, {'accept-language': 'de'})).body,
    );

    const problem = await refusalOf(phone, moveMission({eventId, missionId: mission.id, to: 'declined'}));

    expect(problem.message).toBe(await inGerman(`/missions/${mission.id}/transitions`, {to: 'declined'}, redGeneral));
    expect(requestsTo(phone, /transitions/)).toEqual([]);
});

test('a phone whose clock is an hour slow learns the server’s time, and knows it after an offline restart', async () => {
    const {helper, phoneOf} = await newScene();
    const hourMs = 3600000;
    const phone = await phoneOf(helper, {clock: {now: () => Date.now() - hourMs}});
    const errorInHours = () => (phone.services.clock.serverNow() - Date.now()) / hourMs;

    expect(errorInHours()).toBeCloseTo(0, 1);
    await eventually(() => expect([...phone.device.disk.records.keys()].join()).toContain('clockOffset'));
    phone.goOffline();
    await phone.restart();
    expect(errorInHours()).toBeCloseTo(0, 1);
});

test('a keychain that is locked at the start is read again in the foreground', async () => {
    const {helper, phoneOf} = await newScene();
    const phone = await phoneOf(helper);
    let locked = true;

    await phone.restart({
        edit: ({secrets}) => {
            secrets.get = (key) => (locked ? Promise.reject(new Error('Locked')) : Map.prototype.get.call(secrets, key));
        },
    });
    expect(phone.select(selectUser)).toBeNull();

    locked = false;
    phone.device.appState.setActive(true);
    await eventually(() => expect(phone.select(selectUser)?.id).toBe(helper.user.id));
});
