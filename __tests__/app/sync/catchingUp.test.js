import {openEvent, refreshEvent, refreshMembers} from '../../../src/reducers/events.js';
import * as selectors from '../../../src/reducers/selectors.js';
import {eventually, FIELD, ok, startPhone} from '../../support/phone.js';
import {withScenes} from '../../support/syncScene.js';

const {selectLayerFeatures, selectLoad, selectMembers, selectMissions, selectPartlyLoaded} = selectors;

const newScene = withScenes();

const titlesOn = (phone, eventId) => phone.select(selectMissions, eventId).map(({title}) => title);

/** Gives a function that lists the pages of changes which the phone has got since. */
const recordPages = (phone) => {
    const requests = jest.spyOn(phone.services.api, 'request');

    return () => {
        const answers = requests.mock.results.filter((_result, call) => requests.mock.calls[call][0].url.endsWith('/changes'));

        return Promise.all(answers.map(({value}) => value));
    };
};

const idsIn = (pages) => pages.flatMap(({changed}) => Object.values(changed).flat()).map(({id}) => id);

test('after a restart and a dead zone, only what changed comes again', async () => {
    const {eventId, gameMaster, addMission, phoneOf} = await newScene();
    const [edited, deleted] = [await addMission({title: 'Old'}), await addMission(), await addMission({title: 'Untouched'})];
    const phone = await phoneOf(gameMaster);

    phone.goOffline();
    await phone.restart();
    await phone.dispatch(openEvent(eventId));
    await ok(gameMaster.patch(`/missions/${edited.id}`, {revision: edited.revision, title: 'New'}));
    await ok(gameMaster.delete(`/missions/${deleted.id}`));

    const pages = recordPages(phone);

    phone.goOnline();
    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['New', 'Untouched']));

    expect(idsIn(await pages())).toEqual([edited.id]);
});

test('coming to the foreground catches up', async () => {
    const {eventId, helper, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(helper);

    phone.device.appState.setActive(false);
    phone.link.refuseSockets();
    await addMission({title: 'Missed'});
    phone.device.appState.setActive(true);

    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['Missed']), {timeout: 4000});
});

test('a first load brings missions first, and goes on where it stopped', async () => {
    const {server, eventId, gameMaster, missionFields} = await newScene();
    const addLongMission = () => ok(gameMaster.post(`/events/${eventId}/missions`, missionFields({briefing: 'Cross at dawn. '.repeat(1000)})));
    const geometry = {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]};

    await ok(gameMaster.post(`/events/${eventId}/layers`, {layer: 'hq', name: 'Flag', visibility: 'everyone', geometry}));
    await Promise.all(Array.from({length: 12}, addLongMission));

    const phone = await startPhone(server, {as: gameMaster, rendered: false});

    phone.link.breakRequests(({path}) => path.includes('since='));
    await phone.dispatch(openEvent(eventId));
    await phone.restart();

    const pages = recordPages(phone);

    phone.link.cut();
    await phone.dispatch(refreshEvent(eventId));

    const firstIds = phone.select(selectMissions, eventId).map(({id}) => id);

    expect(firstIds.length).toBeGreaterThan(0);
    expect(phone.select(selectLayerFeatures, eventId)).toEqual([]);
    expect(phone.select(selectPartlyLoaded, eventId)).toBe(true);

    phone.services.api.request.mockClear();
    phone.link.restore();
    await phone.dispatch(refreshEvent(eventId));

    expect(phone.select(selectMissions, eventId)).toHaveLength(12);
    expect(phone.select(selectLayerFeatures, eventId)).toHaveLength(1);
    expect(phone.select(selectPartlyLoaded, eventId)).toBe(false);
    expect(idsIn(await pages()).filter((id) => firstIds.includes(id))).toEqual([]);
});

test.each([
    ['after the records', (keys) => keys.some((key) => key.includes('/cursors/'))],
    ['before the records', (keys) => keys.some((key) => key.includes('/missions/'))],
])('an app that is killed while it stores a page, %s, misses nothing', async (_moment, isCutOff) => {
    const {eventId, helper, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(helper);
    const {storage} = phone.device;
    const {setMany} = storage;

    await phone.services.account.cache.flush();
    phone.goOffline();
    await addMission({title: 'Missed'});
    storage.setMany = (entries) => (isCutOff(Object.keys(entries)) ? Promise.reject(new Error('Killed')) : setMany(entries));
    phone.goOnline();
    await eventually(() => expect(titlesOn(phone, eventId)).toEqual(['Missed']));
    await phone.restart();
    await phone.open(eventId);

    expect(titlesOn(phone, eventId)).toEqual(['Missed']);
});

test('two tabs that write one cache leave no cursor that skips what the slower one overwrote', async () => {
    const {eventId, gameMaster, addMission, phoneOf} = await newScene();
    const mission = await addMission({title: 'First'});
    const rename = (revision, title) => ok(gameMaster.patch(`/missions/${mission.id}`, {revision, title}));
    const fast = await phoneOf(gameMaster);

    await fast.services.account.cache.flush();

    const slow = await phoneOf(gameMaster, {device: {disk: {...fast.device.disk, secrets: new Map()}}});

    slow.goOffline();
    await rename(1, 'Second');
    slow.link.restore();
    slow.link.refuseSockets();

    const late = slow.link.holdReplies(({path}) => path.includes('/changes'));
    const catchingUp = slow.dispatch(refreshEvent(eventId));

    await late.held;
    await rename(2, 'Third');
    await fast.dispatch(refreshEvent(eventId));
    await fast.services.account.cache.flush();
    late.release();
    await catchingUp;
    await slow.close();
    await addMission({title: 'Another'});
    await fast.dispatch(refreshEvent(eventId));
    await fast.restart();
    await fast.open(eventId);

    expect(titlesOn(fast, eventId)).toEqual(['Third', 'Another']);
});

test('members are fetched once a screen has needed them, and someone who deleted their account is gone from them', async () => {
    const {eventId, gameMaster, helper, redGeneral, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);
    const callsigns = () => phone.select(selectMembers, eventId).map(({callsign}) => callsign);

    expect(callsigns()).toEqual([]);
    await phone.dispatch(refreshMembers(eventId));
    expect(phone.select(selectLoad, `${eventId}/members`)).toEqual({loading: false, problem: null, fetchedAt: expect.any(Number)});

    await ok(helper.delete('/me', {}));
    await eventually(() => expect(callsigns().sort()).toEqual(['Bruno', 'Morgan', 'Pia', 'Rhea', 'Rolf']));

    phone.goOffline();
    await ok(redGeneral.delete('/me', {}));
    await phone.restart();
    phone.goOnline();
    await phone.open(eventId);

    expect(callsigns().sort()).toEqual(['Bruno', 'Morgan', 'Pia', 'Rolf']);
});
