// Calling and ending a cease-fire.
//
// A call waits for nothing: it is stored and sent to the sockets before it asks for the event's lock, for which a crowd may be
// waiting. Calls and endings are numbered in `sequence`, whose unique index lets only one of two callers in, on any node.
// The last in that order says whether a cease-fire stands. It is then copied to the event, and only then is the caller answered.

import {randomUUID} from 'node:crypto';
import * as v from 'valibot';
import {may} from '../../rules/access.js';
import {notices} from '../../rules/collections/notices.js';
import {generalProblems} from '../../rules/problems/general.js';
import {noticeProblems as problems} from '../../rules/problems/notices.js';
import {id as uuid} from '../../rules/schemas/fields.js';
import {viewFor} from '../collections/records.js';
import {findRow, insertIfFree, updateRows} from '../database/queries.js';
import {findFirstWrite} from './idempotency.js';
import {acknowledgeAsSender, noticeRow} from './notices.js';
import {readInEvent, writeInEvent} from './scope.js';
import {timestamp} from './time.js';

const selectLast = (db, eventId) =>
    db.selectFrom('notices').where('eventId', '=', eventId).where('sequence', 'is not', null).orderBy('sequence', 'desc').limit(1);

const findLast = (db, eventId) => selectLast(db, eventId).selectAll().executeTakeFirst();

/** For a query of `events`. It knows of a call that is not yet copied to its event. */
export const hasNoCeaseFire = (eb) => eb(selectLast(eb, eb.ref('events.id')).select('kind'), 'is distinct from', 'ceaseFire');

const standingId = (last) => (last?.kind === 'ceaseFire' ? last.id : null);

// Clients keep the state with the later time, so each change must be later than the last, whatever the nodes' clocks say.
const timeAfter = (last, now) => (last?.createdAt >= now ? new Date(Date.parse(last.createdAt) + 1).toISOString() : now);

/** Stores and sends the notice that follows `last`, and gives its id. Null if another has taken that place, or its id. */
const append = async ({trx, now, membership, publish}, last, {id = randomUUID(), ...fields}) => {
    const row = noticeRow(membership, timeAfter(last, now), {...fields, id, sequence: (last?.sequence ?? 0) + 1});

    if (!(await insertIfFree(trx, 'notices', row))) {
        return null;
    }
    await publish({type: 'ceaseFire', eventId: membership.eventId, noticeId: id});

    return id;
};

/** The id of the cease-fire that stands, which is this one unless another was first. */
const start = async (scope, fields) => {
    const {trx, membership} = scope;
    const last = await findLast(trx, membership.eventId);
    const id = standingId(last) ?? (await append(scope, last, fields)) ?? standingId(await findLast(trx, membership.eventId));

    if (!id) {
        throw generalProblems.idTaken();
    }

    return id;
};

/** Nothing for a repeat or for someone who may not call: the write that follows answers those. */
const startAtOnce = async ({db, clock, changes}, actor, eventId, fields) => {
    const membership = v.is(uuid, eventId) && (await findRow(db, 'memberships', {eventId: eventId.toLowerCase(), userId: actor.userId}));
    const isNewCall = membership && may(membership, 'callCeaseFire') && !(await findFirstWrite(db, actor));

    return isNewCall ? start({trx: db, now: timestamp(clock), membership, publish: changes.publish}, fields) : null;
};

const copyToEvent = async ({trx, event}) => {
    const last = await findLast(trx, event.id);

    await updateRows(trx, 'events', {id: event.id}, {ceaseFireId: standingId(last), ceaseFireChangedAt: last.createdAt});
};

// People are still on the field after the event's end.
// The write gives only the id, since its answer is stored for a repeat and the notice may name someone else.
const change = async (context, actor, target, findNoticeId) => {
    const id = await writeInEvent(context, actor, {...target, afterEnd: true, whileBusy: true}, async (scope) => {
        const noticeId = await findNoticeId(scope);

        await copyToEvent(scope);
        await acknowledgeAsSender(scope, noticeId);

        return noticeId;
    });
    const {membership, record} = await readInEvent(context, actor, {collection: notices, id, whileBusy: true});

    return viewFor(notices, membership, record);
};

const call = async (context, actor, eventId, fields) => {
    const startedId = await startAtOnce(context, actor, eventId, fields);

    return change(context, actor, {eventId, action: 'callCeaseFire'}, (scope) => startedId ?? start(scope, fields));
};

export const callCeaseFire = (context, actor, eventId, fields) => context.diskReserve.spendOn(() => call(context, actor, eventId, fields));

/** The id of the notice that ends the named cease-fire, which is this one unless another was first. */
const end = async (scope, fields) => {
    const {trx, event} = scope;
    const last = await findLast(trx, event.id);

    if (standingId(last) === fields.ends) {
        return (await append(scope, last, fields)) ?? Promise.reject(generalProblems.idTaken());
    }

    const earlierEnding = await findRow(trx, 'notices', {eventId: event.id, ends: fields.ends});

    if (!earlierEnding) {
        throw generalProblems.notFound();
    }
    if (standingId(last)) {
        throw problems.newerCeaseFire();
    }

    return earlierEnding.id;
};

export const endCeaseFire = (context, actor, eventId, fields) =>
    context.diskReserve.spendOn(() => change(context, actor, {eventId, action: 'endCeaseFire'}, (scope) => end(scope, fields)));
