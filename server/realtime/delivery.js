import {lineFor} from '../../rules/collections/audience.js';
import {collectionNamed} from '../../rules/collections/index.js';
import {members} from '../../rules/collections/members.js';
import {loadRecords, pagesOfRecords, textOfLine} from '../collections/records.js';
import {findRow} from '../database/queries.js';

const groupBy = (items, keysOf) => {
    const groups = new Map();

    for (const item of items) {
        keysOf(item).forEach((key) => groups.get(key)?.push(item) ?? groups.set(key, [item]));
    }

    return groups;
};

// A player needs to know of teammates only for the map, and hundreds of them would be most of a closed map's traffic.
const needsNow = ({membership, wantsPositions}, {collection, id}) =>
    collection !== members.name || membership.role !== 'player' || wantsPositions || id === membership.id;

/** `[name, payload]` for those who get the record by this line, or with no line for those who no longer get it. */
const messageOf = (collection, line, record, id) => {
    const {update, field, alongside, remove, idField} = collection.messages;

    if (!line) {
        return [remove, {[idField]: id}];
    }

    const view = JSON.parse(textOfLine(collection, line, record));

    return [update, field ? {...alongside?.(view), [field]: view} : view];
};

/**
 * One handler for each type of change, to be run in the event's queue. A change carries ids only:
 * the node that delivers reads the records itself, and shapes them for each of its own sockets by their declaration.
 */
export const createDelivery = ({db, unstoredStops}, {connections, authority, positions, roster, emitTo}) => {
    const tell = (eventId, collection, {id, recipients}, record) => {
        if (record && collection.messages.sentApart?.(record)) {
            return;
        }

        const watching = recipients.filter(({membership}) => membership?.eventId === eventId);

        for (const [line, group] of groupBy(watching, ({membership}) => [record && lineFor(collection, membership, record)])) {
            const [name, payload] = messageOf(collection, line, record, id);

            if (collection.messages.paced) {
                roster.tell(group, id, name, {eventId, ...payload});
            } else {
                emitTo(group, name, {eventId, ...payload});
            }
        }
    };

    /** Each record goes to the audiences whose view of it changed, and to no one else. */
    const records = async ({eventId, records: changed, staleAudiences}) => {
        const watchersIn = (audiences) => [...new Set(audiences.flatMap((audience) => connections.watchersIn(eventId, audience)))];
        const recipientsOf = (change) => watchersIn(change.audiences).filter((connection) => needsNow(connection, change));
        const heard = changed.map((change) => ({...change, recipients: recipientsOf(change)})).filter(({recipients}) => recipients.length > 0);

        roster.markStale(watchersIn(staleAudiences), eventId);
        for (const [name, changes] of groupBy(heard, ({collection}) => [collection])) {
            const collection = collectionNamed(name);
            const changesById = new Map(changes.map((change) => [change.id, change]));

            for await (const ids of pagesOfRecords(db, collection, [...changesById.keys()])) {
                const loaded = await loadRecords(db, collection, eventId, ids);

                ids.forEach((id) => tell(eventId, collection, changesById.get(id), loaded.get(id)));
            }
        }
    };

    const event = async ({eventId, removed, userIds}) => {
        if (removed) {
            userIds.flatMap(connections.heldBy).forEach((connection) => authority.dismiss(connection, eventId));
            await connections.checkPlayerSessions();
        } else {
            await authority.announceEvent(eventId);
        }
        await positions.refresh(eventId);
    };

    /** A membership decides what its own sockets may see, and whether its position is shown. Others hear of it as a record. */
    const member = async ({eventId, membershipId, userId, before}) => {
        const holderId = userId ?? membershipId;

        if (connections.heldBy(holderId).length > 0) {
            const membership = await findRow(db, 'memberships', userId ? {eventId, userId} : {eventId, id: membershipId});

            await authority.applyMembership({eventId, holderId, before}, membership);
        }
        if (before) {
            await positions.refresh(eventId, membershipId);
        }
    };

    /** Admission and squads, which change what these players see and nothing of how they are seen. */
    const team = ({eventId, membershipIds}) => {
        const affected = new Set(membershipIds);

        return authority.announceEvent(eventId, ({id}) => affected.has(id));
    };

    const bulk = async ({eventId}) => {
        await authority.review(eventId);
        await connections.checkPlayerSessions();
    };

    const unstoredStop = ({eventId, membershipId, sharingSince}) => {
        unstoredStops.set(membershipId, {eventId, sharingSince});

        return positions.refresh(eventId, membershipId);
    };

    return {records, event, member, team, bulk, unstoredStop};
};
