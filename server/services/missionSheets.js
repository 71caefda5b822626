// A sheet is read and compared in a worker thread, outside any transaction, so that it holds up no other write.
// The transaction then checks that the plan still fits the event, and the sheet is planned again if it does not.

import {missions as collection} from '../../rules/collections/missions.js';
import {generalProblems} from '../../rules/problems/general.js';
import {missionProblems} from '../../rules/problems/missions.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {LIMITS} from '../../rules/terms.js';
import {textPages} from '../collections/records.js';
import {groupIntoPages, idsOf, writePages} from '../database/pages.js';
import {collectRows, streamRows} from '../database/stream.js';
import {HEADINGS} from '../missionSheet/headings.js';
import {templateCsv} from '../missionSheet/exports.js';
import {receivePages, servePages} from '../workers/pages.js';
import {loadEventPlace} from './eventPlace.js';
import {loadFactions} from './factions.js';
import {insertMissions, replacePlannedMissions} from './missions.js';
import {PLANNED_PER_STEP} from './missionHistory.js';
import {MISSION_PARTS} from './missionViews.js';
import {readInEvent} from './scope.js';
import {sha256} from './secrets.js';
import {OutdatedPlan, planUntilCurrent, writeInSteps} from './steps.js';

const targetOf = (eventId) => ({eventId, action: 'manageMissions'});

const selectOfEvent = (db, eventId, columns) => db.selectFrom('missions').select(columns).where('eventId', '=', eventId);

const loadHeads = (context, eventId) =>
    collectRows(context, (db) => selectOfEvent(db, eventId, ['id', 'number', 'revision', 'factionId', 'title', 'status', 'contest']));

/** The `calls` from which a task's `collectMissions` gets the event's missions. */
const serveMissions = (context, eventId) => {
    // One sheet can name more numbers than a statement takes, and is then refused for that.
    const selectIds = (db, numbers) =>
        selectOfEvent(db, eventId, 'id').$if(numbers?.length <= LIMITS.missions, (query) => query.where('number', 'in', [0, ...numbers]));
    const serve = (select) => servePages((numbers) => streamRows(context, (db) => select(db, selectIds(db, numbers))));

    return Object.fromEntries(Object.entries(MISSION_PARTS).map(([name, select]) => [name, serve(select)]));
};

const planSheet = async (context, {id: eventId, startsAt, endsAt, timeZone}, input) => {
    const {db, workers} = context;
    const event = {
        startsAt,
        endsAt,
        timeZone,
        factions: await loadFactions(db, eventId),
        heads: await loadHeads(context, eventId),
        near: await loadEventPlace(db, eventId),
    };
    const entries = [];
    const calls = {...serveMissions(context, eventId), entries: receivePages(entries)};
    const plan = await workers.run('planMissionImport', {...input, event}, {calls});

    return {...plan, entries};
};

const withEffect = (entries, wanted) => entries.filter(({effect}) => effect === wanted);

/** Names what a plan would do to which missions, so that an import can do what its preview showed or nothing. */
const fingerprintOf = (entries) => {
    const effects = entries.map(({effect, mission, stored}) => [
        effect,
        mission.number,
        mission.factionId,
        stored?.id,
        effect === 'updated' && stored.revision,
    ]);

    return sha256(JSON.stringify(effects)).slice(0, 32);
};

const describePlan = ({entries, ...rest}) => {
    const numbersOf = (effect) => withEffect(entries, effect).map(({mission}) => mission.number);

    return {
        created: numbersOf('created'),
        updated: numbersOf('updated'),
        unchanged: numbersOf('unchanged'),
        fingerprint: fingerprintOf(entries),
        ...rest,
    };
};

const refusalOf = ({problems}, language) => {
    const [{row, column, message}] = problems;

    return sheetProblems.sheetHasProblems({row, column: HEADINGS[column]?.[language], message, count: problems.length, body: {missions: [], problems}});
};

const isUpToDate = async ({trx, event}, {entries}) => {
    const heads = new Map((await selectOfEvent(trx, event.id, ['id', 'number', 'revision']).execute()).map((head) => [head.number, head]));
    const factionIds = new Set((await loadFactions(trx, event.id)).map(({id}) => id));

    return entries.every(({effect, mission, stored}) => {
        const head = heads.get(mission.number);

        return factionIds.has(mission.factionId) && head?.id === stored?.id && (effect !== 'updated' || head.revision === stored.revision);
    });
};

const checkPlan = async (scope, plan, {language, fingerprint}) => {
    if (plan.problems.length > 0) {
        throw refusalOf(plan, language);
    }
    if (fingerprint && fingerprint !== fingerprintOf(plan.entries)) {
        throw sheetProblems.previewOutdated();
    }
    if (!(await isUpToDate(scope, plan))) {
        throw new OutdatedPlan();
    }
};

const storePage = async (scope, entries) => {
    const read = entries.map((entry) => ({...entry, mission: JSON.parse(entry.text)}));

    await replacePlannedMissions(scope, withEffect(read, 'updated'));

    const created = await insertMissions(
        scope,
        withEffect(read, 'created').map(({mission}) => mission),
    );

    await scope.noteUndo({table: 'missions', ids: idsOf(created)});
    scope.publish({type: 'bulk'});

    return created;
};

const storePlan = async (step, plan, options) => {
    const changed = plan.entries.filter(({effect}) => effect !== 'unchanged');
    const createdIds = new Map();

    await step((scope) => checkPlan(scope, plan, options));
    for (const page of groupIntoPages(changed, PLANNED_PER_STEP)) {
        (await step((scope) => storePage(scope, page))).forEach(({number, id}) => createdIds.set(number, id));
    }

    return () => ({...describePlan(plan), ids: plan.entries.map(({stored, mission}) => stored?.id ?? createdIds.get(mission.number))});
};

/** Gives the answer for `sendPages`. `readFile` is called only for a game master. */
export const importMissions = async (context, actor, eventId, {preview, ...options}, readFile) => {
    const {event, membership} = await readInEvent(context, actor, targetOf(eventId));
    const input = {...options, bytes: (await readFile()).bytes, language: actor.language};

    if (preview) {
        if (event.state === 'ended') {
            throw generalProblems.eventEnded();
        }

        const plan = await planSheet(context, event, input);

        return {field: 'missions', pages: writePages(plan.entries, ({text}) => text), rest: describePlan(plan)};
    }

    const planAndWrite = async () => {
        const plan = await planSheet(context, event, input);

        return writeInSteps(context, actor, targetOf(eventId), (step) => storePlan(step, plan, input));
    };

    // The repeat of an import from release 0.1.0 finds whole missions.
    const {missions, ids = idsOf(missions), ...rest} = await planUntilCurrent(planAndWrite, missionProblems.editConflict);

    return {field: 'missions', pages: textPages(context.db, collection, membership, ids), rest};
};

export const exportTemplate = async (context, actor, eventId) => {
    const {event} = await readInEvent(context, actor, targetOf(eventId));

    return templateCsv({factions: await loadFactions(context.db, event.id), missions: await loadHeads(context, event.id)}, actor.language);
};

const exportSheet = (kind) => async (context, actor, eventId) => {
    const {db, workers} = context;
    const {event} = await readInEvent(context, actor, targetOf(eventId));
    const input = {kind, timeZone: event.timeZone, factions: await loadFactions(db, event.id), language: actor.language};

    return workers.run('writeMissionSheet', input, {calls: serveMissions(context, event.id)});
};

export const exportMissions = exportSheet('missions');
export const exportResults = exportSheet('results');
