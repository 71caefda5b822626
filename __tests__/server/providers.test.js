import {createHash} from 'node:crypto';
import {jwtVerify, UnsecuredJWT} from 'jose';
import * as standIns from '../support/identityProviders.js';
import {ok, startServer} from '../support/server.js';

const NONCE = 'a nonce';
const APPLE = {...standIns.APPLE, nonce: createHash('sha256').update(NONCE).digest('hex')};
const GOOGLE = {...standIns.GOOGLE, nonce: NONCE};

const {claimsOf} = standIns;
const strangerKey = standIns.newProviderKey();
let providers;
let server;

beforeAll(async () => {
    providers = await standIns.startIdentityProviders();
    server = await startServer({env: providers.env});
});

afterAll(async () => {
    await server.close();
    providers.close();
});

const sign = (claims, key) => providers.sign(claims, key);
const present = (provider, identityToken, body, {anonymous} = server) => anonymous.post('/auth/sign-in', {provider, identityToken, nonce: NONCE, ...body});
const withGoogle = async (claims) => present('google', await sign(claimsOf(GOOGLE, claims)));
const withApple = async (claims, body) => present('apple', await sign(claimsOf(APPLE, claims)), body);

test('the health check names the providers and their client ids', async () => {
    expect((await ok(server.anonymous.get('/health'))).signIn).toEqual({apple: true, google: {android: GOOGLE.aud}, mail: false});
});

test('an account is keyed on the subject, under either spelling of the issuer', async () => {
    const {user} = await ok(withGoogle({sub: 'g-1', name: 'Greta'}));

    expect(user).toMatchObject({displayName: 'Greta', authProviders: ['google'], emailConfirmed: true});
    expect((await ok(withGoogle({sub: 'g-1', iss: 'accounts.google.com'}))).user).toEqual(user);
    expect((await ok(withApple({sub: 'g-1'}))).user.id).not.toBe(user.id);
});

test("Apple's name comes once and is kept", async () => {
    await ok(withApple({sub: 'a-1'}, {displayName: 'Anna'}));
    expect((await ok(withApple({sub: 'a-1', email: undefined}))).user.displayName).toBe('Anna');
});

test.each([
    ['another signature', async () => present('google', await sign(claimsOf(GOOGLE), strangerKey))],
    ['no signature', () => present('google', new UnsecuredJWT(claimsOf(GOOGLE)).encode())],
    ['no token at all', () => present('google', 'nonsense')],
    ['another issuer', () => withGoogle({iss: APPLE.iss})],
    ['another audience', () => withGoogle({aud: APPLE.aud})],
    ['a past expiry', () => withGoogle({exp: Math.floor(Date.now() / 1000) - 120})],
    ['no expiry', () => withGoogle({exp: undefined})],
    ['another nonce', () => withGoogle({nonce: 'other'})],
    ['no nonce', () => withGoogle({nonce: undefined})],
    ['a nonce that the request leaves out', () => withApple({}, {nonce: undefined})],
    ["Apple's nonce unhashed", () => withApple({nonce: NONCE})],
])('%s is refused', async (_name, signIn) => {
    expect(await signIn()).toMatchObject({status: 401, body: {code: 'invalidIdentityToken'}});
});

test('a token that was issued without a nonce needs none', async () => {
    expect((await ok(withApple({nonce: undefined}, {nonce: undefined}))).user.authProviders).toEqual(['apple']);
});

test('a token signs in once, also after a restart and with its signature spelt differently', async () => {
    const token = await sign(claimsOf(GOOGLE));
    const statusOf = async (identityToken) => (await present('google', identityToken)).status;

    expect((await Promise.all([statusOf(token), statusOf(token)])).sort()).toEqual([200, 401]);
    await server.restart();
    expect([await statusOf(token), await statusOf(`${token}==`)]).toEqual([401, 401]);
});

test('accounts merge only where both sides have proved the address', async () => {
    const unconfirmed = (await server.signUp()).user;
    const confirmed = (await ok(withGoogle())).user;

    expect((await withApple({email: unconfirmed.email})).body.code).toBe('addressInUse');
    expect((await withApple({email: confirmed.email, email_verified: 'false'})).body.code).toBe('providerWithoutEmail');
    expect((await ok(withApple({email: confirmed.email}))).user).toMatchObject({id: confirmed.id, authProviders: ['apple', 'google']});
});

test("deleting an account withdraws Apple's grant", async () => {
    const {token} = await ok(withApple({}, {authorizationCode: 'one-time'}));

    await ok(server.withToken(token).delete('/me'));

    const [exchange, revocation] = providers.calls.filter(({client_id}) => client_id === APPLE.aud);

    expect(exchange).toMatchObject({path: '/auth/token', grant_type: 'authorization_code', code: 'one-time'});
    expect(revocation).toMatchObject({path: '/auth/revoke', token: 'grant', token_type_hint: 'refresh_token'});
    expect(await jwtVerify(revocation.client_secret, providers.teamKey.publicKey)).toMatchObject({
        protectedHeader: {alg: 'ES256', kid: 'KEY'},
        payload: {iss: 'TEAM', sub: APPLE.aud, aud: APPLE.iss},
    });
});

test("a key server that is down is not blamed on the user's token", async () => {
    const cutOff = await startServer({env: {...providers.env, GOOGLE_KEYS_URL: `${providers.url}/down`}});
    const answer = await present('google', await sign(claimsOf(GOOGLE)), {}, cutOff).finally(cutOff.close);

    expect(answer).toMatchObject({status: 503, body: {code: 'providerUnreachable'}});
});
