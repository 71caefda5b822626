import 'react-native-get-random-values';
import {Platform} from 'react-native';

// An organiser who builds the app for one server names it here. Left empty, Sign-in asks for the address.
const RELEASE_SERVER_URL = '';

// Android's emulator reaches the developer's machine under this address.
const DEVELOPMENT_SERVER_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export const host = {
    defaultServerUrl: __DEV__ ? DEVELOPMENT_SERVER_URL : RELEASE_SERVER_URL,
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
};
