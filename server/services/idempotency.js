import * as v from 'valibot';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {requiredText} from '../../rules/schemas/fields.js';
import {parse} from '../../rules/validation.js';
import {findRow, insertRows} from '../database/queries.js';

const KeyHeader = v.object({'Idempotency-Key': requiredText(200)});

/** The actor for one write. `operation` tells a repeat from a key that is used again for something else. */
export const withIdempotencyKey = (actor, key, operation) =>
    key === undefined || key === null || !actor.userId ? actor : {...actor, operation, key: parse(KeyHeader, {'Idempotency-Key': key})['Idempotency-Key']};

/** What decides how much of an event someone sees. An answer is safe to repeat while this stays the same. */
export const viewpointOf = (membership) => (membership ? `${membership.role} ${membership.factionId ?? ''}` : 'outsider');

export const findFirstWrite = async (trx, {userId, key, operation}) => {
    const first = key && (await findRow(trx, 'idempotencyKeys', {userId, key}));

    if (first && first.operation !== operation) {
        throw problems.keyReused();
    }

    return first ? {...first, answer: first.answer === null ? undefined : JSON.parse(first.answer)} : null;
};

export const rememberWrite = (trx, {userId, key, operation}, {eventId, membership, answer, now}) =>
    insertRows(trx, 'idempotencyKeys', [
        {userId, key, operation, eventId, viewpoint: viewpointOf(membership), answer: JSON.stringify(answer) ?? null, createdAt: now},
    ]);
