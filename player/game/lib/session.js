import {createPositionFeed} from '../../../src/lib/map/positionFeed.js';
import {createRealtime} from '../../../src/lib/sync/realtime.js';
import {appState, listen} from '../../lib/page.js';
import {translator} from '../../lib/words.js';
import {followBounds} from './bounds.js';
import {followContent} from './content.js';
import {createHelp} from './help.js';
import {createNotices} from './notices.js';
import {createPictures} from './pictures.js';
import {createSharing} from './sharing.js';
import {createTiles} from './tiles.js';

/** All that runs for one membership. Its parts hand `onClose` whatever must stop with it. */
export const openSession = (services) => {
    const {store, connection} = services;
    const {token, eventId} = store.get().membership;
    const realtime = createRealtime({translator});
    const cleanups = [];
    let isOpen = true;

    // An answer that comes after the membership has ended must not reach the next one, so it counts as lost.
    const request = async (options) => {
        const answer = isOpen && (await services.api.request({...options, token}));

        if (!isOpen) {
            throw new Error('The membership has ended.');
        }

        return answer;
    };

    const session = {
        ...services,
        eventId,
        realtime,
        api: {request},
        onClose: (...stops) => cleanups.push(...stops),
        close: () => {
            isOpen = false;
            cleanups.forEach((stop) => stop());
            realtime.close();
        },
    };

    session.positions = createPositionFeed(session);
    session.content = followContent(session);
    session.sharing = createSharing(session);
    session.notices = createNotices(session);
    session.help = createHelp(session);
    session.tiles = createTiles(session);
    session.pictures = createPictures(session);
    followBounds(session);

    session.onClose(
        session.positions.stop,
        realtime.on('connect', () => connection.report(true)),
        realtime.on('alive', () => connection.report(true)),
        realtime.on('disconnect', () => connection.report(false)),
        // A socket can look connected long after the network has changed beneath it.
        listen(window, 'online', () => realtime.reconnect({force: true})),
        appState.subscribe((visible) => visible && realtime.reconnect()),
    );
    realtime.open({serverUrl: location.origin, token});
    realtime.watch(eventId);

    return session;
};
