import {randomUUID} from 'node:crypto';
import {selectOpenCheckpoints} from '../../../src/reducers/checks.js';
import {sendNow, sendWithoutPhoto} from '../../../src/reducers/outbox.js';
import {selectOutbox, selectRefusedWrites, selectScores} from '../../../src/reducers/selectors.js';
import {moveMission, removeMember, revokeToken, setSharing, submitCheck, updateMember} from '../../../src/reducers/writes.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {drained, noisePhoto, requestsTo, withScenes} from '../../support/syncScene.js';

const newScene = withScenes();

const onTheField = async (labels = ['Bridge']) => {
    const scene = await newScene();
    const mission = await scene.addMission({status: 'inVerification', objectives: labels.map((label) => ({label, ...FIELD, requiresCheck: true}))});
    const phone = await scene.phoneOf(scene.gameMaster);

    const check = async (index, {photo, ...fields} = {}) => {
        const photoPath = photo && `${phone.services.userFolder()}/photos/${index}.jpg`;

        await (photo && phone.device.files.write(photoPath, photo));

        return phone.dispatch(submitCheck({eventId: scene.eventId, ...scene.checkFields(mission.checkpoints[index], fields), photoPath}));
    };

    return {...scene, mission, phone, check, storedChecks: () => ok(scene.helper.get(`/missions/${mission.id}/verifications`))};
};

const photosOn = (phone) => [...phone.device.disk.files.keys()].filter((path) => path.endsWith('.jpg'));

test('checks go in capture order, each after its photo, also after the app was killed', async () => {
    const {eventId, phone, check, storedChecks, helper} = await onTheField(['Bridge', 'Mill', 'Tower']);
    const photo = await noisePhoto();

    phone.goOffline();

    const ids = [(await check(2, {photo})).id, (await check(0)).id, (await check(1, {photo})).id];

    expect(phone.select(selectOpenCheckpoints, eventId)).toEqual([]);
    expect(phone.select(selectOutbox).map(({label, hasPhoto}) => [label, hasPhoto])).toEqual([
        ['1001 Hold the bridge: Tower', true],
        ['1001 Hold the bridge: Bridge', false],
        ['1001 Hold the bridge: Mill', true],
    ]);

    await phone.restart({killed: true});
    phone.goOnline();
    await drained(phone);

    expect(requestsTo(phone, /^PUT/).map(({path}) => path.split('?')[0].replace('/verifications/', ''))).toEqual([
        `${ids[0]}/photo`,
        ids[0],
        ids[1],
        `${ids[2]}/photo`,
        ids[2],
    ]);
    expect((await storedChecks()).filter(({photoUrl}) => photoUrl)).toHaveLength(2);
    expect([...(await ok(helper.get(`/verifications/${ids[0]}/photo`)))]).toEqual([...photo]);
    await eventually(() => expect(photosOn(phone)).toEqual([]));
});

test('field fault: a reply lost after the commit makes one check and one award, shown as sent', async () => {
    const {eventId, red, phone, check, storedChecks} = await onTheField();

    phone.link.loseReplies();
    await check(0);
    await drained(phone);

    expect(requestsTo(phone, /^PUT/)).toHaveLength(2);
    expect(await storedChecks()).toHaveLength(1);
    expect(phone.select(selectRefusedWrites)).toEqual([]);
    await eventually(() => expect(phone.select(selectScores, eventId)).toContainEqual({factionId: red.id, points: 100}));
});

test('a check on a checkpoint that is already passed is listed as rejected, and the next goes on', async () => {
    const {mission, helper, checkFields, phone, check, onServer} = await onTheField(['Bridge', 'Mill']);

    phone.goOffline();
    await check(0, {note: 'Flag is up'});
    await check(1);
    await ok(helper.put(`/verifications/${randomUUID()}`, checkFields(mission.checkpoints[0])));
    phone.goOnline();
    await drained(phone);

    expect(phone.select(selectRefusedWrites)).toMatchObject([{kind: 'submitCheck', typed: 'Flag is up', problem: {code: 'alreadyPassed'}}]);
    expect((await onServer(mission)).status).toBe('verified');
});

test('a stuck photo holds up no offer, and its check can be sent without it', async () => {
    const {eventId, addMission, phone, check, onServer, storedChecks} = await onTheField(['Bridge', 'Mill']);
    const planned = await addMission();

    phone.link.breakRequests(({path}) => path.includes('/photo'));
    await check(0, {photo: await noisePhoto()});
    await check(1);
    await phone.dispatch(moveMission({eventId, missionId: planned.id, to: 'offered'}));
    await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{hasPhoto: true, problem: {kind: 'offline'}}, {attempts: 0}]));

    expect((await onServer(planned)).status).toBe('offered');
    expect(await storedChecks()).toEqual([]);

    await phone.dispatch(sendWithoutPhoto(phone.select(selectOutbox)[0].id));
    await drained(phone);

    expect(await storedChecks()).toMatchObject([{photoUrl: null}, {photoUrl: null}]);
    expect(photosOn(phone)).toEqual([]);
});

test('an urgent write interrupts a photo, which starts again after it', async () => {
    const {eventId, phone, check, storedChecks} = await onTheField();
    const upload = phone.link.holdReplies(() => requestsTo(phone, /^PUT/).length === 1);

    check(0, {photo: await noisePhoto()});
    await upload.held;
    await phone.dispatch(setSharing({eventId, on: false}));
    await drained(phone);

    expect(requestsTo(phone, /^PUT/).map(({path}) => path.match(/photo|sharing/)?.[0] ?? 'check')).toEqual(['photo', 'sharing', 'photo', 'check']);
    expect(await storedChecks()).toMatchObject([{photoUrl: expect.any(String)}]);
});

test.each([
    ['the server refuses', 'notJpeg', () => {}],
    ['has gone from the disk', 'photoUnreadable', (phone) => phone.device.disk.files.clear()],
])('a check whose photo %s is kept, and can be sent without it', async (_case, code, spoil) => {
    const {phone, check, storedChecks} = await onTheField();

    phone.goOffline();
    await check(0, {photo: new Uint8Array([1, 2, 3])});
    await eventually(() => expect(phone.select(selectOutbox)).toMatchObject([{problem: {kind: 'offline'}}]));
    spoil(phone);
    phone.goOnline();
    await drained(phone);

    expect(phone.select(selectRefusedWrites)).toMatchObject([{hasPhoto: true, problem: {code}}]);

    await phone.dispatch(sendWithoutPhoto(phone.select(selectRefusedWrites)[0].id));
    await drained(phone);
    expect(await storedChecks()).toMatchObject([{result: 'pass'}]);
});

test('with no socket, a passed row does not come back while the mission is refetched', async () => {
    const {eventId, phone, check} = await onTheField(['Bridge', 'Mill']);

    phone.link.refuseSockets();
    await eventually(() => expect(phone.services.realtime.isConnected()).toBe(false));
    phone.link.holdReplies(({path}) => path.includes('/changes'));
    await check(0);
    await phone.dispatch(sendNow());
    await drained(phone);

    expect(phone.select(selectOpenCheckpoints, eventId).map(({objective}) => objective.label)).toEqual(['Mill']);
});

test('an order is read, and a check with a photo sent, at 64 kbit/s with 2 s of delay', async () => {
    const {eventId, addMission, phone, check, storedChecks, shown} = await onTheField();

    phone.link.slow({bitsPerSecond: 64000, delayMs: 2000});

    const photo = await noisePhoto(200);
    const [added, outcome] = await Promise.all([addMission({briefing: 'Cross at dawn. '.repeat(200)}), check(0, {photo})]);

    expect(outcome.state).toBe('waiting');
    expect(phone.select(selectOpenCheckpoints, eventId)).toEqual([]);
    await drained(phone);
    await eventually(() => expect(shown(phone, added)).toEqual(added));

    expect(await storedChecks()).toMatchObject([{result: 'pass', photoUrl: expect.any(String)}]);
    expect(requestsTo(phone, /^PUT/)).toHaveLength(2);
});

test.each([
    ['leaving', removeMember, () => ({})],
    ['becoming a general', updateMember, ({red}) => ({role: 'general', factionId: red.id})],
])('%s waits for the checks and revocations that were made before', async (_name, stepDown, fieldsOf) => {
    const scene = await onTheField();
    const {eventId, phone, check, storedChecks, gameMaster, mission, server} = scene;
    const {id: tokenId, token} = await ok(gameMaster.post(`/missions/${mission.id}/tokens`));

    await scene.addMember('Heir', 'gameMaster');
    phone.goOffline();
    await check(0, {photo: await noisePhoto()});
    await phone.dispatch(revokeToken({eventId, tokenId}));
    await phone.dispatch(stepDown({eventId, membershipId: gameMaster.membership.id, ...fieldsOf(scene)}));
    phone.goOnline();
    await drained(phone);

    expect(await storedChecks()).toMatchObject([{result: 'pass', photoUrl: expect.any(String)}]);
    expect((await server.anonymous.post('/player/redeem', {token})).status).toBe(404);
    expect(phone.select(selectRefusedWrites)).toEqual([]);
});
