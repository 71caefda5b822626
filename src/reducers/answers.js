import {ceaseFireStateAfter} from '../../rules/notices';
import {commitChanges, readContent} from './cached';
import {openEvent, refreshEvent, refreshEvents} from './events';
import {accessOf} from './records';

// The server answers a check with the check alone. Until the mission follows, its row must not come back.
const withPass = (mission, checkpointId) => ({
    ...mission,
    checkpoints: mission.checkpoints.map((point) => (point.id === checkpointId ? {...point, state: 'passed'} : point)),
});

const changesFrom = (item, result, {events, content}) => {
    const {kind, effect, collection, eventId, targetId: id} = item;
    const event = events[eventId];

    if (kind === 'setSharing') {
        return event ? [{collection: 'events', id: eventId, record: {...event, membership: {...event.membership, sharing: item.request.data.on}}}] : [];
    }
    if (kind === 'callCeaseFire') {
        return event ? [{collection: 'events', id: eventId, record: {...event, ...ceaseFireStateAfter(result)}}] : [];
    }
    if (kind === 'callForHelp') {
        // Calling again answers with the call that was open, whose id differs.
        return [{collection, eventId, id: result.id, record: result}];
    }
    if (kind === 'submitCheck') {
        const mission = content[eventId]?.tables.missions?.[item.missionId];

        return mission?.checkpoints && result.result === 'pass'
            ? [{collection: 'missions', eventId, id: mission.id, record: withPass(mission, result.checkpointId)}]
            : [];
    }
    if (kind === 'changePlayers') {
        const {membershipIds: _asked, ...fields} = item.request.data;
        const players = result.membershipIds.map((playerId) => content[eventId]?.tables.members?.[playerId]).filter(Boolean);

        return players.map((player) => ({collection, eventId, id: player.id, record: {...player, ...fields}}));
    }
    if (collection === 'members' && effect === 'remove' && id === event?.membership.id) {
        return [{collection: 'events', id: eventId}];
    }

    if (collection && effect === 'remove') {
        return (item.targetIds ?? [id]).map((removedId) => ({collection, eventId, id: removedId}));
    }

    if (item.targetIds && effect === 'create') {
        return result.map((record) => ({collection, eventId, id: record.id, record}));
    }

    return collection && result?.id === id ? [{collection, eventId, id, record: result}] : [];
};

/** Refetches what a write may have changed beyond its answer, or what its refusal shows to be out of date. */
export const refetchAfter = (item) => (dispatch, getState) => {
    if (item.collection === 'events' || item.kind === 'setSharing') {
        dispatch(refreshEvents());
    }
    if (getState().records.events[item.eventId]) {
        dispatch(refreshEvent(item.eventId));
    }
};

const heldRecord = ({events, content}, {collection, eventId, id}) => (collection === 'events' ? events[id] : content[eventId]?.tables[collection]?.[id]);

/** Sends a write, and puts its answer into the store and the cache. */
export const trackWrite = (item, deliver) => async (dispatch, getState, services) => {
    const {account, realtime} = services;
    const {eventId} = item;
    const reading = dispatch(readContent(eventId)).then(() => getState().records);
    const result = await deliver();
    const before = await reading;

    if (account.closed) {
        return result;
    }

    const {records, loads} = getState();
    const isOpen = loads.openEventId === eventId;
    const changes = accessOf(records.events[eventId]) === accessOf(before.events[eventId]) ? changesFrom(item, result, records) : [];

    // What the socket has brought meanwhile is at least as new, unless a revision says otherwise.
    const news = changes.filter((change) => {
        const held = heldRecord(records, change);

        return !change.record || !item.collection || held === heldRecord(before, change) || change.record.revision > held?.revision;
    });
    // A repeat is answered with the first reply, which may be old by now.
    const mayBeOld = item.attempts > 0 || item.restored;
    const needsMore = item.changesMore || news.length < changes.length;

    dispatch(commitChanges(news));
    await account.cache.flush();

    if (account.closed) {
        return result;
    }

    if (item.collection === 'events' && item.effect === 'create' && isOpen) {
        dispatch(openEvent(eventId));
    } else if (mayBeOld || (needsMore && !(isOpen && realtime.isConnected()))) {
        dispatch(refetchAfter(item));
    } else if (item.kind === 'setSharing') {
        dispatch(refreshEvents());
    }

    return result;
};
