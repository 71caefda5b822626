import {randomUUID} from 'node:crypto';
import {reportReceipt, tickOff} from '../../server/services/noticeReceipts.js';
import {writeInSteps} from '../../server/services/steps.js';
import {appear, listen, until} from '../support/live.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const LIMIT = 12;
let server;
let game;

beforeAll(async () => {
    server = await startServer({env: {NOTICES_PER_EVENT: String(LIMIT)}});
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterEach(() => server.hangUp());

afterAll(() => server.close());

const send = (client, body, headers) => client.post(`/events/${game.event.id}/notices`, body, headers);
const write = (client, fields) => send(client, {kind: 'message', text: 'Lunch', visibility: 'everyone', ...fields});
const call = (client = game.helper, fields = {}, headers = {}) => ok(send(client, {kind: 'ceaseFire', ...fields}, headers));
const resume = ({id}, client = game.gameMaster) => send(client, {kind: 'resume', ends: id});
const ceaseFireOf = async (client) => (await ok(client.get(`/events/${game.event.id}`))).ceaseFire;
const listKinds = async () => (await ok(game.gameMaster.get(`/events/${game.event.id}/notices`))).map(({kind}) => kind);
const rollCall = ({id}, client = game.gameMaster, query = '') => ok(client.get(`/notices/${id}/roll-call${query}`));
const rowOf = async (notice, {membership}) => (await rollCall(notice)).find(({membershipId}) => membershipId === membership.id);
const idsOf = (rows) => rows.map((row) => row.membershipId ?? row.membership.id).sort();
const refusalOf = async (pending) => pending.then(({status, body}) => [status, body.code]);

describe('a cease-fire', () => {
    test("reaches each member's socket once, whatever it watches, and no one else's", async () => {
        const other = await ok(game.redGeneral.post('/events', {...game.event, id: undefined}));
        const ears = [await listen(game.blueGeneral, game.event.id), await listen(await game.joinPlayer()), await listen(game.redGeneral, other.id)];
        const outsider = await listen(await server.signUp());
        const notice = await call(game.helper, {text: '<b>Walker</b> at the bridge'});

        await Promise.all([...ears, outsider].map(({drain}) => drain()));
        for (const ear of ears) {
            expect(ear.heard('notice')).toEqual([notice]);
            expect(ear.heard('event:update').at(-1).event.ceaseFire).toEqual({noticeId: notice.id, since: notice.createdAt});
        }
        expect(notice).toMatchObject({text: '<b>Walker</b> at the bridge', byRole: 'orga'});
        expect(outsider.log).toEqual([]);
    });

    test('lasts through a restart with its answers, and whoever joins later finds it and is missing from its roll call', async () => {
        const notice = await call();

        await ok(game.redGeneral.post(`/notices/${notice.id}/acknowledge`));
        await server.restart();

        const latecomer = await game.joinPlayer();

        expect(await ceaseFireOf(latecomer)).toEqual({noticeId: notice.id, since: notice.createdAt});
        expect([(await rowOf(notice, latecomer)).state, (await rowOf(notice, game.redGeneral)).state]).toEqual(['waiting', 'acknowledged']);
    });

    test('called by two at once is one, and ended by two at once ends once', async () => {
        const deputy = await game.addMember('Deputy', 'gameMaster');
        const [first, second] = await Promise.all([call(game.helper), call(game.gameMaster)]);
        const endings = await Promise.all([ok(resume(first)), ok(resume(first, deputy))]);

        expect([second, endings[1]]).toEqual([first, endings[0]]);
        expect([await listKinds(), await ceaseFireOf(game.redGeneral)]).toEqual([['ceaseFire', 'resume'], null]);
    });

    test('is not lifted by a late ending of the one before, nor called again by a late repeat', async () => {
        const key = {'idempotency-key': randomUUID()};
        const first = await call(game.helper, {}, key);

        await ok(resume(first));
        expect([await call(game.helper, {}, key), await ceaseFireOf(game.helper)]).toEqual([first, null]);

        const second = await call();

        expect(await refusalOf(resume(first))).toEqual([409, 'newerCeaseFire']);
        expect(await refusalOf(resume({id: randomUUID()}))).toEqual([404, 'notFound']);
        expect((await ceaseFireOf(game.helper)).noticeId).toBe(second.id);
    });

    test('goes out while a long write holds the event', async () => {
        const ear = await listen(game.redGeneral);
        let calling;

        await writeInSteps(server.context, {userId: game.gameMaster.user.id}, {eventId: game.event.id}, async () => {
            calling = call();
            await until(() => ear.heard('notice').length > 0, 15000);

            return () => {};
        });
        expect((await calling).id).toBe((await ceaseFireOf(game.redGeneral)).noticeId);
    });

    test('is called by staff only, and ended by a game master only', async () => {
        const refused = [game.redGeneral, game.redPlayer, await game.joinPlayer(), await server.signUp()].map((client) => send(client, {kind: 'ceaseFire'}));

        expect((await Promise.all(refused)).map(({status}) => status)).toEqual([403, 403, 403, 404]);
        expect(await listKinds()).toEqual([]);
        expect(await refusalOf(resume(await call(), game.helper))).toEqual([403, 'notAllowed']);
    });

    test("is taken when messages are refused: past the limit, and after the event's end", async () => {
        const flood = await Promise.all(Array.from({length: LIMIT + 3}, () => write(game.helper)));

        expect(flood.filter(({status}) => status !== 201).map(({body}) => body.code)).toEqual(Array(3).fill('tooManyNotices'));
        await ok(game.gameMaster.patch(`/events/${game.event.id}`, {state: 'ended'}));
        expect(await refusalOf(write(game.helper))).toEqual([409, 'eventEnded']);
        await ok(resume(await call()));
    });
});

describe('a message', () => {
    test("from a general counts against their faction's own limit, and takes no room from staff or other factions", async () => {
        const toOwn = (general) => write(general, {visibility: 'faction', factionId: general.membership.factionId});
        const flood = async (writeOne) => (await Promise.all(Array.from({length: LIMIT}, writeOne))).map(({status, body}) => body.code ?? status).sort();

        expect(await flood(() => toOwn(game.redGeneral))).toEqual([201, 201, ...Array(LIMIT - 2).fill('tooManyFactionNotices')]);
        expect(await flood(() => write(game.helper, {visibility: 'faction', factionId: game.blue.id}))).toEqual(Array(LIMIT).fill(201));
        await ok(toOwn(game.blueGeneral));
    });

    test('from a general goes to their own faction only', async () => {
        const attempts = [{}, {visibility: 'staff', factionId: game.red.id}, {visibility: 'faction', factionId: game.blue.id}];

        for (const fields of attempts) {
            expect(await refusalOf(write(game.redGeneral, fields))).toEqual([403, 'ownFactionOnly']);
        }
        expect(await refusalOf(write(game.redPlayer, {visibility: 'faction', factionId: game.red.id}))).toEqual([403, 'notAllowed']);
    });

    test.each([
        [{text: ' '}, 'text'],
        [{text: 'x'.repeat(501)}, 'text'],
        [{visibility: undefined}, 'visibility'],
        [{visibility: 'faction'}, 'factionId'],
        [{visibility: 'faction', factionId: randomUUID()}, 'factionId'],
        [{kind: 'chat'}, 'kind'],
    ])('with bad input %#, names the field', async (fields, field) => {
        expect(await write(game.helper, fields)).toMatchObject({status: 400, body: {field}});
    });

    test('keeps the time when it was written, unless that lies ahead', async () => {
        const late = await ok(write(game.helper, {writtenAt: '2020-01-01T10:00:00Z'}));
        const early = await ok(write(game.helper, {writtenAt: '2999-01-01T10:00:00Z'}));

        expect([late.writtenAt, early.writtenAt]).toEqual(['2020-01-01T10:00:00.000Z', early.createdAt]);
    });
});

describe('a member who is removed between the check of a receipt and its storing', () => {
    const removingBeforeInsert = ({membership}) => {
        const {db} = server.context;
        let removal;

        const afterRemoval = (query) => ({
            values: (rows) => afterRemoval(query.values(rows)),
            onConflict: (build) => afterRemoval(query.onConflict(build)),
            async execute() {
                await (removal ??= ok(game.gameMaster.delete(`/members/${membership.id}`)));

                return query.execute();
            },
        });

        return {...server.context, db: {selectFrom: (table) => db.selectFrom(table), insertInto: (table) => afterRemoval(db.insertInto(table))}};
    };

    test('costs the rest of the group nothing', async () => {
        const players = [await game.joinPlayer(), await game.joinPlayer(), await game.joinPlayer()];
        const notice = await call();
        const context = removingBeforeInsert(players[1]);
        const reports = players.map(({membership}) => reportReceipt(context, {membershipId: membership.id}, notice.id, 'acknowledged'));

        expect((await Promise.allSettled(reports)).map(({value, reason}) => value?.state ?? reason.code)).toEqual(['acknowledged', 'notFound', 'acknowledged']);
        expect((await rowOf(notice, players[2])).state).toBe('acknowledged');
    });

    test('is not found by staff who tick them off', async () => {
        const player = await game.joinPlayer();
        const notice = await call();
        const ticking = tickOff(removingBeforeInsert(player), {userId: game.helper.user.id}, notice.id, player.membership.id);

        await expect(ticking).rejects.toMatchObject({code: 'notFound'});
    });
});

describe('the roll call', () => {
    test('follows receipts, which only move forward and reach no socket', async () => {
        const [player, silent] = [await game.joinPlayer(), await game.joinPlayer()];
        const notice = await call();
        const [ear, overseer] = [await listen(player), await listen(game.gameMaster, game.event.id, {positions: false})];
        const tell = (name) => ear.socket.emitWithAck(name, {noticeId: notice.id});

        await tell('notice:delivered');
        expect(await rowOf(notice, player)).toMatchObject({state: 'delivered', position: null, lastHeardAt: expect.any(String)});
        await Promise.all([tell('notice:acknowledge'), tell('notice:delivered'), ok(player.post(`/notices/${notice.id}/delivered`))]);
        await ok(game.helper.post(`/notices/${notice.id}/acknowledge`, {membershipId: player.membership.id}));
        await ok(game.helper.post(`/notices/${notice.id}/acknowledge`, {membershipId: game.blueGeneral.membership.id}));
        await overseer.drain();
        expect(overseer.log).toEqual([]);
        expect(await rowOf(notice, player)).toMatchObject({state: 'acknowledged', inPerson: false});
        expect(await rowOf(notice, game.blueGeneral)).toMatchObject({state: 'acknowledged', inPerson: true, lastHeardAt: null});

        await appear(silent, game.event.id);
        await until(async () => (await rowOf(notice, silent)).position);

        const rows = await rollCall(notice);

        expect(await rowOf(notice, silent)).toMatchObject({state: 'waiting', position: FIELD});
        expect(rows.slice(-4).map(({state}) => state)).toEqual(['waiting', 'acknowledged', 'acknowledged', 'acknowledged']);
        expect(await rollCall(notice, game.helper, '?unanswered=true')).toEqual(rows.slice(0, -3));
        expect(await ok(game.helper.get(`/events/${game.event.id}/notice-counts?ids=${notice.id},${randomUUID()}`))).toEqual([
            {noticeId: notice.id, total: rows.length, reached: 3, acknowledged: 3},
        ]);
    });

    test("is a general's own faction only, and only staff tick others off", async () => {
        const notice = await call();
        const tick = {membershipId: game.redPlayer.membership.id};

        expect(idsOf(await rollCall(notice, game.blueGeneral))).toEqual(idsOf([game.blueGeneral]));
        expect(await ok(game.blueGeneral.get(`/events/${game.event.id}/notice-counts?ids=${notice.id}`))).toMatchObject([{total: 1, reached: 0}]);
        expect((await game.redPlayer.get(`/notices/${notice.id}/roll-call`)).status).toBe(403);
        expect((await game.redGeneral.post(`/notices/${notice.id}/acknowledge`, tick)).status).toBe(403);
        expect((await (await server.signUp()).post(`/notices/${notice.id}/acknowledge`)).status).toBe(404);
    });

    test("of a faction's notice has neither staff nor players who are not admitted", async () => {
        const [admitted, waiting] = [await game.joinAdmitted(game.blue), await game.joinPlayer(game.blue)];
        const notice = await ok(write(game.helper, {visibility: 'faction', factionId: game.blue.id}));

        expect(idsOf(await rollCall(notice))).toEqual(idsOf([game.blueGeneral, admitted]));
        expect((await waiting.post(`/notices/${notice.id}/acknowledge`)).status).toBe(404);
    });
});
