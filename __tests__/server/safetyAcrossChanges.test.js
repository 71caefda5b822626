import {randomUUID} from 'node:crypto';
import {tidyUp} from '../../server/services/housekeeping.js';
import {writeInSteps} from '../../server/services/steps.js';
import {listen, until} from '../support/live.js';
import {createClock, FIELD, ok, seedEvent, startServer} from '../support/server.js';

const MINUTE_MS = 60000;
const clock = createClock();
let server;
let game;
let eventPath;

beforeAll(async () => {
    server = await startServer({clock});
    game = await seedEvent(server);
    eventPath = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const call = (client, headers) => client.post(`${eventPath}/help-calls`, {kind: 'injury', note: 'Ankle', ...FIELD}, headers);
const move = (client, {id}, state, headers) => client.patch(`/help-calls/${id}`, {state}, headers);
const storedCall = async ({id}) => (await ok(game.gameMaster.get(`${eventPath}/help-calls`))).find((each) => each.id === id);
const changeMember = ({membership}, change) => ok(game.gameMaster.patch(`/members/${membership.id}`, change));
const removeMember = ({membership}) => ok(game.gameMaster.delete(`/members/${membership.id}`));

test('a help call and its withdrawal are repeated after the caller was admitted or moved', async () => {
    const player = await game.joinPlayer();
    const [calling, withdrawing] = [randomUUID(), randomUUID()].map((key) => ({'idempotency-key': key}));
    const made = await ok(call(player, calling));

    await changeMember(player, {admitted: true});
    expect(await call(player, calling)).toMatchObject({status: 201, body: made});

    await ok(move(player, made, 'closed', withdrawing));
    await changeMember(player, {factionId: game.blue.id});
    expect(await move(player, made, 'closed', withdrawing)).toMatchObject({status: 200, body: {withdrawn: true}});
});
