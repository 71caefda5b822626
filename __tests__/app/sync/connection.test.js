import {fireEvent} from '@testing-library/react-native';
import {retryDelayMs} from '../../../src/lib/scheduling.js';
import {sendNow} from '../../../src/reducers/outbox.js';
import {selectLoad, selectMissions, selectOutbox} from '../../../src/reducers/selectors.js';
import {signIn, signOut} from '../../../src/reducers/session.js';
import {createFaction} from '../../../src/reducers/writes.js';
import {eventually, PASSWORD, startPhone} from '../../support/phone.js';
import {drained, freezeTimers, requestsTo, until, withScenes} from '../../support/syncScene.js';

const newScene = withScenes();

test('a slow server shows a spinner after 1 s, and a time-out with a retry after 15 s', async () => {
    const {server, helper} = await newScene();
    const phone = await startPhone(server);
    const {screen, link} = phone;
    const hold = link.holdReplies(({path}) => path === '/events');

    // On screen the app repeats failed reads by itself, on a timer that was set before the freeze.
    phone.device.appState.setActive(false);
    freezeTimers();
    link.refuseSockets();
    await phone.dispatch(signIn({email: helper.user.email, password: PASSWORD}));
    await hold.held;
    await until(() => screen.getByText('Create event'));
    // React runs the effect that starts the spinner's timer a moment after it has drawn the screen.
    await new Promise(setImmediate);

    jest.advanceTimersByTime(999);
    await new Promise(setImmediate);
    expect(screen.queryByLabelText('Loading')).toBeNull();

    jest.advanceTimersByTime(1);
    await until(() => screen.getByLabelText('Loading'));

    await jest.advanceTimersByTimeAsync(13999);
    expect(phone.select(selectLoad, 'events')).toMatchObject({loading: true, problem: null});

    jest.advanceTimersByTime(1);
    await until(() => screen.getByText('The server took too long to answer.'));

    link.restore();
    fireEvent.press(screen.getByText('Try again'));
    await until(() => screen.getByText('Operation Nightfall'));
});

test('a download that keeps moving may take longer than 15 s', async () => {
    const {eventId, gameMaster, addMission, phoneOf} = await newScene();

    await addMission({briefing: 'Cross at dawn. '.repeat(1000)});

    const phone = await phoneOf(gameMaster);
    let steps = 0;

    const onProgress = () => {
        steps += 1;
        jest.advanceTimersByTime(10000);
    };

    // The link keeps real time, and 10 s pass for the app with each piece that arrives.
    phone.link.slow({bitsPerSecond: 64000});
    freezeTimers();

    const missions = await phone.services.api.request({url: `/events/${eventId}/missions`, headers: {'Accept-Encoding': 'identity'}, onProgress});

    expect(missions).toHaveLength(1);
    expect(steps).toBeGreaterThan(1);
});

test('retries back off from 5 s to 5 min', () => {
    const delays = Array.from({length: 12}, (_none, failures) => retryDelayMs(failures + 1));

    expect(delays[0]).toBeGreaterThanOrEqual(5000);
    expect(delays[0]).toBeLessThanOrEqual(6250);
    expect(delays).toEqual([...delays].sort((a, b) => a - b));
    expect(delays.slice(6)).toEqual(Array(6).fill(300000));
});

test('a failed write is tried again after its back-off, and at once on "Send now" and in the foreground', async () => {
    const {eventId, gameMaster, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);
    const attempts = (count) => until(() => expect(phone.select(selectOutbox)).toMatchObject([{attempts: count}]));
    const settled = () => phone.services.account.outbox.reload();

    await until(() => expect(phone.select(selectLoad, 'events').loading).toBe(false));
    freezeTimers();
    phone.link.breakRequests(() => true);
    await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}));
    await attempts(1);

    await jest.advanceTimersByTimeAsync(4999);
    expect(requestsTo(phone, /^POST .*factions/)).toHaveLength(1);
    jest.advanceTimersByTime(1251);
    await attempts(2);

    await settled();
    await phone.dispatch(sendNow());
    await attempts(3);

    await settled();
    phone.link.restore();
    phone.device.appState.setActive(true);
    await until(() => expect(phone.select(selectOutbox)).toEqual([]));
    expect(new Set(requestsTo(phone, /^POST .*factions/).map(({headers}) => headers['idempotency-key'])).size).toBe(1);
});

test('field fault: after 50 drops there is one socket and at most one refetch under way', async () => {
    const {eventId, helper, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(helper);
    const {realtime} = phone.services;
    const nextEvent = (name) =>
        new Promise((resolve) => {
            const stop = realtime.on(name, () => resolve(stop()));
        });

    await addMission();
    freezeTimers();
    phone.link.requests.length = 0;
    phone.link.holdReplies(({path}) => path.includes('/changes'));

    for (let drop = 0; drop < 50; drop++) {
        const [down, back] = [nextEvent('disconnect'), nextEvent('watching')];

        phone.link.dropSockets();
        await down;
        phone.device.network.setOnline(true);
        await back;
    }

    await until(() => expect(phone.link.openSockets()).toBe(1));
    expect(requestsTo(phone, /changes/)).toHaveLength(1);

    phone.link.restore();
    await until(() => expect([requestsTo(phone, /changes/).length, phone.select(selectLoad, eventId).loading]).toEqual([2, false]));
    expect(phone.select(selectMissions, eventId)).toHaveLength(1);
});

test('after a restart of the server the app finds it again by itself, sends what waited and catches up', async () => {
    const {server, eventId, gameMaster, addMission, phoneOf} = await newScene();
    const phone = await phoneOf(gameMaster);

    await server.stop();
    expect(await phone.dispatch(createFaction({eventId, name: 'Green', color: '#2e7d32'}))).toMatchObject({state: 'waiting'});
    await server.start();
    await addMission({title: 'Missed'});

    await drained(phone);
    await eventually(() => expect(phone.select(selectMissions, eventId)).toMatchObject([{title: 'Missed'}]));
});

test('the local PushChannel delivers test messages from a button or a timer, while a user is signed in', async () => {
    const {helper, phoneOf} = await newScene();
    const phone = await phoneOf(helper);
    const {push} = phone.services;
    const received = jest.fn();

    freezeTimers();
    push.onMessage(received);
    push.sendTest();
    push.sendTest({delayMs: 500});
    push.sendTest({delayMs: 2000});
    expect(received.mock.calls).toEqual([[{title: 'Test message', body: 'Messages reach this device.'}]]);

    jest.advanceTimersByTime(500);
    expect(received).toHaveBeenCalledTimes(2);

    await phone.dispatch(signOut());
    push.sendTest();
    jest.advanceTimersByTime(2000);
    expect(received).toHaveBeenCalledTimes(2);
});
