// What other nodes and open sockets must hear of a write, worked out from the feeds that it changed.

import {events} from '../../rules/collections/events.js';

// Beyond this an audience is told to catch up, which costs it less than a message for each record.
const MOST_MESSAGES = 500;
// Admitting a whole faction reaches all staff and generals at once, and each message is a write of its own to each of them.
const MOST_TEAM_MESSAGES = 100;

const describeRecords = (entries, mostMessages) => {
    const counts = new Map();
    const records = new Map();

    entries.forEach(({audience}) => counts.set(audience, (counts.get(audience) ?? 0) + 1));
    for (const {collection, recordId: id, audience} of entries.filter((entry) => counts.get(entry.audience) <= mostMessages)) {
        const key = `${collection} ${id}`;

        records.set(key, {collection, id, audiences: [...(records.get(key)?.audiences ?? []), audience]});
    }

    return {records: [...records.values()], staleAudiences: [...counts.keys()].filter((audience) => counts.get(audience) > mostMessages)};
};

/** The changes to publish for one event's update, beyond those that the write has `published` itself. */
export const announcementsOf = ({eventId, isNew, entries}, published) => {
    if (isNew) {
        return [{type: 'records', eventId, records: [], staleAudiences: ['everyone']}];
    }

    const wasPublished = (type) => published.some((change) => change.type === type && change.eventId === eventId);
    const ofRecords = entries.filter(({collection}) => collection !== events.name);
    const changes = [];

    if (ofRecords.length < entries.length && !wasPublished('event')) {
        changes.push({type: 'event', eventId});
    }
    if (ofRecords.length > 0) {
        const mostMessages = wasPublished('team') ? MOST_TEAM_MESSAGES : MOST_MESSAGES;

        changes.push({type: 'records', eventId, ...describeRecords(ofRecords, wasPublished('bulk') ? 0 : mostMessages)});
    }

    return changes;
};
