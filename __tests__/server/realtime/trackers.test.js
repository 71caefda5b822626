import {once} from 'node:events';
import {connect} from 'node:net';
import {createClock, ok, seedEvent, startServer} from '../../support/server.js';

const FORM = {'content-type': 'application/x-www-form-urlencoded'};
const clock = createClock();
const logLines = [];
let server;
let seed;
let player;
let takenAt;

beforeAll(async () => {
    server = await startServer({clock, settings: {logLevel: 'debug', logStream: {write: (line) => logLines.push(line)}}});
    seed = await seedEvent(server);
});
beforeEach(async () => {
    player = await seed.joinPlayer();
    await share(true);
    clock.advance(60 * 60000);
    takenAt = new Date(Math.floor(clock.now() / 1000) * 1000 - 60000);
});
afterAll(() => server.close());

const share = (on) => ok(player.put(`/events/${seed.event.id}/sharing`, {on}));
const position = async () => (await ok(seed.gameMaster.get(`/events/${seed.event.id}/positions`))).find((each) => each.membershipId === player.membership.id);
const fields = (more) => `${new URLSearchParams({id: player.token, timestamp: takenAt / 1000, lat: 47.25, lon: -9.5, accuracy: 7.5, batt: 80, ...more})}`;
const byQuery = (more) => server.anonymous.get(`/osmand?${fields(more)}`);

const json = () => ({
    device_id: player.token,
    location: {timestamp: takenAt.toISOString(), coords: {latitude: 47.25, longitude: -9.5, accuracy: 7.5, speed: -1}, battery: {level: 0.8}, extras: {}},
});

describe('the OsmAnd protocol', () => {
    it.each([
        ['a GET query', () => byQuery()],
        ['a POST query', () => server.anonymous.post(`/osmand?${fields()}`)],
        ['a POST query with an empty body', () => server.anonymous.post(`/osmand?${fields()}`, '')],
        ['a form', () => server.anonymous.post('/osmand', fields(), FORM)],
        ['JSON', () => server.anonymous.post('/osmand', json())],
        ['a fix marked as valid', () => byQuery({valid: 1})],
        ['empty fields that it does not need', () => byQuery({speed: '', valid: '', alarm: ''})],
        ['milliseconds', () => byQuery({timestamp: takenAt.getTime()})],
        ['a time without a zone', () => byQuery({timestamp: takenAt.toISOString().slice(0, 19).replace('T', ' ')})],
        ['a zone whose plus sign became a space', () => byQuery({timestamp: takenAt.toISOString().replace('Z', ' 0000')})],
        ['deviceid and location', () => server.anonymous.get(`/osmand?deviceid=${player.token}&location=47.25,-9.5&accuracy=7.5&timestamp=${takenAt / 1000}`)],
    ])('takes %s', async (_form, send) => {
        expect(await send()).toMatchObject({status: 200, body: {stored: true}});
        expect(await position()).toMatchObject({lat: 47.25, lng: -9.5, accuracyM: 7.5, recordedAt: takenAt.toISOString(), factionId: seed.red.id});
    });

    it('assumes a rough fix taken now when only the place is given', async () => {
        await ok(server.anonymous.get(`/osmand?id=${player.token}&lat=1&lon=2`));

        expect(await position()).toMatchObject({lat: 1, lng: 2, accuracyM: 50});
    });

    it.each([{lat: '91'}, {lon: '0x10'}, {lon: 'NaN'}, {timestamp: 'noon'}, {timestamp: '1e30'}])('passes over %j and names the field', async (bad) => {
        expect(await byQuery(bad)).toMatchObject({status: 200, body: {stored: false, field: Object.keys(bad)[0]}});
        expect(await position()).toBeUndefined();
    });

    it.each(['', 'good', -1, {toString: 1}])('takes the accuracy %j as unknown', async (accuracy) => {
        await ok(server.anonymous.post('/osmand', {id: player.token, lat: 1, lon: 2, accuracy}));

        expect(await position()).toMatchObject({lat: 1, accuracyM: 50});
    });

    it.each([
        ['0, 0', () => byQuery({lat: 0, lon: '0.0'})],
        ['a fix marked as invalid', () => byQuery({valid: false})],
        ['a fix marked with valid=0', () => byQuery({valid: 0})],
        ['an empty place', () => byQuery({lat: '', lon: ''})],
        ['a heartbeat', () => server.anonymous.post('/osmand', `id=${player.token}&batt=80`, FORM)],
        ['a heartbeat in JSON', () => server.anonymous.post('/osmand', {device_id: player.token, location: {event: 'heartbeat'}})],
        ['an empty batch', () => server.anonymous.post('/osmand', {device_id: player.token, location: []})],
    ])('field fault: %s is answered with 200 and moves no marker', async (_message, send) => {
        await ok(byQuery({lat: 1, timestamp: takenAt / 1000 - 10}));

        expect(await send()).toMatchObject({status: 200, body: {stored: false}});
        expect(await position()).toMatchObject({lat: 1});
    });

    it('field fault: a backlog of 500 is answered with 200 throughout, and its newest fix counts', async () => {
        for (let age = 499; age >= 0; age--) {
            await ok(byQuery({lat: 10 + age / 100, timestamp: takenAt / 1000 - age}));
        }

        expect(await position()).toMatchObject({lat: 10, recordedAt: takenAt.toISOString()});
    });

    it('field fault: of a batch the newest good fix counts, at its own time', async () => {
        const entry = (age, latitude, longitude = 2) => ({...json().location, timestamp: new Date(takenAt - age * 1000), coords: {latitude, longitude}});
        const location = [entry(-2, 0, 0), entry(-1, 91), null, ...Array.from({length: 500}, (_, age) => entry(age, 10 + age / 100))];

        await ok(server.anonymous.post('/osmand', {device_id: player.token, location}));

        expect(await position()).toMatchObject({lat: 10, recordedAt: takenAt.toISOString()});
    });

    it('does not publish what a tracker kept from before sharing was on', async () => {
        await share(false);
        await share(true);

        expect(await byQuery()).toMatchObject({status: 200, body: {stored: false}});
        expect(await position()).toBeUndefined();
    });

    it('answers in at most 200 bytes', async () => {
        const socket = connect(new URL(server.url).port, '127.0.0.1');
        let answer = '';

        socket.write(`GET /api/v1/osmand?${fields()} HTTP/1.1\r\nHost: tracker\r\nAccept-Encoding: gzip\r\n\r\n`);
        while (!answer.endsWith('}')) {
            answer += await once(socket, 'data');
        }
        socket.destroy();

        expect(answer).toMatch(/^HTTP\/1.1 200[^]*no-store[^]*\{"stored":true\}$/);
        expect(answer.length).toBeLessThanOrEqual(200);
    });

    it("refuses an unknown token and an account's", async () => {
        await ok(seed.redPlayer.put(`/events/${seed.event.id}/sharing`, {on: true}));

        expect([(await byQuery({id: 'unknown'})).status, (await byQuery({id: seed.redPlayer.token})).status]).toEqual([401, 401]);
    });

    it('stores nothing while sharing is off, in a way that keeps the tracker from sending it again', async () => {
        await share(false);
        expect(await byQuery()).toMatchObject({status: 200, body: {stored: false}});
        await share(true);

        expect(await position()).toBeUndefined();
    });

    it('keeps tokens and places out of the log', async () => {
        await Promise.all([byQuery(), byQuery({lat: 'x'}), server.anonymous.post('/osmand', json()), server.anonymous.get(`/osmand/?${fields()}`)]);

        expect(logLines.join()).toContain('/osmand');
        expect(logLines.filter((line) => line.includes(player.token) || line.includes('47.25'))).toEqual([]);
    });
});

describe('OwnTracks', () => {
    const post = (body) => server.anonymous.post('/osmand', body, {authorization: `Basic ${btoa(`fox:${player.token}`)}`});
    const message = () => ({_type: 'location', id: 'a1b2c3d4', tid: 'fx', lat: 47.25, lon: -9.5, acc: 8, tst: takenAt / 1000});

    it.each([
        ['as the password', () => post(message())],
        ['in the address', () => server.anonymous.post(`/osmand?id=${player.token}`, message())],
        ['for a list of messages', () => post([message(), {_type: 'status'}])],
    ])('gives a position with the token %s, and gets the empty list that it expects', async (_way, send) => {
        expect(await send()).toMatchObject({status: 200, body: []});
        expect(await position()).toMatchObject({lat: 47.25, lng: -9.5, accuracyM: 8, recordedAt: takenAt.toISOString()});
    });

    it.each(['waypoint', 'lwt', 'encrypted'])('moves no marker with a message of the type %s', async (_type) => {
        expect(await post({...message(), _type})).toMatchObject({status: 200, body: []});
        expect(await position()).toBeUndefined();
    });
});
