// Answers "what changed since my cursor?" from the feeds that the caller reads.
//
// A feed only names records. Each is loaded as it is now and checked against the declaration again, so the answer is never older
// than the cursor and never holds more than the caller may see. A write during a first load moves its record to the end of the feed.

import {viewpointOf} from '../../rules/collections/audience.js';
import {eventFor, events} from '../../rules/collections/events.js';
import {EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {members} from '../../rules/collections/members.js';
import {readInEvent} from '../services/scope.js';
import {readCursor, writeCursor} from './cursor.js';
import {digestOf} from './feeds.js';
import {readHeads} from './heads.js';
import {sharePage} from './lists.js';
import {loadRecords, textFor} from './records.js';

// Compressed, a page is a few seconds on one bar of signal. A longer record travels by itself.
const PAGE_BYTES = 128 * 1024;
const PAGE_ENTRIES = 1000;

const readViewerFeeds = async (context, membership) => {
    const {epoch, headsOf, tagOf} = await readHeads(context, membership);
    const ownMembership = headsOf(members).filter(({audience}) => audience === `self:${membership.id}`);

    return {
        tagOf,
        owner: digestOf(`${epoch} ${viewpointOf(membership, {self: true})}`),
        eventVersion: [...headsOf(events), ...ownMembership].reduce((sum, {version}) => sum + version, 0),
        feeds: EVENT_COLLECTIONS.flatMap((collection) => headsOf(collection).map((head) => ({collection, ...head}))),
    };
};

const canContinue = (cursor, {owner, feeds}, isWanted) =>
    cursor?.owner === owner &&
    cursor.places.length === feeds.length &&
    feeds.every((feed, index) => {
        const reached = Math.max(cursor.places[index].read, cursor.places[index].skipped);

        return reached <= feed.version && (reached >= feed.prunedVersion || !isWanted(feed.collection));
    });

const loadEntries = (db, eventId, {collection, audience, version}, {read, skipped}) =>
    db
        .selectFrom('feedEntries')
        .select(['recordId', 'version', 'bytes'])
        .where((eb) => eb.and({eventId, collection: collection.name, audience}))
        .where('version', '>', read)
        .where('version', '<=', version)
        .where((eb) => eb('digest', 'is not', null).or('version', '>', skipped))
        .orderBy('version')
        .limit(PAGE_ENTRIES + 1)
        .execute();

/** Takes entries from the feeds until the page is full. Gives the ids by collection, the places reached, and whether `more` waits. */
const choosePage = async (db, eventId, feeds, startingPlaces, isWanted) => {
    const places = startingPlaces.map((place) => ({...place}));
    const idsByCollection = new Map();
    let count = 0;
    let bytes = 0;

    for (const [index, feed] of feeds.entries()) {
        const place = places[index];

        if (!isWanted(feed.collection) || place.read === feed.version) {
            continue;
        }
        for (const entry of await loadEntries(db, eventId, feed, place)) {
            const ids = idsByCollection.get(feed.collection) ?? new Set();

            count += 1;
            bytes += ids.has(entry.recordId) ? 0 : entry.bytes;
            if (count > PAGE_ENTRIES || (count > 1 && bytes > PAGE_BYTES)) {
                return {idsByCollection, places, more: true};
            }
            idsByCollection.set(feed.collection, ids.add(entry.recordId));
            place.read = entry.version;
        }
        place.read = feed.version;
    }

    return {idsByCollection, places, more: false};
};

/** Each record's JSON, or an empty text where it is gone for the member. A crowd that comes back together shares one load. */
const loadTexts = async (context, membership, collection, tag, ids) => {
    const load = async () => {
        const records = await loadRecords(context.db, collection, membership.eventId, ids);

        return Buffer.from(ids.map((id) => textFor(collection, membership, records.get(id)) ?? '').join('\0'));
    };

    return (await sharePage(context, collection, `changes ${tag} ${ids}`, load)).toString().split('\0');
};

const loadPage = async (context, membership, tagOf, idsByCollection) => {
    const changed = {};
    const removed = {};

    for (const [collection, ids] of idsByCollection) {
        const texts = await loadTexts(context, membership, collection, tagOf(collection), [...ids]);

        [...ids].forEach((id, index) => ((texts[index] ? changed : removed)[collection.name] ??= []).push(texts[index] || id));
    }

    return {changed, removed};
};

// The changed records are JSON already.
const writeAnswer = ({changed, ...rest}) => {
    const lists = Object.entries(changed).map(([name, texts]) => `"${name}":[${texts.join(',')}]`);

    return `${JSON.stringify(rest).slice(0, -1)},"changed":{${lists.join(',')}}}`;
};

/** The JSON of `{cursor, reset, more, changed, removed}`. Collections that are not wanted keep their place in the cursor. */
export const readChanges = async (context, actor, eventId, query) => {
    const isWanted = ({name}) => query.collections?.includes(name) ?? true;
    const {membership} = await readInEvent(context, actor, {eventId});
    const current = await readViewerFeeds(context, membership);
    const {owner, eventVersion, feeds, tagOf} = current;
    const since = readCursor(query.since);
    const reset = !canContinue(since, current, isWanted);
    const start = reset ? {owner, places: feeds.map(({version}) => ({read: 0, skipped: version}))} : since;
    const {idsByCollection, places, more} = await choosePage(context.db, membership.eventId, feeds, start.places, isWanted);
    const {changed, removed} = await loadPage(context, membership, tagOf, idsByCollection);
    const answer = {cursor: writeCursor({owner, eventVersion, places}), reset, more, changed, removed};

    // Tombstones that this page needed may have been pruned meanwhile, or the feeds built afresh.
    if (answer.cursor !== query.since && !canContinue(start, await readViewerFeeds(context, membership), isWanted)) {
        return readChanges(context, actor, eventId, query);
    }
    if (start.eventVersion !== eventVersion) {
        // Read again, so that it is no older than its version.
        const latest = await readInEvent(context, actor, {eventId});

        answer.changed = {[events.name]: [JSON.stringify(eventFor(latest.membership, latest.event))], ...changed};
    }

    return writeAnswer(answer);
};
