import {findRows} from '../../server/database/queries.js';
import {seedEvent} from '../support/seed.js';
import {ok, startServer} from '../support/server.js';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.close());

test('the codes of all factions are made once, also when asked for twice at once, and an invite only where a general is missing', async () => {
    const {event, gameMaster, red} = await seedEvent(server);
    const green = await ok(gameMaster.post(`/events/${event.id}/factions`, {name: 'Green', color: '#00a651'}));
    const ask = () => ok(gameMaster.post(`/events/${event.id}/codes`));
    const of = (codes, {id}) => codes.find(({factionId}) => factionId === id);
    const [codes, again] = await Promise.all([ask(), ask()]);

    expect(again).toEqual(codes);
    expect(await findRows(server.context.db, 'joinCodes', {eventId: event.id})).toHaveLength(3);
    expect(of(codes, red).invite).toBeNull();
    expect(await ok(server.anonymous.post('/player/join', {code: of(codes, red).joinCode, callsign: 'Fox'}))).toMatchObject({faction: {name: 'Red'}});

    const {membership} = await ok((await server.signUp()).post('/invites/redeem', {code: of(codes, green).invite.code}));

    expect(membership).toMatchObject({role: 'general', factionId: green.id});
    expect(of(await ask(), green)).toEqual({...of(codes, green), invite: null});
});
