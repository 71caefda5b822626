import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {generalProblems} from '../../rules/problems/general.js';
import {countRows} from '../database/queries.js';
import {HEADINGS} from '../missionSheet/columns.js';
import {missionsCsv, resultsCsv, templateCsv} from '../missionSheet/exports.js';
import {planImport} from '../missionSheet/plan.js';
import {readTables} from '../missionSheet/tables.js';
import {loadFactions} from './factions.js';
import {insertMissions, replacePlannedMissions} from './missions.js';
import {loadMissions} from './missionViews.js';
import {readInEvent, writeInEvent} from './scope.js';

const targetOf = (eventId) => ({eventId, action: 'manageMissions'});

const loadByNumber = async (db, eventId, missions) => {
    const numbers = new Set(missions.map(({number}) => number));
    const stored = await loadMissions(db, {eventId}, ({number}) => numbers.has(number));

    return new Map(stored.map((mission) => [mission.number, mission]));
};

const describePlan = ({entries, problems, sheets, ignoredColumns}, language) => {
    const numbersOf = (wanted) => entries.filter(({effect}) => effect === wanted).map(({mission}) => mission.number);

    return {
        missions: entries.map(({mission}) => mission),
        problems: problems.map(({row, column, problem}) => ({row, column, ...problem.toBody(language)})),
        created: numbersOf('created'),
        updated: numbersOf('updated'),
        unchanged: numbersOf('unchanged'),
        sheets,
        ignoredColumns,
    };
};

const refusalOf = ({problems}, language) => {
    const [{row, column, message}] = problems;

    return sheetProblems.sheetHasProblems({row, column: HEADINGS[column]?.[language], message, count: problems.length, body: {missions: [], problems}});
};

/** `readFile` is called only for a game master. */
export const importMissions = async (context, actor, eventId, {preview, sheet, encoding}, readFile) => {
    const {event} = await readInEvent(context, actor, targetOf(eventId));
    const tables = await readTables((await readFile()).bytes, encoding);
    const planWith = async (db) =>
        planImport(tables, {
            sheet,
            factions: await loadFactions(db, event.id),
            storedCount: await countRows(db, 'missions', {eventId: event.id}),
            loadStored: (missions) => loadByNumber(db, event.id, missions),
        });

    if (preview) {
        if (event.state === 'ended') {
            throw generalProblems.eventEnded();
        }

        return describePlan(await planWith(context.db), actor.language);
    }

    return writeInEvent(context, actor, targetOf(eventId), async (scope) => {
        const plan = await planWith(scope.trx);
        const answer = describePlan(plan, actor.language);

        if (plan.problems.length > 0) {
            throw refusalOf(answer, actor.language);
        }
        await insertMissions(
            scope,
            plan.entries.filter(({effect}) => effect === 'created').map(({mission}) => mission),
        );
        await replacePlannedMissions(
            scope,
            plan.entries.filter(({effect}) => effect === 'updated'),
        );
        // Only planned missions change, and no general may learn even that.
        scope.publish({type: 'bulk', factionIds: []});

        const storedByNumber = await loadByNumber(scope.trx, event.id, answer.missions);

        return {...answer, missions: answer.missions.map(({number}) => storedByNumber.get(number))};
    });
};

/** A download that `toCsv`, one of the writers in missionSheet/exports.js, makes of what `load` gives of the event's missions. */
const download = (toCsv, load) => async (context, actor, eventId) => {
    const {event} = await readInEvent(context, actor, targetOf(eventId));

    return toCsv({factions: await loadFactions(context.db, event.id), missions: await load(context.db, {eventId: event.id})}, actor.language);
};

const loadNumbers = (db, {eventId}) => db.selectFrom('missions').select('number').where('eventId', '=', eventId).execute();

export const exportTemplate = download(templateCsv, loadNumbers);
export const exportMissions = download(missionsCsv, loadMissions);
export const exportResults = download(resultsCsv, loadMissions);
