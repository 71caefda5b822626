// Keeps, for each audience of each collection, which records changed in which order.
//
// A feed belongs to one audience and counts its own versions, so nothing that an audience may not see can move its count.
// Its entry for a record holds a digest of the record as that audience gets it, and takes the next version only when the digest
// changes. A record that is deleted or leaves the audience leaves a tombstone, which is an entry with no digest.
//
// Every write transaction ends by bringing the feeds up to date with what the database's triggers noted. It holds each
// collection that it touched from then until its commit, so versions become visible in their order.
// All of this can be derived from the records. It is built afresh, with a new epoch that voids every cursor,
// when it is missing, as after a restore, or was built from other declarations.

import {createHash, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {audienceOfLine} from '../../rules/collections/audience.js';
import {COLLECTIONS} from '../../rules/collections/index.js';
import {takeLock} from '../database/postgresLocks.js';
import {deleteRows, findRow, insertIfFree, lockRow, overwriteRows, updateRows} from '../database/queries.js';
import {loadRecords, pagesOfEvent, pagesOfRecords, textOfLine} from './records.js';

// Bounds the tombstones that importing and deleting in a loop can leave behind.
const VERSIONS_KEPT = 50000;

const HEAD_KEY = ['eventId', 'audience', 'collection'];
const ENTRY_KEY = ['eventId', 'collection', 'recordId', 'audience'];

export const digestOf = (text) => createHash('sha256').update(text).digest('base64url').slice(0, 22);

const {version: RELEASE} = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const describeAudiences = () =>
    JSON.stringify(
        COLLECTIONS.map(({name, audience}) => [name, audience]),
        (_key, value) => (typeof value === 'function' ? String(value) : value),
    );

const DECLARATIONS = digestOf(RELEASE + describeAudiences());

export const isCurrent = (feeds) => feeds?.declarations === DECLARATIONS;

/** `{digest, bytes}` of a record for each audience that gets it. */
const describeViews = (collection, record) => {
    const views = new Map();

    for (const line of record ? collection.audience : []) {
        const audience = audienceOfLine(line, record);

        if (audience && !views.has(audience)) {
            const text = textOfLine(collection, line, record);

            views.set(audience, {digest: digestOf(text), bytes: Buffer.byteLength(text), removedAt: null});
        }
    }

    return views;
};

const selectOfCollection = (trx, table, eventId, {name}) => trx.selectFrom(table).where('eventId', '=', eventId).where('collection', '=', name);

/** The entries that these records need anew, still without versions. */
const findChangedEntries = async ({trx, now, eventId}, collection, ids) => {
    const records = await loadRecords(trx, collection, eventId, ids);
    const stored = await selectOfCollection(trx, 'feedEntries', eventId, collection)
        .select(['recordId', 'audience', 'digest'])
        .where('recordId', 'in', ids)
        .execute();
    const viewsById = new Map(ids.map((id) => [id, describeViews(collection, records.get(id))]));

    for (const {recordId, audience, digest} of stored.filter((entry) => entry.digest)) {
        const views = viewsById.get(recordId);

        if (!views.has(audience)) {
            views.set(audience, {digest: null, bytes: recordId.length, removedAt: now});
        } else if (views.get(audience).digest === digest) {
            views.delete(audience);
        }
    }

    return [...viewsById].flatMap(([recordId, views]) =>
        [...views].map(([audience, view]) => ({eventId, collection: collection.name, recordId, audience, ...view})),
    );
};

const pruneUpTo = async (trx, {eventId, collection, audience}, version) => {
    const feed = {eventId, collection, audience};

    await updateRows(trx, 'feedHeads', feed, {prunedVersion: version});
    await trx
        .deleteFrom('feedEntries')
        .where((eb) => eb.and(feed))
        .where('version', '<=', version)
        .where('digest', 'is', null)
        .execute();
};

const appendEntries = async ({trx, eventId}, collection, entries) => {
    const audiences = [...new Set(entries.map(({audience}) => audience))];
    const heads = new Map(audiences.map((audience) => [audience, {eventId, collection: collection.name, audience, version: 0, prunedVersion: 0}]));

    for (const head of await selectOfCollection(trx, 'feedHeads', eventId, collection).selectAll().where('audience', 'in', audiences).execute()) {
        heads.set(head.audience, head);
    }
    for (const entry of entries) {
        entry.version = heads.get(entry.audience).version += 1;
    }
    await overwriteRows(trx, 'feedEntries', entries, ENTRY_KEY);
    await overwriteRows(trx, 'feedHeads', [...heads.values()], HEAD_KEY);
    for (const head of heads.values()) {
        if (head.version - head.prunedVersion > 2 * VERSIONS_KEPT) {
            await pruneUpTo(trx, head, head.version - VERSIONS_KEPT);
        }
    }
};

// Each by itself, so that a help call does not wait for the end of an import. SQLite has one writer anyway.
const lockCollection = ({trx, settings, eventId}, name) => settings.databaseUrl && takeLock(trx, `feeds ${eventId} ${name}`);

/** Keeps the event's feeds from being deleted, and says whether they must be built. Null if the event is gone. */
const holdFeeds = async (scope) => {
    const {trx, now, settings, eventId} = scope;
    const current = trx.selectFrom('feeds').select('id').where('id', '=', eventId).where('declarations', '=', DECLARATIONS);

    if (await (settings.databaseUrl ? current.forKeyShare() : current).executeTakeFirst()) {
        return {isNew: false};
    }

    const held = await lockRow(trx, 'feeds', eventId);

    if (isCurrent(held)) {
        return {isNew: false};
    }
    if (held) {
        await deleteRows(trx, 'feeds', {id: eventId});
    }
    if (!(await findRow(trx, 'events', {id: eventId}))) {
        return null;
    }

    const isNew = await insertIfFree(trx, 'feeds', {id: eventId, epoch: randomUUID(), declarations: DECLARATIONS, createdAt: now});

    return isNew ? {isNew} : holdFeeds(scope);
};

const updateFeedsOfEvent = async (scope) => {
    const {trx, eventId} = scope;
    const feeds = await holdFeeds(scope);
    const forget = trx.deleteFrom('touchedRecords').where('eventId', '=', eventId);

    if (!feeds) {
        await forget.execute();

        return null;
    }

    const touched = await forget.returning(['collection', 'recordId']).execute();
    const changed = [];

    for (const collection of COLLECTIONS) {
        const touchedIds = new Set(touched.filter((row) => row.collection === collection.name).map(({recordId}) => recordId));

        if (touchedIds.size > 0) {
            await lockCollection(scope, collection.name);
        }

        const pages = feeds.isNew ? pagesOfEvent(trx, collection, eventId) : pagesOfRecords(trx, collection, [...touchedIds]);

        for await (const ids of pages) {
            const entries = await findChangedEntries(scope, collection, ids);

            if (entries.length > 0) {
                await appendEntries(scope, collection, entries);
                changed.push(...entries);
            }
        }
    }

    return {eventId, isNew: feeds.isNew, entries: changed};
};

/** The last step of a write transaction. Gives `{eventId, isNew, entries}` for each event, with the entries that changed. */
export const updateFeeds = async (trx, now, settings) => {
    const updates = [];

    // In the order of their ids, so that two transactions cannot each hold what the other waits for.
    for (const {eventId} of await trx.selectFrom('touchedRecords').select('eventId').distinct().orderBy('eventId').execute()) {
        updates.push(await updateFeedsOfEvent({trx, now, settings, eventId}));
    }

    return updates.filter(Boolean);
};

/** Deletes the tombstones from before a time. A cursor that would have needed one gets a reset. */
export const pruneTombstones = async ({db, settings}, before) => {
    const feeds = await db
        .selectFrom('feedEntries')
        .select([...HEAD_KEY, db.fn.max('version').as('version')])
        .where('removedAt', '<', before)
        .groupBy(HEAD_KEY)
        .execute();
    const groups = new Map(feeds.map(({eventId, collection}) => [`${eventId} ${collection}`, {eventId, collection}]));

    for (const {eventId, collection} of groups.values()) {
        await db.transaction().execute(async (trx) => {
            await lockRow(trx, 'feeds', eventId);
            await lockCollection({trx, settings, eventId}, collection);
            for (const {version, ...feed} of feeds.filter((each) => each.eventId === eventId && each.collection === collection)) {
                const head = await findRow(trx, 'feedHeads', feed);

                if (head && head.prunedVersion < version && version <= head.version) {
                    await pruneUpTo(trx, feed, version);
                }
            }
        });
    }
};
