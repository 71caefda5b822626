import {appState} from './appState';
import {bundled} from './bundled';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {documents} from './documents';
import {files} from './files';
import {host} from './host';
import {keychain} from './keychain';
import {links} from './links';
import {createLocation} from './location';
import {MapFrame} from './MapFrame';
import {createNetwork} from './network';
import {signIn} from './signIn';
import {Siren} from './Siren';
import {createStorage} from './storage';
import {createTabLock} from './tabLock';

/** All that the app needs from the phone. The browser build picks each module's `.web.js` twin. */
export const createDevice = () => ({
    ...host,
    appState,
    bundled,
    camera,
    clipboard,
    documents,
    files,
    keychain,
    links,
    MapFrame,
    signIn,
    Siren,
    location: createLocation(),
    network: createNetwork(),
    storage: createStorage(),
    tabLock: createTabLock(),
});
