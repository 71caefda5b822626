import {createMemoryRealtime} from '../../../src/lib/sync/memoryRealtime.js';
import {selectOpenCheckpoints} from '../../../src/reducers/checks.js';
import {openEvent, refreshEvent, refreshMembers} from '../../../src/reducers/events.js';
import * as selectors from '../../../src/reducers/selectors.js';
import {createFaction, createMission, setSharing} from '../../../src/reducers/writes.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {drained, everythingOn, requestsTo, withScenes} from '../../support/syncScene.js';

const {selectCacheHealthy, selectEvents, selectFactions, selectLayerFeatures, selectLoad, selectMembers, selectMissions, selectOutbox, selectRefusedWrites} =
    selectors;

const newScene = withScenes();

const isCatchUp = ({path}) => path.includes('/changes');
const keyWith = (disk, part) => [...disk.records.keys()].find((key) => key.includes(part));
const titlesOn = (phone, eventId) => phone.select(selectMissions, eventId).map(({title}) => title);
const flag = (fields) => ({layer: 'hq', name: 'Flag', visibility: 'everyone', geometry: {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]}, ...fields});

const fillDisk = ({device: {storage}}) => {
    const spies = ['setItem', 'setMany'].map((name) => jest.spyOn(storage, name).mockRejectedValue(new Error('SQLITE_FULL')));

    return () => spies.forEach((spy) => spy.mockRestore());
};

test('an opened event opens again with no network, and says how old it is', async () => {
    const {eventId, gameMaster, helper, addMission, phoneOf} = await newScene();

    await addMission({status: 'inVerification'});
    await ok(gameMaster.post(`/events/${eventId}/layers`, flag()));

    const phone = await phoneOf(helper);
    const shown = () => [selectEvents, selectFactions, selectMissions, selectLayerFeatures, selectOpenCheckpoints].map((list) => phone.select(list, eventId));
    const before = shown();

    phone.goOffline();
    await phone.restart();
    await phone.dispatch(openEvent(eventId));

    expect(before.map(({length}) => length)).toEqual([1, 2, 1, 1, 1]);
    expect(shown()).toEqual(before);
    expect(phone.select(selectLoad, eventId)).toMatchObject({problem: {kind: 'offline'}, fetchedAt: expect.any(Number)});
});

test('a change that the phone heard of, and that was undone while it was away, is undone on the phone', async () => {
    const {eventId, red, gameMaster, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);
    const names = () => phone.select(selectFactions, eventId).map(({name}) => name);

    await ok(gameMaster.patch(`/factions/${red.id}`, {name: 'Scarlet'}));
    await eventually(() => expect(names()).toEqual(['Blue', 'Scarlet']));
    phone.goOffline();
    await ok(gameMaster.patch(`/factions/${red.id}`, {name: 'Red'}));
    phone.goOnline();
    await eventually(() => expect(names()).toEqual(['Blue', 'Red']));
});

test('a slow refetch does not undo what the socket brought meanwhile', async () => {
    const {eventId, red, gameMaster, addMission, phoneOf} = await newScene();
    const [edited, deleted] = [await addMission({title: 'Old'}), await addMission({title: 'Deleted'})];
    const phone = await phoneOf(gameMaster);

    await addMission({title: 'Earlier'});

    const hold = phone.link.holdReplies(isCatchUp);
    const refetch = phone.dispatch(refreshEvent(eventId));

    await hold.held;
    await ok(gameMaster.patch(`/factions/${red.id}`, {name: 'Scarlet'}));
    await ok(gameMaster.patch(`/events/${eventId}`, {name: 'Renamed'}));
    await ok(gameMaster.patch(`/missions/${edited.id}`, {revision: edited.revision, title: 'New'}));
    await ok(gameMaster.delete(`/missions/${deleted.id}`));
    await addMission({title: 'Added'});
    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['New', 'Earlier', 'Added']));
    hold.release();
    await refetch;

    expect(titlesOn(phone, eventId)).toEqual(['New', 'Earlier', 'Added']);
    expect(phone.select(selectFactions, eventId).map(({name}) => name)).toEqual(['Blue', 'Scarlet']);
    expect(phone.select(selectEvents)).toMatchObject([{name: 'Renamed'}]);
});

describe.each([
    ['a change of faction', ({gameMaster, redGeneral, blue}) => gameMaster.patch(`/members/${redGeneral.membership.id}`, {factionId: blue.id}), ['For blue']],
    ['a demotion', ({gameMaster, redGeneral}) => gameMaster.patch(`/members/${redGeneral.membership.id}`, {role: 'player'}), []],
    ['a removal', ({gameMaster, redGeneral}) => gameMaster.delete(`/members/${redGeneral.membership.id}`), []],
])('%s drops the old faction’s data from memory and cache', (_change, change, titlesAfter) => {
    const prepare = async () => {
        const scene = await newScene();
        const {eventId, red, blue} = scene;

        await scene.addMission({title: 'SECRET order', status: 'offered'});
        await scene.addMission({title: 'For blue', status: 'offered', factionId: blue.id});
        await ok(scene.gameMaster.post(`/events/${eventId}/layers`, flag({name: 'SECRET camp', visibility: 'faction', factionId: red.id})));

        const phone = await scene.phoneOf(scene.redGeneral);
        const traces = () => [...new Set(everythingOn(phone).match(/SECRET \w+|Rolf/g))].sort();

        await phone.dispatch(refreshMembers(eventId));
        await phone.services.draftStore.write(`${eventId}/drafts/new`, {title: 'SECRET draft'});
        expect(traces()).toEqual(['Rolf', 'SECRET camp', 'SECRET draft', 'SECRET order']);

        return {scene, eventId, phone, traces};
    };

    test('while an answer for the old role is on its way', async () => {
        const {scene, eventId, phone, traces} = await prepare();

        await scene.addMission({title: 'SECRET late', status: 'offered'});

        const hold = phone.link.holdReplies(isCatchUp);
        const refetch = phone.dispatch(refreshEvent(eventId));

        await hold.held;
        await ok(change(scene));
        await eventually(() => expect(traces()).toEqual([]));

        const seen = [];

        phone.store.subscribe(() => seen.push(...traces()));
        hold.release();
        await refetch;
        await eventually(() => expect(titlesOn(phone, eventId)).toEqual(titlesAfter));
        expect(seen).toEqual([]);
    });

    test('although the event is not opened again', async () => {
        const {scene, phone, traces} = await prepare();

        phone.goOffline();
        await phone.restart();
        await ok(change(scene));
        expect(traces()).toHaveLength(4);
        phone.goOnline();
        await eventually(() => expect(traces()).toEqual([]));
    });
});

test('someone who is removed and added again gets live changes again', async () => {
    const {eventId, gameMaster, helper, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(helper);

    await ok(gameMaster.delete(`/members/${helper.membership.id}`));
    await eventually(() => expect(phone.select(selectEvents)).toEqual([]));
    await ok(gameMaster.post(`/events/${eventId}/members`, {email: helper.user.email, role: 'orga'}));
    await eventually(() => expect(phone.select(selectFactions, eventId)).toHaveLength(2));
    await addMission({title: 'Live again'});

    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['Live again']));
});

describe('with the in-memory stand-in for the socket', () => {
    const prepare = async () => {
        const {eventId, gameMaster, addMission, phoneOf} = await newScene();
        const mission = await addMission();
        const standIn = createMemoryRealtime();
        const phone = await phoneOf(gameMaster, {openSocket: standIn.openSocket});
        const announce = (fields) => standIn.emit('mission:status', {eventId, missionId: fields.id ?? mission.id, mission: {...mission, ...fields}});

        return {eventId, standIn, phone, announce};
    };

    test('a revision never goes back by a live message, and catching up puts right what the server never had', async () => {
        const {eventId, phone, announce} = await prepare();

        announce({revision: 9, title: 'Ninth'});
        announce({revision: 8, title: 'Eighth'});
        announce({id: 'last', number: 2000, title: 'Last'});
        await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['Ninth', 'Last']));
        await phone.dispatch(refreshEvent(eventId));

        expect(titlesOn(phone, eventId)).toEqual(['Hold the bridge']);
    });

    test('a burst of 2,000 events changes the list twice, and one more change writes one record', async () => {
        const {eventId, phone, announce} = await prepare();
        const lists = new Set();

        phone.store.subscribe(() => lists.add(phone.select(selectMissions, eventId)));
        Array.from({length: 2000}, (_none, number) => announce({id: `burst-${number}`, number}));
        await eventually(() => expect(phone.select(selectMissions, eventId)).toHaveLength(2001));
        expect(lists.size).toBeLessThanOrEqual(2);

        await phone.services.account.cache.flush();

        const [untouched] = phone.select(selectMissions, eventId);
        const written = jest.spyOn(phone.device.storage, 'setMany');

        announce({revision: 2});
        await eventually(() =>
            expect(written.mock.calls.flatMap(([entries]) => Object.keys(entries)).filter((key) => key.includes(`/content/${eventId}/missions/`))).toHaveLength(
                1,
            ),
        );
        expect(phone.select(selectMissions, eventId)[0]).toBe(untouched);
    });

    test('a reconnection watches the event again and refetches it', async () => {
        const {eventId, phone, standIn} = await prepare();
        const watched = jest.fn(() => ({ok: true}));
        const fetches = requestsTo(phone, /changes/).length;

        standIn.handle('event:watch', watched);
        standIn.setUp(false);
        expect(phone.services.realtime.emit('position:update', {eventId})).toBe(false);
        standIn.setUp(true);

        await eventually(() => expect(requestsTo(phone, /changes/).length).toBeGreaterThan(fetches));
        expect(watched.mock.calls).toEqual([[{eventId, positions: false}]]);
    });
});

test('a damaged record in the cache loses nothing else, and comes back with the next fetch', async () => {
    const {eventId, gameMaster, addMission, phoneOf} = await newScene();
    const damaged = await addMission({title: 'Damaged'});

    await addMission({title: 'Whole'});

    const phone = await phoneOf(gameMaster);

    await phone.dispatch(refreshMembers(eventId));
    phone.goOffline();
    await phone.restart({edit: (disk) => disk.records.set(keyWith(disk, damaged.id), '{"version":1,"da').set('settings', 'null')});
    await phone.dispatch(openEvent(eventId));

    expect(titlesOn(phone, eventId)).toEqual(['Whole']);
    expect(phone.select(selectMembers, eventId)).toHaveLength(6);

    phone.goOnline();
    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['Damaged', 'Whole']));
});

test('a damaged write is shown with what is left of its text, and the others are sent', async () => {
    const {eventId, gameMaster, missionFields, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);

    phone.goOffline();
    await phone.dispatch(createMission({eventId, ...missionFields({number: 1, title: 'Night raid', briefing: 'Say "go"\nat nine', objectives: []})}));
    await phone.dispatch(createMission({eventId, ...missionFields({number: 2, title: 'Whole'})}));

    const [{id}] = phone.select(selectOutbox);

    await phone.restart({edit: (disk) => disk.records.set(keyWith(disk, id), disk.records.get(keyWith(disk, id)).slice(0, 120))});
    phone.goOnline();
    await drained(phone);

    expect(phone.select(selectRefusedWrites)).toMatchObject([
        {id, kind: 'damaged', label: '1 Night raid', typed: 'Say "go"\nat nine', problem: {code: 'damaged'}},
    ]);
    expect(await ok(gameMaster.get(`/events/${eventId}/missions`))).toMatchObject([{title: 'Whole'}]);
});

test('on a full disk a save fails in plain sight, sharing can still be stopped, and the cache catches up later', async () => {
    const {eventId, gameMaster, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);
    const freeSpace = fillDisk(phone);

    expect(await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}))).toMatchObject({
        state: 'refused',
        problem: {code: 'notSaved', message: expect.stringMatching(/^Not saved/)},
    });
    expect(phone.select(selectFactions, eventId)).toHaveLength(2);
    expect(requestsTo(phone, /^POST .*factions/)).toEqual([]);

    await phone.dispatch(setSharing({eventId, on: false}));
    await drained(phone);
    expect(requestsTo(phone, /^PUT .*sharing/)).toHaveLength(1);

    await addMission({title: 'While full'});
    await eventually(() => expect([titlesOn(phone, eventId), phone.select(selectCacheHealthy)]).toEqual([['While full'], false]));

    freeSpace();
    await addMission({title: 'After'});
    await eventually(() => expect([titlesOn(phone, eventId).length, phone.select(selectCacheHealthy)]).toEqual([2, true]));
    phone.goOffline();
    await phone.restart();
    await phone.dispatch(openEvent(eventId));
    expect(titlesOn(phone, eventId)).toEqual(['While full', 'After']);
});
