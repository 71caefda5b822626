import {codeProblems as problems} from '../../rules/problems/codes.js';
import {LIMITS} from '../../rules/terms.js';
import {countRows, findRows, updateRows} from '../database/queries.js';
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

export const issueToken = async (context, actor, missionId, {id}) => {
    // The write answers with the id alone, so that the token is not stored with the idempotency key.
    const issuedId = await writeInEvent(context, actor, missionTarget(missionId, {action: 'issueCodes'}), async ({trx, now, event, record}) => {
        requireNotCalledOff(record);
        if ((await countRows(trx, 'qrTokens', {missionId: record.id})) >= LIMITS.tokens) {
            throw problems.tooManyTokens();
        }

        return (await insertNew(trx, 'qrTokens', {id, eventId: event.id, missionId: record.id, token: randomToken(TOKEN_BYTES), createdAt: now})).id;
    });

    return describeToken((await readInEvent(context, actor, {table: 'qrTokens', id: issuedId, kind: 'codes'})).record);
};

// Allowed after the end too, or a token revoked offline would work again when the event is reopened.
export const revokeToken = (context, actor, id) =>
    writeInEvent(context, actor, {table: 'qrTokens', id, kind: 'codes', action: 'issueCodes', afterEnd: true}, async ({trx, record}) => {
        await updateRows(trx, 'qrTokens', {id: record.id}, {revoked: 1});
    });

const countScans = async ({db, log}, token, count) => {
    try {
        await updateRows(db, 'qrTokens', {token}, (eb) => ({redeemedCount: eb('redeemedCount', '+', count)}));
    } catch (err) {
        // A full disk must not stop players from reading their order.
        log.warn({err}, 'A redeemed token could not be counted');
    }
};

export const redeemToken = async (context, address, {token}) => {
    const mission = await context.db
        .selectFrom('qrTokens')
        .innerJoin('missions', 'missions.id', 'qrTokens.missionId')
        .innerJoin('factions', 'factions.id', 'missions.factionId')
        .innerJoin('events', 'events.id', 'missions.eventId')
        .select(['number', 'title', 'briefing', 'objectives', 'factions.name', 'color'])
        .where((eb) => eb.and({token, revoked: 0, calledOffAt: null}))
        .where('events.state', '!=', 'ended')
        .executeTakeFirst();

    if (!mission) {
        throw refuseCode(context, address);
    }

    const {name, color, objectives, ...order} = mission;

    await context.crowdQueues.runGrouped(`redeem ${token}`, address, (scans) => countScans(context, token, scans.length));

    return {...order, objectives: JSON.parse(objectives).map(({label, lat, lng, radiusM}) => ({label, lat, lng, radiusM})), faction: {name, color}};
};
