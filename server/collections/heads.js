import {audiencesOf} from '../../rules/collections/audience.js';
import {generalProblems} from '../../rules/problems/general.js';
import {insertRows} from '../database/queries.js';
import {transact} from '../services/scope.js';
import {isCurrent} from './feeds.js';

/** A number that grows with each change to these collections of an event. */
export const countChanges = async (db, eventId, collections) => {
    const names = collections.map(({name}) => name);
    const heads = db.selectFrom('feedHeads').where('eventId', '=', eventId).where('collection', 'in', names);

    return Number((await heads.select(db.fn.sum('version').as('count')).executeTakeFirst()).count);
};

// Every member is in `everyone`, which has a head for the event itself, so feeds that exist give at least one row.
const loadHeads = (db, membership) =>
    db
        .selectFrom('feeds')
        .innerJoin('feedHeads', 'feedHeads.eventId', 'feeds.id')
        .select(['epoch', 'declarations', 'collection', 'audience', 'version', 'prunedVersion'])
        .select((eb) => eb.selectFrom('touchedRecords').select('recordId').where('eventId', '=', membership.eventId).limit(1).as('unnoticedId'))
        .where('feeds.id', '=', membership.eventId)
        .where('audience', 'in', audiencesOf(membership))
        .execute();

const loadCurrentHeads = async (context, membership) => {
    const {eventId} = membership;
    const heads = await loadHeads(context.db, membership);

    if (isCurrent(heads[0]) && !heads[0].unnoticedId) {
        return heads;
    }
    // Any write brings the feeds up to date: after a restore or an upgrade, and after a statement from outside the server.
    await transact(context, ({trx}) => insertRows(trx, 'touchedRecords', [{eventId, collection: 'events', recordId: eventId}]));

    return loadHeads(context.db, membership);
};

/**
 * How far the feeds that a member reads have come. Read this before the records, which can then only be newer than it says.
 * `headsOf(collection)` gives `{audience, version, prunedVersion}` for each feed. Members with the same `tagOf(collection)` get the same records.
 */
export const readHeads = async (context, membership) => {
    const stored = await loadCurrentHeads(context, membership);

    if (stored.length === 0) {
        throw generalProblems.notFound();
    }

    const [{epoch}] = stored;

    const headsOf = (collection) =>
        audiencesOf(membership, collection).map((audience) => {
            const {version = 0, prunedVersion = 0} = stored.find((head) => head.collection === collection.name && head.audience === audience) ?? {};

            return {audience, version, prunedVersion};
        });

    const tagOf = (collection) => [epoch, collection.name, ...headsOf(collection).map(({audience, version}) => `${audience}=${version}`)].join(' ');

    return {epoch, headsOf, tagOf};
};
