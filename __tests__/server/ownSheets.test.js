// Sheets in the organiser's own words and layout.
import {readFileSync} from 'node:fs';
import {ok} from '../support/client.js';
import {seedEvent} from '../support/seed.js';
import {startServer} from '../support/server.js';

const report = (name) => readFileSync(new URL(`../fixtures/reports/${name}`, import.meta.url), 'utf8');

const SHED = {lat: 42.53825, lng: 1.4864};
const RANGE = {lat: 42.53754, lng: 1.47645};

let server;
let game;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server);
});

afterAll(() => server.close());

const send = (content, query = '') => {
    const form = new FormData();

    form.append('file', new Blob([content]), 'script');

    return game.gameMaster.post(`/events/${game.event.id}/missions/import?${query}`, form);
};

const preview = (content, query = '') => ok(send(content, `preview=true&${query}`));
const stored = () => ok(game.gameMaster.get(`/events/${game.event.id}/missions`));
const placesOf = (list) => list.map(({row, column, code}) => [row, column, code]);

test('field fault 24: own headings give numbered missions, and importing them again doubles none', async () => {
    const sheet = report('own-headings.csv');

    await ok(send(sheet));
    expect(await stored()).toMatchObject([
        {number: 1001, title: 'Hold the shed', factionId: game.red.id, points: 100, objectives: [{label: 'Hold the shed', ...SHED}]},
        {number: 1002, title: 'Take the range', factionId: game.red.id, points: 250, objectives: [RANGE]},
        {number: 2001, title: 'Take the range', factionId: game.blue.id, points: 250, objectives: [RANGE]},
    ]);
    expect(await ok(send(sheet))).toMatchObject({created: [], updated: [], unchanged: [1001, 1002, 2001]});

    const [header, shed, range] = sheet.trim().split('\n');

    expect(await ok(send([header, 'Scout,Red,5,', range.replace('250', '300'), shed].join('\n')))).toMatchObject({
        created: [1003],
        updated: [1002, 2001],
        unchanged: [1001],
    });
});

test('a sheet without a radius or a check keeps those set in the app', async () => {
    const [{id, revision, objectives}] = (await ok(send(report('own-headings.csv')))).missions;

    await ok(game.gameMaster.patch(`/missions/${id}`, {revision, objectives: [{...objectives[0], label: 'Door', radiusM: 60, requiresCheck: true}]}));

    expect((await ok(send(report('own-headings.csv')))).updated).toEqual([]);
});

test('without numbers, a repeated mission with another place gains an objective, and otherwise is a later game', async () => {
    const sheet = [
        'Spiel;Seite;Pkt;Ort;Koordinaten',
        'Patrol;Red;5;Shed;42,53825 1,48640',
        'Patrol;Red;5;Range;42,53754 1,47645',
        'Patrol;Red;5;Shed;42,53825 1,48640',
        'Patrol;Red;9;;',
    ];

    expect((await ok(send(sheet.join('\n')))).missions).toMatchObject([
        {number: 1001, objectives: [{label: 'Shed'}, {label: 'Range'}]},
        {number: 1002, objectives: [{label: 'Shed'}]},
        {number: 1003, points: 9, objectives: []},
    ]);
    expect((await preview(sheet.join('\n'))).unchanged).toEqual([1001, 1002, 1003]);
});

test('a numbered row for several factions keeps its number for one of them', async () => {
    const sheet = '#,Name,Side,Score\n2005,Bridge,all,5\n7,Mill,Blue & red,5';

    expect((await ok(send(sheet))).missions).toMatchObject([
        {number: 1001, factionId: game.red.id},
        {number: 2005, factionId: game.blue.id},
        {number: 7, factionId: game.red.id},
        {number: 2006, factionId: game.blue.id},
    ]);
    expect((await preview(sheet)).created).toEqual([]);
});

test('"Both" is a question where there are three factions', async () => {
    await ok(game.gameMaster.post(`/events/${game.event.id}/factions`, {name: 'Green', color: '#00aa00'}));

    expect(placesOf((await preview(report('own-headings.csv'))).problems)).toEqual([[3, 'faction', 'notTwoFactions']]);
});

test('a guess never takes the place of a known heading, nor a column that does not suit it', async () => {
    expect(await preview('number,Name,title,Team,faction,points,Location\n1,Kim,Bridge,Alpha,Red,5,By the mill')).toMatchObject({
        problems: [],
        missions: [{title: 'Bridge', objectives: []}],
        ignoredColumns: ['Name', 'Team', 'Location'],
    });
});

test('the user says which unknown column is which', async () => {
    const sheet = 'Sunday, 2 May\n\nWat;Wie;Hoeveel;Waar\nHold the shed;Red;100;geo:42.53825,1.48640';
    const first = await preview(sheet);

    expect(first.problems.map(({column}) => column)).toEqual(['title', 'faction', 'points']);
    expect(first.columns[1]).toEqual({position: 1, heading: 'Wie', example: 'Red', column: null});
    expect((await ok(send(sheet, 'columns=title,faction,points,place'))).missions).toMatchObject([{title: 'Hold the shed', objectives: [SHED]}]);
    expect(await send(sheet, 'columns=title,colour')).toMatchObject({status: 400, body: {field: 'columns'}});
    expect((await send('Hold the shed;Red;100')).body.code).toBe('noHeader');
});

test('field fault 23: a cell takes a place as people copy it, and names what it cannot read', async () => {
    const places = ['Lat: 42.53825 Lon: 1.48640', 'https://www.google.com/maps/@42.53825,1.48640,17z', '31T 375708 4710650', '757 106'];
    const sheet = (cells) => ['Mission;Team;Pts;Location', ...cells.map((cell, index) => `Game ${index};Red;1;${cell}`)].join('\n');
    const near = {lat: expect.closeTo(SHED.lat, 2), lng: expect.closeTo(SHED.lng, 2)};

    expect((await preview(sheet(places))).missions).toMatchObject(places.map(() => ({objectives: [near]})));
    expect(placesOf((await preview(sheet(['https://maps.app.goo.gl/Ab3dE', '757 106', 'the mill']))).problems)).toEqual([
        [2, 'place', 'shortLink'],
        [3, 'place', 'unknownSquare'],
        [4, 'place', 'notAPlace'],
    ]);

    await ok(game.gameMaster.post(`/events/${game.event.id}/layers`, {layer: 'field', geometry: {type: 'Point', coordinates: [1.49, 42.54]}}));
    expect((await preview(sheet(['757106']))).missions).toMatchObject([{objectives: [near]}]);
});

test('field fault 25: swapped coordinates give a warning that does not block, and can be swapped back', async () => {
    const sheet = report('swapped.csv');
    const {problems, warnings} = await preview(sheet);

    expect(problems).toEqual([]);
    expect(warnings).toMatchObject([{row: 3, code: 'swappedPlace', message: expect.stringMatching(/^"Range" lies 6\d{3} km from the rest/)}]);
    expect(await ok(send(sheet, 'swap=true'))).toMatchObject({warnings: [], missions: [{objectives: [SHED]}, {objectives: [RANGE]}, {}]});
    expect((await preview(sheet.replace('42.53672', '52.53672'))).warnings.map(({code}) => code)).toEqual(['swappedPlace', 'farPlace']);
});

test.each(['lat;lng', 'coordinates'])('swapped coordinates that lie beyond the pole block, and can be swapped back: %s', async (headings) => {
    const sheet = `title;faction;points;${headings}\nGate;Red;1;${['-122.11', '37.51'].join(headings.includes(';') ? ';' : ', ')}`;

    expect((await preview(sheet)).problems).toMatchObject([{row: 2, code: 'swappedBeyondPole'}]);
    expect((await ok(send(sheet, 'swap=true'))).missions).toMatchObject([{objectives: [{lat: 37.51, lng: -122.11}]}]);
});

test('a cell may repeat the word of its heading, and a dash is no place', async () => {
    const {problems, missions} = await preview('Mission;Team;Point value;Location\nA;Red team;50 pts;42.53825, 1.48640\nB;Team Blue;1 Punkt;-');

    expect(problems).toEqual([]);
    expect(missions).toMatchObject([
        {factionId: game.red.id, points: 50, objectives: [SHED]},
        {factionId: game.blue.id, points: 1, objectives: []},
    ]);
});

test('an import does not overwrite a mission whose number was taken since its preview', async () => {
    const sheet = 'number,title,faction,points\n1001,From the sheet,Red,1';
    const {fingerprint} = await preview(sheet);

    await game.addMission({number: 1001, title: 'Typed meanwhile'});

    expect(await send(sheet, `fingerprint=${fingerprint}`)).toMatchObject({status: 409, body: {code: 'previewOutdated'}});
    expect(await stored()).toMatchObject([{title: 'Typed meanwhile'}]);
    expect((await ok(send(sheet, `fingerprint=${(await preview(sheet)).fingerprint}`))).updated).toEqual([1001]);
});

test('cells of stacked accents are refused as too long, not worked on until the time is up', async () => {
    const accents = '\u0301\u0323'.repeat(500000);

    expect(placesOf((await preview(`title,faction,points\na${accents},Red${accents},1`)).problems)).toEqual([
        [2, 'title', 'invalidCell'],
        [2, 'faction', 'unknownFaction'],
    ]);
});

test('wide digits and the scientific format are read, unless that has rounded digits away', async () => {
    expect((await preview('title,faction,points\nA,Red,１００\nB,Red,1.25E+02')).missions).toMatchObject([{points: 100}, {points: 125}]);
    expect(placesOf((await preview('title,faction,points\nA,Red,1.25E+03')).problems)).toEqual([[2, 'points', 'notWholeNumber']]);
});
