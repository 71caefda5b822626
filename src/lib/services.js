import pLimit from 'p-limit';
import {v4 as uuid} from 'uuid';
import {pickLanguage} from '../../rules/problems/problem';
import {createRecords} from '../database/records';
import {openAccount} from './sync/account';
import {createApi} from './sync/api';
import {createClock} from './sync/clock';
import {createConnection} from './sync/connection';
import {createMapBridge} from './map/mapBridge';
import {createLocationSharing} from './location/locationSharing';
import {createPictures} from './map/pictures';
import {createPositionFeed} from './map/positionFeed';
import {createLocalPushChannel} from './PushChannel';
import {createRealtime} from './sync/realtime';
import {createRegions} from './map/regions';
import {orAfter, retryDelayMs} from './scheduling';
import {createSessions} from './sync/sessions';
import {firstTexts, loadTexts} from './texts';
import {createTileSources} from './map/tileSource';
import {createTranslator} from './translations';

/** Builds what thunks and screens work with. Nothing here runs until `startApp`. */
export const createServices = ({device, clock: timeSource, openSocket, callerWaitsMs}) => {
    const clock = createClock(timeSource);
    const translator = createTranslator(pickLanguage(device.locale), firstTexts);
    const connection = createConnection();
    const api = createApi({clock, connection, translator});
    const realtime = createRealtime({openSocket, translator});

    const signedIn = () => {
        if (!services.account) {
            throw new Error('No user is signed in.');
        }

        return services.account;
    };

    const ofSignedIn = (name) => ({
        read: async (key) => signedIn()[name].read(key),
        write: async (key, data) => signedIn()[name].write(key, data),
        remove: async (key) => signedIn()[name].remove(key),
    });

    const services = {
        device,
        clock,
        translator,
        loadTexts: (language) => loadTexts(translator, language),
        connection,
        api,
        realtime,
        newId: () => uuid(),
        orAfter,
        retryDelayMs,
        deviceStore: createRecords(device.storage, ''),
        sessions: createSessions({keychain: device.keychain, api}),
        push: createLocalPushChannel({translator}),

        /** Signing in, signing out and changing server run one after another here. */
        sessionQueue: pLimit(1),
        account: null,
        openAccount: (who) => openAccount({...who, callerWaitsMs}, services),
        userFolder: () => signedIn().folder,
        userStore: ofSignedIn('store'),
        /** Keys are `<event id>/drafts/…`. They go with the event's cache, when the user may no longer see it. */
        draftStore: ofSignedIn('drafts'),
    };

    services.location = createLocationSharing(services);
    services.positions = createPositionFeed(services);
    services.regions = createRegions(services);
    services.tiles = createTileSources(services);
    services.pictures = createPictures(services);
    services.openMap = (options) => createMapBridge({...services, appState: device.appState, ...options});

    /** Ends what the other services hold or do for the user who is leaving. */
    services.releaseUser = () => Promise.allSettled([services.positions.forget(), services.push.unregister(), services.regions.close()]);

    services.stop = () => Promise.allSettled([services.positions.stop(), services.regions.stop(), services.tiles.stop()]);

    return services;
};
