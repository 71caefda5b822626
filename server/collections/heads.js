import {audiencesOf} from '../../rules/collections/audience.js';
import {generalProblems} from '../../rules/problems/general.js';
import {insertRows} from '../database/queries.js';
import {transact} from '../services/scope.js';
import {isCurrent} from './feeds.js';

const findFeeds = (db, eventId) =>
    db
        .selectFrom('feeds')
        .selectAll()
        .select((eb) => eb.selectFrom('touchedRecords').select('recordId').where('eventId', '=', eventId).limit(1).as('unnoticedId'))
        .where('id', '=', eventId)
        .executeTakeFirst();

const findCurrentFeeds = async (context, eventId) => {
    const feeds = await findFeeds(context.db, eventId);

    if (isCurrent(feeds) && !feeds.unnoticedId) {
        return feeds;
    }
    // Any write brings the feeds up to date: after a restore or an upgrade, and after a statement from outside the server.
    await transact(context, ({trx}) => insertRows(trx, 'touchedRecords', [{eventId, collection: 'events', recordId: eventId}]));

    return findFeeds(context.db, eventId);
};

/**
 * How far the feeds that a member reads have come: `{epoch, headsOf(collection)}`, with `{audience, version, prunedVersion}` for each.
 * Read this before the records, which can then only be newer than it says.
 */
export const readHeads = async (context, membership) => {
    const {eventId} = membership;
    const feeds = await findCurrentFeeds(context, eventId);

    if (!feeds) {
        throw generalProblems.notFound();
    }

    const stored = await context.db
        .selectFrom('feedHeads')
        .selectAll()
        .where('eventId', '=', eventId)
        .where('audience', 'in', audiencesOf(membership))
        .execute();

    const headsOf = (collection) =>
        audiencesOf(membership, collection).map((audience) => {
            const {version = 0, prunedVersion = 0} = stored.find((head) => head.collection === collection.name && head.audience === audience) ?? {};

            return {audience, version, prunedVersion};
        });

    return {epoch: feeds.epoch, headsOf};
};
