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
    takenAt = new Date(Math.floor(clock.now() / 1000) * 1000 - 60000);
    await share(true);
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

    it.each([{lat: ''}, {lat: '91'}, {lon: '0x10'}, {lon: 'NaN'}, {accuracy: 'good'}, {timestamp: 'noon'}, {timestamp: '1e30'}, {id: ''}])(
        'refuses %j and names the field',
        async (bad) => {
            expect(await byQuery(bad)).toMatchObject({status: 400, body: {field: Object.keys(bad)[0]}});
            expect(await position()).toBeUndefined();
        },
    );

    it('refuses an object as the accuracy', async () => {
        const answer = await server.anonymous.post('/osmand', {id: player.token, lat: 1, lon: 2, accuracy: {toString: 1}});

        expect(answer).toMatchObject({status: 400, body: {field: 'accuracy'}});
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
