import {randomUUID} from 'node:crypto';
import {sees} from '../../rules/access.js';
import {missions as collection} from '../../rules/collections/missions.js';
import {changedFields, editForRival, findRefusedEdit, mergeChange} from '../../rules/editing.js';
import {generalProblems} from '../../rules/problems/general.js';
import {missionProblems as problems} from '../../rules/problems/missions.js';
import {LIMITS} from '../../rules/terms.js';
import {findScheduleProblem, SCHEDULE_FIELDS, UNSCHEDULED} from '../../rules/timetable.js';
import {canDelete, computeScores} from '../../rules/workflow.js';
import {requireRoom} from '../collections/limits.js';
import {loadRecords} from '../collections/records.js';
import {groupIntoPages, idsOf} from '../database/pages.js';
import {deleteRows, findRow, insertRows} from '../database/queries.js';
import {loadRivals, requireContestsInOrder} from './contests.js';
import {loadFactions, requireFaction} from './factions.js';
import {askToReadAgain, editEntry, historyRows, isForFaction, MISSIONS_PER_STEP, reviseMissions} from './missionHistory.js';
import {answerWithMission, loadMission, missionFor, missionTarget} from './missionViews.js';
import {readInEvent, writeInEvent} from './scope.js';
import {writeInSteps} from './steps.js';

const withIds = (objectives) =>
    objectives.map(({id = randomUUID(), label, lat, lng, radiusM, requiresCheck}) => ({id, label, lat, lng, radiusM, requiresCheck}));

const columnsOf = (mission) => {
    const {number, title, factionId, points, briefing, objectives} = mission;
    const schedule = Object.entries(UNSCHEDULED).map(([field, unset]) => [field, mission[field] ?? unset]);

    return {number, title, factionId, points, briefing, objectives: JSON.stringify(withIds(objectives)), ...Object.fromEntries(schedule)};
};

// The name is kept, since the timetable goes on when its game master has left the event.
const scheduledBy = ({membership}) => ({scheduledByUserId: membership.userId, scheduledByName: membership.callsign});

/** Stores planned missions. The caller has checked their numbers, factions and times. */
export const insertMissions = async (scope, missions) => {
    const {trx, now, event} = scope;
    const rows = missions.map(({id = randomUUID(), ...fields}) => ({
        id,
        eventId: event.id,
        ...columnsOf(fields),
        ...scheduledBy(scope),
        status: 'planned',
        revision: 1,
        updatedAt: now,
    }));

    await requireRoom(scope, collection, {rows});
    await insertRows(trx, 'missions', rows);
    await insertRows(
        trx,
        'missionLog',
        rows.flatMap((row) => historyRows(scope, row, [{kind: 'status'}])),
    );
    await requireContestsInOrder(scope, rows);

    return rows;
};

// Codes that were printed for one faction must not open another's order.
const revokeTokensOfMoved = async (trx, edits) => {
    const movedIds = edits.filter(({stored, mission}) => mission.factionId !== stored.factionId).map(({stored}) => stored.id);

    if (movedIds.length > 0) {
        await trx.updateTable('qrTokens').set({revoked: 1}).where('missionId', 'in', movedIds).execute();
    }
};

const fieldsOf = (row) => ({...row, objectives: JSON.parse(row.objectives)});

/** The revision that gives the row `stored` the fields of `mission`, or null if it has them already. */
const revisionOfEdit = (scope, {stored, mission}, reason) => {
    const before = fieldsOf(stored);
    const fields = changedFields(before, mission);
    const changesOrder = fields.some(isForFaction);
    const columns = {
        ...columnsOf(mission),
        editedInRevision: stored.revision + 1,
        ...(changesOrder && {orderEditedInRevision: stored.revision + 1, ...askToReadAgain(stored)}),
        ...(fields.some((field) => SCHEDULE_FIELDS.includes(field)) && scheduledBy(scope)),
    };
    const entry = {...editEntry(before, mission, fields), reason: reason || null};

    return fields.length > 0 ? {mission: stored, columns, entries: [entry], staffOnly: !changesOrder} : null;
};

const storeEdits = async (scope, edits, reason) => {
    const revisions = edits.map((edit) => revisionOfEdit(scope, edit, reason)).filter(Boolean);
    const rows = revisions.map(({columns}) => columns);

    await requireRoom(scope, collection, {rows, replacing: revisions.map(({mission}) => mission)});
    await reviseMissions(scope, revisions);
    await revokeTokensOfMoved(scope.trx, edits);
    await requireContestsInOrder(scope, rows);
};

/** Gives each planned `stored` the fields of its `mission`, as a step of a large write. The caller has checked them. */
export const replacePlannedMissions = async (scope, edits) => {
    const {trx, noteUndo} = scope;
    const ids = edits.map(({stored}) => stored.id);

    if (ids.length === 0) {
        return;
    }

    const rows = new Map((await trx.selectFrom('missions').selectAll().where('id', 'in', ids).execute()).map((row) => [row.id, row]));

    await noteUndo({table: 'qrTokens', rows: await trx.selectFrom('qrTokens').selectAll().where('missionId', 'in', ids).execute()});
    await storeEdits(
        scope,
        edits.map(({stored, mission}) => ({stored: rows.get(stored.id), mission: {...rows.get(stored.id), ...mission}})),
    );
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

const requireValidNewMissions = async (scope, missions) => {
    for (const [index, mission] of missions.entries()) {
        const {id, number} = mission;
        const earlier = missions.slice(0, index);
        const problem = findScheduleProblem(mission);

        if (id && (earlier.some((other) => other.id === id) || (await findRow(scope.trx, 'missions', {id})))) {
            throw generalProblems.idTaken();
        }
        if (earlier.some((other) => other.number === number)) {
            throw problems.duplicateNumber({number});
        }
        if (problem) {
            throw problem;
        }
        await requireOwnPlace(scope, mission);
    }
};

const storeNewMissions = async (scope, missions) => {
    await requireValidNewMissions(scope, missions);

    return idsOf(await insertMissions(scope, missions));
};

export const createMission = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageMissions'}, async (scope) => {
        const [id] = await storeNewMissions(scope, [fields]);

        return answerWithMission(scope, id);
    });

/** All of them or none, so that a contest never starts with one side missing. Answers with them in their order. */
export const createMissions = (context, actor, eventId, {missions}) =>
    writeInSteps(context, actor, {eventId, action: 'manageMissions'}, async (step) => {
        const sized = missions.map((mission) => ({mission, bytes: JSON.stringify(mission).length}));
        const created = [];

        const storePage = async (scope, page) => {
            const ids = await storeNewMissions(scope, page);
            const stored = await loadRecords(scope.trx, collection, scope.event.id, ids);

            await scope.noteUndo({table: 'missions', ids});
            created.push(...ids.map((id) => missionFor(scope.membership, stored.get(id))));
        };

        for (const page of groupIntoPages(sized, MISSIONS_PER_STEP)) {
            const ofPage = page.map(({mission}) => mission);

            await step((scope) => storePage(scope, ofPage));
        }

        return () => created;
    });

const requireAllowedEdit = (before, after, reason) => {
    const refusal = findRefusedEdit(before, after, reason);

    if (refusal) {
        throw refusal;
    }
};

const editsOfRivals = async (scope, {before, after, reason}) => {
    const edits = [];

    for (const stored of (await loadRivals(scope, before)).filter(({status}) => status !== 'released')) {
        const rival = await loadMission(scope.trx, stored.id);
        const mission = {...rival, ...editForRival(before, after, rival, randomUUID)};

        if (mission.objectives.length > LIMITS.objectives) {
            throw problems.editConflict();
        }
        requireAllowedEdit(rival, mission, reason);
        edits.push({stored, mission});
    }

    return edits;
};

export const updateMission = (context, actor, id, {revision, base, reason, withRivals, ...sent}) =>
    writeInEvent(context, actor, missionTarget(id, {action: 'manageMissions'}), async (scope) => {
        const {trx, record} = scope;
        const before = await loadMission(trx, record.id);
        const change = sent.objectives ? {...sent, objectives: withIds(sent.objectives)} : sent;
        const merged = mergeChange(before, {change, base, revision});

        if (!merged) {
            throw problems.editConflict();
        }

        const after = {...before, ...merged};

        requireAllowedEdit(before, after, reason);
        await requireOwnPlace(scope, after);

        const ofRivals = withRivals ? await editsOfRivals(scope, {before, after, reason}) : [];

        await storeEdits(scope, [{stored: record, mission: after}, ...ofRivals], reason);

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
