import {LIMITS} from '../../rules/terms.js';
import {ok} from '../support/client.js';
import {listen} from '../support/live.js';
import {CLEAN, HEADER, placesOf, sheetRoutes} from '../support/missionSheets.js';
import {seedEvent} from '../support/seed.js';
import {startServer} from '../support/server.js';

let server;
let game;
let queries = 0;

beforeAll(async () => {
    server = await startServer({settings: {onQuery: () => (queries += 1)}});
});

afterAll(() => server.close());

const {send, preview, stored, download} = sheetRoutes(() => game);

describe('importing and exporting', () => {
    beforeEach(async () => {
        game = await seedEvent(server);
    });

    test('one problem keeps every row out', async () => {
        const {status, body} = await send(`${CLEAN}2002,Late,Green,1`, '', {headers: {'accept-language': 'de'}});

        expect(status).toBe(400);
        expect(body).toMatchObject({code: 'sheetHasProblems', missions: [], problems: [{row: 6, column: 'faction'}]});
        expect(body.message).toContain('Zeile 6, Spalte Fraktion');
        expect(await stored()).toEqual([]);
    });

    test('an edited sheet updates planned missions by number, and keeps what it has no column for', async () => {
        const first = await ok(send(CLEAN));

        expect(first.missions).toEqual(await stored());
        expect(await ok(send('number,title,faction,points\n1001,Renamed,Blue,5\n1002,Scout the mill,Red,50\n1003,New,Red,1'))).toMatchObject({
            created: [1003],
            updated: [1001],
            unchanged: [1002],
        });

        const {id, briefing, objectives} = first.missions[0];

        expect(await stored()).toMatchObject([
            {id, title: 'Renamed', factionId: game.blue.id, points: 5, briefing, objectives, revision: 2},
            {number: 1002, revision: 1},
            {number: 1003, status: 'planned'},
            {number: 2001},
        ]);
    });

    test('missions that the sheet leaves out count towards the limit', async () => {
        await game.addMission({number: 5000});

        const sheet = [HEADER, ...Array.from({length: LIMITS.missions}, (_, index) => `${index},A,Red,1`)].join('\n');

        expect(placesOf(await preview(sheet))).toEqual([[LIMITS.missions + 1, 'number', 'tooManyMissions']]);
    });

    test('a refused import does not use up its key', async () => {
        const headers = {'idempotency-key': 'script'};

        expect((await send(CLEAN.replace('Blue', 'Green'), '', {headers})).status).toBe(400);
        expect((await ok(send(CLEAN, '', {headers}))).created).toEqual([1001, 1002, 2001]);
    });

    test('moving 300 missions to another faction takes no query for each, and revokes their tokens', async () => {
        const sheetFor = (faction) => ['number,title,faction,points', ...Array.from({length: 300}, (_, index) => `${index},Patrol,${faction},10`)].join('\n');
        const [{id}] = (await ok(send(sheetFor('Red')))).missions;
        const {token} = await ok(game.gameMaster.post(`/missions/${id}/tokens`));
        const before = queries;
        const {missions} = await ok(send(sheetFor('Blue')));

        expect(queries - before).toBeLessThan(300);
        expect(missions).toMatchObject(Array(300).fill({factionId: game.blue.id, revision: 2}));
        expect((await server.anonymous.post('/player/redeem', {token})).status).toBe(404);
        expect((await game.gameMaster.patch(`/missions/${id}`, {revision: 1, title: 'Stale'})).body.code).toBe('editConflict');
    });

    test('an offered mission may stay in the sheet, but not change there', async () => {
        await game.addMission({status: 'offered', points: 100});

        const exported = await download('export');

        expect(await ok(send(exported))).toMatchObject({unchanged: [1001]});
        expect(placesOf(await preview(exported.replace(',100,', ',200,')))).toEqual([[2, 'points', 'noLongerPlanned']]);
    });

    test('staff hear of an import, and generals do not', async () => {
        const [helper, general] = await Promise.all([game.helper, game.redGeneral].map((client) => listen(client, game.event.id)));

        await ok(send(CLEAN));
        await Promise.all([helper.drain(), general.drain()]);

        expect(helper.heard('event:stale')).toHaveLength(1);
        expect(general.heard('event:stale')).toEqual([]);
    });

    test('an ended event exports and does not import', async () => {
        await ok(game.gameMaster.patch(`/events/${game.event.id}`, {state: 'ended'}));

        expect((await send(CLEAN)).body.code).toBe('eventEnded');
        expect((await send(CLEAN, '?preview=true')).body.code).toBe('eventEnded');
        expect(await download('export')).toBe(`\ufeff${HEADER}\r\n`);
    });

    test.each(['en', 'de'])('an export in "%s" runs no formula, and imports again to the same missions', async (language) => {
        const texts = ['=1+1', '+49 170', '- first\n- second', '@all', "'=kept", "'tis", '007', '1/2', 'May 5', 'TRUE', '#REF!', 'a;=b,"c"', 'Łoś 🙂'];
        const fields = texts.map((text, index) => ({
            number: index,
            title: text.replace('\n', ' '),
            factionId: game.red.id,
            points: 1000,
            briefing: text,
            objectives: [{label: text.replace('\n', ' '), lat: -33.1234567, lng: -0.0000001, radiusM: 1500, requiresCheck: index % 2 === 0}],
        }));
        const created = [];

        for (const mission of fields) {
            created.push(await ok(game.gameMaster.post(`/events/${game.event.id}/missions`, mission)));
        }

        const exported = await download('export', language);

        expect(exported).toContain(language === 'de' ? "\r\n0;'=1+1;Red;1000;'=1+1;'=1+1;-33,1234567;" : "\r\n0,'=1+1,Red,1000,'=1+1,'=1+1,-33.1234567,");
        expect(exported).toContain("'007");
        await Promise.all(created.map(({id}) => ok(game.gameMaster.delete(`/missions/${id}`))));
        await ok(send(exported));
        expect(await stored()).toMatchObject(fields);
    });

    test.each(['en', 'de'])('the template in "%s" imports as it is, beside what exists', async (language) => {
        await game.addMission();

        expect(await ok(send(await download('template', language)))).toMatchObject({updated: [], missions: [{objectives: [{}, {}]}]});
        expect(await stored()).toHaveLength(2);
    });

    test('the results give each status in words, and the points that count', async () => {
        await game.addMission({status: 'verified', title: '=SUM(A1)'});
        await game.addMission({status: 'declined'});

        expect((await download('results')).split('\r\n').slice(1, 3)).toEqual([
            expect.stringMatching(/^1001,'=SUM\(A1\),Red,Verified,100,100,1,1,\d{4}-\d\d-\d\d [\d:]{8},,$/),
            expect.stringMatching(/^1002,Hold the bridge,Red,Declined,100,0,0,0,.*,Too far,$/),
        ]);
    });
});
