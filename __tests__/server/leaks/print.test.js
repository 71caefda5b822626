import {textsOfPages} from '../../support/pdf.js';
import {ok, startServer} from '../../support/server.js';
import {createWorld} from './world.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

// A card also has what its own token gives to anyone who holds it.
const MAY_HOLD = {
    'For everyone': ['shared'],
    'For Red only': ['shared', 'red', 'redTeam'],
    'For Blue only': ['shared', 'blue', 'blueTeam'],
    'For staff only': ['shared', 'red', 'redTeam', 'blue', 'blueTeam', 'planned', 'staff'],
};

test('every printed page says whom it is for, and holds nothing that they may not see', async () => {
    const world = await createWorld(server);
    const {gameMaster, path, word, mark} = world;
    const ids = await world.plantEverything();
    const change = async (id, fields) => ok(gameMaster.patch(`/missions/${id}`, {revision: (await ok(gameMaster.get(`/missions/${id}`))).revision, ...fields}));

    await change(ids.planned.mission, {offerAt: '2098-01-01T00:00:00Z'});
    await change(ids.red.mission, {staffNote: word('staff'), contest: word('staff')});
    for (const {id, factionId} of await ok(gameMaster.get(`${path}/missions`))) {
        const [{token}] = await ok(gameMaster.get(`/missions/${id}/tokens`));

        mark(factionId === world.red.id ? 'red' : 'blue', token);
    }
    for (const side of ['red', 'blue']) {
        mark(side, (await ok(gameMaster.get(`/factions/${world[side].id}/join-codes`)))[0].code);
    }

    // Signs at one place, or at the objectives, would lose their names.
    const {features} = await ok(gameMaster.get(`${path}/layers`));

    for (const [index, {id}] of features.entries()) {
        await ok(gameMaster.patch(`/layers/${id}`, {geometry: {type: 'Point', coordinates: [9.52, 47.101 + index / 1000]}}));
    }

    const pages = (await textsOfPages(await ok(gameMaster.get(`${path}/print.pdf`)))).map((text) => ({
        audience: Object.keys(MAY_HOLD).filter((audience) => text.includes(audience)),
        owners: [...world.marks].filter(([each]) => text.replaceAll(' ', '').includes(each)).map(([, owner]) => owner),
    }));
    const ownersOn = (audience) => new Set(pages.filter((page) => page.audience[0] === audience).flatMap(({owners}) => owners));

    expect(pages.filter(({audience}) => audience.length !== 1)).toEqual([]);
    for (const [audience, owners] of Object.entries(MAY_HOLD)) {
        expect([audience, [...ownersOn(audience)].sort()]).toEqual([audience, [...owners].sort()]);
    }
});
