import {commit, commitChanges} from './cached';
import {catchUp, refreshEvents} from './events';
import {foundCurrent} from './records';

const BURST_MS = 50;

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

/** Feeds the socket's events into the store. The first goes in at once, and a burst behind it in one action. Returns the function that stops it. */
export const followSocket = () => (dispatch, getState, services) => {
    const {realtime} = services;
    let burst = [];
    let timer = null;

    const flush = () => {
        const changes = burst.filter(({account}) => !account.closed);

        burst = [];
        clearTimeout(timer);
        timer = changes.length > 0 ? setTimeout(flush, BURST_MS) : null;

        if (changes.length > 0) {
            dispatch(commitChanges(changes));
        }
    };

    const take = (change) => {
        burst.push({...change, account: services.account});

        // A change of the user's own access must not wait behind what it forbids.
        if (!timer || change.collection === 'events') {
            flush();
        }
    };

    const stops = [
        ...Object.entries(AS_CHANGE).map(([name, asChange]) => realtime.on(name, (payload) => take({eventId: payload.eventId, ...asChange(payload)}))),
        realtime.on('event:stale', ({eventId}) => dispatch(eventId === getState().loads.openEventId ? catchUp(eventId) : refreshEvents())),
        realtime.on('watching', ({eventId, joined}) => joined && dispatch(catchUp(eventId))),
        realtime.on('watchRefused', ({eventId}) => dispatch(catchUp(eventId))),
        realtime.on('alive', ({eventId}) => {
            const {loads, records} = getState();

            if (records.fetchedAt[eventId] && loads.byKey[eventId]?.loading === false && !loads.byKey[eventId].problem) {
                dispatch(commit(foundCurrent({key: eventId, at: services.clock.now()})));
            }
        }),
        () => clearTimeout(timer),
    ];

    return () => stops.forEach((stop) => stop());
};
