import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {boxAround, boxGeometry} from '../../rules/boxes.js';
import {ok} from '../support/client.js';
import {osmOf, postMap, tileAt} from '../support/fieldMap.js';
import {appear, fixAt, listen, until} from '../support/live.js';
import {startPostgres} from '../support/postgres.js';
import {startServerProcess} from '../support/processes.js';
import {FIELD, seedEvent} from '../support/seed.js';
import {createTcpLink} from '../support/tcpLink.js';
import {decodeTile} from '../support/tiles.js';

let postgres;
let links;
let first;
let second;
let seed;
let eventId;

beforeAll(async () => {
    postgres = await startPostgres();
    links = await Promise.all([1, 2].map(() => createTcpLink(postgres.url)));
    // Together, so that both find an empty database.
    [first, second] = await Promise.all(links.map(({url}) => startServerProcess({env: {DATABASE_URL: url}})));
});
beforeEach(async () => {
    [first, second].forEach((node) => node.hangUp());
    seed = await seedEvent(first);
    eventId = seed.event.id;
});
afterAll(async () => {
    await Promise.all([first?.close(), second?.close()]);
    await Promise.all(links?.map((link) => link.close()) ?? []);
    await postgres?.close();
});

const onSecond = (client) => ({...second.withToken(client.token), membership: client.membership});
const share = (client, on) => ok(client.put(`/events/${eventId}/sharing`, {on}));
const namesHeard = ({log}) => log.map(({name}) => name);

const inDatabase = async (statement, values) => {
    const client = new pg.Client({connectionString: postgres.url});

    await client.connect();

    return (await client.query(statement, values).finally(() => client.end())).rows;
};

describe('two nodes on one PostgreSQL', () => {
    it('pass statuses both ways, to the right side only', async () => {
        const [near, far, blue] = await Promise.all([seed.helper, onSecond(seed.redGeneral), onSecond(seed.blueGeneral)].map((each) => listen(each, eventId)));
        const {id: missionId} = await seed.addMission({status: 'offered'});

        await until(() => far.heard('mission:status').some(({status}) => status === 'offered'));
        expect(await far.socket.emitWithAck('mission:respond', {missionId, to: 'accepted'})).toMatchObject({ok: true});
        await until(() => near.heard('mission:status').at(-1)?.status === 'accepted');
        await blue.drain();

        expect(blue.heard('mission:status')).toEqual([]);
    });

    it('count wrong passwords together', async () => {
        const guess = (node) => node.anonymous.post('/auth/sign-in', {email: seed.helper.user.email, password: 'a wrong guess'});
        const ear = await listen(onSecond(seed.gameMaster), eventId);

        for (let round = 0; round < 10; round++) {
            await guess(first);
        }
        // A later change has crossed, and so have the counts.
        await seed.addMission();
        await until(() => ear.heard('mission:status').length > 0);

        expect((await guess(second)).status).toBe(429);
    });

    it("leave no track in PostgreSQL's files", async () => {
        const [firstLat, lastLat] = [47.123456789, 47.2];
        const isSaved = async (lat) => (await inDatabase('select 1 from positions where lat = $1', [lat])).length > 0;
        const filesWith = async (lat) => {
            const files = `select 'pg_wal/' || name as path from pg_ls_waldir() union select pg_relation_filepath('positions')`;
            const bytes = Buffer.from(Float64Array.of(lat).buffer);

            await inDatabase('checkpoint');

            return inDatabase(`select path from (${files}) as files where position($1 in pg_read_binary_file(path)) > 0`, [bytes]);
        };

        await appear(seed.redGeneral, eventId, {lat: firstLat});
        await until(() => isSaved(firstLat));
        await ok(seed.redGeneral.put(`/events/${eventId}/position`, fixAt({lat: lastLat})));
        await until(() => isSaved(lastLat));
        // A node erases when it starts, and then every minute.
        await second.stop();
        await second.start();

        await until(async () => (await filesWith(firstLat)).length === 0, 10000);
        expect(await filesWith(lastLat)).toHaveLength(1);
    });

    it('make one cease-fire of two calls at once, sound it on both, and keep one roll call', async () => {
        const ears = await Promise.all([listen(seed.redGeneral), listen(onSecond(seed.blueGeneral))]);
        const call = (client) => ok(client.post(`/events/${eventId}/notices`, {kind: 'ceaseFire'}));
        const [notice, sameNotice] = await Promise.all([call(seed.gameMaster), call(onSecond(seed.helper))]);

        await until(() => ears.every((ear) => ear.heard('event:update').some(({event}) => event.ceaseFire) && ear.heard('notice').length > 0));
        await Promise.all(ears.map(({socket}) => socket.emitWithAck('notice:acknowledge', {noticeId: notice.id})));

        expect([sameNotice, ...ears.map((ear) => ear.heard('notice'))]).toEqual([notice, [notice], [notice]]);
        expect(await ok(seed.helper.get(`/events/${eventId}/notice-counts?ids=${notice.id}`))).toMatchObject([{acknowledged: 4}]);
    });

    it('make one help call of two, alert staff on both, and give it to one of two helpers', async () => {
        const helpers = [seed.gameMaster, onSecond(seed.helper)];
        const ears = await Promise.all(helpers.map((helper) => listen(helper)));
        const callers = [seed.redPlayer, onSecond(seed.redPlayer)];
        const [call, sameCall] = await Promise.all(callers.map((caller) => ok(caller.post(`/events/${eventId}/help-calls`, {kind: 'injury', ...FIELD}))));
        const answers = await Promise.all(helpers.map((helper) => helper.patch(`/help-calls/${call.id}`, {state: 'taken'})));

        expect(sameCall.id).toBe(call.id);
        expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
        await until(() => ears.every((ear) => ear.heard('help:call').some(({state}) => state === 'taken')));
    });

    it("serve an event's own map that the other has built, and then its successor", async () => {
        const far = onSecond(seed.redGeneral);
        const {z, x, y} = tileAt({lat: FIELD.lat + 0.001, lng: FIELD.lng}, 15);
        const showsPeak = async (peak) => {
            const tile = await ok(far.get(`/tiles/${z}/${x}/${y}.mvt?eventId=${eventId}`));

            return tile && decodeTile(tile, [z, x, y]).some(({name}) => name === peak);
        };

        for (const peak of ['Hochkopf', 'Tiefkopf']) {
            await ok(postMap(seed.gameMaster, eventId, {file: osmOf(5, 1).replace('Hochkopf', peak)}));
            await until(async () => (await ok(far.get(`/events/${eventId}/map`))).state === 'ready', 120000);
            expect(await showsPeak(peak)).toBe(true);
        }
    });

    it('list the same people as out of bounds, whichever node has their fixes or the zones', async () => {
        const listed = (count) =>
            Promise.all(
                [seed.helper, onSecond(seed.helper)].map((helper) =>
                    until(() => ok(helper.get(`/events/${eventId}/out-of-bounds`)).then((list) => list.length === count && list)),
                ),
            );
        const far = await listen(onSecond(seed.helper), eventId);
        const zone = await ok(
            seed.gameMaster.post(`/events/${eventId}/layers`, {layer: 'terrain', kind: 'noGo', geometry: boxGeometry(boxAround([FIELD], 100))}),
        );

        await appear(seed.redPlayer, eventId);
        await until(() => far.person(seed.redPlayer));
        await ok(onSecond(seed.redPlayer).put(`/events/${eventId}/position`, fixAt({lat: FIELD.lat + 0.0001})));

        const [here, there] = await listed(1);

        expect(here).toMatchObject([{membershipId: seed.redPlayer.membership.id, reason: 'noGo'}]);
        expect(there).toEqual(here);
        await ok(seed.gameMaster.delete(`/layers/${zone.id}`));
        await listed(0);
    });

    it('take each step of the timetable once', async () => {
        const offerAt = new Date(Date.now() + 2000).toISOString();
        const path = `/events/${eventId}/missions`;
        const plan = (client) => ok(client.post(`${path}/batch`, {missions: Array.from({length: 100}, () => seed.missionFields({offerAt}))}));
        const histories = async () => (await ok(seed.helper.get(path))).map(({statusHistory}) => statusHistory.map(({status}) => status).join(' '));

        await Promise.all([seed.gameMaster, onSecond(seed.gameMaster)].map(plan));
        await until(async () => !(await histories()).includes('planned'));

        expect(await histories()).toEqual(Array(200).fill('planned offered'));
    });

    it('pass positions both ways, and a clear before its request returns', async () => {
        const [near, far] = await Promise.all([listen(seed.helper, eventId), listen(onSecond(seed.redGeneral), eventId)]);

        await Promise.all([appear(seed.redPlayer, eventId, {lat: 1}), appear(onSecond(seed.blueGeneral), eventId, {lat: 2})]);
        await until(() => far.person(seed.redPlayer)?.lat === 1 && near.person(seed.blueGeneral)?.lat === 2);
        await share(seed.redPlayer, false);
        await far.drain();

        expect([...far.map.people]).toEqual([]);
        expect((await onSecond(seed.redPlayer).put(`/events/${eventId}/position`, fixAt())).status).toBe(409);
    });

    it('never bring back a position that one took while the other cleared it', async () => {
        const [near, far] = await Promise.all([listen(seed.helper, eventId), listen(onSecond(seed.helper), eventId)]);

        for (let round = 0; round < 15; round++) {
            await share(seed.redPlayer, true);
            await Promise.all([onSecond(seed.redPlayer).put(`/events/${eventId}/position`, fixAt()), share(seed.redPlayer, false)]);
        }
        await share(seed.redPlayer, true);
        await appear(onSecond(seed.blueGeneral), eventId);

        const stored = await until(async () => {
            const rows = await inDatabase('select "membershipId" from positions where "eventId" = $1', [eventId]);

            return rows.length > 0 && near.person(seed.blueGeneral) && far.person(seed.blueGeneral) && rows;
        });

        expect([stored, near.map.people.size, far.map.people.size]).toEqual([[{membershipId: seed.blueGeneral.membership.id}], 1, 1]);
    });

    it('send nothing more to a member who was removed or signed out on the other', async () => {
        const [removed, signedOut, witness] = await Promise.all([seed.helper, seed.redGeneral, seed.gameMaster].map((each) => listen(onSecond(each), eventId)));

        await ok(seed.gameMaster.delete(`/members/${seed.helper.membership.id}`));
        await ok(seed.redGeneral.post('/auth/sign-out'));
        await Promise.all([seed.addMission({status: 'offered'}), appear(onSecond(seed.redPlayer), eventId)]);
        await until(() => witness.person(seed.redPlayer) && witness.heard('mission:status').length === 2 && !signedOut.socket.connected);
        await removed.drain();

        expect(namesHeard(removed)).toEqual(['position:snapshot', 'position:synced', 'event:remove']);
        expect(namesHeard(signedOut)).toEqual(['position:snapshot', 'position:synced', 'session:revoked']);
    });

    it('pass a change that is too large for one notification', async () => {
        await inDatabase(
            `with added as (insert into users (id, email, "displayName", "shortCode", "createdAt") select gen_random_uuid(), gen_random_uuid(), 'x', 'x', 'x' from generate_series(1, 400) returning id)
             insert into memberships (id, "eventId", "userId", callsign, role, rank, "specialRole", "createdAt") select id, $1, id, 'x', 'orga', 'unit', 'none', 'x' from added`,
            [eventId],
        );

        const far = await listen(onSecond(seed.helper));

        await ok(seed.gameMaster.delete(`/events/${eventId}`));
        await far.drain();

        expect(namesHeard(far)).toEqual(['event:remove']);
    });

    it('lose no acknowledged write when one is killed', async () => {
        const far = await listen(onSecond(seed.helper), eventId);
        const acknowledged = [];

        const writeUntilRefused = async () => {
            for (;;) {
                acknowledged.push((await ok(seed.gameMaster.post(`/events/${eventId}/missions`, seed.missionFields({id: randomUUID()})))).id);
            }
        };
        const writers = Promise.allSettled([1, 2, 3, 4].map(writeUntilRefused));

        await until(() => acknowledged.length >= 30);
        await first.stop('SIGKILL');
        await writers;

        const missions = await ok(onSecond(seed.gameMaster).get(`/events/${eventId}/missions`));

        // The survivor cannot know what the other committed last, so its sockets refetch.
        await until(() => far.heard('event:stale').length > 0);
        await first.start();
        expect(missions.map(({id}) => id)).toEqual(expect.arrayContaining(acknowledged));

        await appear(seed.redPlayer, eventId);
        await until(() => far.person(seed.redPlayer));
    });

    it.each(['fast', 'immediate'])('recover from a database restart (%s), and obey what they missed', async (mode) => {
        await appear(seed.redPlayer, eventId, {lat: 1});

        const sender = await listen(seed.redPlayer);
        const [near, far, removed] = await Promise.all(
            [seed.redGeneral, onSecond(seed.redGeneral), onSecond(seed.helper)].map((each) => listen(each, eventId)),
        );
        const report = (lat) => sender.socket.emitWithAck('position:update', {eventId, ...fixAt({lat})});

        await postgres.stop(mode);
        expect((await seed.gameMaster.get(`/events/${eventId}`)).status).toBeGreaterThanOrEqual(500);
        expect(await report(2)).toEqual({ok: true});
        await postgres.start();
        // At once, while the other node is most likely not listening yet.
        await until(async () => (await seed.gameMaster.delete(`/members/${seed.helper.membership.id}`)).status === 204);
        await report(3);
        await until(() => [near, far].every((viewer) => viewer.person(seed.redPlayer)?.lat === 3 && viewer.heard('event:stale').length > 0));
        await seed.addMission({status: 'offered'});
        await until(() => far.heard('mission:status').length > 0);
        await removed.drain();

        expect(removed.heard('event:remove')).toHaveLength(1);
        expect(removed.heard('mission:status')).toEqual([]);
        expect(removed.person(seed.redPlayer)?.lat).not.toBe(3);
    });

    it('show nothing to a general who was removed while one link was silent', async () => {
        await appear(onSecond(seed.redPlayer), eventId, {lat: 1});

        const sender = await listen(onSecond(seed.redPlayer));
        const [removed, witness] = await Promise.all([seed.redGeneral, seed.helper].map((each) => listen(onSecond(each), eventId)));

        links[1].silence();

        const caughtQuery = onSecond(seed.helper).get(`/events/${eventId}`);

        await ok(seed.gameMaster.delete(`/members/${seed.redGeneral.membership.id}`));
        await sender.socket.emitWithAck('position:update', {eventId, ...fixAt({lat: 2})});
        links[1].restore();
        await until(() => witness.person(seed.redPlayer)?.lat === 2 && removed.heard('event:remove').length > 0);

        expect(removed.person(seed.redPlayer).lat).toBe(1);
        expect((await caughtQuery).status).toBeGreaterThanOrEqual(500);
    });

    it('are live again after the database lost power, which closes no connection', async () => {
        const [near, far] = await Promise.all([seed.helper, onSecond(seed.helper)].map((each) => listen(each, eventId)));

        links.forEach((link) => link.silence());
        links.forEach((link) => link.restore());
        await until(() => [near, far].every((viewer) => viewer.heard('event:stale').length > 0));
        await Promise.all([seed.addMission(), appear(onSecond(seed.redPlayer), eventId, {lat: 3})]);

        await until(() => far.heard('mission:status').length > 0 && near.person(seed.redPlayer)?.lat === 3);
    });

    it('shut down cleanly', async () => {
        await Promise.all([listen(seed.helper, eventId), appear(seed.helper, eventId)]);

        expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
    });
});
