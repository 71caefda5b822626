// Stands in for Apple and Google, as their documents describe them.

import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {SignJWT} from 'jose';

export const APPLE = {iss: 'https://appleid.apple.com', aud: 'org.example.app', email_verified: 'true'};
export const GOOGLE = {iss: 'https://accounts.google.com', aud: 'android-client', email_verified: true};

export const newProviderKey = () => generateKeyPairSync('rsa', {modulusLength: 2048});

export const claimsOf = (base, claims) => ({
    ...base,
    sub: randomUUID(),
    email: `${randomUUID()}@example.org`,
    exp: Math.floor(Date.now() / 1000) + 600,
    ...claims,
});

/** `env` points a server at them, `sign(claims)` makes an identity token, and `calls` lists what they were asked. */
export const startIdentityProviders = async () => {
    const providerKey = newProviderKey();
    const teamKey = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const calls = [];
    const answers = {
        '/auth/keys': {keys: [{...providerKey.publicKey.export({format: 'jwk'}), kid: 'one', alg: 'RS256'}]},
        '/auth/token': {refresh_token: 'grant'},
        '/auth/revoke': {},
    };
    const server = createServer(async (request, response) => {
        const answer = answers[request.url];

        calls.push({path: request.url, ...Object.fromEntries(new URLSearchParams(await text(request)))});
        response.writeHead(answer ? 200 : 503, {'content-type': 'application/json'}).end(JSON.stringify(answer ?? {}));
    });

    await once(server.listen(0, '127.0.0.1'), 'listening');

    const url = `http://127.0.0.1:${server.address().port}`;

    return {
        url,
        calls,
        teamKey,
        env: {
            GOOGLE_ANDROID_CLIENT_ID: GOOGLE.aud,
            GOOGLE_KEYS_URL: `${url}/auth/keys`,
            APPLE_CLIENT_IDS: APPLE.aud,
            APPLE_URL: url,
            APPLE_TEAM_ID: 'TEAM',
            APPLE_KEY_ID: 'KEY',
            APPLE_PRIVATE_KEY: teamKey.privateKey.export({format: 'pem', type: 'pkcs8'}),
        },
        sign: (claims, {privateKey} = providerKey) => new SignJWT(claims).setProtectedHeader({alg: 'RS256', kid: 'one'}).sign(privateKey),
        close: () => server.close().closeAllConnections(),
    };
};
