// A sheet is read and compared in a worker thread, outside any transaction, so that it holds up no other write.
// The transaction then checks that the plan still fits the event, and the sheet is planned again if it does not.

import {generalProblems} from '../../rules/problems/general.js';
import {missionProblems} from '../../rules/problems/missions.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {HEADINGS} from '../missionSheet/headings.js';
import {templateCsv} from '../missionSheet/exports.js';
import {servePages} from '../workers/pages.js';
import {loadEventPlace} from './eventPlace.js';
import {loadFactions} from './factions.js';
import {insertMissions, replacePlannedMissions} from './missions.js';
import {loadMissions, missionPages} from './missionViews.js';
import {readInEvent, writeInEvent} from './scope.js';
import {sha256} from './secrets.js';

const MOST_PLANS = 3;

class OutdatedPlan extends Error {}

const targetOf = (eventId) => ({eventId, action: 'manageMissions'});

const loadHeads = (db, eventId) =>
    db.selectFrom('missions').select(['id', 'number', 'revision', 'factionId', 'title']).where('eventId', '=', eventId).execute();

const planSheet = async ({db, workers}, eventId, input) => {
    const event = {factions: await loadFactions(db, eventId), heads: await loadHeads(db, eventId), near: await loadEventPlace(db, eventId)};
    const missions = servePages((numbers) => missionPages(db, eventId, ({number}) => numbers.has(number)));

    return workers.run('planMissionImport', {...input, event}, {calls: {missions}});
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
        missions: entries.map(({mission}) => mission),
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

const storePlan = async (scope, plan, {language, fingerprint}) => {
    if (plan.problems.length > 0) {
        throw refusalOf(plan, language);
    }
    if (fingerprint && fingerprint !== fingerprintOf(plan.entries)) {
        throw sheetProblems.previewOutdated();
    }
    if (!(await isUpToDate(scope, plan))) {
        throw new OutdatedPlan();
    }
    await insertMissions(
        scope,
        withEffect(plan.entries, 'created').map(({mission}) => mission),
    );
    await replacePlannedMissions(scope, withEffect(plan.entries, 'updated'));
    scope.publish({type: 'bulk'});

    const numbers = new Set(plan.entries.map(({mission}) => mission.number));
    const stored = await loadMissions(scope.trx, {eventId: scope.event.id}, ({number}) => numbers.has(number));
    const storedByNumber = new Map(stored.map((mission) => [mission.number, mission]));

    return {...describePlan(plan), missions: [...numbers].map((number) => storedByNumber.get(number))};
};

/** `readFile` is called only for a game master. */
export const importMissions = async (context, actor, eventId, {preview, ...options}, readFile) => {
    const {event} = await readInEvent(context, actor, targetOf(eventId));
    const input = {...options, bytes: (await readFile()).bytes, language: actor.language};

    if (preview) {
        if (event.state === 'ended') {
            throw generalProblems.eventEnded();
        }

        return describePlan(await planSheet(context, event.id, input));
    }

    for (let attempt = 0; attempt < MOST_PLANS; attempt++) {
        const plan = await planSheet(context, event.id, input);

        try {
            return await writeInEvent(context, actor, targetOf(eventId), (scope) => storePlan(scope, plan, input));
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
    const input = {kind, factions: await loadFactions(db, event.id), language: actor.language};

    return workers.run('writeMissionSheet', input, {calls: {missions: servePages(() => missionPages(db, event.id))}});
};

export const exportMissions = exportSheet('missions');
export const exportResults = exportSheet('results');
