// From the button to the session: the libraries' JavaScript, our adapter and the real server, between stand-ins for the system and the providers.

import {native} from '../support/nativeModules.js';
import {createHash} from 'node:crypto';
import {Platform} from 'react-native';
import {signIn} from '../../src/device/signIn.js';
import {signIn as browserSignIn} from '../../src/device/signIn.web.js';
import {selectUser} from '../../src/reducers/selectors.js';
import {eventually, startPhone, startServer} from '../support/phone.js';
import {press} from '../support/touch.js';

let standIns;
let providers;
let server;

beforeAll(async () => {
    standIns = await global.importNatively('./identityProviders.js');
    providers = await standIns.startIdentityProviders();
    server = await startServer({env: providers.env});
});

afterAll(async () => {
    await server.close();
    providers.close();
});

const tokenWith = (base, claims) => providers.sign(standIns.claimsOf(base, claims));

const signedInUser = async (phone) => {
    await eventually(() => expect(phone.select(selectUser)).not.toBeNull());

    return phone.services.api.request({url: '/me'});
};

test('Apple: cancelling changes nothing, and agreeing opens a session under the name that Apple gave', async () => {
    const {performRequest} = native.RNAppleAuthModule;
    const phone = await startPhone(server, {device: {signIn}});

    performRequest.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), {code: '1001'}));
    await press(phone, 'Sign in with Apple');
    await eventually(() => expect(performRequest).toHaveBeenCalled());

    // The library's native half hands Apple the nonce's SHA-256.
    performRequest.mockImplementationOnce(async ({nonce}) => ({
        identityToken: await tokenWith(standIns.APPLE, {nonce: createHash('sha256').update(nonce).digest('hex')}),
        authorizationCode: 'one-time',
        fullName: {givenName: 'Rhea', familyName: 'Roth'},
    }));
    await press(phone, 'Sign in with Apple');

    expect(await signedInUser(phone)).toMatchObject({displayName: 'Rhea Roth', authProviders: ['apple']});
    expect(providers.calls).toContainEqual(expect.objectContaining({path: '/auth/token', code: 'one-time'}));
});

test('Google: a token for another app is refused in words, and one for ours opens a session', async () => {
    const answerOnce = (claims) =>
        native.RNAppAuth.authorize.mockImplementationOnce(async (_issuer, _redirect, aud, _secret, _scopes, {nonce}) => ({
            idToken: await tokenWith(standIns.GOOGLE, {aud, nonce, name: 'Greta', ...claims}),
        }));
    const phone = await startPhone(server, {device: {signIn}});
    const system = jest.replaceProperty(Platform, 'OS', 'android');

    try {
        answerOnce({aud: 'another-app'});
        await press(phone, 'Sign in with Google');
        await phone.screen.findByText(/^The sign-in with Google could not be verified/);
        answerOnce();
        await press(phone, 'Sign in with Google');

        expect(await signedInUser(phone)).toMatchObject({displayName: 'Greta', authProviders: ['google']});
    } finally {
        system.restore();
    }
});

test('a browser shows neither button', async () => {
    const phone = await startPhone(server, {device: {signIn: browserSignIn}});

    await phone.screen.findByLabelText('Password');
    expect(phone.screen.queryAllByText(/^Sign in with/).length).toBe(0);
});
