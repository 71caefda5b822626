// How every service loads, authorises and writes.
//
// A target is `{eventId}`, `{collection, id}` for a declared record, or `{table, id}` for another row inside an event.
// It may also name `kind`, which the member must be able to read (else 404), and `action`, which their role must allow (else 403).
// With `whileBusy` it does not wait for a large write (steps.js). That is for safety, which reads and writes no mission or layer.

import {randomUUID} from 'node:crypto';
import {may, reach} from '../../rules/access.js';
import {lineFor, viewpointOf} from '../../rules/collections/audience.js';
import {collectionNamed} from '../../rules/collections/index.js';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {announcementsOf} from '../collections/announcements.js';
import {updateFeeds} from '../collections/feeds.js';
import {findRow, insertIfFree, lockRow} from '../database/queries.js';
import {findFirstWrite, rememberWrite, repeatAnswer} from './idempotency.js';
import {timestamp} from './time.js';

// An id from a path can be any text, and PostgreSQL refuses some.
const cleanId = (id) => (typeof id === 'string' && /^[\w-]+$/.test(id) ? id.toLowerCase() : '');

const findMembership = (db, actor, eventId) => findRow(db, 'memberships', actor.userId ? {eventId, userId: actor.userId} : {eventId, id: actor.membershipId});

const findRecord = (db, {collection, table = collection?.table, id}) => table && findRow(db, table, {id: cleanId(id)});

const authorise = (target, scope) => {
    const {event, membership, record} = scope;
    const {collection, table, kind, action} = target;

    if (!event || !membership || ((collection || table) && !record)) {
        throw problems.notFound();
    }
    if ((collection && !lineFor(collection, membership, record)) || (kind && reach(membership, kind) === 'none')) {
        throw problems.notFound();
    }
    if (action && !may(membership, action)) {
        throw problems.notAllowed();
    }

    return scope;
};

/** `{event, membership, record}`, if the actor may have them. */
export const readInEvent = async (context, actor, target) => {
    const {db, busyEvents} = context;
    const record = await findRecord(db, target);
    const eventId = record?.eventId ?? cleanId(target.eventId);

    if (!target.whileBusy && busyEvents.blocksReads(eventId)) {
        await busyEvents.whenFree(eventId);

        return readInEvent(context, actor, target);
    }

    return authorise(target, {record, event: await findRow(db, 'events', {id: eventId}), membership: await findMembership(db, actor, eventId)});
};

const freesStorage = ({entries}) => entries.some(({collection, digest}) => digest === null && collectionNamed(collection).longColumns);

/**
 * Runs `work({trx, now, limits, publish})` in one transaction, and delivers the records that it changed after the commit.
 * Those need no `publish`. It is for what acts on open sockets: a `member`, a `team`, a `session`, an `event`, or a `bulk` write,
 * whose readers are told to catch up instead of getting each record.
 * Inside, query through `trx` only: SQLite has one connection, so `context.db` would wait for ever.
 */
export const transact = async (context, work) => {
    const published = [];
    const updates = [];
    const answer = await context.db.transaction().execute(async (trx) => {
        const now = timestamp(context.clock);
        const result = await work({trx, now, limits: context.settings.limits, publish: (change) => published.push(change)});

        updates.push(...(await updateFeeds(trx, now, context.settings)));
        published.push(...updates.flatMap((update) => announcementsOf(update, published)));

        return result;
    });

    for (const change of published) {
        await context.changes.publish(change);
    }
    for (const {eventId} of updates.filter(freesStorage)) {
        await context.sizes.measure(eventId);
    }

    return answer;
};

/** A transaction that has the actor's account, as `user`, to itself. Accounts are always locked before events. */
export const transactAs = (context, actor, work) =>
    transact(context, async (scope) => {
        const user = actor.userId ? await lockRow(scope.trx, 'users', actor.userId) : null;

        if (user === undefined) {
            throw problems.signInNeeded();
        }

        return work({...scope, user});
    });

export const remember = async ({trx, now}, actor, eventId, answer) => {
    if (actor.key) {
        await rememberWrite(trx, actor, {eventId, membership: await findMembership(trx, actor, eventId), answer, now});
    }

    return answer;
};

/** A write that brings the actor into an event, and answers with that event. */
export const writeIntoEvent = (context, actor, work) =>
    transactAs(context, actor, async (scope) => {
        const first = await findFirstWrite(scope.trx, actor);

        if (!first) {
            const event = await work(scope);

            return remember(scope, actor, event.id, event);
        }

        const membership = await findMembership(scope.trx, actor, first.eventId);

        if (!membership || first.answer === null) {
            throw problems.notFound();
        }

        return repeatAnswer(scope.trx, membership, first);
    });

const lockEventRow = (trx, eventId) => lockRow(trx, 'events', eventId);

const lockTarget = async (trx, actor, {lockEvent = lockEventRow, ...target}) => {
    const eventId = (await findRecord(trx, target))?.eventId ?? cleanId(target.eventId);
    const event = await lockEvent(trx, eventId);

    // Read again, since whoever held the lock may have changed the record.
    return {event, record: await findRecord(trx, target), membership: await findMembership(trx, actor, eventId)};
};

/** Locks and authorises a write. Gives `{loaded}`, with `event`, `membership` and `record`, or `{isRepeat, answer}` if its key has been seen. */
export const openWrite = async ({trx}, actor, target) => {
    // The event comes first, since a player has no account whose lock would make two repeats wait for each other.
    const loaded = await lockTarget(trx, actor, target);
    const first = await findFirstWrite(trx, actor);
    const repeater = first && (await findMembership(trx, actor, first.eventId));
    const repeat = async () => ({isRepeat: true, answer: await repeatAnswer(trx, repeater, first)});

    if (first && first.viewpoint === viewpointOf(repeater)) {
        return repeat();
    }
    authorise(target, loaded);
    if (first) {
        if (!target.action && loaded.membership.role !== 'gameMaster') {
            throw problems.notAllowed();
        }

        return repeat();
    }
    if (loaded.event.state === 'ended' && !target.afterEnd) {
        throw problems.eventEnded();
    }

    return {loaded};
};

/**
 * Runs `work({trx, now, limits, publish, event, membership, record})` with the event to itself, once per idempotency key.
 * An ended event refuses it unless the target says `afterEnd`.
 */
export const writeInEvent = async (context, actor, target, work) => {
    // The large write may be the actor's own, and hold their account.
    const outcome = await transactAs(context, target.whileBusy ? {} : actor, async (scope) => {
        const {isRepeat, answer: firstAnswer, loaded} = await openWrite(scope, actor, target);

        if (isRepeat) {
            return {answer: firstAnswer};
        }

        const eventId = loaded.event.id;

        if (!target.whileBusy && (await context.busyEvents.blocksWrites(scope.trx, eventId))) {
            return {busyEventId: eventId};
        }

        const answer = await work({...scope, ...loaded, publish: (change) => scope.publish({eventId, ...change})});

        return {answer: await remember(scope, actor, eventId, answer)};
    });

    if (outcome.busyEventId) {
        await context.busyEvents.whenFree(outcome.busyEventId);

        return writeInEvent(context, actor, target, work);
    }

    return outcome.answer;
};

/** Stores a new row under the id that the device chose, or a fresh one, and gives it back. */
export const insertNew = async (trx, table, {id = randomUUID(), ...fields}) => {
    if (!(await insertIfFree(trx, table, {id, ...fields}))) {
        throw problems.idTaken();
    }

    return {id, ...fields};
};
