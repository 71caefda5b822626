import {codeProblems as problems} from '../../rules/problems/codes.js';
import {LIMITS} from '../../rules/terms.js';
import {countRows, findRow, findRows, updateRows} from '../database/queries.js';
import {refuseCode} from './attempts.js';
import {missionTarget} from './missionViews.js';
import {insertNew, readInEvent, writeInEvent} from './scope.js';
import {randomToken} from './secrets.js';
import {requireNotCalledOff} from './transitions.js';

// Sixteen bytes are the specification's 22 characters.
const TOKEN_BYTES = 16;

const describeToken = ({eventId, ...token}) => ({...token, revoked: Boolean(token.revoked)});

export const listTokens = async (context, actor, missionId) => {
    const {record} = await readInEvent(context, actor, missionTarget(missionId, {kind: 'codes'}));

    return (await findRows(context.db, 'qrTokens', {missionId: record.id}, 'createdAt', 'id')).map(describeToken);
};

export const issueToken = (context, actor, missionId, {id}) =>
    writeInEvent(context, actor, missionTarget(missionId, {action: 'issueCodes', secret: true}), async ({trx, now, event, record}) => {
        requireNotCalledOff(record);
        if ((await countRows(trx, 'qrTokens', {missionId: record.id})) >= LIMITS.tokens) {
            throw problems.tooManyTokens();
        }

        const fields = {id, eventId: event.id, missionId: record.id, token: randomToken(TOKEN_BYTES), revoked: 0, redeemedCount: 0, createdAt: now};

        return describeToken(await insertNew(trx, 'qrTokens', fields));
    });

// Allowed after the end too, or a token revoked offline would work again when the event is reopened.
export const revokeToken = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'qrTokens', id, kind: 'codes', action: 'issueCodes', afterEnd: true}, async ({trx, record}) => {
        await updateRows(trx, 'qrTokens', {id: record.id}, {revoked: 1});
    });

export const redeemToken = async (context, address, {token}) => {
    const {db} = context;
    const mission = await db
        .selectFrom('qrTokens')
        .innerJoin('missions', 'missions.id', 'qrTokens.missionId')
        .innerJoin('events', 'events.id', 'missions.eventId')
        .select(['number', 'title', 'briefing', 'objectives', 'factionId'])
        .where((eb) => eb.and({token, revoked: 0, calledOffAt: null}))
        .where('events.state', '!=', 'ended')
        .executeTakeFirst();

    if (!mission) {
        throw refuseCode(context, address);
    }

    const {factionId, objectives, ...order} = mission;
    const {name, color} = await findRow(db, 'factions', {id: factionId});

    await updateRows(db, 'qrTokens', {token}, (eb) => ({redeemedCount: eb('redeemedCount', '+', 1)}));

    return {...order, objectives: JSON.parse(objectives).map(({label, lat, lng, radiusM}) => ({label, lat, lng, radiusM})), faction: {name, color}};
};
