import {randomUUID} from 'node:crypto';
import {countRows, findRow, insertRows} from '../../server/database/queries.js';
import {tidyUp} from '../../server/services/housekeeping.js';
import {DAY_MS} from '../../server/services/time.js';
import {picture, putPhoto} from '../support/photos.js';
import {createClock, ok, seedEvent, startServer} from '../support/server.js';

const CROWD = 150;
const WHOLE = {players: CROWD + 2, helpCalls: 2, hasPhoto: true};

const clock = createClock();
let server;

afterEach(() => server.close());

const playEvent = async () => {
    const {db, photos} = server.context;
    const game = await seedEvent(server);
    const eventId = game.event.id;
    const path = `/events/${eventId}`;
    const player = await game.joinAdmitted();
    const {checkpoints} = await game.addMission({status: 'inVerification'});
    const checkId = randomUUID();
    const joined = await findRow(db, 'memberships', {id: player.membership.id});

    await insertRows(
        db,
        'memberships',
        Array.from({length: CROWD}, () => ({...joined, id: randomUUID()})),
    );
    await ok(putPhoto(game.helper, checkId, checkpoints[0], await picture(8, 8).jpeg().toBuffer()));
    await ok(game.helper.put(`/verifications/${checkId}`, game.checkFields(checkpoints[0])));
    for (const caller of [player, game.redGeneral]) {
        await ok(caller.post(`${path}/help-calls`, {kind: 'lost'}));
    }

    const photo = await findRow(db, 'photos', {verificationId: checkId});

    return {
        ...game,
        path,
        player,
        setState: (state) => ok(game.gameMaster.patch(path, {state})),
        held: async () => ({
            players: await countRows(db, 'memberships', {eventId, role: 'player'}),
            helpCalls: await countRows(db, 'helpCalls', {eventId}),
            hasPhoto: Boolean(await photos.read(photo.id)),
        }),
    };
};

const after = (days) => {
    clock.advance(days * DAY_MS);

    return tidyUp(server.context);
};

test('by default an ended event keeps everything', async () => {
    server = await startServer({clock});

    const game = await playEvent();

    await game.setState('ended');
    await after(400);
    expect(await game.held()).toEqual(WHOLE);
});

test('with the setting, an event loses players, photos and help calls so many days after its last ending, and keeps its results', async () => {
    server = await startServer({clock, env: {CLEAR_ENDED_EVENTS_AFTER_DAYS: '7'}});

    const [old, reopened] = [await playEvent(), await playEvent()];

    await Promise.all([old.setState('ended'), reopened.setState('ended')]);

    const results = await ok(old.helper.get(`${old.path}/results`));

    await after(6);
    await reopened.setState('active');
    await ok(old.gameMaster.patch(old.path, {resultsPublished: true}));
    expect(await old.held()).toEqual(WHOLE);

    await after(2);
    expect(await old.held()).toEqual({players: 0, helpCalls: 0, hasPhoto: false});
    expect((await old.player.get(old.path)).status).toBe(401);
    expect((await old.redPlayer.get(old.path)).status).toBe(404);
    expect((await ok(old.redGeneral.get(`${old.path}/results`))).factions).toEqual(results.factions);
    expect(await countRows(server.context.db, 'verifications', {eventId: old.event.id})).toBe(1);

    await reopened.setState('ended');
    await after(6);
    expect(await reopened.held()).toEqual(WHOLE);
});
