// A repeated write gets the first answer. A short answer is kept as it was. Of a long one only the ids of its records are kept,
// and a repeat gets those records as they then stand, so that a key never costs a second copy of what was stored.

import * as v from 'valibot';
import {viewpointOf} from '../../rules/collections/audience.js';
import {collectionNamed, EVENT_COLLECTIONS} from '../../rules/collections/index.js';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {requiredText} from '../../rules/schemas/fields.js';
import {parse} from '../../rules/validation.js';
import {loadRecords, pagesOfRecords, viewFor} from '../collections/records.js';
import {findRow, insertRows} from '../database/queries.js';

const SHORT_ANSWER_LENGTH = 4096;

const KeyHeader = v.object({'Idempotency-Key': requiredText(200)});

/** The actor for one write. `operation` tells a repeat from a key that is used again for something else. */
export const withIdempotencyKey = (actor, key, operation) =>
    key === undefined || key === null ? actor : {...actor, operation, key: parse(KeyHeader, {'Idempotency-Key': key})['Idempotency-Key']};

const holderOf = ({userId, membershipId}) => (userId ? {userId} : {membershipId});

const mapFields = async (object, convert) => {
    const converted = {};

    for (const [field, value] of Object.entries(object)) {
        converted[field] = await convert(value);
    }

    return converted;
};

/** For a record or a list of records, `{$collection, ids, isList}`. */
const referenceTo = async (trx, eventId, value) => {
    const isList = Array.isArray(value);
    const ids = (isList ? value : [value]).map((item) => item?.id);

    for (const {name, table} of typeof ids[0] === 'string' ? EVENT_COLLECTIONS : []) {
        if (await findRow(trx, table, {id: ids[0], eventId})) {
            return {$collection: name, ids, isList};
        }
    }

    return null;
};

const followReference = async (trx, membership, {$collection, ids, isList}) => {
    const collection = collectionNamed($collection);
    const views = [];

    for await (const page of membership ? pagesOfRecords(trx, collection, ids) : []) {
        const records = await loadRecords(trx, collection, membership.eventId, page);

        views.push(...page.map((id) => viewFor(collection, membership, records.get(id))).filter(Boolean));
    }
    if (!isList && views.length === 0) {
        throw problems.notFound();
    }

    return isList ? views : views[0];
};

const packAnswer = async (trx, eventId, answer) => {
    const text = JSON.stringify(answer) ?? null;

    if (text === null || text.length <= SHORT_ANSWER_LENGTH || typeof answer !== 'object') {
        return text;
    }

    const shorten = async (value) => (await referenceTo(trx, eventId, value)) ?? value;
    const shortened = await shorten(answer);

    return JSON.stringify(shortened === answer && !Array.isArray(answer) ? await mapFields(answer, shorten) : shortened);
};

/** The answer for a repeat of the `first` write, by a member who has just been authorised. */
export const repeatAnswer = async (trx, membership, first) => {
    const stored = first.answer === null ? undefined : JSON.parse(first.answer);
    const restore = (value) => (value?.$collection ? followReference(trx, membership, value) : value);
    const hasReferences = Object.values(stored ?? {}).some((value) => value?.$collection);

    return hasReferences ? mapFields(stored, restore) : restore(stored);
};

export const findFirstWrite = async (trx, actor) => {
    const first = actor.key && (await findRow(trx, 'idempotencyKeys', {...holderOf(actor), key: actor.key}));

    if (first && first.operation !== actor.operation) {
        throw problems.keyReused();
    }

    return first ?? null;
};

/** `membership` is the actor's after the write. A player who has left has no token to repeat it with. */
export const rememberWrite = async (trx, actor, {eventId, membership, answer, now}) => {
    const {key, operation} = actor;

    if (actor.userId || membership) {
        const stored = {key, operation, eventId, viewpoint: viewpointOf(membership), createdAt: now};

        await insertRows(trx, 'idempotencyKeys', [{...holderOf(actor), ...stored, answer: await packAnswer(trx, eventId, answer)}]);
    }
};
