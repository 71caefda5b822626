import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {asProblem} from '../../server/http/errors.js';
import {FIELD, ok, PASSWORD, seedEvent, startServer} from '../support/server.js';

const JSON_TYPE = {'content-type': 'application/json'};

const logLines = [];
let webDir;
let server;
let game;

beforeAll(async () => {
    webDir = await mkdtemp(join(tmpdir(), 'web-'));
    await mkdir(join(webDir, 'play'));
    await writeFile(join(webDir, 'index.html'), 'app');
    await writeFile(join(webDir, 'play/index.html'), 'player');
    await mkdir(join(webDir, 'assets'));
    // Each copy has a text of its own, which tells which one was sent.
    await writeFile(join(webDir, 'assets/app-1a2b.js'), 'plain');
    await writeFile(join(webDir, 'assets/app-1a2b.js.gz'), gzipSync('built with gzip'));
    await writeFile(join(webDir, 'assets/app-1a2b.js.br'), brotliCompressSync('built with Brotli'));
    await writeFile(join(webDir, 'play/index.html.gz'), gzipSync('player'));
    await writeFile(join(webDir, 'map.html'), "script-src 'sha256-abc='");
    server = await startServer({settings: {webDir, logLevel: 'debug', logStream: {write: (line) => logLines.push(line)}}});
    game = await seedEvent(server);
});

afterAll(async () => {
    await server.close();
    await rm(webDir, {recursive: true});
});

test('the pages are served with a policy that allows the map and plain HTTP', async () => {
    const [app, player] = await Promise.all(['/', '/play'].map((path) => fetch(server.url + path)));
    const policy = app.headers.get('content-security-policy');

    expect([await app.text(), await player.text()]).toEqual(['app', 'player']);
    expect(policy).toContain("script-src 'self' 'sha256-abc='");
    expect(policy).toContain("worker-src 'self' blob:");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(app.headers.get('x-content-type-options')).toBe('nosniff');
});

test.each([
    ['gzip, deflate, br', 'built with Brotli'],
    ['gzip, deflate', 'built with gzip'],
    ['identity', 'plain'],
])('a browser that accepts %s gets the built copy of a hashed file, to keep for good', async (accepted, text) => {
    const answer = await fetch(`${server.url}/assets/app-1a2b.js`, {headers: {'accept-encoding': accepted}});

    expect(await answer.text()).toBe(text);
    expect(Object.fromEntries(answer.headers)).toMatchObject({
        'content-type': expect.stringContaining('javascript'),
        'cache-control': 'public, max-age=31536000, immutable',
        vary: expect.stringMatching(/accept-encoding/i),
    });
});

test.each(['/', '/play/', '/map.html'])('%s is checked again at each load', async (path) => {
    expect((await fetch(server.url + path)).headers.get('cache-control')).toBe('no-cache');
});

test('the player page without its slash leads to the address that its manifest covers', async () => {
    expect((await fetch(`${server.url}/play?from=qr`)).url).toBe(`${server.url}/play/?from=qr`);
});

test.each([
    ['broken JSON', ['POST', '/events', '{"name":', JSON_TYPE], 400, 'unreadableRequest'],
    ['another media type', ['POST', '/events', 'name=x'], 400, 'unreadableRequest'],
    ['a body that is no object', ['POST', '/events', '7', JSON_TYPE], 400, 'badInput'],
    ['a body over 1 MB', ['POST', '/events', {name: 'x'.repeat(1024 * 1024)}], 413, 'tooLarge'],
    ['an overlong key', ['POST', '/events', {}, {'idempotency-key': 'k'.repeat(201)}], 400, 'badInput'],
    ['an unknown route', ['GET', '/nothing'], 404, 'notFound'],
    ['an id with a NUL', ['GET', '/missions/a%00b'], 404, 'notFound'],
    ['a broken escape', ['GET', '/missions/%zz'], 400, 'unreadableRequest'],
])('%s gets a worded refusal', async (_name, request, status, code) => {
    expect(await game.gameMaster.request(...request)).toMatchObject({
        status,
        body: {code, message: expect.any(String)},
        headers: {'x-server-time': expect.any(String)},
    });
});

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])('an empty body may be named %s', async (type) => {
    expect((await game.gameMaster.post(`/factions/${game.red.id}/join-codes`, '', {'content-type': type})).status).toBe(201);
});

test('a large list is compressed, and not sent again while it is unchanged', async () => {
    const list = (headers) => game.gameMaster.get(`/events/${game.event.id}/missions`, undefined, headers);

    await game.addMission({briefing: 'Hold. '.repeat(1000)});

    const {headers} = await list();

    expect(headers).toMatchObject({'content-encoding': 'gzip', 'cache-control': 'no-store'});
    expect(await list({'if-none-match': headers.etag})).toMatchObject({status: 304, body: undefined});
    await game.addMission();
    expect((await list({'if-none-match': headers.etag})).body).toHaveLength(2);
});

test('OpenAPI describes every route, from the schemas that check it', async () => {
    const {paths} = await ok(server.anonymous.get('/openapi.json'));
    const routes = server.app.routeList.filter(({url, method}) => url.startsWith('/api/') && method !== 'HEAD');
    const create = paths['/api/v1/events/{id}/missions'].post;

    expect(routes.filter(({url, method}) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary)).toEqual([]);
    expect(create.requestBody.content['application/json'].schema).toMatchObject({
        required: ['number', 'title', 'factionId', 'points'],
        properties: {points: {type: 'integer', maximum: 10000}, title: {maxLength: 120}, objectives: {maxItems: 50}},
    });
    expect([Object.keys(create.responses), create.security, paths['/api/v1/player/join'].post.security]).toEqual([['201', '4XX'], [{bearer: []}], []]);
});

test('a request that outlives the shutdown is not logged as a fault', async () => {
    const {db, log} = server.context;

    await server.restart();

    const error = await sql`select 1`.execute(db).catch((thrown) => thrown);

    expect(asProblem(error, log).status).toBe(500);
    expect(logLines.join('')).not.toContain('A request failed');
});

test('logs hold no positions, tokens, codes or addresses, also when a request fails', async () => {
    const {gameMaster, red, event} = game;
    const player = await game.joinPlayer();
    const [{code}] = await ok(gameMaster.get(`/factions/${red.id}/join-codes`));
    const {token} = await ok(gameMaster.post(`/missions/${(await game.addMission()).id}/tokens`));

    await ok(player.put(`/events/${event.id}/sharing`, {on: true}));
    await ok(server.anonymous.get(`/osmand?id=${player.token}&lat=${FIELD.lat}2345&lon=${FIELD.lng}`));
    await server.anonymous.get(`/mistyped?id=${player.token}`);
    await sql`drop table ${sql.table('qrTokens')}`.execute(server.context.db);
    expect(await server.anonymous.post('/player/redeem', {token})).toMatchObject({status: 500, body: {message: expect.not.stringContaining('qrTokens')}});

    const log = logLines.join('');

    expect(log).toMatch(/\/api\/v1\/osmand[^]*A request failed/);
    expect([player.token, gameMaster.token, code, token, `${FIELD.lat}2345`, gameMaster.user.email, PASSWORD].filter((secret) => log.includes(secret))).toEqual(
        [],
    );
});
