// Apple and Google: checking their identity tokens, and withdrawing Apple's grant.

import {createRemoteJWKSet, importPKCS8, jwtVerify, SignJWT} from 'jose';
import {accountProblems as problems} from '../rules/problems/accounts.js';
import {sha256} from './services/secrets.js';

const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_S = 30;

const PROVIDERS = {
    apple: {name: 'Apple', issuer: APPLE_ISSUER, nonceClaimOf: sha256},
    google: {name: 'Google', issuer: ['https://accounts.google.com', 'accounts.google.com'], nonceClaimOf: (nonce) => nonce},
};

const isTokenFault = ({code}) => /^ERR_(JWT|JWS|JOSE_(ALG|NOT))|_MATCHING_KEY/.test(code);

const createVerifier = ({name, issuer, nonceClaimOf}, config, clock) => {
    const keys = config && createRemoteJWKSet(new URL(config.keysUrl), {timeoutDuration: TIMEOUT_MS});

    return async ({identityToken, nonce}) => {
        if (!config) {
            throw problems.providerNotConfigured({name});
        }

        const {payload} = await jwtVerify(identityToken, keys, {
            issuer,
            audience: config.clientIds,
            algorithms: ['RS256', 'ES256'],
            requiredClaims: ['sub', 'exp'],
            currentDate: new Date(clock.now()),
            clockTolerance: CLOCK_TOLERANCE_S,
        }).catch((error) => Promise.reject(isTokenFault(error) ? problems.invalidIdentityToken({name}) : problems.providerUnreachable({name})));

        if (payload.nonce !== (nonce ? nonceClaimOf(nonce) : undefined)) {
            throw problems.invalidIdentityToken({name});
        }

        return {
            providerName: name,
            // Without the signature, which can be spelt in more than one way.
            tokenDigest: sha256(identityToken.slice(0, identityToken.lastIndexOf('.'))),
            expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_S) * 1000).toISOString(),
            subject: payload.sub,
            clientId: [payload.aud].flat().find((audience) => config.clientIds.includes(audience)),
            // Apple sends this flag as a string at times.
            email: String(payload.email_verified) === 'true' ? payload.email?.trim().toLowerCase() : undefined,
            name: payload.name,
        };
    };
};

const createAppleGrants = ({url, signingKey: {teamId, keyId, pem}}, clock) => {
    const call = async (path, clientId, fields) => {
        const issuedAt = Math.floor(clock.now() / 1000);
        const secret = await new SignJWT({iss: teamId, sub: clientId, aud: APPLE_ISSUER, iat: issuedAt, exp: issuedAt + 300})
            .setProtectedHeader({alg: 'ES256', kid: keyId})
            .sign(await importPKCS8(pem, 'ES256'));
        const response = await fetch(new URL(path, url), {
            method: 'POST',
            body: new URLSearchParams({client_id: clientId, client_secret: secret, ...fields}),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const text = await response.text();

        if (!response.ok) {
            throw new Error(`Apple answered ${path} with ${response.status}`);
        }

        return text;
    };

    return {
        exchange: async (clientId, code) => JSON.parse(await call('/auth/token', clientId, {grant_type: 'authorization_code', code})).refresh_token,
        revoke: (clientId, token) => call('/auth/revoke', clientId, {token, token_type_hint: 'refresh_token'}),
    };
};

export const createProviders = (settings, clock) => ({
    verify: Object.fromEntries(Object.entries(PROVIDERS).map(([key, provider]) => [key, createVerifier(provider, settings[key], clock)])),
    appleGrants: settings.apple?.signingKey ? createAppleGrants(settings.apple, clock) : null,
});
