// The player app loads in three steps, for a weak signal: this part up to the join form, then `game/`, then the map page.
import {render} from 'preact';
import {createClock} from '../src/lib/sync/clock.js';
import {createConnection} from '../src/lib/sync/connection.js';
import {App} from './App.js';
import {createApi} from './lib/api.js';
import {createCodes} from './lib/codes.js';
import {createJoining} from './lib/joining.js';
import {followLinks} from './lib/links.js';
import {createNavigation} from './lib/navigation.js';
import {createOfflineCopy} from './lib/offlineCopy.js';
import {createScannedOrders} from './lib/scannedOrders.js';
import {createStore} from './lib/store.js';
import {language} from './lib/words.js';

const services = {store: createStore(), clock: createClock(), connection: createConnection()};

services.api = createApi(services);
services.navigation = createNavigation(services);
services.offlineCopy = createOfflineCopy(services);
services.scannedOrders = createScannedOrders(services);
services.joining = createJoining(services);
services.codes = createCodes(services);
followLinks(services);

document.documentElement.lang = language;
render(<App services={services} />, document.getElementById('app'));
