import {sendAgain, takeBack} from '../../../src/reducers/outbox.js';
import {selectFactions, selectOutbox, selectRefusedWrites} from '../../../src/reducers/selectors.js';
import * as writes from '../../../src/reducers/writes.js';
import {ok} from '../../support/phone.js';
import {drained, noisePhoto, withScenes} from '../../support/syncScene.js';

const newScene = withScenes();

const refusalsOn = (phone) => phone.select(selectRefusedWrites).map(({kind, problem}) => [kind, problem.code]);

const reconnect = (phone) => {
    phone.goOnline();

    return drained(phone);
};

describe('a queued removal that meets a 404', () => {
    test.each([
        ['demoted', (boss, id) => boss.patch(`/members/${id}`, {role: 'orga'})],
        ['removed', (boss, id) => boss.delete(`/members/${id}`)],
    ])('is listed as refused if its sender was %s, since the token is still valid', async (_name, takeRights) => {
        const {eventId, server, gameMaster, addMember, addMission, phoneOf} = await newScene();
        const mission = await addMission({status: 'offered'});
        const {id: tokenId, token} = await ok(gameMaster.post(`/missions/${mission.id}/tokens`));
        const second = await addMember('Greta', 'gameMaster');
        const phone = await phoneOf(second);

        phone.goOffline();
        await phone.dispatch(writes.revokeToken({eventId, tokenId}));
        await ok(takeRights(gameMaster, second.membership.id));
        await reconnect(phone);

        expect((await server.anonymous.post('/player/redeem', {token})).status).toBe(200);
        expect(refusalsOn(phone)).toEqual([['revokeToken', 'rightsLost']]);
    });

    test('counts as done if someone else had deleted the record', async () => {
        const {eventId, gameMaster, addMission, phoneOf} = await newScene();
        const mission = await addMission();
        const phone = await phoneOf(gameMaster);

        phone.goOffline();
        await phone.dispatch(writes.deleteMission({eventId, missionId: mission.id}));
        await ok(gameMaster.delete(`/missions/${mission.id}`));
        await reconnect(phone);

        expect(refusalsOn(phone)).toEqual([]);
    });

    test('counts as done if it deleted the event itself, and lost its reply', async () => {
        const {eventId, gameMaster, phoneOf} = await newScene();
        const phone = await phoneOf(gameMaster);

        phone.link.loseReplies();

        expect((await phone.dispatch(writes.deleteEvent({eventId}))).state).not.toBe('refused');
        await drained(phone);
        expect(refusalsOn(phone)).toEqual([]);
    });
});

describe('an offer made offline', () => {
    const prepare = async () => {
        const scene = await newScene();
        const mission = await scene.addMission();
        const phone = await scene.phoneOf(scene.gameMaster);
        const ids = {eventId: scene.eventId, missionId: mission.id};

        phone.goOffline();

        return {
            ...scene,
            mission,
            phone,
            edit: (fields) => phone.dispatch(writes.updateMission({...ids, ...fields})),
            offer: () => phone.dispatch(writes.moveMission({...ids, to: 'offered', revision: mission.revision})),
        };
    };

    test('is refused with the edit that was queued before it', async () => {
        const {mission, phone, edit, offer, blue, addMission, onServer} = await prepare();

        await edit({factionId: blue.id, number: 2001});
        await offer();
        await addMission({number: 2001, factionId: blue.id});
        await reconnect(phone);

        expect((await onServer(mission)).status).toBe('planned');
        expect(refusalsOn(phone)).toEqual([
            ['updateMission', 'duplicateNumber'],
            ['moveMission', 'editNotSaved'],
        ]);
    });

    test('is refused when the edit before it is taken back', async () => {
        const {mission, phone, edit, offer, blue, onServer} = await prepare();

        await edit({factionId: blue.id});
        await offer();
        await phone.dispatch(takeBack(phone.select(selectOutbox)[0].id));
        await reconnect(phone);

        expect(await onServer(mission)).toMatchObject({status: 'planned', factionId: mission.factionId});
        expect(refusalsOn(phone)).toEqual([['moveMission', 'editNotSaved']]);
    });

    test('is refused if the faction was changed meanwhile', async () => {
        const {mission, phone, offer, blue, gameMaster, onServer} = await prepare();

        await offer();
        await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, factionId: blue.id}));
        await reconnect(phone);

        expect((await onServer(mission)).status).toBe('planned');
        expect(refusalsOn(phone)).toEqual([['moveMission', 'missionChanged']]);
    });

    test('is refused if its own edit was merged with a change of faction', async () => {
        const {mission, phone, edit, offer, blue, gameMaster, onServer} = await prepare();

        await edit({title: 'Mine', base: {title: mission.title}});
        await offer();
        await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, factionId: blue.id}));
        await reconnect(phone);

        expect(await onServer(mission)).toMatchObject({status: 'planned', title: 'Mine'});
    });

    test('goes after the user’s own edit', async () => {
        const {mission, phone, edit, offer, blue, onServer} = await prepare();

        await edit({factionId: blue.id, base: {factionId: mission.factionId}});
        await offer();
        await reconnect(phone);

        expect(await onServer(mission)).toMatchObject({status: 'offered', factionId: blue.id});
    });
});

test('a check that was refused for a call-off can be sent again, with its photo', async () => {
    const {eventId, gameMaster, helper, addMission, checkFields, phoneOf} = await newScene();
    const mission = await addMission({status: 'inVerification'});
    const phone = await phoneOf(helper);
    const photoPath = `${phone.services.userFolder()}/photos/flag.jpg`;

    phone.goOffline();
    await phone.device.files.write(photoPath, await noisePhoto());
    await phone.dispatch(writes.submitCheck({eventId, ...checkFields(mission.checkpoints[0]), photoPath}));
    await ok(gameMaster.post(`/missions/${mission.id}/call-off`, {reason: 'Storm'}));
    await reconnect(phone);
    await ok(gameMaster.delete(`/missions/${mission.id}/call-off`));
    await phone.dispatch(sendAgain(phone.select(selectRefusedWrites)[0].id));
    await drained(phone);

    expect(await ok(helper.get(`/missions/${mission.id}/verifications`))).toMatchObject([{result: 'pass', photoUrl: expect.any(String)}]);
    expect(refusalsOn(phone)).toEqual([]);
});

test('a waiting write that is taken back is never sent', async () => {
    const {eventId, gameMaster, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);

    phone.goOffline();
    await phone.dispatch(writes.createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    await phone.dispatch(writes.createFaction({eventId, name: 'Grey', color: '#555555'}));
    await phone.dispatch(takeBack(phone.select(selectOutbox)[0].id));
    expect(phone.select(selectFactions, eventId).map(({name}) => name)).toEqual(['Blue', 'Grey', 'Red']);
    await phone.restart({killed: true});
    await reconnect(phone);

    expect((await ok(gameMaster.get(`/events/${eventId}/factions`))).map(({name}) => name).sort()).toEqual(['Blue', 'Grey', 'Red']);
});

test.each(['accepted', 'declined'])('a refused answer "%s" is listed until a later answer to that mission is taken', async (first) => {
    const {eventId, gameMaster, redGeneral, addMission, phoneOf} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await phoneOf(redGeneral);
    const answer = ({revision}, to, reason) => phone.dispatch(writes.moveMission({eventId, missionId: mission.id, to, reason, revision}));

    phone.goOffline();
    await answer(mission, first, 'To the old order');

    const edited = await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, title: 'New'}));

    await reconnect(phone);
    expect(refusalsOn(phone)).toEqual([['moveMission', 'orderChanged']]);
    await answer(edited, 'accepted');
    await drained(phone);

    expect(refusalsOn(phone)).toEqual([]);
});
