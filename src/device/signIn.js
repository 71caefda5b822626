import {Platform} from 'react-native';
import {appleAuth} from '@invertase/react-native-apple-authentication';
import {authorize} from 'react-native-app-auth';
import {v4 as uuid} from 'uuid';

// Its scheme is the app's id, as in android/app/build.gradle and Info.plist.
const REDIRECT_URL = 'org.tacticalevent.companion:/oauth2redirect';
const GOOGLE = {authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth', tokenEndpoint: 'https://oauth2.googleapis.com/token'};

const apple = async () => {
    const nonce = uuid();

    try {
        const {identityToken, authorizationCode, fullName} = await appleAuth.performRequest({
            requestedOperation: appleAuth.Operation.LOGIN,
            requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
            nonce,
        });
        // Apple gives the name at the first sign-in only.
        const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;

        return {provider: 'apple', identityToken, nonce, authorizationCode, displayName};
    } catch (error) {
        if (error.code === appleAuth.Error.CANCELED) {
            return null;
        }

        throw error;
    }
};

const google = async (clientIds) => {
    const nonce = uuid();

    try {
        const {idToken} = await authorize({
            serviceConfiguration: GOOGLE,
            clientId: clientIds[Platform.OS],
            redirectUrl: REDIRECT_URL,
            scopes: ['openid', 'email', 'profile'],
            additionalParameters: {nonce, prompt: 'select_account'},
        });

        return {provider: 'google', identityToken: idToken, nonce};
    } catch (error) {
        // The library has no code for a closed page. iOS words it in the user's language, around AppAuth's number.
        if (error.code === 'access_denied' || /cancel|appauth\.general.* -3\b/i.test(error.message)) {
            return null;
        }

        throw error;
    }
};

/** Each provider gives the body for POST /auth/sign-in, or null when the user cancels. `config` is the provider's entry in /health. */
export const signIn = {
    providers: ['apple', 'google'],
    apple,
    google,
    supports: (provider, config) => (provider === 'apple' ? appleAuth.isSupported : Boolean(config?.[Platform.OS])),
};
