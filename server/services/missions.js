import {randomUUID} from 'node:crypto';
import {sees} from '../../rules/access.js';
import {missions as collection} from '../../rules/collections/missions.js';
import {changedFields, findRefusedEdit, mergeChange} from '../../rules/editing.js';
import {generalProblems} from '../../rules/problems/general.js';
import {missionProblems as problems} from '../../rules/problems/missions.js';
import {canDelete, computeScores} from '../../rules/workflow.js';
import {requireRoom} from '../collections/limits.js';
import {deleteRows, findRow, insertRows, overwriteRows, updateRows} from '../database/queries.js';
import {loadFactions, requireFaction} from './factions.js';
import {answerWithMission, loadMission, missionFor, missionTarget} from './missionViews.js';
import {readInEvent, writeInEvent} from './scope.js';

const withIds = (objectives) =>
    objectives.map(({id = randomUUID(), label, lat, lng, radiusM, requiresCheck}) => ({id, label, lat, lng, radiusM, requiresCheck}));

const columnsOf = ({number, title, factionId, points, briefing, objectives}) => ({
    number,
    title,
    factionId,
    points,
    briefing,
    objectives: JSON.stringify(withIds(objectives)),
});

const logRow = ({now, event, membership}, {id, revision}, entry, step = 0) => ({
    missionId: id,
    eventId: event.id,
    revision,
    step,
    byUserId: membership.userId,
    byName: membership.callsign,
    at: now,
    ...entry,
});

/** Stores the next revision of a mission, with its entries for the history. */
export const reviseMission = async (scope, {id, revision}, columns, entries) => {
    const next = {id, revision: revision + 1};

    await updateRows(scope.trx, 'missions', {id}, {...columns, revision: next.revision, updatedAt: scope.now});
    await insertRows(
        scope.trx,
        'missionLog',
        entries.map((entry, step) => logRow(scope, next, entry, step)),
    );
};

/** Stores planned missions. The caller has checked their numbers and factions. */
export const insertMissions = async (scope, missions) => {
    const {trx, now, event} = scope;
    const rows = missions.map(({id = randomUUID(), ...fields}) => ({
        id,
        eventId: event.id,
        ...columnsOf(fields),
        status: 'planned',
        revision: 1,
        updatedAt: now,
    }));

    await requireRoom(scope, collection, {rows});
    await insertRows(trx, 'missions', rows);
    await insertRows(
        trx,
        'missionLog',
        rows.map((row) => logRow(scope, row, {kind: 'status', status: 'planned'})),
    );

    return rows;
};

const editedColumns = (stored, fields) => ({...columnsOf(fields), editedInRevision: stored.revision + 1, openedAt: null});

// Codes that were printed for one faction must not open another's order.
const revokeTokensOfMoved = async (trx, edits) => {
    const movedIds = edits.filter(({stored, mission}) => mission.factionId !== stored.factionId).map(({stored}) => stored.id);

    if (movedIds.length > 0) {
        await trx.updateTable('qrTokens').set({revoked: 1}).where('missionId', 'in', movedIds).execute();
    }
};

/** Gives each planned `stored` the fields of its `mission`, as a step of a large write. The caller has checked them. */
export const replacePlannedMissions = async (scope, edits) => {
    const {trx, now, event, noteUndo} = scope;
    const ids = edits.map(({stored}) => stored.id);

    if (ids.length === 0) {
        return;
    }

    const replacing = await trx.selectFrom('missions').selectAll().where('id', 'in', ids).execute();
    const rows = edits.map(({stored, mission}) => ({
        id: stored.id,
        eventId: event.id,
        ...editedColumns(stored, mission),
        status: stored.status,
        revision: stored.revision + 1,
        updatedAt: now,
    }));

    await requireRoom(scope, collection, {rows, replacing});
    await noteUndo({table: 'missions', rows: replacing});
    await noteUndo({table: 'qrTokens', rows: await trx.selectFrom('qrTokens').selectAll().where('missionId', 'in', ids).execute()});
    await overwriteRows(trx, 'missions', rows);
    await revokeTokensOfMoved(trx, edits);
};

const requireOwnPlace = async (scope, {id, number, factionId}) => {
    const holder = await findRow(scope.trx, 'missions', {eventId: scope.event.id, number});

    await requireFaction(scope, factionId);
    if (holder && holder.id !== id) {
        throw problems.duplicateNumber({number});
    }
};

export const getMission = async (context, actor, id) => {
    const {membership, record} = await readInEvent(context, actor, missionTarget(id));
    const stored = await loadMission(context.db, record.id);
    const mission = stored && missionFor(membership, stored);

    if (!mission) {
        throw generalProblems.notFound();
    }

    return mission;
};

export const createMission = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageMissions'}, async (scope) => {
        if (fields.id && (await findRow(scope.trx, 'missions', {id: fields.id}))) {
            throw generalProblems.idTaken();
        }
        await requireOwnPlace(scope, fields);

        const [{id}] = await insertMissions(scope, [fields]);

        return answerWithMission(scope, id);
    });

export const updateMission = (context, actor, id, {revision, base, reason, ...sent}) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'manageMissions'}), async (scope) => {
        const {trx, record} = scope;
        const before = await loadMission(trx, record.id);
        const change = sent.objectives ? {...sent, objectives: withIds(sent.objectives)} : sent;
        const merged = mergeChange({...before, editedInRevision: record.editedInRevision}, {change, base, revision});

        if (!merged) {
            throw problems.editConflict();
        }

        const after = {...before, ...merged};
        const refusal = findRefusedEdit(before, after, reason);
        const fields = changedFields(before, after);

        if (refusal) {
            throw refusal;
        }
        if (fields.length > 0) {
            // The faction will read the history, so work on the script before the offer leaves no trace.
            const entries = record.status === 'planned' ? [] : [{kind: 'edited', fields: JSON.stringify(fields), reason: reason || null}];
            const columns = editedColumns(record, after);

            await requireOwnPlace(scope, after);
            await requireRoom(scope, collection, {rows: [columns], replacing: [record]});
            await reviseMission(scope, record, columns, entries);
            await revokeTokensOfMoved(trx, [{stored: record, mission: after}]);
        }

        return answerWithMission(scope, record.id);
    });

export const deleteMission = (context, actor, id) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'manageMissions'}), async ({trx, record}) => {
        if (!canDelete(record)) {
            throw problems.cannotDelete(record);
        }
        await deleteRows(trx, 'missions', {id: record.id});
    });

export const getScores = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'scores'});
    const factions = (await loadFactions(context.db, event.id)).filter(({id}) => sees(membership, 'scores', id));

    return computeScores(factions, await context.db.selectFrom('missions').select(['factionId', 'status', 'points']).where('eventId', '=', event.id).execute());
};
