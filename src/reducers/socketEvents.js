import {commit, commitChanges} from './cached';
import {catchUp, refreshEvents} from './events';
import {foundCurrent} from './records';

const BURST_MS = 50;

// Players join by the hundred, and each change of a list of thousands costs a phone a noticeable moment.
const ROSTER_BURST_MS = 1000;

const AS_CHANGE = {
    'event:update': ({event}) => ({collection: 'events', id: event.id, record: event}),
    'event:remove': ({eventId}) => ({collection: 'events', id: eventId}),
    'faction:update': ({faction}) => ({collection: 'factions', id: faction.id, record: faction}),
    'faction:remove': ({factionId}) => ({collection: 'factions', id: factionId}),
    'member:update': ({member}) => ({collection: 'members', id: member.id, record: member}),
    'member:remove': ({membershipId}) => ({collection: 'members', id: membershipId}),
    'mission:status': ({missionId, mission}) => ({collection: 'missions', id: missionId, record: mission}),
    'mission:remove': ({missionId}) => ({collection: 'missions', id: missionId}),
    'layer:update': ({feature}) => ({collection: 'layerFeatures', id: feature.id, record: feature}),
    'layer:remove': ({featureId}) => ({collection: 'layerFeatures', id: featureId}),
};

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

    const [quick, roster] = [BURST_MS, ROSTER_BURST_MS].map((windowMs) => createBurst(windowMs, apply));

    // Before the user's own access changes or a refetch begins, or older news would land on top of it.
    const flush = () => [roster, quick].forEach((burst) => burst.flush());

    const take = (change) => {
        const own = {...change, account: services.account};

        if (change.collection === 'events') {
            flush();
            apply([own]);
        } else {
            (change.collection === 'members' ? roster : quick).add(own);
        }
    };

    const refetch = (eventId) => {
        flush();
        dispatch(eventId === getState().loads.openEventId ? catchUp(eventId) : refreshEvents());
    };

    const stops = [
        ...Object.entries(AS_CHANGE).map(([name, asChange]) => realtime.on(name, (payload) => take({eventId: payload.eventId, ...asChange(payload)}))),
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
        roster.stop,
    ];

    return () => stops.forEach((stop) => stop());
};
