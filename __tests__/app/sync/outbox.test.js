import {openEvent} from '../../../src/reducers/events.js';
import {dismissRefusal, sendNow} from '../../../src/reducers/outbox.js';
import {selectEvent, selectFactions, selectMissions, selectOnline, selectOutbox, selectRefusedWrites} from '../../../src/reducers/selectors.js';
import {createEvent, createFaction, createMission, deleteMission, moveMission, setSharing, updateEvent, updateMission} from '../../../src/reducers/writes.js';
import {eventFields, eventually, ok} from '../../support/phone.js';
import {drained, freezeTimers, refusalOf, requestsTo, withScenes} from '../../support/syncScene.js';

const newScene = withScenes();

const statusesOf = (mission) => mission.statusHistory.map(({status}) => status);

describe.each([
    ['mission:respond', 0, () => {}],
    ['REST', 1, (phone) => phone.link.refuseSockets()],
])('an answer by %s', (_way, restCalls, prepare) => {
    const offerTo = async () => {
        const scene = await newScene();
        const mission = await scene.addMission({status: 'offered'});
        const phone = await scene.phoneOf(scene.redGeneral);
        const answer = (to, reason) => phone.dispatch(moveMission({eventId: scene.eventId, missionId: mission.id, to, reason, revision: mission.revision}));

        prepare(phone);
        await eventually(() => expect(phone.services.realtime.isConnected()).toBe(restCalls === 0));

        return {...scene, mission, phone, answer};
    };

    test('reaches the server and the store', async () => {
        const {mission, phone, answer, shown, onServer} = await offerTo();

        await answer('declined', 'No ammunition');
        await drained(phone);

        expect(await onServer(mission)).toMatchObject({status: 'declined', declineReason: 'No ammunition'});
        expect(shown(phone, mission).status).toBe('declined');
        expect(requestsTo(phone, /transitions/)).toHaveLength(restCalls);
    });

    test('counts once when its reply is lost', async () => {
        const {mission, phone, answer, onServer} = await offerTo();

        phone.link.loseReplies();
        await answer('accepted');
        await eventually(async () => {
            await phone.dispatch(sendNow());
            expect(phone.select(selectOutbox)).toEqual([]);
        });

        expect(statusesOf(await onServer(mission))).toEqual(['planned', 'offered', 'accepted']);
        expect(requestsTo(phone, /transitions/)).toHaveLength(restCalls + 1);
        expect(phone.select(selectRefusedWrites)).toEqual([]);
    });

    test('is refused with the name of the general who was first', async () => {
        const {mission, phone, answer, secondRedGeneral} = await offerTo();

        await ok(secondRedGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}));

        expect((await refusalOf(phone, () => answer('declined', 'Too far'))).message).toContain('Rolf');
    });
});

test('an answer made in a dead zone waits, outlives the app being killed, and goes when the link returns', async () => {
    const {eventId, addMission, phoneOf, redGeneral, shown, onServer} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await phoneOf(redGeneral);

    await phone.services.account.cache.flush();
    phone.goOffline();
    expect(await phone.dispatch(moveMission({eventId, missionId: mission.id, to: 'accepted', revision: mission.revision}))).toMatchObject({state: 'waiting'});
    await phone.restart({killed: true});
    await phone.dispatch(openEvent(eventId));

    expect(shown(phone, mission)).toMatchObject({status: 'offered', briefing: mission.briefing, waiting: {kind: 'moveMission', to: 'accepted'}});

    phone.goOnline();
    await drained(phone);

    expect((await onServer(mission)).status).toBe('accepted');
    expect(shown(phone, mission).status).toBe('accepted');
    expect(shown(phone, mission).waiting).toBeUndefined();
});

test('an event can be set up from nothing with no connection', async () => {
    const {gameMaster, phoneOf, missionFields} = await newScene();
    const phone = await phoneOf(gameMaster);

    phone.goOffline();

    const {id: eventId} = await phone.dispatch(createEvent(eventFields({name: 'Sunday skirmish'})));

    await phone.dispatch(openEvent(eventId));

    const {id: factionId} = await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    const {id: mistake} = await phone.dispatch(createMission({eventId, ...missionFields({factionId, number: 1})}));

    await phone.dispatch(deleteMission({eventId, missionId: mistake}));

    const {id: missionId} = await phone.dispatch(createMission({eventId, ...missionFields({factionId, number: 1})}));

    await phone.dispatch(updateMission({eventId, missionId, points: 5}));
    await phone.dispatch(moveMission({eventId, missionId, to: 'offered'}));
    await phone.dispatch(updateEvent({eventId, state: 'active'}));

    expect(phone.select(selectEvent, eventId)).toMatchObject({name: 'Sunday skirmish', state: 'draft', waiting: {to: 'active'}});
    expect(phone.select(selectFactions, eventId)).toMatchObject([{name: 'Green', waiting: {kind: 'createFaction'}}]);

    phone.goOnline();
    await drained(phone);

    const snapshot = await ok(gameMaster.get(`/events/${eventId}/snapshot`));

    expect(phone.select(selectRefusedWrites)).toEqual([]);
    expect(snapshot).toMatchObject({event: {state: 'active'}, missions: [{id: missionId, points: 5, status: 'offered'}]});
    await eventually(() => expect(phone.select(selectMissions, eventId)).toEqual(snapshot.missions));
});

test('a user’s own edits do not conflict, queued or from a form opened before the first was sent', async () => {
    const {eventId, addMission, phoneOf, gameMaster, redGeneral, onServer} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await phoneOf(gameMaster);
    const change = (fields) => phone.dispatch(updateMission({eventId, missionId: mission.id, revision: mission.revision, ...fields}));

    phone.goOffline();
    await change({title: 'First'});
    await change({points: 7});
    await ok(redGeneral.post(`/missions/${mission.id}/transitions`, {to: 'accepted'}));
    phone.goOnline();
    await drained(phone);
    await change({briefing: 'Third'});
    await drained(phone);

    expect(await onServer(mission)).toMatchObject({title: 'First', points: 7, briefing: 'Third'});
});

test('someone else’s edit still conflicts, and the refusal keeps the text', async () => {
    const {eventId, addMission, phoneOf, gameMaster, shown} = await newScene();
    const mission = await addMission();
    const phone = await phoneOf(gameMaster);

    phone.goOffline();
    await phone.dispatch(updateMission({eventId, missionId: mission.id, briefing: 'Typed in the forest'}));
    await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, briefing: 'Typed at the desk'}));
    phone.goOnline();
    await drained(phone);

    expect(phone.select(selectRefusedWrites)).toMatchObject([{kind: 'updateMission', typed: 'Typed in the forest', problem: {status: 409}}]);
    await eventually(() => expect(shown(phone, mission).briefing).toBe('Typed at the desk'));
});

test('field fault: when the first of three is refused, the other two arrive and the refusal is shown', async () => {
    const {eventId, addMission, phoneOf, gameMaster, missionFields} = await newScene();
    const phone = await phoneOf(gameMaster, {rendered: true});

    phone.goOffline();

    for (const number of [1, 2, 3]) {
        await phone.dispatch(createMission({eventId, ...missionFields({number, title: `Mine ${number}`})}));
    }

    await addMission({number: 1, title: 'Theirs'});
    phone.goOnline();
    await drained(phone);

    expect((await ok(gameMaster.get(`/events/${eventId}/missions`))).map(({title}) => title)).toEqual(['Theirs', 'Mine 2', 'Mine 3']);
    await phone.restart();
    await phone.screen.findByText(/1 refused/);

    const [refusal] = phone.select(selectRefusedWrites);

    expect(refusal).toMatchObject({label: '1 Mine 1', typed: expect.stringContaining('Hold until relieved.'), problem: {code: 'duplicateNumber'}});
    await phone.dispatch(dismissRefusal(refusal.id));
    await phone.restart();
    expect(phone.select(selectRefusedWrites)).toEqual([]);
});

test.each([200, 204, 401, 403, 511])('field fault: a write stays queued behind a login page that answers %i', async (status) => {
    const {eventId, phoneOf, gameMaster} = await newScene();
    const phone = await phoneOf(gameMaster);

    phone.link.showLoginPage(status);
    await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{problem: {kind: 'offline'}}]));

    expect(phone.select(selectOnline)).toBe(false);
    expect(phone.select(selectFactions, eventId)).toHaveLength(3);

    // Nothing tells the app that the page is gone.
    phone.link.restore();
    await drained(phone);
    expect(await ok(gameMaster.get(`/events/${eventId}/factions`))).toHaveLength(3);
});

test('switching sharing off goes first, and cancels a queued "on"', async () => {
    const {eventId, phoneOf, gameMaster} = await newScene();

    await ok(gameMaster.put(`/events/${eventId}/sharing`, {on: true}));

    const phone = await phoneOf(gameMaster);

    await drained(phone);
    phone.goOffline();
    await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    await phone.dispatch(setSharing({eventId, on: true}));
    await phone.dispatch(setSharing({eventId, on: false}));
    await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{kind: 'createFaction'}, {to: 'off', problem: {kind: 'offline'}}]));
    phone.link.requests.length = 0;
    phone.goOnline();
    await drained(phone);

    expect(requestsTo(phone, /^(PUT|POST)/).map(({path}) => path.split('/').at(-1))).toEqual(['sharing', 'factions']);
    expect((await ok(gameMaster.get(`/events/${eventId}`))).membership.sharing).toBe(false);
});

test('two tabs of one user send each write once', async () => {
    const {eventId, phoneOf, gameMaster} = await newScene();
    const first = await phoneOf(gameMaster);
    const {disk, tabLock} = first.device;
    const second = await phoneOf(gameMaster, {link: first.link, device: {disk: {...disk, secrets: new Map()}, tabLock}});
    const names = ['Green', 'Grey', 'Gold', 'Tan'];

    [first, second].forEach((tab) => tab.goOffline());

    for (const [index, name] of names.entries()) {
        await [first, second][index % 2].dispatch(createFaction({eventId, name, color: '#2e7d32'}));
    }

    [first, second].forEach((tab) => tab.goOnline());
    await Promise.all([first, second].map(drained));

    expect(requestsTo(first, /^POST .*factions/)).toHaveLength(names.length);
    expect(await ok(gameMaster.get(`/events/${eventId}/factions`))).toHaveLength(2 + names.length);
});

test('offering 150 missions at once redraws the screens in steps, not for each write', async () => {
    const {eventId, phoneOf, gameMaster, missionFields} = await newScene();
    const missions = await Promise.all(Array.from({length: 150}, () => ok(gameMaster.post(`/events/${eventId}/missions`, missionFields()))));
    const phone = await phoneOf(gameMaster);
    const redraws = [];

    // With the timers stopped, only the redraws that do not wait for one are counted.
    freezeTimers();
    phone.store.subscribe(() => redraws.push(phone.select(selectOutbox).length));
    await Promise.all(missions.map(({id}) => phone.dispatch(moveMission({eventId, missionId: id, to: 'offered'}))));

    expect(redraws.length).toBeLessThan(60);
    jest.advanceTimersByTime(100);
    expect(redraws.at(-1)).toBe(0);
    expect(phone.select(selectMissions, eventId)).toMatchObject(Array(150).fill({status: 'offered'}));
});
