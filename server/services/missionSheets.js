// A sheet is read and compared in a worker thread, outside any transaction, so that it holds up no other write.
// The transaction then checks that the plan still fits the event, and the sheet is planned again if it does not.

import {missions as collection} from '../../rules/collections/missions.js';
import {generalProblems} from '../../rules/problems/general.js';
import {missionProblems} from '../../rules/problems/missions.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {textPages} from '../collections/records.js';
import {groupIntoPages, idsOf, STEP_SIZE, writePages} from '../database/pages.js';
import {HEADINGS} from '../missionSheet/headings.js';
import {templateCsv} from '../missionSheet/exports.js';
import {receivePages, servePages} from '../workers/pages.js';
import {loadEventPlace} from './eventPlace.js';
import {loadFactions} from './factions.js';
import {insertMissions, replacePlannedMissions} from './missions.js';
import {missionPages} from './missionViews.js';
import {readInEvent} from './scope.js';
import {sha256} from './secrets.js';
import {writeInSteps} from './steps.js';

const MOST_PLANS = 3;

class OutdatedPlan extends Error {}

const targetOf = (eventId) => ({eventId, action: 'manageMissions'});

const loadHeads = (db, eventId) =>
    db.selectFrom('missions').select(['id', 'number', 'revision', 'factionId', 'title', 'status', 'contest']).where('eventId', '=', eventId).execute();

const planSheet = async ({db, workers}, {id: eventId, startsAt, endsAt, timeZone}, input) => {
    const event = {
        startsAt,
        endsAt,
        timeZone,
        factions: await loadFactions(db, eventId),
        heads: await loadHeads(db, eventId),
        near: await loadEventPlace(db, eventId),
    };
    const missions = servePages((numbers) => missionPages(db, eventId, ({number}) => numbers.has(number)));
    const entries = [];
    const plan = await workers.run('planMissionImport', {...input, event}, {calls: {missions, entries: receivePages(entries)}});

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
    const heads = new Map((await loadHeads(trx, event.id)).map((head) => [head.number, head]));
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
};

const storePlan = async (step, plan, options) => {
    const changed = plan.entries.filter(({effect}) => effect !== 'unchanged');

    await step((scope) => checkPlan(scope, plan, options));
    for (const page of groupIntoPages(changed, STEP_SIZE)) {
        await step((scope) => storePage(scope, page));
    }

    return async ({trx, event}) => {
        const idsByNumber = new Map((await loadHeads(trx, event.id)).map(({id, number}) => [number, id]));

        return {...describePlan(plan), ids: plan.entries.map(({mission}) => idsByNumber.get(mission.number))};
    };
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

    for (let attempt = 0; attempt < MOST_PLANS; attempt++) {
        const plan = await planSheet(context, event, input);

        try {
            const written = await writeInSteps(context, actor, targetOf(eventId), (step) => storePlan(step, plan, input));
            // The repeat of an import from release 0.1.0 finds whole missions.
            const {missions, ids = idsOf(missions), ...rest} = written;

            return {field: 'missions', pages: textPages(context.db, collection, membership, ids), rest};
        } catch (error) {
            if (!(error instanceof OutdatedPlan)) {
                throw error;
            }
        }
    }
    throw missionProblems.editConflict();
};

export const exportTemplate = async (context, actor, eventId) => {
    const {event} = await readInEvent(context, actor, targetOf(eventId));

    return templateCsv({factions: await loadFactions(context.db, event.id), missions: await loadHeads(context.db, event.id)}, actor.language);
};

const exportSheet = (kind) => async (context, actor, eventId) => {
    const {db, workers} = context;
    const {event} = await readInEvent(context, actor, targetOf(eventId));
    const input = {kind, timeZone: event.timeZone, factions: await loadFactions(db, event.id), language: actor.language};

    return workers.run('writeMissionSheet', input, {calls: {missions: servePages(() => missionPages(db, event.id))}});
};

export const exportMissions = exportSheet('missions');
export const exportResults = exportSheet('results');
