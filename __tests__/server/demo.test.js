import {MISSION_STATUSES} from '../../rules/terms.js';
import {startDemo} from '../../server/demo/index.js';
import {clientsOf, ok} from '../support/client.js';
import {until} from '../support/live.js';
import {startServer} from '../support/server.js';

test('the demo has a sign-in per role, missions in every status, a timetable, a contest, players who report and acknowledge, and a link to play', async () => {
    const demo = await startDemo({port: 0, players: 15});

    try {
        const {anonymous, withToken} = clientsOf(demo.url);
        const roles = await ok(anonymous.get('/demo/roles'));
        const gameMaster = withToken((await ok(anonymous.post('/demo/sign-in', {key: roles[0].key}))).token);
        const missions = await ok(gameMaster.get(`/events/${demo.event.id}/missions`));

        expect(new Set(roles.map(({role}) => role))).toEqual(new Set(['gameMaster', 'orga', 'general']));
        expect(new Set(missions.map(({status}) => status))).toEqual(new Set(MISSION_STATUSES));
        expect(missions.filter(({contest}) => contest === 'Old mill 1')).toMatchObject(Array(2).fill({status: 'inVerification', calledOff: null}));
        expect(missions.filter(({status, offerAt}) => status === 'planned' && offerAt)).toHaveLength(4);
        await until(async () => (await ok(gameMaster.get(`/events/${demo.event.id}/positions`))).filter(({role}) => role === 'player').length === 15);
        expect(await ok(gameMaster.get(`/events/${demo.event.id}/team`))).toEqual({players: 15, waiting: 1, inSquads: 14});

        const link = new URL((await fetch(`${demo.url}/api/v1/demo/player`, {redirect: 'manual'})).headers.get('location'), demo.url);
        const fields = new URLSearchParams(link.hash.slice(1));
        const {membership} = await ok(withToken(fields.get('token')).get(`/events/${fields.get('event')}`));

        expect([link.pathname, membership]).toMatchObject(['/play/', {admitted: true, squad: 'Alder 1'}]);

        const {id} = await ok(gameMaster.post(`/events/${demo.event.id}/notices`, {kind: 'ceaseFire'}));

        await until(async () => (await ok(gameMaster.get(`/notices/${id}/roll-call`))).filter(({state}) => state === 'acknowledged').length > 3);
    } finally {
        await demo.close();
    }
});

test('a folder without a map is refused', async () => {
    await expect(startDemo({port: 0, players: 0, tiles: 'rules'})).rejects.toThrow('--tiles must be a folder that holds a .pmtiles map');
});

test('an ordinary server has no demo sign-in', async () => {
    const server = await startServer();
    const {status} = await server.anonymous.post('/demo/sign-in', {key: 'game-master'});

    await server.close();
    expect(status).toBe(404);
});
