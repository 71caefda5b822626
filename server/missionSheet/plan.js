import {sheetProblems} from '../../rules/problems/missionSheet.js';
import {LIMITS} from '../../rules/terms.js';
import {protectText, readLine, readText} from './cells.js';
import {ignoredColumnsOf, MISSION_COLUMNS} from './columns.js';
import {FIELDS, readRows} from './rows.js';

const LISTED_PROBLEMS = 200;

// About 10 cm. Spreadsheets round coordinates when they save them.
const SAME_DEGREES = 1e-6;

const sameValue = (one, other) => one === other || (typeof one === 'string' && [readText, readLine].some((read) => read(protectText(one)) === other));

const sameObjective = (stored, read) =>
    ['label', 'radiusM', 'requiresCheck'].every((field) => sameValue(stored[field], read[field])) &&
    ['lat', 'lng'].every((field) => Math.abs(stored[field] - read[field]) < SAME_DEGREES);

const changedColumn = (stored, read) => {
    const sameObjectives =
        stored.objectives.length === read.objectives.length && stored.objectives.every((objective, index) => sameObjective(objective, read.objectives[index]));

    return MISSION_COLUMNS.find((column) => !sameValue(stored[FIELDS[column].field], read[FIELDS[column].field])) ?? (sameObjectives ? null : 'objective');
};

const chooseTable = (tables, wanted, report) => {
    const names = tables.map(({name}) => name);

    if (names[0] === null || (wanted === undefined && tables.length === 1)) {
        return tables[0];
    }
    if (!names.includes(wanted)) {
        report(null, null, wanted === undefined ? sheetProblems.severalSheets({names}) : sheetProblems.noSuchSheet({name: wanted, names}));
    }

    return tables.find(({name}) => name === wanted);
};

const collectProblems = () => {
    const found = [];
    const isFull = () => found.length > LISTED_PROBLEMS;

    return {
        isFull,
        report: (row, column, problem) => found.push({row, column, problem}),
        list: () => [
            ...found.sort((one, other) => one.row - other.row).slice(0, LISTED_PROBLEMS),
            ...(isFull() ? [{row: null, column: null, problem: sheetProblems.moreProblems()}] : []),
        ],
    };
};

/**
 * What importing would do to an event's missions. Each of `entries` is `{effect: 'created' | 'updated' | 'unchanged', mission, stored?}`,
 * and each of `problems` is `{row, column, problem}`. `loadStored(missions)` gives the event's missions that have their numbers, by number.
 */
export const planImport = async (tables, {sheet, factions, storedCount, loadStored}) => {
    const problems = collectProblems();
    const {report} = problems;
    const table = chooseTable(tables, sheet, report);
    const found = table ? readRows(table, factions, problems) : [];
    const storedByNumber = await loadStored(found.map(({mission}) => mission));
    let total = storedCount;

    const entries = found.map(({row, mission: read}) => {
        const stored = storedByNumber.get(read.number);
        // A sheet without a column leaves that part of a mission as it is.
        const mission = {...read, briefing: read.briefing ?? stored?.briefing ?? '', objectives: read.objectives ?? stored?.objectives ?? []};

        if (!stored) {
            if (++total === LIMITS.missions + 1) {
                report(row, 'number', sheetProblems.tooManyMissions());
            }

            return {effect: 'created', mission};
        }

        const column = changedColumn(stored, mission);

        if (column && stored.status !== 'planned') {
            report(row, column, sheetProblems.noLongerPlanned({number: stored.number}));
        }

        return {effect: column ? 'updated' : 'unchanged', mission, stored};
    });

    return {
        entries,
        problems: problems.list(),
        sheets: tables.map(({name}) => name).filter((name) => name !== null),
        ignoredColumns: table ? ignoredColumnsOf(table) : [],
    };
};
