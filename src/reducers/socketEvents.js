import {COLLECTIONS} from '../../rules/collections/index';
import {changeFromMessage} from '../utils/eventContent';
import {commit, commitChanges} from './cached';
import {refreshEvent, refreshEvents} from './events';
import {accessOf, foundCurrent} from './records';
import {takeCeaseFireNotice} from './safety';

const BURST_MS = 50;

// Players join by the hundred, and each change of a list of thousands costs a phone a noticeable moment.
const PACED_BURST_MS = 1000;

/** Passes the first change on at once, and those that follow it closely together. */
const createBurst = (windowMs, onChanges) => {
    let gathered = [];
    let timer = null;

    const flush = () => {
        const changes = gathered;

        gathered = [];
        clearTimeout(timer);
        timer = changes.length > 0 ? setTimeout(flush, windowMs) : null;
        onChanges(changes);
    };

    return {
        flush,
        stop: () => clearTimeout(timer),

        add(change) {
            gathered.push(change);

            if (!timer) {
                flush();
            }
        },
    };
};

/** Feeds the socket's events into the store. Returns the function that stops it. */
export const followSocket = () => (dispatch, getState, services) => {
    const {realtime} = services;

    const apply = (changes) => {
        const current = changes.filter(({account}) => !account.closed);

        if (current.length > 0) {
            dispatch(commitChanges(current));
        }
    };

    const [quick, paced] = [BURST_MS, PACED_BURST_MS].map((windowMs) => createBurst(windowMs, apply));

    // Before the user's own access changes or a refetch begins, or older news would land on top of it.
    const flush = () => [paced, quick].forEach((burst) => burst.flush());

    const refetch = (eventId) => {
        flush();
        dispatch(eventId === getState().loads.openEventId ? refreshEvent(eventId) : refreshEvents());
    };

    const takeEvent = (change) => {
        const before = getState().records.events[change.id];

        flush();
        apply([change]);

        if (before && change.record && accessOf(before) !== accessOf(change.record)) {
            refetch(change.id);
        }
    };

    const listen = (collection, messageName) =>
        realtime.on(messageName, (payload) => {
            const change = {...changeFromMessage(collection, messageName, payload), eventId: payload.eventId, account: services.account};

            if (collection.name === 'events') {
                takeEvent(change);
            } else if (collection.name === 'notices' && change.record && change.record.kind !== 'message') {
                dispatch(takeCeaseFireNotice(change.record));
            } else {
                (collection.messages.paced ? paced : quick).add(change);
            }
            // The cache keeps a removed record until catching up confirms that it is gone, and this one may now be a secret.
            if (collection.name === 'layerFeatures' && !change.record) {
                refetch(change.eventId);
            }
        });

    const stops = [
        ...COLLECTIONS.flatMap((collection) => [listen(collection, collection.messages.update), listen(collection, collection.messages.remove)]),
        realtime.on('event:stale', ({eventId}) => refetch(eventId)),
        realtime.on('watching', ({eventId, joined}) => joined && refetch(eventId)),
        realtime.on('watchRefused', ({eventId}) => refetch(eventId)),
        realtime.on('alive', ({eventId}) => {
            const {loads, records} = getState();

            if (records.fetchedAt[eventId] && loads.byKey[eventId]?.loading === false && !loads.byKey[eventId].problem) {
                dispatch(commit(foundCurrent({key: eventId, at: services.clock.now()})));
            }
        }),
        quick.stop,
        paced.stop,
    ];

    return () => stops.forEach((stop) => stop());
};
