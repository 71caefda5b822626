// What a player needs once they have joined or hold an order.
import {MapFrame} from '../../src/device/MapFrame.web.js';
import {createFormat} from '../../src/utils/format.js';
import {appState, keepTrying} from '../lib/page.js';
import {locale, translator} from '../lib/words.js';
import {openDatabase} from './lib/database.js';
import {createLocating} from './lib/locating.js';
import {openSession} from './lib/session.js';
import {followKeepAwake} from './lib/wakeLock.js';
import {Game} from './views/Game.js';
import {addSharedWords} from './words.js';

const REFRESH_ORDERS_MS = 60000;

export const startGame = (services) => {
    const {store, clock, offlineCopy, scannedOrders} = services;
    const database = openDatabase();
    const locating = createLocating(services);

    const followMembership = (token) => {
        const ended = store.get().session;

        ended?.close();
        if (ended || !token) {
            database.clear();
        }
        store.set({session: token ? openSession({...services, database, locating}) : null});
    };

    // It is most of the download, so it waits until the event and any cease-fire have come.
    const loadMapPage = async (hasEvent) => {
        if (hasEvent) {
            await MapFrame.preload();
            store.set({hasMapPage: true});
            offlineCopy.keep('map');
        }
    };

    const refreshOrders = () => {
        const realtime = store.get().session?.realtime;
        const overSocket = (question) => realtime.ask('orders:read', question);

        // Each order says how old it is, so a failure needs no message.
        return appState.current() && scannedOrders.refresh(realtime?.isConnected() ? overSocket : undefined).catch(() => {});
    };

    addSharedWords();
    followKeepAwake(services);
    offlineCopy.keep('game');
    store.watch(({membership}) => membership?.token, followMembership);
    store.watch(({event}) => Boolean(event), loadMapPage);
    keepTrying(REFRESH_ORDERS_MS, refreshOrders);

    return {View: Game, services: {locating, refreshOrders, format: createFormat({t: translator.t, locale, clock})}};
};
