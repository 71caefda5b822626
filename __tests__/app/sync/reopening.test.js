import {refreshMembers} from '../../../src/reducers/events.js';
import {selectRefusedWrites} from '../../../src/reducers/selectors.js';
import * as writes from '../../../src/reducers/writes.js';
import {eventually, FIELD, ok} from '../../support/phone.js';
import {drained, withScenes} from '../../support/syncScene.js';
import {press} from '../../support/touch.js';

const newScene = withScenes();

const geometry = {type: 'Point', coordinates: [FIELD.lng, FIELD.lat]};

// Each gives a write, and what the path must answer once the write has been saved from its form.
const CASES = {
    'an event': ({eventId}) => [writes.updateEvent({eventId, name: 'Typed', gameType: 'larp'}), '', {name: 'Typed', gameType: 'larp'}],
    'a faction': ({eventId}) => [
        writes.createFaction({eventId, name: 'Typed', color: '#00a651'}),
        '/factions',
        expect.arrayContaining([expect.objectContaining({name: 'Typed', color: '#00a651'})]),
    ],
    'a map feature': ({eventId}) => [
        writes.createLayerFeature({eventId, name: 'Typed', layer: 'terrain', visibility: 'staff', geometry}),
        '/layers',
        {features: [{geometry, properties: {name: 'Typed', visibility: 'staff'}}]},
    ],
};

const saveFromOutbox = async (phone) => {
    await press(phone, /1 refused/);
    await press(phone, 'Edit and send');
    await phone.screen.findByDisplayValue('Typed');
};

test.each(Object.keys(CASES))('a refused change to %s reopens in its form with all that was entered', async (name) => {
    const scene = await newScene();
    const {eventId, gameMaster} = scene;
    const [write, path, saved] = CASES[name](scene);
    const phone = await scene.phoneOf(gameMaster, {rendered: true});

    phone.goOffline();
    await phone.dispatch(write);
    await ok(gameMaster.patch(`/events/${eventId}`, {state: 'ended'}));
    phone.goOnline();
    await drained(phone);
    await ok(gameMaster.patch(`/events/${eventId}`, {state: 'active'}));
    await phone.restart();
    await saveFromOutbox(phone);
    await press(phone, 'Save');

    await eventually(() => expect(phone.select(selectRefusedWrites)).toEqual([]));
    expect({answer: await ok(gameMaster.get(`/events/${eventId}${path}`))}).toMatchObject({answer: saved});
});

test('a refused change to a member reopens with its reason, and can be put right', async () => {
    const {eventId, gameMaster, helper, phoneOf} = await newScene();
    const green = await ok(gameMaster.post(`/events/${eventId}/factions`, {name: 'Green', color: '#00a651'}));
    const phone = await phoneOf(gameMaster, {rendered: true});

    await phone.dispatch(refreshMembers(eventId));
    phone.goOffline();
    await phone.dispatch(writes.updateMember({eventId, membershipId: helper.membership.id, callsign: 'Typed', role: 'general', factionId: green.id}));
    await ok(gameMaster.delete(`/factions/${green.id}`));
    phone.goOnline();
    await drained(phone);
    await saveFromOutbox(phone);
    await press(phone, 'Blue', 'radio');
    await press(phone, 'Save');

    await eventually(() => expect(phone.select(selectRefusedWrites)).toEqual([]));
    expect(await ok(gameMaster.get(`/events/${eventId}/members`))).toContainEqual(expect.objectContaining({callsign: 'Typed', role: 'general'}));
});

test('a refused decline leads to its mission, where the reason is still there', async () => {
    const {eventId, gameMaster, redGeneral, addMission, phoneOf} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await phoneOf(redGeneral, {rendered: true});

    phone.goOffline();
    await phone.dispatch(writes.moveMission({eventId, missionId: mission.id, to: 'declined', reason: 'Too far'}));
    await ok(gameMaster.patch(`/missions/${mission.id}`, {revision: mission.revision, title: 'New'}));
    phone.goOnline();
    await press(phone, /1 refused/);
    await press(phone, 'Open mission');
    await press(phone, 'Decline');

    expect(await phone.screen.findByDisplayValue('Too far')).toBeTruthy();
});

test('the Outbox names an accept, and takes it back after a question', async () => {
    const {eventId, redGeneral, addMission, phoneOf} = await newScene();
    const mission = await addMission({status: 'offered'});
    const phone = await phoneOf(redGeneral, {rendered: true});

    phone.goOffline();
    await phone.dispatch(writes.moveMission({eventId, missionId: mission.id, to: 'accepted'}));
    await press(phone, /1 waiting to send/);
    await phone.screen.findByText(/^Accepting a mission/);
    await press(phone, 'Take back');
    await press(phone, 'Take it back');

    expect(await phone.screen.findByText('Everything has been sent.')).toBeTruthy();
});
