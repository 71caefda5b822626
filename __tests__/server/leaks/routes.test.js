import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {findRows} from '../../../server/database/queries.js';
import {createClock, ok, PASSWORD, startServer} from '../../support/server.js';
import {CALLS, PUBLIC_CALLS} from './calls.js';
import {createWorld, findIn, MAY_SEE} from './world.js';

const clock = createClock();
let server;
let foreign;
let foreignIds;

beforeAll(async () => {
    server = await startServer({clock});
    foreign = await createWorld(server);
    foreignIds = (await foreign.plantEverything()).red;
});

afterAll(() => server.close());

const TABLES = [
    'factions',
    'memberships',
    'missions',
    'checkpoints',
    'verifications',
    'qrTokens',
    'joinCodes',
    'invites',
    'layerFeatures',
    'helpCalls',
    'notices',
];

const storedOf = ({event}) => Promise.all(TABLES.map((table) => findRows(server.context.db, table, {eventId: event.id}, 'id')));

const clientFor = (world, viewer) =>
    ({anonymousPlayer: () => world.joinPlayer(), admittedPlayer: () => world.joinAdmitted(), outsider: () => server.signUp(), nobody: () => server.anonymous})[
        viewer
    ]?.() ?? world[viewer];

// Signing out would end the session that the remaining calls need.
const spareSession = async (client) =>
    client.user ? server.withToken((await ok(server.anonymous.post('/auth/sign-in', {email: client.user.email, password: PASSWORD}))).token) : client;

const refusalOf = ({status, body}) => (status < 400 ? status : {status, body});

const usedKinds = (requestFor) => {
    const kinds = [];

    requestFor(new Proxy({}, {get: (_ids, kind) => kinds.push(kind)}));

    return kinds;
};

/** Calls every route with every set of ids. Where an id is hidden from the client, the call is repeated with one that does not exist. */
const callEverything = async (client, idSets, secrets) => {
    const hidden = new Set(secrets.map(([mark]) => mark));
    const signingOut = await spareSession(client);
    const calls = [];

    for (const [route, requestFor] of Object.entries(CALLS)) {
        const send = (ids) => (route === 'POST /auth/sign-out' ? signingOut : client).request(route.split(' ')[0], ...requestFor(ids));

        // Far enough apart that no limit on guessing tells the two calls apart.
        clock.advance(16 * 60 * 1000);
        for (const ids of requestFor.length === 0 || route === 'DELETE /me' ? idSets.slice(0, 1) : idSets) {
            const ghosts = Object.fromEntries(Object.entries(ids).map(([kind, id]) => [kind, hidden.has(id) ? randomUUID() : id]));
            const answer = await send(ids);
            const usesHidden = usedKinds(requestFor).some((kind) => hidden.has(ids[kind]));

            calls.push({route, answer, ghostAnswer: usesHidden && route !== 'DELETE /me' ? await send(ghosts) : answer});
        }
    }

    return calls;
};

test('every registered route is in the table of calls', () => {
    const registered = server.app.routeList.filter(({method}) => method !== 'HEAD').map(({method, url}) => `${method} ${url}`);
    const outsideTheApi = ['OPTIONS *', 'GET /health', 'GET /*'];

    expect(registered.sort()).toEqual([...outsideTheApi, ...Object.keys(CALLS).map((route) => route.replace(' ', ' /api/v1'))].sort());
});

test.each(Object.keys(MAY_SEE))('field fault: no route gives %s an id or a word that is not theirs', async (viewer) => {
    const world = await createWorld(server);
    const {red, blue, planned} = await world.plantEverything();
    const client = await clientFor(world, viewer);
    const secrets = world.secretsFrom(client, MAY_SEE[viewer], foreign);
    const foreignBefore = await storedOf(foreign);
    const calls = await callEverything(client, [foreignIds, {...foreignIds, event: world.event.id}, blue, planned, red], secrets);
    const routesWhere = (matches) => [...new Set(calls.filter(matches).map(({route}) => route))];
    const expectedOwners = MAY_SEE[viewer];

    expect(calls.flatMap(({route, answer}) => findIn(answer, secrets).map((leak) => `${route} gave ${leak}`))).toEqual([]);
    expect(routesWhere(({answer, ghostAnswer}) => !isDeepStrictEqual(refusalOf(answer), refusalOf(ghostAnswer)))).toEqual([]);
    expect(await storedOf(foreign)).toEqual(foreignBefore);

    // The calls must have reached the rules, and the search must be able to find marks.
    expect(routesWhere(({route, answer}) => answer.status >= 500 || (answer.body?.code === 'badInput' && !(route in PUBLIC_CALLS)))).toEqual([]);
    expect(
        expectedOwners.filter(
            (owner) =>
                findIn(
                    calls,
                    [...world.marks].filter(([, each]) => each === owner),
                ).length === 0,
        ),
    ).toEqual([]);
});

describe('who may write', () => {
    // DELETE /me is refused here, because by then each account is the last game master of the event that it made.
    const OWN_ACCOUNT = ['POST /events', 'PATCH /me', 'POST /auth/sign-out'];
    const ANY_MEMBER = ['PUT /events/:id/sharing', 'PUT /events/:id/position', 'POST /events/:id/help-calls'];
    const RECEIPTS = ['POST /notices/:id/delivered', 'POST /notices/:id/acknowledge'];
    const NOTICES = ['POST /events/:id/notices', ...RECEIPTS];
    const PLAYER_READS = [
        ...['', '/snapshot', '/changes', '/factions', '/members', '/help-calls', '/notices', '/layers', '/map', '/positions'].map(
            (part) => `GET /events/:id${part}`,
        ),
        ...['/tiles/coverage', '/tiles/:z/:x/:y.mvt'].map((path) => `GET ${path}`),
    ];
    const ALLOWED = {
        helper: [...OWN_ACCOUNT, ...NOTICES, ...ANY_MEMBER, 'PATCH /help-calls/:id', 'PUT /verifications/:id/photo', 'PUT /verifications/:id'],
        redGeneral: [...OWN_ACCOUNT, ...NOTICES, ...ANY_MEMBER, 'POST /missions/:id/opened', 'POST /missions/:id/transitions', 'PATCH /factions/:id/players'],
        blueGeneral: [...OWN_ACCOUNT, ...ANY_MEMBER],
        redPlayer: [...OWN_ACCOUNT, ...ANY_MEMBER],
        anonymousPlayer: [...ANY_MEMBER, ...PLAYER_READS],
        admittedPlayer: [...ANY_MEMBER, ...PLAYER_READS, ...RECEIPTS, 'GET /events/:id/missions', 'GET /events/:id/scores'],
        outsider: OWN_ACCOUNT,
    };

    test.each(Object.entries(ALLOWED))('%s', async (viewer, allowed) => {
        const world = await createWorld(server);
        const calls = await callEverything(await clientFor(world, viewer), [await world.plantFaction('red')], []);
        const done = calls.filter(
            ({route, answer}) =>
                answer.status < 300 && !(route in PUBLIC_CALLS) && (['anonymousPlayer', 'admittedPlayer'].includes(viewer) || !route.startsWith('GET')),
        );

        expect(done.map(({route}) => route).sort()).toEqual([...allowed].sort());
    });

    test('without a token, only the public routes answer', async () => {
        const calls = await callEverything(server.anonymous, [foreignIds], []);

        expect(calls.filter(({route, answer}) => !(route in PUBLIC_CALLS) && answer.body.code !== 'signInNeeded')).toEqual([]);
    });
});
