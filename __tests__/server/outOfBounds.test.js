import {boxGeometry} from '../../rules/boxes.js';
import {offsetM} from '../../rules/geo.js';
import {fixAt} from '../support/live.js';
import {createClock, FIELD, ok, seedEvent, startServer} from '../support/server.js';

const clock = createClock();
let server;
let game;
let path;

const square = (east, halfM) => {
    const [low, high] = [-halfM, halfM].map((side) => offsetM(FIELD, east + side, side));

    return boxGeometry([low.lng, low.lat, high.lng, high.lat]);
};

const draw = (fields) => ok(game.gameMaster.post(`${path}/layers`, {layer: 'terrain', ...fields}));
const list = () => ok(game.helper.get(`${path}/out-of-bounds`));

/** Sends a fix at each distance east of the field's middle, and gives their times. */
const walk = async (client, ...metresEast) => {
    const times = [];

    await ok(client.put(`${path}/sharing`, {on: true}));
    for (const east of metresEast) {
        clock.advance(5000);
        times.push(new Date(clock.now()).toISOString());
        await ok(client.put(`${path}/position`, fixAt({...offsetM(FIELD, east, 0), recordedAt: times.at(-1)})));
    }

    return times;
};

beforeAll(async () => {
    server = await startServer({clock});
});

beforeEach(async () => {
    game = await seedEvent(server);
    path = `/events/${game.event.id}`;
    await draw({layer: 'field', geometry: square(0, 500)});
});

afterAll(() => server.close());

test('a player is listed after two fixes outside, until they are back, silent or not sharing', async () => {
    const {redPlayer: player, helper} = game;
    const [since] = await walk(player, 600, 610);

    await walk(helper, 600, 610);
    await walk(game.redGeneral, 503, 504);
    expect(await list()).toMatchObject([{membershipId: player.membership.id, reason: 'outside', since, callsign: 'Pia'}]);
    await walk(player, 620);
    expect(await list()).toMatchObject([{since}]);

    const [, recordedAt] = await walk(player, 400, 600);

    // The same fix again is no second fix.
    await ok(player.put(`${path}/position`, fixAt({...offsetM(FIELD, 600, 0), recordedAt})));
    expect(await list()).toEqual([]);
    await walk(player, 600);
    expect(await list()).toMatchObject([{since: recordedAt}]);
    clock.advance(11 * 60000);
    expect(await list()).toEqual([]);
    await walk(player, 600);
    expect(await list()).toHaveLength(1);
    await ok(player.put(`${path}/sharing`, {on: false}));
    expect(await list()).toEqual([]);
});

test('a change of zones counts at once, and a hidden zone reaches nobody but staff through the list', async () => {
    const player = await game.joinPlayer();

    await walk(player, 100, 101);
    await walk(game.blueGeneral, 700, 701);
    expect(await list()).toMatchObject([{callsign: 'Bruno', reason: 'outside'}]);

    const zone = await draw({kind: 'noGo', visibility: 'staff', geometry: square(100, 30)});

    await draw({kind: 'parking', geometry: square(700, 30)});
    expect(await list()).toMatchObject([{callsign: 'Fox', reason: 'noGo'}]);
    expect((await game.redGeneral.get(`${path}/out-of-bounds`)).status).toBe(404);
    expect((await player.get(`${path}/out-of-bounds`)).status).toBe(404);
    await ok(game.gameMaster.delete(`/layers/${zone.id}`));
    expect(await list()).toEqual([]);
});

test('a no-go zone of 20,000 points with a hole is judged like a small one', async () => {
    const ring = (radiusM, points) =>
        Array.from({length: points + 1}, (_, index) => {
            const angle = (2 * Math.PI * (index % points)) / points;
            const {lat, lng} = offsetM(FIELD, radiusM * Math.cos(angle), radiusM * Math.sin(angle));

            return [lng, lat];
        });

    await draw({kind: 'noGo', geometry: {type: 'Polygon', coordinates: [ring(300, 20000), ring(100, 50)]}});
    await walk(game.redPlayer, 200, 201);
    await walk(game.redGeneral, 0, 1);

    const [first, second] = await Promise.all([list(), list()]);

    expect(first).toMatchObject([{callsign: 'Pia', reason: 'noGo'}]);
    expect(second).toEqual(first);
});
