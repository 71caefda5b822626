import {formatGridReference} from '../../rules/coordinates.js';
import {boxGeometry} from '../../rules/boxes.js';
import {LIMITS} from '../../rules/terms.js';
import {countRows} from '../../server/database/queries.js';
import {pageSizeOf, renderPage, scanPage, textsOfPages} from '../support/pdf.js';
import {FIELD, ok, seedEvent, startServer} from '../support/server.js';

const TITLE = 'Łoś & "Jäger"';
const BRIEFING = `${'Sichert die Brücke über den Fluss, żółć. '.repeat(500).slice(0, LIMITS.briefingLength - 8)}The end.`;
const [UPPER, LOWER] = [
    [0, 0.5],
    [0.5, 1],
];

let server;
let game;
let path;

beforeAll(async () => {
    server = await startServer();
});

beforeEach(async () => {
    game = await seedEvent(server, {timeZone: 'Asia/Kathmandu', controlPhone: '+423 555 0100'});
    path = `/events/${game.event.id}`;
});

afterAll(() => server.close());

const request = (query, client = game.gameMaster) => client.get(`${path}/print.pdf?${query}`);
const print = (query) => ok(request(query));
const redeem = (token) => server.anonymous.post('/player/redeem', {token});

test('the codes on the rendered pages work, a long briefing is whole, and printing again keeps the codes', async () => {
    await game.addMission({title: TITLE, briefing: BRIEFING});
    await game.addMission({title: 'Short', factionId: game.blue.id, status: 'accepted', dueAt: '2090-05-01T10:00:00Z'});
    await game.addMission({title: 'Surprise', factionId: game.blue.id, offerAt: '2090-05-01T09:00:00Z'});
    await game.addMission({title: 'Done', status: 'verified'});

    const pdf = await print('parts=posters,orders');
    const texts = await textsOfPages(pdf);
    const last = texts.length - 1;
    const scanAll = (file) => Promise.all([scanPage(file, 0), scanPage(file, 1), scanPage(file, 2), scanPage(file, last, UPPER), scanPage(file, last, LOWER)]);
    const codes = await scanAll(pdf);
    const [redLink, blueLink, longToken, shortToken, sealedToken] = codes;
    const withoutFrame = (text) => text.replace(/For Red only Order cards.*$/, '');

    for (const [link, name] of [
        [redLink, 'Red'],
        [blueLink, 'Blue'],
    ]) {
        const [page, code] = link.split('#join=');

        expect(page).toBe(`${server.url}/play/`);
        expect((await ok(server.anonymous.post('/player/join', {code, callsign: 'Fox'}))).faction.name).toBe(name);
    }
    expect(await ok(redeem(longToken))).toMatchObject({title: TITLE, briefing: BRIEFING});
    expect((await ok(redeem(shortToken))).title).toBe('Short');
    expect((await redeem(sealedToken)).body.code).toBe('notOpenYet');

    expect(BRIEFING).toHaveLength(20000);
    expect(texts[0]).toContain('+423 555 0100');
    expect(texts[2]).toContain(TITLE);
    expect(texts.slice(2, last).map(withoutFrame).join('')).toContain(BRIEFING);
    expect(texts[last]).toMatch(/Due .*1 May.*15:45.*Sealed order.*For Blue only.*Times in Asia\/Kathmandu.*Page 1 of 1/);
    expect(texts.join()).not.toMatch(/Surprise|Done/);

    expect(await scanAll(await print('parts=posters,orders'))).toEqual(codes);
});

test('words in a script that cannot be set are marked as left out, and never printed in a wrong order', async () => {
    await game.addMission({title: 'Мост Γέφυρα', briefing: 'Password: שלום עולם, then 红队 集合 at the café. Go 🚁'});

    const [text] = await textsOfPages(await print('parts=orders'));

    expect(text).toContain('Мост Γέφυρα');
    expect(text).toContain('Password: […], then […] at the café. Go […]');
});

test('a revoked token is replaced, and the poster leads to the address that is asked for', async () => {
    const mission = await game.addMission();
    const revoked = await ok(game.gameMaster.post(`/missions/${mission.id}/tokens`));

    await ok(game.gameMaster.delete(`/tokens/${revoked.id}`));

    const pdf = await print(`parts=orders,posters&factionId=${game.red.id}&address=https://game.example.org/`);

    expect(await textsOfPages(pdf)).toHaveLength(2);
    expect(await scanPage(pdf, 0)).toMatch(/^https:\/\/game.example.org\/play\/#join=\w+$/);
    expect((await ok(redeem(await scanPage(pdf, 1)))).number).toBe(mission.number);
});

test("staff's lists give times in the event's zone and grid references, on the chosen paper, and make no codes", async () => {
    const calledOff = await game.addMission({title: 'Stormy', status: 'offered'});

    await game.addMission({title: 'Second', offerAt: '2090-05-01T11:00:00Z'});
    await game.addMission({title: 'First', offerAt: '2090-05-01T09:00:00Z', staffNote: 'Bring smoke'});
    await ok(game.gameMaster.post(`/missions/${calledOff.id}/call-off`, {reason: 'Storm'}));

    const pdf = await print('parts=timetable,checkpoints&paper=letter');
    const [timetable, checkpoints] = await textsOfPages(pdf);

    expect(timetable).toMatch(/14:45 1003 First Bring smoke.*16:45 1002 Second.*For staff only/);
    expect(checkpoints).toContain(formatGridReference(FIELD));
    expect(timetable + checkpoints).not.toContain('Stormy');
    expect([await pageSizeOf(pdf), await pageSizeOf(await print('parts=timetable'))]).toEqual(['letter', 'A4']);
    expect(await countRows(server.context.db, 'qrTokens', {eventId: game.event.id})).toBe(0);
});

test("the map is drawn from the server's tiles, with grid, scale, north, legend and credit", async () => {
    const [{bbox}] = (await ok(game.gameMaster.get('/tiles/coverage'))).archives;
    const [lng, lat] = [(bbox[0] + bbox[2]) / 2, (bbox[1] + bbox[3]) / 2];
    const around = (degrees) => boxGeometry([lng - degrees, lat - degrees, lng + degrees, lat + degrees]);
    const addFeature = (fields) => ok(game.gameMaster.post(`${path}/layers`, {visibility: 'everyone', ...fields}));

    await addFeature({layer: 'field', geometry: around(0.004)});
    await addFeature({layer: 'terrain', kind: 'noGo', name: 'Old shaft', geometry: around(0.0005)});

    const pdf = await print('parts=map');
    const texts = await textsOfPages(pdf);
    const pixels = await (await renderPage(pdf, 0, 20)).removeAlpha().raw().toBuffer();
    const greenShare = pixels.filter((green, index) => index % 3 === 1 && green > pixels[index + 1] + 25).length / (pixels.length / 3);
    const [zone, square, easting] = formatGridReference({lat, lng}, 3).split(' ');

    expect(texts).toHaveLength(1);
    for (const words of ['For everyone', 'Old shaft', 'No-go area', 'Playing field', 'Forest', 'Contour', ' N ', '1:5,000', 'Fictional training ground']) {
        expect(texts[0]).toContain(words);
    }
    expect(texts[0]).toContain(`MGRS grid ${zone} ${square}, 100 m`);
    expect(texts[0]).toContain(easting);
    expect(greenShare).toBeGreaterThan(0.1);
});

test("staff's map numbers every objective, also those at one place or a few steps apart", async () => {
    const numbers = [];

    for (const north of [0, 0, 0, 0, 0.001, 0.00103]) {
        numbers.push((await game.addMission({objectives: [{label: 'Post', ...FIELD, lat: FIELD.lat + north}]})).number);
    }

    const [text] = await textsOfPages(await print('parts=map'));

    expect(numbers.filter((number) => !text.includes(number))).toEqual([]);
});

test('what cannot be printed is refused with its cause', async () => {
    const codeOf = async (query, client) => (await request(query, client)).body.code;

    expect(await codeOf('', game.helper)).toBe('notFound');
    expect(await codeOf('parts=orders,map')).toBe('nothingToPrint');
    expect(await codeOf('parts=cover')).toBe('badInput');
    expect(await codeOf('address=javascript:alert(1)')).toBe('badInput');
    expect(await codeOf(`factionId=${game.event.id}`)).toBe('unknownFaction');

    const count = Math.ceil(LIMITS.printBytes / LIMITS.briefingLength / 2);
    const missions = Array.from({length: count}, () => game.missionFields({briefing: 'ä'.repeat(LIMITS.briefingLength)}));

    await ok(game.gameMaster.post(`${path}/missions/batch`, {missions: missions.slice(0, 50)}));
    await ok(game.gameMaster.post(`${path}/missions/batch`, {missions: missions.slice(50)}));
    expect(await codeOf('parts=orders')).toBe('tooMuchToPrint');

    await ok(game.gameMaster.patch(path, {state: 'ended'}));
    expect(await codeOf('parts=posters')).toBe('eventEnded');
    expect((await textsOfPages(await print(''))).filter((text) => !text.includes('For staff only'))).toEqual([]);
});
