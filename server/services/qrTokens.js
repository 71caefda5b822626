import {codeProblems as problems} from '../../rules/problems/codes.js';
import {LIMITS} from '../../rules/terms.js';
import {countRows, findRows, updateRows} from '../database/queries.js';
import {missionTarget} from './missionViews.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {randomToken} from './secrets.js';
import {requireNotCalledOff} from './transitions.js';

// Sixteen bytes are the specification's 22 characters.
const TOKEN_BYTES = 16;

const describeToken = ({eventId, ...token}) => ({...token, revoked: Boolean(token.revoked)});

export const newToken = ({now, event}, missionId) => ({eventId: event.id, missionId, token: randomToken(TOKEN_BYTES), createdAt: now});

export const listTokens = async (context, actor, missionId) => {
    const {record} = await readInEvent(context, actor, missionTarget(missionId, {kind: 'codes'}));

    return (await findRows(context.db, 'qrTokens', {missionId: record.id}, 'createdAt', 'id')).map(describeToken);
};

export const issueToken = async (context, actor, missionId, {id}) => {
    // The write answers with the id alone, so that the token is not stored with the idempotency key.
    const issuedId = await writeInEvent(context, actor, missionTarget(missionId, {action: 'issueCodes'}), async (scope) => {
        const {trx, record} = scope;

        requireNotCalledOff(record);
        if ((await countRows(trx, 'qrTokens', {missionId: record.id})) >= LIMITS.tokens) {
            throw problems.tooManyTokens();
        }

        return (await insertNew(trx, 'qrTokens', {id, ...newToken(scope, record.id)})).id;
    });

    return describeToken((await readInEvent(context, actor, {table: 'qrTokens', id: issuedId, kind: 'codes'})).record);
};

// Allowed after the end too, or a token revoked offline would work again when the event is reopened.
export const revokeToken = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'qrTokens', id, kind: 'codes', action: 'issueCodes', afterEnd: true}, async ({trx, record}) => {
        await updateRows(trx, 'qrTokens', {id: record.id}, {revoked: 1});
    });
